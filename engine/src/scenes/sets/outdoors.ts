import { itemAt } from '../../lists';
import type { Random } from '../../random';
import { blended, downwards, fillBox, glow, oval, type Pen, polygon } from '../paint/brush';
import { fade, mix } from '../paint/colour';

import { reaching } from '../paint/finish';
import { FLOOR_Y, STAGE, TYPE_ZONE_BOTTOM } from '../zones';
import { grass } from './flora';
import {
	band,
	dust,
	GRAIN,
	type LayerMaker,
	layerMaker,
	PERIOD,
	raised,
	squeezed,
	STAGE_BOTTOM,
	sunFlare,
} from './layers';
import type { Colourway, Sky } from './palettes';
import { type Landscape, type LandscapeName, LANDSCAPES } from './scenery';
import { paintSky, skyInks } from './sky';
import { birds, LAMPLIGHT } from './town';
import type { Layer, SetOptions, StageSet } from './types';

type Ground = Landscape['ground'];
const GROUND_TOP = FLOOR_Y - 44;

function paintGround(pen: Pen, sky: Sky, ground: Ground, lightX: number): void {
	const gloss = ground === 'shore' || ground === 'paving' ? 1 : 0.55;
	const surface = downwards(pen, [
		[GROUND_TOP, mix(sky.land, sky.haze, 0.2 + gloss * 0.36)],
		[FLOOR_Y + 110, mix(sky.land, sky.haze, gloss * 0.34)],
		[STAGE_BOTTOM, mix(sky.land, itemAt(sky.bands, 1), 0.2)],
	]);
	fillBox(pen, band(GROUND_TOP), surface);
	blended(pen, 'source-atop', () => {
		glow(pen, lightX, GROUND_TOP, 620, itemAt(sky.bands, 3), gloss * 0.6, 0.6);
		glow(pen, lightX, GROUND_TOP, 200, sky.sun, gloss * 0.55, 1.9);
	});
}

/** What lies at the person's feet, and so shows that they are moving. */
function paintVerge(pen: Pen, random: Random, sky: Sky, ground: Ground): void {
	const natural = ground === 'grass' || ground === 'rock';
	for (let streak = 0; streak < (natural ? 0 : ground === 'shore' ? 110 : 36); streak++) {
		const nearness = random.next() ** 1.5;
		const shines = streak % 3 === 0;
		pen.fillStyle = fade(shines ? (sky.dark ? LAMPLIGHT : sky.sun) : sky.land, shines ? 0.08 : 0.14);
		oval(pen, random.next() * PERIOD, GROUND_TOP + 12 + nearness * 340, 30 + nearness * 170, 1.5 + nearness * 6);
	}
	for (let row = 0; natural && row < 6; row++) {
		const y = GROUND_TOP + 10 + row * (22 + row * 9);
		pen.fillStyle = mix(sky.land, sky.haze, 0.27 * 0.6 ** row);
		grass(pen, random, y, PERIOD, 52 + row * 16, ground === 'grass' ? 170 - row * 14 : 46);
		pen.fillRect(0, y - 3, PERIOD + 1, STAGE_BOTTOM - y);
	}
	if (ground === 'paving') {
		pen.fillStyle = fade(sky.land, 0.22);
		[14, 62, 140, 260].forEach((drop, course) => pen.fillRect(0, GROUND_TOP + drop, PERIOD, 3 + course * 1.5));
	}
	pen.fillStyle = mix(sky.land, sky.haze, 0.16);
	for (let stone = 0; ground === 'rock' && stone < 16; stone++) {
		const [x, size] = [random.next() * PERIOD, 16 + 56 * random.next() ** 3];
		const outline = [-1, -0.7, -0.15, 0.5, 1].map(
			along => [x + along * size, FLOOR_Y - 10 - (1 - along ** 4) * size * random.between(0.45, 0.8)] as const,
		);
		polygon(pen, outline);
	}
	if (ground === 'road') {
		pen.fillStyle = fade(sky.sun, 0.6);
		pen.fillRect(0, GROUND_TOP + 14, PERIOD, 4);
		[0, 900].forEach(x => pen.fillRect(x, FLOOR_Y + 120, 460, 18));
	}
}

function nearGrass(make: LayerMaker, sky: Sky): Layer {
	const layer = make.strip('near grass', 1.6, band(1600), { resolution: 0.25, blur: 9 }, (pen, random) => {
		pen.fillStyle = sky.land;
		grass(pen, random, STAGE_BOTTOM + 20, PERIOD, 360, 26);
	});
	return { ...layer, sway: 12 };
}

/** A landscape in planes, lit from behind by a low sun. */
export function outdoorSet(name: LandscapeName, sky: Sky, colourway: Colourway, options: SetOptions): StageSet {
	const landscape: Landscape = LANDSCAPES[name];
	const { description, ground, planes } = landscape;
	const inks = reaching(skyInks(sky, colourway), options.headlineBottom);
	const make = layerMaker([name, sky.hour, options.seed, options.lightX], inks, options.defocus);
	const sunX = options.lightX + (options.lightX > 540 ? -120 : 150);
	const { ledgeY } = options;
	const squeeze = ledgeY ? (ledgeY - TYPE_ZONE_BOTTOM) / (FLOOR_Y - TYPE_ZONE_BOTTOM) : 1;
	const sunY = raised(landscape.sunY, squeeze);
	const skyBox = band(STAGE.y, raised(FLOOR_Y, squeeze) + 20);
	const flock = make.still('birds', 0.06, band(700, 920), { blur: 1 }, (pen, random) => {
		pen.fillStyle = mix(sky.land, sky.haze, 0.3);
		birds(pen, random, 900 - options.lightX, 810);
	});
	const land = [
		...planes({ sky, make, lightX: sunX, softness: 0 }),
		make.still('ground', 0.5, band(GROUND_TOP - 30), { grain: GRAIN, blur: 3 }, pen =>
			paintGround(pen, sky, ground, sunX),
		),
		make.strip('verge', 1, band(1480), { blur: 2 }, (pen, random) => paintVerge(pen, random, sky, ground)),
	];
	const wild = ground === 'grass' || ground === 'rock' || ground === 'road';
	return {
		description: `${description} ${sky.hour}`,
		behind: [
			make.still(`sky ${squeeze}`, 0.02, skyBox, { grain: GRAIN }, (pen, random) =>
				paintSky(pen, random, sky, sunX, sunY, squeeze),
			),
			...(sky.dark ? [] : [{ ...flock, drift: { x: 26, y: -6 } }]),
			...land.map(layer => squeezed(layer, squeeze)),
			...(wild ? [] : [dust(make, sky.sun)]),
		],
		before: [
			...(sky.dark ? [] : [sunFlare(make, sunX, sunY, itemAt(sky.bands, 3))]),
			...(wild && !ledgeY ? [nearGrass(make, sky)] : []),
		],
		inks,
		lighting: { dark: sky.land, mid: mix(sky.haze, sky.land, 0.5), light: mix(sky.sun, itemAt(sky.bands, 3), 0.5) },
		person: { as: 'silhouette', colour: mix(sky.land, '#000000', 0.15) },
	};
}
