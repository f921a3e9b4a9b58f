import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { pickPhoto, type PickedFile } from '../media/pick';
import { PickProblem } from '../media/pickProblem';
import { palette, radii, space, tones } from '../theme';
import { Button, IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { Card, Column, Pair } from '../ui/layout';
import { ErrorLine, Hint, Words } from '../ui/words';

export function PhotoField({
	value,
	error,
	onChange,
}: {
	value: PickedFile | null;
	error?: string;
	onChange: (photo: PickedFile | null) => void;
}) {
	const pick = useMutation({ mutationFn: pickPhoto, onSuccess: photo => photo && onChange(photo) });
	return (
		<Column gap="sm">
			<Card style={error !== undefined && styles.invalid}>
				{value ? (
					<View>
						<Image
							source={{ uri: value.uri }}
							accessibilityLabel="Your product photo"
							contentFit="contain"
							style={styles.photo}
						/>
						<View style={styles.remove}>
							<IconButton icon="close" label="Remove photo" onPress={() => onChange(null)} />
						</View>
					</View>
				) : (
					<Column gap="xs" style={styles.prompt}>
						<Icon name="image-outline" tone="accent" size={28} />
						<Words kind="strong" centered>
							Add a product photo
						</Words>
						<Hint centered>One product, label facing you, on a plain background.</Hint>
					</Column>
				)}
				<Pair>
					<Button
						look="secondary"
						icon="camera-outline"
						label="Camera"
						busy={pick.isPending && pick.variables === 'camera'}
						onPress={() => pick.mutate('camera')}
					/>
					<Button
						look="secondary"
						icon="images-outline"
						label="Gallery"
						busy={pick.isPending && pick.variables === 'gallery'}
						onPress={() => pick.mutate('gallery')}
					/>
				</Pair>
			</Card>
			<PickProblem error={pick.error} otherwise="You can still describe the product below." />
			<ErrorLine message={error} />
		</Column>
	);
}

const styles = StyleSheet.create({
	invalid: { borderColor: tones.danger },
	prompt: { alignItems: 'center', paddingVertical: space.xs },
	photo: { height: 180, borderRadius: radii.input, backgroundColor: palette.raised },
	remove: { position: 'absolute', top: 0, right: 0 },
});
