import { type Box, clamp } from '../../../../geometry';
import { itemAt } from '../../../../lists';
import { smoothStep } from '../../../paint/brush';
import type { Channels } from '../../../paint/colour';
import { FLOOR_Y, HEADLINE_BOX } from '../../../zones';
import type { Exposure } from './exposure';
import { pixelAt } from './lens';
import { brightness } from './tint';

/** How bright each part of the picture should be, whatever the room is made of. */
export interface Grade {
	/** The part of the frame where the person will be. */
	subject: Box;
	/** The brightness of the wall behind them. */
	key: number;
	/** The light in the air behind them. */
	haze: Channels;
	/** Away from them, shadows turn by the share `toning` to this colour, whose brightness is 1. */
	shadows: Channels;
	toning: number;
	typeBottom: number;
	/** The type is dark, so the room behind it must be pale. */
	pale: boolean;
}

/** The usual brightness behind the type, and the limit that it is eased toward. */
const UNDER_TYPE = { pale: { usual: 0.72, limit: 0.38 }, dark: { usual: 0.05, limit: 0.105 } };
const VIGNETTE = 0.55;
const BRIGHTEST = 6;
const FLOOR_LINE_Y = 1450;

/** The brightness of the lit surfaces in a box, a little below their median. */
function metered(exposure: Exposure, box: Box): number {
	const { lit, surfaces } = exposure;
	const readings = Array.from({ length: 900 }, (_, spot) =>
		pixelAt(exposure, box.x + (box.width * (spot % 30)) / 30, box.y + (box.height * spot) / 900),
	)
		.filter(pixel => surfaces[pixel])
		.map(pixel => brightness(lit[pixel * 3] ?? 0, lit[pixel * 3 + 1] ?? 0, lit[pixel * 3 + 2] ?? 0))
		.sort((a, b) => a - b);
	return Math.max(0.01, readings[Math.floor(readings.length * 0.45)] ?? 1);
}

/** Gives the gain at each height. Ceiling, wall and floor are metered apart, as a printer dodges and burns. */
export function gainsFor(exposure: Exposure, { subject, key, pale, typeBottom }: Grade): (y: number) => number {
	const band = (top: number, bottom: number, { x, width }: Box = HEADLINE_BOX) =>
		metered(exposure, { x, width, y: top, height: bottom - top });
	const { usual } = UNDER_TYPE[pale ? 'pale' : 'dark'];
	const wall =
		key /
		band(subject.y, Math.min(FLOOR_LINE_Y, subject.y + subject.height), {
			...subject,
			x: subject.x - 100,
			width: subject.width + 200,
		});
	const showsFloor = subject.y + subject.height >= FLOOR_Y;
	const floor = showsFloor
		? clamp((key * 0.8) / band(FLOOR_LINE_Y, FLOOR_Y + 60, subject), wall * 0.4, wall * 1.5)
		: wall;
	const stops = [
		[100, Math.min(wall * 2.5, (usual * 0.9) / band(0, 240))],
		[typeBottom - (pale ? 170 : 110), Math.min(wall * 2.5, usual / band(300, typeBottom))],
		[typeBottom + (pale ? 150 : 320), wall],
		[FLOOR_LINE_Y - 120, wall],
		[FLOOR_Y - 20, floor],
		[2050, floor * (pale ? 0.72 : 0.35)],
	] as const;
	return y => {
		const next = clamp(stops.findLastIndex(([height]) => height <= y) + 1, 1, stops.length - 1);
		const [[from, before], [to, after]] = [itemAt(stops, next - 1), itemAt(stops, next)];
		return before * (after / before) ** smoothStep(from, to, y);
	};
}

/** The light of an exposure, brought to the grade. */
export function graded(exposure: Exposure, grade: Grade): Float32Array {
	const { box, width, height, lit, own } = exposure;
	const { subject, key, haze, shadows, toning, typeBottom, pale } = grade;
	const gainAt = gainsFor(exposure, grade);
	const { limit } = UNDER_TYPE[pale ? 'pale' : 'dark'];
	const light = new Float32Array(lit.length);
	const centred = Float32Array.from({ length: width }, (_, column) => {
		const offCentre = box.x + (column * box.width) / width - subject.x - subject.width / 2;
		return Math.exp(-(Math.abs(offCentre / (subject.width * 0.8)) ** 2.6));
	});
	for (let row = 0; row < height; row++) {
		const y = box.y + (row * box.height) / height;
		const gain = gainAt(y);
		const underType = smoothStep(typeBottom + (pale ? 170 : 230), typeBottom - 20, y);
		const inPool = smoothStep(subject.y - 150, subject.y + 220, y) * smoothStep(1950, 1350, y);
		// The furniture keeps more of its own colours than the ceiling and the floor do.
		const rowToning = toning * (1 - inPool * 0.5);
		const vignette = VIGNETTE * (pale ? 1 - underType : 1);
		for (let column = 0, offset = row * width * 3; column < width; column++, offset += 3) {
			const middle = centred[column] ?? 0;
			const pool = middle * inPool;
			const even = gain * brightness(lit[offset] ?? 0, lit[offset + 1] ?? 0, lit[offset + 2] ?? 0);
			// Shadows are deepened below the type, and lamplit patches kept from burning out.
			const contrast = even < key ? 0.35 + 0.65 * Math.sqrt(even / key) : 1 / (1 + (even - key) * (pale ? 0.6 : 0.3));
			const local = gain * (1 - vignette * (1 - middle)) * (contrast + (1 - contrast) * underType);
			const red = (lit[offset] ?? 0) * local + (own[offset] ?? 0);
			const green = (lit[offset + 1] ?? 0) * local + (own[offset + 1] ?? 0);
			const blue = (lit[offset + 2] ?? 0) * local + (own[offset + 2] ?? 0);
			const level = brightness(red, green, blue) + 1e-4;
			const lift = pale ? underType * (Math.sqrt(level * level + limit * limit) - level) : 0;
			const held = pale ? 1 : 1 / Math.sqrt(1 + ((underType * underType * underType * level) / limit) ** 2);
			// What is lifted keeps some of its own colour, or a wooden beam would turn grey.
			const scale = Math.min(held + (lift * 0.4) / level, BRIGHTEST / level);
			const toned = ((even > 0 ? rowToning : 0) * (1 - pool) * (1 - pool)) / (1 + (level * scale) ** 2 * 14);
			const kept = scale * (1 - toned);
			const shade = level * scale * toned;
			// The view keeps its own colour, or night would not be blue.
			const veil = (even > 0 ? pool : pool * 0.15) / (1 + level * level * 3);
			light[offset] = red * kept + shadows[0] * shade + haze[0] * veil + lift * 0.64;
			light[offset + 1] = green * kept + shadows[1] * shade + haze[1] * veil + lift * 0.6;
			light[offset + 2] = blue * kept + shadows[2] * shade + haze[2] * veil + lift * 0.54;
		}
	}
	return light;
}
