import type { Funnel } from '@adstudio/contract';
import { itemAt } from '../../lists';
import type { Random } from '../../random';
import { planSchedule } from '../planning';
import type { DraftLine, Headline } from '../types';
import { SCRIPT_WORDS } from '../validation/form';
import { echoes, SMALL_WORDS } from '../validation/roles';
import { bareWords, totalWords } from '../words';
import { FILLERS, LAYOUTS, LINKS, namedIntroductions, type Place } from './layout';
import type { SlotName, Slots } from './slots';

const RESTARTS = 12;
const MAX_LEAD_WORDS = 5;
const HEADLINED = new Set<string>(['hook', 'question', 'picture', 'becoming', 'see', 'whyNow', 'answer', 'command']);

/** The ways to fill one place, the preferred first. Null leaves it empty. */
type Options = (DraftLine | null)[];

function asSentence(text: string): string {
	const capitalised = text.charAt(0).toUpperCase() + text.slice(1);
	return /[.!?…]["”']?$/.test(capitalised) ? capitalised : `${capitalised.replace(/[,;:]$/, '')}.`;
}

/** The end of the line's last clause, under the words that lead up to it if they are few. */
function headlineOf(text: string): Headline | null {
	const clause = itemAt(text.split(/(?<=[.,;:!?]) /), -1).split(' ');
	const isSmall = (word: string) => bareWords(word).every(part => SMALL_WORDS.has(part));
	const start = clause.findIndex((word, position) => position >= clause.length - 2 && !isSmall(word));
	if (start < 0) {
		return null;
	}
	return {
		lead: start <= MAX_LEAD_WORDS ? clause.slice(0, start).join(' ') : '',
		punch: clause.slice(start).join(' '),
	};
}

/** Small models often miss the loop-back and repeat the miss when told, so the hook's last words can stand in. */
function closeOf({ hook, close }: Slots): string {
	const punch = headlineOf(hook)?.punch.replace(/[.!?…]+$/, '');
	return echoes(hook, close) || !punch ? close : `So, ${punch}?`;
}

function isLink(source: Place['source']): source is keyof typeof LINKS {
	return source in LINKS;
}

function isFiller(source: Place['source']): source is keyof typeof FILLERS {
	return source in FILLERS;
}

/** The model's words whole, and then without their last sentences where no role depends on those. */
function wordingsFor(name: SlotName, slots: Slots, hasRole: boolean): string[] {
	const sentences = asSentence(slots[name]).split(/(?<=[a-z]{3}[.!?]) (?=[A-Z])/);
	const wordings = sentences.map((_, dropped) => sentences.slice(0, sentences.length - dropped).join(' '));
	return hasRole ? wordings.slice(0, 1) : wordings;
}

function optionsFor({ source, beat, roles = [], isSpare }: Place, slots: Slots, random: Random, name: string): Options {
	if (isFiller(source)) {
		return [null, ...FILLERS[source].map(text => ({ beat, text, roles, shorter: [], headline: null }))];
	}
	if (isLink(source)) {
		const named = source === 'introduce' && name ? namedIntroductions(name) : [];
		return [...random.shuffle(named), ...random.shuffle(LINKS[source])].map(text => {
			const shorter = LINKS[source].slice(0, 1).filter(shortest => shortest.length + 6 < text.length);
			return { beat, text, roles, shorter, headline: null };
		});
	}
	const lines = wordingsFor(source, slots, roles.length > 0).map(text => {
		return { beat, text, roles, shorter: [], headline: HEADLINED.has(source) ? headlineOf(text) : null };
	});
	return isSpare ? [...lines, null] : lines;
}

/** How far from fitting a choice is: zero when it fits, and less the later and smaller its first miss. */
function misfit(choice: Options, funnel: Funnel): number {
	const lines = choice.filter(line => line !== null);
	const schedule = planSchedule(lines, funnel);
	if (schedule.fits) {
		return Math.max(0, totalWords(lines) - SCRIPT_WORDS.most) / 1000;
	}
	const reached = choice.indexOf(lines[schedule.position] ?? null);
	const placesLeft = schedule.position < lines.length ? choice.length - reached : 0;
	return placesLeft * 100 + schedule.seconds;
}

/** Changes one place at a time for as long as that helps. */
function improve(start: Options, places: Options[], funnel: Funnel): { choice: Options; miss: number } {
	let best = { choice: start, miss: misfit(start, funnel) };
	for (let before = Infinity; best.miss > 0 && best.miss < before;) {
		before = best.miss;
		places.forEach((options, position) => {
			for (const option of options) {
				const choice = best.choice.with(position, option);
				const miss = best.miss > 0 ? misfit(choice, funnel) : 0;
				best = miss < best.miss ? { choice, miss } : best;
			}
		});
	}
	return best;
}

/** Lays the model's lines out on the funnel's beats. If nothing fits, the nearest miss is left for the validator. */
export function arrange(slots: Slots, funnel: Funnel, random: Random, name = ''): DraftLine[] {
	const looped = { ...slots, close: closeOf(slots) };
	const places = LAYOUTS[funnel].map(place => optionsFor(place, looped, random, name));
	let best = improve(
		places.map(options => itemAt(options, 0)),
		places,
		funnel,
	);
	for (let restart = 0; restart < RESTARTS && best.miss > 0; restart++) {
		const found = improve(
			places.map(options => random.pick(options)),
			places,
			funnel,
		);
		best = found.miss < best.miss ? found : best;
	}
	return best.choice.filter(line => line !== null);
}
