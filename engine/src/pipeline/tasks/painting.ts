import './childProcess';
import { join } from 'node:path';
import { clamp, type Size } from '../../geometry';
import { FRAMES_PER_SCENE, FRAMES_PER_SECOND } from '../../render/frame';
import { OpenScene, type StagedScene } from '../openScene';
import { encodeSegment } from '../../render/segment';
import { writeStills } from '../../render/stills';
import { describeScene } from '../../scenes';
import type { SceneDescription } from '../../scenes/types';

const SHEET_CELL: Size = { width: 324, height: 576 };
/** Early, in the middle and late in a scene. */
const SHEET_FRAMES = [30, 100, 170];

interface StillTask {
	scene: StagedScene;
	still: string;
	size: Size;
	/** Also paints every picture that rendering will need. */
	bake?: boolean;
}

/** Describes a scene and writes the frame that stands for it, as the asset `still`. */
export async function drawStill({ scene, still, size, bake }: StillTask): Promise<SceneDescription> {
	const { input } = scene;
	const open = new OpenScene(scene);
	const description = describeScene(input);
	const frame = Math.round(description.posterSec * FRAMES_PER_SECOND) - (input.index - 1) * FRAMES_PER_SCENE;
	const poster = await open.stills([clamp(frame, 0, FRAMES_PER_SCENE - 1)]);
	await Promise.all([writeStills(poster, size, 1, join(input.assetDir, still)), bake && open.bake()]);
	return description;
}

export function renderSegment({ scene, segment }: { scene: StagedScene; segment: string }): Promise<void> {
	return encodeSegment(new OpenScene(scene).frames(), join(scene.input.assetDir, segment));
}

/** A contact sheet in the order of the ad: three frames of each scene, two scenes to a row. */
export async function drawSheet({ scenes, file }: { scenes: StagedScene[]; file: string }): Promise<void> {
	const frames = [];
	for (const scene of scenes) {
		frames.push(...(await new OpenScene(scene).stills(SHEET_FRAMES)));
	}
	await writeStills(frames, SHEET_CELL, 2 * SHEET_FRAMES.length, file);
}
