// A dark studio and two coloured lamps. Their light adds up where it crosses, and each throws its own shadow.
import { blended, downwards, fillBox, glow, type Pen } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { STAGE } from '../../zones';
import { band, GRAIN } from '../layers';
import { type Backdrop, ground, layer, type Paints, type Sheet, UNGRADED } from './backdrop';
import { fillOpening, fillSpill, type Opening } from './openings';

/** How far each lamp is turned from the person, and how far its shadow falls from the other's. */
const SPLAY = 115;
const PARTING = 30;

function lampsOf({ own, partner }: Paints): [string, string] {
	return [mix(own.vivid, own.pale, 0.18), mix(partner.vivid, partner.pale, 0.18)];
}

function nightOf({ own }: Paints): string {
	return mix(own.shade, own.deep, 0.2);
}

const stock: Backdrop['stock'] = paints => {
	const { own, partner } = paints;
	return {
		inks: { text: '#ffffff', accent: '#ffffff', ground: nightOf(paints) },
		lighting: { dark: own.shade, mid: own.deep, light: mix(own.pale, partner.pale, 0.5) },
		person: {
			as: 'shadow',
			colour: nightOf(paints),
			echoes: [
				{ x: PARTING, y: 0, opacity: 1, colour: mix(own.vivid, own.deep, 0.3) },
				{ x: -PARTING, y: 0, opacity: 1, colour: mix(partner.vivid, partner.deep, 0.2) },
			],
		},
		floor: 'matte',
	};
};

function paintStudio(pen: Pen, sheet: Sheet): void {
	const { own, partner, focus, floorY } = sheet;
	fillBox(pen, STAGE, nightOf(sheet));
	glow(pen, focus.x + 330, focus.y - 150, 1350, own.deep, 1);
	glow(pen, focus.x - 620, focus.y + 200, 1100, partner.paleOnly ? own.deep : partner.deep, 0.95);
	const floor = downwards(pen, [
		[floorY, fade(own.shade, 0.45)],
		[floorY + 50, fade(own.shade, 0.2)],
		[floorY + 640, fade(own.shade, 0.8)],
	]);
	fillBox(pen, band(floorY, floorY + 1000), floor);
}

function paintLamps(pen: Pen, sheet: Sheet, opening: Opening): void {
	const { floorY } = sheet;
	lampsOf(sheet).forEach((colour, lamp) => {
		const shift = lamp ? -SPLAY : SPLAY;
		const aimed = { ...sheet, focus: { ...sheet.focus, x: sheet.focus.x + shift } };
		blended(pen, 'lighter', () => {
			pen.fillStyle = colour;
			fillOpening(pen, opening, aimed);
			pen.fillStyle = downwards(pen, [
				[floorY, fade(colour, 0.6)],
				[floorY + 700, fade(colour, 0.12)],
			]);
			fillSpill(pen, opening, aimed);
		});
	});
}

function gelled(description: string, opening: Opening): Backdrop {
	return {
		description,
		stock,
		layers(sheet) {
			const finish = { ...UNGRADED, resolution: 0.35, blur: 7, grain: GRAIN };
			const lamps = layer(sheet, 'lamps', 1, sheet.top - 30, finish, pen => paintLamps(pen, sheet, opening));
			return [ground(sheet, {}, pen => paintStudio(pen, sheet)), { ...lamps, sway: 18, shimmer: 0.08 }];
		},
	};
}

export const GELS = {
	spots: gelled('two coloured spotlights on a studio wall', 'disc'),
	slabs: gelled('two slabs of coloured light on a studio wall', 'doorway'),
	domes: gelled('two arches of coloured light on a studio wall', 'arch'),
} satisfies Record<string, Backdrop>;
