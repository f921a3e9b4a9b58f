import type { Action, Moment } from '../action';
import { wave } from '../curves';
import { walking } from '../gaits';
import { arm, keyed, layered, opened, planted, toAndFro } from '../pose';
import { SUN_HAT } from '../props/belongings';
import { glint, HOOD_OPENING, onHead, wristwatch } from '../props/worn';
import { asArticle, bend, line, place, type Shape, slab, stroke, type Spot } from '../shapes';
import { at } from '../space';
import { ATTITUDES } from './attitudes';
import { withHanger } from './gettingReady';
import {
	ahead,
	AT_EASE,
	BACK_HAND_IN_POCKET,
	FIST,
	FREE_HAND,
	FRONT_HAND_IN_POCKET,
	IN_PROFILE,
	PINCH,
	POSED,
	WEIGHT_FORWARD,
} from './poses';
import { trunk } from './sideOn';

const STROLL = walking(0.8);
const STROLLING = { seconds: 1.2, yaw: 90, wind: 0.4, stride: STROLL.stride };
const TOTE = asArticle('bag', [line(0.8, [-24, -32], [-6, -1], [-6, -32]), slab(-31, -58, 0, -30, 4)]);

const atBrim = (forward: number, up: number) =>
	arm([5, up, forward], { ...PINCH, from: 'head', roll: -75, flex: 40, elbow: [0.2, -1, 0.8] });

function onChest({ camera, figure }: Moment, across: number, up: number, forward: number): Spot {
	return camera.see(at(figure.spine(up), across, 0, forward));
}

/** The hood's rim, the drawstrings and the pouch, without which it is any bulky top. */
function hoodieSeams(moment: Moment): Shape[] {
	const on = (across: number, up: number) => onChest(moment, across, up, 5);
	return [
		...onHead(moment, [stroke(0.8, HOOD_OPENING)]),
		...[-3.5, 3.5].map(across =>
			line(0.6, on(across, 48), on(across * 1.2 + 0.5 * wave(moment.phase), 33 + across / 3)),
		),
		line(0.55, on(-6, 22), on(6, 22), on(10, 13), on(10, 8), on(-10, 8), on(-10, 13), on(-6, 22)),
	];
}

export const DRESSING = {
	holdUp: {
		...IN_PROFILE,
		phrase: 'holding up the day’s outfit on its hanger',
		waist: 80,
		...withHanger(keyed(AT_EASE, [0, { head: [10, 0, 0] }], [0.5, { head: [-4, 0, 0], chest: [-4, 2, 0] }]), phase => [
			57,
			158 + 4 * wave(phase, 1, 0.25),
		]),
	},
	inHoodie: {
		...POSED,
		phrase: 'hood up, hands deep in the hoodie’s pocket',
		dressed: person => ({ ...person, hair: 'hood' }),
		waist: 76,
		motion: toAndFro(by => ({
			root: [0, 100, by(0, 3)],
			hips: opened(1, 72),
			chest: opened(by(1, -2), 76),
			head: [by(4, -9), 0, 0],
			leftArm: arm([13, 3, 7], { from: 'hips', elbow: [0.1, 0, -1], pocketed: true }),
			rightArm: arm([13, 3, 7], { from: 'hips', elbow: [0.1, 0, 1], pocketed: true }),
			...WEIGHT_FORWARD,
		})),
		cutOut: hoodieSeams,
	},
	inJacket: {
		...POSED,
		phrase: 'hands in pockets, jacket open to the wind',
		wind: 0.7,
		motion: toAndFro(by => ({
			root: [0, 100, by(-3, 2)],
			hips: opened(by(9, 6), 36),
			chest: opened(by(-5, -8), by(38, 52)),
			head: [by(2, -14), 0, 0],
			leftArm: BACK_HAND_IN_POCKET,
			rightArm: FRONT_HAND_IN_POCKET,
			leftLeg: planted(5, -34, by(-30, -44)),
			rightLeg: planted(5, 10),
		})),
	},
	heelKick: {
		...POSED,
		phrase: 'at ease in the new shoes, one toe tipped behind the other',
		onFeet: true,
		wind: 0.3,
		jaw: 3,
		motion: toAndFro(by => ({
			...trunk([by(2, 5), 100], 2, by(-3, -7), by(-4, -18), 40),
			leftArm: BACK_HAND_IN_POCKET,
			rightArm: FRONT_HAND_IN_POCKET,
			leftLeg: planted(5, 6),
			rightLeg: planted(5, -30, by(-48, -62)),
		})),
	},
	bestFootForward: {
		...POSED,
		phrase: 'one foot forward, admiring the shoe',
		onFeet: true,
		motion: toAndFro(by => ({
			root: [0, 100, -4],
			hips: opened(by(2, -2), 44),
			chest: opened(by(4, -2), 44),
			head: [by(30, 16), 0, 0],
			leftArm: FREE_HAND,
			rightArm: FRONT_HAND_IN_POCKET,
			leftLeg: planted(5, -14),
			rightLeg: planted(5, 27, by(18, 38), { toeOut: 0 }),
		})),
	},
	wearWatch: {
		...IN_PROFILE,
		phrase: 'turning a wrist to show the watch',
		motion: keyed(
			AT_EASE,
			[0, { head: [6, 0, 0], rightArm: ahead(52, 150, { ...FIST, roll: 0 }) }],
			[0.5, { head: [-10, 0, 0], chest: [-3, 2, 0], rightArm: ahead(60, 162, { ...FIST, roll: 0 }) }],
		),
		props: moment => wristwatch(moment, 1).rim,
		cutOut: moment => wristwatch(moment, 1).dial,
	},
	wearNecklace: {
		...ATTITUDES.hairFlick,
		phrase: 'lifting the hair to show a necklace',
		light(moment) {
			const pendant = onChest(moment, 0, 39, 9);
			const side = (across: number) =>
				bend(onChest(moment, across * 5, 52, -2), onChest(moment, across * 5, 43, 6), pendant);
			return glint(pendant, moment.phase, [...side(1), ...side(-1).reverse()]);
		},
	},
	earring: {
		...POSED,
		phrase: 'tucking the hair back from an earring',
		motion: layered(ATTITUDES.hairFlick.motion, () => ({
			leftArm: arm([6, -5, -13], { from: 'head', elbow: [0.1, -0.4, -1], palm: [-1, 0, 0], fingers: [0, 0.6, 1] }),
		})),
		light({ camera, figure, phase }) {
			const lobe = camera.see(at(figure.head, 0, -2.6, -0.4));
			const drop: Spot = [lobe[0] + 0.7 * wave(phase, 2), lobe[1] - 5];
			return glint(drop, phase, [lobe, drop]);
		},
	},
	shoulderBag: {
		...STROLLING,
		phrase: 'setting off with a bag on the shoulder',
		motion: layered(STROLL.motion, () => ({ leftArm: arm([0, -6, 12], { ...FIST, elbow: [0.2, -1, 0.4] }) })),
		props: ({ camera, figure, phase }) =>
			place(TOTE, camera.see(figure.spine(50).origin), { angle: -15 + 3 * wave(phase, 2, 0.3) }),
	},
	sunHat: {
		...IN_PROFILE,
		phrase: 'tipping a sun hat towards the light',
		wind: 0.3,
		dressed: person => ({ ...person, hair: person.gender === 'woman' ? 'long' : 'crop' }),
		motion: keyed(
			AT_EASE,
			[0, { head: [0, 0, 0], rightArm: atBrim(28, 0) }],
			[0.5, { head: [-14, 0, 0], chest: [-3, 2, 0], rightArm: atBrim(28, -1) }],
		),
		props: moment => onHead(moment, place(SUN_HAT, [0, 8], { angle: 5 })),
	},
} satisfies Record<string, Action>;
