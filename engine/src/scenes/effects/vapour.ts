import type { Point } from '../figure';
import { field, roughNoise, smoothStep } from '../paint/brush';
import { channelsOf, mix } from '../paint/colour';
import { lifelong, put, strips, together } from './motion';
import { sprite } from './sprites';
import { bell, withAlpha } from './studio';
import type { Motion, Stage } from './types';

const PLUME = { x: -200, y: -1100, width: 400, height: 2100 };
const RISE_LIMIT = 1000;

function vapourColour({ lighting }: Stage): string {
	return mix(lighting.light, '#ffffff', 0.75);
}

/** Curls of steam that rise from `foot`, spread and thin out. One long painting slides up through strips that sway. */
function plume(stage: Stage, foot: Point, width: number, height: number, variant: number): Motion {
	const colour = vapourColour(stage);
	const tone = channelsOf(colour);
	const curls = sprite(['plume', colour, variant % 2], PLUME, { resolution: 0.3 }, (pen, random) => {
		const [swirl, grain] = [roughNoise(random, 2), roughNoise(random, 2)];
		field(pen, PLUME, 3.3, (x, y) => {
			const across = x + swirl(x / 300, y / 380) * 74;
			const along = y + swirl(x / 220 + 31, y / 330) * 130;
			const veil = grain(across / 150, along / 760);
			const folded = veil > 0 ? Math.exp(-veil * 2.6) : Math.exp(veil * 9);
			return withAlpha(tone, (0.24 + 0.7 * folded) * bell(across, 0, 92) * smoothStep(200, 140, Math.abs(x)));
		});
	});
	return seconds => {
		const risen = RISE_LIMIT * Math.tanh((seconds * (130 + variant * 22)) / RISE_LIMIT);
		return strips(foot.y - height, foot.y, 16, y => {
			const up = (foot.y - y) / height;
			const sway = Math.sin(up * 5 - seconds * 1.5 + variant * 2) * 34 * up;
			return put(curls, foot.x + sway, foot.y - risen, (width / 260) * (0.7 + 0.75 * up), lifelong(up, 0.18, 0.4), 1);
		});
	};
}

/** A curl of steam that rises from behind each of the product's shoulders. */
export function steamBehind(stage: Stage): Motion {
	const { heart, box, floor, top } = stage;
	const reach = Math.min(380, box.width / 2 + 70);
	const height = Math.min(1080, floor - top);
	return together(
		...[-reach, reach].map((x, variant) => plume(stage, { x: heart.x + x, y: floor }, 300, height, variant)),
	);
}

/** A cone of fine spray from the origin, blowing to the left. */
