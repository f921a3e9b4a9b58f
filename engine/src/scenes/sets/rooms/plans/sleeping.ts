import { nth } from '../../../../lists';
import { mix } from '../../../paint/colour';
import { BOTH_SIDES, type Kit, type Piece, spaced } from '../kit';
import {
	blanketLadder,
	bookcase,
	cabinet,
	clothesRail,
	lowTable,
	pouf,
	sideboard,
	sideTable,
} from '../pieces/furniture';
import { fairyLights, pendant, sconce, tableLamp, underLight } from '../pieces/lamps';
import { flowers, nearPlant, trailingPlant } from '../pieces/plants';
import { basket, books, handbag, row, shelves, shoes, stack, towels } from '../pieces/things';
import { rug } from '../pieces/trim';
import { gallery, mirror, picture } from '../pieces/wallArt';
import { dots, matt, patterned } from '../surfaces';
import { arrange, type Room } from './arrangement';

function betweenSconces(piece: Piece): Piece {
	return kit => {
		piece(kit);
		BOTH_SIDES.forEach(side => kit.at([side * 0.62, 1.85, 0], sconce));
	};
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
	mirror(kit, 1.75, 0.33);
}

function dressingCorner(kit: Kit): void {
	kit.at([0.15, 0, 0], blanketLadder);
	kit.at([-0.25, 0, 0.45], sideTable);
	kit.at([0.3, 0, 0.7], basket);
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

export const SLEEPING_ROOMS = {
	bedroom: {
		description: 'a bedroom',
		near: [nearPlant, basket, pouf],
		build(kit) {
			const { random } = kit;
			const middle = betweenSconces(() => picture(kit, [0, 1.9, 0], 0.8, 0.6));
			const flanks = [
				random.pick([chestOfDrawers, chestOfDrawers, dressingCorner]),
				random.pick([wardrobe, openRail]),
			] as const;
			arrange(kit, { daylights: ['raking', 'window', 'french', 'wide'], middle, flanks });
			rug(kit);
		},
	},
	closet: {
		description: 'a dressing room with rails of clothes',
		near: [pouf, lowTable(handbag), basket],
		build(kit) {
			const shoeShelves = () => bookcase(kit, 0.9, 2.6, [shoes, shoes, handbag, towels]);
			const flanks = [fittedWardrobe, kit.random.pick([fittedWardrobe, shoeShelves])] as const;
			// The person may bring a mirror of their own.
			const middle = betweenSconces(() => picture(kit, [0, 1.9, 0], 0.6, 0.8));
			arrange(kit, { daylights: ['skylight', 'window', 'windowless'], middle, flanks });
			pendant(kit, [1, 1.95, 1.2], 0.12);
			rug(kit);
		},
	},
	nursery: {
		description: 'a child’s room',
		near: [teddy, stackingRings],
		build(kit) {
			const paper = mix(kit.home.colours.paint, '#fff8f0', 0.4);
			kit.shell.surfaces.back = patterned(paper, '#fffaf0', dots(0.26, 0.04));
			const toys = () => {
				sideboard(kit, 0.95, [tableLamp, teddy], 2);
				shelves(kit, 0.9, [1.55, 1.95], [teddy, books, stackingRings]);
			};
			arrange(kit, { daylights: ['raking', 'window'], middle: gallery, flanks: [cot, toys] });
			bunting(kit);
			fairyLights(kit, [-1.6, 2.2, 0.4], [-0.4, 2.2, 0.4]);
			rug(kit);
		},
	},
} satisfies Record<string, Room>;
