import { lerp } from '../../geometry';
import { nth } from '../../lists';
import { seededRandom } from '../../random';
import { type Draw, FRAME } from '../../render/frame';
import { roughNoise, smoothStep, TURN } from '../paint/brush';
import { mix } from '../paint/colour';
import { cycle, flipbook, lifelong, put, slowMotion, swarm, together } from './motion';
import { paintSolids, pitched, rolled, type Surface } from './solids';
import { backlight, footShadow, haze, powder, RADIUS, shade, spark, sprite, square, dimming } from './sprites';
import { bell, blend, daylight, glazed, type Material, ramp } from './studio';
import { onTable } from './table';
import type { Effect, Motion, Stage } from './types';

type Tumbler = (turns: number) => Draw;

/** A small solid in each of `poses` turns of a tumble, `pixels` across. */
function tumbler(name: unknown[], poses: number, pixels: number, blur: number, surface: Surface): Tumbler {
	const box = square(RADIUS * 1.3);
	const resolution = pixels / box.width;
	return flipbook(poses, share =>
		sprite([...name, share], box, { resolution, blur }, pen => {
			const at = (u: number, v: number) =>
				rolled(pitched(surface.at(u, v), 0.15 + Math.sin(share * TURN) * 0.85), share * TURN);
			paintSolids(pen, box, 0.7 / resolution, 0, [{ ...surface, at }]);
		}),
	);
}

/** A golden, broken bit of nothing in particular. */
function crumb(variant: number): Surface {
	const random = seededRandom('crumb', variant);
	const noise = roughNoise(random, 3);
	const breaks = Array.from({ length: 13 }, () => ({
		facing: rolled(pitched([0, 1, 0], random.between(0, TURN)), random.between(0, TURN)),
		depth: random.between(36, 78),
	}));
	const tone = ramp('#54240a', '#d08a30', '#ffe6a4');
	return {
		facets: [18, 11],
		material: (normal, u, v) =>
			tone(daylight(normal) * 1.05 - 0.06 + noise(u * 16, v * 9) * 0.2 + 0.45 * (1 - normal[2]) ** 2),
		at(u, v) {
			const [x, y, z] = [
				Math.sin(v * Math.PI) * Math.cos(u * TURN),
				Math.cos(v * Math.PI),
				Math.sin(v * Math.PI) * Math.sin(u * TURN),
			];
			const reach = Math.min(
				104,
				...breaks.map(({ facing, depth }) => depth / Math.max(0.01, x * facing[0] + y * facing[1] + z * facing[2])),
			);
			const rough = reach + noise(x * 2 + z, y * 2 - z) * 7;
			return [x * rough * 1.15, y * rough * 1.1, z * rough * 0.46];
		},
	};
}

function crunching(stage: Stage, wide: number): Motion {
	const { heart, floor, random, lighting } = stage;
	const shapes = [0, 1, 2, 3].map(crumb);
	const large = shapes.slice(0, 2).map((shape, variant) => tumbler(['crumb', variant], 60, 116, 0, shape));
	const small = shapes.map((shape, variant) => tumbler(['crumb', variant], 2, 36, 0, shape));
	const near = tumbler(['crumb', 'near'], 3, 50, 9, crumb(4));
	const [dust, speck] = [powder('#f2c474', lighting.dark, 0), spark('#ffd488')];
	const flying = (angle: number, reach: number, seconds: number) => {
		const flown = slowMotion(seconds) * reach;
		return [
			heart.x + Math.cos(angle) * flown * 620 * wide,
			Math.min(floor + reach * 60, heart.y + Math.sin(angle) * flown * (300 + 360 * wide) + seconds * seconds * 9),
		] as const;
	};
	const burst = (
		count: number,
		from: number,
		piece: (position: number) => (x: number, y: number, seconds: number) => Draw,
	) =>
		swarm(count, position => {
			const [angle, reach, draw] = [position * 2.4, random.between(from, 1.1), piece(position)];
			return seconds => draw(...flying(angle, reach, seconds), seconds);
		});
	const inner = wide < 1 ? 0.1 : 0.55;
	return together(
		shade(stage, 0.45),
		seconds => [put(dust, heart.x, heart.y, (2 + 5 * slowMotion(seconds)) * wide, 0.6 - 0.3 * slowMotion(seconds))],
		burst(60, inner, () => {
			const size = random.between(0.03, 0.08);
			return (x, y) => put(speck, x, y, size);
		}),
		burst(90, inner, position => {
			const [bit, size] = [nth(small, position)(random.next()), 0.09 + 0.24 * random.next() ** 2];
			return (x, y) => put(bit, x, y, size);
		}),
		burst(18, inner + 0.1, position => {
			const [start, size] = [(position % 3) * 0.15 - 0.24, random.between(0.42, 0.9)];
			return (x, y, seconds) => put(nth(large, position)(start + slowMotion(seconds) * 0.22), x, y, size);
		}),
		swarm(
			3,
			position => seconds =>
				put(
					near(position / 3),
					heart.x + (position - 1) * 460 * slowMotion(seconds),
					lerp(heart.y, floor + 330 - position * 50, slowMotion(seconds)),
					0.3 + 0.7 * slowMotion(seconds),
				),
		),
	);
}

export const CRUNCH: Effect = { close: stage => crunching(stage, 1), beside: stage => crunching(stage, 0.55) };

/** A thin sheet whose half-width at each point along it is `width`. */
function sheet(material: Material, width: (along: number) => number, curl: number): Surface {
	return {
		material,
		facets: [6, 14],
		at(u, v) {
			const across = (u * 2 - 1) * width(v);
			return [across, (v * 2 - 1) * 96, Math.sin(v * 3.6) * curl + Math.abs(across) * curl * 0.008];
		},
	};
}

interface Drift {
	count: number;
	/** In pixels a second. */
	wind: number;
	fall: number;
	sizes: [number, number];
	/** Turns a second. */
	spin: number;
}

/** Things carried across the frame by the air. The larger are nearer, and so faster. */
function drifting({ top, random }: Stage, kinds: Tumbler[], { count, wind, fall, sizes, spin }: Drift): Motion {
	const [wide, tall] = [FRAME.width + 400, FRAME.height - top + 200];
	return swarm(count, position => {
		const nearness = (position / count) ** 2;
		const [x, y, turn, size] = [
			cycle(position * 0.57),
			cycle(position * 0.755),
			random.next(),
			lerp(...sizes, nearness),
		];
		return seconds => {
			const gone = (seconds + slowMotion(seconds) * 0.7) * (0.6 + nearness);
			const flutter = Math.sin(seconds * 2.2 + position) * 34;
			const [left, down] = [cycle(x + (gone * wind) / wide) * wide - 200, cycle(y + (gone * fall) / tall) * tall];
			return put(nth(kinds, position)(turn + seconds * spin), left + flutter, top - 60 + down + flutter * 0.6, size);
		};
	});
}

function blowing(stage: Stage, count: number, largest: number): Motion {
	const { random, top, lighting } = stage;
	const leaves = [
		['#1e4210', '#62a028', '#dcf078'],
		['#3c4a0c', '#a4b42c', '#fff29a'],
	].map(([dark = '', mid = '', lit = ''], variant) => {
		const tone = ramp(dark, mid, lit);
		const blade: Material = (normal, u, v) => {
			const side = Math.abs(u - 0.5);
			const veins = bell(side, 0, 0.035) + 0.5 * bell(cycle(v * 7 - side * 3), 0.5, 0.1);
			return tone(daylight(normal) * 0.85 + veins * 0.22 + 0.2 * v - 0.1);
		};
		const outline = (along: number) =>
			2.5 +
			46 * Math.sin(Math.max(0, (along - 0.14) / 0.86) ** 0.75 * Math.PI) * smoothStep(1.25, 0.5, along) -
			2 * along;
		return tumbler(['leaf', variant], 30, variant ? 60 : 150, variant * 4, {
			...sheet(blade, outline, 36),
			facets: [6, 24],
		});
	});
	const gust = haze(mix(lighting.light, '#ffffff', 0.7));
	return together(
		backlight(stage, lighting.light, 0.4, 5),
		swarm(12, () => {
			const [start, y] = [random.next(), random.between(top + 160, 1700)];
			return seconds => {
				const life = cycle(start + seconds * 0.55);
				return put(gust, lerp(-300, 1380, life), y - life * 60, 4, lifelong(life) * 0.6, 0.07);
			};
		}),
		drifting(stage, leaves, { count, wind: 300, fall: -50, sizes: [largest * 0.3, largest], spin: 0.55 }),
	);
}

export const BREEZE: Effect = { close: stage => blowing(stage, 18, 1.9), wide: stage => blowing(stage, 50, 1.3) };

function foilsOf(stage: Stage): Tumbler[] {
	return [...stage.colours, '#ffc83c', '#fff4e4'].map(colour => {
		const tone = ramp(mix(colour, '#000000', 0.45), colour, mix(colour, '#ffffff', 0.85));
		const foil: Material = normal =>
			tone(0.2 + 0.4 * daylight(normal) + 0.5 * bell(normal[1] - normal[0] * 0.6, 0.45, 0.25));
		return tumbler(
			['confetti', colour],
			14,
			64,
			0,
			sheet(foil, () => 46, 34),
		);
	});
}

/** A cannon's worth, fired from behind the product. */
function popping(stage: Stage): Motion {
	const { heart, random } = stage;
	const foils = foilsOf(stage);
	return swarm(150, position => {
		const [reach, turn, size] = [random.between(330, 860), random.next(), 0.2 + 0.45 * (position / 150) ** 2];
		return seconds => {
			const flown = slowMotion(seconds) * reach;
			const [x, y] = [heart.x + Math.cos(position * 2.4) * flown * 0.8, heart.y + Math.sin(position * 2.4) * flown];
			return put(nth(foils, position)(turn + seconds * 0.8), x, y + seconds * 50 - 90, size);
		};
	});
}

export const CONFETTI: Effect = {
	close: popping,
	wide: stage => drifting(stage, foilsOf(stage), { count: 130, wind: 20, fall: 210, sizes: [0.18, 0.62], spin: 0.9 }),
};

function paper({ lighting }: Stage, dim?: (u: number, v: number) => number): Material {
	const stock = glazed('#f8eedc', { ...lighting, dark: mix(lighting.dark, '#6a5034', 0.7) }, 0, dim);
	return (normal, u, v) => {
		const ruled = u > 0.14 && u < 0.88 && v > 0.1 && v < 0.9 ? bell(cycle(v * 13), 0.5, 0.2) : 0;
		return blend(stock(normal, u, v), [96, 84, 72], ruled * 0.3);
	};
}

/** A ruled book lies open, and its pages turn one after another. */
function leafing(stage: Stage): Motion {
	const { lighting } = stage;
	const box = { x: -320, y: -440, width: 640, height: 560 };
	/** A page that has turned by `share`, `raised` above the cover. Its free edge lags behind. */
	const page = (share: number, raised: number, material: Material, size = 1): Surface => ({
		material,
		facets: [20, 2],
		at(u, v) {
			let [x, y] = [0, raised * 0.4];
			for (let step = 0.05; step < 1; step += 0.1) {
				const out = step * u;
				const arch = (raised / 34) * Math.exp(-out * 4.5) * Math.cos(share * Math.PI);
				const angle = share * Math.PI + arch - Math.sin(share * Math.PI) * (out - 0.3) * 1.3;
				[x, y] = [x + Math.cos(angle) * u * 26 * size, y + Math.sin(angle) * u * 28 * size];
			}
			const z = (v - 0.5) * 340 * size;
			return [x * (1 + z / 1700) + z * 0.12, y, z];
		},
	});
	const leaf = paper(stage, u => 0.3 + 0.62 * smoothStep(0, 0.5, u));
	const picture = (name: unknown, resolution: number, surfaces: () => Surface[]) =>
		sprite(['book', name, lighting], box, { resolution, blur: 0.6 / resolution }, pen =>
			paintSolids(pen, box, 1 / resolution, 0.55, surfaces()),
		);
	const book = picture('open', 0.7, () =>
		[0, 1].flatMap(side => [
			page(side, 0, glazed(lighting.dark, lighting, 0.2), 1.06),
			...[40, 30, 20, 10].map(raised =>
				page(side, raised, raised === 40 ? leaf : paper(stage, () => 0.5 + raised / 150)),
			),
		]),
	);
	const turning = flipbook(18, share => picture(share, 0.42, () => [page(smoothStep(-0.15, 1.15, share), 41, leaf)]));
	const shadow = footShadow(stage, 240);
	return together(
		dimming(stage),
		backlight(stage, lighting.light, 0.4, 4),
		onTable(stage, 620, 600, seconds => {
			const turns = [0, 1, 2]
				.map(position => cycle(seconds * 0.8 + position / 3))
				.sort((a, b) => Math.abs(b - 0.5) - Math.abs(a - 0.5));
			return [...shadow, ...[book, ...turns.map(turning)].map(part => put(part, 0, -30))];
		}),
	);
}

export const PAGES: Effect = {
	close(stage) {
		const loose = tumbler(
			['page', stage.lighting],
			36,
			150,
			1,
			sheet(paper(stage), () => 68, 30),
		);
		return together(
			dimming(stage),
			drifting(stage, [loose], { count: 15, wind: 70, fall: -130, sizes: [0.8, 1.8], spin: 0.32 }),
		);
	},
	beside: leafing,
};
