import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readColours } from '../../src/product/colours';
import { packagingNamed, packagingSeen } from '../../src/product/packaging';
import { shapeOf } from '../../src/product/shape';
import { coloursNamed } from '../../src/product/words';
import { box, logitsOf } from './pictures';

const named = (productName, referenceText = null) => ({ productName, referenceText });
const shape = (width, height, isInside) => shapeOf(logitsOf({ width, height }, isInside));

describe('colours', () => {
	it.each([
		['#111111', 'black'],
		['#e8e8e6', 'white'],
		['#808285', 'grey'],
		['#d22030', 'red'],
		['#6d1028', 'burgundy'],
		['#f5a6c0', 'pink'],
		['#f58220', 'orange'],
		['#f7d117', 'yellow'],
		['#7a4a24', 'brown'],
		['#c2ad8a', 'beige'],
		['#2e8b47', 'green'],
		['#2fc6c8', 'turquoise'],
		['#1f66d6', 'blue'],
		['#14224a', 'navy'],
		['#6b35a8', 'purple'],
	])('calls %s %s', (hex, word) => {
		const pixel = [...Buffer.from(hex.slice(1), 'hex')];
		expect(readColours([pixel])).toEqual({ colorway: [word], palette: [{ hex, share: 1 }] });
	});

	it('does not name the shaded side of a white pack', () => {
		const pixels = [...Array(7).fill([240, 240, 240]), ...Array(3).fill([150, 150, 150])];
		expect(readColours(pixels).colorway).toEqual(['white']);
	});

	it.each([
		['cool light on white', '#f2f2f2', '#9db2c6', ['white']],
		['gloss on black', '#222222', '#606060', ['black']],
		['shade on red', '#d22030', '#7d1018', ['red']],
		['shade on beige', '#c2ad8a', '#75684f', ['beige']],
		['blue print on white', '#f2f2f2', '#1f66d6', ['white', 'blue']],
		['orange print on cream', '#f7ecd0', '#f58220', ['cream', 'orange']],
		['white print on grey', '#999999', '#fafafa', ['grey', 'white']],
	])('names only the paint for %s', (_, most, some, colorway) => {
		const pixels = [most, most, some].map(hex => [...Buffer.from(hex.slice(1), 'hex')]);
		expect(readColours(pixels).colorway).toEqual(colorway);
	});

	it('takes colours from words, but not flavours or parts of words', () => {
		expect(coloursNamed(named('Blood Orange Juice', 'Tired? Gray and rose-gold, by Mr Blacks'))).toEqual([
			'grey',
			'rose-gold',
		]);
	});
});

describe('packaging', () => {
	it.each([
		['Sold in a 330 ml can', 'can'],
		['Six cans a pack', 'can'],
		['Two glass jars', 'glass jar'],
		['You can take it anywhere', ''],
		['A 250 g bag of beans', 'bag'],
		['Fits in your bag', ''],
		['Comes with a cane and a candle', ''],
		['Tinted balm for boxers', ''],
	])('reads "%s" as "%s"', (reference, packaging) => {
		expect(packagingNamed(named('Thing', reference))).toBe(packaging);
	});

	const can = shape(120, 240, (x, y) => Math.abs(x - 59.5) < 60 - Math.max(0, 12 - y, y - 225));
	const bottle = shape(60, 200, (x, y) => y > 70 || box(20, 0, 40, 71)(x, y));
	const carton = shape(80, 220, (x, y) => y > 30 || box(8, 0, 72, 31)(x, y));
	const pouch = shape(120, 180, (x, y) => x < 110 + 10 * Math.sin(y / 12));
	const block = shape(120, 180, () => true);

	it.each([
		['Hazy IPA', 'can', can],
		['Hazy IPA', 'bottle', bottle],
		['Cold Brew Coffee', 'can', can],
		['Apple Juice', 'carton', carton],
		['Ground Coffee', 'pouch', pouch],
	])('sees %s in a %s by its outline', (name, packaging, outline) => {
		expect(packagingSeen(named(name), 'LABEL', outline)).toBe(packaging);
	});

	it.each([
		['Black Coffee', can],
		['Apple Juice', can],
		['Granola', block],
		['Protein Powder', pouch],
		['Pale Ale', block],
	])('does not guess the usual pack of %s when the outline is another', (name, outline) => {
		expect(packagingSeen(named(name), 'LABEL', outline)).toBe('as pictured');
	});

	it('gives shoes no pack', () => {
		expect(
			packagingSeen(
				named('Trail Sneakers'),
				'TRAIL',
				shape(60, 110, () => true),
			),
		).toBe('no packaging');
	});

	it('is never empty with a photo', () => {
		const filled = fc.property(
			fc.string(),
			fc.string(),
			(name, label) => packagingSeen(named(name), label, null) !== '',
		);
		fc.assert(filled, { seed: 1 });
	});
});

describe('shapeOf', () => {
	it('lets a box stand, but not a thing on a thin stem or one that leans', () => {
		expect(shape(80, 120, () => true).balances).toBe(true);
		expect(shape(100, 120, (x, y) => y < 40 || box(45, 0, 55, 120)(x, y)).balances).toBe(false);
		expect(shape(90, 200, (x, y) => Math.abs(x + 0.2 * y - 65) < 25).balances).toBe(false);
		expect(shape(120, 100, (x, y) => Math.abs(x + y - 110) < 20).balances).toBe(false);
	});
});
