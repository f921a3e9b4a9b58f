import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const dependenciesOf = folder =>
	JSON.parse(readFileSync(new URL(`../${folder}/package.json`, import.meta.url))).dependencies;

test('the installable package depends on exactly what the contract, the engine and the server do', () => {
	const needed = ['contract', 'engine', 'server'].flatMap(folder => Object.entries(dependenciesOf(folder)));
	const outside = needed.filter(([name]) => !name.startsWith('@adstudio/'));
	expect(new Set(Object.entries(dependenciesOf('.')).map(String))).toEqual(new Set(outside.map(String)));
});
