import { beatRanges, type Ad, type Beat } from '@adstudio/contract';
import { useEvent } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { StyleSheet, View } from 'react-native';
import { formatSeconds } from '../format';
import { space, tint } from '../theme';
import { Badge } from '../ui/badge';
import { Column, Group, Row, Section } from '../ui/layout';
import { Touchable } from '../ui/touchable';
import { Hint, Words } from '../ui/words';
import { isWithin, triggerTimes } from './adWords';
import { BeatTimeline } from './beatTimeline';

/** The timeline and each beat's words. On a ready ad they follow the video, and a tap plays from that beat. */
export function Script({
	ad,
	player,
	onPlayFrom,
}: {
	ad: Ad;
	player: VideoPlayer;
	onPlayFrom: (seconds: number) => void;
}) {
	const currentTime = useEvent(player, 'timeUpdate')?.currentTime ?? 0;
	const playedSec = currentTime > 0 ? currentTime : null;
	const beats = ad.beats.length > 0 ? ad.beats : beatRanges(ad.funnel).map(range => ({ ...range, text: '' }));
	return (
		<Section title="Seven beats">
			<Group>
				<Column gap="xs" style={styles.beat}>
					<BeatTimeline beats={beats} triggers={triggerTimes(ad.lines)} playedSec={playedSec} />
					<Hint>At each marker, the ad points to the product tag.</Hint>
				</Column>
				{beats.map(beat =>
					ad.videoPath === null ? (
						<View key={beat.index} style={styles.beat}>
							<BeatWords beat={beat} />
						</View>
					) : (
						<Touchable
							key={beat.index}
							haptic="tick"
							accessibilityHint="Plays the ad from this beat"
							onPress={() => onPlayFrom(beat.startSec)}
							style={[styles.beat, playedSec !== null && isWithin(playedSec, beat) && styles.playing]}
						>
							<BeatWords beat={beat} />
						</Touchable>
					),
				)}
			</Group>
		</Section>
	);
}

function BeatWords({ beat }: { beat: Beat }) {
	return (
		<Column gap="xs">
			<Row>
				<Row grow style={styles.name}>
					<Words kind="caption" tone="accent">
						{beat.index} · {beat.name}
					</Words>
					{beat.hasClickTrigger && <Badge label="Trigger" tone="waiting" />}
				</Row>
				<Hint>{formatSeconds(beat.startSec, beat.endSec)}</Hint>
			</Row>
			{beat.text !== '' && <Words>{beat.text}</Words>}
		</Column>
	);
}

const styles = StyleSheet.create({
	beat: { paddingVertical: space.md, paddingHorizontal: space.card, justifyContent: 'center' },
	playing: { backgroundColor: tint('accent') },
	name: { flexWrap: 'wrap', rowGap: 2 },
});
