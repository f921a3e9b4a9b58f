import { totalCredits } from '@adstudio/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { retryOr } from '../api/problem';
import { refreshCredits } from '../api/queryClient';
import { useKeyedSender } from '../api/useKeyedSender';
import { useIsOnline } from '../connection';
import { formatCredits } from '../format';
import { ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { Sheet, useCloseSheet } from '../ui/sheet';
import { Hint, Words } from '../ui/words';
import { describeCharge } from './planWords';
import { useBilling, usePrices } from './queries';
import { TopupForm } from './topup';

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

interface Spend {
	message: string;
	credits: number;
	action: string;
	/** Whatever the user can change in the sheet. A different choice is a different request. */
	choice?: unknown;
	onConfirm: (key: string) => Promise<unknown>;
	children?: ReactNode;
}

/** Confirms something that costs credits. When they are short, the user tops up without leaving it. */
export function SpendSheet({ title, onClose, ...spend }: Spend & { title: string; onClose: () => void }) {
	return (
		<Sheet title={title} onClose={onClose}>
			<SpendForm {...spend} />
		</Sheet>
	);
}

function SpendForm({ message, credits, action, choice, onConfirm, children }: Spend) {
	const close = useCloseSheet();
	const isOnline = useIsOnline();
	const prices = usePrices();
	const sendOnce = useKeyedSender();
	const [isToppingUp, setToppingUp] = useState(false);
	const confirm = useMutation({
		mutationFn: () => sendOnce(choice, onConfirm),
		onSuccess: close,
		onSettled: () => void refreshCredits(),
	});
	const label = retryOr(action, confirm.error);
	// A request that timed out may have spent the credits that now look short.
	const isBlocked = useIsShort(credits) && label === action && !confirm.isPending && !confirm.isSuccess;

	if (isToppingUp) {
		return <TopupForm onDone={() => setToppingUp(false)} />;
	}
	function topUp() {
		confirm.reset();
		setToppingUp(true);
	}
	return (
		<>
			<Words tone="muted">{message}</Words>
			{children}
			<CostLine credits={credits} />
			<ProblemBanner error={confirm.error} />
			{isBlocked && prices && <Button label="Top up" icon="add" disabled={!isOnline} onPress={topUp} />}
			{isBlocked && !prices && <Hint>{ASK_AN_ADMIN}</Hint>}
			<Button
				look={isBlocked ? 'secondary' : 'primary'}
				label={label}
				busy={confirm.isPending || confirm.isSuccess}
				disabled={isBlocked || !isOnline}
				onPress={() => confirm.mutate()}
			/>
		</>
	);
}
