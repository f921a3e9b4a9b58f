import { newAssetName } from '../assetName';
import type { Size } from '../geometry';
import { animateBackdrops } from './modelBackdrops';
import type { Run } from './run';

const THUMBNAIL: Size = { width: 405, height: 720 };

/** Draws the scenes at these positions: a thumbnail, and every picture that rendering will need. */
export async function runScenesStage(run: Run, positions: number[]): Promise<void> {
	const { preview } = run.production;
	await run.fetchScenes(positions);
	if (!preview) {
		await animateBackdrops(run, positions);
	}
	await Promise.all(
		positions.map(async position => {
			const scene = run.staged(position);
			const thumbnail = newAssetName(`thumbnail-${position + 1}`, 'jpg');
			const task = { scene, still: thumbnail, size: THUMBNAIL, bake: !preview };
			const description = await run.pools.painters.run('drawStill', task, run.signal);
			await run.saveScene(position, [thumbnail], { drawn: { ...description, thumbnail } });
		}),
	);
}
