// A room after dark, and the ring of colour that a sunset lamp throws on its wall.
import { itemAt } from '../../../lists';
import { downwards, fillBox, glow, type Pen } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { STAGE } from '../../zones';
import { band, GRAIN } from '../layers';
import { type Backdrop, ground, inksOn, layer, type Paints, type Sheet, UNGRADED } from './backdrop';
import { fillOpening, fillSpill, type Opening, spanOf } from './openings';

const CORE = '#ffe9a8';
const AMBER = '#ffa83c';
const CORAL = '#fa5a3c';

/** The lens parts the lamp's colours: gold in the middle, and the room's own at the rim. In a drab life, it is a screen. */
function ringsOf({ own, drab }: Paints): string[] {
	return drab
		? [0, 0.15, 0.4, 0.7, 1].map(share => mix(own.lit, own.vivid, share))
		: [CORE, mix(CORE, AMBER, 0.45), AMBER, mix(AMBER, CORAL, 0.7), mix(CORAL, own.vivid, 0.3)];
}

function nightOf({ own }: Paints): string {
	return mix(own.shade, own.deep, 0.45);
}

const stock: Backdrop['stock'] = paints => ({
	inks: inksOn(paints),
	lighting: { dark: paints.own.shade, mid: paints.own.deep, light: itemAt(ringsOf(paints), 2) },
	person: { as: 'shadow', colour: mix(paints.own.shade, paints.own.deep, 0.3) },
	floor: 'matte',
});

function paintRoom(pen: Pen, sheet: Sheet): void {
	const { own, focus, floorY } = sheet;
	fillBox(pen, STAGE, own.shade);
	glow(pen, 540, 900, 1900, nightOf(sheet), 1, 1.2);
	glow(pen, focus.x, focus.y + 60, 1150, own.vivid, 0.75);
	const floor = downwards(pen, [
		[floorY, fade(own.shade, 0.45)],
		[floorY + 50, fade(own.shade, 0.25)],
		[floorY + 600, fade(own.shade, 0.9)],
	]);
	fillBox(pen, band(floorY, floorY + 1000), floor);
}

function paintLamp(pen: Pen, sheet: Sheet, opening: Opening): void {
	const { own, focus, floorY } = sheet;
	const { top, foot } = spanOf(sheet);
	const radius = Math.min(640, (foot - top) * 0.72);
	const rings = pen.createRadialGradient(focus.x, top + radius * 0.95, 0, focus.x, top + radius * 0.95, radius * 1.05);
	const colours = ringsOf(sheet);
	colours.forEach((colour, ring) => rings.addColorStop(ring / (colours.length - 1), colour));
	pen.fillStyle = rings;
	fillOpening(pen, opening, sheet);
	pen.fillStyle = downwards(pen, [
		[floorY, fade(itemAt(colours, 2), 0.85)],
		[floorY + 240, fade(itemAt(colours, -1), 0.66)],
		[floorY + 640, fade(own.vivid, 0.1)],
	]);
	fillSpill(pen, opening, sheet);
}

function thrown(description: string, opening: Opening): Backdrop {
	return {
		description,
		stock,
		layers(sheet) {
			const finish = { ...UNGRADED, resolution: 0.4, blur: 8, grain: GRAIN };
			const lamp = layer(sheet, 'lamp', 1, sheet.top - 30, finish, pen => paintLamp(pen, sheet, opening));
			return [ground(sheet, {}, pen => paintRoom(pen, sheet)), { ...lamp, sway: 18, shimmer: 0.08 }];
		},
	};
}

export const LAMP = {
	afterglow: thrown('the disc of a sunset lamp on a dark wall', 'disc'),
	ember: thrown('a sunset lamp through a doorway', 'doorway'),
	dome: thrown('a sunset lamp through an arch', 'arch'),
} satisfies Record<string, Backdrop>;
