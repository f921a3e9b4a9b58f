import type { Ad, Stage } from '@adstudio/contract';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { palette, radii, tint, tones, type Tone } from '../theme';
import { Icon, type IconName } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Words } from '../ui/words';
import { stepsOf, type StepState } from './adWords';

const STEPS: Record<Stage, { name: string; icon: IconName }> = {
	script: { name: 'Script', icon: 'document-text-outline' },
	scenes: { name: 'Scenes', icon: 'images-outline' },
	voice: { name: 'Voice', icon: 'mic-outline' },
	render: { name: 'Render', icon: 'film-outline' },
};

const STATES: Record<StepState, { tone: Tone; spoken: string; icon?: IconName }> = {
	waiting: { tone: 'muted', spoken: 'waiting' },
	running: { tone: 'accent', spoken: 'in progress' },
	done: { tone: 'good', spoken: 'done', icon: 'checkmark' },
	failed: { tone: 'danger', spoken: 'failed', icon: 'close' },
	skipped: { tone: 'muted', spoken: 'off', icon: 'mic-off-outline' },
};

const DISC = 32;

export function Stepper({ ad }: { ad: Ad }) {
	const steps = stepsOf(ad);
	return (
		<Row gap="none" role="list" aria-label="Progress">
			{steps.map(({ stage, state }, position) => (
				<Step
					key={stage}
					stage={stage}
					state={state}
					isFirst={position === 0}
					isReached={steps.slice(position).some(step => step.state !== 'waiting' && step.state !== 'skipped')}
				/>
			))}
		</Row>
	);
}

function Step({
	stage,
	state,
	isFirst,
	isReached,
}: {
	stage: Stage;
	state: StepState;
	isFirst: boolean;
	isReached: boolean;
}) {
	const { name, icon } = STEPS[stage];
	const { tone, spoken, icon: stateIcon } = STATES[state];
	const pulse = useSharedValue(0);
	useEffect(() => {
		pulse.set(state === 'running' ? withRepeat(withTiming(1, { duration: 1200 }), -1) : 0);
	}, [state, pulse]);
	const ringStyle = useAnimatedStyle(() => ({
		opacity: 1 - pulse.get(),
		transform: [{ scale: 1 + pulse.get() * 0.45 }],
	}));
	const linkStyle = useAnimatedStyle(() => ({ width: withTiming(isReached ? '100%' : '0%', { duration: 400 }) }));
	return (
		<Column grow gap="xs" accessible role="listitem" aria-label={`${name}: ${spoken}`} style={styles.step}>
			{!isFirst && (
				<View style={styles.link}>
					<Animated.View style={[styles.linkFill, linkStyle]} />
				</View>
			)}
			<View style={[styles.disc, { backgroundColor: tint(tone) }]}>
				{state === 'running' && <Animated.View style={[styles.ring, ringStyle]} />}
				<Icon name={stateIcon ?? icon} tone={tone} size={16} />
			</View>
			<Words kind="caption" tone={state === 'done' ? 'plain' : tone} numberOfLines={1}>
				{name}
			</Words>
		</Column>
	);
}

const styles = StyleSheet.create({
	step: { alignItems: 'center' },
	disc: { width: DISC, height: DISC, borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
	ring: { ...StyleSheet.absoluteFill, borderRadius: radii.round, borderWidth: 2, borderColor: tones.accent },
	link: {
		position: 'absolute',
		top: DISC / 2 - 1,
		left: '-50%',
		right: '50%',
		height: 2,
		marginHorizontal: DISC / 2 + 6,
		backgroundColor: palette.track,
	},
	linkFill: { height: 2, backgroundColor: tones.good },
});
