import { type Box, clamp } from '../../../geometry';
import { itemAt } from '../../../lists';
import { seededRandom } from '../../../random';
import type { Hour, LandscapeName } from '../../../script/depiction';
import { mix } from '../../paint/colour';
import { type Inks, reaching } from '../../paint/finish';
import { painted } from '../../paint/picture';
import { FLOOR_Y, STAGE, TYPE_ZONE_BOTTOM } from '../../zones';
import { band, layerMaker, lightShafts, PERIOD, raised, sunFlare } from '../layers';
import type { Colourway, Sky } from '../palettes';
import { HORIZON_Y, isSunny, paintSky, skyInks } from '../sky';
import type { Layer, SetOptions, StageSet } from '../types';
import { CITY } from './city';
import { COUNTRY } from './country';
import { BOUGHS } from './ground';
import type { Landscape } from './landscape';
import { lightOf, SEASONS } from './light';
import { NEIGHBOURHOOD } from './neighbourhood';
import { planeLayer, type Site, SUN_X } from './plane';

export const LANDSCAPES: Record<LandscapeName, Landscape> = { ...CITY, ...NEIGHBOURHOOD, ...COUNTRY };

const SUN_HEIGHTS: Record<Hour, number> = {
	dawn: 1270,
	morning: 1040,
	day: 860,
	sunset: 1170,
	dusk: 1320,
	night: 1320,
};
/** Between these, the sky still spans the stage. */
const SUN_RANGE = [330, 750] as const;

/** `seed` sets the season of the whole ad, and with the name, all that stands in the place. */
function siteOf(name: LandscapeName, sky: Sky, seed: string, inks: Inks | null, defocus: number): Site {
	return {
		...lightOf(sky),
		seed: `${name} ${seed}`,
		sky,
		season: seededRandom('season', seed).pick(SEASONS),
		sunY: SUN_HEIGHTS[sky.time],
		variant: Math.floor(seededRandom('variant', name, seed).between(0, 12)),
		inks,
		defocus,
	};
}

function skyLayer({ seed, sky, sunY, inks, defocus }: Site, sunX: number, heights: Box, squeeze: number): Layer {
	const finish = { resolution: defocus > 8 ? 0.25 : 0.4, grain: 4, under: inks };
	const draw = painted(['sky', seed, sky.hour, squeeze], { ...heights, x: 0, width: PERIOD }, finish, (pen, random) =>
		paintSky(pen, random, sky, SUN_X, raised(sunY, squeeze), squeeze),
	);
	return { ...draw, x: sunX - SUN_X, depth: 0.02 };
}

/** Moves a plane's sun to `sunX`, and shrinks it toward the type, which keeps its grading where the type is. */
function aimed(layer: Layer, sunX: number, squeeze: number): Layer {
	const { x, y, width, height } = layer;
	return {
		...layer,
		x: sunX + (x - SUN_X) * squeeze,
		y: raised(y, squeeze),
		width: width * squeeze,
		height: height * squeeze,
	};
}

function farLayer(site: Site, { far }: Landscape): Layer {
	return planeLayer(site, 'far', { ...far, depth: 0.05, blur: 3.6 });
}

/** The sky and the far part of a landscape, out of focus, as a window shows them. */
export function windowView(
	name: LandscapeName,
	sky: Sky,
	view: { seed: string; sunX: number; defocus: number },
): Layer[] {
	const site = siteOf(name, sky, view.seed, null, view.defocus > 8 ? 14 : 7);
	const sunX = clamp(view.sunX, ...SUN_RANGE);
	return [skyLayer(site, sunX, band(450, 1620), 1), aimed(farLayer(site, LANDSCAPES[name]), sunX, 1)];
}

/** A landscape in planes, lit from behind. */
export function outdoorSet(name: LandscapeName, sky: Sky, colourway: Colourway, options: SetOptions): StageSet {
	const landscape = LANDSCAPES[name];
	const { seed, lightX, ledgeY, defocus } = options;
	const inks = reaching(skyInks(sky, colourway), options.headlineBottom);
	const site = siteOf(name, sky, seed, inks, defocus);
	const sunX = clamp(lightX + (lightX > 540 ? -100 : 110), ...SUN_RANGE);
	const squeeze = ledgeY ? (ledgeY - TYPE_ZONE_BOTTOM) / (FLOOR_Y - TYPE_ZONE_BOTTOM) : 1;
	const passing = sky.dark ? landscape.afterDark : landscape.byDay;
	const planes = [
		farLayer(site, landscape),
		...[
			...landscape.nearer.map((plane, position) => planeLayer(site, `nearer ${position}`, plane)),
			...(passing ? [{ ...planeLayer(site, 'passing', passing), drift: { x: passing.speed, y: 0 } }] : []),
		].sort((a, b) => a.depth - b.depth),
		planeLayer(site, 'verge', { depth: 1, top: 1490, blur: 2, paint: landscape.verge }),
	];
	const boughs = landscape.boughs ? [planeLayer({ ...site, inks: null }, 'boughs', BOUGHS)] : [];
	const foreground = landscape.foreground && !ledgeY ? [planeLayer(site, 'foreground', landscape.foreground)] : [];
	const swaying = (layer: Layer) => ({ ...aimed(layer, sunX, 1), sway: 10 });
	const make = layerMaker([name, sky.hour, sunX, squeeze], inks);
	const sunny = isSunny(sky);
	return {
		description: `${landscape.description} ${sky.hour}`,
		behind: [
			skyLayer(site, sunX, band(STAGE.y, raised(HORIZON_Y + 160, squeeze)), squeeze),
			...planes.map(layer => aimed(layer, sunX, squeeze)),
			...boughs.map(swaying),
			...(sunny && landscape.shafts ? [lightShafts(make, sunX, 620, site.shine)] : []),
		],
		before: [
			...(sunny ? [sunFlare(make, sunX, raised(site.sunY, squeeze), itemAt(sky.bands, 3))] : []),
			...foreground.map(swaying),
		],
		inks,
		lighting: { dark: sky.land, mid: mix(sky.haze, sky.land, 0.5), light: mix(sky.sun, itemAt(sky.bands, 3), 0.5) },
		person: { as: 'silhouette', colour: mix(sky.land, '#000000', 0.15) },
	};
}
