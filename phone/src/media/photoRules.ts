import { MAX_IMAGE_BYTES, MAX_IMAGE_MEGAPIXELS } from '@adstudio/contract';

interface PhotoFacts {
	mimeType?: string;
	fileSize?: number;
	width: number;
	height: number;
}

interface Conversion {
	format: 'jpeg' | 'png';
	/** Null when the photo is small enough already. */
	size: { width: number } | { height: number } | null;
}

/** Formats that may hold a cut-out, whose clear background a JPEG would turn black. */
const MAY_BE_TRANSPARENT = ['image/png', 'image/webp', 'image/avif', 'image/gif'];
/** Sides at which even a noisy picture stays under the upload limit. */
const LONGEST_SIDE = { jpeg: 2560, png: 1600 };

/** How to make a photo acceptable to the server, or null when it can go as it is. */
export function conversionFor({ mimeType = '', fileSize = Infinity, width, height }: PhotoFacts): Conversion | null {
	const isAccepted = mimeType === 'image/jpeg' || mimeType === 'image/png';
	if (isAccepted && fileSize <= MAX_IMAGE_BYTES && width * height <= MAX_IMAGE_MEGAPIXELS * 1e6) {
		return null;
	}
	const format = MAY_BE_TRANSPARENT.includes(mimeType) ? 'png' : 'jpeg';
	const side = LONGEST_SIDE[format];
	if (Math.max(width, height) <= side) {
		return { format, size: null };
	}
	return { format, size: width >= height ? { width: side } : { height: side } };
}
