import type { BeatName, Funnel, LineRole } from '@adstudio/contract';
import { itemAt } from '../../lists';
import { estimateSeconds } from '../planning';
import { echoes } from '../validation/roles';
import type { Choice, Part } from './fitting';
import * as links from './library/links';
import type { Story, Wording } from './library/types';
import type { Reference } from './reference';
import { phrase, type Slots } from './wording';

/** What each departure from the first choice costs. The creator's own words are the last to go. */
const COST = {
	trimmed: 0.15,
	lostOpener: 0.3,
	otherLink: 0.6,
	lostSense: 1,
	lostLine: 1,
	lostFact: 2.5,
	lostEssential: 6,
	lostName: 8,
};
/** The longest fact that can be told before the second trigger. */
const LEAD_FACT_SECONDS = 2.4;
/** The story's lines that open each funnel stage. */
const HOOK_POSITION: Record<Funnel, number> = { TOF: 0, MOF: 1, BOF: 2 };

/** All that one script is written from. */
export interface Material extends Pick<Reference, 'facts' | 'offers'> {
	story: Story;
	senses: Wording[];
	slots: Slots;
	/** The product's name as it is said; empty when it cannot be. */
	name: string;
	/** Counts up with the seed, so that consecutive ads take different links. */
	turn: number;
}

/** Where the product's name is said: at the first trigger or, if it is too long for that, at the second. */
type NamePlace = 'introduction' | 'closerLook';

export function rotate<Item>(items: readonly Item[], turn: number): Item[] {
	return items.map((_, position) => itemAt(items, (position + turn) % items.length));
}

function dearer(part: Part, extra: number): Part {
	return part.map(({ lines, cost }) => ({ lines, cost: cost + extra }));
}

function nothing(cost: number): Part {
	return [{ lines: [], cost }];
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

class Outliner {
	constructor(
		private readonly material: Material,
		private readonly namedAt: NamePlace,
	) {}

	say(beat: BeatName, wording: Wording, roles: LineRole[] = [], name = this.material.slots.this ?? ''): Part {
		return phrase(wording, { ...this.material.slots, name }).map((phrasing, position) => ({
			lines: [{ ...phrasing, beat, roles }],
			cost: position * COST.trimmed,
		}));
	}

	/** The first of the wordings, or one of the others if that fits much better. */
	inTurn(beat: BeatName, wordings: Wording[], roles: LineRole[], name?: string): Part {
		return wordings.flatMap((wording, position) =>
			dearer(this.say(beat, wording, roles, name), position === 0 ? 0 : COST.otherLink),
		);
	}

	link(beat: BeatName, wordings: Wording[], roles: LineRole[] = [], name?: string): Part {
		return this.inTurn(beat, rotate(wordings, this.material.turn), roles, name);
	}

	/** A part that says the product's name if `place` is where it belongs, and its noun otherwise. */
	naming(place: NamePlace, build: (name?: string) => Part): Part {
		const { name } = this.material;
		return place === this.namedAt && name ? [...build(name), ...dearer(build(), COST.lostName)] : build();
	}

	opening(funnel: Funnel): Part[] {
		const { hooks, moment } = this.material.story;
		const hook = itemAt(hooks, HOOK_POSITION[funnel]);
		const openers = links.OPENERS[funnel].filter(opener => !echoes(opener, hook));
		const greeted = openers.map(opener => `${opener} ${hook}`);
		const plain = dearer(this.say('Scroll-Stop', hook, ['hook']), COST.lostOpener);
		return [[...plain, ...this.link('Scroll-Stop', greeted, ['hook'])], this.say('Identify', moment)];
	}

	question(): Part {
		return this.say('Open-Loop', this.material.story.question, ['openLoop']);
	}

	introduction(beat: BeatName, funnel: Funnel): Part {
		const wordings = links.INTRODUCTIONS[funnel];
		return this.naming('introduction', name => this.link(beat, wordings, ['trigger', 'microLoop'], name));
	}

	vision(revealBeats: BeatName[]): Part[] {
		const { picture, turn, reveal } = this.material.story;
		return [
			this.say('Vision Reframe', picture),
			this.say('Vision Reframe', turn, ['microLoop']),
			revealBeats.flatMap((beat, position) => dearer(this.say(beat, reveal), position * COST.lostLine)),
		];
	}

	teases(all: typeof links.CLOSING_TEASES): Wording[] {
		return this.material.facts.length > 0 ? all.facts : all.senses;
	}

	/** The second trigger, and the micro-loop that opens the trust stack. */
	closerLook(teases: Wording[]): Part {
		const look = this.naming('closerLook', name => this.link('Trust Stack', links.CLOSER_LOOKS, ['trigger'], name));
		return joined(look, this.link('Trust Stack', teases, ['microLoop']));
	}

	/** The same as one line, which can say "it" because a bridge has just named the product. */
	bridgedLook(beat: BeatName, bridges: Wording[], teases: Wording[]): Part {
		const { turn, slots } = this.material;
		const looks = rotate(links.CLOSER_LOOKS, turn);
		const both = rotate(teases, turn).map((tease, position) => `${itemAt(looks, position)} ${tease}`);
		return joined(
			this.naming('closerLook', name => this.link(beat, bridges, [], name)),
			this.inTurn('Trust Stack', both, ['trigger', 'microLoop'], slots.it),
		);
	}

	/** The creator's facts, and then as many senses as there is time for. */
	trustStack(facts: Wording[]): Part {
		const { senses } = this.material;
		const told = joined(
			...facts.map((fact, position) => [
				...this.say('Trust Stack', fact),
				...nothing(position === 0 ? COST.lostEssential : COST.lostFact),
			]),
		);
		return told.flatMap(choice =>
			senses.flatMap((_, lost) =>
				dearer(joined([choice], this.senseLine(senses.length - lost, choice.lines.length > 0)), lost * COST.lostSense),
			),
		);
	}

	/** The first `count` senses as one line, which can lose its last when speech runs long. */
	senseLine(count: number, followsFacts: boolean): Part {
		const [sense = '', ...others] = this.material.senses.slice(0, count);
		const first = followsFacts ? `Now imagine ${sense.replace(/\p{L}/u, letter => letter.toLowerCase())}` : sense;
		const plain = others.map(other => other.replaceAll('*', ''));
		const wording = [first, ...plain.slice(0, -1), ...plain.slice(-1).map(last => `[${last}]`)].join(' ');
		return this.say('Trust Stack', wording).slice(0, 1);
	}

	/** The creator's offer if one fits, with the buyer's own reason too if there is time. */
	urgency(): Part {
		const { story, offers } = this.material;
		const reason = this.say('Urgency', story.urgency);
		const offer = offers.flatMap((wording, position) => dearer(this.say('Urgency', wording), position * COST.lostFact));
		return [
			...joined(reason, offer),
			...dearer(offer, COST.lostLine),
			...dearer(reason, offers.length > 0 ? COST.lostEssential : 0),
		];
	}

	close(recallBeats: BeatName[], answerBeats: BeatName[]): Part[] {
		const { recall, answer, command, loopBack } = this.material.story;
		return [
			recallBeats.flatMap(beat => this.say(beat, recall, ['microLoop'])),
			answerBeats.flatMap(beat => this.say(beat, answer, ['payoff'])),
			this.say('Hard Identity CTA', command, ['cta']),
			this.link('Hard Identity CTA', links.TAPS, ['cta', 'trigger']),
			this.say('Hard Identity CTA', loopBack, ['loopBack']),
		];
	}

	/** A stranger meets the product first, and then the question. */
	TOF(): Part[] {
		const teases = this.teases(links.TEASES);
		return [
			...this.opening('TOF'),
			this.introduction('Open-Loop', 'TOF'),
			this.question(),
			...this.vision(['Vision Reframe']),
			[...this.closerLook(teases), ...this.bridgedLook('Vision Reframe', links.BRIDGES.TOF, teases)],
			this.trustStack(this.material.facts),
			this.urgency(),
			...this.close(['Urgency'], ['Urgency', 'Hard Identity CTA']),
		];
	}

	/** Someone who has looked before gets the question early, and a longer trust stack. */
	MOF(): Part[] {
		const { facts } = this.material;
		const [first, ...others] = facts.length > 1 && estimateSeconds(itemAt(facts, 0)) < LEAD_FACT_SECONDS ? facts : [];
		const teases = this.teases(links.TEASES);
		const bridged = first
			? this.bridgedLook('Trust Stack', [`And {name}? ${first}`], links.TEASES.moreFacts)
			: this.bridgedLook('Trust Stack', links.BRIDGES.MOF, teases);
		return [
			...this.opening('MOF'),
			this.question(),
			this.introduction('Open-Loop', 'MOF'),
			...this.vision(['Vision Reframe', 'Trust Stack']),
			[...bridged, ...dearer(this.closerLook(teases), first ? COST.lostEssential : COST.lostLine)],
			this.trustStack(first ? others : facts),
			this.urgency(),
			...this.close(['Urgency'], ['Urgency', 'Hard Identity CTA']),
		];
	}

	/** A close spends little on the vision, and nine seconds on why now. */
	BOF(): Part[] {
		const { story, facts, turn } = this.material;
		const nudgeAndPush = (name?: string) =>
			rotate(links.NUDGES, turn).flatMap(([nudge, push], position) => {
				const answer = [...this.say('Urgency', push), ...nothing(COST.lostLine)];
				const pair = joined(this.say('Urgency', nudge, ['trigger', 'microLoop'], name), answer);
				return dearer(pair, position === 0 ? 0 : COST.otherLink);
			});
		return [
			...this.opening('BOF'),
			this.question(),
			this.introduction('Vision Reframe', 'BOF'),
			this.say('Vision Reframe', story.picture),
			this.link('Trust Stack', this.teases(links.CLOSING_TEASES), ['microLoop']),
			this.trustStack(facts),
			this.naming('closerLook', nudgeAndPush),
			this.urgency(),
			...this.close(['Urgency', 'Hard Identity CTA'], ['Hard Identity CTA']),
		];
	}
}

/** The parts of a script, with every way to say each. */
export function outline(material: Material, funnel: Funnel, namedAt: NamePlace): Part[] {
	return new Outliner(material, namedAt)[funnel]();
}
