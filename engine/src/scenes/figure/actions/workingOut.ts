import type { Action, Moment } from '../action';
import { perform } from '../body/actor';
import { track, wave } from '../curves';
import { leg, type Motion, pinned, planted, toAndFro } from '../pose';

import { oval } from '../props/joinery';
import { KIT_BAG } from '../props/luggage';

import { drinkOf } from '../props/packs';
import { plankBench } from '../props/street';
import { BOTTLE } from '../props/tableware';
import { arc, asArticle, bend, line, place, polygon, type Shape, slab } from '../shapes';
import { at } from '../space';
import type { Person } from '../types';
import { ALWAYS, POSED } from './poses';
import { aimed, BACK, DOWN, handAt, trunk } from './sideOn';
import { gloves, ONE_TWO } from './training';

/** It hangs from its handle. */
const KETTLEBELL = asArticle('weights', [
	line(1.5, [-6, -14], ...arc([0, -5], 6.6, 190, -10), [6, -14]),
	line(10.5, [0, -20]),
]);

const recoil = track([0, 0], [0.15, 0], [0.22, 1], [0.34, 0], [0.37, 0], [0.44, 1], [0.66, 0]);
const HOLDING_PADS: Motion = phase => ({
	...trunk([0, 90], 8, 8 - 2 * recoil(phase), 6),
	leftArm: handAt([45 - 7 * recoil(phase), 126], DOWN, aimed(170, 0.1)),
	rightArm: handAt([36, 98], DOWN, aimed(150, 0.1)),
	leftLeg: planted(9, 18),
	rightLeg: planted(11, -28, -16),
});
const TRACKSUIT = { top: 'hoodie', bottom: 'joggers', shoes: 'trainer' } as const;
const PAD = polygon(...oval([2, 0], 5.4, 12.4));

function coach({ person, phase }: Moment): Shape[] {
	const hair = person.hair === 'crop' ? 'curls' : 'crop';
	const trainer: Person = {
		...person,
		gender: 'man',
		hair,
		build: person.build === 'full' ? 'slim' : 'full',
		face: { ...person.face, beard: !person.face.beard },
	};
	const { shapes, left, right } = perform(trainer, TRACKSUIT, { seconds: 1.6, yaw: 90, motion: HOLDING_PADS }, phase);
	const pads = [...place([PAD], left, { angle: 8 * recoil(phase) }), ...place([PAD], right, { angle: -14 })];
	return place([...shapes, ...pads], [145, 0], { mirrored: true });
}

/** Round the neck, with one end down the chest. */
function neckTowel({ camera, figure, phase }: Moment): Shape[] {
	const [nape, [x, y]] = [camera.see(at(figure.neck, 0, 2, -6)), camera.see(at(figure.spine(46), 0, 0, 9))];
	const sway = wave(phase, 1, 0.4);
	return [
		line(3.4, ...bend(nape, [x - 2, y + 8], [x + 1, y - 2])),
		polygon([x - 3, y], [x + 4.4, y], [x + 6 + sway, y - 25], [x - 4 + sway, y - 26]),
	];
}

const CROSS_LEGGED = { knee: [1, 0.04, 0.5], toeOut: -70 } as const;

export const WORKING_OUT = {
	squat: {
		phrase: 'squatting with a kettlebell',
		onFeet: true,
		seconds: 2.4,
		yaw: 90,
		waist: 0,
		motion: toAndFro(by => ({
			...trunk([by(-17, -25), by(74, 48)], by(24, 36), by(14, 24), by(-2, -6)),
			leftArm: handAt([by(36, 38), by(112, 88)], DOWN, aimed(96, 0.9)),
			rightArm: handAt([by(35, 37), by(111, 87)], DOWN, aimed(96, 0.9)),
			leftLeg: planted(16, -5, 0, { knee: [0.3, 0.4, 1] }),
			rightLeg: planted(16, 3, 0, { knee: [0.3, 0.4, 1] }),
		})),
		props: ({ right, phase }) => place(KETTLEBELL, right, { angle: 3 * wave(phase, 1, 0.4) }),
	},
	restAfter: {
		...POSED,
		phrase: 'on a bench after training, a towel round the neck',
		seconds: 3.2,
		waist: 40,
		rest: [-54, 44.5],
		motion: toAndFro(by => ({
			...trunk([0, 54], -6, by(4, -4), by(2, -24), 30),
			leftArm: handAt([-20, 49], BACK, aimed(-80, 0.3, 1)),
			rightArm: handAt([42, by(76, 80)], DOWN, aimed(96, 0.7)),
			leftLeg: planted(11, 62, 12, { knee: [0.1, 1, 0.6] }),
			rightLeg: planted(11, 32, 0, { knee: [0.1, 1, 1] }),
		})),
		props: moment => [
			...plankBench(-72, 22),
			...place(KIT_BAG, [-24, 0]),
			...neckTowel(moment),
			...place(drinkOf(moment.person, BOTTLE), [moment.right[0] + 1, moment.right[1] + 2], { angle: -8 }),
		],
		// A light with no glow, so that the towel stays white against any wall.
		light: moment => ({
			shapes: neckTowel(moment),
			color: '#4a403a',
			centre: [moment.head[0] + 6, 92],
			halo: 1,
			reach: 32,
		}),
	},
	hitPads: {
		phrase: 'hitting a coach’s pads in gloves',
		company: true,
		seconds: 1.6,
		yaw: 90,
		waist: 78,
		motion: ONE_TWO,
		props: moment => [...gloves(moment), ...coach(moment)],
	},
	meditate: {
		phrase: 'sitting cross-legged on a mat, breathing slowly',
		onFeet: true,
		seconds: 4,
		yaw: 0,
		calm: ALWAYS,
		waist: 0,
		rest: [72, 2.6],
		motion: toAndFro(by => {
			const onKnee = pinned([36, by(22, 23.5), 20], {
				elbow: [0.5, -0.6, -1],
				palm: [0, 1, 0],
				fingers: [1, 0.25, 0.2],
				curl: 0.42,
				spread: 0.4,
			});
			return {
				root: [0, 13, 0],
				hips: [2, 0, 0],
				chest: [by(7, -5), 0, 0],
				head: [by(10, -14), 0, 72],
				leftArm: onKnee,
				rightArm: onKnee,
				leftLeg: leg([-8, 10, 30], 0, CROSS_LEGGED),
				rightLeg: leg([-8, 10, 22], 0, CROSS_LEGGED),
			};
		}),
		props: () => asArticle('mat', [slab(-62, 0, 90, 2.6), line(4.6, [-62, 4.6])]),
	},
} satisfies Record<string, Action>;
