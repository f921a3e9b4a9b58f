import type { Action } from '../action';
import { wave } from '../curves';
import { flung, layered, leg, opened, planted, toAndFro } from '../pose';
import { PHONE } from '../props/things';
import { headphones } from '../props/worn';
import { bend, line, place } from '../shapes';
import { add, cos } from '../space';
import { ahead, CROSSED, FREE_HAND, POSED } from './poses';

/** Every moment of it is a pose: the hips swing from side to side under one raised arm. */
const DANCING = layered(
	toAndFro(by => ({
		root: [0, 100, by(-8, 7)],
		hips: opened(by(17, -9), by(44, 60)),
		chest: opened(by(-3, -9), by(66, 46)),
		head: [by(-2, -24), 0, 0],
		leftArm: flung(by(232, 212), by(160, 186), by(124, 204), -1),
		rightArm: flung(by(36, 58), by(140, 96), by(160, 104), -1),
		leftLeg: planted(5, -16, by(0, -40), { toeOut: 30 }),
		rightLeg: planted(5, 14, by(-40, 0)),
	})),
	(phase, { root }) => ({ root: [0, 93.5 + 1.5 * wave(phase, 2, 0.75), root[2]] }),
);
/** A two-step, with loose fists. */
const STEPPING = toAndFro((by, phase) => ({
	root: [0, 90 + 1.5 * wave(phase, 2, 0.75), by(-5, 5)],
	hips: opened(by(8, -4), 36),
	chest: opened(by(6, -10), by(58, 40)),
	head: [by(6, -20), 0, 0],
	leftArm: flung(by(-62, -38), by(-14, -8), by(0, 10), 1, { curl: 0.8 }),
	rightArm: flung(by(48, 104), by(146, 172), by(156, 180), 1, { curl: 0.9 }),
	leftLeg: planted(5, -26, by(0, -44)),
	rightLeg: planted(5, 24, by(26, 0)),
}));
export const DANCE = { seconds: 1.2, yaw: 90, wind: 0.3, swirl: 0.25, motion: DANCING, manly: STEPPING };

export const HIGH_SPIRITS = {
	twirl: {
		phrase: 'dancing a few light steps',
		onFeet: true,
		manly: STEPPING,
		seconds: 1.6,
		yaw: 90,
		wind: 0.45,
		swirl: 0.8,
		motion: toAndFro(by => ({
			root: [0, 104, 0],
			hips: opened(5, by(20, 76)),
			chest: opened(by(-12, -6), by(40, 84)),
			head: [by(-26, -14), 0, 0],
			leftArm: flung(by(-44, -62), by(-58, -72), by(-90, -100), 1),
			rightArm: flung(by(58, 42), by(92, 64), by(112, 96), -1),
			leftLeg: leg([5, by(32, 40), by(-42, -32)], -92, { knee: [0, -0.6, 1] }),
			rightLeg: planted(4, -2, -28),
		})),
	},
	dance: { ...DANCE, phrase: 'dancing' },
	headphoneDance: { ...DANCE, phrase: 'dancing with headphones on', ...headphones },
	headphonesOn: {
		...POSED,
		phrase: 'lost in the music, headphones on',
		calm: undefined,
		motion: layered(
			toAndFro(by => ({
				root: [0, 100, by(-2, 2)],
				hips: opened(by(9, 4), 40),
				chest: opened(-7, 46),
				head: [by(-4, -18), 0, 0],
				leftArm: FREE_HAND,
				rightArm: ahead(by(24, 32), by(112, 128)),
				...CROSSED,
			})),
			(phase, { head }) => ({ head: add(head, [4 * wave(phase, 4), 0, 0]) }),
		),
		...headphones,
		props: moment => [...headphones.props(moment), ...place(PHONE, moment.right, { angle: -8 })],
	},
	skipRope: {
		phrase: 'skipping rope',
		onFeet: true,
		seconds: 0.6,
		yaw: 90,
		waist: 0,
		wind: 0.3,
		motion(phase) {
			const [hop, turn] = [0.5 - 0.5 * cos(phase * 360), 5 * wave(phase)];
			return {
				root: [0, 94 + 12 * hop, 0],
				hips: opened(4, 40),
				chest: opened(0, 62),
				head: [-6, 0, 0],
				leftArm: flung(-16, -58 + turn, -76 + 2 * turn, 1, { curl: 0.9 }),
				rightArm: flung(16, 62 - turn, 80 - 2 * turn, -1, { curl: 0.9 }),
				leftLeg: leg([5, 30 + 14 * hop, -30], -80, { knee: [0, -0.3, 1] }),
				rightLeg: leg([5, 13 + 12 * hop, 2], -22 - 20 * hop),
			};
		},
		props({ left, right, phase }) {
			const far = 106 + 100 * cos(phase * 360);
			const [behind, ahead] = [left[0] - 20, right[0] + 20];
			return [line(0.55, ...bend(left, [behind, far], [0, far]), ...bend([0, far], [ahead, far], right))];
		},
	},
} satisfies Record<string, Action>;
