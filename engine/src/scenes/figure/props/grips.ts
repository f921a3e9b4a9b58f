// Hands drawn flat to fit a pack. The origin is the middle of its base, and the arm comes from the left.
import { clamp } from '../../../geometry';
import { sample } from '../curves';
import { arc, type Bead, beads, line, place, type Shape, type Spot } from '../shapes';
import { cos, sin, steps } from '../space';
import type { Grip, Pack } from '../types';

type Held = Pick<Pack, 'width' | 'height' | 'stands' | 'gripAt'>;

interface Hold {
	wrist: Spot;
	/** From the wrist to the knuckles. */
	heel: Shape[];
	fingers: Shape[];
	/** It lies over the pack's edge. */
	thumb: Shape[];
	/** Where it takes both hands. */
	otherWrist?: Spot;
}

/** In degrees above level, how a forearm rises to a pack that is held up. */
export const STEEP = 56;
const WRIST = 2.1;
/** From the top of a garment to the fingers that hold its hook. */
export const HOOK = 7;
/** In a fist, from the forefinger down: how high each lies, and how far past the pack it bends. */
const FINGERS = [
	[4.2, -0.1],
	[2.4, 0.25],
	[0.6, 0.05],
	[-1.1, -0.6],
] as const;

/** A finger or a palm: one smooth, tapering curve through its joints. */
function flesh(...joints: Bead[]): Shape {
	const rows = joints.map((joint, i) => [i, ...joint] as const);
	const last = joints.length - 1;
	return beads(
		...steps(0, last, last * 4).map((along): Bead => {
			const [, x, y, radius] = sample(rows, along);
			return [x, y, radius];
		}),
	);
}

export function gripHeight({ height, gripAt }: Held, grip: Grip): number {
	return grip === 'fist' ? Math.max(height * gripAt, 3.6) : 0;
}

/** The fingers pass behind the pack, and the thumb runs up its near edge. */
function inFist(width: number, y: number, rise: number): Hold {
	const along = (distance: number, aside = 0): Spot => [
		distance * cos(rise) - aside * sin(rise),
		distance * sin(rise) + aside * cos(rise),
	];
	const [edge, lap] = [[-width / 2, y] as const, clamp(width * 0.13, 0.9, 1.6)];
	const [wristX, wristY] = along(-8.6, 0.4);
	const knuckle: Bead = [-2.5, 1.3, 1.45];
	const heel = [
		flesh([wristX, wristY, WRIST], [...along(-6, 0.2), 2.35], [...along(-2.4, -0.5), 3.2], [3, 0.8, 3.7]),
		flesh([...along(-7, 0.5), 1.9], [...along(-4, 1.4), 2], knuckle),
	];
	// They show beyond the far edge as one mass, since fingertips apart from their hand look like beads.
	const fingers = FINGERS.map(([up, beyond]) => line(1.3, [2, up * 0.8], [width + beyond, up]));
	const thumb = flesh(knuckle, [lap * 0.3 - 1.3, 3.7, 1.2], [lap * 0.8 - 0.8, 5.3, 1.02], [lap - 0.4, 7, 0.72]);
	return {
		wrist: [edge[0] + wristX, y + wristY],
		heel: place(heel, edge),
		fingers: place(fingers, edge),
		thumb: place([thumb], edge),
	};
}

/** One hand closes on the near side, and the other cups the base, with its fingers curled up round the far corner. */
function inBothHands({ width, height, stands }: Held): Hold {
	const side = inFist(Math.min(width, 6), 0, 30);
	const onSide: Spot = [Math.min(width, 6) / 2 - width / 2, Math.max(height * 0.5, 7)];
	// A base curves up at its sides, so it sinks into the hand.
	const corner: Spot = [width / 2 - (stands ? 0.6 : width * 0.2), stands ? 0.8 : 2.2];
	const cup = [
		flesh([-15, -4.6, WRIST], [-12, -3, 2.1], [-8, -1.6, 2.2], [-3.4, -0.8, 1.6]),
		flesh([-4, -1, 1.3], [0.2, -0.6, 1.05], [1.3, 2.4, 0.9], [0.7, 5.6, 0.7]),
	];
	return {
		wrist: [corner[0] - 15, corner[1] - 4.6],
		otherWrist: [onSide[0] + side.wrist[0], onSide[1] + side.wrist[1]],
		heel: place(side.heel, onSide),
		fingers: place(cup, corner),
		thumb: place(side.thumb, onSide),
	};
}

/** The hook is pinched between thumb and forefinger, with the other fingers arched over them. */
function onHanger({ height }: Held): Hold {
	const pinch: Spot = [0, height + HOOK];
	const [wristX, wristY] = [-12.4, -3.6];
	const heel = [
		flesh([wristX, wristY, WRIST], [-10.2, -1, 2.5], [-7.8, 2, 2.6], [-6, 4.4, 1.7]),
		flesh([-10.6, -2, 2], [-7, -1.3, 1.6], [-3.8, -1.1, 1.08], [-0.6, -0.3, 0.72]),
	];
	const fingers = [
		flesh([-6, 4.3, 1.4], [-2, 4.9, 1.05], [0, 2.9, 0.85], [0.3, 0.6, 0.64]),
		flesh([-6, 4.7, 1.35], [-1.6, 6, 1.02], [1.4, 4.6, 0.84], [2.8, 2.4, 0.6]),
	];
	const hook = line(0.36, [0, -HOOK - 1], [0, -5], ...arc([0, -2.4], 2.4, -80, 190));
	return {
		wrist: [wristX, pinch[1] + wristY],
		heel: place(heel, pinch),
		fingers: place([...fingers, hook], pinch),
		thumb: [],
	};
}

export function holdOn(pack: Held, grip: Grip, rise = STEEP): Hold {
	switch (grip) {
		case 'fist':
			return inFist(pack.width, gripHeight(pack, grip), rise);
		case 'hands':
			return inBothHands(pack);
		case 'hanger':
			return onHanger(pack);
		case 'none':
			return { wrist: [0, 0], heel: [], fingers: [], thumb: [] };
	}
}

export function wholeHand({ heel, fingers, thumb }: Hold): Shape[] {
	return [...heel, ...fingers, ...thumb];
}
