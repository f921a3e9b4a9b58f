import { downwards, line, oval } from '../../paint/brush';
import { HORIZON_Y } from '../sky';
import { facing, hazeAt, level, panel, project, scaleAt } from './avenue';
import { skyline } from './buildings';
import { IRON, streak } from './fixtures';
import { land, PAVING, VERGES, wet } from './ground';
import type { Landscape } from './landscape';
import { crowd } from './life';
import { type Easel, mist } from './plane';
import { treeLine } from './trees';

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

export const STATION: Landscape = {
	description: 'a station platform',
	far: {
		top: -40,
		paint(easel) {
			const { pen, tone, variant } = easel;
			const side = variant % 2 ? 1 : -1;
			skyline(easel, { y: HORIZON_Y, tallest: 420, width: 90, count: 16, haze: 0.72, clear: 110 });
			land(easel, PAVING, HORIZON_Y, 0.3);
			treeLine(easel, HORIZON_Y + 12, 150, 0.5, 140);
			train(easel, side);
			canopy(easel, -side);
			crowd(easel, 1.7, 4);
			mist(easel, HORIZON_Y + 40, 420, 0.3);
			wet(easel, 1440);
			pen.fillStyle = tone('#ffd030', 0.15, 1, 0.85);
			level(easel, [side * 1.55, side * 1.8], 0, [4.4, 60]);
		},
	},
	nearer: [],
	verge: VERGES.flags,
};
