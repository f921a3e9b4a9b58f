import type { Random } from '../../../random';
import { blended, downwards, fillBox, glow, oval, type Pen, slab, strokeAsFill, TURN } from '../../paint/brush';
import { mix } from '../../paint/colour';
import { DISCLOSURE_BOX, STAGE } from '../../zones';
import { frond, stem } from '../flora';
import { band, GRAIN, STAGE_BOTTOM } from '../layers';
import { type Colourway, CREAM } from '../palettes';
import type { Layer } from '../types';
import { CRISP, ground, type Page, type Sheet } from './page';

const PRINTERS_INK = '#17130f';

function paperOf({ pale }: Colourway): string {
	return mix('#f7f2e8', pale, 0.22);
}

const onPaper: Page['stock'] = own => ({
	inks: { text: PRINTERS_INK, accent: own.deep, ground: paperOf(own) },
	lighting: { dark: own.shade, mid: own.deep, light: own.pale },
	person: { as: 'print', colour: mix(own.shade, PRINTERS_INK, 0.5) },
});

const onColour: Page['stock'] = own => ({
	...onPaper(own),
	inks: { text: CREAM, accent: own.accent, ground: mix(own.deep, own.shade, 0.4) },
});

/** A plate of colour, lit as a photographer's paper sweep is. */
function lightPlate(pen: Pen, random: Random, { own, focus, top, side }: Sheet): void {
	blended(pen, 'source-atop', () => {
		const sweep = downwards(pen, [
			[top, mix(own.vivid, own.deep, 0.25)],
			[STAGE_BOTTOM, mix(own.vivid, own.deep, 0.6)],
		]);
		fillBox(pen, STAGE, sweep);
		glow(pen, focus.x, 1080, 860, own.pale, 0.8);
		pen.filter = 'blur(7px)';
		pen.globalAlpha = 0.3;
		pen.fillStyle = own.deep;
		stem(pen, random, 540 + side * 620, top + 60, frond(760, Math.PI / 2 + side * 1.05, -side * 0.5));
	});
}

/** The paper, with a running head's rule, and a plate on it in the shape that `cut` draws. */
function spread(sheet: Sheet, stock: Page['stock'], cut: (pen: Pen) => void, rule?: (pen: Pen) => void): Layer[] {
	const { inks } = stock(sheet.own);
	const paper = ground(sheet, { grain: GRAIN - 2 }, pen => fillBox(pen, STAGE, inks.ground));
	const { x, y, width } = DISCLOSURE_BOX;
	const head = { x, y: y - 26, width, height: 2 };
	const headRule = sheet.make.still('rule', 0, head, { resolution: 1, under: null }, pen =>
		fillBox(pen, head, inks.text),
	);
	const plate = sheet.make.still(
		'plate',
		0.6,
		band(sheet.top - 20),
		{ ...CRISP, grain: GRAIN, under: null },
		(pen, random) => {
			if (sheet.covered) {
				// One plain band is enough behind an inset.
				fillBox(pen, band(sheet.top + 330), '#000000');
				lightPlate(pen, random, sheet);
				return;
			}
			cut(pen);
			lightPlate(pen, random, sheet);
			pen.fillStyle = inks.text;
			rule?.(pen);
		},
	);
	return [paper, { ...headRule, pinned: true }, plate];
}

export const EDITORIAL_PAGES = {
	plate: {
		description: 'a magazine page with a plate of colour',
		stock: onPaper,
		layers: sheet =>
			spread(sheet, onPaper, pen => pen.fillRect(sheet.side > 0 ? 210 : -140, sheet.top + 20, 1010, 1770 - sheet.top)),
	},
	alcove: {
		description: 'a magazine page with an arch of colour',
		stock: onPaper,
		layers: sheet =>
			spread(
				sheet,
				onPaper,
				pen => slab(pen, 110, sheet.top + 30, 860, 1400, [430, 430, 0, 0]),
				pen => {
					pen.beginPath();
					pen.roundRect(80, sheet.top, 920, 1500, [460, 460, 0, 0]);
					strokeAsFill(pen, 2.5);
				},
			),
	},
	orbit: {
		description: 'a magazine page with a disc of colour',
		stock: onPaper,
		layers: sheet =>
			spread(
				sheet,
				onPaper,
				pen => oval(pen, 540 + sheet.side * 120, sheet.top + 590, 560),
				pen => {
					pen.beginPath();
					pen.arc(540 - sheet.side * 30, sheet.top + 620, 610, 0, TURN);
					strokeAsFill(pen, 2.5);
				},
			),
	},
	cover: {
		description: 'a magazine cover in one deep colour',
		stock: onColour,
		layers: sheet =>
			spread(
				sheet,
				onColour,
				pen => pen.fillRect(110, sheet.top + 30, 860, 1790 - sheet.top),
				pen => {
					pen.beginPath();
					pen.rect(84, sheet.top + 4, 912, 1842 - sheet.top);
					strokeAsFill(pen, 2.5);
				},
			),
	},
} satisfies Record<string, Page>;
