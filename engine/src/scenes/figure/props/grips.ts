// Hands drawn flat to fit a pack. The origin is the middle of its base, and the arm comes from the left.
import { clamp } from '../../../geometry';
import { arc, beads, bend, line, place, type Shape, type Spot } from '../shapes';
import type { Grip, Pack } from '../types';

type Held = Pick<Pack, 'width' | 'height' | 'stands'>;

interface Hold {
	wrist: Spot;
	/** Where a second hand joins its arm. */
	otherWrist?: Spot;
	behind: Shape[];
	/** These lie over the pack's edge. */
	tips: Shape[];
}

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

/** Low on the pack, which leaves its name clear. */
export function gripHeight({ height }: Held, grip: Grip): number {
	return grip === 'handle' ? height * 0.4 : grip === 'both' ? height * 0.42 : clamp(height * 0.27, 3.6, 9);
}

/** A hand's heel and thumb on a pack's near edge, which is at the origin. */
function thumbSide(lap: number): Pick<Hold, 'wrist' | 'behind' | 'tips'> {
	const wrist: Spot = [-5.2, -6.6];
	return {
		wrist,
		behind: [beads([...wrist, WRIST], [-3.4, -4.2, 2.6], [-0.8, -1.6, 3.5], [3, 0.6, 3.9])],
		tips: [beads([-3.4, -3, 2.1], [-2.7, 0.8, 1.5], [lap * 0.2 - 1.5, 3.7, 1.2], [lap - 1, 6, 0.92])],
	};
}

/** Fingertips that curl round a pack's far edge, which is at the origin. */
function fingertips(lap: number): Shape[] {
	return FINGERS.map(([y, radius, reach]) =>
		beads(
			[-0.2 + reach * 0.75, y, radius],
			[-lap * reach * 0.5, y + 0.1, radius],
			[0.8 - lap * reach * 1.2, y - 0.1, radius * 0.86],
		),
	);
}

function fingersAcross(from: number, to: number): Shape[] {
	return FINGERS.map(([y, radius]) => line(radius, [from, y * 0.8], [to, y]));
}

function inFist(width: number, y: number): Hold {
	const [near, far, lap] = [-width / 2, width / 2, clamp(width * 0.19, 0.9, 2.2)];
	const { wrist, behind, tips } = thumbSide(lap);
	return {
		wrist: [near + wrist[0], y + wrist[1]],
		behind: [...place(behind, [near, y]), ...place(fingersAcross(near, far), [0, y])],
		tips: [...place(tips, [near, y]), ...place(fingertips(lap), [far, y])],
	};
}

function inBothHands({ width }: Held, y: number): Hold {
	const { wrist, behind, tips } = thumbSide(2.2);
	// An outline seldom fills its box, so each hand reaches a little way in.
	const [near, far] = [1.5 - width / 2, width / 2 - 1.5];
	return {
		wrist: [near + wrist[0], y + wrist[1]],
		otherWrist: [far - 8 + wrist[0], y + wrist[1]],
		behind: [near, far - 8].flatMap(x => place([...behind, ...fingersAcross(2, 8)], [x, y])),
		tips: [...place(tips, [near, y]), ...place(fingertips(2.4), [far, y])],
	};
}

function onPalm({ width, height, stands }: Held): Hold {
	// A base that is round, or that is no base at all, sinks into the hand.
	const y = stands ? Math.min(1.3, width * 0.06) : height * 0.1;
	const heel = -8 - width * 0.25;
	const tip = Math.min(width / 2 + 3, heel + 23);
	const finger = (short: number, rise: number) =>
		beads(
			[heel + 10, -1.6, 1.6],
			[tip - 5.5 - short, -1.1 + rise * 0.2, 1.15],
			[tip - 2.4 - short, -0.4 + rise * 0.5, 0.95],
			[tip - short, 1 + rise, 0.7],
		);
	const palm = beads([heel, -4, WRIST], [heel + 3.4, -2.9, 2.5], [heel + 7, -2, 2.3], [heel + 11, -1.5, 1.7]);
	const thumb = beads([heel + 3, -2, 2], [heel + 5.2, 0.6, 1.4], [heel + 7.6, 1.8, 1.1], [heel + 10, 2.2, 0.85]);
	return {
		wrist: [heel, y - 4],
		behind: place([palm, finger(0, -0.9), finger(1.2, 1)], [0, y]),
		tips: place([thumb], [0, y]),
	};
}

function onHanger({ width, height }: Held): Hold {
	const wrist: Spot = [-10.5, HOOK - 3.4];
	const hand = [
		beads([...wrist, WRIST], [-7.6, HOOK - 1.6, 2.8], [-4.6, HOOK - 0.2, 2.9]),
		beads([-4, HOOK + 1.4, 1.3], [-0.4, HOOK + 1, 1], [2.6, HOOK + 1.6, 0.8]),
		beads([-7, HOOK, 1.7], [-6, HOOK + 3.4, 1.2], [-3.8, HOOK + 5.2, 0.85]),
		...[0.8, 2.4].map(down =>
			beads([-4, HOOK - down, 1.2], [-1.6, HOOK - down - 0.6, 1], [-2.8, HOOK - down - 1.8, 0.85]),
		),
	];
	const hanger = [
		line(0.45, [0, -4], [0, HOOK - 2], ...arc([0.4, HOOK + 1.2], 2.6, -80, 190)),
		line(0.8, ...bend([-width * 0.2, -9], [0, 4], [width * 0.2, -9])),
	];
	return { wrist: [wrist[0], wrist[1] + height], behind: place([...hand, ...hanger], [0, height]), tips: [] };
}

export function holdOn(pack: Held, grip: Grip): Hold {
	const y = gripHeight(pack, grip);
	switch (grip) {
		case 'fist':
			return inFist(pack.width, y);
		case 'handle':
			return inFist(HANDLE_WIDTH, y);
		case 'both':
			return inBothHands(pack, y);
		case 'palm':
			return onPalm(pack);
		case 'hanger':
			return onHanger(pack);
		case 'none':
			return { wrist: [0, 0], behind: [], tips: [] };
	}
}
