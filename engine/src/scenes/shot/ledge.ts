import { clamp } from '../../geometry';
import type { Random } from '../../random';
import type { Draw } from '../../render/frame';
import { bell, withAlpha } from '../effects';
import { at, blended, field, type Pen, roughNoise, smoothStep } from '../paint/brush';
import { blend, channelsOf, mix, ramp } from '../paint/colour';
import { isLightGround } from '../paint/finish';
import { painted } from '../paint/picture';
import { band, GRAIN, STAGE_BOTTOM } from '../sets/layers';
import type { StageSet } from '../sets/types';
import type { Material } from '../story/direction';
import { contactShadow, type Footing } from './plinth';

/** How far behind the product's base the ledge ends. */
export const LEDGE_DEPTH = 105;
/** The far edge is out of focus, over this many pixels. */
const SOFT_EDGE = 14;
/** The surface is foreshortened, so it needs fewer samples across than down. */
const SAMPLE = { across: 5, down: 2 };

interface LedgeStaging {
	set: StageSet;
	lightX: number;
	/** The height of its far edge. */
	top: number;
	/** Someone stands behind it, and would seem to float unless its far edge were sharp and lit. */
	peopled: boolean;
}

type Noise = (x: number, y: number) => number;

interface Finish {
	/** Its own colour, and how much of that survives the set's light. */
	colour: string;
	own: number;
	gloss: number;
	/** How much lighter or darker it is, across (u) and into (v) the ledge. Fine detail shows only where `focus` is near 1. */
	figure(noise: Noise, u: number, v: number, focus: number): number;
}

const FINISHES: Record<Material, Finish> = {
	polished: {
		colour: '#8a8480',
		own: 0.15,
		gloss: 1,
		figure: (noise, u, v, focus) => noise(u * 2, v * 5) * 0.03 + noise(u * 26, v * 90) * 0.025 * focus,
	},
	wood: {
		colour: '#96592c',
		own: 0.8,
		gloss: 0.6,
		figure(noise, u, v, focus) {
			const rings = v + u * 0.07 + noise(u * 0.7, v * 2.5) * 0.035;
			return noise(u * 0.5, rings * 11) * 0.07 + noise(u * 2.6, rings * 75) * 0.12 * focus;
		},
	},
	marble: {
		colour: '#f0dcc4',
		own: 0.42,
		gloss: 0.85,
		figure(noise, u, v, focus) {
			const cloud = noise(u * 3.4, v * 9);
			const seam = Math.abs(noise(u * 0.7 + v * 1.1, v * 2.1 - u * 0.5) + cloud * 0.14);
			return cloud * 0.035 - Math.exp(-seam / (0.24 - 0.15 * focus)) * (0.05 + 0.1 * focus) * (0.7 + cloud);
		},
	},
};

/** Light from a window, `down` pixels nearer than the product and `aside` toward the light. Its bars and the product's shadow soften as they lengthen. */
function windowLight({ width, height, touches }: Footing, aside: number, down: number): number {
	const across = aside + down * 0.85;
	const soft = 16 + Math.abs(down) * 0.2;
	const within = (from: number, to: number) =>
		smoothStep(from - soft, from + soft, across) * smoothStep(to + soft, to - soft, across);
	const bars = within(width / 2 + 190, width / 2 + 235) + bell(down + aside * 0.08, 250, 26);
	const cast = touches
		? within(-width * 0.47, width * 0.47) * smoothStep(-30, 0, down) * smoothStep(height * 0.9, 0, down)
		: 0;
	return within(-width / 2 - 200, width / 2 + 620) * (1 - 0.6 * Math.min(1, bars)) * (1 - 0.92 * cast);
}

/** The surface as a lens sees it: sharp only where the product stands, bright toward the light, and falling off into the corners. */
function paintSurface(
	pen: Pen,
	random: Random,
	material: Material,
	footing: Footing,
	{ set, lightX, top, peopled }: LedgeStaging,
): void {
	const { dark, mid, light } = set.lighting;
	const { colour, own, gloss, figure } = FINISHES[material];
	const backlit = set.person.as === 'silhouette';
	const body = mix(mid, colour, own * (backlit ? 0.7 : 0.85));
	const tone = ramp([
		mix(dark, '#000000', 0.25),
		backlit ? mix(body, dark, 0.2) : body,
		mix(light, colour, own * 0.35),
	]);
	// A bright room lights the shadows too.
	const gloom = isLightGround(set.inks) ? 0.3 : backlit ? 0.85 : 0.55;
	const [noise, sheen] = [roughNoise(random, 2), channelsOf(light)];
	const stretch = SAMPLE.across / SAMPLE.down;
	const { x: left, y, width, height } = band(top - SOFT_EDGE);
	pen.scale(stretch, 1);
	field(
		pen,
		{ x: left / stretch - 2, y, width: width / stretch + 4, height: height + 4 },
		SAMPLE.down,
		(narrow, row) => {
			const [x, down, near] = [narrow * stretch, row - footing.y, clamp((row - top) / (STAGE_BOTTOM - top), 0, 1)];
			const distance = 620 / (row - top + 420);
			const grain = figure(
				noise,
				((x - 540) / 900) * distance,
				distance,
				bell(down, 20, down < 20 ? footing.y - top : 210),
			);
			const sun =
				windowLight(footing, (x - footing.x) * (footing.lightFromLeft ? -1 : 1), down) * (backlit ? 0.13 : 0.42);
			const falloff = smoothStep(0.1, 1.25, Math.hypot(near, (x - footing.x) / 1500));
			const level = ((backlit ? 0.5 : 0.44) + sun + grain) * (1 - falloff * gloom);
			// At a grazing angle, any finish mirrors the light behind it.
			const mirrored = backlit
				? gloss * (0.62 * bell(x, lightX, 250 + near * 160) * Math.exp(-near * 2.6) + 0.22 * Math.exp(-near * 9))
				: 0;
			const lip = peopled
				? (0.55 + 0.45 * bell(x, lightX, 520)) * (bell(row, top + 1, 4) + 0.3 * Math.exp(-near * 7))
				: 0;
			return withAlpha(
				blend(tone(level), sheen, mirrored * (1 + grain * 4) + lip),
				smoothStep(top - (peopled ? 3 : SOFT_EDGE), top, row),
			);
		},
	);
}

/** A counter in the foreground. It catches the light from `lightX`, and the product's shadow. */
export function ledgeDraw(material: Material, footing: Footing, staging: LedgeStaging): Draw {
	const { set, lightX, top, peopled } = staging;
	const name = ['ledge', material, footing, set.lighting, set.person.as, set.inks, lightX, top, peopled];
	return painted(name, band(top - SOFT_EDGE), { grain: GRAIN }, (pen, random) => {
		at(pen, 0, 0, () => paintSurface(pen, random, material, footing, staging));
		if (footing.touches) {
			const extra = footing.y - top - LEDGE_DEPTH;
			const shadow = () => contactShadow(pen, footing, 36 + extra * 0.75, set.lighting);
			blended(pen, 'source-atop', () =>
				at(pen, footing.x, footing.y - 16 - extra * 0.4, shadow, { flip: footing.lightFromLeft }),
			);
		}
	});
}
