import type { Ad } from '@adstudio/contract';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { DateTime } from 'luxon';
import { z } from 'zod';
import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { idempotencyKeys } from '../db/schema';
import { Refusal } from '../errors';
import { digest } from '../secrets';
import type { Account } from './account';
import { openAccount, withAccount } from './renewals';

// An answer about an ad is large, and there are many. A purchase's key is never forgotten.
const AD_KEY_DAYS = 30;

export const idempotencyHeaders = z.looseObject({
	'idempotency-key': z.string().max(255, 'Keep the Idempotency-Key to 255 characters or fewer.').optional(),
});

interface Overrides {
	/** Whose account to open, if not the caller's. */
	userId?: string;
	/** What was asked for, if not the body. */
	input?: unknown;
	key?: string;
}

/**
 * Runs `act` on the locked account, once for each Idempotency-Key. The key commits with what `act` wrote, so only
 * successes are remembered, and a twin request waits for the first and gets its answer.
 */
export async function onceOnAccount<Answer>(
	context: Context,
	request: FastifyRequest,
	act: (account: Account) => Promise<Answer>,
	{
		userId = request.user.id,
		input = request.body,
		key = request.headers['idempotency-key']?.toString(),
	}: Overrides = {},
): Promise<Answer> {
	if (!key) {
		return withAccount(context, userId, act);
	}
	const path = request.routeOptions.url ?? '';
	const route = `${request.method} ${path}`;
	const fingerprint = digest(JSON.stringify([request.params, input]));
	const isAboutAd = path.startsWith('/ads');
	const expiresAt = isAboutAd ? DateTime.fromJSDate(context.now()).plus({ days: AD_KEY_DAYS }).toJSDate() : null;
	const thisKey = and(
		eq(idempotencyKeys.userId, request.user.id),
		eq(idempotencyKeys.route, route),
		eq(idempotencyKeys.key, key),
	);

	return context.db.transaction(async tx => {
		const [isNew] = await tx
			.insert(idempotencyKeys)
			.values({ userId: request.user.id, route, key, fingerprint, expiresAt })
			.onConflictDoNothing()
			.returning({ key: idempotencyKeys.key });
		if (isNew) {
			const answer = await act(await openAccount(context, tx, userId));
			await tx
				.update(idempotencyKeys)
				.set({ answer: answer ?? null, adId: isAboutAd ? (answer as Ad | undefined)?.id : null })
				.where(thisKey);
			return answer;
		}
		const first = onlyRow(await tx.select().from(idempotencyKeys).where(thisKey));
		if (first.fingerprint !== fingerprint) {
			throw new Refusal(
				'idempotency_conflict',
				'This Idempotency-Key was used for a different request. Use a new key.',
			);
		}
		if (first.adId && !first.answer) {
			throw new Refusal('not_found', 'This request made or changed an ad that has since been deleted.');
		}
		return first.answer as Answer;
	});
}
