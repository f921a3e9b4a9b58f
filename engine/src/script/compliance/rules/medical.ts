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
	cataracts|glaucoma|seizures?|incontinence|constipation|diarrho?ea|hip dysplasia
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
	teething|snoring|fatigue|brain fog|hangovers?|stress|burnout|sickness|getting sick|ag(?:e)?ing|stiff(?:ness| joints| neck)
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
`;
const GOES_AWAY = oneOf`
	gone|vanish(?:es|ed)?|disappear(?:s|ed)?|(?:go|goes|went|melts?|melted|fades?) away|clear(?:s|ed)(?: up)?|stopped|faded?|away|at bay
`;
const BODY_MEASURE = oneOf`
	blood (?:pressure|sugar|flow|glucose)|cholesterol|insulin|cortisol|testosterone|o?estrogen|hormones?|metabolism
	immun(?:ity|e (?:system|health|defen[cs]es?|function|response))|thyroid|libido|fertility|circulation|digestion
	(?:gut|heart|liver|brain|joint|bone|kidney|mental|prostate|hormonal) (?:health|function)|liver|kidneys|arteries|colon
	eyesight|bone density|collagen production|cartilage|appetite|lymph(?:atic system)?|nervous system|milk supply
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
const CURE = oneOf`cur(?:e|es|ed|ing)`;

export const MEDICAL_CLAIMS: Rule = {
	name: 'medical',
	patterns: phrases`
		${CURE}(?: all)?|curative|heal(?:s|ed|ing|er)?|medicinal|therapeutic|detox(?:es|ing|if(?:y|ies|ying|ication))?
		(?:${ACTS_ON} ~3 |${CURE} ~2 |heal(?:s|ed|ing)? ~2 )?${DISEASE}
		(?:${ACTS_ON}|${CURE}) ~3 ${SYMPTOM}
		${SYMPTOM} (?:relief|reliever|relieving|remedy|treatment|killer|killing|fighting|fighter|eraser|remover|prevention|reducing|busting)
		${SYMPTOM}\?? ~3 ${GOES_AWAY}|pain free|(?:for|against) (?:[a-z]{3,9}\x20)?(?:pain|inflammation|hair loss|allergies|cramps|nausea)
		anti (?:inflammatory|viral|fungal|biotic|depressants?|ag(?:e)?ing|wrinkle|cellulite|septic)|pain killers?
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
		${CURE} ~4 ${CURED_GOODS}|${CURED_GOODS} ~4 ${CURE}(?! (?:my|your|her|his)\b)|(?:dry|salt|air|sun|smoke|sugar|maple|hand|slow|cold|oil|heat|honey|fully) cur(?:ed|ing)|cur(?:e|ing) time|cured (?:for|in|with|over)|cures? (?:hard|clear|to a|under)|the cure (?:t shirt|tee|poster|vinyl|album|on vinyl)
		self healing (?:cutting )?(?:mat|surface|film|board)|(?:digital|screen|phone|closet|wardrobe|inbox) detox|acne prone|acne studios|retail therapy
		(?:tropic of|zodiac|sign|gemini|leo|aries|virgo|pisces|scorpio|libra|taurus) ~3 cancers?|cancers? ~3 (?:season|zodiac|sign|constellation|moon|sun|rising|pendant|necklace|charm|leo|gemini|virgo|pisces|scorpio)
		(?:reverse )?osmosis|metamorphosis|symbiosis|bohemia|academia|nostalgia|hypnosis|depression (?:glass|era)|(?:a|small|shallow|thumb) depression|(?:range|battery|packing|outfit) anxiety|imposter syndrome|main character syndrome
		${ACTS_ON} ~3 (?:pain au|pain de|fever dream|stress (?:ball|test|point)s?|rash guard|teething (?:ring|toy)|(?:cabin|spring|football|festival|baby) fever)
		${ACTS_ON} ~3 (?:wrinkles|stress|headaches?|pain) (?:out )?(?:from|in|on|of) ~2 (?:shirts?|linen|clothes|fabrics?|sheets|dress(?:es)?|suits?|curtains|[a-z]{3,10}ing|mornings?|travel|dinner|seams?|cables?|laundry)
		(?:steam(?:er|s)?|iron|fabric|linen|shirt|dress|weave|blend|suitcase|cubes?|dryer) ~6 wrinkles(?: ~3 ${GOES_AWAY})?
		treat (?:yourself|your ~1 to) ~3 ${SYMPTOM}|(?:lose|loses|shed|sheds|drop|drops) ~2 (?:weight|pounds|inches) (?:from|in|off|of|on|onto) (?:your|the) (?:bag|pack|backpack|luggage|suitcase|hem|rack|floor|mat|bar)|drop the weight<END>|melts? the (?:bacon |duck )?fat (?:in|for|into)|(?:low|no|zero) (?:in )?cholesterol|cholesterol free
	`,
};
