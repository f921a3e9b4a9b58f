import type { Draw } from '../../render/frame';
import { across, blended, downwards, fillBox, glow, oval, type Pen, polygon, slab } from '../paint/brush';
import { fade, mix } from '../paint/colour';
import { painted } from '../paint/picture';
import { STAGE_BOTTOM } from '../sets/layers';
import type { Lighting } from '../sets/types';
import type { Plinth } from '../story/direction';

interface Stone {
	top: string;
	lit: string;
	face: string;
	dark: string;
}

/** Painted with the middle of its top at the origin, and lit from the right. */
type Carving = (pen: Pen, radius: number, depth: number, stone: Stone) => void;
const HEIGHT = 1000;

function rounded(pen: Pen, radius: number, { lit, face, dark }: Stone) {
	return across(pen, [
		[-radius, mix(dark, face, 0.5)],
		[-radius * 0.7, dark],
		[radius * 0.1, face],
		[radius * 0.72, lit],
		[radius, mix(face, lit, 0.55)],
	]);
}

function roundTop(pen: Pen, radius: number, depth: number, { top, lit }: Stone): void {
	pen.fillStyle = top;
	oval(pen, 0, 2.5, radius, depth);
	pen.fillStyle = across(pen, [
		[-radius, lit],
		[radius, top],
	]);
	oval(pen, 0, 0, radius, depth);
}

const CARVINGS: Record<Plinth, Carving> = {
	column(pen, radius, depth, stone) {
		fillBox(pen, { x: -radius, y: 0, width: radius * 2, height: HEIGHT }, rounded(pen, radius, stone));
		roundTop(pen, radius, depth, stone);
	},
	fluted(pen, radius, depth, stone) {
		fillBox(pen, { x: -radius, y: 0, width: radius * 2, height: HEIGHT }, rounded(pen, radius, stone));
		for (let flute = 0; flute < 14; flute++) {
			const [from = 0, to = 0] = [flute, flute + 1].map(edge => -Math.cos((edge / 14) * Math.PI) * radius);
			const hollow = across(pen, [
				[from, fade(stone.top, 0.2)],
				[(from + to) / 2, fade(stone.face, 0)],
				[to, fade(stone.dark, 0.6)],
			]);
			fillBox(pen, { x: from, y: 0, width: to - from, height: HEIGHT }, hollow);
		}
		roundTop(pen, radius, depth, stone);
	},
	block(pen, radius, depth, { top, lit, face, dark }) {
		const corner = radius * 0.62;
		const front = across(pen, [
			[-radius, dark],
			[corner, face],
		]);
		fillBox(pen, { x: -radius, y: depth * 0.7, width: radius + corner + 1, height: HEIGHT }, front);
		pen.fillStyle = lit;
		polygon(pen, [
			[corner, depth * 0.7],
			[radius * 1.12, -depth],
			[radius * 1.12, HEIGHT],
			[corner, HEIGHT],
		]);
		pen.fillStyle = top;
		polygon(pen, [
			[-radius, depth * 0.7 + 1],
			[-radius * 0.55, -depth],
			[radius * 1.12, -depth],
			[corner, depth * 0.7 + 1],
		]);
	},
	table(pen, radius, depth, stone) {
		pen.fillStyle = rounded(pen, 34, stone);
		slab(pen, -17, 0, 34, HEIGHT, 0);
		pen.fillStyle = rounded(pen, radius, stone);
		oval(pen, 0, 22, radius, depth);
		pen.fillRect(-radius, 0, radius * 2, 22);
		roundTop(pen, radius, depth, stone);
	},
};

export interface Footing {
	/** The middle of the product's lowest edge. */
	x: number;
	y: number;
	width: number;
	lightFromLeft: boolean;
}

/** What a product stands on, with the product's own shadow on it. */
export function plinthDraw(kind: Plinth, footing: Footing, { dark, mid, light }: Lighting): Draw {
	const { x, y, width, lightFromLeft } = footing;
	const radius = Math.max(150, width * 0.5 + 62) * (kind === 'block' ? 1.12 : 1);
	const depth = Math.min(70, 18 + radius * 0.17);
	const stone = {
		top: mix(mid, light, 0.78),
		lit: mix(mid, light, 0.42),
		face: mix(mid, light, 0.08),
		dark: mix(dark, mid, 0.4),
	};
	const top = y - depth * 0.42;
	const box = { x: x - radius * 1.2, y: top - depth - 8, width: radius * 2.4, height: STAGE_BOTTOM - top + depth + 8 };
	return painted(['plinth', kind, footing, stone], box, { resolution: 0.75, grain: 4 }, pen => {
		pen.translate(x, top);
		pen.scale(lightFromLeft ? -1 : 1, 1);
		CARVINGS[kind](pen, radius, depth, stone);
		blended(pen, 'source-atop', () => {
			const falloff = downwards(pen, [
				[depth, fade(dark, 0)],
				[STAGE_BOTTOM - top, fade(dark, 0.8)],
			]);
			fillBox(pen, { x: -radius * 2, y: depth, width: radius * 4, height: HEIGHT }, falloff);
			const shadow = mix(dark, '#000000', 0.5);
			glow(pen, -width * 0.3, 0, width * 0.85, shadow, 0.5, depth / width);
			glow(pen, -width * 0.04, depth * 0.14, width * 0.72, shadow, 0.9, (depth * 0.95) / width);
			glow(pen, 0, depth * 0.24, width * 0.62, shadow, 1, (depth * 0.62) / width);
		});
	});
}
