import { delimiter, dirname, join } from 'node:path';
import { execa } from 'execa';
import { escapePath, glob } from 'tinyglobby';
import { OperatorError } from '../errors';
import type { Settings } from '../settings';

// Debian, Red Hat and Homebrew keep the server's programs in versioned folders that are not on PATH.
const USUAL_FOLDERS = [
	'/usr/lib/postgresql/*/bin',
	'/usr/pgsql-*/bin',
	'/opt/homebrew/opt/postgresql*/bin',
	'/usr/local/opt/postgresql*/bin',
];

/** The folder of PostgreSQL's programs: of that major version, or else of the newest. */
export async function findPostgres(settings: Settings, major: number | null): Promise<string> {
	const onPath = (process.env.PATH ?? '').split(delimiter).filter(Boolean).map(escapePath);
	const folders = settings.POSTGRES_BIN_DIR ? [escapePath(settings.POSTGRES_BIN_DIR)] : [...USUAL_FOLDERS, ...onPath];
	const programs = await Promise.all(folders.map(folder => glob(`${folder}/initdb`, { absolute: true })));
	const installs = await Promise.all([...new Set(programs.flat().map(dirname))].map(describeInstall));
	const [best] = installs
		.filter(install => (major ? install.major === major : install.major >= 13))
		.sort((a, b) => b.major - a.major);
	if (!best) {
		throw new OperatorError(
			`PostgreSQL ${major ? `${major}, which made the database in DATA_DIR,` : '13 or later'} was not found. ` +
				'Install it (`apt install postgresql` or `brew install postgresql@17`), ' +
				'or set POSTGRES_BIN_DIR to the folder of its initdb, or set DATABASE_URL.',
		);
	}
	return best.folder;
}

async function describeInstall(folder: string) {
	const { stdout } = await execa(join(folder, 'postgres'), ['--version'], { reject: false });
	return { folder, major: Number(/\d+/.exec(stdout ?? '')?.[0]) };
}

/** PostgreSQL refuses to run as root, so root lends it an unprivileged account. Anyone else runs it as themselves. */
export async function findPostgresAccount(): Promise<{ uid: number; gid: number } | undefined> {
	if (process.getuid?.() !== 0) {
		return undefined;
	}
	const name = (await execa('id', ['postgres'], { reject: false })).failed ? 'nobody' : 'postgres';
	const read = async (flag: string) => Number((await execa('id', [flag, name])).stdout);
	return { uid: await read('-u'), gid: await read('-g') };
}
