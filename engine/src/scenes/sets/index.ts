import type { PlaceName, RoomName } from '../../script/depiction';
import { type DrabName, drained, sunless } from './drab';
import { lensSet } from './lens';
import { outdoorSet } from './land';
import { type PageDesign, PAGES, pageSet } from './pages';
import { type Colourway, SKIES, type SkyName } from './palettes';
import type { PanoramaName } from './panorama';
import { ROOMS, roomSet } from './rooms';
import { type Grade, onStock } from './stocks';
import type { SetOptions, StageSet } from './types';
import { type WallDesign, wallSet } from './wall';

export type { PlaceName };
export { DRAB_NAMES, drabColourway, type DrabName } from './drab';

interface PlaceDesign {
	name: PlaceName;
	sky: SkyName;
	colourway: Colourway;
	/** The look of the buyer's life before the product. */
	drab?: DrabName;
	/** The look of their life with it. */
	grade?: Grade;
}

export type SetDesign =
	| ({ kind: 'wall' } & WallDesign)
	| ({ kind: 'page' } & PageDesign)
	| ({ kind: 'place' } & PlaceDesign)
	| { kind: 'lens'; name: PanoramaName; colourway: Colourway };

export function isRoom(name: PlaceName): name is RoomName {
	return name in ROOMS;
}

/** The set is bright in a patch of window light that begins just below the type. */
export function isWindowed(design: SetDesign): boolean {
	return design.kind === 'wall' && design.light !== 'glow';
}

export function hasFloor(design: SetDesign): boolean {
	return design.kind === 'page'
		? Boolean(PAGES[design.name].floor)
		: design.kind === 'wall'
			? design.floor
			: design.kind === 'place';
}

function placeSet({ name, sky: skyName, colourway, drab, grade }: PlaceDesign, options: SetOptions): StageSet {
	const sky = drab ? sunless(SKIES[skyName]) : SKIES[skyName];
	const set = isRoom(name) ? roomSet(name, sky, colourway, options) : outdoorSet(name, sky, colourway, options);
	if (drab) {
		return drained(set, drab, sky.time);
	}
	return grade ? onStock(set, grade, colourway, isRoom(name) ? 'indoors' : 'outdoors') : set;
}

export function buildSet(design: SetDesign, options: SetOptions): StageSet {
	switch (design.kind) {
		case 'wall':
			return wallSet(design, options);
		case 'page':
			return pageSet(design, options);
		case 'lens':
			return lensSet(design.name, design.colourway, options);
		case 'place':
			return placeSet(design, options);
	}
}
