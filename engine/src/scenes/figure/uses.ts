import type { ProductKind, Script, ShelfName } from '../../script/types';
import type { Choices } from './rituals';
import type { Article, Outfit, Shoes } from './types';

/** What a buyer does with a product, the most telling first. Either of the first two can open an ad. */
interface Use {
	actions?: Choices;
	/** The ritual's own close-ups follow these. */
	closeUps?: Choices;
	/** What the product is drawn as, if it can be. Beauty goods never are. */
	article?: Article;
	/** The outfit that the product is part of. */
	wears?: Outfit;
	/** The nearest drawn shoe to the product. */
	shoes?: Shoes;
	/** Hair is worn loose all through the ad: a change would pass for the product's effect. */
	hairDown?: boolean;
}

interface ShelfUse extends Use {
	/** Products of the shelf that are used in another way, by words of their names. The first match wins. */
	except?: [words: RegExp, use: Use][];
}

function use(actions: Choices, closeUps?: Choices): Use {
	return { actions, closeUps };
}

function drawnAs(article: Article, actions?: Choices, closeUps?: Choices): Use {
	return { actions, closeUps, article };
}

function worn(wears: Outfit, actions: Choices, article: Article = 'top'): Use {
	return { actions, wears, article };
}

function onFoot(shoes: Shoes, ...actions: Choices): Use {
	return { actions, shoes, article: 'shoes' };
}

const HAIR: Use = { ...use(['vanity', 'showProduct', 'robeAndTowel'], ['showProduct', 'readLabel']), hairDown: true };
const BATHROOM = use(
	['atBasin', 'freshTowel', 'showProduct', 'readLabel', 'robeWithMug'],
	['showProduct', 'freshTowel', 'readLabel'],
);
const GETTING_READY = use(['vanity', 'showProduct', 'readLabel'], ['showProduct', 'readLabel']);
const HOT_DRINK = drawnAs('mug', ['sipMug', 'mug'], ['sipMug', 'mug']);
const BOTTLED = drawnAs('bottle', ['drink', 'pour', 'holdDrink'], ['drink', 'holdDrink']);
/** Nothing is mixed or taken. */
const HELD_SHUT = use(['showProduct', 'readLabel'], ['showProduct', 'readLabel']);
const COOKING = use(['cook', 'season', 'chop'], ['season']);
const TIDYING = use(['placeVase', 'flowers'], ['flowers']);
const WATCH = drawnAs('watch', ['wearWatch'], ['wearWatch']);
const TRAINERS: Use = { shoes: 'trainer', article: 'shoes' };
const FOOTWEAR = /\b(?:shoe|sneaker|trainer|runner|boot)s?\b/i;
const COLLAR = /\bcollars?\b/i;

/** Shelves that are missing here have a ritual which already shows their use. */
const SHELF_USES: Partial<Record<ShelfName, ShelfUse>> = {
	alcohol: {
		...drawnAs('tallBottle', ['pour', 'raiseGlass', 'toast'], ['pour', 'raiseGlass']),
		except: [
			[
				/^(?!.*\bbottle).*\b(?:can(?:ned)?|beer|(?:ne|d)?ipa|lager|ale|pilsner|stout|cider|seltzer)s?\b/i,
				drawnAs('can', ['raiseGlass', 'pour', 'toast', 'holdDrink'], ['raiseGlass', 'holdDrink']),
			],
		],
	},
	audio: {
		...drawnAs('headphones'),
		except: [
			[/speaker|soundbar/i, use(['listen', 'chooseRecord'])],
			[/buds?\b|pods\b|earphone|in-ear/i, drawnAs('earbuds')],
		],
	},
	baby: use(['rockBaby'], ['rockBaby']),
	bags: drawnAs('bag', ['shoulderBag', 'walkWithBag', 'stepOut'], ['shoulderBag']),
	bath: use(['freshTowel', 'atBasin', 'robeWithMug'], ['freshTowel', 'robeWithMug']),
	bodyCare: BATHROOM,
	books: drawnAs('book', ['read', 'readStanding'], ['readStanding']),
	boxing: { except: [[/\b(?:glove|mitt)s?\b/i, drawnAs('gloves')]] },
	breakfast: {
		...drawnAs('bowl', ['breakfast', 'spoonful', 'bringBowl'], ['spoonful', 'bringBowl']),
		except: [[/\b(?:butter|jam|jelly|spread|honey|syrup|bread|bagels?)\b/i, use(['serve', 'sipMug'], ['sipMug'])]],
	},
	candles: drawnAs('candle', ['lightCandle', 'candleGlow'], ['candleGlow', 'lightCandle']),
	car: use(['washCar', 'besideCar']),
	chargers: use(['unplugPhone', 'takePhoto'], ['unplugPhone', 'takePhoto']),
	cleaning: { ...use(['wipe', 'sweep']), except: [[/\b(?:mop|broom|vacuum|floors?)\b/i, use(['sweep', 'wipe'])]] },
	clothes: {
		...use(['holdUp', 'mirror'], ['holdUp']),
		except: [
			[
				/\bhood(?:ie|y|ed)s?\b/i,
				{ ...worn({ top: 'hoodie', bottom: 'joggers', shoes: 'trainer' }, ['inHoodie']), closeUps: ['inHoodie'] },
			],
			[
				/\b(?:(?:rain|over)?coat|trench|parka)s?\b/i,
				worn({ top: 'coat', bottom: 'trousers', shoes: 'loafer' }, ['inJacket']),
			],
			[
				/\b(?:jacket|blazer|cardigan|anorak)s?\b/i,
				worn({ top: 'blazer', bottom: 'trousers', shoes: 'loafer' }, ['inJacket']),
			],
			[
				/\b(?:(?:sun)?dress(?:es)?|(?<!dressing )gowns?)\b(?! (?:shirt|pant|trouser|sock))/i,
				worn({ top: 'dress', bottom: 'none', shoes: 'boot' }, ['stride', 'mirror', 'twirl']),
			],
			[/\bskirts?\b/i, worn({ top: 'shirt', bottom: 'skirt', shoes: 'boot' }, ['stride', 'mirror', 'twirl'], 'bottom')],
			[
				/\b(?:sweat(?:er|shirt)|jumper|pullover)s?\b/i,
				worn({ top: 'jumper', bottom: 'trousers', shoes: 'trainer' }, ['stride', 'mirror']),
			],
			[
				/\b(?:tee|t-?shirt|polo)s?\b/i,
				worn({ top: 'tee', bottom: 'trousers', shoes: 'trainer' }, ['stride', 'mirror']),
			],
			[/\b(?:shirt|blouse)s?\b/i, worn({ top: 'shirt', bottom: 'trousers', shoes: 'loafer' }, ['stride', 'mirror'])],
			[
				/\b(?:jeans|pants|trousers|chinos|joggers)\b/i,
				worn({ top: 'jumper', bottom: 'trousers', shoes: 'trainer' }, ['stride', 'mirror'], 'bottom'),
			],
			[/\b(?:hat|fedora)s?\b/i, drawnAs('hat', ['sunHat'], ['sunHat'])],
		],
	},
	coldDrinks: {
		...BOTTLED,
		except: [
			[
				/^(?!.*\bbottle).*\b(?:cans?|soda|cola|seltzer|energy)\b/i,
				drawnAs('can', ['sipCan', 'pour', 'holdDrink'], ['sipCan', 'holdDrink']),
			],
		],
	},
	cookware: { ...COOKING, article: 'pan' },
	cosyHome: use(['read', 'robeWithMug'], ['robeWithMug', 'readStanding']),
	decor: { ...TIDYING, except: [[/\bvases?\b/i, { ...TIDYING, article: 'vase' }]] },
	dinners: drawnAs('bowl', ['serve', 'cook', 'spoonful'], ['spoonful', 'serve']),
	dogWalks: {
		except: [
			[COLLAR, drawnAs('collar')],
			[/\b(?:leash(?:es)?|leads?|harness(?:es)?)\b/i, drawnAs('lead')],
		],
	},
	drinkware: { ...BOTTLED, except: [[/\b(?:mug|cup|coffee|tea)s?\b/i, HOT_DRINK]] },
	faceCare: BATHROOM,
	fragrance: GETTING_READY,
	gaming: {
		except: [
			[/head(?:set|phone)/i, drawnAs('headphones', ['headphonesOn', 'headphoneDance'])],
			[/controller|gamepad/i, drawnAs('controller')],
		],
	},
	hairCare: HAIR,
	hairStyling: HAIR,
	hiking: {
		except: [
			[FOOTWEAR, TRAINERS],
			[/\b(?:(?:back|day)pack|rucksack)s?\b/i, drawnAs('backpack')],
		],
	},
	hotDrinks: HOT_DRINK,
	jewellery: {
		...use(['jewelBox', 'handMirror'], ['jewelBox']),
		except: [
			[/\b(?:earring|stud|hoop|huggie)s?\b/i, use(['earring', 'jewelBox'], ['earring'])],
			[/watch/i, WATCH],
			[/\b(?:necklace|pendant|chain|locket|choker)s?\b/i, use(['wearNecklace', 'jewelBox'], ['wearNecklace'])],
			[/glasses|\b(?:shades|clips?|scrunchies?)\b/i, use(['handMirror', 'showProduct'], ['handMirror'])],
		],
	},
	kitchenTools: use(['chop', 'season', 'cook'], ['season']),
	laundry: use(['loadWasher', 'foldLaundry'], ['holdUp']),
	lips: GETTING_READY,
	makeup: GETTING_READY,
	making: { except: [[/book|\b(?:pad|journal)s?\b/i, drawnAs('notebook')]] },
	nails: use(['vanity', 'showProduct', 'flowers'], ['showProduct', 'mug']),
	petFood: drawnAs('petBowl', ['petBowl', 'petTreat'], ['petHug']),
	pets: {
		except: [
			[COLLAR, drawnAs('collar')],
			[/\b(?:bowl|feeder)s?\b/i, drawnAs('petBowl', ['petBowl'])],
		],
	},
	phoneCases: drawnAs('phone', ['takePhoto'], ['takePhoto']),
	planning: drawnAs('notebook', ['planner', 'sketch'], ['planner']),
	running: { except: [[FOOTWEAR, TRAINERS]] },
	sauces: use(['season', 'cook', 'serve'], ['season']),
	shoes: {
		...onFoot('loafer', 'bestFootForward', 'stride'),
		except: [
			[/\b(?:(?<!(?:no|low|flat)[- ])heel(?:ed)?|stiletto)s?\b/i, onFoot('boot', 'heelKick', 'bestFootForward')],
			[
				/\b(?:sneaker|trainer|boot|high[- ]top|runn(?:er|ing))s?\b/i,
				onFoot('trainer', 'bestFootForward', 'stride', 'laceUp'),
			],
		],
	},
	smartwatches: WATCH,
	snacks: drawnAs('bowl', ['snack', 'bringBowl', 'shareBowl'], ['snack', 'bringBowl']),
	storage: TIDYING,
	sunCare: use(['sunHat'], ['sunHat']),
	supplements: HELD_SHUT,
	tools: use(['workbench', 'drill']),
	training: { except: [[/\b(?:dumbbell|barbell|weight)s?\b/i, drawnAs('weights')]] },
	travel: drawnAs('suitcase'),
	yoga: { except: [[/\bmats?\b/i, drawnAs('mat', ['carryMat', 'treePose'], ['carryMat'])]] },
};

/** For a product whose shelf is not known. No use is shown that might be wrong for its kind. */
const KIND_USES: Partial<Record<ProductKind, Use>> = {
	skincare: BATHROOM,
	makeup: GETTING_READY,
	hair: HAIR,
	food: use(['serve']),
	drinks: use(['pour'], ['pour']),
	kitchen: COOKING,
	home: TIDYING,
};

const BEAUTY: ProductKind[] = ['skincare', 'makeup', 'hair', 'fragrance'];

export function useOf({ kind, shelf }: Pick<Script, 'kind' | 'shelf'>, productName: string): Use | undefined {
	if (shelf === 'general') {
		return KIND_USES[kind];
	}
	const usual = SHELF_USES[shelf];
	const found = usual?.except?.find(([words]) => words.test(productName))?.[1] ?? usual;
	return BEAUTY.includes(kind) ? { ...found, article: undefined } : found;
}
