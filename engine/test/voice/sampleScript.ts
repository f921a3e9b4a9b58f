import type { BeatName, LineRole } from '@adstudio/contract';
import type { DraftLine } from '../../src/script/types';

function line(beat: BeatName, text: string, roles: LineRole[] = [], shorter: string[] = []): DraftLine {
	return { beat, text, roles, shorter, headline: null };
}

/** A TOF script that fits its plan. */
export const LINES = [
	line('Scroll-Stop', 'Still calling yourself a hopeless night owl?', ['hook']),
	line('Identify', 'Three alarms, one sock, and the bus is already turning the corner.'),
	line('Open-Loop', 'This 12-oz bottle, tagged below, is half of it.', ['trigger', 'microLoop']),
	line('Open-Loop', 'The other half? Give me twenty seconds.', ['openLoop']),
	line('Vision Reframe', 'Picture tomorrow. Curtains open, street still quiet.'),
	line('Vision Reframe', 'And here comes the part that nobody expects.', ['microLoop']),
	line('Vision Reframe', 'You are the first one outside, and you really like it there.'),
	line('Trust Stack', 'Look closer in the tag.', ['trigger']),
	line('Trust Stack', 'But first, listen.', ['microLoop']),
	line('Trust Stack', 'The cap twists ✨ and bright orange catches the light.', [], ['The cap twists.']),
	line('Urgency', 'Your next alarm is already set.'),
	line('Urgency', 'That other half?', ['microLoop']),
	line('Urgency', 'Shoes on before the very first sip.', ['payoff']),
	line('Hard Identity CTA', 'Be the first outside.', ['cta']),
	line('Hard Identity CTA', 'Tap the product tag.', ['cta', 'trigger']),
	line('Hard Identity CTA', 'Good morning, night owl.', ['loopBack']),
];
