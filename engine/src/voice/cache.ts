import { createHash } from 'node:crypto';
import { resolve } from 'node:path';
import type { EngineSettings } from '../settings';

/** Where the file made from `sources` is kept. */
export function cachePath(settings: EngineSettings, sources: unknown[], extension: string): string {
	const name = createHash('sha256').update(JSON.stringify(sources)).digest('hex').slice(0, 16);
	return resolve(settings.MODEL_CACHE_DIR, 'voice', `${name}.${extension}`);
}
