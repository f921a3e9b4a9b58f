import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { tidyFiles } from '../../src/ads/files';
import { appForFile, formOf, pausedEngine } from '../support/app';

const app = await appForFile();

async function readyAd(fields) {
	const user = await app.signUp({ plan: 'starter' });
	const ad = await user.make(fields);
	return { user, ad, path: `/ads/${ad.id}` };
}

describe('regenerating a scene', () => {
	test('costs 2, shows the old video until the new one is made, and leaves the other scenes', async () => {
		const { user, ad, path } = await readyAd();
		await user.post(`${path}/scenes/3/regenerate`);
		const { engine, reached, release } = pausedEngine('render');
		const finished = user.finish(ad.id, { engine });
		await reached;
		expect(await user.ad(ad.id)).toMatchObject({
			status: 'ready',
			change: { kind: 'scene', sceneIndex: 3 },
			videoPath: ad.videoPath,
			scenes: ad.scenes,
		});
		for (const refused of [
			user.post(`${path}/scenes/4/regenerate`),
			user.put(`${path}/voice`, { enabled: false }),
			user.delete(`${path}/scenes/1/clip`),
		]) {
			expect(await refused).toMatchObject({ status: 409, body: { code: 'change_in_progress' } });
		}
		release();

		const changed = await finished;
		expect(changed).toMatchObject({ change: null, creditsCharged: 12 });
		expect(changed.videoPath).not.toBe(ad.videoPath);
		expect(
			changed.scenes.filter((scene, i) => scene.clipPath !== ad.scenes[i].clipPath).map(scene => scene.index),
		).toEqual([3]);
	});

	test('that fails returns the 2 credits and leaves the ad as it was', async () => {
		const { user, ad, path } = await readyAd({ productName: 'change-fail:render' });
		await user.post(`${path}/scenes/1/regenerate`);
		const failedChange = {
			kind: 'scene',
			sceneIndex: 1,
			errorCode: 'render',
			message: expect.any(String),
			creditsRefunded: 2,
		};
		expect(await user.finish(ad.id)).toEqual({ ...ad, failedChange });
		expect(await user.balance()).toEqual([90, 0]);
	});

	test('needs a ready ad, a real scene and the credits', async () => {
		const { user, path } = await readyAd();
		expect((await user.post(`/ads/${(await user.order()).body.id}/scenes/1/regenerate`)).status).toBe(409);
		expect((await user.post(`${path}/scenes/7/regenerate`)).status).toBe(404);
		await app.setBalance(user.id, [1, 0]);
		expect((await user.post(`${path}/scenes/1/regenerate`)).status).toBe(402);
	});

	test('is all that is refunded when the ad is deleted meanwhile', async () => {
		const { user, path } = await readyAd();
		await user.post(`${path}/scenes/1/regenerate`);
		await user.delete(path);
		expect(await user.balance()).toEqual([90, 0]);
	});

	test('leaves no file that the ad does not name, once players have had time to finish', async () => {
		const { user, ad, path } = await readyAd();
		const countFiles = async () => (await app.filesIn('media')).filter(file => file.includes(ad.id)).length;
		const count = await countFiles();
		await user.post(`${path}/scenes/1/regenerate`);
		const changed = await user.finish(ad.id);
		const statuses = async () => [(await user.get(ad.videoPath)).status, (await user.get(changed.videoPath)).status];
		await tidyFiles(app.context, ad.id);
		expect(await statuses()).toEqual([200, 200]);

		app.clock.time = Date.now() + 10 * 60 * 1000;
		await tidyFiles(app.context, ad.id);
		expect([await statuses(), await countFiles()]).toEqual([[404, 200], count]);
		const booked = await app.query(
			sql`select id from pgboss.job where name = 'tidy' and data->>'adId' = ${ad.id} and start_after > now() + '9 minutes'`,
		);
		expect(booked).toHaveLength(2);
	});
});

describe('switching the voice', () => {
	test('on costs 2 the first time, and from then on either way is free and immediate', async () => {
		const { user, ad, path } = await readyAd({ voiceEnabled: false });
		expect((await user.put(`${path}/voice`, { enabled: true, voiceId: 'bf_emma' })).body).toMatchObject({
			voiceEnabled: false,
			change: { kind: 'voice' },
		});
		const voiced = await user.finish(ad.id);
		expect(voiced).toMatchObject({
			voiceEnabled: true,
			voiceId: 'bf_emma',
			audioPath: expect.any(String),
			creditsCharged: 10,
		});

		expect((await user.put(`${path}/voice`, { enabled: false })).body).toMatchObject({
			change: null,
			videoPath: ad.videoPath,
			audioPath: null,
			voiceSwitchCredits: 0,
		});
		expect((await user.put(`${path}/voice`, { enabled: true, voiceId: 'am_michael' })).body).toEqual(voiced);
		expect((await user.ledger()).slice(1)).toEqual(['generation plan -8', 'generation plan -2']);
	});

	test('off is free and refunds nothing', async () => {
		const { user, ad, path } = await readyAd();
		await app.setBalance(user.id, [0, 0]);
		await user.put(`${path}/voice`, { enabled: false });
		expect(await user.finish(ad.id)).toMatchObject({
			voiceEnabled: false,
			audioPath: null,
			videoPath: expect.any(String),
			creditsCharged: 10,
		});
		expect(await user.balance()).toEqual([0, 0]);
	});

	test.each(['voice', 'render'])('on is refunded when the %s stage fails, and costs 2 again', async code => {
		const { user, ad, path } = await readyAd({ voiceEnabled: false, productName: `change-fail:${code}` });
		await user.put(`${path}/voice`, { enabled: true });
		expect(await user.finish(ad.id)).toMatchObject({
			status: 'ready',
			voiceEnabled: false,
			creditsCharged: 8,
			voiceSwitchCredits: 2,
			failedChange: { errorCode: code },
		});
	});
});

describe("the creator's clip", () => {
	test('goes into a scene and out again, free', async () => {
		const { user, ad, path } = await readyAd();
		const clip = (await user.get(ad.videoPath)).bytes;
		expect((await user.put(`${path}/scenes/2/clip`, formOf({ clip }))).body.change).toEqual({
			kind: 'clip',
			sceneIndex: 2,
		});
		const filmed = await user.finish(ad.id);
		expect(filmed.scenes.map(scene => scene.backdrop).slice(0, 3)).toEqual(['drawn', 'creator', 'drawn']);
		expect(filmed.notices.map(notice => notice.code)).not.toContain('no_live_footage');

		expect((await user.delete(`${path}/scenes/1/clip`)).body.change).toBeNull();
		await user.delete(`${path}/scenes/2/clip`);
		expect((await user.finish(ad.id)).scenes[1].backdrop).toBe('drawn');
		expect(await user.balance()).toEqual([90, 0]);
	});

	test('is refused when it is missing or no video, and the ad stays as it was', async () => {
		const { user, ad, path } = await readyAd();
		expect(await user.put(`${path}/scenes/2/clip`, formOf({ clip: Buffer.from('Plain words') }))).toMatchObject({
			status: 415,
			body: { field: 'clip' },
		});
		expect(await user.put(`${path}/scenes/2/clip`, formOf({ other: 'words' }))).toMatchObject({
			status: 400,
			body: { field: 'clip' },
		});
		expect([await user.ad(ad.id), await app.filesIn('scratch')]).toEqual([ad, []]);
	});
});
