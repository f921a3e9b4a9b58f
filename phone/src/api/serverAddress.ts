import Constants from 'expo-constants';
import { usePreferences } from '../preferences';

const DEFAULT_SERVER_PORT = 3000;

export const canChooseServer: boolean = true;

/** The user's choice, else the build's, else the computer that serves the development bundle. */
export function serverAddress(): string {
	const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
	return (
		usePreferences.getState().serverAddress ??
		process.env.EXPO_PUBLIC_SERVER_URL ??
		`http://${developmentHost}:${DEFAULT_SERVER_PORT}`
	);
}
