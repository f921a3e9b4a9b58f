import { type Kit, spaced } from '../kit';
import { linear, scaled } from '../optics/tint';
import type { Light, Surface, Vector } from '../optics/types';
import { glowing, matt } from '../surfaces';

const DOWN: Vector = [0, -1, 0];

export const BULB_SIZE = 0.1;

function lampShade({ mood }: Kit, glow = 3): Surface {
	return mood.lamps > 0
		? glowing(mood.drab ? '#d8e0ec' : '#ffcf94', 0.6 + glow * mood.lamps)
		: glowing('#f4e8d4', 0.14);
}

export function shine(kit: Kit, place: Vector, power: number, spread: Light['spread']): void {
	kit.light({ place, colour: scaled(kit.mood.lamp, power), size: BULB_SIZE, axis: DOWN, spread, edge: [0.5, 0.68] });
}

/** The home's kind of shade, lit, round a point. */
function shadedBulb(kit: Kit, [x, y, z]: Vector, radius: number, power: number): void {
	const { shade } = kit.home.style;
	if (shade === 'globe') {
		kit.ball(lampShade(kit), [x, y, z], [radius, radius * 0.9, radius]);
	} else {
		kit.drum(lampShade(kit), [x, y - radius * 0.65, z], radius, radius * 1.3, radius * (shade === 'drum' ? 0.9 : 0.55));
	}
	shine(kit, [x, y, z], power, shade === 'globe' ? [0, 0, 0.8] : [0.9, 0.7, 0.45]);
}

export function tableLamp(kit: Kit): void {
	kit.ball(kit.cloth(), [0, 0.12, 0], [0.09, 0.13, 0.09]);
	kit.drum(kit.home.metal, [0, 0.2, 0], 0.014, 0.14);
	shadedBulb(kit, [0, 0.45, 0], 0.17, 0.42);
}

export function floorLamp(kit: Kit): void {
	kit.drum(kit.home.metal, [0, 0, 0], 0.15, 0.025);
	kit.drum(kit.home.metal, [0, 0, 0], 0.014, 1.45);
	shadedBulb(kit, [0, 1.6, 0], 0.22, 0.7);
}

export function sconce(kit: Kit): void {
	kit.disc(kit.home.metal, [0, -0.14, 0], 0.045, 0.1);
	shadedBulb(kit, [0, 0, 0.14], 0.085, 0.16);
}

/** It hangs from the ceiling to `place`. */
export function pendant(kit: Kit, [x, y, z]: Vector, radius = 0.17, shade = kit.home.style.shade): void {
	kit.drum(kit.home.metal, [x, y, z], 0.006, kit.shell.height - y);
	if (shade === 'globe' || shade === 'drum') {
		kit.drum(kit.home.metal, [x, y + radius * 0.7, z], 0.03, 0.07);
		shadedBulb(kit, [x, y, z], radius, 0.5);
		return;
	}
	const outside = shade === 'dome' ? kit.home.metal : { ...matt('#d0a068'), glow: 0.05 + kit.mood.lamps * 0.7 };
	kit.drum(outside, [x, y - radius * 0.5, z], radius * 1.15, radius * 0.5, radius * 0.85);
	kit.drum(outside, [x, y, z], radius * 0.85, radius * 0.45, radius * 0.2);
	kit.ball(lampShade(kit, 8), [x, y - radius * 0.5, z], [radius * 0.7, radius * 0.25, radius * 0.7]);
	shine(kit, [x, y - radius * 0.8, z], 0.65, [1.3, 0, 0.22]);
}

/** A point of lamplight, too small to light anything. */
export function twinkle(kit: Kit, place: Vector, strength = 1): void {
	const { lamps, drab } = kit.mood;
	if (lamps > 0 && !drab) {
		kit.spark(place, linear('#ffd092', strength * (0.6 + lamps)));
	}
}

export function fairyLights(kit: Kit, from: Vector, to: Vector, sag = 0.22): void {
	for (const share of spaced(0, 1, Math.round(Math.hypot(to[0] - from[0], to[2] - from[2]) / 0.17))) {
		const along = (part: 0 | 1 | 2) => from[part] + (to[part] - from[part]) * share;
		const place: Vector = [
			along(0),
			along(1) - sag * 4 * share * (1 - share) + kit.random.between(-0.03, 0.03),
			along(2),
		];
		twinkle(kit, place, kit.random.between(0.5, 1.3));
	}
}

export function candle(kit: Kit, height = 0.14): void {
	kit.drum({ ...kit.home.linen, glow: 0.01 + kit.mood.lamps * 0.6 }, [0, 0, 0], 0.03, height);
	twinkle(kit, [0, height + 0.04, 0.04], 1.3);
}

/** A strip under a shelf or cabinet, which washes the wall below. */
export function underLight(kit: Kit, place: Vector, power = 0.16): void {
	kit.light({
		place,
		colour: scaled(kit.mood.lamp, power),
		size: 0.12,
		axis: DOWN,
		spread: [1.6, 0, 0],
		edge: [0, 0.5],
	});
}

/** A tube of coloured light along a path. It is on at every hour. */
export function neon(kit: Kit, colour: string, path: Vector[]): void {
	path.reduce((from, to) => {
		kit.rod(glowing(colour, kit.mood.drab ? 0.5 : 7), from, to, 0.016);
		return to;
	});
	const middle = (part: 0 | 1 | 2) => path.reduce((sum, point) => sum + point[part], 0) / path.length;
	const place: Vector = [middle(0), middle(1), middle(2) + 0.4];
	kit.light({ place, colour: linear(colour, 0.9), size: 0.3, axis: DOWN, spread: [0, 0, 1], edge: [0, 1] });
}

/** Rows of strip lights overhead. */
export function stripLights(kit: Kit): void {
	const { height } = kit.shell;
	for (const x of [-0.8, 1.2]) {
		[0.5, 1.9].forEach(z =>
			kit.box(glowing('#fff0d8', 1 + kit.mood.lamps * 4), [x, height - 0.3, z], [0.07, 0.04, 1.1]),
		);
		shine(kit, [x, height - 0.6, 1], 1.6, [1, 0, 0.15]);
	}
}
