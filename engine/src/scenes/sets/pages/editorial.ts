// A magazine's pages: warm paper, a running head, and one richly lit photograph of a set.
import type { Random } from '../../../random';
import { across, at, downwards, fillBox, glow, type Pen, smoothStep } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { tileDetail, tileNoise } from '../../paint/noise';
import { DISCLOSURE_BOX, STAGE } from '../../zones';
import { frond, stem } from '../flora';
import { band, GRAIN, STAGE_BOTTOM } from '../layers';
import { type Colourway, CREAM } from '../palettes';
import { falloff, ground, type Page, relief, type Sheet, softly, UNGRADED, within } from './page';

const PRINTERS_INK = '#17130f';

function paperOf({ pale }: Colourway): string {
	return mix('#f3eee4', pale, 0.18);
}

const onPaper: Page['stock'] = own => ({
	inks: { text: PRINTERS_INK, accent: mix(own.deep, own.shade, 0.3), ground: paperOf(own) },
	lighting: { dark: own.shade, mid: mix(own.deep, '#8c8478', 0.5), light: paperOf(own) },
	person: { as: 'print', colour: mix(own.shade, PRINTERS_INK, 0.5) },
});

const onColour: Page['stock'] = (own, partner) => ({
	...onPaper(own, partner),
	inks: { text: CREAM, accent: own.accent, ground: mix(own.deep, own.shade, 0.55) },
});

/** A ground of the ad's colour, with one soft lamp on it. */
function paintLamplit(pen: Pen, { own, focus }: Sheet): void {
	fillBox(pen, STAGE, mix(own.vivid, own.deep, 0.45));
	glow(pen, focus.x - 60, focus.y + 40, 900, mix(own.lit, own.vivid, 0.25), 0.85, 1.15);
	falloff(pen, focus, mix(own.deep, own.shade, 0.5), 0.6);
}

/** A heavy curtain, whose folds open toward the floor. */
function paintCurtain(pen: Pen, sheet: Sheet, random: Random): void {
	const shift = random.next();
	paintLamplit(pen, sheet);
	relief(pen, 5, (x, y) => {
		const fold = x / 24 + tileNoise(x / 1700 + shift, y / 16000) * 4.4;
		return (Math.sin(fold + 0.7 * Math.sin(fold)) * 0.2 - 0.04) * (0.7 + 0.5 * smoothStep(600, 1900, y));
	});
}

function paintPalmShadow(pen: Pen, { own, top }: Sheet, random: Random): void {
	pen.fillStyle = own.deep;
	softly(pen, 4, () => {
		pen.globalAlpha = 0.4;
		stem(pen, random, -90, top + 120, frond(860, 0.25, 0.6));
	});
}

/** A recess in a plaster wall. The sun is high on the left, so the wall shades that side of it and lights the other. */
function paintNiche(pen: Pen, sheet: Sheet, random: Random, outline: () => void): void {
	const { own } = sheet;
	const outside = (x: number, y: number) => {
		pen.beginPath();
		pen.rect(-600, -600, 2400, 3400);
		at(pen, x, y, outline);
		pen.fill('evenodd');
	};
	within(pen, outline, () => {
		paintLamplit(pen, sheet);
		paintPalmShadow(pen, sheet, random);
		pen.fillStyle = fade(mix(own.deep, own.shade, 0.4), 0.6);
		softly(pen, 6, () => outside(105, 95));
		pen.fillStyle = across(pen, [
			[100, mix(paperOf(own), own.deep, 0.7)],
			[980, mix(paperOf(own), own.pale, 0.8)],
		]);
		outside(-30, 12);
	});
	relief(pen, 5, (x, y) => (tileDetail(x / 520, y / 520, 4) - tileDetail((x - 5) / 520, (y - 5) / 520, 4)) * 0.07);
}

/** Paper that curves into the binding at one side. */
function paintPaper(pen: Pen, { own }: Sheet): void {
	const curve = across(pen, [
		[STAGE.x, mix(paperOf(own), own.shade, 0.3)],
		[70, mix(paperOf(own), own.shade, 0.05)],
		[330, mix(paperOf(own), '#ffffff', 0.4)],
		[STAGE.x + STAGE.width, mix(paperOf(own), own.shade, 0.07)],
	]);
	fillBox(pen, STAGE, curve);
}

function spread(
	description: string,
	stock: Page['stock'],
	picture: (pen: Pen, sheet: Sheet, random: Random) => void,
): Page {
	return {
		description,
		stock,
		layers(sheet) {
			const finish = stock === onPaper ? { ...UNGRADED, resolution: 0.6 } : { grain: GRAIN + 2 };
			const page = ground(sheet, finish, (pen, random) => {
				paintPaper(pen, sheet);
				if (sheet.covered && stock === onPaper) {
					// One plain band is enough behind an inset.
					bled(pen, sheet.top + 330, () => paintLamplit(pen, sheet));
				} else {
					picture(pen, sheet, random);
				}
			});
			const head = { ...DISCLOSURE_BOX, y: DISCLOSURE_BOX.y - 26, height: 2 };
			const rule = sheet.make.still('rule', 0, head, { ...UNGRADED, resolution: 1 }, pen =>
				fillBox(pen, head, stock(sheet.own, sheet.partner).inks.text),
			);
			return [page, { ...rule, pinned: true }];
		},
	};
}

/** A picture that runs off the sides and the foot of the page. */
function bled(pen: Pen, top: number, draw: () => void): void {
	within(pen, () => pen.rect(STAGE.x, top, STAGE.width, STAGE_BOTTOM), draw);
}

export const EDITORIAL_PAGES = {
	plate: spread('a magazine page with a photograph of a curtain', onPaper, (pen, sheet, random) =>
		bled(pen, sheet.top, () => paintCurtain(pen, sheet, random)),
	),
	alcove: spread('an arched niche in a plaster wall', onPaper, (pen, sheet, random) =>
		paintNiche(pen, sheet, random, () => pen.roundRect(70, sheet.top, 940, 1700, [470, 470, 0, 0])),
	),
	frame: spread('a magazine page with a photograph of a palm’s shadow', onPaper, (pen, sheet, random) =>
		within(
			pen,
			() => pen.rect(120, sheet.top, 1200, STAGE_BOTTOM),
			() => {
				paintLamplit(pen, sheet);
				paintPalmShadow(pen, sheet, random);
			},
		),
	),
	cover: spread('a magazine cover, on a painted canvas', onColour, (pen, sheet, random) => {
		const [{ own, top }, shift] = [sheet, random.next()];
		paintLamplit(pen, sheet);
		const dark = downwards(pen, [
			[top - 350, fade(mix(own.deep, own.shade, 0.6), 0.9)],
			[top + 330, fade(own.deep, 0)],
		]);
		fillBox(pen, band(STAGE.y, top + 330), dark);
		relief(pen, 5, (x, y) => tileDetail(x / 1300 + shift, y / 1700, 6, 0.4) * 0.1 - 0.02);
	}),
} satisfies Record<string, Page>;
