// Taking the product from its place, and putting it back.
import { lerp } from '../../../geometry';
import type { Action } from '../action';
import { track } from '../curves';
import { packOf } from '../pack';
import { footOf } from '../packPlaces';
import { type Arm, layered } from '../pose';
import { packMark } from '../props/packs';
import { slimTable, STAND_TOP } from '../props/stands';
import { between, place, type Spot } from '../shapes';
import type { Pack, Person } from '../types';
import {
	fitted,
	type Fitting,
	gazeAt,
	heldAt,
	holding,
	openFor,
	presenting,
	SLOWLY,
	standing,
	variantOf,
} from './holding';
import { aimed } from './sideOn';

/** From the person to the near edge of a pack on the table. */
const REACH = { fist: 42, hands: 36 };
/** Degrees forward, to reach it. */
const STOOP = { fist: 10, hands: 18 };

function homeFor({ width }: Pack, grip: 'fist' | 'hands') {
	const home: Spot = [REACH[grip] + width / 2, STAND_TOP - footOf(width)];
	return { home, table: slimTable(REACH[grip], REACH[grip] + width), stoop: STOOP[grip] };
}

function pickingUp(person: Person): Fitting {
	const pack = packOf(person);
	const lift = track([0.04, 0], [0.34, 0.94], [0.72, 1], [0.97, 0]);
	const nod = variantOf(person, [-3, -9, 2]);
	if (pack.grip === 'hanger') {
		return presenting(person, pack, phase => lerp(-0.8, 0.9, lift(phase)), { lean: -4, nod });
	}
	const { home, table, stoop } = homeFor(pack, pack.grip);
	const path = (phase: number) => ({ base: between(home, heldAt(pack, 0.6), lift(phase)), angle: 0 });
	const body = standing(person, phase => ({
		chest: lerp(stoop, -5, lift(phase)),
		open: openFor(pack),
		head: gazeAt(pack, path(phase + 0.02).base) + nod * lift(phase),
	}));
	const { motion, props } = holding({ pack, body, path });
	return { motion, props: moment => [...table, ...props(moment)] };
}

/** Lets go, and drops towards the hip. */
function withdrawn(hand: Arm, share: number): Arm {
	const [out, up, ahead] = hand.at;
	const loose = aimed(lerp(96, 50, share), 0.35);
	return { ...hand, ...loose, at: [out, lerp(up, 105, share), lerp(ahead, 17, share)], pocketed: share === 0 };
}

function settingDown(person: Person): Fitting {
	const pack = packOf(person);
	const lift = track([0, 1], [0.26, 0], [0.86, 0]);
	if (pack.grip === 'hanger') {
		return presenting(person, pack, phase => lerp(-0.3, 1, lift(phase)), { lean: -2, nod: -2 });
	}
	const { home, table, stoop } = homeFor(pack, pack.grip);
	const pleased = track([0.25, 0], [0.55, 1], [0.75, 0.9], [0.95, 0]);
	const away = track([0.3, 0], [0.46, 1], [0.7, 1], [0.84, 0]);
	const path = (phase: number) => ({ base: between(home, [home[0] - 3, home[1] + 14], lift(phase)), angle: 0 });
	const body = standing(person, phase => ({
		chest: lerp(stoop * (1 - 0.7 * lift(phase)), -5, pleased(phase)),
		open: openFor(pack),
		head: gazeAt(pack, path(phase).base) - 7 * pleased(phase),
	}));
	const { motion, props } = holding({ pack, body, path });
	const standingFree = place(packMark(pack, 'none'), home);
	return {
		motion: layered(motion, (phase, { leftArm, rightArm }) => ({
			leftArm: pack.grip === 'hands' ? withdrawn(leftArm, away(phase)) : leftArm,
			rightArm: withdrawn(rightArm, away(phase)),
		})),
		props: moment => [...table, ...(away(moment.phase) > 0 ? standingFree : props(moment))],
	};
}

/** The crop keeps the table's top alone. */
const AT_THE_TABLE = { ...SLOWLY, seconds: 4, waist: STAND_TOP - 2.4 };

export const SHELVING = {
	pickUp: fitted({ ...AT_THE_TABLE, phrase: 'picking the product up', calm: [0.34, 0.74] }, pickingUp),
	setDown: fitted({ ...AT_THE_TABLE, phrase: 'setting the product in its place', calm: [0.44, 1] }, settingDown),
} satisfies Record<string, Action>;
