import { StyleSheet, Text, type TextProps } from 'react-native';
import { tones, typeScale, type Tone } from '../theme';

const MAX_FONT_SCALE = 1.6;

export function Words({
	kind = 'body',
	tone = 'plain',
	centered = false,
	style,
	...text
}: TextProps & { kind?: keyof typeof typeScale; tone?: Tone; centered?: boolean }) {
	return (
		<Text
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			{...text}
			style={[styles.words, typeScale[kind], { color: tones[tone] }, centered && styles.centered, style]}
		/>
	);
}

/** Secondary text. */
export function Hint(props: TextProps & { centered?: boolean }) {
	return <Words kind="detail" tone="muted" {...props} />;
}

export function ErrorLine({ message }: { message: string | null | undefined }) {
	return message ? (
		<Words kind="detail" tone="danger" role="alert" aria-live="polite">
			{message}
		</Words>
	) : null;
}

const styles = StyleSheet.create({
	words: { flexShrink: 1 },
	centered: { textAlign: 'center' },
});
