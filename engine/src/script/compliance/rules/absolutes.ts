import { NUMBER, oneOf, PERCENT, phrases, TIME_UNIT, together } from '../patterns';
import type { Rule } from '../types';

const SUPERLATIVE = oneOf`
	best|(?:most|least) [a-z]{3,16}
	(?!(?:forest|harvest|interest|honest|modest|request|suggest|contest|invest|protest|nearest|pinterest|west|midwest|everest|chest|guest|quest|crest)\b)[a-z]{3,14}est
`;
const EVERYWHERE = oneOf`
	ever
	in (?:the (?:whole |entire )?(?:world|universe|country|business|game|industry)|history|america|existence|town|its class)
	on (?:earth|the (?:market|planet|internet)|tiktok)
	of all time|money can buy|out there|there is|available|anywhere|around<END>|bar none|period<END>|full stop|by far
	hands down|known to|sold today|in all of|since (?:the wheel|sliced bread)|you(?:'ll| will| can) (?:find|buy|get|own)
`;
const BODY_RESULT = oneOf`
	results?|younger|whiter|thicker|firmer|clearer|slimmer|(?:clear|flawless|perfect|glowing|smooth|new) skin
	transformation|fix|relief|lift|difference
`;

const COMPARATIVE = oneOf`
	better|more [a-z]{4,14}(?:ful|able|ible|ive|ous|ent|ant)|[a-z]{2,10}ier
	(?:soft|strong|cheap|fin|sharp|tough|quiet|light|warm|cool|fast|quick|smooth|bright|saf|low|clean|fresh|rich|thick|thinn|slimm|sleek|long|clos|crisp|pur|smart|sweet|nic|great)er
`;
/** What a product is promised never to do. */
const FAILS = oneOf`
	(?:fail|break|leak|fad|rust|crack|chip|jam|spill|tear|rip|snap|dull|tarnish|stain|clog|warp|shrink|smudg|slip|disappoint|burn|stick)(?:e?s|e)?
	(?:wears?|runs?|gives?|burns?) (?:out|down)|(?:go|goes) (?:flat|dull|bad|stale|blunt)
	(?:falls?|comes?) (?:apart|off|loose|undone)|needs? (?:a )?(?:repair|replacement)s?
`;
const WHOLLY = oneOf`completely|totally|absolutely|utterly|entirely`;
const RIVALS = oneOf`(?:every|any|all(?: the)?) other [a-z]{3,14}|(?:all )?the (?:competition|competitors)|(?:every|any|all) (?:rival|competitor|brand)s?`;

export const ABSOLUTES: Rule = {
	name: 'absolute',
	patterns: phrases`
		guarantee(?:s|d|ing)?|guaranty
		(?<!\d[.,])(?:1[01]0(?:\.0{1,2})?|[2-9]00|1,?000|(?:(?:one|a) )?(?:hundred(?: and ten)?|thousand|million)|one (?:oh|zero) (?:oh|zero)) ${PERCENT}[a-z]{0,20}
		% 100|99(?:\.9{1,3})? ${PERCENT} (?:effective|of (?:germs|bacteria))
		(?:#|no\.?|nr\.?|num\.?|number) (?:1|one(?<!no.one))(?![.,]\d)|#one|numero uno
		(?:ranked|rated|voted) (?:first|best|top|the best)|top ranked|second to none|best in class
		(?:market|industry|world|class) leading|the leading (?:brand|name|choice)
		${SUPERLATIVE} ~5 ${EVERYWHERE}
		(?:world|planet|earth|america|britain|nation|tiktok|internet|market|industry)'?s (?:very )?(?:${SUPERLATIVE}|favou?rite|leading|top|first|only)
		(?:is|are|it's|they're|simply|just|meet|get|quite) the (?:very |absolute |single )?(?:best|greatest|finest|ultimate)
		(?:<START>|(?:hands down|by far|easily|officially|literally|truly|simply|only|make|makes|have|try|buy),? )the (?:very |absolute )?(?:best|greatest)
		the ultimate|best of the best|the goat<END>
		cheapest|(?:lowest|best) prices?|unbeat(?:able|en)|unmatched|unrival+ed|unsurpassed|unparalleled|unequal+ed
		incomparable|peerless|matchless|undisputed
		(?:no|not (?:one|a single)) [a-z]{3,14} ~4 (?:is (?:better|[a-z]{3,10}er than)|(?:beats|tops|matches|rivals|outperforms|outlasts|compares to|comes close to) (?:it|this|ours|these)|(?:better|[a-z]{3,10}er) than (?:it|this|ours|these)|can (?:beat|match|compete))
		no ~2 (?:on earth|in the world|on the (?:market|planet))
		the (?:very |absolute )?(?:best|greatest|finest) (?!(?:is|was|for|in|of|you|and|when|to|with|at|it|they|kinds?|ones?|things?|spot|light|side|view)\b)[a-z]{3,14}
		${SUPERLATIVE} ~2 of your life|<START>best ~3 (?:purchase|buy|product)
		(?:nobody|no (?:one|brand|company)|nothing)(?: else)? (?:[a-z]{2,10}s|can|is) ~3 (?:better|like we do|like it<END>)
		(?:can't|cannot|won't) be (?:beat(?:en)?|matched|topped|outdone|bettered|equal+ed|rival+ed|broken|destroyed|scratched|cracked|dented|damaged|stained|torn|picked)
		(?:superior to|ahead of) (?:any|every|all)
		no other ~2 (?:does|can|has|works|gives|lasts|is|will)|like no other
		(?:never|won't|can't|will not) (?:ever )?(?:find|get|buy|see) (?:a |an |anything |one )?(?:better|softer|stronger|cheaper|finer)
		nothing (?:is )?better(?! left)
		the only (?!(?:thing|one|question|rule|part|way|person|time|sound|plan|step|catch|decision|choice|hard|problem|light)\b)[a-z]{3,14} ~1 (?:that|to|with|on|you need)
		first and only
		${together(`(?:no|not a|nothing) ${COMPARATIVE}|nobody|no one else`, 'on (?:earth|the (?:market|planet))|in the world|exists|money can buy')}
		(?:nobody|no one|nothing|no (?:store|shop|brand|seller)) (?:else )?(?:can )?(?:beats?|undercuts?|tops?|match(?:es)?) (?:our|these prices)
		(?:perfect|flawless|works?|effective|right) ~2 (?:for|on) (?:every single|literally (?:every|any)|absolutely (?:every|any))[a-z]{0,5}
		(?:removes?|eliminates?|kills?|erases?|gets?|lifts?) every (?:last|single) [a-z]{3,12}
		(?:success|results?|satisfaction) (?:is |are )?(?:certain|assured|promised|inevitable|a (?:sure thing|certainty|given))
		we promise|(?:sure|certain|bound|promised) to (?:keep you|last|work|transform|fix|succeed|(?:get|see) ~1 results)
		(?:will|it'll) (?:definitely|always|certainly) (?:work|fix|stay|look|keep)
		(?:never|won't) ~3 (?:leak|break|fade|rust|crack|fail)s? ~1 (?:again|ever|no matter)
		(?:zero|no) chance (?:of|it|that)|(?:total|complete|absolute) (?:protection|effectiveness|perfection)
		(?:perfect|flawless) results|(?:work(?:s|ed)?|effective) (?:each and )?every time|(?:works?|effective) ~3 always<END>
		top (?:brand|choice|pick) (?:in|on|for)|(?:world|planet)'?s [a-z]{3,12}est
		(?:nothing|none|no (?:other ~2|one else|brand|rival|competitor)) (?:else )?(?:even )?(?:comes close|compares|beats (?:it|this|ours)|can (?:beat|match|compete|compare|touch)|works (?:better|like|as)|is better|does it better)
		(?:better|faster|stronger|softer|longer|cheaper) than (?:any|every|all|anything)(?: other| else)?
		(?:beats|outperforms?|outlasts?) (?:any|every|all|them all|everything)
		the only ~3 (?:you(?:'ll| will)? ever need|that (?:actually |really |truly )?works|in the world)
		the last ~3 you(?:'ll| will) ever
		miracles?|miraculous(?:ly)?|works? (?:like )?(?:magic|wonders|a charm)|magically|life changing
		(?:will|it'll|to) change your (?:whole )?life|changes your life
		(?:never|won't ever|will not ever|cannot|can't|can never) (?:,? ever,? )?(?:once )?(?:fail(?:s|ed)?|breaks?|leaks?|fades?|rusts?|wears? (?:out|off)|tarnish(?:es)?|smudges?|chips?|cracks?|stains?|dulls?|tears?|rips?|slips?|spills?|shrinks?|clogs?|scratch(?:es)?|budges?|dies|disappoints?|miss(?:es) (?:a|the|one)|misses|jams?|wrinkles?|pills?|sheds?|snags?|sticks?|runs? out|goes out of|gives? out|quits?|creases?|flakes?|peels?|smears?|tangles?|warps?|sags?|lets? you down|stops? working|goes (?:dull|flat|bad)|loses? (?:its|their)|needs? (?:replacing|sharpening|charging))
		(?:won't|will not) ~2 ever|you(?:'ll| will) never ~5 again|never (?:need|buy|want) (?:another|a new)
		never (?:have|need|worry|buy|lose|deal|suffer|struggle) ~5 again
		impossible (?:for ~4 )?to (?:fail|leak|break|spill|scratch|tear|damage|destroy|pick|cut|crack|lose|beat|stain|burn|rip|ruin|mess up|get wrong)
		fool proof|fail proof|sure fire|indestructible|un(?:break|pick|scratch|spill|kill|tear|sink|stain)able|infallible
		without fail|(?:no|without|zero) exceptions?|everlasting (?:results?|shine|colou?r|freshness|protection|battery|youth)
		always (?:works|delivers|wins)
		(?:works?|effective|results?|delivers?|perfect(?:ly)?|flawless) ~3 (?:every (?:single )?time|all the time|no matter what)
		(?:works?|effective|safe|results?|perfect) (?:for|on) (?:absolutely |literally )?(?:(?:every|any) (?:one|body)(?! (?:who|with|on your))|all<END>|(?:every|all|any) (?:single )?(?:skin|hair|body|age|stain|person)s?)
		(?:fits|suits|flatters) (?:absolutely |literally )?every (?:one|body)<END>
		every (?:one|body) (?:will )?(?:sees?|gets?) results
		(?:lasts?|lasting|stays?|holds?|sticks?|protects?|seals?|kills?|destroys?|gone|rid of|keeps?|works?|removes?|ends?|stops?|eliminates?|banish(?:es)?|erases?|goodbye|sharp|fresh|shiny|[a-z]{3,10}-(?:free|proof)) ~3 (?:for ever|for good(?:<END>| with| in| after)|for life<END>|once and for all|for eternity|eternally|indefinitely|for the rest of your life|(?:till|until) the end of time)
		lasts? (?:you )?a life time
		permanently|permanent (?:${BODY_RESULT}|solution|hair removal|change|effects?|end)
		(?:results?|effects?) (?:are|is) (?:permanent|instant|immediate|certain|assured)
		(?:instant|immediate|overnight|assured|promised|certain) ${BODY_RESULT}
		(?:works?|results?) (?:instantly|immediately|overnight|on contact)
		instantly (?:erases?|removes?|eliminates?|transforms?|whitens?|lifts?|fix(?:es)?|clears?|tightens?|firms?|repairs?|stops?|look|younger)
		(?:erases?|removes?|eliminates?|transforms?|whitens?|vanish(?:es)?|disappears?|gone|younger) ~3 (?:instantly|immediately|overnight)
		${BODY_RESULT} (?:in|within|after) (?:just |only |as little as |under )?(?:${NUMBER} |a )?(?:${TIME_UNIT}|uses?|wash)
		(?:will|you'll) (?:definitely |certainly )?(?:see|get) ~1 results
		(?:no|zero|without(?: any)?|free (?:of|from)) (?:known |nasty |harmful )?(?:side effects?|risks?)
		(?:risk|side effect) free|(?:completely|totally|absolutely|perfectly|entirely|fully) (?:safe|harmless|effective)
		(?:completely|totally|absolutely) (?:(?:leak|water|spill|scratch|stain) proof|eliminates?|removes?|erases?)
		(?:removes?|eliminates?|kills?|erases?|blocks?|destroys?) (?:absolutely )?(?:all|every|any)(?: single)? (?:stain|odou?r|germ|wrinkle|trace|bacteria|noise|light|frizz|smell)s?
		(?:we|i) promise (?:you(?:'ll| will)|results|it)|or your money back
		${NUMBER} (?:x|times) (?:better|stronger|faster|longer|more (?:effective|powerful))
		(?:(?:can't|cannot|won't|will not|never|couldn't) (?:ever )?(?:find|get|buy|own|meet|make)|there (?:isn't|is not|has never been|will never be)) an? ${COMPARATIVE}
		there(?:'s| is) (?:simply |just )?(?:no|nothing) ${COMPARATIVE}(?! (?:time|way|day|feeling|place|moment))
		(?:nobody|no (?:one|brand|company))(?: else)? (?:makes|builds|sells|offers|has) ~2 (?:${COMPARATIVE}|for less|for the price)
		(?:no (?!(?:rush|hurry|wonder|fuss|more|matter|need|plans?|doubt)\b)[a-z]{3,14}|nothing) ~5 (?:(?:is|are|feels|gets|runs) ${COMPARATIVE}<END>|comes? (?:even |anywhere )?(?:close|near))
		nothing (?:else )?(?!(?:feels|sounds|smells|tastes|looks)\b)[a-z]{3,12}s ~1 like (?:it|this|ours)
		(?:puts?|leaves?|blows?) ${RIVALS} (?:to shame|in the dust|away|behind|out of the water)
		(?:beats?|outshines?|outclass(?:es)?|crush(?:es)?|tops|outsells) ${RIVALS}
		(?:has|have|knows|without) (?:no )?(?:equal|rival)s?<END>|as good as ~1 gets|(?:doesn't|does not) get (?:any )?better
		in a (?:class|league) of its own
		the top [a-z]{3,14} (?=in |on |of )${EVERYWHERE}|${SUPERLATIVE}\. (?:[a-z]{2,14}\. ){1,2}ever
		(?:no|zero|without) (?:flaws|defects|failures|downsides)
		(?:never|not ever|cannot) (?:going to |gonna |will |once |ever )?${FAILS}
		(?:not (?:one|a single)|no|nothing) ~2 (?:will|can) ever
		nothing (?:gets|can get|slips) (?:past|through|by) (?:it|this|these|our)
		will never ~5 again|never (?:scrub|iron|shave|sharpen|replace|clean|wash|charge|wax|pay) ~4 again
		failure is (?:impossible|not)|or it's free
		(?:works?|delivers?|does the job|flawless(?:ly)?|spotless) ~5 (?:every (?:single )?time|(?:10|ten) times out of)
		no matter how (?:old|tough|stubborn|deep|bad|dirty)
		every (?:single )?(?:customer|user|buyer|person) ~1 (?:sees?|gets?|notices?|loves?)
		(?:every|any) [a-z]{3,12} (?:ever (?:made|built)|on (?:earth|the planet)|in existence|known to)
		(?:keeps? out|gets? out|blocks?|stops?|catches|traps?|kills?|removes?) (?:every (?:last|single)|any (?:stain|odou?r))
		${WHOLLY} (?:[a-z]{3,10} proof|silent|pain less|eliminated|erased)
		(?:eliminat|eras|remov|kill|destroy|block)(?:e?s|ed) ~3 ${WHOLLY}|(?:is|are) ${WHOLLY} effective
		${BODY_RESULT} ~2 (?:in an instant|in a flash|instantly|overnight)|(?<=,\x20)(?:assured<END>|no ifs)
		(?:certain|sure) results
		<START>no [a-z]{3,14} (?:keeps|holds|lasts|cuts|cleans|works|charges|dries|heats|fits|performs) ~2 ${COMPARATIVE}<END>
		every (?:stain|spot|mark|odou?r|mess) ~3 every (?:single )?time<END>
		(?:perfect|right|ideal) [a-z]{3,14} for every (?:sleeper|body|skin|person|face|single [a-z]{3,12})
		you(?:'ll| will) always (?:wake|sleep|look|feel|get)
		(?:works?|results?) for every (?:one|body) who (?:tries|uses|buys)|nothing (?:else )?(?:quite )?like (?:it|this|ours) ${EVERYWHERE}
		(?:zero|0) (?:${PERCENT} )?(?:germs|bacteria|failure)|never lets? (?:a|one|any) (?:single )?[a-z]{3,10} (?:through|in|out|escape)
	`,
	innocent: phrases`
		(?:(?:is|are|it's|they're|just|meet|get) )?(?:the )?best (?:friends?|mates?|man|buds?|parts?|bits?|seat|of (?:both|you|friends)|days?|nights?|mornings?|moments?|time|ideas?|plans?|things? about|kind of|version|self|life|way to (?:start|end|spend)|stories|conversations?|walks?|trips?|weekends?|evenings?|views?|hours?|sips?|bites?|news|excuses?|reasons?|company|feeling|surprises?|habits?|routines?|memories|seats|place|way|gifts? are|sundays?|kept)(?: ~5 ${EVERYWHERE})?
		(?:your|my|their|her|his|sunday|at its) (?:very |personal )?best ~5 ${EVERYWHERE}
		most (?:of|people|days|mornings|nights|evenings) ~5 ${EVERYWHERE}
		(?:latest|newest|earliest|oldest|closest) ~5 ${EVERYWHERE}
		(?:step|shade|tip|rule|day|reason|setting|size|level|speed|lesson|chapter|page|track|look|style|scent|blend|mistake|alarm|item|pocket|coffee|cup|mug|outfit|room|button|habit|question|goal|priority) (?:#|no\.?|number) (?:1|one)
		(?:#|no\.?|number) (?:1|one) (?:fan|dad|mom|mum|pencil|priority|rule|on (?:your|the) ~1 (?:list|dial|to do))
		(?:(?:is|it's|get|meet) )?the ultimate frisbee|miracle (?:whip|gro)|no risk of (?:rain|showers)
		(?:your|my|their|her|his) ${SUPERLATIVE} (?:trip|winter|summer|spring|autumn|fall|year|day|night|party|weekend|season|holiday|adventure|idea) ever
		the (?:finest|best) (?:setting|grind|mesh|tip|nib|china|is yet to come)|may the best [a-z]{3,12}
		(?:the )?best (?:by|before|if used)|(?:#|no\.?|number) (?:1|one) (?:candle|balloon|topper|jersey|shirt|sticker|iron|wood|phillips)
		${SUPERLATIVE} ~2 (?:fits|goes|tucks|sits|hangs) anywhere
		(?:world'?s best|#1|no\.? 1) (?:dad|mom|mum|grandma|grandpa|teacher|boss|aunt|uncle)
		never (?:burns?|sticks?|breaks?|slips?) (?:the|a|your|to the) (?:plan|streak|promise|routine|rules?)
		(?:sip|bite|view|picnic|meal|lunch|breakfast) ~4 beats any
		never runs? out of (?:ideas|energy|stories|things|excuses|questions)
		(?:you(?:'ll| will)|will) never (?:guess|know|believe) ~5 again
	`,
};
