// Light that has passed through water, a prism or a lens.
import { lerp } from '../../geometry';
import { nth } from '../../lists';
import type { Random } from '../../random';
import { FRAME } from '../../render/frame';
import { field, smoothStep, TURN } from '../paint/brush';
import { blend, channelsOf, mix, ramp } from '../paint/colour';
import { sweep } from './daylight';
import { gobo, lightOf, type Pattern, swayed, wallHeight } from './gobo';
import type { Beat } from './lamps';
import { cycle, lifelong, put, swarm, together } from './motion';
import { bokeh, shade, soapBubble, sprite } from './sprites';
import { bell, withAlpha } from './studio';
import type { Look } from './types';

/** The net of light is worked out on a square of cells that repeats. */
const NET = { cells: 256, pixels: 1000, rays: 520 };

/** Follows rays through a rippled surface, and counts where they land. */
function causticNet(random: Random): Pattern {
	const { cells, pixels, rays } = NET;
	const waves = Array.from({ length: 9 }, (_, wave) => {
		const [angle, count] = [wave * 2.4 + random.between(0, 0.5), 2.6 + wave * 0.55];
		const [x, y] = [Math.round(Math.cos(angle) * count), Math.round(Math.sin(angle) * count)];
		return { x, y, phase: random.between(0, TURN), bend: 0.078 / (x * x + y * y) };
	});
	const cell = (column: number, row: number) => (row & (cells - 1)) * cells + (column & (cells - 1));
	const landed = new Float32Array(cells * cells);
	const add = (at: number, share: number) => (landed[at] = (landed[at] ?? 0) + share);
	for (let ray = 0; ray < rays * rays; ray++) {
		const [u, v] = [(ray % rays) / rays, Math.floor(ray / rays) / rays];
		let [x, y] = [u, v];
		for (const wave of waves) {
			const slope = Math.sin((u * wave.x + v * wave.y) * TURN + wave.phase) * wave.bend;
			x += slope * wave.x;
			y += slope * wave.y;
		}
		spread(x * cells, y * cells, (column, row, share) => add(cell(column, row), share));
	}
	return (x, y) => {
		let sum = 0;
		spread((x / pixels) * cells, (y / pixels) * cells, (column, row, share) => {
			sum += (landed[cell(column, row)] ?? 0) * share;
		});
		return 1 - Math.exp(-0.42 * Math.max(0, sum * (cells / rays) ** 2 - 0.3));
	};
}

/** Shares a point between the four cells round it. */
function spread(x: number, y: number, visit: (column: number, row: number, share: number) => void): void {
	const [column, row] = [Math.floor(x), Math.floor(y)];
	visit(column, row, (column + 1 - x) * (row + 1 - y));
	visit(column + 1, row, (x - column) * (row + 1 - y));
	visit(column, row + 1, (column + 1 - x) * (y - row));
	visit(column + 1, row + 1, (x - column) * (y - row));
}

const WATER_LIGHT = '#8fe4ff';

/** Sun off moving water, on a bare wall. It casts next to no shade, which would muddy it. */
export const caustics: Look = stage => {
	const height = wallHeight(stage);
	const light = gobo(
		{ ...stage, pale: true, lighting: { ...stage.lighting, light: WATER_LIGHT } },
		['caustics'],
		random => {
			const net = causticNet(random);
			return (x, y) => {
				const reach = bell(x * 0.5 - (y - height * 0.58) * 0.86, 0, 560) * smoothStep(0, 280, y);
				return reach * (0.2 + 0.8 * net((x * 0.86 + y * 0.5) * 0.68, y * 0.95 - x * 0.55));
			};
		},
		{ step: 4, blur: 3.5, surround: 0.1 },
	);
	return seconds =>
		swayed(
			light,
			y => sweep(stage, seconds) + Math.sin(y / 160 + seconds * 2.2) * 11 + Math.sin(y / 90 - seconds * 1.7) * 3,
		);
};

const SPECTRUM = ['#ff5a4a', '#ffa83c', '#fff08a', '#7cf0a8', '#58b4ff', '#9a78ff'];

/** Sun through a bevelled glass: long streaks that part into colours at their edges. */
export const prism: Look = stage => {
	const { heart, side, box } = stage;
	const colour = lightOf(stage);
	const shape = { x: -620, y: -520, width: 1240, height: 1040 };
	const streak = sprite(['prism', colour, side], shape, { resolution: 0.2 }, (pen, random) => {
		const [white, hue, phase] = [channelsOf(colour), ramp(SPECTRUM), random.between(0, TURN)];
		field(pen, shape, 5, (x, y) => {
			const along = (x * side * 0.79 + y * 0.61) / 760;
			const across = (y * 0.79 - x * side * 0.61) / (84 + 44 * along);
			const parted = smoothStep(-0.9, 0.3, along);
			const threads = 0.88 + 0.12 * Math.sin(across * 8 + phase);
			const strength = smoothStep(1.2, 0.35, Math.abs(across)) * smoothStep(1, 0.45, Math.abs(along)) * threads;
			return withAlpha(blend(white, hue(0.5 + across * 0.56), 0.12 + 0.5 * parted), strength * 0.85);
		});
	});
	const reach = Math.min(330, box.width / 2 + 60);
	return seconds =>
		[
			{ x: 0, y: 0, size: 1.15, opacity: 1 },
			{ x: -reach, y: 250, size: 0.42, opacity: 0.5 },
		].map(({ x, y, size, opacity }, position) => {
			const gleam = 0.86 + 0.14 * Math.sin(seconds * 2 + position * 2);
			return put(
				streak,
				heart.x + side * x + sweep(stage, seconds, 110 + position * 40),
				heart.y + y,
				size,
				opacity * gleam,
			);
		});
};

interface Lights {
	/** Some take the ad's colours. */
	festive?: boolean;
	driven?: Beat;
}

/** Lamps far behind the product, which the lens opens into discs. They hang in a loose arc, and the nearer drift faster. */
export function farLights({ festive, driven }: Lights = {}): Look {
	return stage => {
		const { random, top, side, colours } = stage;
		const warm = mix(lightOf(stage), '#ffd9a0', stage.pale ? 0 : 0.4);
		const tints = festive
			? [warm, ...colours.map(colour => mix(colour, warm, 0.5)), '#fff6e6']
			: [warm, '#fff6e6', warm];
		const discs = tints.map(bokeh);
		const lowest = FRAME.height - 310;
		const lamps = swarm(26, position => {
			const share = cycle(position * 0.618);
			const size = position % 4 ? random.between(0.36, 0.62) : random.between(0.9, 1.3);
			const hung = 0.5 + side * (share - 0.5) * 0.5 + random.between(-0.36, 0.36);
			const [x, y] = [lerp(-120, FRAME.width + 120, share), lerp(top + 170, lowest, hung)];
			const strength = random.between(0.35, 1) * (0.72 - size * 0.36) * (stage.pale ? 1.5 : 1);
			return seconds => {
				const lit = driven ? 0.6 + 0.5 * driven(seconds) : 0.82 + 0.18 * Math.sin(seconds * 1.8 + position);
				const rise = festive ? seconds * 26 * size : 0;
				return put(nth(discs, position), x + sweep(stage, seconds, 130 * size), y - rise, size, strength * lit);
			};
		});
		return together(shade(stage, 0.3), lamps);
	};
}

/** A few soap bubbles. */
export const bubbles: Look = stage => {
	const { heart, box, top, floor, random } = stage;
	const film = soapBubble(160);
	return swarm(7, position => {
		const x = heart.x + (position % 2 ? 1 : -1) * Math.min(440, box.width / 2 + random.between(10, 190));
		const size = position % 3 ? random.between(0.2, 0.42) : random.between(0.65, 0.95);
		return seconds => {
			const [life, wobble] = [cycle(position / 7 + seconds * 0.07), Math.sin(seconds * 2 + position)];
			const y = lerp(floor, top + 200, life);
			return put(film, x + wobble * 18, y, size, lifelong(life, 0.08, 0.9) * 0.85, size * (1 + wobble * 0.03));
		};
	});
};
