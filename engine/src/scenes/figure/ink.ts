import { lerp, type Size } from '../../geometry';

interface Rim {
	color: string;
	from: 'left' | 'right';
	/** How far it reaches into the figure, in pixels. */
	depth: number;
}

const RIM_STRENGTH = 0.5;
/** Light gathers over this many depths of open air, so the narrow gaps between limbs stay dark. */
const RIM_GATHERING = 5;

/** A mask's width is a multiple of this, so that its flat stretches can be passed over a word at a time. */
export const WORD_PIXELS = 4;

/** A 1-2-1 blur both ways. The edge rows repeat, so a figure stays solid where it meets its base line. */
export function softened(mask: Uint8Array, { width, height }: Size): Uint8Array {
	const soft = mask.slice();
	const words = new Int32Array(mask.buffer);
	const stride = width / WORD_PIXELS;
	for (let y = 0; y < height; y++) {
		const up = y > 0 ? stride : 0;
		const down = y < height - 1 ? stride : 0;
		// Each bit says whether a word, or the one above or below it, has an edge: bit 0 is the word ahead.
		let edges = 0;
		for (let at = y * stride, end = at + stride - 1; at < end; at++) {
			const word = words[at] ?? 0;
			const ahead = words[at + 1] ?? 0;
			const differs =
				(ahead ^ word) |
				(ahead ^ (words[at + 1 - up] ?? 0)) |
				(ahead ^ (words[at + 1 + down] ?? 0)) |
				((ahead ^ (ahead >> 8)) & 0xffffff);
			edges = ((edges << 1) | (differs === 0 ? 0 : 1)) & 0b111;
			if (edges !== 0 && at > y * stride) {
				softenWord(mask, soft, at * WORD_PIXELS, up * WORD_PIXELS, down * WORD_PIXELS);
			}
		}
	}
	return soft;
}

function softenWord(mask: Uint8Array, soft: Uint8Array, first: number, up: number, down: number): void {
	let before = 0;
	let middle = 0;
	for (let i = first - 1; i <= first + WORD_PIXELS; i++) {
		const after = (mask[i - up] ?? 0) + 2 * (mask[i] ?? 0) + (mask[i + down] ?? 0);
		if (i > first) {
			soft[i - 1] = (before + 2 * middle + after + 8) >> 4;
		}
		before = middle;
		middle = after;
	}
}

export function channels(color: string): [number, number, number] {
	const value = Number.parseInt(color.slice(1), 16);
	return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

/** The colour in 256 steps of light, each as a pixel with no alpha. */
function shadesOf(dark: string, light: string): Int32Array {
	const [[red, green, blue], [litRed, litGreen, litBlue]] = [channels(dark), channels(light)];
	return new Int32Array(256).map((_, lit) => {
		const share = lit / 255;
		return (
			Math.round(lerp(red, litRed, share)) |
			(Math.round(lerp(green, litGreen, share)) << 8) |
			(Math.round(lerp(blue, litBlue, share)) << 16)
		);
	});
}

/**
 * Colours a mask. Clear pixels keep a colour too, so that scaling the picture up leaves no dark fringe.
 * Rim light crosses each row from one side and dies away inside the figure. It is strongest at the top.
 */
export function ink(alpha: Uint8Array, { width, height }: Size, color: string, rim?: Rim): Uint8Array {
	const shades = shadesOf(color, rim?.color ?? color);
	const dark = shades[0] ?? 0;
	const bytes = new Uint8Array(alpha.length * 4);
	const pixels = new Int32Array(bytes.buffer).fill(dark);
	const words = new Int32Array(alpha.buffer);
	const stride = width / WORD_PIXELS;
	const step = rim?.from === 'right' ? -1 : 1;
	const depth = rim?.depth ?? 1;
	const [fades, gathers] = [(1 - Math.exp(-1 / depth)) / 255, 1 / (RIM_GATHERING * depth * 255)];
	const gathersInWord = 1 - (1 - 255 * gathers) ** WORD_PIXELS;
	for (let y = 0; y < height; y++) {
		const strength = rim ? 255 * RIM_STRENGTH * (1 - (y / height) ** 1.5) : 0;
		let light = 1;
		for (let n = 0, at = y * stride + (step > 0 ? 0 : stride - 1); n < stride; n++, at += step) {
			const first = at * WORD_PIXELS;
			if (words[at] === 0) {
				light += (1 - light) * gathersInWord;
			} else if (words[at] === -1 && light * strength < 1) {
				pixels[first] = pixels[first + 1] = pixels[first + 2] = pixels[first + 3] = dark | (255 << 24);
			} else {
				for (let k = 0, i = step > 0 ? first : first + WORD_PIXELS - 1; k < WORD_PIXELS; k++, i += step) {
					const cover = alpha[i] ?? 0;
					light += (1 - light) * (255 - cover) * gathers - light * cover * fades;
					pixels[i] = cover > 0 ? (shades[(light * strength) | 0] ?? 0) | (cover << 24) : dark;
				}
			}
		}
	}
	return bytes;
}
