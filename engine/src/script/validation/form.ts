import { BEAT_NAMES, type Funnel } from '@adstudio/contract';
import { itemAt } from '../../lists';
import { MARKUP } from '../compliance/adCopy';
import { estimateSeconds, planSchedule } from '../planning';
import { RITUALS } from '../rituals';
import type { Draft, DraftLine } from '../types';
import { bareWords, countWords, wordingsOf } from '../words';
import type { Fault } from './fault';

export const SCRIPT_WORDS = { fewest: 75, most: 135 };
const WORDS_PER_SECOND = { slowest: 0.8, fastest: 5 };
const MAX_PUNCH_WORDS = 3;
const MAX_IDENTITY_CHARACTERS = 60;

function textProblems(text: string): string[] {
	if (bareWords(text).length === 0) {
		return ['A line has no words.'];
	}
	return [
		...(text.match(MARKUP) ? [`"${text}" holds markup or a placeholder. Use plain words.`] : []),
		...(/^ | $| {2}|[^\S ]|\p{Cc}/u.test(text) ? [`"${text}" has stray spaces or line breaks.`] : []),
	];
}

function lineProblems(line: DraftLine): string[] {
	const wordings = wordingsOf(line);
	const problems = wordings.flatMap(textProblems);
	wordings.forEach((text, position) => {
		const pace = countWords(text) / estimateSeconds(text);
		if (pace < WORDS_PER_SECOND.slowest || pace > WORDS_PER_SECOND.fastest) {
			problems.push(`"${text}" cannot be said at a natural pace.`);
		}
		if (position > 0 && estimateSeconds(text) >= estimateSeconds(line.text)) {
			problems.push(`"${text}" is no shorter than "${line.text}".`);
		}
	});
	if (line.headline) {
		const { lead, punch } = line.headline;
		const spaced = (text: string) => ` ${bareWords(text).join(' ')} `;
		problems.push(...textProblems(`${lead} ${punch}`.trim()));
		if (countWords(punch) > MAX_PUNCH_WORDS || !spaced(line.text).includes(spaced(punch))) {
			problems.push(`The headline "${punch}" must be one to three words of "${line.text}".`);
		}
	}
	return problems;
}

export function formFaults({ buyer, lines }: Draft): Fault[] {
	const problems = [...lines.flatMap(lineProblems), ...textProblems(buyer.identity)];
	if (buyer.identity.length > MAX_IDENTITY_CHARACTERS || !Object.hasOwn(RITUALS, buyer.ritual)) {
		problems.push('The buyer needs an identity of a few words, and a known ritual.');
	}
	const beats = lines.map(line => line.beat).filter((beat, position, all) => beat !== all[position - 1]);
	if (beats.join() !== BEAT_NAMES.join()) {
		problems.push('Each of the seven beats needs a line, in order.');
	}
	const spoken = lines.map(line => bareWords(line.text).join(' '));
	const repeat = lines.find((_, position) => spoken.indexOf(itemAt(spoken, position)) < position);
	if (repeat) {
		problems.push(`"${repeat.text}" is said twice. Make every line different.`);
	}
	return problems.map(message => ({ kind: 'form', message }));
}

export function timingFaults(lines: readonly DraftLine[], funnel: Funnel): Fault[] {
	const problems: string[] = [];
	// Speech may take any mix of the wordings, so the count must hold at both extremes.
	const total = (pick: (...counts: number[]) => number) =>
		lines.reduce((sum, line) => sum + pick(...wordingsOf(line).map(countWords)), 0);
	const count = total(Math.max) > SCRIPT_WORDS.most ? total(Math.max) : total(Math.min);
	if (count < SCRIPT_WORDS.fewest || count > SCRIPT_WORDS.most) {
		problems.push(`The script can run to ${count} words. It needs ${SCRIPT_WORDS.fewest} to ${SCRIPT_WORDS.most}.`);
	}
	const schedule = planSchedule(lines, funnel);
	if (!schedule.fits) {
		const run = lines.slice(schedule.from, schedule.position).map(line => line.text);
		const advice = schedule.problem === 'long' ? 'Use fewer words' : 'Use more words';
		problems.push(`"${run.join(' ')}" runs ${schedule.seconds.toFixed(1)} seconds ${schedule.problem}. ${advice}.`);
	}
	return problems.map(message => ({ kind: 'timing', message }));
}
