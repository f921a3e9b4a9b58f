import type { Random } from '../../random';
import { at, blended, glow, line, oval, type Pen, polygon, slab } from '../paint/brush';
import { FLOOR_Y } from '../zones';
import { housePlant, stem, twig } from './flora';
import { bulb, LAMPLIGHT } from './town';

// Silhouettes in the pen's fill colour, at the back of a room.

/** The foot of the back wall. */
export const SKIRTING_Y = FLOOR_Y - 70;

export function pendant(pen: Pen, x: number, y: number): void {
	pen.fillRect(x - 2, 560, 4, y - 600);
	bulb(pen, x, y + 2, 15);
	slab(pen, x - 58, y - 52, 116, 52, [58, 58, 0, 0]);
}

export function floorLamp(pen: Pen, x: number): void {
	pen.fillRect(x - 5, 900, 10, SKIRTING_Y - 880);
	oval(pen, x, SKIRTING_Y + 20, 62, 11);
	blended(pen, 'source-over', () => {
		glow(pen, x, 860, 330, LAMPLIGHT, 0.7);
		pen.fillStyle = '#ffe9bc';
		polygon(pen, [
			[x - 56, 780],
			[x + 56, 780],
			[x + 92, 915],
			[x - 92, 915],
		]);
	});
}

export function books(pen: Pen, random: Random, x: number, y: number, width: number): void {
	pen.fillRect(x, y, width, 12);
	for (let left = x + 8; left < x + width - 50; left += random.pick([21, 23, 26, 44])) {
		const tall = random.between(70, 118);
		at(pen, left, y, () => pen.fillRect(0, -tall, 19, tall), { angle: random.pick([0, 0, 0, 0.14]) });
	}
}

export function jars(pen: Pen, random: Random, x: number, y: number, width: number): void {
	pen.fillRect(x, y, width, 12);
	for (let left = x + 14; left < x + width - 60; left += random.between(62, 84)) {
		const tall = random.between(46, 104);
		slab(pen, left, y - tall, 48, tall, [16, 16, 4, 4]);
		pen.fillRect(left + 14, y - tall * 1.25, 20, tall);
	}
}

export function hangingPans(pen: Pen, x: number, y: number): void {
	pen.fillRect(x - 30, y, 420, 7);
	[52, 16, 40, 20, 60].forEach((radius, position) => {
		const hook = x + position * 90;
		pen.fillRect(hook - 5, y, 10, 110);
		oval(pen, hook, y + 100 + radius, radius, Math.max(radius, 28));
	});
}

export function hangingPlant(pen: Pen, random: Random, x: number, y: number): void {
	pen.fillRect(x - 1.5, 560, 3, y - 560);
	slab(pen, x - 44, y, 88, 62, [2, 2, 40, 40]);
	for (const side of [-1, -0.6, 0.5, 1]) {
		const trail = twig(random.between(170, 300), Math.PI / 2 - side * 0.8, side * 1.1);
		stem(pen, random, x + side * 30, y, { ...trail, leafLength: 38 });
	}
}

export function potPlant(pen: Pen, random: Random, x: number, height: number): void {
	housePlant(pen, random, x, SKIRTING_Y + 24, height);
}

export function squatRack(pen: Pen, x: number): void {
	for (const side of [-1, 1]) {
		pen.fillRect(x + side * 130 - 9, 820, 18, SKIRTING_Y - 800);
		slab(pen, x + side * 190 - 13, 990, 26, 170, 8);
		slab(pen, x + side * 218 - 10, 1015, 20, 120, 8);
	}
	pen.fillRect(x - 130, 820, 260, 14);
	pen.fillRect(x - 260, 1070, 520, 10);
}

export function dumbbellRack(pen: Pen, x: number): void {
	for (const y of [1330, 1440]) {
		pen.fillRect(x - 170, y, 340, 10);
		for (const left of [-160, -45, 70]) {
			pen.fillRect(x + left, y - 28, 90, 9);
			[0, 66].forEach(end => slab(pen, x + left + end, y - 48, 24, 48, 6));
		}
	}
	[-170, 160].forEach(leg => pen.fillRect(x + leg, 1330, 10, SKIRTING_Y - 1310));
}

export function ringRopes(pen: Pen): void {
	[60, 1020].forEach(x => slab(pen, x - 20, 1090, 40, SKIRTING_Y - 1070, 12));
	for (const y of [1140, 1260, 1380]) {
		line(pen, 11, [
			[-140, y + 20],
			[60, y],
			[540, y + 16],
			[1020, y],
			[1220, y + 20],
		]);
	}
}

export function airliner(pen: Pen, x: number, y: number): void {
	const draw = () => {
		slab(pen, -150, -13, 300, 27, [6, 40, 22, 26]);
		polygon(pen, [
			[-148, -8],
			[-172, -66],
			[-152, -66],
			[-100, -10],
		]);
		polygon(pen, [
			[46, 4],
			[-62, 70],
			[-82, 70],
			[-22, 4],
		]);
		slab(pen, 0, 22, 42, 17, 6);
	};
	at(pen, x, y, draw, { angle: -0.22 });
}

export function seats(pen: Pen, x: number): void {
	for (let seat = 0; seat < 3; seat++) {
		slab(pen, x + seat * 124, 1310, 112, 150, 18);
	}
	pen.fillRect(x, 1455, 360, 14);
	[40, 310].forEach(leg => pen.fillRect(x + leg, 1460, 10, SKIRTING_Y - 1440));
}

export function neonTube(pen: Pen, x: number, colour: string): void {
	blended(pen, 'source-over', () => {
		glow(pen, x, 1120, 190, colour, 0.9, 3);
		pen.fillStyle = '#ffffff';
		slab(pen, x - 5, 760, 10, 720, 5);
	});
}

export function bathtub(pen: Pen, x: number): void {
	slab(pen, x - 250, 1330, 500, 185, [0, 0, 120, 120]);
	slab(pen, x - 275, 1312, 550, 24, 12);
	[-150, 150].forEach(foot => slab(pen, x + foot - 14, 1500, 28, 54, 12));
	line(pen, 11, [
		[x + 200, 1320],
		[x + 200, 1200],
		[x + 175, 1178],
		[x + 140, 1184],
		[x + 128, 1214],
	]);
}

/** The foot of a bed that comes in from the left as far as `x`, with a throw over it. */
export function bedEnd(pen: Pen, x: number): void {
	slab(pen, x - 400, 1350, 400, 140, 44);
	slab(pen, x - 330, 1296, 190, 80, 40);
	slab(pen, x - 6, 1290, 18, SKIRTING_Y - 1266, 9);
}
