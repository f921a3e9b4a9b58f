import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** A folder that is removed after the tests of the calling file. */
export function scratchDir() {
	const dir = mkdtempSync(join(tmpdir(), 'adstudio-test-'));
	afterAll(() => rmSync(dir, { recursive: true, force: true }));
	return dir;
}
