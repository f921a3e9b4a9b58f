import { wcagContrast } from 'culori';
import { describe, expect, it } from 'vitest';
import { Compositor } from '../../src/render/compositor';
import { buildSet } from '../../src/scenes/sets';
import { PHOTOGRAPHED } from '../../src/scenes/sets/land/photograph';
import { defocusedView } from '../../src/scenes/sets/panorama';
import { COLOURWAYS, SKIES, SKIES_AT } from '../../src/scenes/sets/palettes';
import { layerDraws } from '../../src/scenes/shot/camera';
import { colourAt, colourError } from '../frameColours';
import { scratchDir } from '../scratch';

// prettier-ignore
const PLACES = [
	'suburb', 'garden', 'terrace', 'street', 'downtown', 'oldTown', 'station', 'waterfront', 'park',
	'road', 'meadow', 'forest', 'mountains', 'campsite', 'coast',
];
const ALL_SKIES = Object.values(SKIES_AT).flat();
const COLOURS = Object.values(COLOURWAYS);
const BODY = { x: 380, y: 700, width: 320, height: 860 };
const OPTIONS = { seed: 'one', subject: BODY, side: 1, defocus: 6, horizon: 1560, typeBottom: 600, aside: false };
const CAMERA = { seconds: 1, zoom: 0, pivot: { x: 540, y: 600 }, pan: 0, progress: 0, jolt: 0, heldBack: 0 };
const WHITE = new Uint8Array(1080 * 1920 * 1.5).fill(128).fill(235, 0, 1080 * 1920);
const compositor = new Compositor(scratchDir());

const setOf = (design, options = {}) =>
	buildSet({ kind: 'landscape', duotone: null, ...design }, { ...OPTIONS, ...options });
const keysOf = set => [...set.behind, ...set.before].map(layer => layer.picture.key);
const rgb = ([r, g, b]) => ({ mode: 'rgb', r: Math.max(0, r) / 255, g: Math.max(0, g) / 255, b: Math.max(0, b) / 255 });
const mean = values => values.reduce((sum, value) => sum + value, 0) / values.length;

async function frameOf(set, travelled = 0, backdrop?) {
	const draws = [...set.behind, ...set.before].flatMap(layer => layerDraws(layer, CAMERA, travelled));
	return (await compositor.compose(draws, backdrop)).slice();
}

function coloursIn(frame, [left, right] = [0, 1079], [top, bottom] = [0, 1919]) {
	return Array.from({ length: 400 }, (_, point) =>
		colourAt(
			frame,
			Math.round(left + ((point % 20) / 19) * (right - left)),
			Math.round(top + (Math.floor(point / 20) / 19) * (bottom - top)),
		),
	);
}

function difference(a, b) {
	const others = coloursIn(b);
	return mean(coloursIn(a).map((colour, point) => colourError(colour, others[point])));
}

async function expectReadable(set) {
	const frame = await frameOf(set, 2500);
	const contrasts = (ink, ...area) => coloursIn(frame, ...area).map(ground => wcagContrast(rgb(ground), ink));
	for (const ink of [set.inks.text, set.inks.accent]) {
		expect(Math.min(...contrasts(ink, [120, 960], [240, 594]))).toBeGreaterThanOrEqual(4.5);
	}
	expect(mean(contrasts(set.person.colour, [380, 700], [700, 1300])), 'body').toBeGreaterThan(2);
	expect(mean(contrasts(set.person.colour, [380, 700], [1300, 1550])), 'legs').toBeGreaterThan(2);
	expect(difference(frame, await frameOf(set, 2500, WHITE)), 'gaps').toBeLessThan(0.1);
}

describe('landscapes', () => {
	it('have three skies for each hour, with lamps on only from dusk', () => {
		for (const [hour, names] of Object.entries(SKIES_AT)) {
			const dark = hour === 'dusk' || hour === 'night';
			expect(names.map(name => SKIES[name])).toMatchObject(Array(3).fill({ time: hour, dark }));
		}
	});

	it.each(PLACES)('build a different %s under every sky', name => {
		const sets = ALL_SKIES.map(sky => setOf({ name, sky }));
		expect(new Set(sets.map(set => keysOf(set).join())).size).toBe(sets.length);
	});

	it.each(Object.keys(PHOTOGRAPHED).map((name, turn) => [name, ALL_SKIES[turn]]))(
		'keep the type and the person readable in a photograph of %s at %s',
		async (name, sky) => {
			const set = setOf({ name, sky, onLocation: true });
			expect(keysOf(set)[0]).toContain('photograph');
			await expectReadable(set);
		},
	);

	it('show a photographed sun as white, where its file holds only blue', async () => {
		const view = { width: 40, height: 40, heading: 0.6, horizon: 30, focalLength: 80, blur: 1 };
		const [reds, , blues] = await defocusedView('meadow', view);
		expect(Math.max(...blues.map((blue, pixel) => blue - reds[pixel]))).toBeLessThan(1);
	});

	it.each(ALL_SKIES.map((sky, turn) => [PLACES[(turn * 4) % PLACES.length], sky, COLOURS[turn % COLOURS.length]]))(
		'keep the type and the person readable, with no gap, while tracking past %s at %s',
		async (name, sky, duotone) => {
			await expectReadable(setOf({ name, sky }));
			await expectReadable(setOf({ name, sky, duotone }));
		},
	);

	it.each([
		['street', 'midnight', 'two'],
		['terrace', 'night', 'three'],
		['terrace', 'afterglow', 'four'],
	])('stay readable where the town colours the sky over a %s at %s', (name, sky, seed) =>
		expectReadable(setOf({ name, sky }, { seed })),
	);

	it('paint a place once for all the spots where the person may stand', () => {
		const [left, right] = [140, 640].map(x => setOf({ name: 'street', sky: 'dusk' }, { subject: { ...BODY, x } }));
		expect(keysOf(left).filter(key => !keysOf(right).includes(key))).toEqual([expect.stringContaining('floor')]);
	});

	it.each([1200, 1380, 1500])('keep tall buildings running out of the frame above a floor at %i', horizon => {
		const [, far] = setOf({ name: 'downtown', sky: 'dusk' }, { horizon }).behind;
		expect(far.y).toBeLessThan(0);
		expect(far.y + far.height).toBeGreaterThan(horizon);
	});

	it('hang boughs that are the same on both sides of the join in their strip', async () => {
		const { picture, width, period } = setOf({ name: 'park', sky: 'sunset' }).behind.find(layer => layer.sway === 10);
		const pixels = await picture.paint();
		const opacity = (x, row) => pixels[(row * picture.width + Math.floor((x / width) * picture.width)) * 4 + 3];
		const steps = Array.from({ length: picture.height }, (_, row) =>
			Math.abs(opacity(24, row) - opacity(24 + period, row)),
		);
		expect(mean(steps)).toBeLessThan(6);
	});

	it('lay a place out differently for another seed', async () => {
		const frame = seed => frameOf(setOf({ name: 'street', sky: 'daylight' }, { seed, defocus: 12 }));
		expect(difference(await frame('one'), await frame('two'))).toBeGreaterThan(8);
	});
});
