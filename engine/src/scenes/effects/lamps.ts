// Hard light that keeps time: it switches, hits or pulses.
import { easeExpOut } from 'd3-ease';
import { clamp } from '../../geometry';
import { FRAME } from '../../render/frame';
import { field, roughNoise, smoothStep } from '../paint/brush';
import { channelsOf } from '../paint/colour';
import { dust, sweep } from './daylight';
import { gap, gobo, lightOf, type Pattern, wallHeight } from './gobo';
import { cycle, put, together } from './motion';
import { shade, sprite } from './sprites';
import { bell, withAlpha } from './studio';
import type { Look } from './types';

/** How hard a light is driven at a time: 1 on the beat, and falling toward 0. */
export type Beat = (seconds: number) => number;

function beat(period: number, decay: number): Beat {
	return seconds => {
		const since = cycle(seconds / period) * period;
		return smoothStep(0, 0.05, since) * Math.exp(-since * decay) * smoothStep(period, period - 0.1, since);
	};
}

export const THUD = beat(1.1, 4.5);
export const PULSE = beat(0.5, 5);

const CLICK = { every: 1.1, takes: 0.16 };

/** Goes from -1 to 1 and back, each time in one quick move, and holds still between. */
function toggled(seconds: number): number {
	const turns = seconds / CLICK.every;
	const moved = easeExpOut(clamp((cycle(turns) * CLICK.every) / CLICK.takes, 0, 1));
	return (Math.floor(turns) % 2 ? 1 : -1) * (1 - 2 * moved);
}

/** A hard light that clicks from one place to the next. */
function cut(name: string, pattern: (height: number) => Pattern, reach: number): Look {
	return stage => {
		const patch = gobo(stage, [name], () => pattern(wallHeight(stage)), { step: 3 });
		return seconds => [put(patch, stage.side * toggled(seconds) * reach + sweep(stage, seconds, 70), 0)];
	};
}

/** One slash of sun, as through a door that is ajar, with a sliver beside it. */
export const blade = cut(
	'blade',
	height => (x, y) => {
		const across = x * 0.74 - (y - height * 0.52) * 0.67;
		const soft = 3 + Math.max(0, y) * 0.009;
		const open = gap(across, -250, 215, soft) + 0.8 * gap(across, 270, 305, soft);
		// The door's top edge closes the shape, well clear of the type.
		const lintel = smoothStep(-soft, soft, y - 190 - x * 0.2);
		return open * lintel * (0.5 + 0.5 * bell(y, height * 0.35, 700));
	},
	95,
);

export const blinds = cut(
	'blinds',
	height => (x, y) => {
		const down = y - 190 - x * 0.3;
		const soft = 4 + Math.max(0, x + 520) * 0.011;
		const slats = gap(cycle(down / 104) * 104, 19, 85, soft) * (1 - 0.7 * bell(Math.abs(x + 10), 370, 5));
		return slats * gap(x, -500, 480, soft * 1.5) * gap(down, 0, Math.max(1040, height - 400), soft) * (0.88 - x / 3600);
	},
	46,
);

/** A follow spot on the wall, which swells on the beat. */
export function spot(driven: Beat): Look {
	return stage => {
		const { heart, top, box } = stage;
		const radius = clamp(Math.max(box.width, box.height) * 0.56, 430, 500);
		const centre = Math.max(heart.y, top + radius + 110);
		const disc = gobo(
			stage,
			['spot', radius],
			() => (x, y) => {
				const out = Math.hypot(x - 30, y + top - centre);
				return (
					smoothStep(radius + 16, radius - 16, out) * (1 - 0.3 * (out / radius) ** 2) + 0.1 * bell(out, radius, 110)
				);
			},
			{ surround: 0.55 },
		);
		return seconds => {
			const hit = driven(seconds);
			const size = 1 + 0.14 * hit;
			return [
				put(disc, heart.x * (1 - size) + sweep(stage, seconds, 70), centre * (1 - size), size, 0.72 + 0.28 * hit),
			];
		};
	};
}

/** Stage lamps above the frame, whose beams meet at the product. Each `lean` is one lamp's slant. */
export function beams(driven: Beat, ...leans: number[]): Look {
	return stage => {
		const { heart, floor, top, side } = stage;
		const colour = lightOf(stage);
		const end = FRAME.height;
		const spread = leans.length > 1 ? 0.15 : 0.27;
		const box = { x: -160, y: top, width: FRAME.width + 320, height: end - top };
		const cones = sprite(['beams', colour, leans, heart, side], box, { resolution: 0.2 }, (pen, random) => {
			const [tone, noise] = [channelsOf(colour), roughNoise(random, 2)];
			field(pen, box, 5, (x, y) => {
				const lit = leans.reduce((sum, lean) => {
					const off = ((x - heart.x) * side - (y - floor) * lean) / (y - floor + 1650);
					return sum + gap(off, -spread, spread, 0.035) * (0.62 + 0.08 * noise(off * 10, lean));
				}, 0);
				return withAlpha(tone, lit * smoothStep(top - 20, top + 380, y) * smoothStep(end, end - 420, y) ** 0.7);
			});
		});
		return together(
			shade(stage, 0.5),
			seconds => {
				const [hit, x] = [driven(seconds), sweep(stage, seconds, 70)];
				const size = 1 + 0.1 * hit;
				return [put(cones, x + heart.x * (1 - size), 0, size, 0.56 + 0.44 * hit, 1)];
			},
			dust(stage, 18, 0),
		);
	};
}
