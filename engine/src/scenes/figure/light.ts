import { lerp, type Size } from '../../geometry';
import { channels } from './ink';
import { drawnHeight, type Shape, type Spot } from './shapes';
import { saturate } from './space';
import type { Lens } from './stencil';

/** A flame, a bulb or a glowing strap. Lengths are in centimetres. */
export interface Light {
	shapes: Shape[];
	color: string;
	centre: Spot;
	/** The radius of the glow in the air round it. */
	halo: number;
	/** How far away it still lights an edge that faces it. */
	reach: number;
}

export const FLAME_COLOUR = '#ffa53c';
const HALO_STRENGTH = 0.8;
/** How far light wraps round an edge. */
const WRAP = 4;
const PROBES = 6;
/** The source itself burns this much of the way to white. */
const WHITE_HEAT = 0.62;

interface Masks {
	figure: Uint8Array;
	/** The light's own shapes. */
	source: Uint8Array;
}

/** Lights a painted figure: the air round the source glows, and so does every edge that faces it. */
export function shine(
	pixels: Uint8Array,
	{ figure, source }: Masks,
	{ width, height }: Size,
	lens: Lens,
	light: Light,
): void {
	const scale = Math.abs(lens.scaleX);
	const [halo, reach] = [light.halo * scale, light.reach * scale];
	const centreX = lens.offsetX + light.centre[0] * lens.scaleX;
	const centreY = lens.offsetY + drawnHeight(light.centre[1]) * lens.scaleY;
	const colour = channels(light.color);

	/** How much open air lies just beyond a pixel on its way to the light. */
	function exposure(x: number, y: number, distance: number): number {
		const stride = (WRAP * scale) / PROBES / Math.max(distance, WRAP * scale);
		const [stepX, stepY] = [(centreX - x) * stride, (centreY - y) * stride];
		let open = 0;
		// Neighbours probe at different depths, which hides the steps.
		for (let probe = PROBES - ((x + y) & 1) / 2; probe > 0; probe--) {
			const clear = 255 - (figure[Math.round(y + stepY * probe) * width + Math.round(x + stepX * probe)] ?? 255);
			if (clear === 0 && open === 0) {
				return 0;
			}
			open += clear;
		}
		return (open / PROBES / 255) ** 2;
	}

	for (let y = Math.max(0, Math.ceil(centreY - reach)); y < Math.min(height, centreY + reach); y++) {
		for (let x = Math.max(0, Math.ceil(centreX - reach)); x < Math.min(width, centreX + reach); x++) {
			const i = y * width + x;
			const distance = Math.sqrt((x - centreX) * (x - centreX) + (y - centreY) * (y - centreY));
			const [cover, heat] = [(figure[i] ?? 0) / 255, (source[i] ?? 0) / 255];
			const air = distance < halo ? HALO_STRENGTH * (1 - distance / halo) ** 2 : 0;
			const edge = cover > 0 ? cover * exposure(x, y, distance) * saturate(1.5 * (1 - distance / reach)) : 0;
			const lit = Math.max(heat, air + edge * (1 - air));
			if (lit > 0) {
				const under = cover * (1 - lit);
				for (let c = 0; c < 3; c++) {
					const glow = lerp(colour[c] ?? 0, 255, heat * WHITE_HEAT);
					pixels[i * 4 + c] = (glow * lit + (pixels[i * 4 + c] ?? 0) * under) / (lit + under);
				}
				pixels[i * 4 + 3] = 255 * (lit + under);
			}
		}
	}
}
