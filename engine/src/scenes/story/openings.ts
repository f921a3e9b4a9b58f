import { itemAt } from '../../lists';
import type { Sensation } from '../../script/depiction';
import { needsRoom } from '../effects';
import { describeAction } from '../figure';
import { isNarrow } from './blocking';
import type { Setup } from './setups';
import type { Sight } from './sights';
import type { Stager } from './stager';
import type { Opening } from './treatments';

/** In centimetres as drawn. Anything smaller is lost in the first frame. */
const SMALLEST_IN_HAND = 23;

/** What of the story an opening may show. */
interface Preview {
	hook: Sight;
	/** Who the buyer becomes. */
	vision: Sight;
	/** All that is seen of their life, in order. */
	lived: Sight[];
	sensation?: Sensation;
}

/** The product over two pictures of the buyer's life. */
function twoLives(stager: Stager, { hook, vision, lived }: Preview): Setup {
	const { direction } = stager;
	const isAnotherSide = ({ action, place }: Sight) =>
		action !== vision.action && place !== vision.place && isNarrow(direction, action) && !describeAction(action).today;
	const upper = direction.isBodily ? ([hook, ...lived].find(isAnotherSide) ?? hook) : itemAt(lived, 0);
	return {
		...stager.together(vision, true, 'inset'),
		upperInset: { set: stager.located(upper), action: upper.action },
	};
}

/** Each gives null if the product does not suit it. */
const OPENINGS: Record<Opening, (stager: Stager, preview: Preview) => Setup | null> = {
	backdrop: (stager, { hook }) => stager.together(hook, true, 'backdrop'),
	place: (stager, { hook }) => stager.together(hook, true, 'place'),
	inset: (stager, { hook }) => stager.together(hook, true, 'inset'),
	inHand: (stager, { hook }) =>
		stager.canHandle && (stager.direction.person.pack?.height ?? 0) >= SMALLEST_IN_HAND
			? stager.holding({ ...hook, action: 'showProduct' }, 'place')
			: null,
	tabletop: (stager, { hook, sensation }) =>
		stager.pack?.posture === 'stands' && sensation && needsRoom(sensation) ? stager.tabletop(hook, sensation) : null,
	twoLives: (stager, preview) =>
		stager.pack && stager.pack.height > stager.pack.width ? twoLives(stager, preview) : null,
};

/** The shot that an ad opens and ends on. */
export function openingOf(stager: Stager, preview: Preview): Setup {
	return OPENINGS[stager.direction.opening](stager, preview) ?? stager.together(preview.hook, true);
}
