import { SCENE_SECONDS } from '@adstudio/contract';
import { itemAt } from '../../lists';
import { estimateSeconds } from '../../script/planning';
import type { Script } from '../../script/types';
import { lettersOf } from '../type';
import type { SceneInput } from '../types';
import { cutIntoSpans, type Span } from './cuts';
import { directAd, type Direction } from './direction';
import { type Moment, momentsOf } from './moments';
import { halfway, wholePhrase } from './phrases';
import { setupsOf } from './sequence';
import type { Setup } from './setups';
import type { Passage } from './sights';
import { type Subject, subjectOf } from './subject';
import { putDown } from './tools';

export interface Shot extends Span, Setup {
	moment: Moment;
	direction: Direction;
	/** What stands for the product, if there is a photo. */
	subject: Subject | null;
}

/** A shot that shows for less than this in a regenerated scene just runs on from its neighbour. */
const RETAKE_SECONDS = 0.9;

/** A product that cannot be shown this large, in pixels, would be lost in a close-up. */
const SMALLEST_CLOSE_UP = 760;

/** Fits a setup to the photo: with none the person stands in, and a small one gets no close-up. */
function adapted(setup: Setup, subject: Subject | null): Setup {
	if (!subject) {
		return { ...setup, product: null, person: setup.person ?? setup.standIn ?? null };
	}
	const lost =
		setup.product === 'closeUp' && Math.max(subject.width, subject.height) * subject.maxScale < SMALLEST_CLOSE_UP;
	return lost ? { ...setup, product: 'hero' } : setup;
}

function passageOf({ lines, half, beat }: Span, moment: Moment, script: Script): Passage {
	const said = lines.map(line => itemAt(script.lines, line));
	// Of lines that share a shot, the longest is heard for most of it.
	const longestFirst = said.toSorted((a, b) => estimateSeconds(b.text) - estimateSeconds(a.text));
	const directed = longestFirst.find(({ shows }) => shows);
	// A line with a picture for each half, heard in one shot, shows the half that holds its punch.
	const isLate = directed?.headline && wholePhrase(directed).punch[1] > halfway(directed);
	const text = said.map(line => line.text).join(' ');
	const noun = lettersOf(script.displayName.split(' ').at(-1) ?? '');
	return {
		moment,
		beat,
		text,
		namesProduct: noun !== '' && text.split(' ').map(lettersOf).includes(noun),
		depiction: directed?.shows?.at((half ? half === 'second' : isLate) ? -1 : 0),
		sensation: said.find(({ sensation }) => sensation)?.sensation,
	};
}

/** The shots that show in one scene, in order. Their times are the ad's, and may pass the scene's edges. */
export function sceneShots(input: SceneInput): Shot[] {
	const [from, to] = [(input.index - 1) * SCENE_SECONDS, input.index * SCENE_SECONDS];
	const spans = cutIntoSpans(input.script.lines, input.lines);
	const moments = momentsOf(spans, input.script);
	const passages = spans.map((span, position) => passageOf(span, itemAt(moments, position), input.script));
	const { photo } = input.product;
	const subjectFor = ({ person }: Direction, isAlone?: boolean) =>
		photo && subjectOf(photo, person.pack?.grip === 'hanger', isAlone);
	function stage(take: number) {
		const direction = directAd(input, take);
		return { direction, setups: setupsOf(passages, direction, subjectFor(direction)) };
	}
	const thisTake = stage(input.take);
	const firstTake = input.take === 0 ? thisTake : stage(0);
	return spans.flatMap((span, position) => {
		const shown = Math.min(to, span.endSec) - Math.max(from, span.startSec);
		if (shown < 1e-6) {
			return [];
		}
		const runsOn = shown < RETAKE_SECONDS && (span.startSec < from || span.endSec > to);
		const { direction, setups } = runsOn ? firstTake : thisTake;
		const setup = itemAt(setups, position);
		const upright = subjectFor(direction, !setup.person);
		const subject = upright && direction.nozzle && setup.person ? putDown(upright, direction.nozzle) : upright;
		return { ...span, ...adapted(setup, subject), moment: itemAt(moments, position), direction, subject };
	});
}
