// `export.mjs web` builds dist/, which the server serves. `export.mjs phones` proves that both phone bundles build.
import { execFileSync } from 'node:child_process';
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { gzipSync } from 'node:zlib';

const { resolve } = createRequire(import.meta.url);

function expoExport(...flags) {
	execFileSync(process.execPath, [resolve('expo/bin/cli'), 'export', '--max-workers', '2', ...flags], {
		stdio: 'inherit',
		env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
	});
}

if (process.argv[2] === 'phones') {
	// The bytecode compiler has no build for Linux on Arm.
	expoExport('--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', 'build');
} else {
	expoExport('--platform', 'web', '--output-dir', 'dist');
	copyFileSync(resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'dist/canvaskit.wasm');
	copyFileSync(resolve('@expo-google-fonts/inter/LICENSE_FONT'), 'dist/inter.licence.txt');
	// The server sends these to a browser that accepts them: a quarter of the bytes before the first screen.
	for (const file of readdirSync('dist', { recursive: true }).filter(name => /\.(js|wasm|ttf)$/.test(name))) {
		writeFileSync(`dist/${file}.gz`, gzipSync(readFileSync(`dist/${file}`)));
	}
}
