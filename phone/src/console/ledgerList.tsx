import type { ConsoleLedgerEntry } from '@adstudio/contract';
import type { ReactNode } from 'react';
import { LedgerRow } from '../billing/ledgerRow';
import { PagedList } from '../ui/pagedList';
import { Placard } from '../ui/states';
import { refreshConsole, useLedger } from './queries';

const DELETED = 'a deleted account';

function peopleOf(entry: ConsoleLedgerEntry, isOneUser: boolean): string[] {
	const user = isOneUser ? [] : [`For ${entry.userEmail ?? DELETED}`];
	return entry.actorId === null ? user : [...user, `By ${entry.actorEmail ?? DELETED}`];
}

export function LedgerList({ userId, header }: { userId?: string; header?: ReactNode }) {
	return (
		<PagedList
			query={useLedger(userId)}
			header={header}
			onRefresh={refreshConsole}
			renderItem={entry => <LedgerRow entry={entry} people={peopleOf(entry, userId !== undefined)} />}
			empty={
				<Placard
					icon="receipt-outline"
					title="No credit changes yet"
					message="Purchases, ads, refunds and grants will be listed here."
				/>
			}
		/>
	);
}
