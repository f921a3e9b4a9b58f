import type { Actor } from '../body/actor';
import { handFrame } from '../body/skeleton';
import { loft, refine, tube } from '../body/solids';
import { wave } from '../curves';
import type { Light } from '../light';
import { arc, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { at, RADIANS } from '../space';

/** Puts a thing in a hand, with its top the way that the fingers point. */
export function inLineWithHand(actor: Actor, hand: 'left' | 'right', thing: Shape[], tilt = 0): Shape[] {
	const { y } = handFrame(actor.figure.arms[hand === 'left' ? 0 : 1]);
	const [across, up] = actor.camera.see(y);
	return place(thing, actor[hand], { angle: Math.atan2(across, -up) / RADIANS + tilt });
}

const EAR_CUP = arc([-0.6, -0.4], 4.6).map(([x, y]): Spot => [x * 0.86, y]);

/** In profile they hardly change the outline, so their edge is cut out of the head. */
export const headphones = {
	props(actor: Actor): Shape[] {
		const top = actor.figure.person.hair === 'curls' ? 19 : 16;
		return onHead(actor, [slab(-2.8, 0, 1.8, top + 1, 1.4)]);
	},
	cutOut(actor: Actor): Shape[] {
		const top = actor.figure.person.hair === 'curls' ? 19 : 16;
		return onHead(actor, [polygon(...EAR_CUP), polygon([-1.5, 4.8], [0.5, 4.8], [0.8, top], [-1.8, top])]);
	},
};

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
export function wristwatch({ camera, figure }: Actor, hand: 0 | 1 = 0): { rim: Shape[]; dial: Shape[] } {
	const centre = camera.see(figure.arms[hand].frameAt(1.84).origin);
	const dial = polygon(...arc([0, 0], 3.3, 104, 346), [0.6, -0.8], [-0.8, -0.6]);
	const quarter = polygon(...arc([0, 0], 3.3, 14, 76), [0.8, 0.8]);
	return { rim: [line(4.7, centre)], dial: place([dial, quarter], centre) };
}

const GOLD = '#ffd27a';

/** A jewel that catches the light. */
export function glint(centre: Spot, phase: number, chain: Spot[]): Light {
	const ray = polygon([0, 6], [0.8, 0], [0, -6], [-0.8, 0]);
	const star = [0, 90].flatMap(angle => place([ray], centre, { angle, scale: 0.8 + 0.3 * wave(phase, 2) }));
	return { shapes: [line(0.22, ...chain), line(1.1, centre), ...star], color: GOLD, centre, halo: 9, reach: 22 };
}
