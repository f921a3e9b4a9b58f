export default {
	preset: 'jest-expo',
	// Without it, Reanimated loads its native half.
	resolver: 'react-native-worklets/jest/resolver.js',
	testMatch: ['<rootDir>/src/**/*.test.tsx'],
	setupFiles: ['react-native-gesture-handler/jestSetup'],
	setupFilesAfterEnv: ['<rootDir>/test/phoneParts.tsx'],
	maxWorkers: 1,
	// The first test also pays for compiling the whole app.
	testTimeout: 300_000,
};
