import type { Action } from '../action';
import { track, wave } from '../curves';
import { screenLight } from '../light';
import { planted, toAndFro } from '../pose';
import { diningTable, TABLE_TOP } from '../props/dining';
import { drawers, legsUnder } from '../props/joinery';
import { foldedStack } from '../props/garments';
import { books, burstingCupboard, heldShirt, storageBox, WICKER_BASKET } from '../props/storage';
import { PHONE, pottedPlant } from '../props/things';
import { blob, confined, line, place, slab, type Spot } from '../shapes';
import { AT_HOME, STUCK_AT_HOME } from './homeBodies';
import { AT_EASE, CUPPED, GRIP, PINCH, wristAt } from './poses';

const PUSHING = { palm: [0, 0, 1], fingers: [0, 1, 0.15], curl: 0.05, spread: 0.6 } as const;
const shove = (phase: number) => 0.5 + 0.5 * wave(phase, 2);

const CHEST_TOP = 96;
const drawerOut = track([0, 32], [0.5, 32], [0.72, 15], [0.8, 15]);
/** A corner of it always shows, so that any frame tells what is being put away. */
const phoneUp = track([0, 38], [0.42, 13], [0.72, 9], [0.82, 9]);
const phoneAt = (phase: number): Spot => [68 - drawerOut(phase), 75 + phoneUp(phase)];
const ABOVE_THE_DRAWER = { left: 0, right: 200, bottom: 90, top: 200 };
const phone = (phase: number) => place(PHONE, phoneAt(phase), { angle: -14 });

const SHELVING = [
	...[44, 88].map(x => line(1.6, [x, 1], [x, 128])),
	...[10, 50, 90, 130].map(y => slab(42, y - 2.6, 90, y)),
	...place(storageBox(32, 25), [66, 10]),
	...place(foldedStack(4), [66, 50]),
	...place(books(6), [49, 90]),
];

export const TIDYING = {
	stuffCupboard: {
		...STUCK_AT_HOME,
		phrase: 'leaning on the door of a bulging cupboard',
		seconds: 2.4,
		calm: undefined,
		motion(phase) {
			const push = shove(phase);
			return {
				root: [0, 90, 4 * push - 14],
				hips: [22, 0, 0],
				chest: [26 + 5 * push, 0, 0],
				head: [20 + 10 * push, 0, 0],
				leftArm: wristAt(47 + 4 * push, 140, PUSHING),
				rightArm: wristAt(44 + 4 * push, 112, PUSHING),
				leftLeg: planted(10, -50, -32),
				rightLeg: planted(10, 2),
			};
		},
		props: ({ phase }) => burstingCupboard(76, 21 - 5 * shove(phase), phase),
	},
	phoneAway: {
		...AT_HOME,
		phrase: 'laying the phone in a drawer and shutting it',
		seconds: 4,
		waist: 82,
		rest: [82, CHEST_TOP],
		motion(phase) {
			const [x, y] = phoneAt(phase);
			const low = 1 - phoneUp(phase) / 38;
			return {
				...AT_EASE,
				root: [0, 95, -6],
				leftLeg: planted(9, -30, -26),
				rightLeg: planted(9, -4),
				hips: [3 + 4 * low, 0, 0],
				chest: [6 + 12 * low, 2, 0],
				head: [14 + 12 * low, 0, 0],
				rightArm: wristAt(x - 10 - (32 - drawerOut(phase)) * 0.3, Math.max(y, 88) + 4, {
					...GRIP,
					elbow: [0.3, -1, -0.6],
				}),
			};
		},
		props({ phase }) {
			const front = 60 - drawerOut(phase);
			return [
				...drawers(60, 16, 104, CHEST_TOP, 4),
				...legsUnder(60, 104, 17),
				slab(front, 78, 62, 90),
				slab(front - 2, 76, front + 0.4, 93),
				line(1.6, [front - 4, 85]),
				...confined(phone(phase), ABOVE_THE_DRAWER),
			];
		},
		light({ phase }) {
			const light = screenLight(phone(phase));
			return (
				light && {
					...light,
					shapes: confined(light.shapes, ABOVE_THE_DRAWER),
				}
			);
		},
	},
	reachShelf: {
		...AT_HOME,
		phrase: 'sliding a box into its place on neat shelves',
		waist: 80,
		motion: toAndFro(by => ({
			...AT_EASE,
			root: [0, 98, by(-12, -7)],
			chest: [by(-5, 2), 2, 0],
			head: [by(-4, 6), 0, 0],
			leftArm: wristAt(by(22, 31), 123, { ...CUPPED, fingers: [0, 0.4, 1] }),
			rightArm: wristAt(by(19, 31), 134, { ...PUSHING, fingers: [0, 1, 0.5] }),
			leftLeg: planted(9, -34, by(-24, -46)),
			rightLeg: planted(9, -6),
		})),
		props: ({ right, phase }) => [
			...SHELVING,
			...place(storageBox(26, 22), [right[0] + 12, 130]),
			...place(pottedPlant(phase), [80, 130], { scale: 0.36 }),
		],
	},
	foldLaundry: {
		...AT_HOME,
		phrase: 'folding laundry onto neat stacks',
		waist: 72,
		motion: toAndFro(by => ({
			...AT_EASE,
			hips: [3, 0, 0],
			chest: [by(3, 9), 2, 0],
			head: [by(4, 16), 0, 0],
			leftArm: wristAt(by(51, 53), by(149, 139), { ...PINCH, flex: 50 }),
			rightArm: wristAt(by(26, 32), by(139, 130), { ...PINCH, flex: 60 }),
		})),
		props: ({ left, right, phase }) => [
			...heldShirt(right, left, 5 * wave(phase, 1, 0.4)),
			...diningTable(34, 118),
			...place(foldedStack(3), [70, TABLE_TOP]),
			...place(foldedStack(6), [95, TABLE_TOP]),
			...place([...WICKER_BASKET, blob([-22, 28], [-14, 44], [-2, 36], [8, 46], [22, 28])], [76, 0]),
		],
	},
} satisfies Record<string, Action>;
