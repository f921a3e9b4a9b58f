// Installs the packages and builds the engine's files, when either is missing or out of date.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runIfChanged } from './steps.js';

const { packageManager } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
// The build tools are development packages, which NODE_ENV=production would leave out.
const flags = ['--frozen-lockfile', '--prod=false', '--config.confirmModulesPurge=false'];

runIfChanged({
	title: 'Installing packages',
	inputs: ['pnpm-lock.yaml', 'pnpm-workspace.yaml'],
	stamp: 'node_modules/.stamp',
	command: ['npx', '--yes', packageManager, 'install', ...flags],
});

runIfChanged({
	title: 'Building the engine',
	inputs: [
		'pnpm-lock.yaml',
		'contract/src/voices.ts',
		'engine/assembly',
		'engine/scripts',
		'engine/src/scenes/type/faces.ts',
	],
	stamp: 'engine/build/.stamp',
	command: ['npm', 'run', '-s', 'build'],
	folder: 'engine',
});
