// A dark arena cut by one slash of colour, and the person with a trail of their own movement.
import { downwards, fillBox, glow, line, type Pen, polygon, slab } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { tileDetail } from '../../paint/noise';
import { STAGE } from '../../zones';
import { band, GRAIN, paintGloss, PERIOD, STAGE_BOTTOM } from '../layers';
import { type Colourway, CREAM } from '../palettes';
import type { Layer } from '../types';
import { type Backdrop, ground, relief, type Sheet, softly, UNGRADED } from './backdrop';
import { spanOf } from './openings';

const CHARCOAL = '#0b0c10';
/** Every edge leans as the type does. */
const LEAN = 0.26;

function nightOf({ shade }: Colourway): string {
	return mix(shade, CHARCOAL, 0.55);
}

const stock: Backdrop['stock'] = ({ own }) => ({
	inks: { text: CREAM, accent: mix(own.vivid, own.pale, 0.6), ground: nightOf(own) },
	lighting: { dark: CHARCOAL, mid: own.deep, light: mix(own.vivid, own.pale, 0.6) },
	person: {
		as: 'print',
		colour: nightOf(own),
		echoes: [
			{ x: 150, y: 0, opacity: 0.07, lag: 0.2 },
			{ x: 75, y: 0, opacity: 0.16, lag: 0.1 },
		],
	},
	floor: 'matte',
});

/** A leaning bar from `top` to the foot of the frame, between two places at the person's height. */
function bar(pen: Pen, { own, focus }: Sheet, from: number, to: number, top: number): void {
	const leaning = (x: number, y: number) => [x + (focus.y - y) * LEAN, y] as const;
	pen.fillStyle = downwards(pen, [
		[top, own.vivid],
		[focus.y + 200, mix(own.vivid, own.pale, 0.42)],
		[STAGE_BOTTOM, own.vivid],
	]);
	polygon(pen, [leaning(from, top), leaning(to, top), leaning(to, 2100), leaning(from, 2100)]);
}

function paintLanes(pen: Pen, { floorY, focus, own }: Sheet): void {
	pen.fillStyle = downwards(pen, [
		[floorY, fade(own.pale, 0.7)],
		[floorY + 600, fade(own.pale, 0.15)],
	]);
	for (let lane = -4.5; lane < 5; lane++) {
		const [far, near] = [focus.x + lane * 210, focus.x + lane * 760 - 500];
		polygon(pen, [
			[far - 2, floorY],
			[far + 2, floorY],
			[near + 12, floorY + 700],
			[near - 12, floorY + 700],
		]);
	}
}

function paintRopes(pen: Pen, { floorY, own }: Sheet): void {
	pen.fillStyle = fade(own.pale, 0.8);
	for (const up of [110, 230, 350]) {
		// prettier-ignore
		line(pen, 13, [[STAGE.x, floorY - up * 1.15], [150, floorY - up], [STAGE.x + STAGE.width, floorY - up * 1.3]]);
	}
	pen.fillStyle = nightOf(own);
	slab(pen, 128, floorY - 400, 44, 400, [20, 20, 0, 0]);
}

function streaks({ make, own, top, floorY, mirrored, drab }: Sheet): Layer {
	const foot = Math.min(floorY, 1880);
	const lights = make.strip('streaks', 0.9, band(top + 20, foot), { ...UNGRADED, resolution: 0.25 }, (pen, random) => {
		for (let streak = 0; streak < 16; streak++) {
			const [x, y] = [random.next() * PERIOD, random.between(top + 70, foot - 50)];
			glow(pen, x, y, random.between(300, 700), own.pale, random.between(0.25, 0.6), 0.006 + random.next() ** 3 * 0.02);
		}
	});
	return { ...lights, drift: { x: (mirrored ? -1 : 1) * (drab ? 80 : 900), y: 0 }, opacity: drab ? 0.3 : 1 };
}

function arena(description: string, light: (pen: Pen, sheet: Sheet) => void): Backdrop {
	return {
		description,
		stock,
		layers: sheet => [
			ground(sheet, { ...UNGRADED, grain: GRAIN + 2 }, pen => {
				const { own, focus, top, floorY } = sheet;
				fillBox(pen, STAGE, nightOf(own));
				glow(pen, focus.x, top + 620, 1050, own.deep, 1);
				light(pen, sheet);
				relief(pen, 8, (x, y) => tileDetail(x / 1500, y / 1500, 5) * 0.045);
				paintGloss(pen, floorY, focus.x, stock(sheet).lighting);
				if (sheet.place) {
					(sheet.place === 'ring' ? paintRopes : paintLanes)(pen, sheet);
				}
			}),
			streaks(sheet),
		],
	};
}

export const SPORT = {
	slash: arena('a dark arena with a slash of colour', (pen, sheet) => {
		const { left, right, top } = spanOf(sheet);
		bar(pen, sheet, left - 30, right + 90, top);
		bar(pen, sheet, left - 130, left - 70, top);
		bar(pen, sheet, left - 196, left - 170, top);
	}),
	shutters: arena('a dark arena behind leaning bars of light', (pen, sheet) => {
		for (let x = -420; x < 1500; x += 190) {
			const near = Math.exp(-(((x + 95 - sheet.focus.x) / 620) ** 2));
			bar(pen, sheet, x + 90 * (1 - near), x + 186 - 90 * (1 - near), sheet.top);
		}
	}),
	floodlights: arena('a dark arena under floodlights', (pen, { own, focus, top }) => {
		glow(pen, focus.x, top + 600, 700, own.vivid, 1);
		for (let lamp = -3; lamp <= 3; lamp++) {
			const [x, y] = [focus.x + lamp * 190, top + 70 + Math.abs(lamp) * 22];
			pen.fillStyle = downwards(pen, [
				[y, fade(own.pale, 0.5)],
				[y + 1100, fade(own.vivid, 0)],
			]);
			softly(pen, 8, () =>
				polygon(pen, [
					[x, y],
					[x - lamp * 150 + 240, y + 1100],
					[x - lamp * 150 - 240, y + 1100],
				]),
			);
			glow(pen, x, y, 60, '#ffffff');
			pen.fillStyle = '#ffffff';
			line(pen, 16, [
				[x - 16, y],
				[x + 16, y],
			]);
		}
	}),
} satisfies Record<string, Backdrop>;
