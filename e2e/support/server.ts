import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { freePorts } from '../../engine/test/standIns/loopback';
import { CLI, runScript, STAND_IN_SERVER } from '../../server/test/support/processes';

export const SAMPLE_PHOTO = fileURLToPath(new URL('../../docs/images/sample-product.png', import.meta.url));

/** The real server on a database of its own, with the real engine or the quick stand-in. */
export async function startServer(engine: 'real' | 'standIn', settings: Record<string, string> = {}) {
	const dataDir = await mkdtemp(join(tmpdir(), 'adstudio-e2e-'));
	const [port] = await freePorts(1);
	const url = `http://127.0.0.1:${port}`;
	const env = {
		DATA_DIR: dataDir,
		HOST: '127.0.0.1',
		PORT: String(port),
		PUBLIC_URL: url,
		BILLING: 'local',
		LOG_LEVEL: 'warn',
		...settings,
	};
	const child = engine === 'real' ? runScript(CLI, ['serve'], env) : runScript(STAND_IN_SERVER, [], env);
	child.stderr.pipe(process.stderr);
	while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
		if (child.exitCode !== null) {
			throw new Error(`The server exited with ${child.exitCode} before it was ready.`);
		}
		await sleep(200);
	}
	return {
		url,
		async makeOwner(email: string) {
			const { failed, all } = await runScript(CLI, ['owner', email], env);
			if (failed) {
				throw new Error(all);
			}
		},
		async mailTo(email: string) {
			const folder = join(dataDir, 'mail');
			const names = await readdir(folder).catch(() => []);
			const mails = await Promise.all(names.map(name => readFile(join(folder, name), 'utf8')));
			return mails.find(mail => mail.startsWith(`To: ${email}`));
		},
		async close() {
			child.kill('SIGTERM');
			await child;
			await rm(dataDir, { recursive: true, force: true });
		},
	};
}
export type Server = Awaited<ReturnType<typeof startServer>>;
