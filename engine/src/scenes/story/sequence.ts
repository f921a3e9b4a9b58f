import { itemAt, nth } from '../../lists';
import { describeAction } from '../figure';
import { isAccompanied, isAfoot, isNarrow, needsFloor } from './blocking';
import type { Direction } from './direction';
import { openingOf } from './openings';
import type { Setup } from './setups';
import { type Passage, type Sight, sightsOf } from './sights';
import { Stager } from './stager';
import type { Subject } from './subject';

/** After this many shots without it, the product comes back, in any shot but one with company. */
const LONGEST_ABSENCE = 3;

interface Context {
	earlier: Setup[];
	/** Its words name the product. */
	named: boolean;
	/** It is the first line about who the buyer becomes, which is always seen in their own world. */
	isVision: boolean;
}

/** A shot of the buyer's life with the product, which is in it wherever it can be. */
function lifeShot(stager: Stager, sight: Sight, { earlier, named, isVision }: Context): Setup {
	const { direction, pack } = stager;
	const { action } = sight;
	const staging = isVision ? 'place' : nth(direction.treatment.alone, stager.next('staging'));
	if (stager.features(action) === 'held') {
		return stager.holding(sight, staging);
	}
	const company = isAccompanied(direction, action);
	const showsProduct = ({ product, person }: Setup) => product || (person && stager.features(person.action));
	const absence = earlier.length - 1 - earlier.findLastIndex(showsProduct);
	const essential = !company && (named || absence >= LONGEST_ABSENCE);
	const isCrowded =
		company || earlier.slice(-direction.treatment.mostShared).every(({ product }) => product === 'paired');
	const needsBackdrop = pack?.posture === 'floats' || (isAfoot(action) && !needsFloor(direction, action));
	// With no cut-out, the two can share a frame only as small pictures, so they seldom do.
	const welcome = pack
		? !isCrowded && (!needsBackdrop || (!isVision && stager.suitsBackdrop(action)))
		: absence > 0 && !isVision && isNarrow(direction, action);
	if (essential || welcome) {
		return stager.together(sight, essential, isVision ? 'place' : undefined);
	}
	const close = !isVision && !stager.features(action) && earlier.at(-1)?.person?.framing === 'whole';
	return stager.alone(sight, staging, close);
}

/** An ad's shots in order. `pack` is the cut-out, if the person can be seen with it. */
export function setupsOf(passages: Passage[], direction: Direction, pack: Subject | null): Setup[] {
	const stager = new Stager(direction, pack);
	const sights = sightsOf(passages, direction, stager.canHandle);
	const lived = sights.filter((_, position) => itemAt(passages, position).moment === 'life');
	const vision = passages.findIndex(({ beat, moment }) => beat === 'Vision Reframe' && moment === 'life');
	const hook = itemAt(sights, 0);
	const opening = openingOf(stager, {
		hook,
		vision: itemAt(sights, vision),
		lived,
		sensation: passages.find(({ sensation }) => sensation)?.sensation,
	});
	const isElsewhere = ({ place, action }: Sight) => place !== hook.place && !describeAction(action).today;
	const setups: Setup[] = [];

	function stage({ moment, text, sensation }: Passage, position: number): Setup {
		const sight = itemAt(sights, position);
		switch (moment) {
			case 'hook':
			case 'loop':
				return opening;
			case 'life': {
				const previous = itemAt(passages, position - 1);
				const named = previous.moment === 'hero' && previous.text === text;
				const context = { earlier: setups, named, isVision: text === passages[vision]?.text };
				return describeAction(sight.action).today ? stager.today(sight) : lifeShot(stager, sight, context);
			}
			case 'hero':
				// The close looks follow the second, and one of them is on a backdrop.
				return stager.next('trigger') === 1 ? stager.onLocation(sight) : stager.hero(sight);
			case 'offer':
				return stager.hero(sight);
			case 'closeUp':
				return stager.closeUp(sight, sensation);
			case 'tabletop': {
				// An ad that opened this way has another place for it now.
				const other = opening.product === 'tabletop' ? lived.findLast(isElsewhere) : undefined;
				return stager.tabletop(other ?? sight, sensation);
			}
		}
	}
	passages.forEach((passage, position) => setups.push(stage(passage, position)));
	return setups;
}
