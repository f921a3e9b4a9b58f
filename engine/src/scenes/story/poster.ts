import { itemAt } from '../../lists';
import { featuresProduct } from '../figure';
import type { Shot } from './storyboard';
import type { Lettered } from './titles';

/** A picture is whole this long after its headline's punch, and is gone this soon before a cut. */
const SETTLED_SECONDS = 0.4;
const BEFORE_CUT_SECONDS = 0.1;

/** A shot that is mostly in the next scene, or the last, stands for that one. */
const BORROWED = 6;

export interface Poster {
	shot: Shot;
	seconds: number;
}

interface LetteredShot {
	shot: Shot;
	lettering: Lettered[];
}

/** What each scene's thumbnail should tell, so that the six tell the story. */
const TELLING: ((shot: Shot) => boolean)[] = [
	({ moment }) => moment === 'hook',
	({ moment, person }) => moment === 'life' && person !== null,
	({ beat, moment }) => beat === 'Vision Reframe' && moment === 'life',
	({ moment }) => moment === 'tabletop',
	({ moment }) => moment === 'closeUp',
	({ beat, moment }) => beat === 'Hard Identity CTA' && moment === 'life',
];

function worthOf(shot: Shot, index: number): number {
	const { moment, person, product, direction } = shot;
	const pack = person && featuresProduct(direction.person, person.action);
	const shown = product || pack === 'held' ? 2 : pack ? 1 : 0;
	const seen = moment === 'loop' ? 0 : shown + (person ? 1.5 : 0);
	return seen + (itemAt(TELLING, index - 1)(shot) ? (person ? 2 : 5) : 0) + (moment === 'hook' ? 5 : 0);
}

/** The frames of a shot that could stand for its scene, and how well: best is a whole sentence over buyer and product. */
function candidates(
	{ shot, lettering }: LetteredShot,
	index: number,
	from: number,
	to: number,
): (Poster & { worth: number })[] {
	const [start, end] = [Math.max(from, shot.startSec), Math.min(to, shot.endSec) - BEFORE_CUT_SECONDS];
	const isBorrowed = end - start < (shot.endSec - shot.startSec) * 0.45;
	const seen = worthOf(shot, index) + Math.min(1, end - start) - (isBorrowed ? BORROWED : 0);
	// Captions read best from the start of their line.
	const opens = Math.max(start, itemAt(lettering, 0).startSec) + 2 * SETTLED_SECONDS;
	const plain = { shot, seconds: Math.min(opens, Math.max(end, (start + end + BEFORE_CUT_SECONDS) / 2)), worth: seen };
	const titled = lettering.flatMap(({ title, before, after, later }, position) => {
		// Words under a headline belong in a thumbnail only if they end its sentence.
		const spoils = later.words.length > 0 && !/[.?!]$/.test(after.words.at(-1)?.text ?? '.') ? after : later;
		const gone = Math.min(spoils.words[0]?.startSec ?? Infinity, lettering[position + 1]?.startSec ?? Infinity);
		const seconds = Math.min(end, gone - BEFORE_CUT_SECONDS);
		const opensSentence = /^$|[.?!]$/.test(before.words.at(-1)?.text ?? '');
		const shows = title && seconds >= Math.max(start, title.startSec) + SETTLED_SECONDS;
		return shows ? { shot, seconds, worth: seen + (opensSentence ? 3 : 1.5) } : [];
	});
	return [...titled, plain];
}

/** The frame that stands for scene `index`, which lies between two times. */
export function posterOf(shots: LetteredShot[], index: number, from: number, to: number): Poster {
	const all = shots.flatMap(shot => candidates(shot, index, from, to));
	return itemAt(
		all.toSorted((a, b) => b.worth - a.worth),
		0,
	);
}
