import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { tones, type Tone } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decoration: whatever holds an icon carries the accessible name. */
export function Icon({ name, tone = 'muted', size = 18 }: { name: IconName; tone?: Tone; size?: number }) {
	return <Ionicons name={name} color={tones[tone]} size={size} aria-hidden />;
}
