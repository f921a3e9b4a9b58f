import type { ShelfName } from '../../script/composer';
import type { ProductKind, Script } from '../../script/types';
import type { Choices } from './rituals';
import type { Outfit } from './types';

/** What a buyer does with a product, the most telling first. */
export interface Use {
	actions: Choices;
	/** Without these, the ritual's own close-up serves. */
	closeUps?: Choices;
	/** The outfit that the product is part of. */
	wears?: Outfit;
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
	return { actions, closeUps: [actions[0], 'takePhoto'], wears };
}

function forHair(...gettingReady: Choices): Use {
	return { ...use(['inTheBreeze', ...gettingReady], ['inTheBreeze', 'handMirror']), hairDown: true };
}

const BATHROOM = use(['robeAtBasin', 'robeWithTowels'], ['robeWithTowels', 'robeWithMug']);
const GETTING_READY = use(['vanity', 'handMirror', 'mirror'], ['handMirror']);
const HOT_DRINK = use(['sipMug', 'mug'], ['sipMug']);
const COOKING = use(['cook', 'chop', 'season'], ['season']);
const TIDYING = use(['placeVase'], ['holdPlant']);

/** Shelves that are missing here have a ritual which already shows their use. */
const SHELF_USES: Partial<Record<ShelfName, ShelfUse>> = {
	alcohol: use(['raiseGlass', 'serve', 'toast'], ['raiseGlass']),
	baby: use(['rockBaby'], ['rockBaby', 'holdToy']),
	bags: use(['shoulderBag', 'mirror', 'walkWithBag']),
	bath: use(['robeWithTowels', 'robeAtBasin'], ['robeWithTowels', 'candleGlow']),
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
			[/\bhood(?:ie|y|ed)s?\b/i, worn({ top: 'hoodie', bottom: 'joggers', shoes: 'trainer' }, ['inHoodie', 'stride'])],
			[
				/\b(?:(?:rain|over)?coat|trench|parka)s?\b/i,
				worn({ top: 'coat', bottom: 'trousers', shoes: 'loafer' }, ['inJacket', 'stride']),
			],
			[
				/\b(?:jacket|blazer|cardigan|anorak)s?\b/i,
				worn({ top: 'blazer', bottom: 'trousers', shoes: 'loafer' }, ['inJacket', 'stride']),
			],
			[
				/\b(?:(?:sun)?dress(?:es)?|(?<!dressing )gowns?)\b(?! (?:shirt|pant|trouser|sock))/i,
				worn({ top: 'dress', bottom: 'none', shoes: 'boot' }, ['inTheBreeze', 'mirror']),
			],
			[/\bskirts?\b/i, worn({ top: 'shirt', bottom: 'skirt', shoes: 'boot' }, ['inTheBreeze', 'mirror'])],
			[/\b(?:hat|fedora)s?\b/i, use(['sunHat', 'mirror'], ['sunHat'])],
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
	laundry: use(['holdUp', 'robeWithTowels'], ['robeWithTowels']),
	smartwatches: use(['holdWatch'], ['holdWatch']),
	tools: TIDYING,
	wallets: use(['jacketOn']),
	fragrance: use(['vanity', 'jacketOn', 'mirror'], ['handMirror']),
	hairCare: forHair('robeWithTowels', 'robeAtBasin'),
	hairStyling: {
		...forHair('vanity', 'mirror'),
		except: [[/dr[yi]er/i, forHair('holdDryer', 'mirror')]],
	},
	hotDrinks: HOT_DRINK,
	jewellery: {
		...use(['jewelBox', 'mirror'], ['jewelBox', 'handMirror']),
		except: [
			[/\b(?:earring|stud|hoop|huggie)s?\b/i, use(['earring', 'handMirror'], ['jewelBox', 'handMirror'])],
			[/watch/i, use(['holdWatch', 'jacketOn'], ['holdWatch'])],
			[
				/\b(?:necklace|pendant|chain|locket|choker)s?\b/i,
				use(['holdNecklace', 'mirror'], ['holdNecklace', 'handMirror']),
			],
			[/glasses|\b(?:shades|clips?|scrunchies?)\b/i, GETTING_READY],
		],
	},
	kitchenTools: use(['chop', 'season', 'cook'], ['season']),
	lips: use(['handMirror', 'vanity', 'mirror'], ['handMirror']),
	makeup: GETTING_READY,
	nails: use(['vanity', 'mug'], ['mug']),
	petFood: use(['petBowl', 'petTreat'], ['holdPetBowl']),
	phoneCases: use(['takePhoto'], ['takePhoto']),
	planning: use(['planner', 'sketch'], ['planner']),
	sauces: use(['season', 'cook', 'serve'], ['season']),
	shoes: {
		...use(['shoeOnStool', 'holdShoe'], ['holdShoe']),
		except: [[/\b(?:sneaker|trainer|boot|high top)s?\b/i, use(['laceUp', 'shoeOnStool', 'holdShoe'], ['holdShoe'])]],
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
	hair: forHair('vanity', 'mirror'),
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
