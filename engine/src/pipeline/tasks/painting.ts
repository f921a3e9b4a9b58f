import './childProcess';
import { join } from 'node:path';
import { clamp, type Size } from '../../geometry';
import { FRAMES_PER_SCENE, FRAMES_PER_SECOND } from '../../render/frame';
import { bakeScene, sceneFrames, type StagedScene } from '../../render/sceneFrames';
import { encodeSegment } from '../../render/segment';
import { writeStills } from '../../render/stills';
import { describeScene } from '../../scenes';
import type { SceneDescription } from '../../scenes/types';

const SHEET_CELL: Size = { width: 324, height: 576 };
/** Early, in the middle and late in a scene. */
const SHEET_FRAMES = [30, 100, 170];

async function frameOf(scene: StagedScene, frame: number): Promise<Uint8Array[]> {
	const copies = [];
	for await (const pixels of sceneFrames(scene, frame, 1)) {
		copies.push(pixels.slice());
	}
	return copies;
}

/** Describes a scene and writes the frame that stands for it, as the asset `still`. */
export async function drawStill(task: { scene: StagedScene; still: string; size: Size }): Promise<SceneDescription> {
	const { input } = task.scene;
	const description = describeScene(input);
	const frame = Math.round(description.posterSec * FRAMES_PER_SECOND) - (input.index - 1) * FRAMES_PER_SCENE;
	const frames = await frameOf(task.scene, clamp(frame, 0, FRAMES_PER_SCENE - 1));
	await writeStills(frames, task.size, 1, join(input.assetDir, task.still));
	return description;
}

export function bake(task: { scene: StagedScene }): Promise<void> {
	return bakeScene(task.scene);
}

export function renderSegment(task: { scene: StagedScene; segment: string }): Promise<void> {
	return encodeSegment(sceneFrames(task.scene), join(task.scene.input.assetDir, task.segment));
}

/** A contact sheet in the order of the ad: three frames of each scene, two scenes to a row. */
export async function drawSheet(task: { scenes: StagedScene[]; file: string }): Promise<void> {
	const frames = [];
	for (const scene of task.scenes) {
		for (const frame of SHEET_FRAMES) {
			frames.push(...(await frameOf(scene, frame)));
		}
	}
	await writeStills(frames, SHEET_CELL, 2 * SHEET_FRAMES.length, task.file);
}
