import { nth } from '../../../lists';
import { mix } from '../../paint/colour';
import { arrange, type Room, rug } from './arrangement';
import { basket, books, bottle, CHARCOAL, clock, crockery, flowers, fruitBowl, gallery, ORNAMENTS } from './decor';
import {
	picture,
	roundMirror,
	row,
	shelves,
	smallPlant,
	stack,
	tallMirror,
	tallPlant,
	towels,
	trailingPlant,
	vase,
} from './decor';
import {
	armchair,
	bookcase,
	cabinet,
	chair,
	clothesRail,
	consoleTable,
	cushion,
	fireplace,
	monitor,
} from './furniture';
import { pouf, sideboard, sideTable } from './furniture';
import { BOTH_SIDES, type Kit, type Piece, spaced } from './kit';
import { candle, fairyLights, floorLamp, neon, pendant, sconce, tableLamp, underLight } from './lamps';
import { dots, matt, patterned } from './surfaces';

function lowTable(thing: Piece): Piece {
	return kit => sideTable(kit, thing, 0.26);
}

export const NEAR_PLANT: Piece = kit => kit.at([0, -0.42, 0], tallPlant, { scale: 0.52 });

function largePicture(kit: Kit): void {
	picture(kit, [0, 1.8, 0], 0.85, 1.05);
}

function betweenSconces(piece: Piece): Piece {
	return kit => {
		piece(kit);
		BOTH_SIDES.forEach(side => kit.at([side * 0.62, 1.85, 0], sconce));
	};
}

function readingCorner(kit: Kit): void {
	kit.at([0.18, 0, 0.25], floorLamp);
	kit.at([-0.05, 0, 0.4], armchair, { turn: kit.random.between(-0.2, 0.3) });
	picture(kit, [-0.15, 2.15, 0], 0.45, 0.55);
}

function wardrobe(kit: Kit): void {
	const { paint, wood } = kit.home;
	const surface = kit.random.pick([paint, wood]);
	cabinet(kit, surface, 0.06, [0.9, 0.4, 0.5], 1, 2);
	cabinet(kit, surface, 0.46, [0.9, 1.6, 0.5], 2);
	kit.box(surface, [0, 2.06, 0], [0.98, 0.06, 0.54]);
	kit.at([0.1, 2.12, 0.3], basket, { scale: 0.7 });
}

function openRail(kit: Kit): void {
	BOTH_SIDES.forEach(side => kit.drum(kit.home.metal, [side * 0.45, 0, 0.28], 0.015, 1.72));
	clothesRail(kit, 0.9, 1.72);
	shelves(kit, 0.9, [2.05], [stack, trailingPlant, towels]);
}

function chestOfDrawers(kit: Kit): void {
	sideboard(kit, 0.95, [tableLamp, flowers], 3);
	roundMirror(kit, 1.75, 0.33);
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

function fittedWardrobe(kit: Kit): void {
	const { wood } = kit.home;
	BOTH_SIDES.forEach(side => kit.box(wood, [side * 0.52, 0, 0], [0.04, 2.6, 0.5]));
	[2.02, 2.56].forEach(y => kit.box(wood, [0, y, 0], [1.04, 0.04, 0.5]));
	clothesRail(kit, 1, 1.93, 1.05);
	row(kit, [0, 2.06, 0.36], 1, [towels, towels, handbag]);
	cabinet(kit, kit.home.white, 0.04, [1, 0.5, 0.5], 1, 2);
	underLight(kit, [0, 1.98, 0.6], 0.3);
}

export function handbag(kit: Kit): void {
	const leather = kit.random.pick([kit.home.accent, matt('#b07440', 0.4)]);
	kit.box(leather, [0, 0, -0.05], [0.26, 0.19, 0.1]);
	BOTH_SIDES.forEach(side => kit.rod(leather, [side * 0.08, 0.18, 0], [0, 0.32, 0], 0.01));
}

export function shoes(kit: Kit): void {
	const leather = kit.random.pick([kit.home.accent, kit.home.white, matt('#98603c', 0.5)]);
	for (const side of BOTH_SIDES) {
		kit.ball(leather, [side * 0.055, 0.035, 0.03], [0.048, 0.04, 0.13]);
		kit.drum(leather, [side * 0.055, 0, -0.04], 0.042, 0.12);
	}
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

function teddy(kit: Kit): void {
	const fur = matt('#c8945c');
	kit.ball(fur, [0, 0.09, 0], 0.095);
	kit.ball(fur, [0, 0.23, 0.01], 0.07);
	for (const side of BOTH_SIDES) {
		kit.ball(fur, [side * 0.06, 0.295, 0], 0.03);
		kit.ball(fur, [side * 0.09, 0.035, 0.07], 0.042);
	}
}

const NURSERY_COLOURS = ['#f0a0a0', '#f4d070', '#90c4dc', '#a4d0a4'].map(colour => matt(colour));

function stackingRings(kit: Kit): void {
	NURSERY_COLOURS.forEach((colour, ring) =>
		kit.ball(colour, [0, 0.03 + ring * 0.055, 0], [0.1 - ring * 0.02, 0.035, 0.1 - ring * 0.02]),
	);
}

function cot(kit: Kit): void {
	const { white, wood, linen } = kit.home;
	kit.box(linen, [0, 0.3, 0.05], [1, 0.14, 0.55]);
	for (const z of [0.03, 0.62]) {
		[0.26, 0.92].forEach(y => kit.box(wood, [0, y, z], [1.05, 0.045, 0.035]));
		spaced(-0.5, 0.5, 10).forEach(x =>
			kit.drum(white, [x, Math.abs(x) > 0.49 ? 0 : 0.28, z + 0.02], 0.017, Math.abs(x) > 0.49 ? 1 : 0.65),
		);
	}
	kit.rod(wood, [-0.28, 1.85, 0.35], [0.28, 1.85, 0.35], 0.01);
	kit.drum(white, [0, 1.85, 0.35], 0.005, kit.shell.height - 1.85);
	NURSERY_COLOURS.forEach((colour, toy) => kit.ball(colour, [toy * 0.18 - 0.27, 1.68 - (toy % 2) * 0.14, 0.35], 0.06));
}

function bunting(kit: Kit): void {
	spaced(-1.6, 2.2, 17).forEach((x, flag) =>
		kit.drum(
			nth(NURSERY_COLOURS, flag),
			[x, 2.42 - Math.abs(Math.sin((x + 1.6) * 1.65)) * 0.22, 0.3],
			0.005,
			0.19,
			0.085,
		),
	);
}

export const LIVING_ROOMS = {
	lounge: {
		description: 'a living room',
		near: [NEAR_PLANT, lowTable(stack), lowTable(smallPlant), pouf],
		build(kit) {
			const hearth = () => {
				fireplace(kit);
				kit.at([0, 0.15, 0.2], kit.random.pick([largePicture, () => roundMirror(kit, 1.8)]), { scale: 0.95 });
			};
			arrange(kit, {
				daylights: ['raking', 'raking', 'french', 'skylight'],
				middle: hearth,
				flanks: [bookcase, readingCorner],
			});
			rug(kit);
		},
	},
	bedroom: {
		description: 'a bedroom',
		near: [NEAR_PLANT, basket, pouf],
		build(kit) {
			const wall = betweenSconces(() => picture(kit, [0, 1.9, 0], 0.8, 0.6));
			const flanks: [Piece, Piece] = [chestOfDrawers, kit.random.pick([wardrobe, openRail])];
			arrange(kit, { daylights: ['raking', 'window', 'french', 'raking'], middle: wall, flanks });
			rug(kit);
		},
	},
	dining: {
		description: 'a dining room',
		near: [lowTable(fruitBowl), NEAR_PLANT, lowTable(candle)],
		build(kit) {
			const server = () => {
				sideboard(kit, 0.95, [flowers, tableLamp]);
				gallery(kit);
			};
			const wall = () => {
				largePicture(kit);
				BOTH_SIDES.forEach(side => kit.at([side * 0.36, 0, 0.05], chair));
			};
			arrange(kit, { daylights: ['french', 'french', 'doorway', 'raking'], middle: wall, flanks: [dresser, server] });
			[-0.4, 1].forEach(x => pendant(kit, [x, 1.98, 1], 0.13));
		},
	},
	study: {
		description: 'a study lined with books',
		near: [lowTable(books), NEAR_PLANT, lowTable(stack)],
		build(kit) {
			const files = () => {
				sideboard(kit, 0.95, [tableLamp, stack], 3);
				shelves(kit, 0.95, [1.6, 2, 2.4], [books, books, books, trailingPlant]);
			};
			const wall = () => {
				pinboard(kit);
				clock(kit, 2.35);
			};
			const library = () => bookcase(kit, 0.95, 2.65, [books, books, books, stack]);
			arrange(kit, { daylights: ['window', 'raking', 'skylight'], middle: wall, flanks: [library, files] });
			rug(kit);
		},
	},
	closet: {
		description: 'a dressing room with rails of clothes',
		near: [pouf, lowTable(handbag), basket],
		build(kit) {
			const shoeShelves = () => bookcase(kit, 0.9, 2.6, [shoes, shoes, handbag, towels]);
			const flanks: [Piece, Piece] = [fittedWardrobe, kit.random.pick([fittedWardrobe, shoeShelves])];
			arrange(kit, { daylights: ['skylight', 'raking', 'windowless'], middle: betweenSconces(tallMirror), flanks });
			pendant(kit, [1, 1.95, 1.2], 0.12);
			rug(kit);
		},
	},
	loft: {
		description: 'an airy studio full of plants',
		near: [NEAR_PLANT],
		build(kit) {
			kit.shell.height = 4;
			const plants = () => {
				kit.at([0, 0, 0.5], tallPlant, { scale: 1.2 });
				kit.at([-0.35, 0, 0.9], () => sideTable(kit, smallPlant));
			};
			const studio = () => {
				easel(kit);
				shelves(kit, 0.9, [2.3], [trailingPlant, trailingPlant, vase]);
			};
			arrange(kit, { daylights: ['studio'], middle: gallery, flanks: [plants, studio] });
			[-0.8, 1.3].forEach(x => pendant(kit, [x, 2, 1.1], 0.14));
			fairyLights(kit, [-1.6, 2.5, 0.3], [2.2, 2.5, 0.3], 0.3);
		},
	},
	den: {
		description: 'a games and music room',
		near: [pouf, speaker],
		build(kit) {
			const { dyes } = kit.home.colours;
			const music = () => {
				consoleTable(kit, [speaker, tableLamp]);
				records(kit);
				neon(kit, '#ff58b8', [
					[-0.4, 2.3, 0.05],
					[-0.15, 2.5, 0.05],
					[0.1, 2.3, 0.05],
					[0.4, 2.5, 0.05],
				]);
			};
			const games = () => {
				sideboard(kit, 1, [() => undefined]);
				kit.at([0, 0.82, 0.2], () => monitor(kit, 0.95, mix(dyes[0], '#80c0ff', 0.6)));
				shelves(kit, 0.95, [1.85, 2.25], ORNAMENTS);
				neon(kit, '#48b8ff', [
					[-0.48, 1.78, 0.22],
					[0.48, 1.78, 0.22],
				]);
			};
			const wall = () => {
				BOTH_SIDES.forEach(side => kit.at([side * 0.36, 1.5, 0.02], guitar));
				cushion(kit, [0.3, 0, 0.15], 0.28);
			};
			arrange(kit, { daylights: ['windowless', 'raking'], middle: wall, flanks: [music, games] });
			rug(kit);
		},
	},
	nursery: {
		description: 'a child’s room',
		near: [teddy, stackingRings],
		build(kit) {
			const paper = mix(kit.home.colours.paint, '#fff8f0', 0.62);
			kit.shell.surfaces.back = patterned(paper, '#fffaf0', dots(0.26, 0.04));
			const toys = () => {
				sideboard(kit, 0.95, [tableLamp, teddy], 2);
				shelves(kit, 0.9, [1.55, 1.95], [teddy, books, stackingRings]);
			};
			arrange(kit, { daylights: ['raking', 'window'], middle: gallery, flanks: [cot, toys] });
			bunting(kit);
			fairyLights(kit, [-1.6, 2.3, 0.4], [-0.4, 2.3, 0.4]);
			rug(kit);
		},
	},
} satisfies Record<string, Room>;
