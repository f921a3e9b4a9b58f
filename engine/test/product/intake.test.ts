import { MAX_IMAGE_BYTES } from '@adstudio/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { InputError } from '../../src/errors';
import { cleanPhoto } from '../../src/product/intake';

const RED = [208, 48, 32];

function plain(width = 64, height = 48, background = '#d03020') {
	return sharp({ create: { width, height, channels: 4, background } });
}

function noisy() {
	const noise = { type: 'gaussian', mean: 128, sigma: 30 };
	return sharp({ create: { width: 200, height: 200, channels: 3, background: 'black', noise } });
}

async function firstPixel(data) {
	return [...(await sharp(data).raw().toBuffer()).subarray(0, 3)];
}

describe('cleanPhoto', () => {
	it('turns a photo upright and drops its metadata, GPS too', async () => {
		const tags = { IFD0: { Make: 'Camera' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
		const bytes = await plain().withExif(tags).withMetadata({ orientation: 6 }).jpeg().toBuffer();
		expect((await sharp(bytes).metadata()).exif).toBeDefined();

		const { data, extension } = await cleanPhoto(bytes);

		const { width, height, exif, icc, xmp, orientation } = await sharp(data).metadata();
		expect({ extension, width, height }).toEqual({ extension: 'jpg', width: 48, height: 64 });
		expect([exif, icc, xmp, orientation].filter(Boolean)).toEqual([]);
	});

	it.each([
		['Display P3', () => plain().withIccProfile('p3').jpeg(), 3],
		['CMYK', () => plain().removeAlpha().toColourspace('cmyk').withIccProfile('cmyk').jpeg(), 8],
		['progressive', () => plain().jpeg({ progressive: true }), 3],
		['16-bit', () => plain().toColourspace('rgb16').png(), 3],
		['16-bit Display P3', () => plain().toColourspace('rgb16').withIccProfile('p3').png(), 3],
		['palette', () => plain().png({ palette: true }), 3],
	])('keeps the colours of a %s file', async (_, make, tolerance) => {
		const { data } = await cleanPhoto(await make().toBuffer());

		const errors = (await firstPixel(data)).map((value, channel) => Math.abs(value - RED[channel]));
		expect(Math.max(...errors)).toBeLessThanOrEqual(tolerance);
		expect(await sharp(data).metadata()).toMatchObject({ space: 'srgb', depth: 'uchar', hasProfile: false });
	});

	it('keeps transparency', async () => {
		const { data, extension } = await cleanPhoto(await plain(8, 8, '#d0302080').png().toBuffer());
		expect([extension, (await sharp(data).raw().toBuffer())[3]]).toEqual(['png', 128]);
	});

	it('shrinks a large photo in proportion', async () => {
		const { data } = await cleanPhoto(await plain(4000, 3000).jpeg().toBuffer());
		expect(await sharp(data).metadata()).toMatchObject({ width: 2560, height: 1920 });
	});

	it('accepts a JPEG with stray bytes, as some cameras write', async () => {
		const bytes = await noisy().jpeg().toBuffer();
		const scan = bytes.indexOf(Buffer.from([0xff, 0xda]));
		const padded = Buffer.concat([bytes.subarray(0, scan), Buffer.alloc(3), bytes.subarray(scan), Buffer.from('end')]);
		expect((await cleanPhoto(padded)).data).toEqual((await cleanPhoto(bytes)).data);
	});

	it.each([
		['an empty file', () => Buffer.alloc(0), 'damaged', /empty/],
		['WebP', () => plain().webp().toBuffer(), 'unsupported', /WebP/],
		['HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'unsupported', /HEIC/],
		['SVG', () => Buffer.from('<svg width="9" height="9"/>'), 'unsupported', /JPEG or PNG/],
		['an invisible picture', () => plain(8, 8, '#0000').png().toBuffer(), 'damaged', /transparent/],
		['too many bytes', () => Buffer.alloc(MAX_IMAGE_BYTES + 1), 'too_large', /10 MB/],
	])('refuses %s and names the cause', async (_, make, code, message) => {
		await expect(cleanPhoto(await make())).rejects.toMatchObject({ code, message: expect.stringMatching(message) });
	});

	it('refuses too many pixels from the header alone', async () => {
		const bytes = await plain().jpeg().toBuffer();
		const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
		bytes.writeUInt16BE(30_000, frame + 5);
		bytes.writeUInt16BE(30_000, frame + 7);
		await expect(cleanPhoto(bytes)).rejects.toMatchObject({ code: 'too_large' });
	});

	it('refuses a file wherever it was cut off', async () => {
		const formats = [noisy().jpeg(), noisy().jpeg({ progressive: true }), noisy().png()];
		const files = await Promise.all(formats.map(image => image.toBuffer()));
		const refused = fc.asyncProperty(fc.nat(files.length - 1), fc.nat(980), async (format, kept) => {
			const start = files[format].subarray(0, Math.floor((files[format].length * kept) / 1000));
			await expect(cleanPhoto(start)).rejects.toThrow(InputError);
		});
		await fc.assert(refused, { seed: 1, numRuns: 60 });
	});
});
