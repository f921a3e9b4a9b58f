import { MAX_IMAGE_BYTES, MAX_IMAGE_MEGAPIXELS } from '@adstudio/contract';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { InputError } from '../errors';

interface CleanPhoto {
	data: Buffer;
	extension: 'jpg' | 'png';
}

/** A product that spans half of the photo still fills a 1080x1920 close-up with its own pixels. */
const LONGEST_SIDE = 2560;
export const PHOTO_JPEG = { quality: 95, chromaSubsampling: '4:4:4' };
const EXTENSIONS: Record<string, CleanPhoto['extension']> = { jpg: 'jpg', png: 'png', apng: 'png' };

// Progressive JPEGs and interlaced PNGs are decoded whole, so memory is capped by decoding one at a time.
const oneAtATime = pLimit(1);
// libvips would keep each such decoder in its cache, without counting its memory.
sharp.cache(false);

/** The photo as it is stored: upright, in sRGB, with no metadata. Rejects with an InputError. */
export async function cleanPhoto(bytes: Buffer): Promise<CleanPhoto> {
	const extension = await acceptedExtension(bytes);
	const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuseAsDamaged);
	if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
		throw new InputError(
			'too_large',
			`This photo is ${width} x ${height} pixels. Use one of up to ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
		);
	}
	const data = await oneAtATime(() => encode(bytes, extension)).catch(refuseAsDamaged);
	if (extension === 'png' && (await isInvisible(data))) {
		throw new InputError('damaged', 'This picture is completely transparent. Choose one that shows the product.');
	}
	return { data, extension };
}

async function acceptedExtension(bytes: Buffer): Promise<CleanPhoto['extension']> {
	if (bytes.length === 0) {
		throw new InputError('damaged', 'This file is empty. Choose the photo again.');
	}
	if (bytes.length > MAX_IMAGE_BYTES) {
		throw new InputError('too_large', `This photo is over ${MAX_IMAGE_BYTES / 2 ** 20} MB. Use a smaller one.`);
	}
	const type = await fileTypeFromBuffer(bytes).catch(refuseAsDamaged);
	const extension = type && EXTENSIONS[type.ext];
	if (!extension) {
		const format = type?.ext === 'webp' ? 'WebP' : type?.ext.toUpperCase();
		const cause = format ? `This file is in ${format} format.` : 'This file is not a photo that we can read.';
		throw new InputError('unsupported', `${cause} Use a JPEG or PNG.`);
	}
	return extension;
}

function encode(bytes: Buffer, extension: CleanPhoto['extension']): Promise<Buffer> {
	// Many cameras write files that draw a harmless warning, which sharp refuses by default.
	const photo = sharp(bytes, { failOn: 'error', autoOrient: true }).resize(LONGEST_SIDE, LONGEST_SIDE, {
		fit: 'inside',
		withoutEnlargement: true,
	});
	return (extension === 'png' ? photo.png() : photo.jpeg(PHOTO_JPEG)).toBuffer();
}

async function isInvisible(png: Buffer): Promise<boolean> {
	const alpha = await sharp(png).ensureAlpha().extractChannel('alpha').raw().toBuffer();
	return alpha.every(value => value === 0);
}

function refuseAsDamaged(cause: unknown): never {
	throw new InputError('damaged', 'This photo is cut off or damaged. Save it again, or choose another.', { cause });
}
