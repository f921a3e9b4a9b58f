import type { Actor } from '../body/actor';
import { handFrame } from '../body/skeleton';
import { loft, refine, tube } from '../body/solids';
import { wave } from '../curves';
import type { Light } from '../light';
import { arc, asArticle, bend, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { at, RADIANS } from '../space';

/** Puts a thing in a hand, with its top the way that the fingers point. */
export function inLineWithHand(actor: Actor, hand: 'left' | 'right', thing: Shape[], tilt = 0): Shape[] {
	const { y } = handFrame(actor.figure.arms[hand === 'left' ? 0 : 1]);
	const [across, up] = actor.camera.see(y);
	return place(thing, actor[hand], { angle: Math.atan2(across, -up) / RADIANS + tilt });
}

const EAR_CUP = arc([-1.4, 0], 4.8).map(([x, y]): Spot => [x * 0.86, y]);
const HEADPHONE_EDGES = asArticle('headphones', [
	line(0.3, ...EAR_CUP),
	...[-2.6, 0.4].map(x => line(0.24, [x, 5], [x, 13])),
]);

const EARBUD = asArticle('earbuds', [line(1.7, [0, -0.4]), line(0.8, [0.4, -1], [2, -5.6])]);

function headband({ figure: { person } }: Actor): Shape {
	return slab(-3, 0, 0.8, person.hair === 'curls' ? 19 : 16.4, 1.2);
}

/** In profile they hardly change the outline, so a hairline is cut round them. Any more is a hole in the face. */
export const headphones = {
	props(actor: Actor): Shape[] {
		return actor.figure.person.article === 'earbuds'
			? []
			: onHead(actor, asArticle('headphones', [polygon(...EAR_CUP), headband(actor)]));
	},
	cutOut(actor: Actor): Shape[] {
		return onHead(actor, actor.figure.person.article === 'earbuds' ? EARBUD : HEADPHONE_EDGES);
	},
};

export const HOOD_OPENING = bend([11.6, 7.4], [-5, 3], [5, -14]);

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
	return [
		...asArticle(
			'backpack',
			[pack, lid, pocket].map(solid => camera.flatten(solid)),
		),
		camera.flatten(bedroll),
	];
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
	return { rim: [line(4.7, centre)], dial: asArticle('watch', place([dial, quarter], centre)) };
}

/** A strap, and a case that stands proud of the near wrist. A dial cut out of it would be a hole. */
export function watchSideOn({ camera, figure }: Actor): Shape[] {
	const along = (t: number) => camera.see(figure.arms[1].frameAt(t).origin);
	const [[x, y], wrist] = [along(1.5), along(1.93)];
	const angle = Math.atan2(wrist[1] - y, wrist[0] - x) / RADIANS;
	return place([slab(-1.3, -3, 1.3, 3), slab(-2.4, 1.6, 2.4, 4.8, 1.2)], wrist, { angle });
}

const GOLD = '#ffd27a';

/** A jewel that catches the light. */
export function glint(centre: Spot, phase: number, chain: Spot[]): Light {
	const ray = polygon([0, 6], [0.8, 0], [0, -6], [-0.8, 0]);
	const star = [0, 90].flatMap(angle => place([ray], centre, { angle, scale: 0.8 + 0.3 * wave(phase, 2) }));
	return { shapes: [line(0.22, ...chain), line(1.1, centre), ...star], color: GOLD, centre, halo: 9, reach: 22 };
}
