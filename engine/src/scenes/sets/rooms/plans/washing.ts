import { mix } from '../../../paint/colour';
import { BOTH_SIDES, type Kit, spaced } from '../kit';
import { cabinet } from '../pieces/furniture';
import { candle, pendant, sconce, underLight } from '../pieces/lamps';
import { CHARCOAL, STEEL } from '../pieces/materials';
import { trailingPlant } from '../pieces/plants';
import { basket, bottle, jars, row, shelves, towels } from '../pieces/things';
import { glazedTiles, tiledFloor, wainscot } from '../pieces/trim';
import { against, glaze } from '../pieces/windows';
import { chequers, glowing, matt, patterned, plaster, silvered } from '../surfaces';
import { sideWindow } from './arrangement';
import { COUNTER, counter, tap } from './kitchen';

const BATHROOM_GLAZES = ['#58a8b4', '#6098c8', '#68b0a0', '#7c9cb8'];

function bathtub(kit: Kit): void {
	const { white, metal } = kit.home;
	BOTH_SIDES.forEach(side => kit.drum(white, [side * 0.24, 0.06, 0.45], 0.25, 0.54, 0.35));
	kit.box(white, [0, 0.06, 0.14], [0.48, 0.54, 0.62]);
	kit.box(kit.cloth(), [0.12, 0.25, 0.65], [0.3, 0.365, 0.15]);
	kit.drum(metal, [-0.42, 0, 0.1], 0.018, 0.7);
	kit.at([-0.42, 0.62, 0.1], tap);
	kit.at([-0.2, 0.6, 0.2], candle);
}

function washstand(kit: Kit): void {
	const { wood, stone, white } = kit.home;
	cabinet(kit, wood, 0.3, [0.9, 0.5, 0.46], 1, 2);
	kit.box(stone, [0, 0.8, 0], [0.94, 0.04, 0.5]);
	kit.drum(white, [0, 0.84, 0.28], 0.16, 0.16, 0.28);
	kit.at([-0.05, 0.9, 0.07], tap);
	kit.at([0.38, 0.84, 0.2], bottle);
	kit.at([0, 0, 0.25], towels);
	kit.disc(CHARCOAL, [0, 1.76, 0], 0.45, 0.04);
	kit.disc(silvered(kit.mood.key * 0.5), [0, 1.76, 0], 0.41, 0.05);
	BOTH_SIDES.forEach(side => kit.at([side * 0.54, 2.05, 0.02], sconce));
}

function shower(kit: Kit): void {
	kit.drum(CHARCOAL, [0.25, 1.05, 0.08], 0.026, 1.25);
	kit.rod(CHARCOAL, [0.27, 2.3, 0.08], [-0.12, 2.3, 0.35], 0.026);
	kit.drum(CHARCOAL, [-0.12, 2.16, 0.35], 0.22, 0.12, 0.04);
	kit.rod(CHARCOAL, [0.1, 1.08, 0.1], [0.4, 1.08, 0.1], 0.04);
	const water = glowing('#e8f6ff', kit.mood.key * 1.6);
	for (const aside of spaced(-0.17, 0.17, 5)) {
		kit.rod(water, [aside - 0.12, 2.15, 0.35], [aside * 1.7 - 0.12, kit.random.between(0.5, 1.1), 0.35], 0.008);
	}
	underLight(kit, [0, 2.55, 0.45], 0.4);
}

function towelRail(kit: Kit): void {
	kit.rod(kit.home.metal, [-0.36, 1.4, 0.08], [0.36, 1.4, 0.08], 0.014);
	BOTH_SIDES.forEach(side =>
		kit.box(kit.cloth(), [side * 0.16, 0.75 + side * 0.06, 0.05], [0.28, 0.67 - side * 0.06, 0.06]),
	);
	shelves(kit, 0.75, [1.85], [towels, trailingPlant, jars]);
}

export function bathroom(kit: Kit): void {
	const { random, home, shell } = kit;
	const glazeColour = random.pick(BATHROOM_GLAZES);
	shell.surfaces.floor = patterned('#eef2f2', mix(glazeColour, '#8898a0', 0.5), chequers(0.4), 0.6);
	shell.surfaces.back = shell.surfaces.left = plaster(mix(glazeColour, '#f0f6f8', 0.65), 0.02);
	// The person hides the middle, so the two fittings that name the room go to the sides.
	random.shuffle([washstand, shower]).forEach((fitting, bay) => kit.at([bay ? 1.15 : -1.05, 0, 0.02], fitting));
	kit.at([0.05, 0, 0.02], bathtub);
	glaze(kit, { side: 'back', middle: 0.05, width: 0.8, bottom: 1.05, top: 2.35, sheer: 0.5 }, 'bare');
	if (random.next() < 0.5) {
		against(kit, 'left', 1.2, towelRail);
	} else {
		sideWindow(kit, 'blinds');
	}
	kit.at([2.35, 0, 0], towelRail);
	kit.box(home.rug, [0.4, 0, 1.9], [1.3, 0.015, 0.9]);
	wainscot(kit, random.pick([glazedTiles(glazeColour, 0.24, 0.24), glazedTiles(glazeColour, 0.36, 0.18, 0.5)]), 2.5);
}

function washer(kit: Kit): void {
	kit.box(kit.home.white, [0, 0.01, 0.03], [0.62, 0.85, 0.6]);
	kit.disc(STEEL, [0, 0.4, 0.63], 0.23, 0.03);
	kit.disc(matt('#50606c', 1), [0, 0.4, 0.63], 0.17, 0.04);
	kit.box(CHARCOAL, [0.14, 0.74, 0.63], [0.2, 0.05, 0.01]);
}

export function utility(kit: Kit): void {
	const { home } = kit;
	tiledFloor(kit);
	glaze(kit, { side: 'back', middle: 0, width: 1.1, bottom: 1.1, top: 2.5 }, 'bare');
	[0, 0.87].forEach(y => kit.at([-1.15, y, 0], washer));
	kit.at([-1.15, 1.73, 0.35], basket);
	kit.at([0, 0, 0], () => counter(kit, 1.5));
	kit.at([0, COUNTER, 0.15], tap);
	kit.at([1.1, 0, 0], washer);
	kit.at([2.1, 0, 0], () => counter(kit, 1.3));
	row(kit, [1.3, COUNTER, 0.3], 1, [towels, towels, jars]);
	kit.at([1.35, 0, 0], () => {
		shelves(kit, 1.2, [2.2], [towels, jars, trailingPlant]);
		kit.rod(home.metal, [-0.6, 2.05, 0.25], [0.6, 2.05, 0.25], 0.012);
		[-0.38, 0, 0.38].forEach(x => kit.box(kit.cloth(), [x, 1.4 + x * 0.2, 0.24], [0.32, 0.66 - x * 0.2, 0.025]));
	});
	pendant(kit, [0.95, 2, 1], 0.13);
	against(kit, 'left', 1.1, towelRail);
	wainscot(kit, home.tiles, 1.5);
}
