import { totalCredits, type ConsoleUser } from '@adstudio/contract';
import { retryOr } from '../api/problem';
import { useKeyedSender } from '../api/useKeyedSender';
import { useIsOnline } from '../connection';
import { formatCredits } from '../format';
import { ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { useCloseSheet } from '../ui/sheet';
import { showToast } from '../ui/toast';
import { useForm } from '../ui/useForm';
import { Words } from '../ui/words';
import { adjustFormSchema } from './adjustRules';
import { adjustCredits, type Adjustment } from './queries';

export function AdjustForm({ user, adjustment }: { user: ConsoleUser; adjustment: Adjustment }) {
	const close = useCloseSheet();
	const isOnline = useIsOnline();
	const sendOnce = useKeyedSender();
	const isGrant = adjustment === 'grant';
	const form = useForm({
		schema: adjustFormSchema,
		initialValues: { amount: '', reason: '' },
		onSubmit: async input => {
			const moved = await sendOnce(input, key => adjustCredits(user.id, adjustment, input, key));
			const cap = moved < input.amount ? ', all that they had' : '';
			showToast(`${isGrant ? 'Granted' : 'Revoked'} ${formatCredits(moved)}${cap}`);
			close();
		},
	});
	const hint = isGrant
		? 'Added as top-up credits, which never expire.'
		: `Taken from top-up credits first, up to the ${formatCredits(totalCredits(user.balance))} they have.`;
	return (
		<>
			<Words tone="muted">
				{isGrant ? 'To' : 'From'} {user.email}
			</Words>
			<Field {...form.field('amount')} label="Amount" inputMode="numeric" hint={hint} />
			<Field
				{...form.field('reason')}
				label="Reason"
				hint="They see this in their history."
				returnKeyType="done"
				onSubmitEditing={form.submit}
			/>
			<ProblemBanner error={form.problem} />
			<Button
				look={isGrant ? 'primary' : 'danger'}
				label={retryOr(isGrant ? 'Grant credits' : 'Revoke credits', form.problem)}
				busy={form.isSubmitting}
				disabled={!isOnline}
				onPress={form.submit}
			/>
		</>
	);
}
