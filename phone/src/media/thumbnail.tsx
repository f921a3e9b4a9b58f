import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { serverUrl } from '../api/client';
import { palette } from '../theme';
import { Icon } from '../ui/icon';
import { mediaIdentity } from './deliverables';

/** A picture from the server, over an icon that shows until it loads, or if there is none. */
export function Thumbnail({ path, style }: { path: string | null; style: StyleProp<ViewStyle> }) {
	return (
		<View aria-hidden style={[styles.frame, style]}>
			<Icon name="film-outline" />
			{path !== null && (
				<Image
					source={{ uri: serverUrl(path), cacheKey: mediaIdentity(path) }}
					accessibilityLabel=""
					contentFit="cover"
					transition={150}
					draggable={false}
					style={StyleSheet.absoluteFill}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: palette.raised },
});
