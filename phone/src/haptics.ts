import * as Haptics from 'expo-haptics';

const EFFECTS = {
	tick: () => Haptics.selectionAsync(),
	tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
	commit: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
	success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
	warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};
export type Feel = keyof typeof EFFECTS;

export function feel(effect: Feel): void {
	// A device with no haptic engine rejects, which is no reason to fail a tap.
	EFFECTS[effect]().catch(() => undefined);
}
