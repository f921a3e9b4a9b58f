import { livePlan, splitCharge, totalCredits } from '@adstudio/contract';
import type { Account } from '../billing/account';
import { negated, postCredits, takeTopupFirst } from '../credits/wallet';
import type { AdRow } from '../db/schema';
import { Refusal } from '../errors';

type Charged = Pick<AdRow, 'id' | 'planCharged' | 'topupCharged'>;

export function creditsCharged(ad: Charged): number {
	return ad.planCharged + ad.topupCharged;
}

export function creditsReserved({ reservation }: AdRow): number {
	return reservation ? totalCredits(reservation) : 0;
}

/** Charges for a job, plan credits first, and gives the columns to store on its ad. */
export async function reserveCredits(account: Account, ad: Charged, credits: number, note: string) {
	const split = splitCharge(account.balance, credits);
	if (!split) {
		throw new Refusal(
			'insufficient_credits',
			`This costs ${credits} credits and you have ${totalCredits(account.balance)}. Top up or choose a plan.`,
		);
	}
	await postCredits(account, negated(split), { reason: 'generation', note, adId: ad.id });
	return {
		reservation: { ...split, cycle: account.subscription?.cycle ?? 0 },
		planCharged: ad.planCharged + split.planCredits,
		topupCharged: ad.topupCharged + split.topupCredits,
	};
}

/** Returns credits to the buckets that paid them, the current job's before any earlier, and gives the columns to store. */
export async function refundCredits(
	account: Account,
	ad: AdRow,
	credits: number,
	{ note, isDeletion }: { note: string; isDeletion: boolean },
) {
	const fromJob = takeTopupFirst(ad.reservation ?? { planCredits: 0, topupCredits: 0 }, credits);
	const fromEarlier = takeTopupFirst(
		{ planCredits: ad.planCharged - fromJob.planCredits, topupCredits: ad.topupCharged - fromJob.topupCredits },
		credits - totalCredits(fromJob),
	);
	const planCredits = fromJob.planCredits + fromEarlier.planCredits;
	const topupCredits = fromJob.topupCredits + fromEarlier.topupCredits;
	await postCredits(account, { planCredits, topupCredits }, { reason: 'refund', note, adId: ad.id });

	// Otherwise queueing ads and deleting them later would carry plan credits past their cycle.
	const plan = livePlan(account.subscription);
	if (!plan || (isDeletion && plan.cycle !== ad.reservation?.cycle)) {
		await postCredits(
			account,
			{ planCredits: -planCredits },
			{ reason: 'cycle_reset', note: 'Refunded plan credits had already expired' },
		);
	}
	return { planCharged: ad.planCharged - planCredits, topupCharged: ad.topupCharged - topupCredits };
}
