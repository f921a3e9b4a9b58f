import { type BeatName, SCENE_SECONDS } from '@adstudio/contract';
import { itemAt } from '../../lists';
import type { Script } from '../../script/types';
import { type ActionName, actionLayout, describeAction, RITUAL_ACTIONS, type RitualActions } from '../figure';
import { isRoom, type PlaceName, type SetDesign } from '../sets';
import type { WallDesign } from '../sets/wall';
import type { SceneInput } from '../types';
import { cutIntoSpans, type Span } from './cuts';
import { directAd, type Direction, rotated, wallTones } from './direction';

export interface Setup {
	set: SetDesign;
	person: { action: ActionName; close: boolean } | null;
	/** `paired` shares the frame with the person, `hero` has it to itself, and `closeUp` fills it. */
	product: 'paired' | 'hero' | 'closeUp' | null;
	/** The product and the person change sides from how the ad opened. */
	swapped?: boolean;
}

export interface Shot extends Span, Setup {
	moment: Moment;
	direction: Direction;
}

/** A shot that shows for less than this in a regenerated scene just runs on from its neighbour. */
const RETAKE_SECONDS = 0.9;

/** A hook whose action is one of these takes the ritual's next, as the product would hide what matters in them. */
const CROWDED: readonly ActionName[] = ['punchBag', 'openCurtains', 'besideCar', 'toast'];

function nth<Item>(items: readonly Item[], position: number): Item {
	return itemAt(items, position % items.length);
}

/** Nothing rises far above the head, so the face can be large and still be in the middle of the frame. */
function suitsCloseShot({ person }: Direction, action: ActionName): boolean {
	const { head, bounds } = actionLayout(person, action, { height: 1, facing: 'left' });
	return head.y - bounds.y < 0.19;
}

function setups(direction: Direction, actions: RitualActions, take: number) {
	const { main, second, highKey, secondHighKey, world, surfaces, windows, leaves } = direction;
	const becomes = (position: number) => nth(actions.becomes, position);
	const whole = (action: ActionName) => ({ action, close: false });
	const close = (action: ActionName) => ({ action, close: true });

	function wall(colourway: typeof main, pale: boolean, design: Partial<WallDesign>): SetDesign {
		const tones = wallTones(colourway, pale, (design.light ?? 'glow') === 'glow');
		return { kind: 'wall', tones, surface: 'plaster', light: 'glow', leaves: null, floor: false, ...design };
	}
	function lens(position: number, colourway: typeof main): SetDesign {
		return { kind: 'lens', name: nth(world.views, position + take), colourway };
	}
	function place(position: number, action: ActionName): Pick<Setup, 'set' | 'person'> {
		const { setting, travels } = describeAction(action);
		const suits = (name: PlaceName) =>
			travels || setting === 'outdoors' ? !isRoom(name) || name === 'terminal' : !setting || isRoom(name);
		// The ritual's own action stays in the place that the script speaks of.
		const wanted = rotated(world.places, action === becomes(0) && !travels ? 0 : position + take);
		const name = wanted.find(suits) ?? itemAt(wanted, 0);
		const sky = nth(direction.skies, position);
		return { set: { kind: 'place', name, sky, colourway: main }, person: whole(action) };
	}
	const heading = actions.becomes.find(action => describeAction(action).travels) ?? 'stride';
	const compact = actions.becomes.find(action => suitsCloseShot(direction, action)) ?? 'walk';
	const cold = (light: WallDesign['light'], floor: boolean) =>
		wall(main, false, { tones: direction.cold, light, floor });
	const hook: Setup = {
		set: wall(main, highKey, { surface: nth(surfaces, 0) }),
		person: whole(becomes(CROWDED.includes(becomes(0)) ? 1 : 0)),
		product: 'paired',
	};
	return {
		hook,
		today: {
			set: cold(nth(['blinds', 'panes'] as const, take + Number(highKey)), true),
			person: whole(actions.today),
			product: null,
		},
		todayClose: {
			set: cold(take % 2 ? 'panes' : 'blinds', false),
			person: close(actions.today),
			product: null,
			swapped: true,
		},
		arrival: {
			set: wall(second, false, { light: nth(windows, 0), floor: true, leaves }),
			person: whole(actions.turn),
			product: 'paired',
			swapped: true,
		},
		reveal: {
			set: wall(main, highKey, { light: nth(windows, 3), surface: nth(surfaces, 1) }),
			person: null,
			product: 'hero',
		},
		wonder: { set: lens(0, second), person: close('walk'), product: 'paired' },
		world: { ...place(0, becomes(0)), product: null },
		worldClose: { ...place(0, compact), person: close(compact), product: null },
		elsewhere: { ...place(1, becomes(1)), product: 'paired', swapped: true },
		further: { ...place(2, heading), product: 'paired' },
		closeUp: { set: lens(1, main), person: null, product: 'closeUp' },
		stillLife: {
			set: wall(second, secondHighKey, { surface: nth(surfaces, 2), leaves }),
			person: null,
			product: 'hero',
			swapped: true,
		},
		detail: {
			set: wall(main, highKey, { surface: nth(surfaces, 1), leaves }),
			person: null,
			product: 'closeUp',
			swapped: true,
		},
		portrait: { set: lens(0, main), person: whole(becomes(2)), product: 'paired', swapped: true },
		threshold: {
			set: wall(main, false, { light: nth(windows, 1), floor: true }),
			person: whole(heading),
			product: 'paired',
		},
		call: {
			set: wall(second, secondHighKey, { light: nth(windows, 2), floor: true, leaves }),
			person: whole(becomes(1)),
			product: 'paired',
			swapped: true,
		},
		farewell: { ...place(2, becomes(1)), product: 'paired', swapped: true },
		arrived: { ...place(1, becomes(0)), product: null },
		homecoming: { ...place(0, becomes(0)), product: 'paired' },
		loop: hook,
	} satisfies Record<string, Setup>;
}
export type Moment = keyof ReturnType<typeof setups>;

/** The moments of each beat, in order. A beat with more shots than moments starts again. */
const MOMENTS: Record<BeatName, Moment[]> = {
	'Scroll-Stop': ['hook', 'reveal'],
	Identify: ['today', 'todayClose'],
	'Open-Loop': ['arrival', 'reveal', 'wonder'],
	'Vision Reframe': ['world', 'worldClose', 'elsewhere', 'further'],
	'Trust Stack': ['stillLife', 'portrait', 'detail', 'wonder'],
	Urgency: ['threshold', 'farewell', 'arrived', 'call', 'wonder'],
	'Hard Identity CTA': ['homecoming', 'call', 'elsewhere'],
};

function hasTrigger({ lines }: Span, script: Script): boolean {
	return lines.some(line => itemAt(script.lines, line).roles.includes('trigger'));
}

function momentOf(span: Span, spans: Span[], { script }: SceneInput): Moment {
	if (span === spans.at(-1) || span.lines.some(line => itemAt(script.lines, line).roles.includes('loopBack'))) {
		return 'loop';
	}
	if (span.beat !== 'Trust Stack') {
		return nth(MOMENTS[span.beat], span.order);
	}
	// The label needs time to be read, so the close-up takes the longest shot that has no trigger to show.
	const trust = spans.filter(other => other.beat === span.beat);
	const worth = (other: Span) => other.weight - (hasTrigger(other, script) ? 10 : 0);
	const closeUp = trust.reduce((best, other) => (worth(other) > worth(best) ? other : best));
	return span === closeUp ? 'closeUp' : nth(MOMENTS[span.beat], span.order - Number(span.order > closeUp.order));
}

/** A trigger points at the product, so it shows it; an ad with no photo shows the person in its place. */
function adapted(setup: Setup, span: Span, { product, script }: SceneInput, actions: RitualActions): Setup {
	if (!product.photo) {
		const standIn = { action: nth(actions.becomes, span.order), close: setup.product === 'closeUp' };
		return { ...setup, product: null, person: setup.person ?? standIn };
	}
	if (!hasTrigger(span, script)) {
		return setup;
	}
	return { ...setup, product: setup.product === 'closeUp' ? 'hero' : (setup.product ?? 'paired') };
}

/** The shots that show in one scene, in order. Their times are the ad's, and may pass the scene's edges. */
export function sceneShots(input: SceneInput): Shot[] {
	const [from, to] = [(input.index - 1) * SCENE_SECONDS, input.index * SCENE_SECONDS];
	const actions = RITUAL_ACTIONS[input.script.buyer.ritual];
	const spans = cutIntoSpans(input.script.lines, input.lines);
	return spans.flatMap(span => {
		const shown = Math.min(to, span.endSec) - Math.max(from, span.startSec);
		if (shown < 1e-6) {
			return [];
		}
		const runsOn = shown < RETAKE_SECONDS && (span.startSec < from || span.endSec > to);
		const take = runsOn ? 0 : input.take;
		const direction = directAd(input, take);
		const moment = momentOf(span, spans, input);
		return { ...span, ...adapted(setups(direction, actions, take)[moment], span, input, actions), moment, direction };
	});
}
