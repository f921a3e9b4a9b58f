import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { feel } from '../haptics';
import { radii, space } from '../theme';
import { Glass } from './glass';
import { Icon } from './icon';
import { Words } from './words';

const SHOWN_MS = 3500;

const useToast = create<{ toast: { message: string; tone: 'good' | 'muted' } | null }>(() => ({ toast: null }));

/** Says how something ended. An error that needs action stays on its screen instead. */
export function showToast(message: string, tone: 'good' | 'muted' = 'good'): void {
	if (tone === 'good') {
		feel('success');
	}
	AccessibilityInfo.announceForAccessibility(message);
	useToast.setState({ toast: { message, tone } });
}

export function ToastHost() {
	const toast = useToast(state => state.toast);
	const { top } = useSafeAreaInsets();
	useEffect(() => {
		const timer = toast ? setTimeout(() => useToast.setState({ toast: null }), SHOWN_MS) : undefined;
		return () => clearTimeout(timer);
	}, [toast]);
	return (
		<View role="status" style={[styles.host, { top: top + space.md }]}>
			{toast && (
				<Animated.View entering={ZoomIn.duration(160)}>
					<Glass style={styles.toast}>
						<Icon name={toast.tone === 'good' ? 'checkmark-circle' : 'information-circle'} tone={toast.tone} />
						<Words kind="strong">{toast.message}</Words>
					</Glass>
				</Animated.View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	host: { position: 'absolute', left: space.page, right: space.page, pointerEvents: 'none' },
	toast: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.card, borderRadius: radii.dialog },
});
