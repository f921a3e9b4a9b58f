// TikTok bars made-up pictures of beauty and health products in use, so these show only the moment around it.
import { type Action, type Moment, tiedUp } from '../action';
import { wave } from '../curves';
import { arm, keyed, pinned } from '../pose';
import { counter, DRYER, JAR, JEWEL_BOX, TOILETRIES } from '../props/belongings';
import { DESK_TOP, table } from '../props/furniture';
import { arc, bend, confined, line, place, type Shape, slab, type Spot } from '../shapes';
import type { Person } from '../types';
import { DRINKS } from './drinks';
import { ahead, AT_EASE, CUPPED, IN_PROFILE, PALM_DOWN, PINCH, SEATED, STANDING, wristAt } from './poses';

/** An arch, by its middle, its foot and the height at which it starts to curve. */
interface Glass {
	x: number;
	bottom: number;
	shoulder: number;
	radius: number;
}

const TALL: Glass = { x: 61, bottom: 16, shoulder: 152, radius: 23 };
const OVER_BASIN: Glass = { x: 60, bottom: 124, shoulder: 164, radius: 18 };
const ON_VANITY: Glass = { x: 68, bottom: 92, shoulder: 122, radius: 17 };
const BASIN_TOP = 94;

function frameOf({ x, bottom, shoulder, radius }: Glass): Shape {
	return line(
		1.3,
		[x + radius, bottom],
		...arc([x, shoulder], radius, 0, 180),
		[x - radius, bottom],
		[x + radius, bottom],
	);
}

/** The person again, smaller and looking back, with their head in the arch. */
function reflection({ shapes, head }: Moment, { x, bottom, shoulder, radius }: Glass): Shape[] {
	const scale = 0.78;
	const origin: Spot = [x + head[0] * scale * 0.6, shoulder - 4 - head[1] * scale];
	const glass = { left: x - radius, right: x + radius, bottom, top: shoulder + radius };
	return confined(place(shapes, origin, { scale, mirrored: true }), glass);
}

function inRobe(person: Person): Person {
	return {
		...person,
		hair: person.gender === 'woman' ? 'towel' : person.hair,
		out: { top: 'robe', bottom: 'none', shoes: 'bare' },
	};
}

const LIFTING = { ...PINCH, flex: 44 };
const holdingBox = (up: number) => arm([20, up, 18], { ...CUPPED, fingers: [1, 0, 0.3], elbow: [0.5, -1, 0] });
const atEar = (up: number) =>
	pinned([17, up, 2], { elbow: [1, -0.6, 0], curl: 0.3, spread: 0.5, palm: [-1, -0.4, 0], fingers: [-0.7, 0.7, 0] });

export const AT_THE_MIRROR = {
	mirror: {
		...IN_PROFILE,
		phrase: 'tilting the mirror for a last look',
		setting: 'indoors',
		room: 'bedroom',
		motion: keyed(
			AT_EASE,
			[0, { head: [6, 0, 0], chest: [2, 2, 0], rightArm: wristAt(31, 127) }],
			[0.5, { head: [-11, 0, 0], chest: [-4, 2, 0], rightArm: wristAt(31, 129) }],
		),
		props: () => [frameOf(TALL), ...[-1, 1].map(side => line(1.4, [TALL.x + side * 19, 0], [TALL.x + side * 15, 16]))],
		backdrop: moment => reflection(moment, TALL),
	},
	vanity: {
		...IN_PROFILE,
		phrase: 'setting a small jar down at the dressing table and looking up at the mirror',
		setting: 'indoors',
		room: 'bedroom',
		waist: 58,
		dressed: tiedUp,
		motion: keyed(
			{ ...SEATED, hips: [6, 0, 0], leftArm: wristAt(18, 66, PALM_DOWN) },
			[0, { chest: [2, 0, 0], head: [-6, 0, 0], rightArm: wristAt(31, 104, LIFTING) }],
			[0.4, { chest: [9, 0, 0], head: [18, 0, 0], rightArm: wristAt(37, 88, LIFTING) }],
			[0.65, { chest: [5, 0, 0], head: [-4, 0, 0], rightArm: wristAt(37, 88, LIFTING) }],
		),
		props: ({ right }) => [
			slab(-18, 38, 18, 46, 4),
			...table(-17, 17, 41),
			...table(32, 90, DESK_TOP),
			frameOf(ON_VANITY),
			line(1.4, [ON_VANITY.x, DESK_TOP], [ON_VANITY.x, ON_VANITY.bottom]),
			...place(TOILETRIES, [77, DESK_TOP], { scale: 0.8 }),
			...place(JAR, [right[0] + 2, Math.max(DESK_TOP, right[1] - 10)]),
		],
		backdrop: moment => reflection(moment, ON_VANITY),
	},
	handMirror: {
		...IN_PROFILE,
		phrase: 'taking a last look in a hand mirror',
		motion: keyed(
			AT_EASE,
			[0, { head: [-2, 0, 0], rightArm: ahead(48, 146) }],
			[0.5, { head: [-12, 5, 0], chest: [-3, 2, 0], rightArm: ahead(60, 152) }],
		),
		props: ({ right, phase }) =>
			place([line(1, [0, -7], [0, 8]), line(0.9, ...arc([0, 17], 9).map(([x, y]): Spot => [x * 0.72, y]))], right, {
				angle: -6 + 4 * wave(phase),
			}),
		backdrop: ({ right, phase }) => place([line(5.4, [0, 14], [0, 20])], right, { angle: -6 + 4 * wave(phase) }),
	},
	robeAtBasin: {
		...IN_PROFILE,
		phrase: 'in a robe at the bathroom mirror, setting a jar down',
		setting: 'indoors',
		room: 'bathroom',
		dressed: inRobe,
		motion: keyed(
			AT_EASE,
			[0, { head: [-5, 0, 0], rightArm: wristAt(31, 126, LIFTING) }],
			[0.4, { chest: [7, 2, 0], head: [20, 0, 0], rightArm: wristAt(34, 110, LIFTING) }],
			[0.62, { chest: [5, 2, 0], head: [0, 0, 0], rightArm: wristAt(34, 110, LIFTING) }],
		),
		props: moment => [
			...counter(30, 84, BASIN_TOP),
			frameOf(OVER_BASIN),
			slab(50, BASIN_TOP, 74, BASIN_TOP + 8, 3.5),
			line(1, [79, BASIN_TOP], ...arc([73, BASIN_TOP + 15], 6, 0, 180)),
			...place(JAR, [moment.right[0] + 2, Math.max(BASIN_TOP, moment.right[1] - 10)]),
		],
		backdrop: moment => reflection(moment, OVER_BASIN),
	},
	robeWithMug: {
		...DRINKS.mug,
		phrase: 'wrapped in a robe, with a steaming mug',
		setting: 'indoors',
		dressed: inRobe,
	},
	robeWithTowels: {
		...IN_PROFILE,
		phrase: 'wrapped in a robe, carrying fresh towels',
		setting: 'indoors',
		room: 'bathroom',
		dressed: inRobe,
		motion: keyed(
			AT_EASE,
			[0, { head: [12, 0, 0], rightArm: ahead(24, 100, CUPPED) }],
			[0.5, { head: [-9, 0, 0], chest: [-3, 2, 0], rightArm: ahead(30, 110, CUPPED) }],
		),
		props: moment =>
			place(
				[0, 1, 2].map(i => slab(-15 + (i % 2) * 2, i * 7.4, 12 + (i % 2) * 1.5, i * 7.4 + 6.6, 3.3)),
				[moment.right[0] + 1, moment.right[1] - 1],
			),
	},
	holdDryer: {
		...IN_PROFILE,
		phrase: 'in a robe, picking up the hair dryer',
		setting: 'indoors',
		room: 'bathroom',
		dressed: inRobe,
		motion: keyed(
			AT_EASE,
			[0, { head: [8, 0, 0], rightArm: ahead(38, 132) }],
			[0.5, { head: [-6, 0, 0], chest: [-3, 2, 0], rightArm: ahead(46, 146) }],
		),
		props: moment => [
			...place(DRYER, moment.right, { angle: 22 + 5 * wave(moment.phase, 1, 0.25), scale: 0.9 }),
			line(0.4, ...bend([moment.right[0] + 3, moment.right[1] - 7], [44 + 2 * wave(moment.phase), 96], [36, 0])),
		],
	},
	earring: {
		...IN_PROFILE,
		phrase: 'fastening an earring',
		// The body faces the camera, so that the raised arm stands clear of the head.
		yaw: 24,
		motion: keyed(
			STANDING,
			[0, { head: [12, 0, 60], rightArm: atEar(150), leftArm: holdingBox(-20) }],
			[0.5, { head: [-6, 0, 64], chest: [-4, 4, 0], rightArm: atEar(151), leftArm: holdingBox(-15) }],
		),
		props: ({ left }) => place(JEWEL_BOX, left),
	},
} satisfies Record<string, Action>;
