import { type BeatName, SCENE_SECONDS } from '@adstudio/contract';
import { itemAt } from '../../lists';
import type { Script } from '../../script/types';
import { RITUAL_ACTIONS } from '../figure';
import { subjectOf } from '../shot/subject';
import type { SceneInput } from '../types';
import { cutIntoSpans, type Span } from './cuts';
import { directAd, type Direction } from './direction';
import { isCloseUp, type Moment, needsFloor, nth, type Setup, setupsOf } from './setups';

export interface Shot extends Span, Setup {
	moment: Moment;
	direction: Direction;
}

/** A shot that shows for less than this in a regenerated scene just runs on from its neighbour. */
const RETAKE_SECONDS = 0.9;

/** A product that cannot be shown this large, in pixels, would be lost in a close-up. */
const SMALLEST_CLOSE_UP = 760;

/** The moments of each beat, in order. A beat with more shots than moments starts again. */
const MOMENTS: Record<BeatName, Moment[]> = {
	'Scroll-Stop': ['hook', 'reveal'],
	Identify: ['today', 'todayClose'],
	'Open-Loop': ['arrival', 'reveal', 'wonder'],
	'Vision Reframe': ['world', 'worldClose', 'elsewhere', 'further'],
	'Trust Stack': ['stillLife', 'detail', 'portrait', 'wonder'],
	Urgency: ['threshold', 'farewell', 'arrived', 'resolve', 'portrait'],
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

/** Fits a setup to the ad: a trigger shows the product that it points at, and with no photo the person stands in. */
function adapted(setup: Setup, span: Span, { product, script }: SceneInput, direction: Direction): Setup {
	const actions = RITUAL_ACTIONS[script.buyer.ritual];
	if (!product.photo) {
		const framing = isCloseUp(setup) ? 'close' : 'whole';
		const person = setup.person ?? { action: nth(actions.becomes, span.order), framing };
		return {
			...setup,
			product: null,
			person: setup.person?.framing === 'procession' ? { ...setup.person, framing } : person,
		};
	}
	const { width, height, maxScale } = subjectOf(product.photo);
	const triggers = hasTrigger(span, script);
	if (isCloseUp(setup) && (triggers || Math.max(width, height) * maxScale < SMALLEST_CLOSE_UP)) {
		return { ...setup, product: 'hero', on: 'ledge' };
	}
	if (!triggers) {
		return setup;
	}
	// The cue leaves the person a narrow strip of the frame, and would lie across a face seen close.
	const narrow = actions.becomes.find(action => !needsFloor(direction, action));
	const crowded = narrow && setup.person && needsFloor(direction, setup.person.action);
	const person = setup.person && ({ action: crowded ? narrow : setup.person.action, framing: 'whole' } as const);
	return {
		...setup,
		person,
		product: setup.product ?? 'paired',
		on: setup.on ?? (setup.product ? undefined : 'ledge'),
	};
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
		return { ...span, ...adapted(setupsOf(direction, actions)[moment], span, input, direction), moment, direction };
	});
}
