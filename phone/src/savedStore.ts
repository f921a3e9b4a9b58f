import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A store whose state, or the part that `partialize` gives, is kept on the device. The root layout reads it back. */
export function createSavedStore<State>(
	name: string,
	initial: State,
	partialize = (state: State): Partial<State> => state,
) {
	const storage = createJSONStorage<Partial<State>>(() => AsyncStorage);
	return create<State>()(persist(() => initial, { name, storage, partialize, skipHydration: true }));
}
