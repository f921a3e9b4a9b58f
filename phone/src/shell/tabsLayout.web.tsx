import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tones, typeScale } from '../theme';
import { Icon } from '../ui/icon';
import { tabListeners, useTabs } from './tabs';

/** System tabs have no icons on the web. */
export function TabsLayout() {
	const tabs = useTabs();
	const { bottom } = useSafeAreaInsets();
	return (
		<Tabs
			screenListeners={tabListeners}
			screenOptions={{
				headerShown: false,
				tabBarInactiveTintColor: tones.muted,
				tabBarLabelPosition: 'below-icon',
				tabBarLabelStyle: typeScale.badge,
				tabBarStyle: { height: 58 + bottom },
			}}
		>
			{tabs.map(({ name, title, icon, hidden }) => (
				<Tabs.Screen
					key={name}
					name={name}
					options={{
						title,
						href: hidden ? null : undefined,
						tabBarIcon: ({ focused }) => <Icon name={icon} size={22} tone={focused ? 'accent' : 'muted'} />,
					}}
				/>
			))}
		</Tabs>
	);
}
