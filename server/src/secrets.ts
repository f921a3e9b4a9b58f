import { createHash, createHmac, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { hasErrorCode } from './errors';
import type { Settings } from './settings';

/** One key for each purpose, so that what is signed for one is worthless for another. */
export type Secrets = Record<'media' | 'portal' | 'rateLimits' | 'voiceKeys', Buffer>;

export async function loadSecrets(settings: Settings): Promise<Secrets> {
	const root = settings.SECRET_KEY ?? (await storedSecret(join(settings.DATA_DIR, 'secret.key')));
	const derive = (purpose: keyof Secrets) => Buffer.from(hkdfSync('sha256', root, '', purpose, 32));
	return {
		media: derive('media'),
		portal: derive('portal'),
		rateLimits: derive('rateLimits'),
		voiceKeys: derive('voiceKeys'),
	};
}

/** Writes nothing once there is one, so that a server can start, and clear its scratch folders, on a full disk. */
async function storedSecret(path: string): Promise<string> {
	if (!existsSync(path)) {
		await storeNewSecret(path);
	}
	return (await readFile(path, 'utf8')).trim();
}

/** A link never replaces a file and never shows half of one, so processes that start together agree. */
async function storeNewSecret(path: string): Promise<void> {
	const candidate = `${path}.${newToken()}`;
	try {
		await writeFile(candidate, newToken(), { mode: 0o600, flush: true });
		await link(candidate, path);
	} catch (error) {
		if (!hasErrorCode(error, 'EEXIST')) {
			throw error;
		}
	} finally {
		await rm(candidate, { force: true });
	}
}

export function newToken(): string {
	return randomBytes(32).toString('hex');
}

export function digest(data: string | Buffer): string {
	return createHash('sha256').update(data).digest('hex');
}

export function sign(key: Buffer, ...parts: (string | number)[]): string {
	return createHmac('sha256', key).update(parts.join('\n')).digest('hex');
}

export function isSigned(signature: string, key: Buffer, ...parts: (string | number)[]): boolean {
	return timingSafeEqual(Buffer.from(digest(signature)), Buffer.from(digest(sign(key, ...parts))));
}
