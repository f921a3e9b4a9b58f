import { SCENE_SECONDS } from '@adstudio/contract';
import { differenceCiede2000, wcagContrast } from 'culori';
import { beforeAll, describe, expect, it } from 'vitest';
import { Compositor } from '../../src/render/compositor';
import { FRAME } from '../../src/render/frame';
import { sceneFilm } from '../../src/scenes';
import { planShot } from '../../src/scenes/shot/plan';
import { DISCLOSURE_BOX } from '../../src/scenes/zones';
import { colourAt, colourError } from '../frameColours';
import { scratchDir } from '../scratch';
import {
	adFilm,
	adInputs,
	adShots,
	DIM_UNCUT_PRODUCT,
	drawsOf,
	PRODUCT_COLOURS,
	TREATED,
	UNCUT_PRODUCT,
	WIDE_UNCUT_PRODUCT,
	writeProduct,
} from './fixtures';

const assetDir = scratchDir();
const compositor = new Compositor(scratchDir());
const AREA = FRAME.width * FRAME.height;
const WHITE = new Uint8Array(AREA * 1.5).fill(235, 0, AREA).fill(128, AREA);

const compose = async (draws, backdrop?) => (await compositor.compose(draws, backdrop)).slice();
const rgb = ([r, g, b]) => ({ mode: 'rgb', r: Math.max(0, r) / 255, g: Math.max(0, g) / 255, b: Math.max(0, b) / 255 });

function gridIn({ x, y, width, height }, steps = 12) {
	return Array.from({ length: steps * steps }, (_, point) => [
		Math.round(x + ((point % steps) / (steps - 1)) * (width - 1)),
		Math.round(y + (Math.floor(point / steps) / (steps - 1)) * (height - 1)),
	]);
}

function meanDifference(a, b) {
	const points = gridIn({ x: 0, y: 0, ...FRAME }, 40);
	return (
		points.reduce((sum, point) => sum + colourError(colourAt(a, ...point), colourAt(b, ...point)), 0) / points.length
	);
}

/** The worst contrast between an ink and whatever lies behind the boxes. */
function worstContrast(frame, boxes, inks) {
	const grounds = boxes.flatMap(box => gridIn(box)).map(point => rgb(colourAt(frame, ...point)));
	return Math.min(...grounds.flatMap(ground => inks.map(ink => wcagContrast(ground, ink))));
}

beforeAll(() => writeProduct(assetDir));

describe('composed frames', () => {
	it.each([
		...Object.entries(TREATED),
		['pale photo’s', { product: UNCUT_PRODUCT }],
		['dim photo’s', { product: DIM_UNCUT_PRODUCT }],
		['wide photo’s', { product: WIDE_UNCUT_PRODUCT }],
	])('of a %s ad leave no gap, and give every headline a contrast of 4.5', async (_, options) => {
		const inputs = adInputs({ assetDir, ...options });
		const film = adFilm(inputs);
		for (const shot of adShots(inputs)) {
			const { layout, set } = planShot(shot, inputs[0]);
			for (const seconds of [shot.startSec + 0.01, shot.endSec - 0.01]) {
				const draws = film(seconds).filter(draw => drawsOf('text', [draw]).length === 0);
				const frame = await compose(draws);
				const boxes = [
					{ ...DISCLOSURE_BOX, width: layout.aside ? 200 : DISCLOSURE_BOX.width },
					...layout.headlines.flat(),
					...(layout.cue?.rows ?? []),
				];
				expect(worstContrast(frame, boxes, [set.inks.text, set.inks.accent]), shot.moment).toBeGreaterThanOrEqual(4.5);
				expect(meanDifference(frame, await compose(draws, WHITE)), shot.moment).toBeLessThan(0.1);
			}
		}
	});

	it('give a video model a whole backdrop', async () => {
		const draws = sceneFilm(adInputs({ ritual: 'runner', layers: 'backdrop', assetDir })[2])(19.5);
		expect(meanDifference(await compose(draws), await compose(draws, WHITE))).toBeLessThan(0.1);
	});

	it('keep type readable over a white clip', async () => {
		const [input] = adInputs({ layers: 'overCreator', assetDir });
		const draws = sceneFilm(input)(1);
		const inks = drawsOf('text', draws).map(draw => JSON.parse(draw.picture.key).at(-1).color);
		const rows = planShot(adShots([input])[0], input).layout.headlines.flat();
		expect(worstContrast(await compose(drawsOf('scrim', draws), WHITE), rows, inks)).toBeGreaterThanOrEqual(4.5);
	});

	it.each([
		['cut-out', {}],
		['product with no cut-out', { product: DIM_UNCUT_PRODUCT }],
		['print over a clip', { product: UNCUT_PRODUCT, layers: 'overModel' }],
	])('show a %s in the photo’s own colours, the right way round', async (_, options) => {
		const inputs = adInputs({ ritual: 'runner', assetDir, ...options });
		const film = adFilm(inputs);
		const staged = adShots(inputs).map(shot => planShot(shot, inputs[0]).shot);
		for (const shot of staged.filter(({ product }, position) => product && position % 2 === 0)) {
			const draws = film(shot.startSec + (shot.person ? 0.05 : 1));
			const [{ x, y, width, height }] = drawsOf('product', draws);
			const frame = await compose(draws);
			for (const [side, colour] of Object.entries(PRODUCT_COLOURS)) {
				const seen = colourAt(
					frame,
					Math.round(x + width / 2 + (side === 'left' ? -30 : 30)),
					Math.round(y + height / 2),
				);
				expect(differenceCiede2000()(rgb(seen), rgb(colour)), shot.moment).toBeLessThan(1);
			}
		}
	});

	it.each(Object.keys(TREATED).map((name, position) => [name, 1 + (position % 6)]))(
		'of a %s ad’s scene %i look clearly different in each new take',
		async (name, index) => {
			const takes = [0, 1, 2].map(take => sceneFilm(adInputs({ ...TREATED[name], assetDir, take })[index - 1]));
			const frames = [];
			for (const film of takes) {
				frames.push(await compose(film((index - 0.7) * SCENE_SECONDS)));
			}
			expect(meanDifference(frames[0], frames[1])).toBeGreaterThan(20);
			expect(meanDifference(frames[1], frames[2])).toBeGreaterThan(20);
		},
	);
});
