import { itemAt } from '../../../../lists';
import { mix } from '../../../paint/colour';
import { BOTH_SIDES, type Kit } from '../kit';
import { consoleTable, legs } from '../pieces/furniture';
import { pendant, sconce, tableLamp } from '../pieces/lamps';
import { flowers, tallPlant, trailingPlant } from '../pieces/plants';
import { handbag, row, shelves, shoes, towels } from '../pieces/things';
import { tiledFloor, trimWalls } from '../pieces/trim';
import { gallery, mirror } from '../pieces/wallArt';
import { against, architrave, glaze } from '../pieces/windows';
import { matt } from '../surfaces';
import { paintWall } from './arrangement';

function coats(kit: Kit): void {
	const { wood } = kit.home;
	kit.box(wood, [0, 1.72, 0], [0.95, 0.09, 0.03]);
	for (const x of [-0.3, 0, 0.3]) {
		const [cloth, length] = [
			kit.random.pick([...kit.home.cloths.slice(0, 2), matt('#bc9460')]),
			kit.random.between(0.75, 1.1),
		];
		kit.ball(cloth, [x, 1.6, 0.08], [0.13, 0.17, 0.08]);
		kit.drum(cloth, [x, 1.6 - length, 0.02], 0.17, length, 0.11);
		BOTH_SIDES.forEach(side => kit.rod(cloth, [x + side * 0.1, 1.6, 0.1], [x + side * 0.15, 1, 0.14], 0.045));
	}
	shelves(kit, 0.95, [2.05], [handbag, trailingPlant, towels]);
	legs(kit, wood, [0.95, 0.4, 0.36]);
	kit.box(wood, [0, 0.4, 0], [0.95, 0.045, 0.38]);
	row(kit, [0, 0, 0.3], 0.85, [shoes]);
}

function frontDoor(kit: Kit): void {
	const { home } = kit;
	const colour = mix(home.colours.paint, '#ffffff', 0.15);
	const paint = matt(colour, 0.3);
	glaze(
		kit,
		{ side: 'back', middle: 0, width: 0.74, bottom: 1.1, top: 2.05, sheer: 0.55, frame: paint, columns: 2, rows: 2 },
		'bare',
	);
	kit.shell.openings.push({
		...itemAt(kit.shell.openings, -1),
		width: 1,
		bottom: 2.3,
		top: 2.68,
		arched: false,
		columns: 3,
		rows: 1,
	});
	kit.box(paint, [0, 0, 0], [1, 1.1, 0.04]);
	kit.box(paint, [0, 2.05, 0], [1, 0.14, 0.04]);
	for (const side of BOTH_SIDES) {
		kit.box(paint, [side * 0.435, 1.1, 0], [0.13, 0.95, 0.04]);
		kit.box(paint, [side * 0.2, 0.18, 0], [0.28, 0.55, 0.065]);
	}
	kit.box(home.metal, [0, 0.84, 0], [0.3, 0.07, 0.06]);
	kit.ball(home.metal, [0.42, 1, 0.09], 0.04);
	architrave(kit, 1, 2.19);
	kit.box(matt('#b89058'), [0, 0, 0.1], [1, 0.02, 0.6]);
}

/** A flight that climbs away from the door, along the back wall. */
function stairs(kit: Kit): void {
	const { white, wood } = kit.home;
	for (let step = 0; step < 9; step++) {
		const [x, y] = [step * 0.2, (step + 1) * 0.2];
		kit.box(white, [x, 0, 0], [0.2, y - 0.04, 0.7]);
		kit.box(wood, [x - 0.015, y - 0.04, 0], [0.23, 0.04, 0.73]);
		kit.drum(white, [x, y, 0.66], 0.017, 0.85);
	}
	kit.box(wood, [-0.14, 0, 0.62], [0.08, 1.1, 0.08]);
	kit.rod(wood, [-0.14, 0.92, 0.66], [1.7, 2.76, 0.66], 0.03);
	kit.at([0, 1.9, 0], sconce);
}

export function hall(kit: Kit): void {
	const { random, home } = kit;
	tiledFloor(kit);
	paintWall(kit);
	frontDoor(kit);
	const table = () => {
		consoleTable(kit, [tableLamp, flowers]);
		mirror(kit, 1.8, 0.32);
	};
	kit.at([-1.15, 0, 0.03], coats);
	if (home.name !== 'loft' && random.next() < 0.5) {
		kit.at([0.95, 0, 0.03], stairs);
	} else {
		kit.at([1.25, 0, 0.03], table);
		kit.at([2.2, 0, 0.4], tallPlant);
	}
	against(kit, 'left', 1, gallery);
	kit.box(home.rug, [0.2, 0, 1], [1.15, 0.012, 3]);
	pendant(kit, [-0.3, 2.02, 1], 0.12);
	trimWalls(kit);
}
