import { describe, expect, it } from 'vitest';
import { itemAt } from '../../src/lists';
import { seededRandom } from '../../src/random';
import { FRAMES_PER_SECOND } from '../../src/render/frame';
import { ACTION_NAMES, actionLayout, describeAction } from '../../src/scenes/figure';
import { suitedTo } from '../../src/scenes/figure/action';
import { ACTIONS } from '../../src/scenes/figure/actions';
import { proportionsOf, SHOES } from '../../src/scenes/figure/body/anatomy';
import { shoeSolid } from '../../src/scenes/figure/body/flesh';
import { handFrame, poseSkeleton } from '../../src/scenes/figure/body/skeleton';
import { drawnHeight } from '../../src/scenes/figure/shapes';
import { add, at, type Vec } from '../../src/scenes/figure/space';
import { inStance } from '../../src/scenes/figure/stances';
import type { Gender } from '../../src/scenes/figure/types';
import { somebody } from './people';

const GENDERS: Gender[] = ['woman', 'man'];
const person = somebody(1);
const size = proportionsOf(person);
const distance = (a: Vec, b: Vec) => Math.hypot(...add(a, b, -1));

/** Each picks another of an action's three variants. */
const MANNERS = [0.5, 1.5, 2.5].map(nth => nth / 997);
const PLAYERS = GENDERS.flatMap(gender => MANNERS.map(manner => ({ ...person, gender, manner })));

/** Every frame of a loop and the first two of the next, so that the join is judged like any other moment. */
function skeletons(name: (typeof ACTION_NAMES)[number], perFrame = 1, player = person) {
	const { seconds } = ACTIONS[name];
	const motion = inStance(suitedTo(player, ACTIONS[name]), player, seededRandom(name));
	const count = Math.round(seconds * FRAMES_PER_SECOND) * perFrame;
	return Array.from({ length: count + 2 }, (_, i) => poseSkeleton(motion((i % count) / count), size));
}

describe.each(ACTION_NAMES)('%s', name => {
	const players = PLAYERS.filter(({ manner }) => ACTIONS[name].suited || manner === MANNERS[0]);

	it('lasts a whole number of frames', () => {
		const frames = ACTIONS[name].seconds * FRAMES_PER_SECOND;
		expect(frames).toBeCloseTo(Math.round(frames));
	});

	it.each(players)('moves a $gender with no jump, even where the loop joins, and no shoe in the floor (%#)', player => {
		const eighths = skeletons(name, 8, player);
		const joints = eighths.map(({ head, arms, legs }) => [
			head.origin,
			...[...arms, ...legs].flatMap(limb => [limb.frameAt(1).origin, limb.end]),
			...arms.map(arm => at(handFrame(arm), 0, -12, 5)),
		]);
		const moves = joints
			.slice(1)
			.flatMap((now, i) => now.map((joint, j) => distance(joint, itemAt(itemAt(joints, i), j))));
		// In an eighth of a frame, 3 cm is 7 m/s: the speed of a punch.
		expect(Math.max(...moves)).toBeLessThan(3);
		expect(Math.max(...moves)).toBeGreaterThan(0.01);

		const soles = eighths
			.filter((_, eighth) => eighth % 8 === 0)
			.flatMap(({ legs }) => legs.flatMap(leg => shoeSolid(leg, SHOES.trainer, size.foot).rings.flat()));
		expect(Math.min(...soles.map(point => point[1]))).toBeGreaterThan(-2);
	});
});

const ON_FOOT = ACTION_NAMES.filter(name => describeAction(name).travels && !ACTIONS[name].rolls);

describe.each(ON_FOOT)('%s over the ground', name => {
	it('does not slide its feet at the speed that the layout gives', () => {
		const { groundSpeed } = actionLayout(person, name, { height: drawnHeight(175), facing: 'right' });
		const soles = skeletons(name).map(({ legs }, frame) =>
			legs
				.flatMap(leg => shoeSolid(leg, SHOES.trainer, size.foot).rings.flat())
				.map(point => add(point, [0, 0, (groundSpeed * frame) / FRAMES_PER_SECOND])),
		);
		const slides = soles.slice(1).flatMap((now, frame) =>
			now.flatMap((point, i) => {
				const before = itemAt(itemAt(soles, frame), i);
				return Math.max(point[1], before[1]) < 0.3 ? [Math.abs(point[2] - before[2])] : [];
			}),
		);
		expect(slides.length).toBeGreaterThan(40);
		expect(Math.max(...slides)).toBeLessThan(0.5);
	});
});

it.each(['walk', 'stride'] as const)('keeps an arm clear of the body as the legs pass in %s', name => {
	const passing = skeletons(name).filter(({ legs }) => Math.abs(legs[0].end[2] - legs[1].end[2]) < 15);
	expect(passing.length).toBeGreaterThan(1);
	for (const { arms } of passing) {
		const ahead = arms.flatMap(arm => [arm.frameAt(1).origin[2], at(handFrame(arm), 0, -12, 0)[2]]);
		expect(Math.max(...ahead) - Math.min(...ahead)).toBeGreaterThan(30);
	}
});
