import { type ActionName, actionLayout, describeAction, type StoryActions } from '../figure';
import type { SetDesign } from '../sets';
import { type Direction, nth } from './direction';
import { backdropAt, coldBackdrop, coldPlace, placeFor } from './locations';
import { ALONE, type Moment } from './moments';
import type { Staging } from './treatments';

/** From the waist up, as a share of the person's height. */
const WIDEST_BESIDE_PRODUCT = 0.6;

export interface Setup {
	set: SetDesign;
	/** With this, the person is in a picture of their place, which is laid on the set. */
	inset?: SetDesign;
	person: { action: ActionName; framing: 'whole' | 'close' } | null;
	/** `paired` shares the frame with the person, `hero` has the middle, `closeUp` shows its label, `macro` goes closer. */
	product: 'paired' | 'hero' | 'closeUp' | 'macro' | null;
	/** What a product that can stand should stand on. Without it, the product floats. */
	on?: 'ledge' | 'podium';
	/** The product and the person change sides from how the ad opened. */
	swapped?: boolean;
	/** What the shot becomes if the product and the person do not fit in one space. */
	fallback?: Pick<Setup, 'set' | 'inset' | 'product'>;
	/** Takes the product's place in an ad with no photo. */
	standIn?: Setup['person'];
}

export function isCloseUp({ product }: Setup): boolean {
	return product === 'closeUp' || product === 'macro';
}

/** The action spreads along the ground, with a dog, a chair or a friend, and must be seen whole. */
export function needsFloor({ person }: Direction, action: ActionName): boolean {
	const { bounds } = actionLayout(person, action, { height: 1, facing: 'left' });
	return bounds.width > bounds.height * 0.92 || Boolean(describeAction(action).company);
}

/** Nothing rises far above the head, so the face can be large and still be in the middle of the frame. */
function suitsCloseShot({ person }: Direction, action: ActionName): boolean {
	const { head, bounds } = actionLayout(person, action, { height: 1, facing: 'left' });
	return head.y - bounds.y < 0.19;
}

/** The items that pass, or all of them if too few do. */
function preferring<Item>(items: readonly Item[], passes: (item: Item) => boolean, least = 1): readonly Item[] {
	return items.filter(passes).length >= least ? items.filter(passes) : items;
}

/** It leaves room for the product, even when the person is large. */
function isNarrow(direction: Direction, action: ActionName): boolean {
	const { bounds } = actionLayout(direction.person, action, { height: 1, facing: 'left', crop: 'waistUp' });
	return bounds.width < WIDEST_BESIDE_PRODUCT && !needsFloor(direction, action);
}

/** Stages an ad's shots in order. Each takes the next backdrop, place and action, so that neighbours never match. */
export function setupsOf(moments: Moment[], direction: Direction, actions: StoryActions): Setup[] {
	const { treatment, turn } = direction;
	const counts = new Map<string, number>();
	function next(list: string): number {
		const count = counts.get(list) ?? 0;
		counts.set(list, count + 1);
		return count;
	}
	const shown: ActionName[] = [];
	/** The action that has waited longest. */
	function freshest(choices: readonly ActionName[]): ActionName {
		return choices.reduce((a, b) => (shown.lastIndexOf(b) < shown.lastIndexOf(a) ? b : a));
	}
	const narrow = preferring(actions.becomes, action => isNarrow(direction, action), 2);
	const backdrop = () => backdropAt(direction, next('backdrop'));

	function staged(staging: Staging, place: SetDesign, behind: SetDesign): Pick<Setup, 'set' | 'inset'> {
		return staging === 'inset' ? { set: behind, inset: place } : { set: staging === 'place' ? place : behind };
	}
	function alone(
		staging: Staging,
		action: ActionName,
		framing: 'whole' | 'close',
		position = 1 + next('place'),
	): Setup {
		shown.push(action);
		const behind = staging === 'place' ? backdropAt(direction, 0) : backdrop();
		const person = { action, framing: needsFloor(direction, action) ? 'whole' : framing } as const;
		return { ...staged(staging, placeFor(direction, position, action), behind), person, product: null };
	}
	/** An `essential` shot keeps its product, whatever else it must give up. */
	function together(action: ActionName, essential: boolean, floats = false): Setup {
		shown.push(action);
		const count = next('together');
		const staging = nth(treatment.together, count + turn);
		const [place, behind] = [placeFor(direction, count && 1 + next('place'), action), backdrop()];
		const close = (count + direction.edit) % 3 !== 2 && suitsCloseShot(direction, action);
		return {
			...staged(staging, place, behind),
			person: { action, framing: close && !describeAction(action).travels ? 'close' : 'whole' },
			product: 'paired',
			on: staging === 'place' || (treatment.grounded && !floats) ? 'ledge' : undefined,
			swapped: count % 2 === 1,
			fallback: essential
				? { set: behind, inset: place, product: 'paired' }
				: { set: place, inset: undefined, product: null },
		};
	}
	function hero(product: 'hero' | 'closeUp' | 'macro', on?: Setup['on']): Setup {
		const standIn = { action: nth(actions.becomes, next('standIn')), framing: 'whole' } as const;
		const stands = treatment.grounded || (on === 'podium' && treatment.trim !== 'cutting');
		return {
			set: backdrop(),
			person: null,
			product,
			on: stands ? on : undefined,
			swapped: next('hero') % 2 === 1,
			standIn,
		};
	}

	const hook = together(nth(narrow, 0), true, direction.edit % 3 === 0);
	const stage: Record<Moment, (essential: boolean) => Setup> = {
		hook: () => hook,
		loop: () => hook,
		today() {
			const count = next('today');
			const action = nth(actions.today, count);
			const framing = count % 2 && !needsFloor(direction, action) ? 'close' : 'whole';
			const sets = staged(
				nth(treatment.today, count),
				coldPlace(direction, count, action),
				coldBackdrop(direction, count),
			);
			return { ...sets, person: { action, framing }, product: null };
		},
		arrival: () => together(isNarrow(direction, actions.turn) ? actions.turn : freshest(narrow), true),
		journey: () =>
			alone(
				'place',
				freshest(
					preferring(
						actions.becomes,
						action => action !== actions.ritual && (!isNarrow(direction, action) || describeAction(action).travels),
					),
				),
				'whole',
			),
		ritual() {
			const count = next('ritual');
			const action = count ? freshest(actions.becomes) : actions.ritual;
			const staging = nth(
				treatment.alone.filter(choice => choice !== 'backdrop'),
				count + direction.edit,
			);
			return alone(staging, action, 'whole', count * 2);
		},
		portrait() {
			const action = freshest(preferring(actions.closeUps, choice => suitsCloseShot(direction, choice)));
			return alone(nth(treatment.alone, 1 + next('portrait')), action, 'close');
		},
		living: essential => together(freshest(narrow), essential),
		heading: essential =>
			together(
				freshest(preferring(narrow, action => describeAction(action).travels && action !== shown.at(-1))),
				essential,
			),
		hero: () => hero('hero', nth(['ledge', 'podium'] as const, turn + next('stand'))),
		offer: () => hero('hero', 'ledge'),
		closeUp: () => hero('closeUp', turn % 2 ? 'ledge' : undefined),
		detail: () => hero('macro'),
	};
	return moments.map((moment, position) => stage[moment](ALONE.includes(moments[position - 1] ?? moment)));
}
