import { randomUUID } from 'node:crypto';
import { type Ad, type AdChange, type AdFields, adPrice, SCENE_RETAKE_CREDITS, type VoiceId } from '@adstudio/contract';
import { type AdWork, startWork, withCreatorClip, withNewTake } from '@adstudio/engine';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Account } from '../billing/account';
import { onlyRow } from '../db/database';
import { type AdRow, ads, type PendingChange, productCounts } from '../db/schema';
import { Refusal } from '../errors';
import { digest } from '../secrets';
import { reserveCredits } from './charges';
import { presentAd, retryCredits, showing, versionOf, voiceSwitchCredits } from './present';
import { lockAd, updateAd } from './queries';

// Each order commits its ad, its charge and its job together, in the account's transaction.

export async function createAd(account: Account, id: string, fields: AdFields, photo: string | null): Promise<Ad> {
	const { tx, userId, now } = account;
	const { productName, funnel, voiceEnabled, voiceId } = fields;
	const note = voiceEnabled ? 'Ad with voiceover' : 'Ad without voiceover';
	const charge = await reserveCredits(account, { id, planCharged: 0, topupCharged: 0 }, adPrice(voiceEnabled), note);
	const seed = await nextSeed(account, productName);
	const work = startWork({ productName, referenceText: fields.referenceText || null, funnel, seed, photo });
	const job = await queueJob(account, id, 'ad');
	const rows = await tx
		.insert(ads)
		.values({
			id,
			userId,
			productName,
			funnel,
			voiceEnabled,
			voiceId,
			status: 'queued',
			...showing(work),
			...charge,
			...job,
			createdAt: now,
			updatedAt: now,
		})
		.returning();
	return presentAd(account.context, onlyRow(rows));
}

export async function retryAd(
	account: Account,
	adId: string,
	{ platformVoice }: { platformVoice?: boolean },
): Promise<Ad> {
	const ad = await lockAd(account, adId);
	if (ad.status !== 'failed') {
		throw new Refusal('conflict', 'Only a failed ad can be retried.');
	}
	const charge = await reserveCredits(account, ad, retryCredits(ad), 'Retry of a failed ad');
	const job = await queueJob(account, ad.id, 'ad');
	const queued = await updateAd(account, ad.id, {
		status: 'queued',
		errorCode: null,
		failure: null,
		platformVoice,
		...charge,
		...job,
	});
	return presentAd(account.context, queued);
}

export async function regenerateScene(account: Account, adId: string, sceneIndex: number): Promise<Ad> {
	const ad = requireChangeable(await lockAd(account, adId));
	return startChange(
		account,
		ad,
		{ kind: 'scene', sceneIndex },
		withNewTake(ad.work, sceneIndex),
		SCENE_RETAKE_CREDITS,
	);
}

/** Null puts the scene back as it was. */
export async function setSceneClip(
	account: Account,
	adId: string,
	sceneIndex: number,
	clip: string | null,
): Promise<Ad> {
	const ad = requireChangeable(await lockAd(account, adId));
	if (ad.work.scenes[sceneIndex - 1]?.creatorClip === clip) {
		return presentAd(account.context, ad);
	}
	return startChange(account, ad, { kind: 'clip', sceneIndex }, withCreatorClip(ad.work, sceneIndex, clip), 0);
}

export async function switchVoice(
	account: Account,
	adId: string,
	{ enabled, voiceId, platformVoice = false }: { enabled: boolean; voiceId?: VoiceId; platformVoice?: boolean },
): Promise<Ad> {
	const ad = requireChangeable(await lockAd(account, adId));
	if (ad.work.cuts[versionOf(enabled)]?.video) {
		return presentAd(account.context, await updateAd(account, ad.id, { voiceEnabled: enabled, failedChange: null }));
	}
	await updateAd(account, ad.id, { platformVoice });
	// Audio that exists is reused, so it keeps its voice.
	const voice = {
		voiceEnabled: enabled,
		voiceId: enabled && !ad.work.voiceover ? (voiceId ?? ad.voiceId) : ad.voiceId,
	};
	return startChange(account, ad, { kind: 'voice', sceneIndex: null, ...voice }, ad.work, voiceSwitchCredits(ad));
}

export function requireChangeable(ad: AdRow): AdRow {
	if (ad.status !== 'ready') {
		throw new Refusal('conflict', 'This ad can be changed once it is ready.');
	}
	if (ad.change) {
		throw new Refusal('change_in_progress', 'Another change to this ad is under way. Try again when it is done.');
	}
	return ad;
}

export function nameChange({ kind, sceneIndex }: AdChange): string {
	return { scene: `New take of scene ${sceneIndex}`, clip: `Clip in scene ${sceneIndex}`, voice: 'Voiceover' }[kind];
}

async function startChange(
	account: Account,
	ad: AdRow,
	asked: AdChange & Partial<PendingChange>,
	draft: AdWork,
	credits: number,
): Promise<Ad> {
	const change = { voiceEnabled: ad.voiceEnabled, voiceId: ad.voiceId, ...asked };
	const charge = await reserveCredits(account, ad, credits, nameChange(change));
	const job = await queueJob(account, ad.id, 'change');
	return presentAd(
		account.context,
		await updateAd(account, ad.id, { change, draft, failedChange: null, ...charge, ...job }),
	);
}

/**
 * Each job of the same kind that the user has waiting lowers this one's priority, so everyone's first goes before
 * anyone's second. Changes are short and watched, so they start one step ahead.
 */
async function queueJob({ context, tx, userId }: Account, adId: string, kind: 'ad' | 'change') {
	const sameKind = kind === 'ad' ? isNull(ads.change) : isNotNull(ads.change);
	const waiting = await tx.$count(ads, and(eq(ads.userId, userId), isNotNull(ads.jobId), sameKind));
	const jobId = randomUUID();
	await context.queue.send(
		'produce',
		[{ id: jobId, data: { adId, jobId }, priority: (kind === 'change' ? 1 : 0) - waiting }],
		tx,
	);
	return { jobId, attempt: null };
}

/** Seeds that follow one another give different ads, so they count up with each new product, and with each ad of one. */
async function nextSeed({ tx, userId }: Account, productName: string): Promise<number> {
	const nameHash = digest(productName.toLowerCase());
	const position = await tx.$count(productCounts, eq(productCounts.userId, userId));
	const rows = await tx
		.insert(productCounts)
		.values({ userId, nameHash, ads: 1, position })
		.onConflictDoUpdate({
			target: [productCounts.userId, productCounts.nameHash],
			set: { ads: sql`${productCounts.ads} + 1` },
		})
		.returning();
	const product = onlyRow(rows);
	return Number.parseInt(digest(userId).slice(0, 6), 16) + product.position + product.ads - 1;
}
