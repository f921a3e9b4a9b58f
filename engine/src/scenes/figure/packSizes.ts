// How large products really are: the longest side, in centimetres.
import { anyOf } from '../../product/words';
import type { ShelfName } from '../../script/types';
import type { PackForm } from './types';

const BY_SHELF: Record<ShelfName, number> = {
	alcohol: 30,
	audio: 19,
	baby: 20,
	bags: 34,
	bath: 16,
	bodyCare: 18,
	books: 21,
	boxing: 32,
	breakfast: 22,
	camping: 35,
	candles: 10,
	car: 14,
	chargers: 10,
	cleaning: 25,
	clothes: 70,
	coldDrinks: 19,
	cookware: 42,
	cosyHome: 34,
	decor: 26,
	deskTech: 24,
	dinners: 20,
	dogWalks: 18,
	drinkware: 23,
	faceCare: 13,
	fragrance: 11,
	gaming: 18,
	garden: 28,
	general: 18,
	hairCare: 18,
	hairStyling: 25,
	hiking: 34,
	hotDrinks: 17,
	jewellery: 7,
	kitchenTools: 27,
	laundry: 26,
	lips: 8,
	makeup: 10,
	making: 19,
	nails: 7,
	petFood: 26,
	pets: 20,
	phoneCases: 15,
	phoneMounts: 12,
	planning: 21,
	running: 28,
	sauces: 18,
	shoes: 27,
	smartwatches: 8,
	snacks: 19,
	storage: 32,
	sunCare: 15,
	supplements: 14,
	tools: 24,
	toys: 26,
	training: 28,
	travel: 32,
	wallets: 11,
	yoga: 45,
};

/** These settle the size on any shelf. Bottles, pouches and boxes come in every size. */
const BY_FORM: Partial<Record<PackForm, number>> = { can: 12, carton: 22, jar: 11 };

/** Goods that are not the size of their shelf's others. The first match wins. */
const BY_NAME: [words: RegExp, centimetres: number][] = [
	[anyOf('ring earring earbud airpod watch mouse lip_balm'), 7],
	[anyOf('mug cup sunglasses soap_bar bar_soap'), 12],
	[anyOf('beer ipa lager ale stout cider'), 22],
	[anyOf('hat cap beanie sock belt scarf bikini bra kettle teapot lantern'), 24],
	[anyOf('shoe sneaker trainer boot slipper'), 28],
	[anyOf('keyboard backpack rucksack blender pillow'), 42],
];

// prettier-ignore
const BULKY_SHELVES: ShelfName[] = [
	'baby', 'bags', 'boxing', 'camping', 'cleaning', 'cosyHome', 'decor', 'deskTech', 'gaming', 'garden', 'general', 'hotDrinks',
	'laundry', 'pets', 'running', 'storage', 'training', 'travel',
];
const BULKY =
	anyOf(`suitcase luggage carry_on sofa couch (?:arm)?chair table desk stool nightstand bookshelf mattress bed rug
	tent stroller pram bike bicycle scooter treadmill barbell bench cat_tree mop broom (?<!handheld\\s)vacuum fridge television
	(?:espresso|washing|rowing)_machine curtain punch(?:ing)?_bag`);
/** A desk lamp is no desk. */
const ACCESSORY =
	anyOf(`lamp light clock fan organi[sz]er cover cushion pillow throw sheet cloth mat pad tag strap lock peg
	scale hook holder spray toy`);

export function canBeLifted(shelf: ShelfName, name: string): boolean {
	const bulky = BULKY_SHELVES.includes(shelf) && BULKY.exec(name);
	return (
		!bulky ||
		ACCESSORY.test(
			name
				.slice(bulky.index)
				.split(/\s(?:with|and|for)\s|,/i, 1)
				.join(),
		)
	);
}

export function lifeSize(shelf: ShelfName, form: PackForm, name: string): number {
	return BY_FORM[form] ?? BY_NAME.find(([words]) => words.test(name))?.[1] ?? BY_SHELF[shelf];
}
