import type { Action } from '../action';
import { wave } from '../curves';
import { walking } from '../gaits';
import { type Arm, arm, keyed, layered, type Leg, planted, swung } from '../pose';
import { SHOE, SUN_HAT } from '../props/belongings';
import { table } from '../props/furniture';
import { hungGarment } from '../props/things';
import { HOODIE_SEAMS, JACKET_SEAMS, onHead, seams } from '../props/worn';
import { arc, bend, line, place, polygon, slab, type Spot } from '../shapes';
import { add, sin, steps } from '../space';
import type { Person } from '../types';
import { ahead, AT_EASE, CUPPED, GRIP, IN_POCKET, IN_PROFILE, PINCH, STANDING, wristAt } from './poses';

const STROLL = walking(0.8);
const STROLLING = { seconds: 1.2, yaw: 90, wind: 0.3, stride: STROLL.stride };

const STOOL = 41;

function onStool(foot: Leg): Leg {
	return { ...foot, at: add(foot.at, [0, STOOL, 0]) };
}

const IN_POUCH = arm([10, 7, 10], { from: 'hips', elbow: [0.62, 0, -1], pocketed: true });

/** The garment faces the camera while the head stays in profile, and the weight rocks from leg to leg. */
function modelling(leftArm: Arm, rightArm: Arm) {
	const motion = keyed(
		{ ...STANDING, leftArm, rightArm },
		[0, { root: [5, 95, 0], hips: [0, -6, 0], chest: [0, 5, -6], head: [10, 0, 66] }],
		[0.5, { root: [-2, 95, 0], hips: [0, 1, 6], chest: [-3, -3, 8], head: [-10, 0, 74] }],
	);
	return { ...IN_PROFILE, yaw: 12, motion };
}

const atBrow = (forward: number, up: number) =>
	arm([7, up, forward], { ...PINCH, from: 'head', roll: -75, flex: 48, elbow: [0.2, -1, 0.8] });
const atCollar = (up: number) => arm([3, up - 3, 13], { ...GRIP, elbow: [0.7, -1, 0.1] });
const inSleeve = (out: number, up: number) => arm([out, up, 0], { curl: 0.2, spread: 0.3, elbow: [0.3, -1, -0.6] });
const TOTE = [line(0.8, [-17, -32], [-3, 0], [3, -32]), slab(-24, -58, 8, -30, 5)];

function jacketed(person: Person): Person {
	const { bottom, shoes } = person.out;
	return { ...person, out: { top: 'blazer', bottom: bottom === 'none' ? 'skirt' : bottom, shoes } };
}

export const DRESSING = {
	holdUp: {
		...IN_PROFILE,
		phrase: 'holding up the day’s outfit on its hanger',
		motion: keyed(
			AT_EASE,
			[0, { head: [8, 0, 0], rightArm: ahead(76, 140) }],
			[0.5, { head: [-4, 0, 0], chest: [-4, 2, 0], rightArm: ahead(86, 144) }],
		),
		props: ({ right, phase }) =>
			place(hungGarment(66, 0), [right[0] + 4, right[1]], {
				angle: 3 * wave(phase),
				scale: 0.8,
			}),
	},
	inHoodie: {
		phrase: 'at ease in a hoodie, hands in its front pocket',
		...modelling(IN_POUCH, IN_POUCH),
		cutOut: moment => seams(moment, HOODIE_SEAMS),
	},
	inJacket: {
		phrase: 'showing off a jacket, hands in its pockets',
		...modelling(IN_POCKET, IN_POCKET),
		cutOut: moment => seams(moment, JACKET_SEAMS),
	},
	inTheBreeze: {
		...IN_PROFILE,
		phrase: 'on the way out, face lifted to the breeze',
		seconds: 2.4,
		calm: undefined,
		wind: 0.55,
		motion: keyed(
			{ ...AT_EASE, leftLeg: planted(9, -30, -38) },
			[0, { chest: [3, 2, 0], head: [6, 0, 0], leftArm: swung(-18, -4, 6), rightArm: swung(4, 24, 5) }],
			[0.35, { chest: [-4, 2, 0], head: [-20, 0, 0], leftArm: swung(-30, -16, 8), rightArm: swung(9, 36, 5) }],
			[0.7, { chest: [-2, 2, 0], head: [-12, 0, 0], leftArm: swung(-26, -12, 8), rightArm: swung(7, 32, 5) }],
		),
	},
	jacketOn: {
		...IN_PROFILE,
		phrase: 'shrugging on a jacket and turning up its collar',
		seconds: 2.4,
		// The body faces the camera, so that both elbows and the open jacket show.
		yaw: 16,
		dressed: jacketed,
		motion: keyed(
			STANDING,
			[0, { chest: [3, 3, 0], head: [12, 0, 68], leftArm: atCollar(0), rightArm: inSleeve(36, 2) }],
			[0.45, { chest: [-4, -2, 0], head: [-8, 0, 70], leftArm: atCollar(4), rightArm: inSleeve(45, 18) }],
		),
		props({ camera, figure, phase }) {
			const armpit = camera.see(figure.arms[1].frameAt(0.5).origin);
			const corner: Spot = [armpit[0] - 9 + 3 * wave(phase, 1, 0.35), 101];
			return [polygon(...bend(armpit, [armpit[0] + 8, 124], corner), ...bend(corner, [-26, 92], [0, 100]), [0, 132])];
		},
	},
	shoulderBag: {
		...STROLLING,
		phrase: 'setting off with a bag on the shoulder',
		motion: STROLL.motion,
		props: ({ camera, figure, phase }) =>
			place(TOTE, camera.see(figure.spine(50).origin), { angle: -15 + 3 * wave(phase, 2, 0.3) }),
	},
	shoeOnStool: {
		...IN_PROFILE,
		phrase: 'with one foot on a stool, admiring the shoe',
		waist: 36,
		motion: layered(
			keyed(
				{ ...AT_EASE, hips: [10, 0, 0], leftLeg: planted(9, -8) },
				[0, { chest: [22, 0, 0], head: [34, 0, 0] }],
				[0.55, { chest: [12, 0, 0], head: [12, 0, 0] }],
			),
			phase => ({
				rightArm: wristAt(35, 100, { roll: 80, flex: 30 }),
				rightLeg: onStool(planted(9, 48, 9 + 9 * wave(phase), { knee: [0, 1, 1], toeOut: 0 })),
			}),
		),
		props: () => [...table(34, 72, STOOL), slab(38, 14, 68, 16)],
	},
	holdShoe: {
		...IN_PROFILE,
		phrase: 'holding a shoe up to the light',
		motion: keyed(
			AT_EASE,
			[0, { head: [10, 0, 0], rightArm: ahead(36, 130, CUPPED) }],
			[0.5, { head: [0, 0, 0], chest: [-3, 2, 0], rightArm: ahead(48, 146, CUPPED) }],
		),
		props: ({ right, phase }) => place(SHOE, [right[0] + 1, right[1] + 1], { angle: 5 + 4 * wave(phase, 1, 0.3) }),
	},
	holdNecklace: {
		...IN_PROFILE,
		phrase: 'holding a fine chain up to the light',
		motion: keyed(
			AT_EASE,
			[0, { head: [4, 0, 0], rightArm: ahead(66, 166, { ...PINCH, flex: 70 }) }],
			[0.5, { head: [-6, 0, 0], chest: [-3, 2, 0], rightArm: ahead(78, 166, { ...PINCH, flex: 62 }) }],
		),
		props({ right, phase }) {
			const chain = [-1, 1].flatMap(side =>
				steps(0, 1, 14).map(t => line(0.45, [side * 3.2 * sin(t ** 1.6 * 180), -t * 19])),
			);
			return place([...chain, polygon(...arc([0, -22], 2, 150, 390), [0, -18])], [right[0] + 5, right[1] - 1], {
				angle: 7 * wave(phase, 2),
			});
		},
	},
	sunHat: {
		...IN_PROFILE,
		phrase: 'tipping a sun hat towards the light',
		wind: 0.3,
		dressed: person => ({ ...person, hair: person.gender === 'woman' ? 'bob' : 'crop' }),
		motion: keyed(
			AT_EASE,
			[0, { head: [0, 0, 0], rightArm: atBrow(28, 0) }],
			[0.5, { head: [-14, 0, 0], chest: [-3, 2, 0], rightArm: atBrow(28, -1) }],
		),
		props: moment => onHead(moment, place(SUN_HAT, [0, 8], { angle: 5 })),
	},
} satisfies Record<string, Action>;
