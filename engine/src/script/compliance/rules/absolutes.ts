import { NUMBER, oneOf, PERCENT, phrases, TIME_UNIT } from '../patterns';
import type { Rule } from '../types';

const SUPERLATIVE = oneOf`
	best|(?:most|least) [a-z]{3,16}|(?!(?:forest|harvest|interest|honest|modest|request|suggest|contest|invest|protest|nearest|pinterest|west|midwest|everest|chest|guest|quest|crest)\b)[a-z]{3,14}est
`;
const EVERYWHERE = oneOf`
	ever|in (?:the (?:whole |entire )?(?:world|universe|country|business|game|industry)|history|america|existence|town|its class)|on (?:earth|the (?:market|planet|internet)|tiktok)
	of all time|money can buy|out there|there is|available|anywhere|around<END>|bar none|period<END>|full stop|by far|hands down|known to|you(?:'ll| will| can) (?:find|buy|get|own)
`;
const BODY_RESULT = oneOf`
	results?|younger|whiter|thicker|firmer|clearer|slimmer|(?:clear|flawless|perfect|glowing|smooth|new) skin|transformation|fix|relief|lift|difference
`;

export const ABSOLUTES: Rule = {
	name: 'absolute',
	patterns: phrases`
		guarantee(?:s|d|ing)?|guaranty|(?<!\d[.,])(?:1[01]0(?:\.0{1,2})?|[2-9]00|1,?000|(?:(?:one|a) )?(?:hundred(?: and ten)?|thousand|million)|one (?:oh|zero) (?:oh|zero)) ${PERCENT}[a-z]{0,20}|% 100|99(?:\.9{1,3})? ${PERCENT} (?:effective|of (?:germs|bacteria))
		(?:#|no\.?|nr\.?|num\.?|number) (?:1|one(?<!no.one))(?![.,]\d)|#one|numero uno|(?:ranked|rated|voted) (?:first|best|top|the best)|top ranked|second to none|best in class|(?:market|industry|world|class) leading|the leading (?:brand|name|choice)
		${SUPERLATIVE} ~5 ${EVERYWHERE}|(?:world|planet|earth|america|britain|nation|tiktok|internet|market|industry)'?s (?:very )?(?:${SUPERLATIVE}|favou?rite|leading|top|first|only)
		(?:is|are|it's|they're|simply|just|meet|get|quite) the (?:very |absolute |single )?(?:best|greatest|finest|ultimate)|(?:<START>|(?:hands down|by far|easily|officially|literally|truly|simply|only|make|makes|have|try|buy),? )the (?:very |absolute )?(?:best|greatest)|the ultimate|best of the best|the goat<END>
		cheapest|(?:lowest|best) prices?|unbeat(?:able|en)|unmatched|unrival+ed|unsurpassed|unparalleled|unequal+ed|incomparable
		(?:no|not (?:one|a single)) [a-z]{3,14} ~4 (?:is (?:better|[a-z]{3,10}er than)|(?:beats|tops|matches|rivals|outperforms|outlasts|compares to|comes close to) (?:it|this|ours|these)|(?:better|[a-z]{3,10}er) than (?:it|this|ours|these)|can (?:beat|match|compete))|no ~2 (?:on earth|in the world|on the (?:market|planet))
		the (?:very |absolute )?(?:best|greatest|finest) (?!(?:is|was|for|in|of|you|and|when|to|with|at|it|they|kinds?|ones?|things?|spot|light|side|view)\b)[a-z]{3,14}|${SUPERLATIVE} ~2 of your life|<START>best ~3 (?:purchase|buy|product)|(?:nobody|no (?:one|brand|company)|nothing)(?: else)? (?:[a-z]{2,10}s|can|is) ~3 (?:better|like we do|like it<END>)|(?:can't|cannot|won't) be (?:beat(?:en)?|matched|topped)|(?:superior to|ahead of) (?:any|every|all)
		no other ~2 (?:does|can|has|works|gives|lasts|is|will)|like no other|(?:never|won't|can't|will not) (?:ever )?(?:find|get|buy|see) (?:a |an |anything |one )?(?:better|softer|stronger|cheaper|finer)|(?:there's|there is) (?:no|nothing) better|nothing (?:is )?better|the only (?!(?:thing|one|question|rule|part|way|person|time|sound|plan|step|catch|decision|choice|hard|problem|light)\b)[a-z]{3,14} ~1 (?:that|to|with|on|you need)|first and only
		(?:perfect|flawless|works?|effective|right) ~2 (?:for|on) (?:every single|literally (?:every|any)|absolutely (?:every|any))[a-z]{0,5}|(?:removes?|eliminates?|kills?|erases?|gets?|lifts?) every (?:last|single) [a-z]{3,12}|(?:success|results?|satisfaction) (?:is |are )?(?:certain|assured|promised|inevitable)|we promise|(?:sure|certain|bound|promised) to (?:work|transform|fix)|(?:will|it'll) (?:definitely|always|certainly) (?:work|fix|stay|look|keep)
		(?:never|won't) ~3 (?:leak|break|fade|rust|crack|fail)s? ~1 (?:again|ever|no matter)|(?:zero|no) chance of|(?:total|complete|absolute) (?:protection|effectiveness|perfection)|(?:perfect|flawless) results|(?:work(?:s|ed)?|effective) (?:each and )?every time|(?:works?|effective) ~3 always<END>|top (?:brand|choice|pick) (?:in|on|for)|(?:world|planet)'?s [a-z]{3,12}est
		(?:nothing|none|no (?:other ~2|one else|brand|rival|competitor)) (?:else )?(?:even )?(?:comes close|compares|beats (?:it|this|ours)|can (?:beat|match|compete|compare|touch)|works (?:better|like|as)|is better|does it better)
		(?:better|faster|stronger|softer|longer|cheaper) than (?:any|every|all|anything)(?: other| else)?|(?:beats|outperforms|outlasts) (?:any|every|all|them all|everything)|the only ~3 (?:you(?:'ll| will)? ever need|that (?:actually |really |truly )?works|in the world)|the last ~3 you(?:'ll| will) ever
		miracles?|miraculous(?:ly)?|works? (?:like )?(?:magic|wonders|a charm)|magically|life changing|(?:will|it'll|to) change your (?:whole )?life|changes your life
		(?:never|won't ever|will not ever|cannot|can't|can never) (?:,? ever,? )?(?:once )?(?:fail(?:s|ed)?|breaks?|leaks?|fades?|rusts?|wears? (?:out|off)|tarnish(?:es)?|smudges?|chips?|cracks?|stains?|dulls?|tears?|rips?|slips?|spills?|shrinks?|clogs?|scratch(?:es)?|budges?|dies|disappoints?|miss(?:es) (?:a|the|one)|misses|jams?|wrinkles?|pills?|sheds?|snags?|sticks?|runs? out|goes out of|gives? out|quits?|creases?|flakes?|peels?|smears?|tangles?|warps?|sags?|lets? you down|stops? working|goes (?:dull|flat|bad)|loses? (?:its|their)|needs? (?:replacing|sharpening|charging))
		(?:won't|will not) ~2 ever|you(?:'ll| will) never ~5 again|never (?:need|buy|want) (?:another|a new)|never (?:have|need|worry|buy|lose|deal|suffer|struggle) ~5 again|impossible to (?:break|spill|scratch|tear|damage|destroy)
		fool proof|fail proof|sure fire|indestructible|unbreakable|infallible|without fail|no exceptions|everlasting
		always (?:works|delivers|wins)|(?:works?|effective|results?|delivers?|perfect(?:ly)?|flawless) ~3 (?:every (?:single )?time|all the time|no matter what)
		(?:works?|effective|safe|results?|perfect) (?:for|on) (?:absolutely |literally )?(?:(?:every|any) (?:one|body)(?! (?:who|with|on your))|all<END>|(?:every|all|any) (?:single )?(?:skin|hair|body|age|stain|person)s?)|(?:fits|suits|flatters) (?:absolutely |literally )?every (?:one|body)<END>|every (?:one|body) (?:will )?(?:sees?|gets?) results
		(?:lasts?|lasting|stays?|gone|keeps?|works?|removes?|ends?|stops?|eliminates?|banish(?:es)?|erases?|goodbye|sharp|fresh|shiny) ~3 (?:for ever|for good<END>|for life<END>|once and for all|for eternity)|lasts? (?:you )?a life time
		permanently|permanent (?:${BODY_RESULT}|solution|hair removal|change|effects?|end)|(?:results?|effects?) (?:are|is) (?:permanent|instant|immediate|certain|assured)
		(?:instant|immediate|overnight|assured|promised|certain) ${BODY_RESULT}|(?:works?|results?) (?:instantly|immediately|overnight|on contact)|instantly (?:erases?|removes?|eliminates?|transforms?|whitens?|lifts?|fix(?:es)?|clears?|tightens?|firms?|repairs?|stops?|look|younger)
		(?:erases?|removes?|eliminates?|transforms?|whitens?|vanish(?:es)?|disappears?|gone|younger) ~3 (?:instantly|immediately|overnight)|${BODY_RESULT} (?:in|within|after) (?:just |only |as little as |under )?(?:${NUMBER} |a )?(?:${TIME_UNIT}|uses?|wash)|(?:will|you'll) (?:definitely |certainly )?(?:see|get) ~1 results
		(?:no|zero|without(?: any)?|free (?:of|from)) (?:known |nasty |harmful )?(?:side effects?|risks?)|(?:risk|side effect) free|(?:completely|totally|absolutely|perfectly|entirely|fully) (?:safe|harmless|effective)|(?:completely|totally|absolutely) (?:(?:leak|water|spill|scratch|stain) proof|eliminates?|removes?|erases?)
		(?:removes?|eliminates?|kills?|erases?|blocks?|destroys?) (?:absolutely )?(?:all|every|any)(?: single)? (?:stain|odou?r|germ|wrinkle|trace|bacteria|noise|light|frizz|smell)s?
		(?:we|i) promise (?:you(?:'ll| will)|results|it)|or your money back|${NUMBER} (?:x|times) (?:better|stronger|faster|longer|more (?:effective|powerful))
	`,
	innocent: phrases`
		(?:(?:is|are|it's|they're|just|meet|get) )?(?:the )?best (?:friends?|mates?|man|buds?|parts?|bits?|seat|of (?:both|you|friends)|days?|nights?|mornings?|moments?|time|ideas?|plans?|things? about|kind of|version|self|life|way to (?:start|end|spend)|stories|conversations?|walks?|trips?|weekends?|evenings?|views?|hours?|sips?|bites?|news|excuses?|reasons?|company|feeling|surprises?|habits?|routines?|memories|seats|place|way|gifts? are|sundays?|kept)(?: ~5 ${EVERYWHERE})?
		(?:your|my|their|her|his|sunday|at its) (?:very |personal )?best ~5 ${EVERYWHERE}|most (?:of|people|days|mornings|nights|evenings) ~5 ${EVERYWHERE}|(?:latest|newest|earliest|oldest|closest) ~5 ${EVERYWHERE}
		(?:step|shade|tip|rule|day|reason|setting|size|level|speed|lesson|chapter|page|track|look|style|scent|blend|mistake|alarm|item|pocket|coffee|cup|mug|outfit|room|button|habit|question|goal|priority) (?:#|no\.?|number) (?:1|one)|(?:#|no\.?|number) (?:1|one) (?:fan|dad|mom|mum|pencil|priority|rule|on (?:your|the) (?:list|dial|to do))
		(?:(?:is|it's|get|meet) )?the ultimate frisbee|miracle (?:whip|gro)|no risk of (?:rain|showers)
	`,
};
