import { describe, expect, it } from 'vitest';
import { describeAction } from '../../src/scenes/figure';
import { ACTIONS } from '../../src/scenes/figure/actions';
import { isLandscape } from '../../src/scenes/sets';
import { isNarrow } from '../../src/scenes/story/blocking';
import { SHELVES } from '../../src/script/composer/library';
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

const STORIES = SHELVES.flatMap(shelf =>
	shelf.stories.map(story => ({
		shelf,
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

	it('open on one person, narrow enough to leave room for the product', () => {
		const isCrowded = ({ action }) => action !== 'use' && !isNarrow({ person: somebody(1) }, action);
		expect(breaking(shot => shot.line === 'hook' && isCrowded(shot))).toEqual([]);
	});

	it('show the old life during the moment, and never once the product is being enjoyed', () => {
		const later = ['hook', 'introduction', 'picture', 'reveal', 'answer', 'command'];
		expect(breaking(shot => (facts(shot).today ? later.includes(shot.line) : shot.line === 'moment'))).toEqual([]);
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

	it('seldom merely hold the product up, and never for the hook or the command', () => {
		const isDisplay = ({ action }) => action === 'showProduct' || action === 'readLabel';
		expect(breaking(isDisplay).length).toBeLessThan(STORIES.length / 10);
		expect(breaking(shot => isDisplay(shot) && ['hook', 'command'].includes(shot.line))).toEqual([]);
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
