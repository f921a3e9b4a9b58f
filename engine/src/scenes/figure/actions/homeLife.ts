import type { Action, Moment } from '../action';
import { track, wave } from '../curves';
import { FLAME_COLOUR, type Light } from '../light';
import { arm, type Arm, keyed, layered, pinned, planted, type Pose } from '../pose';
import { COUNTER_TOP, HOB, RANGE } from '../props/dining';
import { drawers, legsUnder } from '../props/joinery';
import { coffeeTable } from '../props/sofas';
import { BOWL, HEAPED_BOWL } from '../props/tableware';
import { BROOM, CONTROLLER, PAN, PENCIL, pottedPlant, sprinkle, steam, WATERING_CAN } from '../props/things';
import { beads, between, blob, faint, line, place, polygon, slab, type Spot } from '../shapes';
import { cos, sin, steps } from '../space';
import { ALWAYS, AT_EASE, FIST, IN_PROFILE, SEATED } from './poses';
import { savouring } from './sideOn';

const CRADLING: Partial<Arm> = { curl: 0.4, palm: [-1, 0.5, 0], fingers: [0, 0.5, 1] };
const INDOORS = { setting: 'indoors', seconds: 3.2, yaw: 90 } as const;

const COLD_DISH = [...HEAPED_BOWL, beads([5, 9, 0.5], [13, 19, 0.9])];

const panLift = track([0, 0], [0.18, -2], [0.34, 9], [0.56, 3], [0.72, -1]);
const toss = track([0, 0], [0.26, 0], [0.46, 1], [0.68, 0]);

function burner({ phase }: Moment): Light {
	const flames = steps(-8, 8, 4).map((x, i) =>
		beads([HOB + x, COUNTER_TOP + 2.4, 1.5], [HOB + x * 1.2, COUNTER_TOP + 8 + 1.5 * wave(phase, 4, i * 0.37), 0.2]),
	);
	return { shapes: flames, color: FLAME_COLOUR, centre: [HOB, COUNTER_TOP + 6], halo: 16, reach: 30 };
}

const sweepAt = track([0, 96], [0.42, 56], [0.55, 58]);
function broomAt(phase: number): { foot: Spot; angle: number; grip(along: number): Spot } {
	const x = sweepAt(phase);
	const angle = 19 + (x - 56) * 0.45;
	const foot: Spot = [x, 3.5 + 2 * (1 - wave(phase))];
	return { foot, angle, grip: along => [x - sin(angle) * along, foot[1] + cos(angle) * along] };
}

const GAMING: Pose = {
	...SEATED,
	root: [0, 49, 0],
	hips: [8, 0, 0],
	leftLeg: planted(15, 46, 0, { knee: [0.2, 1, 1] }),
	rightLeg: planted(15, 40, -14, { knee: [0.2, 1, 1] }),
};
// prettier-ignore
const BEANBAG = blob([-42, 0], [-40, 0], [-50, 26], [-40, 72], [-24, 70], [-14, 42], [20, 44], [30, 18], [22, 0], [24, 0]);
const CONSOLE_TOP = 46;
const TELEVISION = [
	...drawers(68, 16, 142, CONSOLE_TOP, 2),
	...legsUnder(68, 142, 17),
	line(1.6, [90, CONSOLE_TOP], [90, 84]),
	slab(80, CONSOLE_TOP, 100, CONSOLE_TOP + 2),
	polygon([72, 82], [118, 78], [118, 126], [72, 118]),
];

/** The screen flickers, and lights the player's face. */
function screenGlow({ phase }: Moment): Light {
	const hills = steps(116, 74, 14).map((x): Spot => [
		x,
		89 + 5 * wave(x / 42, 1, -2 * phase) + 2 * wave(x / 42, 2, -4 * phase),
	]);
	return {
		shapes: [polygon([74, 116.4], [116, 123.6], ...hills)],
		color: '#6f8cff',
		centre: [74, 104],
		halo: 20 + 2 * wave(phase, 3),
		reach: 104,
	};
}

export const HOME_LIFE = {
	cook: {
		...INDOORS,
		phrase: 'tossing food in a pan',
		seconds: 1.6,
		calm: [0.68, 1],
		room: 'kitchen',
		waist: 86,
		rest: [103, COUNTER_TOP],
		motion: phase => ({
			...AT_EASE,
			root: [0, 95, -8],
			leftLeg: planted(9, -32, -26),
			rightLeg: planted(9, -6),
			chest: [4 - panLift(phase - 0.04) * 0.3, 2, 0],
			head: [10 - 16 * toss(phase), 0, 0],
			rightArm: pinned([12, 106 + panLift(phase), 17 + 3 * wave(phase)], { curl: 0.9, roll: 0 }),
		}),
		props({ right, phase }) {
			const food = steps(0, 5, 5).map(i => {
				const height = toss(phase - i * 0.012) * (20 + 9 * sin(i * 140));
				return line(1.5 + (i % 2) * 0.5, [right[0] + 24 + i * 3.4 - height * 0.12, right[1] + 0.5 + height]);
			});
			return [...RANGE, ...place(PAN, right, { angle: panLift(phase) * 1.3 }), ...food];
		},
		backdrop: ({ right, phase }) => place(steam(phase, 1), [right[0] + 32, 116]),
		light: burner,
	},
	serve: {
		...IN_PROFILE,
		phrase: 'bringing out a dish, and savouring it',
		seconds: 3.2,
		motion: layered(savouring(CRADLING, 22, -11), (_, { rightArm }) => ({ leftArm: rightArm })),
		props: ({ right, person }) =>
			place(person.servesCold ? COLD_DISH : BOWL, [right[0] + 1, right[1] - 4], { scale: 1.25 }),
		backdrop: ({ right, phase, person }) =>
			person.servesCold ? [] : place(steam(phase, 1), [right[0] + 6, right[1] + 9], { scale: 0.7 }),
	},
	sweep: {
		...INDOORS,
		phrase: 'sweeping the floor',
		seconds: 1.4,
		onFeet: true,
		waist: 70,
		motion(phase) {
			const { grip } = broomAt(phase);
			const hand = (along: number) => pinned([2, grip(along)[1] + 3, grip(along)[0] - 6], { curl: 0.9, roll: 0 });
			const reach = (sweepAt(phase + 0.03) - 56) / 40;
			return {
				root: [0, 91, reach * 4 - 12],
				hips: [9 + reach * 3, 0, 0],
				chest: [14 + reach * 9, 0, 10 * reach],
				head: [26, 0, 0],
				leftArm: hand(120),
				rightArm: hand(90),
				leftLeg: planted(11, 6),
				rightLeg: planted(11, -34, -14 * reach),
			};
		},
		props: ({ phase }) => place(BROOM, broomAt(phase).foot, { angle: broomAt(phase).angle }),
	},
	waterPlants: {
		phrase: 'watering plants from a can',
		seconds: 2.4,
		yaw: 90,
		onFeet: true,
		waist: 24,
		rest: [129, 30],
		motion: keyed(
			AT_EASE,
			[0, { chest: [8, 2, 8], head: [22, 0, 0], rightArm: pinned([10, 131, 38], { curl: 0.9, roll: 60 }) }],
			[
				0.5,
				{
					chest: [12, 2, 10],
					hips: [4, -4, 0],
					head: [26, 0, 0],
					rightArm: pinned([10, 134, 44], { curl: 0.9, roll: 60 }),
				},
			],
		),
		props({ right, phase }) {
			const angle = -24 + 4 * wave(phase, 1, 0.75);
			const spout: Spot = [right[0] + 29 * cos(angle) + 7 * sin(angle), right[1] + 29 * sin(angle) - 7 * cos(angle)];
			return [
				...place(WATERING_CAN, right, { angle, scale: 0.82 }),
				...place(sprinkle(phase, 4, 34), spout),
				...coffeeTable(68, 145, 30),
				...place(pottedPlant(phase), [86, 30], { scale: 0.9 }),
				...place(pottedPlant(phase + 0.4), [50, 0], { scale: 0.65, mirrored: true }),
			];
		},
	},
	easel: {
		phrase: 'drawing at an easel',
		waist: 88,
		seconds: 3.2,
		yaw: 90,
		motion: layered(
			keyed(
				AT_EASE,
				[0, { chest: [3, 2, 10], head: [4, 0, 0] }],
				[0.55, { chest: [-2, 2, 6], head: [-2, 6, 0], root: [3, 95, -2] }],
			),
			phase => {
				const up = 134 + 8 * wave(phase, 3) + 6 * wave(phase);
				return { rightArm: pinned([10, up, 38 + (up - 134) * 0.16], { curl: 0.55, elbow: [0.3, -1, 0] }) };
			},
		),
		props: ({ right }) => [
			...place(PENCIL, right, { angle: -78 }),
			line(1.5, [48, 0], [80, 186]),
			line(1.5, [78, 172], [98, 0]),
			line(1, [58, 56], [91, 56]),
			line(1.6, [52, 98], [90, 98]),
			polygon([54, 100], [88, 100], [98, 166], [64, 172]),
		],
	},
	game: {
		...INDOORS,
		phrase: 'leaning into a game with a controller',
		seconds: 2.4,
		yaw: 74,
		calm: ALWAYS,
		waist: 36,
		rest: [127, CONSOLE_TOP],
		motion: layered(
			keyed(
				GAMING,
				[0, { chest: [14, -7, 0], head: [0, -7, 0] }],
				[0.3, { chest: [32, 2, 0], head: [4, 0, 0] }],
				[0.6, { chest: [22, 9, 0], head: [-2, 9, 0] }],
			),
			phase => {
				const hand = (side: number) =>
					pinned([8, 82 + 3 * wave(phase, 2) + side * 1.5 * wave(phase, 5), 42 + 2 * wave(phase)], {
						curl: 0.7,
						roll: 0,
					});
				return { leftArm: hand(1), rightArm: hand(-1) };
			},
		),
		props: moment => [
			...faint(BEANBAG),
			...TELEVISION,
			...place(CONTROLLER, between(moment.left, [moment.right[0] + 14, moment.right[1] + 10], 0.5), {
				angle: 10 * wave(moment.phase, 5),
				scale: 1.2,
			}),
		],
		light: screenGlow,
	},
	gameWin: {
		...INDOORS,
		phrase: 'cheering a win, controller held high',
		seconds: 1.2,
		yaw: 40,
		waist: 36,
		rest: [127, CONSOLE_TOP],
		motion: keyed(
			{ ...GAMING, hips: [-4, 0, 0] },
			[
				0,
				{
					chest: [-9, 0, 0],
					head: [-20, 0, 38],
					leftArm: arm([20, 45, 12], { curl: 0.7, elbow: [1, -0.5, 0] }),
					rightArm: arm([32, 38, -4], { ...FIST, elbow: [1, -0.5, 0] }),
				},
			],
			[
				0.5,
				{
					chest: [0, 0, 0],
					head: [-8, 0, 38],
					leftArm: arm([20, 34, 14], { curl: 0.7, elbow: [1, -0.7, 0] }),
					rightArm: arm([32, 18, -2], { ...FIST, elbow: [1, -1, 0] }),
				},
			],
		),
		props: moment => [
			...faint(BEANBAG),
			...TELEVISION,
			...place(CONTROLLER, [moment.left[0] + 3, moment.left[1] + 5], { angle: -20, scale: 1.2 }),
		],
		light: screenGlow,
	},
} satisfies Record<string, Action>;
