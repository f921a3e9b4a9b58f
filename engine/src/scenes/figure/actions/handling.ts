// What is done with the product itself. These are mostly seen from the waist up, so they keep narrow.
import { lerp } from '../../../geometry';
import { itemAt } from '../../../lists';
import type { Action, Moment } from '../action';
import { track, wave } from '../curves';
import { packOf } from '../pack';
import { footOf } from '../packPlaces';
import { type Arm, arm, layered } from '../pose';
import { friend } from '../props/companions';
import { holdOn, HOOK } from '../props/grips';
import { packMark } from '../props/packs';
import { arc, between, line, place, type Shape, slab, type Spot } from '../shapes';
import type { Grip, Pack, Person } from '../types';
import { type Bearing, fitted, type Fitting, handlessAt, heldAt, holding, type Posture, standing } from './holding';
import { ALWAYS } from './poses';

const SLOWLY = { seconds: 3.2, yaw: 90, calm: ALWAYS } as const;
const COUNTER_TOP = 100;
const SHELF_TOP = 118;
const RAIL = 156;
const AT_CHIN = arm([1, -23, 10], {
	from: 'head',
	elbow: [0.1, -1, 0.1],
	palm: [0, 0, -1],
	fingers: [0, 1, 0.1],
	curl: 0.72,
});

function moving(from: Spot, to: Spot, share: (phase: number) => number, angle = 0): (phase: number) => Bearing {
	return phase => ({ base: between(from, to, share(phase)), angle });
}

/** Looks down as far as it takes to see a pack whose base is at `base`. */
function gazeAt({ height }: Pack, [x, y]: Spot): number {
	return Math.min(24, ((166 - y - height * 0.6) / x) * 26);
}

function variantOf<Variant>({ manner }: Person, variants: Variant[]): Variant {
	return itemAt(variants, Math.floor(manner * 997) % variants.length);
}

/** Up in the first second, and then held, since most shots end before the loop does. */
const rising = track([0, 0], [0.3, 0.92], [0.62, 1]);

function showing(person: Person): Fitting {
	const pack = packOf(person);
	const palm = pack.grip === 'fist' && pack.stands && pack.width > pack.height * 0.3 ? 'palm' : pack.grip;
	const { grip, from, to, gap, angle, lean, nod, jaw } = variantOf(person, [
		{ grip: pack.grip, from: 145, to: 153, gap: 4, angle: -7, lean: -6, nod: -9, jaw: 4 },
		{ grip: palm, from: 143, to: 150, gap: 7, angle: 0, lean: -4, nod: -5, jaw: 3 },
		{ grip: pack.grip, from: 150, to: 161, gap: 9, angle: -10, lean: -9, nod: -12, jaw: 7 },
	]);
	const tilt = grip === 'hanger' || grip === 'palm' ? 0 : grip === 'fist' ? angle : -4;
	const path = moving(heldAt(pack, from, gap - 2), heldAt(pack, to, gap), rising, tilt);
	const body = standing(person, phase => ({
		chest: lerp(-2, lean, rising(phase)),
		head: gazeAt(pack, path(phase).base) * 0.7 + nod * rising(phase - 0.06),
	}));
	return { jaw, ...holding({ pack, grip, body, path }) };
}

function reading(person: Person): Fitting {
	const pack = packOf(person);
	const { middle, gap, angle, lean, freeArm, open } = variantOf<
		Omit<Posture, 'chest' | 'head'> & Record<'middle' | 'gap' | 'angle' | 'lean', number>
	>(person, [
		{ middle: 146, gap: 7, angle: -12, lean: 5 },
		{ middle: 150, gap: 9, angle: -8, lean: 1, freeArm: AT_CHIN, open: 8 },
		{ middle: 157, gap: 6, angle: -4, lean: 6, open: 24 },
	]);
	const closer = track([0, 0], [0.35, 0.9], [0.7, 1]);
	const tilt = pack.grip === 'fist' ? angle : 0;
	const path = moving(heldAt(pack, middle - 3, gap + 3), heldAt(pack, middle, gap), closer, tilt);
	const body = standing(person, phase => ({
		chest: lean * closer(phase),
		// The eyes run down the label.
		head: gazeAt(pack, path(phase).base) + 5 + 3 * wave(phase, 2, 0.3),
		freeArm,
		open,
	}));
	return holding({ pack, body, path });
}

/** A pack is taken up by its sides, whichever way it is then shown. */
function liftingGrip({ grip, width }: Pack): Grip {
	return grip === 'palm' ? (width > 18 ? 'both' : 'fist') : grip;
}

/** Where a pack stands on a surface, or a garment hangs from the rail. */
function homeOf(pack: Pack, top: number): Spot {
	if (pack.grip === 'hanger') {
		return [24 + pack.width / 2, RAIL - HOOK - 2 - pack.height];
	}
	return [(pack.grip === 'both' ? 22 : 31) + pack.width / 2, top - footOf(pack.width)];
}

function railAt([x]: Spot): Shape[] {
	return [
		line(1.1, [x - 8, RAIL], [x + 27, RAIL], [x + 27, 1]),
		line(1.4, [x + 12, 1.4], [x + 30, 1.4]),
		line(1.8, [x - 8, RAIL]),
	];
}

function counterUnder([x]: Spot, { width }: Pack): Shape[] {
	const [left, right] = [20, x + width / 2 + 8];
	return [
		slab(left, COUNTER_TOP - 4.5, right, COUNTER_TOP, 1.2),
		slab(left + 4, 8, right - 2, COUNTER_TOP - 4),
		slab(left + 8, 0, right - 4, 9),
	];
}

/** A slim set of shelves, with books below the place that is kept for the product. */
function shelvesUnder([x]: Spot, { width }: Pack): Shape[] {
	const [left, right] = [x - Math.max(width / 2 + 3, 12), x + Math.max(width / 2 + 3, 12)];
	const books = [22, 25, 20, 24].map((tall, i) =>
		slab(right - 5.6 - i * 3.7, 78, right - 2.4 - i * 3.7, 78 + tall, 0.3),
	);
	return [
		...[SHELF_TOP, 78, 38].map(y => slab(left - 2, y - 3.2, right + 2, y, 1)),
		...[left, right].map(side => line(1.1, [side, 1], [side, SHELF_TOP - 2])),
		...books,
		slab(left + 4, 38, right - 4, 56, 2),
	];
}

function pickingUp(person: Person): Fitting {
	const pack = packOf(person);
	const home = homeOf(pack, COUNTER_TOP);
	const lift = track([0.04, 0], [0.34, 0.94], [0.72, 1], [0.97, 0]);
	const held = heldAt(pack, 150, 4);
	const path = moving(home, pack.grip === 'hanger' ? [home[0] - 5, home[1] + 9] : held, lift);
	const body = standing(person, phase => ({
		chest: lerp(7, -4, lift(phase)),
		head: gazeAt(pack, path(phase + 0.02).base) - 4 * lift(phase),
	}));
	const { motion, props } = holding({ pack, grip: liftingGrip(pack), body, path });
	const furniture = pack.grip === 'hanger' ? railAt(home) : counterUnder(home, pack);
	return { motion, props: moment => [...furniture, ...props(moment)] };
}

function settingDown(person: Person): Fitting {
	const pack = packOf(person);
	const home = homeOf(pack, SHELF_TOP);
	const lift = track([0, 1], [0.26, 0], [0.86, 0]);
	// What has no base would fall over, so the hand stays on it.
	const away = pack.stands ? track([0.3, 0], [0.46, 1], [0.7, 1], [0.84, 0]) : () => 0;
	const grip = liftingGrip(pack);
	const path = moving(home, [home[0] - 5, home[1] + (pack.grip === 'hanger' ? 8 : 13)], lift);
	const pleased = track([0.25, 0], [0.55, 1], [0.75, 0.9], [0.95, 0]);
	const body = standing(person, phase => ({
		chest: lerp(4 - 4 * lift(phase), -4, pleased(phase)),
		head: gazeAt(pack, path(phase).base) - 7 * pleased(phase),
	}));
	const { motion, props } = holding({ pack, grip, body, path });
	const furniture = pack.grip === 'hanger' ? railAt(home) : shelvesUnder(home, pack);
	const withdrawn = (hand: Arm, share: number, back: number): Arm => ({
		...hand,
		at: [hand.at[0], hand.at[1] - 2 * share, hand.at[2] - back * share],
		palm: [-1, 0.2, 0],
		fingers: [0, 0.6, 1],
		curl: 0.3,
		spread: 0.4,
		pocketed: share === 0,
	});
	return {
		motion: layered(motion, (phase, { leftArm, rightArm }) => ({
			rightArm: withdrawn(rightArm, away(phase), 11),
			leftArm: grip === 'both' ? withdrawn(leftArm, away(phase), pack.width + 2) : leftArm,
		})),
		props: moment => [...furniture, ...(away(moment.phase) > 0 ? place(packMark(pack, 'none'), home) : props(moment))],
	};
}

const offering = track([0, 0], [0.3, 0.95], [0.7, 1]);

/** A friend who faces the buyer from `x`, and reaches for a spot. */
function receiver({ person, phase }: Moment, x: number, [toX, toY]: Spot, joy: number): Shape[] {
	const gender = person.gender === 'man' ? 'woman' : 'man';
	const motion = layered(
		standing({ ...person, gender }, at => ({
			chest: lerp(-3, 3, offering(at)),
			head: 14 - joy * offering(at - 0.15),
			open: 20,
		})),
		at => {
			const short = 1 - offering(at - 0.05);
			const wrist: Spot = [x - toX - 8 * short, toY - 7 * short];
			return {
				rightArm: handlessAt(wrist, {
					pocketed: false,
					palm: [-0.4, 1, 0],
					fingers: [0, 0.3, 1],
					curl: 0.22,
					spread: 0.5,
				}),
			};
		},
	);
	return place(friend(person, gender, { ...SLOWLY, motion, jaw: 7 }, phase).shapes, [x, 0], { mirrored: true });
}

function giving(
	person: Person,
	pack: Pack,
	joy: number,
	plain = false,
): Pick<Action, 'motion'> & { props(moment: Moment): Shape[] } {
	const hung = pack.grip === 'hanger';
	const to: Spot = [(pack.width > 25 ? 25 : 33) + pack.width / 2, hung ? 146 - pack.height : 136 - pack.height / 2];
	const path = moving([to[0] - 9, to[1] - 4], to, offering);
	const body = standing(person, phase => ({
		chest: lerp(-3, 3, offering(phase)),
		head: lerp(12, -4, offering(phase - 0.08)),
		open: 20,
	}));
	const { motion, props } = holding({ pack, body, path, plain });
	const reach: Spot = hung ? [to[0] + pack.width / 2 + 6, 122] : [to[0] + pack.width / 2 + 8, to[1] - 4];
	return { motion, props: moment => [...props(moment), ...receiver(moment, 2 * to[0] + 4, reach, joy)] };
}

const GIFT: Pack = {
	width: 24,
	height: 20,
	form: 'box',
	grip: 'palm',
	pictured: false,
	stands: true,
	rests: false,
	contents: 'other',
};
const BOW = [1, -1].flatMap(side =>
	place([line(0.8, [0, 0], ...arc([5.4, 0], 2.6, 120, -120), [0, 0]), line(0.7, [0, 0], [5, -4.4])], [0, GIFT.height], {
		angle: 32 * side,
		mirrored: side < 0,
	}),
);
const RIBBON = [slab(-1.5, 0.8, 1.5, GIFT.height - 0.6, 0.1), slab(-11, 15.4, 11, 16, 0.1)];

function onGift(shapes: Shape[], { figure, camera }: Moment): Shape[] {
	const [[x, y], { wrist }] = [camera.see(figure.arms[1].end), holdOn(GIFT, GIFT.grip)];
	return place(shapes, [x - wrist[0], y - wrist[1]]);
}

function gifting(person: Person): Fitting {
	const { motion, props } = giving(person, GIFT, 30, true);
	return {
		motion,
		props: moment => [...props(moment), ...onGift(BOW, moment)],
		cutOut: moment => onGift(RIBBON, moment),
	};
}

export const HANDLING = {
	showProduct: fitted({ ...SLOWLY, phrase: 'holding the product up, pleased' }, showing),
	readLabel: fitted({ ...SLOWLY, phrase: 'holding the product and looking closely at it' }, reading),
	pickUp: fitted(
		{ ...SLOWLY, phrase: 'lifting the product from a counter', seconds: 4, calm: [0.34, 0.74] },
		pickingUp,
	),
	setDown: fitted({ ...SLOWLY, phrase: 'setting the product in its place', seconds: 4, calm: [0.44, 1] }, settingDown),
	handOver: fitted({ ...SLOWLY, phrase: 'handing the product to a friend', company: true, jaw: 4 }, person =>
		giving(person, packOf(person), 14),
	),
	giveGift: fitted(
		{ ...SLOWLY, phrase: 'giving a wrapped gift to a delighted friend', company: true, jaw: 4 },
		gifting,
	),
} satisfies Record<string, Action>;
