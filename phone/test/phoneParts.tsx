// Stand-ins for the native modules, which exist only on a phone.
/* eslint-disable @typescript-eslint/no-require-imports -- Jest hoists these factories above any import. */
jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-crypto', () => ({ getRandomValues: bytes => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-glass-effect', () => ({ isLiquidGlassAvailable: () => false }));
jest.mock('expo-secure-store', () => {
	const keychain = new Map();
	return {
		getItemAsync: async name => keychain.get(name) ?? null,
		setItemAsync: async (name, value) => void keychain.set(name, value),
		deleteItemAsync: async name => void keychain.delete(name),
	};
});
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('expo-image-picker', () => ({
	requestCameraPermissionsAsync: jest.fn(),
	requestMediaLibraryPermissionsAsync: jest.fn(),
	launchCameraAsync: jest.fn(),
	launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-sharing', () => ({ isAvailableAsync: async () => true, shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
	Paths: { cache: 'file:///cache' },
	Directory: { pickDirectoryAsync: jest.fn() },
	File: class {
		static downloadFileAsync = jest.fn(async (_url, file) => file);
		copy = jest.fn();
		uri;
		constructor(...parts) {
			this.uri = parts.join('/');
		}
	},
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-video', () => {
	const player = { play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove: jest.fn() }) };
	return { VideoView: 'VideoView', useVideoPlayer: () => player };
});
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('victory-native', () => ({}));
