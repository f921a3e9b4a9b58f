// Lit tubes in a hazy room with a wet floor.
import { downwards, fillBox, glow, type Pen, smoothStep, strokeAsFill, TURN } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { tileDetail, tileNoise } from '../../paint/noise';
import { STAGE } from '../../zones';
import { band, GRAIN } from '../layers';
import type { Colourway } from '../palettes';
import type { Layer } from '../types';
import { ground, layer, type Backdrop, relief, type Sheet, UNGRADED, within } from './backdrop';

interface Tube {
	/** Adds its shape to the pen's path. */
	trace(pen: Pen): void;
	/** 1 is at the lens's focus. One further off is thinner and dimmer. */
	nearness: number;
}

function nightOf({ shade }: Colourway): string {
	return mix(shade, '#020208', 0.6);
}

const stock: Backdrop['stock'] = ({ own }) => ({
	inks: { text: '#ffffff', accent: mix(own.vivid, own.pale, 0.62), ground: nightOf(own) },
	lighting: { dark: nightOf(own), mid: mix(own.deep, own.shade, 0.6), light: mix(own.vivid, own.pale, 0.7) },
	person: { as: 'silhouette', colour: '#030308' },
	floor: 'gloss',
});

function strokeTubes(pen: Pen, tubes: Tube[], width: number, colour: string, strength = 1): void {
	for (const { trace, nearness } of tubes) {
		pen.fillStyle = fade(colour, strength * nearness);
		pen.beginPath();
		trace(pen);
		strokeAsFill(pen, width * nearness);
	}
}

function aboveFloor(pen: Pen, floorY: number, draw: () => void): void {
	within(pen, () => pen.rect(STAGE.x - 100, STAGE.y, STAGE.width + 200, floorY - STAGE.y), draw);
}

function paintRoom(pen: Pen, { own, partner, focus, floorY }: Sheet): void {
	fillBox(pen, STAGE, nightOf(own));
	glow(pen, -40, 1330, 800, partner.vivid, 0.6);
	glow(pen, focus.x, focus.y + 60, 950, own.vivid, 0.9);
	glow(pen, focus.x, focus.y + 40, 600, own.pale, 0.48);
	const floor = downwards(pen, [
		[floorY - 14, fade(nightOf(own), 0)],
		[floorY, fade(nightOf(own), 0.5)],
		[floorY + 110, fade(nightOf(own), 0.2)],
		[floorY + 560, fade(nightOf(own), 0.85)],
	]);
	fillBox(pen, band(floorY - 14, floorY + 1000), floor);
	glow(pen, focus.x, floorY + 150, 560, mix(own.vivid, own.pale, 0.4), 0.55, 0.4);
	relief(pen, 6, (x, y) => {
		if (y < floorY) {
			const smoke = tileDetail(x / 2300 + tileNoise(x / 2900, y / 2900) * 0.1, y / 1500, 4);
			return -smoothStep(-0.7, 0.9, smoke) * 0.26;
		}
		const distance = 500 / (y - floorY + 330);
		return -smoothStep(-0.4, 0.6, tileDetail(((x - 540) / 1500) * distance, distance * 2.4, 4)) * 0.34;
	});
}

function lit(sheet: Sheet, tubes: Tube[]): Layer[] {
	const { own, top, floorY, drab } = sheet;
	const gas = mix(own.vivid, own.pale, 0.25);
	const room = ground(sheet, { grain: GRAIN + 1 }, pen => paintRoom(pen, sheet));
	const bloom = layer(sheet, 'bloom', 1, top - 80, { resolution: 0.2, blur: 18 }, pen => {
		aboveFloor(pen, floorY, () => {
			strokeTubes(pen, tubes, 120, own.vivid, 0.25);
			strokeTubes(pen, tubes, 40, gas);
		});
		pen.transform(1, 0, 0, -0.8, 0, floorY * 1.8);
		aboveFloor(pen, floorY, () => strokeTubes(pen, tubes, 30, mix(gas, own.pale, 0.5), 0.6));
	});
	const glass = layer(sheet, 'tubes', 1, top - 20, { ...UNGRADED, resolution: 0.6 }, pen =>
		aboveFloor(pen, floorY, () => {
			strokeTubes(pen, tubes, 19, mix(gas, own.pale, 0.4), 0.6);
			strokeTubes(pen, tubes, 10, '#ffffff');
		}),
	);
	const strength = drab ? 0.4 : 1;
	return [room, { ...bloom, shimmer: 0.25, opacity: strength }, { ...glass, opacity: strength }];
}

function neon(description: string, tubesOf: (sheet: Sheet) => Tube[]): Backdrop {
	return { description, stock, layers: sheet => lit(sheet, tubesOf(sheet)) };
}

function straight(nearness: number, from: readonly [number, number], to: readonly [number, number]): Tube {
	return {
		nearness,
		trace(pen) {
			pen.moveTo(...from);
			pen.lineTo(...to);
		},
	};
}

const RECEDING = [1, 0.74, 0.55, 0.41];

export const NEON = {
	halo: neon('a ring of neon in a haze', ({ focus, top }) => [
		{ nearness: 1, trace: pen => pen.arc((focus.x * 2 + 540) / 3, top + 480, 450, 0, TURN) },
	]),
	portal: neon('a corridor of neon frames', ({ top }) =>
		RECEDING.map(nearness => ({
			nearness,
			trace: pen => pen.roundRect(540 - 470 * nearness, 1250 - (1220 - top) * nearness, 940 * nearness, 1600, 26),
		})),
	),
	bars: neon('two rows of upright neon tubes', ({ top, floorY }) =>
		RECEDING.slice(0, 3).flatMap(nearness =>
			[-470, 470].map(offset => {
				const x = 540 + offset * nearness;
				return straight(nearness, [x, 1250 - (1220 - top) * nearness], [x, floorY]);
			}),
		),
	),
	leaning: neon('neon tubes leaning on a wall', ({ top, floorY }) => [
		straight(1, [620, floorY], [1040, top + 30]),
		straight(0.8, [800, floorY], [1220, top + 30]),
		straight(0.8, [-130, floorY], [290, top + 30]),
	]),
} satisfies Record<string, Backdrop>;
