// The sun, as it comes through a window, a curtain or leaves.
import { lerp } from '../../geometry';
import { FRAME } from '../../render/frame';
import { at, field, roughNoise, smoothStep } from '../paint/brush';
import { channelsOf } from '../paint/colour';
import { frond, stem } from '../sets/flora';
import { gap, gobo, lightOf, type Pattern, shadowOf, swayed, wallHeight } from './gobo';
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

/** Rays that slant down through the air of a room, and end on the table. */
export function rays(stage: Stage, hardness: number) {
	const { heart, top, floor, side, horizon } = stage;
	const [colour, end] = [lightOf(stage), horizon === null ? FRAME.height + 300 : floor + 60];
	const box = { x: -240, y: top, width: FRAME.width + 480, height: Math.min(end, FRAME.height + 20) - top };
	return sprite(['rays', colour, heart, side, hardness, end], box, { resolution: 0.2 }, (pen, random) => {
		const [tone, noise] = [channelsOf(colour), roughNoise(random, 2)];
		field(pen, box, 5, (x, y) => {
			const off = ((x - heart.x) * side - (y - heart.y) * 0.56) / (y - heart.y + 2000);
			const beam = gap(off, -0.19, 0.19, lerp(0.11, 0.012, hardness)) * (0.62 + 0.5 * noise(off * 9, 0));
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

/** A shaft of sun with dust in it, and the window's shape where it lands. */
export const sunShaft: Look = stage => {
	const landed = stage.horizon === null ? [] : [gobo(stage, ['panes', 3], () => panes(wallHeight(stage), 3))];
	const pictures = [...landed, rays(stage, 0.25)];
	return together(seconds => pictures.map(picture => put(picture, sweep(stage, seconds), 0)), dust(stage));
};

export const windowLight: Look = stage => {
	const columns = stage.random.pick([2, 3]);
	const patch = gobo(stage, ['panes', columns], () => panes(wallHeight(stage), columns), { step: 4 });
	return together(seconds => [put(patch, sweep(stage, seconds), 0)], dust(stage, 10));
};

/** Sun through a sheer curtain, whose hem moves in a `wind` of 1 for a draught. */
export function sheer(wind: number): Look {
	return stage => {
		const { top, side, deep } = stage;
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
					const down = y - 190 - x * 0.22 + Math.cos(phase) * 13;
					const bars = (1 - 0.6 * bell(down, 470, 26)) * (1 - 0.5 * bell(x, 300, 24));
					const window = gap(x, -470, 560, 60) * gap(down, 0, 1130, 44) * bars;
					return cloth * (0.3 * smoothStep(0, 420, y) + 0.72 * window);
				};
			},
			{ step: 4, wall: deep ? 0.9 : 1 },
		);
		return seconds =>
			swayed(folds, y => {
				const down = (y - top) / 1200;
				return side * Math.sin(seconds * (0.7 + 0.45 * wind) - down * (1 + 0.5 * wind)) * (14 + down * (44 + 9 * wind));
			});
	};
}

const FOLIAGE = {
	palm: (length: number, angle: number) => ({ ...frond(length, angle, 0.6), leaves: 20 }),
	olive: (length: number, angle: number) => ({ length, angle, bend: 0.5, leaves: 6, leafLength: 220, fullness: 0.26 }),
};

/** Coins of sun, as they fall between the leaves of a tree. */
function dapple(stage: Stage) {
	const height = wallHeight(stage);
	return gobo(
		stage,
		['dapple'],
		random => {
			const [clumps, leaves] = [roughNoise(random, 1), roughNoise(random, 2)];
			return (x, y) => {
				const [along, across] = [x * 0.8 + y * 0.6, y * 0.8 - x * 0.6];
				const open = clumps(along / 800, across / 480) * 0.35 + leaves(along / 330, across / 190) * 0.6;
				const clearing = bell(Math.hypot(x, (y - height * 0.55) * 0.8), 0, 620);
				return 0.9 * smoothStep(0.15, 1.15, open + clearing * 1.1) * smoothStep(0, 300, y);
			};
		},
		{ step: 7 },
	);
}

export function dappled(wind: number): Look {
	return stage => {
		const coins = dapple(stage);
		return seconds =>
			swayed(coins, y => sweep(stage, seconds, 70) + Math.sin(seconds * (1 + wind * 0.5) + y / 210) * (8 + 4 * wind));
	};
}

/** Boughs that nod in the sun: their shadows on a wall, or in a place the boughs themselves, out of focus. */
export function leafy(kind: keyof typeof FOLIAGE, wind: number): Look {
	return stage => {
		const { top, side, deep, horizon, pale, seed } = stage;
		const height = wallHeight(stage);
		const colour = shadowOf(stage);
		const boughs = [
			{ from: 1, y: top + height * 0.2, blur: 7, angles: [-0.2, 0.45], length: 760 },
			{ from: -1, y: top + height * (horizon === null ? 0.92 : 0.62), blur: 13, angles: [-1.05, -0.4], length: 640 },
		].map(({ from, y, blur, angles, length }) => {
			const flip = from * side > 0;
			const box = { x: flip ? -1000 : -40, y: from > 0 ? -400 : -760, width: 1040, height: from > 0 ? 1200 : 1000 };
			const picture = sprite(
				['bough', kind, colour, flip, from, seed],
				box,
				{ resolution: 0.25, blur },
				(pen, random) => {
					pen.fillStyle = colour;
					at(pen, 0, 0, () => angles.forEach(angle => stem(pen, random, 0, 0, FOLIAGE[kind](length, angle))), { flip });
				},
			);
			return { picture, x: flip ? FRAME.width + 110 : -110, y };
		});
		const pool = (x: number, y: number) =>
			bell(Math.hypot(x, (y - height * 0.52) * 0.85), 0, 640) * smoothStep(0, 300, y);
		const sun = deep ? (horizon === null ? [] : [dapple(stage)]) : [gobo(stage, ['sun'], () => pool, { step: 12 })];
		return seconds => [
			...sun.map(light => put(light, sweep(stage, seconds, 60), 0)),
			...boughs.map(({ picture, x, y }, position) => {
				const nod = Math.sin(seconds * (1 + 0.4 * wind) + position * 2) * (1 + 0.3 * wind);
				return put(picture, x + nod * 24, y + nod * 9, 1, deep ? 0.78 : pale ? 0.5 : 0.58, 1 + nod * 0.025);
			}),
		];
	};
}
