import { meSchema, serverConfigSchema, sessionSchema } from '@adstudio/contract';
import { useQuery } from '@tanstack/react-query';
import { ask, send } from '../api/client';
import { queryClient, queryKeys } from '../api/queryClient';
import { endSession, startSession } from '../api/session';

export function useServerConfig() {
	return useQuery({
		queryKey: queryKeys.config,
		queryFn: () => ask('GET /config', serverConfigSchema),
		staleTime: 60_000,
	});
}

export const meQuery = { queryKey: queryKeys.me, queryFn: () => ask('GET /me', meSchema) };

export function useMe() {
	return useQuery(meQuery);
}

export function refreshMe(): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: queryKeys.me });
}

export function useIsStaff(): boolean {
	const role = useMe().data?.role;
	return role === 'admin' || role === 'owner';
}

export async function authenticate(way: 'signup' | 'login' | 'google' | 'reset/confirm', data: object): Promise<void> {
	await startSession(await ask(`POST /auth/${way}`, sessionSchema, { data }));
}

/** Signs this device out even when the server cannot be told. */
export async function signOut(): Promise<void> {
	await send('POST /auth/logout', { timeout: 3000 }).catch(() => undefined);
	await endSession('signedOut');
}
