import { randomBytes } from 'node:crypto';

/** A name never used before, so that a stalled worker cannot overwrite the work of its replacement. */
export function newAssetName(label: string, extension: string): string {
	return `${label}-${randomBytes(6).toString('hex')}.${extension}`;
}
