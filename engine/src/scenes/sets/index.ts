import type { LandscapeName, PlaceName } from '../../script/depiction';
import { type BackdropDesign, BACKDROPS, backdropSet } from './backdrops';
import { duotoned } from './duotone';
import { LANDSCAPES, outdoorSet } from './land';
import { type Colourway, SKIES, type SkyName } from './palettes';
import type { SetOptions, StageSet } from './types';

export type { PlaceName };
export type { BackdropName } from './backdrops';
export { FALL } from './backdrops/openings';

interface LandscapeDesign {
	name: LandscapeName;
	sky: SkyName;
	/** It is printed in this colour, in place of its own. */
	duotone: Colourway | null;
	/** It is a photograph, if there is one of such a place. */
	onLocation: boolean;
}

export type SetDesign = ({ kind: 'backdrop' } & BackdropDesign) | ({ kind: 'landscape' } & LandscapeDesign);

export function isLandscape(name: PlaceName): name is LandscapeName {
	return name in LANDSCAPES;
}

/** A pattern of light needs a flat ground that has none of its own. */
export function isBare(design: SetDesign): boolean {
	return design.kind === 'backdrop' && Boolean(BACKDROPS[design.name].bare);
}

export function buildSet(design: SetDesign, options: SetOptions): StageSet {
	if (design.kind === 'backdrop') {
		return backdropSet(design, options);
	}
	const set = outdoorSet(design.name, SKIES[design.sky], options, design.onLocation);
	return design.duotone ? duotoned(set, design.duotone) : set;
}
