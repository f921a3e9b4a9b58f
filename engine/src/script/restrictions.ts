import type { Notice } from '@adstudio/contract';
import { fold } from './compliance/fold';
import { oneOf, phrase } from './compliance/patterns';
import type { Subject } from './subject';
import type { ProductKind } from './types';

interface Restriction {
	/** Completes "TikTok restricts ads for …". */
	goods: string;
	kind?: ProductKind;
	/** Words that settle it, whatever the product was taken for. */
	words: string;
}

const RESTRICTIONS: Restriction[] = [
	{ goods: 'alcohol', kind: 'alcohol', words: oneOf`abv|alc\.? (?:by )?vol|hard (?:seltzer|cider)` },
	{
		goods: 'supplements',
		kind: 'supplements',
		words: oneOf`supplements?|multi vitamins?|melatonin|creatine|ashwagandha|pre workout|protein powder`,
	},
	{
		goods: 'tobacco and nicotine',
		words: oneOf`vapes?|vaping|nicotine|(?:e )?cigarettes?|cigars?|hookah|snus|e liquid`,
	},
	{ goods: 'cannabis products', words: oneOf`cbd|thc|cannabis|marijuana|kratom` },
	{
		goods: 'medicines and medical devices',
		words: oneOf`ibuprofen|aspirin|paracetamol|acetaminophen|minoxidil|tretinoin|antihistamines?|contact lenses|hearing aids?|drug facts`,
	},
	{
		goods: 'weight-management products',
		words: oneOf`weight loss|fat burner|slimming|appetite suppressant|meal replacement|waist trainer|detox tea`,
	},
	{
		goods: 'weapons',
		words: oneOf`firearms?|ammunition|pepper spray|stun gun|taser|switchblade|(?:hunting|tactical|combat|pocket) knife|crossbow`,
	},
	{ goods: 'adult products', words: oneOf`sex toys?|vibrators?|condoms?|personal lubricant` },
	{ goods: 'infant formula', words: oneOf`(?:infant|baby) formula` },
];

/** Reads the words as typed, since screening may have removed the very ones that tell. */
export function restrictionNotices({ brief, product }: Subject, kind: ProductKind): Notice[] {
	const { text } = fold([brief.productName, brief.referenceText, product.labelText].join('. '));
	return RESTRICTIONS.filter(
		restriction => restriction.kind === kind || text.search(phrase(`(?<!no\\x20)${restriction.words}(?! free)`)) >= 0,
	).map(({ goods }) => ({
		code: 'restricted_product',
		message: `TikTok restricts or bars ads for ${goods}, however they are worded. Check its rules for your market before you post.`,
	}));
}
