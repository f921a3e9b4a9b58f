import { usePathname } from 'expo-router';
import { useIsStaff } from '../accounts/queries';
import { feel } from '../haptics';
import type { IconName } from '../ui/icon';

export const tabListeners = { tabPress: () => feel('tick') };

export function useTabs(): { name: string; title: string; icon: IconName; hidden?: boolean }[] {
	const isStaff = useIsStaff();
	// System tabs cannot hide the tab that is open, so the screen itself turns a creator away.
	const isInConsole = /^\/(console|users)/.test(usePathname());
	return [
		{ name: 'index', title: 'Studio', icon: 'film-outline' },
		{ name: 'billing', title: 'Billing', icon: 'card-outline' },
		{ name: 'console', title: 'Console', icon: 'stats-chart-outline', hidden: !isStaff && !isInConsole },
		{ name: 'settings', title: 'Settings', icon: 'settings-outline' },
	];
}
