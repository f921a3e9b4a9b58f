import { StyleSheet, View } from 'react-native';
import { radii, tint, type Tone } from '../theme';
import { Words } from './words';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
	return (
		<View style={[styles.badge, { backgroundColor: tint(tone) }]}>
			<Words kind="badge" tone={tone} numberOfLines={1}>
				{label}
			</Words>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: { borderRadius: radii.badge, paddingHorizontal: 7, paddingVertical: 2 },
});
