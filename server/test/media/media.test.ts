// Runs on files. With TEST_S3_URL, TEST_S3_BUCKET, TEST_S3_ACCESS_KEY_ID and TEST_S3_SECRET_ACCESS_KEY, on that store.
import { randomUUID } from 'node:crypto';
import { parse } from 'content-disposition';
import { expect, test } from 'vitest';
import { tidyFiles } from '../../src/ads/files';
import { appForFile, photo } from '../support/app';

const s3 = Object.entries(process.env).flatMap(([name, value]) =>
	name.startsWith('TEST_S3_') ? [[name.slice('TEST_'.length), value]] : [],
);
const app = await appForFile({ env: Object.fromEntries(s3) });
const { get } = app.anonymous;
const { media } = app.context;
const user = await app.signUp({ plan: 'pro' });
const image = await photo().png().toBuffer();

test('a video is served privately, whole or by range', async () => {
	const { videoPath } = await user.make({ image });
	const whole = await get(videoPath);
	const size = whole.bytes.length;
	expect(whole.bytes.toString('latin1', 4, 8)).toBe('ftyp');
	expect(whole.headers).toMatchObject({
		'content-type': 'video/mp4',
		'accept-ranges': 'bytes',
		'cache-control': expect.stringContaining('private'),
	});

	for (const [range, start, end] of [
		['0-1', 0, 1],
		['100-', 100, size - 1],
		['-10', size - 10, size - 1],
		[`5-${size * 2}`, 5, size - 1],
	]) {
		const part = await get(videoPath, undefined, { headers: { range: `bytes=${range}` } });
		expect([part.status, part.headers['content-range']]).toEqual([206, `bytes ${start}-${end}/${size}`]);
		expect(part.bytes.equals(whole.bytes.subarray(start, end + 1))).toBe(true);
	}
	expect(await get(videoPath, undefined, { headers: { range: `bytes=${size}-` } })).toMatchObject({
		status: 416,
		headers: { 'content-range': `bytes */${size}` },
	});
	expect((await fetch(app.url + videoPath, { method: 'HEAD' })).headers.get('content-length')).toBe(String(size));
});

test.each([
	['Café "Noir" ../50% <b>', 'Café-Noir-50-b-TOF.mp4'],
	['緑茶 🍵', '緑茶-TOF.mp4'],
	['✨', 'ad-TOF.mp4'],
])('a download of %s is named %s', async (productName, fileName) => {
	const { headers } = await get(`${(await user.make({ productName })).videoPath}&download=1`);
	expect(parse(headers['content-disposition'])).toMatchObject({
		type: 'attachment',
		parameters: { filename: fileName },
	});
});

test('a path holds still between polls, opens only its own file, and expires', async () => {
	app.clock.set('2027-03-01T00:00:00Z');
	const ad = await user.make();
	app.clock.set('2027-03-01T05:59:00Z');
	expect((await user.ad(ad.id)).videoPath).toBe(ad.videoPath);
	const otherFile = `${ad.audioPath.split('?')[0]}?${ad.videoPath.split('?')[1]}`;
	for (const path of [otherFile, ad.videoPath.replace('expires=', 'expires=9')]) {
		expect((await get(path)).status).toBe(403);
	}
	app.clock.set('2027-03-01T11:59:00Z');
	expect((await get(ad.videoPath)).status).toBe(200);
	app.clock.set('2027-03-01T12:00:00Z');
	expect((await get(ad.videoPath)).body.code).toBe('link_expired');
	expect((await get((await user.ad(ad.id)).videoPath)).status).toBe(200);
});

test("a deleted ad's files stop being served at once, and are then removed", async () => {
	const [ad, kept] = [await user.make({ image }), await user.make()];
	await user.delete(`/ads/${ad.id}`);
	expect((await get(ad.videoPath)).status).toBe(404);
	await tidyFiles(app.context, ad.id);
	expect([await media.list(ad.id), await media.sizeOf(ad.id, 'gone.mp4'), (await get(kept.videoPath)).status]).toEqual([
		[],
		null,
		200,
	]);
});

test('a write that fails leaves no file', async () => {
	const adId = randomUUID();
	await expect(media.put(adId, 'video.mp4', app.settings.DATA_DIR)).rejects.toThrow();
	expect(await media.list(adId)).toEqual([]);
});
