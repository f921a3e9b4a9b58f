import { mix } from '../../../paint/colour';
import { type Kit, spaced } from '../kit';
import { bookcase, cabinet, legs, monitor, stool } from '../pieces/furniture';
import { pendant, stripLights, twinkle, underLight } from '../pieces/lamps';
import { CHARCOAL, STEEL, STEEL_WINDOW } from '../pieces/materials';
import { flowers, smallPlant, trailingPlant } from '../pieces/plants';
import { bottle, carton, jars, row, shelves } from '../pieces/things';
import { wainscot } from '../pieces/trim';
import { clock } from '../pieces/wallArt';
import { against, architrave, glaze } from '../pieces/windows';
import { courses, darker, dots, glowing, matt, patterned, plaster, stripes } from '../surfaces';
import { sideWindow } from './arrangement';

function pegboard(kit: Kit): void {
	const { random, home } = kit;
	kit.box(patterned('#dcbc8c', '#a88858', dots(0.08, 0.014)), [0, 1.1, 0], [1.15, 1.15, 0.02]);
	for (const y of [1.6, 2.12]) {
		for (const x of spaced(-0.45, 0.45, 6)) {
			const length = random.between(0.22, 0.4);
			kit.box(random.pick([home.wood, matt('#d04830'), matt('#e8b020')]), [x, y - length, 0.02], [0.04, length, 0.03]);
			const [wide, tall] = random.pick([
				[0.14, 0.05],
				[0.02, 0.1],
				[0.09, 0.2],
			] as const);
			kit.box(CHARCOAL, [x, y - tall / 2, 0.02], [wide, tall, 0.035]);
		}
	}
	cabinet(kit, matt('#c84434', 0.5), 0.1, [1, 0.78, 0.5], 1, 4);
	kit.box(home.wood, [0, 0.88, 0], [1.2, 0.06, 0.56]);
}

export function workshop(kit: Kit): void {
	const { shell, home } = kit;
	shell.surfaces.floor = { ...plaster('#b8b4ac', 0.16), gloss: 0.45 };
	shell.surfaces.back = shell.surfaces.left = patterned('#e0dcd0', '#b0aca0', courses(0.42, 0.2, 0.5, 0.25));
	sideWindow(kit, 'bare');
	kit.box(patterned('#e8e6e0', '#a8a8a4', stripes(0.4, 0.07, true)), [0.05, 0, 0], [1.3, 2.3, 0.03]);
	kit.at([0.05, 0, 0], () => architrave(kit, 1.3, 2.3));
	kit.at([1.4, 0, 0], pegboard);
	kit.at([-1.17, 0, 0], () => bookcase(kit, 0.85, 2.3, [carton, jars, carton]));
	[0, 0.1, 0.22].forEach(x => kit.rod(home.wood, [2.3 + x * 2, 0, 0.5], [2.2 + x, 2.2 + x, 0.05], 0.04));
	kit.at([0.05, 0, 0], () => clock(kit, 2.68));
	[-0.7, 1.3].forEach(x => pendant(kit, [x, 2.1, 0.8], 0.19, 'dome'));
}

function workstation(kit: Kit): void {
	legs(kit, CHARCOAL, [1.1, 0.72, 0.6]);
	kit.box(kit.home.wood, [0, 0.72, 0], [1.1, 0.04, 0.62]);
	kit.at([-0.1, 0.8, 0.15], () => monitor(kit, 0.56, '#4c88d0'), { scale: 1.35 });
	kit.at([0.4, 0.76, 0.3], smallPlant);
	kit.drum(STEEL, [0.1, 0, 0.85], 0.25, 0.06, 0.03);
	kit.drum(STEEL, [0.1, 0, 0.85], 0.025, 0.45);
	kit.ball(CHARCOAL, [0.1, 0.47, 0.8], [0.25, 0.05, 0.25]);
	kit.ball(kit.home.accent, [0.25, 0.7, 1.02], [0.22, 0.25, 0.04]);
}

export function office(kit: Kit): void {
	const { shell, home } = kit;
	shell.height = 4.1;
	shell.surfaces.back = shell.surfaces.left = plaster(mix(home.colours.paint, '#7c94b0', 0.6), 0.03);
	shell.surfaces.floor = patterned('#a8b0b8', '#8890a0', courses(0.5, 0.5, 0, 0.6), 0.3);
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
			bar: 0.03,
		},
		'bare',
	);
	[-0.9, 1.2, 2.4].forEach(x => kit.at([x, 0, 0.25], workstation));
	kit.at([-1.3, 0, 0], clock);
	against(kit, 'left', 1, () => {
		kit.box(home.white, [0, 1.1, 0], [1.3, 1, 0.03]);
		spaced(-0.5, 0.5, 6).forEach(x => kit.box(kit.cloth(), [x, kit.random.between(1.2, 1.9), 0], [0.12, 0.12, 0.035]));
	});
	stripLights(kit);
}

export function cafe(kit: Kit): void {
	const { home, shell } = kit;
	const wall = kit.random.pick(['#b8704c', '#5c8c78', '#b88c50', '#a86060']);
	shell.surfaces.back = shell.surfaces.left = plaster(mix(wall, '#f0e4d0', 0.3));
	glaze(kit, { side: 'left', middle: 1.5, width: 1.9, bottom: 0.5, top: 2.8, beyond: 'city' }, 'bare');
	kit.box(
		patterned(home.colours.wood, darker(home.colours.wood, 0.4), stripes(0.12, 0.25)),
		[0.9, 0, 0.75],
		[3.9, 1, 0.4],
	);
	kit.box(home.stone, [0.9, 1, 0.7], [4, 0.05, 0.52]);
	for (const x of [-1.05, 1.35]) {
		kit.box(glowing('#ffc880', kit.mood.key * 1.3), [x, 1.35, 0], [1.15, 1.1, 0.03]);
		kit.at([x, 0, 0.03], () => shelves(kit, 0.77, [0.9, 1.27], [bottle], 0.1), { scale: 1.5 });
		underLight(kit, [x, 1.3, 0.3], 0.1);
		spaced(-0.45, 0.45, 5).forEach(along => twinkle(kit, [x + along, kit.random.between(1.5, 2.45), 0.25], 0.5));
	}
	kit.box(home.wood, [0.17, 1.95, 0], [0.96, 0.66, 0.025]);
	kit.box(
		patterned('#445048', '#e8e8e0', (x, y) =>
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
	wainscot(kit, patterned(wall, darker(wall, 0.3), courses(0.3, 0.12, 0.5, 0.5), 0.4), 2.6);
}
