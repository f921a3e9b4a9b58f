import { itemAt, nth } from '../../../lists';
import { glow } from '../../paint/brush';
import { HORIZON_Y } from '../sky';
import { type Architecture, avenue, hazeAt, project, scaleAt } from './avenue';
import { basilica, CITY_LIGHTS, skyline } from './buildings';

import { bridge, bunting, festoon, lanterns, railing, streetLamp } from './fixtures';
import { land, PAVING, polish, sheen, VERGES, wet } from './ground';
import type { Landscape } from './landscape';
import { BIRDS, BOATS, carEndOn, crowd, TRAFFIC } from './life';
import { groundAt, mist, type Paint, type Plane, row, SUN_X } from './plane';
import { water } from './terrain';
import { broadleaf, cypress, palm, planter, treeLine } from './trees';

const SHOP_PAINTS = ['#c03830', '#24684c', '#284878', '#e0a030'];
const BRICK = ['#b86448', '#98503c', '#d0a078', '#c88860'];
const STONE = ['#f0e0c4', '#e0ccac', '#d8d0c4'];
const PASTELS = ['#f0b8a8', '#a8ccd0', '#f4dc98', '#f4ecdc', '#b8c8a0'];

interface Street extends Pick<Architecture, 'halfWidth' | 'storeys' | 'walls'> {
	/** The height of the towers at its end. */
	towers: number;
	tree?: typeof broadleaf;
	/** It is cobbled, and hung with lanterns. */
	lane?: true;
}

/** A high street, a boulevard, a lane, a seaside strip, a canyon and a village street. */
const STREETS: Street[] = [
	{ halfWidth: 5, storeys: [1, 2.6], walls: BRICK, towers: 330 },
	{ halfWidth: 8, storeys: [2, 3], walls: STONE, towers: 200, tree: broadleaf },
	{ halfWidth: 3.2, storeys: [0.6, 1.6], walls: BRICK, towers: 560, lane: true },
	{ halfWidth: 7.5, storeys: [0, 0.9], walls: PASTELS, towers: 70, tree: palm },
	{ halfWidth: 5.6, storeys: [4, 6], walls: ['#88a0b4', '#b4b8bc', '#6c8098'], towers: 900 },
	{ halfWidth: 4.4, storeys: [0, 1.2], walls: PASTELS, towers: 60, tree: cypress, lane: true },
];
const OLD_TOWNS: Architecture[] = [
	['#f0b860', '#e08850', '#f4d8a0', '#d87058'],
	['#fffaf0', '#f4ecdc', '#f8e4c4'],
	['#f0a890', '#f4d078', '#e8c8a0'],
].map((walls, kind) => ({
	halfWidth: 5.6,
	storeys: [0.8, 2],
	length: 6,
	walls,
	paints: [kind === 1 ? '#2868c0' : '#3c7860'],
	arcaded: true,
}));

/** The scale of what stands just behind the person. */
const KERB = 0.72;

/** Only low things stand just behind the person: a post would seem to run through them. */
function kerbside(paint: Paint): Plane {
	return { depth: KERB, top: 1100, blur: 3.2, paint };
}

const street: Landscape = {
	description: 'a street of shops and lamps',
	far: {
		top: -40,
		paint(easel) {
			const { towers, tree, lane, ...style } = nth(STREETS, easel.variant);
			const kerb = style.halfWidth * 0.66;
			skyline(easel, { y: HORIZON_Y, tallest: towers, width: 70, count: 22, haze: 0.7 });
			land(easel, PAVING, HORIZON_Y, 0.4);
			avenue(easel, { ...style, length: 5, paints: SHOP_PAINTS }, lane ? 70 : 130);
			for (const away of [80, 58, 42, 30, 22]) {
				for (const side of [-1, 1]) {
					if (tree && away !== 58) {
						tree(easel, ...project(side * (kerb + 0.5), 0, away + 3), 3300 * scaleAt(away), hazeAt(away));
					}
					if (!lane) {
						streetLamp(easel, ...project(side * kerb, 0, away), 2000 * scaleAt(away), hazeAt(away));
					}
				}
				if (lane) {
					const across = [-1, 1].map(side => project(side * style.halfWidth, 4.2, away * 0.8));
					lanterns(easel, itemAt(across, 0), itemAt(across, 1), 120 * scaleAt(away));
				}
			}
			(lane ? [] : [70, 44]).forEach((away, oncoming) =>
				carEndOn(easel, project(oncoming ? 1.5 : -1.3, 0, away)[0], scaleAt(away), hazeAt(away), !oncoming),
			);
			crowd(easel, style.halfWidth - 0.6, 6);
			mist(easel, HORIZON_Y + 20, 260, 0.22);
			wet(easel, 1420);
		},
	},
	nearer: [],
	verge: easel => (nth(STREETS, easel.variant).lane ? VERGES.cobbles : VERGES.flags)(easel),
	townGlow: true,
	afterDark: TRAFFIC,
};

const downtown: Landscape = {
	description: 'the city, among its towers',
	far: {
		top: -40,
		paint(easel) {
			skyline(easel, { y: HORIZON_Y + 4, tallest: 680, width: 90, count: 20, haze: 0.74, clear: 20 });
			land(easel, PAVING, HORIZON_Y, 0.4);
			skyline(easel, { y: HORIZON_Y + 14, tallest: 1050, width: 150, count: 11, haze: 0.48, clear: 130 });
			mist(easel, HORIZON_Y + 10, 420, 0.4);
			skyline(easel, { y: HORIZON_Y + 30, tallest: 1900, width: 250, count: 5, haze: 0.22, clear: 430 });
			treeLine(easel, HORIZON_Y + 36, 90, 0.3, 300);
			for (const [lane, away] of [
				[-1, 90],
				[1.4, 64],
				[-2.6, 48],
				[3.2, 36],
				[-5, 32],
			] as const) {
				carEndOn(easel, project(lane * 1.2, 0, away)[0], scaleAt(away), hazeAt(away), lane < 0);
			}
			crowd(easel, 8, 6);
			wet(easel, 1416);
		},
	},
	nearer: [],
	verge: VERGES.flags,
	afterDark: TRAFFIC,
};

const oldTown: Landscape = {
	description: 'an old town square, with arcades and a dome',
	far: {
		top: 100,
		paint(easel) {
			const { variant, sky } = easel;
			land(easel, ['#d8c0a0', '#c0ac98'], HORIZON_Y, 0.5);
			[-250, 260].forEach(offset => cypress(easel, SUN_X + offset, HORIZON_Y + 10, 330, 0.45));
			basilica(easel, SUN_X + (variant % 2 ? 70 : -70), HORIZON_Y + 14, 0.98, 0.28);
			avenue(easel, nth(OLD_TOWNS, variant), 36);
			for (const away of [34, 24]) {
				const ends = [project(-5.6, 6.2, away), project(5.6, 6.6, away)] as const;
				if (sky.dark) {
					festoon(easel, ...ends, 70, 36 * scaleAt(away));
				} else if (variant % 4 < 2) {
					bunting(easel, ...ends, 70, 0.2);
				}
			}
			crowd(easel, 4.6, 6);
			mist(easel, HORIZON_Y + 20, 200, 0.2);
			wet(easel, 1416);
		},
	},
	nearer: [kerbside(easel => row(easel, 3, 140, (own, x) => planter(own, x, groundAt(KERB), 220), 340))],
	verge: VERGES.cobbles,
	byDay: BIRDS,
};

const waterfront: Landscape = {
	description: 'a riverside walk below the skyline',
	far: {
		top: 520,
		paint(easel) {
			const { pen, sky, random, variant } = easel;
			skyline(easel, { y: 1334, tallest: 480, width: 70, count: 24, haze: 0.66 });
			skyline(easel, { y: 1338, tallest: variant % 2 ? 420 : 620, width: 100, count: 13, haze: 0.42, clear: 150 });
			mist(easel, 1336, 160, 0.35);
			if (variant % 2) {
				bridge(easel, 1240, 1340, 330, 0.28);
			}
			water(easel, 1336, 1545, '#2878a8', 0.7);
			row(easel, sky.dark ? 26 : 0, 40, ({ spark }, x) => {
				const colour = random.pick(CITY_LIGHTS);
				spark(x, 1326, 3, colour);
				glow(pen, x, 1420, 13, colour, 0.55, 8);
			});
			land(easel, ['#c8b8a4', '#b0a498'], 1540, 0.4);
			polish(easel, 1540);
			sheen(easel, 1, true);
		},
	},
	nearer: [kerbside(easel => railing(easel, 1542, 230, 0.25))],
	verge: easel => (easel.variant % 3 ? VERGES.boards : VERGES.flags)(easel),
	byDay: BOATS,
	afterDark: BOATS,
};

export const CITY = { street, downtown, oldTown, waterfront };
