import type { BeatName, Funnel, LineRole } from '@adstudio/contract';
import { itemAt } from '../../lists';
import type { Choice, Part } from './fitting';
import * as links from './library/links';
import type { Story, Wording } from './library/types';
import type { Reference } from './reference';
import { phrase, type Slots } from './wording';

/** What each departure from the first choice costs. The creator's own words are the last to go. */
const COST = { trimmed: 0.15, otherLink: 0.5, lostSense: 0.7, lostLine: 1, lostFact: 1.6, lostOffer: 6, lostName: 8 };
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
		private readonly namedAt: 'introduction' | 'closerLook',
	) {}

	say(beat: BeatName, wording: Wording, roles: LineRole[] = [], name = this.material.slots.this ?? ''): Part {
		return phrase(wording, { ...this.material.slots, name }).map((phrasing, position) => ({
			lines: [{ ...phrasing, beat, roles }],
			cost: position * COST.trimmed,
		}));
	}

	/** The link whose turn it is, or one of the others if that fits much better. */
	link(beat: BeatName, wordings: Wording[], roles: LineRole[] = [], name?: string): Part {
		return rotate(wordings, this.material.turn).flatMap((wording, position) =>
			dearer(this.say(beat, wording, roles, name), position === 0 ? 0 : COST.otherLink),
		);
	}

	/** A part that says the product's name if `place` is where it belongs, and its noun otherwise. */
	naming(place: Outliner['namedAt'], build: (name?: string) => Part): Part {
		const { name } = this.material;
		return place === this.namedAt && name ? [...build(name), ...dearer(build(), COST.lostName)] : build();
	}

	opening(funnel: Funnel): Part[] {
		const { hooks, moment } = this.material.story;
		return [this.say('Scroll-Stop', itemAt(hooks, HOOK_POSITION[funnel]), ['hook']), this.say('Identify', moment)];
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

	closerLook(): Part {
		return this.naming('closerLook', name => this.link('Trust Stack', links.CLOSER_LOOKS, ['trigger'], name));
	}

	/** A micro-loop, answered by the creator's facts and then by as many senses as there is time for. */
	trustStack(facts: Wording[]): Part {
		const { senses } = this.material;
		const stacks: Part = [];
		for (let factCount = 0; factCount <= facts.length; factCount++) {
			for (let senseCount = 1; senseCount <= senses.length; senseCount++) {
				const teases = factCount > 0 ? links.FACT_TEASES : links.TEASES;
				const lost = (facts.length - factCount) * COST.lostFact + (senses.length - senseCount) * COST.lostSense;
				const stack = joined(
					this.link('Trust Stack', teases, ['microLoop']),
					...facts.slice(0, factCount).map(fact => this.say('Trust Stack', fact)),
					this.senseLine(senseCount),
				);
				stacks.push(...dearer(stack, lost));
			}
		}
		return stacks;
	}

	/** The first `count` senses as one line, which can lose its last when speech runs long. */
	senseLine(count: number): Part {
		const [first, ...others] = this.material.senses.slice(0, count);
		const plain = others.map(sense => sense.replaceAll('*', ''));
		const wording = [first, ...plain.slice(0, -1), ...plain.slice(-1).map(sense => `[${sense}]`)].join(' ');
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
			...dearer(reason, offers.length > 0 ? COST.lostOffer : 0),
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
		return [
			...this.opening('TOF'),
			this.introduction('Open-Loop', 'TOF'),
			this.question(),
			...this.vision(['Vision Reframe']),
			this.closerLook(),
			this.trustStack(this.material.facts),
			this.urgency(),
			...this.close(['Urgency'], ['Urgency', 'Hard Identity CTA']),
		];
	}

	/** Someone who has looked before gets the question early, and a longer trust stack. */
	MOF(): Part[] {
		const { facts } = this.material;
		const [first, ...others] = facts.length > 1 ? facts : [];
		const secondLook = [...this.link('Trust Stack', links.SECOND_LOOKS), ...nothing(COST.lostLine)];
		return [
			...this.opening('MOF'),
			this.question(),
			this.introduction('Open-Loop', 'MOF'),
			...this.vision(['Vision Reframe', 'Trust Stack']),
			first ? [...this.say('Trust Stack', first), ...dearer(secondLook, COST.lostFact)] : secondLook,
			this.closerLook(),
			this.trustStack(first ? others : facts),
			this.urgency(),
			...this.close(['Urgency'], ['Urgency', 'Hard Identity CTA']),
		];
	}

	/** A close spends little on the vision, and nine seconds on why now. */
	BOF(): Part[] {
		const { story, facts, turn } = this.material;
		const reveal = (['Vision Reframe', 'Trust Stack'] as const).flatMap(beat => this.say(beat, story.reveal));
		const nudges = rotate(links.NUDGES, turn);
		const pushes = rotate(links.PUSHES, turn);
		const nudgeAndPush = (name?: string) =>
			nudges.flatMap((nudge, position) => {
				const push = [...this.say('Urgency', itemAt(pushes, position)), ...nothing(COST.lostLine)];
				const pair = joined(this.say('Urgency', nudge, ['trigger', 'microLoop'], name), push);
				return dearer(pair, position === 0 ? 0 : COST.otherLink);
			});
		return [
			...this.opening('BOF'),
			this.question(),
			this.introduction('Vision Reframe', 'BOF'),
			this.say('Vision Reframe', story.picture),
			[...reveal, ...nothing(2 * COST.lostLine)],
			this.trustStack(facts),
			this.naming('closerLook', nudgeAndPush),
			this.urgency(),
			...this.close(['Urgency', 'Hard Identity CTA'], ['Hard Identity CTA']),
		];
	}
}

/** The parts of a script with every way to say each: once naming the product early, and once, for long names, late. */
export function outlines(material: Material, funnel: Funnel): { early: Part[]; late: Part[] } {
	return {
		early: new Outliner(material, 'introduction')[funnel](),
		late: new Outliner(material, 'closerLook')[funnel](),
	};
}
