import type { BeatName } from '@adstudio/contract';
import { itemAt, rotated } from '../../lists';
import { describeAction, featuresProduct } from '../figure';
import { isLandscape } from '../sets';
import { leavesRoom } from './blocking';
import type { Direction } from './direction';
import type { Setup } from './setups';
import { type Passage, type Sight, sightsOf } from './sights';
import { type Key, opposite, Stager } from './stager';
import type { Subject } from './subject';
import type { View } from './treatments';

/** The colour changes where the story turns. */
const KEYS: Record<BeatName, Key> = {
	'Scroll-Stop': 'main',
	Identify: 'main',
	'Open-Loop': 'second',
	'Vision Reframe': 'second',
	'Trust Stack': 'main',
	Urgency: 'main',
	'Hard Identity CTA': 'second',
};
/** After this many shots in one colour, the next is in the other. */
const LONGEST_RUN = 2;
/** Shots between two landscapes in a treatment that keeps indoors. */
const SELDOM = 2;
/** A question of no more characters than this is set as a card, once in an ad whose type is in capitals. */
const CARD = { longest: 26, most: 1 };

/** These make no sense out of doors. */
const STUDIO_VIEWS: View[] = ['table', 'afloat', 'aside'];

/** An ad's shots in order. */
export function setupsOf(passages: Passage[], direction: Direction, subject: Subject | null): Setup[] {
	const { treatment, opening, edit } = direction;
	const stager = new Stager(direction, subject);
	const sights = sightsOf(passages, direction);
	const setups: Setup[] = [];
	const keys: Key[] = [];
	const paired = treatment.views.filter(view => view !== 'solo');
	const goesOut = treatment.outdoors !== 'hinted';
	// A garment needs a wall to hang on.
	const isAdrift = ({ place }: Sight) => subject?.posture === 'hangs' && isLandscape(place);
	let lastView: View | undefined;

	/** The first of the views that suits the action, and if it can be, is not the one just seen. */
	function viewOf(sight: Sight, wanted: readonly View[], outside = false): View {
		const isBarred = (view: View) => (outside && STUDIO_VIEWS.includes(view)) || (view !== 'card' && isAdrift(sight));
		const suited = wanted.filter(view => stager.suits(view, sight) && !isBarred(view));
		lastView = suited.find(view => view !== lastView) ?? suited[0] ?? 'solo';
		return lastView;
	}

	function today(sight: Sight, key: Key): Setup {
		// Beside the old life, a product for the body would be taken for its cure.
		const isAlone = direction.isBodily || subject?.border || stager.next('alone') === 0;
		return stager.life(sight, viewOf(sight, isAlone ? [] : paired.filter(view => view === 'table')), key, {
			cold: true,
		});
	}

	function life(sight: Sight, key: Key, { text, namesProduct }: Passage): Setup {
		const previous = itemAt(setups, -1);
		const isCard =
			text.length <= CARD.longest && text.endsWith('?') && previous.product && direction.typography.capitals;
		if (isCard && stager.next('card') < CARD.most) {
			return stager.life(sight, viewOf(sight, ['card']), key, {});
		}
		const mayRoam = setups.slice(treatment.roams ? -1 : -SELDOM).every(({ set }) => set.kind !== 'landscape');
		const outside =
			goesOut && isLandscape(sight.place) && (describeAction(sight.action).setting === 'outdoors' || mayRoam);
		const views = rotated(treatment.views, stager.next('view') + edit);
		if (subject && !subject.border && featuresProduct(direction.person, sight.action) === 'held') {
			return stager.life(sight, viewOf(sight, []), key, { outside, close: !outside });
		}
		if (namesProduct && !isAdrift(sight) && leavesRoom(direction, sight.action)) {
			return emblem(sight, key, paired, outside);
		}
		const wanted = views.filter(view => view !== 'solo' || previous.product);
		// A print makes much the same picture each time, so it never shows twice running.
		if (subject?.border && previous.product) {
			return stager.life(sight, viewOf(sight, []), key, { outside });
		}
		return stager.life(sight, viewOf(sight, wanted, outside), key, { outside });
	}

	/** The product, with the buyer as who they become. */
	function emblem(sight: Sight, key: Key, wanted: readonly View[], roams: boolean): Setup {
		if (isAdrift(sight)) {
			return {
				...stager.life({ ...sight, action: 'showProduct', place: 'closet' }, 'solo', key, { close: true }),
				essential: true,
			};
		}
		const outside = roams && goesOut;
		const view = viewOf(sight, [...wanted, 'table', 'floor'], outside);
		return { ...stager.life(sight, view, key, { outside }), essential: true };
	}

	function stage(passage: Passage, sight: Sight, key: Key, before?: Passage): Setup {
		const { moment, beat, sensation } = passage;
		switch (moment) {
			case 'hook':
				return emblem(sight, key, [opening, ...paired], treatment.roams && opening === 'floor');
			case 'loop':
				return itemAt(setups, 0);
			case 'life': {
				const { action } = sight;
				// The rest of a trigger's line may still be about the product.
				const goesOn = before?.moment === 'hero' && before.text === passage.text;
				if (goesOn && leavesRoom(direction, action) && !describeAction(action).today) {
					return emblem(sight, key, paired, false);
				}
				// The colour comes with the product, unless that would seem to be its effect on the body.
				const waits = beat === 'Open-Loop' && !direction.isBodily && setups.every(({ product }) => product !== 'hero');
				return describeAction(action).today || waits ? today(sight, key) : life(sight, key, passage);
			}
			case 'hero':
				return stager.hero(sight, before?.moment === 'closeUp' ? 'second' : key);
			case 'offer': {
				const unlikeHook = paired.filter(view => view !== setups[0]?.view);
				const roams = treatment.roams || describeAction(sight.action).setting === 'outdoors';
				return emblem(sight, 'second', unlikeHook, roams);
			}
			case 'closeUp':
				return stager.closeUp(sight, 'main', sensation);
		}
	}

	passages.forEach((passage, position) => {
		const usual = KEYS[passage.beat];
		const isWorn = position > 2 && keys.slice(-LONGEST_RUN).every(key => key === usual);
		keys.push(isWorn ? opposite(usual) : usual);
		setups.push(stage(passage, itemAt(sights, position), itemAt(keys, position), passages[position - 1]));
	});
	return setups;
}
