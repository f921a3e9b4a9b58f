// Two bright papers, a giant pattern in tones of the first, and one hard spot of light.
import { downwards, fillBox, type Pen, TURN } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { tileDetail } from '../../paint/noise';
import { STAGE } from '../../zones';
import { band, GRAIN } from '../layers';
import { CREAM, SUNLIGHT } from '../palettes';
import { type Backdrop, falloff, ground, type Paints, relief, type Sheet, softly, UNGRADED } from './backdrop';
import { fillOpening, fillSpill, type Opening, spanOf } from './openings';
import { skyline } from './skyline';

const YELLOW = 85;

/** Both tones of the wall hold the type, so their pattern can fill the frame. */
function papersOf({ own, partner, drab }: Paints) {
	return {
		wall: own.bright,
		stripe: mix(own.bright, '#ffffff', 0.17),
		spot: drab ? mix(own.pale, '#ffffff', 0.5) : mix(CREAM, SUNLIGHT, 0.3),
		floor: mix(partner.deep, partner.vivid, 0.4),
	};
}

const stock: Backdrop['stock'] = paints => {
	const { own, partner } = paints;
	const { wall, spot, floor } = papersOf(paints);
	// A dark yellow is brown, so the cooler paper lends the ink.
	const cooler = Math.abs(own.hue - YELLOW) > Math.abs(partner.hue - YELLOW) ? own : partner;
	const ink = mix(cooler.deep, cooler.shade, 0.62);
	return {
		inks: { text: ink, accent: ink, ground: wall },
		lighting: { dark: mix(partner.deep, partner.shade, 0.4), mid: floor, light: spot },
		person: { as: 'shadow', colour: mix(cooler.deep, cooler.shade, 0.5) },
		floor: 'matte',
	};
};

function paintFloor(pen: Pen, sheet: Sheet, opening: Opening): void {
	const { floorY, partner } = sheet;
	const { floor, spot } = papersOf(sheet);
	const paper = downwards(pen, [
		[floorY, mix(floor, partner.shade, 0.3)],
		[floorY + 40, floor],
		[floorY + 640, mix(floor, partner.shade, 0.45)],
	]);
	fillBox(pen, band(floorY, floorY + 1000), paper);
	pen.fillStyle = downwards(pen, [
		[floorY, fade(spot, 0.8)],
		[floorY + 640, fade(partner.vivid, 0.3)],
	]);
	softly(pen, 2, () => fillSpill(pen, opening, sheet));
}

function poster(description: string, opening: Opening, pattern: (pen: Pen, sheet: Sheet) => void): Backdrop {
	return {
		description,
		stock,
		layers: sheet => [
			ground(sheet, { ...UNGRADED, resolution: 0.6, grain: GRAIN + 2 }, pen => {
				const { wall, stripe, spot } = papersOf(sheet);
				// A pale pack would be lost in the spot, so one that is alone has the other paper behind it.
				const panel = sheet.place ? spot : sheet.partner.bright;
				fillBox(pen, STAGE, wall);
				pen.fillStyle = stripe;
				pattern(pen, sheet);
				falloff(pen, { x: 540, y: 480 }, mix(sheet.own.vivid, sheet.own.deep, 0.15), 0.75);
				pen.fillStyle = downwards(pen, [
					[sheet.top, mix(panel, '#ffffff', 0.2)],
					[sheet.top + 900, panel],
				]);
				softly(pen, 2, () => fillOpening(pen, opening, sheet));
				paintFloor(pen, sheet, opening);
				relief(pen, 10, (x, y) => tileDetail(x / 1900, y / 1300, 4) * 0.018);
			}),
			...skyline(sheet, sheet.own.bright, 0.6),
		],
	};
}

function paintRays(pen: Pen, { focus: { x, y } }: Sheet): void {
	for (let ray = 0; ray < 14; ray++) {
		pen.beginPath();
		pen.moveTo(x, y);
		pen.arc(x, y, 2200, (ray / 14) * TURN, ((ray + 0.5) / 14) * TURN);
		pen.fill();
	}
}

function paintArches(pen: Pen, sheet: Sheet): void {
	const { left, right, top } = spanOf(sheet);
	pen.beginPath();
	for (let ring = 0; ring < 12; ring++) {
		const [out, radius] = [ring * 95, (right - left) / 2 + ring * 95];
		pen.roundRect(left - out, top - out, 2 * radius, 4000, [radius, radius, 0, 0]);
	}
	pen.fill('evenodd');
}

function paintStripes(pen: Pen): void {
	for (let x = -190; x < 1300; x += 216) {
		pen.fillRect(x, STAGE.y, 108, STAGE.height);
	}
}

export const POP = {
	rays: poster('a painted sunburst in a hard spot of light', 'disc', paintRays),
	rainbow: poster('painted arches in hard sunlight', 'arch', paintArches),
	stripes: poster('a striped wall in the sun from a window', 'panes', paintStripes),
	porch: poster('a striped wall in the sun from a door', 'doorway', paintStripes),
} satisfies Record<string, Backdrop>;
