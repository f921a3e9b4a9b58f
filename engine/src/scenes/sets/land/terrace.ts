import { nth } from '../../../lists';
import { downwards, fillBox, glow, oval, polygon } from '../../paint/brush';
import { fade } from '../../paint/colour';
import { HORIZON_Y } from '../sky';
import { basilica, CITY_LIGHTS, skyline } from './buildings';
import { festoon, IRON, lanterns, railing } from './fixtures';
import { land, polish, sheen, VERGES } from './ground';
import type { Landscape } from './landscape';
import { BIRDS } from './life';
import { type Easel, every, LAMPLIGHT, mist, type Paint, place, row, span, SUN_X } from './plane';
import { terrain, water } from './terrain';
import { cypress, palm, planter, treeLine } from './trees';

const EDGE_Y = 1542;

function distantLights(easel: Easel, top: number, bottom: number): void {
	row(easel, easel.sky.dark ? 30 : 0, 20, ({ spark, random }, x) =>
		spark(x, random.between(top, bottom), 2.5, random.pick(CITY_LIGHTS), 0.8),
	);
}

const VIEWS: Paint[] = [
	function towers(easel) {
		skyline(easel, { y: 1420, tallest: 330, width: 56, count: 34, haze: 0.72 });
		skyline(easel, { y: 1480, tallest: 620, width: 100, count: 10, haze: 0.48, clear: 170 });
		mist(easel, 1480, 240, 0.45);
		skyline(easel, { y: 1560, tallest: 240, width: 150, count: 14, haze: 0.36 });
	},
	function bay(easel) {
		terrain(easel, {
			foot: 1250,
			height: 200,
			rugged: 0.3,
			colours: ['#7c9470', '#a89c80'],
			haze: [0.45, 0.65],
			valley: 1,
		});
		water(easel, 1240, 1545, '#2890b0', 0.6);
		distantLights(easel, 1205, 1236);
		[-430, 470].forEach(aside => place(easel, SUN_X + aside, 300, (own, x) => palm(own, x, 1560, 560, 0.25)));
	},
	function hillTown(easel) {
		terrain(easel, {
			foot: 1420,
			height: 380,
			rugged: 0.4,
			colours: ['#88a068', '#b8a878'],
			haze: [0.5, 0.75],
			valley: 0.6,
		});
		basilica(easel, SUN_X + (easel.variant % 2 ? 340 : -340), 1470, 0.8, 0.34);
		treeLine(easel, 1500, 120, 0.4);
		row(easel, 7, 60, (own, x) => cypress(own, x, 1550, own.random.between(280, 460), 0.28), 200);
		distantLights(easel, 1280, 1420);
	},
];

function parasol({ pen, tone, sky, spark }: Easel, x: number): void {
	pen.fillStyle = tone(IRON, 0.2);
	pen.fillRect(x - 6, 740, 12, EDGE_Y - 730);
	pen.fillStyle = downwards(pen, [
		[730, tone('#fff0d8', 0.15, 0.5)],
		[880, sky.dark ? '#e8a868' : tone('#fff0d8', 0.1, 1)],
	]);
	polygon(pen, [
		[x, 730],
		[x + 270, 850],
		[x + 270, 880],
		[x - 270, 880],
		[x - 270, 850],
	]);
	if (sky.dark) {
		spark(x, 905, 10);
	}
}

function torch({ pen, tone, sky }: Easel, x: number): void {
	pen.fillStyle = tone(IRON, 0.2);
	pen.fillRect(x - 5, 1040, 10, EDGE_Y - 1030);
	pen.fillRect(x - 18, 1010, 36, 50);
	if (sky.dark || sky.time === 'sunset') {
		glow(pen, x, 975, 130, '#ff9840', 0.55);
		pen.fillStyle = '#ffe0a0';
		oval(pen, x, 978, 14, 36);
	}
}

const FURNISHINGS: Paint[] = [
	easel => every(900, x => festoon(easel, [x, 720], [x + 900, 720], 130, 9), easel.random.between(300, 500)),
	easel => every(900, x => lanterns(easel, [x, 730], [x + 900, 730], 30), 450),
	easel => every(900, x => parasol(easel, x), 450),
	easel => every(600, x => torch(easel, x), 0),
];

function balustrade({ pen, tone }: Easel): void {
	pen.fillStyle = tone('#f0e0c8', 0.25, 0.55);
	every(60, x => {
		oval(pen, x, EDGE_Y - 70, 17, 52);
		pen.fillRect(x - 8, EDGE_Y - 190, 16, 190);
	});
	[EDGE_Y - 205, EDGE_Y - 20].forEach(y => fillBox(pen, span(y, y + 26), tone('#f0e0c8', 0.22, 0.8)));
}

export const TERRACE: Landscape = {
	description: 'a terrace with a view',
	far: {
		top: 700,
		paint(easel) {
			const { pen, air, sky } = easel;
			fillBox(pen, span(HORIZON_Y - 10, 1560), air);
			nth(VIEWS, easel.variant)(easel);
			fillBox(
				pen,
				span(1400, 1545),
				downwards(pen, [
					[1400, fade(LAMPLIGHT, 0)],
					[1545, fade(LAMPLIGHT, sky.dark ? 0.35 : 0)],
				]),
			);
			land(easel, ['#d09c68', '#b88458'], 1540, 0.4);
			polish(easel, 1540);
			sheen(easel, 0.8, true);
		},
	},
	nearer: [
		{
			depth: 0.72,
			top: 660,
			bottom: 1580,
			blur: 3,
			paint(easel) {
				if (easel.variant % VIEWS.length && easel.random.next() < 0.6) {
					balustrade(easel);
				} else {
					railing(easel, EDGE_Y, 240, 0.25);
				}
				nth(FURNISHINGS, easel.variant)(easel);
				for (const x of [SUN_X - 580, SUN_X + 560]) {
					place(easel, x, 200, (own, at) => planter(own, at, 1556, own.random.between(220, 320)));
				}
			},
		},
	],
	verge: easel => (easel.variant % VIEWS.length ? VERGES.flags : VERGES.boards)(easel),
	townGlow: true,
	byDay: BIRDS,
};
