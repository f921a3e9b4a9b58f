// A magazine's page: warm paper for the type, over one richly lit photograph that runs off its foot.
import type { Random } from '../../../random';
import { across, blended, downwards, fillBox, glow, type Pen, smoothStep } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { tileDetail, tileNoise } from '../../paint/noise';
import { DISCLOSURE_BOX, STAGE } from '../../zones';
import { frond, stem } from '../flora';
import { band, STAGE_BOTTOM } from '../layers';
import { type Colourway, SUNLIGHT } from '../palettes';
import { type Backdrop, falloff, ground, inksOn, relief, type Sheet, softly, UNGRADED, within } from './backdrop';
import { fillOpening, fillSpill, type Opening } from './openings';

const PRINTERS_INK = '#17130f';

function paperOf({ pale }: Colourway): string {
	return mix('#f8f2e6', pale, 0.14);
}

const stock: Backdrop['stock'] = ({ own }) => ({
	inks: { text: PRINTERS_INK, accent: mix(own.deep, own.shade, 0.12), ground: paperOf(own) },
	lighting: { dark: own.shade, mid: own.deep, light: own.lit },
	person: { as: 'shadow', colour: mix(own.deep, own.shade, 0.55) },
	floor: 'matte',
});

/** A deep ground, and a follow-spot on it and on the floor. */
function paintSpotlit(pen: Pen, sheet: Sheet, opening: Opening, surface: () => void): void {
	const { own, focus, floorY, drab } = sheet;
	const lamp = drab ? own.lit : mix(mix(own.lit, SUNLIGHT, 0.55), own.vivid, 0.1);
	fillBox(pen, STAGE, mix(own.deep, own.vivid, 0.15));
	falloff(pen, focus, own.shade, 0.8);
	glow(pen, focus.x, focus.y, 900, own.vivid, 0.6);
	pen.fillStyle = lamp;
	softly(pen, 7, () => fillOpening(pen, opening, { ...sheet, top: sheet.top + 30 }));
	surface();
	const floor = downwards(pen, [
		[floorY, mix(own.deep, own.shade, 0.45)],
		[floorY + 60, own.deep],
		[floorY + 640, own.shade],
	]);
	fillBox(pen, band(floorY, floorY + 1000), floor);
	pen.fillStyle = downwards(pen, [
		[floorY, fade(lamp, 0.85)],
		[floorY + 660, fade(own.vivid, 0.25)],
	]);
	softly(pen, 6, () => fillSpill(pen, opening, sheet));
}

/** A heavy curtain, whose folds open toward the floor. */
function paintFolds(pen: Pen, random: Random): void {
	const shift = random.next();
	relief(pen, 5, (x, y) => {
		const fold = x / 22 + tileNoise(x / 1700 + shift, y / 16000) * 4.4;
		return (Math.sin(fold + 0.7 * Math.sin(fold)) * 0.15 - 0.06) * (0.7 + 0.5 * smoothStep(600, 1900, y));
	});
}

function paintPalmShadow(pen: Pen, { own, top }: Sheet, random: Random): void {
	pen.fillStyle = fade(own.deep, 0.4);
	softly(pen, 4, () => stem(pen, random, -90, top + 100, frond(700, 0.2, 0.6)));
	relief(pen, 6, (x, y) => tileDetail(x / 900, y / 1200, 5, 0.4) * 0.04);
}

/** Paper that curves into the binding at one side. */
function paintPaper(pen: Pen, { own }: Sheet): void {
	const curve = across(pen, [
		[STAGE.x, mix(paperOf(own), own.shade, 0.22)],
		[70, mix(paperOf(own), own.shade, 0.03)],
		[330, mix(paperOf(own), '#ffffff', 0.4)],
		[STAGE.x + STAGE.width, mix(paperOf(own), own.shade, 0.05)],
	]);
	blended(pen, 'destination-over', () => fillBox(pen, STAGE, curve));
}

/** `shoulder` is the radius of the photograph's upper corners. */
function spread(
	description: string,
	opening: Opening,
	shoulder: number,
	surface: (pen: Pen, sheet: Sheet, random: Random) => void,
): Backdrop {
	return {
		description,
		stock,
		layers(sheet) {
			const page = ground(sheet, { ...UNGRADED, resolution: 0.6 }, (pen, random) => {
				within(
					pen,
					() => pen.roundRect(STAGE.x, sheet.top - 10, STAGE.width, STAGE_BOTTOM, [shoulder, shoulder, 0, 0]),
					() => paintSpotlit(pen, sheet, opening, () => surface(pen, sheet, random)),
				);
				paintPaper(pen, sheet);
			});
			const head = { ...DISCLOSURE_BOX, y: DISCLOSURE_BOX.y - 22, height: 2 };
			const rule = sheet.make.still('rule', 0, head, { ...UNGRADED, resolution: 1 }, pen =>
				fillBox(pen, head, PRINTERS_INK),
			);
			return [page, { ...rule, pinned: true }];
		},
	};
}

export const EDITORIAL = {
	cover: {
		description: 'a magazine cover with a spotlit curtain',
		stock: paints => ({ ...stock(paints), inks: inksOn(paints) }),
		layers: sheet => [
			ground(sheet, {}, (pen, random) => paintSpotlit(pen, sheet, 'window', () => paintFolds(pen, random))),
		],
	},
	curtain: spread('a magazine page with a shaft of light on a curtain', 'doorway', 0, (pen, _, random) =>
		paintFolds(pen, random),
	),
	alcove: spread('a magazine page with an arched niche', 'arch', 0, paintPalmShadow),
	proscenium: spread('a magazine page with an arched stage', 'disc', STAGE.width / 2, (pen, _, random) =>
		paintFolds(pen, random),
	),
	salon: spread('a magazine page with a palm in window light', 'window', 0, paintPalmShadow),
} satisfies Record<string, Backdrop>;
