import type { Balance, LedgerEntry } from '@adstudio/contract';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { balances, ledger } from '../db/schema';

/** A user's balance, locked until the transaction ends. */
export interface Wallet {
	tx: Transaction;
	userId: string;
	now: Date;
	balance: Balance;
}

type Cause = Pick<LedgerEntry, 'reason' | 'note'> & { adId?: string; actorId?: string };

/** Take this lock before any on the user's plan or ads, so that no two transactions wait on each other. */
export async function lockBalance(tx: Transaction, userId: string): Promise<Balance | undefined> {
	const { planCredits, topupCredits } = balances;
	const [balance] = await tx
		.select({ planCredits, topupCredits })
		.from(balances)
		.where(eq(balances.userId, userId))
		.for('update');
	return balance;
}

/** The one place where a balance changes: a ledger row for each bucket that moves, in the same transaction. */
export async function postCredits(
	wallet: Wallet,
	{ planCredits = 0, topupCredits = 0 }: Partial<Balance>,
	cause: Cause,
): Promise<void> {
	const { tx, userId, now, balance } = wallet;
	const moves = [
		{ bucket: 'plan' as const, delta: planCredits },
		{ bucket: 'topup' as const, delta: topupCredits },
	].filter(move => move.delta !== 0);
	if (moves.length === 0) {
		return;
	}
	wallet.balance = {
		planCredits: balance.planCredits + planCredits,
		topupCredits: balance.topupCredits + topupCredits,
	};
	await tx.update(balances).set(wallet.balance).where(eq(balances.userId, userId));
	await tx.insert(ledger).values(moves.map(move => ({ ...move, ...cause, userId, createdAt: now })));
}

export function negated({ planCredits, topupCredits }: Balance): Balance {
	return { planCredits: -planCredits, topupCredits: -topupCredits };
}

/** Up to `credits` out of `from`, top-up credits first: the reverse of the order in which they are spent. */
export function takeTopupFirst(from: Balance, credits: number): Balance {
	const topupCredits = Math.min(from.topupCredits, credits);
	return { planCredits: Math.min(from.planCredits, credits - topupCredits), topupCredits };
}
