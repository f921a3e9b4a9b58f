// Plain JavaScript on Node's own modules, because it runs before any package is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs a program, and ends this one if it fails. It prints to standard error, which leaves the CLI's output clean.
 * @param {string[]} command
 * @param {string} [folder]
 */
function run([program = '', ...args], folder = '.') {
	const { status } = spawnSync(program, args, { cwd: join(ROOT, folder), stdio: ['ignore', 2, 2] });
	if (status !== 0) {
		console.error(`This failed: ${[program, ...args].join(' ')}`);
		process.exit(status ?? 1);
	}
}

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesAt(path) {
	return statSync(path).isDirectory() ? readdirSync(path).flatMap(name => filesAt(join(path, name))) : [path];
}

/**
 * Runs a step unless its inputs are as they were when it last wrote its stamp.
 * @param {{ title: string, inputs: string[], stamp: string, command: string[], folder?: string }} step
 */
export function runIfChanged({ title, inputs, stamp, command, folder }) {
	const hash = createHash('sha256');
	for (const file of inputs.flatMap(input => filesAt(join(ROOT, input)))) {
		hash.update(file.slice(ROOT.length)).update(readFileSync(file));
	}
	const digest = hash.digest('hex');
	const stampFile = join(ROOT, stamp);
	if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== digest) {
		console.error(`${title}...`);
		run(command, folder);
		mkdirSync(dirname(stampFile), { recursive: true });
		writeFileSync(stampFile, digest);
	}
}

export function buildWebApp() {
	runIfChanged({
		title: 'Building the web app',
		inputs: [
			'pnpm-lock.yaml',
			'contract/src',
			'phone/app',
			'phone/src',
			'phone/assets',
			'phone/public',
			'phone/scripts',
			'phone/app.json',
		],
		stamp: 'phone/dist/.stamp',
		command: ['npm', 'run', '-s', 'build'],
		folder: 'phone',
	});
}
