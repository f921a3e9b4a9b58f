import type { BeatName, Funnel, LineRole } from '@adstudio/contract';
import { itemAt, nth, rotated } from '../../lists';
import { estimateSeconds } from '../planning';
import type { DraftLine } from '../types';
import type { Choice, Part } from './fitting';
import { CLOSER_LOOKS, FACT_TEASES, TAG_POINTERS, TAPS } from './library/links';
import type { Form, Shelf, ShotList, Story, Wording } from './library/types';
import type { Reference } from './reference';
import { asOneSentence } from './statements';
import { phrase, type Slots } from './wording';

/** What each departure from the first choice costs. The creator's own words are the last to go. */
const COST = {
	trimmed: 0.15,
	otherLink: 0.6,
	otherName: 1,
	listed: 1,
	secondReason: 2,
	lostFact: 2.5,
	lesserOffer: 3.5,
	lostEssential: 7,
};
const VISION_SECONDS = 4;
const HOOK_POSITION: Record<Funnel, number> = { TOF: 0, MOF: 1, BOF: 2 };

/** All that one script is written from. */
interface Material extends Pick<Reference, 'facts' | 'offers'> {
	shelf: Shelf;
	form: Form;
	story: Story;
	slots: Slots;
	/** Ways to say the product's name, the fullest first. */
	names: string[];
	/** Counts up with the seed, so that consecutive ads take different links. */
	turn: number;
}

type StoryLine = Exclude<keyof ShotList, 'hook' | 'introduction'>;

function isShotList(planned: ShotList[StoryLine]): planned is ShotList['moment'] {
	return Array.isArray(planned[0]);
}

function dearer(part: Part, extra: number): Part {
	return part.map(({ lines, cost }) => ({ lines, cost: cost + extra }));
}

/** The part, with what is seen during each of its lines. */
function seen(part: Part, sight: Pick<DraftLine, 'shows' | 'sensation'>): Part {
	return part.map(({ lines, cost }) => ({ lines: lines.map(line => ({ ...line, ...sight })), cost }));
}

function nothing(cost: number): Part {
	return [{ lines: [], cost }];
}

function starredSentence(wording: Wording): Wording {
	return (
		wording
			.replace(/\[.*?\]/g, '')
			.split(/(?<=[.?!]) /)
			.find(sentence => sentence.includes('*')) ?? wording
	);
}

/** Every way to say the parts one after another. */
function joined(...parts: Part[]): Part {
	return parts.reduce(
		(heads, tails) =>
			heads.flatMap(head =>
				tails.map((tail): Choice => ({ lines: [...head.lines, ...tail.lines], cost: head.cost + tail.cost })),
			),
		nothing(0),
	);
}

/** The parts of a script, with every way to say each. All stages tell a story in the same order. */
export function outline({ shelf, form, story, slots, names, facts, offers, turn }: Material, funnel: Funnel): Part[] {
	const { shots } = story;

	function say(beat: BeatName, wording: Wording, roles: LineRole[] = [], name = ''): Part {
		return phrase(wording, { ...slots, name }).map((phrasing, position) => ({
			lines: [{ ...phrasing, beat, roles }],
			cost: position * COST.trimmed,
		}));
	}

	function link(beat: BeatName, wordings: Wording[], roles: LineRole[], name = ''): Part {
		return rotated(wordings, turn).flatMap((wording, position) =>
			dearer(say(beat, wording, roles, name), position === 0 ? 0 : COST.otherLink),
		);
	}

	function introduction(beat: BeatName, roles: LineRole[]): Part {
		const wordings = TAG_POINTERS.map(pointer => story.introduction.replace('tagged below', pointer));
		return names.flatMap((name, position) => {
			const isNameLost = position > 0 && position === names.length - 1;
			return dearer(
				seen(link(beat, wordings, roles, name), { shows: [shots.introduction] }),
				isNameLost ? COST.lostEssential : position * COST.otherName,
			);
		});
	}

	function inEither(beats: BeatName[], wording: Wording, roles: LineRole[] = []): Part {
		return beats.flatMap(beat => say(beat, wording, roles));
	}

	/** A line of the story, with its shots. */
	function told(name: StoryLine, beats: BeatName[], roles: LineRole[] = []): Part {
		const planned = shots[name];
		return seen(inEither(beats, story[name], roles), { shows: isShotList(planned) ? planned : [planned] });
	}

	/** Every way to tell the facts, singly or in pairs. Only the first has a `beat` to begin in, and it is never lost. */
	function tell([fact, ...later]: Wording[], beat?: BeatName): Part {
		if (!fact) {
			return nothing(0);
		}
		const beats: BeatName[] = beat ? [beat, 'Trust Stack'] : ['Trust Stack'];
		const alone = [...inEither(beats, fact), ...(beat ? [] : nothing(COST.lostFact))];
		const singly = joined(alone, tell(later));
		const pair = later[0] && asOneSentence(fact, later[0]);
		return pair ? [...joined(inEither(beats, pair), tell(later.slice(1))), ...dearer(singly, COST.listed)] : singly;
	}

	/** A micro-loop, and as many of the creator's facts as there is time for. */
	function factsFrom(beat: BeatName): Part[] {
		return [link(beat, FACT_TEASES, ['microLoop']), tell(facts, beat)];
	}

	const { sensation } = form;
	const felt = nth([form.senses, ...(form.moreSenses ?? [])], turn);
	const senses = seen(say('Trust Stack', felt), { sensation });
	const oneSense = dearer(seen(say('Trust Stack', starredSentence(felt)), { sensation }), COST.lostFact);
	const teasedSenses = [seen(say('Trust Stack', form.tease, ['microLoop']), { sensation }), senses];
	const factsAndSenses = [...factsFrom('Trust Stack'), [...senses, ...oneSense, ...nothing(COST.lostEssential)]];
	const closerLook = link('Trust Stack', form.closerLook ? [form.closerLook] : CLOSER_LOOKS, ['trigger']);

	const reason = told('urgency', ['Urgency']);
	const offer = offers.flatMap((wording, position) => dearer(say('Urgency', wording), position * COST.lesserOffer));
	// A closing ad has given its own reason by now, and a second would only repeat it.
	const noOffer = funnel === 'BOF' ? [...nothing(0), ...dearer(reason, COST.secondReason)] : reason;
	const urgency = [
		...(funnel === 'BOF' ? [] : joined(reason, offer)),
		...dearer(offer, COST.otherLink),
		...dearer(noOffer, offers.length > 0 ? COST.lostEssential : 0),
	];

	const opening = [
		seen(say('Scroll-Stop', itemAt(story.hooks, HOOK_POSITION[funnel]), ['hook']), { shows: [shots.hook] }),
		told('moment', ['Identify']),
		// A stranger hears the question as the first micro-loop falls due; the others have heard it by then.
		told('question', ['Open-Loop'], funnel === 'TOF' ? ['openLoop', 'microLoop'] : ['openLoop']),
	];
	const picture = told('picture', ['Vision Reframe']);
	const ending = [
		urgency,
		told('recall', ['Urgency', 'Hard Identity CTA'], ['microLoop']),
		told('answer', ['Urgency', 'Hard Identity CTA'], ['payoff']),
		told('command', ['Hard Identity CTA'], ['cta']),
		link('Hard Identity CTA', TAPS, ['cta', 'trigger']),
		say('Hard Identity CTA', story.loopBack, ['loopBack']),
	];

	if (funnel === 'BOF') {
		const vision = [
			told('turn', ['Trust Stack'], ['microLoop']),
			told('reveal', ['Trust Stack']),
			[...senses, ...oneSense],
		];
		return [
			...opening,
			introduction('Vision Reframe', ['trigger', 'microLoop']),
			picture,
			...(facts.length > 0 ? factsAndSenses : vision),
			say('Urgency', shelf.nudge, ['trigger', 'microLoop']),
			seen(say('Urgency', shelf.push), { shows: [shelf.pushShot] }),
			...ending,
		];
	}
	const vision = [told('turn', ['Vision Reframe'], ['microLoop']), told('reveal', ['Vision Reframe', 'Trust Stack'])];
	// Someone who has looked before wants the facts more than the dream, if there are enough to fill its place.
	const wantsProof = funnel === 'MOF' && facts.length > 1 && estimateSeconds(facts.join(' ')) > VISION_SECONDS;
	return [
		...opening,
		introduction('Open-Loop', funnel === 'TOF' ? ['trigger'] : ['trigger', 'microLoop']),
		picture,
		...(wantsProof
			? [...factsFrom('Vision Reframe'), closerLook, ...teasedSenses]
			: [...vision, closerLook, ...(facts.length > 0 ? factsAndSenses : teasedSenses)]),
		...ending,
	];
}
