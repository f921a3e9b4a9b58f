import { type BillingState, livePlan } from '@adstudio/contract';
import type { ReactNode } from 'react';
import { formatDay, formatNumber } from '../format';
import { Badge } from '../ui/badge';
import { Figure } from '../ui/figure';
import { Card, Column, Divider, Pair, Row } from '../ui/layout';
import { Hint, Words } from '../ui/words';
import { planStanding } from './planWords';

function planCreditsNote({ plan }: BillingState): string {
	const held = livePlan(plan);
	if (held === null) {
		return 'Monthly, with a plan';
	}
	if (held.status === 'past_due') {
		return 'Reset once paid';
	}
	return held.cancelAt === null ? `Reset ${formatDay(held.periodEnd)}` : `Expire ${formatDay(held.cancelAt)}`;
}

export function BalanceCard({ billing, action }: { billing: BillingState; action?: ReactNode }) {
	const { name, status, outlook } = planStanding(billing.plan);
	return (
		<Card>
			<Pair>
				<Figure
					label="Plan credits"
					value={formatNumber(billing.balance.planCredits)}
					note={planCreditsNote(billing)}
				/>
				<Figure label="Top-up credits" value={formatNumber(billing.balance.topupCredits)} note="Never expire" />
			</Pair>
			<Divider />
			<Row>
				<Column grow gap="none">
					<Words kind="strong">{name}</Words>
					<Hint>{outlook}</Hint>
				</Column>
				{action || (status && <Badge {...status} />)}
			</Row>
		</Card>
	);
}
