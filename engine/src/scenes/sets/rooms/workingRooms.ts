import { itemAt } from '../../../lists';
import { mix } from '../../paint/colour';
import { against, architrave, glaze, trimCeiling, trimWalls, wainscot } from './architecture';
import { paintWall, type Room, sideWindow } from './arrangement';
import {
	basket,
	bottle,
	CHARCOAL,
	clock,
	crockery,
	flowers,
	fruitBowl,
	gallery,
	jars,
	roundMirror,
	row,
} from './decor';
import { shelves, smallPlant, STEEL, tallPlant, towels, trailingPlant, vase } from './decor';
import { bookcase, cabinet, consoleTable, legs, sideTable } from './furniture';
import { BOTH_SIDES, type Kit, type Piece, spaced } from './kit';
import { candle, pendant, sconce, tableLamp, underLight } from './lamps';
import { handbag, NEAR_PLANT, shoes } from './livingRooms';
import { chequers, courses, dots, matt, patterned, plaster, stripes } from './surfaces';

const COUNTER = 0.92;
const COPPER = matt('#d0844c', 1);

function tiledFloor(kit: Kit): void {
	const { paint } = kit.home.colours;
	const chequered = patterned('#ece6da', mix(paint, '#a09c94', 0.55), chequers(0.5), 0.55);
	const flagged = patterned('#dcd4c8', '#b0a698', courses(0.55, 0.55, 0, 0.35), 0.55);
	kit.shell.surfaces.floor = kit.random.pick([chequered, flagged, kit.home.floor]);
}

function tap(kit: Kit, height = 0.3): void {
	const { metal } = kit.home;
	kit.drum(metal, [0, 0, 0], 0.016, height);
	kit.rod(metal, [0, height, 0], [0.1, height + 0.04, 0.1], 0.016);
	kit.rod(metal, [0.1, height + 0.04, 0.1], [0.15, height - 0.06, 0.15], 0.016);
}

function counter(kit: Kit, width: number): void {
	const { paint, stone, wood, name } = kit.home;
	cabinet(kit, paint, 0.08, [width, COUNTER - 0.12, 0.58], Math.round(width / 0.5));
	kit.box(name === 'cottage' || name === 'loft' ? wood : stone, [0, COUNTER - 0.045, 0], [width + 0.02, 0.045, 0.62]);
}

function hangingPans(kit: Kit, y: number): void {
	kit.rod(kit.home.metal, [-0.45, y, 0.05], [0.45, y, 0.05], 0.011);
	[0.125, 0.085, 0.11, 0.05].forEach((radius, hook) => {
		const [x, metal] = [hook * 0.23 - 0.32, hook === 2 ? CHARCOAL : COPPER];
		kit.box(metal, [x, y - 0.17, 0.05], [0.026, 0.17, 0.02]);
		kit.disc(metal, [x, y - 0.15 - radius, 0.04], radius, 0.05);
	});
}

function range(kit: Kit): void {
	const { home, shell } = kit;
	kit.box(STEEL, [0, 0.05, 0.05], [0.8, COUNTER - 0.04, 0.6]);
	kit.box(CHARCOAL, [0, 0.25, 0.06], [0.58, 0.36, 0.6]);
	spaced(-0.3, 0.3, 5).forEach(x => kit.disc(CHARCOAL, [x, 0.8, 0.65], 0.026));
	kit.drum({ ...home.accent, gloss: 0.8 }, [-0.17, COUNTER + 0.02, 0.38], 0.13, 0.15);
	kit.ball(COPPER, [0.2, COUNTER + 0.1, 0.35], [0.1, 0.095, 0.1]);
	const hood = home.name === 'loft' || home.name === 'midCentury' ? STEEL : home.white;
	kit.box(home.wood, [0, 1.76, 0], [0.94, 0.07, 0.52]);
	spaced(0, 1, 7).forEach(step =>
		kit.box(hood, [0, 1.83 + step * 0.33, 0], [0.9 - step * 0.44, 0.056, 0.5 - step * 0.2]),
	);
	kit.box(hood, [0, 2.2, 0], [0.42, shell.height - 2.2, 0.28]);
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

function kitchen(kit: Kit): void {
	const { random, home } = kit;
	tiledFloor(kit);
	kit.at([0.55, 0, 0], () => counter(kit, 4.5));
	const overSink = random.next() < 0.5;
	const flanks: Piece[] = overSink
		? [range, random.pick([pansAndJars, pansAndJars, wallCabinets])]
		: [wallCabinets, pansAndJars];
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
	wainscot(kit, home.tiles, 1.8);
	[-0.35, 1.05].forEach(x => pendant(kit, [x, 1.92, 1.2], 0.11));
	trimCeiling(kit);
}

function bathtub(kit: Kit): void {
	const { white, metal } = kit.home;
	BOTH_SIDES.forEach(side => kit.drum(white, [side * 0.36, 0.06, 0.45], 0.27, 0.54, 0.38));
	kit.box(white, [0, 0.06, 0.12], [0.72, 0.54, 0.66]);
	kit.box(kit.cloth(), [0.3, 0.25, 0.7], [0.3, 0.365, 0.15]);
	kit.drum(metal, [-0.55, 0, 0.1], 0.018, 0.7);
	kit.at([-0.55, 0.62, 0.1], tap);
	kit.at([-0.2, 0.6, 0.2], candle);
}

function washstand(kit: Kit): void {
	const { wood, stone, white } = kit.home;
	cabinet(kit, wood, 0.3, [0.9, 0.5, 0.46], 1, 2);
	kit.box(stone, [0, 0.8, 0], [0.94, 0.04, 0.5]);
	kit.drum(white, [0, 0.84, 0.28], 0.12, 0.13, 0.22);
	kit.at([-0.05, 0.84, 0.07], tap);
	kit.at([0.35, 0.84, 0.2], bottle, { scale: 0.75 });
	kit.at([0, 0, 0.25], towels);
	roundMirror(kit, 1.72, 0.31);
	BOTH_SIDES.forEach(side => kit.at([side * 0.44, 1.85, 0.02], sconce));
}

function shower(kit: Kit): void {
	const { metal, colours } = kit.home;
	const glazed = mix(colours.paint, '#70b0b0', 0.3);
	kit.box(
		patterned(glazed, mix(glazed, '#ffffff', 0.6), courses(0.08, 0.24, 0, 0.45), 0.7),
		[0, 0, 0],
		[1.05, 2.6, 0.04],
	);
	kit.drum(metal, [0.1, 1.05, 0.08], 0.016, 1.22);
	kit.rod(metal, [0.1, 2.27, 0.08], [-0.1, 2.27, 0.4], 0.016);
	kit.drum(metal, [-0.1, 2.17, 0.4], 0.16, 0.08, 0.03);
	kit.rod(metal, [-0.04, 1.08, 0.1], [0.24, 1.08, 0.1], 0.03);
	kit.at([-0.25, 0, 0.04], () => shelves(kit, 0.4, [1.4], [bottle, bottle], 0.14));
	underLight(kit, [0, 2.55, 0.45], 0.4);
}

function towelRail(kit: Kit): void {
	kit.rod(kit.home.metal, [-0.36, 1.4, 0.08], [0.36, 1.4, 0.08], 0.014);
	BOTH_SIDES.forEach(side =>
		kit.box(kit.cloth(), [side * 0.16, 0.75 + side * 0.06, 0.05], [0.28, 0.67 - side * 0.06, 0.06]),
	);
	shelves(kit, 0.75, [1.85], [towels, trailingPlant, jars]);
}

function bathroom(kit: Kit): void {
	const { random, home, shell } = kit;
	tiledFloor(kit);
	shell.surfaces.back = home.plainWall;
	paintWall(kit);
	if (random.next() < 0.55) {
		glaze(kit, { side: 'back', middle: 0.07, width: 1.05, bottom: 0.95, top: 2.55, sheer: 0.5 }, 'bare');
		against(kit, 'left', 0.95, towelRail);
	} else {
		sideWindow(kit, 'blinds');
		kit.at([0.07, 0, 0.02], () => shelves(kit, 0.9, [1.75], [towels, trailingPlant, candle]));
	}
	kit.at([0.07, 0, 0], bathtub);
	random.shuffle([washstand, shower]).forEach((flank, position) => kit.at([position ? 1.35 : -1.17, 0, 0.02], flank));
	kit.at([2.35, 0, 0], towelRail);
	kit.box(home.rug, [0.4, 0, 1.9], [1.3, 0.015, 0.9]);
	wainscot(kit, home.tiles, 1.45);
	trimCeiling(kit);
}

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

function hall(kit: Kit): void {
	const { home } = kit;
	tiledFloor(kit);
	paintWall(kit);
	frontDoor(kit);
	const table = () => {
		consoleTable(kit, [tableLamp, flowers]);
		roundMirror(kit, 1.8, 0.32);
	};
	kit.random.shuffle([coats, table]).forEach((flank, position) => kit.at([position ? 1.25 : -1.15, 0, 0.03], flank));
	against(kit, 'left', 1, gallery);
	kit.at([2.2, 0, 0.4], tallPlant);
	kit.box(home.rug, [0.2, 0, 1], [1.15, 0.012, 3]);
	pendant(kit, [0.95, 2, 1.1], 0.13);
	trimWalls(kit);
	trimCeiling(kit);
}

function washer(kit: Kit): void {
	kit.box(kit.home.white, [0, 0.01, 0.03], [0.62, 0.85, 0.6]);
	kit.disc(STEEL, [0, 0.4, 0.63], 0.23, 0.03);
	kit.disc(matt('#50606c', 1), [0, 0.4, 0.63], 0.17, 0.04);
	kit.box(CHARCOAL, [0.14, 0.74, 0.63], [0.2, 0.05, 0.01]);
}

function utility(kit: Kit): void {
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
	trimCeiling(kit);
}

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

function carton(kit: Kit): void {
	kit.box(
		kit.random.pick([matt('#c8a070'), kit.home.accent]),
		[0, 0, -0.1],
		[0.25, kit.random.between(0.16, 0.28), 0.22],
	);
}

function workshop(kit: Kit): void {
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
	trimCeiling(kit, 'beams');
}

const onStand = (thing: Piece) => (kit: Kit) => sideTable(kit, thing, 0.26);

export const WORKING_ROOMS = {
	kitchen: { description: 'a kitchen', build: kitchen, near: [onStand(fruitBowl), onStand(smallPlant), onStand(jars)] },
	bathroom: { description: 'a bathroom', build: bathroom, near: [onStand(towels), NEAR_PLANT, basket] },
	hall: { description: 'a hall, by the front door', build: hall, near: [NEAR_PLANT, onStand(vase), basket] },
	utility: { description: 'a laundry room', build: utility, near: [basket] },
	workshop: { description: 'a garage workshop', build: workshop, near: [carton, onStand(jars)] },
} satisfies Record<string, Room>;
