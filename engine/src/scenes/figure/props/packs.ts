// Packs have the middle of their base at the origin.
import type { Size } from '../../../geometry';
import { packOf, resized } from '../pack';
import { asArticle, bend, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import type { Grip, Pack, PackForm, Person } from '../types';
import { gripHeight, holdOn } from './grips';

interface Outline {
	/** The right half, from the base up, in shares of the half width and the height. */
	half: Spot[];
	/** The band that is left dark, such as a cap or a rim, as shares of the height. */
	dark: [from: number, to: number][];
}

// prettier-ignore
const OUTLINES: Record<PackForm, Outline> = {
	can: { half: [[0.7, 0], [0.76, 0.025], [1, 0.075], [1, 0.85], [0.8, 0.95], [0.87, 0.965], [0.87, 1]], dark: [[0, 0.075], [0.87, 1]] },
	bottle: { half: [[0.8, 0], [1, 0.025], ...bend([1, 0.58], [1, 0.72], [0.42, 0.8]), [0.38, 0.91], [0.47, 0.91], [0.47, 1]], dark: [[0.91, 1]] },
	carton: { half: [[1, 0], [1, 0.78], [0.08, 0.94], [0.08, 1]], dark: [[0.77, 0.79]] },
	tube: { half: [[0.6, 0], [0.66, 0.02], [0.66, 0.15], [0.74, 0.17], [1, 0.94], [1, 1]], dark: [[0, 0.15], [0.94, 0.955]] },
	jar: { half: [[0.85, 0], [1, 0.06], [1, 0.72], [0.86, 0.79], [0.94, 0.8], [0.94, 0.98], [0.88, 1]], dark: [[0.78, 1]] },
	pouch: { half: [[0.86, 0], ...bend([0.96, 0.05], [0.84, 0.5], [1, 0.9]), [0.94, 0.92], [1, 0.93], [1, 1]], dark: [[0.89, 0.905]] },
	box: { half: [[0.96, 0], [0.96, 0.76], [1, 0.76], [1, 1]], dark: [[0.73, 0.76]] },
	garment: { half: [[0.56, 0], [0.54, 0.66], [0.72, 0.14], [1, 0.17], [0.86, 0.8], [0.72, 0.92], [0.22, 1], [0.1, 0.95]], dark: [] },
	tumbler: { half: [[0.76, 0], [1, 1]], dark: [] },
};

/** A pack in outline, for when its photo cannot be shown, with its dark trim and the roundel that makes it a branded thing. */
export function plainShapes(form: PackForm, { width, height }: Size): Record<'body' | 'trim' | 'label', Shape[]> {
	const { half, dark } = OUTLINES[form];
	const side = (sign: number) => half.map(([x, y]): Spot => [(sign * x * width) / 2, y * height]);
	// A ring pull tells a can from anything else.
	const pull = form === 'can' ? [line(0.4, [-width * 0.05, height], [width * 0.2, height * 1.07])] : [];
	return {
		body: [polygon(...side(1), ...side(-1).reverse()), ...pull],
		label:
			form === 'garment'
				? []
				: [line(Math.min(width * 0.27, height * 0.2), [0, height * (form === 'tube' ? 0.62 : 0.47)])],
		trim: dark.map(([from, to]) => slab(-width / 2, from * height, width / 2, to * height, 0.05)),
	};
}

/** Marks where the product goes. It is moved like any prop, and `stage` then puts the photo or an outline there. */
export function packMark({ width, height }: Size, grip: Grip): Shape[] {
	const [left, right] = [-width / 2, width / 2];
	return asArticle(`pack in ${grip}`, [polygon([left, 0], [right, 0], [right, height], [left, height])]);
}

/** In a crowd, a drink at its heroic size would look like a bucket. */
const SOCIABLE = 0.8;
const TALLEST_SINGLE_DRINK = 36;

/** A drink that one person would have to themselves. */
function isSingleDrink({ contents, form, grip, height }: Pack): boolean {
	return (
		grip === 'fist' &&
		(contents === 'swigged' || (contents === 'toasted' && form !== 'carton' && height < TALLEST_SINGLE_DRINK))
	);
}

/** The product, if it is a drink that comes to hand. Its grip is at the origin, for a hand that is already drawn. */
export function drinkOf(person: Person, otherwise: Shape[]): Shape[] {
	if (!isSingleDrink(packOf(person))) {
		return otherwise;
	}
	const pack = resized(packOf(person), SOCIABLE);
	const { fingers, thumb } = holdOn(pack, 'fist');
	return place([...fingers, ...thumb, ...packMark(pack, 'fist')], [1, -1 - gripHeight(pack, 'fist')]);
}
