import type { Box } from '../../../geometry';
import type { Random } from '../../../random';
import { type Pen, raster, TURN } from '../../paint/brush';

/** Frame pixels for each cell of the picture. */
const CELL = 3;
/** Rays along each side of a cell. */
const RAYS = 2;
const WAVES = 7;
/** Red and blue bend this much less and more than green, which gives each fold its fringe. */
const DISPERSION = 0.045;

/** How far a rippled surface bends each ray, in cells: across, then down. */
function bendsOf(random: Random, columns: number, rows: number, wavelength: number): [Float32Array, Float32Array] {
	const [across, down] = [new Float32Array(columns * rows), new Float32Array(columns * rows)];
	for (let wave = 0; wave < WAVES; wave++) {
		const angle = ((wave + random.next()) / WAVES) * Math.PI;
		const length = (wavelength / CELL) * random.between(0.55, 1.5);
		const [x, y, phase] = [Math.cos(angle), Math.sin(angle), random.next() * TURN];
		const [reach, pace] = [length * 0.095, TURN / length / RAYS];
		// By the sum of angles, a wave needs one sine for each row and each column, and none for each ray.
		const sines = Float32Array.from({ length: columns }, (_, column) => Math.sin(column * x * pace));
		const cosines = Float32Array.from({ length: columns }, (_, column) => Math.cos(column * x * pace));
		for (let row = 0, ray = 0; row < rows; row++) {
			const [sine, cosine] = [reach * Math.sin(row * y * pace + phase), reach * Math.cos(row * y * pace + phase)];
			for (let column = 0; column < columns; column++, ray++) {
				const bend = (sines[column] ?? 0) * cosine + (cosines[column] ?? 0) * sine;
				across[ray] = (across[ray] ?? 0) + bend * x;
				down[ray] = (down[ray] ?? 0) + bend * y;
			}
		}
	}
	return [across, down];
}

/** How much light lands in each cell, where 1 is what flat glass would let through. */
function gathered([across, down]: Float32Array[], width: number, height: number, bending: number): Float32Array {
	const light = new Float32Array(width * (height + 1) + 1);
	for (let row = 0, ray = 0; row < height * RAYS; row++) {
		for (let column = 0; column < width * RAYS; column++, ray++) {
			const x = column / RAYS + (across?.[ray] ?? 0) * bending;
			const y = row / RAYS + (down?.[ray] ?? 0) * bending;
			if (x >= 0 && x < width && y >= 0 && y < height) {
				const cell = (y | 0) * width + (x | 0);
				const right = x - (x | 0);
				const lower = (y - (y | 0)) / RAYS ** 2;
				const upper = 1 / RAYS ** 2 - lower;
				light[cell] = (light[cell] ?? 0) + upper * (1 - right);
				light[cell + 1] = (light[cell + 1] ?? 0) + upper * right;
				light[cell + width] = (light[cell + width] ?? 0) + lower * (1 - right);
				light[cell + width + 1] = (light[cell + width + 1] ?? 0) + lower * right;
			}
		}
	}
	return light;
}

/** The folds of light that rippled glass throws, found by following rays through it. They fade out toward the box's edges. */
export function paintCaustics(pen: Pen, random: Random, box: Box, wavelength: number): void {
	raster(pen, box, CELL, (pixels, width, height) => {
		const bends = bendsOf(random, width * RAYS, height * RAYS, wavelength);
		const [reds, blues] = [-1, 1].map(way => gathered(bends, width, height, 1 + way * DISPERSION));
		for (let cell = 0; cell < width * height; cell++) {
			const red = reds?.[cell] ?? 0;
			const blue = blues?.[cell] ?? 0;
			const level = (red + blue) / 2;
			const warmth = (red - blue) / (level + 1);
			const distance = (((cell % width) / width) * 2 - 1) ** 2 + ((cell / width / height) * 2 - 1) ** 2;
			pixels[cell * 4] = 255 + warmth * 70;
			pixels[cell * 4 + 1] = 253 - Math.abs(warmth) * 18;
			pixels[cell * 4 + 2] = 246 - warmth * 90;
			pixels[cell * 4 + 3] =
				255 * (1 - Math.exp(-0.34 * Math.max(0, level - 0.35))) * Math.min(1, 1.3 * (1 - distance));
		}
	});
}
