import type { Size } from '../../geometry';

export interface Rim {
	color: string;
	/** From a pixel towards the light, in whole pixels. */
	towardsX: number;
	towardsY: number;
}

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

function channels(color: string): [number, number, number] {
	const value = Number.parseInt(color.slice(1), 16);
	return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

/** Colours a mask. Clear pixels keep a colour too, so that scaling the picture up leaves no dark fringe. */
export function ink(alpha: Uint8Array, { width, height }: Size, color: string, rim?: Rim): Uint8Array {
	const [[r, g, b], [rimR, rimG, rimB]] = [channels(color), channels(rim?.color ?? color)];
	const shades = Int32Array.from({ length: 256 }, (_, lit) => {
		const shade = (dark: number, light: number) => Math.round(dark + ((light - dark) * lit) / 255);
		return shade(r, rimR) | (shade(g, rimG) << 8) | (shade(b, rimB) << 16);
	});
	const pixels = new Int32Array(alpha.length).fill(shades[0] ?? 0);
	const [towardsX, towardsY] = [rim?.towardsX ?? 0, rim?.towardsY ?? 0];
	for (let y = 0; y < height; y++) {
		const litRow = Math.max(0, Math.min(height - 1, y + towardsY)) * width;
		for (let x = 0, i = y * width; x < width; x++, i++) {
			const cover = alpha[i] ?? 0;
			if (cover > 0) {
				const lit = cover - (alpha[litRow + Math.max(0, Math.min(width - 1, x + towardsX))] ?? 0);
				pixels[i] = (shades[Math.max(0, lit)] ?? 0) | (cover << 24);
			}
		}
	}
	return new Uint8Array(pixels.buffer);
}
