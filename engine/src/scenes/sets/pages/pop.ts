import { at, fillBox, oval, polygon, smoothStep, TURN } from '../../paint/brush';
import { mix } from '../../paint/colour';
import { STAGE } from '../../zones';
import { band, PERIOD, STAGE_BOTTOM } from '../layers';
import { type Colourway, CREAM } from '../palettes';
import type { Layer } from '../types';
import { CRISP, ground, halftone, margins, type Page, type Sheet, star } from './page';

const HORIZON_Y = 1420;

function bright({ vivid, pale }: Colourway): string {
	return mix(vivid, pale, 0.3);
}

const stock: Page['stock'] = own => ({
	inks: { text: own.shade, accent: own.shade, ground: bright(own) },
	lighting: { dark: own.shade, mid: own.vivid, light: own.pale },
	person: { as: 'print', colour: own.shade },
});

function sparkles({ make, top, own }: Sheet): Layer[] {
	return margins(top).map(({ x, y }, position) => {
		const radius = position % 2 ? 62 : 44;
		const box = { x: x - radius - 8, y: y - radius - 8, width: 2 * radius + 16, height: 2 * radius + 16 };
		const sparkle = make.still(`sparkle ${position}`, 0.9 + position * 0.11, box, { ...CRISP, under: null }, pen =>
			at(pen, x, y, () => {
				pen.fillStyle = own.shade;
				at(pen, 4, 6, () => star(pen, radius, 4, 0.34));
				pen.fillStyle = CREAM;
				star(pen, radius, 4, 0.34);
			}),
		);
		return { ...sparkle, pulse: 0.22 };
	});
}

export const POP_PAGES = {
	sunburst: {
		description: 'a bright sunburst',
		stock,
		layers(sheet) {
			const { own, focus } = sheet;
			const rays = ground(sheet, CRISP, pen => {
				fillBox(pen, STAGE, bright(own));
				pen.fillStyle = mix(own.vivid, own.pale, 0.72);
				for (let ray = 0; ray < 14; ray++) {
					const wedge = [
						[0, 0],
						[2000, -225],
						[2000, 225],
					] as const;
					at(pen, focus.x, focus.y, () => polygon(pen, wedge), { angle: (ray / 14) * TURN });
				}
				pen.fillStyle = own.vivid;
				halftone(pen, 34, (_, y) => smoothStep(1350, 2150, y));
			});
			return [{ ...rays, sway: 20 }, ...sparkles(sheet)];
		},
	},
	chequers: {
		description: 'a big sun over a chequered floor',
		floor: true,
		stock,
		layers(sheet) {
			const { own, partner, focus, top } = sheet;
			const room = ground(sheet, CRISP, pen => {
				fillBox(pen, STAGE, bright(own));
				pen.fillStyle = mix(partner.pale, partner.vivid, 0.2);
				oval(pen, focus.x, top + 500, 500);
				fillBox(pen, band(HORIZON_Y), CREAM);
				pen.fillStyle = own.vivid;
				const corner = (column: number, row: number) => {
					const nearness = 1.2 ** row;
					return [540 + column * 130 * nearness, HORIZON_Y + 300 * (nearness - 1)] as const;
				};
				for (let row = 0; row < 6; row++) {
					for (let column = -6 + (row % 2); column < 6; column += 2) {
						polygon(pen, [
							corner(column, row),
							corner(column + 1, row),
							corner(column + 1, row + 1),
							corner(column, row + 1),
						]);
					}
				}
			});
			return [room, ...sparkles(sheet).slice(0, 3)];
		},
	},
	waves: {
		description: 'bands of colour that roll like waves',
		stock,
		layers(sheet) {
			const { make, own, partner, top } = sheet;
			const colours = [CREAM, mix(partner.pale, partner.vivid, 0.4), own.pale, own.vivid];
			const waves = colours.map((colour, position) => {
				const crest = top + 20 + position * 290;
				const bottom = position === colours.length - 1 ? STAGE_BOTTOM : crest + 480;
				const wave = make.strip(`wave ${position}`, 0.4, band(crest - 4, bottom), { resolution: 0.6 }, pen => {
					const edge = Array.from({ length: 181 }, (_, step) => {
						const x = (step / 180) * PERIOD;
						return [x, crest + 60 + 60 * Math.sin((x / PERIOD) * 3 * TURN + position)] as const;
					});
					pen.fillStyle = colour;
					polygon(pen, [...edge, [PERIOD + 1, bottom], [-1, bottom]]);
				});
				return { ...wave, drift: { x: position % 2 ? 70 : -55, y: 0 } };
			});
			return [ground(sheet, { resolution: 0.05 }, pen => fillBox(pen, STAGE, bright(own))), ...waves];
		},
	},
	rosette: {
		description: 'a rosette on polka dots',
		stock,
		layers(sheet) {
			const { make, own, partner, focus, top } = sheet;
			const dots = ground(sheet, CRISP, pen => {
				fillBox(pen, STAGE, bright(own));
				pen.fillStyle = mix(own.vivid, own.pale, 0.7);
				halftone(pen, 150, () => 0.3);
			});
			const middle = { x: focus.x, y: top + 590 };
			const box = { x: middle.x - 600, y: middle.y - 600, width: 1200, height: 1200 };
			const rosette = make.still('rosette', 0.7, box, CRISP, pen => {
				for (const [radius, colour] of [
					[490, mix(partner.vivid, partner.pale, 0.3)],
					[370, CREAM],
				] as const) {
					pen.fillStyle = colour;
					oval(pen, middle.x, middle.y, radius);
					for (let petal = 0; petal < 18; petal++) {
						at(pen, middle.x, middle.y, () => oval(pen, radius, 0, radius * 0.19), { angle: (petal / 18) * TURN });
					}
				}
			});
			return [dots, { ...rosette, pulse: 0.025 }];
		},
	},
} satisfies Record<string, Page>;
