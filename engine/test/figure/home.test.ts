import { describe, expect, it } from 'vitest';
import { seededRandom } from '../../src/random';
import { castFor } from '../../src/scenes/figure';
import { stage, suitedTo } from '../../src/scenes/figure/action';
import { ACTIONS } from '../../src/scenes/figure/actions';
import { AT_THE_DESK } from '../../src/scenes/figure/actions/atTheDesk';
import { AT_THE_TABLE } from '../../src/scenes/figure/actions/atTheTable';
import { BEDTIME } from '../../src/scenes/figure/actions/bedtime';
import { HANDIWORK } from '../../src/scenes/figure/actions/handiwork';
import { HOME_LIFE } from '../../src/scenes/figure/actions/homeLife';
import { HOUSEHOLD } from '../../src/scenes/figure/actions/household';
import { LOUNGING } from '../../src/scenes/figure/actions/lounging';
import { MEALTIMES } from '../../src/scenes/figure/actions/mealtimes';
import { AT_EASE } from '../../src/scenes/figure/actions/poses';
import { TIDYING } from '../../src/scenes/figure/actions/tidying';
import { WATER } from '../../src/scenes/figure/pack';
import { guest } from '../../src/scenes/figure/props/companions';
import { drawnHeight, extentOf } from '../../src/scenes/figure/shapes';
import { printed } from '../../src/scenes/figure/stencil';
import { somebody } from './people';

const GROUPS = [AT_THE_DESK, AT_THE_TABLE, BEDTIME, HANDIWORK, HOME_LIFE, HOUSEHOLD, LOUNGING, MEALTIMES, TIDYING];
/** A pixel to the centimetre, from just under the surface upwards. */
const SPACE = { width: 24, height: 32 };

const FURNISHED = GROUPS.flatMap(group => Object.entries(group)).filter(([, { rest }]) => rest);

describe.each(FURNISHED)('the place for the product in %s', (name, action) => {
	it('has a surface under it, and is clear of props and limbs', () => {
		for (const phase of [0, 0.25, 0.5, 0.75]) {
			const person = somebody(name + phase);
			const [x, y] = suitedTo(person, action).rest;
			const { actor, props, light } = stage(person, action, phase);
			const lens = { offsetX: SPACE.width / 2 - x, offsetY: 2 - drawnHeight(y), scaleX: 1, scaleY: 1 };
			const glowing = light && !light.behind ? light.shapes : [];
			// prettier-ignore
			const cover = printed([[[...actor.shapes, ...props], 255], [glowing, 0]], SPACE, lens);
			expect(Math.min(...cover.subarray(SPACE.width, 2 * SPACE.width))).toBeGreaterThan(200);
			expect(Math.max(...cover.subarray(4 * SPACE.width))).toBe(0);
		}
	});
});

const PEOPLE = Array.from({ length: 20 }, (_, seed) => somebody(seed));

function coveredShare(shapes, others) {
	const size = { width: 320, height: 200 };
	const lens = { offsetX: 160, offsetY: 0, scaleX: 1, scaleY: 1 };
	const area = all => printed([[all, 255]], size, lens).reduce((sum, cover) => sum + cover, 0);
	return 1 + (area(others) - area([...shapes, ...others])) / area(shapes);
}

// prettier-ignore
describe.each([
	'sofaText', 'sofaScroll', 'sofaSlump', 'sofaFeetUp', 'bedScroll', 'checkTime', 'deskHunch', 'openCurtains', 'windowSeat', 'think', 'read', 'stepOut',
	'deskOverwhelmed',
])('%s, which many ads show', name => {
	it('has three poses, chosen by manner', () => {
		expect(new Set(PEOPLE.map(person => suitedTo(person, ACTIONS[name]).motion)).size).toBe(3);
	});
});

// prettier-ignore
it.each([
	'openCurtains', 'windowSeat', 'windowGaze', 'trainWindow', 'leaveHome', 'answerDoor', 'comeHome', 'lightsOff', 'tiptoeOut',
	'markCalendar', 'hangPicture', 'drill', 'basinRush', 'atBasin', 'checkTime',
])('%s brings nothing as tall as a door', name => {
	for (const person of PEOPLE.slice(0, 6)) {
		const { props, backdrop, light } = stage(person, ACTIONS[name], 0.3);
		expect(extentOf([...props, ...backdrop, ...(light?.shapes ?? [])]).top).toBeLessThan(190);
	}
});

// prettier-ignore
it.each([
	'sofaText', 'sofaScroll', 'sofaSlump', 'sofaFeetUp', 'sofaPet', 'sofaPetWaits', 'windowSeat', 'read', 'bedScroll', 'bedRead', 'sleep', 'bench',
])('%s keeps the sitter’s outline clear of the furniture', name => {
	for (const person of PEOPLE.slice(0, 8)) {
		const { actor, props } = stage(person, ACTIONS[name], 0.3);
		expect(coveredShare(actor.shapes, props)).toBeLessThan(0.08);
	}
});

it('crops no action far below the hips, unless it is to be seen whole', () => {
	const cutLow = Object.entries(ACTIONS).filter(([, action]) => {
		const [, hips] = stage(PEOPLE[0], action, 0.3).actor.figure.spine(0).origin;
		return !action.onFeet && action.waist < Math.max(30, hips - 32);
	});
	expect(cutLow.map(([name]) => name)).toEqual([]);
});

it.each(['think', 'windowGaze', 'deskHunch', 'choresSlump', 'cafeSit'])('crops %s above the lap', name => {
	for (const person of PEOPLE) {
		const { legs } = stage(person, ACTIONS[name], 0.3).actor.figure;
		expect(Math.max(...legs.map(leg => leg.frameAt(1).origin[1])) + 6).toBeLessThan(ACTIONS[name].waist);
	}
});

it.each(['lightCandle', 'candleGlow', 'read'])('%s is lit by a candle without drawing a rival to it', name => {
	const buyer = { ...somebody(1), light: { source: 'candle', color: '#ffa53c' } };
	const { props, light } = stage(buyer, ACTIONS[name], 0.3);
	expect(light).toBeDefined();
	expect(props.filter(({ article }) => article === 'candle')).toEqual([]);
});

it('blows out a small candle of its own, since the product’s photo is never lit', () => {
	const buyer = { ...somebody(1), pack: { ...WATER, kind: 'home', pictured: true } };
	const { light, packs } = stage(buyer, ACTIONS.blowOutCandle, 0.3, true);
	expect(light.shapes).not.toEqual([]);
	expect(packs).toEqual([]);
});

it('runs the lead from hand to collar without doubling back, since a loop is a noose', () => {
	PEOPLE.forEach((person, i) => {
		const leads = stage(person, ACTIONS.holdLead, i / PEOPLE.length).props.filter(({ article }) => article === 'lead');
		expect(leads).toHaveLength(1);
		const across = leads[0].beads.map(([x]) => x);
		expect(across).toEqual(across.toSorted((a, b) => a - b));
	});
});

it('puts no mug in the hand of someone who is sold a supplement', () => {
	const mugs = pack => PEOPLE.flatMap(person => stage({ ...person, pack }, ACTIONS.openCurtains, 0).props);
	expect(mugs(undefined)).not.toEqual([]);
	expect(mugs({ ...WATER, kind: 'supplements' })).toEqual([]);
});

it('welcomes a friend with a drink only if the product is one', () => {
	const held = kind =>
		PEOPLE.map(
			person => stage({ ...person, pack: { ...WATER, kind, pictured: true } }, ACTIONS.welcome, 0, true).packs.length,
		);
	expect(Math.min(...held('drinks'))).toBe(1);
	expect(Math.max(...held('makeup'))).toBe(0);
});

it.each(['welcome', 'hugFriend', 'groupPhoto'])('leaves light between the friends in %s', name => {
	PEOPLE.forEach((person, i) => {
		const { actor, props } = stage(person, ACTIONS[name], i / PEOPLE.length);
		expect(coveredShare(actor.parts.head, props)).toBeLessThan(0.01);
		expect(coveredShare(actor.shapes, props)).toBeLessThan(0.06);
	});
});

it.each([
	['dinners', true],
	['breakfast', false],
])('serves %s with steam: %s', (shelf, steams) => {
	const buyer = { ritual: 'cook', gender: null, age: null, pet: null };
	const person = castFor({ kind: 'food', shelf, buyer }, 'Oat pot', seededRandom(1));
	expect(stage(person, ACTIONS.serve, 0.3).backdrop.length > 0).toBe(steams);
});

describe('a group of guests', () => {
	it('is mixed, and nobody in it has the looks of the buyer or of another guest', () => {
		for (let seed = 0; seed < 20; seed++) {
			const buyer = somebody(seed);
			const guests = [0, 1, 2].map(nth => guest(buyer, nth, { seconds: 2, yaw: 90, motion: () => AT_EASE }, 0));
			const people = [buyer, ...guests.map(({ figure }) => figure.person)];
			expect(new Set(people.map(({ gender }) => gender)).size).toBe(2);
			expect(new Set(people.map(({ gender, hair }) => gender + hair)).size).toBe(4);
		}
	});
});
