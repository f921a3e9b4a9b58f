import { router } from 'expo-router';
import { useState } from 'react';
import { retryOr, type Problem } from '../api/problem';
import { ASK_AN_ADMIN, CostLine, useIsShort } from '../billing/cost';
import { usePrices } from '../billing/queries';
import { TopupSheet } from '../billing/topup';
import { useIsOnline } from '../connection';
import { ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Meter } from '../ui/figure';
import { Column, Pair, Row } from '../ui/layout';
import { Hint } from '../ui/words';

/** The cost and the confirm button, with the ways to more credits when they are short. */
export function Checkout({
	credits,
	problem,
	isSubmitting,
	uploaded,
	onConfirm,
}: {
	credits: number;
	problem: Problem | null;
	isSubmitting: boolean;
	uploaded: number;
	onConfirm: () => void;
}) {
	const isOnline = useIsOnline();
	const prices = usePrices();
	const [isToppingUp, setToppingUp] = useState(false);
	// A request that got no answer may have spent the credits that now look short.
	const isBlocked = useIsShort(credits) && !isSubmitting && !problem?.isUnsettled;
	return (
		<>
			{problem?.code !== 'insufficient_credits' && <ProblemBanner error={problem} />}
			{isSubmitting && <Meter label="Upload" fraction={uploaded} />}
			<Row gap="md">
				<Column grow>
					<CostLine credits={credits} />
				</Column>
				<Button
					label={retryOr('Create ad', problem)}
					busy={isSubmitting}
					disabled={isBlocked || !isOnline}
					onPress={onConfirm}
				/>
			</Row>
			{isBlocked && prices && (
				<Pair>
					<Button look="secondary" label="Open Billing" disabled={!isOnline} onPress={() => router.push('/credits')} />
					<Button label="Top up" icon="add" disabled={!isOnline} onPress={() => setToppingUp(true)} />
				</Pair>
			)}
			{isBlocked && !prices && <Hint>{ASK_AN_ADMIN}</Hint>}
			{isToppingUp && <TopupSheet onClose={() => setToppingUp(false)} />}
		</>
	);
}
