// What is done with the product itself. These are mostly seen from the waist up, so they keep narrow.
import type { Action } from '../action';
import { track, wave } from '../curves';
import { walking } from '../gaits';
import { packOf, resized, TUMBLER, WATER } from '../pack';
import { layered, opened } from '../pose';
import { add } from '../space';
import type { Person } from '../types';
import { GIVING } from './giving';
import { type Bearing, fitted, type Fitting, holding, presenting, SLOWLY, variantOf } from './holding';
import { SHELVING } from './shelving';

const STROLL = walking(0.8);

/** Up in the first second, and then held, since most shots end before the loop does. */
const rising = track([0, 0], [0.3, 0.92], [0.62, 1]);

function showing(person: Person): Fitting {
	const { jaw, ...manner } = variantOf(person, [
		{ lean: -6, nod: -8, jaw: 3 },
		{ lean: -4, nod: -5, jaw: 0 },
		{ lean: -7, nod: -11, jaw: 4 },
	]);
	return { jaw, ...presenting(person, packOf(person), rising, manner) };
}

function reading(person: Person): Fitting {
	const closer = track([0, 0.3], [0.35, 0.8], [0.7, 0.9]);
	const lean = variantOf(person, [5, 3, 7]);
	const { motion, props } = presenting(person, packOf(person), closer, { lean, nod: 12 });
	// The eyes run down the label.
	return {
		props,
		motion: layered(motion, (phase, { head }) => ({ head: add(head, [3 * wave(phase, 2, 0.3), 0, 0]) })),
	};
}

/** A pack that fits in a fist goes along for the walk. Anything else stays at home, and a glass or a bottle goes. */
function carrying(person: Person): Fitting {
	const own = packOf(person);
	const plain = own.grip !== 'fist' || own.contents === 'poured' || (own.contents === 'other' && !own.pictured);
	const pack = resized(own.contents === 'poured' ? TUMBLER : plain ? WATER : own, 0.9);
	const body = layered(STROLL.motion, (phase, { head }) => ({
		chest: opened(-5, 22 - 4 * wave(phase, 1, 0.27)),
		head: add(head, [-2, 0, 0]),
	}));
	// The arm takes up half of each step's bounce.
	const path = (phase: number): Bearing => ({
		base: [33 + pack.width / 2 + 0.8 * wave(phase, 1, 0.3), 121 + (body(phase - 0.04).root[1] - 92.5) / 2],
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
