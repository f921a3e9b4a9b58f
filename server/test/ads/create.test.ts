import { adSchema, MAX_IMAGE_BYTES } from '@adstudio/contract';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { appForFile, formOf, photo } from '../support/app';
import { createStandInEngine } from '../support/standInEngine';

const app = await appForFile();
const jpeg = await photo().jpeg().toBuffer();

test('an ad passes through the statuses in order, and ends with beats, scenes, sound and subtitles', async () => {
	const user = await app.signUp({ plan: 'starter' });
	const created = await user.order({ image: jpeg, referenceText: undefined, funnel: 'BOF' });
	const statuses = [created.body.status];
	const beforeStage = async () => statuses.push((await user.ad(created.body.id)).status);
	const ad = adSchema.parse(await user.finish(created.body.id, { engine: createStandInEngine({ beforeStage }) }));

	expect([created.status, ...statuses, ad.status]).toEqual([
		201,
		'queued',
		'scripting',
		'scenes',
		'voicing',
		'rendering',
		'ready',
	]);
	expect(ad.beats.map(beat => beat.endSec)).toEqual([2, 4, 8, 14, 23, 32, 40]);
	expect(ad.scenes.map(scene => scene.status)).toEqual(Array(6).fill('ready'));
	for (const path of [ad.imagePath, ad.videoPath, ad.audioPath, ad.subtitlesPath, ad.thumbnailPath]) {
		expect((await app.anonymous.get(path)).status).toBe(200);
	}
	expect(await app.filesIn('scratch')).toEqual([]);
});

test('an ad without a voice has no audio', async () => {
	const user = await app.signUp({ plan: 'starter' });
	expect(await user.make({ voiceEnabled: false })).toMatchObject({
		status: 'ready',
		audioPath: null,
		creditsCharged: 8,
		voiceSwitchCredits: 2,
	});
});

test.each([
	['no photo and no reference', { referenceText: ' \n ' }, 400, 'image'],
	['no name', { productName: undefined }, 400, 'productName'],
	['a name of 81 characters', { productName: 'a'.repeat(81) }, 400, 'productName'],
	['a reference of 501 characters', { referenceText: 'a'.repeat(501) }, 400, 'referenceText'],
	['an unknown funnel stage', { funnel: 'XOF' }, 400, 'funnel'],
	['an unclear toggle', { voiceEnabled: 'maybe' }, 400, 'voiceEnabled'],
	['a photo sent as text', { image: '[object Object]' }, 400, 'image'],
	['a photo in another field', { picture: jpeg }, 400, 'image'],
	['an empty photo', { image: Buffer.alloc(0) }, 400, 'image'],
	['a cut-off photo', { image: jpeg.subarray(0, 200) }, 400, 'image'],
	['a file that is no photo', { image: Buffer.from('Plain words') }, 415, 'image'],
	['a photo one byte over 10 MB', { image: Buffer.concat([jpeg], MAX_IMAGE_BYTES + 1) }, 413, 'image'],
])('%s is refused beside its field, and nothing is charged or kept', async (_, fields, status, field) => {
	const user = await app.signUp({ plan: 'starter' });
	const files = await app.filesIn('media');
	expect(await user.order(fields)).toMatchObject({ status, body: { field, message: expect.any(String) } });
	expect([await user.balance(), await app.filesIn('media'), await app.filesIn('scratch')]).toEqual([
		[100, 0],
		files,
		[],
	]);
});

test('a photo of exactly 10 MB is accepted', async () => {
	const user = await app.signUp({ plan: 'starter' });
	expect((await user.order({ image: Buffer.concat([jpeg], MAX_IMAGE_BYTES) })).status).toBe(201);
});

test('over a real connection, a far larger upload and a cut-off form each get their refusal', async () => {
	const { token } = await app.signUp({ plan: 'starter' });
	const send = (body, headers) =>
		fetch(`${app.url}/ads`, { method: 'POST', body, headers: { authorization: `Bearer ${token}`, ...headers } });
	const huge = await send(formOf({ productName: 'Juice', image: Buffer.alloc(3 * MAX_IMAGE_BYTES) }));
	expect([huge.status, (await huge.json()).field]).toEqual([413, 'image']);
	const halfForm = '--x\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\nabc';
	expect((await send(halfForm, { 'content-type': 'multipart/form-data; boundary=x' })).status).toBe(400);
});

test('a photo loses its metadata before it is stored', async () => {
	const user = await app.signUp({ plan: 'starter' });
	const image = await photo()
		.withExif({ IFD0: { Artist: 'Someone' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
		.jpeg()
		.toBuffer();
	const stored = await app.anonymous.get((await user.order({ image })).body.imagePath);
	expect([(await sharp(image).metadata()).exif, (await sharp(stored.bytes).metadata()).exif]).toEqual([
		expect.any(Buffer),
		undefined,
	]);
});

test('text is tidied, counted as people count, and otherwise kept as typed', async () => {
	const user = await app.signUp({ plan: 'starter' });
	const name = `<b>"50%" \\ {x}: 'naïve' 緑茶`;
	expect((await user.order({ productName: `  ${name}\0\r\n` })).body.productName).toBe(name);
	expect((await user.order({ productName: '👩‍👩‍👧'.repeat(80) })).status).toBe(201);
});

test("seeds follow one another over a user's products and over each one's ads, deleted ones included", async () => {
	const user = await app.signUp({ plan: 'starter' });
	const seeds = [];
	for (const productName of ['Juice', 'Tea', 'JUICE', 'juice']) {
		const { id } = (await user.order({ productName })).body;
		seeds.push((await app.query(sql`select work from ads where id = ${id}`))[0].work.brief.seed);
		await user.delete(`/ads/${id}`);
	}
	const [juice, tea, ...later] = seeds;
	expect(later).toEqual([juice + 1, juice + 2]);
	expect(tea).toBe(juice + 1);
});

test('the list is newest first, and its pages hold still while ads are added', async () => {
	const user = await app.signUp({ plan: 'starter' });
	for (const productName of ['a', 'b', 'c', 'd']) {
		await user.order({ productName });
	}
	const first = (await user.get('/ads?limit=2')).body;
	await user.order({ productName: 'e' });
	const second = (await user.get(`/ads?limit=2&cursor=${first.next}`)).body;
	expect([...first.items, ...second.items].map(ad => ad.productName)).toEqual(['d', 'c', 'b', 'a']);
	expect(second.next).toBeNull();
	expect(await user.get('/ads?cursor=yesterday')).toMatchObject({ status: 400, body: { field: 'cursor' } });
});
