import type { Action } from '../action';
import { wave } from '../curves';
import { arm, keyed, type Motion, planted, type Pose } from '../pose';
import { DINING_CHAIR, SUPPER, TABLE_TOP } from '../props/dining';
import { BAR_STOOL, cafeTable } from '../props/furniture';
import { place } from '../shapes';
import { ahead, ALWAYS, AT_EASE, HOLDING, IN_PROFILE, OPEN, PALM_DOWN, PERCHED, SEATED, wristAt } from './poses';
import { drinkIn, visitors } from './visitors';

function toasting(up: number, ahead: number, dip = 24): Motion {
	const glass = (lift: number, reach: number) =>
		arm([-3, up + lift, ahead + reach], { ...HOLDING, curl: 0.62, elbow: [0.3, -1, 0] });
	return keyed(
		AT_EASE,
		[0, { rightArm: glass(-dip, -dip * 0.45), chest: [0, 2, 0], head: [3, 0, 0] }],
		[0.26, { rightArm: glass(2, -3), hips: [5, 0, 0], chest: [12, 2, 8], head: [-9, 0, 0] }],
		[0.5, { rightArm: glass(17, -5), hips: [-2, 0, 0], chest: [-9, 2, 6], head: [-28, 0, 0] }],
		[0.72, { rightArm: glass(10, -7), chest: [-6, 2, 4], head: [-16, 0, 0] }],
	);
}

const [ACROSS, FROM_BEHIND] = [toasting(12, 39), toasting(26, 30, 5)];

const AT_TABLE: Pose = {
	...SEATED,
	leftArm: wristAt(24, 66, PALM_DOWN),
	leftLeg: planted(11, 36, 0, { knee: [0.1, 1, 0.6] }),
};
const CLINKING = keyed(
	AT_TABLE,
	[0, { chest: [2, 0, 0], head: [0, 0, 0], rightArm: wristAt(31, 100) }],
	[0.3, { chest: [16, 0, 0], head: [2, 0, 0], rightArm: wristAt(47, 114) }],
	[0.65, { chest: [-3, 0, 0], head: [-20, 0, 0], rightArm: wristAt(35, 110) }],
);

const LAUGHING = keyed(
	PERCHED,
	[0, { chest: [12, 0, 0], head: [8, 0, 0], rightArm: ahead(26, 116) }],
	[0.35, { chest: [-10, 0, 0], head: [-28, 0, 0], rightArm: ahead(40, 130) }],
	[0.65, { chest: [-5, 0, 0], head: [-16, 0, 0], rightArm: ahead(36, 122) }],
);
const TELLING: Motion = phase => ({
	...AT_EASE,
	chest: [3 + 4 * wave(phase), 2, 0],
	head: [2 + 6 * wave(phase, 2), 0, 0],
	leftArm: ahead(30 + 8 * wave(phase, 2), 140 + 14 * wave(phase, 2, 0.1), OPEN),
	rightArm: ahead(8, 84),
});

/** Evenings with friends. Nobody drinks in them, as the product may be alcohol. */
export const GATHERINGS = {
	toast: {
		phrase: 'raising a glass with friends',
		company: true,
		jaw: 6,
		seconds: 3.2,
		yaw: 78,
		calm: ALWAYS,
		motion: toasting(8, 40),
		props: moment => [
			...drinkIn(moment),
			...visitors(
				moment,
				{ motion: ACROSS, x: 106, mirrored: true, yaw: 78, holds: drinkIn },
				{ motion: FROM_BEHIND, x: -76, yaw: 78, holds: drinkIn },
			),
		],
	},
	tableForTwo: {
		...IN_PROFILE,
		phrase: 'touching glasses with a friend across a small table',
		company: true,
		waist: 71,
		rest: [60, TABLE_TOP],
		motion: CLINKING,
		props: moment => [
			...drinkIn(moment),
			...DINING_CHAIR,
			...cafeTable(60, TABLE_TOP, 34),
			...[35, 85].flatMap(x => place(SUPPER, [x, TABLE_TOP], { scale: 0.7 })),
			...visitors(moment, {
				motion: CLINKING,
				x: 120,
				mirrored: true,
				holds: actor => [...drinkIn(actor), ...DINING_CHAIR],
			}),
		],
	},
	goodStory: {
		...IN_PROFILE,
		phrase: 'perched on a stool with a glass, laughing at a friend’s story',
		company: true,
		jaw: 9,
		motion: LAUGHING,
		props: moment => [
			...drinkIn(moment),
			...BAR_STOOL,
			...visitors(moment, { motion: TELLING, x: 104, mirrored: true, holds: drinkIn }),
		],
	},
} satisfies Record<string, Action>;
