import type { Notice } from '@adstudio/contract';
import type { AdBrief } from '../brief';
import type { ProductReading } from '../product/types';
import { RULE_REASONS } from './compliance/types';
import { type Screened, screenText } from './screening';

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

const LIST = new Intl.ListFormat('en');

function noticesFor({ omissions, markup }: Screened, field: string): Notice[] {
	const leftOut = (phrases: string[], reason: string) => ({
		code: 'words_left_out',
		message: `Left out of the ${field}: ${LIST.format(new Set(phrases.map(phrase => `“${phrase}”`)))}. ${reason}.`,
	});
	const banned = [...new Set(omissions.map(({ rule }) => rule))].map(rule =>
		leftOut(
			omissions.filter(omission => omission.rule === rule).map(({ phrase }) => phrase),
			`That is ${RULE_REASONS[rule]}`,
		),
	);
	return markup.length > 0 ? [...banned, leftOut(markup, 'Markup cannot be spoken')] : banned;
}

/** Leaves banned words out of the name and the reference, and says which and why. */
export function screenInput(brief: AdBrief, product: ProductReading): Subject {
	const name = screenText(brief.productName, 'name');
	const reference = screenText(brief.referenceText ?? '', 'reference');
	const notices = [...noticesFor(name, 'product name'), ...noticesFor(reference, 'reference')];
	return { brief, product, displayName: name.text, reference: reference.text, notices };
}

/** All that the creator and the label have said of the product. */
export function factsOf({ displayName, reference, product }: Subject): string {
	return [displayName, reference, product.labelText].filter(Boolean).join('. ');
}
