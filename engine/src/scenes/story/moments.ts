import type { LineRole } from '@adstudio/contract';
import { itemAt } from '../../lists';
import type { Script } from '../../script/types';
import { needsRoom } from '../effects';
import type { Span } from './cuts';

/** What a shot is for. `life` follows the buyer, and the product is alone in `hero`, `offer`, `tabletop` and `closeUp`. */
export type Moment = 'hook' | 'life' | 'hero' | 'offer' | 'tabletop' | 'closeUp' | 'loop';

const LAST_TRIGGER = 2;

/** The spans that show the product's look and feel: always one for its label, and a table for a glass or a bowl. */
function closeLooks(trust: Span[], script: Script): { tabletop?: Span; closeUp?: Span } {
	const linesOf = (span: Span) => span.lines.map(line => itemAt(script.lines, line));
	const sensory = trust.filter(span => linesOf(span).some(({ sensation }) => sensation));
	const tabletop = sensory.find(span => linesOf(span).some(({ sensation }) => sensation && needsRoom(sensation)));
	const others = trust.filter(span => span !== tabletop);
	const closeUp =
		others.findLast(span => sensory.includes(span)) ??
		others.findLast(span => !linesOf(span).some(({ shows }) => shows)) ??
		others.findLast(({ half }) => half === 'second');
	return closeUp ? { tabletop, closeUp } : { closeUp: tabletop ?? trust.at(-1) };
}

export function momentsOf(spans: Span[], script: Script): Moment[] {
	const says = ({ lines }: Span, role: LineRole) => lines.some(line => itemAt(script.lines, line).roles.includes(role));
	const triggers = spans.filter(span => says(span, 'trigger') && span.half !== 'second');
	const trust = spans.filter(span => span.beat === 'Trust Stack' && !says(span, 'trigger'));
	const { tabletop, closeUp } = closeLooks(trust, script);
	return spans.map((span, position): Moment => {
		if (position === 0) {
			return 'hook';
		}
		if (span === spans.at(-1) || says(span, 'loopBack')) {
			return 'loop';
		}
		if (triggers.includes(span)) {
			return triggers.indexOf(span) === LAST_TRIGGER ? 'offer' : 'hero';
		}
		if (span === tabletop || span === closeUp) {
			return span === closeUp ? 'closeUp' : 'tabletop';
		}
		return span.beat === 'Scroll-Stop' ? 'hero' : 'life';
	});
}
