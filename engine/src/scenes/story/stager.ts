import { nth } from '../../lists';
import type { Hour, LandscapeName, Sensation } from '../../script/depiction';
import { type BackdropName, isBare, isLandscape, type SetDesign } from '../sets';
import { isNarrow, isSeated, isUpright, suitsCloseShot } from './blocking';
import type { Direction } from './direction';
import type { Setup } from './setups';
import type { Sight } from './sights';
import { type Subject, suitsTable } from './subject';
import type { View } from './treatments';

const ASIDES: BackdropName[] = ['doorway', 'arch'];

/** Which of the ad's two colours a shot is in. */
export type Key = 'main' | 'second';

export function opposite(key: Key): Key {
	return key === 'main' ? 'second' : 'main';
}

/** Stages the shots of one ad. Each takes the next backdrop and side, so that neighbours never match. */
export class Stager {
	private readonly counts = new Map<string, number>();

	constructor(
		readonly direction: Direction,
		readonly subject: Subject | null,
	) {}

	/** How many times a list has been drawn on before. */
	next(list: string): number {
		const count = this.counts.get(list) ?? 0;
		this.counts.set(list, count + 1);
		return count;
	}

	/** Whether an action can be seen that way. */
	suits(view: View, { action }: Sight): boolean {
		const { direction, subject } = this;
		const isSlim = isNarrow(direction, action) && !isSeated(direction, action);
		const isPrint = Boolean(subject?.border);
		switch (view) {
			case 'table':
				return suitsTable(subject) && suitsCloseShot(direction, action);
			case 'aside':
				// The light does not reach the product there.
				return !isPrint && !direction.isGroomer && isSlim && isUpright(direction, action) && !direction.isDark;
			case 'afloat':
				return isSlim && !direction.isGroomer;
			default:
				return true;
		}
	}

	/** The buyer: in a landscape if they are `outside`, and in drab light if their life is still `cold`. */
	life(sight: Sight, view: View, key: Key, { outside = false, cold = false, close = false }): Setup {
		const { action, place, hour } = sight;
		const mayClose = suitsCloseShot(this.direction, action);
		const wantsClose = close || (view === 'solo' ? !outside && this.next('solo') % 2 === 0 : view === 'afloat');
		const name = this.backdropFor(view, cold);
		return {
			set:
				outside && isLandscape(place)
					? this.landscape(place, hour, key)
					: this.backdrop(name, cold ? null : key, sight),
			person: { action, framing: view === 'table' || (mayClose && wantsClose) ? 'close' : 'whole' },
			product: view === 'solo' || view === 'card' ? null : 'paired',
			view,
			swapped: this.next('side') % 2 === 1,
		};
	}

	/** The product alone, on the floor if it can be. */
	hero(sight: Sight, key: Key): Setup {
		const view = this.rests ? 'floor' : 'afloat';
		return { ...this.alone(sight), set: this.backdrop(this.backdropFor(view, false), key), product: 'hero', view };
	}

	closeUp(sight: Sight, key: Key, sensation?: Sensation): Setup {
		const set = this.backdrop(this.nextOf('closeUps'), key);
		// A bare wall is for the sensation's own light, which a floor would break.
		const view = this.rests && (this.subject?.border || !isBare(set)) ? 'floor' : 'afloat';
		return { ...this.alone(sight), set, product: 'closeUp', view, sensation };
	}

	private get rests(): boolean {
		return this.subject?.posture === 'stands' || this.subject?.posture === 'lies';
	}

	private alone({ action }: Sight) {
		return { person: null, swapped: this.next('product') % 2 === 1, standIn: { action, framing: 'whole' } } as const;
	}

	private nextOf(list: keyof Direction['lists']): BackdropName {
		return nth(this.direction.lists[list], this.next(list));
	}

	private backdropFor(view: View, cold: boolean): BackdropName {
		if (view === 'aside') {
			return this.direction.treatment.aside ?? nth(ASIDES, this.next('aside'));
		}
		return this.nextOf(cold ? 'today' : view === 'afloat' ? 'flats' : 'backdrops');
	}

	/** With no `key`, it is drab. */
	private backdrop(name: BackdropName, key: Key | null, sight?: Sight): SetDesign {
		const { colours, drab } = this.direction;
		const [own, partner] = key ? [colours[key], colours[opposite(key)]] : [drab, drab];
		return { kind: 'backdrop', name, place: sight?.place, own, partner, drab: key === null };
	}

	private landscape(name: LandscapeName, hour: Hour, key: Key): SetDesign {
		const { colours, skies, treatment } = this.direction;
		return {
			kind: 'landscape',
			name,
			sky: nth(skies[hour], this.next(hour)),
			duotone: treatment.outdoors === 'printed' ? colours[key] : null,
			onLocation: treatment.outdoors === 'photographed',
		};
	}
}
