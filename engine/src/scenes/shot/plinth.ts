import type { Draw } from '../../render/frame';
import { across, at, blended, downwards, fillBox, glow, oval, type Pen, polygon, slab } from '../paint/brush';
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
	height: number;
	lightFromLeft: boolean;
	/** False for a product that hovers above it, and so leaves only a soft shadow. */
	touches: boolean;
}

function stoneOf({ dark, mid, light }: Lighting): Stone {
	return {
		top: mix(mid, light, 0.72),
		lit: mix(mid, light, 0.34),
		face: mix(mid, dark, 0.12),
		dark: mix(dark, mid, 0.3),
	};
}

/** Three ovals, ever tighter and darker, round the origin. Light comes from the right. */
function contactShadow(pen: Pen, { width, touches }: Footing, depth: number, { dark }: Lighting): void {
	const shadow = mix(dark, '#000000', 0.5);
	glow(pen, touches ? -width * 0.3 : 0, 0, width * (touches ? 0.85 : 0.55), shadow, 0.55, (depth * 1.2) / width);
	if (touches) {
		glow(pen, -width * 0.04, depth * 0.14, width * 0.72, shadow, 0.9, (depth * 0.95) / width);
		glow(pen, 0, depth * 0.24, width * 0.62, shadow, 1, (depth * 0.62) / width);
	}
}

/** A plinth that reaches the foot of the frame. `flanked` sets a lower one on each side, as in a shop window. */
export function plinthDraw(kind: Plinth, footing: Footing, lighting: Lighting, flanked: boolean): Draw {
	const { x, y, width, lightFromLeft } = footing;
	const radius = Math.max(130, width * 0.5 + (flanked ? 70 : 36)) * (kind === 'block' ? 1.14 : 1);
	const depth = Math.min(70, 18 + radius * 0.17);
	const top = y - depth * 0.42;
	const reach = flanked ? STAGE.width : radius * 1.2;
	const left = Math.max(STAGE.x, x - reach);
	const box = { ...band(top - depth - 8), x: left, width: Math.min(STAGE.x + STAGE.width, x + reach) - left };
	return painted(['plinth', kind, footing, lighting], box, { resolution: 0.66, grain: 4 }, pen => {
		// On show by itself it is of paler stone, so that it stands out from the wall.
		const stone = stoneOf(
			flanked
				? {
						...lighting,
						dark: lighting.mid,
						mid: mix(lighting.mid, lighting.light, 0.6),
						light: mix(lighting.light, '#ffffff', 0.6),
					}
				: lighting,
		);
		const carve = (wide: number, deep: number) => CARVINGS[kind](pen, wide, deep, stone);
		pen.translate(x, top);
		pen.scale(lightFromLeft ? -1 : 1, 1);
		if (flanked) {
			at(pen, radius + 110, 210, () => carve(200, 46));
		}
		carve(radius, depth);
		if (flanked) {
			at(pen, -radius - 70, 440, () => carve(250, 70));
		}
		blended(pen, 'source-atop', () => {
			const falloff = downwards(pen, [
				[depth, fade(lighting.dark, 0)],
				[STAGE_BOTTOM - top, fade(lighting.dark, flanked ? 0.5 : 0.85)],
			]);
			fillBox(pen, { x: -reach, y: depth, width: reach * 2, height: HEIGHT }, falloff);
			contactShadow(pen, footing, depth, lighting);
		});
	});
}

/** A polished top across the whole frame, with a shaft of light on it and the product's long shadow in that. */
export function counterDraw(footing: Footing, lighting: Lighting): Draw {
	const { x, y, width, height, lightFromLeft } = footing;
	const { dark, mid, light } = lighting;
	const box = band(y - 130);
	return painted(['counter', footing, lighting], box, { grain: 5, blur: 2.5 }, pen => {
		const top = downwards(pen, [
			[box.y, mix(mid, dark, 0.3)],
			[y + 200, mid],
			[STAGE_BOTTOM, mix(mid, dark, 0.6)],
		]);
		fillBox(pen, { ...box, y: box.y + 8 }, top);
		pen.translate(x, y - 16);
		pen.scale(lightFromLeft ? -1 : 1, 1);
		blended(pen, 'source-atop', () => {
			pen.transform(1, 0, -0.62, 1, 0, 0);
			const fading = (colour: string, strength: number) =>
				downwards(pen, [
					[-100, fade(colour, strength)],
					[STAGE_BOTTOM - y, fade(colour, strength * 0.15)],
				]);
			pen.filter = 'blur(6px)';
			pen.fillStyle = fading(light, 0.7);
			pen.fillRect(-width / 2 - 220, -130, width + 440, HEIGHT);
			pen.fillStyle = downwards(pen, [
				[0, fade(dark, 0.65)],
				[Math.min(640, height * 0.9), fade(dark, 0)],
			]);
			pen.fillRect(-width * 0.47, 0, width * 0.94, HEIGHT);
		});
		contactShadow(pen, footing, 40, lighting);
	});
}
