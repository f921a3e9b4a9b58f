import type { PriceList } from '@adstudio/contract';
import type { Settings } from '../settings';

export function priceList(settings: Settings): PriceList {
	return {
		currency: settings.CURRENCY,
		starterCents: settings.STARTER_PRICE_CENTS,
		proCents: settings.PRO_PRICE_CENTS,
		topupCents: settings.TOPUP_PRICE_CENTS,
	};
}
