import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeToCache } from '../../models/cache';
import { type Embed, type EmbeddingSettings, openEmbedder } from './embedder';
import { namesOf, SHELVES } from './library';
import type { Form, Shelf } from './library/types';

/** One name that a form goes by. */
export interface Entry {
	shelf: Shelf;
	form: Form;
	name: string;
	vector: Float32Array;
}

export interface Catalogue {
	embed: Embed;
	entries: Entry[];
}

const opened = new Map<string, Promise<Catalogue>>();

/** The names' vectors end to end. They are kept on disk under a digest of the model and the names. */
async function vectorsOf(names: string[], embed: Embed, settings: EmbeddingSettings): Promise<Float32Array> {
	const digest = createHash('sha256').update(JSON.stringify([settings.EMBEDDING_MODEL, names]));
	const path = join(settings.MODEL_CACHE_DIR, 'composer', `${digest.digest('hex').slice(0, 24)}.f32`);
	if (!existsSync(path)) {
		const vectors: Uint8Array[] = [];
		for (const name of names) {
			vectors.push(new Uint8Array((await embed(name)).buffer));
		}
		await writeToCache(path, partial => writeFile(partial, Buffer.concat(vectors)));
	}
	return new Float32Array(new Uint8Array(await readFile(path)).buffer);
}

async function buildCatalogue(settings: EmbeddingSettings): Promise<Catalogue> {
	const embed = await openEmbedder(settings);
	const listed = SHELVES.flatMap(shelf =>
		shelf.forms.flatMap(form => namesOf(form).map(name => ({ shelf, form, name }))),
	);
	const names = listed.map(({ name }) => name);
	const vectors = await vectorsOf(names, embed, settings);
	const size = vectors.length / names.length;
	return {
		embed,
		entries: listed.map((entry, row) => ({ ...entry, vector: vectors.subarray(row * size, (row + 1) * size) })),
	};
}

/** Opened once per process and model. A failure, such as a lost download, is not remembered. */
export function openCatalogue(settings: EmbeddingSettings): Promise<Catalogue> {
	const key = join(settings.MODEL_CACHE_DIR, settings.EMBEDDING_MODEL);
	let catalogue = opened.get(key);
	if (!catalogue) {
		catalogue = buildCatalogue(settings);
		catalogue.catch(() => opened.delete(key));
		opened.set(key, catalogue);
	}
	return catalogue;
}
