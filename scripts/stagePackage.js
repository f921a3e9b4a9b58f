// Lays out dist/, which is what `npm pack` and an install from git ship.
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildWebApp, ROOT } from './steps.js';

/** The engine and the contract go where Node looks for them by name. Their own dependencies are the root's. */
const PARTS = {
	'dist/bin': { from: 'bin', names: ['adstudio.js'] },
	'dist/server': { from: 'server', names: ['package.json', 'src', 'migrations'] },
	'dist/phone': { from: 'phone', names: ['dist'] },
	'dist/node_modules/@adstudio/engine': { from: 'engine', names: ['package.json', 'src', 'build'] },
	'dist/node_modules/@adstudio/contract': { from: 'contract', names: ['package.json', 'src'] },
};

// pnpm runs `prepare` too, at the end of every install in a checkout, where there is nothing to ship.
if (!process.env.npm_config_user_agent?.startsWith('pnpm')) {
	await import('./bootstrap.js');
	buildWebApp();
	rmSync(join(ROOT, 'dist'), { recursive: true, force: true });
	for (const [target, { from, names }] of Object.entries(PARTS)) {
		for (const name of names) {
			cpSync(join(ROOT, from, name), join(ROOT, target, name), { recursive: true });
		}
	}
}
