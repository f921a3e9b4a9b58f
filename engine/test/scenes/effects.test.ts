import { describe, expect, it } from 'vitest';
import { visibleEdges } from '../../src/render/compositor';
import { EFFECTS } from '../../src/scenes/effects';
import { namedLiquid } from '../../src/scenes/effects/liquids';
import { PRODUCT_PLAY } from '../../src/scenes/shot/placement';
import { planShot } from '../../src/scenes/shot/plan';
import { shotFilm } from '../../src/scenes/shot/shot';
import { grown } from '../../src/scenes/story/subject';
import { ARROW_BOX } from '../../src/scenes/zones';
import { adInputs, adShots, drawsOf, TREATED, UNCUT_PRODUCT } from './fixtures';

const SENSATIONS = Object.keys(EFFECTS);
const [{ product: BOTTLE }] = adInputs();

function shaped(width, height, standsUpright) {
	const box = { x: 0, y: 0, width, height };
	const cutout = { asset: 'c.png', width, height, box, standsUpright };
	return { ...BOTTLE, photo: { asset: 'p.png', width, height, subject: box, cutout, label: [] } };
}

const PRODUCTS = [BOTTLE, shaped(1200, 500, false), shaped(700, 800, false), UNCUT_PRODUCT];

/** A shot of the product alone, from an ad's first trigger, and one with no cue. */
function aloneIn(options) {
	const inputs = adInputs(options);
	const [input] = inputs;
	const shots = adShots(inputs).filter(shot => shot.product && !shot.person && shot.moment !== 'hook');
	const cued = shot => planShot(shot, input).cue !== null;
	return { input, cued: shots.find(cued), quiet: shots.find(shot => !cued(shot)) };
}

const STAGED = PRODUCTS.map(product => aloneIn({ product }));
const shown = draws => draws.filter(visibleEdges);
const described = draws => draws.map(({ picture, ...place }) => ({ ...place, key: picture.key }));

describe.each(SENSATIONS)('the effect for %s', sensation => {
	const cases = STAGED.flatMap(({ input, quiet }) =>
		['closeUp', 'tabletop'].map(product => {
			const shot = { ...quiet, product, sensation };
			const filmed = () => {
				const film = shotFilm(shot, input);
				return seconds => shown(film(shot.startSec + seconds));
			};
			return { shot, input, filmed };
		}),
	);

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

	it('runs on from the ad’s last frame into its first', () => {
		const [{ input, quiet }] = STAGED;
		const shot = { ...quiet, product: 'tabletop', sensation, startSec: 20, endSec: 22, swapped: false };
		const last = drawsOf('effect', shown(shotFilm({ ...shot, moment: 'loop' }, input)(22 - 1e-7)));
		const first = drawsOf('effect', shown(shotFilm({ ...shot, moment: 'hook' }, input)(20)));
		const places = draws => draws.map(({ x, y }) => [expect.closeTo(x, 1), expect.closeTo(y, 1)]);
		expect(last.map(({ x, y }) => [x, y])).toEqual(places(first));
	});
});

describe('a liquid', () => {
	const named = (name, kind = 'drinks') => namedLiquid({ name, kind });

	it('takes its colour from what the name says that it is, before what it tastes of', () => {
		expect(named('Orange Pekoe Tea')).toEqual(named('Black Tea'));
		expect(named('Chocolate Stout', 'alcohol')).toEqual(named('Porter', 'alcohol'));
		expect(named('Orange Juice')).not.toEqual(named('Carrot Juice'));
		expect(named('Ginger Beer')?.foam).toBeUndefined();
	});

	it('is clear if the name does not tell, or if it is no food or drink', () => {
		expect(named('Sunup Energy')).toBeNull();
		expect(named('Sparkling Water, Orange')).toBeNull();
		expect(named('Milk and Honey Cleanser', 'skincare')).toBeNull();
	});
});

describe('a product alone in its shot', () => {
	const heroes = Object.values(TREATED).map(aloneIn);

	it('enters below the type, and has landed in its place within a second', () => {
		for (const { input, cued } of heroes) {
			const { product, typeBottom } = planShot(cued, input).layout;
			const film = shotFilm(cued, input);
			const at = seconds => drawsOf('product', film(cued.startSec + seconds))[0];
			expect(Math.min(...[0, 0.1, 0.2, 0.3, 0.5].map(seconds => at(seconds).y))).toBeGreaterThan(typeBottom);
			// Its picture has a clear margin of a few pixels.
			const [place, landed] = [grown(product.box, PRODUCT_PLAY + 4), at(1)];
			expect(Math.min(landed.x - place.x, landed.y - place.y)).toBeGreaterThanOrEqual(0);
			expect(landed.x + landed.width).toBeLessThanOrEqual(place.x + place.width);
			expect(landed.y + landed.height).toBeLessThanOrEqual(place.y + place.height);
		}
	});

	it('has a moving pointer of its treatment’s own, in the arrow’s box', () => {
		const pointers = heroes.map(({ input, cued }) =>
			[0.6, 0.9].map(seconds => drawsOf('arrow', shotFilm(cued, input)(cued.startSec + seconds))[0]),
		);
		for (const [before, after] of pointers) {
			expect(before).toMatchObject(ARROW_BOX);
			expect(after.picture.key).not.toBe(before.picture.key);
		}
		expect(new Set(pointers.map(([{ picture }]) => JSON.parse(picture.key)[0][1])).size).toBe(heroes.length);
	});
});

it('blows air, not cloth, round a hairdryer', () => {
	const [{ input, quiet }] = STAGED;
	const kindsFor = productName => {
		const film = shotFilm({ ...quiet, sensation: 'silk' }, { ...input, brief: { ...input.brief, productName } });
		return drawsOf('effect', film(quiet.startSec + 1)).map(draw => /^\[\["effect","(\w+)/.exec(draw.picture.key)?.[1]);
	};
	expect(kindsFor('Ionic Hairdryer')).toContain('air');
	expect(kindsFor('Ionic Hairdryer')).not.toContain('satin');
	expect(kindsFor('Fancy Body Lotion')).toContain('satin');
});
