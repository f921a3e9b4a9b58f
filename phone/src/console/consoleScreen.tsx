import type { Me } from '@adstudio/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Choices } from '../ui/choices';
import { Screen } from '../ui/screen';
import { LedgerList } from './ledgerList';
import { MetricsTab } from './metricsTab';
import { refreshConsole } from './queries';
import { StaffOnly } from './staffOnly';
import { UserList } from './userList';

type Tab = 'Metrics' | 'Users' | 'Ledger';

export function ConsoleScreen() {
	return <StaffOnly title="Console">{me => <Console key={me.role} me={me} />}</StaffOnly>;
}

function Console({ me }: { me: Me }) {
	const isOwner = me.role === 'owner';
	const tabs: Tab[] = isOwner ? ['Metrics', 'Users', 'Ledger'] : ['Users', 'Ledger'];
	const [tab, setTab] = useState<Tab>(isOwner ? 'Metrics' : 'Users');
	useFocusEffect(useCallback(() => void refreshConsole(), []));
	return (
		<Screen title="Console">
			<View style={styles.tabs}>
				<Choices
					asTabs
					label="Console"
					options={tabs.map(name => ({ value: name, label: name }))}
					value={tab}
					onChange={setTab}
				/>
			</View>
			{tab === 'Metrics' && <MetricsTab />}
			{tab === 'Users' && <UserList />}
			{tab === 'Ledger' && <LedgerList />}
		</Screen>
	);
}

const styles = StyleSheet.create({
	tabs: { paddingHorizontal: space.page, paddingBottom: space.sm },
});
