import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { toProblem } from '../api/problem';
import { useIsOnline } from '../connection';
import { space, tones } from '../theme';
import { Banner } from './banner';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Words } from './words';

export function Spinner() {
	return (
		<View style={styles.centered}>
			<ActivityIndicator color={tones.accent} aria-label="Loading" />
		</View>
	);
}

/** Stands in for content that is empty or cannot be shown, and says what to do next. */
export function Placard({
	icon,
	title,
	message,
	children,
}: {
	icon: IconName;
	title: string;
	message: string;
	children?: ReactNode;
}) {
	return (
		<Column gap="sm" aria-live="polite" style={styles.centered}>
			<Icon name={icon} size={36} />
			<Words kind="heading" centered>
				{title}
			</Words>
			<Words tone="muted" centered>
				{message}
			</Words>
			{children && <View style={styles.action}>{children}</View>}
		</Column>
	);
}

interface QueryState {
	error: unknown;
	isFetching: boolean;
	refetch: () => unknown;
}

/** What to show while a query has no data: a spinner, or the reason and Retry. */
export function Unloaded({ query }: { query: QueryState }) {
	const isOnline = useIsOnline();
	if (!isOnline) {
		return (
			<Placard
				icon="cloud-offline-outline"
				title="Not available offline"
				message="This loads as soon as you reconnect."
			/>
		);
	}
	if (!query.error || query.isFetching) {
		return <Spinner />;
	}
	return (
		<Placard icon="alert-circle-outline" title="This did not load" message={toProblem(query.error).message}>
			<Button look="secondary" icon="refresh" label="Retry" onPress={() => query.refetch()} />
		</Placard>
	);
}

/** Warns that the data on screen could not be refreshed. */
export function StaleBanner({ query }: { query: QueryState & { data: unknown } }) {
	const isOnline = useIsOnline();
	if (!isOnline || !query.error || query.data === undefined) {
		return null;
	}
	const message = `This may be out of date. ${toProblem(query.error).message}`;
	return (
		<Banner busy={query.isFetching} message={message} action={{ label: 'Retry', onPress: () => query.refetch() }} />
	);
}

const styles = StyleSheet.create({
	centered: {
		flexGrow: 1,
		alignItems: 'center',
		justifyContent: 'center',
		paddingVertical: space.xl,
		paddingHorizontal: space.page,
	},
	action: { minWidth: 140, marginTop: space.sm },
});
