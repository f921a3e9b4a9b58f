import { lerp, type Size } from '../../geometry';
import { channels } from './ink';
import { drawnHeight, extentOf, type Shape, type Spot } from './shapes';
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
	/** The figure hides the source and its glow, as in a lit doorway. */
	behind?: boolean;
}

export const FLAME_COLOUR = '#ffa53c';
const SCREEN_COLOUR = '#4c9bff';
const HALO_STRENGTH = 0.8;
/** How far light wraps round an edge. */
const WRAP = 4;
const PROBES = 10;
/** The source itself burns this much of the way to white. */
const WHITE_HEAT = 0.62;

/** The glow of a phone's screen, if one is among the props. */
export function screenLight(props: Shape[]): Light | undefined {
	const shapes = props.filter(shape => shape.article === 'screen').slice(0, 1);
	if (shapes.length === 0) {
		return undefined;
	}
	const { left, right, bottom, top } = extentOf(shapes);
	return { shapes, color: SCREEN_COLOUR, centre: [(left + right) / 2, (bottom + top) / 2], halo: 2, reach: 34 };
}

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
		const stepX = (centreX - x) * stride;
		const stepY = (centreY - y) * stride;
		let open = 0;
		for (let probe = PROBES; probe > 0; probe--) {
			const clear = 255 - (figure[((y + stepY * probe + 0.5) | 0) * width + ((x + stepX * probe + 0.5) | 0)] ?? 255);
			if (clear === 0 && open === 0) {
				return 0;
			}
			open += clear;
		}
		return (open * open) / (PROBES * 255) ** 2;
	}

	function brighten(i: number, lit: number, heat: number): void {
		const under = ((figure[i] ?? 0) / 255) * (1 - lit);
		const share = lit / (lit + under);
		for (let c = 0; c < 3; c++) {
			pixels[i * 4 + c] = lerp(pixels[i * 4 + c] ?? 0, lerp(colour[c] ?? 0, 255, heat * WHITE_HEAT), share);
		}
		pixels[i * 4 + 3] = 255 * (lit + under);
	}

	for (let y = Math.max(0, Math.ceil(centreY - reach)); y < Math.min(height, centreY + reach); y++) {
		const rise = (y - centreY) * (y - centreY);
		const half = Math.sqrt(reach * reach - rise);
		for (let x = Math.max(0, Math.ceil(centreX - half)), end = Math.min(width, centreX + half); x < end; x++) {
			const i = y * width + x;
			const squared = (x - centreX) * (x - centreX) + rise;
			const cover = figure[i] ?? 0;
			if (cover === 0 && squared > halo * halo && source[i] === 0) {
				continue;
			}
			const distance = Math.sqrt(squared);
			const nearness = Math.max(0, 1 - distance / halo);
			const seen = light.behind ? 1 - cover / 255 : 1;
			const air = HALO_STRENGTH * nearness * nearness * seen;
			const edge =
				cover > 0 ? (cover / 255) * exposure(x, y, distance) * Math.min(1, 1.5 - (1.5 * distance) / reach) : 0;
			const heat = ((source[i] ?? 0) / 255) * seen;
			const lit = Math.max(heat, air + edge * (1 - air));
			if (lit > 0) {
				brighten(i, lit, heat);
			}
		}
	}
}
