// Fills engine/build. Only a few files of each font and voice package are used, so those are copied and shipped.
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { voiceIdSchema } from '@adstudio/contract';
import { execa } from 'execa';
import { type Font, openSync } from 'fontkit';
import { builtFile } from '../src/builtFiles';
import { FACE_SOURCES } from '../src/scenes/type/faces';

const { resolve } = createRequire(import.meta.url);

await Promise.all(['fonts', 'voices'].map(folder => mkdir(builtFile(folder), { recursive: true })));

for (const [face, source] of Object.entries(FACE_SOURCES)) {
	const font = openSync(resolve(source)) as Font;
	const characters = font.characterSet.filter(codePoint => font.hasGlyphForCodePoint(codePoint));
	await copyFile(resolve(source), builtFile(`fonts/${face}.font`));
	const licence = source.startsWith('@fontsource') ? '../LICENSE' : '../LICENSE_FONT';
	await copyFile(join(dirname(resolve(source)), licence), builtFile(`fonts/${face}.licence.txt`));
	await writeFile(builtFile(`fonts/${face}.json`), JSON.stringify(characters));
}

const kokoro = join(dirname(resolve('kokoro-js')), '..');
await copyFile(join(kokoro, 'LICENSE'), builtFile('voices/licence.txt'));
for (const voiceId of voiceIdSchema.options) {
	await copyFile(join(kokoro, 'voices', `${voiceId}.bin`), builtFile(`voices/${voiceId}.bin`));
}

const kernel = fileURLToPath(new URL('../assembly/blend.ts', import.meta.url));
const flags = ['-O3', '--enable', 'simd', '--runtime', 'stub', '--noAssert'];
await execa('asc', [kernel, '-o', builtFile('blend.wasm'), ...flags], { preferLocal: true, stdio: 'inherit' });
