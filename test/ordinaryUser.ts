import { constants, cp } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { readSettings } from '../server/src/settings';

/**
 * The options that run a program as an ordinary user. Root borrows `nobody`, who gets `home` and a copy of the models.
 * Anyone else stays themselves, and so does a root whose Node is out of others' reach.
 */
export async function ordinaryUser(home, env) {
	const idOf = async flag => Number((await execa('id', [flag, 'nobody'])).stdout);
	const account = { uid: await idOf('-u'), gid: await idOf('-g') };
	if (process.getuid() !== 0 || !(await succeeds(['node', '--version'], { ...account, cwd: '/', env }))) {
		return { env };
	}
	const models = join(home, '.cache/adstudio/models');
	await cp(readSettings().MODEL_CACHE_DIR, models, { recursive: true, mode: constants.COPYFILE_FICLONE });
	await execa('chown', ['-R', `${account.uid}:${account.gid}`, home]);
	return { ...account, env: { PATH: env.PATH, POSTGRES_BIN_DIR: env.POSTGRES_BIN_DIR, HOME: home } };
}

/** What to put before a command to leave it no network. Empty where that user may not make a network namespace. */
export async function withoutNetwork(user) {
	const wrapper = ['unshare', '--map-current-user', '--net'];
	return (await succeeds([...wrapper, 'true'], { ...user, cwd: '/' })) ? wrapper : [];
}

function succeeds([program, ...args], options) {
	return execa(program, args, options).then(
		() => true,
		() => false,
	);
}
