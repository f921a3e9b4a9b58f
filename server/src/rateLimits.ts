import { getTableName } from 'drizzle-orm';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from './db/schema';
import { Refusal } from './errors';
import { type Secrets, sign } from './secrets';
import type { Settings } from './settings';

// A whole agency can share one address, so limits by address are loose and limits by account are tight.
const LIMITS = {
	signUpByAddress: { tries: 100, minutes: 60 },
	signInByAddress: { tries: 300, minutes: 15 },
	signInByEmailAndAddress: { tries: 10, minutes: 15 },
	signInByEmail: { tries: 100, minutes: 15 },
	resetByAddress: { tries: 60, minutes: 60 },
	resetByEmail: { tries: 5, minutes: 60 },
	passwordChangeByUser: { tries: 10, minutes: 15 },
	voiceKeyTestByUser: { tries: 20, minutes: 15 },
	photoByUser: { tries: 1000, minutes: 60 },
	clipByUser: { tries: 30, minutes: 60 },
};
type LimitName = keyof typeof LIMITS;

export class RateRefusal extends Refusal {
	constructor(readonly retryAfterSeconds: number) {
		const minutes = Math.ceil(retryAfterSeconds / 60);
		super('rate_limited', `Too many tries. Try again in ${minutes === 1 ? 'a minute' : `${minutes} minutes`}.`);
	}
}

export interface RateLimits {
	/** Counts one try, and throws a RateRefusal past the limit. */
	count(limit: LimitName, ...subject: string[]): Promise<void>;
	forgive(limit: LimitName, ...subject: string[]): Promise<void>;
}

/** The counters are in the database, shared by all processes, under keyed hashes that name nobody. */
export function createRateLimits(pool: Pool, secrets: Secrets, settings: Settings): RateLimits {
	const limiter = (limit: LimitName) =>
		new RateLimiterPostgres({
			storeClient: pool,
			storeType: 'pool',
			tableName: getTableName(rateLimits),
			tableCreated: true,
			clearExpiredByTimeout: false,
			keyPrefix: limit,
			points: Math.round(LIMITS[limit].tries * settings.RATE_LIMIT_SCALE),
			duration: LIMITS[limit].minutes * 60,
		});
	return {
		async count(limit, ...subject) {
			try {
				await limiter(limit).consume(sign(secrets.rateLimits, ...subject));
			} catch (error) {
				throw error instanceof RateLimiterRes ? new RateRefusal(Math.ceil(error.msBeforeNext / 1000)) : error;
			}
		},
		async forgive(limit, ...subject) {
			await limiter(limit).delete(sign(secrets.rateLimits, ...subject));
		},
	};
}
