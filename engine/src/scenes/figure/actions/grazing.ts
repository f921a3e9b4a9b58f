import { lerp } from '../../../geometry';
import type { Action, Moment } from '../action';
import { track, wave, wrap } from '../curves';
import { arm, flung, keyed, opened, pinned, planted } from '../pose';
import { COUNTER_TOP, DISH, kitchenUnits } from '../props/dining';
import { openFridge } from '../props/fridge';
import { DESK, DESK_TOP, laptop } from '../props/furniture';
import { drawers, oval } from '../props/joinery';
import { BRIEFCASE, MUG } from '../props/things';
import { arc, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { steps } from '../space';
import { STUCK_AT_HOME } from './homeBodies';
import { AT_EASE, FIST, GRIP, PALM_DOWN, SEATED, typing, wristAt } from './poses';

const SINK = [
	...kitchenUnits(26, 108),
	line(1.3, [72, COUNTER_TOP], ...arc([63, 116], 9, 0, 180), [54, 112]),
	line(1, [72, 98], [79, 101]),
	...[0, 4.4, 8.8].flatMap((y, i) => place(DISH, [94 + (i % 2) * 1.6, COUNTER_TOP + y], { scale: 0.9 })),
	...place(MUG, [93, COUNTER_TOP + 12], { angle: 8 }),
];
/** The bitten end is at the origin. */
// prettier-ignore
const TOAST = [polygon([0, -6], [11, -6], ...arc([12, -3.4], 3.8, -90, 40), ...arc([12, 3.4], 3.8, -40, 90), [11, 6], [0, 6], ...arc([-0.6, 0], 3.4, 80, -80))];
const bite = track([0, 0], [0.4, 0], [0.7, 1]);

const crimp = (y: number) => steps(-10, 10, 10).map((x, i): Spot => [x, y + (i % 2) * 1.5]);
/** Torn open and crumpled. */
// prettier-ignore
const SNACK_BAG = [polygon(...crimp(0), [8, 4], [10.4, 10], [7.4, 15], [9, 21], [12, 27], ...crimp(28).reverse(), [-12, 26], [-8.4, 20], [-10.4, 13], [-7.6, 4])];
const BAG_LABEL = [polygon(...oval([0, 14], 5.6, 3))];
const rustling = (shapes: Shape[], phase: number) => place(shapes, [-48, 48], { angle: -8 + 5 * wave(phase, 2) });
const BARE_FRIDGE = openFridge('bare');

function crumbs({ right: [x, y], phase }: Moment): Shape[] {
	return steps(0, 0.8, 4).map((delay, i) => {
		const age = wrap(phase * 2 + delay);
		return line(0.7, [x + 6 + (i % 3) * 3 * age, lerp(y, COUNTER_TOP, age * age)]);
	});
}

/** Meals that are not sat down to. */
export const GRAZING = {
	rushBite: {
		...STUCK_AT_HOME,
		phrase: 'bolting a bite over the kitchen sink, bag in hand',
		room: 'kitchen',
		swallows: true,
		seconds: 1.6,
		calm: undefined,
		jaw: 7,
		waist: 86,
		motion: phase => ({
			root: [0, 100, -2],
			hips: opened(12, 14),
			chest: opened(22 - 4 * bite(phase), 26),
			head: [8 - 8 * bite(phase), 0, 0],
			leftArm: flung(-34 + 3 * wave(phase), -24, -16, 1, FIST),
			rightArm: arm([5, -21 - bite(phase), 26 + 5 * bite(phase)], { from: 'head', elbow: [0.5, -1, 0.2], ...GRIP }),
			leftLeg: planted(9, -42, -44),
			rightLeg: planted(9, 0),
		}),
		props: moment => [
			...SINK,
			...place(TOAST, [moment.right[0] - 12, moment.right[1] + 8], { angle: 14 }),
			...crumbs(moment),
			...place(BRIEFCASE, moment.left, { scale: 0.85 }),
		],
	},
	deskNibble: {
		...STUCK_AT_HOME,
		phrase: 'typing with one hand, the other groping in an empty snack bag',
		waist: 50,
		motion: phase => ({
			...SEATED,
			hips: [0, 0, 0],
			chest: opened(14 + 2 * wave(phase), 30),
			head: [10 + 3 * wave(phase), 0, 0],
			leftArm: pinned([16, 80 + 2 * wave(phase, 3), -41 + 2 * wave(phase, 2)], {
				elbow: [0.2, 0.6, -1],
				palm: [0, 0, 1],
				fingers: [0, -1, -0.5],
				curl: 0.2,
			}),
			rightArm: typing(pinned([10, 80, 46], { ...PALM_DOWN, elbow: [1, -0.5, -0.6] }), phase, 8, 0),
		}),
		props: ({ phase }) => [
			...DESK,
			...laptop(),
			slab(-18, 41, 20, 46, 2.4),
			...[-1, 1].map(side => line(1.5, [side * 12, 42], [side * 18, 0.6])),
			...place(MUG, [97, DESK_TOP]),
			...drawers(-68, 0, -32, 48, 3),
			...rustling(SNACK_BAG, phase),
			...[-60, -66].map(x => line(1.2, [x - 1.6, 49], [x + 1.6, 49.6])),
		],
		cutOut: ({ phase }) => rustling(BAG_LABEL, phase),
	},
	fridgeStare: {
		...STUCK_AT_HOME,
		phrase: 'staring into a bare fridge',
		room: 'kitchen',
		motion: keyed(
			{ ...AT_EASE, root: [0, 95, -4], hips: [10, 0, 0], rightArm: wristAt(43, 116, GRIP) },
			[0, { chest: [22, 2, 0], head: [2, 0, 0] }],
			[0.55, { chest: [29, 2, 0], head: [34, 0, 0] }],
		),
		props: () => BARE_FRIDGE.body,
		light: () => BARE_FRIDGE.light,
	},
} satisfies Record<string, Action>;
