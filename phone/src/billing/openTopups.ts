import { createSavedStore } from '../savedStore';

export interface OpenTopup {
	key: string;
	packs: number;
}
type ByUser = Record<string, OpenTopup | undefined>;

/** Top-ups that were sent and never answered, by user id. They outlive a closed app and an ended session. */
export const useOpenTopups = createSavedStore<ByUser>('openTopups', {});

/** Resolves once the change is on disk. */
export async function setOpenTopup(userId: string, topup: OpenTopup | undefined): Promise<void> {
	await useOpenTopups.setState({ [userId]: topup });
}
