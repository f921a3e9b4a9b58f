import { lerp } from '../../../geometry';
import type { Action, Moment } from '../action';
import { track } from '../curves';
import { packOf, PARCEL } from '../pack';
import { layered } from '../pose';
import { friend } from '../props/companions';
import { arc, between, line, place, type Shape, slab, type Spot } from '../shapes';
import type { Pack, Person } from '../types';
import { fitted, type Fitting, handlessAt, holding, openFor, SLOWLY, standing } from './holding';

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
					spread: 0.12,
				}),
			};
		},
	);
	return place(friend(person, gender, { ...SLOWLY, motion, jaw: 7 }, phase).shapes, [x, 0], { mirrored: true });
}

function giving(person: Person, pack: Pack, joy: number, plain = false) {
	const hung = pack.grip === 'hanger';
	const to: Spot = hung
		? [Math.max(56, 24 + pack.width / 2), 150 - pack.height]
		: [36 + pack.width / 2, Math.min(122, 142 - pack.height)];
	const path = (phase: number) => ({ base: between([to[0] - 7, to[1] - 4], to, offering(phase)), angle: 0 });
	const body = standing(person, phase => ({
		chest: lerp(-3, 3, offering(phase)),
		head: lerp(12, -4, offering(phase - 0.08)),
		open: Math.min(20, openFor(pack)),
	}));
	const { motion, props, onPack } = holding({ pack, body, path, plain });
	const reach: Spot = hung ? [to[0] + pack.width / 2 + 6, 122] : [to[0] + pack.width / 2 + 20, to[1] + 2];
	return {
		motion,
		onPack,
		props: (moment: Moment) => [...props(moment), ...receiver(moment, reach[0] + (hung ? 24 : 32), reach, joy)],
	};
}

const GIFT: Pack = { ...PARCEL, width: 24, height: 20 };
const BOW = [1, -1].flatMap(side =>
	place([line(0.8, [0, 0], ...arc([5.4, 0], 2.6, 120, -120), [0, 0]), line(0.7, [0, 0], [5, -4.4])], [0, GIFT.height], {
		angle: 32 * side,
		mirrored: side < 0,
	}),
);
const RIBBON = [slab(-1.5, 0.8, 1.5, GIFT.height - 0.6, 0.1), slab(-11, 15.4, 11, 16, 0.1)];

function gifting(person: Person): Fitting {
	const { motion, props, onPack } = giving(person, GIFT, 30, true);
	return {
		motion,
		props: moment => [...props(moment), ...onPack(BOW, moment)],
		cutOut: moment => onPack(RIBBON, moment),
	};
}

export const GIVING = {
	handOver: fitted({ ...SLOWLY, phrase: 'handing the product to a friend', company: true, jaw: 4 }, person =>
		giving(person, packOf(person), 14),
	),
	giveGift: fitted(
		{ ...SLOWLY, phrase: 'giving a wrapped gift to a delighted friend', company: true, jaw: 4 },
		gifting,
	),
} satisfies Record<string, Action>;
