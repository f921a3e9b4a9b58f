import { randomUUID } from 'node:crypto';

export interface Charge {
	customer: { id: string; email: string };
	purpose: 'topup' | 'plan' | 'upgrade' | 'renewal';
	amountCents: number;
	currency: string;
}

/** Decides whether a purchase or renewal is paid. It is asked while the user's balance is locked, so it must be quick. */
export interface PaymentGateway {
	charge(charge: Charge): Promise<{ paid: boolean; externalId: string }>;
}

/** Approves everything and takes no money. */
export function createLocalGateway(): PaymentGateway {
	return { charge: async () => ({ paid: true, externalId: `local-${randomUUID()}` }) };
}
