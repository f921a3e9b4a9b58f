// Paper and cloth on a table by a window, seen from above.
import type { Box } from '../../../geometry';
import type { Random } from '../../../random';
import { at, blended, downwards, field, fillBox, type Pen, polygon, roughNoise, smoothStep } from '../../paint/brush';
import { channelsOf, fade, mix } from '../../paint/colour';
import { tileDetail } from '../../paint/noise';
import { STAGE } from '../../zones';
import { stem, twig } from '../flora';
import { band, GRAIN, STAGE_BOTTOM } from '../layers';
import type { Colourway } from '../palettes';
import type { Layer } from '../types';
import { falloff, ground, layer, type Backdrop, type Paints, relief, type Sheet, softly, UNGRADED } from './backdrop';

import { spanOf } from './openings';
import { skyline } from './skyline';

const NOTEPAPER = '#f7f1e3';
const LINEN = '#e6dcc8';
const KRAFT = '#d2ac7c';
const PEN_INK = '#221a14';
const WARM_SHADE = '#3a2410';

type Arrangement = (pen: Pen, sheet: Sheet, random: Random) => void;

/** Dyed paper is never as bright as ink. */
function dyed({ vivid, pale }: Colourway): string {
	return mix(mix(vivid, pale, 0.25), '#c8b89c', 0.1);
}

/** Lights a surface of this height from the upper right. */
function rake(pen: Pen, step: number, height: (x: number, y: number) => number): void {
	relief(pen, step, (x, y) => height(x - step, y + step) - height(x, y));
}

/** Flat facets between sharp creases, as in a sheet that has been balled up and smoothed out. */
function crumple(pen: Pen, random: Random, depth: number): void {
	for (let crease = 0; crease < 170; crease++) {
		const length = 50 + random.next() ** 3 * 420;
		const fold = () => {
			for (const side of [-1, 1]) {
				const [width, tone] = [side * length * random.between(0.3, 0.7), side > 0 ? WARM_SHADE : '#ffffff'];
				pen.fillStyle = downwards(pen, [
					[0, fade(tone, depth * (side > 0 ? 0.11 : 0.16))],
					[width, fade(tone, 0)],
				]);
				polygon(pen, [
					[-length, 0],
					[length, 0],
					[length * random.between(-0.7, 0.7), width],
				]);
			}
		};
		at(pen, random.between(-100, 1180), random.between(0, STAGE_BOTTOM), fold, { angle: random.between(-1.2, 1.9) });
	}
}

/** A piece torn from a sheet, with the white of its core showing here and there. */
function tornPiece(pen: Pen, random: Random, { x, y, width, height }: Box, colour: string, angle: number): void {
	const noise = roughNoise(random, 6);
	const outline = (spread: number) =>
		Array.from({ length: 640 }, (_, step) => {
			const [edge, share] = [Math.floor(step / 160), (step % 160) / 80 - 1];
			const ragged = spread * Math.max(0.1, 0.7 + 1.4 * noise(step / 45, 9)) + noise(step / 70, 0) * 16;
			const [outward, along] = [edge % 3 ? 1 : -1, edge < 2 ? share : -share];
			return edge % 2
				? ([outward * (width / 2 + ragged), (along * height) / 2] as const)
				: ([(along * width) / 2, outward * (height / 2 + ragged)] as const);
		});
	const draw = () => {
		const core = outline(11);
		pen.fillStyle = fade(WARM_SHADE, 0.4);
		softly(pen, 5, () => at(pen, -8, 10, () => polygon(pen, core)));
		pen.fillStyle = '#fbf7ec';
		polygon(pen, core);
		pen.fillStyle = colour;
		polygon(pen, outline(0));
	};
	at(pen, x + width / 2, y + height / 2, draw, { angle });
}

/** A strip of masking tape, centred on the origin. */
function tape(pen: Pen): void {
	const end = (side: number) =>
		[0, 5, 2, 9, 6, 8, 13].map((tear, tooth) => [side * (112 + tear), side * (tooth * 10 - 30)] as const);
	pen.fillStyle = fade(WARM_SHADE, 0.12);
	at(pen, -1, 3, () => polygon(pen, [...end(1), ...end(-1)]));
	pen.fillStyle = fade('#eadbb4', 0.82);
	polygon(pen, [...end(1), ...end(-1)]);
}

function weave(pen: Pen, random: Random): void {
	for (let thread = 0; thread < 2600; thread++) {
		const [x, y] = [STAGE.x - 200 + random.next() * 1540, STAGE.y - 200 + random.next() * 2200];
		const length = random.between(90, 520);
		pen.fillStyle = thread % 4 < 2 ? 'rgba(255,255,255,0.2)' : 'rgba(70,50,20,0.08)';
		pen.fillRect(x, y, thread % 2 ? length : 2.5, thread % 2 ? 2.5 : length);
	}
}

/** Watercolour, which dries darkest at its edge. */
function paintWash(pen: Pen, { own, top }: Sheet, random: Random): void {
	const [shift, [red, green, blue]] = [random.next(), channelsOf(mix(own.vivid, own.deep, 0.12))];
	field(pen, band(top), 4, (x, y) => {
		const wet = tileDetail(x / 2000 + shift, y / 1300, 5);
		const inside = y - top - 130 + (x - 540) * 0.1 + wet * 55;
		const pigment =
			0.52 + 0.2 * tileDetail(x / 2600, y / 2600 + shift, 3, 0.5) + 0.26 * Math.exp(-Math.abs(inside) / 22);
		return [red, green, blue, smoothStep(0, 6, inside) * pigment];
	});
}

/** The shadow of a plant on the windowsill, which lies across everything on the table. */
function windowShade(sheet: Sheet): Layer {
	const { top, own } = sheet;
	const tone = mix(own.deep, own.shade, 0.6);
	const shade = layer(sheet, 'window', 0.8, top, { ...UNGRADED, resolution: 0.2, blur: 8 }, (pen, random) => {
		pen.fillStyle = downwards(pen, [
			[top + 40, fade(tone, 0)],
			[top + 260, fade(tone, 0.22)],
			[STAGE_BOTTOM, fade(tone, 0.26)],
		]);
		for (const [y, angle] of [
			[1500, -0.75],
			[1780, -0.55],
			[1980, -0.15],
		] as const) {
			stem(pen, random, -170, y, twig(random.between(680, 860), angle, -0.4));
		}
	});
	return { ...shade, sway: 14 };
}

function table(description: string, surface: string, arrange: Arrangement): Backdrop {
	const cloth = ({ own, drab }: Paints) => mix(surface, own.pale, drab ? 0.8 : 0);
	return {
		description,
		stock: paints => ({
			inks: { text: PEN_INK, accent: paints.own.shade, ground: cloth(paints) },
			lighting: { dark: mix(paints.own.shade, WARM_SHADE, 0.5), mid: paints.own.deep, light: paints.own.pale },
			person: {
				as: 'print',
				colour: mix(paints.own.deep, paints.own.shade, 0.65),
				echoes: [{ x: -10, y: 10, opacity: 0.25 }],
			},
			floor: 'matte',
		}),
		layers: sheet => [
			ground(sheet, { resolution: 0.6, grain: GRAIN + 2 }, (pen, random) => {
				fillBox(pen, STAGE, cloth(sheet));
				arrange(pen, sheet, random);
				const floor = { x: -300, y: sheet.floorY, width: 1700, height: 1000 };
				tornPiece(pen, random, floor, dyed(sheet.partner), 0);
				blended(pen, 'soft-light', () => falloff(pen, { x: 800, y: 620 }, '#000000', 0.5));
			}),
			...skyline(sheet, sheet.own.deep),
			windowShade(sheet),
		],
	};
}

/** A torn sheet behind the person, taped down. */
function pasted(pen: Pen, sheet: Sheet, random: Random, colour: string): void {
	const { left, right, top } = spanOf(sheet);
	tornPiece(pen, random, { x: left - 60, y: top + 40, width: right - left + 120, height: 1500 }, colour, -0.05);
	at(pen, right - 170, top + 36, () => tape(pen), { angle: 0.12 });
}

export const SCRAPBOOK = {
	linen: table('torn paper on linen, in window light', LINEN, (pen, sheet, random) => {
		weave(pen, random);
		pasted(pen, sheet, random, dyed(sheet.own));
		rake(pen, 10, (x, y) => tileDetail((x + y) / 2600, (y - x) / 7000, 3, 0.4) * 0.7);
	}),
	kraft: table('torn paper on creased brown paper, in window light', KRAFT, (pen, sheet, random) => {
		pasted(pen, sheet, random, mix(sheet.own.pale, dyed(sheet.own), 0.35));
		crumple(pen, random, 0.45);
	}),
	diary: table('a torn page of a diary, in window light', NOTEPAPER, (pen, sheet, random) => {
		pen.fillStyle = fade(sheet.own.deep, 0.13);
		for (let y = STAGE.y; y < STAGE_BOTTOM; y += 74) {
			pen.fillRect(STAGE.x, y, STAGE.width, 2);
		}
		tornPiece(pen, random, { x: -260, y: sheet.top + 70, width: 1600, height: 1500 }, dyed(sheet.own), -0.06);
		crumple(pen, random, 0.2);
	}),
	wash: table('a wash of watercolour on rough paper, in window light', NOTEPAPER, (pen, sheet, random) => {
		paintWash(pen, sheet, random);
		rake(pen, 4, (x, y) => tileDetail((x + y * 0.3) / 130, (y - x * 0.3) / 130, 1) * 0.035);
	}),
} satisfies Record<string, Backdrop>;
