import { describe, expect, it } from 'vitest';
import { grown } from '../../src/geometry';
import { visibleEdges } from '../../src/render/compositor';
import { EFFECTS, stageEffect } from '../../src/scenes/effects';
import { liquidOf } from '../../src/scenes/effects/liquids';
import { PRODUCT_PLAY } from '../../src/scenes/shot/placement';
import { planShot } from '../../src/scenes/shot/plan';
import { shotFilm } from '../../src/scenes/shot/shot';
import { DISCLOSURE_BOX } from '../../src/scenes/zones';
import { adInputs, adShots, drawsOf, TREATED, UNCUT_PRODUCT } from './fixtures';

const SENSATIONS = Object.keys(EFFECTS);
const [{ product: BOTTLE }] = adInputs();

function shaped(width, height, standsUpright) {
	const box = { x: 0, y: 0, width, height };
	const cutout = { asset: 'c.png', width, height, box, standsUpright, outline: [[0, 1]] };
	return { ...BOTTLE, photo: { asset: 'p.png', width, height, subject: box, cutout, label: [] } };
}

const PRODUCTS = [BOTTLE, shaped(1200, 500, false), shaped(700, 800, false), UNCUT_PRODUCT];

/** A shot of the product alone, from an ad's first trigger, and one with no cue. */
function aloneIn(options) {
	const inputs = adInputs(options);
	const [input] = inputs;
	const shots = adShots(inputs).filter(shot => shot.product && !shot.person && shot.moment !== 'hook');
	const cued = shot => planShot(shot, input).lettering.cue !== null;
	return { input, cued: shots.find(cued), quiet: shots.find(shot => !cued(shot)) };
}

const STAGED = PRODUCTS.map(product => aloneIn({ product }));
const shown = draws => draws.filter(visibleEdges);
const described = draws => draws.map(({ picture, ...place }) => ({ ...place, key: picture.key }));

describe.each(SENSATIONS)('the effect for %s', sensation => {
	const cases = STAGED.map(({ input, quiet }) => {
		const shot = { ...quiet, product: 'closeUp', sensation };
		const filmed = () => {
			const film = shotFilm(shot, input);
			return seconds => shown(film(shot.startSec + seconds));
		};
		return { shot, input, filmed };
	});

	it('stays behind the product and below the type, whatever the product’s shape', () => {
		for (const { shot, input, filmed } of cases) {
			const { typeBottom } = planShot(shot, input).layout;
			for (const draws of [0, 0.3, 1.4, 4].map(filmed())) {
				const effects = drawsOf('effect', draws);
				expect(draws.indexOf(effects.at(-1))).toBeLessThan(draws.indexOf(drawsOf('product', draws)[0]));
				expect(Math.min(...effects.map(draw => visibleEdges(draw).top))).toBeGreaterThanOrEqual(typeBottom);
			}
		}
	});

	it('shows and moves, and is the same each time that it is staged', () => {
		for (const { shot, input, filmed } of cases) {
			const early = described(drawsOf('effect', filmed()(1)));
			expect(early).not.toEqual([]);
			expect(described(drawsOf('effect', filmed()(1)))).toEqual(early);
			// With the camera in the same place at a later second, only the effect itself can differ.
			const slower = shotFilm({ ...shot, startSec: 0, endSec: 2.4 }, input);
			const faster = shotFilm({ ...shot, startSec: 0, endSec: 1.6 }, input);
			const earlier = drawsOf('effect', faster(1));
			const travel = drawsOf('effect', slower(1.5)).map((draw, position) => {
				const before = earlier[position] ?? draw;
				return Math.hypot(draw.x - before.x, draw.y - before.y) + (draw.picture.key === before.picture.key ? 0 : 99);
			});
			expect(Math.max(...travel)).toBeGreaterThan(10);
		}
	});
});

describe('a liquid', () => {
	const named = name => liquidOf({ name, lighting: { dark: '#102030', light: '#e0d0b0' } });

	it('takes its colour from what the name says that it is, before what it tastes of', () => {
		expect(named('Orange Pekoe Tea')).toEqual(named('Black Tea'));
		expect(named('Orange Juice')).not.toEqual(named('Carrot Juice'));
	});

	it('is clear if the name does not tell', () => {
		expect([named('Sunup Energy').clarity, named('Sparkling Water, Orange').clarity]).toEqual([1, 1]);
	});
});

describe('a product alone in its shot', () => {
	const heroes = Object.values(TREATED).map(aloneIn);

	it('enters clear of the type, and has landed in its place within a second', () => {
		for (const { input, cued } of heroes) {
			const { product, typeBottom, headlines } = planShot(cued, input).layout;
			const isBesideType = headlines.flat().every(row => row.x > product.box.x + product.box.width);
			const ceiling = isBesideType ? DISCLOSURE_BOX.y + DISCLOSURE_BOX.height : typeBottom;
			const film = shotFilm(cued, input);
			const at = seconds => drawsOf('product', film(cued.startSec + seconds))[0];
			expect(Math.min(...[0, 0.1, 0.2, 0.3, 0.5].map(seconds => at(seconds).y))).toBeGreaterThan(ceiling);
			// Its picture has a clear margin of a few pixels.
			const [place, landed] = [grown(product.box, PRODUCT_PLAY + 4), at(1)];
			expect(Math.min(landed.x - place.x, landed.y - place.y)).toBeGreaterThanOrEqual(0);
			expect(landed.x + landed.width).toBeLessThanOrEqual(place.x + place.width);
			expect(landed.y + landed.height).toBeLessThanOrEqual(place.y + place.height);
		}
	});

	it('is set down from above, and never rises through its floor, with type over it or beside it', () => {
		const shots = Object.values(TREATED).flatMap(options => {
			const inputs = adInputs(options);
			return adShots(inputs)
				.filter(({ product, view }) => product === 'hero' && view === 'floor')
				.map(shot => ({ shot, input: inputs[0] }));
		});
		expect(shots).not.toEqual([]);
		for (const { shot, input } of shots) {
			const { box } = planShot(shot, input).layout.product;
			const [{ y, height }] = drawsOf('product', shotFilm(shot, input)(shot.startSec));
			expect(y + height).toBeLessThan(box.y + box.height + PRODUCT_PLAY);
		}
	});

	it('has an arrow that nods toward the lower left, and no ornament', () => {
		for (const { input, cued } of heroes) {
			const frames = [0.6, 0.9].map(seconds => shotFilm(cued, input)(cued.startSec + seconds));
			const [before, after] = frames.map(draws => drawsOf('arrow', draws)[0]);
			expect(Math.abs(after.y - before.y)).toBeGreaterThan(3);
			expect(after.y - before.y).toBeCloseTo(before.x - after.x);
			expect(drawsOf('effect', frames.flat())).toEqual([]);
		}
	});
});

describe('the looks of a sensation', () => {
	const SEEDS = Array.from({ length: 12 }, (_, variant) => variant);
	const STILL = { scale: 1, slide: 0 };
	const WALL = {
		box: { x: 340, y: 760, width: 400, height: 760 },
		top: 560,
		side: 1,
		bare: true,
		lighting: { dark: '#102030', mid: '#305070', light: '#e0d0b0' },
		pale: false,
		colours: ['#e06020', '#2060e0'],
		name: 'Plain Thing',
		kind: 'general',
		seed: 'a',
	};
	const GROUNDS = [WALL, { ...WALL, bare: false }];
	const kindsOf = draws => [...new Set(draws.map(({ picture }) => JSON.parse(picture.key)[0][1]))].join(' ');
	const looksOf = (sensation, changes) =>
		SEEDS.map(variant => kindsOf(stageEffect(sensation, { ...WALL, ...changes, variant })(1, STILL)));

	it('all show, move and stay below the type, on any ground', () => {
		for (const sensation of SENSATIONS) {
			for (const surroundings of GROUNDS.flatMap(ground => [0, 1, 2].map(variant => ({ ...ground, variant })))) {
				const backing = stageEffect(sensation, surroundings);
				const [early, late] = [0.4, 1.7].map(seconds => shown(backing(seconds, STILL)));
				expect(early.length * late.length, sensation).toBeGreaterThan(0);
				expect(described(late), sensation).not.toEqual(described(early));
				expect(Math.min(...[...early, ...late].map(draw => visibleEdges(draw).top))).toBeGreaterThanOrEqual(WALL.top);
			}
		}
	});

	it.each(['silk', 'snap', 'glint', 'impact', 'glow', 'breeze', 'confetti'])('differ between ads for %s', sensation => {
		expect(new Set(looksOf(sensation)).size).toBeGreaterThan(1);
	});

	it('splash a drink, but neither a yoghurt nor an oil', () => {
		const splashes = looks => looks.filter(kinds => /crown|wave/.test(kinds));
		expect(new Set(splashes(looksOf('pour', { name: 'Orange Juice', kind: 'drinks' }))).size).toBe(2);
		expect(splashes(looksOf('spoon', { name: 'Vanilla Yoghurt', kind: 'food' }))).toEqual([]);
		expect(splashes(looksOf('pour', { name: 'Olive Oil', kind: 'food' }))).toEqual([]);
	});

	it('never throw alcohol about', () => {
		for (const sensation of ['pour', 'fizz']) {
			expect(looksOf(sensation, { name: 'Pale Ale', kind: 'alcohol' }).join()).not.toMatch(/crown|wave/);
		}
	});

	it('always show a juice that is poured or splashed', () => {
		for (const sensation of ['pour', 'splash']) {
			for (const kinds of looksOf(sensation, { name: 'Orange Juice', kind: 'drinks' })) {
				expect(kinds).toMatch(/crown|wave/);
			}
		}
	});

	it('throw water light only on a bare blue wall, and never behind a drink', () => {
		const rippled = changes => SENSATIONS.some(sensation => /caustics/.test(looksOf(sensation, changes).join()));
		expect(rippled({})).toBe(true);
		expect(rippled({ bare: false })).toBe(false);
		expect(rippled({ kind: 'drinks' })).toBe(false);
		for (const mid of ['#8a5a20', '#2f6a58', '#d8602a']) {
			expect(rippled({ lighting: { ...WALL.lighting, mid } }), mid).toBe(false);
		}
	});

	it('are a wind round a hairdryer', () => {
		const at = (sensation, name) => described(stageEffect(sensation, { ...WALL, name, variant: 0 })(1, STILL));
		expect(at('silk', 'Ionic Hairdryer')).toEqual(at('breeze', 'Ionic Hairdryer'));
		expect(at('silk', 'Fancy Body Lotion')).not.toEqual(at('breeze', 'Fancy Body Lotion'));
	});
});
