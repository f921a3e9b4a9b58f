import type { Action } from '../action';
import { track } from '../curves';
import { arm, keyed } from '../pose';
import { drinkOf } from '../props/packs';
import { GLASS, MUG, steam } from '../props/things';
import { onHead } from '../props/worn';
import { place, type Shape, type Spot } from '../shapes';
import { cos, sin } from '../space';
import { COLD_DRINKS } from './coldDrinks';
import { ahead, AT_EASE, GRIP, IN_PROFILE } from './poses';
import { savouring } from './sideOn';

interface Sip {
	/** With the place that meets the lips at the origin. */
	vessel: Shape[];
	/** Where the hand closes on it. */
	grip: Spot;
	/** Degrees that the vessel tips against the head, and that the head tips back. */
	tip: number;
	lean: number;
}

const MOUTH: Spot = [9.8, -5];
/** Most of the loop is spent at the lips, so that any moment of it reads as a sip. */
const nearness = track([0.04, 1], [0.56, 1], [0.8, 0]);
const draining = track([0, 0.86], [0.5, 1]);
const HELD_MUG = place(MUG, [4.4, -11], { scale: 1.1 });

function lipAt(phase: number): Spot {
	const away = 1 - nearness(phase);
	return [MOUTH[0] + away * 15, MOUTH[1] - away * 5];
}

function sipping({
	vessel,
	grip: [x, y],
	tip,
	lean,
}: Sip): Pick<Action, 'seconds' | 'yaw' | 'calm' | 'swallows' | 'motion' | 'props'> {
	const tipped = (phase: number) => tip * draining(phase) * (0.15 + 0.85 * nearness(phase));
	return {
		...IN_PROFILE,
		calm: [0.06, 0.54],
		swallows: true,
		motion(phase) {
			const [[lipX, lipY], angle] = [lipAt(phase), tipped(phase)];
			const back = lean * draining(phase) * nearness(phase + 0.02);
			const [handX, handY] = [lipX + x * cos(angle) - y * sin(angle), lipY + x * sin(angle) + y * cos(angle)];
			return {
				...AT_EASE,
				chest: [-back * 0.2, 2, 0],
				head: [-back, 0, 0],
				rightArm: arm([5, handY - 8, handX + 0.5], { from: 'head', elbow: [0.3, -1, 0.3], ...GRIP }),
			};
		},
		props: moment => onHead(moment, place(vessel, lipAt(moment.phase), { angle: tipped(moment.phase) })),
	};
}

export const DRINKS = {
	...COLD_DRINKS,
	sipMug: {
		phrase: 'sipping from a steaming mug',
		...sipping({ vessel: HELD_MUG, grip: [10.5, -8], tip: 30, lean: 8 }),
		backdrop({ phase, head }) {
			return place(steam(phase, 2), [head[0] + lipAt(phase)[0] + 9, head[1] + lipAt(phase)[1] + 5], { scale: 0.55 });
		},
	},
	mug: {
		...IN_PROFILE,
		phrase: 'pausing with a steaming mug',
		jaw: 3,
		seconds: 3.2,
		motion: savouring(GRIP, 23, -7),
		props: ({ right }) => place(MUG, [right[0] + 5, right[1] - 3], { mirrored: true, scale: 1.15 }),
		backdrop: ({ right, phase }) => place(steam(phase, 2), [right[0] + 5, right[1] + 10], { scale: 0.65 }),
	},
	raiseGlass: {
		...IN_PROFILE,
		phrase: 'raising a toast',
		jaw: 5,
		motion: keyed(
			AT_EASE,
			[0, { head: [-9, 0, 0], rightArm: ahead(52, 140) }],
			[0.35, { head: [-16, 0, 0], chest: [-6, 2, 0], rightArm: ahead(96, 140) }],
			[0.7, { head: [-22, 0, 0], chest: [-9, 2, 0], rightArm: ahead(102, 146) }],
		),
		props: ({ person, right }) => place(drinkOf(person, GLASS), [right[0] + 2, right[1] + 2], { angle: -4 }),
	},
} satisfies Record<string, Action>;
