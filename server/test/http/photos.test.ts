import sharp from 'sharp';
import { expect, test } from 'vitest';
import { appForFile } from '../support/app';
import { httpClient } from '../support/httpClient';

const app = await appForFile();
const user = await app.signUp({ credits: [0, 1000] });
const overHttp = httpClient(() => app.url, user.token);

const RED = [200, 40, 40];
const plain = (width, height, background = '#c82828') => sharp({ create: { width, height, channels: 3, background } });
/** Red above blue, 60 by 90. */
const upright = await plain(60, 45).extend({ bottom: 45, background: '#2828c8' }).png().toBuffer();
const picture = () => sharp(upright);
const jpeg = await picture().jpeg().toBuffer();

async function storedPhoto(image) {
	return sharp(await overHttp.download((await overHttp.order({ productName: 'Juice', image })).imagePath));
}

test.each([
	['a progressive JPEG', picture().jpeg({ progressive: true })],
	['a CMYK JPEG', picture().withIccProfile('cmyk').toColourspace('cmyk').jpeg()],
	['a Display P3 JPEG', picture().withIccProfile('p3').jpeg()],
	['a JPEG taken upside down', picture().rotate(180).withMetadata({ orientation: 3 }).jpeg()],
	['a JPEG taken on one side', picture().rotate(-90).withMetadata({ orientation: 6 }).jpeg()],
	['a JPEG taken on the other', picture().rotate(90).withMetadata({ orientation: 8 }).jpeg()],
	['a 16-bit PNG', picture().toColourspace('rgb16').png()],
	['a 16-bit Display P3 PNG', picture().toColourspace('rgb16').withIccProfile('p3').png()],
	['an interlaced PNG', picture().png({ progressive: true })],
	['a palette PNG', picture().ensureAlpha().png({ palette: true })],
])('%s is stored upright, in its colours, with no metadata', async (_, made) => {
	const stored = await storedPhoto(await made.toBuffer());
	const { width, height, depth, space, exif, icc, xmp } = await stored.metadata();
	expect([width, height, depth, space, exif ?? icc ?? xmp]).toEqual([60, 90, 'uchar', 'srgb', undefined]);
	const top = await stored.extract({ left: 30, top: 10, width: 1, height: 1 }).raw().toBuffer();
	expect(Math.max(...RED.map((value, i) => Math.abs(top[i] - value)))).toBeLessThan(12);
});

test.each([
	[1, 1],
	[20_000, 1],
	[2, 20_000],
])('a photo of %i by %i pixels is accepted', async (width, height) => {
	const stored = await (await storedPhoto(await plain(width, height).jpeg().toBuffer())).metadata();
	expect(Math.max(stored.width, stored.height)).toBe(Math.min(2560, Math.max(width, height)));
});

test.each([
	['IMG_0001.JPG', 'image/jpeg'],
	['really a jpeg.png', 'image/png'],
	['blob', ''],
	['notes.txt', 'text/plain'],
	['../../up "two" \\ 100%; a=b\r\n.jpg', 'image/jpeg'],
	['-i 緑茶 🍵.jpeg', 'application/octet-stream'],
	[`${'long '.repeat(200)}.jpg`, 'image/jpeg'],
])('a JPEG named %j and labelled %j is judged by its bytes, and its name is not kept', async (name, type) => {
	const { imagePath } = await overHttp.order({ productName: 'Juice', image: new File([jpeg], name, { type }) });
	expect(imagePath).toMatch(/\/photo-\w+\.jpg\?/);
});

test.each([
	['a WebP', await picture().webp().toBuffer(), 415, 'WebP'],
	['a GIF', await picture().gif().toBuffer(), 415, 'GIF'],
	['a HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(64, '\0')), 415, 'HEIC'],
	['an empty file', Buffer.alloc(0), 400, 'empty'],
	['a JPEG without its end', jpeg.subarray(0, -20), 400, 'cut off'],
	['a PNG without its end', upright.subarray(0, -30), 400, 'cut off'],
	[
		'a photo of over 64 megapixels',
		await plain(8001, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
		413,
		'64 megapixels',
	],
])('%s is refused by its cause, before any charge', async (_, bytes, status, cause) => {
	const before = [await user.balance(), await app.filesIn('media')];
	expect(await user.order({ image: new File([bytes], 'photo.jpg', { type: 'image/jpeg' }) })).toMatchObject({
		status,
		body: { field: 'image', message: expect.stringContaining(cause) },
	});
	expect([await user.balance(), await app.filesIn('media')]).toEqual(before);
});

test('a photo of 64 megapixels is accepted, and shrunk', async () => {
	const stored = await storedPhoto(await plain(8000, 8000).jpeg({ optimiseCoding: false }).toBuffer());
	expect(await stored.metadata()).toMatchObject({ width: 2560, height: 2560 });
});

test('an upload whose sender goes away leaves nothing behind', async () => {
	const sender = new AbortController();
	const start = Buffer.from('--x\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\n');
	const upload = fetch(`${app.url}/ads`, {
		method: 'POST',
		headers: { authorization: `Bearer ${user.token}`, 'content-type': 'multipart/form-data; boundary=x' },
		body: new ReadableStream({ start: body => body.enqueue(Buffer.concat([start, jpeg])) }),
		duplex: 'half',
		signal: sender.signal,
	});
	await expect.poll(() => app.filesIn('scratch')).toHaveLength(1);
	sender.abort();
	await expect(upload).rejects.toThrow();
	await expect.poll(() => app.filesIn('scratch'), { timeout: 15_000 }).toEqual([]);
});
