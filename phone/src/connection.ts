import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';

const useConnection = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
	return useConnection(state => state.isOnline);
}

/** Pauses queries while the device is offline or the app is hidden, and refetches when either comes back. */
export function watchConnection(): void {
	// Left alone, NetInfo probes a third party's address. Without the probe only `isConnected` means anything.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	onlineManager.setEventListener(setOnline =>
		NetInfo.addEventListener(({ isConnected }) => {
			const isOnline = isConnected !== false;
			useConnection.setState({ isOnline });
			setOnline(isOnline);
		}),
	);
	AppState.addEventListener('change', status => focusManager.setFocused(status === 'active'));
}
