// The sun, as it comes through a window, a curtain or leaves.
import { lerp } from '../../geometry';
import { FRAME } from '../../render/frame';
import { field, roughNoise, smoothStep } from '../paint/brush';
import { channelsOf } from '../paint/colour';
import { gap, gobo, lightOf, type Pattern, swayed, wallHeight } from './gobo';
import { cycle, lifelong, put, swarm, together } from './motion';
import { bokeh, sprite } from './sprites';
import { bell, withAlpha } from './studio';
import type { Look, Motion, Stage } from './types';

/** Slides one way for as long as any shot lasts, and no farther than `reach` to each side. */
export function sweep({ side }: Stage, seconds: number, reach = 110): number {
	return side * reach * Math.tanh(seconds / 2.4 - 0.6);
}

/** Dust that hangs in the light, along a line from the lamp to the product. */
export function dust(stage: Stage, count = 26, lean = 0.5): Motion {
	const { random, heart, top, floor, side } = stage;
	const mote = bokeh(lightOf(stage));
	return swarm(count, position => {
		const [start, y, nearness] = [random.next(), lerp(top + 120, floor, cycle(position * 0.618)), random.next() ** 4];
		const x = heart.x + side * (y - heart.y) * lean + random.between(-420, 420);
		return seconds => {
			const life = cycle(start + seconds * 0.14);
			const opacity = lifelong(life, 0.3) * (0.75 - 0.55 * nearness);
			return put(mote, x + side * life * 120, y - life * 90, 0.025 + nearness * 0.13, opacity);
		};
	});
}

/** Rays that slant down through the air of a room. */
function rays(stage: Stage) {
	const { heart, top, side } = stage;
	const [colour, end] = [lightOf(stage), FRAME.height + 300];
	const box = { x: -240, y: top, width: FRAME.width + 480, height: FRAME.height + 20 - top };
	return sprite(['rays', colour, heart, side], box, { resolution: 0.2 }, (pen, random) => {
		const [tone, noise] = [channelsOf(colour), roughNoise(random, 2)];
		field(pen, box, 5, (x, y) => {
			const off = ((x - heart.x) * side - (y - heart.y) * 0.56) / (y - heart.y + 2000);
			const beam = gap(off, -0.19, 0.19, 0.085) * (0.62 + 0.5 * noise(off * 9, 0));
			const along = smoothStep(top - 30, top + 300, y) * smoothStep(end, end - 620, y) ** 0.6;
			return withAlpha(tone, beam * along * 0.72);
		});
	});
}

/** A window's panes. Their edges soften with their distance from the frame that casts them. */
function panes(height: number, columns: number): Pattern {
	const width = 1000 / columns;
	return (x, y) => {
		const [across, down] = [x + 480 - (y - height / 2) * 0.1, y - 200 - x * 0.26];
		const soft = 7 + Math.max(0, across) * 0.012 + Math.max(0, down) * 0.006;
		const bars = gap(cycle(across / width) * width, 15, width - 15, soft) * (1 - gap(down, 385, 415, soft));
		return bars * gap(across, 0, 1000, soft) * gap(down, 0, Math.max(height - 380, 1050), soft) * (1 - across / 2600);
	};
}

/** A shaft of sun with dust in it. */
export const sunShaft: Look = stage => {
	const shaft = rays(stage);
	return together(seconds => [put(shaft, sweep(stage, seconds), 0)], dust(stage));
};

export const windowLight: Look = stage => {
	const columns = stage.random.pick([2, 3]);
	const patch = gobo(stage, ['panes', columns], () => panes(wallHeight(stage), columns), { step: 4 });
	return together(seconds => [put(patch, sweep(stage, seconds), 0)], dust(stage, 10));
};

/** Sun through a sheer curtain, whose hem moves in a `wind` of 1 for a draught. */
export function sheer(wind: number): Look {
	return stage => {
		const { top, side } = stage;
		const folds = gobo(
			stage,
			['sheer'],
			random => {
				const noise = roughNoise(random, 1);
				return (x, y) => {
					// The folds are gathered at the rail, and open toward the hem.
					const across = (x - (y / 1000) ** 2 * 46) / (0.92 + y / 7000);
					const phase = across / 19 + noise(across / 210, y / 3200) * 4.4;
					const fold = Math.sin(phase + 0.7 * Math.sin(phase));
					const cloth = 0.74 + 0.17 * fold + 0.12 * noise(across / 60 + 9, y / 3600);
					// The window's shape falls on the cloth, and rides over each fold.
					const down = y - 190 - x * 0.22 + Math.cos(phase) * 9;
					const bars = (1 - 0.6 * bell(down, 470, 26)) * (1 - 0.5 * bell(x, 300, 24));
					const window = gap(x, -470, 560, 60) * gap(down, 0, 1130, 44) * bars;
					return cloth * (0.3 * smoothStep(0, 420, y) + 0.72 * window);
				};
			},
			{ step: 5, blur: 4 },
		);
		return seconds =>
			swayed(folds, y => {
				const down = (y - top) / 1200;
				return (
					side * Math.sin(seconds * (0.7 + 0.45 * wind) - down * (1.2 + 0.2 * wind)) * (14 + down * (44 + 9 * wind))
				);
			});
	};
}
