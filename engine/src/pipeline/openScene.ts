import { join } from 'node:path';
import { clipFrames } from '../footage/clipFrames';
import { sceneFilm } from '../scenes';
import type { SceneInput } from '../scenes/types';
import { Compositor } from '../render/compositor';
import { type Draw, type Film, FRAMES_PER_SCENE, FRAMES_PER_SECOND } from '../render/frame';

/** A scene, and the clip among the ad's assets that is its backdrop, if any. */
export interface StagedScene {
	input: SceneInput;
	clip: string | null;
}

/** A scene with its film planned and a compositor of its own. */
export class OpenScene {
	private readonly film: Film;
	private readonly compositor: Compositor;

	constructor(private readonly scene: StagedScene) {
		this.film = sceneFilm(scene.input);
		this.compositor = new Compositor(join(scene.input.assetDir, 'baked'));
	}

	drawsAt(frame: number): Draw[] {
		return this.film(((this.scene.input.index - 1) * FRAMES_PER_SCENE + frame) / FRAMES_PER_SECOND);
	}

	/** Paints every picture ahead of rendering. */
	async bake(): Promise<void> {
		for (let frame = 0; frame < FRAMES_PER_SCENE; frame++) {
			await this.compositor.prepare(this.drawsAt(frame));
		}
	}

	/** Frames in order. Each is valid until the next. */
	async *frames(first = 0, count = FRAMES_PER_SCENE): AsyncGenerator<Uint8Array> {
		const { input, clip } = this.scene;
		const backdrops = clip ? clipFrames(join(input.assetDir, clip), first, count) : undefined;
		try {
			for (let frame = first; frame < first + count; frame++) {
				const backdrop = await backdrops?.next();
				if (backdrop?.done) {
					throw new Error(`The clip ended at frame ${frame}`);
				}
				yield await this.compositor.compose(this.drawsAt(frame), backdrop?.value);
			}
		} finally {
			await backdrops?.return(undefined);
		}
	}

	/** Copies of these frames. */
	async stills(frames: number[]): Promise<Uint8Array[]> {
		const copies = [];
		for (const frame of frames) {
			for await (const pixels of this.frames(frame, 1)) {
				copies.push(pixels.slice());
			}
		}
		return copies;
	}
}
