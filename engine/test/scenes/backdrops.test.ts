import { wcagContrast } from 'culori';
import { describe, expect, it } from 'vitest';
import { Compositor } from '../../src/render/compositor';
import { colourOf } from '../../src/scenes/paint/colour';
import { BACKDROPS, backdropSet } from '../../src/scenes/sets/backdrops';
import { COLOURWAYS, DRABS } from '../../src/scenes/sets/palettes';
import { layerDraws } from '../../src/scenes/shot/camera';
import { TREATMENTS } from '../../src/scenes/story/treatments';
import { measureRow, rowDraw } from '../../src/scenes/type';
import { HEADLINE_BOX } from '../../src/scenes/zones';
import { colourAt } from '../frameColours';
import { scratchDir } from '../scratch';

const NAMES = Object.keys(BACKDROPS);
const COLOURS = Object.values(COLOURWAYS);
const TYPE = { x: 120, y: 240, width: 840, height: 400 };
const BODY = { x: 640, y: 800, width: 260, height: 580 };
const CAMERA = { seconds: 1, zoom: 0, pivot: { x: 540, y: 640 }, pan: 0, progress: 0, jolt: 0, heldBack: 0 };
const compositor = new Compositor(scratchDir());

/** The backdrop's inks, and its colours across a box. */
async function groundOf(design) {
	const options = { seed: 'a', subject: BODY, side: 1, defocus: 0, horizon: 1380, typeBottom: 640, aside: false };
	const set = backdropSet(design, options);
	const frame = await compositor.compose(set.behind.flatMap(layer => layerDraws(layer, CAMERA, 0)));
	const coloursIn = ({ x, y, width, height }) =>
		Array.from({ length: 144 }, (_, point) => {
			const spot = [x + ((point % 12) / 11) * width, y + (Math.floor(point / 12) / 11) * height].map(Math.round);
			return colourOf(colourAt(frame, ...spot).map(channel => Math.max(0, channel)));
		});
	return { ...set, coloursIn };
}

describe('a backdrop', () => {
	it.each(NAMES)('%s keeps the type and the person clear, in any of its colours and when drab', async name => {
		const turn = NAMES.indexOf(name);
		const users = Object.values(TREATMENTS).filter(({ lists }) => Object.values(lists).flat().includes(name));
		const drab = DRABS[turn % DRABS.length];
		const designs = [0, 4, 8].map(step => ({
			own: COLOURS[(turn + step) % COLOURS.length],
			partner: COLOURS[(turn + step + 5) % COLOURS.length],
		}));
		for (const design of [
			...designs,
			...(users.some(({ lists }) => lists.today.includes(name)) ? [{ own: drab, partner: drab, drab: true }] : []),
		]) {
			const { inks, person, coloursIn } = await groundOf({ name, drab: false, ...design });
			const type = coloursIn(TYPE).flatMap(ground => [inks.text, inks.accent].map(ink => wcagContrast(ground, ink)));
			const body = coloursIn(BODY).map(ground => wcagContrast(ground, person.colour));
			expect.soft(Math.min(...type), `type on ${design.own.vivid}`).toBeGreaterThanOrEqual(4.5);
			expect.soft(body.toSorted((a, b) => a - b)[body.length / 2], `body on ${design.own.vivid}`).toBeGreaterThan(2.2);
		}
	});

	it('is used by some treatment', () => {
		const used = Object.values(TREATMENTS).flatMap(({ lists }) => Object.values(lists).flat());
		expect(new Set(used)).toEqual(new Set(NAMES));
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
