import {
	livePlan,
	type Plan,
	PLAN_CREDITS,
	PLAN_NAMES,
	planCents,
	planSchema,
	type PriceList,
	type Subscription,
	voicedAdsFor,
} from '@adstudio/contract';
import { useState } from 'react';
import { retryOr } from '../api/problem';
import { useIsOnline } from '../connection';
import { formatMoney } from '../format';
import { Badge } from '../ui/badge';
import { ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Column, Group } from '../ui/layout';
import { Fact, InfoRow } from '../ui/rows';
import { Sheet, useCloseSheet } from '../ui/sheet';
import { showToast } from '../ui/toast';
import { Hint, Words } from '../ui/words';
import { planOffer, type PlanOffer } from './planWords';
import { useChoosePlan } from './queries';
import { NO_MONEY_NOTE } from './topup';

interface PlanPick {
	plan: Plan;
	offer: PlanOffer;
}

export function Plans({ subscription, prices }: { subscription: Subscription | null; prices: PriceList }) {
	const isOnline = useIsOnline();
	const [pick, setPick] = useState<PlanPick | null>(null);
	const [isOrdered, setOrdered] = useState(false);
	const held = livePlan(subscription);
	function leave() {
		if (!isOrdered) {
			showToast('No purchase was made', 'muted');
		}
		setOrdered(false);
		setPick(null);
	}
	return (
		<>
			<Group>
				{planSchema.options.map(plan => {
					const offer = planOffer(subscription, plan, prices);
					const credits = PLAN_CREDITS[plan];
					return (
						<InfoRow
							key={plan}
							title={`${PLAN_NAMES[plan]} · ${formatMoney(planCents(plan, prices), prices.currency)} a month`}
							detail={`${credits} credits, or ${voicedAdsFor(credits)} ads with voiceover`}
						>
							{offer && (
								<Button
									look="secondary"
									label={offer.verb}
									spokenLabel={offer.action}
									disabled={!isOnline}
									onPress={() => setPick({ plan, offer })}
								/>
							)}
							{!offer && held?.plan === plan && <Badge label="Current" tone="accent" />}
							{!offer && held?.pendingPlan === plan && <Badge label="Next" tone="waiting" />}
						</InfoRow>
					);
				})}
			</Group>
			{pick && (
				<Sheet title={pick.offer.action} onClose={leave}>
					<PlanOrder {...pick} prices={prices} onOrdered={() => setOrdered(true)} />
				</Sheet>
			)}
		</>
	);
}

function PlanOrder({ plan, offer, prices, onOrdered }: PlanPick & { prices: PriceList; onOrdered: () => void }) {
	const isOnline = useIsOnline();
	const close = useCloseSheet();
	const choose = useChoosePlan();
	function order() {
		onOrdered();
		choose.mutate(plan, {
			onSuccess: () => {
				showToast(offer.done);
				close();
			},
		});
	}
	return (
		<>
			<Words tone="muted">{offer.terms}</Words>
			<Column gap="sm">
				<Fact name="Each month" value={formatMoney(planCents(plan, prices), prices.currency)} />
				<Fact name="Due now" value={formatMoney(offer.dueCents, prices.currency)} />
			</Column>
			<ProblemBanner error={choose.error} />
			<Button
				label={retryOr('Confirm', choose.error)}
				busy={choose.isPending || choose.isSuccess}
				disabled={!isOnline}
				onPress={order}
			/>
			<Hint centered>{NO_MONEY_NOTE}</Hint>
		</>
	);
}
