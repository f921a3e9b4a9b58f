import type { Funnel } from '@adstudio/contract';
import { StageError } from '../../errors';
import { itemAt } from '../../lists';
import type { ProductReading } from '../../product/types';
import { seededRandom } from '../../random';
import type { Ritual } from '../rituals';
import type { Subject } from '../subject';
import type { Buyer, Draft, DraftLine } from '../types';
import { validateDraft } from '../validateDraft';
import { complianceFaults, groundingFaults } from '../validation/claims';
import { fitParts } from './fitting';
import { GENERAL_SHELF } from './library';
import { COLOUR_SIGHTS } from './library/links';
import type { Form, Shelf, Story, Wording } from './library/types';
import { spokenName, spokenNoun } from './naming';
import { type Material, outline, rotate } from './outline';
import type { Placement } from './placement';
import { castFor, readReference } from './reference';
import { nounSlots } from './wording';

/** How much better a script must fit before the product's name waits for the second trigger. */
const LATE_NAME_COST = 1.5;
/** A script that fits this well is not worth trying the other way. */
const SETTLED_COST = 3;
const MAX_FACT_LINES = 3;
const MAIN_COLOUR_SHARE = 0.5;
const MORNING_RITUALS = new Set<Ritual>(['earlyRiser', 'slowMorning']);

/** Only the colour of the thing itself is worth a line, and only when there is no doubt which it is. */
function colourOf({ colorway, packaging, palette, photo }: ProductReading): string {
	const isPlain = photo?.cutout && packaging === 'no packaging' && (palette[0]?.share ?? 0) >= MAIN_COLOUR_SHARE;
	const [colour = ''] = colorway;
	return isPlain && !/^(?:black|white)$/.test(colour) ? colour.replace('grey', 'gray') : '';
}

function petOf({ kind, form }: Placement, text: string): Buyer['pet'] {
	const isDog = /\b(?:dogs?|pupp(?:y|ies)|pups?|canine)\b/i.test(text);
	const isCat = /\b(?:cats?|kittens?|kitty|feline|catnip)\b/i.test(text);
	return form.pet ?? (kind !== 'pets' || isDog === isCat ? null : isDog ? 'dog' : 'cat');
}

function sensesOf(form: Form, colour: string, turn: number): Wording[] {
	const [sound, touch, sight] = form.senses;
	const showsColour = colour !== '' && turn % 2 === 0;
	return rotate([sound, touch, showsColour ? itemAt(rotate(COLOUR_SIGHTS, turn), 0) : sight], turn);
}

/** A night cream has no place in a story about mornings. General stories take the place of those. */
function storiesFor({ stories }: Shelf, name: string): Story[] {
	const isForNight = /\b(?:night|nighttime|overnight|sleep|sleepy|bedtime|melatonin|retinol)\b/i.test(name);
	return stories.map((story, position) =>
		isForNight && story.ritual && MORNING_RITUALS.has(story.ritual) && !/overnight oats/i.test(name)
			? itemAt(rotate(GENERAL_SHELF.stories, position), 0)
			: story,
	);
}

function fitScript(material: Material, funnel: Funnel): DraftLine[] | undefined {
	const early = fitParts(outline(material, funnel, 'introduction'), funnel);
	const isSettled = early && (material.name === '' || early.cost < SETTLED_COST);
	const late = isSettled ? null : fitParts(outline(material, funnel, 'closerLook'), funnel);
	return (late && late.cost + LATE_NAME_COST < (early?.cost ?? Infinity) ? late : early)?.lines;
}

/** A script for the product. Seeds that follow one another, and further attempts, each take the shelf's next story. */
export function composeDraft(subject: Subject, placement: Placement, attempt: number): Draft {
	const { brief, displayName, reference, product } = subject;
	const { shelf, form } = placement;
	// Starting each product at its own place keeps the first ads of two similar products apart.
	const turn = Math.abs(brief.seed) + attempt + Math.floor(seededRandom(displayName).between(0, 1000));
	const noun = shelf === GENERAL_SHELF ? form.noun : spokenNoun(form, [displayName, reference]);
	const pet = petOf(placement, `${displayName} ${reference}`);
	const colour = colourOf(product);
	const slots = { ...nounSlots(noun), pet: pet ?? 'pet', colour, use: form.use ?? '' };
	const { facts, offers, audience } = readReference(reference, displayName, slots);

	const isClean = (wording: Wording) => {
		const texts = [wording.replaceAll('*', '')];
		return complianceFaults(texts, subject).length + groundingFaults(texts, subject).length === 0;
	};
	const name = spokenName(displayName, noun);
	const given = { facts: facts.filter(isClean).slice(0, MAX_FACT_LINES), offers: offers.filter(isClean) };
	const none = { facts: [], offers: [] };
	// The creator's words passed the filter alone, but can still make a banned phrase with ours, or leave no time.
	const creatorsWords = [
		{ name, ...given },
		{ name: '', ...given },
		{ name, ...none },
		{ name: '', ...none },
	];
	for (const story of rotate(storiesFor(shelf, displayName), turn)) {
		const ritual = story.ritual ?? form.ritual ?? 'selfAssured';
		const buyer = { identity: story.identity, ritual, pet, ...castFor(displayName, audience) };
		for (const words of creatorsWords) {
			const lines = fitScript({ ...words, story, slots, turn, senses: sensesOf(form, colour, turn) }, brief.funnel);
			if (lines && validateDraft({ buyer, lines }, subject).length === 0) {
				return { buyer, lines };
			}
		}
	}
	throw new StageError('script', 'No script could be written for this name and reference. Reword them and try again.');
}
