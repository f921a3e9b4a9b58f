import { expect, test } from 'vitest';
import { serveOnLoopback } from '../../../engine/test/standIns/loopback';
import { tempDir } from '../support/app';
import { CLI, runScript } from '../support/processes';

const empty = await tempDir();

test.each([['serve'], ['make', '--name', 'Tea', '--reference', 'Green tea', '--out', empty]])(
	'without ffmpeg, `%s` stops at once and says how to get it',
	async (...args) => {
		expect(await runScript(CLI, args, { PATH: empty, DATA_DIR: empty })).toMatchObject({
			exitCode: 1,
			all: expect.stringMatching(/^ffmpeg and ffprobe must be on PATH.*$/),
		});
	},
);

test('when a model cannot be fetched, `serve` says which, with no stack', async () => {
	const hub = await serveOnLoopback((_request, response) => response.writeHead(404).end());
	const settings = { DATA_DIR: empty, MODEL_CACHE_DIR: empty, HF_ENDPOINT: hub.url };
	expect(await runScript(CLI, ['serve'], settings).finally(hub.close)).toMatchObject({
		exitCode: 1,
		all: expect.stringMatching(/^The models could not be set up\..*MiniLM.*$/),
	});
});

test('`gallery` names a folder that is not there', async () => {
	const { exitCode, all } = await runScript(CLI, ['gallery', 'my-photos', '--out', empty], {});
	expect([exitCode, all]).toEqual([1, 'There is no folder at my-photos.']);
});
