import { StageError } from '../../errors';
import { itemAt, rotated } from '../../lists';
import type { ProductReading } from '../../product/types';
import { seededRandom } from '../../random';
import type { Ritual } from '../rituals';
import type { Subject } from '../subject';
import type { Buyer, Draft } from '../types';
import { validateDraft } from '../validateDraft';
import { complianceFaults, groundingFaults } from '../validation/claims';
import { audienceTraits } from './audience';
import { fitParts } from './fitting';
import { GENERAL_SHELF } from './library';
import type { Form, Shelf, Story, Wording } from './library/types';
import { spokenNames, spokenNoun } from './naming';
import { outline } from './outline';
import type { Placement } from './placement';
import { readReference } from './reference';
import { fill, nounSlots, type Slots } from './wording';

const MAX_FACT_LINES = 4;
const MAIN_COLOUR_SHARE = 0.5;
const MORNING_RITUALS = new Set<Ritual>(['earlyRiser', 'slowMorning']);

/** Only the colour of the thing itself is worth a line, and only when there is no doubt which it is. */
function colourOf({ colorway, packaging, palette, photo }: ProductReading, name: string): string {
	const isPlain = photo?.cutout && packaging === 'no packaging' && (palette[0]?.share ?? 0) >= MAIN_COLOUR_SHARE;
	const colour = isPlain ? (colorway[0] ?? '') : '';
	return /\bgrey\b/i.test(name) ? colour : colour.replace('grey', 'gray');
}

function petOf({ kind, form }: Placement, text: string): Buyer['pet'] {
	const isDog = /\b(?:dogs?|pupp(?:y|ies)|pups?|canine)\b/i.test(text);
	const isCat = /\b(?:cats?|kittens?|kitty|feline|catnip)\b/i.test(text);
	return form.pet ?? (kind !== 'pets' || isDog === isCat ? null : isDog ? 'dog' : 'cat');
}

function slotsOf(form: Form, noun: string, pet: Buyer['pet'], colour: string): Slots {
	const slots = { ...nounSlots(noun), pet: pet ?? 'pet', pictured: colour ? `the ${colour} ${noun}` : `the ${noun}` };
	const words = Object.entries(form.words ?? {}).map(([slot, wording]) => [slot, fill(wording, slots)]);
	return { ...slots, ...Object.fromEntries(words) };
}

function identityOf({ identity }: Story): Pick<Buyer, 'identity' | 'identityPunch'> {
	return { identity: identity.replaceAll('*', ''), identityPunch: identity.split('*')[1] };
}

/** A night cream has no place in a story about mornings. General stories take the place of those. */
function storiesFor({ stories }: Shelf, name: string): Story[] {
	const isForNight = /\b(?:night|nighttime|overnight|sleep|sleepy|bedtime|melatonin|retinol)\b/i.test(name);
	return stories.map((story, position) =>
		isForNight && MORNING_RITUALS.has(story.ritual) && !/overnight oats/i.test(name)
			? itemAt(rotated(GENERAL_SHELF.stories, position), 0)
			: story,
	);
}

/** A script for the product. Seeds that follow one another, and further attempts, each take the shelf's next story. */
export function composeDraft(subject: Subject, placement: Placement, attempt: number): Draft {
	const { brief, displayName, reference, product } = subject;
	const { shelf, form } = placement;
	const storyTurn = Math.abs(brief.seed) + attempt;
	// Each product starts at its own links, so that ads with one seed do not share them.
	const turn = storyTurn + Math.floor(seededRandom(displayName).between(0, 1000));
	const noun = shelf === GENERAL_SHELF ? form.noun : spokenNoun(form, [displayName, reference]);
	const pet = petOf(placement, `${displayName} ${reference}`);
	const slots = slotsOf(form, noun, pet, colourOf(product, displayName));
	const { facts, offers, audience } = readReference(reference, displayName, slots);

	const isClean = (wording: Wording) => {
		const texts = [wording.replaceAll('*', '')];
		return complianceFaults(texts, subject).length + groundingFaults(texts, subject).length === 0;
	};
	const names = spokenNames(displayName, form, slots);
	const ownNames = names.length > 1 ? names.slice(0, -1) : names;
	// Saying "this screwdriver" for "this electric screwdriver" is a smaller loss than leaving the name out.
	const briefSlots = slotsOf(form, itemAt(noun.split(' '), -1), pet, '');
	const given = { facts: facts.filter(isClean).slice(0, MAX_FACT_LINES), offers: offers.filter(isClean) };
	const none = { facts: [], offers: [] };
	// The creator's words passed the filter alone, but can still make a banned phrase with ours, or leave no time.
	const creatorsWords = [
		{ names: ownNames, ...given },
		{ names: ownNames, ...given, slots: briefSlots },
		{ names, ...given, slots: briefSlots },
		{ names: names.slice(-1), ...given },
		{ names, ...given, facts: given.facts.slice(0, 1) },
		{ names, ...none },
		{ names: names.slice(-1), ...none },
	];
	for (const story of rotated(storiesFor(shelf, displayName), storyTurn)) {
		const buyer = { ...identityOf(story), ritual: story.ritual, pet, ...audienceTraits(displayName, audience) };
		for (const words of creatorsWords) {
			const lines = fitParts(outline({ shelf, form, story, slots, turn, ...words }, brief.funnel), brief.funnel)?.lines;
			if (lines && validateDraft({ buyer, lines }, subject).length === 0) {
				return { buyer, lines };
			}
		}
	}
	if (shelf !== GENERAL_SHELF) {
		// The shelf's own words can be at odds with the creator's, as "matcha" is with a tea that has none.
		return composeDraft(subject, { ...placement, shelf: GENERAL_SHELF, form: GENERAL_SHELF.forms[0] }, attempt);
	}
	throw new StageError('script', 'No script could be written for this name and reference. Reword them and try again.');
}
