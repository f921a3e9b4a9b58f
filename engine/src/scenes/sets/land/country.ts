import { itemAt, nth } from '../../../lists';
import { blended, downwards, fillBox, glow, oval, polygon } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { HORIZON_Y } from '../sky';
import { festoon, lighthouse, tent, wire } from './fixtures';
import { boulder, land, lawn, sheen, VERGES } from './ground';
import type { Landscape } from './landscape';
import { BIRDS, BOATS, FIREFLIES } from './life';
import { type Easel, every, groundAt, mist, place, row, span, SUN_X } from './plane';
import { type Relief, surf, terrain, water } from './terrain';
import { broadleaf, bush, clump, conifer, cypress, EVERGREEN, fern, palm, treeLine, trees, trunk } from './trees';

function peaks({ variant }: Easel, foot: number, height: number): Relief {
	const colours = nth(
		[
			['#4c7450', '#5c6c64', '#787480', '#ffffff', '#ffffff'],
			['#54784c', '#8c8470', '#b49c88', '#d8c0a8', '#ffffff'],
			['#446c58', '#606878', '#f4f8ff', '#ffffff', '#ffffff'],
		],
		variant,
	);
	return { foot, height, rugged: 1, colours, haze: [0.3, 0.32], valley: 0.3 };
}

function downs({ season }: Easel, height: number): Relief {
	const colours = [season.straw, season.grass, season.straw, EVERGREEN, season.grass];
	return { foot: HORIZON_Y + 6, height, rugged: 0.1, colours, haze: [0.25, 0.78], valley: 0.35 };
}

function pinewood(easel: Easel, y: number, height: number, count: number, haze: number, clear: number): void {
	row(
		easel,
		count,
		height * 0.3,
		(own, x) => conifer(own, x, y + own.random.between(0, 14), height * own.random.between(0.5, 1), haze),
		clear,
	);
}

/** A road that winds from the person's own to the horizon. */
function windingRoad({ pen, random, tone, sky }: Easel): void {
	const bend = random.pick([-1, 1]) * random.between(170, 260);
	const edge = (side: number, from = 0, to = 1) =>
		Array.from({ length: 21 }, (_, step) => {
			const share = from + ((to - from) * step) / 20;
			return [
				SUN_X + Math.sin(share * 5.2) * bend * (0.4 + share * 0.4) + side * (5 + share ** 1.5 * 520),
				HORIZON_Y + share * 165,
			] as const;
		});
	pen.fillStyle = tone('#ffffff', 0.3, 0.9);
	polygon(pen, [...edge(-1.07), ...edge(1.07).reverse()]);
	pen.fillStyle = tone('#908c94', sky.dark ? 0.6 : 0.35, 0.7);
	polygon(pen, [...edge(-1), ...edge(1).reverse()]);
	pen.fillStyle = tone('#ffd860', 0.15, 1);
	polygon(pen, [...edge(-0.025), ...edge(0.025).reverse()]);
}

const MESAS = ['#c8a070', '#c07848', '#d8905c', '#a85838', '#d8a070'];

const road: Landscape = {
	description: 'an open road',
	far: {
		top: 800,
		paint(easel) {
			const { season, variant } = easel;
			const desert = { ...peaks(easel, HORIZON_Y + 4, 330), colours: MESAS, rugged: 0.8, valley: 0.7 };
			terrain(easel, nth([desert, { ...peaks(easel, HORIZON_Y + 4, 440), valley: 0.6 }, downs(easel, 300)], variant));
			land(easel, variant % 3 ? [season.grass, season.straw] : ['#d8a868', '#b8a060']);
			windingRoad(easel);
			row(
				easel,
				16,
				60,
				(own, x) => bush(own, x, groundAt(own.random.between(0.08, 0.4)), own.random.between(18, 46), 0.35),
				330,
			);
			sheen(easel, 0.6);
		},
	},
	nearer: [
		{
			depth: 0.62,
			top: 720,
			bottom: 1560,
			blur: 2.5,
			paint(easel) {
				const { pen, tone } = easel;
				pen.fillStyle = tone('#6c5444', 0.3, 0.2);
				every(
					900,
					x => {
						pen.fillRect(x - 7, 770, 14, 755);
						for (const y of [800, 850]) {
							pen.fillRect(x - 56, y, 112, 8);
							wire(easel, [x, y], [x + 900, y], 62, 2);
						}
					},
					470,
				);
				every(150, x => pen.fillRect(x, 1462, 7, 66), 40);
				[1474, 1498].forEach(y => fillBox(pen, span(y, y + 2), pen.fillStyle));
			},
		},
	],
	verge: VERGES.road,
	byDay: BIRDS,
};

const meadow: Landscape = {
	description: 'open fields',
	far: {
		top: 960,
		paint(easel) {
			terrain(easel, downs(easel, 320));
			lawn(easel);
			treeLine(easel, HORIZON_Y + 12, 52, 0.5, 200);
			const grow = easel.variant % 2 ? cypress : broadleaf;
			row(easel, 7, 120, (own, x) => grow(own, x, HORIZON_Y + 26, own.random.between(130, 240), 0.36), 240);
			mist(easel, HORIZON_Y + 20, 120, 0.35);
			sheen(easel, 0.2);
		},
	},
	nearer: [{ depth: 0.3, top: 680, bottom: 1760, blur: 4, paint: easel => trees(easel, 2, 0.36, 660, 0.2, 250) }],
	verge: VERGES.meadow,
	byDay: BIRDS,
	afterDark: FIREFLIES,
};

function woodland(easel: Easel, count: number, scale: number, haze: number, clear: number): void {
	const bark = nth(['#8c6444', '#e8e0d0', '#a05c3c'], easel.variant);
	const grow = (own: Easel, x: number) => {
		const { random, season } = own;
		trunk(own, x, groundAt(scale * random.between(0.8, 1.2)), scale * random.between(110, 210), haze, bark);
		const colour = bark === '#e8e0d0' ? random.pick(season.leaves) : mix(EVERGREEN, season.straw, 0.35);
		for (let bough = 0; bough < 7; bough++) {
			const y = random.between(0, 1080 - scale * 650);
			clump(
				own,
				x + random.between(-170, 170),
				y,
				random.between(60, 110) + scale * 60,
				colour,
				haze * (0.35 + y / 1700),
				y / 900,
			);
		}
	};
	row(easel, count, 340, grow, clear);
}

const forest: Landscape = {
	description: 'a forest of tall trees',
	far: {
		top: -40,
		paint(easel) {
			pinewood(easel, HORIZON_Y, 520, 20, 0.78, 60);
			land(easel, [easel.season.grass, '#a89868'], HORIZON_Y, 1.2);
			woodland(easel, 15, 0.1, 0.62, 50);
			treeLine(easel, HORIZON_Y + 30, 90, 0.5, 160);
			mist(easel, HORIZON_Y + 20, 420, 0.5);
			woodland(easel, 7, 0.22, 0.38, 170);
			sheen(easel, 0.2);
		},
	},
	nearer: [
		{
			depth: 0.5,
			top: -40,
			blur: 4,
			paint(easel) {
				woodland(easel, 3, 0.55, 0.2, 290);
				row(easel, 8, 170, (own, x) => fern(own, x, groundAt(own.random.between(0.55, 0.75)), 140, 0.2), 240);
			},
		},
	],
	verge: VERGES.trail,
	afterDark: FIREFLIES,
	shafts: true,
};

const mountains: Landscape = {
	description: 'a mountain ridge',
	far: {
		top: 480,
		paint(easel) {
			terrain(easel, peaks(easel, 1490, 800));
			mist(easel, 1440, 200, 0.45);
			terrain(easel, {
				...downs(easel, 230),
				foot: 1530,
				rugged: 0.6,
				colours: [EVERGREEN, easel.season.grass],
				haze: [0.3, 0.55],
				valley: 0.6,
			});
			mist(easel, 1500, 100, 0.3);
			land(easel, ['#b8a488', easel.season.straw], 1520);
			sheen(easel, 0.2);
		},
	},
	nearer: [
		{
			depth: 0.6,
			top: 1040,
			bottom: 1600,
			blur: 2.5,
			paint(easel) {
				pinewood(easel, 1530, 440, 7, 0.2, 380);
				row(easel, 22, 110, (own, x) =>
					boulder(own, x, own.random.between(1530, 1556), 22 + 80 * own.random.next() ** 3, 0.28),
				);
			},
		},
	],
	verge: VERGES.trail,
	byDay: BIRDS,
};

const campsite: Landscape = {
	description: 'a campsite by a lake',
	far: {
		top: 760,
		paint(easel) {
			terrain(easel, peaks(easel, HORIZON_Y - 10, 480));
			pinewood(easel, HORIZON_Y - 22, 130, 70, 0.42, 130);
			mist(easel, HORIZON_Y - 14, 90, 0.4);
			water(easel, HORIZON_Y - 12, 1490, '#2c8ca0', 0.75);
			land(easel, [easel.season.grass, '#c0a070'], 1486);
			sheen(easel, 0.2, true);
		},
	},
	nearer: [
		{
			depth: 0.45,
			top: 480,
			bottom: 1800,
			blur: 3,
			paint(easel) {
				row(easel, 18, 60, (own, x) => boulder(own, x, 1496, own.random.between(12, 36), 0.3));
				pinewood(easel, 1490, 960, 6, 0.17, 420);
				festoon(easel, [SUN_X - 560, 930], [SUN_X + 560, 960], 90, 6);
				place(easel, SUN_X - 520, 400, (own, x) => tent(own, x, 1500, 190, 0.1));
				place(easel, SUN_X + 250, 400, (own, x) => tent(own, x, 1506, 200, 0.16));
			},
		},
	],
	verge: VERGES.trail,
	byDay: BIRDS,
	afterDark: FIREFLIES,
};

const coast: Landscape = {
	description: 'a beach',
	far: {
		top: 960,
		paint(easel) {
			const { pen, variant, sky, shine } = easel;
			const colours = ['#a08c74', '#8c8068', easel.season.grass, EVERGREEN];
			terrain(easel, { foot: 1334, height: 250, rugged: 0.7, colours, haze: [0.3, 0.6], valley: 1 });
			if (variant % 2) {
				lighthouse(easel, SUN_X + 420, 1300, 220);
			}
			water(easel, 1330, 1500, '#1490c0', 0.25);
			land(easel, ['#ffdca8', '#f4c490'], 1496, 0.4);
			// Wet sand holds the sky.
			const wetSand = downwards(pen, [
				[1500, itemAt(sky.bands, 3)],
				[1620, fade(itemAt(sky.bands, 2), 0.55)],
				[1780, fade(itemAt(sky.bands, 1), 0)],
			]);
			fillBox(pen, span(1496, 1780), wetSand);
			surf(easel, 1420, 1550);
			sheen(easel, 1);
			blended(pen, 'screen', () => glow(pen, SUN_X, 1440, 240, shine, sky.dark ? 0.2 : 0.3));
		},
	},
	nearer: [
		{
			depth: 0.7,
			top: 260,
			blur: 3,
			paint(easel) {
				const { variant } = easel;
				const rocks = (own: Easel, x: number) =>
					boulder(own, x, own.random.between(1520, 1560), own.random.between(30, 130), 0.22);
				const palms = (own: Easel, x: number) => palm(own, x, 1570, own.random.between(720, 980), 0.12);
				row(easel, variant % 2 ? 6 : 3, 520, variant % 2 ? rocks : palms, 330);
				easel.pen.fillStyle = easel.tone('#fff4e0', 0.1, 0.9, 0.5);
				row(easel, 20, 40, (own, x) => oval(own.pen, x, own.random.between(1545, 1575), 30, 2));
			},
		},
	],
	verge: VERGES.sand,
	byDay: BOATS,
};

export const COUNTRY = { road, meadow, forest, mountains, campsite, coast };
