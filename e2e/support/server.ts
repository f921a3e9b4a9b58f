import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const CLI = ['--import', 'tsx', 'server/src/cli/main.ts'];
const COMMANDS = { real: [...CLI, 'serve'], standIn: ['--import', 'tsx', 'server/test/serveWithStandIn.ts'] };

/** A developer's own database, bucket or mail server must never get a test's data. An empty setting is an unset one. */
const OWN_SERVICES_OFF = Object.fromEntries(
	[
		'DATABASE_URL',
		'S3_URL',
		'S3_BUCKET',
		'S3_ACCESS_KEY_ID',
		'S3_SECRET_ACCESS_KEY',
		'SMTP_URL',
		'SCRIPT_MODEL_URL',
		'VIDEO_MODEL_URL',
		'VOICE_SERVICE_URL',
	].map(name => [name, '']),
);

export const SAMPLE_PHOTO = join(ROOT, 'docs/images/sample-product.png');

async function freePort(): Promise<number> {
	const probe = createServer();
	await once(probe.listen(0, '127.0.0.1'), 'listening');
	const { port } = probe.address() as AddressInfo;
	await once(probe.close(), 'close');
	return port;
}

/** The real server on a database of its own, with the real engine or the quick stand-in. */
export async function startServer(engine: keyof typeof COMMANDS, settings: Record<string, string> = {}) {
	const dataDir = await mkdtemp(join(tmpdir(), 'adstudio-e2e-'));
	const port = await freePort();
	const url = `http://127.0.0.1:${port}`;
	const env = {
		...process.env,
		...OWN_SERVICES_OFF,
		DATA_DIR: dataDir,
		HOST: '127.0.0.1',
		PORT: String(port),
		PUBLIC_URL: url,
		BILLING: 'local',
		LOG_LEVEL: 'warn',
		...settings,
	};
	const child = spawn(process.execPath, COMMANDS[engine], { cwd: ROOT, env, stdio: ['ignore', 'ignore', 'inherit'] });
	const exited = once(child, 'exit');
	while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
		if (child.exitCode !== null) {
			throw new Error(`The server exited with ${child.exitCode} before it was ready.`);
		}
		await sleep(200);
	}
	return {
		url,
		async makeOwner(email: string) {
			await promisify(execFile)(process.execPath, [...CLI, 'owner', email], { cwd: ROOT, env });
		},
		async mailTo(email: string) {
			const folder = join(dataDir, 'mail');
			const names = await readdir(folder).catch(() => []);
			const mails = await Promise.all(names.map(name => readFile(join(folder, name), 'utf8')));
			return mails.find(mail => mail.startsWith(`To: ${email}`));
		},
		async close() {
			child.kill('SIGTERM');
			await exited;
			await rm(dataDir, { recursive: true, force: true });
		},
	};
}
export type Server = Awaited<ReturnType<typeof startServer>>;
