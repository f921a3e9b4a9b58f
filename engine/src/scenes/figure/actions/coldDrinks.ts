// Only a can is drunk from or poured as its photo. A plain bottle or a glass stands for anything with a cap.
import { lerp } from '../../../geometry';
import type { Action } from '../action';
import { proportionsOf } from '../body/anatomy';
import { poseTrunk } from '../body/skeleton';
import { track, wave } from '../curves';
import { isCanned, isDrink, packOf, resized, SODA, TUMBLER, WATER } from '../pack';
import { holdOn, wholeHand } from '../props/grips';
import { type Bead, beads, bend, line, place, polygon, type Shape, type Spot } from '../shapes';
import { at } from '../space';
import type { Pack, Person } from '../types';
import {
	type Bearing,
	fitted,
	type Fitting,
	handlessAt,
	heldAt,
	holding,
	presenting,
	standing,
	turned,
} from './holding';
import { IN_PROFILE } from './poses';

/** At the lips and over a glass, a pack is nearer to life size. */
const IN_USE = 0.78;
/** A pack turns only while it moves fast, and by these steps, so that few pictures of it are painted. */
const TILT_STEP = 6;
/** The part of a tipped glass that is empty. */
const DRAINED = [polygon([3.6, 17.6], [-2.6, 17.6], [0.6, 9.6], [3.2, 9.6])];
const POURING_ANGLE = -76;

/** Most of the loop is spent at the lips, so that any moment of it reads as a sip. */
const nearness = track([0.02, 1], [0.6, 1], [0.78, 0], [0.84, 0]);

function raised(phase: number): number {
	return 0.5 + 0.5 * wave(phase, 1, 0.25);
}

function pausingWith(person: Person, pack: Pack, plain: boolean) {
	const body = standing(person, phase => ({
		chest: lerp(-2, -6, raised(phase)),
		head: lerp(5, -8, raised(phase - 0.05)),
	}));
	const path = (phase: number) => ({ base: heldAt(pack, 0.4 + 0.5 * raised(phase)), angle: 0 });
	return holding({ pack: resized(pack, IN_USE), body, path, plain });
}

function pausing(person: Person): Fitting {
	const pack = packOf(person);
	if (isCanned(pack)) {
		return pausingWith(person, pack, false);
	}
	// Nobody pauses with a family carton.
	if (pack.contents === 'poured') {
		return abstaining(person);
	}
	const shown = isDrink(pack) || (pack.contents === 'shut' && pack.grip !== 'hanger');
	return shown
		? presenting(person, pack, phase => 0.4 + 0.5 * raised(phase), { lean: -6, nod: -6 })
		: pausingWith(person, WATER, true);
}

/** For what may not be seen to be swallowed. */
function abstaining(person: Person): Fitting {
	const pack = packOf(person);
	return isCanned(pack) ? pausingWith(person, pack, false) : pausingWith(person, resized(TUMBLER, 1 / IN_USE), true);
}

function sippingFrom(person: Person, pack: Pack, plain: boolean) {
	const body = standing(person, phase => ({
		chest: lerp(-2, -7, nearness(phase)),
		head: lerp(-2, -22, nearness(phase + 0.02)) + wave(phase, 3),
		open: 24,
	}));
	const size = proportionsOf(person);
	// A bottle's mouth is in the middle, and anything else is drunk from its rim.
	const rim: Spot = [-pack.width * (pack.form === 'bottle' ? 0.08 : 0.36), pack.height];
	function path(phase: number): Bearing {
		const [, y, x] = at(poseTrunk(body(phase), size).head, 0, -5, 9.6);
		const away = 1 - nearness(phase);
		const angle = TILT_STEP * Math.round(lerp(pack.form === 'bottle' ? 84 : 72, 24, away) / TILT_STEP);
		const [aside, up] = turned(rim, angle);
		return { base: [x + away * 9 - aside, y - away * 3 - up], angle };
	}
	return holding({ pack, body, path, plain });
}

function sipping(usual: Pack): (person: Person) => Fitting {
	return person => {
		const pack = packOf(person);
		if (pack.contents === 'shut' || pack.contents === 'toasted') {
			return { ...abstaining(person), swallows: false };
		}
		if (isCanned(pack)) {
			return sippingFrom(person, resized(pack, IN_USE), false);
		}
		if (pack.contents !== 'poured') {
			return sippingFrom(person, isDrink(pack) ? WATER : usual, true);
		}
		const { motion, props, onPack } = sippingFrom(person, TUMBLER, true);
		return { motion, props, cutOut: moment => onPack(DRAINED, moment) };
	};
}

function pouring(person: Person): Fitting {
	const own = packOf(person);
	if (own.contents === 'shut') {
		return abstaining(person);
	}
	const plain = !isCanned(own);
	const pack = plain ? WATER : resized(own, IN_USE);
	const lip = turned([pack.width * (pack.form === 'bottle' ? 0.12 : 0.3), pack.height], POURING_ANGLE);
	const spoutAt = (phase: number): Spot => [Math.max(49, 24 + lip[0]), 143 + 1.5 * wave(phase)];
	const glass: Spot = [spoutAt(0)[0] + 2.5, 108];
	const hand = holdOn(TUMBLER, 'fist', 4);
	const freeArm = handlessAt([glass[0] + hand.wrist[0], glass[1] + hand.wrist[1]]);
	const body = standing(person, phase => ({ chest: 1, head: 17 + 2 * wave(phase), freeArm, open: 0 }));
	const path = (phase: number): Bearing => ({
		base: [spoutAt(phase)[0] - lip[0], spoutAt(phase)[1] - lip[1]],
		angle: POURING_ANGLE,
	});
	const { motion, props } = holding({ pack, body, path, plain, reversed: true });
	function stream(phase: number): Shape {
		const from = spoutAt(phase);
		const flow = bend([from[0] - 1, from[1]], [glass[0], from[1] - 1], [glass[0] + 0.3 * wave(phase, 6), glass[1] + 6]);
		return beads(...flow.map(([x, y], i): Bead => [x, y, 0.95 - i * 0.04 + 0.1 * wave(phase, 6, i / 5)]));
	}
	const walls = [line(0.3, [-4.9, 19], [-3.6, 0.4], [3.6, 0.4], [4.9, 19]), line(0.9, [-2.9, 1], [2.9, 1])];
	const level = (phase: number) => [
		polygon([-3.6, 0], [3.6, 0], [4.5, 14 + 0.5 * wave(phase, 4)], [-4.5, 14 - 0.5 * wave(phase, 4)]),
	];
	return {
		motion,
		props: moment => [...props(moment), ...place([...wholeHand(hand), ...walls, ...level(moment.phase)], glass)],
		// The light shows through the drink, whose own colour is not known.
		backdrop: ({ phase }) => [stream(phase)],
	};
}

const SIPPING = { ...IN_PROFILE, seconds: 3.2, calm: [0.04, 0.58], swallows: true } as const;

export const COLD_DRINKS = {
	holdDrink: fitted({ ...IN_PROFILE, phrase: 'pausing with a refreshment in hand' }, pausing),
	drink: fitted({ ...SIPPING, phrase: 'having a long, cool sip' }, sipping(WATER)),
	sipCan: fitted({ ...SIPPING, phrase: 'sipping from a can' }, sipping(resized(SODA, IN_USE))),
	pour: fitted({ ...IN_PROFILE, phrase: 'pouring a tall glass' }, pouring),
} satisfies Record<string, Action>;
