import { totalCredits } from '@adstudio/contract';
import type { Account } from '../billing/account';
import { negated, postCredits, takeTopupFirst } from '../credits/wallet';
import { Refusal } from '../errors';
import type { SignedInUser } from '../sessions';

interface Adjustment {
	amount: number;
	reason: string;
}

export async function grantCredits(account: Account, actor: SignedInUser, { amount, reason }: Adjustment) {
	forbidSelfService(account, actor);
	await postCredits(account, { topupCredits: amount }, { reason: 'admin_grant', note: reason, actorId: actor.id });
	return { amount };
}

/** Takes top-up credits first, so that it undoes a grant, and never more than there is. */
export async function revokeCredits(account: Account, actor: SignedInUser, { amount, reason }: Adjustment) {
	forbidSelfService(account, actor);
	const taken = takeTopupFirst(account.balance, amount);
	await postCredits(account, negated(taken), { reason: 'admin_revoke', note: reason, actorId: actor.id });
	return { amount: totalCredits(taken) };
}

function forbidSelfService(account: Account, actor: SignedInUser): void {
	if (account.userId === actor.id && actor.role !== 'owner') {
		throw new Refusal('forbidden', 'Admins cannot change their own balance. Ask an owner.');
	}
}
