import type { Readable } from 'node:stream';

/** Each ad has one flat folder of files. A file appears whole or not at all, and never changes. */
export interface MediaStore {
	put(adId: string, name: string, sourcePath: string): Promise<void>;
	/** Null when there is no such file. */
	sizeOf(adId: string, name: string): Promise<number | null>;
	/** Both ends of the range are included. */
	read(adId: string, name: string, range?: { start: number; end: number }): Promise<Readable>;
	list(adId: string): Promise<{ name: string; storedAt: Date }[]>;
	remove(adId: string, names: string[]): Promise<void>;
}
