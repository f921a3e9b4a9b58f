import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import {
	KeyboardAvoidingView,
	Modal,
	Pressable,
	ScrollView,
	StyleSheet,
	useWindowDimensions,
	View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_PAGE_WIDTH, palette, radii, space } from '../theme';
import { IconButton } from './button';
import { Row } from './layout';
import { Words } from './words';

const OPEN_MS = 220;
const CLOSE_MS = 180;
const DISMISS_DRAG = 90;

const CloseContext = createContext<() => void>(() => undefined);

/** Slides the enclosing sheet away, then calls its `onClose`. */
export function useCloseSheet(): () => void {
	return use(CloseContext);
}

/** Open for as long as it is rendered, so its content starts afresh each time. */
export function Sheet({ title, onClose, children }: { title: string; onClose: () => void; children: ReactNode }) {
	const insets = useSafeAreaInsets();
	const { height } = useWindowDimensions();
	const [isClosing, setClosing] = useState(false);
	const shown = useSharedValue(0);
	const drag = useSharedValue(0);

	useEffect(() => {
		shown.set(withTiming(isClosing ? 0 : 1, { duration: isClosing ? CLOSE_MS : OPEN_MS }));
	}, [isClosing, shown]);
	useEffect(() => {
		const timer = isClosing ? setTimeout(onClose, CLOSE_MS) : undefined;
		return () => clearTimeout(timer);
	}, [isClosing, onClose]);

	function close() {
		setClosing(true);
	}
	const pullDown = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetY(8)
		.onUpdate(({ translationY }) => drag.set(Math.max(0, translationY)))
		.onEnd(({ translationY }) => (translationY > DISMISS_DRAG ? close() : drag.set(withTiming(0))));
	const scrimStyle = useAnimatedStyle(() => ({ opacity: shown.get() }));
	const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - shown.get()) * height + drag.get() }] }));

	return (
		<Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={close}>
			<GestureHandlerRootView style={styles.fill}>
				<Animated.View style={[styles.scrim, scrimStyle]} />
				<KeyboardAvoidingView behavior="padding" style={styles.fill}>
					<Pressable
						aria-hidden
						tabIndex={-1}
						onPress={close}
						style={[styles.fill, { minHeight: insets.top + space.xl }]}
					/>
					<Animated.View style={[styles.panel, panelStyle]} onAccessibilityEscape={close}>
						<GestureDetector gesture={pullDown}>
							<View collapsable={false}>
								<View style={styles.handle} />
								<Row spread style={styles.head}>
									<Words kind="heading" role="heading">
										{title}
									</Words>
									<IconButton icon="close" label="Close" tone="muted" onPress={close} />
								</Row>
							</View>
						</GestureDetector>
						<ScrollView
							keyboardShouldPersistTaps="handled"
							contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + space.section }]}
						>
							<CloseContext value={close}>{children}</CloseContext>
						</ScrollView>
					</Animated.View>
				</KeyboardAvoidingView>
			</GestureHandlerRootView>
		</Modal>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
	panel: {
		flexShrink: 1,
		width: '100%',
		maxWidth: MAX_PAGE_WIDTH,
		alignSelf: 'center',
		backgroundColor: palette.card,
		borderColor: palette.outlineStrong,
		borderWidth: 1,
		borderBottomWidth: 0,
		borderTopLeftRadius: radii.sheet,
		borderTopRightRadius: radii.sheet,
	},
	handle: {
		alignSelf: 'center',
		width: 36,
		height: 5,
		marginTop: space.sm,
		borderRadius: radii.round,
		backgroundColor: palette.outlineStrong,
	},
	head: { paddingLeft: space.section, paddingRight: space.card },
	body: { gap: space.md, paddingTop: space.xs, paddingHorizontal: space.section },
});
