import { describe, expect, it } from 'vitest';
import { stage } from '../../src/scenes/figure/action';
import { ACTIONS } from '../../src/scenes/figure/actions';
import { AT_THE_MIRROR } from '../../src/scenes/figure/actions/atTheMirror';
import { GETTING_READY } from '../../src/scenes/figure/actions/gettingReady';
import { IN_THE_OPEN } from '../../src/scenes/figure/actions/inTheOpen';
import { IN_TOWN } from '../../src/scenes/figure/actions/inTown';
import { RUNNING_LATE } from '../../src/scenes/figure/actions/runningLate';
import { WITH_CHILDREN } from '../../src/scenes/figure/actions/withChildren';
import { WITH_FRIENDS } from '../../src/scenes/figure/actions/withFriends';
import { WITH_PETS } from '../../src/scenes/figure/actions/withPets';
import { WORKING_OUT } from '../../src/scenes/figure/actions/workingOut';
import { bicycle, BIKE_STRIDE, CAR_STRIDE, hubcaps, pram } from '../../src/scenes/figure/props/vehicles';
import { drawnHeight, extentOf } from '../../src/scenes/figure/shapes';
import { somebody } from './people';

const NAMES = [
	AT_THE_MIRROR,
	GETTING_READY,
	IN_THE_OPEN,
	IN_TOWN,
	RUNNING_LATE,
	WITH_CHILDREN,
	WITH_FRIENDS,
	WITH_PETS,
	WORKING_OUT,
].flatMap(Object.keys);
const PEOPLE = [1, 2, 3, 4, 5, 6].map(seed => ({ ...somebody(seed), pet: seed % 2 ? 'dog' : 'cat' }));

function tableaux(name) {
	return PEOPLE.map((person, i) => stage(person, ACTIONS[name], i / PEOPLE.length));
}

function pointsOf(shapes) {
	return shapes.flatMap(shape => {
		if (shape.kind === 'beads') {
			return shape.beads;
		}
		const flat = shape.kind === 'sweep' ? shape.rings.flat() : shape.points;
		return flat.flatMap((x, i) => (i % 2 ? [] : [[x, flat[i + 1]]]));
	});
}

describe('an outing', () => {
	it.each(NAMES)('is narrow enough for its people to stay large: %s', name => {
		for (const { actor, props, backdrop } of tableaux(name)) {
			const { left, right } = extentOf([...actor.shapes, ...props, ...backdrop]);
			expect(right - left).toBeLessThan(235);
		}
	});

	it.each(NAMES.filter(name => ACTIONS[name].rest))('leaves room for the product to stand: %s', name => {
		const [restX, restY] = ACTIONS[name].rest;
		for (const { actor, props } of tableaux(name)) {
			const inTheWay = pointsOf([...actor.parts.head, ...props]).filter(
				([x, y]) => Math.abs(x - restX) < 13 && y > restY + 2 && y < restY + 30,
			);
			expect(inTheWay).toEqual([]);
		}
	});

	it.each([
		['hitPads', 'gloves'],
		['meditate', 'mat'],
		['squat', 'weights'],
		['packBag', 'bag'],
		['packBag', 'backpack'],
		['packSuitcase', 'suitcase'],
		['restOnRock', 'backpack'],
		['readToChild', 'book'],
		['dogRun', 'lead'],
		['dogSniff', 'lead'],
		...Object.keys(WITH_PETS).map(name => [name, 'collar']),
	])('paints the product: %s, %s', (name, article) => {
		const [[painted]] = stage({ ...PEOPLE[0], article, accent: '#20e040' }, ACTIONS[name], 0.3).coats;
		expect(painted.length).toBeGreaterThan(0);
	});

	it.each(['drive', 'bathSoak'])('paints no shoes where the feet are out of sight: %s', name => {
		expect(stage({ ...PEOPLE[0], article: 'shoes', accent: '#20e040' }, ACTIONS[name], 0.3).coats).toEqual([]);
	});

	it.each(['mirror', 'handMirror'])('has three poses, chosen by manner: %s', name => {
		const motions = Array.from({ length: 20 }, (_, seed) => ACTIONS[name].suited(somebody(seed)).motion);
		expect(new Set(motions).size).toBe(3);
	});
});

it.each(['guardUp', 'shadowBox'])('the gloves stay apart all through %s', name => {
	for (let frame = 0; frame < 48; frame++) {
		const { left, right } = stage(PEOPLE[frame % PEOPLE.length], ACTIONS[name], frame / 48).actor;
		expect(Math.hypot(left[0] - right[0], left[1] - right[1])).toBeGreaterThan(15);
	}
});

describe('a wheel', () => {
	const STEP = 1e-4;
	const drawn = shape => shape.beads.map(([x, y]) => [x, drawnHeight(y)]);

	it.each([
		['bicycle', bicycle, BIKE_STRIDE],
		['pram', phase => pram(phase, 110), 110],
	])('of a %s rolls without slipping', (_, vehicle, stride) => {
		const spokes = phase =>
			vehicle(phase)
				.filter(shape => shape.beads?.[0][2] === 0.36)
				.map(drawn);
		const later = spokes(0.3 + STEP);
		expect(later.length).toBe(20);
		spokes(0.3).forEach(([hub, end], i) => {
			// A point moves forward as fast as the hub does, in proportion to its height above the ground.
			const speed = stride + (later[i][1][0] - end[0]) / STEP;
			expect(speed / stride).toBeCloseTo(end[1] / hub[1], 2);
		});
	});

	it('of the car rolls without slipping', () => {
		const [[hub], [hole]] = hubcaps(0.3).slice(1, 3).map(drawn);
		const [later] = drawn(hubcaps(0.3 + STEP)[2]);
		expect(1 + (later[0] - hole[0]) / STEP / CAR_STRIDE).toBeCloseTo(hole[1] / hub[1], 2);
	});
});
