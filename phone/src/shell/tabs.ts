import { useIsStaff } from '../accounts/queries';
import { feel } from '../haptics';
import type { IconName } from '../ui/icon';

export const tabListeners = { tabPress: () => feel('tick') };

export function useTabs(): { name: string; title: string; icon: IconName; hidden?: boolean }[] {
	return [
		{ name: 'index', title: 'Studio', icon: 'film-outline' },
		{ name: 'billing', title: 'Billing', icon: 'card-outline' },
		{ name: 'console', title: 'Console', icon: 'stats-chart-outline', hidden: !useIsStaff() },
		{ name: 'settings', title: 'Settings', icon: 'settings-outline' },
	];
}
