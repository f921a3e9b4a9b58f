import assert from 'node:assert/strict';
import { extname } from 'node:path';
import { execa } from 'execa';
import sharp from 'sharp';
import { digest } from '../../src/secrets';
import { mediaPathsOf } from '../support/httpClient';

/** What a failed ad still holds, from the table in docs/credits.md. */
const KEPT_AFTER_FAILURE = { script: 0, scenes: 2, voice: 8, render: 0 };
const RETAKE_CREDITS = 2;
const POLL_MS = 500;

async function assertWhole(path, bytes) {
	const extension = extname(path.split('?')[0]);
	assert.ok(bytes.length > 0, `${path} is empty`);
	if (extension === '.srt') {
		assert.match(String(bytes), /^1\r?\n[^]*-->.*\n[^]*\S\s*\n$/, `${path} is cut off`);
	} else if (['.mp4', '.m4a'].includes(extension)) {
		// An MP4 is a row of boxes that each state their length.
		const boxes = [];
		let offset = 0;
		for (; offset + 8 <= bytes.length && bytes.readUInt32BE(offset) >= 8; offset += bytes.readUInt32BE(offset)) {
			boxes.push(bytes.toString('latin1', offset + 4, offset + 8));
		}
		assert.ok(offset === bytes.length && boxes.includes('moov') && boxes.includes('mdat'), `${path} is cut off`);
	} else {
		await sharp(bytes).raw().toBuffer();
	}
}

/** Plays the users: they order, watch, open every file as it appears, retry what fails and check every charge. */
export function createCustomers() {
	const tally = { files: 0, failures: 0, retakes: 0, failedRetakes: 0 };
	const digests = new Map();

	async function openNewFiles(user, ad) {
		for (const path of mediaPathsOf(ad).filter(path => !digests.has(path))) {
			const bytes = await user.download(path);
			await assertWhole(path, bytes);
			digests.set(path, digest(bytes));
			tally.files++;
		}
	}

	/** Takes one ad to `ready`, and gives its id and what it should have cost. */
	async function buyAd(user, fields, { wantsRetake }) {
		const { id } = await user.order(fields);
		const watch = () => user.settled(id, ad => openNewFiles(user, ad), POLL_MS);
		let ad = await watch();
		while (ad.status === 'failed') {
			tally.failures++;
			assert.match(ad.failure.message, /^[A-Z][\w ,.']+\.$/, 'A failure must read as a sentence');
			assert.equal(ad.creditsCharged, KEPT_AFTER_FAILURE[ad.errorCode], `The refund for ${ad.errorCode}`);
			await user.call('POST', `/ads/${id}/retry`);
			ad = await watch();
		}

		let cost = fields.voiceEnabled ? 10 : 8;
		if (wantsRetake) {
			const { videoPath } = ad;
			await user.call('POST', `/ads/${id}/scenes/3/regenerate`);
			ad = await watch();
			assert.equal(ad.videoPath.split('?')[0] === videoPath.split('?')[0], Boolean(ad.failedChange));
			tally[ad.failedChange ? 'failedRetakes' : 'retakes']++;
			cost += ad.failedChange ? 0 : RETAKE_CREDITS;
		}
		assert.deepEqual([ad.status, ad.creditsCharged], ['ready', cost]);
		return { id, cost };
	}

	/** Once all is quiet: the user has these ads alone, paid for nothing else, and every file is as it was first served. */
	async function checkAccount(user, credits, bought) {
		const { items } = await user.call('GET', '/ads?limit=100');
		assert.deepEqual(items.map(ad => ad.id).sort(), bought.map(ad => ad.id).sort(), 'An order made two ads, or none');
		const spent = bought.reduce((sum, ad) => sum + ad.cost, 0);
		assert.deepEqual((await user.call('GET', '/me')).balance, { planCredits: 0, topupCredits: credits - spent });
		for (const { id } of bought) {
			const ad = await user.call('GET', `/ads/${id}`);
			await openNewFiles(user, ad);
			for (const path of mediaPathsOf(ad)) {
				assert.equal(digest(await user.download(path)), digests.get(path), `${path} has changed`);
			}
			if (!ad.referenceText) {
				const count = '-v error -select_streams v -count_packets -show_entries stream=nb_read_packets -of csv=p=0 -';
				const { stdout } = await execa('ffprobe', count.split(' '), { input: await user.download(ad.videoPath) });
				assert.equal(Number.parseInt(stdout), 1200, 'The frames of a real ad');
			}
		}
	}

	return { tally, buyAd, checkAccount };
}
