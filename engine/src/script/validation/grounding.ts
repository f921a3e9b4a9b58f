import { fold } from '../compliance/fold';
import { DIGITS, MONEY, NUMBER, oneOf, phrase, TIME_UNIT } from '../compliance/patterns';
import { isTermGiven, numbersIn, termsOf } from '../compliance/terms';
import { factsOf, type Subject } from '../subject';
import { FACT_FRAMES, FIGURES_OF_SPEECH, MEASURE, PRODUCT_FACT } from './productFacts';

const NAMED_FACT = phrase(PRODUCT_FACT);
const FRAMES = FACT_FRAMES.map(phrase);
const FIGURATIVE = new Set(termsOf(FIGURES_OF_SPEECH));
const FREE_OF = phrase(
	String.raw`(?!(?:hands|stress|fuss|guilt|care|hassle|worry|phone|screen|drama|clutter|mess)-)([a-z]{3,20})-free|(?:no|zero) (?:added )?(sugar|calories|alcohol|chemicals|carbs)`,
);
const NEGATOR = /\b(?:no|not|non|zero|without|never|free (?:of|from))\b|n't\b/i;

const PRICE = phrase(MONEY);
const MEASUREMENT = phrase(`${NUMBER} (?:fl\\.? |fluid )?(${MEASURE}|${TIME_UNIT})`);
const PERFORMANCE = phrase(oneOf`
	(?:lasts?|lasting|burns?|charges?|(?:stays?|keeps? ~2) (?:cold|hot|warm|fresh|put)|dries|heats|boils|ships|arrives) (?:for |in |up to |over ){0,2}${NUMBER} ${TIME_UNIT}
	${NUMBER} ${TIME_UNIT} (?:of )?(?:battery|wear|hold|burn|hydration|play time|charge|protection|supply)
`);
/** Figures that belong to the viewer's day, or to the ad itself. */
const SCENE_FIGURE = phrase(
	String.raw`\d{1,2}(?::\d\d)? (?:[ap]\.?m|o'clock)|\d{1,2}:\d\d|(?<=(?:me|in|wait|for)\x20)[123]\d seconds`,
);
const FIGURE = new RegExp(DIGITS, 'g');
const SPAN_OF_TIME = phrase(TIME_UNIT);
const SAME_UNIT: Record<string, string> = {
	oz: 'ounce',
	g: 'gram',
	mg: 'milligram',
	kg: 'kilo',
	lb: 'pound',
	lbs: 'pound',
	ml: 'milliliter',
	millilitre: 'milliliter',
	litre: 'liter',
	hr: 'hour',
	hrs: 'hour',
	min: 'minute',
	mins: 'minute',
	'%': 'percent',
	'per cent': 'percent',
	kcal: 'calorie',
};

function unitOf(written = ''): string {
	return termsOf(SAME_UNIT[written] ?? written).join();
}

function plain(text: string): string {
	return fold(text).text.toLowerCase();
}

/** Whether the words at a match are denied: "no parabens", "not waterproof", "gluten-free". */
function isDenied(text: string, { index, 0: words }: RegExpExecArray): boolean {
	const before =
		text
			.slice(Math.max(0, index - 40), index)
			.split(/[.,;!?]/)
			.at(-1) ?? '';
	return NEGATOR.test(before.split(' ').slice(-3).join(' ')) || /^[ -]free\b/.test(text.slice(index + words.length));
}

/** Makes a test that lists the phrases of a text which state something that the input does not. */
export function groundingIn(subject: Subject): (text: string) => string[] {
	const facts = plain(factsOf(subject));
	const seen = plain([...subject.product.colorway, subject.product.packaging].join(' '));
	const stated = new Set(termsOf(facts));
	const statedOrSeen = new Set([...stated, ...termsOf(seen)]);
	const denials = facts.split(/[.;!?] /).filter(sentence => NEGATOR.test(sentence) || /\bfree\b|\b0\D/.test(sentence));
	const deniable = new Set(denials.flatMap(termsOf));
	const mentions = [...facts.matchAll(NAMED_FACT)];
	const affirmed = new Set(mentions.filter(match => !isDenied(facts, match)).flatMap(match => termsOf(match[0])));
	const onlyDenied = new Set(mentions.flatMap(match => termsOf(match[0])).filter(term => !affirmed.has(term)));
	const figures = new Set(numbersIn(facts));
	const prices = new Set((facts.match(PRICE) ?? []).flatMap(numbersIn));
	const measurements = [...facts.matchAll(MEASUREMENT)];
	const runTogether = facts.replace(/[^a-z]/g, '');

	const holds = (words: string, given: Set<string>) => termsOf(words).every(term => isTermGiven(term, given));
	const hasFigures = (words: string, given: Set<number>) => numbersIn(words).every(figure => given.has(figure));
	/** A figure that the input gives with a unit may not be moved to another. */
	const keepsItsUnit = ({ 0: words, 1: unit }: RegExpExecArray) => {
		const alike = measurements.filter(match => numbersIn(match[0]).join() === numbersIn(words).join());
		return alike.length === 0 || alike.some(match => unitOf(match[1]) === unitOf(unit));
	};
	const isNamedFactGiven = (text: string, match: RegExpExecArray) => {
		const isJoinedUp = match[0].length > 7 && runTogether.includes(match[0].replace(/[^a-z]/g, ''));
		if (isDenied(text, match)) {
			return holds(match[0], deniable);
		}
		const contradicts = termsOf(match[0]).some(term => onlyDenied.has(term));
		return (holds(match[0], statedOrSeen) || isJoinedUp) && !contradicts;
	};

	return original => {
		const text = plain(original).replace(SCENE_FIGURE, ' ');
		const failing = (pattern: RegExp, isGiven: (match: RegExpExecArray) => boolean) =>
			text.search(pattern) < 0 ? [] : [...text.matchAll(pattern)].flatMap(match => (isGiven(match) ? [] : [match[0]]));
		const phrases = [
			...failing(PRICE, ([words]) => hasFigures(words, prices)),
			...failing(PERFORMANCE, ([words]) => hasFigures(words, figures)),
			...failing(MEASUREMENT, match => {
				const isSpanOfLife = !/\d/.test(match[0]) && match[0].search(SPAN_OF_TIME) >= 0;
				return isSpanOfLife || (hasFigures(match[0], figures) && keepsItsUnit(match));
			}),
			...failing(FIGURE, ([words]) => hasFigures(words, figures)),
			...failing(NAMED_FACT, match => isNamedFactGiven(text, match)),
			...failing(FREE_OF, match => holds(match[1] ?? match[2] ?? '', deniable)),
			...FRAMES.flatMap(frame => failing(frame, ([, word = '']) => holds(word, stated) || holds(word, FIGURATIVE))),
		];
		return phrases.filter(words => !phrases.some(other => other !== words && other.includes(words)));
	};
}
