import { nth } from '../../../lists';
import { at, downwards, fillBox, glow, line, oval, polygon, slab, strokeAsFill } from '../../paint/brush';
import { fade } from '../../paint/colour';
import { HORIZON_Y } from '../sky';
import { type Easel, every, LAMPLIGHT, span } from './plane';
import { castShadow } from './trees';

export const IRON = '#38404c';

/** The streak that a light at (x, y) leaves on wet ground. */
export function streak({ pen }: Easel, x: number, y: number, width: number, colour = LAMPLIGHT): void {
	const length = Math.min(260, 50 + (y - HORIZON_Y) * 2.4);
	glow(pen, x, y + length * 0.85, width, colour, 0.6, length / width);
}

export function streetLamp(easel: Easel, x: number, y: number, height: number, haze: number): void {
	const { pen, tone, sky, spark, variant } = easel;
	if (sky.dark) {
		streak(easel, x, y, 12 + height * 0.05);
	} else {
		castShadow(easel, x, y, height * 0.025, 0.2);
	}
	const draw = () => {
		pen.fillStyle = tone(IRON, haze, 0.2);
		slab(pen, -12, -110, 24, 110, 6);
		pen.fillRect(-5, -630, 10, 630);
		if (variant % 3 === 0) {
			pen.fillRect(-52, -622, 104, 7);
		} else {
			polygon(pen, [
				[-32, -688],
				[0, -722],
				[32, -688],
			]);
		}
		pen.fillStyle = sky.dark ? LAMPLIGHT : tone('#f0f4f0', haze, 0.6, 0.85);
		for (const lantern of variant % 3 === 0 ? [-48, 48] : [0]) {
			if (lantern) {
				oval(pen, lantern, -646, 23);
			} else {
				polygon(pen, [
					[-13, -630],
					[-25, -688],
					[25, -688],
					[13, -630],
				]);
			}
			if (sky.dark) {
				spark(lantern, -654, 20);
			}
		}
	};
	at(pen, x, y, draw, { scale: height / 722 });
}

type Point = readonly [x: number, y: number];

/** A wire that hangs between two points. Returns the point at any share of its length. */
export function wire({ pen }: Easel, from: Point, to: Point, sag: number, width = 2.5): (share: number) => Point {
	pen.beginPath();
	pen.moveTo(...from);
	pen.quadraticCurveTo((from[0] + to[0]) / 2, (from[1] + to[1]) / 2 + sag * 2, ...to);
	strokeAsFill(pen, width);
	return share => [
		from[0] + (to[0] - from[0]) * share,
		from[1] + (to[1] - from[1]) * share + sag * 4 * share * (1 - share),
	];
}

/** A string of bulbs, which are on from sunset. */
export function festoon(easel: Easel, from: Point, to: Point, sag: number, bulb: number): void {
	const { pen, tone, sky, spark } = easel;
	pen.fillStyle = tone(IRON, 0.3);
	const along = wire(easel, from, to, sag);
	const count = Math.round(Math.abs(to[0] - from[0]) / (bulb * 11));
	for (let socket = 0; socket < count; socket++) {
		const [x, y] = along((socket + 0.5) / count);
		pen.fillStyle = tone(IRON, 0.3);
		pen.fillRect(x - bulb * 0.4, y, bulb * 0.8, bulb * 1.4);
		pen.fillStyle = tone('#fff8e8', 0.1, 0.9, 0.85);
		oval(pen, x, y + bulb * 2, bulb);
		if (sky.dark || sky.time === 'sunset') {
			spark(x, y + bulb * 2, bulb);
		}
	}
}

/** A string of paper lanterns. */
export function lanterns(easel: Easel, from: Point, to: Point, radius: number): void {
	const { pen, tone, sky, variant } = easel;
	const papers = variant < 6 ? ['#ff6840', '#ff9048'] : ['#ffe4b0', '#ffc470'];
	pen.fillStyle = tone(IRON, 0.3);
	const along = wire(easel, from, to, radius * 2);
	const count = Math.round(Math.abs(to[0] - from[0]) / (radius * 6));
	for (let hook = 0; hook < count; hook++) {
		const [[x, y], paper] = [along((hook + 0.5) / count), nth(papers, hook)];
		pen.fillStyle = sky.dark ? paper : tone(paper, 0.15, 0.9);
		oval(pen, x, y + radius, radius, radius * 1.1);
		if (sky.dark) {
			glow(pen, x, y + radius, radius * 3, paper, 0.4);
			glow(pen, x, y + radius * 1.1, radius, '#fff4d0', 0.9);
		}
	}
}

export function bunting(easel: Easel, from: Point, to: Point, sag: number, haze: number): void {
	const { pen, tone, random } = easel;
	pen.fillStyle = tone(IRON, haze);
	const along = wire(easel, from, to, sag, 2);
	for (let share = 0.02; share < 0.96; share += 0.055) {
		const [left, right] = [along(share), along(share + 0.04)];
		pen.fillStyle = tone(random.pick(['#f05040', '#ffd040', '#fff8e8', '#40a8d0']), haze, 0.9);
		polygon(pen, [left, right, [(left[0] + right[0]) / 2, left[1] + (right[0] - left[0]) * 1.3]]);
	}
}

export function railing({ pen, tone, shine, variant }: Easel, y: number, height: number, haze: number): void {
	const iron = tone(IRON, haze, 0.3);
	if (variant % 2) {
		fillBox(pen, span(y - height, y), fade(shine, 0.13));
	} else {
		[0.25, 0.5, 0.75].forEach(share => fillBox(pen, span(y - height * share, y - height * share + 3), iron));
	}
	fillBox(pen, span(y - height, y - height + 10), iron);
	fillBox(pen, span(y - 8, y + 4), iron);
	every(225, x => pen.fillRect(x, y - height, 8, height));
	fillBox(pen, span(y - height - 2, y - height + 2), fade(shine, 0.8));
}

export function picketFence({ pen, tone, sky }: Easel, y: number, height: number, haze: number): void {
	fillBox(pen, span(y - height * 0.7, y - height * 0.6), tone('#fffaf0', haze, 0.2));
	fillBox(pen, span(y - 4, y + 22), fade(sky.land, 0.12));
	pen.fillStyle = downwards(pen, [
		[y - height, tone('#fffaf0', haze, 0.95)],
		[y, tone('#fffaf0', haze, 0.3)],
	]);
	every(30, x => slab(pen, x, y - height, 17, height, [9, 9, 0, 0]));
	every(300, x => pen.fillRect(x - 3, y - height * 1.14, 23, height * 1.14));
}

export function bench(easel: Easel, x: number, y: number, width: number, haze: number): void {
	const { pen, tone } = easel;
	castShadow(easel, x, y, width * 0.4, 0.15);
	const draw = () => {
		pen.fillStyle = tone(IRON, haze);
		[-88, 82].forEach(leg => pen.fillRect(leg, -104, 6, 104));
		pen.fillStyle = tone('#b07c4c', haze, 0.5);
		[-104, -86, -68, -48].forEach(slat => pen.fillRect(-100, slat, 200, 12));
	};
	at(pen, x, y, draw, { scale: width / 200 });
}

/** A dome tent, lit from within after dark. */
export function tent(easel: Easel, x: number, y: number, height: number, haze: number): void {
	const { pen, random, tone, sky } = easel;
	const cloth = random.pick(['#ff8c28', '#ffc030', '#f05838']);
	const dome = (left: number, right: number, top: number) => {
		pen.beginPath();
		pen.moveTo(left, 0);
		pen.bezierCurveTo(left * 0.85, top * 0.6, left * 0.5, top, 0, top);
		pen.bezierCurveTo(right * 0.5, top, right * 0.85, top * 0.6, right, 0);
	};
	castShadow(easel, x, y, height * 0.8, 0.2);
	const draw = () => {
		if (sky.dark) {
			glow(pen, 0, -20, 300, '#ffa040', 0.55, 0.5);
		}
		const skin = pen.createRadialGradient(10, sky.dark ? -20 : -95, 5, 0, -30, 115);
		skin.addColorStop(0, sky.dark ? '#ffdc88' : tone(cloth, haze, 1.2));
		skin.addColorStop(1, sky.dark ? '#b8441c' : tone(cloth, haze, 0.1));
		pen.fillStyle = skin;
		dome(-105, 105, -100);
		pen.fill();
		pen.fillStyle = fade('#401808', 0.3);
		dome(-58, 66, -100);
		strokeAsFill(pen, 3);
		pen.fillRect(-103, -9, 206, 9);
		pen.fillStyle = sky.dark ? '#fff0b8' : tone('#503020', haze);
		dome(-28, 34, -68);
		pen.fill();
		pen.fillStyle = tone('#e8e0d0', haze, 0.6);
		[-1, 1].forEach(side =>
			line(pen, 1.4, [
				[side * 68, -66],
				[side * 150, 4],
			]),
		);
	};
	at(pen, x, y, draw, { scale: height / 100, flip: random.next() < 0.5 });
}

export function lighthouse({ pen, tone, sky, spark }: Easel, x: number, y: number, height: number): void {
	const draw = () => {
		pen.fillStyle = tone('#ffffff', 0.25, 0.8);
		polygon(pen, [
			[-12, 10],
			[-7, -80],
			[7, -80],
			[12, 10],
		]);
		pen.fillStyle = tone('#d03830', 0.25, 0.6);
		pen.fillRect(-9, -52, 18, 14);
		pen.fillRect(-10, -83, 20, 4);
		polygon(pen, [
			[-8, -92],
			[0, -102],
			[8, -92],
		]);
		pen.fillStyle = tone(IRON, 0.3);
		pen.fillRect(-5, -92, 10, 9);
		if (sky.dark) {
			glow(pen, 0, -87, 190, LAMPLIGHT, 0.5, 0.06);
			spark(0, -87, 4);
		}
	};
	at(pen, x, y, draw, { scale: height / 100 });
}

/** A suspension bridge from one end of the strip to the other. */
export function bridge(easel: Easel, deck: number, foot: number, height: number, haze: number): void {
	const { pen, tone, sky, spark, random } = easel;
	const steel = tone(random.pick(['#c85038', '#8890a0', '#b8a488']), haze, 0.4);
	fillBox(pen, span(deck, deck + 16), steel);
	every(
		900,
		x => {
			[-20, 8].forEach(leg => pen.fillRect(x + leg, deck - height, 13, foot - deck + height));
			[0, 0.3, 0.62].forEach(share => pen.fillRect(x - 20, deck - height * (1 - share), 40, 14));
			const along = wire(easel, [x, deck - height], [x + 900, deck - height], height * 0.9, 5);
			for (let share = 0.05; share < 1; share += 0.05) {
				const [hangerX, hangerY] = along(share);
				pen.fillRect(hangerX, hangerY, 2, deck - hangerY);
				if (sky.dark) {
					spark(hangerX, hangerY, 3, LAMPLIGHT, 0.8);
				}
			}
		},
		520,
	);
}
