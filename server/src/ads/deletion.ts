import { and, eq, isNotNull } from 'drizzle-orm';
import type { Account } from '../billing/account';
import { type AdRow, ads, idempotencyKeys } from '../db/schema';
import { creditsReserved, refundCredits } from './charges';
import { tidyLater, tidyNow } from './files';
import { lockAd } from './queries';
import { creditsNotStarted } from './stages';

export async function deleteAd(account: Account, adId: string): Promise<void> {
	const ad = await lockAd(account, adId);
	await stopJob(account, ad);
	await account.tx.delete(ads).where(eq(ads.id, ad.id));
	await account.tx.update(idempotencyKeys).set({ answer: null }).where(eq(idempotencyKeys.adId, ad.id));
	await tidyNow(account.context, [ad.id], account.tx);
}

export async function deleteAds(account: Account): Promise<void> {
	const { context, tx, userId } = account;
	for (const ad of await tx
		.select()
		.from(ads)
		.where(and(eq(ads.userId, userId), isNotNull(ads.jobId)))
		.for('update')) {
		await stopJob(account, ad);
	}
	const deleted = await tx.delete(ads).where(eq(ads.userId, userId)).returning({ id: ads.id });
	await tidyNow(
		context,
		deleted.map(ad => ad.id),
		tx,
	);
}

/** Refunds a change whole, and of a new ad the stages that have not started. */
async function stopJob(account: Account, ad: AdRow): Promise<void> {
	if (!ad.jobId) {
		return;
	}
	const credits = Math.min(creditsReserved(ad), ad.change ? Infinity : creditsNotStarted(ad.status, ad.voiceEnabled));
	await refundCredits(account, ad, credits, { note: 'Refund for work stopped by deleting the ad', isDeletion: true });
	await account.context.queue.cancel('produce', ad.jobId, account.tx);
	// The worker may store another file before it hears of this.
	await tidyLater(account.context, ad.id, account.tx);
}
