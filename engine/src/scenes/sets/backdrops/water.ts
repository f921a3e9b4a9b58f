// Deep, clear colour, a warm sun that has passed through water or glass, and a polished floor.
import { at, blended, downwards, field, fillBox, glow, type Pen, smoothStep } from '../../paint/brush';
import { blend, channelsOf, fade, mix } from '../../paint/colour';
import { tileNoise } from '../../paint/noise';
import { STAGE } from '../../zones';
import { band, paintGloss, STAGE_BOTTOM } from '../layers';
import { SUNLIGHT } from '../palettes';
import type { Layer } from '../types';
import { type Backdrop, ground, inksOn, layer, type Paints, type Sheet } from './backdrop';
import { paintCaustics } from './caustics';

const RIB = 56;

function sunOf({ own, drab }: Paints): string {
	return drab ? own.lit : mix(SUNLIGHT, '#ffc878', 0.45);
}

const stock: Backdrop['stock'] = paints => ({
	inks: inksOn(paints),
	lighting: { dark: paints.own.shade, mid: paints.own.deep, light: sunOf(paints) },
	person: { as: 'shadow', colour: mix(paints.own.deep, paints.own.shade, 0.75) },
	floor: 'matte',
});

function paintDepths(pen: Pen, sheet: Sheet): void {
	const { own, top, focus } = sheet;
	const wall = downwards(pen, [
		[0, mix(own.deep, own.shade, 0.55)],
		[top - 100, own.deep],
		[top + 560, own.vivid],
		[STAGE_BOTTOM, own.deep],
	]);
	fillBox(pen, STAGE, wall);
	glow(pen, focus.x, focus.y + 40, 760, own.pale, 0.9);
	glow(pen, focus.x, focus.y + 40, 480, sunOf(sheet), 0.9);
}

/** The sun through fluted glass, each rib of which squeezes a wider view. It lies in a `pool`, or all across. */
function paintReeds(pen: Pen, sheet: Sheet, pool: boolean): void {
	const { own, top, focus } = sheet;
	const [dark, body, sunlit] = [
		channelsOf(mix(own.deep, own.shade, 0.4)),
		channelsOf(own.vivid),
		channelsOf(sunOf(sheet)),
	];
	// The ribs are upright, so they need far fewer samples down than across.
	const stretch = 8;
	pen.save();
	pen.scale(1, stretch);
	field(pen, { ...STAGE, y: STAGE.y / stretch, height: STAGE.height / stretch }, 2, (x, row) => {
		const [y, rib] = [row * stretch, (((x + 1000) % RIB) / RIB) * 2 - 1];
		const seenX = x + rib * 130;
		const wavy = y + tileNoise(seenX / 3400, y / 4200) * (pool ? 200 : 120) + (pool ? 0 : rib * 60);
		const depth = smoothStep(top - 200, top + 480, wavy);
		const sun = pool
			? smoothStep(560, 260, Math.hypot(seenX - focus.x, y - Math.max(focus.y, top + 480)))
			: smoothStep(top + 60, top + 640, wavy) * smoothStep(1500, 200, Math.abs(seenX - focus.x));
		const gleam = smoothStep(0.72, 0.95, rib) * (0.06 + 0.3 * depth);
		const seen = blend(dark, body, depth * 0.85 - smoothStep(-0.6, -1, rib) * 0.14);
		return [...blend(seen, sunlit, Math.max(sun, gleam)), 1];
	});
	pen.restore();
}

/** A net of light on the wall, which drifts and breathes. */
function playOfLight(sheet: Sheet): Layer {
	const { top, floorY } = sheet;
	const light = layer(sheet, 'light', 0.8, top - 60, { resolution: 0.3, blur: 3 }, (pen, random) => {
		const net = () => {
			pen.scale(2.4, 1);
			paintCaustics(pen, random, { x: -360, y: -520, width: 720, height: 1040 }, 150);
		};
		at(pen, 520, top + 440, net, { angle: -0.7 });
		const ends = downwards(pen, [
			[top - 60, '#000000'],
			[top + 280, fade('#000000', 0)],
			[floorY - 120, fade('#000000', 0)],
			[floorY, '#000000'],
		]);
		blended(pen, 'destination-out', () => fillBox(pen, band(top - 80, STAGE_BOTTOM + 20), ends));
	});
	return { ...light, sway: 22, shimmer: 0.25, opacity: 0.6 };
}

function glassy(description: string, wall: (pen: Pen, sheet: Sheet) => void, rippled = false): Backdrop {
	return {
		description,
		stock,
		layers: sheet => [
			ground(sheet, {}, pen => {
				wall(pen, sheet);
				paintGloss(pen, sheet.floorY, sheet.focus.x, stock(sheet).lighting);
			}),
			...(rippled ? [playOfLight(sheet)] : []),
		],
	};
}

export const WATER = {
	caustics: glassy('a deep wall in rippled light', paintDepths, true),
	reeds: glassy('a low sun behind fluted glass', (pen, sheet) => paintReeds(pen, sheet, true)),
	fluting: glassy('daybreak behind fluted glass', (pen, sheet) => paintReeds(pen, sheet, false)),
} satisfies Record<string, Backdrop>;
