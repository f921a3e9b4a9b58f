import { totalCredits, type ConsoleUser } from '@adstudio/contract';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ROLE_NAMES } from '../accounts/roles';
import { planStanding } from '../billing/planWords';
import { formatCredits } from '../format';
import { cardSurface, space } from '../theme';
import { Badge } from '../ui/badge';
import { Field, VERBATIM } from '../ui/field';
import { Icon } from '../ui/icon';
import { Column } from '../ui/layout';
import { PagedList } from '../ui/pagedList';
import { Placard } from '../ui/states';
import { Touchable } from '../ui/touchable';
import { Hint, Words } from '../ui/words';
import { refreshConsole, useUsers } from './queries';

const TYPING_PAUSE_MS = 250;

export function UserList() {
	const [typed, setTyped] = useState('');
	const [search, setSearch] = useState('');
	useEffect(() => {
		const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
		return () => clearTimeout(timer);
	}, [typed]);
	return (
		<PagedList
			query={useUsers(search)}
			onRefresh={refreshConsole}
			header={
				<Field
					label="Search users"
					placeholder="Part of an email"
					value={typed}
					onChangeText={setTyped}
					inputMode="email"
					returnKeyType="search"
					{...VERBATIM}
				/>
			}
			renderItem={user => <UserRow user={user} />}
			empty={<Placard icon="search-outline" title="Nobody matches" message="Try a shorter part of the email." />}
		/>
	);
}

function UserRow({ user }: { user: ConsoleUser }) {
	return (
		<Touchable role="link" onPress={() => router.push(`/users/${user.id}`)} style={styles.row}>
			<Column grow gap="none">
				<Words kind="strong" numberOfLines={1}>
					{user.email}
				</Words>
				<Hint>
					{planStanding(user.plan).name} · {formatCredits(totalCredits(user.balance))}
				</Hint>
			</Column>
			{user.role !== 'creator' && <Badge label={ROLE_NAMES[user.role]} tone="accent" />}
			<Icon name="chevron-forward" size={16} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: {
		...cardSurface,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.sm,
		paddingVertical: space.md,
		paddingHorizontal: space.card,
	},
});
