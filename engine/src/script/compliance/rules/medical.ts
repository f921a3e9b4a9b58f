import { NUMBER, oneOf, phrases } from '../patterns';
import type { Rule } from '../types';

/** Named conditions have no place in an ad, whatever is said of them. */
const DISEASE = oneOf`
	acne|eczema|rosacea|melasma|alopecia|vitiligo|[a-z]{3,16}(?:itis|osis|iasis|algia|emia|opathy)|diabet(?:es|ics?)
	cancers?|tumou?rs?|asthma|insomnia|migraines?|depression|anxiety|adhd|autism|ptsd|ocd|dementia|alzheimer'?s?
	parkinson'?s|epilepsy|hypertension|covid|coronavirus|influenza|flu|pneumonia|ibs|pcos|utis?|gout|sciatica|vertigo
	tinnitus|herpes|hiv|lupus|crohn'?s|apno?ea|obesity|infertility|erectile dysfunction|acid reflux|ha?emorrhoids
	infections?|diseases?|illness(?:es)?|disorders?|syndrome|ailments?|panic attacks?|heart attacks?|cold sores?
	carpal tunnel|varicose veins|chronic (?:pain|fatigue)|ulcers?|kidney stones|hay fever|athlete'?s foot|ringworm
	cataracts|glaucoma|seizures?|incontinence|heart (?:failure|problems?|conditions?)|hernia|concussion|shingles|measles|malaria|strep|e\.? coli|mrsa|vertebrae|anorexia|bulimia|schizophrenia|impotence|lyme|celiac|coeliac|gerd|copd|tmj|bunions?|o?edema|mange|constipation|diarrho?ea|hip dysplasia
`;
/** Complaints that a line may mention, as long as the product does nothing to them. */
const SYMPTOM = oneOf`
	pains?|aches?|(?:head|back|tooth|stomach|ear)aches?|aching|soreness|sore (?:throat|muscle|joint|back|knee|gum)s?
	inflammation|swelling|cramps?|nausea|bloat(?:ing)?|heartburn|indigestion|reflux|allerg(?:y|ies)|rash(?:es)?|hives
	itch(?:ing|iness)?|itchy skin|redness|breakouts?|pimples?|zits?|blemishes|blackheads?|scars?|scarring|stretch marks
	cellulite|(?:hyper)?pigmentation|(?:dark|age|sun) spots|dark circles|wrinkles|fine lines|crow'?s feet|dandruff
	hair (?:loss|fall|thinning)|thinning hair|baldness|balding|bald (?:spots?|patches)|colds|(?:a|the common|your) cold<END>
	coughs?|fevers?|congestion|sinus(?:es)?|virus(?:es)?|germs|bacteria|fung(?:us|i)|parasites|toxins|wounds?|injur(?:y|ies)
	bruises|sunburns?|warts?|cavities|tooth decay|plaque|symptoms?|flare ups?|hot flash(?:es)?|menopause|pms|colic
	teething|snoring|fatigue|brain fog|hangovers?|stress|burnout|sickness|dry eyes?|tension|spasms?|blisters?|bites|cuts and|burns<END>|irritation|puffiness|panic|sadness|mood swings|getting sick|ag(?:e)?ing|stiff(?:ness| joints| neck)
	sleepless(?:ness)?|(?:sleep|skin|gut|health|joint|digestive) (?:problems|issues|conditions?)|addiction|blood clots|strokes<END>
`;
const ACTS_ON = oneOf`
	treat(?:s|ed|ing|ments?)?|prevent(?:s|ed|ing|ion)?|reliev(?:e|es|ed|ing)|relief|eas(?:e|es|ed|ing)|alleviat(?:e|es|ing)
	sooth(?:e|es|ed|ing)|calm(?:s|ed|ing)?|reduc(?:e|es|ed|ing)|lower(?:s|ed|ing)?|fight(?:s|ing)?|combat(?:s|ting)?
	kill(?:s|ed|ing)?|stop(?:s|ped|ping)?|end(?:s|ed)?|eliminat(?:e|es|ed|ing)|eras(?:e|es|ed|ing)|remov(?:e|es|ed|ing)
	revers(?:e|es|ed|ing)|clear(?:s|ed|ing)?|fix(?:es|ed|ing)?|banish(?:es|ed)?|beat(?:s|ing)?|fad(?:e|es|ed|ing)
	shrink(?:s|ing)?|zaps?|destroys?|targets?|tackles?|flush(?:es|ing)?|melt(?:s|ed|ing)?|numbs?|manag(?:e|es|ing)
	(?:get|gets|got|getting) rid of|(?:ward|fend)s? off|wip(?:e|es|ed) out|knocks? out|takes? away|protects? ~2 (?:against|from)
	help(?:s|ed)?(?: with)?|good for|works? (?:on|for)|no more|goodbye(?: to)?|bye|free (?:of|from)|remed(?:y|ies)|slow(?:s|ing)|undo(?:es)?
	mend(?:s|ing)?|repair(?:s|ed|ing)?|solv(?:e|es|ed)|resolves?|lessens?|minimi[sz]es?|dulls?|defeats?|conquers?|wards?|drains?|dissolves?|attacks?
	(?:solution|answer|fix|defen[cs]e|protection) (?:for|to|against)|lifts?|chases?|sends?|blocks?|avoid|controls?|(?:dries|dry) (?:up|out)
`;
const GOES_AWAY = oneOf`
	gone|vanish(?:es|ed)?|disappear(?:s|ed)?|(?:go|goes|went|melts?|melted|fades?) away|clear(?:s|ed)(?: up)?|stopped|faded?|away|at bay|(?:don't|doesn't|won't) stand a chance|(?:has|have) met (?:its|their) match|improves?|gets? better|no more<END>|solved|sorted|fixed|a (?:memory|thing of the past)|history|melts?|shrinks?|subsides?|eases|stops
`;
const BODY_MEASURE = oneOf`
	blood (?:pressure|sugar|flow|glucose)|cholesterol|insulin|cortisol|testosterone|o?estrogen|hormones?|metabolism
	immun(?:ity|e (?:system|health|defen[cs]es?|function|response))|thyroid|libido|fertility|circulation|digestion
	(?:gut|heart|liver|brain|joint|bone|kidney|mental|prostate|hormonal) (?:health|function)|liver|kidneys|arteries|colon
	eyesight|bone density|collagen production|cartilage|appetite|lymph(?:atic system)?|nervous system|milk supply|(?:menstrual|your) (?:cycle|periods)|heart rate|blood|serotonin|dopamine|microbiome|gut flora|white blood cells
`;
const CHANGES = oneOf`
	lower|reduc|rais|boost|balanc|rebalanc|regulat|control|stabili[sz]|improv|increas|support|strengthen|restor|reset|cleans
	speed|rev|fire|kick start|jump start|supercharg|suppress|curb|stimulat|repair|rebuild|unclog|flush|drop|cut|fix|aid|promot|manag
`;
const MEDICINE = oneOf`
	medications?|medicines?|meds|pills|prescriptions?|anti depressants?|antibiotics?|antihistamines?|pain killers?|inhalers?
	insulin|ibuprofen|advil|tylenol|aspirin|statins?|steroids?|ozempic|wegovy|botox|fillers|adderall|xanax|viagra|accutane
	chemo(?:therapy)?|surgery|therapy|therapist|doctor|dentist|dermatologist|chiropractor|vet|cpap|vaccines?|face lift
`;
const BODY_WEIGHT = oneOf`weight|fat|pounds|lbs?|kilos?|kgs?|kilograms|inches|(?:dress|pant|jean)s? sizes?|love handles|flab|calories`;
const CURED_GOODS = oneOf`
	ham|meats?|salami|bacon|salmon|fish|pork|beef|sausages?|olives?|prosciutto|chorizo|jerky|yolks?|eggs?|charcuterie|lemons?
	cheeses?|garlic|leather|tobacco|soaps?|bars?|wax|candles?|resin|epoxy|polish|top coat|coat|glue|paint|concrete|clay|wood|oak
	nails?|lamp|uv|led|ink|silicone|rubber|adhesive|sealant|cast iron|vanilla|tea leaves|gravlax|pancetta|brisket|trout|duck
`;
const BODY_PART = oneOf`
	(?:joint|muscle|knee|hip|shoulder|gum|nerve|bone|lung|eye|ear|wrist|ankle|disc|tendon|vein)s?|back|neck|spine|feet|foot|heart
	brain|stomach|gut|throat|scalp|skin|teeth|tooth|period|head|body
`;
/** Complaints that only a health claim would name. */
const CLINICAL_SYMPTOM = oneOf`
	(?!headache)${BODY_PART} (?:pains?|aches?|disease|damage|recession|decay|spasms?|strain)|(?:menstrual|arthritic|severe|constant) [a-z]{3,9}(?<=pain|cramps|aches?)
	pains|aches|ache (?:in|out)|in pain|painful|insulin|medications?|prescription drugs?|dosage|inflammation|inflamed|nausea|bloating|heartburn|indigestion|symptoms?|hair loss|baldness|clots|fibroids|cysts?
	brain fog|hot flash(?:es)?|flare ups?|high blood|immunity|immune system|metabolism|hormonal|deficienc(?:y|ies)|parasites
`;
const CURE = oneOf`cur(?:e|es|ed|ing)`;

export const MEDICAL_CLAIMS: Rule = {
	name: 'medical',
	patterns: phrases`
		${CURE}(?: all)?|curative|heal(?:s|ed|ing|er)?|${CLINICAL_SYMPTOM}|medicinal|therapeutic|detox(?:es|ing|if(?:y|ies|ying|ication))?
		(?:${ACTS_ON} ~3 |${CURE} ~2 |heal(?:s|ed|ing)? ~2 )?${DISEASE}(?: relief)?
		(?:${ACTS_ON}|${CURE}) ~3 ${SYMPTOM}
		${SYMPTOM} (?:relief|reliever|relieving|remedy|treatment|killer|killing|fighting|fighter|eraser|remover|prevention|reducing|busting)
		${SYMPTOM}(?:[?:.]| ~3) ${GOES_AWAY}|pain free|(?:for|against) (?:[a-z]{3,9}\x20)?(?:pain|inflammation|hair loss|allergies|cramps|nausea)
		anti (?:inflammatory|viral|fungal|biotic(?! free)|depressants?|ag(?:e)?ing|wrinkle|cellulite|septic)|pain killers?
		(?:leave|lose|retire|bin|dump|shelve|trade|put|throw|give up|cut (?:back|down) on|wean off|done with|bye to) ~2 (?:inhalers?|epi pens?|meds|medicine|pills|prescriptions?|crutches|cpap|ibuprofen|aspirin|antacids|eye drops) (?:behind|away|down|aside|at home|for (?:good|this)|in the (?:bin|trash)|once)|(?:inhalers?|meds|pills|prescriptions?|crutches|cpap) ~2 (?:can (?:go|retire|stay)|optional|gathers? dust|unnecessary)
		(?:fix(?:es)?|resets?|rebalances?|revives?|regenerates?|relieves?|rehabs?|realigns?|unblocks?) your (?:gut|back|knees|joints|neck|spine|lungs|brain|sleep|sinuses|shoulders|hips|nerves)
		(?:${ACTS_ON}|for|saves?|restores?|rescues?) ~2 (?:bad|sore|aching|achy|stiff|broken|swollen|injured|torn|sprained|pulled|creaky|bleeding|upset|irritated|infected) ${BODY_PART}
		(?:risk|chances?|odds) of ~2 (?:stroke|heart|death|dying|injury|getting sick|${SYMPTOM})|(?:adds?|extends?) ~2 (?:years to your life|life span)|live longer|(?:medical|health) (?:benefits|conditions?|breakthrough)|better (?:blood|digestion|circulation|eyesight)
		(?:(?:it|this|that|which) treats|(?:helps?|to|will|can|that) treat|treating|treatment for) (?:your |the )?(?:[a-z]{3,12}\x20)?${BODY_PART}(?! (?:to|like|right|well|kindly|gently))
		(?:protects?|strengthens?|repairs?|rebuilds?|restores?|cleanses?|good for|supports?) (?:your |a healthy )(?:heart|lungs|brain|bones|joints|gut|blood|cells)|(?:heart|gut|brain|joint) healthy|(?:keeps?|makes?) you (?:healthy|well<END>|thin|slim|skinny)
		(?:stops?|stopped|won't|never|no longer|no more|doesn't) (?:hurt(?:s|ing)?|ach(?:e|es|ing)|throb(?:s|bing)?|itching|coughing|snor(?:e|ing))(?! (?:to|the|your (?:wallet|floor)))|(?:less|zero|no|without|out of) pain
		(?:no|without) (?:pills|meds|medications?|drugs|needles|injections|surgery|prescription|diet(?:ing)?|exercise) (?:needed|required|necessary)|without (?:dieting|exercis(?:e|ing))|recover(?:y|s)? ~1 (?:from|after) ~1 (?:surgery|injury|illness)|(?:no more|fewer) ~3 (?:doctor|hospital|pharmacy|vet)|doctor away
		(?:smaller|slimmer|thinner|tinier) (?:waist|belly|stomach|thighs|arms|you)|${NUMBER} (?:pounds|lbs?|kilos?|kgs?) (?:in|within) (?:just )?(?:a|${NUMBER}) (?:days?|weeks?|months?)|(?:watch|see) ~1 (?:scale|pounds|weight) (?:drop|fall|go|melt|vanish|disappear)|(?:blocks?|absorbs?) (?:carbs|fat)
		anti depressants?|antibiotics|antihistamines?|statins|botox|ozempic|wegovy|chemo(?:therapy)?|(?:sleeping|diet|allergy|pain) pills?|(?:fights?|prevents?|stops?|slows?|reverses?) ~2 (?:decline|degeneration|memory loss|bone loss|(?:cell|sun|dna) damage)
		(?:${CHANGES}[a-z]{0,4}|good for|great for|helps?|keeps?|brings?) ~3 ${BODY_MEASURE}|blood (?:pressure|sugar)|cholesterol
		(?:immun(?:e|ity)|metabolism|hormone|testosterone|libido|appetite) (?:boost|support|balanc|suppress)[a-z]{0,4}
		(?:replac(?:e|es|ed|ing)|toss|ditch(?:ed)?|skip|quit|drop|swap|forget|cancel|throw (?:out|away)|stop(?:ped)? taking|(?:came|come|get|got) off|instead of|no more|no need for|alternative to|(?:better|faster|stronger) than|works? like|as (?:good|strong|effective) as|who needs|(?:never|won't|don't|no longer) need|goodbye to|without) ~2 ${MEDICINE}
		(?:nature's|natural) (?:ozempic|botox|adderall|xanax|viagra|antibiotic|remedy|medicine)|(?:botox|ozempic|face lift) in a|(?:prescription|medical|pharmaceutical|clinical) (?:strength|grade)
		(?:los(?:e|es|ing|t)|shed(?:s|ding)?|drop(?:s|ped|ping)?|burn(?:s|ed|ing)?|melt(?:s|ed|ing)?|torch(?:es)?|blast(?:s|ing)?|shred(?:s)?|dissolves?) ~3 ${BODY_WEIGHT}
		(?:weight|fat) (?:loss|gain|burn(?:er|ers|ing)?|melting|blocker|management)|(?:belly|body|stubborn|thigh|arm) fat|(?:gain|put on) ~1 weight|(?:down|lost) ${NUMBER} (?:pounds|lbs?|kilos?|kgs?|sizes|stone)
		(?:weight|fat|pounds|inches|kilos) ~2 (?:melts?|falls?|drops?|comes?|fell|melted|melting) (?:right )?(?:off|away)|(?:inches|pounds) off|drop(?:ped)? (?:a|two|three) sizes?
		slim(?:s|ming)? (?:you )?down|(?:slims?|shrinks?|flattens?|trims?) (?:your|the|my) (?:waist(?:line)?|belly|stomach|tummy|thighs)|flat(?:ter)? (?:belly|stomach|tummy)|get (?:skinny|ripped|shredded|thin|slim)|(?:slimming|skinny|diet) (?:tea|pills?|gummies|coffee|drops|patch)
		(?:builds?|building|gain(?:s|ed)?|packs? on|grows?|adds?) ~3 muscles?|muscle (?:gain|growth)s?|six pack abs|(?:transforms?|reshapes?) your body|(?:kills?|curbs?|suppress(?:es)?) ~1 (?:hunger|cravings)
		regrow(?:s|th|ing)?|(?:hair|lash(?:es)?|brows?|hairline) ~1 (?:grows?|grew|growing) back|grows? ~2 (?:hair|lashes) back|(?:stimulates?|boosts?|promotes?|speeds? up) ~1 (?:hair|lash) growth
		(?:repairs?|rebuilds?|regenerates?|restores?|mends?) ~2 (?:joints|cells|dna|tissue|nerves?|enamel|organs|lungs|gut|vision|hearing|memory)|(?:corrects?|fix(?:es)?|realigns?|straightens?) ~1 (?:posture|spine|vision)
		never (?:get|be|fall) (?:sick|ill)|(?:look|looks|looking) ${NUMBER} years younger|takes? ~1 years off|turns? back (?:the clock|time)|diagnos(?:e|es|is)|(?:get|getting) pregnant|(?:quit|stop) smoking|sleep aid|(?:improves?|sharpens?|boosts?) (?:your )?(?:memory|vision|iq)
	`,
	innocent: phrases`
		(?:cured|curing) (?!(?:my|your|her|his)\b)(?:[a-z]{2,12},?\x20){0,2}${CURED_GOODS}|cures? (?:your |the |each )?(?:own )?(?:gel|resin|polish|epoxy|top coat|coat|bacon|salmon|meats?|manicure)|(?:${CURED_GOODS}|gel|coats?) ~5 ${CURE}(?:<END>|(?= (?:in|under|for|to|with|over|fast|hard|quickly|overnight|and|slowly|evenly|on|by|at)\b))|cure (?:it |them )?(?:for|in) ${NUMBER} (?:sec|min|hour|day|week)[a-z]{0,4}|(?:dry|salt|air|sun|smoke|sugar|maple|hand|slow|cold|oil|heat|honey|fully) cur(?:ed|ing)|cur(?:e|ing) time|cured (?:for|in|with|over)|cures? (?:hard|clear|to a|under)|the cure (?:t shirt|tee|poster|vinyl|album|on vinyl)
		(?:insulin|medications?) (?:pen |travel )?(?:case|cooler|pouch|organi[sz]er|bag|box|pocket)|(?:holds?|fits?|stores?|sorts?|organi[sz]es?|room for|pocket for) ~3 (?:insulin|medications?)|(?:growing|takes?|took) pains|painful(?:ly)? (?:commutes?|meetings?|mondays?|waits?|small talk)
		pain free (?:assembly|set up|install[a-z]{0,5}|clean(?:ing| up)|packing|returns)
		self healing (?:cutting )?(?:mat|surface|film|board)|(?:digital|screen|phone|closet|wardrobe|inbox) detox|acne prone|acne studios|retail therapy
		[a-z]{3,12} ~2 (?:air|water|heat) circulation|[a-z]{3,12} ~2 (?:medicine (?:ball|cabinet|bag)|doctor(?:'s)? bag|pills (?:from|on|off)|prescription (?:lenses|glasses))|${ACTS_ON} ~3 (?:pills|the tension (?:knob|dial|rod)|tension (?:on|in|with) the|bites of)
		(?:tropic of|zodiac|sign|gemini|leo|aries|virgo|pisces|scorpio|libra|taurus) ~3 cancers?|cancers? ~3 (?:season|zodiac|sign|constellation|moon|sun|rising|pendant|necklace|charm|leo|gemini|virgo|pisces|scorpio)
		(?:reverse )?osmosis|metamorphosis|symbiosis|bohemia|academia|nostalgia|hypnosis|depression (?:glass|era)|(?:a|small|shallow|thumb) depression|(?:range|battery|packing|outfit) anxiety|imposter syndrome|main character syndrome
		${ACTS_ON} ~3 (?:pain au|pain de|fever dream|stress (?:ball|test|point)s?|rash guard|teething (?:ring|toy)|(?:cabin|spring|football|festival|baby) fever)
		${ACTS_ON} ~3 (?:wrinkles|stress|headaches?|pain) (?:out )?(?:from|in|on|of) ~2 (?:shirts?|linen|clothes|fabrics?|sheets|dress(?:es)?|suits?|curtains|[a-z]{3,10}ing|mornings?|travel|dinner|seams?|cables?|laundry)
		(?:steam(?:er|s)?|iron|fabric|linen|shirt|dress|weave|blend|suitcase|cubes?|dryer) ~6 wrinkles(?: ~3 ${GOES_AWAY})?
		treat (?:yourself|your ~1 to) ~3 ${SYMPTOM}|(?:lose|loses|shed|sheds|drop|drops) ~2 (?:weight|pounds|inches) (?:from|in|off|of|on|onto) (?:your|the) (?:bag|pack|backpack|luggage|suitcase|hem|rack|floor|mat|bar)|drop the weight<END>|melts? the (?:bacon |duck )?fat (?:in|for|into)|(?:low|no|zero) (?:in )?cholesterol|cholesterol free
	`,
};
