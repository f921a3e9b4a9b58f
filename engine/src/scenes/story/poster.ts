import { itemAt } from '../../lists';
import { type ActionName, featuresProduct } from '../figure';
import type { Shot } from './storyboard';
import type { Lettering } from './titles';

/** A picture is whole this long after its headline lands, and is gone this soon before the next. */
const SETTLED_SECONDS = 0.4;
const BEFORE_CUT_SECONDS = 0.1;

/** A shot that is mostly in the next scene, or the last, stands for that one. */
const BORROWED = 14;

export interface Poster {
	shot: Shot;
	seconds: number;
}

interface LetteredShot {
	shot: Shot;
	lettering: Lettering;
}

/** What each scene's thumbnail should tell, so that the six tell the story. */
const TELLING: ((shot: Shot, promise?: ActionName) => boolean)[] = [
	({ moment }) => moment === 'hook',
	({ set }) => set.kind === 'backdrop' && set.drab,
	({ beat, moment }) => beat === 'Vision Reframe' && moment === 'life',
	({ moment, set }) => moment === 'closeUp' || (set.kind === 'landscape' && moment === 'life'),
	({ moment }) => moment === 'closeUp',
	({ person, moment }, promise) => moment === 'offer' || (person !== null && person.action === promise),
];

function worthOf(shot: Shot, index: number, promise?: ActionName): number {
	const { moment, person, product, essential, view } = shot;
	const isAtHand = person && shot.subject && featuresProduct(shot.direction.person, person.action);
	const seen =
		moment === 'loop' || moment === 'hero'
			? -2
			: (product || essential ? 2.5 : isAtHand ? 1.5 : 0) + (person && view !== 'card' ? 2 : 0);
	return (
		seen +
		(itemAt(TELLING, index - 1)(shot, promise) ? (moment === 'life' && index < TELLING.length ? 3 : 6) : 0) +
		Number(moment === 'offer') -
		// Once the story has turned, the old life tells none of it.
		2 * Number(index > 2 && shot.set.kind === 'backdrop' && shot.set.drab)
	);
}

/** The frames of a shot that could stand for its scene, and how well: best is a whole sentence over buyer and product. */
function candidates(
	{ shot, lettering: { titles } }: LetteredShot,
	worth: number,
	index: number,
	from: number,
	to: number,
) {
	const [start, end] = [Math.max(from, shot.startSec), Math.min(to, shot.endSec)];
	const isBorrowed = end - start < (shot.endSec - shot.startSec) / 2;
	const seen = worth + Math.min(1, end - start) - (isBorrowed ? BORROWED : 0);
	const titled = titles.flatMap(({ startSec, marked, whole, punch, tail }, position) => {
		const seconds = Math.min(end, titles[position + 1]?.startSec ?? end) - BEFORE_CUT_SECONDS;
		const shows = seconds >= Math.max(start, startSec) + SETTLED_SECONDS;
		// Once the story has turned, an answer tells more of it than a question.
		const asks = index > 2 && (tail || punch).endsWith('?');
		return shows
			? { shot, seconds, worth: seen + 1 + Number(marked) * 1.8 + Number(whole) * 1.6 - Number(asks) * 2 }
			: [];
	});
	return [...titled, { shot, seconds: (start + end) / 2, worth: seen - 1 }];
}

/** The frame that stands for scene `index`, which lies between two times. */
export function posterOf(shots: LetteredShot[], index: number, from: number, to: number): Poster {
	// The call to action shows what is promised.
	const promise = shots.findLast(({ shot }) => shot.moment === 'life')?.shot.person?.action;
	const all = shots.flatMap(each => candidates(each, worthOf(each.shot, index, promise), index, from, to));
	return itemAt(
		all.toSorted((a, b) => b.worth - a.worth),
		0,
	);
}
