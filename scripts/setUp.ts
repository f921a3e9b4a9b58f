// Sets up what the packages do not bring: programs, models and the web build. `--tests` adds what tests need.
import { fetchModels } from '../engine/src';
import { findPostgres } from '../server/src/db/postgresInstall';
import { readSettings } from '../server/src/settings';
import { findChromium, installPrograms, isOnPath } from './programs';
import { buildWebApp } from './steps.js';

const forTests = process.argv.includes('--tests');

try {
	const settings = readSettings();
	const hasPostgres = await findPostgres(settings, null).then(Boolean, () => false);
	await installPrograms([
		{ name: 'ffmpeg', isNeeded: !isOnPath('ffmpeg', 'ffprobe'), apt: 'ffmpeg', brew: 'ffmpeg' },
		{
			name: 'PostgreSQL',
			isNeeded: !hasPostgres && (forTests || !settings.DATABASE_URL),
			apt: 'postgresql',
			brew: 'postgresql@17',
		},
		{
			name: 'Chromium',
			isNeeded: forTests && !findChromium(),
			apt: 'chromium',
			brew: '--cask chromium',
		},
	]);
	buildWebApp();
	await fetchModels(settings);
} catch (error) {
	console.error(error instanceof Error ? error.message : error);
	process.exitCode = 1;
}
