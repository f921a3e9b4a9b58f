// A party or a candlelit room: a gold haze, many small lights out of focus, and a polished floor.
import type { Random } from '../../../random';
import { blended, downwards, fillBox, glow, line, oval, type Pen, slab, smoothStep } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { tileNoise } from '../../paint/noise';
import { STAGE } from '../../zones';
import { paintGloss, STAGE_BOTTOM } from '../layers';
import { CREAM } from '../palettes';
import { type Backdrop, ground, layer, type Paints, relief, type Sheet, within } from './backdrop';

/** In pixels. An action that leaves less room than this has no flame near it. */
const SHORTEST_SHELF = 220;

type Lights = (pen: Pen, sheet: Sheet, random: Random) => void;

/** From the edge of the haze to a bulb. */
function goldsOf({ own, drab }: Paints) {
	return drab
		? { edge: own.vivid, heart: own.lit, bulb: own.pale }
		: { edge: '#e8781c', heart: '#ffd27a', bulb: '#fff0c0' };
}

const stock: Backdrop['stock'] = paints => {
	const { shade, deep } = paints.own;
	const { heart } = goldsOf(paints);
	return {
		inks: { text: CREAM, accent: heart, ground: mix(deep, shade, 0.7) },
		lighting: { dark: mix(shade, '#000000', 0.3), mid: mix(deep, shade, 0.55), light: heart },
		person: { as: 'silhouette', colour: mix(shade, '#000000', 0.3) },
		floor: 'gloss',
	};
};

function paintHaze(pen: Pen, sheet: Sheet): void {
	const { own, focus, floorY } = sheet;
	const { edge, heart } = goldsOf(sheet);
	fillBox(pen, STAGE, own.shade);
	glow(pen, 540, 700, 1600, own.deep, 0.85, 1.2);
	glow(pen, focus.x, focus.y + 150, 1050, edge, 0.95, 0.8);
	glow(pen, focus.x, focus.y + 90, 680, heart, 0.95);
	relief(pen, 6, (x, y) => Math.sin(x / 26 + tileNoise(x / 1700, y / 16000) * 4) * 0.05);
	paintGloss(pen, floorY, focus.x, { ...stock(sheet).lighting, light: mix(edge, heart, 0.4) });
}

/** Strings of bulbs, the nearest highest. */
const strings: Lights = (pen, sheet, random) => {
	const { heart, bulb } = goldsOf(sheet);
	[1, 0.7, 0.5].forEach((nearness, row) => {
		const lowestAt = 540 + (row % 2 ? 1 : -1) * random.between(120, 330);
		const bulbs = Array.from({ length: Math.ceil(11 / nearness) }, (_, step) => {
			const x = STAGE.x + step * 135 * nearness;
			return [x, sheet.top + 150 + row * 130 - 120 * ((x - lowestAt) / 900) ** 2] as const;
		});
		pen.fillStyle = fade(sheet.own.shade, 0.5 * nearness);
		line(pen, 5, bulbs);
		for (const [x, y] of bulbs) {
			glow(pen, x, y + 20 * nearness, 95 * nearness, heart, 0.75);
			pen.fillStyle = bulb;
			oval(pen, x, y + 20 * nearness, 18 * nearness);
		}
	});
};

/** Threads of small lights that hang to the floor. */
const threads: Lights = (pen, sheet, random) => {
	const { heart, bulb } = goldsOf(sheet);
	for (let x = STAGE.x; x < STAGE.x + STAGE.width; x += random.between(55, 95)) {
		const radius = random.between(6, 15);
		for (let y = sheet.top + random.between(20, 120); y < STAGE_BOTTOM; y += random.between(55, 95)) {
			const strength = random.between(0.45, 1) * smoothStep(sheet.top - 80, sheet.top + 200, y);
			glow(pen, x, y, radius * 4, heart, strength * 0.5);
			pen.fillStyle = fade(bulb, strength);
			oval(pen, x, y, radius);
		}
	}
};

/** The lamps of a crowded room, as a wide-open lens sees them. */
const discs: Lights = (pen, sheet, random) => {
	const { edge, heart, bulb } = goldsOf(sheet);
	blended(pen, 'screen', () => {
		for (let disc = 0; disc < 64; disc++) {
			const radius = 26 + 58 * random.next() ** 2;
			pen.fillStyle = fade(random.pick([edge, heart, heart, bulb]), random.between(8, 20) / radius);
			oval(pen, random.between(-80, 1160), sheet.top + radius + 1150 * random.next() ** 1.4, radius);
		}
	});
};

/** A high shelf of lit candles, which stops short of the person. */
function candles(radius: number, tallest: number): Lights {
	return (pen, sheet, random) => {
		const { edge, heart, bulb } = goldsOf(sheet);
		const { own, subject, place } = sheet;
		const shelf = sheet.top + 70 + tallest;
		const end = place && subject.y < shelf + 60 ? subject.x - 60 : STAGE.width;
		if (end < SHORTEST_SHELF) {
			return;
		}
		fillBox(pen, { x: STAGE.x, y: shelf, width: end - STAGE.x, height: 20 }, mix(own.shade, edge, 0.2));
		for (let x = random.between(-20, 30); x < end - radius - 10; x += radius * 2 + random.between(18, 56)) {
			const top = shelf - tallest * random.between(0.4, 1);
			pen.fillStyle = downwards(pen, [
				[top, bulb],
				[top + 40, heart],
				[top + 190, edge],
			]);
			slab(pen, x - radius, top, radius * 2, shelf - top, 6);
			glow(pen, x, top - 22, 110, heart, 0.7);
			pen.fillStyle = mix(bulb, '#ffffff', 0.6);
			pen.beginPath();
			pen.moveTo(x, top - 5);
			pen.bezierCurveTo(x + 18, top - 9, x + 6, top - 34, x + 2, top - 56);
			pen.bezierCurveTo(x - 4, top - 34, x - 18, top - 9, x, top - 5);
			pen.fill();
		}
	};
}

function party(description: string, lights: Lights): Backdrop {
	return {
		description,
		stock,
		layers(sheet) {
			const room = ground(sheet, {}, pen => paintHaze(pen, sheet));
			const lit = layer(sheet, 'lights', 0.85, sheet.top - 60, { resolution: 0.35, blur: 4 }, (pen, random) =>
				within(
					pen,
					() => pen.rect(STAGE.x, 0, STAGE.width, sheet.floorY),
					() => lights(pen, sheet, random),
				),
			);
			return [room, { ...lit, sway: 10, shimmer: 0.25 }];
		},
	};
}

export const SOIREE = {
	festoon: party('a party under strings of bulbs', strings),
	fairy: party('a curtain of small gold lights', threads),
	lounge: party('the lamps of a crowded room, out of focus', discs),
	pillars: party('a room lit by pillar candles', candles(30, 150)),
	votives: party('a room lit by small candles', candles(22, 80)),
} satisfies Record<string, Backdrop>;
