import Ionicons from '@expo/vector-icons/Ionicons';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { Platform } from 'react-native';
import { palette, tint, tones } from '../theme';
import { tabListeners, useTabs } from './tabs';

const IS_IOS = Platform.OS === 'ios';

export function TabsLayout() {
	const tabs = useTabs();
	return (
		<NativeTabs
			screenListeners={tabListeners}
			backgroundColor={IS_IOS ? undefined : palette.card}
			indicatorColor={tint('accent')}
			labelVisibilityMode="labeled"
			disableTransparentOnScrollEdge
			iconColor={{ default: tones.muted, selected: tones.accent }}
			labelStyle={{ default: { color: tones.muted }, selected: { color: tones.accent } }}
		>
			{tabs.map(({ name, title, icon, hidden }) => (
				<NativeTabs.Trigger key={name} name={name} hidden={hidden} disableAutomaticContentInsets={IS_IOS}>
					<NativeTabs.Trigger.Icon src={<NativeTabs.Trigger.VectorIcon family={Ionicons} name={icon} />} />
					<NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
				</NativeTabs.Trigger>
			))}
		</NativeTabs>
	);
}
