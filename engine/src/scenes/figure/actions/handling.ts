// What is done with the product itself. These are mostly seen from the waist up, so they keep narrow.
import { lerp } from '../../../geometry';
import type { Action } from '../action';
import { track, wave } from '../curves';
import { walking } from '../gaits';
import { packOf, resized, WATER } from '../pack';
import { type Arm, layered, opened } from '../pose';
import { between, type Spot } from '../shapes';
import { add } from '../space';
import type { Person } from '../types';
import { GIVING } from './giving';
import {
	type Bearing,
	fitted,
	type Fitting,
	gazeAt,
	handlessAt,
	heldAt,
	holding,
	SLOWLY,
	standing,
	variantOf,
} from './holding';
import { CUPPED } from './poses';
import { SHELVING } from './shelving';

const WIDEST_CARRIED = 26;
const STROLL = walking(0.8);

function moving(from: Spot, to: Spot, share: (phase: number) => number, angle = 0): (phase: number) => Bearing {
	return phase => ({ base: between(from, to, share(phase)), angle });
}

/** Up in the first second, and then held, since most shots end before the loop does. */
const rising = track([0, 0], [0.3, 0.92], [0.62, 1]);

function showing(person: Person): Fitting {
	const pack = packOf(person);
	const palm = pack.grip === 'fist' && pack.stands && pack.width > pack.height * 0.3 ? 'palm' : pack.grip;
	const { grip, from, to, gap, angle, lean, nod, jaw } = variantOf(person, [
		{ grip: pack.grip, from: 152, to: 159, gap: 7, angle: -7, lean: -6, nod: -9, jaw: 4 },
		{ grip: palm, from: 151, to: 158, gap: 6, angle: 0, lean: -4, nod: -5, jaw: 3 },
		{ grip: pack.grip, from: 155, to: 164, gap: 9, angle: -10, lean: -9, nod: -12, jaw: 7 },
	]);
	const tilt = grip === 'hanger' || grip === 'palm' ? 0 : grip === 'fist' ? angle : -4;
	const path = moving(heldAt(pack, from, gap - 2), heldAt(pack, to, gap), rising, tilt);
	const body = standing(person, phase => ({
		chest: lerp(-2, lean, rising(phase)),
		head: gazeAt(pack, path(phase).base) * 0.7 + nod * rising(phase - 0.06),
	}));
	return { jaw, ...holding({ pack, grip, body, path }) };
}

/** The other hand, cupped under the pack. */
function under({ base: [x, y] }: Bearing): Arm {
	return handlessAt([x - 11, y - 5], { ...CUPPED, fingers: [0, 0.25, 1], curl: 0.26, pocketed: false });
}

function reading(person: Person): Fitting {
	const pack = packOf(person);
	const { middle, gap, angle, lean, cradled } = variantOf(person, [
		{ middle: 153, gap: 8, angle: -12, lean: 5, cradled: false },
		{ middle: 155, gap: 8, angle: -5, lean: 2, cradled: pack.grip === 'fist' },
		{ middle: 157, gap: 9, angle: -4, lean: 7, cradled: false },
	]);
	const closer = track([0, 0], [0.35, 0.9], [0.7, 1]);
	const tilt = pack.grip === 'fist' ? angle : 0;
	const path = moving(heldAt(pack, middle - 3, gap + 3), heldAt(pack, middle, gap), closer, tilt);
	const body = standing(person, phase => ({
		chest: lean * closer(phase),
		// The eyes run down the label.
		head: gazeAt(pack, path(phase).base) + 2 + 3 * wave(phase, 2, 0.3),
		...(cradled && { open: 0, freeArm: under(path(phase)) }),
	}));
	return holding({ pack, body, path });
}

/** A drink or a small pack goes along for the walk. Anything else stays at home, and a bottle of water goes. */
function carrying(person: Person): Fitting {
	const own = packOf(person);
	const plain = own.width > WIDEST_CARRIED || own.grip === 'handle' || (own.contents === 'other' && !own.pictured);
	const pack = resized(plain ? WATER : own, 0.9);
	const body = layered(STROLL.motion, (phase, { head }) => ({
		chest: opened(-5, 22 - 4 * wave(phase, 1, 0.27)),
		head: add(head, [-2, 0, 0]),
	}));
	// The arm takes up half of each step's bounce.
	const path = (phase: number): Bearing => ({
		base: [29 + pack.width / 2 + 0.8 * wave(phase, 1, 0.3), 121 + (body(phase - 0.04).root[1] - 92.5) / 2],
		angle: 0,
	});
	return holding({ pack, body, path, plain });
}

export const HANDLING = {
	showProduct: fitted({ ...SLOWLY, calm: [0.26, 0.74], phrase: 'holding the product up, pleased' }, showing),
	readLabel: fitted({ ...SLOWLY, phrase: 'holding the product and looking closely at it' }, reading),
	carry: fitted(
		{ phrase: 'setting off with something in hand', seconds: 1.2, yaw: 90, wind: 0.45, stride: STROLL.stride },
		carrying,
	),
	...SHELVING,
	...GIVING,
} satisfies Record<string, Action>;
