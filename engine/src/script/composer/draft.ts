import { StageError } from '../../errors';
import { itemAt } from '../../lists';
import { seededRandom } from '../../random';
import type { Subject } from '../subject';
import type { Draft } from '../types';
import { fitParts } from './fitting';
import { COLOUR_SIGHTS } from './library/links';
import { spokenName, spokenNoun } from './naming';
import { outlines, rotate } from './outline';
import type { Placement } from './placement';
import { readReference } from './reference';
import { nounSlots, phrase } from './wording';

/** How much better a script must fit before the product's name waits for the second trigger. */
const LATE_NAME_COST = 1.5;

export function composeDraft(subject: Subject, { shelf, form }: Placement, attempt: number): Draft {
	const { brief, displayName, reference } = subject;
	const offset = Math.floor(seededRandom(displayName).between(0, 1000));
	const turn = Math.abs(Math.trunc(brief.seed)) + offset + attempt;
	const noun = spokenNoun(form, [displayName, reference]);
	const pet = form.pet ?? null;
	const colour = '';
	const words = { ...nounSlots(noun), pet: pet ?? 'pet', colour };
	const slots = { ...words, use: itemAt(phrase(form.use ?? 'use {it}', words), 0).text.toLowerCase() };
	const senses = rotate([...form.senses, ...(colour ? COLOUR_SIGHTS : [])], turn);
	const name = spokenName(displayName, noun);

	for (const story of rotate(shelf.stories, turn)) {
		const { early, late } = outlines({ story, senses, slots, name, turn, ...readReference() }, brief.funnel);
		const [first, second] = [fitParts(early, brief.funnel), fitParts(late, brief.funnel)];
		const best = second && second.cost + LATE_NAME_COST < (first?.cost ?? Infinity) ? second : first;
		if (best) {
			const ritual = story.ritual ?? form.ritual ?? 'selfAssured';
			return { buyer: { identity: story.identity, ritual, gender: null, age: null, pet }, lines: best.lines };
		}
	}
	throw new StageError('script', 'No script could be fitted to 40 seconds. Try again.');
}
