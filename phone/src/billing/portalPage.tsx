import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { serverUrl } from '../api/client';
import { palette } from '../theme';
import { Button } from '../ui/button';
import { Placard, Spinner } from '../ui/states';

export function PortalPage({ url }: { url: string }) {
	const page = useRef<WebView>(null);
	return (
		<WebView
			ref={page}
			source={{ uri: url }}
			style={styles.page}
			contentInsetAdjustmentBehavior="automatic"
			onShouldStartLoadWithRequest={request => request.url.startsWith(serverUrl('/'))}
			startInLoadingState
			renderLoading={() => (
				<View style={styles.cover}>
					<Spinner />
				</View>
			)}
			renderError={() => (
				<View style={styles.cover}>
					<Placard icon="alert-circle-outline" title="The portal did not load" message="Check your connection.">
						<Button look="secondary" label="Retry" onPress={() => page.current?.reload()} />
					</Placard>
				</View>
			)}
		/>
	);
}

const styles = StyleSheet.create({
	page: { backgroundColor: palette.page },
	cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.page },
});
