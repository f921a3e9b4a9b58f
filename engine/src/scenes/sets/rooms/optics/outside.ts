import { smoothStep } from '../../../paint/brush';
import type { Ray } from './ray';
import { cellNoise, type Tint } from './tint';
import type { Opening, Scene } from './types';

const NEXT_ROOM_DEPTH = 2.2;

function seeNextRoom({ daylight }: Scene, opening: Opening, ray: Ray, seen: Tint): void {
	const far = ray.reach + NEXT_ROOM_DEPTH;
	const across = ray.x + ray.dx * ray.reach - opening.middle + ray.dx * 0.3;
	const up = ray.y + ray.dy * far;
	const pool = Math.exp(-((across - 0.35) ** 2) * 1.6 - (up - 1.4) ** 2 * 0.6);
	const framed = Math.abs(across + 0.12) < 0.17 && Math.abs(up - 1.75) < 0.33;
	seen.set(daylight.nextRoom, (up < 0 ? 0.55 : up < 0.14 ? 0.9 : framed ? 0.55 : 1) * (0.5 + pool * 1.2));
}

/** What a ray sees beyond the opening that it leaves by. It is far out of focus, so nothing in it has a hard edge. */
export function seeBeyond(scene: Scene, opening: Opening, ray: Ray, seen: Tint): void {
	if (opening.beyond === 'room') {
		seeNextRoom(scene, opening, ray, seen);
		return;
	}
	const { noise, daylight } = scene;
	const { sky, land, haze, neighbours, nextRoom } = daylight;
	const bearing = Math.atan2(ray.dx, -ray.dz);
	const rise = ray.dy;
	seen.set(sky[0], 1);
	seen.turn(sky[1], smoothStep(0, 0.15, rise));
	seen.turn(sky[2], smoothStep(0.12, 0.36, rise + noise(bearing * 5, rise * 22) * 0.05));
	if (opening.side === 'ceiling') {
		seen.turn(haze, 0.6, 0.4 + noise(bearing * 6, rise * 12) * 0.25);
	} else if (opening.beyond === 'city') {
		const [far, near] = [0.04 + cellNoise(bearing * 27, 1) ** 2 * 0.2, cellNoise(bearing * 15, 2) ** 2 * 0.17 - 0.02];
		seen.turn(haze, smoothStep(0.006, -0.006, rise - far) * 0.6);
		seen.turn(haze, smoothStep(0.006, -0.006, rise - near) * 0.8, 0.55);
		seen.add(nextRoom, rise < far && cellNoise(bearing * 110, rise * 80) > 0.86 ? neighbours : 0);
	} else if (opening.beyond === 'trees') {
		const leaves = noise(bearing * 34, rise * 34);
		const canopy = 0.09 + noise(bearing * 6, rise * 5) * 0.16 + leaves * 0.035;
		seen.turn(land, smoothStep(0.03, -0.04, rise - canopy) * 0.9, 1 + leaves * 0.55);
	} else {
		const ridge = opening.beyond === 'hills' ? 0.05 + noise(bearing * 4, 3) * 0.03 : 0.008;
		seen.turn(haze, smoothStep(0.006, -0.006, rise - ridge) * 0.75);
		seen.turn(
			opening.beyond === 'hills' ? land : haze,
			smoothStep(0.01, -0.01, rise + noise(bearing * 9, 8) * 0.02) * 0.7,
		);
	}
	if (opening.sheer > 0) {
		const across = opening.side === 'back' ? ray.x + ray.dx * ray.reach : ray.z + ray.dz * ray.reach;
		const fold = Math.sin(across * 42 + noise(across * 4, rise) * 3);
		seen.turn(sky[0], opening.sheer * (0.85 + fold * 0.15), neighbours > 0 ? 0.1 : 0.85 - fold * 0.15);
		seen.add(nextRoom, neighbours * opening.sheer * (0.9 + fold * 0.25));
	}
}
