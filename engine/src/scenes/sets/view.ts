import type { LandscapeName } from '../../script/depiction';
import { band, layerMaker } from './layers';
import type { Sky } from './palettes';
import { LANDSCAPES } from './scenery';
import { paintSky } from './sky';
import type { Layer } from './types';

/** The far part of a landscape, out of focus, as a window shows it. */
export function windowView(
	name: LandscapeName,
	sky: Sky,
	{ seed, sunX, defocus }: { seed: string; sunX: number; defocus: number },
): Layer[] {
	const make = layerMaker([name, sky.hour, seed, sunX], null, defocus);
	return [
		make.still('sky', 0.02, band(450, 1620), { resolution: 0.25 }, (pen, random) => {
			pen.translate(0, -190);
			paintSky(pen, random, sky, sunX, 1240);
		}),
		...LANDSCAPES[name].planes({ sky, make, lightX: sunX, softness: 5 }).slice(0, 2),
	];
}
