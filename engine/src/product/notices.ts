import type { Notice } from '@adstudio/contract';
import type { Box } from '../geometry';
import type { Doubt } from './cutout/doubts';

/** Below this, a product that fills a close-up would be enlarged more than twice. */
const MIN_PRODUCT_PIXELS = 450;

const PLAIN_BACKDROP = 'A photo on a plain background of another colour works best.';
const CAUSES: Record<Doubt, [cause: string, fix: string]> = {
	unclear: ['We could not find a clean edge all round the product', PLAIN_BACKDROP],
	labelLost: ['Cutting the product out would have lost part of its label', PLAIN_BACKDROP],
	crowded: ['Other things share the photo with the product', 'A photo of the product alone works best.'],
	cutOff: ['The product runs off the edge of the photo', 'A photo with space all round it works best.'],
	covered: ['Something seems to cover part of the product', 'A photo of it standing free, with no hand, works best.'],
	filledLoop: ['The background shows through the product and is too like it to be removed', PLAIN_BACKDROP],
	noModel: ['The cut-out model could not be loaded', 'A PNG with a transparent background needs no model.'],
};

export function photoNotices(subject: Box, doubt: Doubt | null): Notice[] {
	const notices = [];
	const pixels = Math.max(subject.width, subject.height);
	if (pixels < MIN_PRODUCT_PIXELS) {
		notices.push({
			code: 'small_photo',
			message: `The product spans only ${pixels} pixels in this photo, so the ad shows it smaller to keep it sharp. A closer or larger photo gives bigger close-ups.`,
		});
	}
	if (doubt) {
		const [cause, fix] = CAUSES[doubt];
		notices.push({ code: 'no_cutout', message: `${cause}, so the ad shows your photo as it is. ${fix}` });
	}
	return notices;
}
