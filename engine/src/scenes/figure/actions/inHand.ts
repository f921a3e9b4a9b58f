import type { Action } from '../action';
import { wave } from '../curves';
import { type Arm, arm, keyed, layered } from '../pose';
import { BINOCULARS, bouquet, CAR_KEYS, JEWEL_BOX } from '../props/belongings';
import { CONTROLLER, DUMBBELL, OPEN_BOOK, PENCIL, PHONE, pottedPlant } from '../props/things';
import { backpack, glint, headphones, onHead } from '../props/worn';
import { arc, asArticle, line, place, polygon, slab } from '../shapes';
import { sin } from '../space';
import { ahead, APART, AT_EASE, CUPPED, GRIP, IN_PROFILE, PINCH, wristAt } from './poses';
import { savouring } from './sideOn';

/** Lifts something from chest height to look at it. `raise` is in degrees of the upper arm. */
function regarding(hand: Partial<Arm>, raise = 0) {
	return keyed(
		AT_EASE,
		[
			0,
			{
				head: [22 - raise * 0.8, 0, 0],
				chest: [3 - raise * 0.2, 2, 0],
				rightArm: ahead(22 + raise, 128 + raise * 0.6, hand),
			},
		],
		[
			0.5,
			{
				head: [12 - raise * 0.8, 0, 0],
				chest: [-raise * 0.2, 2, 0],
				rightArm: ahead(30 + raise, 138 + raise * 0.6, hand),
			},
		],
	);
}

const MAP = [-8, 0, 8].map((x, i) => {
	const [from, to] = i % 2 ? [3, 0] : [0, 3];
	return polygon([x, from], [x + 7.4, to], [x + 7.4, to + 20], [x, from + 20]);
});
const RECORD = {
	disc: [line(12.5, [3, 12])],
	grooves: [line(3.4, [3, 12]), ...[7, 9.6].map(radius => line(0.25, ...arc([3, 12], radius, 10, 110)))],
};
const AT_EYES = arm([5, -7, 20], { ...GRIP, from: 'head', elbow: [0.2, -1, 0.4] });

/** Seen in profile with one thing in hand, which is how a silhouette reads best from close to. */
export const IN_HAND = {
	planner: {
		...IN_PROFILE,
		phrase: 'writing in a planner',
		seconds: 2.4,
		calm: undefined,
		motion: layered(
			keyed({ ...AT_EASE, leftArm: wristAt(27, 117, CUPPED) }, [0, { head: [28, 0, 0] }], [0.5, { head: [20, 0, 0] }]),
			phase => ({
				rightArm: wristAt(22 + 2 * wave(phase) + 0.7 * wave(phase, 7), 133 + wave(phase) + 0.5 * wave(phase, 7, 0.25), {
					...PINCH,
					flex: 40,
				}),
			}),
		),
		props: ({ left, right }) => [
			...place(
				[
					...asArticle('notebook', [slab(-13, -1, 15, 2.4)]),
					...[-9, -4, 1, 6, 11].map(x => line(0.3, ...arc([x, 2.6], 1.3))),
				],
				[left[0] + 1, left[1] + 3],
				{ angle: 24 },
			),
			...place(PENCIL, [right[0] + 4, right[1] - 1], { angle: 22 }),
		],
	},
	readStanding: {
		...IN_PROFILE,
		phrase: 'lost in a book',
		motion: regarding(GRIP),
		props: ({ right }) => place(OPEN_BOOK, [right[0] + 2, right[1] + 4], { angle: 6 }),
	},
	takePhoto: {
		...IN_PROFILE,
		phrase: 'holding up a phone for a photo',
		motion: regarding(GRIP, 34),
		props: ({ right }) => place(PHONE, [right[0] + 1, right[1] + 1], { angle: 6 }),
	},
	chooseRecord: {
		...IN_PROFILE,
		phrase: 'choosing a record, headphones on',
		motion: regarding(GRIP),
		props: moment => [...headphones.props(moment), ...place(RECORD.disc, moment.right, { angle: 8 })],
		cutOut: moment => [...headphones.cutOut(moment), ...place(RECORD.grooves, moment.right, { angle: 8 })],
	},
	readMap: {
		...IN_PROFILE,
		phrase: 'finding the way on a folded map',
		motion: regarding(PINCH),
		props: ({ right, phase }) => place(MAP, [right[0] + 2, right[1] - 2], { angle: 14 + 3 * wave(phase, 2) }),
	},
	carKeys: {
		...IN_PROFILE,
		phrase: 'tossing the car keys and catching them',
		seconds: 1.6,
		calm: undefined,
		motion: phase => ({
			...AT_EASE,
			head: [-8 - 8 * sin(phase * 180) ** 2, 0, 0],
			rightArm: ahead(44, 132 + 9 * wave(phase), { ...CUPPED, curl: 0.35, fingers: [0, 0.6, 1] }),
		}),
		props: ({ right, phase }) =>
			place(place(CAR_KEYS, [0, 8]), [right[0] + 2, right[1] + 6 + 104 * phase * (1 - phase)], {
				angle: 90 + phase * 360,
			}),
	},
	flowers: {
		...IN_PROFILE,
		phrase: 'breathing in an armful of flowers',
		motion: savouring(GRIP, 29, -26),
		props: ({ right, phase }) => place(bouquet(phase), right, { angle: 8 }),
	},
	jewelBox: {
		...IN_PROFILE,
		phrase: 'looking into a small, open jewellery box',
		motion: regarding(CUPPED),
		props: ({ right }) => place(JEWEL_BOX, [right[0], right[1] - 1], { scale: 1.2 }),
		light: ({ right: [x, y], phase }) => glint([x - 0.7, y + 9.6], phase, []),
	},
	holdPlant: {
		...IN_PROFILE,
		phrase: 'holding a young plant up to the light',
		motion: regarding(GRIP, -8),
		props: ({ right, phase }) => place(pottedPlant(phase), [right[0] + 3, right[1] - 6], { scale: 0.52 }),
	},
	openBox: {
		...IN_PROFILE,
		phrase: 'lifting the lid of a parcel',
		jaw: 6,
		motion: keyed(
			{ ...AT_EASE, leftArm: wristAt(27, 108, CUPPED) },
			[0, { head: [20, 0, 0], chest: [3, 2, 0], rightArm: wristAt(24, 132, PINCH) }],
			[0.35, { head: [24, 0, 0], rightArm: wristAt(28, 140, PINCH) }],
			[0.7, { head: [12, 0, 0], chest: [-3, 2, 0], rightArm: wristAt(28, 143, PINCH) }],
		),
		props: ({ left, right, phase }) => [
			...place([slab(-10, 0, 12, 14)], [left[0], left[1] - 1]),
			...place(
				[slab(0, -2, 24, 2), ...[-1, 1].map(side => polygon([12, 2], [12 + side * 6, 3], [12 + side * 4, 7]))],
				[right[0] + 1, right[1] - 2],
				{ angle: -10 + 8 * wave(phase, 1, 0.3) },
			),
		],
	},
	binoculars: {
		...IN_PROFILE,
		phrase: 'scanning the view through binoculars',
		setting: 'outdoors',
		wind: 0.3,
		motion: keyed(
			{ ...AT_EASE, ...APART, leftArm: arm([6, -50, 3]), rightArm: AT_EYES },
			[0, { head: [2, 0, 0] }],
			[0.5, { head: [-12, 0, 0], chest: [-3, 2, 0] }],
		),
		props: moment => [...backpack(moment), ...onHead(moment, place(BINOCULARS, [9.4, 2]))],
	},
	curlInProfile: {
		...IN_PROFILE,
		phrase: 'curling a dumbbell',
		seconds: 2.4,
		calm: undefined,
		motion: keyed(
			AT_EASE,
			[0, { head: [8, 0, 0], rightArm: ahead(46, 156) }],
			[0.55, { head: [14, 0, 0], rightArm: ahead(32, 104) }],
		),
		props: ({ right, phase }) => place(DUMBBELL, right, { angle: -48 + 22 * wave(phase, 1, 0.78), scale: 0.85 }),
	},
	controller: {
		...IN_PROFILE,
		phrase: 'playing, controller in hand',
		seconds: 2.4,
		motion: layered(regarding(GRIP), (_, { rightArm }) => ({ leftArm: rightArm, head: [2, 0, 0] })),
		props: ({ right, phase }) =>
			place(CONTROLLER, [right[0] + 6, right[1] + 5], { angle: 8 * wave(phase, 3), scale: 1.1 }),
	},
} satisfies Record<string, Action>;
