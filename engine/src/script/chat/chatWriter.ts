import { seededRandom } from '../../random';
import { isSayable, titleHead } from '../composer/naming';
import type { Subject } from '../subject';
import type { Buyer } from '../types';
import { complianceFaults } from '../validation/claims';
import type { Fault } from '../validation/fault';
import { countWords } from '../words';
import type { Writer } from '../writer';
import { arrange } from './arrange';
import { type ChatServer, complete } from './client';
import { EXAMPLE_SLOTS, openingMessages, rejectionMessages } from './prompt';
import { readReply } from './reply';
import { SLOT_NAMES, SLOTS, type Slots } from './slots';

/** A malformed reply goes back cut to this length, so that it cannot overflow a small model's context. */
const MAX_ECHO_CHARACTERS = 1500;
const MAX_NAME_WORDS = 4;

/** Names the fields that are off their budget, which a model can act on better than on seconds. */
function lengthAdvice(slots: Slots): Fault[] {
	return SLOT_NAMES.flatMap(name => {
		const count = countWords(slots[name]);
		const [fewest, most] = SLOTS[name].words;
		const message = `${name} has ${count} words. It needs ${fewest} to ${most}.`;
		return count < fewest || count > most ? [{ kind: 'timing', message }] : [];
	});
}

/** The example is about an umbrella, so its lines are wrong for any other product. */
function copiedLines(slots: Slots): Fault[] {
	return SLOT_NAMES.filter(name => slots[name].toLowerCase() === EXAMPLE_SLOTS[name].toLowerCase()).map(name => ({
		kind: 'form',
		message: `${name} copies the example. Write it for this product.`,
	}));
}

/** A writer that asks the operator's model. `buyer` is the life that the scenes will stage, for the words to match. */
export function chatWriter(subject: Subject, buyer: Buyer, server: ChatServer): Writer {
	const { funnel, seed } = subject.brief;
	const title = titleHead(subject.displayName);
	const name = isSayable(title) && countWords(title) <= MAX_NAME_WORDS ? title : '';
	let previous: { reply: string; advice: Fault[] } | undefined;
	return async rejections => {
		const faults = rejections.at(-1) ?? [];
		const advice = faults.some(fault => fault.kind === 'timing') ? (previous?.advice ?? []) : [];
		const feedback = previous ? rejectionMessages(previous.reply, [...faults, ...advice]) : [];
		const random = seededRandom('chat', seed, rejections.length);
		const messages = [...openingMessages(subject, buyer), ...feedback];
		const { slots, copy, problem } = readReply(
			await complete(messages, Math.floor(random.between(0, 2 ** 30)), server),
		);
		// A banned phrase counts even in a reply that cannot be used, or in a line that the layout leaves out.
		const breaches = complianceFaults(copy, subject);
		if (!slots) {
			previous = { reply: (copy.at(-1) ?? '').slice(0, MAX_ECHO_CHARACTERS), advice: [] };
			return { draft: null, faults: [...breaches, { kind: 'form', message: problem }] };
		}
		previous = { reply: JSON.stringify(slots), advice: lengthAdvice(slots) };
		const identity = slots.identity.replace(/[.!]$/, '').replace(/^The /, 'the ');
		return {
			draft: { buyer: { ...buyer, identity }, lines: arrange(slots, funnel, random, name) },
			faults: [...breaches, ...copiedLines(slots)],
		};
	};
}
