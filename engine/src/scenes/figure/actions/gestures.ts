import { lerp } from '../../../geometry';
import type { Action } from '../action';
import { track, wave } from '../curves';
import { arm, flung, layered } from '../pose';
import { PHONE } from '../props/things';
import { place } from '../shapes';
import { fitted, standing } from './holding';
import { GRIP, IN_PROFILE, wristAt } from './poses';

const AT_CHIN = arm([2, -18.6, 11.4], {
	from: 'head',
	elbow: [0, -1, 1],
	palm: [-0.3, 0, -1],
	fingers: [0, 1, -0.12],
	curl: 0.78,
});

const sent = track([0.4, 0], [0.62, 1], [0.85, 0.8], [0.99, 0]);
const shrugged = track([0, 0.25], [0.2, 1], [0.6, 0.92], [0.85, 0.1]);

export const GESTURES = {
	sendText: fitted({ ...IN_PROFILE, seconds: 3.2, jaw: 4, phrase: 'sending a message, with a smile' }, person => ({
		motion: layered(
			standing(person, phase => ({ chest: lerp(-1, -6, sent(phase)), head: lerp(20, -8, sent(phase)) })),
			phase => ({
				rightArm: wristAt(29, 131 + 4 * sent(phase) + 0.4 * wave(phase, 6) * (1 - sent(phase)), {
					...GRIP,
					palm: [-1, 0, 0],
					fingers: [0, 0.9, 1],
				}),
			}),
		),
		props: ({ right }) => place(PHONE, [right[0], right[1] + 1], { angle: -10 }),
	})),
	ponder: fitted({ ...IN_PROFILE, seconds: 3.2, phrase: 'hand at chin, working it out' }, person => ({
		motion: layered(
			standing(person, phase => ({ chest: 1 - wave(phase), head: 9 + 8 * wave(phase, 1, 0.6), open: 12 })),
			phase => ({
				rightArm: { ...AT_CHIN, curl: AT_CHIN.curl + 0.05 * wave(phase, 4) },
			}),
		),
	})),
	shrug: fitted({ ...IN_PROFILE, jaw: 3, phrase: 'giving a light, amused shrug' }, person => ({
		motion: layered(
			standing(person, phase => ({ chest: -5 * shrugged(phase), head: lerp(2, -12, shrugged(phase)), open: 74 })),
			phase => {
				const by = (from: number, to: number) => lerp(from, to, shrugged(phase));
				return {
					leftArm: flung(by(-6, -12), by(-120, -156), by(-84, -100), -1, { curl: 0.16 }),
					rightArm: flung(by(6, 12), by(120, 156), by(84, 100), 1, { curl: 0.16 }),
				};
			},
		),
	})),
} satisfies Record<string, Action>;
