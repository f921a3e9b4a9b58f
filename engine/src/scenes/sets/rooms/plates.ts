import { type Box, clamp, lerp } from '../../../geometry';
import { seededRandom } from '../../../random';
import { FRAME } from '../../../render/frame';
import type { RoomName } from '../../../script/depiction';
import { field, glow, type Pen, smoothStep } from '../../paint/brush';
import { channelsOf, mix } from '../../paint/colour';
import { FLOOR_Y } from '../../zones';
import type { Home } from './home';
import type { Mood } from './hours';
import { Kit } from './kit';
import { expose } from './optics/exposure';
import { defocused } from './optics/filters';
import { gainsFor, type Grade, graded } from './optics/grade';
import { type Plate, plateOver, projected } from './optics/lens';
import { addBloom, addBokeh, printed } from './optics/print';
import { sunlitAir } from './optics/shafts';
import type { Surface } from './optics/types';
import { BULB_SIZE } from './pieces/lamps';
import { ROOMS } from './plans';
import { sceneOf } from './scene';
import { BEHIND_LEDGE, lensFor, type View } from './view';

const HEAD_Y = 740;
const NEAR = { ahead: 1.42, aside: 0.5, step: 8, blur: 3.2 };

function once<Result>(work: () => Result): () => Result {
	let done: { result: Result } | undefined;
	return () => (done ??= { result: work() }).result;
}

function gradeFor({ key, pale, haze, shadows }: Mood, { personX, box, typeBottom }: View): Grade {
	const bottom = Math.min(FLOOR_Y, box.y + box.height - BEHIND_LEDGE);
	const subject = { x: personX - 330, y: HEAD_Y, width: 660, height: bottom - HEAD_Y };
	return { subject, key, haze, shadows, toning: pale ? 0.12 : 0.55, typeBottom, pale };
}

/** 1 where a sample shows one of the chosen surfaces, in the first of three channels. */
function coverOf(surfaces: (Surface | null)[], chosen: Set<Surface>): Float32Array {
	const cover = new Float32Array(surfaces.length * 3);
	for (const surface of chosen) {
		for (let pixel = surfaces.indexOf(surface); pixel >= 0; pixel = surfaces.indexOf(surface, pixel + 1)) {
			cover[pixel * 3] = 1;
		}
	}
	return cover;
}

function cutOut(pixels: Uint8ClampedArray, cover: Float32Array): Uint8ClampedArray {
	const cut = pixels.slice();
	for (let pixel = 0; pixel * 3 < cover.length; pixel++) {
		cut[pixel * 4 + 3] = (cover[pixel * 3] ?? 0) * 255;
	}
	return cut;
}

/** A picture's samples, and the work of making its pixels. */
export interface Negative {
	plate: Plate;
	develop(): Uint8ClampedArray;
}

/** The pictures of one view of a room. Nothing is built or traced until one is asked for. */
export function photograph(name: RoomName, seed: string, home: Home, mood: Mood, view: View) {
	const { box, blur, typeBottom, personX } = view;
	const lens = lensFor(name, seed, view);
	const grade = gradeFor(mood, view);
	const plate = plateOver(box, view.step);
	const scene = once(() => sceneOf(name, seed, home, mood));
	const developed = once(() => {
		const exposure = expose(scene(), lens, plate, true);
		const light = defocused(graded(exposure, grade), plate, blur / plate.step);
		addBloom(light, plate, y => (mood.pale ? 0.06 : 0.42 * smoothStep(typeBottom - 120, typeBottom + 120, y)));
		addBokeh(light, exposure, lens, scene().sparks, blur * 1.45, typeBottom);
		return { surfaces: exposure.surfaces, gainAt: gainsFor(exposure, grade), pixels: printed(light) };
	});

	/** The curtains alone, to be swayed over the picture that they are cut from. */
	function drapes(): Uint8ClampedArray {
		const { pixels, surfaces } = developed();
		return cutOut(pixels, defocused(coverOf(surfaces, scene().drapes), plate, blur / plate.step));
	}

	const side = personX === FRAME.width / 2 ? -lens.hand : Math.sign(FRAME.width / 2 - personX);
	const nearPlate = plateOver({ x: side > 0 ? 600 : -220, y: 1340, width: 700, height: 640 }, NEAR.step);

	/** Something just in front of the lens, in a lower corner. */
	function near(): Uint8ClampedArray {
		const kit = new Kit(home, mood, scene().shell, seededRandom('near', name, seed));
		const [sin, cos, aside] = [Math.sin(lens.turn), Math.cos(lens.turn), side * lens.hand * NEAR.aside];
		const [x, , z] = lens.place;
		const piece = kit.random.pick(ROOMS[name].near);
		kit.at([x + aside * cos - NEAR.ahead * sin, 0, z - aside * sin - NEAR.ahead * cos], piece, { scale: 0.85 });
		const { lit, own, distance } = expose({ ...scene(), solids: kit.solids }, lens, nearPlate, false);
		const gain = developed().gainAt(FLOOR_Y) * 1.2;
		const soften = (pixels: Float32Array) => defocused(pixels, nearPlate, NEAR.blur);
		const cover = lit.map((_, part) => (distance[Math.floor(part / 3)] ? 1 : 0));
		return printed(soften(lit.map((light, part) => light * gain + (own[part] ?? 0))), soften(cover));
	}

	/** Sunbeams, steam, and the haze round each lamp. */
	function paintAir(pen: Pen, air: Box): void {
		if (mood.sun > 0) {
			const coarse = plateOver(air, 14);
			const litAt = sunlitAir(scene(), lens, coarse);
			const [red, green, blue] = channelsOf(mix(mood.glow, '#ffffff', 0.35));
			field(pen, air, coarse.step, (x, y) => {
				const ends = smoothStep(0, 240, Math.min(y - air.y, air.y + air.height - y));
				const beams = litAt((x - air.x) / coarse.step, (y - air.y) / coarse.step);
				return [red, green, blue, clamp(beams * 0.8, 0, mood.pale ? 0.13 : 0.24) * ends];
			});
		}
		const random = seededRandom('steam', seed);
		for (let puff = 0; ROOMS[name].steamy && puff < 9; puff++) {
			const y = lerp(air.y + 260, air.y + air.height - 160, random.next());
			glow(pen, random.between(0, FRAME.width), y, random.between(130, 230), '#f4faff', 0.3, 0.65);
		}
		for (const { place } of scene().lights.filter(({ size }) => size <= BULB_SIZE)) {
			const { x, y } = projected(lens, place);
			glow(pen, x, y, clamp(y - air.y, 1, 220), mood.glow, 0.22 * mood.lamps);
		}
	}

	return {
		room: { plate, develop: () => developed().pixels.slice() },
		drapes: { plate, develop: drapes },
		near: { plate: nearPlate, develop: near },
		paintAir,
	};
}
