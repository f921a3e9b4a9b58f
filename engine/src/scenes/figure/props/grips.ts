// Hands drawn flat to fit a pack. The origin is the middle of its base, and the arm comes from the left.
import { clamp } from '../../../geometry';
import { arc, type Bead, beads, line, place, type Shape, type Spot } from '../shapes';
import { cos, sin } from '../space';
import type { Grip, Pack } from '../types';

type Held = Pick<Pack, 'width' | 'height' | 'stands' | 'gripAt'>;

interface Hold {
	wrist: Spot;
	/** Where a second hand joins its arm. */
	otherWrist?: Spot;
	/** From the wrist to the knuckles. */
	heel: Shape[];
	behind: Shape[];
	/** These lie over the pack's edge. */
	tips: Shape[];
}

/** In degrees above level, how a hand rises from its wrist to a pack that is held up. */
export const STEEP = 62;
const WRIST = 2.1;
const HANDLE_WIDTH = 4;
/** From the top of a garment to the fingers that hold its hook. */
export const HOOK = 7;
/** From the forefinger down: how high each lies, how thick it is, and how far round it reaches. */
const FINGERS = [
	[4.3, 1.08, 0.85],
	[2, 1.12, 1],
	[-0.25, 1.05, 0.9],
	[-2.3, 0.9, 0.55],
] as const;

export function gripHeight({ height, gripAt }: Held, grip: Grip): number {
	return grip === 'handle' || grip === 'both' ? height * 0.4 : Math.max(height * gripAt, 3.6);
}

/** A hand that rises to a pack's near edge at `edge`, and whose thumb laps over it. */
function thumbSide(edge: Spot, lap: number, rise: number): Omit<Hold, 'behind'> {
	const along = (distance: number, aside = 0): Spot => [
		distance * cos(rise) - aside * sin(rise),
		distance * sin(rise) + aside * cos(rise),
	];
	const knuckle: Bead = [-2.7, 1.2, 1.5];
	const heel = [
		beads([...along(-8.4), WRIST], [...along(-5.4), 2.6], [...along(-1.8, -0.4), 3.4], [3, 0.6, 3.8]),
		beads([...along(-4.8, 0.8), 2.1], knuckle),
	];
	const [x, y] = along(-8.4);
	return {
		wrist: [edge[0] + x, edge[1] + y],
		heel: place(heel, edge),
		tips: place(
			[beads(knuckle, [lap * 0.2 - 1.4, 3.6, 1.2], [lap * 0.6 - 1, 5.1, 1], [lap * 0.8 - 0.8, 6.5, 0.74])],
			edge,
		),
	};
}

/** Fingertips that curl round a pack's far edge, which is at the origin. */
function fingertips(lap: number): Shape[] {
	return FINGERS.map(([y, radius, reach]) =>
		beads(
			[reach * 0.9, y, radius],
			[-lap * reach * 0.45, y - 0.1, radius * 0.94],
			[0.8 - lap * reach * 1.2, y - 0.55, radius * 0.76],
		),
	);
}

function fingersAcross(from: number, to: number): Shape[] {
	return FINGERS.map(([y, radius]) => line(radius, [from, y * 0.8], [to, y]));
}

function inFist(width: number, y: number, rise: number): Hold {
	const [near, far, lap] = [-width / 2, width / 2, clamp(width * 0.13, 0.9, 1.6)];
	const hand = thumbSide([near, y], lap, rise);
	return {
		...hand,
		behind: place(fingersAcross(near + 1, far), [0, y]),
		tips: [...hand.tips, ...place(fingertips(lap), [far, y])],
	};
}

function inBothHands({ width }: Held, y: number, rise: number): Hold {
	// An outline seldom fills its box, so each hand reaches a little way in.
	const [near, far] = [1 - width / 2, width / 2 - 1];
	const [hand, other] = [thumbSide([near, y], 2, rise), thumbSide([far - 8, y], 2, rise / 2)];
	return {
		...hand,
		otherWrist: other.wrist,
		behind: [...other.heel, ...[near, far - 8].flatMap(x => place(fingersAcross(2, 8), [x, y]))],
		tips: [...hand.tips, ...place(fingertips(2.2), [far, y])],
	};
}

function onPalm({ width, height, stands }: Held): Hold {
	// A base that is round, or that is no base at all, sinks into the hand.
	const y = stands ? 0.7 + Math.min(1.1, width * 0.05) : height * 0.17;
	const heel = -8 - Math.min(width, 22) * 0.25;
	const tip = Math.min(width / 2 + 3, heel + 23);
	const finger = (short: number, rise: number) =>
		beads(
			[heel + 10, -1.6, 1.6],
			[tip - 5.5 - short, -1.1 + rise * 0.2, 1.15],
			[tip - 2.4 - short, -0.4 + rise * 0.5, 0.95],
			[tip - short, 1 + rise, 0.7],
		);
	const palm = beads([heel, -4, WRIST], [heel + 3.4, -2.9, 2.5], [heel + 7, -2, 2.3], [heel + 11, -1.5, 1.7]);
	const thumb = beads([heel + 3, -2, 2], [heel + 5.2, -0.7, 1.35], [heel + 7.6, -0.1, 1.05], [heel + 9.8, 0.5, 0.72]);
	return {
		wrist: [heel, y - 4],
		heel: place([palm], [0, y]),
		behind: place([finger(0, -0.9), finger(1.2, 1)], [0, y]),
		tips: place([thumb], [0, y]),
	};
}

function onHanger({ height }: Held): Hold {
	const wrist: Spot = [-10.5, HOOK - 3.4];
	const hand = [
		beads([...wrist, WRIST], [-7.6, HOOK - 1.6, 2.8], [-4.6, HOOK - 0.2, 2.9]),
		beads([-4, HOOK + 1.4, 1.3], [-0.4, HOOK + 1, 1], [2.6, HOOK + 1.6, 0.8]),
		beads([-7, HOOK, 1.7], [-6, HOOK + 3.4, 1.2], [-3.8, HOOK + 5.2, 0.85]),
		...[0.8, 2.4].map(down =>
			beads([-4, HOOK - down, 1.2], [-1.6, HOOK - down - 0.6, 1], [-2.8, HOOK - down - 1.8, 0.85]),
		),
	];
	const hook = [line(0.45, [0, -1], [0, HOOK - 2], ...arc([0.4, HOOK + 1.2], 2.6, -80, 190))];
	return {
		wrist: [wrist[0], wrist[1] + height],
		heel: place(hand, [0, height]),
		behind: place(hook, [0, height]),
		tips: [],
	};
}

export function holdOn(pack: Held, grip: Grip, rise = STEEP): Hold {
	const y = gripHeight(pack, grip);
	switch (grip) {
		case 'fist':
			return inFist(pack.width, y, rise);
		case 'handle':
			return inFist(HANDLE_WIDTH, y, rise);
		case 'both':
			return inBothHands(pack, y, rise);
		case 'palm':
			return onPalm(pack);
		case 'hanger':
			return onHanger(pack);
		case 'none':
			return { wrist: [0, 0], heel: [], behind: [], tips: [] };
	}
}
