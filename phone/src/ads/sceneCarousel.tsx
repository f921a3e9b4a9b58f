import type { Scene } from '@adstudio/contract';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { Thumbnail } from '../media/thumbnail';
import { palette, radii, space, tones, VIDEO_ASPECT } from '../theme';
import { IconButton } from '../ui/button';
import { Row } from '../ui/layout';
import { Touchable } from '../ui/touchable';
import { Words } from '../ui/words';

const TILE_WIDTH = 144;
const TILE_HEIGHT = TILE_WIDTH / VIDEO_ASPECT;
const NEIGHBOUR_SCALE = 0.86;

/** The scene in the middle is the picked one. It goes round, as the ad does. */
export function SceneCarousel({
	scenes,
	picked,
	caption,
	busyIndex,
	onPick,
}: {
	scenes: Scene[];
	picked: number;
	caption: string;
	busyIndex: number | null;
	onPick: (index: number) => void;
}) {
	const carousel = useRef<CarouselRef>(null);
	const [width, setWidth] = useState(0);
	function bringToMiddle(position: number) {
		// A mouse drag ends in a click on the tile that it began on, which must not pull that tile back.
		if (position + 1 !== picked) {
			carousel.current?.scrollTo({ index: position, animated: true });
		}
	}
	function place(distance: number) {
		'worklet';
		const scale = 1 - Math.min(1, Math.abs(distance)) * (1 - NEIGHBOUR_SCALE);
		return { transform: [{ translateX: (width - TILE_WIDTH) / 2 + distance * TILE_WIDTH }, { scale }] };
	}
	return (
		<View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
			<Carousel
				ref={carousel}
				data={scenes}
				keyExtractor={scene => String(scene.index)}
				loop
				snapMode="nearest"
				animation={{ type: 'timing', duration: 240 }}
				itemSize={TILE_WIDTH}
				itemAnimation={place}
				style={styles.carousel}
				onSnapToItem={position => onPick(position + 1)}
				onConfigurePanGesture={pan => {
					pan.activeOffsetX([-10, 10]).failOffsetY([-12, 12]);
					pan.config.touchAction = 'pan-y';
				}}
				renderItem={({ item, index }) => (
					<SceneTile
						scene={item}
						isPicked={item.index === picked}
						isBusy={item.index === busyIndex}
						onPress={() => bringToMiddle(index)}
					/>
				)}
			/>
			<Row spread style={styles.controls}>
				<IconButton icon="chevron-back" label="Previous scene" onPress={() => carousel.current?.prev()} />
				<Words kind="strong" aria-live="polite">
					{caption}
				</Words>
				<IconButton icon="chevron-forward" label="Next scene" onPress={() => carousel.current?.next()} />
			</Row>
		</View>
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
			role="img"
			aria-label={`Scene ${scene.index}`}
			accessibilityHint={scene.prompt}
			tabIndex={-1}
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
	controls: { marginTop: space.xs },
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
