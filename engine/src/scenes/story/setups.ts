import { itemAt } from '../../lists';
import { type ActionName, actionLayout, describeAction, type StoryActions } from '../figure';
import { isRoom, type PlaceName, type SetDesign } from '../sets';
import { type Colourway, COLOURWAYS } from '../sets/palettes';
import type { WallDesign } from '../sets/wall';
import { type Direction, type Opening, rotated, wallTones } from './direction';

export interface Setup {
	set: SetDesign;
	/** `procession` puts their shadow on both sides of the product. */
	person: { action: ActionName; framing: 'whole' | 'close' | 'procession' } | null;
	/** `paired` shares the frame with the person, `hero` has the middle, `closeUp` shows its label, `macro` goes closer. */
	product: 'paired' | 'hero' | 'closeUp' | 'macro' | null;
	/** What a product that can stand should stand on. Without it, the product floats. */
	on?: 'ledge' | 'corner' | 'podium';
	/** Joins a product that turns out too high or too small to fill the frame alone. */
	company?: ActionName;
	/** The product and the person change sides from how the ad opened. */
	swapped?: boolean;
}

/** A product beside one of these would hide what matters in it. */
const CROWDED: readonly ActionName[] = [
	'punchBag',
	'besideCar',
	'toast',
	'tableForTwo',
	'goodStory',
	'trayRound',
	'shareBowl',
];

export function nth<Item>(items: readonly Item[], position: number): Item {
	return itemAt(items, position % items.length);
}

export function isCloseUp({ product }: Setup): boolean {
	return product === 'closeUp' || product === 'macro';
}

/** The action spreads along the ground, with a dog or a chair, say, and must be seen whole. */
export function needsFloor({ person }: Direction, action: ActionName): boolean {
	const { bounds } = actionLayout(person, action, { height: 1, facing: 'left' });
	return bounds.width > bounds.height * 0.92;
}

/** Nothing rises far above the head, so the face can be large and still be in the middle of the frame. */
function suitsCloseShot({ person }: Direction, action: ActionName): boolean {
	const { head, bounds } = actionLayout(person, action, { height: 1, facing: 'left' });
	return head.y - bounds.y < 0.19;
}

function wall(colourway: Colourway, pale: boolean, design: Partial<WallDesign>): SetDesign {
	const tones = wallTones(colourway, pale, (design.light ?? 'glow') === 'glow');
	return { kind: 'wall', tones, surface: 'plaster', light: 'glow', leaves: null, floor: false, ...design };
}

export function studioOf({ main, highKey, surfaces }: Direction): SetDesign {
	return wall(main, highKey, { surface: nth(surfaces, 0) });
}

function suitsAction(name: PlaceName, action: ActionName): boolean {
	const { setting, travels } = describeAction(action);
	return travels || setting === 'outdoors' ? !isRoom(name) || name === 'terminal' : !setting || isRoom(name);
}

const whole = (action: ActionName) => ({ action, framing: 'whole' }) as const;
const close = (action: ActionName) => ({ action, framing: 'close' }) as const;

/** Every moment that an ad can show, as this direction stages it. */
export function setupsOf(direction: Direction, actions: StoryActions) {
	const { main, second, highKey, secondHighKey, world, surfaces, windows, leaves, turn, dressing } = direction;
	const { ritual, becomes } = actions;
	const roomy = becomes.filter(action => !CROWDED.includes(action));
	const signature =
		roomy.find(action => action === becomes[0] || !describeAction(action).travels) ?? roomy[0] ?? ritual;
	const heading = becomes.find(action => describeAction(action).travels) ?? roomy[1] ?? signature;
	const others = becomes.filter(action => action !== ritual && action !== heading);
	const other = (position: number) => nth(others.length > 0 ? others : becomes, position);
	const closeUps = actions.closeUps.filter(action => suitsCloseShot(direction, action));
	const nearby = (position: number) => nth(closeUps.length > 0 ? closeUps : actions.closeUps, position);

	function lens(position: number, colourway: Colourway): SetDesign {
		return { kind: 'lens', name: nth(world.views, position + turn), colourway };
	}
	/** Position 0 is the place that the script speaks of. */
	function place(position: number, action: ActionName): SetDesign {
		const suitable = rotated(world.places, position && position + turn).filter(name => suitsAction(name, action));
		// A room is dark, so it takes neither a pale-only colour nor the product's own, in which that would be lost.
		const wanted = position % 2 && !secondHighKey ? second : main;
		const colourway = wanted.paleOnly ? COLOURWAYS.terracotta : wanted;
		const { room, setting } = describeAction(action);
		const name = room ?? suitable[0] ?? (setting === 'indoors' ? 'bedroom' : itemAt(world.places, 0));
		return { kind: 'place', name, sky: nth(direction.skies, position), colourway };
	}
	function living(position: number, action: ActionName): Pick<Setup, 'set' | 'person'> {
		return { set: place(position, action), person: whole(action) };
	}
	function cold(floor: boolean): SetDesign {
		if (floor && turn % 3 === 0) {
			const colourway = { ...COLOURWAYS.azure, shade: direction.cold.dark, deep: direction.cold.wall };
			return { kind: 'place', name: nth(['study', 'bedroom'] as const, turn), sky: 'overcast', colourway };
		}
		return wall(main, false, { tones: direction.cold, light: nth(['blinds', 'panes'] as const, turn), floor });
	}
	function sunlit(position: number, colourway: Colourway, pale: boolean, design: Partial<WallDesign> = {}): SetDesign {
		return wall(colourway, pale, { light: nth(windows, position), floor: true, ...design });
	}

	const later = nth(actions.today, 1);
	const studio = studioOf(direction);
	const spotlight: Setup = {
		set: wall(main, highKey, { light: 'disc' }),
		person: whole(signature),
		product: 'paired',
	};
	const marches = ritual === 'run';
	const openings: Record<Opening, Setup> = {
		shadow: { set: studio, person: whole(signature), product: 'paired' },
		procession: marches
			? { set: studio, person: { action: ritual, framing: 'procession' }, product: 'hero' }
			: { set: lens(0, main), person: whole(signature), product: 'paired' },
		spotlight,
		window: { set: sunlit(4, main, highKey, { floor: false }), person: whole(signature), product: 'paired' },
		world: { ...living(0, signature), product: 'paired', on: 'ledge' },
	};
	const hook = openings[direction.opening];
	return {
		hook,
		today: { set: cold(true), person: whole(actions.today[0]), product: null },
		todayClose: {
			set: cold(false),
			person: needsFloor(direction, later) ? whole(later) : close(later),
			product: null,
		},
		arrival: {
			set: sunlit(0, second, secondHighKey),
			person: whole(actions.turn),
			product: 'paired',
			on: dressing === 'counter' ? 'corner' : 'ledge',
			swapped: true,
		},
		reveal: {
			set: sunlit(3, main, highKey, { surface: nth(surfaces, 1) }),
			person: null,
			product: 'hero',
			on: 'ledge',
			company: actions.turn,
		},
		wonder: { set: lens(0, second), person: close(nearby(1)), product: null },
		world: { ...living(0, ritual), product: null },
		worldClose: { set: place(0, nearby(0)), person: close(nearby(0)), product: null },
		elsewhere: { ...living(1, other(0)), product: 'paired', on: 'ledge', swapped: true },
		further: { ...living(2, heading), product: 'paired', on: 'ledge' },
		stillLife: {
			set: wall(second, secondHighKey, { surface: nth(surfaces, 2), leaves }),
			person: null,
			product: 'hero',
			on: dressing === 'podium' ? 'podium' : 'ledge',
			company: other(1),
			swapped: true,
		},
		closeUp: {
			set: turn % 3 === 0 ? place(3, heading) : lens(1, main),
			person: null,
			product: 'closeUp',
			on: turn % 2 ? 'ledge' : undefined,
		},
		detail: {
			set: wall(main, highKey, { surface: nth(surfaces, 1), leaves }),
			person: null,
			product: 'macro',
			swapped: true,
		},
		portrait: { set: lens(0, main), person: whole(other(2)), product: 'paired', on: 'ledge', swapped: true },
		threshold: { set: sunlit(1, main, false), person: whole(heading), product: 'paired', on: 'ledge' },
		farewell: { ...living(3, other(1)), product: 'paired', on: 'ledge', swapped: true },
		arrived: { ...living(1, ritual), product: CROWDED.includes(ritual) ? null : 'paired', on: 'ledge' },
		resolve: { set: lens(1, main), person: close(nearby(2)), product: null },
		offer: { set: place(0, ritual), person: null, product: 'hero', on: 'ledge', company: signature },
		homecoming: { ...living(direction.opening === 'world' ? 2 : 0, signature), product: 'paired', on: 'ledge' },
		call: {
			set: sunlit(2, second, secondHighKey),
			person: whole(other(3)),
			product: 'paired',
			on: 'ledge',
			swapped: true,
		},
		loop: hook,
	} satisfies Record<string, Setup>;
}
export type Moment = keyof ReturnType<typeof setupsOf>;
