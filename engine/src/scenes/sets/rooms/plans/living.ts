import { mix } from '../../../paint/colour';
import { BOTH_SIDES, type Kit, spaced } from '../kit';
import {
	armchair,
	bookcase,
	cabinet,
	chair,
	consoleTable,
	cushion,
	fireplace,
	legs,
	lowTable,
	monitor,
	ORNAMENTS,
	pouf,
	sideboard,
	sideTable,
} from '../pieces/furniture';
import { candle, fairyLights, floorLamp, neon, pendant, sconce, tableLamp } from '../pieces/lamps';
import { CHARCOAL } from '../pieces/materials';
import { flowers, hangingPlant, nearPlant, smallPlant, tallPlant, trailingPlant } from '../pieces/plants';
import { books, bottle, crockery, fruitBowl, jars, row, shelves, stack, vase } from '../pieces/things';
import { rug } from '../pieces/trim';
import { clock, gallery, largePicture, mirror, picture, wallArt } from '../pieces/wallArt';
import { matt, patterned, stripes } from '../surfaces';
import { arrange, type Room } from './arrangement';

function readingCorner(kit: Kit): void {
	kit.at([0.18, 0, 0.25], floorLamp);
	kit.at([-0.05, 0, 0.4], armchair, { turn: kit.random.between(-0.2, 0.3) });
	picture(kit, [-0.15, 2.15, 0], 0.45, 0.55);
}

function piano(kit: Kit): void {
	const { wood, white } = kit.home;
	kit.box(wood, [0, 0, 0], [1.05, 1.2, 0.32]);
	kit.box(wood, [0, 0.62, 0.3], [1.05, 0.08, 0.24]);
	kit.box(patterned('#f8f4ea', '#303030', stripes(0.05, 0.3)), [0, 0.7, 0.3], [0.96, 0.045, 0.22]);
	kit.box(white, [-0.05, 0.82, 0.32], [0.4, 0.26, 0.02]);
	legs(kit, wood, [1.05, 0.62, 0.56], 0.06);
	row(kit, [0, 1.2, 0.18], 1, [tableLamp, trailingPlant], 0.5);
	picture(kit, [0, 2.15, 0], 0.6, 0.45);
}

function mediaWall(kit: Kit): void {
	sideboard(kit, 1, [tableLamp, stack]);
	shelves(kit, 0.95, [1.65, 2.05], [...ORNAMENTS, trailingPlant]);
}

function dresser(kit: Kit): void {
	cabinet(kit, kit.home.paint, 0.04, [0.95, 0.82, 0.42], 2);
	kit.box(kit.home.paint, [0, 0.86, 0], [0.95, 1.4, 0.03]);
	row(kit, [0, 0.86, 0.25], 0.9, [fruitBowl, bottle, crockery]);
	for (const y of [1.3, 1.65, 2]) {
		shelves(kit, 0.95, [y], [crockery, vase, crockery], 0.45);
		spaced(-0.3, 0.3, 3).forEach(x => kit.disc(kit.home.white, [x, y + 0.12, 0.04], 0.115));
	}
	kit.box(kit.home.paint, [0, 2.28, 0], [1.03, 0.07, 0.3]);
}

function drinksTrolley(kit: Kit): void {
	legs(kit, kit.home.metal, [0.7, 0.9, 0.4], 0.02);
	kit.at([0, 0, 0.1], () => shelves(kit, 0.66, [0.3, 0.8], [crockery, vase, jars]));
	kit.at([0, 1.7, 0], sconce);
	kit.at([0.4, 0, 0.35], hangingPlant);
}

function pinboard(kit: Kit): void {
	kit.box(matt('#d8b484'), [0, 1.3, 0], [0.95, 0.75, 0.02]);
	for (const x of spaced(-0.34, 0.34, 4)) {
		[1.4, 1.72].forEach(y =>
			kit.box(kit.cloth(), [x, y + kit.random.between(-0.05, 0.05), 0], [0.15, kit.random.between(0.14, 0.24), 0.025]),
		);
	}
}

function easel(kit: Kit): void {
	BOTH_SIDES.forEach(side => kit.rod(kit.home.wood, [side * 0.35, 0, 0.55], [side * 0.04, 2, 0.3], 0.022));
	picture(kit, [0, 1.3, 0.48], 0.7, 0.85);
}

function guitar(kit: Kit): void {
	const spruce = matt('#dc9c4c', 0.6);
	kit.disc(spruce, [0, 0, 0], 0.19, 0.09);
	kit.disc(spruce, [0, 0.22, 0], 0.145, 0.09);
	kit.disc(CHARCOAL, [0, 0.17, 0], 0.05, 0.095);
	kit.box(CHARCOAL, [0, 0.22, 0.07], [0.055, 0.6, 0.03]);
}

function speaker(kit: Kit): void {
	kit.box(kit.home.wood, [0, 0, -0.1], [0.24, 0.4, 0.22]);
	kit.disc(CHARCOAL, [0, 0.13, 0.11], 0.09);
	kit.disc(CHARCOAL, [0, 0.31, 0.11], 0.045);
}

function records(kit: Kit): void {
	for (const y of [1.45, 1.85]) {
		for (const x of [-0.2, 0.2]) {
			kit.disc(CHARCOAL, [x + 0.06, y + 0.15, 0], 0.145);
			kit.box(kit.cloth(), [x - 0.03, y, 0], [0.28, 0.3, 0.03]);
		}
	}
}

export const LIVING_ROOMS = {
	lounge: {
		description: 'a living room',
		near: [nearPlant, lowTable(stack), lowTable(smallPlant), pouf],
		build(kit) {
			const hearth = () => {
				fireplace(kit);
				kit.at([0, 0.1, 0.2], kit.random.pick([largePicture, () => mirror(kit, 1.8)]), { scale: 0.95 });
			};
			const middle = kit.random.pick([hearth, hearth, wallArt]);
			const other = kit.random.pick([bookcase, bookcase, piano, mediaWall]);
			arrange(kit, { daylights: ['raking', 'french', 'wide', 'skylight'], middle, flanks: [other, readingCorner] });
			rug(kit);
		},
	},
	dining: {
		description: 'a dining room',
		near: [lowTable(fruitBowl), nearPlant, lowTable(candle)],
		build(kit) {
			const server = () => {
				sideboard(kit, 0.95, [flowers, tableLamp]);
				wallArt(kit);
			};
			const wall = () => {
				largePicture(kit);
				BOTH_SIDES.forEach(side => kit.at([side * 0.36, 0, 0.05], chair));
			};
			const flanks = [kit.random.pick([dresser, dresser, drinksTrolley]), server] as const;
			arrange(kit, { daylights: ['french', 'wide', 'doorway', 'raking'], middle: wall, flanks });
			[-0.4, 1].forEach(x => pendant(kit, [x, 1.98, 1], 0.13));
		},
	},
	study: {
		description: 'a study lined with books',
		near: [lowTable(books), nearPlant, lowTable(stack)],
		build(kit) {
			const files = () => {
				sideboard(kit, 0.95, [tableLamp, stack], 3);
				shelves(kit, 0.95, [1.6, 2, 2.4], [books, books, books, trailingPlant]);
			};
			const notices = () => {
				pinboard(kit);
				clock(kit, 2.35);
			};
			const library = () => bookcase(kit, 0.95, 2.65, [books, books, books, stack]);
			const flanks = [library, kit.random.pick([files, files, readingCorner])] as const;
			const middle = kit.random.pick([notices, wallArt]);
			arrange(kit, { daylights: ['window', 'wide', 'raking', 'skylight'], middle, flanks });
			rug(kit);
		},
	},
	loft: {
		description: 'an airy studio full of plants',
		near: [nearPlant],
		build(kit) {
			const plants = () => {
				kit.at([0.1, 0, 0.5], tallPlant, { scale: 1.15 });
				kit.at([-0.25, 0, 0.9], sideTable);
			};
			const studio = () => {
				easel(kit);
				kit.at([0.3, 0, 0.8], hangingPlant);
			};
			arrange(kit, { daylights: ['studio'], middle: gallery, flanks: [plants, studio] });
			fairyLights(kit, [-1.6, 2.45, 0.3], [2.2, 2.45, 0.3], 0.3);
		},
	},
	den: {
		description: 'a games and music room',
		near: [pouf, speaker],
		build(kit) {
			const music = () => {
				consoleTable(kit, [speaker, tableLamp]);
				records(kit);
				neon(kit, '#ff58b8', [
					[-0.5, 0.9, 0.05],
					[-0.5, 2.25, 0.05],
					[0.5, 2.25, 0.05],
				]);
			};
			const games = () => {
				sideboard(kit, 1, [() => undefined]);
				kit.at([0, 0.82, 0.2], () => monitor(kit, 0.95, mix(kit.home.colours.dyes[0], '#80c0ff', 0.6)));
				shelves(kit, 0.95, [1.85, 2.25], ORNAMENTS);
				neon(kit, '#48b8ff', [
					[-0.48, 1.78, 0.22],
					[0.48, 1.78, 0.22],
				]);
			};
			const wall = () => {
				BOTH_SIDES.forEach(side => kit.at([side * 0.42, 1.4, 0.02], guitar));
				cushion(kit, [0.3, 0, 0.15], 0.28);
			};
			arrange(kit, { daylights: ['windowless', 'raking'], middle: wall, flanks: [music, games] });
			rug(kit);
		},
	},
} satisfies Record<string, Room>;
