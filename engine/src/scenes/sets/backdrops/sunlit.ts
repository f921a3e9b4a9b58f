// A saturated wall, one patch of sun that runs on across the floor, and the person as a shadow in it.
import { blended, downwards, fillBox, glow, type Pen, polygon } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { tileDetail } from '../../paint/noise';
import { STAGE } from '../../zones';
import { band, GRAIN, STAGE_BOTTOM } from '../layers';
import { SUNLIGHT } from '../palettes';
import { type Backdrop, falloff, ground, inksOn, layer, type Paints, relief, type Sheet, UNGRADED } from './backdrop';
import { hangingShadow } from './hangings';
import { fillOpening, fillSpill, type Opening } from './openings';

function tonesOf({ own: { shade, deep, vivid, lit }, drab }: Paints) {
	// The sun is warm on any wall, and its shadow is only the wall without it.
	const sun = drab ? lit : mix(mix(lit, SUNLIGHT, 0.75), vivid, 0.08);
	return { dark: shade, wall: mix(deep, vivid, 0.06), sun, shadow: mix(deep, shade, 0.32) };
}

const stock: Backdrop['stock'] = paints => {
	const { dark, wall, sun, shadow } = tonesOf(paints);
	return {
		inks: inksOn(paints),
		lighting: { dark, mid: wall, light: sun },
		person: { as: 'shadow', colour: shadow },
		floor: 'matte',
	};
};

function paintRoom(pen: Pen, sheet: Sheet, glowing: number): void {
	const { own, focus, floorY } = sheet;
	const { dark, wall } = tonesOf(sheet);
	fillBox(pen, STAGE, wall);
	falloff(pen, { x: focus.x * 0.5 + 270, y: 1000 }, dark, 0.62);
	glow(pen, focus.x - 120, focus.y + 60, 1150, own.vivid, glowing, 1.15);
	const floor = downwards(pen, [
		[floorY, mix(wall, dark, 0.4)],
		[floorY + 30, mix(wall, dark, 0.22)],
		[floorY + 560, mix(wall, dark, 0.92)],
	]);
	fillBox(pen, band(floorY, floorY + 1000), floor);
	relief(pen, 6, (x, y) => tileDetail(x / 900, y / 900, 5) * 0.022);
}

function paintSun(pen: Pen, sheet: Sheet, opening: Opening): void {
	const { own, top, floorY } = sheet;
	const { sun } = tonesOf(sheet);
	pen.fillStyle = downwards(pen, [
		[top, mix(sun, own.vivid, 0.08)],
		[Math.min(floorY, STAGE_BOTTOM), sun],
	]);
	fillOpening(pen, opening, sheet);
	pen.fillStyle = downwards(pen, [
		[floorY, fade(mix(sun, own.vivid, 0.12), 0.92)],
		[floorY + 260, fade(mix(sun, own.vivid, 0.25), 0.66)],
		[floorY + 620, fade(mix(sun, own.vivid, 0.5), 0.16)],
	]);
	fillSpill(pen, opening, sheet);
	blended(pen, 'destination-out', () => fillBox(pen, band(floorY - 2, floorY + 3), fade('#000000', 0.55)));
}

function lit(description: string, opening: Opening): Backdrop {
	return {
		description,
		stock,
		layers(sheet) {
			const finish = { ...UNGRADED, resolution: 0.4, blur: 5.5, grain: GRAIN };
			const sun = layer(sheet, 'sun', 1, sheet.top - 30, finish, pen => paintSun(pen, sheet, opening));
			return [
				ground(sheet, {}, pen => paintRoom(pen, sheet, 0.3)),
				{ ...sun, sway: 14, shimmer: 0.07 },
				...hangingShadow(sheet, tonesOf(sheet).wall),
			];
		},
	};
}

export const SUNLIT = {
	arch: lit('a wall in the sun from an arched window', 'arch'),
	arcade: lit('a wall in the sun from an arcade', 'arcade'),
	disc: lit('a wall in the sun from a round window', 'disc'),
	doorway: lit('a wall in the sun from an open door', 'doorway'),
	window: lit('a wall in the sun from a wide window', 'window'),
	panes: lit('a wall in the sun from a tall window', 'panes'),
	blinds: lit('a wall in the sun through blinds', 'blinds'),
	glow: {
		description: 'a wall in soft studio light',
		bare: true,
		stock: paints => ({
			...stock(paints),
			person: { as: 'shadow', colour: mix(paints.own.deep, paints.own.shade, 0.8) },
		}),
		layers: sheet => [ground(sheet, {}, pen => paintRoom(pen, sheet, 1))],
	},
	shaft: {
		description: 'a wall crossed by a shaft of low sun',
		stock,
		layers(sheet) {
			const { top, own } = sheet;
			const { sun } = tonesOf(sheet);
			const finish = { ...UNGRADED, resolution: 0.3, blur: 9, grain: GRAIN };
			const shaft = layer(sheet, 'shaft', 0.8, top - 40, finish, pen => {
				pen.fillStyle = downwards(pen, [
					[top, sun],
					[STAGE_BOTTOM, mix(sun, own.vivid, 0.6)],
				]);
				polygon(pen, [
					[1300, top - 10],
					[1300, 1560],
					[300, 2100],
					[-300, 2100],
					[-300, top + 520],
					[560, top + 10],
				]);
			});
			return [ground(sheet, {}, pen => paintRoom(pen, sheet, 0.3)), { ...shaft, sway: 18, shimmer: 0.07 }];
		},
	},
} satisfies Record<string, Backdrop>;
