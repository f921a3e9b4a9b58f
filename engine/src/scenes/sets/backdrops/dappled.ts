// A bright painted wall in full sun, with the shade of leaves moving over it.
import type { Random } from '../../../random';
import { downwards, fillBox, glow, oval, type Pen, polygon } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { tileDetail } from '../../paint/noise';
import { STAGE } from '../../zones';
import { frond, stem, twig } from '../flora';
import { band, GRAIN } from '../layers';
import { SUNLIGHT } from '../palettes';
import {
	type Backdrop,
	falloff,
	ground,
	layer,
	type Paints,
	relief,
	type Sheet,
	softly,
	UNGRADED,
	within,
} from './backdrop';

const YELLOW = 85;
/** Shade spans the frame, so it starts below any column of type. */
const UNDER_COLUMN = 940;

type Shade = (pen: Pen, sheet: Sheet, random: Random, colour: string) => void;

function sunOf({ own, drab }: Paints): string {
	return drab ? own.pale : mix(own.lit, SUNLIGHT, 0.4);
}

const stock: Backdrop['stock'] = paints => {
	const { own, partner } = paints;
	// A dark yellow is brown, so the cooler colour lends the ink.
	const cooler = Math.abs(own.hue - YELLOW) > Math.abs(partner.hue - YELLOW) ? own : partner;
	const ink = mix(cooler.deep, cooler.shade, 0.75);
	return {
		inks: { text: ink, accent: ink, ground: own.bright },
		lighting: { dark: mix(own.deep, own.shade, 0.5), mid: own.vivid, light: sunOf(paints) },
		person: { as: 'shadow', colour: mix(own.deep, own.shade, 0.55) },
		floor: 'matte',
	};
};

function paintWall(pen: Pen, sheet: Sheet, sunRises: boolean): void {
	const { own, focus, top, floorY } = sheet;
	const sun = sunOf(sheet);
	fillBox(pen, STAGE, own.bright);
	falloff(pen, { x: focus.x, y: 600 }, mix(own.vivid, own.deep, 0.4), 0.85);
	glow(pen, focus.x, focus.y, 820, sun, 0.62, 1.15);
	if (sunRises) {
		pen.fillStyle = fade(sun, 0.85);
		softly(pen, 4, () => oval(pen, focus.x, top + 440, 420));
	}
	const floor = downwards(pen, [
		[floorY, mix(own.vivid, own.deep, 0.5)],
		[floorY + 30, mix(own.vivid, own.deep, 0.2)],
		[floorY + 640, own.deep],
	]);
	fillBox(pen, band(floorY, floorY + 1000), floor);
	glow(pen, 540, floorY + 170, 900, sun, 0.5, 0.24);
	relief(pen, 5, (x, y) => tileDetail(x / 700, y / 700, 5) * 0.04);
}

function boughs(shape: typeof twig, length: number): Shade {
	return (pen, { top }, random, colour) => {
		pen.fillStyle = downwards(pen, [
			[top - 50, fade(colour, 0)],
			[top + 120, fade(colour, 0.42)],
		]);
		for (const [y, angle] of [
			[130, 0.1],
			[330, 0.45],
			[760, -0.5],
		] as const) {
			stem(pen, random, -150, top + y, shape(length * random.between(0.85, 1.1), angle, 0.4));
		}
	};
}

/** The beams of a pergola, slanting down the wall. */
const beams: Shade = (pen, { top }, _, colour) => {
	pen.fillStyle = downwards(pen, [
		[top - 60, fade(colour, 0)],
		[top + 320, fade(colour, 0.26)],
	]);
	for (let y = -900; y < STAGE.height; y += 330) {
		// prettier-ignore
		polygon(pen, [[-240, y], [1320, y + 900], [1320, y + 1010], [-240, y + 110]]);
	}
};

function sunWall(description: string, shade: Shade, sunRises = false): Backdrop {
	return {
		description,
		stock,
		layers(sheet) {
			const top = sheet.leftmost > 0 ? UNDER_COLUMN : sheet.top;
			const leaves = layer(sheet, 'leaves', 1.1, top - 70, { ...UNGRADED, resolution: 0.25, blur: 7 }, (pen, random) =>
				within(
					pen,
					() => pen.rect(STAGE.x - 100, 0, STAGE.width + 200, sheet.floorY),
					() => shade(pen, { ...sheet, top }, random, sheet.own.deep),
				),
			);
			return [ground(sheet, { grain: GRAIN + 1 }, pen => paintWall(pen, sheet, sunRises)), { ...leaves, sway: 16 }];
		},
	};
}

export const DAPPLED = {
	pergola: sunWall('a bright wall in the sun through a pergola', beams),
	orchard: sunWall('a bright wall with the shadows of boughs', boughs(twig, 620)),
	palms: sunWall('a bright wall with the shadow of a palm', boughs(frond, 680)),
	sunup: sunWall('a bright wall with a round of sun', boughs(twig, 420), true),
} satisfies Record<string, Backdrop>;
