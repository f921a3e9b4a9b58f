import type { Size } from '../../geometry';

interface Rim {
	color: string;
	from: 'left' | 'right';
	/** How far it reaches into the figure, in pixels. */
	depth: number;
}

const RIM_STRENGTH = 0.5;
/** Light gathers over this many depths of open air, so the narrow gaps between limbs stay dark. */
const RIM_GATHERING = 5;

/** A 1-2-1 blur both ways, in place. The edge rows repeat, so a figure stays solid where it meets its base line. */
export function soften(alpha: Uint8Array, { width, height }: Size): void {
	const across = new Uint16Array(alpha.length);
	for (let i = 1; i < alpha.length - 1; i++) {
		across[i] = (alpha[i - 1] ?? 0) + 2 * (alpha[i] ?? 0) + (alpha[i + 1] ?? 0);
	}
	for (let y = 0; y < height; y++) {
		const [up, down] = [y > 0 ? width : 0, y < height - 1 ? width : 0];
		for (let i = y * width, end = i + width; i < end; i++) {
			alpha[i] = ((across[i - up] ?? 0) + 2 * (across[i] ?? 0) + (across[i + down] ?? 0) + 8) >> 4;
		}
	}
}

export function channels(color: string): [number, number, number] {
	const value = Number.parseInt(color.slice(1), 16);
	return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

/** Light that crosses each row from one side and dies away inside the figure. It is strongest at the top. */
function glowOf(alpha: Uint8Array, { width, height }: Size, { from, depth }: Rim): Uint8Array {
	const glow = new Uint8Array(alpha.length);
	const step = from === 'left' ? 1 : -1;
	const [fades, gathers] = [(1 - Math.exp(-1 / depth)) / 255, 1 / (RIM_GATHERING * depth * 255)];
	for (let y = 0; y < height; y++) {
		const strength = 255 * RIM_STRENGTH * (1 - (y / height) ** 1.5);
		let light = 1;
		for (let x = 0, i = y * width + (step > 0 ? 0 : width - 1); x < width; x++, i += step) {
			const cover = alpha[i] ?? 0;
			light += (1 - light) * (255 - cover) * gathers - light * cover * fades;
			glow[i] = light * strength;
		}
	}
	return glow;
}

/** Colours a mask. Clear pixels keep a colour too, so that scaling the picture up leaves no dark fringe. */
export function ink(alpha: Uint8Array, { width, height }: Size, color: string, rim?: Rim): Uint8Array {
	const [[r, g, b], [rimR, rimG, rimB]] = [channels(color), channels(rim?.color ?? color)];
	const shades = Int32Array.from({ length: 256 }, (_, lit) => {
		const shade = (dark: number, light: number) => Math.round(dark + ((light - dark) * lit) / 255);
		return shade(r, rimR) | (shade(g, rimG) << 8) | (shade(b, rimB) << 16);
	});
	const pixels = new Int32Array(alpha.length).fill(shades[0] ?? 0);
	const glow = rim ? glowOf(alpha, { width, height }, rim) : new Uint8Array(alpha.length);
	for (let i = 0; i < alpha.length; i++) {
		const cover = alpha[i] ?? 0;
		if (cover > 0) {
			pixels[i] = (shades[glow[i] ?? 0] ?? 0) | (cover << 24);
		}
	}
	return new Uint8Array(pixels.buffer);
}
