import type { Funnel } from '@adstudio/contract';
import type { ProductReading } from '../../src/product/types';
import { screenInput } from '../../src/script/subject';
import type { AdBrief } from '../../src/brief';

export const NO_PHOTO: ProductReading = {
	colorway: [],
	packaging: '',
	labelText: '',
	palette: [],
	photo: null,
	notices: [],
};

export function briefFor(
	productName: string,
	referenceText: string | null = null,
	funnel: Funnel = 'TOF',
	seed = 1,
): AdBrief {
	return { productName, referenceText, funnel, seed, photo: null };
}

export function subjectFor(name: string, reference: string | null = null, product: Partial<ProductReading> = {}) {
	return screenInput(briefFor(name, reference), { ...NO_PHOTO, ...product });
}
