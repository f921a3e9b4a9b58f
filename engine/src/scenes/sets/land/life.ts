import { at, line, oval, polygon, slab, strokeAsFill } from '../../paint/brush';
import { HORIZON_Y } from '../sky';
import { hazeAt, project, scaleAt } from './avenue';
import { streak } from './fixtures';
import { type Easel, groundAt, METRE, type Plane, row } from './plane';

/** A plane that moves by itself, at so many pixels a second. */
export interface Passing extends Plane {
	speed: number;
}

const CLOTHES = ['#c04838', '#3c5c94', '#e8dcc8', '#484850', '#d8a040'];
const CAR_PAINTS = ['#f0f0ec', '#c83830', '#3868a8', '#ffc428', '#788490'];
const TAIL_LIGHT = '#ff4838';

/** Someone far off, walking toward or away from the lens. */
export function passerBy({ pen, random, tone }: Easel, x: number, scale: number, haze: number): void {
	const stride = random.between(3, 12);
	const draw = () => {
		pen.fillStyle = tone('#404858', haze);
		line(pen, 13, [
			[-stride, -6],
			[-6, -88],
			[6, -88],
			[stride * 0.6, -12],
		]);
		oval(pen, 0, -160, 10, 12);
		pen.fillStyle = tone(random.pick(CLOTHES), haze, 0.3);
		slab(pen, -21, -145, 42, random.between(64, 90), [14, 14, 5, 5]);
	};
	at(pen, x, groundAt(scale), draw, { scale: (scale * METRE) / 100 });
}

/** People on both pavements, the furthest first. */
export function crowd(easel: Easel, right: number, count: number): void {
	for (let person = count; person > 0; person--) {
		const away = 24 + person * 5;
		const x = project((person % 2 ? 1 : -1) * right * easel.random.between(0.6, 1), 0, away)[0];
		passerBy(easel, x, scaleAt(away), hazeAt(away) + 0.12);
	}
}

/** A car that is driving toward the lens, or away. */
export function carEndOn(easel: Easel, x: number, scale: number, haze: number, oncoming: boolean): void {
	const { pen, random, tone, sky, spark } = easel;
	const [paint, lamp] = [random.pick(CAR_PAINTS), oncoming ? '#fff4d8' : TAIL_LIGHT];
	const size = (scale * METRE) / 100;
	const draw = () => {
		pen.fillStyle = tone('#20242c', haze);
		[-80, 56].forEach(wheel => slab(pen, wheel, -34, 24, 34, 5));
		pen.fillStyle = tone(paint, haze, 0.4);
		slab(pen, -86, -88, 172, 66, 18);
		slab(pen, -68, -136, 136, 70, 26);
		pen.fillStyle = tone('#405870', haze, 0.4);
		slab(pen, -57, -126, 114, 36, [16, 16, 3, 3]);
		pen.fillStyle = tone(lamp, haze, 0.7);
		[-78, 46].forEach(left => slab(pen, left, -74, 32, 13, 5));
		if (sky.dark) {
			[-62, 62].forEach(middle => spark(middle, -68, 15, lamp));
		}
	};
	at(pen, x, groundAt(scale), draw, { scale: size });
	if (sky.dark) {
		[-62, 62].forEach(middle => streak(easel, x + middle * size, groundAt(scale), 40 * size, lamp));
	}
}

function boat({ pen, random, tone, sky, spark }: Easel, x: number): void {
	const nearness = random.between(0.4, 1);
	const draw = () => {
		pen.fillStyle = tone('#fffaf0', 0.2, 0.9);
		polygon(pen, [
			[2, -16],
			[2, -130],
			[52, -16],
		]);
		pen.fillStyle = tone('#fffaf0', 0.2, 0.4);
		polygon(pen, [
			[-3, -18],
			[-3, -118],
			[-56, -18],
		]);
		pen.fillStyle = tone('#fffaf0', 0.2, 0.8, 0.2);
		oval(pen, 0, 14, 44, 12);
		pen.fillStyle = tone('#34486c', 0.25);
		polygon(pen, [
			[-58, -12],
			[60, -14],
			[42, 2],
			[-50, 2],
		]);
		if (sky.dark) {
			spark(0, -130, 4);
		}
	};
	at(pen, x, HORIZON_Y + nearness * 44, draw, { scale: nearness });
}

export const BOATS: Passing = {
	depth: 0.12,
	top: 1260,
	bottom: 1460,
	blur: 2.5,
	speed: 14,
	paint: easel => row(easel, 3, 70, boat),
};

export const BIRDS: Passing = {
	depth: 0.06,
	top: 740,
	bottom: 940,
	blur: 1.5,
	speed: 34,
	paint(easel) {
		row(easel, 2, 300, ({ pen, random, tone }, x) => {
			pen.fillStyle = tone('#384050', 0.3);
			for (let bird = random.between(3, 8); bird > 0; bird--) {
				const lift = random.between(-3, 11);
				const draw = () => {
					pen.beginPath();
					pen.moveTo(-17, -lift);
					pen.quadraticCurveTo(-7, -9, 0, 0);
					pen.quadraticCurveTo(7, -9, 17, -lift);
					strokeAsFill(pen, 3.5);
				};
				at(pen, x + bird * 38 + random.between(-20, 20), random.between(780, 900), draw, {
					scale: random.between(0.5, 1),
				});
			}
		});
	},
};

/** Headlamps and tail lights on a cross street, far out of focus. */
export const TRAFFIC: Passing = {
	depth: 0.3,
	top: 1270,
	bottom: 1470,
	blur: 11,
	speed: -120,
	paint(easel) {
		row(easel, 7, 140, ({ random, spark }, x) => {
			const [y, colour] = [random.between(1350, 1390), random.pick([TAIL_LIGHT, '#fff0d0', '#ffb040'])];
			[0, 74].forEach(gap => spark(x + gap, y, 6, colour, 0.9));
		});
	},
};

export const FIREFLIES: Passing = {
	depth: 0.7,
	top: 1130,
	bottom: 1620,
	blur: 4,
	speed: 16,
	paint: easel =>
		row(easel, 30, 60, ({ random, spark }, x) =>
			spark(x, random.between(1200, 1550), random.between(1, 5), '#f0f088', 0.8),
		),
};
