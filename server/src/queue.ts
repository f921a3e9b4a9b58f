import { sql } from 'drizzle-orm';
import { fromDrizzle, type Job, type JobInsert, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Transaction } from './db/database';

/** Payloads hold ids and nothing else. */
export interface Payloads {
	produce: { adId: string; jobId: string };
	/** A `produce` job that used up its attempts. */
	abandoned: { adId: string; jobId: string };
	tidy: { adId: string };
	resetMail: { userId: string };
	upkeep: object;
}
type QueueName = keyof Payloads;
type NewJob<Name extends QueueName> = Pick<JobInsert, 'id' | 'priority' | 'startAfter'> & { data: Payloads[Name] };

const DAY_SECONDS = 24 * 60 * 60;
const SHUTDOWN_GRACE_MS = 2000;
const COMMON = {
	notify: true,
	heartbeatSeconds: 10,
	retryDelay: 1,
	retentionSeconds: 3650 * DAY_SECONDS,
	deleteAfterSeconds: DAY_SECONDS,
};
const BACKING_OFF = { ...COMMON, retryBackoff: true, retryDelayMax: 600 };
const QUEUES = {
	abandoned: { ...BACKING_OFF, retryLimit: 1000 },
	// The engine gives each stage its own deadline, so this one is only a backstop.
	produce: {
		...BACKING_OFF,
		retryLimit: 6,
		retryDelayMax: 15,
		expireInSeconds: DAY_SECONDS / 2,
		deadLetter: 'abandoned',
	},
	tidy: { ...BACKING_OFF, retryLimit: 1000 },
	resetMail: { ...BACKING_OFF, retryLimit: 8 },
	upkeep: { ...COMMON, retryLimit: 0, policy: 'stately' },
} satisfies Record<QueueName, object>;

export type Queue = Awaited<ReturnType<typeof openQueue>>;

export async function openQueue(connectionString: string, log: Logger) {
	// Its own pool: on a shared one, transactions that send jobs could take every connection that it needs.
	const boss = new PgBoss({
		connectionString,
		max: 4,
		useListenNotify: true,
		superviseIntervalSeconds: 2,
		monitorIntervalSeconds: 2,
	});
	boss.on('error', error => log.warn(`The job queue had an error: ${error.message}`));
	await boss.start();
	for (const [name, options] of Object.entries(QUEUES)) {
		await boss.createQueue(name, options);
	}

	return {
		/** With `tx`, the jobs exist only if that transaction commits. */
		async send<Name extends QueueName>(name: Name, jobs: NewJob<Name>[], tx?: Transaction): Promise<void> {
			await boss.insert(name, jobs, { db: tx && fromDrizzle(tx, sql) });
		},

		/** A running job's signal aborts at its next heartbeat. */
		async cancel(name: QueueName, id: string, tx: Transaction): Promise<void> {
			await boss.cancel(name, id, { db: fromDrizzle(tx, sql) });
		},

		async everyMinute(name: QueueName): Promise<void> {
			await boss.schedule(name, '* * * * *');
		},

		/** Runs one job at a time; call it again to run more. A job whose handler throws is tried again. */
		async work<Name extends QueueName>(name: Name, handle: (job: Job<Payloads[Name]>) => Promise<void>) {
			const options = { pollingIntervalSeconds: 1, notifyPollingIntervalSeconds: 2, heartbeatRefreshSeconds: 1 };
			let workerId = '';
			workerId = await boss.work<Payloads[Name]>(name, options, async jobs => {
				try {
					await Promise.all(jobs.map(handle));
				} catch (err) {
					if (!jobs[0]?.signal.aborted && !(err instanceof Error && err.name === 'AbortError')) {
						log.error({ err, queue: name, job: jobs[0]?.id }, 'A job failed');
					}
					// pg-boss stores what is thrown, and the real error may hold users' text.
					throw new Error('See the log');
				} finally {
					// Takes the next job at once, where pg-boss would wait out its polling interval.
					boss.notifyWorker(workerId);
				}
			});
		},

		/** Takes no more jobs, and waits for those under way. */
		stopWork: (name: QueueName) => boss.offWork(name, { wait: true }),

		/** Jobs that outlast a short grace are aborted and handed back for another worker. */
		close: () => boss.stop({ timeout: SHUTDOWN_GRACE_MS }),
	};
}
