import { locateInAdCopy } from '../compliance/adCopy';
import { RULE_REASONS } from '../compliance/types';
import { factsOf, type Subject } from '../subject';
import type { Draft } from '../types';
import { wordingsOf } from '../words';
import type { Fault } from './fault';
import { groundingIn } from './grounding';

export function complianceFaults(texts: readonly string[], subject: Subject): Fault[] {
	const facts = factsOf(subject);
	return texts
		.flatMap(text => locateInAdCopy(text, facts))
		.map(({ rule, phrase }) => ({ kind: 'compliance', message: `"${phrase}" is ${RULE_REASONS[rule]}.` }));
}

export function groundingFaults(texts: readonly string[], subject: Subject): Fault[] {
	return texts.flatMap(groundingIn(subject)).map(phrase => ({
		kind: 'grounding',
		message: `"${phrase}" is not in the product's name, reference or label.`,
	}));
}

/** Judges every word that is spoken or drawn, alone and as it runs on from its neighbour. */
export function claimFaults({ buyer, lines }: Draft, subject: Subject): Fault[] {
	const headlines = lines.flatMap(({ headline }) => (headline ? [`${headline.lead} ${headline.punch}`.trim()] : []));
	const pieces = [buyer.identity, subject.displayName, ...headlines, ...lines.flatMap(wordingsOf)];
	const runsOn = lines.flatMap((line, position) => {
		const following = lines.slice(position + 1, position + 2).flatMap(wordingsOf);
		return wordingsOf(line).flatMap(text => following.map(next => `${text} ${next}`));
	});
	const whole = lines.map(line => line.text).join(' ');
	// The name is the creator's own word, and so needs no grounding.
	const claims = pieces.filter(piece => piece !== subject.displayName);
	return [...complianceFaults([...pieces, ...runsOn, whole], subject), ...groundingFaults(claims, subject)];
}
