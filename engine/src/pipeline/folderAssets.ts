import type { AssetStore } from '../work';

/** A store that is only a folder, for an ad that is made in one go. */
export function folderAssets(dir: string): AssetStore {
	return { dir, fetch: () => Promise.resolve(), keep: () => Promise.resolve() };
}
