import type { LedgerEntry } from '@adstudio/contract';
import { formatMoment, formatNumber } from '../format';
import { Card, Column, Row } from '../ui/layout';
import { Hint, Words } from '../ui/words';

const REASONS: Record<LedgerEntry['reason'], string> = {
	cycle_reset: 'Plan allowance',
	topup_purchase: 'Top-up',
	generation: 'Ad',
	refund: 'Refund',
	admin_grant: 'Granted by an admin',
	admin_revoke: 'Revoked by an admin',
};
const BUCKETS: Record<LedgerEntry['bucket'], string> = { plan: 'Plan', topup: 'Top-up' };

/** `people` says whose credits moved, and who moved them, where that is not the reader. */
export function LedgerRow({ entry, people = [] }: { entry: LedgerEntry; people?: string[] }) {
	const isByAdmin = entry.reason === 'admin_grant' || entry.reason === 'admin_revoke';
	const title = isByAdmin || entry.note === '' ? REASONS[entry.reason] : entry.note;
	// An admin's reason is erased with the account.
	const reason = entry.note === '' ? null : `“${entry.note}”`;
	const subject = isByAdmin ? reason : entry.adId && (entry.adName ?? 'A deleted ad');
	return (
		<Card accessible role="listitem">
			<Row gap="md">
				<Column grow gap="none">
					<Words kind="strong">{title}</Words>
					{subject && (
						<Words kind="detail" numberOfLines={3}>
							{subject}
						</Words>
					)}
					{people.map(line => (
						<Hint key={line}>{line}</Hint>
					))}
					<Hint>
						{BUCKETS[entry.bucket]} credits · {formatMoment(entry.createdAt)}
					</Hint>
				</Column>
				<Words kind="heading" tone={entry.delta > 0 ? 'good' : 'plain'}>
					{entry.delta > 0 ? '+' : '−'}
					{formatNumber(Math.abs(entry.delta))}
				</Words>
			</Row>
		</Card>
	);
}
