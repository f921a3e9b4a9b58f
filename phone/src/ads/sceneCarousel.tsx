import type { Scene } from '@adstudio/contract';
import { useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { Thumbnail } from '../media/thumbnail';
import { palette, radii, space, tones, VIDEO_ASPECT } from '../theme';
import { Touchable } from '../ui/touchable';
import { Words } from '../ui/words';

/** At common phone widths, part of a further tile shows that there are more. */
const TILE_WIDTH = 96;
const TILE_HEIGHT = TILE_WIDTH / VIDEO_ASPECT;

export function SceneCarousel({
	scenes,
	picked,
	busyIndex,
	onPick,
}: {
	scenes: Scene[];
	picked: number;
	busyIndex: number | null;
	onPick: (index: number) => void;
}) {
	const carousel = useRef<CarouselRef>(null);
	// The picked scene sits second from the left, so that both its neighbours can be tapped.
	useEffect(() => carousel.current?.scrollTo({ index: Math.max(0, picked - 2), animated: true }), [picked]);
	return (
		<Carousel
			ref={carousel}
			data={scenes}
			keyExtractor={scene => String(scene.index)}
			loop={false}
			overscrollEnabled={false}
			snapMode="nearest"
			itemSize={TILE_WIDTH + space.sm}
			style={styles.carousel}
			onConfigurePanGesture={pan => {
				pan.activeOffsetX([-10, 10]).failOffsetY([-12, 12]);
				pan.config.touchAction = 'pan-y';
			}}
			renderItem={({ item }) => (
				<SceneTile
					scene={item}
					isPicked={item.index === picked}
					isBusy={item.index === busyIndex}
					onPress={() => onPick(item.index)}
				/>
			)}
		/>
	);
}

function SceneTile({
	scene,
	isPicked,
	isBusy,
	onPress,
}: {
	scene: Scene;
	isPicked: boolean;
	isBusy: boolean;
	onPress: () => void;
}) {
	const outline = useAnimatedStyle(() => ({ opacity: withTiming(isPicked ? 1 : 0, { duration: 160 }) }));
	return (
		<Touchable
			role="radio"
			aria-checked={isPicked}
			aria-label={`Scene ${scene.index}`}
			haptic="tick"
			onPress={onPress}
			style={styles.tile}
		>
			<Thumbnail path={scene.thumbnailPath} style={StyleSheet.absoluteFill} />
			{isBusy && (
				<View style={styles.busy}>
					<ActivityIndicator color={tones.plain} aria-hidden />
				</View>
			)}
			<View style={styles.tag}>
				<Words kind="badge">{scene.backdrop === 'creator' ? `${scene.index} · Your clip` : scene.index}</Words>
			</View>
			<Animated.View style={[styles.outline, outline]} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	carousel: { width: '100%', height: TILE_HEIGHT },
	tile: { width: TILE_WIDTH, height: TILE_HEIGHT, borderRadius: radii.button, overflow: 'hidden' },
	busy: { ...StyleSheet.absoluteFill, justifyContent: 'center', backgroundColor: palette.scrim },
	tag: {
		position: 'absolute',
		left: space.sm,
		bottom: space.sm,
		paddingHorizontal: 7,
		paddingVertical: 2,
		borderRadius: radii.badge,
		backgroundColor: palette.card,
	},
	outline: { ...StyleSheet.absoluteFill, borderRadius: radii.button, borderWidth: 2, borderColor: tones.accent },
});
