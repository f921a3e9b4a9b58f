import { join } from 'node:path';
import { clipFrames } from '../footage/clipFrames';
import { sceneFilm } from '../scenes';
import type { SceneInput } from '../scenes/types';
import { Compositor } from './compositor';
import { FRAMES_PER_SCENE, FRAMES_PER_SECOND } from './frame';

/** A scene, and the clip among the ad's assets that is its backdrop, if any. */
export interface StagedScene {
	input: SceneInput;
	clip: string | null;
}

function open({ input }: StagedScene) {
	// V8 barely counts the last scene's canvases and planes, so it would let hundreds of megabytes pile up.
	globalThis.gc?.();
	const film = sceneFilm(input);
	return {
		compositor: new Compositor(join(input.assetDir, 'baked')),
		drawsAt: (frame: number) => film(((input.index - 1) * FRAMES_PER_SCENE + frame) / FRAMES_PER_SECOND),
	};
}

/** Paints every picture of the scene ahead of rendering. */
export async function bakeScene(scene: StagedScene): Promise<void> {
	const { compositor, drawsAt } = open(scene);
	for (let frame = 0; frame < FRAMES_PER_SCENE; frame++) {
		await compositor.prepare(drawsAt(frame));
	}
}

/** The scene's frames in order. Each is valid until the next. */
export async function* sceneFrames(
	scene: StagedScene,
	first = 0,
	count = FRAMES_PER_SCENE,
): AsyncGenerator<Uint8Array> {
	const { compositor, drawsAt } = open(scene);
	const backdrops = scene.clip ? clipFrames(join(scene.input.assetDir, scene.clip), first, count) : undefined;
	try {
		for (let frame = first; frame < first + count; frame++) {
			const backdrop = await backdrops?.next();
			if (backdrop?.done) {
				throw new Error(`The clip ended at frame ${frame}`);
			}
			yield await compositor.compose(drawsAt(frame), backdrop?.value);
		}
	} finally {
		await backdrops?.return(undefined);
	}
}
