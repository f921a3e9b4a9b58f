import type { Box } from '../../geometry';
import { itemAt } from '../../lists';
import { centreOf, grow, placeIn, type Point } from '../boxes';
import {
	boxOfCells,
	cellsOf,
	covers,
	type Field,
	fieldOf,
	filterField,
	holesOf,
	mapField,
	maskOf,
	type Patch,
	regionsOf,
	shareInside,
	valueAt,
	valueOf,
} from '../field';
import {
	colourDistance,
	medianColour,
	medianOf,
	oklchOf,
	type Picture,
	pixelOf,
	type Rgb,
	sampleColour,
} from '../picture';
import { type Ring, ringsOf } from './outline';

// The model is too coarse to see through a hanging loop. Colour alone would also find white print on a white backdrop,
// so an opening must be small, where the model is unsure, and bounded by a thin wall that is unlike the backdrop.

const MIN_CONTRAST = 120;
/** Of the product's area. The model finds larger openings itself. */
const MAX_AREA = 0.02;
const RAYS = 24;
/** A wall's thickness as a share of the opening's radius. A thinner one is the drawn outline of a pale part. */
const WALL = { least: 0.25, most: 1.6 };
/** How many radii from a loop the backdrop is also cleared from the corners where it joins the product. */
const REACH = 2.4;
/** The share of a loop that may be backdrop. A dark slit, as in one seen from the side, passes for its own shadow. */
const FILLING = { dark: 0.3, other: 0.08 };
const SHADOW_LIGHTNESS = 0.25;

/** Paths round the backdrop that the silhouette holds in and beside small loops. `model` holds the model's logits. */
export function findOpenings(model: Patch, silhouette: Patch, photo: Picture): Ring[] {
	const { mask: logits, area } = model;
	const cells = cellsOf(logits);
	const sure = medianOf(cells.map(cell => valueOf(logits, cell)));
	const unsure = mapField(logits, value => Number(value > 0 && value < 0.6 * sure));
	const maxPixels = (MAX_AREA * cells.length * area.width * area.height) / logits.values.length;
	// Every outline has an unsure rim, so only wider patches are looked at.
	return regionsOf(filterField(unsure, 1, Math.min)).flatMap(patch => {
		const window = grow(placeIn(area, logits, grow(boxOfCells(logits, patch), logits, 5)), photo);
		return openingsIn(window, { mask: unsure, area }, silhouette, photo, maxPixels);
	});
}

function openingsIn(window: Box, unsure: Patch, silhouette: Patch, photo: Picture, maxPixels: number): Ring[] {
	const within = (patch: Patch) =>
		fieldOf(window, (_, x, y) => Number(covers(patch, { x: window.x + x + 0.5, y: window.y + y + 0.5 })));
	const inside = within(silhouette);
	const outside = mapField(inside, value => 1 - value);
	const colourOf = (cell: number) =>
		pixelOf(photo, (window.y + Math.floor(cell / window.width)) * photo.width + window.x + (cell % window.width));
	const likeness = backdropLikeness(inside, outside, colourOf);
	if (!likeness) {
		return [];
	}
	const doubted = within(unsure);
	const regions = regionsOf(likeness);
	const open = regions.filter(region => shareInside(outside, region) > 0).flat();
	return regions
		.filter(region => region.length >= 16 && region.length < maxPixels)
		.filter(region => shareInside(outside, region) === 0 && shareInside(doubted, region) > 0.8)
		.flatMap(region => {
			const centre = centreOf(boxOfCells(window, region));
			const radius = Math.sqrt(region.length / Math.PI);
			if (!isLoop(centre, radius, maskOf(window, region), likeness)) {
				return [];
			}
			const cleared = maskOf(window, [...region, ...open]);
			const opening = fieldOf(window, (cell, x, y) => {
				const value = valueOf(likeness, cell);
				const room = REACH * radius - Math.hypot(x - centre.x, y - centre.y);
				return Math.min(room, valueOf(cleared, cell) > 0 ? value : -Math.abs(value));
			});
			return ringsOf(opening, window);
		});
}

/** Above zero outside, and where the colour is the backdrop's, in light or shade. Null if the product is much like it. */
function backdropLikeness(inside: Field, outside: Field, colourOf: (cell: number) => Rgb): Field | null {
	const [around, own] = [cellsOf(outside), cellsOf(inside)];
	if (around.length === 0 || own.length === 0) {
		return null;
	}
	const backdrop = medianColour(around.map(colourOf));
	const contrast = medianOf(own.map(cell => colourDistance(colourOf(cell), backdrop)));
	if (contrast < MIN_CONTRAST) {
		return null;
	}
	return mapField(outside, (isOutside, cell) => {
		const colour = colourOf(cell);
		const shifts = colour.map((value, channel) => value - itemAt(backdrop, channel));
		const tint = Math.max(...shifts) - Math.min(...shifts);
		return isOutside ? 0.5 : Math.min(0.55 - colourDistance(colour, backdrop) / contrast, 0.5 - tint / 40);
	});
}

/** Whether, in most directions, a wall like a wire's is all that parts the hole from more backdrop. */
function isLoop(centre: Point, radius: number, hole: Field, likeness: Field): boolean {
	const walls = Array.from({ length: RAYS }, (_, ray) => {
		const angle = (2 * Math.PI * ray) / RAYS;
		const at = (field: Field, far: number) =>
			valueAt(field, Math.floor(centre.x + far * Math.cos(angle)), Math.floor(centre.y + far * Math.sin(angle)));
		const steps = Array.from({ length: Math.ceil(8 * radius) }, (_, step) => step / 2);
		const start = steps.find(far => at(hole, far) <= 0) ?? 0;
		const end = steps.find(far => far > start && at(likeness, far) > 0) ?? Infinity;
		return start > 0.4 * radius ? (end - start) / radius : Infinity;
	});
	return walls.filter(wall => wall > WALL.least && wall < WALL.most).length > 0.55 * RAYS;
}

/** Whether a thing that should have an opening has none, and a patch of the backdrop's colour instead. */
export function hasFilledOpening(silhouette: Patch, photo: Picture): boolean {
	const area = grow(silhouette.area, photo, 0.1 * Math.max(silhouette.area.width, silhouette.area.height));
	const grid = { width: 100, height: 100 };
	const placeOf = (cell: number) => centreOf(placeIn(area, grid, boxOfCells(grid, [cell])));
	const colourOf = (cell: number) => sampleColour(photo, placeOf(cell).x, placeOf(cell).y);
	const inside = fieldOf(grid, cell => Number(covers(silhouette, placeOf(cell))));
	const around = cellsOf(mapField(inside, value => 1 - value));
	const size = cellsOf(inside).length;
	if (around.length === 0 || holesOf(inside).some(hole => hole.length > 0.02 * size)) {
		return false;
	}
	const backdrop = medianColour(around.map(colourOf));
	const alike = mapField(
		inside,
		(value, cell) => value * (MIN_CONTRAST / 2 - colourDistance(colourOf(cell), backdrop)),
	);
	const allowed = oklchOf(backdrop).lightness < SHADOW_LIGHTNESS ? FILLING.dark : FILLING.other;
	return regionsOf(alike).some(region => region.length > allowed * size);
}
