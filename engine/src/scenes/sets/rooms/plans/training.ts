import { mix } from '../../../paint/colour';
import { BOTH_SIDES, type Kit } from '../kit';
import type { Vector } from '../optics/types';
import { legs } from '../pieces/furniture';
import { pendant } from '../pieces/lamps';
import { CHARCOAL, CONCRETE, STEEL, STEEL_WINDOW } from '../pieces/materials';
import { wainscot } from '../pieces/trim';
import { clock, picture } from '../pieces/wallArt';
import { glaze } from '../pieces/windows';
import { boards, courses, matt, patterned, plaster } from '../surfaces';
import { sideWindow } from './arrangement';

const RED = matt('#c83c34', 0.5);

function dumbbell(kit: Kit): void {
	kit.rod(STEEL, [-0.1, 0.06, 0], [0.1, 0.06, 0], 0.018);
	BOTH_SIDES.forEach(side => kit.rod(CHARCOAL, [side * 0.055, 0.06, 0], [side * 0.115, 0.06, 0], 0.062));
}

export function kettlebell(kit: Kit): void {
	const iron = kit.random.pick([CHARCOAL, kit.home.accent]);
	kit.ball(iron, [0, 0.11, 0], 0.115);
	BOTH_SIDES.forEach(side => kit.rod(iron, [side * 0.06, 0.18, 0], [side * 0.08, 0.31, 0], 0.017));
	kit.rod(iron, [-0.09, 0.31, 0], [0.09, 0.31, 0], 0.017);
}

function squatRack(kit: Kit): void {
	const steel = matt('#484c54', 0.8);
	for (const side of BOTH_SIDES) {
		[0.1, 0.7].forEach(z => kit.box(steel, [side * 0.36, 0, z], [0.08, 2.3, 0.08]));
		kit.box(steel, [side * 0.36, 2.25, 0.1], [0.06, 0.06, 0.66]);
		kit.rod(RED, [side * 0.44, 1.5, 0.8], [side * 0.52, 1.5, 0.8], 0.26);
		kit.rod(CHARCOAL, [side * 0.53, 1.5, 0.8], [side * 0.61, 1.5, 0.8], 0.2);
	}
	kit.rod(STEEL, [-0.36, 2.25, 0.75], [0.36, 2.25, 0.75], 0.02);
	kit.rod(CHARCOAL, [-0.72, 1.5, 0.8], [0.72, 1.5, 0.8], 0.026);
	[0.35, 0.85].forEach(y => kit.disc(kit.home.accent, [-0.36, y, 0.78], 0.2, 0.05));
}

/** The shell of an old works. */
function works(kit: Kit, windows: number[]): void {
	const brick = kit.random.pick(['#b87458', '#8c9cac', '#a89c90']);
	kit.shell.surfaces.left = CONCRETE;
	kit.shell.surfaces.back =
		kit.home.name === 'loft'
			? kit.home.wall
			: patterned(brick, mix(brick, '#e8e0d4', 0.6), courses(0.3, 0.11, 0.5, 0.4));
	windows.forEach(middle =>
		glaze(
			kit,
			{ ...STEEL_WINDOW, side: 'back', middle, width: 1.3, bottom: 0.9, top: 2.75, columns: 4, rows: 4 },
			'bare',
		),
	);
	[-0.7, 1.2].forEach(x => pendant(kit, [x, 2.08, 1], 0.16, 'dome'));
}

export function gym(kit: Kit): void {
	works(kit, [0.1]);
	kit.shell.surfaces.floor = patterned('#d4b080', '#a88050', boards(0.1), 0.55);
	kit.at([-0.9, 0, 0], squatRack);
	kit.at([1.45, 0, 0], () => {
		legs(kit, CHARCOAL, [1.3, 1.6, 0.4], 0.05);
		for (const y of [0.5, 1.05, 1.6]) {
			kit.box(CHARCOAL, [0, y - 0.03, 0.1], [1.3, 0.03, 0.3]);
			[-0.42, 0, 0.42].forEach(x => kit.at([x, y, 0.3], y > 1.5 ? kettlebell : dumbbell, { scale: 1.5 }));
		}
	});
	kit.ball({ ...kit.home.accent, gloss: 0.6 }, [0.6, 0.3, 0.4], 0.3);
	kit.at([1.4, 0, 0], () => clock(kit, 2.45));
	wainscot(kit, kit.home.paint, 0.85);
}

function heavyBag(kit: Kit, [x, y, z]: Vector): void {
	kit.drum(STEEL, [x, y + 1.1, z], 0.008, kit.shell.height - y - 1.1);
	kit.drum(RED, [x, y, z], 0.17, 1.05);
	kit.drum(CHARCOAL, [x, y + 0.85, z], 0.175, 0.12);
	kit.drum(STEEL, [x, y + 1.05, z], 0.12, 0.16, 0.01);
}

export function ring(kit: Kit): void {
	works(kit, [0.1]);
	sideWindow(kit, 'bare');
	kit.shell.surfaces.floor = { ...plaster('#b8c4d4'), gloss: 0.2 };
	const corners = [-0.75, 1.9];
	corners.forEach((x, corner) => kit.drum(corner ? matt('#3c64b0', 0.5) : RED, [x, 0, 1.1], 0.11, 1.55));
	[matt('#3c64b0'), kit.home.white, RED].forEach((rope, level) => {
		const y = 0.62 + level * 0.38;
		kit.rod(rope, [-0.75, y, 1.1], [1.9, y, 1.1], 0.034);
		corners.forEach(x => kit.rod(rope, [x, y, 1.1], [x + (x > 0 ? 0.8 : 0), y, 4], 0.03));
	});
	heavyBag(kit, [1.1, 1.2, 0.45]);
	heavyBag(kit, [1.85, 1.2, 0.45]);
	[1.5, 2.2].forEach(y => picture(kit, [-1.15, y, 0], 0.48, 0.62));
}
