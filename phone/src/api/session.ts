import { create } from 'zustand';
import { clearCachedData, restoreOfflineCache } from './offlineCache';
import { queryClient } from './queryClient';
import { readToken, writeToken } from './tokenStore';

type SessionEnd = 'signedOut' | 'expired' | 'deleted';

export const useSession = create<{ token: string | null; ended: SessionEnd | null }>(() => ({
	token: null,
	ended: null,
}));

export async function restoreSession(): Promise<void> {
	const token = await readToken();
	if (token !== null) {
		await restoreOfflineCache();
		useSession.setState({ token });
	}
}

export async function startSession({ token }: { token: string }): Promise<void> {
	await writeToken(token);
	useSession.setState({ token, ended: null });
	// A reset link can be opened while another account is signed in.
	void queryClient.resetQueries();
}

export async function endSession(ended: SessionEnd): Promise<void> {
	useSession.setState({ token: null, ended });
	await Promise.all([writeToken(null), clearCachedData()]);
}
