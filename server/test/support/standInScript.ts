import { beatRanges } from '@adstudio/contract';
import { planSchedule } from '../../../engine/src/script/planning';

const LINES = [
	[0, 'Still calling yourself a night owl?', ['hook']],
	[3.5, 'Three alarms, one sock, and the bus is already turning the corner.', []],
	[8, 'This, tagged below, is half the secret.', ['trigger', 'microLoop']],
	[9.5, 'The other half? Give me twenty seconds.', ['openLoop']],
	[13, 'Picture tomorrow. Curtains open, the street still quiet.', []],
	[16, 'And here is the part you will not expect.', ['microLoop']],
	[19, 'You are first outside, and you like it there.', []],
	[23, 'See it closer in the tag.', ['trigger']],
	[24, 'But first, listen.', ['microLoop']],
	[26, 'The cap twists. The colour catches the light.', []],
	[30, 'The next alarm is already set.', []],
	[31, 'That other half?', ['microLoop']],
	[33, 'Shoes on before the first sip.', ['payoff']],
	[36, 'Be first outside.', ['cta']],
	[38, 'Tap the product tag.', ['cta', 'trigger']],
	[39, 'Good morning, night owl.', ['loopBack']],
];

/** One script for every product, with each line in the beat that holds its second. */
export function standInScript({ funnel, productName }) {
	return {
		kind: 'general',
		shelf: 'general',
		displayName: productName,
		notices: [],
		buyer: { identity: 'the morning person', ritual: 'earlyRiser', gender: null, age: null, pet: null },
		lines: fittedLines(funnel),
	};
}

/** Pads or clips lines until they fit the funnel's plan. */
function fittedLines(funnel) {
	const lines = LINES.map(([second, text, roles]) => {
		const beat = beatRanges(funnel).find(range => second < range.endSec).name;
		return { beat, text, roles, shorter: [], headline: null };
	});
	for (let plan = planSchedule(lines, funnel); !plan.fits; plan = planSchedule(lines, funnel)) {
		const byLength = lines.slice(plan.from, plan.position).sort((a, b) => a.text.length - b.text.length);
		if (plan.problem === 'short') {
			byLength[0].text += ' Yes.';
		} else {
			byLength.at(-1).text = byLength.at(-1).text.replace(/,? \S+$/, '.');
		}
	}
	return lines;
}
