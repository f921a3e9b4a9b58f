import { fillBox, glow, polygon, slab, smoothStep } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { STAGE } from '../../zones';
import { band, PERIOD } from '../layers';
import { type Colourway, CREAM } from '../palettes';
import type { Layer } from '../types';
import { CRISP, ground, halftone, type Page, type Sheet } from './page';

const CHALK = '#f4f2ec';
const CHARCOAL = '#0d0e12';

/** Bright enough for a dark product, or a person, to stand out on it. */
function kit({ vivid, pale }: Colourway): string {
	return mix(vivid, pale, 0.12);
}

const onCharcoal: Page['stock'] = own => ({
	inks: { text: CREAM, accent: mix(own.vivid, own.pale, 0.35), ground: CHARCOAL },
	lighting: { dark: CHARCOAL, mid: own.deep, light: own.pale },
	person: { as: 'print', colour: CHARCOAL },
});

const onChalk: Page['stock'] = own => ({
	inks: { text: CHARCOAL, accent: own.deep, ground: CHALK },
	lighting: { dark: CHARCOAL, mid: own.deep, light: own.vivid },
	person: { as: 'print', colour: CHARCOAL },
});

function speedLines({ make, top, side }: Sheet, colour: string): Layer {
	const lines = make.strip('speed', 0.9, band(top + 60, 1880), { resolution: 0.4 }, (pen, random) => {
		for (let streak = 0; streak < 16; streak++) {
			pen.fillStyle = fade(colour, random.between(0.25, 0.7));
			slab(
				pen,
				random.next() * PERIOD,
				random.between(top + 70, 1860),
				random.between(140, 480),
				random.between(4, 10),
				5,
			);
		}
	});
	return { ...lines, drift: { x: 900 * side, y: 0 } };
}

/** A band from one side of the stage to the other, which falls by `fall` toward the light side. */
function slash(from: number, to: number, fall: number, side: number) {
	const [near, far] = [540 + side * 680, 540 - side * 680];
	return [
		[near, from],
		[far, from + fall],
		[far, to + fall],
		[near, to],
	] as const;
}

export const SPORT_PAGES = {
	slash: {
		description: 'a slash of colour across black',
		stock: onCharcoal,
		layers(sheet) {
			const { own, top, side, focus } = sheet;
			const field = ground(sheet, CRISP, pen => {
				fillBox(pen, STAGE, CHARCOAL);
				pen.fillStyle = kit(own);
				polygon(pen, slash(top - 30, 1730, 190, side));
				glow(pen, focus.x, 1200, 520, own.pale, 0.45);
				pen.fillStyle = CHALK;
				polygon(pen, slash(1760, 1782, 190, side));
				pen.fillStyle = own.deep;
				halftone(
					pen,
					26,
					(x, y) =>
						smoothStep(1250, 1900, y + side * (x - 540) * 0.14) * Number(y + side * (x - 540) * 0.14 < 1810) * 0.7,
				);
			});
			return [field, speedLines(sheet, CHALK)];
		},
	},
	chevrons: {
		description: 'chevrons racing across white',
		stock: onChalk,
		layers(sheet) {
			const { make, own, top, side } = sheet;
			const middle = (top + 1800) / 2;
			const arrows = make.strip('chevrons', 0.5, band(top + 10, 1810), { resolution: 0.6 }, pen => {
				[kit(own), own.pale, mix(own.vivid, own.pale, 0.5), own.pale].forEach((colour, position) => {
					const [x, point] = [(position * PERIOD) / 4, -330 * side];
					pen.fillStyle = colour;
					polygon(pen, [
						[x, top + 14],
						[x + 330, top + 14],
						[x + 330 + point, middle],
						[x + 330, 1800],
						[x, 1800],
						[x + point, middle],
					]);
				});
			});
			return [
				ground(sheet, { resolution: 0.05 }, pen => fillBox(pen, STAGE, CHALK)),
				{ ...arrows, drift: { x: -240 * side, y: 0 } },
			];
		},
	},
	screen: {
		description: 'a field of colour behind a dot screen',
		stock: onCharcoal,
		layers(sheet) {
			const { own, top, focus } = sheet;
			const field = ground(sheet, CRISP, pen => {
				fillBox(pen, STAGE, kit(own));
				glow(pen, focus.x, 1180, 760, own.pale, 0.8);
				pen.fillStyle = CHARCOAL;
				halftone(pen, 36, (x, y) =>
					Math.max(smoothStep(top + 240, top - 110, y), smoothStep(620, 1250, Math.hypot(x - focus.x, y - 1200))),
				);
			});
			return [field, speedLines(sheet, CHALK)];
		},
	},
} satisfies Record<string, Page>;
