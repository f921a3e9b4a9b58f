import { type Box, clamp } from '../../../geometry';
import { itemAt, nth } from '../../../lists';
import { seededRandom } from '../../../random';
import type { Hour, LandscapeName } from '../../../script/depiction';
import { glow } from '../../paint/brush';
import { channelsOf, colourOf, mix } from '../../paint/colour';
import { type Inks, reaching } from '../../paint/finish';
import { painted } from '../../paint/picture';
import { FLOOR_Y, STAGE, TYPE_ZONE_BOTTOM } from '../../zones';
import { passingShade } from '../backdrops/hangings';
import { band, GRAIN, layerMaker, lightShafts, paintGloss, PERIOD, raised, sunFlare } from '../layers';
import type { Sky } from '../palettes';
import { PANORAMAS } from '../panorama';
import { greyOf } from '../duotone';
import { HORIZON_Y, isSunny, paintSky, skyInks } from '../sky';
import type { Layer, SetOptions, StageSet } from '../types';
import { CITY } from './city';
import { COUNTRY } from './country';
import { BOUGHS } from './ground';
import type { Landscape } from './landscape';
import { lightOf, SEASONS } from './light';
import { NEIGHBOURHOOD } from './neighbourhood';
import { grassLayer, PHOTOGRAPHED, photographLayer } from './photograph';
import { type Plane, planeLayer, type Site, SUN_X } from './plane';
import { STATION } from './station';
import { TERRACE } from './terrace';

export const LANDSCAPES: Record<LandscapeName, Landscape> = {
	...CITY,
	...NEIGHBOURHOOD,
	...COUNTRY,
	station: STATION,
	terrace: TERRACE,
};

const SUN_HEIGHTS: Record<Hour, number> = {
	dawn: 1220,
	morning: 1040,
	day: 1000,
	sunset: 1130,
	dusk: 1320,
	night: 1320,
};
/** Between these, the sky still spans the stage. */
const SUN_RANGE = [330, 750] as const;

const WARM_EARTH = '#240c04';
/** The floor starts this much early, or the verge's kerb would show as a seam. */
const KERB = 12;

/** The tops of planes are rounded to this, so that shots share their pictures. */
const TOP_STEP = 120;
/** Overhead, and at the horizon. */
const NIGHT_GLOWS = [
	['#00849c', '#ffd080'],
	['#1058e0', '#b0e0ff'],
	['#1848c0', '#ffa860'],
] as const;
/** By night, the warm ones would be brown. */
const DUSK_GLOWS = [...NIGHT_GLOWS, ['#c85410', '#ffc050'], ['#c82850', '#ffb080']] as const;

/** `seed` sets the season of the whole ad, and with the name, all that stands in the place. */
function siteOf(name: LandscapeName, sky: Sky, seed: string, inks: Inks, defocus: number): Site {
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
	const finish = { resolution: defocus > 8 ? 0.28 : 0.4, blur: defocus > 8 ? 7 : 0, grain: GRAIN - 3, under: inks };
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

/** A plane that runs out of the top of the frame must still do so when shrunk. The floor hides what it gives up below. */
function heightened(plane: Plane, squeeze: number): Plane {
	if (plane.top > 0 || squeeze >= 1) {
		return plane;
	}
	const top = Math.floor(raised(STAGE.y, 1 / squeeze) / TOP_STEP) * TOP_STEP;
	return { ...plane, top, bottom: Math.min(plane.bottom ?? Infinity, FLOOR_Y + 100) };
}

/** The lights of a town colour its sky after dark, and each ad's town has its own. The brightness stays. */
function overTown(sky: Sky, seed: string): Sky {
	const [high, low] = seededRandom('town glow', seed).pick(sky.time === 'dusk' ? DUSK_GLOWS : NIGHT_GLOWS);
	function tinted(colour: string, hue: string): string {
		const [red, green, blue] = channelsOf(hue);
		const gain = greyOf(...channelsOf(colour)) / greyOf(red, green, blue);
		return mix(
			colour,
			colourOf([Math.min(255, red * gain), Math.min(255, green * gain), Math.min(255, blue * gain)]),
			0.88,
		);
	}
	const bands = sky.bands.map((band, position) => tinted(band, position < 3 ? high : low));
	return { ...sky, bands, haze: tinted(sky.haze, mix(high, low, 0.22)) };
}

/** A landscape lit from behind: in painted planes or, by day and `onLocation`, a photograph if there is one. */
export function outdoorSet(name: LandscapeName, openSky: Sky, options: SetOptions, onLocation: boolean): StageSet {
	const landscape = LANDSCAPES[name];
	const { seed, subject, horizon, defocus, typeBottom } = options;
	const lightX = subject.x + subject.width / 2;
	const squeeze = horizon ? (horizon - TYPE_ZONE_BOTTOM) / (FLOOR_Y - TYPE_ZONE_BOTTOM) : 1;
	const sky = landscape.townGlow && openSky.dark ? overTown(openSky, seed) : openSky;
	const sunny = isSunny(sky);
	const panorama = onLocation && sunny && PHOTOGRAPHED[name];
	const inks = reaching(skyInks(sky), typeBottom);
	// The planes are graded before they are shrunk.
	const site = siteOf(name, sky, seed, reaching(inks, Math.max(typeBottom, raised(typeBottom, 1 / squeeze))), defocus);
	// Beside the person, toward the middle of the frame if they are not in it.
	const side = Math.abs(lightX - 540) > 60 ? Math.sign(540 - lightX) : nth([-1, 1], Math.floor(site.variant / 6));
	const sunX = clamp(lightX + side * 165, ...SUN_RANGE);
	const passing = sky.dark ? landscape.afterDark : landscape.byDay;
	const planes = [
		planeLayer(site, 'far', heightened({ depth: 0.05, blur: 5.2, ...landscape.far }, squeeze)),
		...[
			...landscape.nearer.map((plane, position) => planeLayer(site, `nearer ${position}`, heightened(plane, squeeze))),
			...(passing ? [{ ...planeLayer(site, 'passing', passing), drift: { x: passing.speed, y: 0 } }] : []),
		].sort((a, b) => a.depth - b.depth),
		planeLayer(site, 'verge', { depth: 1, top: 1490, blur: 2, paint: landscape.verge }),
	];
	const boughs = landscape.boughs ? [planeLayer({ ...site, inks: null }, 'boughs', BOUGHS)] : [];
	const swaying = (layer: Layer) => ({ ...aimed(layer, sunX, 1), sway: 10 });
	const make = layerMaker([name, sky.hour, sunX, squeeze], inks);
	const lighting = {
		dark: sunny ? WARM_EARTH : sky.land,
		mid: mix(itemAt(sky.bands, 2), sunny ? WARM_EARTH : sky.land, 0.6),
		light: itemAt(sky.bands, 3),
	};
	// The low sun burns out what is near it, which parts the person from the trees.
	const bloom = make.still('bloom', 0.1, band(typeBottom - 200), { resolution: 0.1 }, pen =>
		glow(pen, sunX, raised(site.sunY, squeeze) + 60, 820, lighting.light, 0.72, 0.72),
	);
	const floor = (top: number) =>
		make.still('floor', 1, band(top), { grain: GRAIN }, pen => paintGloss(pen, top - 2, sunX, lighting));
	const silhouette = mix(sky.land, '#000000', 0.15);
	const behind = panorama
		? [
				photographLayer(panorama, site, { floorY: horizon ?? FLOOR_Y, typeBottom, sunX: lightX, inks }),
				// The photograph stays still, so something nearer must pass a person who walks.
				...(panorama === 'meadow'
					? [floor(horizon ?? FLOOR_Y), grassLayer(make, horizon ?? FLOOR_Y, silhouette)]
					: [passingShade({ make, top: typeBottom }, lighting.dark)]),
			]
		: [
				skyLayer(site, sunX, band(STAGE.y, raised(HORIZON_Y + 160, squeeze)), squeeze),
				...planes.map(layer => aimed(layer, sunX, squeeze)),
				...(sunny ? [bloom] : []),
				...(horizon ? [floor(horizon - KERB)] : []),
				...boughs.map(swaying),
				...(sunny && landscape.shafts ? [lightShafts(make, sunX, 620, site.shine)] : []),
			];
	return {
		description: `${panorama ? PANORAMAS[panorama].description : landscape.description} ${sky.hour}`,
		behind,
		before: sunny && !panorama ? [sunFlare(make, sunX, raised(site.sunY, squeeze), itemAt(sky.bands, 3))] : [],
		inks,
		lighting,
		floor: 'matte',
		person: { as: 'silhouette', colour: silhouette },
	};
}
