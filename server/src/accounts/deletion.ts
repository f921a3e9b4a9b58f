import { livePlan } from '@adstudio/contract';
import { and, eq, isNotNull } from 'drizzle-orm';
import { deleteAds } from '../ads/deletion';
import { lockAccount, updateSubscription } from '../billing/account';
import { endPlan } from '../billing/events';
import type { Context } from '../context';
import { idempotencyKeys, ledger, productCounts, users, voiceKeys } from '../db/schema';
import { Refusal } from '../errors';
import { revokeAccess } from '../sessions';
import { removeWrittenMail } from './mail';

/** Leaves only ledger, payment and plan rows, under an id that names nobody. A worker then removes the media. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
	await context.db.transaction(async tx => {
		// Locked, so that the last two owners cannot both leave.
		const owners = await tx
			.select({ id: users.id })
			.from(users)
			.where(eq(users.role, 'owner'))
			.orderBy(users.id)
			.for('no key update');
		if (owners.length === 1 && owners[0]?.id === userId) {
			throw new Refusal(
				'last_owner',
				'You are the only owner. Make another account an owner first, with `adstudio owner EMAIL`.',
			);
		}
		// Not `openAccount`: a plan that is due must end, and not renew.
		const account = await lockAccount(context, tx, userId);
		if (livePlan(account.subscription)) {
			await endPlan(account, account.now);
		}
		if (account.subscription) {
			await updateSubscription(account, { externalCustomerId: '' });
		}
		await deleteAds(account);
		await tx
			.update(users)
			.set({
				email: '',
				passwordHash: null,
				authSubject: null,
				emailProvedAt: null,
				role: 'creator',
				deletedAt: account.now,
			})
			.where(eq(users.id, userId));
		await revokeAccess(tx, userId);
		for (const table of [voiceKeys, productCounts, idempotencyKeys]) {
			await tx.delete(table).where(eq(table.userId, userId));
		}
		// An admin's reason is free text, and may name the person.
		await tx
			.update(ledger)
			.set({ note: '' })
			.where(and(eq(ledger.userId, userId), isNotNull(ledger.actorId)));
	});
	await removeWrittenMail(context, userId);
}
