import type { Box } from '../../geometry';
import { at, blended, downwards, fillBox, glow, oval, type Pen, polygon } from '../paint/brush';
import { fade, mix } from '../paint/colour';
import type { Inks } from '../paint/finish';
import { type Finish, painted, type Painter } from '../paint/picture';
import { seededRandom } from '../../random';
import { STAGE, TYPE_ZONE_BOTTOM } from '../zones';
import type { Draw } from '../../render/frame';

import type { Layer, Lighting, StageSet } from './types';

/** The width after which a strip repeats. */
export const PERIOD = 1800;
/** Strips are painted a little wider than they repeat, so that their joins have no soft edge. */
export const STRIP_BLEED = 24;
export const STAGE_BOTTOM = STAGE.y + STAGE.height;
export const GRAIN = 11;

export function band(top: number, bottom = STAGE_BOTTOM): Box {
	return { ...STAGE, y: top, height: bottom - top };
}

/** Where a height lands when a landscape is shrunk toward the type, which keeps its grading where the type is. */
export function raised(y: number, squeeze: number): number {
	return TYPE_ZONE_BOTTOM + (y - TYPE_ZONE_BOTTOM) * squeeze;
}

export interface LayerMaker {
	still(name: string, depth: number, box: Box, finish: Finish, painter: Painter): Layer;
	/** A band that repeats sideways. Its painter covers 0 to PERIOD, and what hangs over one end returns at the other. */
	strip(name: string, depth: number, box: Box, finish: Finish, painter: Painter): Layer;
}

/** Makes the layers of one set. `identity` holds everything that their painters depend on, and `defocus` blurs them. */
export function layerMaker(identity: unknown, inks: Inks | null, defocus = 0): LayerMaker {
	const still: LayerMaker['still'] = (name, depth, box, finish, painter) => {
		const soft =
			defocus > 0 && finish.blur
				? { blur: Math.hypot(finish.blur, defocus), resolution: Math.min(0.3, finish.resolution ?? 1) }
				: {};
		return { ...painted([name, identity], box, { under: inks, ...finish, ...soft }, painter), depth };
	};
	return {
		still,
		strip(name, depth, { y, height }, finish, painter) {
			const box = { x: -STRIP_BLEED, y, width: PERIOD + STRIP_BLEED * 2, height };
			const layer = still(name, depth, box, finish, (pen, random) => {
				const seed = random.next();
				for (const shift of [-PERIOD, PERIOD, 0]) {
					at(pen, shift, 0, () => painter(pen, seededRandom(seed)));
				}
			});
			return { ...layer, period: PERIOD };
		},
	};
}

/** A dark, polished floor from `horizon` down, which mirrors the light behind `lightX`. */
export function paintGloss(pen: Pen, horizon: number, lightX: number, { dark, mid, light }: Lighting): void {
	const floor = band(horizon, horizon + 1000);
	const body = downwards(pen, [
		[horizon, mid],
		[horizon + 190, mix(mid, dark, 0.35)],
		[horizon + 620, dark],
	]);
	fillBox(pen, floor, body);
	pen.save();
	pen.beginPath();
	pen.rect(floor.x, floor.y, floor.width, floor.height);
	pen.clip();
	blended(pen, 'screen', () => glow(pen, lightX, horizon, 620, light, 0.8, 0.9));
	pen.restore();
	glow(pen, lightX, horizon + 1, 900, light, 0.9, 0.005);
}

/** Specks of dust that drift through the light, out of focus. */
export function dust(make: LayerMaker, colour: string, size = 1): Layer {
	const layer = make.still('dust', 1.5, band(760, 1860), { blur: 1.5 * size }, (pen, random) => {
		for (let speck = 0; speck < 46; speck++) {
			const nearness = random.next() ** 4;
			pen.fillStyle = fade(colour, 0.6 - nearness * 0.46);
			oval(pen, random.between(-60, 1140), random.between(850, 1770), (2 + nearness * 16) * size);
		}
	});
	return { ...layer, drift: { x: 9, y: -15 }, shimmer: 0.4 };
}

/** The sun's veil on the lens, with rays. It lies over the person, and so wraps them in the light. */
export function sunFlare(make: LayerMaker, x: number, y: number, colour: string): Layer {
	const box = { x: x - 520, y: y - 520, width: 1040, height: 1040 };
	const layer = make.still('flare', 0.1, box, { resolution: 0.2, blur: 9 }, (pen, random) => {
		for (let ray = 0; ray < 16; ray++) {
			at(pen, x, y, () => glow(pen, 0, 0, random.between(300, 510), colour, 0.045, 0.09), { angle: random.next() * 7 });
		}
		glow(pen, x, y, 400, colour, 0.24);
		glow(pen, x, y, 510, colour, 0.14, 0.05);
	});
	return { ...layer, shimmer: 0.4 };
}

/** Beams that slant down through the air from `top`. */
export function lightShafts(make: LayerMaker, x: number, top: number, colour: string): Layer {
	const lean = x > 540 ? -1 : 1;
	const layer = make.still('shafts', 0.8, band(top, 1800), { resolution: 0.15, blur: 16 }, (pen, random) => {
		for (let beam = 0; beam < 6; beam++) {
			const start = x - lean * 380 + lean * beam * 110 + random.between(-30, 30);
			const width = random.between(24, 80);
			pen.fillStyle = downwards(pen, [
				[top + 30, fade(colour, 0)],
				[top + 240, fade(colour, random.between(0.12, 0.24))],
				[1780, fade(colour, 0)],
			]);
			const end = start + lean * (420 + beam * 50);
			polygon(pen, [
				[start, top],
				[start + width, top],
				[end + width * 2, 1800],
				[end, 1800],
			]);
		}
	});
	return { ...layer, shimmer: 0.55, sway: 14 };
}

/** Light that floods the lens at a cut and sweeps off as `strength` falls from 1 to 0. */
export function lightLeak({ lighting, inks }: StageSet, strength: number): Draw {
	const leak = painted(['leak', lighting.light], band(300), { resolution: 0.1, under: inks }, pen =>
		glow(pen, 540, 1180, 670, lighting.light, 1, 1.25),
	);
	return { ...leak, x: leak.x + 500 * (1 - strength), opacity: Math.sqrt(strength) };
}
