// Two saturated papers, a giant pattern in tones of the first, and one hard spot of light.
import { blended, downwards, fillBox, type Pen, TURN } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { tileDetail } from '../../paint/noise';
import { STAGE } from '../../zones';
import { band, GRAIN } from '../layers';
import { SUNLIGHT } from '../palettes';
import { type Backdrop, falloff, ground, inksOn, type Paints, relief, type Sheet, softly, UNGRADED } from './backdrop';
import { hangingShadow } from './hangings';
import { fillOpening, fillSpill, type Opening, spanOf } from './openings';

/** Both tones of the wall hold the type, so their pattern can fill the frame. */
function papersOf({ own, partner, drab }: Paints) {
	const warmer = own.hue < 120 ? own : partner;
	return {
		wall: own.deep,
		stripe: mix(own.deep, own.shade, 0.12),
		spot: drab ? own.lit : mix(SUNLIGHT, warmer.vivid, 0.2),
		floor: mix(partner.deep, partner.vivid, 0.25),
	};
}

const stock: Backdrop['stock'] = paints => {
	const { own, partner } = paints;
	const { spot, floor } = papersOf(paints);
	return {
		inks: inksOn(paints),
		lighting: { dark: mix(partner.deep, partner.shade, 0.6), mid: floor, light: spot },
		person: { as: 'shadow', colour: mix(own.deep, own.shade, 0.5) },
		floor: 'matte',
	};
};

function paintFloor(pen: Pen, sheet: Sheet, opening: Opening): void {
	const { floorY, partner } = sheet;
	const { floor, spot } = papersOf(sheet);
	const paper = downwards(pen, [
		[floorY, mix(floor, partner.shade, 0.3)],
		[floorY + 40, floor],
		[floorY + 640, mix(floor, partner.shade, 0.6)],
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
				fillBox(pen, STAGE, wall);
				pen.fillStyle = stripe;
				pattern(pen, sheet);
				pen.fillStyle = downwards(pen, [
					[sheet.top, mix(spot, sheet.own.lit, 0.6)],
					[sheet.top + 900, spot],
				]);
				softly(pen, 2, () => fillOpening(pen, opening, sheet));
				// The pattern shows faintly in the light.
				pen.fillStyle = fade(wall, 0.1);
				pattern(pen, sheet);
				paintFloor(pen, sheet, opening);
				// Soft light deepens each paper in its own colour.
				blended(pen, 'soft-light', () => falloff(pen, { x: 560, y: 1000 }, '#000000', 0.7));
				relief(pen, 10, (x, y) => tileDetail(x / 1900, y / 1300, 4) * 0.018);
			}),
			...hangingShadow(sheet, sheet.own.deep),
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

function paintTiles(pen: Pen): void {
	for (let along = -200; along < 2100; along += 170) {
		pen.fillRect(along, STAGE.y, 9, STAGE.height);
		pen.fillRect(STAGE.x, along, STAGE.width, 9);
	}
}

export const POP = {
	rays: poster('a painted sunburst in a hard spot of light', 'disc', paintRays),
	rainbow: poster('painted arches in hard sunlight', 'arch', paintArches),
	tiles: poster('a tiled wall in the sun from a window', 'panes', paintTiles),
	porch: poster('a tiled wall in the sun from a door', 'doorway', paintTiles),
} satisfies Record<string, Backdrop>;
