import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ACTION_NAMES, actionLayout, featuresProduct, figureDraw, packFor } from '../../src/scenes/figure';
import { stage, suitedTo } from '../../src/scenes/figure/action';
import { ACTIONS } from '../../src/scenes/figure/actions';
import { packsSeen } from '../../src/scenes/figure/picture';
import { useOf } from '../../src/scenes/figure/uses';
import { stageFigure } from '../../src/scenes/shot/heldProduct';
import { SHELVES } from '../../src/script/composer/library';
import { PRODUCT_COLOURS, writeProduct } from '../scenes/fixtures';
import { somebody } from './people';

const HANDLING = ['showProduct', 'readLabel', 'pickUp', 'setDown', 'handOver'];
const DRINKING = ['drink', 'sipCan', 'pour', 'holdDrink'];
const LOOK = { height: 1400, facing: 'right', color: '#101018', blur: 2.5 };
const ANCHOR = { x: 400, y: 1800 };
const RESTRICTED = [{ code: 'restricted_product', message: '' }];

function readingOf({ packaging = 'bottle', aspect = 1 / 3, stands = true, labelText = '', label = [] } = {}) {
	const size = { width: Math.round(900 * aspect), height: 900 };
	const cutout = {
		asset: 'cutout.png',
		...size,
		box: { x: 0, y: 0, ...size },
		standsUpright: stands,
		outline: [[0, 1]],
	};
	return { packaging, labelText, photo: { cutout, label } };
}

function buyerOf(shelf, name, reading = readingOf(), { seed = 1, notices = [] } = {}) {
	const goods = { shelf, kind: SHELVES.find(each => each.name === shelf).kind, notices };
	const { article } = useOf(goods, name) ?? {};
	return { ...somebody(seed), article, accent: '#20e040', pack: packFor(goods, name, reading) };
}

const juice = buyerOf('coldDrinks', 'Apple juice');
const cola = buyerOf('coldDrinks', 'Cola', readingOf({ packaging: 'can', aspect: 0.56 }));

const anyBuyer = fc
	.record({
		shelf: fc.constantFrom(...SHELVES.map(shelf => shelf.name)),
		packaging: fc.constantFrom('bottle', 'can', 'carton', 'jar', 'pouch', 'no packaging'),
		aspect: fc.integer({ min: 1, max: 30 }).map(tenths => tenths / 10),
		stands: fc.boolean(),
		seed: fc.nat(50),
	})
	.map(({ shelf, seed, ...shape }) => ({ person: buyerOf(shelf, 'Acme', readingOf(shape), { seed }), ...shape }));
const anyMoment = fc.record({ frame: fc.nat(120), facing: fc.constantFrom('left', 'right') });

function placesThrough(person, action) {
	return [0, 0.2, 0.4, 0.6, 0.8].flatMap(share => packsSeen(person, action, share * ACTIONS[action].seconds, LOOK));
}

describe('a pack', () => {
	it('keeps its cut-out’s aspect, can be recognised, and lies within the action’s bounds', () => {
		fc.assert(
			fc.property(
				anyBuyer,
				fc.constantFrom(...HANDLING),
				anyMoment,
				({ person, aspect }, action, { frame, facing }) => {
					const look = { ...LOOK, facing };
					const [{ width, height, base, scale, angle }] = packsSeen(person, action, frame / 30, look);
					const { bounds } = actionLayout(person, action, look);
					expect(width / height).toBeCloseTo(aspect, 2);
					expect(Math.max(width, height)).toBeGreaterThan(16);
					expect(Math.abs(angle)).toBeLessThan(15);
					expect(base.x - (width / 2) * scale).toBeGreaterThan(bounds.x);
					expect(base.x + (width / 2) * scale).toBeLessThan(bounds.x + bounds.width);
					expect(base.y - height * scale).toBeGreaterThan(bounds.y);
				},
			),
			{ seed: 1, numRuns: 60 },
		);
	});

	it('stays within a hand’s length of the wrist, and clear of the face', () => {
		fc.assert(
			fc.property(anyBuyer, fc.constantFrom(...HANDLING), fc.nat(99), ({ person }, action, moment) => {
				const { actor, packs } = stage(person, ACTIONS[action], moment / 100, true);
				const [{ base, width, height, grip }] = packs;
				const gapTo = ([x, y]) =>
					Math.hypot(Math.max(0, Math.abs(x - base[0]) - width / 2), Math.max(0, base[1] - y, y - base[1] - height));
				expect(grip === 'none' || gapTo(actor.camera.see(actor.figure.arms[1].end)) < 14).toBe(true);
				expect(gapTo(actor.head)).toBeGreaterThan(15);
			}),
			{ seed: 2, numRuns: 300 },
		);
	});

	it.each([...HANDLING, ...DRINKING, 'carry'])('never jumps in %s, and is painted at few angles', action => {
		const frames = Math.round(ACTIONS[action].seconds * 30);
		const packs = Array.from({ length: frames + 1 }, (_, frame) => packsSeen(cola, action, frame / 30, LOOK)[0]);
		const moves = packs.slice(1).map(({ base }, i) => Math.hypot(base.x - packs[i].base.x, base.y - packs[i].base.y));
		expect(Math.max(...moves) / packs[0].scale).toBeLessThan(4);
		expect(new Set(packs.map(({ angle }) => angle)).size).toBeLessThanOrEqual(16);
	});

	it('is gripped clear of its name', () => {
		const gripOver = y =>
			buyerOf('coldDrinks', 'Juice', readingOf({ label: [{ box: { x: 20, y, width: 260, height: 90 } }] })).pack.gripAt;
		expect(gripOver(250)).toBeLessThan(0.3);
		expect(gripOver(620)).toBeGreaterThan(0.4);
	});

	it.each([
		['lips', 'Lipstick', { packaging: 'tube', aspect: 0.25 }, 'fist'],
		['candles', 'Jar candle', { packaging: 'jar', aspect: 0.95 }, 'hands'],
		['shoes', 'Loafers', { packaging: 'no packaging', aspect: 1.4 }, 'hands'],
		['hairStyling', 'Hairdryer', { packaging: 'no packaging', aspect: 1 }, 'hands'],
		['faceCare', 'Jade roller', { packaging: 'no packaging', aspect: 0.3 }, 'hands'],
		['lips', 'Lipstick beside its cap', { packaging: 'tube', aspect: 0.75 }, 'hands'],
		['clothes', 'Hoodie', { packaging: 'no packaging', aspect: 0.8 }, 'hanger'],
		['cosyHome', 'Fleece blanket', { packaging: 'no packaging', aspect: 1 }, 'hands'],
	])('is held as suits it: %s, %s', (shelf, name, shape, grip) => {
		expect(buyerOf(shelf, name, readingOf(shape)).pack.grip).toBe(grip);
	});
});

describe('the product’s photo', () => {
	it('is in no action of today', () => {
		const today = ACTION_NAMES.filter(name => ACTIONS[name].today);
		expect(today.length).toBeGreaterThan(10);
		expect(today.filter(name => featuresProduct(juice, name))).toEqual([]);
	});

	it('is held, or stands on the table, or is left out', () => {
		const features = ['showProduct', 'tableSit', 'run'].map(action => featuresProduct(juice, action));
		expect(features).toEqual(['held', 'resting', null]);
	});

	it.each([
		['travel', 'Carry-On Suitcase Black', {}, 'showProduct'],
		['decor', 'Velvet sofa with cushions', {}, 'pickUp'],
		['clothes', 'Hoodie', { aspect: 0.8 }, 'tableSit'],
		['snacks', 'Nuts, from above', { stands: false }, 'tableSit'],
		['faceCare', 'Serum', {}, 'openFridge'],
		['supplements', 'Whey', {}, 'tableMeal'],
		['alcohol', 'Gin', {}, 'readToChild'],
		['alcohol', 'Gin', {}, 'parkedCar'],
	])('is left out where it would be absurd: %s, %s', (shelf, name, shape, action) => {
		expect(featuresProduct(buyerOf(shelf, name, readingOf(shape)), action)).toBeNull();
	});

	it('is shown for a thing that only goes with furniture', () => {
		expect(featuresProduct(buyerOf('decor', 'Table lamp'), 'showProduct')).toBe('held');
	});

	it.each([
		['alcohol', 'Pale ale', 'can', ['drink', 'sipCan']],
		['alcohol', 'Rioja', 'bottle', ['drink', 'sipCan']],
		['supplements', 'Liquid iron', 'bottle', DRINKING],
		['coldDrinks', 'CBD soda', 'can', DRINKING],
		['faceCare', 'Toner', 'bottle', DRINKING],
	])('is never taken, or tipped to the mouth: %s, %s', (shelf, name, packaging, actions) => {
		const person = buyerOf(shelf, name, readingOf({ packaging }), { notices: shelf === 'faceCare' ? [] : RESTRICTED });
		for (const action of actions) {
			expect(suitedTo(person, ACTIONS[action]).swallows).toBeFalsy();
			expect(placesThrough(person, action).filter(({ angle }) => angle !== 0)).toEqual([]);
		}
	});

	it.each(['drink', 'sipCan', 'pour', 'pourForFriend'])('is tipped in %s only if it is a can', action => {
		expect(Math.abs(placesThrough(cola, action)[1].angle)).toBeGreaterThan(60);
		for (const shape of [{ labelText: '330 ml' }, { packaging: 'carton' }, { labelText: '1,5 L' }]) {
			expect(featuresProduct(buyerOf('coldDrinks', 'Juice', readingOf(shape)), action)).toBeNull();
		}
	});

	it('is never in a fist, and stays well below the head, if it is a beauty tool', () => {
		const person = buyerOf('hairStyling', 'Hairdryer', readingOf({ packaging: 'no packaging', aspect: 1 }));
		for (const action of [...HANDLING, 'holdDrink']) {
			for (const phase of [0, 0.3, 0.6]) {
				const { actor, packs } = stage(person, ACTIONS[action], phase, true);
				expect(['hands', 'none']).toContain(packs[0].grip);
				expect(packs[0].base[1] + packs[0].height).toBeLessThan(actor.head[1] - 15);
			}
		}
	});

	it('hangs at life size if it is a garment', () => {
		expect(buyerOf('clothes', 'Hoodie', readingOf({ aspect: 0.8 })).pack.height).toBeGreaterThan(72);
	});
});

describe('the draws of a person with the product', () => {
	let assetDir;
	beforeAll(async () => {
		assetDir = await mkdtemp(join(tmpdir(), 'held-'));
		await writeProduct(assetDir);
	});
	afterAll(() => rm(assetDir, { recursive: true }));

	function drawsOf(action, { facing = 'right', layers = 'all', product = readingOf() } = {}) {
		const staging = { person: juice, action, look: { ...LOOK, facing }, anchor: ANCHOR, light: '#ffe0b0' };
		const figure = stageFigure(staging, { layers, product, assetDir });
		return [...figure.body(1.5), ...figure.product(1.5)];
	}

	async function greenPixels({ picture }) {
		const pixels = await picture.paint();
		return pixels.filter((alpha, i) => i % 4 === 3 && alpha > 200 && pixels[i - 2] > pixels[i - 3] + 80).length;
	}

	it.each(['left', 'right'])('never mirror or recolour it, and cover little of it, facing %s', async facing => {
		for (const action of ['showProduct', 'pickUp', 'tableSit']) {
			const { picture } = drawsOf(action, { facing }).at(-1);
			const pixels = await picture.paint();
			const columnsOf = colour =>
				Array.from({ length: pixels.length / 4 }, (_, i) => i)
					.filter(i => colour.every((value, channel) => pixels[i * 4 + channel] === value))
					.map(i => i % picture.width);
			const [left, right] = [columnsOf(PRODUCT_COLOURS.left), columnsOf(PRODUCT_COLOURS.right)];
			const mean = list => list.reduce((sum, x) => sum + x) / list.length;
			const [{ width, height, scale }] = packsSeen(juice, action, 1.5, LOOK);
			expect(mean(left)).toBeLessThan(mean(right));
			expect((left.length + right.length) / (width * height * (scale * 1.2) ** 2)).toBeGreaterThan(0.85);
		}
	});

	it('put no finger over the label’s text', async () => {
		async function darkPixels(label) {
			const pixels = await drawsOf('pickUp', { product: readingOf({ label }) })
				.at(-1)
				.picture.paint();
			return pixels.filter((alpha, i) => i % 4 === 3 && alpha === 255 && pixels[i - 3] + pixels[i - 1] < 60).length;
		}
		expect(await darkPixels([])).toBeGreaterThan(100);
		expect(await darkPixels([{ box: { x: 0, y: 0, width: 300, height: 900 } }])).toBe(0);
	});

	it('have no stand-in for it in the figure', async () => {
		const figure = drawsOf('holdDrink').find(({ picture }) => picture.key.startsWith('["figure"'));
		expect(await greenPixels(figure)).toBe(0);
	});

	it('have an outline in a backdrop, which takes the product’s colour if there is no cut-out', async () => {
		const plain = figureDraw(juice, 'showProduct', 1.5, LOOK, ANCHOR);
		for (const options of [{ layers: 'backdrop' }, { product: { photo: null } }]) {
			expect(drawsOf('showProduct', options).map(({ picture }) => picture.key)).toEqual([plain.picture.key]);
		}
		const uncut = buyerOf('coldDrinks', 'Apple juice', { ...readingOf(), photo: null });
		expect(await greenPixels(figureDraw(uncut, 'showProduct', 1.5, LOOK, ANCHOR))).toBeGreaterThan(500);
	});
});
