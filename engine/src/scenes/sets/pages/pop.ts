// Colour-block studio photography: two saturated papers, a few blocks and one hard sun.
import { across, blended, downwards, fillBox, glow, type Pen, polygon } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { tileDetail } from '../../paint/noise';
import { STAGE } from '../../zones';
import { GRAIN, STAGE_BOTTOM } from '../layers';
import { type Colourway, CREAM } from '../palettes';
import { type Block, type Paint, paintBlocks, paintFloor } from './blocks';
import { falloff, ground, type Page, relief, type Sheet, softly, UNGRADED, WALL_FOOT } from './page';

function strong({ vivid, pale, deep, paleOnly }: Colourway): Paint {
	return { lit: mix(vivid, pale, 0.5), body: mix(vivid, pale, 0.1), shaded: mix(vivid, deep, paleOnly ? 0.5 : 0.72) };
}

function chalky({ vivid, pale, lit, deep }: Colourway): Paint {
	return { lit: mix(lit, '#ffffff', 0.4), body: mix(pale, vivid, 0.22), shaded: mix(vivid, deep, 0.2) };
}

function sunny({ vivid, pale }: Colourway): string {
	return mix(vivid, pale, 0.3);
}

/** Dark type on the sunlit wall. Whatever the product stands on takes the second colour. */
const inSun: Page['stock'] = (own, partner) => ({
	inks: { text: own.shade, accent: partner.shade, ground: sunny(own) },
	lighting: { dark: mix(partner.shade, partner.deep, 0.5), mid: partner.vivid, light: partner.pale },
	person: { as: 'print', colour: own.shade },
});

/** Pale type on the wall's shade. A yellow's shade is brown, so it stays in the sun. */
const inShade: Page['stock'] = (own, partner) => ({
	...inSun(own, partner),
	...(own.paleOnly ? {} : { inks: { text: CREAM, accent: own.accent, ground: own.deep } }),
});

function sunlitWall(pen: Pen, { own, focus }: Sheet): void {
	fillBox(pen, STAGE, mix(own.vivid, own.pale, 0.16));
	glow(pen, focus.x - 150, 820, 1150, mix(own.pale, own.vivid, 0.2), 0.55);
}

/** The shadow of something overhead, which lies behind the type and falls away from the person. */
function overhang(pen: Pen, { own, top, drab }: Sheet, fall: number): void {
	const tone = own.paleOnly ? mix(own.vivid, own.deep, 0.1) : own.deep;
	pen.fillStyle = downwards(pen, [
		[STAGE.y, own.paleOnly ? tone : mix(tone, own.shade, 0.25)],
		[top, tone],
		[top + fall, mix(tone, own.vivid, 0.15)],
	]);
	softly(pen, drab ? 14 : 2, () =>
		polygon(pen, [
			[-300, -200],
			[1400, -200],
			[1400, top - 70],
			[900, top + 10],
			[-300, top + fall],
		]),
	);
}

function studio(description: string, stock: Page['stock'], build: (pen: Pen, sheet: Sheet) => void): Page {
	return {
		description,
		floor: true,
		stock,
		layers: sheet => [
			ground(sheet, { ...(stock === inShade ? UNGRADED : {}), resolution: 0.6, grain: GRAIN + 2 }, pen => {
				build(pen, sheet);
				// Soft light deepens each paper in its own colour.
				blended(pen, 'soft-light', () => falloff(pen, { x: 560, y: stock === inSun ? 620 : 1000 }, '#000000', 0.6));
				relief(pen, 10, (x, y) => tileDetail(x / 1900, y / 1300, 4) * 0.024);
			}),
		],
	};
}

const STAIRS: Block[] = [4, 3, 2, 1, 0].map(step => ({
	left: -145 - step * 125,
	right: -20 - step * 125,
	height: 125 * (step + 1),
	back: 0,
	front: 300,
}));
const PLINTHS: Block[] = [
	{ left: -700, right: -330, height: 430, back: 0, front: 240 },
	{ left: 360, right: 800, height: 200, back: 0, front: 260 },
	{ left: -640, right: -190, height: 170, back: 240, front: 470 },
];
/** A flat that stands out of the frame. */
const FLAT: Block = { left: -1500, right: -900, height: 900, back: 0, front: 640 };

export const POP_PAGES = {
	steps: studio('coloured steps in hard sunlight', inSun, (pen, sheet) => {
		const [wall, floor] = [strong(sheet.own), strong(sheet.partner)];
		sunlitWall(pen, sheet);
		paintFloor(pen, floor, wall);
		paintBlocks(pen, STAIRS, { wall, floor, block: chalky(sheet.partner) });
	}),
	blocks: studio('coloured blocks in hard sunlight', inShade, (pen, sheet) => {
		const [wall, floor] = [strong(sheet.own), chalky(sheet.own)];
		sunlitWall(pen, sheet);
		overhang(pen, sheet, 200);
		paintFloor(pen, floor, wall);
		paintBlocks(pen, PLINTHS, { wall, floor, block: strong(sheet.partner) });
	}),
	corner: studio('a wall and a floor of two colours, in hard sunlight', inShade, (pen, sheet) => {
		const [wall, floor] = [strong(sheet.own), strong(sheet.partner)];
		sunlitWall(pen, sheet);
		paintFloor(pen, floor, wall);
		paintBlocks(pen, [FLAT], { wall, floor, block: wall });
		overhang(pen, sheet, 60);
	}),
	seamless: studio('a sweep of saturated paper', inShade, (pen, { own, focus, top }) => {
		const { body, lit, shaded } = strong(own);
		const paper = downwards(pen, [
			[STAGE.y, own.paleOnly ? body : mix(own.deep, own.shade, 0.2)],
			[top - 60, own.paleOnly ? body : own.deep],
			[top + 380, own.vivid],
			[WALL_FOOT - 60, mix(body, shaded, 0.2)],
			[WALL_FOOT + 130, mix(body, lit, 0.6)],
			[STAGE_BOTTOM, body],
		]);
		fillBox(pen, STAGE, paper);
		glow(pen, focus.x, top + 620, 620, lit, 0.7);
		const edges = across(pen, [
			[STAGE.x, fade(shaded, 0.8)],
			[focus.x, fade(shaded, 0)],
			[STAGE.x + STAGE.width + 200, fade(shaded, 0.7)],
		]);
		blended(pen, 'darken', () => fillBox(pen, STAGE, edges));
	}),
} satisfies Record<string, Page>;
