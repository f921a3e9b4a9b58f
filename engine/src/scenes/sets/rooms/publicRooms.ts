import { against, glaze, trimCeiling, wainscot } from './architecture';
import { type Room, sideWindow } from './arrangement';
import {
	bottle,
	CHARCOAL,
	clock,
	crockery,
	flowers,
	jars,
	picture,
	row,
	shelves,
	smallPlant,
	STEEL,
	tallPlant,
} from './decor';
import { trailingPlant } from './decor';
import { legs, monitor, sideTable, stool } from './furniture';
import { BOTH_SIDES, type Kit, spaced } from './kit';
import { candle, fairyLights, pendant, shine, twinkle, underLight } from './lamps';
import { NEAR_PLANT } from './livingRooms';
import type { Opening, Vector } from './optics/types';
import { boards, courses, darker, glowing, matt, patterned, plaster, silvered, stripes } from './surfaces';

const CONCRETE = plaster('#d4d0c8', 0.12);
const RED = matt('#c83c34', 0.5);
const STEEL_WINDOW = { arched: false, frame: matt('#58585c'), bar: 0.016, beyond: 'city' } satisfies Partial<Opening>;

/** Rows of strip lights overhead. */
function stripLights(kit: Kit): void {
	const { height } = kit.shell;
	for (const x of [-0.8, 1.2]) {
		[0.5, 1.9].forEach(z =>
			kit.box(glowing('#fff0d8', 1 + kit.mood.lamps * 4), [x, height - 0.3, z], [0.07, 0.04, 1.1]),
		);
		shine(kit, [x, height - 0.6, 1], 1.6, [1, 0, 0.15]);
	}
}

function cafe(kit: Kit): void {
	const { home, shell } = kit;
	shell.surfaces.back = home.tiles;
	glaze(kit, { side: 'left', middle: 1.5, width: 1.9, bottom: 0.5, top: 2.8, beyond: 'city' }, 'bare');
	kit.box(
		patterned(home.colours.paint, darker(home.colours.paint, 0.22), stripes(0.08, 0.25)),
		[0.9, 0, 0.75],
		[3.9, 1, 0.4],
	);
	kit.box(home.stone, [0.9, 1, 0.7], [4, 0.05, 0.52]);
	for (const x of [-1.05, 1.4]) {
		kit.at([x, 0, 0], () =>
			shelves(kit, 1.15, [1.45, 1.88, 2.3], [bottle, bottle, bottle, bottle, bottle, crockery], 0.14),
		);
		[1.8, 2.22].forEach(y => underLight(kit, [x, y, 0.3], 0.1));
		spaced(-0.45, 0.45, 5).forEach(along => twinkle(kit, [x + along, kit.random.between(1.5, 2.45), 0.25], 0.5));
	}
	kit.box(home.wood, [0.17, 1.95, 0], [0.96, 0.66, 0.025]);
	kit.box(
		patterned('#5c6864', '#e8e8e0', (x, y) =>
			Math.sin(y * 62) > 0.6 && Math.sin(x * 14 + Math.floor(y * 10) * 2) > -0.6 ? 0.6 : 0,
		),
		[0.17, 1.99, 0],
		[0.88, 0.58, 0.03],
	);
	kit.box(STEEL, [1.3, 1.05, 0.75], [0.6, 0.38, 0.35]);
	kit.box(CHARCOAL, [1.3, 1.1, 0.76], [0.5, 0.16, 0.35]);
	row(kit, [-0.7, 1.05, 0.95], 0.6, [flowers, jars]);
	[-0.75, 1.15, 1.8].forEach(x => kit.at([x, 0, 1.4], stool));
	[-0.75, 0.75, 1.65].forEach(x => pendant(kit, [x, 1.98, 1], 0.12));
	kit.at([-1.5, 2.3, 0.13], trailingPlant);
	fairyLights(kit, [-1.6, 2.35, 0.5], [2.6, 2.35, 0.5], 0.15);
	trimCeiling(kit);
}

function workstation(kit: Kit): void {
	legs(kit, kit.home.white, [1.1, 0.72, 0.6]);
	kit.box(kit.home.wood, [0, 0.72, 0], [1.1, 0.04, 0.62]);
	kit.at([-0.1, 0.76, 0.15], monitor);
	kit.at([0.4, 0.76, 0.3], smallPlant);
	kit.drum(STEEL, [0.1, 0, 0.85], 0.25, 0.06, 0.03);
	kit.drum(STEEL, [0.1, 0, 0.85], 0.025, 0.45);
	kit.ball(kit.home.accent, [0.1, 0.47, 0.8], [0.25, 0.05, 0.25]);
	kit.ball(kit.home.accent, [0.15, 0.78, 1.02], [0.22, 0.25, 0.04]);
}

function office(kit: Kit): void {
	const { shell, home } = kit;
	shell.height = 3.3;
	shell.surfaces.back = shell.surfaces.left = plaster('#ecebe6', 0.03);
	shell.surfaces.ceiling = patterned('#f0f0ec', '#b8b8b4', courses(0.6, 0.6, 0, 0.1, 0.025));
	shell.surfaces.floor = patterned('#c0c2c4', '#a0a4a8', courses(0.5, 0.5, 0, 0.6), 0.3);
	glaze(
		kit,
		{
			...STEEL_WINDOW,
			side: 'back',
			middle: 0.9,
			width: 3.6,
			bottom: 0.75,
			top: 2.65,
			columns: 4,
			rows: 1,
			slatsTo: 2.05,
			sheer: 0.25,
		},
		'bare',
	);
	[-1.05, 1.3, 2.5].forEach(x => kit.at([x, 0, 0.25], workstation));
	kit.at([-1.3, 0, 0], clock);
	against(kit, 'left', 1, () => {
		kit.box(home.white, [0, 1.1, 0], [1.3, 1, 0.03]);
		spaced(-0.5, 0.5, 6).forEach(x => kit.box(kit.cloth(), [x, kit.random.between(1.2, 1.9), 0], [0.12, 0.12, 0.035]));
	});
	kit.at([0.55, 0, 0.3], tallPlant, { scale: 0.7 });
	stripLights(kit);
}

function dumbbell(kit: Kit): void {
	kit.rod(STEEL, [-0.1, 0.06, 0], [0.1, 0.06, 0], 0.018);
	BOTH_SIDES.forEach(side => kit.rod(CHARCOAL, [side * 0.055, 0.06, 0], [side * 0.115, 0.06, 0], 0.062));
}

function kettlebell(kit: Kit): void {
	const iron = kit.random.pick([CHARCOAL, kit.home.accent]);
	kit.ball(iron, [0, 0.11, 0], 0.115);
	BOTH_SIDES.forEach(side => kit.rod(iron, [side * 0.06, 0.18, 0], [side * 0.08, 0.31, 0], 0.017));
	kit.rod(iron, [-0.09, 0.31, 0], [0.09, 0.31, 0], 0.017);
}

function squatRack(kit: Kit): void {
	const { accent } = kit.home;
	for (const side of BOTH_SIDES) {
		[0.1, 0.7].forEach(z => kit.box(accent, [side * 0.36, 0, z], [0.06, 2.3, 0.06]));
		kit.box(accent, [side * 0.36, 2.25, 0.1], [0.06, 0.06, 0.66]);
		kit.rod(CHARCOAL, [side * 0.48, 1.4, 0.8], [side * 0.58, 1.4, 0.8], 0.22);
	}
	kit.rod(STEEL, [-0.36, 2.25, 0.75], [0.36, 2.25, 0.75], 0.02);
	kit.rod(STEEL, [-0.72, 1.4, 0.8], [0.72, 1.4, 0.8], 0.018);
	[0.35, 0.85].forEach(y => kit.disc(CHARCOAL, [0.36, y, 0.78], 0.2, 0.05));
}

/** The shell of an old works. */
function works(kit: Kit, windows: number[]): void {
	kit.shell.height = 3.9;
	kit.shell.surfaces.left = CONCRETE;
	kit.shell.surfaces.back =
		kit.home.name === 'loft' ? kit.home.wall : patterned('#e4ded4', '#b4aca0', courses(0.25, 0.085, 0.5, 0.4));
	windows.forEach(middle =>
		glaze(
			kit,
			{ ...STEEL_WINDOW, side: 'back', middle, width: 1.3, bottom: 0.9, top: 2.75, columns: 4, rows: 4, sheer: 0.3 },
			'bare',
		),
	);
	[-0.7, 1.2].forEach(x => pendant(kit, [x, 2.08, 1], 0.16, 'dome'));
	trimCeiling(kit, 'ducts');
}

function gym(kit: Kit): void {
	works(kit, [0.1]);
	kit.shell.surfaces.floor = patterned('#d4b080', '#a88050', boards(0.1), 0.55);
	kit.at([-1.05, 0, 0], squatRack);
	kit.at([1.6, 0, 0], () => {
		kit.box(silvered(kit.mood.key * 0.4), [0, 0.3, 0], [1.4, 2, 0.02]);
		legs(kit, CHARCOAL, [1.4, 1.05, 0.45], 0.05);
		for (const y of [0.35, 0.7, 1.05]) {
			kit.box(CHARCOAL, [0, y - 0.03, 0.1], [1.4, 0.03, 0.3]);
			row(kit, [0, y, 0.36], 1.3, [y < 0.5 ? kettlebell : dumbbell]);
		}
	});
	kit.ball({ ...kit.home.accent, gloss: 0.6 }, [0.6, 0.3, 0.4], 0.3);
	kit.at([1.4, 0, 0], () => clock(kit, 2.6));
	wainscot(kit, kit.home.paint, 0.85);
}

function heavyBag(kit: Kit, [x, y, z]: Vector): void {
	kit.drum(STEEL, [x, y + 1.1, z], 0.008, kit.shell.height - y - 1.1);
	kit.drum(RED, [x, y, z], 0.17, 1.05);
	kit.drum(CHARCOAL, [x, y + 0.85, z], 0.175, 0.12);
	kit.drum(STEEL, [x, y + 1.05, z], 0.12, 0.16, 0.01);
}

function ring(kit: Kit): void {
	works(kit, [0.1]);
	sideWindow(kit, 'bare');
	kit.shell.surfaces.floor = { ...plaster('#b8c4d4'), gloss: 0.2 };
	const corners = [-1, 1.9];
	corners.forEach((x, corner) => kit.drum(corner ? matt('#3c64b0', 0.5) : RED, [x, 0, 1.1], 0.085, 1.45));
	[RED, kit.home.white, matt('#3c64b0')].forEach((rope, level) => {
		const y = 0.5 + level * 0.4;
		kit.rod(rope, [-1, y, 1.1], [1.9, y, 1.1], 0.02);
		corners.forEach(x => kit.rod(rope, [x, y, 1.1], [x + (x > 0 ? 0.8 : 0), y, 4], 0.02));
	});
	heavyBag(kit, [1.15, 0.95, 0.45]);
	heavyBag(kit, [1.85, 0.95, 0.45]);
	[1.5, 2.2].forEach(y => picture(kit, [-1.15, y, 0], 0.48, 0.62));
}

function airliner(kit: Kit): void {
	const { key, pale } = kit.mood;
	const [skin, livery] = [glowing('#f0f2f4', pale ? 0.75 : key), { ...kit.home.accent, glow: pale ? 1.2 : key * 2 }];
	kit.rod(skin, [-0.9, 0, 0], [0.9, 0, 0], 0.14);
	kit.ball(skin, [0.9, 0, 0], [0.36, 0.14, 0.14]);
	kit.ball(skin, [-0.9, 0.02, 0], [0.5, 0.12, 0.12]);
	kit.leaf(livery, [-0.9, -0.02, 0], [-1.36, 0.62, 0], 0.3);
	kit.leaf(livery, [0.4, -0.02, 0.16], [-0.45, -0.2, 0.2], 0.16);
	kit.rod(livery, [0.15, -0.2, 0.22], [0.42, -0.2, 0.22], 0.07);
	spaced(-0.7, 0.9, 14).forEach(x => kit.ball(CHARCOAL, [x, 0.04, 0.13], 0.022));
}

function suitcase(kit: Kit): void {
	kit.box({ ...kit.home.accent, gloss: 0.5 }, [0, 0.03, -0.1], [0.3, 0.42, 0.2]);
}

function terminal(kit: Kit): void {
	const { shell, home } = kit;
	shell.height = 4;
	shell.surfaces.left = shell.surfaces.back = CONCRETE;
	shell.surfaces.floor = patterned('#d8d6d0', '#a8a8a4', courses(0.8, 0.8, 0, 0.25), 0.95);
	glaze(
		kit,
		{
			side: 'back',
			middle: 0.8,
			width: 4.7,
			bottom: 0.12,
			top: 3.1,
			arched: false,
			columns: 5,
			rows: 2,
			bar: 0.022,
			frame: STEEL,
			beyond: 'airfield',
		},
		'bare',
	);
	kit.at([0.6, 1.35, 0.02], airliner, { scale: 0.9 });
	for (const x of [-1.4, -0.9, 1.3, 1.8, 2.3]) {
		kit.box(home.accent, [x, 0.4, 0.5], [0.45, 0.06, 0.45]);
		kit.box(home.accent, [x, 0.48, 0.48], [0.45, 0.38, 0.05]);
		kit.box(STEEL, [x, 0, 0.65], [0.05, 0.4, 0.05]);
	}
	kit.box(CHARCOAL, [-0.95, 1.95, 0.8], [0.85, 0.55, 0.06]);
	kit.box(
		{ ...patterned('#242830', '#ffd040', courses(0.3, 0.09, 0, 0, 0.03)), glow: 1.2 },
		[-0.95, 2, 0.81],
		[0.75, 0.45, 0.06],
	);
	kit.box(glowing('#ffcc30', 1.1), [1.45, 2.25, 0.8], [0.8, 0.22, 0.06]);
	[-1.25, -0.65, 1.15, 1.75].forEach(x => kit.drum(STEEL, [x, 2.45, 0.83], 0.008, 1.55));
	spaced(-3, 3, 16).forEach(x => twinkle(kit, [x, kit.random.between(0.5, 0.9), -2.5], 0.6));
	stripLights(kit);
	trimCeiling(kit, 'rafters');
}

export const PUBLIC_ROOMS = {
	cafe: {
		description: 'a cafe and bar',
		build: cafe,
		near: [kit => sideTable(kit, candle, 0.26), kit => sideTable(kit, crockery, 0.3)],
	},
	office: { description: 'an office above the city', build: office, near: [NEAR_PLANT] },
	gym: { description: 'a gym with factory windows', build: gym, near: [kettlebell] },
	ring: { description: 'a boxing ring', build: ring, near: [kettlebell] },
	terminal: { description: 'an airport terminal', build: terminal, near: [suitcase] },
} satisfies Record<string, Room>;
