import { wave, wrap } from '../curves';
import { FLAME_COLOUR, type Light } from '../light';
import { arc, beads, bend, blob, line, place, polygon, type Shape, slab, type Spot, stroke } from '../shapes';
import { sin, steps } from '../space';

/** A tuft of grass, which stirs once in a loop. */
export function tuft(x: number, height: number, phase: number): Shape[] {
	return steps(-1, 1, 4).map((lean, i) => {
		const tall = height * (1 - 0.3 * Math.abs(lean) - 0.15 * (i % 2));
		const tip: Spot = [x + lean * height * 0.5 + wave(phase, 1, i * 0.1), tall];
		return polygon(
			...bend([x + lean * 2 - 1, 0], [x + lean * 2, tall * 0.7], tip),
			...bend(tip, [x + lean * 2 + 1, tall * 0.6], [x + lean * 2 + 1, 0]),
		);
	});
}

export function daisy(x: number, height: number, phase: number): Shape[] {
	const head: Spot = [x + 2 + 1.2 * wave(phase, 1, x / 40), height];
	return [
		line(0.45, ...bend([x, 0], [x - 2, height * 0.6], head)),
		...steps(0, 300, 5).flatMap(angle => place([beads([0, 1, 0.7], [0, 3.2, 1.3])], head, { angle })),
	];
}

const LEAF = polygon(...bend([0, 0], [5, 5], [0, 12]), ...bend([0, 12], [-5, 5], [0, 0]));

/** Its stem starts at the origin. */
export function seedling(sway: number): Shape[] {
	return [
		line(0.55, [0, 0], [0, 13]),
		...place([LEAF], [0, 7], { angle: 66 + sway }),
		...place([LEAF], [0, 9], { angle: -60 + sway }),
		...place([LEAF], [0, 12], { angle: 6 + sway, scale: 0.85 }),
	];
}

/** Its blade points the way that the fingers do. */
export const TROWEL = [
	line(1.4, [0, -6], [0, 5]),
	line(0.6, [0, 5], [0, 10]),
	polygon([-4, 10], [4, 10], ...bend([4, 12], [4, 20], [0, 26]), ...bend([0, 26], [-4, 20], [-4, 12])),
];

/** Flat enough to sit on, 44 high. */
export const BOULDER = {
	stone: [
		polygon([-70, 0], [-69, 16], [-64, 24], [-63, 38], [-57, 44], [10, 45], [19, 40], [22, 26], [27, 16], [26, 0]),
		polygon([24, 0], [32, 15], [40, 19], [62, 18], [68, 9], [70, 0]),
	],
	cracks: [stroke(0.6, bend([-40, 42], [-32, 26], [-44, 12])), stroke(0.5, bend([-35, 27], [-18, 22], [-10, 8]))],
};

export const LOUNGER = [
	line(3.4, [-56, 76], [-12, 31], [106, 31]),
	line(1.5, [-50, 24], [108, 25]),
	line(1.3, [-42, 58], [-46, 25]),
	line(1.7, [-36, 24], [-42, 0]),
	line(1.7, [90, 24], [96, 0]),
];

/** Its pole stands at the origin, and its fringe stirs. */
export function parasol(phase: number): Shape[] {
	const scallops = steps(-63, 63, 7).map((x, i) =>
		polygon(
			...arc([x + 0.5 * wave(phase, 2, i * 0.2), 150.5], 9, 180, 360).map(([across, up]): Spot => [
				across,
				150.5 + (up - 150.5) * 0.7,
			]),
		),
	);
	return [
		line(1.3, [0, 2], [0, 182]),
		polygon(...bend([-72, 150], [-44, 176], [0, 178]), ...bend([0, 178], [44, 176], [72, 150])),
		...scallops,
	];
}

export const FIRE_PIT = [
	line(3.4, [-21, 4], [15, 15]),
	line(3.4, [21, 4], [-15, 15]),
	...[-27, 27].map(x => blob([x - 8, 0], [x - 5, 10], [x + 6, 9], [x + 8, 0])),
];

export function campfireLight(x: number, phase: number): Light {
	const tongues = [-9, -3, 3, 9].map((across, i) => {
		const tall = 46 - Math.abs(across) * 2.2 + 6 * wave(phase, 4 + (i % 3), i * 0.37);
		const edge = (side: number) =>
			steps(0, 1, 8).map((t): Spot => [
				x +
					across * (0.6 + t * 0.6) +
					3.4 * t * wave(phase, 5, t * 0.8 + i * 0.3) +
					side * 6 * sin(40 + t * 140) * (1 - t * 0.4),
				14 + t * tall,
			]);
		return polygon(...edge(1), ...edge(-1).reverse());
	});
	const sparks = steps(0, 1, 5).map((k, i) => {
		const age = wrap(phase * 2 + k * 1.83);
		return line(0.9 * sin(age * 180), [x + (i - 2.5) * 4 + 5 * wave(age, 1, k), 48 + age * 46]);
	});
	return {
		shapes: [...tongues, ...sparks],
		color: FLAME_COLOUR,
		centre: [x, 32],
		halo: 36 + 1.5 * wave(phase, 5),
		reach: 125,
	};
}

/** A hamper with a loaf sticking out of it. */
export const HAMPER = [
	polygon([-16, 0], [16, 0], [19, 22], [-19, 22]),
	line(1.2, ...arc([0, 24], 15, -10, 190)),
	line(3, [6, 20], [21, 42]),
	slab(-21, 20, 21, 23.4, 1.4),
];

/** A chequered rug that runs back from the front edge of the picture. */
export function rug(left: number, right: number): Shape[] {
	const [columns, middle] = [14, (left + right) / 2];
	const corner = (column: number, row: number): Spot => [
		middle + (column / columns - 0.5) * (right - left) * (1 - row * 0.03),
		row * 4,
	];
	return [
		line(0.4, corner(0, 0), corner(0, 3), corner(columns, 3), corner(columns, 0)),
		...[0, 1, 2].flatMap(row =>
			steps(row % 2, columns - 2 + (row % 2), columns / 2 - 1).map(column =>
				polygon(corner(column, row), corner(column + 1, row), corner(column + 1, row + 1), corner(column, row + 1)),
			),
		),
	];
}
