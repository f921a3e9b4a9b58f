import type { Actor } from '../body/actor';
import { torsoSection } from '../body/flesh';
import { handFrame } from '../body/skeleton';
import { loft, refine, tube } from '../body/solids';
import { arc, bend, line, place, polygon, type Shape, type Spot } from '../shapes';
import { at, cos, type Frame, RADIANS, sin, steps, turn } from '../space';

/** Puts a thing in a hand, with its top the way that the fingers point. */
export function inLineWithHand(actor: Actor, hand: 'left' | 'right', thing: Shape[], tilt = 0): Shape[] {
	const { y } = handFrame(actor.figure.arms[hand === 'left' ? 0 : 1]);
	const [across, up] = actor.camera.see(y);
	return place(thing, actor[hand], { angle: Math.atan2(across, -up) / RADIANS + tilt });
}

/** `ears` is the head's frame, or wherever the headphones are being held. */
export function headphones({ camera, figure }: Actor, ears: Frame = figure.head): Shape[] {
	const lift = figure.person.hair === 'curls' ? 23.5 : 19.5;
	const band = steps(0, 180, 12).map(angle => at(ears, cos(angle) * 12.6, sin(angle) * lift, 0));
	const cups = [1, -1].map(side =>
		loft(turn(ears, 'y', 'x', side * 90), [
			[7, 5, 4.4, -4.4],
			[12, 5.4, 4.8, -4.8],
			[14.4, 3.4, 3, -3],
		]),
	);
	return [
		tube(
			band,
			band.map(() => 1.5),
		),
		...cups,
	].map(solid => camera.flatten(solid));
}

const PACK = refine([
	[8, 9, -12, -22],
	[12, 14, -8, -29],
	[30, 15, -8, -32],
	[44, 14, -9, -28],
	[52, 11, -13, -26],
]);

export function backpack({ camera, figure }: Actor): Shape[] {
	const back = figure.spine(26);
	const pack = loft({ ...back, origin: at(back, 0, -26, 0) }, PACK);
	const bedroll = tube([at(back, -15, -23, -22), at(back, 15, -23, -22)], [7, 7]);
	const lid = loft(
		back,
		refine([
			[20, 14, -10, -31],
			[26, 14, -10, -32],
			[31, 12, -12, -29],
			[33, 7, -16, -24],
		]),
	);
	const pocket = tube([at(back, 0, -8, -31), at(back, 0, 2, -32)], [3.6, 3.6]);
	return [pack, lid, bedroll, pocket].map(solid => camera.flatten(solid));
}

/** Fixes shapes to a head in profile. Their origin is the ear. */
export function onHead({ camera, figure: { head, size } }: Actor, shapes: Shape[]): Shape[] {
	const [ahead, up] = camera.see(head.z);
	return place(shapes, camera.see(head.origin), { angle: Math.atan2(up, ahead) / RADIANS, scale: size.head });
}

/** Larger than life, and turned to the camera. */
export function wristwatch({ camera, figure }: Actor): { rim: Shape[]; dial: Shape[] } {
	const centre = camera.see(figure.arms[0].frameAt(1.9).origin);
	const dial = polygon(...arc([0, 0], 3.3, 104, 346), [0.6, -0.8], [-0.8, -0.6]);
	const quarter = polygon(...arc([0, 0], 3.3, 14, 76), [0.8, 0.8]);
	return { rim: [line(4.7, centre)], dial: place([dial, quarter], centre) };
}

/** The left half of a garment's front: lines through [distance from the middle, height above the hips]. */
type Seams = Spot[][];

// prettier-ignore
export const HOODIE_SEAMS: Seams = [
	bend([11.5, 53], [9, 46], [0, 44.5]), bend([0, 48], [4, 50], [5, 54]), [[3.4, 45], [4, 38], [3.6, 31]],
	[[0, 21], [7, 21], [9, 15], [12, 12], [12, 8.5], [0, 8.5]], [[0, 5], [16, 5]],
];
// prettier-ignore
export const JACKET_SEAMS: Seams = [
	[[5, 53], [3.6, 42], [0, 27], [0, -7]], [[6, 52], [10, 46], [7.5, 44], [10.5, 42], [0, 25]],
	[[7, 9], [13, 10]], [[2.6, 20], [2.7, 20]], [[2.6, 13], [2.7, 13]],
];

/** For a body that faces the camera. */
export function seams({ camera, figure }: Actor, half: Seams): Shape[] {
	const scale = torsoSection(figure, 30)[1] / 15;
	return [1, -1].flatMap(side =>
		half.map(seam =>
			line(
				0.5,
				...seam.map(([x, y]) => camera.see(at(figure.spine(y), side * x * scale, 0, torsoSection(figure, y)[2]))),
			),
		),
	);
}
