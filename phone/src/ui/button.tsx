import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Feel } from '../haptics';
import { palette, radii, space, tint, tones, type Tone } from '../theme';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { Words } from './words';

const LOOKS = {
	primary: { fill: tones.accent, tone: 'onAccent', haptic: 'commit' },
	secondary: { fill: palette.track, tone: 'plain', haptic: 'tap' },
	danger: { fill: tint('danger'), tone: 'danger', haptic: 'warning' },
	link: { fill: 'transparent', tone: 'accent', haptic: 'tap' },
} satisfies Record<string, { fill: string; tone: Tone; haptic: Feel }>;

export function Button({
	label,
	onPress,
	look = 'primary',
	icon,
	busy = false,
	disabled = false,
	spokenLabel,
}: {
	label: string;
	onPress: () => void;
	look?: keyof typeof LOOKS;
	icon?: IconName;
	busy?: boolean;
	disabled?: boolean;
	/** For a label that says too little out of its context. */
	spokenLabel?: string;
}) {
	// A faded accent is hard to read, so a main button that is off turns grey.
	const { fill, tone, haptic } = LOOKS[disabled && look === 'primary' ? 'secondary' : look];
	return (
		<Touchable
			onPress={onPress}
			haptic={haptic}
			disabled={disabled || busy}
			aria-busy={busy}
			aria-label={spokenLabel ?? label}
			style={[styles.button, { backgroundColor: fill }, look !== 'link' && styles.filled, busy && styles.busy]}
		>
			{busy ? (
				<ActivityIndicator size="small" color={tones[tone]} aria-hidden />
			) : (
				icon && <Icon name={icon} tone={tone} />
			)}
			<Words kind="strong" tone={tone} centered>
				{label}
			</Words>
		</Touchable>
	);
}

export function IconButton({
	icon,
	label,
	onPress,
	tone = 'plain',
	disabled = false,
}: {
	icon: IconName;
	label: string;
	onPress: () => void;
	tone?: Tone;
	disabled?: boolean;
}) {
	return (
		<Touchable onPress={onPress} disabled={disabled} aria-label={label} style={styles.centered}>
			<View style={[styles.centered, styles.disc]}>
				<Icon name={icon} tone={tone} />
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 6,
		padding: space.sm,
		borderRadius: radii.button,
	},
	filled: { minHeight: 46, minWidth: 76, paddingHorizontal: space.md },
	busy: { opacity: 0.8 },
	centered: { alignItems: 'center', justifyContent: 'center' },
	disc: { width: 34, height: 34, borderRadius: radii.round, backgroundColor: palette.track },
});
