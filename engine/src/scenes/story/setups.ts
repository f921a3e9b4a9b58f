import { itemAt, nth } from '../../lists';
import type { Sensation } from '../../script/depiction';
import { type ActionName, describeAction, featuresProduct } from '../figure';
import type { SetDesign } from '../sets';
import { isNarrow, needsFloor, suitsCloseShot } from './blocking';
import type { Direction } from './direction';
import { backdropAt, drabBackdrop, placeSet } from './locations';
import { type Passage, type Sight, sightsOf } from './sights';
import type { Subject } from './subject';
import type { Opening, Staging } from './treatments';

export interface Setup {
	set: SetDesign;
	/** With this, the person is in a picture of their place, which is laid on the set. */
	inset?: SetDesign;
	/** A second picture, which lies above the inset. */
	upperInset?: { set: SetDesign; action: ActionName };
	/** A `tight` shot is of a face and the product in hand, and looks to the left. */
	person: { action: ActionName; framing: 'whole' | 'close' | 'tight' } | null;
	/**
	 * The product, shown large: `paired` shares the frame with the person, `hero` has the middle, `closeUp` shows its label,
	 * and `tabletop` leaves room for its sensation. Without it, the product may still be in the person's hand or on their table.
	 */
	product: 'paired' | 'hero' | 'closeUp' | 'tabletop' | null;
	/** What goes on round a product that is alone. */
	sensation?: Sensation;
	/** What a product that can stand should stand on. Without it, the product floats. */
	on?: 'ledge' | 'podium';
	/** The product is close to the lens, on a ledge, and the person's whole scene lies beyond it. */
	near?: boolean;
	/** The product and the person change sides from how the ad opened. */
	swapped?: boolean;
	/** What the shot becomes, in turn, while the product and the person do not fit in one space. */
	fallbacks?: Partial<Setup>[];
	/** Takes the product's place in an ad with no photo. */
	standIn?: Setup['person'];
}

/** These hold the product up by the face. */
const FACE_TO_FACE: ActionName[] = ['showProduct', 'readLabel', 'holdDrink'];
/** After this many shots without it, the product comes back, in any shot but one with friends. */
const LONGEST_ABSENCE = 3;
/** After this many shots of the two side by side, the person has the frame. */
const MOST_SHARED = 2;

export function isCloseUp({ product }: Setup): boolean {
	return product === 'closeUp' || product === 'tabletop';
}

function staged(staging: Staging, place: SetDesign, behind: SetDesign): Pick<Setup, 'set' | 'inset'> {
	return staging === 'inset' ? { set: behind, inset: place } : { set: staging === 'place' ? place : behind };
}

/**
 * Stages an ad's shots in order. Each takes the next backdrop and staging, so that neighbours never match.
 * `pack` is the cut-out, if the person can be seen to handle it.
 */
export function setupsOf(passages: Passage[], direction: Direction, pack: Subject | null): Setup[] {
	const { treatment, turn, edit } = direction;
	const features = (action: ActionName) => pack && featuresProduct(direction.person, action);
	const canHandle = features('showProduct') === 'held';
	const sights = sightsOf(passages, direction, canHandle);
	const counts = new Map<string, number>();
	function next(list: string): number {
		const count = counts.get(list) ?? 0;
		counts.set(list, count + 1);
		return count;
	}
	const backdrop = () => backdropAt(direction, next('backdrop'));
	// Each place keeps one of the ad's two colours.
	const places = [...new Set(sights.filter(({ action }) => !describeAction(action).today).map(({ place }) => place))];
	const located = (sight: Sight) => placeSet(direction, sight, places.indexOf(sight.place) % 2 === 1);
	const seen = (action: ActionName, close: boolean) =>
		({ action, framing: close && suitsCloseShot(direction, action) ? 'close' : 'whole' }) as const;

	/** A basin or a table of friends would make no sense in a blurred wood, or on a page. */
	function stagingFor(action: ActionName, wanted: Staging): Staging {
		const { room, setting } = describeAction(action);
		const belongs = room || setting === 'indoors' || needsFloor(direction, action);
		return wanted === 'backdrop' && belongs && !treatment.backdrops.includes('wall') ? 'place' : wanted;
	}

	/** A product that cannot stand can be beside the person only on a backdrop. */
	function mayLeavePlace(action: ActionName): boolean {
		return isNarrow(direction, action) && stagingFor(action, 'backdrop') === 'backdrop';
	}

	function today(sight: Sight): Setup {
		const count = next('today');
		const staging = nth(treatment.today, count);
		const setup = {
			...staged(staging, located(sight), drabBackdrop(direction, count)),
			person: seen(sight.action, count % 2 === 1),
			swapped: count % 2 === 1,
		};
		// From the second of these shots, the product waits in the foreground, the only thing in colour.
		const waits = count > 0 && pack && !direction.isBodily && setup.set.kind !== 'page';
		const fallbacks = [{ product: null, near: false }];
		return waits ? { ...setup, product: 'paired', on: 'ledge', near: true, fallbacks } : { ...setup, product: null };
	}

	function alone(sight: Sight, wanted: Staging, close: boolean): Setup {
		const [place, staging] = [located(sight), stagingFor(sight.action, wanted)];
		return {
			...(staging === 'place' ? { set: place } : staged(staging, place, backdrop())),
			person: seen(sight.action, close),
			product: null,
			swapped: next('alone') % 2 === 1,
		};
	}

	/** Facing left keeps the product clear of TikTok's buttons. */
	function holding(sight: Sight, wanted: Staging): Setup {
		const setup = alone(sight, wanted, true);
		const tight = FACE_TO_FACE.includes(sight.action) && next('tight') % 2 === 0;
		const person = tight ? ({ action: sight.action, framing: 'tight' } as const) : setup.person;
		return { ...setup, person, swapped: !direction.productLeft };
	}

	/** An `essential` shot keeps its product, whatever else it gives up. */
	function together(sight: Sight, essential: boolean, wanted = nth(treatment.together, next('together'))): Setup {
		const count = next('paired');
		const staging = stagingFor(
			sight.action,
			wanted === 'inset' && needsFloor(direction, sight.action) && !essential ? 'place' : wanted,
		);
		const [place, behind] = [located(sight), backdrop()];
		const on = treatment.supports.find(support => support === 'ledge');
		const person = { action: 'showProduct', framing: 'close' } as const;
		const inHand = { set: place, product: null, person, swapped: !direction.productLeft };
		const apart = essential ? (canHandle ? inHand : { set: behind, inset: place }) : { set: place, product: null };
		const narrow = isNarrow(direction, sight.action);
		const mayLeave = mayLeavePlace(sight.action) && (essential || pack?.posture !== 'stands');
		const beyond = { set: place, near: true, on: 'ledge' } as const;
		const instead = [
			...(staging === 'place' && !narrow ? [] : [beyond]),
			...(staging === 'place' && mayLeave ? [{ set: behind, on, near: false }] : []),
			{ ...apart, near: false },
		];
		return {
			...staged(staging, place, behind),
			person: seen(sight.action, (count + edit) % 3 !== 2 && !describeAction(sight.action).travels),
			product: 'paired',
			on: staging === 'place' ? 'ledge' : on,
			near: !narrow && (staging === 'place' || on !== undefined),
			swapped: count % 2 === 1,
			fallbacks: staging === 'inset' ? [] : instead,
		};
	}

	function hero(sight: Sight, product: 'hero' | 'closeUp', ...wanted: NonNullable<Setup['on']>[]): Setup {
		const on = wanted.find(support => treatment.supports.includes(support));
		const standIn = seen(sight.action, false);
		return { set: backdrop(), person: null, product, on, swapped: next('hero') % 2 === 1, standIn };
	}

	/** The product in the buyer's place, or on a backdrop if it cannot stand there. */
	function onLocation(sight: Sight): Setup {
		const plain = hero(sight, 'hero');
		return { ...plain, set: located(sight), on: 'ledge', fallbacks: [{ set: plain.set, on: undefined }] };
	}

	function tabletop(sight: Sight, sensation?: Sensation): Setup {
		const standIn = seen(sight.action, false);
		return { set: located(sight), person: null, product: 'tabletop', on: 'ledge', sensation, standIn };
	}

	const lived = sights.filter((_, position) => itemAt(passages, position).moment === 'life');
	const vision = passages.findIndex(({ beat, moment }) => beat === 'Vision Reframe' && moment === 'life');
	const OPENINGS: Record<Opening, (sight: Sight) => Setup | null> = {
		backdrop: sight => together(sight, true, 'backdrop'),
		place: sight => together(sight, true, 'place'),
		inset: sight => together(sight, true, 'inset'),
		inHand: sight => (canHandle ? holding({ ...sight, action: 'showProduct' }, 'place') : null),
		tabletop(sight) {
			const sensation = passages.find(passage => passage.sensation)?.sensation;
			return pack?.posture === 'stands' && sensation ? tabletop(sight, sensation) : null;
		},
		twoLives(sight) {
			const lower = itemAt(sights, vision);
			const differs = ({ action, place }: Sight) =>
				action !== lower.action && place !== lower.place && isNarrow(direction, action);
			const other = [sight, ...lived].find(one => differs(one) && !describeAction(one.action).today) ?? sight;
			const upper = direction.isBodily ? other : itemAt(lived, 0);
			const upperInset = { set: located(upper), action: upper.action };
			return pack && pack.height > pack.width ? { ...together(lower, true, 'inset'), upperInset } : null;
		},
	};
	const first = itemAt(sights, 0);
	const hook = OPENINGS[direction.opening](first) ?? together(first, true);

	const isElsewhere = ({ place, action }: Sight) => place !== first.place && !describeAction(action).today;
	const setups: Setup[] = [];
	const inSight = ({ product, person }: Setup) => product || (person && features(person.action));

	function life(sight: Sight, position: number): Setup {
		const { action } = sight;
		if (describeAction(action).today) {
			return today(sight);
		}
		// The rest of a trigger's line names the product.
		const named =
			passages[position - 1]?.moment === 'hero' && passages[position - 1]?.text === passages[position]?.text;
		const isVision = position === vision;
		const staging = isVision ? 'place' : nth(treatment.alone, next('staging'));
		if (features(action) === 'held') {
			return holding(sight, staging);
		}
		const { company } = describeAction(action);
		const absence = position - 1 - setups.findLastIndex(inSight);
		const essential = named || (absence >= LONGEST_ABSENCE && !company);
		const shared = setups.slice(-MOST_SHARED).every(({ product }) => product === 'paired');
		// With no cut-out, the two can share a frame only as small pictures.
		const fitsBeside = pack?.posture !== 'floats' || mayLeavePlace(action);
		const welcome = pack ? !company && !shared && fitsBeside : absence > 0 && !isVision && isNarrow(direction, action);
		if (essential || welcome) {
			return together(sight, essential, isVision ? 'place' : undefined);
		}
		return alone(sight, staging, !isVision && !features(action) && setups.at(-1)?.person?.framing === 'whole');
	}

	function stage({ moment, sensation }: Passage, position: number): Setup {
		const sight = itemAt(sights, position);
		switch (moment) {
			case 'hook':
			case 'loop':
				return hook;
			case 'life':
				return life(sight, position);
			case 'hero':
				// The close looks follow the second, and one of them is on a backdrop.
				return next('trigger') === 1 ? onLocation(sight) : hero(sight, 'hero', turn % 2 ? 'podium' : 'ledge', 'ledge');
			case 'offer':
				return hero(sight, 'hero', 'ledge');
			case 'closeUp':
				return { ...hero(sight, 'closeUp'), sensation };
			case 'tabletop':
				// An ad that opened this way has another place for it now.
				return tabletop(hook.product === 'tabletop' ? (lived.findLast(isElsewhere) ?? sight) : sight, sensation);
		}
	}
	passages.forEach((passage, position) => setups.push(stage(passage, position)));
	return setups;
}
