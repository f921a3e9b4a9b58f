import { StyleSheet, View } from 'react-native';
import { palette, radii, space, tint, tones } from '../theme';
import { Touchable } from './touchable';
import { Hint, Words } from './words';

/** A row of chips of which one is picked. As tabs, they switch what the screen shows. */
export function Choices<Value extends string>({
	label,
	options,
	value,
	onChange,
	asTabs = false,
}: {
	label: string;
	options: { value: Value; label: string; detail?: string }[];
	value: Value;
	onChange: (value: Value) => void;
	asTabs?: boolean;
}) {
	return (
		<View role={asTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.row}>
			{options.map(option => {
				const isPicked = option.value === value;
				return (
					<Touchable
						key={option.value}
						{...(asTabs ? { role: 'tab', 'aria-selected': isPicked } : { role: 'radio', 'aria-checked': isPicked })}
						haptic="tick"
						onPress={() => onChange(option.value)}
						style={[styles.chip, isPicked && styles.picked]}
					>
						<Words kind="strong" tone={isPicked ? 'accent' : 'plain'} centered>
							{option.label}
						</Words>
						{option.detail !== undefined && <Hint centered>{option.detail}</Hint>}
					</Touchable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', gap: space.sm },
	chip: {
		flex: 1,
		justifyContent: 'center',
		paddingVertical: space.sm,
		paddingHorizontal: space.xs,
		borderWidth: 1,
		borderRadius: radii.input,
		borderColor: palette.outline,
		backgroundColor: palette.raised,
	},
	picked: { borderColor: tones.accent, backgroundColor: tint('accent') },
});
