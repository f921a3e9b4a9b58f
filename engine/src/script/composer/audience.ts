import type { Buyer } from '../types';

/** Who the pictures should show. Each trait is set only when the creator names one side of it. */
export function audienceTraits(name: string, audience: string): Pick<Buyer, 'gender' | 'age'> {
	const text = `${name} ${audience}`;
	const isWoman = /\b(?:wom[ae]n|ladies|m[ou]ms?|mothers?|brides?|for her)(?:'?s)?\b/i.test(text);
	const isMan = /\b(?:men|guys|dads?|fathers?|for him)(?:'?s)?\b/i.test(text);
	const isYoung = /\b(?:students?|teens?|teenagers|gen z|young|college|1[89]|twenties|20s)\b/i.test(audience);
	const isOlder = /\b(?:seniors?|retire[de]e?s?|grand(?:parent|mother|father|ma|pa)s?|older|[5-8][05](?:s|\b))/i.test(
		audience,
	);
	return {
		gender: isWoman === isMan ? null : isWoman ? 'woman' : 'man',
		age: isYoung === isOlder ? null : isYoung ? 'young' : 'older',
	};
}
