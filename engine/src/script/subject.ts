import { type Notice, tidyText } from '@adstudio/contract';
import type { ProductReading } from '../product/types';
import type { AdBrief } from './types';

/** What a writer is given. Only `displayName` and `reference` may be quoted: the brief holds the words as typed. */
export interface Subject {
	brief: AdBrief;
	product: ProductReading;
	/** May be empty. */
	displayName: string;
	/** May be empty. */
	reference: string;
	notices: Notice[];
}

function withoutMarkup(text: string): string {
	return tidyText(text.replace(/[{}*_<>]/g, ' '));
}

export function screenInput(brief: AdBrief, product: ProductReading): Subject {
	const displayName = withoutMarkup(brief.productName);
	return { brief, product, displayName, reference: withoutMarkup(brief.referenceText ?? ''), notices: [] };
}
