import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { toProblem } from '../api/problem';
import { radii, space, tones } from '../theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Words } from './words';

const ICONS = {
	accent: 'information-circle-outline',
	good: 'checkmark-circle-outline',
	waiting: 'warning-outline',
	danger: 'alert-circle-outline',
} as const;

export function Banner({
	tone = 'waiting',
	icon = ICONS[tone],
	busy = false,
	title,
	message,
	action,
	children,
}: {
	tone?: keyof typeof ICONS;
	icon?: IconName;
	busy?: boolean;
	title?: string;
	message: string;
	action?: { label: string; onPress: () => void; disabled?: boolean };
	children?: ReactNode;
}) {
	const colors = { borderColor: `${tones[tone]}55`, backgroundColor: `${tones[tone]}12` };
	return (
		<Column role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={[styles.banner, colors]}>
			<Row>
				<View style={title !== undefined && styles.besideTitle}>
					{busy ? <ActivityIndicator size="small" color={tones[tone]} aria-hidden /> : <Icon name={icon} tone={tone} />}
				</View>
				<Column grow gap="none">
					{title !== undefined && <Words kind="strong">{title}</Words>}
					<Words kind="detail">{message}</Words>
				</Column>
				{action && (
					<View style={styles.action}>
						<Button look="link" {...action} />
					</View>
				)}
			</Row>
			{children}
		</Column>
	);
}

export function ProblemBanner({ error }: { error: unknown }) {
	return error ? <Banner tone="danger" message={toProblem(error).message} /> : null;
}

const styles = StyleSheet.create({
	banner: { borderWidth: 1, borderRadius: radii.input, padding: space.md },
	besideTitle: { alignSelf: 'flex-start' },
	action: { marginVertical: -space.md, marginRight: -space.xs },
});
