import { countCharacters, tidyText } from '@adstudio/contract';
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fonts, palette, radii, space, tones } from '../theme';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Touchable } from './touchable';
import { ErrorLine, Hint, Words } from './words';

/** For addresses, codes and keys, which the keyboard must not improve. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function Field({
	label,
	error,
	hint,
	limit,
	secret = false,
	ref,
	...input
}: TextInputProps & {
	label: string;
	error?: string;
	hint?: string;
	/** Shows a count. Longer text is kept, so that a paste is never cut without a word. */
	limit?: number;
	secret?: boolean;
	ref?: Ref<TextInput>;
}) {
	const [isFocused, setFocused] = useState(false);
	const [isRevealed, setRevealed] = useState(false);
	const count = limit === undefined ? 0 : countCharacters(tidyText(input.value ?? ''));
	return (
		<Column style={styles.field}>
			<Row spread>
				<Words kind="caption" tone="muted" aria-hidden>
					{label}
				</Words>
				{limit !== undefined && count > 0 && (
					<Words kind="detail" tone={count > limit ? 'danger' : 'muted'}>
						{count}/{limit}
					</Words>
				)}
			</Row>
			<View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
				<TextInput
					ref={ref}
					aria-label={label}
					aria-invalid={error !== undefined}
					placeholderTextColor={tones.muted}
					selectionColor={tones.accent}
					keyboardAppearance="dark"
					secureTextEntry={secret && !isRevealed}
					{...(secret && VERBATIM)}
					{...input}
					onFocus={() => setFocused(true)}
					onBlur={() => setFocused(false)}
					style={[styles.input, input.multiline && styles.multiline]}
				/>
				{secret && (
					<Touchable
						aria-label={isRevealed ? 'Hide what I typed' : 'Show what I typed'}
						haptic="tick"
						onPress={() => setRevealed(!isRevealed)}
						style={styles.reveal}
					>
						<Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} />
					</Touchable>
				)}
			</View>
			{error === undefined ? hint !== undefined && <Hint>{hint}</Hint> : <ErrorLine message={error} />}
		</Column>
	);
}

const styles = StyleSheet.create({
	field: { gap: 6 },
	box: {
		flexDirection: 'row',
		backgroundColor: palette.sunken,
		borderColor: palette.outlineStrong,
		borderWidth: 1,
		borderRadius: radii.input,
	},
	focused: { borderColor: tones.accent },
	invalid: { borderColor: tones.danger },
	// Below 16 points, Safari zooms the page in on a focused field.
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 46,
		padding: space.md,
		color: tones.plain,
		fontFamily: fonts.regular,
		fontSize: 16,
		outlineStyle: 'solid',
		outlineWidth: 0,
	},
	multiline: { minHeight: 88, textAlignVertical: 'top' },
	reveal: { alignItems: 'center', justifyContent: 'center' },
});
