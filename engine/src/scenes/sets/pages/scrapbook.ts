import type { Box } from '../../../geometry';
import type { Random } from '../../../random';
import { at, field, fillBox, line, type Pen, polygon, roughNoise, strokeAsFill } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { STAGE } from '../../zones';
import { band, GRAIN } from '../layers';
import type { Colourway } from '../palettes';
import type { Layer } from '../types';
import { CRISP, ground, margins, type Page, type Sheet, star } from './page';

const NOTEPAPER = '#fbf6ea';
const KRAFT = '#d2ac7c';
const PEN_INK = '#221a14';

function on(paper: string): Page['stock'] {
	return own => ({
		inks: { text: PEN_INK, accent: paper === KRAFT ? own.shade : own.deep, ground: paper },
		lighting: { dark: own.shade, mid: own.deep, light: own.pale },
		person: { as: 'print', colour: mix(own.shade, own.deep, 0.3) },
	});
}

function sugarPaper({ vivid, pale }: Colourway): string {
	return mix(vivid, pale, 0.4);
}

/** Soft creases, as in a sheet that has been handled. */
function crumple(pen: Pen, random: Random): void {
	const noise = roughNoise(random, 3);
	field(pen, STAGE, 8, (x, y) => [70, 45, 20, Math.abs(noise(x / 380, y / 380)) * 0.075]);
}

/** A piece torn from a sheet, with the white of its core showing round it. */
function tornPiece(pen: Pen, random: Random, { x, y, width, height }: Box, colour: string, angle: number): void {
	const noise = roughNoise(random, 5);
	const outline = (spread: number) =>
		Array.from({ length: 480 }, (_, step) => {
			const [edge, share] = [Math.floor(step / 120), (step % 120) / 60 - 1];
			const ragged = spread * (1 + noise(step / 17, 9)) + noise(step / 34, 0) * 13;
			const [outward, along] = [edge % 3 ? 1 : -1, edge < 2 ? share : -share];
			return edge % 2
				? ([outward * (width / 2 + ragged), (along * height) / 2] as const)
				: ([(along * width) / 2, outward * (height / 2 + ragged)] as const);
		});
	const draw = () => {
		pen.fillStyle = fade(PEN_INK, 0.16);
		at(pen, 5, 9, () => polygon(pen, outline(11)));
		pen.fillStyle = '#fffdf6';
		polygon(pen, outline(10));
		pen.fillStyle = colour;
		polygon(pen, outline(0));
	};
	at(pen, x + width / 2, y + height / 2, draw, { angle });
}

/** A strip of paper tape, centred on the origin. */
export function tape(pen: Pen, colour: string): void {
	const end = (side: number) =>
		[0, 1, 2, 3, 4, 5, 6].map(tooth => [side * (115 + (tooth % 2) * 9), side * (tooth * 11 - 33)] as const);
	pen.fillStyle = fade(colour, 0.85);
	polygon(pen, [...end(1), ...end(-1)]);
}

const DOODLES: ((pen: Pen) => void)[] = [
	pen => {
		star(pen, 40, 5, 0.48);
	},
	pen => {
		pen.beginPath();
		pen.moveTo(0, 36);
		pen.bezierCurveTo(-76, -14, -22, -58, 0, -16);
		pen.bezierCurveTo(26, -60, 72, -8, -4, 40);
		strokeAsFill(pen, 8);
	},
	pen =>
		[-0.7, 0, 0.7].forEach(angle =>
			at(
				pen,
				0,
				44,
				() =>
					line(pen, 8, [
						[0, -36],
						[0, -84],
					]),
				{ angle },
			),
		),
];

/** Marks in felt pen, which jitter as drawn animation does. */
function doodles({ make, top, own }: Sheet): Layer[] {
	return margins(top).map(({ x, y }, position) => {
		const box = { x: x - 70, y: y - 70, width: 140, height: 140 };
		const doodle = make.still(
			`doodle ${position}`,
			0.8 + position * 0.03,
			box,
			{ ...CRISP, under: null },
			(pen, random) => {
				pen.fillStyle = own.deep;
				at(pen, x, y, () => random.pick(DOODLES)(pen), { angle: random.between(-0.4, 0.4) });
			},
		);
		return { ...doodle, pulse: 0.12 };
	});
}

function pasted(sheet: Sheet, colour: string): Layer {
	const { make, partner, top, side } = sheet;
	return make.still('pasted', 0.6, band(top - 30), { ...CRISP, grain: GRAIN, under: null }, (pen, random) => {
		const scrap = { x: 240 - side * 300, y: 1300, width: 600, height: 480 };
		tornPiece(pen, random, scrap, sugarPaper(partner), -side * 0.14);
		tornPiece(pen, random, { x: 130 + side * 30, y: top + 70, width: 820, height: 1640 - top }, colour, side * 0.035);
		at(pen, 540 + side * 400, top + 100, () => tape(pen, partner.pale), { angle: side * 0.6 });
	});
}

function ruled(sheet: Sheet, across: number, down: number): Layer {
	return ground(sheet, { resolution: 0.6, grain: GRAIN - 2 }, (pen, random) => {
		fillBox(pen, STAGE, NOTEPAPER);
		pen.fillStyle = fade(sheet.own.vivid, 0.24);
		for (let x = STAGE.x + 200; x < STAGE.x + STAGE.width + 200; x += across) {
			pen.fillRect(x % STAGE.width, STAGE.y, 2.5, STAGE.height);
		}
		for (let y = STAGE.y; y < STAGE.y + STAGE.height; y += down) {
			pen.fillRect(STAGE.x, y, STAGE.width, 2.5);
		}
		crumple(pen, random);
	});
}

export const SCRAPBOOK_PAGES = {
	squared: {
		description: 'torn paper on a squared notebook',
		stock: on(NOTEPAPER),
		layers: sheet => [ruled(sheet, 67, 67), pasted(sheet, sugarPaper(sheet.own)), ...doodles(sheet)],
	},
	kraft: {
		description: 'torn paper on brown card',
		stock: on(KRAFT),
		layers: sheet => [
			ground(sheet, { grain: GRAIN + 3 }, (pen, random) => {
				fillBox(pen, STAGE, KRAFT);
				crumple(pen, random);
			}),
			pasted(sheet, mix(sheet.own.pale, sheet.own.vivid, 0.2)),
			...doodles(sheet),
		],
	},
	gingham: {
		description: 'a note on a gingham cloth',
		stock: on(NOTEPAPER),
		layers(sheet) {
			const { make, own, top, side } = sheet;
			const cloth = ground(sheet, { resolution: 0.6, grain: GRAIN, under: null }, (pen, random) => {
				fillBox(pen, STAGE, NOTEPAPER);
				const weave = () => {
					pen.fillStyle = fade(own.vivid, 0.42);
					for (let stripe = -1300; stripe < 1300; stripe += 150) {
						pen.fillRect(stripe, -1300, 75, 2600);
						pen.fillRect(-1300, stripe, 2600, 75);
					}
				};
				at(pen, 540, 960, weave, { angle: side * 0.16 });
				crumple(pen, random);
			});
			const note = make.still('note', 0.4, band(90, top + 60), { ...CRISP, under: null }, (pen, random) =>
				tornPiece(pen, random, { x: -160, y: 160, width: 1400, height: top - 170 }, NOTEPAPER, -side * 0.015),
			);
			return [cloth, note];
		},
	},
	diary: {
		description: 'a torn page of a diary',
		stock: on(NOTEPAPER),
		layers(sheet) {
			const { make, own, top, side } = sheet;
			const lower = make.still('lower', 0.6, band(top - 30), { ...CRISP, grain: GRAIN, under: null }, (pen, random) =>
				tornPiece(pen, random, { x: -260, y: top + 70, width: 1600, height: 1500 }, sugarPaper(own), side * 0.06),
			);
			return [ruled(sheet, STAGE.width, 74), lower, ...doodles(sheet)];
		},
	},
} satisfies Record<string, Page>;
