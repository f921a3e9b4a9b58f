import { lerp } from '../../geometry';
import type { Draw } from '../../render/frame';
import { TURN } from '../paint/brush';
import { mix } from '../paint/colour';
import { put } from './motion';
import { paintSolids } from './solids';
import { sprite } from './sprites';
import { bell, blend, daylight, type Material, ramp } from './studio';
import { channelsOf } from '../paint/colour';
import type { Effect, Motion, Stage } from './types';

const BOLT = { x: -900, y: -560, width: 1800, height: 1120 };

/** Satin is dark where it faces the lens, and shines along the sides of its folds. */
function satin(colour: string, dark: string): Material {
	const tone = ramp(mix(colour, dark, 0.72), mix(colour, dark, 0.12), mix(colour, '#ffffff', 0.4));
	const shine = channelsOf(mix(colour, '#ffffff', 0.88));
	return normal => {
		const sheen = bell(normal[1] * 0.9 - normal[0] * 0.44, 0.5, 0.17) * 0.8 + 0.3 * (1 - normal[2]) ** 3;
		return blend(tone(daylight(normal) * 1.15 - 0.16), shine, sheen);
	};
}

/** A length of cloth in the air, wider than the frame. It climbs by `slope`, and twists as it goes. */
function bolt(colour: string, dark: string, slope: number, breadth: number, blur: number): Draw {
	const resolution = blur > 2 ? 0.25 : 0.5;
	return sprite(['satin', colour, dark, slope, breadth], BOLT, { resolution, blur }, (pen, random) => {
		const [first, second] = [random.between(0, TURN), random.between(0, TURN)];
		paintSolids(pen, BOLT, 1 / resolution, 0, [
			{
				material: satin(colour, dark),
				facets: [70, 90],
				at(u, v) {
					const twist = 0.55 + 0.62 * Math.sin(u * 6 + first);
					const across = (v - 0.5) * breadth;
					const fold =
						Math.sin(v * 19 + 2.6 * Math.sin(u * 7 + second + v * 2.5)) * 22 + Math.sin(v * 8 - u * 9 + first) * 40;
					const y = (u - 0.5) * slope + Math.sin(u * 8.5 + second) * 85;
					return [
						lerp(-920, 920, u),
						y + across * Math.cos(twist) - fold * Math.sin(twist),
						across * Math.sin(twist) + fold * Math.cos(twist),
					];
				},
			},
		]);
	});
}

/** Two lengths of satin stream past each other, the far one out of focus. */
function streaming({ lighting, colours, pale }: Stage, y: number, slope: number): Motion {
	const far = bolt(mix(colours[0], lighting.mid, 0.4), lighting.dark, -slope * 0.6, 620, 9);
	const near = bolt(
		pale ? mix(colours[0], '#ffffff', 0.25) : mix(lighting.light, '#f6e6d6', 0.6),
		mix(lighting.dark, lighting.mid, 0.4),
		slope,
		600,
		1.2,
	);
	return seconds => {
		const drift = Math.tanh(seconds / 3.2) * 2 - 1;
		return [
			put(far, 540 - drift * 200, y + 130, 1, 0.9, 1 + 0.1 * Math.cos(seconds * 1.3)),
			put(near, 540 + drift * 330, y - drift * slope * 0.12, 1, 1, 1.02 + 0.12 * Math.sin(seconds * 1.6)),
		];
	};
}

export function satinRound(stage: Stage): Motion {
	return streaming(stage, Math.max(stage.heart.y, stage.top + 560), 420);
}

export const SILK: Effect = { around: satinRound, beside: stage => streaming(stage, stage.floor - 340, -380) };
