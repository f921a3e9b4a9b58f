import type { LineRole } from '@adstudio/contract';
import { itemAt } from '../../lists';
import type { Script } from '../../script/types';
import type { Span } from './cuts';

/** What a shot is for. `life` follows the buyer, `offer` is the last call, and the product is alone in `hero` and `closeUp`. */
export type Moment = 'hook' | 'life' | 'hero' | 'offer' | 'closeUp' | 'loop';

const LAST_TRIGGER = 2;

/** The span that shows the label: the last that tells of the product's sound or feel. */
function closeLook(trust: Span[], script: Script): Span | undefined {
	const linesOf = (span: Span) => span.lines.map(line => itemAt(script.lines, line));
	return (
		trust.findLast(span => linesOf(span).some(({ sensation }) => sensation)) ??
		trust.findLast(span => !linesOf(span).some(({ shows }) => shows)) ??
		trust.findLast(({ half }) => half === 'second') ??
		trust.at(-1)
	);
}

export function momentsOf(spans: Span[], script: Script): Moment[] {
	const says = ({ lines }: Span, role: LineRole) => lines.some(line => itemAt(script.lines, line).roles.includes(role));
	const triggers = spans.filter(span => says(span, 'trigger') && span.half !== 'second');
	const trust = spans.filter(span => span.beat === 'Trust Stack' && !says(span, 'trigger'));
	const closeUp = closeLook(trust, script);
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
		if (span === closeUp) {
			return 'closeUp';
		}
		return span.beat === 'Scroll-Stop' ? 'hero' : 'life';
	});
}
