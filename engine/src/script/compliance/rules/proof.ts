import { NUMBER, oneOf, PERCENT, phrases } from '../patterns';
import type { Rule } from '../types';

const EXPERT = oneOf`
	doctor|physician|derm|[a-z]{3,14}ologist|dentist|pa?ediatrician|vet|veterinarian|nurse|surgeon|pharmacist|nutritionist
	dieti[ct]ian|chiropractor|physio(?:therapist)?|therapist|podiatrist|scientist|researcher|expert|specialist|professional|pro
	(?:hair )?stylist|hairdresser|chef|barista|trainer|coach|athlete|olympian|make up artist|a?esthetician|celebrit(?:y|ie)|celeb
	influencer|editor|mechanic|midwi(?:fe|ve)|a lister|critic|astronaut|supermodel|barber|groomer
`;
const BUYERS = oneOf`
	customers?|users?|buyers?|shoppers?|reviewers?|testers?|clients?|people|women|men|moms|mums|parents|fans|families|owners
	households|homes|participants|subscribers|members|runners|sleepers|cooks|americans|others|girls|guys|folks|tiktokers|${EXPERT}s
`;
const ENDORSE = oneOf`
	recommend(?:s|ed)?|approv(?:e|es|ed)|endors(?:e|es|ed)|swears? by|trust(?:s|ed)?|agrees?|prefer(?:s|red)?|backed|tested
	developed|formulated|prescribed?|loved?|raves?|raving|favou?rite|choice|picks?|confirm(?:s|ed)?|verified|obsessed|can't (?:stop|get enough|live without)|adore|rely on|stand by|vouch|insist|praised?|rate|choose
`;
const CROWD = oneOf`
	(?:(?:tens|hundreds) of )?(?:hundreds|thousands|millions)|countless|(?:half )?a million|(?:\d{1,3}(?:,\d{3}){1,3}|\d{3,9}|[\d.]{1,5} [km])\+?
	(?:${NUMBER} |a )(?:hundred|thousand|million)
`;
const PRESS = oneOf`
	vogue|elle|allure|forbes|cosmo(?:politan)?|gq|glamour|oprah|buzzfeed|wirecutter|cnn|bbc|nbc|shark tank|dragons'? den
	good morning america|the today show|(?:the )?new york times|good housekeeping|harper's bazaar|(?:national )?tv|television|the news|magazines?|the press
`;
const AUTHORITY = oneOf`fda|usda|ada|nhs|nasa|epa|nsf|ce|ul|government|harvard|stanford|mayo clinic`;

function proof(patterns: RegExp[], innocent: RegExp[] = []): Rule {
	return { name: 'invented_proof', patterns, innocent, canBeSupplied: true };
}

const RATINGS = proof(
	phrases`
		(?:rated|rating of|rating is|averag(?:e|es|ing)|scor(?:e|es|ed)|(?:gave|give|gives) it|earned) (?:it )?(?:a |an |at )?(?:solid |perfect |full )?${NUMBER}(?: stars?| out of ${NUMBER}|/\d{1,2}|(?<=\.\d)|<END>)
		\d\.\d{1,2} (?:stars?|rating|average|out of (?:5|five))|(?:four|three) point [a-z]{3,5} stars?|(?:\d\.\d|[45])\x20?/\x20?5|(?:9|10|11)\x20?/\x20?10|(?:ten|10) out of (?:ten|10)<END>
		${NUMBER} stars? (?:reviews?|ratings?|rated|average|feedback|from|by|across the board|on tiktok)|(?:five|5) stars?(?:<END>| (?:product|favou?rite|quality))
		(?:top|highest|highly|best|most) (?:rated|reviewed)|(?:rave|glowing|positive|great|verified|customer|real|happy) (?:reviews?|ratings?|testimonials?)|verified (?:buyers?|purchases?)
		(?:star ){4}star|perfect (?:score|rating)|(?:five|5) stars? ~2 (?:customers?|buyers?|reviewers?|everyone)|(?:gives?|gave|giving|gets?|got|with) (?:it |us )?(?:four|4) stars<END>
		(?:${CROWD}|${NUMBER}) ~3 (?:reviews|ratings|testimonials)|(?:the |our )reviews|reviews (?:say|are in|don't lie|speak|agree|call)|(?:in|left|wrote) (?:her|his|their|a|this|one) review
	`,
	phrases`(?:with|has|of|and|count) (?:five|5) stars<END>|rated (?:at |to |for )?${NUMBER} (?:watts?|w|volts?|lumens|degrees|kg|lbs?|pounds|amps?|hours|liters?)|(?:sizes?|ages?) \d{1,2}/\d{1,2}`,
);

const SURVEYS = proof(phrases`
	${NUMBER} ${PERCENT} (?:of ~2 ${BUYERS}|${BUYERS}|of (?:those|them|you)|saw|said|say|agreed?|noticed|reported|felt|would|prefer(?:red)?|recommend|satisf[a-z]{3,6}|success|effective)
	${NUMBER}(?: out of | in |/)(?:every )?${NUMBER} ~1 (?:${BUYERS}|dogs|cats|kids|babies|agree|say|said|prefer|recommend|would)
	${NUMBER} ${PERCENT} (?:more|less|fewer|faster|stronger|softer|smoother|brighter|longer|thicker|whiter|firmer|reduction|improvement|increase)
	(?:reduces?|improves?|increases?|boosts?|cuts?) ~3 by (?:up to )?${NUMBER} ${PERCENT}|most (?:customers|users|buyers|testers|people) (?:see|saw|notice|report|reorder)[a-z]{0,2}
`);

const POPULARITY = proof(
	phrases`
		${CROWD} (?:of )?(?:(?:happy|satisfied|loyal|real|other|five star|[a-z]{3,8}) )?${BUYERS}|${NUMBER} (?:happy|satisfied|loyal) [a-z]{3,12}
		${CROWD} ~2 (?:sold|shipped|orders|downloads|views|have (?:already )?(?:switched|tried|bought|made)|swear|love|trust|agree|can't be wrong)|(?:sold|shipped) (?:over |more than |nearly |almost )?${CROWD}
		(?:loved|trusted|used|chosen|worn|adored|backed) by (?:over |more than )?(?:${CROWD}|${BUYERS}|everyone)|join (?:the |over |more than )?${CROWD}|(?:sold|sells) every (?:${NUMBER} )?(?:second|minute|hour)s?|sells? every
		(?:best|top|fastest|hot) sell(?:er|ers|ing)|most (?:popular|loved|wanted|requested)|(?:cult|fan|customer|crowd) (?:favou?rite|classic|following)|viral|trending|tiktok made me buy|(?:tiktok|internet) famous|broke the internet|(?:all over|blowing up|taking over) (?:on )?(?:tiktok|the internet|your fyp)
		${CROWD} (?:of )?(?:[a-z]{3,12}\x20)?[a-z]{3,14}s (?:have |has |now |already |just ){0,2}(?:owns?|use|wear|trust|love|choose|chose|bought|ordered|switched|swear|rely|tried|agree|recommend|sleep on|cook with|drink|start their|can't be wrong|made the switch)
		${NUMBER} (?:[a-z]{3,8} )?(?:sold|orders) (?:every|each|a|per|this|last|in|so far|today|already)|${NUMBER} (?:people|others|shoppers) (?:are (?:viewing|looking|watching)|(?:just )?(?:bought|ordered)|have (?:this|it) in)|most ~1 (?:customers|buyers) (?:come back|reorder|buy)|thousands (?:of [a-z]{3,10} )?(?:already|agree|love|swear)
		(?:every (?:one|body)|tiktok|the (?:whole )?internet)(?:'s| is) (?:talking about|buying|obsessed|raving|switching|loving)|every (?:one|body) (?:loves|swears by|raves about) (?:it|this|these)
		(?:sold|sells|selling|sell) out(?: ${NUMBER} times| twice)?|sellout|wait(?:ing)? list|back by popular demand|flying off|(?:selling|going|moving) (?:so )?fast<END>|selling (?:fast|like)|(?:can't|cannot) keep ~1 in stock
	`,
	phrases`${CROWD} (?:of )?(?:[a-z]{3,8} )?views? (?:of|from)|sold out (?:show|gig|concert|stadium|arena)s?`,
);

const ENDORSEMENTS = proof(
	phrases`
		${EXPERT}s? (?:all |everywhere |also |really |highly |are |is )?${ENDORSE}|${EXPERT}s'? (?:say|said|use (?:it|this|these)|call (?:it|this)|hate|reach for|keep|won't tell)|${EXPERT}(?:'s|s') (?:top |secret )?(?:choice|pick|favou?rite|secret)|(?:doctor|dermatologist|dentist|vet|physio) (?:designed|created|made)
		(?:${ENDORSE}|used|worn|designed|created|chosen|made|praised|reviewed) (?:by|with) ~3 ${EXPERT}s?|(?:my|our) ${EXPERT} ~1 (?:told|said|says|asked|put me|recommend[a-z]{0,2})|(?:as an?|i'm an?|i am an?) ~1 ${EXPERT}|(?:ask any|according to) ~1 ${EXPERT}s?|(?:dr\.?|doctor) (?!martens?|pepper)[a-z]{2,14} ~1 (?:${ENDORSE}|says|calls)
		${AUTHORITY} (?:has )?(?:approved|cleared|certified|registered|tested|endorsed|backed|recommended|accepted|developed|study|research(?:ers)?)|(?:approved|cleared|certified|endorsed|developed|used|tested) (?:by|at) (?:the )?${AUTHORITY}|certified (?:organic|safe|vegan|by)|patented|patent pending
		(?:clinically|scientifically|medically|dermatologically|independently|laboratory|lab|third party) (?:proven|tested|shown|validated|verified|backed|studied|approved|certified|demonstrated|confirmed)|proven|(?:science|research|evidence) (?:backed|based)
		(?:backed|supported|confirmed|validated) by ~2 (?:science|research|studies|data|trials)|(?:stud(?:y|ies)|research|science|trials|tests|surveys?) (?:have |has )?(?:show(?:s|n|ed)?|prov(?:e|es|ed)|confirm(?:s|ed)?|found|finds|says?|suggests?)|clinical (?:stud(?:y|ies)|trials?|tests?|results|research)|(?:in|according to) (?:a|one|our|an) (?:recent |independent |consumer |blind |university )(?:study|survey|trial|test)|in (?:a|one) (?:study|survey|trial) of
		(?:award|prize|medal) winn(?:ing|er)|(?:won|wins|winner of|received|earned|took home) ~5 (?:awards?|prizes?|medals?|best)|awarded|(?:voted|named|crowned) ~3 (?:best|top|favou?rite|of the year)|(?:product|gadget|toy|brand) of the year
		as (?:seen|featured|heard) (?:in|on)(?: ${PRESS})?|(?:featured|seen|spotted|praised|reviewed|mentioned|recommended|picked|covered|named) (?:in|on|by) ${PRESS}|${PRESS}(?:'s)? (?:calls|called|named|says|said|loves|raves|picked|approved|favou?rite|featured|swears)|(?:official|exclusive) ~1 (?:of|partner of) the (?:nba|nfl|olympics|world cup)
		dermatologists?|clinical(?:ly)?(?! (?:look|white|feel))|scientists|celebrities|(?:lab|laboratory|test|trial) (?:results|tests?|data|reports?)|(?:pick|choice|go to|favou?rite) of ~1 (?:olympic|pro|professional|elite|champion)|(?:${ENDORSE}|used|worn) by ~1 (?:olympic|pro|elite|champion|hospitals|salons|clinics|the military|nba|nfl)|(?:used|found) in ~1 (?:hospitals|salons|clinics|spas|michelin)|${EXPERT}s ~3 (?:recommend|swear by|approve|agree|endorse)
		(?:featured|profiled|written up|showcased) (?:in|on|by) (?!(?:the|this|our|a|each|every|your|its|both)\b)[a-z']{2,14}|tested (?:in|by|at) ~2 (?:labs?|laborator(?:y|ies)|universit(?:y|ies))|(?:top|leading|famous|michelin|professional|celebrity|real|most) (?:star(?:red)? )?${EXPERT}s|${EXPERT}s (?:everywhere|worldwide|across)|(?:secret|choice|favou?rite) of ~1 ${EXPERT}s|(?:a|one|new|recent) (?:[a-z]{3,12} )?study (?:of|from|by)|gold medal|(?:an|the|\d{4}|multiple|${NUMBER}) ~3 awards?(?! (?:show|season|night|ceremony))|seal of approval
		(?:kardashians?|kim k|beyonce|rihanna|taylor swift|hailey bieber|zendaya|kylie(?: jenner)?|hollywood|royals|the stars) ~1 (?:${ENDORSE}|loves|wears?|wore|uses?)|worn by ~2 (?:stars|royalty)
	`,
	phrases`
		(?:film|movie|food|book) reviewers?|(?:for|budding|young|little|junior) scientists
		pro (?:picks?|tips?)|(?:chef|barista|pro|trainer|coach|athlete|editor)(?:'s|s)? (?:love|choice|pick)(?: of| in you)|(?:dough|loaf|bread) ~2 proven|(?:you've|you have) proven
		(?:made|designed|created) with ~1 ${EXPERT}s? in mind|as seen (?:in|on) (?:the|this) (?:photo|picture|video|label|mirror|tag|clip)
	`,
);

const TESTIMONIALS = proof(phrases`
	(?:customers?|buyers?|reviewers?|users?|shoppers?|clients?|testers?|fans) (?:are |keep |all |have |always |just )?(?:says?|saying|said|writes?|wrote|tells? us|told us|telling|calls? it|called it|raves?|raving|reports?|swears?|loves?|agree|can't (?:stop|get)|obsessed|coming back)|people (?:are raving|swear by|keep telling us|can't stop (?:buying|talking))
	(?:real|actual|happy|satisfied|loyal|repeat|one|our|most|many) (?:customers?|buyers?|reviewers?|testers?|users)|reviewers?|(?:customers|buyers|users|shoppers|testers) ~3 (?:${ENDORSE}|notice[d]?|saw|see|found|call|reorder|switch(?:ed|ing)?|back for)
	[a-z]{2,14}\x20[a-z]\.,? ~2 (?:says|said|writes|wrote|calls|raves)|(?:says|said|writes|wrote|raves)[:,] "?(?:i|my|this|these|it|best)|calls? (?:it|them|this) (?:a game changer|life|the best|(?:her|his|their) (?:holy|favou?rite|secret))|my (?:mom|mum|sister|friend|husband|wife) ~1 (?:swears|tried|lost|says it)
	(?<=[.!,]"\x20?)(?:says|said|writes|wrote|raves) [a-z]{2,14}|(?:says?|said|swears?|wrote|told us) (?:that )?(?:it|this|they|these)(?:'s| is| was| are| has)? (?:the (?:best|only|most|[a-z]{3,10}est)|changed|saved|fixed|works|worked)|(?:one|a|our) (?:happy |recent )?(?:customer|buyer|reviewer|shopper)s? ~2 (?:said|says|wrote|called|shared|reported|told)|(?:hear|take) it from|just ask [a-z]{3,12}, who|ask (?:our|any of our) (?:customers|buyers)
	[a-z]{2,14}(?: [a-z]\.)?,? (?:from|in) ~2 (?:says|said|wrote|writes|told us|raves|swears|calls it)|(?:says|said|writes|wrote) [a-z]{2,14}(?: [a-z]\.)?,? from|(?:wrote|writes) (?:in|to us)(?= to say|:)|"\x20?-\x20?[a-z]{2,14}(?:\x20[a-z]\.|,)|real (?:customers?|results)|testimonials?
	i(?:'ve| have)? (?:been )?(?:tried|tested|used|using|bought|ordered|worn|wearing|wore|taking|switched to|swear by) (?:it|this|these|them|mine|every)|(?:changed|saved) my (?:life|skin|hair|marriage|sleep)|since i (?:started|switched|got|bought)|i(?:'ve| have) never (?:slept|felt|looked|had)|my (?:skin|hair|sleep|back) has never|(?:worked|works) for me|my holy grail|before and after (?:photos?|pic(?:ture)?s?|results?|shots?)
`);

export const PROOF = [RATINGS, SURVEYS, POPULARITY, ENDORSEMENTS, TESTIMONIALS];
