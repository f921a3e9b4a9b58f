import type { Engine } from '@adstudio/engine';
import { lt } from 'drizzle-orm';
import { mailResetLink } from './accounts/passwords';
import { tidyFiles } from './ads/files';
import { abandonJob, runJob } from './ads/job';
import { settleDuePlans } from './billing/renewals';
import type { Context } from './context';
import { idempotencyKeys, passwordResets, rateLimits, sessions } from './db/schema';

export async function startWorker(context: Context, engine: Engine) {
	const { queue, settings } = context;
	const stopping = new AbortController();
	for (let slot = 0; slot < settings.WORKER_CONCURRENCY; slot++) {
		await queue.work('produce', job =>
			runJob(context, engine, { ...job.data, attempt: job.retryCount }, AbortSignal.any([job.signal, stopping.signal])),
		);
	}
	await queue.work('abandoned', job => abandonJob(context, job.data));
	await queue.work('tidy', job => tidyFiles(context, job.data.adId));
	await queue.work('resetMail', job => mailResetLink(context, job.data.userId));
	await queue.work('upkeep', () => doUpkeep(context));
	await queue.everyMinute('upkeep');
	await queue.send('upkeep', [{ data: {} }]);
	return {
		/** Hands ads in progress back to the queue, where another worker resumes them. */
		async stop(): Promise<void> {
			const stopped = queue.stopWork('produce');
			stopping.abort();
			await stopped;
		},
	};
}

export async function doUpkeep(context: Context): Promise<void> {
	const { db } = context;
	await settleDuePlans(context);
	for (const table of [sessions, passwordResets, idempotencyKeys]) {
		await db.delete(table).where(lt(table.expiresAt, context.now()));
	}
	await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
