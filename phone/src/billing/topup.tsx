import { MAX_TOPUP_PACKS, TOPUP_CREDITS, totalCredits, voicedAdsFor } from '@adstudio/contract';
import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { useMe } from '../accounts/queries';
import { retryOr, toProblem } from '../api/problem';
import { queryKeys } from '../api/queryClient';
import { useIsOnline } from '../connection';
import { formatCredits, formatMoney, formatNumber } from '../format';
import { Banner, ProblemBanner } from '../ui/banner';
import { Button, IconButton } from '../ui/button';
import { Column, Divider, Row } from '../ui/layout';
import { Fact } from '../ui/rows';
import { Sheet, useCloseSheet } from '../ui/sheet';
import { showToast } from '../ui/toast';
import { Hint, Words } from '../ui/words';
import { setOpenTopup } from './openTopups';
import { useBilling, useBuyTopup, useOpenTopup, usePrices } from './queries';

export const NO_MONEY_NOTE = 'This server uses local billing. No money is taken.';

/** The order form for a top-up. It lives in its own sheet, or in the sheet of whatever needs the credits. */
export function TopupForm({ onDone }: { onDone: () => void }) {
	const isOnline = useIsOnline();
	const userId = useMe().data?.id;
	const balance = useBilling().data?.balance;
	const prices = usePrices();
	const open = useOpenTopup();
	const buy = useBuyTopup();
	const [chosenPacks, setPacks] = useState(open?.packs ?? 1);
	const [isRepeat, setRepeat] = useState(open !== undefined);
	// The figures hold still once the order is placed, though the balance under them moves.
	const [totalAtOrder, setTotalAtOrder] = useState<number | null>(null);

	const packs = open?.packs ?? chosenPacks;
	const credits = packs * TOPUP_CREDITS;
	const isPlaced = buy.isPending || buy.isSuccess;
	const isUnconfirmed = isRepeat && (open !== undefined || isPlaced);
	const total = isPlaced ? totalAtOrder : balance && totalCredits(balance);
	const price = prices && formatMoney(packs * prices.topupCents, prices.currency);

	function order() {
		setTotalAtOrder(balance ? totalCredits(balance) : null);
		buy.mutate(packs, {
			onSuccess: () => {
				showToast(`${formatCredits(credits)} added`);
				onDone();
			},
			onError: error => setRepeat(toProblem(error).isUnsettled || open !== undefined),
		});
	}
	function giveUp(id: string) {
		void setOpenTopup(id, undefined);
		onDone();
	}

	const isLocked = isPlaced || isUnconfirmed;
	return (
		<>
			<Row spread>
				<IconButton
					icon="remove"
					label="One pack fewer"
					disabled={isLocked || packs <= 1}
					onPress={() => setPacks(packs - 1)}
				/>
				<Column grow gap="none" aria-live="polite">
					<Words kind="figure" centered>
						{formatCredits(credits)}
					</Words>
					<Hint centered>{voicedAdsFor(credits)} ads with voiceover</Hint>
				</Column>
				<IconButton
					icon="add"
					label="One pack more"
					disabled={isLocked || packs >= MAX_TOPUP_PACKS}
					onPress={() => setPacks(packs + 1)}
				/>
			</Row>
			<Divider />
			<Column gap="sm">
				{price && <Fact name="Price" value={price} />}
				{typeof total === 'number' && <Fact name="Balance now" value={formatNumber(total)} />}
				{typeof total === 'number' && !isUnconfirmed && (
					<Fact name="Balance after" value={formatNumber(total + credits)} tone="good" />
				)}
			</Column>
			{isUnconfirmed ? (
				<Banner
					title="This purchase isn’t confirmed yet"
					message={`${buy.error?.message ?? 'It was interrupted.'} Finishing it is safe: if it went through, it won’t be bought again.`}
				/>
			) : (
				<ProblemBanner error={buy.error} />
			)}
			<Button
				label={retryOr(
					isUnconfirmed ? 'Finish purchase' : `Buy ${formatCredits(credits)}${price ? ` · ${price}` : ''}`,
					buy.error,
				)}
				busy={isPlaced}
				disabled={!isOnline}
				onPress={order}
			/>
			{isUnconfirmed && userId !== undefined && (
				<Button look="link" label="Leave it as it is" disabled={isPlaced} onPress={() => giveUp(userId)} />
			)}
			<Hint centered>{NO_MONEY_NOTE}</Hint>
		</>
	);
}

function ClosingTopupForm({ onDone }: { onDone: () => void }) {
	const close = useCloseSheet();
	return (
		<TopupForm
			onDone={() => {
				onDone();
				close();
			}}
		/>
	);
}

export function TopupSheet({ onClose }: { onClose: () => void }) {
	const [isDone, setDone] = useState(false);
	const open = useOpenTopup();
	function leave() {
		if (!isDone && open === undefined) {
			showToast('No purchase was made', 'muted');
		}
		onClose();
	}
	return (
		<Sheet title="Buy a top-up" onClose={leave}>
			<ClosingTopupForm onDone={() => setDone(true)} />
		</Sheet>
	);
}

/** Picks up a top-up that a time-out or a closed app left without an answer. */
export function OpenTopupBanner() {
	const isOnline = useIsOnline();
	const open = useOpenTopup();
	const isBuying = useIsMutating({ mutationKey: queryKeys.purchase }) > 0;
	const [isReviewing, setReviewing] = useState(false);
	return (
		<>
			{open && !isBuying && (
				<Banner
					message={`Your top-up of ${formatCredits(open.packs * TOPUP_CREDITS)} was interrupted.`}
					action={{ label: 'Review', disabled: !isOnline, onPress: () => setReviewing(true) }}
				/>
			)}
			{isReviewing && <TopupSheet onClose={() => setReviewing(false)} />}
		</>
	);
}
