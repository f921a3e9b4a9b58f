import { voiceIdSchema, VOICES, type VoiceId } from '@adstudio/contract';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { serverUrl } from '../api/client';
import { useIsOnline } from '../connection';
import { space, tones } from '../theme';
import { IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { Column, Group, Row } from '../ui/layout';
import { Touchable } from '../ui/touchable';
import { ErrorLine, Hint, Words } from '../ui/words';

const SAMPLE_TIMEOUT_MS = 20_000;

export function VoicePicker({ value, onChange }: { value: VoiceId; onChange: (voiceId: VoiceId) => void }) {
	const isOnline = useIsOnline();
	const [heard, setHeard] = useState<VoiceId | null>(null);
	const [hasFailed, setFailed] = useState(false);
	const stop = useCallback(() => setHeard(null), []);
	const fail = useCallback(() => {
		setHeard(null);
		setFailed(true);
	}, []);
	useFocusEffect(useCallback(() => stop, [stop]));

	function toggleSample(voiceId: VoiceId) {
		setFailed(false);
		setHeard(heard === voiceId ? null : voiceId);
	}
	return (
		<>
			<Group role="radiogroup" aria-label="Voice">
				{voiceIdSchema.options.map(voiceId => {
					const { name, description } = VOICES[voiceId];
					const isPicked = voiceId === value;
					const isHeard = voiceId === heard;
					return (
						<Row key={voiceId} gap="none" style={styles.voice}>
							<Touchable
								role="radio"
								aria-checked={isPicked}
								haptic="tick"
								onPress={() => onChange(voiceId)}
								style={styles.choice}
							>
								<Icon name={isPicked ? 'radio-button-on' : 'radio-button-off'} tone={isPicked ? 'accent' : 'muted'} />
								<Column grow gap="none">
									<Words kind="strong">{name}</Words>
									<Hint>{description}</Hint>
								</Column>
							</Touchable>
							{isHeard && <Sample voiceId={voiceId} onEnd={stop} onFail={fail} />}
							<IconButton
								icon={isHeard ? 'stop' : 'play'}
								tone={isHeard ? 'accent' : 'plain'}
								label={`${isHeard ? 'Stop' : 'Hear'} ${name}`}
								disabled={!isOnline}
								onPress={() => toggleSample(voiceId)}
							/>
						</Row>
					);
				})}
			</Group>
			{hasFailed && <ErrorLine message="The sample did not play. Try it again in a moment." />}
		</>
	);
}

/** Plays for as long as it is rendered, and shows a spinner until the sound arrives. */
function Sample({ voiceId, onEnd, onFail }: { voiceId: VoiceId; onEnd: () => void; onFail: () => void }) {
	const player = useAudioPlayer(serverUrl(`/voices/${voiceId}/sample`));
	const { isLoaded, didJustFinish, error } = useAudioPlayerStatus(player);
	useEffect(() => {
		// Someone who taps Hear wants to, whatever the ring switch says.
		void setAudioModeAsync({ playsInSilentMode: true });
		player.play();
	}, [player]);
	useEffect(() => {
		if (didJustFinish) {
			onEnd();
		} else if (error) {
			onFail();
		}
	}, [didJustFinish, error, onEnd, onFail]);
	useEffect(() => {
		const timer = isLoaded ? undefined : setTimeout(onFail, SAMPLE_TIMEOUT_MS);
		return () => clearTimeout(timer);
	}, [isLoaded, onFail]);
	return (
		<View style={styles.sample}>
			{isLoaded ? (
				<Icon name="volume-high" tone="accent" />
			) : (
				<ActivityIndicator size="small" color={tones.accent} aria-label="Loading the sample" />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	voice: { paddingRight: space.sm },
	choice: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.md,
		paddingVertical: space.sm,
		paddingLeft: space.card,
	},
	sample: { paddingHorizontal: space.sm },
});
