import { type Kit, type Piece, spaced } from '../kit';
import { cabinet } from '../pieces/furniture';
import { pendant, underLight } from '../pieces/lamps';
import { CHARCOAL, COPPER, STEEL } from '../pieces/materials';
import { smallPlant, trailingPlant } from '../pieces/plants';
import { bottle, crockery, fruitBowl, jars, row, shelves } from '../pieces/things';
import { glazedTiles, tiledFloor, wainscot } from '../pieces/trim';
import { against, glaze } from '../pieces/windows';
import { matt } from '../surfaces';
import { paintWall, sideWindow } from './arrangement';

export const COUNTER = 0.92;
const SPLASHBACKS = ['#6ca890', '#7098c0', '#e0b050', '#d88860', '#a8b878'];

export function tap(kit: Kit, height = 0.3): void {
	const { metal } = kit.home;
	kit.drum(metal, [0, 0, 0], 0.016, height);
	kit.rod(metal, [0, height, 0], [0.1, height + 0.04, 0.1], 0.016);
	kit.rod(metal, [0.1, height + 0.04, 0.1], [0.15, height - 0.06, 0.15], 0.016);
}

export function counter(kit: Kit, width: number): void {
	const { paint, stone, wood, name } = kit.home;
	cabinet(kit, paint, 0.08, [width, COUNTER - 0.12, 0.58], Math.round(width / 0.5));
	kit.box(name === 'cottage' || name === 'loft' ? wood : stone, [0, COUNTER - 0.045, 0], [width + 0.02, 0.045, 0.62]);
}

function hangingPans(kit: Kit, y: number): void {
	kit.rod(kit.home.metal, [-0.45, y, 0.05], [0.45, y, 0.05], 0.011);
	[0.15, 0.11, 0.14].forEach((radius, hook) => {
		const [x, metal] = [hook * 0.31 - 0.31, hook === 1 ? COPPER : CHARCOAL];
		kit.box(metal, [x, y - 0.17, 0.05], [0.026, 0.17, 0.02]);
		kit.disc(metal, [x, y - 0.15 - radius, 0.04], radius, 0.05);
	});
}

function range(kit: Kit): void {
	const { home } = kit;
	kit.box(STEEL, [0, 0.05, 0.05], [0.8, COUNTER - 0.04, 0.6]);
	kit.box(CHARCOAL, [0, 0.25, 0.06], [0.58, 0.36, 0.6]);
	spaced(-0.3, 0.3, 5).forEach(x => kit.disc(CHARCOAL, [x, 0.8, 0.65], 0.026));
	kit.drum({ ...home.accent, gloss: 0.8 }, [-0.17, COUNTER + 0.02, 0.38], 0.13, 0.15);
	kit.ball(COPPER, [0.2, COUNTER + 0.1, 0.35], [0.1, 0.095, 0.1]);
	const hood = home.name === 'loft' || home.name === 'midCentury' ? matt('#80868c', 0.8) : COPPER;
	kit.box(home.wood, [0, 1.76, 0], [0.94, 0.07, 0.52]);
	spaced(0, 1, 7).forEach(step =>
		kit.box(hood, [0, 1.83 + step * 0.33, 0], [0.9 - step * 0.44, 0.056, 0.5 - step * 0.2]),
	);
	kit.box(hood, [0, 2.2, 0], [0.42, 0.35, 0.28]);
	underLight(kit, [0, 1.7, 0.32], 0.26);
}

function wallCabinets(kit: Kit): void {
	cabinet(kit, kit.home.paint, 1.55, [1.05, 0.9, 0.34], 2);
	underLight(kit, [0, 1.5, 0.25]);
	row(kit, [0, COUNTER, 0.25], 1, [jars, fruitBowl, bottle, smallPlant]);
}

function pansAndJars(kit: Kit): void {
	hangingPans(kit, 1.72);
	shelves(kit, 1, [1.85, 2.25], [jars, crockery, trailingPlant, crockery, jars]);
	kit.disc(kit.home.wood, [0.25, COUNTER + 0.17, 0.04], 0.17);
	row(kit, [-0.1, COUNTER, 0.3], 0.6, [bottle, smallPlant, jars]);
}

function fridge(kit: Kit): void {
	const enamel = kit.random.pick([STEEL, { ...kit.home.accent, gloss: 0.6 }, matt('#f0e8d4', 0.6)]);
	kit.box(enamel, [0, 0, 0], [0.78, 0.62, 0.7]);
	kit.box(enamel, [0, 0.64, 0], [0.78, 1.25, 0.7]);
	kit.box(CHARCOAL, [-0.31, 0.9, 0.7], [0.03, 0.5, 0.04]);
	[0, 0.2].forEach(x => kit.box(kit.home.white, [x, 1.45 - x, 0.7], [0.13, 0.17, 0.005]));
	kit.at([0.1, 1.89, 0.55], trailingPlant);
}

export function kitchen(kit: Kit): void {
	const { random, home } = kit;
	tiledFloor(kit);
	paintWall(kit);
	kit.at([0.55, 0, 0], () => counter(kit, 4.5));
	const overSink = random.next() < 0.5;
	const flanks: Piece[] = overSink
		? [range, random.pick([pansAndJars, pansAndJars, wallCabinets])]
		: [random.pick([wallCabinets, fridge]), pansAndJars];
	random.shuffle(flanks).forEach((flank, position) => kit.at([position ? 1.25 : -1.12, 0, 0.02], flank));
	kit.at([2.35, 0, 0], wallCabinets);
	if (overSink) {
		glaze(
			kit,
			{ side: 'back', middle: 0.07, width: 1.2, bottom: 1.1, top: 2.55 },
			home.style.dressing === 'blinds' ? 'blinds' : 'bare',
		);
		kit.at([0.1, COUNTER, 0.15], tap);
		kit.at([-0.35, 1.1, 0.06], smallPlant);
		kit.box(home.white, [0.07, 0.66, 0.1], [0.66, 0.265, 0.55]);
		against(kit, 'left', 1.1, () => shelves(kit, 0.9, [1.5, 1.95], [jars, crockery, bottle]));
	} else {
		kit.at([0.07, 0, 0], range);
		sideWindow(kit, 'bare');
	}
	wainscot(kit, glazedTiles(random.pick(SPLASHBACKS), 0.3, 0.15, 0.5), 1.8);
	[-0.35, 1.05].forEach(x => pendant(kit, [x, 1.92, 1.2], 0.11));
}
