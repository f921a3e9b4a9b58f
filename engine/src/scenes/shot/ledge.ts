import type { Random } from '../../random';
import type { Draw } from '../../render/frame';
import { across, blended, downwards, field, fillBox, glow, type Pen, roughNoise, smoothStep } from '../paint/brush';
import { channelsOf, fade, mix } from '../paint/colour';
import { painted } from '../paint/picture';
import { band, GRAIN, STAGE_BOTTOM } from '../sets/layers';
import type { StageSet } from '../sets/types';
import type { Material } from '../story/direction';
import { contactShadow, type Footing } from './plinth';

/** How far behind the product's base the ledge ends. */
export const LEDGE_DEPTH = 105;

/** How much lighter (above 0) or darker (below 0) each material is, across (u) and into (v) the ledge. */
const MATERIALS: Record<Material, (noise: (x: number, y: number) => number, u: number, v: number) => number> = {
	polished: (noise, u, v) => noise(u * 1.2, v * 5) * 0.07,
	wood: (noise, u, v) =>
		noise(u * 26 + noise(u * 3, v * 2) * 0.9, v * 1.3 + Math.floor(u * 3.2) * 7) * 0.2 - joint(u * 3.2, 0.016) * 0.6,
	marble: (noise, u, v) => (1 - Math.abs(noise(u * 1.1 + v, v * 2.2))) ** 16 * 0.1 + noise(u * 3, v * 5) * 0.07,
};

/** 1 on the line at each whole number, and 0 a little to either side. */
function joint(position: number, width: number): number {
	return smoothStep(width * 1.6, width * 0.4, Math.abs(position - Math.round(position)));
}

function paintMaterial(pen: Pen, random: Random, material: Material, top: number, { lighting }: StageSet): void {
	const noise = roughNoise(random, 3);
	const [lighter, darker] = [channelsOf(lighting.light), channelsOf(mix(lighting.dark, '#000000', 0.4))];
	field(pen, band(top), 3, (x, y) => {
		const distance = 620 / (y - top + 420);
		const relief = MATERIALS[material](noise, ((x - 540) / 900) * distance, distance);
		const [red, green, blue] = relief > 0 ? lighter : darker;
		return [red, green, blue, Math.abs(relief) * (1 - 0.5 * smoothStep(top, STAGE_BOTTOM, y))];
	});
}

/** A shaft from the window that lights the wall, and in it the product's long shadow. */
function paintSunlight(pen: Pen, { y, width, height }: Footing, { lighting }: StageSet): void {
	pen.transform(1, 0, -0.62, 1, 0, 0);
	pen.filter = 'blur(5px)';
	pen.fillStyle = downwards(pen, [
		[-LEDGE_DEPTH, fade(lighting.light, 0.72)],
		[STAGE_BOTTOM - y, fade(lighting.light, 0.25)],
	]);
	pen.fillRect(-width / 2 - 170, -400, width + 760, 1400);
	pen.fillStyle = downwards(pen, [
		[0, fade(lighting.dark, 0.6)],
		[Math.min(640, height), fade(lighting.dark, 0)],
	]);
	pen.fillRect(-width * 0.47, 0, width * 0.94, 1000);
}

/** A counter in the foreground, from the height of its far edge, `top`. It catches the light from `lightX`, and the product's shadow. */
export function ledgeDraw(material: Material, footing: Footing, set: StageSet, lightX: number, top: number): Draw {
	const { dark, mid, light } = set.lighting;
	const backlit = set.person.as === 'silhouette';
	const name = ['ledge', material, footing, set.lighting, backlit, lightX, top];
	return painted(name, band(top - 6), { grain: GRAIN, blur: 1 }, (pen, random) => {
		const surface = downwards(pen, [
			[top, backlit ? mix(mid, light, 0.3) : mix(mid, dark, 0.3)],
			[top + 260, mix(mid, dark, backlit ? 0.2 : 0)],
			[STAGE_BOTTOM, mix(mid, dark, backlit ? 0.8 : 0.5)],
		]);
		fillBox(pen, band(top), surface);
		blended(pen, 'source-atop', () => {
			if (backlit) {
				glow(pen, lightX, top, 680, light, 0.5, 0.9);
				glow(pen, lightX, top, 250, light, 0.5, 2.4);
			}
			paintMaterial(pen, random, material, top, set);
			const edge = across(pen, [
				[lightX - 900, fade(light, 0.15)],
				[lightX, fade(light, 0.9)],
				[lightX + 900, fade(light, 0.15)],
			]);
			fillBox(pen, band(top, top + 4), edge);
			pen.translate(footing.x, footing.y - 16);
			pen.scale(footing.lightFromLeft ? -1 : 1, 1);
			if (!footing.touches) {
				return;
			}
			if (!backlit) {
				blended(pen, 'source-atop', () => paintSunlight(pen, footing, set));
			}
			const extra = footing.y - top - LEDGE_DEPTH;
			pen.translate(0, -extra * 0.4);
			contactShadow(pen, footing, 36 + extra * 0.75, set.lighting);
		});
	});
}
