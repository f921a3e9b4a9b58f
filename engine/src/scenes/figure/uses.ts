import type { ProductKind, Script, ShelfName } from '../../script/types';
import type { Choices } from './rituals';
import type { Outfit, Shoes } from './types';

/** What a buyer does with a product, the most telling first. Either of the first two can open an ad. */
interface Use {
	actions: Choices;
	/** The ritual's own close-ups follow these. */
	closeUps?: Choices;
	/** The outfit that the product is part of. */
	wears?: Outfit;
	/** The nearest drawn shoe to the product. */
	shoes?: Shoes;
	/** Hair is worn loose on leaving the house. */
	hairDown?: boolean;
}

interface ShelfUse extends Use {
	/** Products of the shelf that are used in another way, by words of their names. The first match wins. */
	except?: [words: RegExp, use: Use][];
}

function use(actions: Choices, closeUps?: Choices): Use {
	return { actions, closeUps };
}

function worn(wears: Outfit, actions: Choices): Use {
	return { actions, closeUps: [actions[0]], wears };
}

function onFoot(shoes: Shoes, ...actions: Choices): Use {
	return { actions, shoes };
}

function forHair(...gettingReady: Choices): Use {
	return { ...use(['inTheBreeze', ...gettingReady], ['inTheBreeze', 'handMirror']), hairDown: true };
}

const BATHROOM = use(['robeAndTowel', 'robeStretch', 'robeAtMirror'], ['robeAtMirror', 'robeWithMug']);
const GETTING_READY = use(['handMirror', 'overShoulder', 'mirror'], ['handMirror']);
const HOT_DRINK = use(['sipMug', 'mug'], ['sipMug']);
const COOKING = use(['cook', 'season', 'chop'], ['season']);
const TIDYING = use(['placeVase', 'flowers'], ['flowers']);

/** Shelves that are missing here have a ritual which already shows their use. */
const SHELF_USES: Partial<Record<ShelfName, ShelfUse>> = {
	alcohol: use(['raiseGlass', 'pour', 'toast'], ['raiseGlass']),
	baby: use(['rockBaby'], ['rockBaby']),
	bags: use(['shoulderBag', 'walkWithBag', 'mirror']),
	bath: use(['robeAndTowel', 'robeStretch'], ['robeWithMug', 'candleGlow']),
	bodyCare: BATHROOM,
	books: use(['read', 'readStanding'], ['readStanding']),
	breakfast: {
		...use(['breakfast', 'spoonful'], ['spoonful']),
		except: [[/\b(?:butter|jam|jelly|spread|honey|syrup|bread|bagels?)\b/i, use(['serve', 'sipMug'], ['sipMug'])]],
	},
	candles: use(['lightCandle', 'candleGlow'], ['candleGlow', 'lightCandle']),
	chargers: use(['unplugPhone', 'takePhoto'], ['unplugPhone', 'takePhoto']),
	cleaning: { ...use(['wipe', 'sweep']), except: [[/\b(?:mop|broom|vacuum|floors?)\b/i, use(['sweep', 'wipe'])]] },
	clothes: {
		...use(['holdUp', 'mirror'], ['holdUp']),
		except: [
			[/\bhood(?:ie|y|ed)s?\b/i, worn({ top: 'hoodie', bottom: 'joggers', shoes: 'trainer' }, ['inHoodie'])],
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
				worn({ top: 'dress', bottom: 'none', shoes: 'boot' }, ['inTheBreeze', 'twirl', 'mirror']),
			],
			[/\bskirts?\b/i, worn({ top: 'shirt', bottom: 'skirt', shoes: 'boot' }, ['inTheBreeze', 'twirl', 'mirror'])],
			[/\b(?:hat|fedora)s?\b/i, use(['sunHat'], ['sunHat'])],
		],
	},
	coldDrinks: {
		...use(['drink', 'pour'], ['drink']),
		except: [[/\b(?:cans?|soda|cola|seltzer|energy)\b/i, use(['sipCan', 'pour'], ['sipCan'])]],
	},
	cookware: COOKING,
	cosyHome: use(['read', 'robeWithMug'], ['robeWithMug', 'readStanding']),
	decor: TIDYING,
	dinners: use(['cook', 'serve', 'spoonful'], ['spoonful', 'season']),
	drinkware: { ...use(['drink', 'pour'], ['drink']), except: [[/\b(?:mug|cup|coffee|tea)s?\b/i, HOT_DRINK]] },
	faceCare: BATHROOM,
	laundry: use(['holdUp', 'twirl'], ['holdUp']),
	smartwatches: use(['wearWatch'], ['wearWatch']),
	tools: TIDYING,
	fragrance: use(['overShoulder', 'inTheBreeze', 'mirror'], ['inTheBreeze']),
	hairCare: forHair('robeAndTowel', 'robeAtMirror'),
	hairStyling: forHair('robeAndTowel', 'mirror'),
	hotDrinks: HOT_DRINK,
	jewellery: {
		...use(['jewelBox', 'handMirror'], ['jewelBox']),
		except: [
			[/\b(?:earring|stud|hoop|huggie)s?\b/i, use(['earring', 'jewelBox'], ['earring'])],
			[/watch/i, use(['wearWatch'], ['wearWatch'])],
			[/\b(?:necklace|pendant|chain|locket|choker)s?\b/i, use(['wearNecklace', 'jewelBox'], ['wearNecklace'])],
			[/glasses|\b(?:shades|clips?|scrunchies?)\b/i, GETTING_READY],
		],
	},
	kitchenTools: use(['chop', 'season', 'cook'], ['season']),
	lips: GETTING_READY,
	makeup: GETTING_READY,
	nails: use(['handMirror', 'flowers'], ['mug']),
	petFood: use(['petBowl', 'petTreat'], ['petHug']),
	phoneCases: use(['takePhoto'], ['takePhoto']),
	planning: use(['planner', 'sketch'], ['planner']),
	sauces: use(['season', 'cook', 'serve'], ['season']),
	shoes: {
		...onFoot('loafer', 'bestFootForward', 'heelKick'),
		except: [
			[/\b(?:(?<!(?:no|low|flat)[- ])heel(?:ed)?|stiletto)s?\b/i, onFoot('boot', 'heelKick', 'bestFootForward')],
			[
				/\b(?:sneaker|trainer|boot|high[- ]top|runn(?:er|ing))s?\b/i,
				onFoot('trainer', 'bestFootForward', 'jump', 'laceUp'),
			],
		],
	},
	snacks: use(['snack', 'bringBowl', 'shareBowl'], ['snack']),
	storage: TIDYING,
	sunCare: use(['sunHat'], ['sunHat']),
	supplements: use(['pour'], ['pour']),
};

/** For a product whose shelf is not known. No use is shown that might be wrong for its kind. */
const KIND_USES: Partial<Record<ProductKind, Use>> = {
	skincare: BATHROOM,
	makeup: GETTING_READY,
	hair: forHair('handMirror', 'mirror'),
	food: use(['serve']),
	drinks: use(['pour'], ['pour']),
	kitchen: COOKING,
	home: TIDYING,
};

export function useOf({ kind, shelf }: Pick<Script, 'kind' | 'shelf'>, productName: string): Use | undefined {
	if (shelf === 'general') {
		return KIND_USES[kind];
	}
	const usual = SHELF_USES[shelf];
	return usual?.except?.find(([words]) => words.test(productName))?.[1] ?? usual;
}
