import { type Canvas, createCanvas } from '@napi-rs/canvas';
import type { Box } from '../../geometry';
import { type Random, seededRandom } from '../../random';
import type { Draw } from '../../render/frame';
import type { Pen } from './brush';
import { addGrain, gradeForType, type Inks } from './finish';

export interface Finish {
	/** Picture pixels for each frame pixel. */
	resolution?: number;
	/** In frame pixels. */
	blur?: number;
	grain?: number;
	/** Keeps the picture from spoiling the contrast of type in these inks. Null for one that never lies behind type. */
	under?: Inks | null;
}

/** Paints in the frame's own coordinates. Its random numbers follow from the picture's key. */
export type Painter = (pen: Pen, random: Random) => void | Promise<void>;

/**
 * A picture of one box of the frame, as a draw that puts it there. `name` must tell its painter's work apart.
 * `overpaint` adds what the blur must not touch.
 */
export function painted(
	name: unknown[],
	box: Box,
	finish: Finish,
	painter: Painter,
	overpaint?: (pen: Pen) => void,
): Draw {
	const { resolution = 0.5, blur = 0, grain = 0, under } = finish;
	const width = Math.max(2, Math.round(box.width * resolution));
	const height = Math.max(2, Math.round(box.height * resolution));
	const key = JSON.stringify([name, box, finish]);
	async function paint() {
		// The margin gives the blur something to read, so that the picture's edges do not fade.
		const margin = Math.ceil(blur * resolution * 2.5);
		const canvas = createCanvas(width + margin * 2, height + margin * 2);
		const pen = canvas.getContext('2d');
		pen.translate(margin, margin);
		pen.scale(width / box.width, height / box.height);
		pen.translate(-box.x, -box.y);
		const inFrame = pen.getTransform();
		await painter(pen, seededRandom(JSON.stringify(name)));
		const soft = softened(canvas, blur * resolution);
		soft.setTransform(inFrame);
		overpaint?.(soft);
		const { data } = soft.getImageData(margin, margin, width, height);
		if (under) {
			gradeForType(data, width, row => box.y + (row * box.height) / height, under);
		}
		if (grain) {
			addGrain(data, grain);
		}
		return data;
	}
	return { ...box, picture: { key, width, height, paint } };
}

function softened(canvas: Canvas, blur: number): Pen {
	if (blur === 0) {
		return canvas.getContext('2d');
	}
	const pen = createCanvas(canvas.width, canvas.height).getContext('2d');
	pen.filter = `blur(${blur}px)`;
	pen.drawImage(canvas, 0, 0);
	pen.filter = 'none';
	return pen;
}
