import { expect, test } from 'vitest';
import { tempDir } from '../support/app';
import { hasSeaweed } from '../support/seaweed';
import { runChaos } from './chaos';

// The short form of `npm run chaos`.
test.concurrent.for([
	['a shared folder', false, 1],
	['SeaweedFS', true, 2],
])(
	'with media in %s, kills of every kind lose no ad, credit or file',
	{ timeout: 300_000 },
	async ([, s3, seed], { signal, skip }) => {
		skip(s3 && !hasSeaweed, '`weed` is not on PATH');
		const figures = await runChaos(await tempDir(), { ads: 24, real: 0, kills: 8, seed, s3, signal });
		expect(figures.kills).toEqual({ api: 2, worker: 2, ffmpeg: 2, postgres: 2 });
	},
);
