import type { Funnel } from '@adstudio/contract';
import type { ProductReading } from '../../src/product/types';
import { composeDraft, placeProduct } from '../../src/script/composer';
import { screenInput } from '../../src/script/subject';
import type { Draft } from '../../src/script/types';
import { engineSettingsSchema } from '../../src/settings';

export const settings = engineSettingsSchema.parse(process.env);
export const FUNNELS: Funnel[] = ['TOF', 'MOF', 'BOF'];

interface Request {
	name: string;
	reference?: string;
	funnel?: Funnel;
	seed?: number;
	labelText?: string;
}

export function subjectOf({ name, reference, funnel = 'TOF', seed = 0, labelText = '' }: Request) {
	const product: ProductReading = { colorway: [], packaging: '', labelText, palette: [], photo: null, notices: [] };
	return screenInput({ productName: name, referenceText: reference ?? null, funnel, seed, photo: null }, product);
}

export async function draftFor(request: Request) {
	const subject = subjectOf(request);
	return composeDraft(subject, await placeProduct(subject, settings), 0);
}

export function textsOf(draft: Draft) {
	return draft.lines.map(line => line.text);
}

export async function speechFor(request: Request) {
	return textsOf(await draftFor(request)).join(' ');
}
