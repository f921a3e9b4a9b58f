import { type BeatName, SCENE_SECONDS } from '@adstudio/contract';
import { itemAt } from '../../lists';
import { seededRandom } from '../../random';
import type { Script } from '../../script/types';

import { type ActionName, actionLayout, actionsFor, type StoryActions } from '../figure';
import { MACRO_ENLARGEMENT, subjectOf } from '../shot/subject';
import type { SceneInput } from '../types';
import { cutIntoSpans, type Span } from './cuts';
import { directAd, type Direction, rotated } from './direction';

import { isCloseUp, type Moment, nth, type Setup, setupsOf } from './setups';

export interface Shot extends Span, Setup {
	moment: Moment;
	direction: Direction;
	/** The story's narrowest action, for when the product would hide the one that was meant. */
	understudy: ActionName;
}

/** A shot that shows for less than this in a regenerated scene just runs on from its neighbour. */
const RETAKE_SECONDS = 0.9;

/** A product that cannot be shown this large, in pixels, would be lost in a close-up. */
const SMALLEST_CLOSE_UP = 760;
const SMALLEST_MACRO = 1200;

/** The moments of each beat, in order. A beat with more shots than moments starts again. */
const MOMENTS: Record<BeatName, Moment[]> = {
	'Scroll-Stop': ['hook', 'reveal'],
	Identify: ['today', 'todayClose'],
	'Open-Loop': ['arrival', 'wonder', 'threshold'],
	'Vision Reframe': ['world', 'worldClose', 'elsewhere', 'further', 'resolve'],
	'Trust Stack': ['detail', 'further', 'wonder'],
	Urgency: ['threshold', 'farewell', 'arrived', 'resolve', 'portrait'],
	'Hard Identity CTA': ['homecoming', 'call', 'elsewhere'],
};

/** The shots of the three click triggers. The product has them to itself, so the cue lands on no one. */
const TRIGGER_MOMENTS: Moment[] = ['reveal', 'stillLife', 'offer'];

/** The rest of a long trigger line names the product, so it shows it too. */
const AFTER_TRIGGER_MOMENTS: Moment[] = ['call', 'portrait', 'call'];

function hasTrigger({ lines }: Span, script: Script): boolean {
	return lines.some(line => itemAt(script.lines, line).roles.includes('trigger'));
}

/** Where the story does not depend on the order, ads differ in it. */
function momentsOf(beat: BeatName, turn: number): Moment[] {
	const moments = MOMENTS[beat];
	if (beat === 'Vision Reframe') {
		// The product is back by the third shot.
		return ['world', ...rotated(moments.slice(1, 3), turn), ...moments.slice(3)];
	}
	return beat === 'Urgency' ? [...rotated(moments.slice(0, 2), turn), ...moments.slice(2)] : moments;
}

function momentOf(span: Span, spans: Span[], { script }: SceneInput, turn: number): Moment {
	if (span === spans.at(-1) || span.lines.some(line => itemAt(script.lines, line).roles.includes('loopBack'))) {
		return 'loop';
	}
	const triggers = spans.filter(other => hasTrigger(other, script));
	if (triggers.includes(span)) {
		const earlier = triggers.filter(other => other.half !== 'second' && other.startSec <= span.startSec).length - 1;
		return nth(span.half === 'second' ? AFTER_TRIGGER_MOMENTS : TRIGGER_MOMENTS, earlier);
	}
	const rest = spans.filter(other => other.beat === span.beat && !triggers.includes(other));
	// The label needs time to be read, so the close-up takes the longest shot of its beat.
	const closeUp =
		span.beat === 'Trust Stack' && rest.reduce((best, other) => (other.weight > best.weight ? other : best));
	return span === closeUp
		? 'closeUp'
		: nth(momentsOf(span.beat, turn), rest.filter(other => other !== closeUp).indexOf(span));
}

/** Fits a setup to the photo: with none the person stands in, and a small one gets no close-up. */
function adapted(setup: Setup, span: Span, { product }: SceneInput, story: StoryActions): Setup {
	if (!product.photo) {
		const action = setup.person?.action ?? nth(story.becomes, span.order);
		const framing = setup.person?.framing === 'close' ? 'close' : 'whole';
		return { ...setup, product: null, person: { action, framing } };
	}
	const { width, height, maxScale } = subjectOf(product.photo);
	const longSide = Math.max(width, height);
	if (setup.product === 'macro' && longSide * MACRO_ENLARGEMENT < SMALLEST_MACRO) {
		return { ...setup, product: 'hero', on: 'podium' };
	}
	const lost = isCloseUp(setup) && longSide * maxScale < SMALLEST_CLOSE_UP;
	return lost ? { ...setup, product: 'hero', on: 'ledge' } : setup;
}

function narrowest({ becomes, closeUps, turn }: StoryActions, { person }: Direction): ActionName {
	const widthOf = (action: ActionName) => actionLayout(person, action, { height: 1, facing: 'left' }).bounds.width;
	return [turn, ...becomes, ...closeUps].reduce((a, b) => (widthOf(b) < widthOf(a) ? b : a));
}

/** The shots that show in one scene, in order. Their times are the ad's, and may pass the scene's edges. */
export function sceneShots(input: SceneInput): Shot[] {
	const [from, to] = [(input.index - 1) * SCENE_SECONDS, input.index * SCENE_SECONDS];
	const { productName, seed } = input.brief;
	const story = actionsFor(input.script, productName, seededRandom('actions', productName, seed));
	const spans = cutIntoSpans(input.script.lines, input.lines);
	return spans.flatMap(span => {
		const shown = Math.min(to, span.endSec) - Math.max(from, span.startSec);
		if (shown < 1e-6) {
			return [];
		}
		const runsOn = shown < RETAKE_SECONDS && (span.startSec < from || span.endSec > to);
		const take = runsOn ? 0 : input.take;
		const direction = directAd(input, take);
		const moment = momentOf(span, spans, input, directAd(input, 0).turn);
		return {
			...span,
			...adapted(setupsOf(direction, story)[moment], span, input, story),
			moment,
			direction,
			understudy: narrowest(story, direction),
		};
	});
}
