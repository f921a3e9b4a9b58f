import { nth } from '../../../lists';
import { downwards, fillBox, glow, line, oval, polygon, slab } from '../../paint/brush';
import { fade } from '../../paint/colour';
import { HORIZON_Y } from '../sky';
import { type Architecture, avenue, facing, hazeAt, level, panel, project, scaleAt } from './avenue';
import { basilica, CITY_LIGHTS, skyline } from './buildings';
import { treeLine } from './country';
import { bridge, bunting, festoon, IRON, railing, streak, streetLamp } from './fixtures';
import { FOREGROUNDS, land, sheen, VERGES, wet } from './ground';
import type { Landscape } from './landscape';
import { BIRDS, BOATS, carEndOn, passerBy, TRAFFIC } from './life';
import { type Easel, every, groundAt, LAMPLIGHT, mist, place, type Plane, row, span, SUN_X } from './plane';
import { water } from './terrain';
import { broadleaf, bush, cypress, dabs } from './trees';

const PAVING = ['#b8b0a8', '#a0a0a4'] as const;
const SHOP_PAINTS = ['#c03830', '#24684c', '#284878', '#e0a030'];
const TOWNS: Architecture[] = [
	['#b86448', '#98503c', '#d0a078', '#c88860'],
	['#f0e0c4', '#e0ccac', '#d8d0c4'],
	['#f0b8a8', '#a8ccd0', '#f4dc98', '#f4ecdc', '#b8c8a0'],
].map((walls, kind) => ({
	halfWidth: 5,
	storeys: kind === 1 ? [2, 3] : [1, 2.6],
	length: 5,
	walls,
	paints: SHOP_PAINTS,
}));
const OLD_TOWNS: Architecture[] = [
	['#f0b860', '#e08850', '#f4d8a0', '#d87058'],
	['#fffaf0', '#f4ecdc', '#f8e4c4'],
	['#f0a890', '#f4d078', '#e8c8a0'],
].map((walls, kind) => ({
	halfWidth: 5.6,
	storeys: [0.8, 2],
	length: 6,
	walls,
	paints: [kind === 1 ? '#2868c0' : '#3c7860'],
	arcaded: true,
}));

/** People on both pavements, the furthest first. */
function crowd(easel: Easel, right: number, count: number): void {
	for (let person = count; person > 0; person--) {
		const away = 24 + person * 5;
		const x = project((person % 2 ? 1 : -1) * right * easel.random.between(0.6, 1), 0, away)[0];
		passerBy(easel, x, scaleAt(away), hazeAt(away) + 0.12);
	}
}

function lampPosts(height: number, start: number): Plane {
	return {
		depth: 0.72,
		top: 1400 - height,
		blur: 3.2,
		paint: easel => every(900, x => streetLamp(easel, x, groundAt(0.72), height, 0.16), start),
	};
}

function planter(easel: Easel, x: number, y: number, height: number): void {
	const { pen, random, tone, season } = easel;
	bush(easel, x, y - height * 0.36, height * 0.42, 0.2, season.grass);
	pen.fillStyle = tone(random.pick(season.flowers), 0.1, 0.9);
	dabs(easel, x, y - height * 0.66, height * 0.4, 8, 22, 0.5);
	pen.fillStyle = downwards(pen, [
		[y - height * 0.4, tone('#c87850', 0.16, 0.7)],
		[y, tone('#c87850', 0.16, 0)],
	]);
	const [rim, brim] = [y - height * 0.4, height * 0.2];
	polygon(pen, [
		[x - brim, rim],
		[x + brim, rim],
		[x + brim * 0.68, y],
		[x - brim * 0.68, y],
	]);
	slab(pen, x - brim * 1.1, rim, brim * 2.2, height * 0.06, 4);
}

const street: Landscape = {
	description: 'a street of shops and lamps',
	far: {
		top: -40,
		paint(easel) {
			skyline(easel, { y: HORIZON_Y, tallest: 330, width: 70, count: 22, haze: 0.8 });
			land(easel, PAVING, HORIZON_Y, 0.4);
			avenue(easel, { ...nth(TOWNS, easel.variant), halfWidth: easel.random.between(4.4, 6) }, 130);
			for (const away of [80, 58, 42, 30, 22]) {
				for (const side of [-1, 1]) {
					if (easel.variant % 4 < 2 && away > 25 && away !== 42) {
						broadleaf(easel, ...project(side * 3.9, 0, away + 3), 2700 * scaleAt(away), hazeAt(away));
					}
					streetLamp(easel, ...project(side * 3.3, 0, away), 2000 * scaleAt(away), hazeAt(away));
				}
			}
			[70, 44].forEach((away, lane) =>
				carEndOn(easel, project(lane ? 1.5 : -1.3, 0, away)[0], scaleAt(away), hazeAt(away), !lane),
			);
			crowd(easel, 4.4, 6);
			mist(easel, HORIZON_Y + 20, 260, 0.22);
			wet(easel, 1420);
		},
	},
	nearer: [lampPosts(760, 420)],
	verge: VERGES.flags,
	afterDark: TRAFFIC,
};

function trafficLight({ pen, tone, spark, sky }: Easel, x: number, y: number): void {
	pen.fillStyle = tone(IRON, 0.2, 0.2);
	pen.fillRect(x - 7, y - 720, 14, 720);
	slab(pen, x - 27, y - 740, 54, 150, 12);
	['#803028', '#806020', '#50f0a0'].forEach((colour, lamp) => {
		pen.fillStyle = colour;
		oval(pen, x, y - 710 + lamp * 45, 15);
	});
	spark(x, y - 620, 13, '#50f0a0', sky.dark ? 1 : 0.4);
}

const downtown: Landscape = {
	description: 'the city, among its towers',
	far: {
		top: -40,
		paint(easel) {
			skyline(easel, { y: HORIZON_Y + 4, tallest: 680, width: 90, count: 20, haze: 0.74, clear: 20 });
			land(easel, PAVING, HORIZON_Y, 0.4);
			skyline(easel, { y: HORIZON_Y + 14, tallest: 1050, width: 150, count: 11, haze: 0.48, clear: 130 });
			mist(easel, HORIZON_Y + 10, 420, 0.4);
			skyline(easel, { y: HORIZON_Y + 30, tallest: 1900, width: 250, count: 5, haze: 0.22, clear: 330 });
			treeLine(easel, HORIZON_Y + 36, 90, 0.3, 300);
			for (const [lane, away] of [
				[-1, 90],
				[1.4, 64],
				[-2.6, 48],
				[3.2, 36],
				[-5, 32],
			] as const) {
				carEndOn(easel, project(lane * 1.2, 0, away)[0], scaleAt(away), hazeAt(away), lane < 0);
			}
			crowd(easel, 8, 6);
			wet(easel, 1416);
		},
	},
	nearer: [
		{
			depth: 0.72,
			top: 720,
			bottom: 1560,
			blur: 3,
			paint: easel => every(900, x => trafficLight(easel, x, groundAt(0.72)), 400),
		},
	],
	verge: VERGES.flags,
	afterDark: TRAFFIC,
};

const oldTown: Landscape = {
	description: 'an old town square, with arcades and a dome',
	far: {
		top: 100,
		paint(easel) {
			const { variant, sky } = easel;
			land(easel, ['#d8c0a0', '#c0ac98'], HORIZON_Y, 0.5);
			[-250, 260].forEach(offset => cypress(easel, SUN_X + offset, HORIZON_Y + 10, 330, 0.45));
			basilica(easel, SUN_X + (variant % 2 ? 70 : -70), HORIZON_Y + 14, 0.92, 0.36);
			avenue(easel, nth(OLD_TOWNS, variant), 36);
			for (const away of [34, 24]) {
				const ends = [project(-5.6, 6.2, away), project(5.6, 6.6, away)] as const;
				if (sky.dark) {
					festoon(easel, ...ends, 70, 36 * scaleAt(away));
				} else if (variant % 4 < 2) {
					bunting(easel, ...ends, 70, 0.2);
				}
			}
			crowd(easel, 4.6, 6);
			mist(easel, HORIZON_Y + 20, 200, 0.2);
			wet(easel, 1416);
		},
	},
	nearer: [
		{
			...lampPosts(740, 400),
			paint(easel) {
				lampPosts(740, 400).paint(easel);
				row(easel, 3, 140, (own, x) => planter(own, x, groundAt(0.72), 220), 340);
			},
		},
	],
	verge: VERGES.cobbles,
	byDay: BIRDS,
};

/** A train at the platform, on the side of it that `side` gives. */
function train(easel: Easel, side: number): void {
	const { pen, random, tone, sky } = easel;
	const [livery, right] = [random.pick(['#d83830', '#2868b8', '#f0b428', '#288868']), side * 2.3];
	for (let near = 60; near > 3; near -= 7) {
		const haze = hazeAt(near);
		pen.fillStyle = downwards(pen, [
			[project(right, 2.7, near + 3)[1], tone('#f4f4f4', haze, 1)],
			[project(right, 0, near + 3)[1], tone('#b0b8c4', haze, 0.3)],
		]);
		panel(easel, right, [near, near + 6.8], [0, 2.7]);
		pen.fillStyle = tone(livery, haze, 0.8);
		panel(easel, right, [near, near + 6.8], [0.55, 0.95]);
		panel(easel, right, [near, near + 6.8], [2.3, 2.42]);
		panel(easel, right, [near + 2.8, near + 4], [0.05, 2.2]);
		pen.fillStyle = sky.dark ? '#ffe8b0' : tone('#486888', haze, 0.5);
		[0.3, 1.55, 2.95, 4.25, 5.5].forEach(start =>
			panel(easel, right, [near + start, near + start + 0.95], [1.15, 2.05]),
		);
	}
}

/** The platform's roof on its row of columns, with lamps, a clock and a sign. */
function canopy(easel: Easel, side: number): void {
	const { pen, random, tone, sky, spark } = easel;
	const iron = random.pick(['#3c7060', '#a04838', '#48607c']);
	pen.fillStyle = downwards(pen, [
		[0, tone(iron, 0.1, -0.3)],
		[1300, tone('#e0d4bc', 0.5, 0.4)],
	]);
	level(easel, [side * 0.9, side * 6], 3.5, [3.5, 60]);
	pen.fillStyle = tone('#fff8e8', 0.2, 0.8);
	for (let away = 4; away < 40; away += 0.35) {
		panel(easel, side * 0.9, [away, away + 0.27], [3.25, 3.55]);
	}
	pen.fillStyle = tone(iron, 0.15, 0.4);
	[1.3, 1.8, 2.3, 2.8].forEach(right => level(easel, [side * right, side * (right + 0.1)], 3.5, [3.5, 60]));
	for (const away of [58, 44, 34, 26, 20, 15, 11, 8]) {
		pen.fillStyle = tone(iron, hazeAt(away) + 0.08, 0.4);
		facing(easel, [side * 2.2, side * 2.34], [0, 3.5], away);
		facing(easel, [side * 0.9, side * 6], [3.36, 3.5], away);
		line(pen, 30 * scaleAt(away), [
			project(side * 1.4, 3.4, away),
			project(side * 2.26, 2.7, away),
			project(side * 3.1, 3.4, away),
		]);
		if (sky.dark) {
			spark(...project(side * 1.3, 3.25, away), 40 * scaleAt(away), '#fff0d0');
			streak(easel, ...project(side * 1.3, 0, away), 130 * scaleAt(away));
		}
	}
	pen.fillStyle = tone('#204890', 0.15, sky.dark ? 2 : 0.7);
	facing(easel, [side * 1.1, side * 2.1], [2.3, 2.62], 20);
	const [x, y] = project(side * 1.75, 2.45, 11);
	pen.fillStyle = tone(IRON, 0.15);
	pen.fillRect(x - 4, y - 190, 8, 190);
	oval(pen, x, y, 66);
	pen.fillStyle = sky.dark ? '#fff0c8' : tone('#ffffff', 0.1, 0.8);
	oval(pen, x, y, 56);
	pen.fillStyle = tone(IRON, 0.1);
	line(pen, 7, [
		[x - 24, y - 18],
		[x, y],
		[x + 30, y - 34],
	]);
}

const station: Landscape = {
	description: 'a station platform',
	far: {
		top: -40,
		paint(easel) {
			const { pen, tone, variant } = easel;
			const side = variant % 2 ? 1 : -1;
			skyline(easel, { y: HORIZON_Y, tallest: 420, width: 90, count: 16, haze: 0.72 });
			land(easel, PAVING, HORIZON_Y, 0.3);
			treeLine(easel, HORIZON_Y + 12, 150, 0.5, 140);
			train(easel, side);
			canopy(easel, -side);
			crowd(easel, 1.7, 4);
			wet(easel, 1440);
			pen.fillStyle = tone('#ffd030', 0.15, 1, 0.85);
			level(easel, [side * 1.55, side * 1.8], 0, [4.4, 60]);
		},
	},
	nearer: [],
	verge: VERGES.flags,
};

const waterfront: Landscape = {
	description: 'a riverside walk below the skyline',
	far: {
		top: 520,
		paint(easel) {
			const { pen, sky, random, variant } = easel;
			skyline(easel, { y: 1334, tallest: 480, width: 70, count: 24, haze: 0.66 });
			skyline(easel, { y: 1338, tallest: variant % 2 ? 420 : 620, width: 100, count: 13, haze: 0.42, clear: 150 });
			mist(easel, 1336, 160, 0.35);
			if (variant % 2) {
				bridge(easel, 1240, 1340, 330, 0.28);
			}
			water(easel, 1336, 1545, '#2878a8', 0.7);
			row(easel, sky.dark ? 26 : 0, 40, ({ spark }, x) => {
				const colour = random.pick(CITY_LIGHTS);
				spark(x, 1326, 3, colour);
				glow(pen, x, 1420, 13, colour, 0.55, 8);
			});
			land(easel, ['#c8b8a4', '#b0a498'], 1540, 0.4);
			sheen(easel, 1, true);
		},
	},
	nearer: [
		{
			...lampPosts(750, 440),
			paint(easel) {
				railing(easel, 1542, 230, 0.25);
				lampPosts(750, 440).paint(easel);
			},
		},
	],
	verge: easel => (easel.variant % 3 ? VERGES.boards : VERGES.flags)(easel),
	byDay: BOATS,
	afterDark: BOATS,
};

const terrace: Landscape = {
	description: 'a roof terrace under strings of lights',
	far: {
		top: 700,
		paint(easel) {
			const { pen, air, sky } = easel;
			fillBox(pen, span(HORIZON_Y - 10, 1560), air);
			skyline(easel, { y: 1420, tallest: 330, width: 56, count: 34, haze: 0.72 });
			skyline(easel, { y: 1480, tallest: 620, width: 100, count: 10, haze: 0.48, clear: 170 });
			mist(easel, 1480, 240, 0.45);
			skyline(easel, { y: 1560, tallest: 240, width: 150, count: 14, haze: 0.36 });
			fillBox(
				pen,
				span(1400, 1545),
				downwards(pen, [
					[1400, fade(LAMPLIGHT, 0)],
					[1545, fade(LAMPLIGHT, sky.dark ? 0.35 : 0)],
				]),
			);
			land(easel, ['#d09c68', '#b88458'], 1540, 0.4);
			sheen(easel, 0.8, true);
		},
	},
	nearer: [
		{
			depth: 0.72,
			top: 560,
			bottom: 1580,
			blur: 3,
			paint(easel) {
				const start = easel.random.between(300, 500);
				railing(easel, 1542, 240, 0.25);
				every(900, x => festoon(easel, [x, 690], [x + 900, 690], 130, 9), start);
				every(600, x => festoon(easel, [x, 790], [x + 600, 790], 90, 6), start + 130);
				for (const x of [SUN_X - 580, SUN_X + 560]) {
					place(easel, x, 200, (own, at) => planter(own, at, 1556, own.random.between(220, 320)));
				}
			},
		},
	],
	verge: VERGES.boards,
	foreground: FOREGROUNDS.leaves,
	byDay: BIRDS,
};

export const CITY = { street, downtown, oldTown, station, waterfront, terrace };
