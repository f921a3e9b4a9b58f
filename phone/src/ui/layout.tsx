import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { cardSurface, palette, space } from '../theme';
import { Words } from './words';

type BoxProps = ViewProps & { gap?: keyof typeof space | 'none'; grow?: boolean };

export function Column({ gap = 'md', grow = false, style, ...view }: BoxProps) {
	return <View {...view} style={[gap !== 'none' && { gap: space[gap] }, grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', spread = false, style, ...box }: BoxProps & { spread?: boolean }) {
	return <Column gap={gap} {...box} style={[styles.row, spread && styles.spread, style]} />;
}

/** Children of equal width, which stack when the screen or large text leaves no room. */
export function Pair({ children }: { children: ReactNode }) {
	return (
		<View style={styles.pair}>
			{Children.toArray(children).map((child, position) => (
				<View key={position} style={styles.half}>
					{child}
				</View>
			))}
		</View>
	);
}

export function Card({ style, ...box }: BoxProps) {
	return <Column {...box} style={[styles.card, style]} />;
}

export function Divider() {
	return <View style={styles.divider} />;
}

/** One card of rows, split by hairlines. */
export function Group({ children, ...view }: ViewProps) {
	return (
		<View {...view} style={styles.group}>
			{Children.toArray(children).map((child, position) => (
				<Fragment key={position}>
					{position > 0 && <Divider />}
					{child}
				</Fragment>
			))}
		</View>
	);
}

export function Section({ title, children }: { title: string; children?: ReactNode }) {
	return (
		<Column gap="sm" style={styles.section}>
			<Words kind="section" tone="muted" role="heading" aria-level={2}>
				{title}
			</Words>
			{children}
		</Column>
	);
}

const styles = StyleSheet.create({
	grow: { flex: 1, minWidth: 0 },
	row: { flexDirection: 'row', alignItems: 'center' },
	spread: { justifyContent: 'space-between' },
	pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
	half: { flexGrow: 1, flexBasis: 110 },
	card: { ...cardSurface, padding: space.card },
	group: { ...cardSurface, overflow: 'hidden' },
	divider: { height: 1, backgroundColor: palette.outline },
	section: { marginTop: space.section - space.md },
});
