import type { Shape } from './shape';
import { anyOf, textOf, type Words } from './words';

const UNPACKAGED = 'no packaging';
const UNKNOWN = 'as pictured';

const CONTAINER = anyOf(`(?:spray|pump|dropper|squeeze|glass|plastic)_bottle bottle (?:glass_)?jar (?:squeeze_)?tube
	carton tub pouch sachet tin (?:gift_)?box blister_pack
	(?<=(?:\\ba|\\bper|\\beach|\\d\\s?(?:ml|cl|oz)|alumini?um|slim|tall)\\s)can can(?=s|\\sof\\b) (?<=\\d\\s?(?:g|kg|oz|lb)\\s)bag`);

/** Goods that are photographed lying flat, hanging or worn. */
const SOFT_GOODS = anyOf(`hoodie (?:t_|sweat)?shirt tee tank_top sweater jumper cardigan jacket coat dress skirt jeans
	trousers pants leggings shorts sock scarf glove bra swimsuit necklace bracelet earring towel blanket rug leash`);
const HARD_GOODS = anyOf(`shoe sneaker trainer loafer boot sandal slipper hat backpack handbag tote wallet belt watch
	ring (?:sun)?glasses collar harness (?:hair_)?dryer straightener headphone earbud speaker charger keyboard mouse
	camera phone lamp clock mug cup bowl vase teapot kettle pan knife blender toy plush(?:ie)? mat dumbbell notebook pen
	chair pillow cushion`);

/** Goods that the backdrop shows through. */
const LOOP_GOODS = anyOf('collar bracelet bangle anklet necklace ring hoop belt headband');

interface Guess {
	contents: RegExp;
	packaging: string;
	fits(shape: Shape): boolean;
}

const isCylinder = ({ form, isRound }: Shape) => form === 'straight' && isRound;
const isTall = ({ tallness }: Shape) => tallness > 1.4;
const isSlim = ({ tallness }: Shape) => tallness > 1.8;

/** The usual pack of some contents, where the outline rules out the others. The first that fits is taken. */
const GUESSES: Guess[] = [
	{ contents: anyOf('lipstick lip_balm mascara'), packaging: 'tube', fits: isSlim },
	{
		contents: anyOf('beer ipa lager ale stout cider soda cola seltzer energy_drink cold_brew'),
		packaging: 'can',
		fits: shape => isCylinder(shape) && isTall(shape),
	},
	{
		contents: anyOf('milk juice \\p{L}*gh?urt broth'),
		packaging: 'carton',
		fits: shape => shape.form === 'straight' && !shape.isRound && isSlim(shape),
	},
	{
		contents: anyOf('nut chip crisp granola coffee jerky treat snack'),
		packaging: 'pouch',
		fits: ({ form }) => form === 'crumpled',
	},
	{ contents: anyOf('powder creatine superfood ice_cream'), packaging: 'tub', fits: isCylinder },
	{
		contents: anyOf('lotion cream cleanser moisturi[sz]er gel sunscreen toothpaste'),
		packaging: 'tube',
		fits: ({ form }) => form === 'tapered',
	},
	{
		contents: anyOf('candle cream scrub jam honey'),
		packaging: 'jar',
		fits: shape => isCylinder(shape) && !isTall(shape),
	},
];

/** The pack that the creator names, or nothing. */
export function packagingNamed(words: Words): string {
	return CONTAINER.exec(textOf(words))?.[1]?.toLowerCase().replace('-', ' ') ?? '';
}

/** Never empty. `shape` is null when there is no outline to trust. */
export function packagingSeen(words: Words, labelText: string, shape: Shape | null): string {
	const text = `${textOf(words)} ${labelText}`;
	const guess = shape && GUESSES.find(({ contents, fits }) => contents.test(text) && fits(shape));
	const isBare = [SOFT_GOODS, HARD_GOODS].some(goods => goods.test(words.productName));
	return packagingNamed(words) || (isBare ? UNPACKAGED : (guess?.packaging ?? packagingOfShape(shape, labelText)));
}

export function isLoopGoods(words: Words): boolean {
	return LOOP_GOODS.test(words.productName);
}

export function isSoftGoods(words: Words): boolean {
	return SOFT_GOODS.test(words.productName);
}

/** Only a slim thing with a label is taken for a pack. */
function packagingOfShape(shape: Shape | null, labelText: string): string {
	if (!shape || !labelText || !isSlim(shape)) {
		return UNKNOWN;
	}
	return shape.form === 'necked' ? 'bottle' : shape.form === 'tapered' ? 'tube' : UNKNOWN;
}
