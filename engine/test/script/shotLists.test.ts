import { describe, expect, it } from 'vitest';
import { describeAction } from '../../src/scenes/figure';
import { ACTIONS } from '../../src/scenes/figure/actions';
import { isLandscape } from '../../src/scenes/sets';
import { leavesRoom } from '../../src/scenes/story/blocking';
import { SHELVES } from '../../src/script/composer/library';
import { nounSlots, phrase } from '../../src/script/composer/wording';
import { estimateSeconds } from '../../src/script/planning';
import { somebody } from '../figure/people';

const LINES = [
	'hook',
	'moment',
	'question',
	'introduction',
	'picture',
	'turn',
	'reveal',
	'urgency',
	'recall',
	'answer',
	'command',
];

/** A line that takes longer is cut in two. */
const LONGEST_SHOT_SECONDS = 3.25;

const STORIES = SHELVES.flatMap(shelf =>
	shelf.stories.map(story => ({
		shelf,
		story,
		title: `${shelf.name}, ${story.identity}`,
		shots: LINES.flatMap(line => {
			const planned = story.shots[line];
			return (Array.isArray(planned[0]) ? planned : [planned]).map(([action, place, hour]) => ({
				line,
				action,
				place,
				hour,
			}));
		}),
	})),
);

/** A closing ad adds its shelf's push to any story. */
const PUSHES = SHELVES.map(shelf => {
	const [action, place, hour] = shelf.pushShot;
	return { shelf, title: shelf.name, shots: [{ line: 'push', action, place, hour }] };
});

/** `use` stands for another action with each product, so nothing is known of it here. */
function facts({ action }) {
	return action === 'use' ? {} : ACTIONS[action];
}

/** Every way in which a line is said, for each of the shelf's forms. */
function phrasings({ forms }, wording) {
	return forms.flatMap(({ noun, pet = 'dog', words }) => phrase(wording, { ...nounSlots(noun), pet, ...words }));
}

/** The shots that break a rule, named so that a failure says where to look. */
function breaking(rule, lists = [...STORIES, ...PUSHES]) {
	return lists.flatMap(({ shelf, title, shots }) =>
		shots
			.filter((shot, position) => rule(shot, { shelf, shots, position }))
			.map(({ line, action, place }) => `${title}: ${line} ${action} ${place}`),
	);
}

function showing(kinds, barred) {
	return breaking((shot, { shelf }) => kinds.includes(shelf.kind) && barred(shot));
}

const SPORT =
	/^(run|dogRun|cycle|hike|summit|laceUp|quadStretch|skipRope|press|curl|squat|restAfter|punchBag|shadowBox|guardUp|hitPads|champion|warrior|treePose|dancerPose)|Mat$/;
const isSport = ({ action, place }) => SPORT.test(action) || place === 'gym' || place === 'ring';

describe('the shot lists', () => {
	it('ask only for actions that are drawn', () => {
		expect(breaking(shot => !facts(shot))).toEqual([]);
	});

	it('never show an action twice running, even where the ad loops', () => {
		expect(breaking(({ action }, { shots, position }) => action === shots.at(position - 1).action, STORIES)).toEqual(
			[],
		);
	});

	it('never show an action more than twice in a story', () => {
		const isThird = ({ action }, { shots, position }) =>
			shots.slice(0, position).filter(shot => shot.action === action).length > 1;
		expect(breaking(isThird, STORIES)).toEqual([]);
	});

	it('keep a story to four places', () => {
		const places = ({ shots }) => [...new Set(shots.map(({ place }) => place))];
		expect(STORIES.filter(story => places(story).length > 4).map(story => `${story.title}: ${places(story)}`)).toEqual(
			[],
		);
	});

	it('leave room for the product in the hook and the command', () => {
		const isCrowded = ({ action }) => action !== 'use' && !leavesRoom({ person: somebody(1) }, action);
		expect(breaking(shot => ['hook', 'command'].includes(shot.line) && isCrowded(shot))).toEqual([]);
	});

	it('show the old life during the moment and the question, and never once the product is being enjoyed', () => {
		const before = ['moment', 'question'];
		const later = ['hook', 'introduction', 'picture', 'reveal', 'answer', 'command'];
		expect(breaking(shot => (facts(shot).today ? later : before).includes(shot.line))).toEqual([]);
	});

	it('give the hook, the question, the picture and the command four different actions', () => {
		function telling({ shelf, story }) {
			const [{ text, headline }] = phrasings(shelf, story.picture);
			const isLate = headline && text.lastIndexOf(headline.punch) > text.length / 2;
			const { hook, question, picture, command } = story.shots;
			return new Set([hook, question, picture.at(isLate ? -1 : 0), command].map(([action]) => action));
		}
		expect(STORIES.filter(entry => telling(entry).size < 4).map(({ title }) => title)).toEqual([]);
	});

	it('give two pictures to the lines that can be cut in two, and one to the rest', () => {
		const wrong = STORIES.flatMap(({ shelf, story, title }) =>
			['moment', 'picture', 'reveal']
				.filter(line => {
					const isLong = phrasings(shelf, story[line]).some(({ text }) => estimateSeconds(text) > LONGEST_SHOT_SECONDS);
					return story.shots[line].length !== (isLong ? 2 : 1);
				})
				.map(line => `${title}: ${line}`),
		);
		expect(wrong).toEqual([]);
	});

	it('seldom close on a pose that could end any ad', () => {
		const isGeneric = ({ line, action }) => line === 'command' && ['armsWide', 'armsUp', 'twirl'].includes(action);
		expect(breaking(isGeneric).length).toBeLessThan(25);
	});

	it('keep indoor actions in rooms, and outdoor ones out of them', () => {
		function isMisplaced({ action, place }) {
			const { setting, travels } = describeAction(action);
			return !isLandscape(place) ? (travels || setting === 'outdoors') && place !== 'terminal' : setting === 'indoors';
		}
		expect(breaking(shot => shot.action !== 'use' && isMisplaced(shot))).toEqual([]);
	});

	it('look at the stars only after dark', () => {
		expect(breaking(({ action, hour }) => action === 'stargaze' && hour !== 'dusk' && hour !== 'night')).toEqual([]);
	});

	it('lean on no one action', () => {
		const shots = STORIES.flatMap(story => story.shots);
		const share = name => shots.filter(({ action }) => action === name).length / shots.length;
		expect(Object.keys(ACTIONS).filter(name => share(name) > 0.04)).toEqual([]);
	});

	it('never have the buyer merely handle the product, which already stands in the foreground', () => {
		const handling = ['showProduct', 'readLabel', 'pickUp', 'setDown', 'handOver'];
		expect(breaking(({ action }) => handling.includes(action))).toEqual([]);
	});

	it('show the old life as sitting with a phone in under a tenth of the stories', () => {
		const isOnPhone = ({ line, action }) =>
			line === 'moment' && ['sofaScroll', 'sofaText', 'bedScroll'].includes(action);
		expect(STORIES.filter(story => story.shots.some(isOnPhone)).length).toBeLessThan(STORIES.length / 10);
	});

	it('show no effect of a beauty or health product', () => {
		// A compliment is drawn with sparkles beside the face.
		const isEffect = ({ action }) => action === 'hairFlick' || action === 'compliment';
		expect(showing(['skincare', 'makeup', 'hair', 'supplements'], isEffect)).toEqual([]);
	});

	it('show nothing eaten or drunk, and no training, for a supplement', () => {
		const isServed = ({ action }) => /mug|drink|glass|pour|toast|bowl/i.test(action);
		expect(showing(['supplements'], shot => facts(shot).swallows || isServed(shot) || isSport(shot))).toEqual([]);
	});

	it('show no sipping, children, vehicles, sport or water for alcohol', () => {
		const isUnsafe = ({ action, place }) =>
			/child|baby|pram|peekaboo|floorPlay|drive|^car[A-Z]|Car$|bath|sunLounger/i.test(action) ||
			['nursery', 'road', 'coast', 'waterfront', 'bathroom'].includes(place);
		expect(showing(['alcohol'], shot => facts(shot).swallows || isSport(shot) || isUnsafe(shot))).toEqual([]);
	});
});
