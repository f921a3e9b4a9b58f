import { totalCredits } from '@adstudio/contract';
import { formatCredits } from '../format';
import { Column } from '../ui/layout';
import { Words } from '../ui/words';
import { describeCharge } from './planWords';
import { useBilling } from './queries';

export const ASK_AN_ADMIN = 'Credits aren’t sold on this server. Ask an admin for more.';

/** Whether the balance is known to fall short of `credits`. The server has the last word. */
export function useIsShort(credits: number): boolean {
	const balance = useBilling().data?.balance;
	return balance !== undefined && totalCredits(balance) < credits;
}

export function CostLine({ credits }: { credits: number }) {
	const balance = useBilling().data?.balance;
	const isShort = useIsShort(credits);
	return (
		<Column gap="none" aria-live="polite">
			<Words kind="strong">{credits === 0 ? 'Free' : `Cost: ${formatCredits(credits)}`}</Words>
			{balance && credits > 0 && (
				<Words kind="detail" tone={isShort ? 'waiting' : 'muted'}>
					{describeCharge(balance, credits)}
				</Words>
			)}
		</Column>
	);
}
