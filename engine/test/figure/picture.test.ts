import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Draw } from '../../src/render/frame';
import { seededRandom } from '../../src/random';
import { ACTION_NAMES, actionLayout, castFor, figureDraw, type FigureLook } from '../../src/scenes/figure';
import { softened } from '../../src/scenes/figure/ink';
import { type Bead, beads, polygon, type Shape } from '../../src/scenes/figure/shapes';
import { cos, sin, steps } from '../../src/scenes/figure/space';
import { Stencil } from '../../src/scenes/figure/stencil';
import { somebody } from './people';

const LOOK: FigureLook = { height: 700, facing: 'right', color: '#204060', blur: 3 };
const ANCHOR = { x: 500, y: 1500 };
const person = somebody(3);

async function alphaOf({ picture }: Draw) {
	const pixels = await picture.paint();
	expect(pixels.length).toBe(picture.width * picture.height * 4);
	return (x: number, y: number) => pixels[(Math.floor(y) * picture.width + Math.floor(x)) * 4 + 3] ?? 0;
}

function along(length: number, read: (position: number) => number) {
	return Array.from({ length }, (_, position) => read(position));
}

describe.each(ACTION_NAMES)('the picture of %s', name => {
	it('is never cut off at the sides or the top, and is solid where the head is said to be', async () => {
		const shot = fc.record({
			seed: fc.nat(3),
			frame: fc.nat(150),
			facing: fc.constantFrom('left', 'right'),
			crop: fc.constantFrom(undefined, 'waistUp'),
		});
		await fc.assert(
			fc.asyncProperty(shot, async ({ seed, frame, facing, crop }) => {
				const [who, look] = [somebody(name + seed), { ...LOOK, facing, crop }];
				const draw = figureDraw(who, name, frame / 30, look, ANCHOR);
				const { width, height } = draw.picture;
				const alpha = await alphaOf(draw);
				const border = [...along(width, x => alpha(x, 0)), ...along(height, y => alpha(0, y) + alpha(width - 1, y))];
				expect(Math.max(...border)).toBe(0);
				const { head } = actionLayout(who, name, look);
				const [headX, headY] = [
					((ANCHOR.x + head.x - draw.x) * width) / draw.width,
					((ANCHOR.y + head.y - draw.y) * height) / draw.height,
				];
				expect(Math.max(...along(40, i => alpha(headX - 20 + i, headY + 6)))).toBe(255);
			}),
			{ seed: name.length, numRuns: 5 },
		);
	});
});

describe('a figure', () => {
	it('repeats a small set of keys, loop after loop', () => {
		const keys = along(300, frame => frame / 30).map(
			seconds => figureDraw(person, 'run', seconds, LOOK, ANCHOR).picture.key,
		);
		expect(new Set(keys).size).toBe(22);
	});

	it('has another key for another person or look, but not for another place', () => {
		const key = (who = person, look = LOOK, anchor = ANCHOR) => figureDraw(who, 'walk', 0, look, anchor).picture.key;
		expect(key(person, LOOK, { x: 1, y: 2 })).toBe(key());
		expect(new Set([key(), key(somebody(4)), key(person, { ...LOOK, color: '#000000' })]).size).toBe(3);
	});

	it('stands on its anchor at about the height asked for', () => {
		const draw = figureDraw(person, 'mirror', 0, LOOK, ANCHOR);
		expect(draw.y + draw.height).toBeCloseTo(ANCHOR.y);
		expect(actionLayout(person, 'mirror', LOOK).body.height / LOOK.height).toBeCloseTo(1, 1);
	});

	it('hangs below the anchor, upside down, when flipped', async () => {
		const upright = figureDraw(person, 'walk', 0, LOOK, ANCHOR);
		const flipped = figureDraw(person, 'walk', 0, { ...LOOK, flipped: true }, ANCHOR);
		const { width, height } = upright.picture;
		const [up, down] = [await alphaOf(upright), await alphaOf(flipped)];
		expect(flipped.y).toBe(ANCHOR.y);
		expect(
			Math.max(
				...along(width * height, i =>
					Math.abs(up(i % width, i / width) - down(i % width, height - 1 - Math.floor(i / width))),
				),
			),
		).toBeLessThan(50);
	});

	it('holds an amber flame, whatever its own colour', async () => {
		const pixels = await figureDraw(person, 'lightCandle', 0, LOOK, ANCHOR).picture.paint();
		const amber = along(pixels.length / 4, i => i * 4).filter(i => pixels[i] > 240 && pixels[i + 3] > 200);
		expect(amber.length).toBeGreaterThan(5);
	});

	it('is lit on the face by a candle, and stays dark behind', async () => {
		const look = { ...LOOK, height: 1400, crop: 'waistUp' } as const;
		const draw = figureDraw(person, 'candleGlow', 0, look, ANCHOR);
		const { head } = actionLayout(person, 'candleGlow', look);
		const { width, height } = draw.picture;
		const pixels = await draw.picture.paint();
		const row = Math.round(((ANCHOR.y + head.y + 30 - draw.y) * height) / draw.height) * width;
		const solid = along(width, x => (row + x) * 4).filter(i => pixels[i + 3] === 255);
		const face = solid.find((i, n) => solid[n + 1] !== i + 4 && n > 10);
		expect(pixels[solid[0]]).toBe(0x20);
		expect(pixels[face]).toBeGreaterThan(0x60);
	});

	it.each(['dogWalk', 'petHug', 'petPlay', 'petTreat', 'greetPet', 'petBowl'] as const)(
		'has a collar in the product’s colour in %s, only if the product gives light',
		async action => {
			async function greenPixels(glow?: string) {
				const buyer = { ritual: 'dogWalker', gender: null, age: null, pet: 'dog' } as const;
				const walker = castFor({ kind: 'pets', shelf: 'dogWalks', buyer }, 'Collar', seededRandom(1), {
					colour: glow,
					glows: true,
				});
				const pixels = await figureDraw(walker, action, 0, LOOK, ANCHOR).picture.paint();
				return along(pixels.length / 4, i => i * 4).filter(i => pixels[i + 1] > pixels[i + 2] + 60).length;
			}
			expect(await greenPixels('#20ff40')).toBeGreaterThan(100);
			expect(await greenPixels()).toBe(0);
		},
	);

	it('is lit only on the side that the rim light comes from', async () => {
		const { picture } = figureDraw(person, 'walk', 0, { ...LOOK, rim: { color: '#ff4060', from: 'left' } }, ANCHOR);
		const pixels = await picture.paint();
		const row = Math.round(picture.height * 0.35) * picture.width;
		const covered = along(picture.width, x => (row + x) * 4).filter(i => (pixels[i + 3] ?? 0) > 128);
		expect(pixels[Math.min(...covered)]).toBeGreaterThan(0x40);
		expect(pixels[Math.max(...covered)]).toBeLessThan(0x26);
	});
});

describe('a stencil', () => {
	function area(...shapes: Shape[]) {
		const stencil = new Stencil({ width: 50, height: 50 }, { offsetX: 0, offsetY: 0, scaleX: 1, scaleY: 1 });
		shapes.forEach(shape => stencil.fill(shape));
		const alpha = new Uint8Array(2500);
		stencil.print(alpha, 255);
		return alpha.reduce((sum, value) => sum + value / 255, 0);
	}

	it('covers the area of a disc', () => {
		fc.assert(
			fc.property(fc.double({ min: 5, max: 20, noNaN: true }), radius => {
				expect(area(beads([25.3, 24.6, radius])) / (Math.PI * radius ** 2)).toBeCloseTo(1, 1);
			}),
			{ seed: 1 },
		);
	});

	it('leaves no gap along a smooth curve of beads', () => {
		const ring = steps(0, 360, 36).map((angle): Bead => [25 + 15 * cos(angle), 25 + 15 * sin(angle), 4]);
		expect(area(beads(...ring)) / (2 * Math.PI * 15 * 8)).toBeCloseTo(1, 1);
	});

	it('stretches a skin over a sweep’s rings, and leaves nothing of it on the next shape', () => {
		const diamond = y => [5, y, 10, y - 3, 15, y, 10, y + 3];
		const sweep = { kind: 'sweep', rings: [10, 20, 40].map(diamond) } as const;
		const disc = beads([35, 40, 4], [35, 30, 4]);
		expect(area(sweep) / 330).toBeCloseTo(1, 1);
		expect(area(sweep, disc)).toBeCloseTo(area(sweep) + area(disc));
	});

	it('leaves no hairline where shapes meet, and drops what lies outside', () => {
		expect(
			area(polygon([-9, -9], [20.4, -9], [31, 70], [-9, 70]), polygon([20.4, -9], [70, -9], [70, 70], [31, 70])),
		).toBe(2500);
	});
});

describe('softening', () => {
	it('passes over flat stretches without changing the result', () => {
		const [width, height] = [40, 12];
		const patch = fc.tuple(
			fc.integer({ min: 5, max: 34 }),
			fc.integer({ min: 5, max: 35 }),
			fc.nat(11),
			fc.nat(12),
			fc.nat(255),
		);
		fc.assert(
			fc.property(fc.array(patch, { maxLength: 3 }), patches => {
				const mask = new Uint8Array(width * height);
				for (const [left, right, top, bottom, value] of patches) {
					for (let y = top; y < bottom; y++) {
						mask.fill(value, y * width + left, y * width + right);
					}
				}
				const row = (x, y) => {
					const i = Math.min(height - 1, Math.max(0, y)) * width + x;
					return (mask[i - 1] ?? 0) + 2 * mask[i] + (mask[i + 1] ?? 0);
				};
				const plain = mask.map((_, i) => {
					const [x, y] = [i % width, Math.floor(i / width)];
					return (row(x, y - 1) + 2 * row(x, y) + row(x, y + 1) + 8) >> 4;
				});
				expect(softened(mask, { width, height })).toEqual(plain);
			}),
			{ seed: 1, numRuns: 300 },
		);
	});
});
