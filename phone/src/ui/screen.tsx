import { router, useSegments } from 'expo-router';
import { useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../connection';
import { palette, space, tones } from '../theme';
import { Banner } from './banner';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Hint, Words } from './words';

/** Only on iOS does the tab bar float over the content. */
const FLOATING_TAB_BAR = Platform.OS === 'ios' ? 62 : 0;

/** A screen opened by a link has nothing behind it, so it goes home. */
export function goBack(): void {
	if (router.canGoBack()) {
		router.back();
	} else {
		router.replace('/');
	}
}

interface ScreenProps {
	title?: string;
	subtitle?: string;
	/** A pushed screen gets a back button and a smaller title. */
	pushed?: boolean;
	accessory?: ReactNode;
	/** Stays in view under the content, and above the keyboard. */
	footer?: ReactNode;
	children: ReactNode;
}

export function Screen({ title, subtitle, pushed = false, accessory, footer, children }: ScreenProps) {
	const insets = useSafeAreaInsets();
	const isOnline = useIsOnline();
	return (
		<KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
			{(title !== undefined || pushed) && (
				<Row style={[styles.header, pushed && styles.pushedHeader]}>
					{pushed && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
					<Column grow gap="none">
						{title !== undefined && (
							<Words kind={pushed ? 'heading' : 'title'} role="heading" numberOfLines={1}>
								{title}
							</Words>
						)}
						{subtitle !== undefined && <Hint numberOfLines={1}>{subtitle}</Hint>}
					</Column>
					{accessory}
				</Row>
			)}
			{!isOnline && (
				<View style={styles.offline}>
					<Banner
						icon="cloud-offline-outline"
						message="You’re offline. You can read what’s here, but changes need a connection."
					/>
				</View>
			)}
			{children}
			{footer && (
				<Column gap="sm" style={[styles.footer, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
					{footer}
				</Column>
			)}
		</KeyboardAvoidingView>
	);
}

/** What every scrolling body shares: margins, keyboard handling and pull to refresh. */
export function useScrollProps(onRefresh?: () => Promise<unknown>) {
	const { bottom } = useSafeAreaInsets();
	const isInTabs = useSegments()[0] === '(tabs)';
	const isOnline = useIsOnline();
	const [isRefreshing, setRefreshing] = useState(false);
	function refresh() {
		setRefreshing(true);
		void onRefresh?.().finally(() => setRefreshing(false));
	}
	return {
		keyboardShouldPersistTaps: 'handled' as const,
		contentContainerStyle: [
			styles.content,
			{ paddingBottom: bottom + space.section + (isInTabs ? FLOATING_TAB_BAR : 0) },
		],
		refreshControl: onRefresh && (
			<RefreshControl refreshing={isRefreshing && isOnline} onRefresh={refresh} tintColor={tones.muted} />
		),
	};
}

export function ScrollScreen({
	onRefresh,
	scrollRef,
	children,
	...screen
}: ScreenProps & { onRefresh?: () => Promise<unknown>; scrollRef?: Ref<ScrollView> }) {
	const scrollProps = useScrollProps(onRefresh);
	return (
		<Screen {...screen}>
			<ScrollView ref={scrollRef} {...scrollProps}>
				<Column style={styles.body}>{children}</Column>
			</ScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1, backgroundColor: palette.page },
	header: { minHeight: 64, paddingHorizontal: space.page, paddingVertical: space.sm },
	pushedHeader: { minHeight: 60, paddingHorizontal: space.page - 5 },
	offline: { paddingHorizontal: space.page, paddingBottom: space.sm },
	content: { flexGrow: 1, paddingHorizontal: space.page, paddingTop: space.xs },
	body: { flexGrow: 1 },
	footer: {
		paddingHorizontal: space.page,
		paddingTop: space.md,
		borderTopWidth: 1,
		borderTopColor: palette.outline,
		backgroundColor: palette.card,
	},
});
