import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Imports run one way: phone -> contract, and server -> engine -> contract. */
function forbidImports(files, packages, extraPatterns = []) {
	const group = packages.flatMap(name => [`@adstudio/${name}`, `**/${name}/src/**`]);
	const patterns = [
		{ group: [...group, ...extraPatterns], message: 'See docs/architecture.md for what may import what.' },
	];
	return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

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
	forbidImports(['contract/src/**'], ['engine', 'server', 'phone'], ['node:*']),
	forbidImports(['engine/src/**'], ['server', 'phone'], ['fastify', 'pg', 'drizzle-orm']),
	forbidImports(['server/src/**'], ['phone']),
	forbidImports(['phone/app/**', 'phone/src/**'], ['engine', 'server']),
);
