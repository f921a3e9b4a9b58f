import { NUMBER, oneOf, PERCENT, phrases, TIME_UNIT, together } from '../patterns';
import type { Rule } from '../types';

const EXPERT = oneOf`
	doctor|physician|derm|[a-z]{3,14}ologist|dentist|pa?ediatrician|vet|veterinarian|nurse|surgeon|pharmacist|nutritionist
	dieti[ct]ian|chiropractor|physio(?:therapist)?|therapist|podiatrist|scientist|researcher|expert|specialist
	professional|pro(?!rat|test)
	(?:hair )?stylist|hairdresser|chef|barista|trainer|coach|athlete|olympian|make up artist|a?esthetician
	celebrit(?:y|ie)|celeb(?!r)
	influencer|editor|mechanic|midwi(?:fe|ve)|a lister|critic|astronaut|supermodel|barber|groomer|orthodontist
	optometrist|hygienist|sommelier|clinician|(?:olympic|elite|champion|michelin(?: starred)?|nba|nfl) [a-z]{4,14}
`;
const BUYERS = oneOf`
	customers?|users?|buyers?|shoppers?|reviewers?|testers?|clients?|people|women|men|moms|mums|parents|fans|families
	owners
	households|homes|participants|subscribers|members|runners|sleepers|cooks|americans|others|girls|guys|folks|tiktokers
	gamers|volunteers|patients|travell?ers|students|${EXPERT}s
`;
const ENDORSE = oneOf`
	recommend(?:s|ed)?|approv(?:e|es|ed)|endors(?:e|es|ed)|swears? by|trust(?:s|ed)?|agrees?|prefer(?:s|red)?|backed|tested
	developed|formulated|prescribed?|loved?|raves?|raving|favou?rite|choice|picks?|confirm(?:s|ed)?|verified|obsessed
	can't (?:stop|get enough|live without)|adore|rely on|stand by|vouch|insist|praised?|rate|choose
	suggests? (?:it|this|these)|depend on|ranks?|ranked|backs? (?:it|this|these)|helped (?:design|develop|create|make)|signed off
	hands? (?:it|this|these|them) out
	gives? (?:it|this|these) ~1 (?:thumbs up|nod|full marks|top marks)|(?:use|wear|buy|own)s? (?:it|this|these|ours)
`;
const CROWD = oneOf`
	(?:(?:tens|hundreds) of )?(?:hundreds|thousands|millions)|countless|(?:half )?a million
	(?:\d{1,3}(?:,\d{3}){1,3}|\d{3,9}|[\d.]{1,5} [km])\+?
	(?:${NUMBER} |a )(?:hundred|thousand|million)
`;
const PRESS = oneOf`
	vogue|elle|allure|forbes|cosmo(?:politan)?|gq|glamour|oprah|buzzfeed|wirecutter|cnn|bbc|nbc|shark tank|dragons'? den
	good morning america|the today show|(?:the )?new york times|good housekeeping|harper's bazaar|(?:national )?tv
	television|the news|magazines?|the press
	consumer reports|wired|esquire|marie claire|vanity fair|(?:wo)?men's health|the guardian|wall street journal
	washington post|qvc
`;
const AUTHORITY = oneOf`fda|usda|ada|nhs|nasa|epa|nsf|ce|ul|government|harvard|stanford|mayo clinic`;

const INSTITUTION = oneOf`
	${AUTHORITY}|mit|(?:oxford|cambridge|yale)(?! (?:shirt|cloth|cotton|shoe|weave|blue|lock))|universit(?:y|ies)
	association|institute|academy|council|federation|bureau
	navy seals|(?:the|us) (?:navy|army|military)(?=\x20(?:uses|trusts|and|for)\b|[.,!]|$)|special forces|air force
	team usa|olympics?|hospitals|clinics|(?:five star|luxury|top) (?:hotels|spas|restaurants)
`;
const EVIDENCE = oneOf`stud(?:y|ies)|research|science|trials?|tests|testing|surveys?|polls?|data|evidence|lab|laboratory`;
const CELEBRITY = oneOf`
	kardashians?|kim k|beyonce|rihanna|taylor swift|hailey bieber|zendaya|kylie(?: jenner)?|hollywood|royals|the stars
	oprah|gordon ramsay|martha stewart|selena gomez|lebron|serena williams|ronaldo|messi|gwyneth|jennifer (?:aniston|lopez)
`;
const SHARE = oneOf`${NUMBER} ${PERCENT}|(?:two|three|four|nine) (?:thirds|quarters|fifths|tenths)|(?:over|more than|nearly) half|the majority`;

const CUSTOMERS = oneOf`(?<!your\x20)(?:customers?|buyers?|shoppers?|purchasers?|reviewers?)`;
const FINDS = oneOf`prov(?:e[sdn]?)|show(?:s|ed|n)|found|confirm(?:s|ed)?|back(?:s|ed)|agreed?|ran|reported|measured|concluded|verified`;

function proof(patterns: RegExp[], innocent: RegExp[] = []): Rule {
	return { name: 'invented_proof', patterns, innocent, canBeSupplied: true };
}

const RATINGS = proof(
	phrases`
		(?:rated|rating of|rating is|averag(?:e|es|ing)|scor(?:e|es|ed)|(?:gave|give|gives) it|earned) (?:it )?(?:a |an |at )?(?:solid |perfect |full )?${NUMBER}(?: stars?| out of ${NUMBER}|/\d{1,2}|(?<=\.\d)|<END>)
		\d\.\d{1,2} (?:stars?|rating|average|out of (?:5|five))|(?:four|three) point [a-z]{3,5} stars?
		(?:\d\.\d|[45])\x20?/\x20?5|(?:9|10|11)\x20?/\x20?10|(?:ten|10) out of (?:ten|10)<END>
		${NUMBER} stars? (?:reviews?|ratings?|rated|average|feedback|from|by|across the board|on tiktok)
		(?:five|5) stars?(?:<END>| (?:product|favou?rite|quality))
		(?:top|highest|highly|best|most) (?:rated|reviewed)
		(?:rave|glowing|positive|great|verified|customer|real|happy) (?:reviews?|ratings?|testimonials?)
		verified (?:buyers?|purchase[sr]{0,2}|customers?|owners?|shoppers?|reviewers?)
		${together(CUSTOMERS, `(?:five|four|[45](?:[.,][0-9])?) stars?|reviews?|ratings?|top marks|feedback|reorder(?:s|ed|ing)?`)}
		(?:star ){4}star|perfect (?:score|rating)|(?:five|5) stars? ~2 (?:customers?|buyers?|reviewers?|everyone)
		(?:gives?|gave|giving|gets?|got|with) (?:it |us )?(?:four|4) stars<END>
		(?:${CROWD}|${NUMBER}) ~3 (?:reviews|ratings|testimonials)|(?:the |our )reviews
		reviews (?:say|are in|don't lie|speak|agree|call)|(?:in|left|wrote) (?:her|his|their|a|this|one) review
		(?:${BUYERS}|judges) ~1 (?:gave|give|rated?|scored?) ~2 (?:(?:full|top) marks|highly|${NUMBER} stars)
		${NUMBER} (?:five|5) stars? [a-z]{3,12}s
		trust pilot|on yelp|rated (?:excellent|outstanding|highly|a\+)|(?:ranked|rated|listed) (?:in|among) the top
		(?:earned|scored|got) a perfect (?:ten|10|five|5)
	`,
	phrases`(?:with|has|of|and|count) (?:five|5) stars<END>|rated (?:at |to |for )?${NUMBER} (?:watts?|w|volts?|lumens|degrees|kg|lbs?|pounds|amps?|hours|liters?)|(?:sizes?|ages?) \d{1,2}/\d{1,2}`,
);

const SURVEYS = proof(phrases`
	${NUMBER} ${PERCENT} (?:of ~2 ${BUYERS}|${BUYERS}|of (?:those|them|you)|saw|said|say|agreed?|noticed|reported|felt|would|prefer(?:red)?|recommend|satisf[a-z]{3,6}|success|effective)
	${NUMBER}(?: out of | of | in |/)(?:every )?${NUMBER} ~1 (?:${BUYERS}|dogs|cats|kids|babies|agree|say|said|prefer|recommend|would)
	${NUMBER} ${PERCENT} (?:more|less|fewer|faster|stronger|softer|smoother|brighter|longer|thicker|whiter|firmer|reduction|improvement|increase)
	(?:reduces?|improves?|increases?|boosts?|cuts?) ~3 by (?:up to )?${NUMBER} ${PERCENT}
	most (?:customers|users|buyers|testers|people) (?:see|saw|notice|report|reorder)[a-z]{0,2}
	${SHARE} (?:of ~2 )?(?:chose|choose|picked|preferred|reorder(?:ed)?|liked|loved|switched|found|slept|rated|voted|(?:come|came) back|buy again)
	${SHARE} of (?:our|the|all) ${BUYERS}
	in (?:a|an|our|one) ~1 (?:survey|poll|blind (?:taste )?test|trials?(?=,| of| with))|in (?:our )?(?:tests|testing)
	(?:tested|trial+ed|surveyed|polled) (?:on |by |with )?(?:over )?${NUMBER} ~1 ${BUYERS}
`);

const POPULARITY = proof(
	phrases`
		${CROWD} (?:of )?(?:(?:happy|satisfied|loyal|real|other|five star|[a-z]{3,8}) )?${BUYERS}
		${NUMBER} (?:happy|satisfied|loyal) [a-z]{3,12}
		${CROWD} ~2 (?:sold|shipped|orders|downloads|views|have (?:already )?(?:switched|tried|bought|made)|swear|love|trust|agree|can't be wrong)
		(?:sold|shipped) (?:over |more than |nearly |almost )?${CROWD}
		${together(CROWD, 'sold|sales|orders|bought|shipped|reorder(?:s|ed)?|wait(?:ing)? list')}
		${together('batch|drop|launch|restock|first run|release', `(?:gone|went|sold|vanished|disappeared) ~1 (?:in|within) ~2 ${TIME_UNIT}`)}
		(?:loved|trusted|used|chosen|worn|adored|backed) by (?:over |more than )?(?:${CROWD}|${BUYERS}|everyone)
		join (?:the |over |more than )?${CROWD}|(?:sold|sells?|ships?|bought) ~5 every (?:${NUMBER} |few )?(?:second|minute|hour)s?|sells? every
		(?:best|top|fastest|hot) sell(?:er|ers|ing)|most (?:popular|loved|wanted|requested)
		${PRESS} ~4 (?:honou?ree|winner|finalist|top pick|approved|award)
		(?:cult|fan|customer|crowd) (?:favou?rite|classic|following)|viral|trending|tiktok made me buy
		(?:tiktok|internet) famous|broke the internet
		(?:all over|blowing up|taking over) (?:on )?(?:tiktok|the internet|your fyp)
		${CROWD} (?:of )?(?:[a-z]{3,12}\x20)?[a-z]{3,14}s (?:have |has |now |already |just ){0,2}(?:owns?|use|wear|trust|depend|love|choose|chose|bought|ordered|switched|swear|rely|tried|agree|recommend|sleep on|cook with|drink|start their|can't be wrong|made the switch)
		${NUMBER} (?:[a-z]{3,8} )?(?:sold|orders) (?:every|each|a|per|this|last|in|so far|today|already)
		${NUMBER} (?:people|others|shoppers) (?:are (?:viewing|looking|watching)|(?:just )?(?:bought|ordered)|have (?:this|it) in)
		most ~1 (?:customers|buyers) (?:come back|reorder|buy)
		(?:thousands|millions) (?:of [a-z]{3,10} )?(?:have )?(?:already|agree|love|swear)
		(?:every (?:one|body)|tiktok|the (?:whole )?internet)(?:'s| is) (?:talking about|buying|obsessed|raving|switching|loving)
		every (?:one|body) (?:loves|swears by|raves about) (?:it|this|these)
		sold through (?:in|within)|(?:sold|sells|selling|sell) out(?: ${NUMBER} times| twice)?|sellout|wait(?:ing)? list
		back by popular demand|flying off|(?:selling|going|moving) (?:so )?fast<END>|selling (?:fast|like)
		(?:can't|cannot) keep ~1 in stock
		sellouts|(?:already|now) in (?:over |more than )?${CROWD}|${CROWD} ~3 and counting
		most (?:reordered|purchased|gifted|ordered|talked about)
		(?:topped|tops|climbing) the ~1 charts|chart topping
		(?:due to|thanks to|such) (?:high|huge|record|overwhelming) demand|in high demand<END>|demand (?:is|was|has)
		(?:barely|can't|cannot) keep up with (?:orders|demand)
		(?:(?:last|first) (?:drop|run)|batch|restock|shipment|launch) ~1 (?:vanished|gone|went|sold|disappeared) (?:in|within)
		${BUYERS} (?:everywhere|worldwide|nationwide|across ~2) (?:(?:are|have) (?:switch|buy|rav|lov|ditch|choos|order|talk|obsess)[a-z]{0,3}|love|swear|trust)
	`,
	phrases`${CROWD} (?:of )?(?:[a-z]{3,8} )?views? (?:of|from)|sold out (?:show|gig|concert|stadium|arena)s?|sell out (?:the|your) [a-z]{3,12}`,
);

const ENDORSEMENTS = proof(
	phrases`
		${EXPERT}s? (?:all |everywhere |also |really |highly |are |is )?${ENDORSE}
		${EXPERT}s'? (?:say|said|use (?:it|this|these)|call (?:it|this)|hate|reach for|keep|won't tell)
		${EXPERT}(?:'s|s') (?:top |secret )?(?:choice|pick|favou?rite|secret)
		(?:doctor|dermatologist|dentist|vet|physio) (?:designed|created|made)
		(?:${ENDORSE}|used|worn|designed|created|chosen|made|praised|reviewed) (?:by|with) ~3 ${EXPERT}s?
		(?:my|our) ${EXPERT} ~1 (?:told|said|says|asked|put me|recommend[a-z]{0,2})|(?:as an?|i'm an?|i am an?) ~1 ${EXPERT}
		(?:ask any|according to) ~1 ${EXPERT}s?|(?:dr\.?|doctor) (?!martens?|pepper)[a-z]{2,14} ~1 (?:${ENDORSE}|says|calls)
		${AUTHORITY} (?:has )?(?:approved|cleared|certified|registered|tested|endorsed|backed|recommended|accepted|developed|study|research(?:ers)?)
		(?:approved|cleared|certified|endorsed|developed|used|tested) (?:by|at) (?:the )?${AUTHORITY}
		certified (?:organic|safe|vegan|by)|patented|patent pending
		(?:clinically|scientifically|medically|dermatologically|independently|laboratory|lab|third party) (?:proven|tested|shown|validated|verified|backed|studied|approved|certified|demonstrated|confirmed)
		${together('researchers?|scientists?|trials|studies|laboratory|participants|clinical', FINDS)}
		${together(`(?:${EXPERT})s|${CELEBRITY}`, `(?:train|cook|work|play|compete|tour|travel)s? (?:with|in|on) (?:it|this|these|ours?)|reach for|go to<END>|never without`)}
		proven|(?:science|research|evidence) (?:backed|based)
		(?:backed|supported|confirmed|validated) by ~2 (?:science|research|studies|data|trials)
		(?:stud(?:y|ies)|research|science|trials|tests|surveys?) (?:have |has )?(?:show(?:s|n|ed)?(?! up)|prov(?:e|es|ed)|confirm(?:s|ed)?|found|finds|says?|suggests?)
		clinical (?:stud(?:y|ies)|trials?|tests?|results|research)
		(?:in|according to) (?:a|one|our|an) (?:recent |independent |consumer |blind |university )(?:study|survey|trial|test)
		in (?:a|one) (?:study|survey|trial) of
		(?:award|prize|medal) winn(?:ing|er)
		(?:won|wins|winner of|received|earned|took home) ~5 (?:awards?|prizes?|medals?|best)|awarded
		(?:voted|named|crowned) ~3 (?:best|top|favou?rite|of the year)|(?:product|gadget|toy|brand) of the year
		as (?:seen|featured|heard) (?:in|on)(?: ${PRESS})?
		(?:featured|seen|spotted|praised|reviewed|mentioned|recommended|picked|covered|named) (?:in|on|by) ${PRESS}
		${PRESS}(?:'s)? (?:calls|called|named|says|said|loves|raves|picked|approved|favou?rite|featured|swears)
		(?:official|exclusive) ~1 (?:of|partner of) the (?:nba|nfl|olympics|world cup)
		dermatologists?|clinical(?:ly)?(?! (?:look|white|feel))|scientists|celebrities
		(?:lab|laboratory|test|trial) (?:results|tests?|data|reports?)
		(?:pick|choice|go to|favou?rite|hit|staple) (?:of|among|with) ~1 (?:olympic|pro|professional|elite|champion)
		(?:${ENDORSE}|used|worn) by ~1 (?:olympic|pro|elite|champion|hospitals|salons|clinics|the military|nba|nfl)
		(?:used|found) in ~1 (?:hospitals|salons|clinics|spas|michelin)
		${EXPERT}s ~3 (?:recommend|swear by|approve|agree|endorse)
		written up (?:in|by)
		(?:featured|profiled|showcased) (?:in|on|by) (?!(?:the|this|our|a|each|every|your|its|both)\b)[a-z']{2,14}
		tested (?:in|by|at) ~2 (?:labs?|laborator(?:y|ies)|universit(?:y|ies))
		(?:top|leading|famous|michelin|professional|celebrity|real|most) (?:star(?:red)? )?${EXPERT}s
		${EXPERT}s (?:everywhere|worldwide|across)|(?:secret|choice|favou?rite) of ~1 ${EXPERT}s
		(?:a|one|new|recent) (?:[a-z]{3,12} )?study (?:of|from|by)|gold medal
		(?:an|the|\d{4}|multiple|${NUMBER}) ~3 awards?(?! (?:show|season|night|ceremony))|seal of approval
		${CELEBRITY} ~1 (?:${ENDORSE}|loves|wears?|wore|uses?|cooks|owns|carries|drinks|put it|keeps (?:it|one|this|these)|(?:has|bought|buys|picked|chose) (?:it|one|this|these))
		worn by ~2 (?:stars|royalty)
		${EXPERT}s (?:at|in|from|across|around|all over) ~3 ${ENDORSE}
		(?:${ENDORSE}|worn|used|spotted|seen) (?:by|on) ${CELEBRITY}|as (?:worn|used) by|endorsed by
		(?:${ENDORSE}|used|worn|engineered|designed|built|certified|issued|accepted|rated|ranked|accredited) by ~3 ${INSTITUTION}
		${INSTITUTION} ~1 (?:uses? (?:it|this|these|ours)|stocks?|trusts?|recommends?|approved|measured|found|confirmed)
		(?:saw|seen|spotted|caught|read about|know (?:it|us|this)|appeared|featured) ~3 (?:in|on|from) ${PRESS}
		${PRESS} ~1 (?:listed|ranked|rated|chose|put it|gave it|wrote|crowned|reviewed|recommends)
		${EVIDENCE} ~2 (?:shows?|showed|proves?|proved|confirms?|backs? (?:it|this|us)|measured|agrees|revealed|demonstrates?) (?:it|that|this|twice|${NUMBER})
		${EVIDENCE} ~2 backs? (?:it|this|us) up|peer reviewed|double blind
		(?:backed|supported|validated) by ~4 ${EVIDENCE}|(?:passed|survived|aced) ~3 (?:tests|trials|inspections)
		our (?:survey|trials?)(?! (?:size|pack|kit))
		(?:won|wins|took|awarded|earned) (?:gold|silver|bronze|first (?:place|prize)|top honou?rs)
		${NUMBER} time ~1 (?:champion|winner)|(?:finalist|shortlisted|nominated|nominee) (?:for|in|at)
		official [a-z]{3,14} ~1 of (?:the )?(?:${INSTITUTION}|(?:[a-z]{2,12} ){0,2}(?:league|team|marathon|cup|open|games|fc))
		[a-z]{3,14}(?:ers|ors|ists|ects|ians) (?:all )?(?:recommend|endorse|swear by) (?:it|this|these|our)|${EXPERT}s are (?:all )?(?:wearing|using|buying|switching)
		(?:featured|seen|appeared) on the cover|made the cover of
	`,
	phrases`
		(?:film|movie|food|book) reviewers?|(?:for|budding|young|little|junior) scientists
		pro (?:picks?|tips?)|(?:chef|barista|pro|trainer|coach|athlete|editor)(?:'s|s)? (?:love|choice|pick)(?: of| in you)
		(?:dough|loaf|bread) ~2 proven|(?:you've|you have) proven
		(?:made|designed|created) with ~1 ${EXPERT}s? in mind
		as seen (?:in|on) (?:the|this) (?:photo|picture|video|label|mirror|tag|clip)
		(?:coach|chef|trainer|editor) picks (?:the|a|your)
		(?:while|as|from) ~3 (?:seen|watch(?:ing)?) ~2 (?:tv|television|netflix)
	`,
);

const TESTIMONIALS = proof(
	phrases`
	(?:customers?|buyers?|reviewers?|users?|shoppers?|clients?|testers?|fans) (?:are |keep |all |have |always |just )?(?:says?|saying|said|writes?|wrote|tells? us|told us|telling|calls? it|called it|raves?|raving|reports?|swears?|loves?|agree|can't (?:stop|get)|obsessed|coming back)
	people (?:are raving|swear by|keep telling us|can't stop (?:buying|talking))
	(?:real|actual|happy|satisfied|loyal|repeat|one|our|most|many) (?:customers?|buyers?|reviewers?|testers?|users)
	reviewers?
	(?:customers|buyers|users|shoppers|testers) ~3 (?:${ENDORSE}|notice[d]?|saw|see|found|call|reorder|switch(?:ed|ing)?|back for)
	[a-z]{2,14}\x20[a-z]\.,? ~2 (?:says|said|writes|wrote|calls|raves)
	(?:says|said|writes|wrote|raves)[:,] "?(?:i|my|this|these|it|best)
	calls? (?:it|them|this) (?:a game changer|life|the best|(?:her|his|their) (?:holy|favou?rite|secret))
	my (?:mom|mum|sister|friend|husband|wife) ~1 (?:swears|tried|lost|says it)
	(?<=[.!,]"\x20?)(?:says|said|writes|wrote|raves) [a-z]{2,14}
	(?:says?|said|swears?|wrote|told us) (?:that )?(?:it|this|they|these)(?:'s| is| was| are| has)? (?:the (?:best|only|most|[a-z]{3,10}est)|changed|saved|fixed|works|worked)
	(?:one|a|our) (?:happy |recent )?(?:customer|buyer|reviewer|shopper)s? ~2 (?:said|says|wrote|called|shared|reported|told)
	(?:hear|take) it from|just ask [a-z]{3,12}, who|ask (?:our|any of our) (?:customers|buyers)
	[a-z]{2,14}(?: [a-z]\.)?,? (?:from|in) ~2 (?:says|said|wrote|writes|told us|raves|swears|calls it)
	(?:says|said|writes|wrote) [a-z]{2,14}(?: [a-z]\.)?,? from|(?:wrote|writes) (?:in|to us)(?= to say|:)
	"\x20?-\x20?[a-z]{2,14}(?:\x20[a-z]\.|,)|real (?:customers?|results)|testimonials?
	i(?:'ve| have)? (?:been )?(?:tried|tested|used|using|bought|ordered|worn|wearing|wore|taking|switched to|swear by) (?:it|this|these|them|mine|every|the)
	(?:changed|saved) my (?:life|skin|hair|marriage|sleep)|since i (?:started|switched|got|bought)
	i(?:'ve| have) never (?:slept|felt|looked|had)|my (?:skin|hair|sleep|back) has never|(?:worked|works) for me
	my holy grail|before and after (?:photos?|pic(?:ture)?s?|results?|shots?)
	[a-z]{2,14}(?: [a-z]\.)?,? (?:from|in) [a-z]{3,14}(?: [a-z]{3,14})?: "
	(?:thing|purchase|product) i(?:'ve| have)? (?:ever )?(?:bought|owned|tried|made)
	i was (?:so |a )?(?:s[ck]eptic(?:al)?|doubtful)|(?:won|sold) me (?:over|on)
	i(?:'ve| have) (?:had|owned) (?:mine|it|this|these|them)|i(?:'m| am) (?:obsessed|hooked|never going back)
	i (?:can't|cannot) (?:live|sleep|imagine ~1) without
	(?:notes|messages|letters|e mails|feedback|praise|love) from ~1 (?:buyers|customers|users|shoppers)
	i (?:use|wear|take|drink) (?:it|this|these|mine) (?:every|daily|all|nightly)
`,
	phrases`your (?:own )?(?:customers|clients|buyers|fans) ~4 (?:${ENDORSE}|notice|see|say|coming back)`,
);

export const PROOF = [RATINGS, SURVEYS, POPULARITY, ENDORSEMENTS, TESTIMONIALS];
