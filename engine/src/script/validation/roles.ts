import { beatRanges, type Funnel, type LineRole, MICRO_LOOP_SECONDS, TRIGGER_SECONDS } from '@adstudio/contract';
import { itemAt } from '../../lists';
import { oneOf, phrase } from '../compliance/patterns';
import type { DraftLine } from '../types';
import { bareWords, wordingsOf } from '../words';
import type { Fault } from './fault';

/** Words too common to tie one line to another. */
export const SMALL_WORDS = new Set(
	`a an the and or but so to of in on at for is are it it's its be do i we you my me as by if this that that's with your
	you're what when have from they them there here just about still then were will re s t`.split(/\s+/),
);

const HOLDS_BACK = oneOf`
	wait|but|stay|stick|hang on|hold on|keep watching|watch|listen|look|guess|here's|here comes|there's|secret|trick|catch|clue
	hint|half|part|more|next|first|step|starts?|later|soon|coming|seconds?|minute|moment|end|yet|until|before|why|what|how|which
	one (?:[a-z]+ )?(?:thing|habit|rule|move|change|detail|reason|question|condition|test|mistake|cheat)
	make (?:me|yourself) a deal|tell you|show you|answer|promised|remember|almost|nearly|now
`;
const ON_PLATFORM_ACTION = oneOf`
	tap the product tag|(?<=^|[.,!?]\x20|and\x20|then\x20|now\x20|so\x20|just\x20)(?:follow(?: (?:for|us|me|along|to)|<END>)|comment)
	save (?:this|it)(?: (?:one|video|post|for|now)|<END>)
`;
const TOWARD_TAG = phrase(oneOf`tag(?:s|ged)?|tap|below`);
const OPENS_A_LOOP = new RegExp(String.raw`\?|\.\.\.|…|${phrase(HOLDS_BACK).source}`, 'i');
const CALLS_TO_ACT = phrase(ON_PLATFORM_ACTION);
const PUTS_OFF = phrase(oneOf`keep watching|stay tuned|wait for it|i'll tell you|find out|part two|you'll see<END>`);

function says(pattern: RegExp): (text: string) => boolean {
	return text => text.replaceAll('’', "'").search(pattern) >= 0;
}

/** What the words of a line must do to earn its role. */
const ROLE_TESTS: Partial<Record<LineRole, { holds: (text: string) => boolean; duty: string }>> = {
	trigger: { holds: says(TOWARD_TAG), duty: 'point to the product tag' },
	openLoop: { holds: says(OPENS_A_LOOP), duty: 'ask a question that stays open' },
	microLoop: { holds: says(OPENS_A_LOOP), duty: 'ask or promise something' },
	payoff: { holds: text => !says(PUTS_OFF)(text), duty: 'answer the open question' },
};

/** The longer words of a line, and its pairs of words unless both are small. */
function keyPhrases(text: string): string[] {
	const words = bareWords(text);
	const pairs = words.slice(1).map((word, position) => [itemAt(words, position), word]);
	return [
		...words.filter(word => word.length > 3 && !SMALL_WORDS.has(word)),
		...pairs.filter(pair => pair.some(word => !SMALL_WORDS.has(word))).map(pair => pair.join(' ')),
	];
}

export function echoes(hook: string, close: string): boolean {
	const keys = keyPhrases(hook);
	return keyPhrases(close).some(key => keys.includes(key));
}

function placementProblems(lines: readonly DraftLine[], funnel: Funnel): string[] {
	const withRole = (role: LineRole) => lines.filter(line => line.roles.includes(role));
	const triggerBeats = beatRanges(funnel).flatMap(beat => (beat.hasClickTrigger ? [beat.name] : []));
	const calls = withRole('cta').filter(line => line.beat === 'Hard Identity CTA');
	const requirements: [boolean, string][] = [
		[itemAt(lines, 0).roles.includes('hook'), 'The first line must be the hook.'],
		[itemAt(lines, -1).roles.includes('loopBack'), 'The last line must be the loop-back.'],
		[withRole('openLoop').some(line => line.beat === 'Open-Loop'), 'The Open-Loop beat must raise a question.'],
		[withRole('payoff').length > 0, 'A line must answer the open question.'],
		[
			withRole('trigger')
				.map(line => line.beat)
				.join() === triggerBeats.join(),
			`There must be ${TRIGGER_SECONDS.length} triggers, one in each of ${triggerBeats.join(', ')}.`,
		],
		[
			withRole('microLoop').length === MICRO_LOOP_SECONDS.length,
			`There must be ${MICRO_LOOP_SECONDS.length} micro-loops.`,
		],
		[
			calls.some(line => wordingsOf(line).every(says(CALLS_TO_ACT))),
			'The call to action must say one of: tap the product tag, follow, save, comment.',
		],
	];
	return requirements.flatMap(([holds, message]) => (holds ? [] : [message]));
}

export function roleFaults(lines: readonly DraftLine[], funnel: Funnel): Fault[] {
	const problems = placementProblems(lines, funnel);
	for (const line of lines) {
		for (const { holds, duty } of line.roles.flatMap(role => ROLE_TESTS[role] ?? [])) {
			problems.push(...wordingsOf(line).flatMap(text => (holds(text) ? [] : [`"${text}" must ${duty}.`])));
		}
	}
	for (const hook of wordingsOf(itemAt(lines, 0))) {
		for (const close of wordingsOf(itemAt(lines, -1)).filter(text => !echoes(hook, text))) {
			problems.push(`The last line, "${close}", must repeat a key word of the hook, "${hook}".`);
		}
	}
	return problems.map(message => ({ kind: 'role', message }));
}
