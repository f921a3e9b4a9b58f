import { smoothStep } from '../paint/brush';
import { blend, mix } from '../paint/colour';
import { cycle, flipbook, put, together } from './motion';
import { paintSolids, type Surface } from './solids';
import { backlight, dimming, footShadow, sprite } from './sprites';
import { bell, glazed, type Material } from './studio';
import { onTable } from './table';
import type { Motion, Stage } from './types';

function paper({ lighting }: Stage, dim?: (u: number, v: number) => number): Material {
	const stock = glazed('#f8eedc', { ...lighting, dark: mix(lighting.dark, '#6a5034', 0.7) }, 0, dim);
	return (normal, u, v) => {
		const ruled = u > 0.14 && u < 0.88 && v > 0.1 && v < 0.9 ? bell(cycle(v * 13), 0.5, 0.2) : 0;
		return blend(stock(normal, u, v), [96, 84, 72], ruled * 0.3);
	};
}

/** A ruled book lies open, and its pages turn one after another. */
export function leafing(stage: Stage): Motion {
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
