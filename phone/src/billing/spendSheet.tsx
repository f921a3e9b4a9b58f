import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { retryOr } from '../api/problem';
import { refreshCredits } from '../api/queryClient';
import { useKeyedSender } from '../api/useKeyedSender';
import { useIsOnline } from '../connection';
import { ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Sheet, useCloseSheet } from '../ui/sheet';
import { Hint, Words } from '../ui/words';
import { ASK_AN_ADMIN, CostLine, useIsShort } from './cost';
import { usePrices } from './queries';
import { TopupForm } from './topup';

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
