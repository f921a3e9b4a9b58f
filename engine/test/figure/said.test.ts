import { describe, expect, it } from 'vitest';
import { seededRandom } from '../../src/random';
import { actionSaid, actionsFor } from '../../src/scenes/figure';
import { ACTIONS } from '../../src/scenes/figure/actions';
import { SHELVES } from '../../src/script/composer/library';

function storyOf(shelfName, ritual, notices = []) {
	const { kind } = SHELVES.find(shelf => shelf.name === shelfName);
	return actionsFor({ kind, shelf: shelfName, buyer: { ritual }, notices }, 'Sunup', seededRandom(1));
}

describe('the action that a line describes', () => {
	it.each([
		['faceCare', 'slowMorning', 'Picture a sunny window, and no rush.', 'openCurtains'],
		['faceCare', 'windDown', 'Keep it next to your toothbrush.', 'atBasin'],
		['bodyCare', 'windDown', 'Straight after the towel.', 'freshTowel'],
		['breakfast', 'slowMorning', 'Serve it in your nicest dish.', 'bringBowl'],
		['coldDrinks', 'breakTaker', 'Pour it over ice.', 'pour'],
		['boxing', 'boxer', 'Picture yourself working the bag.', 'punchBag'],
		['running', 'runner', 'Lace up before you think.', 'laceUp'],
	])('is found for %s: %s, %s', (shelf, ritual, line, action) => {
		expect(actionSaid(line, storyOf(shelf, ritual))).toBe(action);
	});

	it('depends on whether the line is about today', () => {
		const story = storyOf('planning', 'deskFocus');
		expect(actionSaid('You sit at your desk.', story, 'today')).toBe('deskHunch');
		expect(actionSaid('You sit at your desk.', story, 'later')).toBe('deskFlow');
	});

	it.each([
		'Be the calm one.',
		'No mirror, no fuss.',
		'You don’t need a suitcase.',
		'It sinks in.',
		'Pour on the charm.',
		'',
	])('is none for "%s"', line => expect(actionSaid(line, storyOf('faceCare', 'windDown'))).toBeUndefined());

	it('is never a sip of alcohol or of a restricted product', () => {
		const restricted = storyOf('coldDrinks', 'host', [{ code: 'restricted_product', message: '' }]);
		expect(actionSaid('Take a sip.', storyOf('coldDrinks', 'host'))).toBe('drink');
		expect(actionSaid('Take a sip.', storyOf('alcohol', 'host'))).toBeUndefined();
		expect(actionSaid('Take a sip.', restricted)).toBeUndefined();
	});

	it('is found for two fifths of the library’s moments and a third of its pictures, each in its own time', () => {
		const told = SHELVES.flatMap(({ name, stories }) => stories.map(story => [story, storyOf(name, story.ritual)]));
		const found = (line, when) =>
			told.flatMap(([story, actions]) => actionSaid(story[line].replace(/[*[\]]/g, ''), actions, when) ?? []);
		const [today, later] = [found('moment', 'today'), found('picture', 'later')];
		expect(today.length / told.length).toBeGreaterThan(0.4);
		expect(later.length / told.length).toBeGreaterThan(0.33);
		expect([...today.filter(name => !ACTIONS[name].today), ...later.filter(name => ACTIONS[name].today)]).toEqual([]);
	});
});
