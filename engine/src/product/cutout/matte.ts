import { createCanvas } from '@napi-rs/canvas';
import type { Box } from '../../geometry';
import { boundsOf, grow } from '../boxes';
import { type Field, fieldOf, valueAt } from '../field';
import { type Picture, pixelOf } from '../picture';
import type { Ring } from './outline';

/** The product alone: four bytes a pixel, trimmed to `box` of the photo. */
export interface Matte {
	box: Box;
	rgba: Uint8Array;
}

/** The product lies inside `rings` and outside `openings`. */
export interface Paths {
	rings: Ring[];
	openings: Ring[];
}

const OPAQUE = 255;

/** The photo's own pixels inside the outline. Only the see-through rim is recoloured, from the pixels within it. */
export function cutAlong(paths: Paths, picture: Picture): Matte | null {
	const box = grow(boundsOf(paths.rings.flat()), picture);
	if (!(box.width > 0 && box.height > 0)) {
		return null;
	}
	const alpha = fill(paths, box);
	const rgba = new Uint8Array(box.width * box.height * 4);
	const colourAt = (x: number, y: number) => pixelOf(picture, (box.y + y) * picture.width + box.x + x);
	const steps = [-1, 0, 1].flatMap(across => [-1, 0, 1].map(down => ({ across, down })));
	alpha.values.forEach((coverage, pixel) => {
		if (coverage === 0) {
			return;
		}
		const x = pixel % box.width;
		const y = Math.floor(pixel / box.width);
		const within =
			coverage < OPAQUE ? steps.find(({ across, down }) => isOpaque(alpha, x + across, y + down)) : undefined;
		rgba.set(colourAt(x + (within?.across ?? 0), y + (within?.down ?? 0)), pixel * 4);
		rgba[pixel * 4 + 3] = coverage;
	});
	return { box, rgba };
}

/** The matte's solid pixels, as a mask the size of its box. */
export function silhouetteOf({ box, rgba }: Matte): Field {
	return fieldOf(box, pixel => Number((rgba[pixel * 4 + 3] ?? 0) > OPAQUE / 2));
}

function isOpaque(alpha: Field, x: number, y: number): boolean {
	return x >= 0 && y >= 0 && x < alpha.width && y < alpha.height && valueAt(alpha, x, y) === OPAQUE;
}

function fill({ rings, openings }: Paths, box: Box): Field {
	const context = createCanvas(box.width, box.height).getContext('2d');
	context.translate(-box.x, -box.y);
	const paint = (shape: Ring[]) => {
		context.beginPath();
		for (const ring of shape) {
			ring.forEach(({ x, y }, position) => (position === 0 ? context.moveTo(x, y) : context.lineTo(x, y)));
			context.closePath();
		}
		context.fill('nonzero');
	};
	paint(rings);
	context.globalCompositeOperation = 'destination-out';
	paint(openings);
	const { data } = context.getImageData(0, 0, box.width, box.height);
	return fieldOf(box, pixel => data[pixel * 4 + 3] ?? 0);
}
