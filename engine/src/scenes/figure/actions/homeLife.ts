import { lerp } from '../../../geometry';
import type { Action, Moment } from '../action';
import { track, wave } from '../curves';
import type { Light } from '../light';
import { type Arm, arm, keyed, layered, leg, pinned, planted, type Pose } from '../pose';
import { CANDLE, candleLight } from '../props/belongings';
import { ARMCHAIR, ARMCHAIR_ARM, cafeTable, floorLamp, lampshade, table } from '../props/furniture';
import { BOWL } from '../props/tableware';
import { BROOM, CONTROLLER, OPEN_BOOK, PAN, PENCIL, pottedPlant, sprinkle, steam, WATERING_CAN } from '../props/things';
import { bend, between, blob, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { cos, sin, steps } from '../space';
import { ahead, ALWAYS, AT_EASE, FIST, HOLDING, IN_PROFILE, SEATED, wristAt } from './poses';

const CRADLING: Partial<Arm> = { curl: 0.4, palm: [-1, 0.5, 0], fingers: [0, 0.5, 1] };
const INDOORS = { setting: 'indoors', seconds: 3.2, yaw: 90 } as const;

const panLift = track([0, 0], [0.18, -2], [0.34, 9], [0.56, 3], [0.72, -1]);
const toss = track([0, 0], [0.26, 0], [0.46, 1], [0.68, 0]);
const pageAngle = track([0, -20], [0.5, -20], [0.72, 48], [0.95, 48]);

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
const BEANBAG = blob([-46, 0], [-44, 0], [-52, 28], [-34, 66], [-16, 44], [22, 44], [32, 18], [26, 0], [28, 0]);
const SCREEN = [
	...table(76, 122, 52),
	line(1.6, [100, 52], [100, 70]),
	slab(90, 52, 110, 54),
	polygon([80, 72], [120, 66], [120, 116], [80, 108]),
];

const CANDLE_STAND = [...cafeTable(58, 84, 11), ...place(CANDLE, [58, 84], { scale: 1.3 })];

/** The product, if it gives light. Otherwise the room has its own lamp. */
function readingLight({ person: { light }, phase }: Moment): Light | undefined {
	if (light?.source === 'lamp') {
		return { shapes: [lampshade(-64)], color: light.color, centre: [-64, 144], halo: 38, reach: 95 };
	}
	return light?.source === 'candle' ? { ...candleLight([58, 98], phase), halo: 30, reach: 90 } : undefined;
}

export const HOME_LIFE = {
	read: {
		...INDOORS,
		phrase: 'reading in an armchair',
		calm: ALWAYS,
		waist: 48,
		motion: keyed(
			{
				...SEATED,
				root: [0, 49, 0],
				hips: [-22, 0, 0],
				leftArm: arm([-4, -15, 33], HOLDING),
				rightArm: arm([-4, -17, 34], HOLDING),
				leftLeg: planted(9, 46, 0, { knee: [0, 1, 1] }),
			},
			[0, { chest: [-6, 0, 0], head: [16, 0, 0], rightLeg: leg([-4, 34, 66], -6, { knee: [0, 1, 0.4] }) }],
			[0.5, { chest: [-5, 0, 0], head: [22, 0, 0], rightLeg: leg([-4, 37, 68], 8, { knee: [0, 1, 0.4] }) }],
		),
		props({ right, phase, person }) {
			const page = place([line(0.4, [0, 0], [0, 18])], [1, 0], { angle: pageAngle(phase) });
			return [
				...ARMCHAIR,
				...(person.light?.source === 'candle' ? CANDLE_STAND : []),
				...(person.light?.source === 'lamp' ? floorLamp(-64) : []),
				...place([...OPEN_BOOK, ...page], [right[0] + 1, right[1] + 2], { angle: 4 }),
			];
		},
		backdrop: () => ARMCHAIR_ARM,
		light: readingLight,
	},
	cook: {
		...INDOORS,
		phrase: 'tossing food in a pan',
		seconds: 1.6,
		room: 'kitchen',
		motion: phase => ({
			...AT_EASE,
			chest: [-panLift(phase - 0.04) * 0.3, 2, 0],
			head: [10 - 16 * toss(phase), 0, 0],
			rightArm: pinned([12, 115 + panLift(phase), 27 + 3 * wave(phase)], { curl: 0.9, roll: 0 }),
		}),
		props({ right, phase }) {
			const food = steps(0, 5, 5).map(i => {
				const height = toss(phase - i * 0.012) * (20 + 9 * sin(i * 140));
				return line(1.5 + (i % 2) * 0.5, [right[0] + 24 + i * 3.4 - height * 0.12, right[1] + 0.5 + height]);
			});
			return [...place(PAN, right, { angle: panLift(phase) * 1.3 }), ...food];
		},
		backdrop: ({ right, phase }) => place(steam(phase, 1), [right[0] + 32, 126]),
	},
	serve: {
		...IN_PROFILE,
		phrase: 'breathing in the steam of a home-made dish',
		motion: layered(
			keyed(
				AT_EASE,
				[0, { head: [14, 0, 0], chest: [3, 2, 0], rightArm: ahead(18, 122, CRADLING) }],
				[0.5, { head: [-14, 0, 0], chest: [-3, 2, 0], rightArm: ahead(22, 130, CRADLING) }],
			),
			(_, { rightArm }) => ({ leftArm: rightArm }),
		),
		props: ({ right }) => place(BOWL, [right[0] + 1, right[1] - 4], { scale: 1.25 }),
		backdrop: ({ right, phase }) => place(steam(phase, 1), [right[0] + 2, right[1] + 9], { scale: 0.85 }),
	},
	sweep: {
		...INDOORS,
		phrase: 'sweeping the floor',
		seconds: 1.4,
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
		waist: 50,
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
				...table(66, 106, 30),
				...place(pottedPlant(phase), [86, 30], { scale: 0.9 }),
				...place(pottedPlant(phase + 0.4), [50, 0], { scale: 0.65, mirrored: true }),
			];
		},
	},
	easel: {
		phrase: 'drawing at an easel',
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
			line(1.5, [78, 172], [108, 0]),
			line(1, [58, 56], [98, 56]),
			line(1.6, [52, 98], [90, 98]),
		],
		backdrop: () => [polygon([54, 100], [88, 100], [98, 166], [64, 172])],
	},
	game: {
		...INDOORS,
		phrase: 'leaning into a game with a controller',
		seconds: 2.4,
		yaw: 74,
		waist: 48,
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
			BEANBAG,
			...place(CONTROLLER, between(moment.left, [moment.right[0] + 14, moment.right[1] + 10], 0.5), {
				angle: 10 * wave(moment.phase, 5),
				scale: 1.2,
			}),
		],
		backdrop: () => SCREEN,
	},
	gameWin: {
		...INDOORS,
		phrase: 'cheering a win, controller held high',
		seconds: 1.2,
		yaw: 40,
		waist: 48,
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
			BEANBAG,
			...place(CONTROLLER, [moment.left[0] + 3, moment.left[1] + 5], { angle: -20, scale: 1.2 }),
		],
		backdrop: () => SCREEN,
	},
} satisfies Record<string, Action>;
