import { nth } from '../../lists';
import type { Sensation } from '../../script/depiction';
import { type ActionName, describeAction, featuresProduct } from '../figure';
import type { PlaceName, SetDesign } from '../sets';
import { isAccompanied, isAfoot, isNarrow, needsFloor, suitsCloseShot } from './blocking';
import type { Direction } from './direction';
import { backdropAt, closeUpBackdrop, drabBackdrop, placeSet } from './locations';
import type { Setup } from './setups';
import type { Sight } from './sights';
import type { Subject } from './subject';
import type { Staging } from './treatments';

/** These hold the product up by the face. */
const FACE_TO_FACE: ActionName[] = ['showProduct', 'readLabel', 'holdDrink'];
/** Height over width. */
const UPRIGHT = 1.2;

function staged(staging: Staging, place: SetDesign, behind: SetDesign): Pick<Setup, 'set' | 'inset'> {
	return staging === 'inset' ? { set: behind, inset: place } : { set: staging === 'place' ? place : behind };
}

/** Stages the shots of one ad. Each takes the next backdrop, staging and side, so that neighbours never match. */
export class Stager {
	private readonly counts = new Map<string, number>();
	private readonly places: PlaceName[] = [];

	/** `pack` is the cut-out, if the person can be seen with it. */
	constructor(
		readonly direction: Direction,
		readonly pack: Subject | null,
	) {}

	/** Only an upright pack or a garment looks natural held up. */
	get canHandle(): boolean {
		const { pack } = this;
		const isUpright = pack?.posture === 'stands' && pack.height > pack.width * UPRIGHT;
		return (isUpright || this.direction.person.pack?.grip === 'hanger') && this.features('showProduct') === 'held';
	}

	/** How many times a list has been drawn on before. */
	next(list: string): number {
		const count = this.counts.get(list) ?? 0;
		this.counts.set(list, count + 1);
		return count;
	}

	features(action: ActionName) {
		return this.pack && featuresProduct(this.direction.person, action);
	}

	/** Each place keeps one of the ad's two colours. */
	located(sight: Sight): SetDesign {
		if (!this.places.includes(sight.place) && !describeAction(sight.action).today) {
			this.places.push(sight.place);
		}
		return placeSet(this.direction, sight, this.places.indexOf(sight.place) % 2 === 1);
	}

	/** A product that cannot stand can be beside the person only on a backdrop. */
	suitsBackdrop(action: ActionName): boolean {
		return isNarrow(this.direction, action) && this.stagingFor(action, 'backdrop') === 'backdrop';
	}

	today(sight: Sight): Setup {
		const { direction } = this;
		const count = this.next('today');
		const setup = {
			...staged(nth(direction.treatment.today, count), this.located(sight), drabBackdrop(direction, count)),
			person: this.seen(sight.action, count % 2 === 1),
			swapped: count % 2 === 1,
		};
		// From the second of these shots, the product waits in the foreground, the only thing in colour.
		const hasRoom = setup.set.kind !== 'page' && !isAccompanied(direction, sight.action);
		const waits = count > 0 && this.pack && !direction.isBodily && hasRoom;
		const fallbacks = [{ product: null, near: false }];
		return waits ? { ...setup, product: 'paired', on: 'ledge', near: true, fallbacks } : { ...setup, product: null };
	}

	alone(sight: Sight, wanted: Staging, close: boolean): Setup {
		const [place, staging] = [this.located(sight), this.stagingFor(sight.action, wanted)];
		return {
			...(staging === 'place' ? { set: place } : staged(staging, place, this.backdrop())),
			person: this.seen(sight.action, close),
			product: null,
			swapped: this.next('alone') % 2 === 1,
		};
	}

	/** Facing left keeps the product clear of TikTok's buttons. */
	holding(sight: Sight, wanted: Staging): Setup {
		const { person, productLeft } = this.direction;
		const setup = { ...this.alone(sight, wanted, true), swapped: !productLeft };
		const isByFace = FACE_TO_FACE.includes(sight.action) && person.pack?.grip !== 'hanger';
		const tight = isByFace && this.next('tight') % 2 === 0;
		return tight ? { ...setup, person: { action: sight.action, framing: 'tight' } } : setup;
	}

	/** The person and the large product. An `essential` shot keeps its product, whatever else it gives up. */
	together(sight: Sight, essential: boolean, asked?: Staging): Setup {
		const { direction } = this;
		const { action } = sight;
		const count = this.next('together');
		// A ledge would cut off their feet, so they pass the product on a backdrop.
		const afoot = isAfoot(action) && this.suitsBackdrop(action);
		const wanted = afoot && asked !== 'inset' ? 'backdrop' : (asked ?? nth(direction.treatment.together, count));
		const isLostInInset = wanted === 'inset' && !essential && needsFloor(direction, action);
		const staging = isLostInInset ? 'place' : this.stagingFor(action, wanted);
		const [place, behind] = [this.located(sight), this.backdrop()];
		const ledge = afoot ? undefined : direction.treatment.supports.find(support => support === 'ledge');
		// A product that lies flat makes a doll of anyone who stands beyond it.
		const spreads =
			this.pack?.posture === 'lies'
				? needsFloor(direction, action)
				: !isNarrow(direction, action) || describeAction(action).travels;
		const mayLeave =
			staging === 'place' && this.suitsBackdrop(action) && (essential || this.pack?.posture !== 'stands');
		const fallbacks: Partial<Setup>[] = [
			...(spreads || this.pack?.posture === 'stands' ? [{ set: place, near: true, on: 'ledge' } as const] : []),
			...(mayLeave ? [{ set: behind, on: ledge, near: false }] : []),
			{ ...(essential ? this.lastResort(place, behind) : { set: place, product: null }), near: false },
		];
		return {
			...staged(staging, place, behind),
			person: this.seen(action, (count + direction.edit) % 3 !== 2),
			product: 'paired',
			on: staging === 'place' ? 'ledge' : ledge,
			near: spreads && (staging === 'place' || ledge !== undefined),
			swapped: count % 2 === 1,
			fallbacks: staging === 'inset' ? [] : fallbacks,
		};
	}

	hero(sight: Sight): Setup {
		const { supports } = this.direction.treatment;
		return { ...this.productAlone(sight, this.backdrop()), product: 'hero', on: supports[0] };
	}

	/** The product in the buyer's place, or on a backdrop if it cannot stand there. */
	onLocation(sight: Sight): Setup {
		const plain = this.hero(sight);
		return { ...plain, set: this.located(sight), on: 'ledge', fallbacks: [{ set: plain.set, on: undefined }] };
	}

	closeUp(sight: Sight, sensation?: Sensation): Setup {
		const set = closeUpBackdrop(this.direction, this.next('backdrop'));
		return { ...this.productAlone(sight, set), product: 'closeUp', on: 'ledge', sensation };
	}

	tabletop(sight: Sight, sensation?: Sensation): Setup {
		return { ...this.productAlone(sight, this.located(sight)), product: 'tabletop', on: 'ledge', sensation };
	}

	private productAlone({ action }: Sight, set: SetDesign): Omit<Setup, 'product'> {
		return { set, person: null, swapped: this.next('product') % 2 === 1, standIn: this.seen(action, false) };
	}

	/** Where the two cannot share a space, the person holds the product, or it is alone, or each has a picture. */
	private lastResort(place: SetDesign, behind: SetDesign): Partial<Setup> {
		if (this.canHandle) {
			const person = { action: 'showProduct', framing: 'close' } as const;
			return { set: place, product: null, person, swapped: !this.direction.productLeft };
		}
		return this.pack ? { set: behind, product: 'hero', person: null } : { set: behind, inset: place };
	}

	private backdrop(): SetDesign {
		return backdropAt(this.direction, this.next('backdrop'));
	}

	private seen(action: ActionName, close: boolean): Setup['person'] {
		const isStill = !describeAction(action).travels || this.features(action) === 'held';
		return { action, framing: close && isStill && suitsCloseShot(this.direction, action) ? 'close' : 'whole' };
	}

	/** A basin or a table of friends would make no sense in a blurred wood or on a page, nor a summit against a wall. */
	private stagingFor(action: ActionName, wanted: Staging): Staging {
		const { room, setting } = describeAction(action);
		const belongs = room || setting === 'indoors' || needsFloor(this.direction, action);
		const isWall = this.direction.treatment.backdrops.includes('wall');
		return wanted === 'backdrop' && (setting === 'outdoors' || (belongs && !isWall)) ? 'place' : wanted;
	}
}
