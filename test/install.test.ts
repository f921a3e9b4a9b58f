import { chmod, cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { serveOnLoopback } from '../engine/test/standIns/loopback';
import { ordinaryUser, withoutNetwork } from './ordinaryUser';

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

async function expectServedApp(adstudio, cwd, user) {
	const server = run(adstudio, ['serve'], {
		...user,
		cwd,
		forceKillAfterDelay: 60_000,
		env: { ...user.env, PORT: '0', DATA_DIR: join(cwd, 'data') },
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

async function install(source, name) {
	const folder = join(scratch, name);
	await mkdir(folder);
	await run('npm', ['install', '--prefix', folder, source], { cwd: folder });
	return join(folder, 'node_modules/.bin/adstudio');
}

async function expectMadeAd([program, ...args], cwd, user, streams) {
	await run(program, [...args, '--name', 'Daybreak Cold Brew', '--out', 'ad'], { ...user, cwd });
	const probe = await run({ cwd })`ffprobe -show_streams -show_format -of json ad/ad.mp4`;
	const video = JSON.parse(probe.stdout);
	expect(video.streams.map(stream => stream.codec_name)).toEqual(streams);
	expect(video.streams[0]).toMatchObject({ width: 1080, height: 1920, nb_frames: '1200' });
	expect(Number(video.format.duration)).toBeCloseTo(40, 0);
	const ad = JSON.parse(await readFile(join(cwd, 'ad/ad.json')));
	expect([ad.beats.length, ad.scenes.length]).toEqual([7, 6]);
	// A cut-out model that cannot be loaded gives this notice, and no failure.
	expect(ad.notices.map(notice => notice.code)).not.toContain('no_cutout');
}

test('installed from a tarball, it makes an ad and serves the app for an ordinary user, with no network', async () => {
	const adstudio = await install(await packTarball(), 'from a tarball');
	const home = join(scratch, 'home');
	await cp(SAMPLE, join(home, 'can.png'));
	const user = await ordinaryUser(home, env);

	const asked = [];
	const hub = await serveOnLoopback((request, response) => {
		asked.push(request.url);
		response.writeHead(404).end();
	});
	onTestFinished(hub.close);
	user.env = { ...user.env, HF_ENDPOINT: hub.url };

	const make = [...(await withoutNetwork(user)), adstudio, 'make', '--image', 'can.png'];
	await expectMadeAd(make, home, user, ['h264', 'aac']);
	await expectServedApp(adstudio, home, user);
	expect(asked).toEqual([]);
});

test('installed from a git URL, it makes an ad and serves the app', async () => {
	const adstudio = await install(await gitUrl(), 'from git');
	const cwd = join(scratch, 'from git');
	const make = [adstudio, 'make', '--reference', 'Cold brew coffee in a can', '--no-voice'];
	await expectMadeAd(make, cwd, { env }, ['h264']);
	await expectServedApp(adstudio, cwd, { env });
});
