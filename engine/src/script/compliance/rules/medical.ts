import { NUMBER, oneOf, phrases, together } from '../patterns';
import type { Rule } from '../types';

/** Named conditions have no place in an ad, whatever is said of them. */
const DISEASE = oneOf`
	acne|eczema|rosacea|melasma|alopecia|vitiligo|[a-z]{3,16}(?:itis|osis|iasis|algia|emia|opathy)|diabet(?:es|ics?)
	cancers?|tumou?rs?|asthma|insomnia|migraines?|depression|anxiety|adhd|autism|ptsd|ocd|dementia|alzheimer'?s?
	parkinson'?s|epilepsy|hypertension|covid|coronavirus|influenza|flu|pneumonia|ibs|pcos|utis?|gout|sciatica|vertigo
	tinnitus|herpes|hiv|lupus|crohn'?s|apno?ea|obesity|infertility|erectile dysfunction|acid reflux|ha?emorrhoids
	infections?|diseases?|illness(?:es)?|disorders?|syndrome|ailments?|panic attacks?|heart attacks?|cold sores?
	carpal tunnel|varicose veins|chronic (?:pain|fatigue)|ulcers?|kidney stones|hay fever|athlete'?s foot|ringworm
	cataracts|glaucoma|seizures?|incontinence|heart (?:failure|problems?|conditions?)|hernia|concussion|shingles|measles
	malaria|strep|e\.? coli|mrsa|vertebrae|anorexia|bulimia|schizophrenia|impotence|lyme|celiac|coeliac|gerd|copd|tmj
	bunions?|o?edema|mange|constipation|diarrho?ea|hip dysplasia
	(?:near|far|short|long) sighted(?:ness)?|myopia|astigmatism|macular|(?:sun|heat) stroke|dizziness|palpitations|tremors?
	(?:motion|morning|travel|altitude|sea|car) sick(?:ness)?|(?:fallen|collapsed) arches|shin splints|tennis elbow|whiplash
	restless legs?|leaky gut|fatty liver|cradle cap|bed wetting|hot spots on|gall stones|scabies|jaundice|hearing loss
	[a-z]{3,12}(?:plegia|rrho?ea|algesia|glyca?emic)|(?:hyp(?:o|er)|(?:under|over) active |sluggish )thyroid(?:ism)?
	chicken pox|canker sores?|bed sores?|candida
`;
/** Complaints that a line may mention, as long as the product does nothing to them. */
const SYMPTOM = oneOf`
	pains?|aches?|(?:head|back|tooth|stomach|ear)aches?|aching|soreness|sore (?:throat|muscle|joint|back|knee|gum)s?
	inflammation|swelling|cramps?|nausea|bloat(?:ing)?|heartburn|indigestion|reflux|allerg(?:y|ies)|rash(?:es)?|hives
	itch(?:ing|iness)?|itchy skin|redness|breakouts?|pimples?|zits?|blemishes|blackheads?|scars?|scarring|stretch marks
	cellulite|(?:hyper)?pigmentation|(?:dark|age|sun) spots|dark circles|wrinkles|fine lines|crow'?s feet|dandruff
	hair (?:loss|fall|thinning)|thinning hair|baldness|balding|bald (?:spots?|patches)|colds
	(?:a|the common|your) cold<END>
	coughs?|fevers?|congestion|sinus(?:es)?|virus(?:es)?|germs|bacteria|fung(?:us|i)|parasites|toxins|wounds?
	injur(?:y|ies)
	bruises|sunburns?|warts?|cavities|tooth decay|plaque|symptoms?|flare ups?|hot flash(?:es)?|menopause|pms|colic
	teething|snoring|fatigue|brain fog|hangovers?|stress|burnout|sickness|dry eyes?|tension|spasms?|blisters?|bites
	cuts and|burns<END>|irritation|puffiness|panic|sadness|mood swings|getting sick|ag(?:e)?ing
	stiff(?:ness| joints| neck)
	sleepless(?:ness)?|(?:sleep|skin|gut|health|joint|digestive) (?:problems|issues|conditions?)|addiction|blood clots
	strokes<END>
	sniffles|lice|worms|skin tags?|moles|dehydration|low mood|(?:winter|baby) blues|anxious [a-z]{3,10}
	water (?:weight|retention)
	(?:a|the|any|your) (?:burn|bruise|sprain|limp|sting)<END>|lesions?|sores|phlegm|mucus|wheez(?:e|ing)|sneezing
	night sweats|numbness
	jet lag|grief|trauma|eye (?:bags|strain)|sagging skin|double chin|jowls|spider veins|ingrown (?:hairs?|toe nails?)
	allergic reactions?
	coughing|(?:winter|stomach|seasonal|tummy) bugs?|fractures|cystic [a-z]{3,8}
	(?:cuts|nicks),? (?:and )?(?:scrapes|grazes)|sprains|pinkeye
	bleeding|getting ill|receding hairline|curved spine|bad posture
`;
const ACTS_ON = oneOf`
	treat(?:s|ed|ing|ments?)?|prevent(?:s|ed|ing|ion)?|reliev(?:e|es|ed|ing)|relief|eas(?:e|es|ed|ing)|alleviat(?:e|es|ing)
	sooth(?:e|es|ed|ing)|calm(?:s|ed|ing)?|reduc(?:e|es|ed|ing)|lower(?:s|ed|ing)?|fight(?:s|ing)?|combat(?:s|ting)?
	kill(?:s|ed|ing)?|stop(?:s|ped|ping)?|end(?:s|ed)?|eliminat(?:e|es|ed|ing)|eras(?:e|es|ed|ing)|remov(?:e|es|ed|ing)
	revers(?:e|es|ed|ing)|clear(?:s|ed|ing)?|fix(?:es|ed|ing)?|banish(?:es|ed)?|beat(?:s|ing)?|fad(?:e|es|ed|ing)
	shrink(?:s|ing)?|zaps?|destroys?|targets?|tackles?|flush(?:es|ing)?|melt(?:s|ed|ing)?|numbs?|manag(?:e|es|ing)
	(?:get|gets|got|getting) rid of|(?:ward|fend)s? off|wip(?:e|es|ed) out|knocks? out|takes? away
	protects? ~2 (?:against|from)
	help(?:s|ed)?(?: with)?|good for|works? (?:on|for)|no more|goodbye(?: to)?|bye|free (?:of|from)|remed(?:y|ies)
	slow(?:s|ing)|undo(?:es)?
	mend(?:s|ing)?|repair(?:s|ed|ing)?|solv(?:e|es|ed)|resolves?|lessens?|minimi[sz]es?|dulls?|defeats?|conquers?|wards?
	drains?|dissolves?|attacks?
	(?:solution|answer|fix|defen[cs]e|protection) (?:for|to|against)|lifts?|chases?|sends?|blocks?|avoid|controls?
	(?:dries|dry) (?:up|out)
	(?:quell|silenc|settl|shorten|shift|halt|curb|correct|tam|sooth|smooth|soften|lighten|diminish|counteract|neutrali[sz])(?:e?s|e|ed|ing)?
	(?:eradicat|obliterat|crush|nix|purg|suppress|inhibit|address|battl|overcom|reliev|vanquish|dispel|expel|kick)(?:e?s|e|ed|ing)?
	(?:shield|guard|defend)s? ~2 (?:against|from)|(?:stave|head|hold|shake|see)s? off|(?:bring|cut|take|calm)s? down
	(?:draw|pull|drive|stamp)s? out
	takes? (?:care of|the ~1 (?:out of|off))|(?:puts? an? (?:end|stop)|so long|farewell|adios) to|does away with
	closes(?! over)|quiets|fills in|never ~2 (?:get|have|catch)
	(?:shuts?|dials?|tones?) down|(?:levels?|evens?) out|disinfects?|sterili[sz]es?|hold(?:s|ing)? back|wash(?:es)? away
	rids?|improv(?:e|es|ing)
	straightens?
`;
const GOES_AWAY = oneOf`
	gone|vanish(?:es|ed)?|disappear(?:s|ed)?|(?:go|goes|went|melts?|melted|fades?) away|clear(?:s|ed)(?: up)?|stopped
	faded?|away|at bay|(?:don't|doesn't|won't) stand a chance|(?:has|have) met (?:its|their) match|improves?|gets? better
	no more<END>|solved|sorted|fixed|a (?:memory|thing of the past)|history|melts?|shrinks?|subsides?|eases|stops
	(?:is|are) (?:toast|over|done for)|(?:drops?|falls?|backs?|eases?) off
	(?:calms?|quiets?|settles?|dies|goes|comes?) down|goodbye|be gone|lets? up|for good
`;
const BODY_MEASURE = oneOf`
	blood (?:pressure|sugar|flow|glucose)|cholesterol|insulin|cortisol|testosterone|o?estrogen|hormones?|metabolism
	immun(?:ity|e (?:system|health|defen[cs]es?|function|response))|thyroid|libido|fertility|circulation|digestion
	(?:gut|heart|liver|brain|joint|bone|kidney|mental|prostate|hormonal) (?:health|function)|liver|kidneys|arteries|colon
	eyesight|bone density|collagen production|cartilage|appetite|lymph(?:atic system)?|nervous system|milk supply
	(?:menstrual|your) (?:cycle|periods)|heart rate|blood|serotonin|dopamine|microbiome|gut flora|white blood cells
	glucose|airways|follicles|triglycerides|sperm|ovulation|bowels?|bladder|prostate|pancreas|organs|melatonin|a1c|bmi
	oxygen levels
`;
const CHANGES = oneOf`
	lower|reduc|rais|boost|balanc|rebalanc|regulat|control|stabili[sz]|improv|increas|support|strengthen|restor|reset
	cleans
	speed|rev|fire|kick start|jump start|supercharg|suppress|curb|stimulat|repair|rebuild|unclog|flush|drop|cut|fix|aid
	promot|manag
	purif|activat|reactivat|enhanc|optimi[sz]|normali[sz]|elevat|clear|open|protect|fortif|ignit|accelerat|stead|slash|wak
`;
const MEDICINE = oneOf`
	medications?|medicines?|meds|pills|prescriptions?|anti depressants?|antibiotics?|antihistamines?|pain killers?
	inhalers?
	insulin|ibuprofen|advil|tylenol|aspirin|statins?|steroids?|ozempic|wegovy|botox|fillers|adderall|xanax|viagra|accutane
	chemo(?:therapy)?|surgery|therapy|therapist|doctor|dentist|dermatologist|chiropractor|vet|cpap|vaccines?|face lift
	physio|ambien|prozac|metformin|rogaine|minoxidil|antacids|laxatives|injections|(?:allergy|flu|insulin) shots?|hearing aids?
	(?:heart|sleeping|allergy|water) tablets
`;
const BODY_WEIGHT = oneOf`weight|fat|pounds|lbs?|kilos?|kgs?|kilograms|inches|(?:dress|pant|jean)s? sizes?|love handles|flab|calories|(?:a|one|two) stone(?! (?:in|into|on|from))`;
const CURED_GOODS = oneOf`
	ham|meats?|salami|bacon|salmon|fish|pork|beef|sausages?|olives?|prosciutto|chorizo|jerky|yolks?|eggs?|charcuterie
	lemons?
	cheeses?|garlic|leather|tobacco|soaps?|bars?|wax|candles?|resin|epoxy|polish|top coat|coat|glue|paint|concrete|clay
	wood|oak
	nails?|lamp|uv|led|ink|silicone|rubber|adhesive|sealant|cast iron|vanilla|tea leaves|gravlax|pancetta|brisket|trout
	duck
`;
const BODY_PART = oneOf`
	(?:joint|muscle|knee|hip|shoulder|gum|nerve|bone|lung|eye|ear|wrist|ankle|disc|tendon|vein)s?|back|neck|spine|feet
	foot|heart
	brain|stomach|gut|throat|scalp|skin|teeth|tooth|period|head|body
	tummy|belly|bowel|bladder|chest|jaw|nose|sinus(?:es)?|(?:leg|arm|elbow|toe|heel|ligament|hamstring|airway|pore)s?
`;
/** Complaints that only a health claim would name. */
const CLINICAL_SYMPTOM = oneOf`
	(?!headache)${BODY_PART} (?:pains?|aches?|disease|damage|recession|decay|spasms?|strain)
	(?:menstrual|arthritic|severe|constant) [a-z]{3,9}(?<=pain|cramps|aches?)
	pains|aches|ache (?:in|out)|in pain|painful|insulin|medications?|prescription drugs?|dosage|inflammation|inflamed
	nausea|bloating|heartburn|indigestion|symptoms?|hair loss|baldness|clots|fibroids|cysts?
	brain fog|hot flash(?:es)?|flare ups?|high blood|immunity|immune system|metabolism|hormonal|deficienc(?:y|ies)
	parasites
`;
/** Any part of the body that is called one of these is a condition. */
const AFFLICTED = oneOf`
	swollen|injured|sprained|pinched|slipped(?! back)|herniated|bulging|bleeding|infected|arthritic|irritable|fractured
	dislocated
	receding|congested|runny|throbbing|diseased|ulcerated|overactive
`;
const HURTING = oneOf`hurt(?:s|ing)?|ach(?:e|es|ing)|throb(?:s|bing)?|ringing|swelling|stiffness|soreness|numbness|twinges?|cramping`;
const FIGURE = oneOf`waist(?:line)?|belly|tummy|stomach|thighs|hips|love handles|muffin top|double chin|midsection|arm flab`;
const RESHAPES = oneOf`(?:shrink|slim|flatten|trim|whittl|sculpt|melt|tighten|blast|reduc)(?:e?s|e|ed|ing)?`;
/** Complaints with no everyday sense, so that any talk of acting on them is a claim. */
const AILMENT = oneOf`
	wounds|fung(?:us|al)|warts?|rash(?:es)?|dandruff|cellulite|stretch marks|pimples?|blackheads|cavities|tooth decay
	menopause|colic|snoring|lice|sore throat|cough(?:s|ing)?|cramps|scars|breakouts|(?:back|tooth|ear)aches?|allergies
`;
const CURE = oneOf`cur(?:e|es|ed|ing)`;

export const MEDICAL_CLAIMS: Rule = {
	name: 'medical',
	patterns: phrases`
		${CURE}(?: all)?|curative|heal(?:s|ed|ing|er)?|${CLINICAL_SYMPTOM}|medicinal|therapeutic
		detox(?:es|ing|if(?:y|ies|ying|ication))?
		(?:${ACTS_ON} ~3 |${CURE} ~2 |heal(?:s|ed|ing)? ~2 )?${DISEASE}(?: relief)?
		(?:${ACTS_ON}|${CURE}) ~4 ${SYMPTOM}
		${SYMPTOM} (?:relief|reliever|relieving|remedy|treatment|killer|killing|fighting|fighter|eraser|remover|prevention|reducing|busting)
		${SYMPTOM}(?:[?:.]| ~3) ${GOES_AWAY}|pain free
		(?:for|against) (?:[a-z]{3,9}\x20)?(?:pain|inflammation|hair loss|allergies|cramps|nausea)
		anti (?:inflammatory|viral|fungal|biotic(?! free)|depressants?|ag(?:e)?ing|wrinkle|cellulite|septic)|pain killers?
		(?:leave|lose|retire|bin|dump|shelve|trade|put|throw|give up|cut (?:back|down) on|wean off|done with|bye to) ~2 (?:inhalers?|epi pens?|meds|medicine|pills|prescriptions?|crutches|cpap|ibuprofen|aspirin|antacids|eye drops) (?:behind|away|down|aside|at home|for (?:good|this)|in the (?:bin|trash)|once)
		(?:inhalers?|meds|pills|prescriptions?|crutches|cpap) ~2 (?:can (?:go|retire|stay)|optional|gathers? dust|unnecessary)
		(?:fix(?:es)?|resets?|rebalances?|revives?|regenerates?|relieves?|rehabs?|realigns?|unblocks?) your (?:gut|back|knees|joints|neck|spine|lungs|brain|sleep|sinuses|shoulders|hips|nerves)
		(?:${ACTS_ON}|for|saves?|restores?|rescues?) ~2 (?:bad|sore|aching|achy|stiff|broken|swollen|injured|torn|sprained|pulled|creaky|bleeding|upset|irritated|infected|raw|scratchy|damaged|worn out|weak|inflamed|tender) ${BODY_PART}
		(?:risk|chances?|odds) of ~2 (?:stroke|heart|death|dying|injury|getting sick|${SYMPTOM})
		(?:adds?|extends?) ~2 (?:years to your life|life span)|live longer
		(?:medical|health) (?:benefits|conditions?|breakthrough)|better (?:blood|digestion|circulation|eyesight)
		(?:(?:it|this|that|which) treats|(?:helps?|to|will|can|that) treat|treating|treatment for) (?:your |the )?(?:[a-z]{3,12}\x20)?${BODY_PART}(?! (?:to|like|right|well|kindly|gently))
		(?:clears?|protects?|strengthens?|repairs?|rebuilds?|restores?|cleanses?|good for|supports?) (?:your |a healthy )(?:heart|lungs|brain|bones|joints|gut|blood|cells)
		(?:heart|gut|brain|joint) healthy|(?:keeps?|makes?) you (?:healthy|well<END>|thin|slim|skinny)
		(?:stops?|stopped|won't|never|no longer|no more|doesn't) (?:hurt(?:s|ing)?|ach(?:e|es|ing)|throb(?:s|bing)?|itching|coughing|snor(?:e|ing))(?! (?:to|the|your (?:wallet|floor)))
		(?:less|zero|no|without|out of) pain
		(?:no|without) (?:pills|meds|medications?|drugs|needles|injections|surgery|prescription|diet(?:ing)?|exercise) (?:needed|required|necessary)
		without (?:dieting|exercis(?:e|ing))|recover(?:y|s)? ~1 (?:from|after) ~1 (?:surgery|injury|illness)
		(?:no more|fewer) ~3 (?:doctor|hospital|pharmacy|vet)|doctor away
		(?:smaller|slimmer|thinner|tinier) (?:waist|belly|stomach|thighs|arms|you)
		${NUMBER} (?:pounds|lbs?|kilos?|kgs?) (?:in|within) (?:just )?(?:a|${NUMBER}) (?:days?|weeks?|months?)
		(?:watch|see) ~1 (?:scale|pounds|weight) (?:drop|fall|go|melt|vanish|disappear)|(?:blocks?|absorbs?) (?:carbs|fat)
		anti depressants?|antibiotics|antihistamines?|statins|ambien|prozac|xanax|adderall|viagra|botox|ozempic|wegovy
		chemo(?:therapy)?|(?:sleeping|diet|allergy|pain) pills?
		(?:fights?|prevents?|stops?|slows?|reverses?) ~2 (?:decline|degeneration|memory loss|bone loss|(?:cell|sun|dna) damage)
		(?:${CHANGES}[a-z]{0,4}|good for|great for|helps?|keeps?|brings?) ~3 ${BODY_MEASURE}|blood (?:pressure|sugar)
		cholesterol
		(?:immun(?:e|ity)|metabolism|hormone|testosterone|libido|appetite) (?:boost|support|balanc|suppress)[a-z]{0,4}
		(?:replac(?:e|es|ed|ing)|toss|ditch(?:ed)?|skip|quit|drop|swap|forget|cancel|(?:throw|threw|thrown) (?:out|away)|flush|in place of|substitute for|say no to|fire your|stop (?:seeing|using|paying)|stop(?:ped)? taking|(?:came|come|get|got) off|instead of|no more|no need for|alternative to|(?:better|faster|stronger) than|works? like|as (?:good|strong|effective) as|who needs|(?:never|won't|don't|no longer) need|goodbye to|without) ~2 ${MEDICINE}
		(?:nature's|natural) (?:ozempic|botox|adderall|xanax|viagra|antibiotic|remedy|medicine)
		(?:botox|ozempic|face lift) in a|(?:prescription|medical|pharmaceutical|clinical) (?:strength|grade)
		(?:los(?:e|es|ing|t)|shed(?:s|ding)?|drop(?:s|ped|ping)?|burn(?:s|ed|ing)?|melt(?:s|ed|ing)?|torch(?:es)?|blast(?:s|ing)?|shred(?:s)?|dissolves?) ~3 ${BODY_WEIGHT}
		(?:weight|fat) (?:loss|gain|burn(?:er|ers|ing)?|melting|blocker|management)|(?:belly|body|stubborn|thigh|arm) fat
		(?:gain|put on) ~1 weight|(?:down|lost) ${NUMBER} (?:pounds|lbs?|kilos?|kgs?|sizes|stone)
		(?:weight|fat|pounds|inches|kilos) ~2 (?:melts?|falls?|drops?|comes?|fell|melted|melting) (?:right )?(?:off|away)
		(?:inches|pounds) off(?! (?:the|your|a) (?:hem|floor|ground|table|desk|wall|pack|bag|legs? of))
		drop(?:ped)? (?:a|two|three) sizes?
		slim(?:s|ming)? (?:you )?down(?! (?:your|the|a) (?!${FIGURE}))|(?:slims|shrinks?|flattens?|trims) the ${FIGURE}
		flat(?:ter)? (?:belly|stomach|tummy)|get (?:skinny|ripped|shredded|thin|slim)
		(?:slimming|skinny|diet) (?:tea|pills?|gummies|coffee|drops|patch)
		(?:builds?|building|gain(?:s|ed)?|packs? on|puts? on|grows?|adds?) ~5 muscles?(?! (?:tee|tank|car|memory))
		muscle (?:gain|growth)s?|six pack abs|(?:transforms?|reshapes?) your body
		(?:kills?|curbs?|suppress(?:es)?) ~1 (?:hunger|cravings)
		regrow(?:s|th|ing)?|(?:hair|lash(?:es)?|brows?|hairline) ~1 (?:grows?|grew|growing) back
		grows? ~2 (?:hair|lashes) back|(?:stimulates?|boosts?|promotes?|speeds? up) ~1 (?:hair|lash) growth
		(?:repairs?|rebuilds?|regenerates?|restores?|mends?) ~3 (?:joints|cells|dna|tissue|nerves?|enamel|organs|lungs|gut|vision|hearing|memory)
		(?:corrects?|fix(?:es)?|realigns?|straightens?) ~1 (?:posture|spine|vision)
		never (?:get|be|fall) (?:sick|ill)|(?:look|looks|looking) ${NUMBER} years younger|takes? ~1 years off
		turns? back (?:the clock|time)|diagnos(?:e|es|is)|(?:get|getting) pregnant|(?:quit|stop) smoking|sleep aid
		(?:improves?|sharpens?|boosts?) (?:your )?(?:memory|vision|iq)
		${AFFLICTED} ${BODY_PART}|(?:broken|brittle) bones|frozen shoulder|(?:blocked|stuffy) (?:nose|airways?|sinuses)
		upset (?:stomach|tummy)
		${HURTING} (?:in|from|out of) (?:your|my|his|her|the) ~1 ${BODY_PART}
		(?:your|my|his|her) ~1 ${BODY_PART} ~2 (?:stop(?:s|ped)?|quits?|no longer|won't|doesn't|don't|never|hasn't) ~2 ${HURTING}
		(?:builds?|for) (?:strong|healthy)(?:er)? (?:bones|joints|lungs)
		(?:your|my) (?:sinuses|arteries|liver|kidneys|colon|glucose|thyroid|hormones|blood stream|prostate|lymph nodes)
		fat cells
		(?:heavy metals|toxins|impurities|poisons?) ~3 (?:body|blood|system)|(?:makes?|keeps?) you immune
		(?:your|the) body's (?:defen[cs]es|ability)
		(?:brings?|gets?|keeps?|takes?) ~2 ${SYMPTOM} (?:down|under control|in check)
		(?:helps? you|trying to) (?:conceive|ovulate)
		(?:kick|quit|give up|beat)s? (?:nicotine|cigarettes|smoking|vaping|alcohol)
		(?:gets?|keeps?) ~4 joints (?:moving|working|supple|young)
		(?:speeds?|accelerates?|shortens?|aids?|faster) ~2 recovery
		(?:sleep|breathe|walk|hear|see) (?:normally|properly) again
		${RESHAPES} (?:away |down |inches off )?(?:your|my|that|those) ${FIGURE}
		(?:your|my) ${FIGURE} ~1 (?:shrink|shrank|melt|flatten|disappear|vanish)s?
		(?:inches|pounds|kilos|centimet[er]{2}s) (?:from|off|around) (?:your|my) ${FIGURE}|bulks? up
		(?:bigger|builds?|grows?) ~1 (?:biceps|glutes|abs)
		(?:you|you'll be|wake up|be|get|look|feel|i'm|i am) ${NUMBER} (?:pounds|lbs?|kilos?|kgs?|sizes?) (?:lighter|smaller|thinner|down)
		${together(AILMENT, `${ACTS_ON}|${GOES_AWAY}|faster|clos(?:e|es)`)}
		from (?:a )?size ${NUMBER} (?:down )?to ~3 in (?:a|${NUMBER}|just)
		(?:you|kids|child|children) (?:to )?grow ~2 taller|(?:eat|snack) less(?= without|<END>)
		${SYMPTOM} (?:out of|from) your (?:${BODY_PART}|calves)|(?:lose|ditch|shed|banish) (?:the|your|that) ${FIGURE}(?! (?:band|belt|strap|pack|bag))
		(?:brings? on|induces?) labou?r|(?:new|more) hair (?:on|in|growth)|(?:gives?|gets?) you (?:abs|a six pack)|${NUMBER} years younger
	`,
	innocent: phrases`
		(?:cured|curing) (?!(?:my|your|her|his)\b)(?:[a-z]{2,12},?\x20){0,2}${CURED_GOODS}
		cures? (?:your |the |each )?(?:own )?(?:gel|resin|polish|epoxy|top coat|coat|bacon|salmon|meats?|manicure)
		(?:${CURED_GOODS}|gel|coats?) ~5 ${CURE}(?:<END>|(?= (?:in|under|for|to|with|over|fast|hard|quickly|overnight|and|slowly|evenly|on|by|at)\b))
		cure (?:it |them )?(?:for|in) ${NUMBER} (?:sec|min|hour|day|week)[a-z]{0,4}
		(?:dry|salt|air|sun|smoke|sugar|maple|hand|slow|cold|oil|heat|honey|fully) cur(?:ed|ing)|cur(?:e|ing) time
		curing (?:racks?|rooms?|salts?|process|lamps?|lights?|ovens?)
		${together('caulk|glue|resin|epoxy|concrete|grout|silicone|adhesive|sealant|varnish|polymer clay', '(?:has|have|is|once|until|fully|it) cure[sd]')}
		${together('dice|miniatures?|party|campaign|quest|wizard|cleric|dungeon', 'healer')}
		(?:caulk|glue|resin|epoxy|paint|polish|gel coat|concrete|cement|grout|silicone|clay|soap|wax|adhesive|sealant|varnish) (?:(?:has|is|to|fully|will) ){0,2}${CURE}(?:<END>| (?:fully|overnight|and))
		cured (?:for|in|with|over)|cures? (?:hard|clear|to a|under)|the cure (?:t shirt|tee|poster|vinyl|album|on vinyl)
		(?:insulin|medications?) (?:pen |travel )?(?:case|cooler|pouch|organi[sz]er|bag|box|pocket)
		(?:holds?|fits?|stores?|sorts?|organi[sz]es?|room for|pocket for) ~3 (?:insulin|medications?)
		(?:growing|takes?|took) pains|painful(?:ly)? (?:commutes?|meetings?|mondays?|waits?|small talk)
		pain free (?:assembly|set up|install[a-z]{0,5}|clean(?:ing| up)|packing|returns)
		heart aches?|healing (?:potions?|spells?) (?:with|in|for|cards?|tokens?)|(?:on|to|of|loves?) the cure<END>
		self healing (?:cutting )?(?:mat|surface|film|board)|(?:digital|screen|phone|closet|wardrobe|inbox) detox|acne prone
		acne studios|retail therapy
		[a-z]{3,12} ~2 (?:air|water|heat) circulation
		[a-z]{3,12} ~2 (?:medicine (?:ball|cabinet|bag)|doctor(?:'s)? bag|pills (?:from|on|off)|prescription (?:lenses|glasses))
		(?:removes?|lifts?|shaves?|clears?|stops?|prevents?) ~3 pills
		${ACTS_ON} ~3 (?:the tension (?:knob|dial|rod)|tension (?:on|in|with) the|bites of)
		(?:tropic of|zodiac|sign|gemini|leo|aries|virgo|pisces|scorpio|libra|taurus) ~3 cancers?
		cancers? ~3 (?:season|zodiac|sign|constellation|moon|sun|rising|pendant|necklace|charm|leo|gemini|virgo|pisces|scorpio)
		(?:reverse )?osmosis|metamorphosis|symbiosis|bohemia|academia|nostalgia|hypnosis|depression (?:glass|era)
		(?:a|small|shallow|thumb) depression|(?:range|battery|packing|outfit) anxiety|imposter syndrome
		main character syndrome
		${ACTS_ON} ~3 (?:pain au|pain de|fever dream|stress (?:ball|test|point)s?|rash guard|teething (?:ring|toy)|(?:cabin|spring|football|festival|baby) fever)
		${ACTS_ON} ~3 (?:wrinkles|stress|headaches?|pain) (?:out )?(?:from|in|on|of) ~2 (?:shirts?|linen|clothes|fabrics?|sheets|dress(?:es)?|suits?|curtains|[a-z]{3,10}ing|mornings?|travel|dinner|seams?|cables?|laundry)
		(?:steam(?:er|s)?|iron|fabric|linen|shirt|dress|weave|blend|suitcase|cubes?|dryer) ~6 wrinkles(?: ~3 ${GOES_AWAY})?
		treat (?:yourself|your ~1 to) ~3 ${SYMPTOM}
		(?:lose|loses|shed|sheds|drop|drops) ~2 (?:weight|pounds|inches) (?:from|in|off|of|on|onto) (?:your|the) (?:bag|pack|backpack|luggage|suitcase|hem|rack|floor|mat|bar)
		drop the weight<END>|melts? the (?:bacon |duck )?fat (?:in|for|into)|(?:low|no|zero) (?:in )?cholesterol
		cholesterol free
		(?:party|team|guild|raid|group)(?:'s)? healer|(?:plays?|playing) (?:a|the) healer|(?:uv|led) cur(?:e|ing)
		(?:blackhead|wrinkle) remover
		blood (?:pressure|sugar) (?:monitor|cuff|log|meter)
		${ACTS_ON} ~4 (?:tension (?:over|between|at|of)|fine lines (?:of|in|on) (?:your|the|a) (?:sketch|drawing|page|design)|(?:small|little|big|tiny|two|few) bites)
		${ACTS_ON} ~4 (?:(?:gummy|earth|book|garden) worms|(?:worms|moles) (?:in|from|out of) (?:the|your) (?:lawn|garden|compost|soil|yard))
		${ACTS_ON} ~4 wrinkles ~4 (?:shirts?|linens?|clothes|fabrics?|sheets|dress(?:es)?|suits?|curtains|collars?|blouses?|table cloths?|cotton|silk|paper|duvet|bedding|trousers|pants|jackets?|skirts?|laundry|outfits?|napkins?)
		${RESHAPES} ~3 your (?:waist|belly) (?:band|belt|strap|pack|bag)
		bulks? up (?:a|the|your) (?:soup|salad|stew|meal|bag|pocket|wallet)
	`,
};
