// A clear, bright colour, light that has passed through glass, and a polished floor.
import type { Random } from '../../../random';
import { at, blended, downwards, field, fillBox, glow, type Pen, smoothStep } from '../../paint/brush';
import { blend, channelsOf, fade, mix } from '../../paint/colour';
import { tileNoise } from '../../paint/noise';
import { STAGE } from '../../zones';
import { band, GRAIN, paintGloss, STAGE_BOTTOM } from '../layers';
import { type Colourway, SUNLIGHT } from '../palettes';
import type { Layer } from '../types';
import { type Backdrop, ground, layer, type Sheet, softly, UNGRADED } from './backdrop';
import { paintCaustics } from './caustics';
import { fillOpening } from './openings';

const DAYLIGHT = '#fffdf6';
const RIB = 56;

function mist({ pale }: Colourway): string {
	return mix(pale, '#ffffff', 0.35);
}

/** The wall out of the light: deep enough for that light, and a white product, to show. */
function shallows({ vivid, pale }: Colourway): string {
	return mix(vivid, pale, 0.08);
}

const stock: Backdrop['stock'] = ({ own }) => ({
	inks: { text: own.shade, accent: mix(own.deep, own.shade, 0.25), ground: mist(own) },
	lighting: { dark: own.deep, mid: shallows(own), light: mist(own) },
	person: { as: 'shadow', colour: mix(own.deep, own.shade, 0.35) },
	floor: 'matte',
});

function paintWall(pen: Pen, { own, top, focus }: Sheet): void {
	const wall = downwards(pen, [
		[0, mist(own)],
		[top - 100, own.pale],
		[top + 560, shallows(own)],
		[STAGE_BOTTOM, mix(own.vivid, own.deep, 0.6)],
	]);
	fillBox(pen, STAGE, wall);
	glow(pen, focus.x, focus.y, 640, mist(own), 0.75);
}

/** A pool of sun seen through fluted glass, each rib of which squeezes a wider view. */
function paintReeds(pen: Pen, { own, top, focus }: Sheet): void {
	const [light, deep, white] = [channelsOf(mist(own)), channelsOf(own.vivid), channelsOf(DAYLIGHT)];
	// The ribs are upright, so they need far fewer samples down than across.
	const stretch = 8;
	pen.save();
	pen.scale(1, stretch);
	field(pen, { ...STAGE, y: STAGE.y / stretch, height: STAGE.height / stretch }, 2, (x, row) => {
		const [y, rib] = [row * stretch, (((x + 1000) % RIB) / RIB) * 2 - 1];
		const seenX = x + rib * 130;
		const depth = smoothStep(top - 420, top + 520, y + tileNoise(seenX / 3400, y / 4200) * 200);
		const sun = smoothStep(520, 300, Math.hypot(seenX - focus.x, y - focus.y));
		const gleam = smoothStep(0.72, 0.95, rib) * (0.2 + 0.3 * depth);
		const seen = blend(light, deep, depth + smoothStep(-0.6, -1, rib) * 0.14);
		return [...blend(seen, white, Math.max(sun * 0.85, gleam)), 1];
	});
	pen.restore();
}

/** Light on the wall, which drifts and breathes. It only brightens, so it cannot spoil dark type. */
function playOfLight(sheet: Sheet): Layer {
	const { top, floorY, drab } = sheet;
	const from = top - 260;
	const light = layer(sheet, 'light', 0.8, from, { ...UNGRADED, resolution: 0.3, blur: 3 }, (pen, random: Random) => {
		const net = () => {
			pen.scale(2.4, 1);
			paintCaustics(pen, random, { x: -360, y: -520, width: 720, height: 1040 }, 150);
		};
		at(pen, 520, top + 440, net, { angle: -0.7 });
		const ends = downwards(pen, [
			[from, '#000000'],
			[from + 320, fade('#000000', 0)],
			[floorY - 120, fade('#000000', 0)],
			[floorY, '#000000'],
		]);
		blended(pen, 'destination-out', () => fillBox(pen, band(from - 20, STAGE_BOTTOM + 20), ends));
	});
	return { ...light, sway: 22, shimmer: 0.25, opacity: drab ? 0.3 : 0.85 };
}

function airy(description: string, wall: (pen: Pen, sheet: Sheet) => void, rippled = false): Backdrop {
	return {
		description,
		stock,
		layers: sheet => [
			ground(sheet, { grain: GRAIN - 3 }, pen => {
				wall(pen, sheet);
				const { own, focus, floorY } = sheet;
				paintGloss(pen, floorY, focus.x, {
					dark: own.deep,
					mid: mix(own.vivid, own.deep, 0.4),
					light: sheet.drab ? DAYLIGHT : SUNLIGHT,
				});
			}),
			...(rippled ? [playOfLight(sheet)] : []),
		],
	};
}

function risen(opening: 'disc' | 'arcade'): (pen: Pen, sheet: Sheet) => void {
	return (pen, sheet) => {
		paintWall(pen, sheet);
		pen.fillStyle = downwards(pen, [
			[sheet.top, DAYLIGHT],
			[sheet.top + 900, sheet.drab ? sheet.own.lit : SUNLIGHT],
		]);
		softly(pen, 1.5, () => fillOpening(pen, opening, sheet));
	};
}

export const WATER = {
	caustics: airy('a bright wall in rippled light', paintWall, true),
	reeds: airy('sun behind fluted glass', paintReeds),
	pearl: airy('a pale sun on a bright wall', risen('disc')),
	baths: airy('white arches in rippled light', risen('arcade'), true),
} satisfies Record<string, Backdrop>;
