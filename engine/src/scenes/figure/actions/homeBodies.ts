// Poses and clothes that the actions about the house share.
import type { Moment } from '../action';
import { track, wave } from '../curves';
import { arm, type Arm, keyed, layered, leg, type Leg, type Motion, planted, type Pose } from '../pose';
import { OPEN_BOOK, PHONE } from '../props/things';
import { line, place, type Shape } from '../shapes';
import { add } from '../space';
import type { Person } from '../types';
import { ALWAYS, HOLDING, SEATED } from './poses';

/** Nobody keeps a coat on about the house, unless it is the product. */
function coatOff(person: Person): Person {
	const { out, article } = person;
	// With nothing over them, leggings look like bare legs.
	const bottom = out.bottom === 'leggings' && article !== 'bottom' ? 'trousers' : out.bottom;
	return out.top === 'coat' && article !== 'top' ? { ...person, out: { ...out, top: 'jumper', bottom } } : person;
}

/** For feet on the furniture. */
export function shoesOff(dressed: Person): Person {
	const person = coatOff(dressed);
	return {
		...person,
		home: { ...person.home, shoes: 'bare' },
		out: person.article === 'shoes' ? person.out : { ...person.out, shoes: 'bare' },
	};
}

/** The day's clothes are off, so a product that is worn is not shown. */
export function inPyjamas(person: Person): Person {
	const night = { top: 'tee', bottom: 'joggers', shoes: 'bare' } as const;
	return { ...person, home: night, out: night, article: person.article === 'book' ? 'book' : undefined };
}

export const AT_HOME = { setting: 'indoors', seconds: 3.2, yaw: 90, calm: ALWAYS, dressed: coatOff } as const;
export const STUCK_AT_HOME = { ...AT_HOME, today: true, dressed: undefined } as const;

/** A seated person's foot on the floor. */
export function footDown(ahead: number, pitch = 0): Leg {
	return planted(11, ahead, pitch, { knee: [0.1, 1, 0.8] });
}

/** A foot off the floor, with the knee up. */
export function footUp(ahead: number, up: number, pitch = 0): Leg {
	return leg([9, up, ahead], pitch, { knee: [0, 1, 0.1] });
}

/** Stretched out along a sofa or a bed, propped up at the left. */
export const RECLINING: Pose = {
	...SEATED,
	root: [0, 50, 0],
	hips: [-44, 0, 0],
	chest: [-14, 0, 0],
	head: [14, 0, 0],
	leftLeg: footUp(57, 50, -8),
	rightLeg: footUp(79, 49, 48),
};

export const AT_THE_NAPE: Arm = arm([4, -2, -13], {
	from: 'head',
	elbow: [0.2, 0.1, -1],
	palm: [0, -0.3, 1],
	fingers: [0, 0.5, 1],
});

export function phoneIn({ right }: Moment, angle: number): Shape[] {
	return place(PHONE, [right[0] + 1, right[1] + 1], { angle });
}

const pageAngle = track([0, -20], [0.5, -20], [0.72, 48], [0.95, 48]);

/** A page is turned once in a loop. */
export function bookIn({ right, phase }: Moment): Shape[] {
	const page = place([line(0.4, [0, 0], [0, 18])], [1, 0], { angle: pageAngle(phase) });
	return place([...OPEN_BOOK, ...page], [right[0] + 1, right[1] + 2], { angle: 4 });
}

const flick = track([0, 0], [0.3, 0], [0.55, 1], [0.7, 0.9]);

/** One hand holds a phone while a finger of the other keeps flicking up it. */
export function scrolling(pose: Pose, up: number, reach: number): Motion {
	const sinking = keyed(pose, [0, {}], [0.55, { head: add(pose.head, [6, 0, 0]), chest: add(pose.chest, [2, 0, 0]) }]);
	return layered(sinking, phase => ({
		rightArm: arm([-9, up + wave(phase), reach], { ...HOLDING, elbow: [0.2, -1, -0.2] }),
		leftArm: arm([-9, up + 4 + flick(phase * 3) * 4, reach - 8], {
			curl: 0.5,
			spread: 0,
			flex: 8 - flick(phase * 3) * 20,
			elbow: [0.3, -1, -0.4],
			palm: [-1, 0, 0.4],
			fingers: [0, 0.8, 1],
		}),
	}));
}
