// Where people train, in low, hard light. The type lies in the shadow of a stand.
import type { Random } from '../../../random';
import { at, downwards, fillBox, glow, line, oval, type Pen, polygon, strokeAsFill, TURN } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { tileDetail, tileNoise } from '../../paint/noise';
import { STAGE } from '../../zones';
import { band, GRAIN, PERIOD, STAGE_BOTTOM } from '../layers';
import { type Colourway, CREAM } from '../palettes';
import { falloff, ground, type Page, relief, type Sheet, softly, UNGRADED, WALL_FOOT } from './page';

const CHALK = '#f4f2ec';
const CHARCOAL = '#0d0e12';

/** Bright enough for a dark product, or a person, to stand out on it. */
function kit({ vivid, pale }: Colourway): string {
	return mix(vivid, pale, 0.08);
}

function shadowOf({ shade }: Colourway): string {
	return mix(shade, CHARCOAL, 0.6);
}

const stock: Page['stock'] = own => ({
	inks: { text: CREAM, accent: mix(own.vivid, own.pale, 0.75), ground: shadowOf(own) },
	lighting: { dark: CHARCOAL, mid: own.deep, light: own.pale },
	person: { as: 'shadow', colour: shadowOf(own) },
});

/** Two shadows, which leave a slash of sun between them. */
function paintShade(pen: Pen, { own, top, drab }: Sheet): void {
	pen.fillStyle = fade(shadowOf(own), 0.87);
	softly(pen, drab ? 16 : 4, () => {
		polygon(pen, [
			[-300, -200],
			[1400, -200],
			[1400, top - 90],
			[-300, top + 250],
		]);
		pen.globalAlpha = 0.8;
		polygon(pen, [
			[1400, 1660],
			[1400, 2200],
			[-300, 2200],
			[-300, 2000],
		]);
	});
}

function outdoors(description: string, surface: (pen: Pen, sheet: Sheet, random: Random) => void): Page {
	return {
		description,
		stock,
		layers: sheet => [
			ground(sheet, UNGRADED, (pen, random) => {
				surface(pen, sheet, random);
				relief(pen, 3, (x, y) => tileNoise(x / 19 + y / 170, y / 17 + x / 230) * 0.07 + (random.next() - 0.5) * 0.13);
				relief(pen, 8, (x, y) => tileDetail(x / 1500, y / 1500, 5) * 0.06);
				paintShade(pen, sheet);
			}),
		],
	};
}

function paintRubber(pen: Pen, { own, focus }: Sheet, markings: () => void): void {
	fillBox(pen, STAGE, kit(own));
	glow(pen, focus.x, focus.y, 900, own.pale, 0.3);
	pen.fillStyle = fade(CHALK, 0.8);
	at(pen, 0, 0, markings);
	falloff(pen, focus, own.deep, 0.7);
}

/** Cast panels, with the holes that their ties leave. */
function paintConcrete(pen: Pen, { own, focus }: Sheet): void {
	fillBox(pen, STAGE, mix('#b4b2ae', own.pale, 0.15));
	glow(pen, focus.x, focus.y, 900, '#fff4e0', 0.5);
	for (let y = WALL_FOOT; y > -400; y -= 400) {
		fillBox(pen, band(y - 2, y + 2), fade(CHARCOAL, 0.3));
		for (let x = -380; x < 1300; x += 660) {
			fillBox(pen, { x, y: y - 400, width: 3, height: 400 }, fade(CHARCOAL, 0.25));
			for (const [across, up] of [110, 550].flatMap(hole => [[hole, 90] as const, [hole, 310] as const])) {
				pen.fillStyle = fade(CHARCOAL, 0.5);
				oval(pen, x + across, y - up, 10);
				pen.fillStyle = fade(CHALK, 0.45);
				oval(pen, x + across - 3, y - up + 4, 6);
			}
		}
	}
	const floor = downwards(pen, [
		[WALL_FOOT, own.deep],
		[WALL_FOOT + 24, kit(own)],
		[STAGE_BOTTOM, mix(kit(own), own.deep, 0.4)],
	]);
	fillBox(pen, band(WALL_FOOT), floor);
	falloff(pen, focus, shadowOf(own), 0.4);
}

export const SPORT_PAGES = {
	track: outdoors('a running track from above, in low sun', (pen, sheet) =>
		paintRubber(pen, sheet, () => {
			for (let lane = 0; lane < 9; lane++) {
				pen.beginPath();
				pen.arc(2500, 2300, 1350 + lane * 290, 0, TURN);
				strokeAsFill(pen, 15);
			}
		}),
	),
	court: outdoors('a painted court from above, in the shadow of a fence', (pen, sheet) =>
		paintRubber(pen, sheet, () => {
			pen.translate(120, 1500);
			pen.rotate(-0.2);
			pen.beginPath();
			pen.arc(0, 0, 520, 0, TURN);
			pen.rect(-900, 0, 2400, 900);
			strokeAsFill(pen, 20);
			pen.fillStyle = fade(sheet.own.deep, 0.3);
			pen.transform(1, 0, 0.35, 1.5, 0, 0);
			for (let wire = -2400; wire < 2600; wire += 110) {
				for (const lean of [-1200, 1200]) {
					line(pen, 8, [
						[wire - lean, -1200],
						[wire + lean, 1200],
					]);
				}
			}
		}),
	),
	concrete: { ...outdoors('a concrete wall in a slash of sun', paintConcrete), floor: true },
	streaks: {
		description: 'floodlights, streaked by a panning camera',
		stock,
		layers(sheet) {
			const { make, own, top, focus, mirrored, drab } = sheet;
			const night = ground(sheet, { resolution: 0.4, grain: GRAIN + 3 }, pen => {
				fillBox(pen, STAGE, shadowOf(own));
				glow(pen, focus.x, 1200, 2200, own.vivid, 1, 0.42);
				glow(pen, focus.x, 1130, 1100, own.pale, 0.7, 0.45);
			});
			const lights = make.strip(
				'streaks',
				0.9,
				band(top + 20, 1880),
				{ ...UNGRADED, resolution: 0.25 },
				(pen, random) => {
					for (let streak = 0; streak < 44; streak++) {
						const [x, y] = [random.next() * PERIOD, random.between(top + 70, 1830)];
						const colour = random.pick([CHALK, own.pale, own.deep]);
						glow(
							pen,
							x,
							y,
							random.between(400, 880),
							colour,
							random.between(0.2, 0.6),
							0.008 + random.next() ** 3 * 0.05,
						);
					}
				},
			);
			return [
				night,
				{ ...lights, drift: { x: (mirrored ? -1 : 1) * (drab ? 120 : 900), y: 0 }, opacity: drab ? 0.4 : 1 },
			];
		},
	},
} satisfies Record<string, Page>;
