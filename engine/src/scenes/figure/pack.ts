import { type Box, type Size } from '../../geometry';
import type { LabelLine, ProductReading } from '../../product/types';
import { anyOf } from '../../product/words';
import type { ProductKind, Script, ShelfName } from '../../script/types';
import { sample } from './curves';
import { canBeLifted, lifeSize } from './packSizes';
import type { Article, Pack, PackForm, Person } from './types';
import { useOf } from './uses';

type Goods = Pick<Script, 'kind' | 'shelf' | 'notices'>;
type Reading = Pick<ProductReading, 'packaging' | 'labelText' | 'photo'>;

/** The longest side in life and as drawn. Small things grow most, so that any product can be recognised. */
// prettier-ignore
const ENLARGED = [[0, 17], [7, 18], [12, 24], [18, 31], [24, 36], [32, 41], [50, 48]] as const;
/** No wider than this is held up, so that the person can still be large. */
const WIDEST = { thing: 27, garment: 68, plain: 22 };
/** Garments hang at life size. */
const GARMENT_LENGTH = { usual: 80, long: 104 };
/** Any taller, and a tool would come up to the face. */
const LONGEST_TOOL = 29;
/** A garment that is this much wider than it is tall was photographed folded. */
const FOLDED = 1.35;
/** A fist closes on nothing wider, in centimetres or for its height. That leaves out sets and pairs. */
const IN_FIST = { width: 15, aspect: 0.64 };
/** How far a fist's fingertips and thumb spread from its middle. */
const FIST = { below: 3, above: 6.5 };
const USUAL_GRIP = 0.26;
/** A dark bottle reads only if its base shows beyond the hand. */
const PLAIN_GRIP = 0.38;
const LARGEST_ON_TABLE = { width: 30, height: 40 };
const LARGEST_SWIG_MILLILITRES = 800;

const FORMS: [packaging: RegExp, form: PackForm][] = [
	[anyOf('can'), 'can'],
	[anyOf('bottle'), 'bottle'],
	[anyOf('carton'), 'carton'],
	[anyOf('tube'), 'tube'],
	[anyOf('jar tub tin'), 'jar'],
	[anyOf('pouch bag sachet'), 'pouch'],
	[anyOf('box blister_pack'), 'box'],
];
// prettier-ignore
const USUAL_FORMS: Partial<Record<ShelfName, PackForm>> = {
	alcohol: 'bottle', coldDrinks: 'bottle', drinkware: 'bottle', bath: 'bottle', hairCare: 'bottle', cleaning: 'bottle', laundry: 'bottle',
	sauces: 'bottle', fragrance: 'bottle', nails: 'bottle', bodyCare: 'tube', faceCare: 'tube', sunCare: 'tube', lips: 'tube', makeup: 'tube',
	candles: 'jar', supplements: 'jar', snacks: 'pouch', petFood: 'pouch', hotDrinks: 'pouch',
};
/** Width over height, where there is no cut-out to measure. */
// prettier-ignore
const USUAL_ASPECTS: Record<PackForm, number> = {
	can: 0.56, bottle: 0.32, carton: 0.36, tube: 0.38, jar: 0.8, pouch: 0.7, box: 1.3, garment: 0.72, tumbler: 0.6,
};

const HUNG =
	anyOf(`hoodie (?:t_|sweat)?shirt tee top blouse polo sweater jumper pullover cardigan fleece jacket (?:rain)?coat
	blazer parka (?:sun)?dress gown skirt jumpsuit vest kimono (?:bath)?robe jeans trousers pants leggings joggers`);
const WARDROBE: ShelfName[] = ['clothes', 'cosyHome', 'running', 'yoga', 'training', 'hiking', 'general'];
const NOT_HUNG = anyOf('hat cap beanie sock belt scarf glove blanket throw');
const LONG = anyOf(
	'(?:sun)?dress gown jumpsuit kimono (?:bath)?robe (?:rain)?coat jeans trousers pants leggings joggers',
);
/** In a fist, or raised to the head, these would seem to be in use. */
const TOOLS =
	anyOf(`(?:hair_|blow_)?dryer straightener curler styler (?:curling|flat)_iron (?:hair|tooth)?brush razor shaver
	trimmer clipper epilator gua_sha (?:face|facial|jade|derma)_roller drill driver massage_gun glue_gun`);
const NEVER_OPENED: ProductKind[] = ['skincare', 'makeup', 'hair', 'fragrance', 'supplements'];
const NOT_ON_TABLES: ShelfName[] = ['shoes', 'clothes', 'boxing', 'hiking', 'running', 'yoga', 'car', 'camping'];
const DRINK_FORMS: PackForm[] = ['can', 'bottle', 'carton'];
const VOLUME = /(\d+(?:[.,]\d+)?)\s?(ml|cl|l|lit(?:re|er)s?|fl\.? ?oz)(?!\p{L})/iu;
const MILLILITRES: Record<string, number> = { m: 1, c: 10, l: 1000, f: 29.6 };

function millilitresIn(text: string): number {
	const [, amount = '0', unit = ''] = VOLUME.exec(text) ?? [];
	return Number(amount.replace(',', '.')) * (MILLILITRES[unit.charAt(0).toLowerCase()] ?? 0);
}

function formOf(goods: Goods, name: string, packaging: string): PackForm {
	if (WARDROBE.includes(goods.shelf) && !NOT_HUNG.test(name) && (goods.shelf === 'clothes' || HUNG.test(name))) {
		return 'garment';
	}
	const seen = FORMS.find(([words]) => words.test(packaging))?.[1];
	return seen ?? (useOf(goods, name)?.article === 'can' ? 'can' : (USUAL_FORMS[goods.shelf] ?? 'box'));
}

function contentsOf(goods: Goods, name: string, form: PackForm, large: boolean): Pack['contents'] {
	const { kind, shelf, notices } = goods;
	const poured = DRINK_FORMS.includes(form) && shelf !== 'hotDrinks' && useOf(goods, name)?.article !== 'mug';
	if (kind === 'alcohol' && poured) {
		return 'toasted';
	}
	if (kind === 'alcohol' || NEVER_OPENED.includes(kind) || notices.some(({ code }) => code === 'restricted_product')) {
		return 'shut';
	}
	if (poured && (kind === 'drinks' || shelf === 'drinkware')) {
		return form === 'carton' || (large && shelf !== 'drinkware') ? 'poured' : 'swigged';
	}
	return kind === 'food' || kind === 'drinks' || kind === 'kitchen' ? 'eaten' : 'other';
}

function drawnSize(longest: number, aspect: number, widest: number): Size {
	const height = Math.min(longest, longest / aspect, widest / aspect);
	return { width: height * aspect, height };
}

function gripFor({ width, height }: Size, form: PackForm, tool = false): Pack['grip'] {
	if (form === 'garment') {
		return 'hanger';
	}
	return !tool && width <= Math.min(IN_FIST.width, height * IN_FIST.aspect) ? 'fist' : 'hands';
}

/** The place for a fist that hides least of the label's print. */
function clearOfPrint(photo: Reading['photo'], height: number): number {
	const whole = photo?.cutout?.box;
	if (!photo || !whole) {
		return USUAL_GRIP;
	}
	function hidden(share: number, { box }: LabelLine, { y, height: tall, width: wide }: Box): number {
		const [top, bottom] = [1 - (box.y - y) / tall, 1 - (box.y + box.height - y) / tall];
		const covered = Math.min(top, share + FIST.above / height) - Math.max(bottom, share - FIST.below / height);
		// Large print matters most.
		return (Math.max(0, covered) * box.width * Math.min(box.width, box.height)) / (wide * tall);
	}
	const cost = (share: number) => photo.label.reduce((sum, line) => sum + hidden(share, line, whole), 0);
	return [USUAL_GRIP, 0.18, 0.36, 0.46].reduce((best, share) => (cost(share) < cost(best) * 0.7 ? share : best));
}

function plainPack(form: PackForm, longest: number, contents: Pack['contents']): Pack {
	const size = drawnSize(longest, USUAL_ASPECTS[form], WIDEST.plain);
	return {
		...size,
		kind: 'general',
		gripAt: PLAIN_GRIP,
		form,
		grip: gripFor(size, form),
		pictured: false,
		stands: true,
		rests: false,
		contents,
	};
}

/** Handled in place of a product that nobody could lift, or of which nothing is known. */
export const PARCEL = plainPack('box', 26, 'other');
export const WATER = plainPack('bottle', 25, 'swigged');
export const SODA = plainPack('can', 20, 'swigged');
export const TUMBLER: Pack = { ...SODA, form: 'tumbler', width: 8.6, height: 18 };
const USUAL_PACKS: Partial<Record<Article, Pack>> = {
	bottle: WATER,
	can: SODA,
	tallBottle: plainPack('bottle', 36, 'toasted'),
};

export function packOf({ pack, article }: Person): Pack {
	return pack ?? (article && USUAL_PACKS[article]) ?? PARCEL;
}

/** What the product is like to handle, going by its shelf, its name, its packaging and its cut-out's shape. */
export function packFor(goods: Goods, name: string, { packaging, labelText, photo }: Reading): Pack {
	if (!canBeLifted(goods.shelf, name)) {
		return PARCEL;
	}
	const cutout = photo?.cutout;
	const named = formOf(goods, name, packaging);
	const form = named === 'garment' && cutout && cutout.width > cutout.height * FOLDED ? 'box' : named;
	const aspect = cutout ? cutout.width / cutout.height : USUAL_ASPECTS[form];
	const large = millilitresIn(`${name} ${labelText}`) > LARGEST_SWIG_MILLILITRES;
	const life = lifeSize(goods.shelf, form, name);
	const tool = goods.shelf === 'hairStyling' || TOOLS.test(name);
	const widest = cutout ? WIDEST.thing : WIDEST.plain;
	const enlarged = sample(ENLARGED, large ? Math.max(life, 24) : life)[1];
	const size =
		form === 'garment'
			? drawnSize(LONG.test(name) ? GARMENT_LENGTH.long : GARMENT_LENGTH.usual, aspect, WIDEST.garment)
			: drawnSize(tool ? Math.min(enlarged, LONGEST_TOOL) : enlarged, aspect, widest);
	const stands = form !== 'garment' && (cutout?.standsUpright ?? true);
	const fits = size.width <= LARGEST_ON_TABLE.width && size.height <= LARGEST_ON_TABLE.height;
	return {
		...size,
		kind: goods.kind,
		form,
		grip: gripFor(size, form, tool),
		gripAt: clearOfPrint(photo, size.height),
		pictured: Boolean(cutout),
		stands,
		rests: stands && fits && !NOT_ON_TABLES.includes(goods.shelf),
		contents: contentsOf(goods, name, form, large),
	};
}

export function isDrink({ contents }: Pack): boolean {
	return contents === 'swigged' || contents === 'poured' || contents === 'toasted';
}

/** A photo shows a bottle or a carton with its cap on, so only a can is tipped as its photo. */
export function isCanned(pack: Pack): boolean {
	return isDrink(pack) && pack.form === 'can' && pack.grip === 'fist';
}

export function resized(pack: Pack, factor: number): Pack {
	return { ...pack, width: pack.width * factor, height: pack.height * factor };
}
