import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { keepOfflineCache } from '../api/offlineCache';
import { queryClient } from '../api/queryClient';
import { restoreSession, useSession } from '../api/session';
import { useOpenTopups } from '../billing/openTopups';
import { watchConnection } from '../connection';
import { useDraft } from '../create/draft';
import { usePreferences } from '../preferences';
import { fonts, MAX_PAGE_WIDTH, palette, tones } from '../theme';
import { ToastHost } from '../ui/toast';

const navigationTheme = {
	...DarkTheme,
	colors: {
		...DarkTheme.colors,
		primary: tones.accent,
		background: palette.page,
		card: palette.card,
		text: tones.plain,
		border: palette.outline,
	},
};

watchConnection();
keepOfflineCache();

/** Never rejects: a missing font or an unreadable keychain still leaves an app that can sign in. */
function loadSavedState(): Promise<unknown> {
	return Promise.allSettled([
		loadAsync({
			...Ionicons.font,
			[fonts.regular]: Inter_400Regular,
			[fonts.medium]: Inter_600SemiBold,
			[fonts.bold]: Inter_700Bold,
			[fonts.heavy]: Inter_800ExtraBold,
		}),
		usePreferences.persist.rehydrate(),
		useOpenTopups.persist.rehydrate(),
		restoreSession().finally(useDraft.persist.rehydrate),
	]);
}

export function RootLayout() {
	const [isLoaded, setLoaded] = useState(false);
	useEffect(() => {
		void loadSavedState().then(() => setLoaded(true));
	}, []);
	return (
		<GestureHandlerRootView style={styles.window}>
			<StatusBar style="light" />
			{isLoaded && (
				<QueryClientProvider client={queryClient}>
					<ThemeProvider value={navigationTheme}>
						<View style={styles.page}>
							<Routes />
							<ToastHost />
						</View>
					</ThemeProvider>
				</QueryClientProvider>
			)}
		</GestureHandlerRootView>
	);
}

function Routes() {
	const isSignedIn = useSession(state => state.token !== null);
	return (
		<Stack screenOptions={{ headerShown: false }}>
			<Stack.Protected guard={isSignedIn}>
				<Stack.Screen name="(tabs)" />
				<Stack.Screen name="create" />
				<Stack.Screen name="ads/[id]" />
				<Stack.Screen name="credits" />
				<Stack.Screen name="portal" />
				<Stack.Screen name="users/[id]" />
			</Stack.Protected>
			<Stack.Protected guard={!isSignedIn}>
				<Stack.Screen name="sign-in" />
				<Stack.Screen name="sign-up" />
				<Stack.Screen name="forgot-password" />
			</Stack.Protected>
		</Stack>
	);
}

const styles = StyleSheet.create({
	window: { flex: 1, backgroundColor: palette.page },
	page: { flex: 1, width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center' },
});
