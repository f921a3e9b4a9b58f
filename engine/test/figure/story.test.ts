import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seededRandom } from '../../src/random';
import { ACTION_NAMES, actionLayout, actionsFor, describeAction } from '../../src/scenes/figure';
import { ACTIONS } from '../../src/scenes/figure/actions';
import { SHELVES } from '../../src/script/composer/library';
import { RITUALS } from '../../src/script/rituals';
import { somebody } from './people';

const RESTRICTED = [{ code: 'restricted_product', message: '' }];
const NAMES = [
	'Sunup',
	'Cola can',
	'Travel mug',
	'Zip hoodie',
	'Rain jacket',
	'Straw hat',
	'Hair dryer',
	'Hoops',
	'Field watch',
	'Mop',
];

function storyOf(shelfName, name = 'Sunup', { ritual = 'slowMorning', notices = [], seed = 1 } = {}) {
	const { kind } = SHELVES.find(shelf => shelf.name === shelfName);
	return actionsFor({ kind, shelf: shelfName, buyer: { ritual }, notices }, name, seededRandom(seed));
}

function later({ turn, becomes, closeUps, mayShow }) {
	return [turn, ...becomes, ...closeUps, ...mayShow.filter(name => !ACTIONS[name].today)];
}

function forEveryAd(shelves, check, notices = []) {
	const ads = fc.tuple(
		fc.constantFrom(...shelves),
		fc.constantFrom(...NAMES),
		fc.constantFrom(...Object.keys(RITUALS)),
		fc.nat(),
	);
	fc.assert(
		fc.property(ads, ([shelf, name, ritual, seed]) => {
			check(storyOf(shelf.name, name, { ritual, seed, notices }));
		}),
		{ seed: 1, numRuns: 600 },
	);
}

describe('the actions of an ad', () => {
	it.each([
		['coldDrinks', 'Carrot juice', ['drink', 'pour']],
		['coldDrinks', 'Cherry Cola', ['pour', 'sipCan']],
		['hotDrinks', 'Earl Grey', ['mug', 'sipMug']],
		['breakfast', 'Oat yogurt', ['breakfast', 'spoonful']],
		['candles', 'Fig', ['candleGlow', 'lightCandle']],
		['clothes', 'Grey Hoodie', ['inHoodie']],
		['shoes', 'Penny loafers', ['bestFootForward', 'stride']],
		['bodyCare', 'Shea lotion', ['atBasin', 'freshTowel']],
	])('lead with a use of the product, chosen by the seed: %s, %s', (shelf, name, actions) => {
		const leads = Array.from({ length: 20 }, (_, seed) => storyOf(shelf, name, { seed }).becomes[0]);
		expect([...new Set(leads)].sort()).toEqual(actions);
	});

	it('are enough for every shot to have its own', () => {
		forEveryAd(SHELVES, ({ becomes, closeUps }) => {
			expect(becomes.length).toBeGreaterThanOrEqual(4);
			expect(closeUps.length).toBeGreaterThanOrEqual(2);
		});
	});

	it('hold one bare celebration at most', () => {
		const bare = ['armsUp', 'armsWide', 'dance', 'hairFlick', 'overShoulder', 'standTall', 'stretch', 'twirl'];
		forEveryAd(SHELVES, ({ becomes }) => expect(becomes.filter(name => bare.includes(name)).length).toBeLessThan(2));
	});

	it('have a prop or the product in every close-up', () => {
		forEveryAd(SHELVES, ({ closeUps }) => {
			const empty = closeUps.filter(name => !ACTIONS[name].props && !ACTIONS[name].cutOut && !ACTIONS[name].light);
			expect(empty).toEqual([]);
		});
	});

	it.each([1, 2, 3])('have three that leave room for the product, for buyer %i', seed => {
		const person = somebody(seed);
		const width = name => actionLayout(person, name, { height: 1, facing: 'left', crop: 'waistUp' }).bounds.width;
		forEveryAd(SHELVES, ({ becomes }) => expect(becomes.filter(name => width(name) < 0.6).length).toBeGreaterThan(2));
	});

	it.each([
		['faceCare', 'slowMorning'],
		['breakfast', 'slowMorning'],
		['books', 'windDown'],
	])('keep an indoor life indoors: %s', (shelf, ritual) => {
		const { becomes, closeUps, indoors } = storyOf(shelf, 'Sunup', { ritual });
		const facts = [...becomes, ...closeUps].map(describeAction);
		expect(indoors).toBe(true);
		expect(facts.filter(({ travels, setting }) => travels || setting === 'outdoors')).toEqual([]);
	});

	it('never toss the hair about for a hair product', () => {
		const hair = SHELVES.filter(({ kind }) => kind === 'hair');
		forEveryAd(hair, story => expect(later(story)).not.toContain('hairFlick'));
	});

	it('keep the life that the script speaks of, and list nothing twice', () => {
		forEveryAd(SHELVES, ({ today, ritual, becomes, closeUps }) => {
			expect(becomes).toContain(ritual);
			expect(Math.min(today.length, becomes.length)).toBeGreaterThan(1);
			for (const list of [today, becomes, closeUps]) {
				expect(new Set(list).size).toBe(list.length);
			}
		});
	});

	it('are in home clothes today, and only today', () => {
		forEveryAd(SHELVES, story => {
			expect(story.today.every(name => ACTIONS[name].today)).toBe(true);
			expect(later(story).filter(name => ACTIONS[name].today)).toEqual([]);
		});
	});

	it('swallow nothing unless the product is a food or a soft drink', () => {
		const inedible = SHELVES.filter(({ kind }) => kind !== 'food' && kind !== 'drinks');
		forEveryAd(inedible, story => expect(later(story).filter(name => ACTIONS[name].swallows)).toEqual([]));
	});

	it('swallow nothing when a restricted product passes for a food or a soft drink', () => {
		const edible = SHELVES.filter(({ kind }) => kind === 'food' || kind === 'drinks');
		forEveryAd(edible, story => expect(later(story).filter(name => ACTIONS[name].swallows)).toEqual([]), RESTRICTED);
	});

	it('gather a host’s friends in several ways', () => {
		const rituals = Array.from({ length: 30 }, (_, seed) => storyOf('snacks', 'Nuts', { ritual: 'host', seed }).ritual);
		expect(new Set(rituals).size).toBe(4);
	});

	it('never change out of a garment that is the product', () => {
		const story = storyOf('clothes', 'Zip hoodie', { ritual: 'selfAssured' });
		const person = { ...somebody(1), out: { top: 'hoodie', bottom: 'joggers', shoes: 'trainer' }, article: 'top' };
		const shown = [...later(story), ...ACTION_NAMES.filter(name => !ACTIONS[name].today && story.permit(name))];
		expect(new Set(shown.map(name => (ACTIONS[name].dressed?.(person) ?? person).out.top))).toEqual(
			new Set(['hoodie']),
		);
	});

	it('mark every action that eats or sips', () => {
		const eating = Object.values(ACTIONS).filter(({ phrase }) => /\b(?:eating|sipping|drinking|snacks)/.test(phrase));
		expect(eating.length).toBeGreaterThan(5);
		expect(eating.filter(({ swallows }) => !swallows)).toEqual([]);
	});

	it('never put a child or a car in an ad for alcohol', () => {
		forEveryAd(
			SHELVES.filter(({ kind }) => kind === 'alcohol'),
			story => {
				expect([...story.today, ...later(story)].map(name => describeAction(name).phrase).join()).not.toMatch(
					/child|baby|\bcar\b/,
				);
			},
		);
	});

	it('have close-ups that are narrow and low enough to share a frame with the product', () => {
		const person = somebody(1);
		forEveryAd(SHELVES, ({ closeUps }) => {
			for (const name of closeUps) {
				const { bounds, head } = actionLayout(person, name, { height: 1, facing: 'right', crop: 'waistUp' });
				expect(bounds.width, name).toBeLessThan(0.8);
				expect(head.y - bounds.y, name).toBeLessThan(0.22);
			}
		});
	});
});
