import { oneOf } from '../compliance/patterns';

// Words that state a fact about a product wherever they stand. Those that as often set a scene (coffee, glass, water,
// wood, paper) are absent, and count only in a frame such as "made of" or "tastes like".

const MATERIAL = oneOf`
	cotton|linen|silk|wool|merino|cashmere|alpaca|leather|suede|denim|velvet|satin|fleece|nylon|polyester|spandex|elastane
	lycra|viscose|rayon|bamboo|hemp|latex|silicone|memory foam|microfib(?:er|re)|neoprene|gore tex|stainless|steel|titanium
	alumin(?:i)?um|copper|brass|cast iron|carbon fib(?:er|re)|ceramic|porcelain|stoneware|marble|borosilicate|oak|walnut|teak
	acacia|rattan|sterling|platinum|solid gold|(?:gold|silver) plated|karat|diamonds?|sapphires?|moissanite|soy wax|bees wax
`;
const INGREDIENT = oneOf`
	vitamins?(?:\x20[a-ek]\d{0,2})?|retinol|retinoids?|niacinamide|hyaluronic|salicylic|glycolic|lactic|ceramides?|peptides?|collagen
	squalane|keratin|biotin|spf|zinc|magnesium|calcium|omega|probiotics?|prebiotics?|electrolytes?|antioxidants?|protein|creatine
	caffeine|melatonin|ashwagandha|adaptogens?|turmeric|ginseng|spirulina|aloe|shea|argan|jojoba|rosehip|tea tree|charcoal|cbd
	essential oils?|botanicals?|minerals|nutrients|superfoods?|parabens?|sul(?:f|ph)ates?|gluten|dairy|preservatives?|additives?|bpa|stevia
`;
const SCENT = oneOf`
	vanilla|lavender|jasmine|sandalwood|cedar(?:wood)?|bergamot|eucalyptus|patchouli|musk|oud|peppermint|mint|minty|citrus|lemon
	coconut|cinnamon|ginger|caramel|cocoa|chocolate|honey|almonds?|hazelnuts?|cashews?|peanuts?|strawberr(?:y|ies)|blueberr(?:y|ies)
	raspberr(?:y|ies)|mango(?:es)?|pineapple|watermelon|cucumber|chamomile|rosemary|matcha|sea salt
`;
const FEATURE = oneOf`
	(?:water|leak|spill|sweat|shock|wind|smudge|transfer|shatter|rust|stain|scratch|heat|chew) (?:proof|resistant)|organic|vegan
	hypoallergenic|non (?:toxic|stick|slip|gmo|comedogenic)|all natural|plant based|hand (?:made|crafted|poured|stitched|woven)
	(?:dishwasher|microwave|oven|reef|food|baby|pet) safe|machine washable|biodegradable|compostable|recycl(?:ed|able)|eco friendly
	sustainabl[ey]|fair trade|cold pressed|small batch|grass fed|rechargeable|wireless|cordless|bluetooth|usb|noise cancel+ing
	insulated|antibacterial|orthop(?:a)?edic|warranty|kosher|halal|keto|unscented|unsweetened|fast charging|moisture wicking
`;

export const PRODUCT_FACT = oneOf`${MATERIAL}|${INGREDIENT}|${SCENT}|${FEATURE}`;

const FILLERS = String.raw`(?:(?:a|an|the|real|pure|fresh|soft|warm|rich|natural|premium|fine|sweet)\x20){0,3}`;
const WORD = '([a-z]{3,20})';

/** Each captures the word that it claims for the product. */
export const FACT_FRAMES = [
	String.raw`(?:(?:made|crafted|woven|built|brewed|blended|formulated) (?:of|from|with)|(?:infused|enriched|scented|flavou?red|fortified|sweetened) with|contains|rich in|(?:notes?|hints?|scent|aroma) of)\x20${FILLERS}${WORD}`,
	String.raw`(?:smells?|tastes?) (?:of|like)\x20${FILLERS}${WORD}`,
	String.raw`${WORD}(?:-(?:scented|infused|flavou?red)|\x20extract)`,
	String.raw`(?:made|grown|crafted|designed|sourced) (?:in|from)\x20(?:the\x20)?(italy|france|japan|korea|usa|america|germany|switzerland|england|britain|uk|europe|spain|portugal|australia|canada)`,
];

/** What a frame can hold without claiming anything: "tastes like summer". */
export const FIGURES_OF_SPEECH = `
	you your yours it this that what home summer winter spring autumn fall morning evening night weekend sunday saturday friday
	holiday vacation love care time calm victory freedom success win plan day break something nothing someone somebody everything
	intention purpose one small little good new clean tomorrow today more hand moment habit reward dinner breakfast lunch effort
`;

export const MEASURE = oneOf`
	%|per cent|ml|millilit(?:er|re)s?|lit(?:er|re)s?|oz|ounces?|g|grams?|mg|milligrams?|kg|kilos?|lbs?|pounds?|inch(?:es)?|cm|mm
	watts?|volts?|mah|lumens|degrees|calories|kcal|dollars?|bucks|euros?|servings?|ingredients|shades|colou?rways|sizes|speeds
	settings|modes|flavou?rs|scents|washes
`;
