import { router, type ErrorBoundaryProps } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { palette } from '../theme';
import { Button } from './button';
import { Placard } from './states';

export function NotFoundScreen() {
	return (
		<Placard
			icon="compass-outline"
			title="There’s nothing here"
			message="The link may be old, or meant for another account."
		>
			<Button look="secondary" label="Go to Studio" onPress={() => router.replace('/')} />
		</Placard>
	);
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
	return (
		<View style={styles.page}>
			<Placard
				icon="alert-circle-outline"
				title="Something went wrong"
				message="Your ads and credits are safe on the server."
			>
				<Button look="secondary" label="Retry" onPress={retry} />
			</Placard>
		</View>
	);
}

const styles = StyleSheet.create({
	page: { flex: 1, backgroundColor: palette.page },
});
