import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { startPrivatePostgres } from '../../src/db/privatePostgres';
import { startScript } from '../support/processes';
import { startSeaweed } from '../support/seaweed';

const NODE = new URL('node.ts', import.meta.url);
const ROLES = ['api', 'api', 'worker', 'worker', 'worker'];

/** Two API processes and three workers, each restarted when it ends, on a PostgreSQL and a media store of their own. */
export async function startCluster(dir, { s3 }) {
	const [postgres, seaweed] = await Promise.all([
		startPrivatePostgres({ DATA_DIR: dir, POSTGRES_BIN_DIR: process.env.POSTGRES_BIN_DIR }, console),
		s3 && startSeaweed(join(dir, 'seaweed')),
	]);
	const env = {
		DATABASE_URL: postgres.url,
		DATABASE_POOL_SIZE: '6',
		SECRET_KEY: 'a secret for tests, and long enough',
		DATA_DIR: join(dir, 'data'),
		TMPDIR: join(dir, 'tmp'),
		WORKER_CONCURRENCY: '4',
		...(seaweed && (await seaweed.newBucket('media'))),
	};
	await Promise.all([mkdir(env.TMPDIR), mkdir(join(dir, 'logs'))]);

	/** The process group of everything that was ever started. */
	const groups = new Set();
	const crashes = [];
	const nodes = ROLES.map(role => ({ role, url: null }));
	let isStopping = false;

	async function supervise(node) {
		while (!isStopping) {
			const { child, url } = startScript(NODE, [node.role], env, { detached: true });
			node.child = child;
			groups.add(child.pid);
			// One that starts while the database is down gives up, and is simply started again.
			node.url = await url.catch(() => null);
			const { signal, exitCode, all } = await child;
			await writeFile(join(dir, 'logs', `${node.role}-${child.pid}.log`), all);
			if (node.url !== null && signal !== 'SIGKILL' && !(isStopping && exitCode === 0)) {
				crashes.push(`The ${node.role} ${child.pid} ended with ${signal ?? exitCode}: ${all.slice(-1500)}`);
			}
			node.url = null;
		}
	}
	const supervising = Promise.all(nodes.map(supervise));
	const up = role => nodes.filter(node => node.role === role && node.url !== null && !node.child.killed);

	async function stopNodes(signal) {
		isStopping = true;
		nodes.forEach(node => node.child.kill(signal));
		await supervising;
	}

	let turn = 0;
	return {
		env,
		crashes,
		seaweed,
		up,
		isWhole: () => up('api').length + up('worker').length === nodes.length,
		stopNodes,

		/** The API processes in turn, as a load balancer gives them. */
		address() {
			const apis = up('api');
			if (apis.length === 0) {
				throw new Error('No API process is up');
			}
			return apis[turn++ % apis.length].url;
		},

		/** The living processes that this cluster's own have started, and those themselves. */
		async processes() {
			const { stdout } = await execa('ps', ['-A', '-ww', '-o', 'pid=,pgid=,stat=,args='], { lines: true });
			return stdout
				.map(line => line.trim().split(/\s+/))
				.filter(([, group, state]) => groups.has(Number(group)) && !state.startsWith('Z'))
				.map(([pid, group, , ...args]) => ({ pid: Number(pid), group: Number(group), command: args.join(' ') }));
		},

		/** Null unless it is taking connections. */
		async postmaster() {
			const lines = (await readFile(join(dir, 'postgres/data/postmaster.pid'), 'utf8').catch(() => '')).split('\n');
			return lines[7]?.trim() === 'ready' ? Number(lines[0]) : null;
		},

		async close() {
			await stopNodes('SIGKILL');
			await Promise.all([postgres.stop(), seaweed && seaweed.stop()]);
		},
	};
}
