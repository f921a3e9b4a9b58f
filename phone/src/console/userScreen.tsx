import { totalCredits, type ConsoleUser, type Me } from '@adstudio/contract';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ROLE_NAMES } from '../accounts/roles';
import { retryOr } from '../api/problem';
import { BalanceCard } from '../billing/balanceCard';
import { useIsOnline } from '../connection';
import { formatDate } from '../format';
import { ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Group, Pair, Section } from '../ui/layout';
import { ActionRow } from '../ui/rows';
import { Screen } from '../ui/screen';
import { Sheet, useCloseSheet } from '../ui/sheet';
import { Unloaded } from '../ui/states';
import { showToast } from '../ui/toast';
import { Hint, Words } from '../ui/words';
import { AdjustForm } from './adjustForm';
import { LedgerList } from './ledgerList';
import { setRole, useUser, type Adjustment } from './queries';
import { StaffOnly } from './staffOnly';

const ROLE_CHANGES = {
	creator: { to: 'admin', title: 'Promote to admin', effect: 'can see every user and grant or revoke credits' },
	admin: { to: 'creator', title: 'Demote to creator', effect: 'loses the console and keeps their own ads and credits' },
	owner: null,
} as const;
type RoleChange = NonNullable<(typeof ROLE_CHANGES)[keyof typeof ROLE_CHANGES]>;

export function UserScreen() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return (
		<StaffOnly title="User" pushed>
			{me => <UserDetail id={id} me={me} />}
		</StaffOnly>
	);
}

function UserDetail({ id, me }: { id: string; me: Me }) {
	const query = useUser(id);
	const user = query.data;
	return (
		<Screen
			pushed
			title={user?.email ?? 'User'}
			subtitle={user && `${ROLE_NAMES[user.role]} · joined ${formatDate(user.createdAt)}`}
		>
			{user ? <LedgerList userId={id} header={<Controls user={user} me={me} />} /> : <Unloaded query={query} />}
		</Screen>
	);
}

function Controls({ user, me }: { user: ConsoleUser; me: Me }) {
	const isOnline = useIsOnline();
	const [adjustment, setAdjustment] = useState<Adjustment | null>(null);
	const [askedChange, setAskedChange] = useState<RoleChange | null>(null);
	const roleChange = me.role === 'owner' ? ROLE_CHANGES[user.role] : null;
	return (
		<>
			<BalanceCard billing={user} />
			{me.role === 'admin' && me.id === user.id ? (
				<Hint>Admins cannot change their own balance.</Hint>
			) : (
				<Pair>
					<Button
						look="secondary"
						icon="add"
						label="Grant"
						disabled={!isOnline}
						onPress={() => setAdjustment('grant')}
					/>
					<Button
						look="secondary"
						icon="remove"
						label="Revoke"
						disabled={!isOnline || totalCredits(user.balance) === 0}
						onPress={() => setAdjustment('revoke')}
					/>
				</Pair>
			)}
			{roleChange && (
				<Group>
					<ActionRow
						icon="shield-outline"
						title={roleChange.title}
						disabled={!isOnline}
						onPress={() => setAskedChange(roleChange)}
					/>
				</Group>
			)}
			<Section title="Ledger" />
			{adjustment && (
				<Sheet title={adjustment === 'grant' ? 'Grant credits' : 'Revoke credits'} onClose={() => setAdjustment(null)}>
					<AdjustForm user={user} adjustment={adjustment} />
				</Sheet>
			)}
			{askedChange && (
				<Sheet title={askedChange.title} onClose={() => setAskedChange(null)}>
					<RoleForm user={user} change={askedChange} />
				</Sheet>
			)}
		</>
	);
}

function RoleForm({ user, change }: { user: ConsoleUser; change: RoleChange }) {
	const close = useCloseSheet();
	const save = useMutation({
		mutationFn: () => setRole(user.id, change.to),
		onSuccess: () => {
			showToast(`Role changed to ${ROLE_NAMES[change.to]}`);
			close();
		},
	});
	return (
		<>
			<Words tone="muted">
				{user.email} {change.effect}.
			</Words>
			<ProblemBanner error={save.error} />
			<Button
				label={retryOr('Confirm', save.error)}
				busy={save.isPending || save.isSuccess}
				onPress={() => save.mutate()}
			/>
		</>
	);
}
