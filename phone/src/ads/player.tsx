import type { Ad } from '@adstudio/contract';
import { VideoView } from 'expo-video';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Thumbnail } from '../media/thumbnail';
import { cardSurface, palette, radii, VIDEO_ASPECT } from '../theme';
import { Button } from '../ui/button';
import { Glass } from '../ui/glass';
import { Icon } from '../ui/icon';
import { Placard } from '../ui/states';
import { Touchable } from '../ui/touchable';
import type { Playback } from './usePlayback';

/** Leaves room for the header above and the buttons below. */
const ROOM_AROUND = 200;
const MAX_HEIGHT = 540;

export function Player({ ad, playback }: { ad: Ad; playback: Playback }) {
	const height = Math.max(320, Math.min(MAX_HEIGHT, useWindowDimensions().height - ROOM_AROUND));
	return (
		<View style={[styles.frame, { height, width: height * VIDEO_ASPECT }]}>
			<VideoView
				player={playback.player}
				nativeControls={playback.hasStarted}
				playsInline
				contentFit="contain"
				surfaceType="textureView"
				fullscreenOptions={{ enable: true }}
				style={styles.video}
			/>
			{!playback.hasStarted && !playback.hasFailed && (
				<Touchable aria-label="Play the ad" onPress={() => playback.playFrom(0)} style={styles.cover}>
					<Thumbnail path={ad.scenes[0]?.thumbnailPath ?? ad.thumbnailPath} style={StyleSheet.absoluteFill} />
					<Glass style={styles.play}>
						<Icon name="play" tone="plain" size={28} />
					</Glass>
				</Touchable>
			)}
			{playback.hasFailed && (
				<View style={[styles.cover, styles.failure]}>
					<Placard icon="alert-circle-outline" title="The video did not load" message="Check your connection.">
						<Button look="secondary" label="Retry" spokenLabel="Retry the video" onPress={playback.retry} />
					</Placard>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { ...cardSurface, alignSelf: 'center', maxWidth: '100%', overflow: 'hidden' },
	video: { width: '100%', height: '100%' },
	cover: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
	failure: { backgroundColor: palette.card },
	play: {
		width: 64,
		height: 64,
		paddingLeft: 4,
		borderRadius: radii.round,
		alignItems: 'center',
		justifyContent: 'center',
	},
});
