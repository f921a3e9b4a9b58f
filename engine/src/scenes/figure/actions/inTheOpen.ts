import type { Action } from '../action';
import { wave } from '../curves';
import { planted, toAndFro } from '../pose';
import { STANDING_PACK } from '../props/luggage';
import { BOULDER, campfireLight, FIRE_PIT, LOUNGER, parasol, seedling, TROWEL, tuft } from '../props/outdoors';
import { sideTable } from '../props/sofas';
import { inLineWithHand } from '../props/worn';
import { arc, blob, faint, line, place, polygon, slab } from '../shapes';
import { POSED } from './poses';
import { aimed, atNape, BACK, DOWN, footAt, handAt, trunk } from './sideOn';

const OUTDOORS = { ...POSED, seconds: 3.2, setting: 'outdoors' } as const;
const FIRE_AT = 84;

export const IN_THE_OPEN = {
	sunLounger: {
		...OUTDOORS,
		phrase: 'stretched out on a lounger under a parasol',
		waist: 32,
		rest: [-78, 36],
		motion: toAndFro((by, phase) => ({
			...trunk([0, 43], -52, by(-38, -41), by(-18, -30), 20),
			leftArm: atNape(5, [-0.2, 1]),
			rightArm: handAt([22, 66], DOWN, aimed(110)),
			leftLeg: footAt([82, 42], 34 + 10 * wave(phase, 2), [0, 1]),
			rightLeg: footAt([52, 43], -6, [0, 1]),
		})),
		props: ({ phase }) => [
			...LOUNGER,
			...sideTable(-76, 36),
			...place(parasol(phase), [66, 0], { angle: 16, scale: 0.92 }),
			slab(54, 0, 78, 5, 2),
		],
	},
	restOnRock: {
		...OUTDOORS,
		phrase: 'resting on a rock with the backpack off, looking out',
		wind: 0.5,
		waist: 42,
		rest: [-44, 44],
		motion: toAndFro(by => ({
			...trunk([0, 54], 0, by(14, 8), by(-4, -16), 24),
			leftArm: handAt([2, 66], BACK, aimed(70, 0.4)),
			rightArm: handAt([46, 82], DOWN, aimed(by(56, 70))),
			leftLeg: footAt([52, 27], -6),
			rightLeg: footAt([30, 26]),
		})),
		props: ({ phase }) => [
			...faint(...BOULDER.stone),
			...place(STANDING_PACK, [94, 0], { mirrored: true, angle: -4, scale: 1.1 }),
			...tuft(-68, 16, phase),
		],
		cutOut: () => BOULDER.cracks,
	},
	campfire: {
		...OUTDOORS,
		phrase: 'warming both hands at a campfire, with the tent behind',
		onFeet: true,
		calm: undefined,
		waist: 0,
		rest: [-29, 36],
		motion: toAndFro(by => ({
			...trunk([0, 44], 2, by(12, 18), by(2, 10)),
			leftArm: handAt([by(50, 55), 84], DOWN, aimed(140, 0.12)),
			rightArm: handAt([by(56, 52), 74], DOWN, aimed(130, 0.12)),
			leftLeg: planted(9, 31, 0, { knee: [0, 1, 0.5] }),
			rightLeg: planted(9, 24, 0, { knee: [0, 1, 0.5] }),
		})),
		props: () => [slab(-44, 0, 14, 36, 8), ...place(FIRE_PIT, [FIRE_AT, 0])],
		cutOut: () => [line(0.5, ...arc([-27, 18], 11)), line(0.5, ...arc([-27, 18], 5))],
		light: ({ phase }) => campfireLight(FIRE_AT, phase),
	},
	plantSeedling: {
		...OUTDOORS,
		phrase: 'kneeling with a trowel to plant a seedling',
		onFeet: true,
		seconds: 2.4,
		waist: 0,
		motion: toAndFro(by => ({
			...trunk([-8, 42], 26, by(38, 46), by(30, 40)),
			leftArm: handAt([by(62, 66), by(54, 42)], DOWN, aimed(92, 0.3, 1)),
			rightArm: handAt([by(36, 34), by(30, 36)], BACK, aimed(36, 0.9)),
			leftLeg: footAt([-32, 16], -82, [1, -0.6]),
			rightLeg: footAt([-28, 16], -82, [1, -0.6]),
		})),
		props: moment => [
			...inLineWithHand(moment, 'right', TROWEL),
			...place(
				[polygon([-3.4, 0], [3.4, 0], [4.6, 8], [-4.6, 8]), ...place(seedling(3 * wave(moment.phase)), [0, 7])],
				moment.left,
			),
			blob([30, -2], [46, 9], [66, 3], [84, 9], [104, 8], [116, -2]),
			...[82, 104].flatMap(x => place(seedling(3 * wave(moment.phase, 1, x / 60)), [x, 5], { scale: x / 90 })),
		],
	},
} satisfies Record<string, Action>;
