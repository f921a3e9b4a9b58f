import { itemAt, nth } from '../../lists';
import { type ActionName, describeAction } from '../figure';
import type { SetDesign } from '../sets';
import { blockingOf, suitsCloseShot } from './blocking';
import type { Direction } from './direction';
import { backdropAt, coldBackdrop, coldPlace, placeFor } from './locations';
import { ALONE, type Moment } from './moments';
import type { Staging } from './treatments';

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
	/** What the shot becomes, in turn, while the product and the person do not fit in one space. */
	fallbacks?: Partial<Setup>[];
	/** Takes the product's place in an ad with no photo. */
	standIn?: Setup['person'];
}

/** What a shot is staged from. */
interface Call {
	action: ActionName;
	text: string;
	/** It must keep its product, whatever else it gives up. */
	essential: boolean;
}

export function isCloseUp({ product }: Setup): boolean {
	return product === 'closeUp' || product === 'macro';
}

function staged(staging: Staging, place: SetDesign, behind: SetDesign): Pick<Setup, 'set' | 'inset'> {
	return staging === 'inset' ? { set: behind, inset: place } : { set: staging === 'place' ? place : behind };
}

/** Stages an ad's shots in order. Each takes the next backdrop and staging, so that neighbours never match. */
export function setupsOf(moments: Moment[], texts: string[], direction: Direction): Setup[] {
	const { treatment, story, turn, edit } = direction;
	const counts = new Map<string, number>();
	function next(list: string): number {
		const count = counts.get(list) ?? 0;
		counts.set(list, count + 1);
		return count;
	}
	const backdrop = () => backdropAt(direction, next('backdrop'));
	const seen = (action: ActionName, close: boolean) =>
		({ action, framing: close && suitsCloseShot(direction, action) ? 'close' : 'whole' }) as const;

	/** A basin or a pair of curtains would make no sense in a blurred wood. */
	function stagingFor(action: ActionName, wanted: Staging): Staging {
		return describeAction(action).room && treatment.backdrops.includes('lens') ? 'place' : wanted;
	}

	function alone({ action, text }: Call, staging: Staging, close: boolean, position = 1 + next('place')): Setup {
		const place = placeFor(direction, position, action, text);
		const sets = stagingFor(action, staging) === 'place' ? { set: place } : staged(staging, place, backdrop());
		return { ...sets, person: seen(action, close), product: null };
	}

	function together({ action, text, essential }: Call): Setup {
		const count = next('together');
		const staging = stagingFor(action, nth(treatment.together, count));
		const [place, behind] = [placeFor(direction, count && 1 + next('place'), action, text), backdrop()];
		const on = treatment.supports.includes('ledge') ? 'ledge' : undefined;
		const apart = essential ? { set: behind, inset: place } : { set: place, product: null };
		return {
			...staged(staging, place, behind),
			person: seen(action, (count + edit) % 3 !== 2 && !describeAction(action).travels),
			product: 'paired',
			on: staging === 'place' ? 'ledge' : on,
			swapped: count % 2 === 1,
			fallbacks: staging === 'inset' ? [] : staging === 'place' ? [{ set: behind, on }, apart] : [apart],
		};
	}

	function hero({ action }: Call, product: 'hero' | 'closeUp' | 'macro', ...wanted: NonNullable<Setup['on']>[]): Setup {
		const on = wanted.find(support => treatment.supports.includes(support));
		return {
			set: backdrop(),
			person: null,
			product,
			on,
			swapped: next('hero') % 2 === 1,
			standIn: seen(action, false),
		};
	}

	const calls = blockingOf(moments, texts, direction).map((action, position) => {
		const [text, previous] = [itemAt(texts, position), itemAt(moments, position - 1)];
		const namesProduct = previous === 'hero' && text === texts[position - 1];
		return {
			action,
			text,
			essential: position === 0 || moments[position] === 'arrival' || namesProduct || ALONE.includes(previous),
		};
	});
	const hook = together(itemAt(calls, 0));
	const inPlace = treatment.alone.filter(staging => staging !== 'backdrop');
	const stage: Record<Moment, (call: Call) => Setup> = {
		hook: () => hook,
		loop: () => hook,
		today({ action }) {
			const count = next('today');
			const [place, behind] = [coldPlace(direction, count, action), coldBackdrop(direction, count)];
			return {
				...staged(nth(treatment.today, count), place, behind),
				person: seen(action, count % 2 === 1),
				product: null,
			};
		},
		ritual(call) {
			const count = next('ritual');
			return alone(call, nth(inPlace, count + edit), false, count * 2);
		},
		journey: call => alone(call, 'place', false),
		portrait: call => alone(call, nth(treatment.alone, 1 + next('portrait')), true),
		arrival: together,
		living: together,
		heading: together,
		hero: call => ((turn + next('stand')) % 2 ? hero(call, 'hero', 'podium', 'ledge') : hero(call, 'hero', 'ledge')),
		offer: call => hero(call, 'hero', 'ledge'),
		closeUp(call) {
			const plain = hero(call, 'closeUp');
			const inWorld = { ...plain, set: placeFor(direction, 0, story.ritual, call.text), on: 'ledge' } as const;
			return turn % 3 ? { ...inWorld, fallbacks: [{ set: plain.set, on: undefined }] } : plain;
		},
		detail: call => hero(call, 'macro'),
	};
	return moments.map((moment, position) => stage[moment](itemAt(calls, position)));
}
