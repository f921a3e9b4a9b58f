import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Switch, View } from 'react-native';
import { palette, space, tones, type Tone } from '../theme';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Touchable } from './touchable';
import { Hint, Words } from './words';

interface RowContent {
	icon?: IconName;
	title: string;
	detail?: string;
	tone?: Tone;
}

function RowBody({ icon, title, detail, tone }: RowContent) {
	return (
		<>
			{icon && <Icon name={icon} tone={tone ?? 'accent'} />}
			<Column grow gap="none">
				<Words kind="strong" tone={tone}>
					{title}
				</Words>
				{detail !== undefined && <Hint>{detail}</Hint>}
			</Column>
		</>
	);
}

export function InfoRow({ children, ...content }: RowContent & { children?: ReactNode }) {
	return (
		<View style={styles.row}>
			<RowBody {...content} />
			{children}
		</View>
	);
}

export function ActionRow({
	onPress,
	disabled = false,
	busy = false,
	...content
}: RowContent & { onPress: () => void; disabled?: boolean; busy?: boolean }) {
	return (
		<Touchable onPress={onPress} disabled={disabled || busy} style={styles.row}>
			<RowBody {...content} />
			{busy ? <ActivityIndicator size="small" color={tones.accent} /> : <Icon name="chevron-forward" size={16} />}
		</Touchable>
	);
}

/** The whole row is the control, since a switch alone is smaller than a thumb. */
export function SwitchRow({
	value,
	onChange,
	disabled = false,
	...content
}: RowContent & { value: boolean; onChange: (value: boolean) => void; disabled?: boolean }) {
	return (
		<Touchable
			role="switch"
			aria-checked={value}
			aria-label={content.title}
			accessibilityHint={content.detail}
			haptic="tick"
			disabled={disabled}
			onPress={() => onChange(!value)}
			style={styles.row}
		>
			<RowBody {...content} />
			<View aria-hidden style={styles.untouchable}>
				<Switch
					value={value}
					trackColor={{ true: tones.accent, false: palette.idle }}
					thumbColor={tones.plain}
					{...WEB_THUMB}
				/>
			</View>
		</Touchable>
	);
}

/** A name on the left and its value on the right, as on a receipt. */
export function Fact({ name, value, tone }: { name: string; value: string; tone?: Tone }) {
	return (
		<Row spread gap="page" accessible style={styles.fact}>
			<Words tone="muted" style={styles.factName}>
				{name}
			</Words>
			<Words kind="strong" tone={tone} style={styles.factValue}>
				{value}
			</Words>
		</Row>
	);
}

// react-native-web has a prop of its own for the thumb of a switch that is on.
const WEB_THUMB = { activeThumbColor: tones.plain };

const styles = StyleSheet.create({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.md,
		minHeight: 52,
		paddingVertical: space.md,
		paddingHorizontal: space.card,
	},
	untouchable: { pointerEvents: 'none' },
	fact: { alignItems: 'flex-start' },
	factName: { flexShrink: 0, maxWidth: '60%' },
	factValue: { textAlign: 'right' },
});
