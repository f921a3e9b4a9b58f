import type { RoomName } from '../../../script/depiction';
import { mix } from '../../paint/colour';
import { addGrain, gradeForType, type Inks, reaching } from '../../paint/finish';
import { dust, layerMaker } from '../layers';
import { type Colourway, CREAM, type Sky } from '../palettes';
import type { Layer, SetOptions, StageSet } from '../types';
import { homeOf } from './home';
import { type Mood, moodOf } from './hours';
import { type Negative, photograph } from './plates';
import { ROOMS } from './plans';
import { viewOf } from './view';

export { ROOMS };

const ROOM_DEPTH = 0.62;
const NEAR_DEPTH = 1.7;
/** The samples are coarse, so their grain must be faint. */
const GRAIN = 2.5;
/** The room is already graded for the type, so the filter that makes sure of it can end soon below. */
const TYPE_FADE_PIXELS = 80;
/** Headlines are taken to end on one of these, so that shots share their pictures. */
const HEADLINE_STEP = 95;
const AIR = { top: 580, bottom: 1680 };

function inksFor({ pale }: Mood, { shade, deep, pale: tint, accent }: Colourway, sky: Sky): Inks {
	return pale
		? { text: mix(shade, '#000000', 0.15), accent: mix(deep, shade, 0.45), ground: mix(tint, '#f8f2e8', 0.8) }
		: { text: CREAM, accent, ground: mix(mix(deep, shade, 0.7), sky.land, 0.6) };
}

function layerOf(name: unknown[], depth: number, inks: Inks, { plate, develop }: Negative): Layer {
	const { box, width, height } = plate;
	function paint() {
		const pixels = develop();
		gradeForType(pixels, width, row => box.y + (row * box.height) / height, inks, TYPE_FADE_PIXELS);
		addGrain(pixels, GRAIN);
		return pixels;
	}
	return { ...box, depth, picture: { key: JSON.stringify([name, inks]), width, height, paint } };
}

/** A room of the ad's home, photographed with the lens on the person. */
export function roomSet(name: RoomName, sky: Sky, colourway: Colourway, options: SetOptions): StageSet {
	const { seed, covered, ledgeY } = options;
	const mood = moodOf(sky, colourway, ROOMS[name].steamy);
	const home = homeOf(seed, colourway);
	const inks = reaching(
		inksFor(mood, colourway, sky),
		Math.ceil(options.headlineBottom / HEADLINE_STEP) * HEADLINE_STEP,
	);
	const view = viewOf(options, inks);
	const identity = [name, sky.hour, colourway.deep, home.colours, seed, view];
	const photo = photograph(name, seed, home, mood, view);
	const layer = (part: 'room' | 'drapes' | 'near', depth: number) =>
		layerOf([part, identity], depth, inks, photo[part]);

	const make = layerMaker(identity, inks);
	const airBox = { ...view.box, y: AIR.top, height: Math.min(AIR.bottom, view.box.y + view.box.height) - AIR.top };
	const air = make.still('air', ROOM_DEPTH + 0.04, airBox, { resolution: 0.1, blur: 12 }, pen =>
		photo.paintAir(pen, airBox),
	);
	const curtained = home.style.dressing === 'sheers' || home.style.dressing === 'drapes';
	const moving = [
		...(curtained ? [{ ...layer('drapes', ROOM_DEPTH), sway: 6 }] : []),
		...(mood.sun > 0 ? [{ ...air, shimmer: 0.55, sway: 12 }, dust(layerMaker(mood.glow, inks), mood.glow)] : []),
		...(mood.sun === 0 && mood.lamps > 0 ? [{ ...air, shimmer: 0.5 }] : []),
	];

	const dark = mix(colourway.shade, sky.land, 0.5);
	const mid = mix(home.colours.worktop, mix(dark, '#301408', 0.6), mood.pale ? 0.15 : 0.5);
	return {
		description: `${ROOMS[name].description} ${sky.hour}`,
		behind: [layer('room', ROOM_DEPTH), ...(covered ? [] : moving)],
		before: ledgeY === null && !covered ? [layer('near', NEAR_DEPTH)] : [],
		inks,
		lighting: { dark, mid, light: mix(mood.glow, '#ffffff', 0.25) },
		person: { as: 'silhouette', colour: mix(dark, '#000000', 0.3) },
	};
}
