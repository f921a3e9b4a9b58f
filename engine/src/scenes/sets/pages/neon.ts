import { blended, downwards, fillBox, glow, type Pen, strokeAsFill, TURN } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { FLOOR_Y, STAGE } from '../../zones';
import { band, dust, GRAIN, STAGE_BOTTOM } from '../layers';
import type { Colourway } from '../palettes';
import type { Layer } from '../types';
import { ground, type Page, type Sheet } from './page';

/** Adds one tube's shape to the pen's path. */
type Tube = (pen: Pen) => void;

function nightOf({ shade }: Colourway): string {
	return mix(shade, '#020208', 0.6);
}

const stock: Page['stock'] = own => ({
	inks: { text: '#ffffff', accent: mix(own.vivid, own.pale, 0.62), ground: nightOf(own) },
	lighting: { dark: nightOf(own), mid: mix(own.deep, own.shade, 0.6), light: mix(own.vivid, own.pale, 0.7) },
	person: { as: 'silhouette', colour: '#030308' },
});

function strokeTubes(pen: Pen, tubes: Tube[], width: number, colour: (position: number) => string): void {
	tubes.forEach((tube, position) => {
		pen.fillStyle = colour(position);
		pen.beginPath();
		tube(pen);
		strokeAsFill(pen, width);
	});
}

/** Lit tubes in a haze, and their reflection in a wet floor. They take the two colours in turn. */
function lit(sheet: Sheet, tubes: Tube[]): Layer[] {
	const { make, own, partner, focus, top, side } = sheet;
	const gas = (position: number) => (position % 2 ? partner : own);
	const haze = ground(sheet, { grain: GRAIN }, pen => {
		fillBox(pen, STAGE, nightOf(own));
		glow(pen, 540 - side * 480, 1420, 760, partner.vivid, 0.5);
		glow(pen, focus.x, 1180, 980, own.vivid, 0.85);
		glow(pen, focus.x, 1150, 560, own.pale, 0.45);
		const floor = downwards(pen, [
			[FLOOR_Y, fade(nightOf(own), 0.35)],
			[STAGE_BOTTOM, fade(nightOf(own), 0.9)],
		]);
		fillBox(pen, band(FLOOR_Y), floor);
	});
	const bloom = make.still('bloom', 0.6, band(top - 80), { resolution: 0.2, blur: 20 }, pen => {
		strokeTubes(pen, tubes, 46, position => gas(position).vivid);
		pen.clearRect(STAGE.x - 100, FLOOR_Y, STAGE.width + 200, 500);
		pen.beginPath();
		pen.rect(STAGE.x - 100, FLOOR_Y, STAGE.width + 200, 500);
		pen.clip();
		pen.transform(1, 0, 0, -0.6, 0, FLOOR_Y * 1.6);
		strokeTubes(pen, tubes, 26, position => fade(mix(gas(position).vivid, gas(position).pale, 0.4), 0.7));
	});
	const glass = make.still('tubes', 0.6, band(top - 20, FLOOR_Y), { resolution: 0.6, under: null }, pen => {
		strokeTubes(pen, tubes, 20, position => mix(gas(position).vivid, gas(position).pale, 0.35));
		blended(pen, 'source-atop', () => strokeTubes(pen, tubes, 9, () => '#ffffff'));
	});
	return [haze, { ...bloom, shimmer: 0.4 }, glass, dust(make, own.pale, 2)];
}

function neon(description: string, tubesOf: (sheet: Sheet) => Tube[]): Page {
	return { description, floor: true, stock, layers: sheet => lit(sheet, tubesOf(sheet)) };
}

export const NEON_PAGES = {
	halo: neon('a ring of neon in the dark', ({ focus, top }) =>
		[490, 420].map(radius => pen => pen.arc(focus.x, top + 510, radius, 0, TURN)),
	),
	portal: neon('a corridor of neon arches', ({ top }) =>
		[0, 1, 2].map(step => pen => {
			const half = 480 - step * 105;
			pen.roundRect(540 - half, top + 20 + step * 105, half * 2, 1600, [half * 0.5, half * 0.5, 0, 0]);
		}),
	),
	bars: neon('upright bars of neon', ({ top }) =>
		[-470, -290, 290, 470].map(offset => pen => {
			pen.moveTo(540 + offset, top + 20 + (470 - Math.abs(offset)) * 0.9);
			pen.lineTo(540 + offset, FLOOR_Y - 20);
		}),
	),
	prism: neon('a triangle of neon', ({ focus, top }) =>
		[0, 1].map(step => pen => {
			const half = 660 - step * 130;
			pen.moveTo(focus.x - half, FLOOR_Y - 50 - step * 70);
			pen.lineTo(focus.x, top + 20 + step * 130);
			pen.lineTo(focus.x + half, FLOOR_Y - 50 - step * 70);
			pen.closePath();
		}),
	),
} satisfies Record<string, Page>;
