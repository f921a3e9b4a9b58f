import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { feel, type Feel } from '../haptics';
import { TOUCH_TARGET } from '../theme';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
	onPress: () => void;
	haptic?: Feel;
	style?: StyleProp<ViewStyle>;
};

/** The base of every control: a full-size target that shows, and lets the user feel, that it was pressed. */
export function Touchable({ onPress, haptic = 'tap', disabled, style, ...pressable }: TouchableProps) {
	return (
		<Pressable
			role="button"
			{...pressable}
			disabled={disabled}
			onPress={() => {
				feel(haptic);
				onPress();
			}}
			style={({ pressed }) => [styles.target, pressed && styles.pressed, disabled && styles.disabled, style]}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
	pressed: { opacity: 0.7 },
	disabled: { opacity: 0.45 },
});
