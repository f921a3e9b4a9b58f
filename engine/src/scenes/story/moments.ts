import type { BeatName, LineRole } from '@adstudio/contract';
import { itemAt, nth } from '../../lists';
import type { Script } from '../../script/types';
import type { Span } from './cuts';

/**
 * What a shot is for. The person is alone in `today`, `ritual`, `journey` and `portrait`, and the product in `hero`, `offer`,
 * `closeUp` and `detail`. The rest show both.
 */
export type Moment =
	| 'hook'
	| 'today'
	| 'arrival'
	| 'ritual'
	| 'journey'
	| 'portrait'
	| 'living'
	| 'heading'
	| 'hero'
	| 'offer'
	| 'closeUp'
	| 'detail'
	| 'loop';

/** The edits of each beat, of which an ad takes one. A beat with more shots than moments starts again. */
const EDITS: Record<BeatName, Moment[][]> = {
	'Scroll-Stop': [['hook', 'hero']],
	Identify: [['today']],
	'Open-Loop': [
		['arrival', 'portrait', 'heading'],
		['arrival', 'living', 'portrait'],
	],
	'Vision Reframe': [
		['ritual', 'living', 'portrait', 'heading'],
		['ritual', 'portrait', 'living', 'heading'],
		['living', 'ritual', 'heading', 'portrait'],
	],
	'Trust Stack': [
		['living', 'portrait'],
		['portrait', 'living'],
	],
	Urgency: [
		['heading', 'portrait', 'living', 'ritual'],
		['living', 'heading', 'ritual', 'living'],
		['portrait', 'heading', 'living', 'ritual'],
	],
	'Hard Identity CTA': [['living', 'portrait', 'living']],
};

const LAST_TRIGGER = 2;

const SHARED: readonly Moment[] = ['living', 'heading', 'arrival'];
export const ALONE: readonly Moment[] = ['ritual', 'journey', 'portrait'];

/** The Trust Stack ends on the product's look and feel: its last shot, and the one before if that speaks of it too. */
function closeLooks(trust: Span[], spans: Span[], triggers: Span[]): Span[] {
	const [first, last] = trust.slice(-2);
	const afterTrigger =
		first && triggers.some(trigger => trigger.beat === first.beat && spans.indexOf(trigger) < spans.indexOf(first));
	return trust.slice(afterTrigger || last?.half === 'second' ? -2 : -1);
}

/** The moment of each span. Without `macro`, the photo has too few pixels for a shot of its texture. */
export function momentsOf(spans: Span[], script: Script, edit: number, macro: boolean): Moment[] {
	const says = ({ lines }: Span, role: LineRole) => lines.some(line => itemAt(script.lines, line).roles.includes(role));
	const triggers = spans.filter(span => says(span, 'trigger'));
	function planned(span: Span): Moment {
		if (span === spans.at(-1) || says(span, 'loopBack')) {
			return 'loop';
		}
		if (triggers.includes(span)) {
			// The rest of a long trigger line names the product, so it shows it too.
			const earlier = triggers.filter(other => other.half !== 'second').indexOf(span);
			return earlier < 0 ? 'living' : earlier === LAST_TRIGGER ? 'offer' : 'hero';
		}
		const rest = spans.filter(other => other.beat === span.beat && !triggers.includes(other));
		const looks = span.beat === 'Trust Stack' ? closeLooks(rest, spans, triggers) : [];
		const others = rest.filter(other => !looks.includes(other));
		if (looks.includes(span)) {
			// The label needs time to be read, so the close-up takes the longer.
			return span === looks.reduce((best, other) => (other.weight >= best.weight ? other : best))
				? 'closeUp'
				: 'detail';
		}
		const moments = nth(EDITS[span.beat], edit);
		// A beat too short to come to its ritual starts with it.
		const from = span.beat === 'Vision Reframe' && others.length < 2 ? moments.indexOf('ritual') : 0;
		return nth(moments, from + others.indexOf(span));
	}
	const moments: Moment[] = [];
	for (const span of spans) {
		const wanted = planned(span);
		const moment = wanted === 'detail' && !macro ? 'living' : wanted;
		const [before = 'hook', last = 'hook'] = moments.slice(-2);
		if (SHARED.includes(moment) && SHARED.includes(last) && !triggers.includes(span)) {
			// Two shots of person and product in a row would look like one.
			moments.push('journey');
		} else {
			// The product is never gone for three shots.
			moments.push(moment === 'portrait' && ALONE.includes(before) && ALONE.includes(last) ? 'living' : moment);
		}
	}
	return moments;
}
