import { createNoise2D } from 'simplex-noise';
import type { Random } from '../../../random';
import { downwards, field, fillBox, glow, oval, type Pen, smoothStep, strokeAsFill, TURN } from '../../paint/brush';
import { channelsOf, fade, mix } from '../../paint/colour';
import { lerp } from '../../../geometry';
import { STAGE } from '../../zones';
import { GRAIN, STAGE_BOTTOM } from '../layers';
import type { Colourway } from '../palettes';
import type { Layer } from '../types';
import { ground, margins, type Page, type Sheet } from './page';

function mist({ pale }: Colourway): string {
	return mix(pale, '#ffffff', 0.5);
}

const stock: Page['stock'] = own => ({
	inks: { text: own.shade, accent: own.deep, ground: mist(own) },
	lighting: { dark: own.deep, mid: mix(own.vivid, own.pale, 0.5), light: mist(own) },
	person: { as: 'print', colour: mix(own.deep, own.shade, 0.6) },
});

/** Pale behind the type, and deep enough lower down for a white product to stand out. */
function paintDepths(pen: Pen, { own, partner, top, side }: Sheet): void {
	const depths = downwards(pen, [
		[0, mist(own)],
		[top - 140, own.pale],
		[top + 420, mix(own.vivid, own.pale, 0.5)],
		[STAGE_BOTTOM, mix(own.vivid, own.pale, 0.12)],
	]);
	fillBox(pen, STAGE, depths);
	glow(pen, 540 + side * 620, 420, 760, partner.pale, 0.8);
}

/** The net of light that ripples throw on the floor of a pool: bright where two cells of a warped grid meet. */
function paintCaustics(pen: Pen, random: Random, cell: number): void {
	const noise = createNoise2D(random.next);
	const jitter = Array.from({ length: 512 }, () => random.next());
	field(pen, STAGE, 4, (x, y) => {
		const u = 20 + x / cell + noise(x / 260, y / 260) * 0.26;
		const v = 20 + (y / cell) * 1.25 + noise(y / 260 + 40, x / 260) * 0.26;
		let [nearest, next] = [9, 9];
		for (let neighbour = 0; neighbour < 9; neighbour++) {
			const [column, row] = [Math.floor(u) + (neighbour % 3) - 1, Math.floor(v) + Math.floor(neighbour / 3) - 1];
			const slot = (column * 31 + row * 17) % 256;
			const distance = (column + (jitter[slot] ?? 0) - u) ** 2 + (row + (jitter[slot + 256] ?? 0) - v) ** 2;
			[nearest, next] = distance < nearest ? [distance, nearest] : [nearest, Math.min(next, distance)];
		}
		const edge = Math.sqrt(next) - Math.sqrt(nearest);
		const brightness = 0.62 * Math.exp(-edge * 24) + 0.3 * Math.exp(-edge * 5);
		return [255, 255, 255, brightness * (0.25 + nearest * 1.5) * (0.35 + 0.65 * smoothStep(300, 900, y))];
	});
}

function caustics({ make }: Sheet, cell: number, depth: number, drift: number): Layer {
	const net = make.still(`caustics ${cell}`, depth, STAGE, { resolution: 0.3, under: null }, (pen, random) =>
		paintCaustics(pen, random, cell),
	);
	return { ...net, drift: { x: drift, y: 0 }, sway: 14, shimmer: 0.45 };
}

function paintBubble(pen: Pen, x: number, y: number, radius: number, { deep }: Colourway): void {
	const skin = pen.createRadialGradient(x - radius * 0.12, y - radius * 0.12, radius * 0.5, x, y, radius);
	skin.addColorStop(0, fade('#ffffff', 0.05));
	skin.addColorStop(0.72, fade(deep, 0.16));
	skin.addColorStop(0.93, fade('#ffffff', 0.45));
	skin.addColorStop(1, fade('#ffffff', 0.85));
	pen.fillStyle = skin;
	oval(pen, x, y, radius);
	glow(pen, x + radius * 0.36, y + radius * 0.45, radius * 0.45, '#ffffff', 0.65, 0.7);
	pen.fillStyle = fade('#ffffff', 0.9);
	oval(pen, x - radius * 0.42, y - radius * 0.52, radius * 0.2, radius * 0.09, -0.7);
}

function bubbles({ make, own, top }: Sheet): Layer[] {
	return margins(top + 160).map(({ x, y }, position) => {
		const radius = 60 + ((position * 53) % 110);
		const box = { x: x - radius - 90, y: y - radius - 90, width: 2 * radius + 180, height: 2 * radius + 180 };
		const cluster = make.still(
			`bubble ${position}`,
			0.7 + position * 0.15,
			box,
			{ resolution: 0.7, under: null },
			pen => {
				paintBubble(pen, x, y, radius, own);
				paintBubble(pen, x + (x < 540 ? 1 : -1) * (radius + 30), y - radius * 0.7, 28, own);
			},
		);
		return { ...cluster, drift: { x: 0, y: -22 }, sway: 12 };
	});
}

function ripples({ make, own, focus }: Sheet): Layer {
	const box = { x: focus.x - 900, y: focus.y - 760, width: 1800, height: 1800 };
	const rings = make.still('ripples', 0.6, box, { resolution: 0.35, blur: 4 }, pen => {
		for (let ring = 0; ring < 7; ring++) {
			const strength = 1 - ring / 8;
			for (const [drop, colour] of [
				[16, fade(own.deep, 0.26 * strength)],
				[0, fade('#ffffff', 0.8 * strength)],
			] as const) {
				pen.fillStyle = colour;
				pen.beginPath();
				pen.arc(focus.x, focus.y + 120 + drop, 200 + ring * 70 + ring ** 2 * 5, 0, TURN);
				strokeAsFill(pen, 13 + ring);
			}
		}
	});
	return { ...rings, pulse: 0.05 };
}

/** Pools of colour seen through ribbed glass, each rib of which squeezes a wider view. */
function paintReeds(pen: Pen, random: Random, { own, partner, top }: Sheet): void {
	const noise = createNoise2D(random.next);
	const [light, deep, other] = [
		channelsOf(mist(own)),
		channelsOf(own.vivid),
		channelsOf(mix(partner.pale, partner.vivid, 0.4)),
	];
	field(pen, STAGE, 4, (x, y) => {
		const rib = (((x + 1000) % 72) - 36) / 36;
		const seenX = x + rib * 130;
		const depth = smoothStep(top - 420, top + 700, y + noise(seenX / 700, y / 900) * 300) * 0.85;
		const tint = smoothStep(0, 0.8, noise(seenX / 800 + 9, y / 800)) * 0.8;
		const gleam = smoothStep(0.7, 1, rib) * 26 - smoothStep(-0.6, -1, rib) * 12;
		const tone = (channel: 0 | 1 | 2) => lerp(light[channel], lerp(deep[channel], other[channel], tint), depth) + gleam;
		return [tone(0), tone(1), tone(2), 1];
	});
}

const depths = (sheet: Sheet) => ground(sheet, { resolution: 0.35, grain: GRAIN - 2 }, pen => paintDepths(pen, sheet));

export const WATER_PAGES = {
	pool: {
		description: 'sunlight in shallow water',
		stock,
		layers: sheet => [depths(sheet), caustics(sheet, 250, 0.5, 11), caustics(sheet, 170, 0.7, -9)],
	},
	bubbles: { description: 'bubbles rising', stock, layers: sheet => [depths(sheet), ...bubbles(sheet)] },
	ripples: {
		description: 'ripples spreading on water',
		stock,
		layers: sheet => [depths(sheet), ripples(sheet), { ...caustics(sheet, 320, 0.5, 10), opacity: 0.5 }],
	},
	reeds: {
		description: 'colour behind ribbed glass',
		stock,
		layers: sheet => [
			ground(sheet, { grain: GRAIN - 2 }, (pen, random) => paintReeds(pen, random, sheet)),
			...bubbles(sheet).slice(3, 5),
		],
	},
} satisfies Record<string, Page>;
