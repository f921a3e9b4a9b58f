import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importRules from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const ROOT = import.meta.dirname;
const SOURCE_EXTENSIONS = ['.ts', '.tsx'];
const message = 'Imports run one way. See LAYERS in eslint.config.js.';

/**
 * The layers of each source folder, lowest first. A file or folder may import from the layers before its own, and
 * from nothing else there. `*` stands for the files that are not named; a folder that is not named stops the linter.
 */
const LAYERS = {
	'engine/src': [
		'*',
		'models',
		'render',
		'product footage',
		'script',
		'voice scenes',
		'work.ts',
		'describe.ts edits.ts fetchModels.ts',
		'pipeline',
		'index.ts',
	],
	'engine/src/scenes': [
		'*',
		'paint',
		'figure type',
		'sets',
		'effects',
		'story',
		'shot',
		'describe.ts film.ts',
		'index.ts',
	],
	'server/src': [
		'*',
		'db',
		'storage queue.ts rateLimits.ts',
		'context.ts',
		'sessions.ts credits',
		'http',
		'billing media',
		'voiceKeys',
		'ads',
		'accounts',
		'console site.ts worker.ts',
		'api.ts',
		'server.ts',
		'cli',
	],
	'phone/src': ['*', 'api', 'ui', 'accounts media', 'billing voice', 'ads', 'create studio console settings', 'shell'],
};

/** What each package's source may not import. Another package is reached only by its name, never by a path. */
const FOREIGN = {
	'contract/src': ['@adstudio/*', 'node:*'],
	'engine/src': ['@adstudio/server', '@adstudio/phone', 'fastify', 'pg', 'drizzle-orm'],
	'server/src': ['@adstudio/phone'],
	'phone/{app,src}': ['@adstudio/engine', '@adstudio/server'],
};

function layerZones(folder, layers) {
	const ranks = new Map(layers.flatMap((names, rank) => names.split(' ').map(name => [name, rank])));
	const entries = readdirSync(join(ROOT, folder), { withFileTypes: true }).map(entry => {
		const rank = ranks.get(entry.name) ?? (entry.isFile() ? ranks.get('*') : undefined);
		if (rank === undefined) {
			throw new Error(`Give ${folder}/${entry.name} its place in LAYERS, in eslint.config.js.`);
		}
		return { path: join(folder, entry.name), rank, isNamed: ranks.has(entry.name) };
	});
	return entries.flatMap(target =>
		entries
			.filter(other => other.rank > target.rank || (other.rank === target.rank && other.isNamed && other !== target))
			.map(other => ({ target: target.path, from: other.path, message })),
	);
}

const zones = [
	...Object.entries(LAYERS).flatMap(([folder, layers]) => layerZones(folder, layers)),
	...['contract', 'engine', 'server', 'phone'].map(name => ({
		target: [`${name}/src`, `${name}/app`],
		from: '.',
		except: ['node_modules', ...['src', 'assets', 'node_modules'].map(part => `${name}/${part}`)],
		message,
	})),
];

export default defineConfig(
	globalIgnores(['**/build/', '**/dist/', '**/.expo/', '**/test-results/', 'phone/public/', 'data/', 'out/']),
	js.configs.recommended,
	tseslint.configs.strict,
	{
		languageOptions: { globals: globals.node },
		rules: {
			curly: 'error',
			eqeqeq: 'error',
			'max-lines': ['error', { max: 320, skipBlankLines: true, skipComments: true }],
			'@typescript-eslint/consistent-type-imports': 'error',
		},
	},
	{ files: ['phone/**'], extends: [reactHooks.configs.flat.recommended] },
	Object.entries(FOREIGN).map(([folder, packages]) => ({
		files: [`${folder}/**`],
		ignores: ['**/*.test.*'],
		plugins: { import: importRules },
		settings: {
			'import/ignore': ['node_modules'],
			'import/parsers': { '@typescript-eslint/parser': SOURCE_EXTENSIONS },
			'import/resolver': { node: { extensions: SOURCE_EXTENSIONS, preserveSymlinks: true } },
		},
		rules: {
			'no-restricted-imports': ['error', { patterns: [{ group: [...packages, '@adstudio/*/*'], message }] }],
			'import/no-restricted-paths': ['error', { basePath: ROOT, zones }],
			'import/no-cycle': ['error', { ignoreExternal: true }],
		},
	})),
);
