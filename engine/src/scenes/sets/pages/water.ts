// A pale studio with nothing in it but light that has passed through glass.
import { across, at, blended, downwards, field, fillBox, glow, type Pen, smoothStep } from '../../paint/brush';
import { blend, channelsOf, fade, mix } from '../../paint/colour';
import { tileNoise } from '../../paint/noise';
import type { Painter } from '../../paint/picture';
import { STAGE } from '../../zones';
import { band, GRAIN, STAGE_BOTTOM } from '../layers';
import type { Colourway } from '../palettes';
import type { Layer } from '../types';
import { paintCaustics } from './caustics';
import { ground, layer, type Page, type Sheet, UNGRADED, WALL_FOOT } from './page';

const DAYLIGHT = '#fffdf6';
const SPECTRUM = ['#ff9c80', '#ffd890', '#fffbe0', '#d0fff0', '#8cd0ff', '#b8a8ff'];
const RIB = 56;

function mist({ pale }: Colourway): string {
	return mix(pale, '#f6f5f2', 0.68);
}

/** The wall out of the light: deep enough for that light, and a white product, to show. */
function dusk({ vivid, pale, deep }: Colourway): string {
	return mix(mix(pale, vivid, 0.3), mix(deep, '#9aa0a6', 0.72), 0.4);
}

const stock: Page['stock'] = own => ({
	inks: { text: own.shade, accent: mix(own.deep, own.shade, 0.35), ground: mist(own) },
	lighting: { dark: mix(own.deep, '#50565c', 0.5), mid: dusk(own), light: mist(own) },
	person: { as: 'shadow', colour: mix(own.deep, own.shade, 0.9) },
});

function paintWall(pen: Pen, { own, top }: Sheet): void {
	const wall = downwards(pen, [
		[0, mist(own)],
		[top - 200, mix(mist(own), dusk(own), 0.35)],
		[top + 420, dusk(own)],
	]);
	fillBox(pen, STAGE, wall);
	glow(pen, 1150, 250, 1100, DAYLIGHT, 0.7);
}

function paintFloor(pen: Pen, { own, focus }: Sheet): void {
	const floor = downwards(pen, [
		[WALL_FOOT - 10, fade(mist(own), 0)],
		[WALL_FOOT + 10, mix(mist(own), dusk(own), 0.4)],
		[STAGE_BOTTOM, dusk(own)],
	]);
	fillBox(pen, band(WALL_FOOT - 10), floor);
	glow(pen, focus.x - 120, WALL_FOOT + 170, 760, DAYLIGHT, 0.6, 0.22);
}

/** Pools of colour seen through fluted glass, each rib of which squeezes a wider view. */
function paintReeds(pen: Pen, { own, partner, top, focus }: Sheet): void {
	const [light, deep] = [channelsOf(mist(own)), channelsOf(mix(own.vivid, dusk(own), 0.5))];
	const [other, white] = [channelsOf(mix(partner.pale, partner.vivid, 0.2)), channelsOf(DAYLIGHT)];
	// The ribs are upright, so they need far fewer samples down than across.
	const stretch = 8;
	pen.save();
	pen.scale(1, stretch);
	field(pen, { ...STAGE, y: STAGE.y / stretch, height: STAGE.height / stretch }, 2, (x, row) => {
		const [y, rib] = [row * stretch, (((x + 1000) % RIB) / RIB) * 2 - 1];
		const seenX = x + rib * 150;
		const depth = smoothStep(top - 380, top + 520, y + tileNoise(seenX / 3400, y / 4200) * 330);
		const tint = smoothStep(620, 60, Math.hypot(seenX - 60, (y - 1250) * 0.8));
		const sun = smoothStep(560, 0, Math.hypot(seenX - focus.x, (y - 1000) * 0.8));
		const gleam = smoothStep(0.72, 0.95, rib) * (0.2 + 0.3 * depth);
		const seen = blend(blend(light, deep, depth + smoothStep(-0.6, -1, rib) * 0.16), other, tint * 0.85);
		const [red, green, blue] = blend(seen, white, Math.max(sun * 0.75, gleam));
		return [red, green, blue, 1];
	});
	pen.restore();
}

/** A ray from the origin along the x axis, which widens by `spread` radians and fades out. */
function ray(pen: Pen, colours: string[], length: number, spread: number, strength: number): void {
	const fan = pen.createConicGradient(-spread / 2, 0, 0);
	const stops = [fade(colours[0] ?? DAYLIGHT, 0), ...colours.map(colour => fade(colour, strength)), fade(DAYLIGHT, 0)];
	stops.forEach((colour, stop) => fan.addColorStop(((stop / (stops.length - 1)) * spread) / (2 * Math.PI), colour));
	fillBox(pen, { x: 0, y: -length * spread, width: length, height: 2 * length * spread }, fan);
}

/** Light on the wall, which drifts and breathes. It only brightens, so it cannot spoil dark type. */
function playOfLight(sheet: Sheet, painter: Painter): Layer {
	const from = sheet.top - 260;
	const light = layer(sheet, 'light', 0.7, from, { ...UNGRADED, resolution: 0.3, blur: 3 }, (pen, random) => {
		at(pen, 0, 0, () => painter(pen, random));
		const arrival = downwards(pen, [
			[from, '#000000'],
			[from + 320, fade('#000000', 0)],
		]);
		blended(pen, 'destination-out', () => fillBox(pen, band(from - 20, from + 320), arrival));
	});
	return { ...light, sway: 22, shimmer: 0.25, opacity: sheet.drab ? 0.35 : 1 };
}

function airy(description: string, wall: (pen: Pen, sheet: Sheet) => void, light?: Painter): Page {
	return {
		description,
		floor: true,
		stock,
		layers: sheet => [
			ground(sheet, { grain: GRAIN - 1 }, pen => {
				wall(pen, sheet);
				paintFloor(pen, sheet);
			}),
			...(light ? [playOfLight(sheet, light)] : []),
		],
	};
}

export const WATER_PAGES = {
	caustics: airy('a pale wall in rippled light', paintWall, (pen, random) => {
		pen.translate(560, 1020);
		pen.rotate(-0.8);
		pen.scale(3.2, 1);
		glow(pen, 0, 0, 480, DAYLIGHT, 0.45);
		paintCaustics(pen, random, { x: -360, y: -520, width: 720, height: 1040 }, 150);
	}),
	reeds: airy('soft colour behind fluted glass', paintReeds),
	prism: airy('a pale wall in light from a prism', paintWall, pen => {
		const beam = (angle: number, draw: () => void) => at(pen, 1500, 60, draw, { angle });
		beam(2.27, () => ray(pen, Array<string>(9).fill(DAYLIGHT), 2800, 0.36, 0.72));
		beam(2.445, () => ray(pen, SPECTRUM, 2800, 0.05, 0.6));
		beam(2.1, () => ray(pen, SPECTRUM, 2800, 0.03, 0.45));
		beam(2.6, () => ray(pen, [DAYLIGHT, DAYLIGHT], 2800, 0.025, 0.7));
	}),
	fluting: airy('a pale wall in light through ribbed glass', paintWall, (pen, random) => {
		pen.transform(1, -0.3, 0, 1, 0, 160);
		for (let x = 110; x < 1060; x += RIB) {
			const streak = across(pen, [
				[x, fade('#bfe0ff', 0.25)],
				[x + RIB * 0.3, fade(DAYLIGHT, random.between(0.75, 1))],
				[x + RIB * 0.55, fade('#fff0d0', 0.55)],
				[x + RIB, fade(DAYLIGHT, 0.25)],
			]);
			fillBox(pen, { x, y: 700, width: RIB, height: 1500 }, streak);
		}
		pen.transform(1, 0.3, 0, 1, 0, -160);
		const floor = downwards(pen, [
			[WALL_FOOT - 260, fade('#000000', 0)],
			[WALL_FOOT, fade('#000000', 0.35)],
			[WALL_FOOT + 10, fade('#000000', 0.7)],
			[WALL_FOOT + 360, '#000000'],
		]);
		blended(pen, 'destination-out', () => fillBox(pen, band(WALL_FOOT - 260, STAGE_BOTTOM + 40), floor));
	}),
} satisfies Record<string, Page>;
