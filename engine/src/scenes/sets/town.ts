import type { Random } from '../../random';
import { at, blended, glow, line, oval, type Pen, polygon, slab, strokeAsFill } from '../paint/brush';
import { fade } from '../paint/colour';
import { PERIOD } from './layers';

// Silhouettes in the pen's fill colour, standing on `y`. Rows of things span one period of a strip.

export const LAMPLIGHT = '#ffd692';

interface Skyline {
	y: number;
	tallest: number;
	width: number;
	/** The share of windows that are lit. */
	lit: number;
}

export function skyline(pen: Pen, random: Random, { y, tallest, width, lit }: Skyline): void {
	const stone = pen.fillStyle;
	for (let x = 0; x < PERIOD;) {
		const wide = width * random.between(0.55, 1.25);
		const top = y - tallest * (0.22 + 0.68 * random.next() ** 1.8);
		pen.fillStyle = stone;
		pen.fillRect(x, top, wide, y + 200 - top);
		const crown = random.next();
		if (crown < 0.6) {
			pen.fillRect(x + wide * 0.2, top - wide * crown * 0.5, wide * 0.55, wide);
		}
		if (crown < 0.25) {
			pen.fillRect(x + wide * 0.45, top - tallest * 0.12, 4, wide * 2);
		}
		const pane = wide / Math.round(random.between(4, 7));
		for (let row = top + pane; row < y; row += pane * 1.45) {
			const busy = lit * random.between(0, 2);
			for (let column = x + pane * 0.55; column < x + wide - pane * 0.7; column += pane) {
				if (random.next() < busy) {
					pen.fillStyle = fade(LAMPLIGHT, random.between(0.3, 0.95));
					pen.fillRect(column, row, pane * 0.55, pane * 0.7);
				}
			}
		}
		x += wide * random.between(0.8, 1.2);
	}
	pen.fillStyle = stone;
}

export function bulb(pen: Pen, x: number, y: number, radius: number): void {
	blended(pen, 'source-over', () => {
		glow(pen, x, y, radius * 7, LAMPLIGHT, 0.6);
		pen.fillStyle = '#fff8e0';
		oval(pen, x, y, radius);
	});
}

export function streetLamp(pen: Pen, x: number, y: number, height: number, lit: boolean): void {
	const draw = () => {
		slab(pen, -13, -110, 26, 110, 6);
		pen.fillRect(-6, -620, 12, 620);
		slab(pen, -17, -626, 34, 12, 4);
		line(pen, 5, [
			[-16, -624],
			[-30, -690],
			[30, -690],
			[16, -624],
		]);
		polygon(pen, [
			[-38, -688],
			[0, -726],
			[38, -688],
		]);
		if (lit) {
			bulb(pen, 0, -658, 16);
		}
	};
	at(pen, x, y, draw, { scale: height / 726 });
}

function sagging(pen: Pen, from: number, to: number, y: number, sag: number): void {
	pen.beginPath();
	pen.moveTo(from, y);
	pen.quadraticCurveTo((from + to) / 2, y + sag * 2, to, y);
	strokeAsFill(pen, 3);
}

export function stringLights(pen: Pen, y: number, span: number, sag: number): void {
	for (let x = 0; x < PERIOD; x += span) {
		sagging(pen, x, x + span, y, sag);
		for (let share = 0.05; share < 1; share += 0.1) {
			bulb(pen, x + span * share, y + sag * 4 * share * (1 - share) + 13, 8);
		}
	}
}

export function powerLine(pen: Pen, y: number, height: number): void {
	for (let x = 0; x < PERIOD; x += 900) {
		pen.fillRect(x - 6, y - height, 12, height);
		for (const drop of [26, 70]) {
			pen.fillRect(x - 52, y - height + drop, 104, 7);
			sagging(pen, x, x + 900, y - height + drop, 58);
		}
	}
}

export function railing(pen: Pen, y: number, height: number, gap: number): void {
	pen.fillRect(0, y - height, PERIOD + 1, 10);
	pen.fillRect(0, y - height * 0.55, PERIOD + 1, 4);
	for (let x = 0; x < PERIOD; x += gap) {
		pen.fillRect(x, y - height, 8, height);
	}
}

export function picketFence(pen: Pen, y: number, height: number): void {
	pen.fillRect(0, y - height * 0.7, PERIOD + 1, 12);
	for (let x = 0; x < PERIOD; x += 50) {
		slab(pen, x, y - height, 24, height, [12, 12, 0, 0]);
	}
}

/** A terrace of old houses with bright shop windows, against which a walker stands out. */
export function shopfronts(pen: Pen, random: Random, y: number, windowLight: string): void {
	const stone = pen.fillStyle;
	for (let x = 0; x < PERIOD; x += 300) {
		const top = y - random.between(470, 700);
		pen.fillStyle = stone;
		pen.fillRect(x, top, 301, y + 100 - top);
		pen.fillRect(x - 8, top + 14, 316, 14);
		pen.fillRect(x + random.between(30, 220), top - 44, 34, 50);
		for (let row = top + 60; row < y - 340; row += 118) {
			for (const column of [36, 126, 216]) {
				pen.fillStyle = fade(windowLight, random.pick([0.14, 0.2, 0.5, 0.85]));
				slab(pen, x + column, row, 48, 78, [20, 20, 0, 0]);
			}
		}
		glow(pen, x + 150, y - 110, 260, windowLight, 0.4);
		pen.fillStyle = fade(windowLight, random.between(0.7, 1));
		const arch = random.pick([4, 56]);
		slab(pen, x + 24, y - 220, 116, 205, [arch, arch, 0, 0]);
		slab(pen, x + 160, y - 220, 116, 205, [arch, arch, 0, 0]);
	}
	pen.fillStyle = stone;
}

/** Far lights, so out of focus that each is a disc. */
export function bokeh(pen: Pen, random: Random, top: number, bottom: number, colours: readonly string[]): void {
	for (let light = 0; light < 60; light++) {
		pen.fillStyle = fade(random.pick(colours), random.between(0.1, 0.5));
		oval(pen, random.next() * PERIOD, random.between(top, bottom), random.between(12, 36));
	}
}

export function birds(pen: Pen, random: Random, x: number, y: number): void {
	for (let bird = 0; bird < 7; bird++) {
		const lift = random.between(-3, 11);
		const draw = () => {
			pen.beginPath();
			pen.moveTo(-17, -lift);
			pen.quadraticCurveTo(-7, -9, 0, 0);
			pen.quadraticCurveTo(7, -9, 17, -lift);
			strokeAsFill(pen, 3);
		};
		at(pen, x + bird * 40 + random.between(-20, 20), y + random.between(-55, 55), draw, {
			scale: random.between(0.55, 1),
		});
	}
}
