import { StyleSheet, View } from 'react-native';
import { palette, radii, tones } from '../theme';
import { Column } from './layout';
import { Hint, Words } from './words';

export function Figure({ label, value, note }: { label: string; value: string; note?: string }) {
	return (
		<Column gap="none" accessible role="group" aria-label={`${label}: ${value}`} accessibilityHint={note}>
			<Words kind="caption" tone="muted">
				{label}
			</Words>
			<Words kind="figure">{value}</Words>
			{note !== undefined && <Hint>{note}</Hint>}
		</Column>
	);
}

export function Meter({ label, fraction }: { label: string; fraction: number }) {
	const percent = Math.round(Math.min(1, fraction) * 100);
	return (
		<View
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.track}
		>
			<View style={[styles.fill, { width: `${percent}%` }]} />
		</View>
	);
}

const styles = StyleSheet.create({
	track: { height: 6, borderRadius: radii.round, backgroundColor: palette.track, overflow: 'hidden' },
	fill: { height: '100%', borderRadius: radii.round, backgroundColor: tones.accent },
});
