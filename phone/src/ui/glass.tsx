import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette } from '../theme';

/** For floating controls. System glass vanishes under a fading parent, so bring it in by moving or scaling it. */
export function Glass({ style, children, ...view }: ViewProps) {
	if (isLiquidGlassAvailable()) {
		return (
			<GlassView {...view} colorScheme="dark" style={style}>
				{children}
			</GlassView>
		);
	}
	return (
		<View {...view} style={[styles.frosted, style]}>
			<BlurView
				tint="dark"
				intensity={40}
				style={[styles.blur, { borderRadius: StyleSheet.flatten(style)?.borderRadius }]}
			/>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	frosted: { overflow: 'hidden', borderWidth: 1, borderColor: palette.outlineStrong, backgroundColor: palette.glass },
	blur: { ...StyleSheet.absoluteFill, zIndex: -1 },
});
