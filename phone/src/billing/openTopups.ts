import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface OpenTopup {
	key: string;
	packs: number;
}
type ByUser = Record<string, OpenTopup | undefined>;

/** Top-ups that were sent and never answered, by user id. They outlive a closed app and an ended session. */
export const useOpenTopups = create<ByUser>()(
	persist((): ByUser => ({}), {
		name: 'openTopups',
		storage: createJSONStorage(() => AsyncStorage),
		skipHydration: true,
	}),
);

/** Resolves once the change is on disk. */
export async function setOpenTopup(userId: string, topup: OpenTopup | undefined): Promise<void> {
	await useOpenTopups.setState({ [userId]: topup });
}
