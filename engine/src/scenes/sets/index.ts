import { lensSet } from './lens';
import { outdoorSet } from './outdoors';
import { type PageDesign, PAGES, pageSet } from './pages';
import { type Colourway, SKIES, type SkyName } from './palettes';
import type { PanoramaName } from './panorama';
import { type RoomName, ROOMS, roomSet } from './rooms';
import type { LandscapeName } from './scenery';
import type { SetOptions, StageSet } from './types';
import { type WallDesign, wallSet } from './wall';

export type PlaceName = LandscapeName | RoomName;

export type SetDesign =
	| ({ kind: 'wall' } & WallDesign)
	| ({ kind: 'page' } & PageDesign)
	| { kind: 'place'; name: PlaceName; sky: SkyName; colourway: Colourway }
	| { kind: 'lens'; name: PanoramaName; colourway: Colourway };

export function isRoom(name: PlaceName): name is RoomName {
	return name in ROOMS;
}

/** The set is bright in a window, or a patch of light, that begins just below the type. */
export function isWindowed(design: SetDesign): boolean {
	return design.kind === 'wall' ? design.light !== 'glow' : design.kind === 'place' && isRoom(design.name);
}

export function hasFloor(design: SetDesign): boolean {
	return design.kind === 'page'
		? Boolean(PAGES[design.name].floor)
		: design.kind === 'wall'
			? design.floor
			: design.kind === 'place';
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
			return isRoom(design.name)
				? roomSet(design.name, SKIES[design.sky], design.colourway, options)
				: outdoorSet(design.name, SKIES[design.sky], design.colourway, options);
	}
}
