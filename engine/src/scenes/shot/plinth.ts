import type { Draw } from '../../render/frame';
import { across, at, blended, downwards, fillBox, glow, oval, type Pen } from '../paint/brush';
import { fade, mix } from '../paint/colour';
import { painted } from '../paint/picture';
import { band, STAGE_BOTTOM } from '../sets/layers';
import { STAGE } from '../zones';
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
};

export interface Footing {
	/** The middle of the product's lowest edge. */
	x: number;
	y: number;
	width: number;
	height: number;
	lightFromLeft: boolean;
	/** False for a product that lies flat, and so casts the shadow of its own outline. */
	touches: boolean;
}

/** Pale stone, so that it stands out from the wall. */
function stoneOf({ mid, light }: Lighting): Stone {
	const top = mix(light, '#ffffff', 0.55);
	return { top, lit: mix(mid, top, 0.8), face: mix(mid, light, 0.62), dark: mix(mid, light, 0.14) };
}

/** Three ovals, ever tighter and darker, round the origin. Light comes from the right. */
export function contactShadow(pen: Pen, { width }: Footing, depth: number, { dark }: Lighting): void {
	const shadow = mix(dark, '#000000', 0.5);
	glow(pen, -width * 0.3, 0, width * 0.85, shadow, 0.55, (depth * 1.2) / width);
	glow(pen, -width * 0.04, depth * 0.14, width * 0.72, shadow, 0.9, (depth * 0.95) / width);
	glow(pen, 0, depth * 0.24, width * 0.62, shadow, 1, (depth * 0.62) / width);
}

/** A plinth with a lower one on each side, as in a shop window. */
export function podiumDraw(kind: Plinth, footing: Footing, lighting: Lighting): Draw {
	const { x, y, width, lightFromLeft } = footing;
	const radius = Math.max(130, width * 0.5 + 70);
	const depth = Math.min(70, 18 + radius * 0.17);
	const top = y - depth * 0.42;
	const box = band(top - depth - 8);
	return painted(['plinth', kind, footing, lighting], box, { resolution: 0.66, grain: 4 }, pen => {
		const carve = (wide: number, deep: number) => CARVINGS[kind](pen, wide, deep, stoneOf(lighting));
		pen.translate(x, top);
		pen.scale(lightFromLeft ? -1 : 1, 1);
		at(pen, radius + 110, 150, () => carve(200, 46));
		carve(radius, depth);
		at(pen, -radius - 110, 300, () => carve(250, 70));
		blended(pen, 'source-atop', () => {
			const falloff = downwards(pen, [
				[depth, fade(lighting.dark, 0)],
				[STAGE_BOTTOM - top, fade(lighting.dark, 0.45)],
			]);
			fillBox(pen, { x: -STAGE.width, y: depth, width: STAGE.width * 2, height: HEIGHT }, falloff);
			contactShadow(pen, footing, depth, lighting);
		});
	});
}
