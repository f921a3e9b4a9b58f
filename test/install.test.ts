import { chmod, cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, test } from 'vitest';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const SAMPLE = join(ROOT, 'docs/images/sample-product.png');
// What `npm test` adds to the environment would let the installed copy lean on the checkout.
const env = Object.fromEntries(
	Object.entries(process.env).filter(([name]) => !/^(npm_|INIT_CWD|NODE_ENV|NODE_PATH)/.test(name)),
);
env.PATH = env.PATH.split(':')
	.filter(folder => !folder.includes('node_modules/.bin'))
	.join(':');
const run = execa({ env, extendEnv: false });

let scratch;
beforeAll(async () => {
	scratch = await mkdtemp(join(tmpdir(), 'adstudio-install-'));
	await chmod(scratch, 0o755);
});
afterAll(() => rm(scratch, { recursive: true, force: true }));

async function packTarball() {
	const { stdout } = await run('npm', ['pack', '--silent', '--pack-destination', scratch], { cwd: ROOT });
	return join(scratch, stdout.split('\n').at(-1));
}

/** The working tree as a repository of its own, so that uncommitted changes are tested too. */
async function gitUrl() {
	const cwd = join(scratch, 'repository');
	const { stdout } = await run('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard'], { cwd: ROOT });
	for (const file of stdout.split('\0').filter(Boolean)) {
		await cp(join(ROOT, file), join(cwd, file));
	}
	await run({ cwd })`git init`;
	await run({ cwd })`git add --all`;
	await run({ cwd })`git -c user.name=test -c user.email=test@example.com commit --message test`;
	return `git+file://${cwd}`;
}

async function expectServedApp(adstudio, cwd) {
	const server = run(adstudio, ['serve'], {
		cwd,
		forceKillAfterDelay: 60_000,
		env: { ...env, PORT: '0', DATA_DIR: join(cwd, 'data') },
	});
	try {
		let app;
		for await (const line of server.iterable({ preserveNewlines: false })) {
			const announced = /running at (http[^\s"]+)/.exec(line);
			if (announced) {
				app = announced[1];
				const page = await (await fetch(app)).text();
				const script = await fetch(new URL(/<script src="([^"]+)"/.exec(page)[1], app));
				expect(script.headers.get('content-type')).toMatch(/javascript/);
				server.kill('SIGTERM');
			}
		}
		expect(app).toBeDefined();
		expect((await server).exitCode).toBe(0);
	} finally {
		server.kill('SIGKILL');
	}
}

test.each([
	{ source: 'a tarball', locate: packTarball, flags: ['--image', SAMPLE], streams: ['h264', 'aac'] },
	{
		source: 'a git URL',
		locate: gitUrl,
		flags: ['--reference', 'Cold brew coffee in a can', '--no-voice'],
		streams: ['h264'],
	},
])(
	'installed from $source in an empty folder, it makes an ad and serves the app',
	async ({ source, locate, flags, streams }) => {
		const cwd = join(scratch, source);
		await mkdir(cwd);
		await run('npm', ['install', '--prefix', cwd, await locate()], { cwd });
		const adstudio = join(cwd, 'node_modules/.bin/adstudio');

		await run(adstudio, ['make', '--name', 'Daybreak Cold Brew', ...flags, '--out', 'ad'], { cwd });
		const probe = await run({ cwd })`ffprobe -show_streams -show_format -of json ad/ad.mp4`;
		const video = JSON.parse(probe.stdout);
		expect(video.streams.map(stream => stream.codec_name)).toEqual(streams);
		expect(video.streams[0]).toMatchObject({ width: 1080, height: 1920, nb_frames: '1200' });
		expect(Number(video.format.duration)).toBeCloseTo(40, 0);
		const ad = JSON.parse(await readFile(join(cwd, 'ad/ad.json')));
		expect([ad.beats.length, ad.scenes.length]).toEqual([7, 6]);

		await expectServedApp(adstudio, cwd);
	},
);
