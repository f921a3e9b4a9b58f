import { type AdErrorCode, STATUS_OF_STAGE } from '@adstudio/contract';
import { type Engine, StageError } from '@adstudio/engine';
import { and, eq, isNull, lt, or, type SQL } from 'drizzle-orm';
import type { Account } from '../billing/account';
import { withAccount } from '../billing/renewals';
import type { Context } from '../context';
import { type AdRow, ads } from '../db/schema';
import { describeError } from '../log';
import type { Payloads } from '../queue';
import { withScratchDir } from '../scratch';
import { keyForSpeech, withoutKey } from '../voiceKeys/voiceKeys';
import { creditsCharged, creditsReserved, refundCredits } from './charges';
import { assetStore, tidyFiles, tidyLater } from './files';
import { nameChange } from './orders';
import { showing } from './present';
import { updateAd } from './queries';
import { creditsKeptAfterFailure, firstUnfinishedStage } from './stages';

type AdValues = Partial<typeof ads.$inferInsert>;

const FAILURE_NAMES: Record<AdErrorCode, string> = {
	script: 'the script failed',
	compliance: 'the script did not pass the compliance check',
	scenes: 'the scenes failed',
	voice: 'the voiceover failed',
	voice_key: 'the voice key did not work',
	render: 'the render failed',
};

/** The ad has been deleted, or a later attempt has taken over. */
class Superseded extends Error {}

/**
 * One attempt at an ad's job, from wherever the last one got to. Every write names the job and the attempt, so a
 * stalled worker that wakes beside its replacement changes nothing. It throws when another attempt may do better.
 */
export async function runJob(
	context: Context,
	engine: Engine,
	job: Payloads['produce'] & { attempt: number },
	signal: AbortSignal,
): Promise<void> {
	const { adId, attempt } = job;
	const [ad] = await context.db
		.update(ads)
		.set({ attempt })
		.where(and(ownedBy(job), or(isNull(ads.attempt), lt(ads.attempt, attempt))))
		.returning();
	if (!ad) {
		return;
	}
	const stillOurs = and(ownedBy(job), eq(ads.attempt, attempt));
	const { voiceEnabled, voiceId } = ad.change ?? ad;
	const work = ad.draft ?? ad.work;
	let key: string | null = null;

	async function write(values: AdValues): Promise<void> {
		const { rowCount } = await context.db
			.update(ads)
			.set({ ...values, updatedAt: context.now() })
			.where(stillOurs);
		if (!rowCount) {
			throw new Superseded();
		}
	}

	try {
		key = voiceEnabled && !work.voiceover && !ad.platformVoice ? await keyForSpeech(context, ad.userId) : null;
		const made = await withScratchDir(context.settings, dir =>
			engine.produce({
				work,
				voice: voiceEnabled ? { voiceId, key } : null,
				assets: assetStore(context, adId, dir, signal),
				signal,
				onStage: stage => write(ad.change ? {} : { status: STATUS_OF_STAGE[stage] }),
				onProgress: progress => write(ad.change ? { draft: progress } : showing(progress)),
			}),
		);
		await endJob(context, stillOurs, async () => ({ ...showing(made), status: 'ready', voiceEnabled, voiceId }));
	} catch (error) {
		const detail = withoutKey(describeError(error), key);
		if (error instanceof Superseded || signal.aborted) {
			// If the ad is gone, so must be what this run stored.
			await tidyFiles(context, adId);
			return signal.throwIfAborted();
		}
		if (!(error instanceof StageError)) {
			// Without its cause, which may quote the voice key.
			throw new Error(detail);
		}
		context.log.warn({ adId, errorCode: error.code, detail }, 'An ad failed');
		await endJob(context, stillOurs, (account, failed) =>
			fail(account, failed, error.code, withoutKey(error.message, key)),
		);
	}
}

/** For a job whose every attempt crashed or was killed, so that none could fail it. */
export function abandonJob(context: Context, job: Payloads['abandoned']): Promise<void> {
	return endJob(context, ownedBy(job), (account, ad) => {
		const stage = firstUnfinishedStage(ad.draft ?? ad.work, (ad.change ?? ad).voiceEnabled);
		return fail(account, ad, stage, 'A fault on our side stopped this part. Try again.');
	});
}

function ownedBy({ adId, jobId }: Payloads['produce']): SQL | undefined {
	return and(eq(ads.id, adId), eq(ads.jobId, jobId));
}

/** Frees the ad from its job, so a job ends, and refunds, at most once. */
async function endJob(
	context: Context,
	owned: SQL | undefined,
	outcome: (account: Account, ad: AdRow) => Promise<AdValues>,
): Promise<void> {
	const [owner] = await context.db.select({ userId: ads.userId }).from(ads).where(owned);
	if (!owner) {
		return;
	}
	await withAccount(context, owner.userId, async account => {
		const [ad] = await account.tx.select().from(ads).where(owned).for('update');
		if (ad) {
			const idle = { jobId: null, attempt: null, reservation: null, change: null, draft: null };
			await updateAd(account, ad.id, { ...(await outcome(account, ad)), ...idle });
			await tidyLater(context, ad.id, account.tx);
		}
	});
}

/** A failed change is refunded whole and leaves the ad as it was. A failed ad keeps its finished stages. */
async function fail(account: Account, ad: AdRow, errorCode: AdErrorCode, message: string): Promise<AdValues> {
	const { change } = ad;
	const creditsRefunded = change
		? creditsReserved(ad)
		: creditsCharged(ad) - creditsKeptAfterFailure(errorCode, ad.work, ad.voiceEnabled);
	const note = change ? `Refund: ${nameChange(change).toLowerCase()} failed` : `Refund: ${FAILURE_NAMES[errorCode]}`;
	const charge = await refundCredits(account, ad, creditsRefunded, { note, isDeletion: false });
	return change
		? {
				...charge,
				failedChange: { kind: change.kind, sceneIndex: change.sceneIndex, errorCode, message, creditsRefunded },
			}
		: { ...charge, status: 'failed', errorCode, failure: { message, creditsRefunded } };
}
