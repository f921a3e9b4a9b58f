import { setTimeout as sleep } from 'node:timers/promises';

export const VICTIMS = ['api', 'worker', 'ffmpeg', 'postgres'];

/** Asks until there is an answer. */
export async function waitFor(find, signal) {
	for (;;) {
		const found = await find();
		if (found) {
			return found;
		}
		await sleep(50, undefined, { signal });
	}
}

/** SIGKILL for the cluster's own processes, and no others. */
export function createKiller(cluster, random) {
	const killed = new Set();

	/** The ffmpegs of living workers; only the real engine's encoders read raw frames. */
	async function encoders(isReal) {
		const workers = cluster.up('worker').map(node => node.child.pid);
		return (await cluster.processes()).filter(
			({ group, command }) =>
				workers.includes(group) && /^\S*ffmpeg /.test(command) && command.includes('rawvideo') === isReal,
		);
	}

	async function candidates(victim, isReal) {
		if (victim === 'postgres') {
			return !isReal || (await encoders(true)).length > 0 ? [await cluster.postmaster()] : [];
		}
		if (victim === 'ffmpeg' || isReal) {
			return (await encoders(isReal)).map(encoder => (victim === 'ffmpeg' ? encoder.pid : encoder.group));
		}
		return cluster.up(victim).map(node => node.child.pid);
	}

	return {
		async isDatabaseUp() {
			const pid = await cluster.postmaster();
			return pid !== null && !killed.has(pid);
		},

		/** False when there is no such process just now. With `isReal`, only while it serves the real engine's render. */
		async kill(victim, isReal) {
			const pids = (await candidates(victim, isReal)).filter(pid => pid && !killed.has(pid));
			if (pids.length === 0) {
				return false;
			}
			const pid = random.pick(pids);
			killed.add(pid);
			try {
				return process.kill(pid, 'SIGKILL');
			} catch {
				// It ended by itself a moment ago.
				return false;
			}
		},
	};
}
