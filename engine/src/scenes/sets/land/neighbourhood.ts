import { fillBox, line, polygon, TURN } from '../../paint/brush';
import { HORIZON_Y } from '../sky';
import { hazeAt, level, project, scaleAt } from './avenue';
import { house, skyline } from './buildings';

import { bench, festoon, picketFence, streetLamp } from './fixtures';
import { lawn, sheen, VERGES } from './ground';
import type { Landscape } from './landscape';
import { BIRDS, FIREFLIES, passerBy } from './life';
import { type Easel, every, groundAt, mist, place, row, span, SUN_X } from './plane';
import { broadleaf, bush, clump, dabs, EVERGREEN, flowers, treeLine, trees } from './trees';

function floweringBush(easel: Easel, x: number, y: number, height: number, haze: number): void {
	const { pen, random, tone, season } = easel;
	bush(easel, x, y, height, haze, random.pick([EVERGREEN, season.grass]));
	pen.fillStyle = tone(random.pick(season.flowers), haze * 0.7, 0.85);
	dabs(easel, x, y - height * 0.55, height * 0.75, 4 + height * 0.035, 34, 0.6);
}

const suburb: Landscape = {
	description: 'a leafy street of houses with porches',
	far: {
		top: 640,
		paint(easel) {
			treeLine(easel, HORIZON_Y + 4, 190, 0.62);
			lawn(easel);
			trees(easel, 5, 0.08, 660, 0.42, 200);
			place(easel, SUN_X, 200, (own, x) => house(own, x, HORIZON_Y + 22, 0.5, 0.45));
			mist(easel, HORIZON_Y + 20, 200, 0.3);
			sheen(easel, 0.2, true);
		},
	},
	nearer: [
		{
			depth: 0.24,
			top: 740,
			bottom: 1560,
			blur: 4.5,
			paint(easel) {
				for (const x of [SUN_X - 440, SUN_X + 440]) {
					place(easel, x, 360, own => house(own, x, 1446, own.random.between(0.95, 1.08), 0.16));
				}
				place(easel, 0, 400, (own, x) => broadleaf(own, x, 1450, 640, 0.2));
				row(easel, 12, 100, (own, x) => floweringBush(own, x, 1458, own.random.between(44, 80), 0.2), 170);
			},
		},
		{
			depth: 0.66,
			top: 660,
			blur: 3.5,
			paint(easel) {
				const { pen, tone, sky } = easel;
				if (easel.variant % 3) {
					picketFence(easel, 1524, 120, 0.2);
				}
				fillBox(pen, span(1545), tone('#d8ccbc', sky.dark ? 0.4 : 0.15, 0.75, 0.92));
				sheen(easel, 0.5, true);
			},
		},
	],
	verge: VERGES.pavement,
	boughs: true,
	byDay: BIRDS,
};

/** An arch of climbing roses. */
function arbour(easel: Easel, x: number, y: number, height: number): void {
	const { pen, random, tone, season } = easel;
	const radius = height * 0.36;
	const hoop = Array.from({ length: 27 }, (_, step) => {
		const angle = (Math.min(20, Math.max(6, step)) - 6) * (TURN / 28);
		const drop = (Math.max(0, Math.abs(step - 13) - 7) / 6) * (height - radius);
		return [x - Math.cos(angle) * radius, y - height + radius * (1 - Math.sin(angle)) + drop] as const;
	});
	pen.fillStyle = tone('#fffaf0', 0.25, 0.6);
	line(pen, 12, hoop);
	const rose = random.pick(season.flowers);
	for (const [leafX, leafY] of hoop) {
		clump(easel, leafX + random.between(-14, 14), leafY, random.between(34, 62), season.grass, 0.22, random.next());
		pen.fillStyle = tone(rose, 0.14, random.between(0.6, 1));
		dabs(easel, leafX, leafY, 48, 10, 7);
	}
}

function greenhouse({ pen, tone, sky }: Easel, x: number, y: number): void {
	const outline = [
		[x - 170, y],
		[x - 170, y - 230],
		[x, y - 360],
		[x + 170, y - 230],
		[x + 170, y],
	] as const;
	pen.fillStyle = sky.dark ? '#f0b868c0' : tone('#d8f0f0', 0.3, 0.9, 0.6);
	polygon(pen, outline);
	pen.fillStyle = tone('#fffaf0', 0.25, 0.8);
	line(pen, 9, outline);
	[-113, -56, 0, 56, 113].forEach(bar =>
		pen.fillRect(x + bar - 3, y - 360 + Math.abs(bar) * 0.76, 6, 360 - Math.abs(bar) * 0.76),
	);
	[230, 100].forEach(rail => pen.fillRect(x - 170, y - rail, 340, 6));
}

const garden: Landscape = {
	description: 'a garden in flower',
	far: {
		top: 560,
		paint(easel) {
			lawn(easel);
			trees(easel, 5, 0.06, 740, 0.42, 230);
			treeLine(easel, HORIZON_Y + 24, 170, 0.42);
			const side = easel.variant % 2 ? 1 : -1;
			place(easel, SUN_X + side * 380, 200, (own, x) => greenhouse(own, x, 1420));
			picketFence(easel, 1432, 110, 0.3);
			mist(easel, HORIZON_Y + 30, 260, 0.3);
			sheen(easel, 0.2, true);
		},
	},
	nearer: [
		{
			depth: 0.42,
			top: 640,
			bottom: 1600,
			blur: 4,
			paint(easel) {
				if (easel.variant % 3) {
					place(easel, SUN_X + (easel.variant % 2 ? -330 : 330), 320, (own, x) => arbour(own, x, 1480, 640));
				}
				every(900, x => festoon(easel, [x, 760], [x + 900, 760], 110, 6), 300);
				row(easel, 9, 200, (own, x) => floweringBush(own, x, 1490, own.random.between(100, 190), 0.2), 240);
				row(
					easel,
					20,
					160,
					(own, x) => flowers(own, x, own.random.between(1495, 1525), own.random.between(150, 300), 0.16),
					200,
				);
			},
		},
	],
	verge: VERGES.lawn,
	boughs: true,
	afterDark: FIREFLIES,
};

const park: Landscape = {
	description: 'a city park',
	far: {
		top: 560,
		paint(easel) {
			const { pen, tone, random } = easel;
			skyline(easel, { y: HORIZON_Y, tallest: 560, width: 90, count: 16, haze: 0.76, clear: 130 });
			lawn(easel);
			treeLine(easel, HORIZON_Y + 10, 130, 0.5);
			pen.fillStyle = tone('#f0dcb8', 0.3, 0.95, 0.85);
			level(easel, [-0.9, 0.9], 0, [5, 120]);
			mist(easel, HORIZON_Y + 16, 200, 0.35);
			for (const away of [70, 46, 31]) {
				for (const side of [-1, 1]) {
					const [x, y] = project(side * 6.4, 0, away);
					place(easel, x, 400, own => broadleaf(own, x, y, 5000 * scaleAt(away), hazeAt(away) + 0.16));
					streetLamp(easel, ...project(side * 3, 0, away * 0.8), 2000 * scaleAt(away), hazeAt(away));
				}
			}
			row(easel, 5, 30, (own, x) => passerBy(own, x, random.between(0.07, 0.12), 0.4));
			sheen(easel, 0.3, true);
		},
	},
	nearer: [
		{
			depth: 0.45,
			top: 180,
			blur: 4.5,
			paint(easel) {
				trees(easel, 2, 0.5, 1180, 0.15, 420);
				bench(easel, SUN_X + (easel.variant % 2 ? 380 : -400), groundAt(0.45), 280, 0.2);
			},
		},
	],
	verge: VERGES.path,
	boughs: true,
	byDay: BIRDS,
	shafts: true,
};

export const NEIGHBOURHOOD = { suburb, garden, park };
