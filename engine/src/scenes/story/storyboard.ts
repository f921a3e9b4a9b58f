import { SCENE_SECONDS } from '@adstudio/contract';
import { itemAt } from '../../lists';
import type { Sensation } from '../../script/depiction';
import type { SceneInput } from '../types';
import { cutIntoSpans, type Span } from './cuts';
import { directAd, type Direction } from './direction';
import { type Moment, momentsOf } from './moments';
import { isCloseUp, type Setup, setupsOf } from './setups';
import { MACRO_ENLARGEMENT, type Subject, subjectOf } from './subject';

export interface Shot extends Span, Setup {
	moment: Moment;
	direction: Direction;
	/** Set while its lines tell how the product sounds or feels. */
	sensation?: Sensation;
}

/** A shot that shows for less than this in a regenerated scene just runs on from its neighbour. */
const RETAKE_SECONDS = 0.9;

/** A product that cannot be shown this large, in pixels, would be lost in a close-up. */
const SMALLEST_CLOSE_UP = 760;
const SMALLEST_MACRO = 1200;

/** Fits a setup to the photo: with none the person stands in, and a small one gets no close-up. */
function adapted(setup: Setup, subject: Subject | null): Setup {
	if (!subject) {
		return { ...setup, product: null, person: setup.person ?? setup.standIn ?? null };
	}
	const lost = isCloseUp(setup) && Math.max(subject.width, subject.height) * subject.maxScale < SMALLEST_CLOSE_UP;
	return lost ? { ...setup, product: 'hero' } : setup;
}

/** The shots that show in one scene, in order. Their times are the ad's, and may pass the scene's edges. */
export function sceneShots(input: SceneInput): Shot[] {
	const [from, to] = [(input.index - 1) * SCENE_SECONDS, input.index * SCENE_SECONDS];
	const spans = cutIntoSpans(input.script.lines, input.lines);
	const texts = spans.map(({ lines }) => lines.map(line => itemAt(input.script.lines, line).text).join(' '));
	const subject = input.product.photo && subjectOf(input.product.photo);
	const macro = subject !== null && Math.max(subject.width, subject.height) * MACRO_ENLARGEMENT >= SMALLEST_MACRO;
	function stage(take: number) {
		const direction = directAd(input, take);
		const moments = momentsOf(spans, input.script, direction.edit, macro);
		return { direction, moments, setups: setupsOf(moments, texts, direction) };
	}
	const thisTake = stage(input.take);
	const firstTake = input.take === 0 ? thisTake : stage(0);
	return spans.flatMap((span, position) => {
		const shown = Math.min(to, span.endSec) - Math.max(from, span.startSec);
		if (shown < 1e-6) {
			return [];
		}
		const runsOn = shown < RETAKE_SECONDS && (span.startSec < from || span.endSec > to);
		const { direction, moments, setups } = runsOn ? firstTake : thisTake;
		const setup = itemAt(setups, position);
		const sensation = span.lines.map(line => itemAt(input.script.lines, line).sensation).find(Boolean);
		return { ...span, ...adapted(setup, subject), moment: itemAt(moments, position), direction, sensation };
	});
}
