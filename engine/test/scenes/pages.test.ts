import { wcagContrast } from 'culori';
import { describe, expect, it } from 'vitest';
import { colourOf } from '../../src/scenes/paint/colour';
import { drabColourway } from '../../src/scenes/sets';
import { PAGES, pageSet } from '../../src/scenes/sets/pages';
import { COLOURWAYS } from '../../src/scenes/sets/palettes';
import { TREATMENTS } from '../../src/scenes/story/treatments';
import { measureRow, rowDraw } from '../../src/scenes/type';
import { HEADLINE_BOX } from '../../src/scenes/zones';

const NAMES = Object.keys(PAGES);
const COLOURS = Object.values(COLOURWAYS);
const TYPE = { x: 120, y: 240, width: 840, height: 390 };
const BODY = { x: 640, y: 900, width: 260, height: 500 };

/** The page's inks, and the colours of its ground across a box. */
async function groundOf(name, colourway, partner) {
	const options = { seed: 'a', lightX: 780, side: 1, defocus: 0, ledgeY: null, headlineBottom: 630 };
	const set = pageSet({ name, colourway, partner }, options);
	const [{ picture, ...stage }] = set.behind;
	const pixels = await picture.paint();
	const coloursIn = box =>
		Array.from({ length: 144 }, (_, point) => {
			const x = (box.x + ((point % 12) / 11) * box.width - stage.x) / stage.width;
			const y = (box.y + (Math.floor(point / 12) / 11) * box.height - stage.y) / stage.height;
			const offset = (Math.floor(y * picture.height) * picture.width + Math.floor(x * picture.width)) * 4;
			return colourOf([...pixels.subarray(offset, offset + 3)]);
		});
	return { ...set, coloursIn };
}

describe('a page', () => {
	it.each(NAMES)('%s keeps type and a silhouette clear, in yellow, in other colours and when drab', async name => {
		const turn = NAMES.indexOf(name);
		const drab = drabColourway(turn % 2 ? 'screen' : 'fog');
		for (const [own, partner] of [
			[COLOURWAYS.marigold, COLOURWAYS.cobalt],
			[COLOURS[turn % COLOURS.length], COLOURS[(turn + 5) % COLOURS.length]],
			[drab, drab],
		]) {
			const { inks, person, coloursIn } = await groundOf(name, own, partner);
			const type = coloursIn(TYPE).flatMap(ground => [inks.text, inks.accent].map(ink => wcagContrast(ground, ink)));
			const body = coloursIn(BODY).map(ground => wcagContrast(ground, person.colour));
			expect.soft(Math.min(...type), `type on ${own.vivid}`).toBeGreaterThanOrEqual(4.5);
			expect.soft(body.toSorted((a, b) => a - b)[body.length / 2], `body on ${own.vivid}`).toBeGreaterThanOrEqual(3);
		}
	});

	it('belongs to one treatment alone', () => {
		const used = Object.values(TREATMENTS).flatMap(({ backdrops }) => backdrops.filter(name => name in PAGES));
		expect(used.toSorted()).toEqual(NAMES.toSorted());
	});
});

describe('a headline', () => {
	it('of two short words is at least 125 px in every pairing', () => {
		for (const { punch, tracking, capitals } of Object.values(TREATMENTS).flatMap(({ pairings }) => pairings)) {
			const { width } = measureRow(capitals ? 'FIRST OUTSIDE' : 'first outside', { face: punch, tracking }, 125);
			expect(width, punch).toBeLessThan(HEADLINE_BOX.width);
		}
	});

	it('is no taller with a highlighter’s stroke than without', async () => {
		const row = measureRow('once more', { face: 'poster' }, 150);
		const inkedRows = async band => {
			const { picture } = rowDraw(row, { color: '#000000', band }, { x: 0, y: 0 });
			const pixels = await picture.paint();
			const inked = [...pixels.keys()].filter(offset => offset % 4 === 3 && pixels[offset] > 0);
			return {
				area: inked.length,
				span: [inked[0], inked.at(-1)].map(offset => Math.floor(offset / 4 / picture.width)),
			};
		};
		const [plain, marked] = [await inkedRows(undefined), await inkedRows('#ffff00')];
		expect(marked.area).toBeGreaterThan(plain.area);
		expect(marked.span).toEqual(plain.span);
	});
});
