import { type Box, clamp } from '../../../geometry';
import { FRAME } from '../../../render/frame';
import { seededRandom } from '../../../random';
import type { RoomName } from '../../../script/depiction';
import { field, glow, type Pen, smoothStep } from '../../paint/brush';
import { blend, channelsOf, mix } from '../../paint/colour';
import { type Inks, reaching } from '../../paint/finish';
import { FLOOR_Y, TYPE_ZONE_BOTTOM } from '../../zones';
import { dust, GRAIN, layerMaker } from '../layers';
import { type Colourway, CREAM, type Sky } from '../palettes';
import type { Layer, SetOptions, StageSet } from '../types';
import { homeOf } from './home';
import { type Mood, moodOf } from './hours';
import { Kit } from './kit';
import { expose } from './optics/exposure';
import { defocused } from './optics/filters';
import { type Lens, plateOver, projected } from './optics/lens';
import { addBokeh, gainFor, type Grade, graded, print, printBloom } from './optics/print';
import { sunlitAir } from './optics/shafts';
import { brightness, linear, scaled } from './optics/tint';
import type { Scene } from './optics/types';
import { ROOMS, sceneOf } from './scene';

export { ROOMS };

const ROOM_DEPTH = 0.62;
/** The frame, and as much round it as the camera can show at the room's depth. */
const ROOM_BOX: Box = { x: -64, y: -12, width: 1208, height: 1944 };
const EYE_HEIGHT = 0.9;
const HORIZON_Y = 1130;
const FOCAL = 1400;
const WALL_DISTANCE = 4.9;
/** A ledge hides the room below it, apart from what the camera's moves reveal. */
const BEHIND_LEDGE = 90;

/** What sets one picture of a room apart from another. It is rounded, so that shots share their pictures. */
interface View {
	personX: number;
	/** The radius of the lens's blur, in frame pixels. */
	blur: number;
	bottom: number;
	typeBottom: number;
}

function viewOf({ lightX, defocus, ledgeY, covered }: SetOptions, { reach = TYPE_ZONE_BOTTOM }: Inks): View {
	return {
		personX: 540 + Math.round((lightX - 540) / 240) * 240,
		blur: covered ? 30 : 8 + defocus * 0.9,
		bottom: ledgeY === null ? ROOM_BOX.y + ROOM_BOX.height : Math.ceil(ledgeY / 120) * 120 + BEHIND_LEDGE,
		typeBottom: reach,
	};
}

function lensFor(name: RoomName, seed: string, { personX, blur, bottom }: View): Lens {
	const random = seededRandom('lens', name, seed);
	const hand = random.pick([1, -1] as const);
	const turn = random.between(0.16, 0.4);
	const focal = FOCAL * (blur > 16 ? 1.12 : 1);
	// It pans to bring the calm middle of the room toward the person.
	const pan = ((personX - FRAME.width / 2) / focal) * hand * 0.55;
	return {
		place: [Math.sin(turn) * WALL_DISTANCE, EYE_HEIGHT, Math.cos(turn) * WALL_DISTANCE],
		turn: turn + pan,
		focal,
		horizon: Math.min(HORIZON_Y + (focal - FOCAL) * 0.3, bottom - BEHIND_LEDGE - 150),
		hand,
	};
}

function inksFor({ pale }: Mood, { shade, deep, pale: tint, accent }: Colourway, sky: Sky): Inks {
	return pale
		? { text: mix(shade, '#000000', 0.15), accent: mix(deep, shade, 0.4), ground: mix(tint, '#f8f2e8', 0.8) }
		: { text: CREAM, accent, ground: mix(mix(deep, shade, 0.6), sky.land, 0.5) };
}

function gradeFor(mood: Mood, inks: Inks, { personX, bottom, typeBottom }: View): Grade {
	const ground = linear(inks.ground);
	return {
		subject: { x: personX - 330, y: 760, width: 660, height: Math.min(FLOOR_Y, bottom - BEHIND_LEDGE) - 760 },
		key: mood.key,
		haze: linear(mix(mood.glow, '#ffffff', 0.2), mood.pale ? 0.15 : 0.11),
		typeBottom,
		typeLevel: mood.pale ? 0.85 : 0.075,
		typeTint: blend([1, 1, 1], scaled(ground, 1 / brightness(...ground)), mood.pale ? 0 : 0.3),
	};
}

/** Sunbeams by day, and the haze round each lamp after dark. */
function paintAir(pen: Pen, scene: Scene, lens: Lens, mood: Mood, box: Box): void {
	if (mood.sun > 0) {
		const plate = plateOver(box, 12);
		const [litAt, [red, green, blue]] = [sunlitAir(scene, lens, plate), channelsOf(mix(mood.glow, '#ffffff', 0.35))];
		field(pen, box, plate.step, (x, y) => {
			const ends = smoothStep(box.y, box.y + 260, y) * smoothStep(box.y + box.height, box.y + box.height - 260, y);
			return [red, green, blue, clamp(litAt((x - box.x) / plate.step, (y - box.y) / plate.step) * 1.1, 0, 0.4) * ends];
		});
	}
	for (const { place } of scene.lights.filter(({ size }) => size <= 0.1)) {
		const { x, y } = projected(lens, place);
		glow(pen, x, y, Math.min(240, Math.max(1, y - box.y)), mood.glow, 0.3 * mood.lamps);
	}
}

function once<Result>(work: () => Result): () => Result {
	let done: { result: Result } | undefined;
	return () => (done ??= { result: work() }).result;
}

/** A room of the ad's home, photographed with the lens on the person. */
export function roomSet(name: RoomName, sky: Sky, colourway: Colourway, options: SetOptions): StageSet {
	const { seed } = options;
	const mood = moodOf(sky);
	const inks = reaching(inksFor(mood, colourway, sky), options.headlineBottom);
	const view = viewOf(options, inks);
	const make = layerMaker([name, sky.hour, colourway.deep, colourway.vivid, seed, view], inks);
	const lens = lensFor(name, seed, view);
	const grade = gradeFor(mood, inks, view);
	const box = { ...ROOM_BOX, height: view.bottom - ROOM_BOX.y };
	const home = homeOf(seed, colourway);
	const scene = once(() => sceneOf(name, seed, home, mood));
	const exposure = once(() => expose(scene(), lens, plateOver(box, 2.4 + view.blur * 0.16), true));

	const room = make.still('room', ROOM_DEPTH, box, { resolution: 0.45, grain: GRAIN }, pen => {
		const light = defocused(graded(exposure(), grade), exposure(), view.blur / exposure().step);
		addBokeh(light, exposure(), lens, scene().sparks, view.blur * 1.3);
		print(pen, exposure(), light);
		printBloom(pen, exposure(), light, mood.pale ? 0.25 : 0.6);
	});
	const airBox = { ...box, y: 560, height: Math.min(1700, view.bottom) - 560 };
	const air = make.still('air', ROOM_DEPTH + 0.04, airBox, { resolution: 0.1, blur: 12 }, pen =>
		paintAir(pen, scene(), lens, mood, airBox),
	);

	const side = view.personX === 540 ? -lens.hand : view.personX > 540 ? -1 : 1;
	const nearBox = { x: side > 0 ? 640 : -260, y: 1340, width: 700, height: 640 };
	const near = make.still('near', 1.7, nearBox, { resolution: 0.125 }, (pen, random) => {
		const kit = new Kit(home, mood, scene().shell, seededRandom('near', name, seed));
		const [ahead, right] = [1.42, side * lens.hand * 0.5];
		const [sin, cos] = [Math.sin(lens.turn), Math.cos(lens.turn)];
		kit.at(
			[lens.place[0] + right * cos - ahead * sin, 0, lens.place[2] - right * sin - ahead * cos],
			kit.random.pick(ROOMS[name].near),
			{ scale: 0.8 },
		);
		const close = expose({ ...scene(), solids: kit.solids }, lens, plateOver(nearBox, 8), false);
		const gain = gainFor(exposure(), grade) * 0.85;
		const soften = (pixels: Float32Array) => defocused(pixels, close, 3.2);
		const cover = close.light.map((_, part) => (close.distance[Math.floor(part / 3)] ? 1 : 0));
		print(pen, close, soften(close.light.map(part => part * gain)), soften(cover));
	});

	const dark = mix(colourway.shade, sky.land, 0.5);
	const moving: Layer[] = mood.sun > 0 || mood.lamps > 0 ? [{ ...air, shimmer: 0.5, sway: mood.sun > 0 ? 10 : 0 }] : [];
	return {
		description: `${ROOMS[name].description} ${sky.hour}`,
		behind: [room, ...(options.covered ? [] : [...moving, ...(mood.sun > 0 ? [dust(make, mood.glow)] : [])])],
		before: options.ledgeY === null && !options.covered ? [near] : [],
		inks,
		lighting: {
			dark,
			mid: mix(mix(home.colours.wood, colourway.deep, 0.3), dark, mood.pale ? 0 : 0.4),
			light: mix(mood.glow, '#ffffff', 0.25),
		},
		person: { as: 'silhouette', colour: mix(dark, '#000000', 0.3) },
	};
}
