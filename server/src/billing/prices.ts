import type { Plan, PriceList } from '@adstudio/contract';
import type { Settings } from '../settings';

export const PLAN_NAMES: Record<Plan, string> = { starter: 'Starter', pro: 'Pro' };

export function priceList(settings: Settings): PriceList {
	return {
		currency: settings.CURRENCY,
		starterCents: settings.STARTER_PRICE_CENTS,
		proCents: settings.PRO_PRICE_CENTS,
		topupCents: settings.TOPUP_PRICE_CENTS,
	};
}

export function planCents(settings: Settings, plan: Plan): number {
	return priceList(settings)[`${plan}Cents`];
}

export function upgradeCents(settings: Settings): number {
	return settings.PRO_PRICE_CENTS - settings.STARTER_PRICE_CENTS;
}
