import { newAssetName } from '../assetName';
import type { Size } from '../geometry';
import { animateBackdrops } from './modelBackdrops';
import type { Run } from './run';

const THUMBNAIL: Size = { width: 405, height: 720 };

/** Draws the scenes at these positions: a thumbnail to show at once, then every picture that rendering will need. */
export async function runScenesStage(run: Run, positions: number[]): Promise<void> {
	const { painters } = run.pools;
	await run.fetchScenes(positions);
	if (!run.production.preview) {
		await animateBackdrops(run, positions);
	}
	await Promise.all(
		positions.map(async position => {
			const scene = run.staged(position);
			const thumbnail = newAssetName(`thumbnail-${position + 1}`, 'jpg');
			const description = await painters.run('drawStill', { scene, still: thumbnail, size: THUMBNAIL }, run.signal);
			if (!run.production.preview) {
				await painters.run('bake', { scene }, run.signal);
			}
			await run.saveScene(position, [thumbnail], { drawn: { ...description, thumbnail } });
		}),
	);
}
