import { rgb, wcagContrast } from 'culori';
import { describe, expect, it } from 'vitest';
import { Compositor } from '../../src/render/compositor';
import { FRAME } from '../../src/render/frame';
import { cueDraws } from '../../src/scenes/shot/lettering';
import { planShot } from '../../src/scenes/shot/plan';
import { CUE_BOX } from '../../src/scenes/zones';
import { colourAt } from '../frameColours';
import { scratchDir } from '../scratch';
import { adInputs, adShots, drawsOf, TREATED } from './fixtures';

const compositor = new Compositor(scratchDir());
const AREA = FRAME.width * FRAME.height;
const BLACK_AND_WHITE = [16, 235].map(luma => new Uint8Array(AREA * 1.5).fill(luma, 0, AREA).fill(128, AREA));
const SIDES = [
	[-1, 0],
	[1, 0],
	[0, -1],
	[0, 1],
];

/** For each side, the point of a draw's ink that is farthest out, where its halo is thinnest. */
async function tipsOf({ picture, x, y }, ink) {
	const pixels = await picture.paint();
	const red = rgb(ink).r * 255;
	const inked = Array.from({ length: pixels.length / 4 }, (_, pixel) => pixel)
		.filter(pixel => pixels[pixel * 4 + 3] > 200 && Math.abs(pixels[pixel * 4] - red) < 40)
		.map(pixel => [Math.round(x + (pixel % picture.width)), Math.round(y + Math.floor(pixel / picture.width))]);
	return SIDES.map(([across, down]) => {
		const out = ([left, top]) => left * across + top * down;
		return inked.reduce((best, point) => (out(point) > out(best) ? point : best));
	});
}

describe.each(Object.entries(TREATED))('the cue of a %s ad', (_, options) => {
	const inputs = adInputs(options);
	const cues = adShots(inputs)
		.map(shot => planShot(shot, inputs[0]))
		.filter(plan => plan.cue)
		.map(({ cue, set, shot }) => {
			const draws = cueDraws(cue, set.inks, cue.startSec + 1, shot.direction);
			const words = drawsOf('text', draws);
			return { draws, words, shot, ink: JSON.parse(words[0].picture.key).at(-1).color };
		});

	it('is set in the headline’s face, within its box', async () => {
		expect(cues).not.toEqual([]);
		for (const { words, shot, ink } of cues) {
			for (const word of words) {
				expect(JSON.parse(word.picture.key)[2]).toBe(shot.direction.typography.punch);
				const [[left], [right], [, top], [, bottom]] = await tipsOf(word, ink);
				expect(Math.min(left - CUE_BOX.x, top - CUE_BOX.y)).toBeGreaterThanOrEqual(0);
				expect(right).toBeLessThanOrEqual(CUE_BOX.x + CUE_BOX.width);
				expect(bottom).toBeLessThanOrEqual(CUE_BOX.y + CUE_BOX.height);
			}
		}
	});

	it('has a contrast of 4.5 with what is next to it, on black and on white', async () => {
		for (const { draws, words, ink } of cues) {
			const tips = await Promise.all([...words, ...drawsOf('arrow', draws)].map(draw => tipsOf(draw, ink)));
			const beside = tips.flatMap(four => four.map(([x, y], side) => [x + SIDES[side][0] * 3, y + SIDES[side][1] * 3]));
			const unlettered = draws.filter(draw => !words.includes(draw));
			for (const ground of BLACK_AND_WHITE) {
				const frame = await compositor.compose(unlettered, ground);
				const contrasts = beside.map(point => wcagContrast(`rgb(${colourAt(frame, ...point).join(' ')})`, ink));
				expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
			}
		}
	});
});
