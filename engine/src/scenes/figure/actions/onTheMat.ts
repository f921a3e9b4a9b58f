import type { Action } from '../action';
import { wave } from '../curves';
import { toAndFro } from '../pose';
import { trueArc } from '../props/outlines';
import { asArticle, drawnHeight, line, type Shape, slab } from '../shapes';
import { cos, RADIANS, sin, steps } from '../space';
import type { Person } from '../types';
import { POSED } from './poses';
import { aimed, BACK, DOWN, footAt, handAt, trunk } from './sideOn';

/** On the floor, a skirt or anything tight looks like nothing at all. */
function inLooseClothes(person: Person): Person {
	return { ...person, out: { top: 'tee', bottom: 'joggers', shoes: 'bare' } };
}

const ON_THE_MAT = { ...POSED, seconds: 3.2, onFeet: true, waist: 0, dressed: inLooseClothes } as const;
const THICKNESS = 2.4;
const ROLL = 13;

/** The end of the mat that is still rolled, which turns as it goes along the floor. */
function roll(x: number): Shape[] {
	const turn = x / ROLL / RADIANS;
	const coil = steps(0, 1, 60).map(t => {
		const [radius, angle] = [(ROLL - 1.2) * (1 - 0.88 * t), -90 + t * (1180 - turn / 2)];
		return [x + radius * cos(angle), (ROLL + radius * sin(angle)) / drawnHeight(1)] as const;
	});
	return [line(1.25, ...coil), line(1.25, ...trueArc([x, ROLL / drawnHeight(1)], 1))];
}

export const ON_THE_FLOOR = {
	unrollMat: {
		...ON_THE_MAT,
		phrase: 'kneeling to unroll a mat',
		rest: [112, 0],
		motion: toAndFro(by => ({
			...trunk([by(-12, -2), by(42, 46)], by(44, 54), by(52, 62), by(22, 30)),
			leftArm: handAt([by(52, 68), 33], BACK, aimed(66, 0.2)),
			rightArm: handAt([by(44, 60), 31], BACK, aimed(60, 0.2)),
			leftLeg: footAt([-38, 12], -152, [1, -0.6]),
			rightLeg: footAt([-34, 12], -152, [1, -0.6]),
		})),
		props: ({ left }) => asArticle('mat', [slab(-60, 0, left[0], THICKNESS), ...roll(left[0])]),
	},
	lieOnMat: {
		...ON_THE_MAT,
		seconds: 4,
		wind: 0,
		phrase: 'lying on a mat, knees up, breathing slowly',
		rest: [90, 0],
		motion: toAndFro((by, phase) => ({
			...trunk([0, 15], -90, by(-86, -90), by(-82, -90)),
			leftArm: { ...handAt([-16, by(27, 30)], DOWN, aimed(90, 0.1)), elbow: [1, -0.4, -0.2] },
			rightArm: handAt([-4, 7], DOWN, aimed(92, 0.3, 1)),
			leftLeg: footAt([44, 11.4], 0, [0, 1]),
			rightLeg: footAt([56 + 4 * wave(phase), 11.4], 0, [0, 1]),
		})),
		props: () => [
			...asArticle('mat', [slab(-84, 0, 76, THICKNESS), line(3.6, [-84, 3.4])]),
			slab(-78, 2, -56, 12, 4.5),
		],
	},
} satisfies Record<string, Action>;
