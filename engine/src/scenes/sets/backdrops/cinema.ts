// A dark room or a low sun, one hot light behind the person, and a floor that mirrors it.
import { clamp, lerp } from '../../../geometry';
import { itemAt } from '../../../lists';
import type { Random } from '../../../random';
import { downwards, field, fillBox, glow, oval, type Pen, smoothStep } from '../../paint/brush';
import { fade, mix, ramp } from '../../paint/colour';
import { tileDetail } from '../../paint/noise';
import type { Painter } from '../../paint/picture';
import { STAGE } from '../../zones';
import { dust, paintGloss, STAGE_BOTTOM } from '../layers';
import type { Colourway } from '../palettes';
import { defocusedView, type PanoramaName, PANORAMAS } from '../panorama';
import { type Backdrop, ground, inksOn, type Sheet, softly } from './backdrop';
import { hangingShadow } from './hangings';
import { fillOpening, fillSpill, type Opening } from './openings';

const STEP = 8;
/** White, as a low sun makes it. */
const DAYLIGHT = [280, 240, 190] as const;
/** How much of the photograph's own colour shows through the grade. */
const OWN_COLOUR = 0.5;
const EMBER = '#ff9a3c';
const WHITE_HOT = '#fff6dc';
/** A real place is graded as by a low sun, whatever colour lies over it. */
const AMBER = ['#140602', '#6c2806', '#dc7814', '#ffcc58', '#fff8dc'];

/** From the dark of the room to the heart of the light, which is warm unless the life is drab. */
function heatOf({ own: { shade, deep, vivid, lit }, drab }: Pick<Sheet, 'own' | 'drab'>): string[] {
	const warm = drab ? [mix(vivid, lit, 0.5), lit] : [mix(mix(vivid, '#ff7860', 0.5), EMBER, 0.6), '#ffdc98', WHITE_HOT];
	return [mix(shade, '#000000', 0.3), mix(deep, shade, 0.45), deep, mix(deep, vivid, 0.6), ...warm];
}

function lightingOf({ shade, deep }: Colourway, light: string) {
	return { dark: mix(shade, '#000000', 0.3), mid: mix(deep, shade, 0.3), light };
}

const stock: Backdrop['stock'] = paints => ({
	inks: inksOn(paints),
	lighting: lightingOf(paints.own, paints.drab ? paints.own.lit : '#ffb860'),
	person: { as: 'silhouette', colour: mix(paints.own.shade, '#000000', 0.2) },
	floor: 'matte',
});

/** A real place through a wide-open lens, brightest behind the person. */
async function paintView(pen: Pen, sheet: Sheet, random: Random, name: PanoramaName) {
	const { own, focus, top, floorY } = sheet;
	const [width, height] = [Math.ceil(STAGE.width / STEP), Math.ceil(STAGE.height / STEP)];
	const heading = random.pick(PANORAMAS[name].headings) + random.between(-0.015, 0.015);
	const horizon = Math.min(floorY - 60, 1380) / STEP;
	const planes = await defocusedView(name, { width, height, heading, horizon, focalLength: 110, blur: 5 });
	const [reds, greens, blues] = [itemAt(planes, 0), itemAt(planes, 1), itemAt(planes, 2)];
	const exposure = 1 / Math.exp(greens.reduce((sum, value) => sum + Math.log(value + 0.01), 0) / greens.length);
	const toneAt = ramp(AMBER);
	field(pen, STAGE, STEP, (x, y) => {
		const pixel = Math.round((y - STAGE.y) / STEP) * width + Math.round((x - STAGE.x) / STEP);
		const pool = Math.exp(-(((x - focus.x) / 640) ** 2) - ((y - focus.y - 60) / 560) ** 2);
		const exposed = (plane: Float32Array) => {
			const light = (plane[pixel] ?? 0) * exposure * (0.07 + pool * 1.3) + pool * pool * 0.5;
			return (light / (1 + light)) ** 0.8;
		};
		const [red, green, blue] = [exposed(reds), exposed(greens), exposed(blues)];
		const tone = toneAt(clamp(0.34 * red + 0.64 * green + 0.12 * blue, 0, 1));
		const graded = (channel: 0 | 1 | 2, level: number) => lerp(tone[channel], level * DAYLIGHT[channel], OWN_COLOUR);
		return [graded(0, red), graded(1, green), graded(2, blue), 1];
	});
	const overhead = mix(own.deep, own.shade, 0.15);
	const filter = downwards(pen, [
		[0, mix(own.deep, own.shade, 0.55)],
		[top - 250, fade(overhead, 0.94)],
		[top + 20, fade(overhead, 0.6)],
		[top + 200, fade(overhead, 0.2)],
		[top + 420, fade(overhead, 0)],
	]);
	fillBox(pen, STAGE, filter);
}

function paintSundown(pen: Pen, sheet: Sheet, random: Random): void {
	const { focus, top, subject, drab } = sheet;
	const horizon = Math.min(sheet.floorY, 1750);
	const radius = clamp(subject.width * 0.55, 300, 400);
	const y = Math.max(top + radius + 10, Math.min(focus.y, horizon - radius * 0.7));
	const [toneAt, shift] = [ramp(heatOf(sheet)), random.next()];
	field(pen, STAGE, STEP, (x, down) => {
		const low = smoothStep(-300, horizon + 250, down) ** 1.5 * 0.6;
		const round = Math.exp(-Math.max(0, Math.hypot(x - focus.x, down - y) - radius) / 230) * 0.2;
		const cloud = tileDetail(x / 5200 + shift, down / 620, 4) * 0.055 * smoothStep(top - 100, top + 300, down);
		return [...toneAt(0.1 + low + round + cloud), 1];
	});
	pen.fillStyle = downwards(pen, [
		[y - radius, itemAt(heatOf(sheet), -1)],
		[y + radius, drab ? sheet.own.lit : '#ffc468'],
	]);
	softly(pen, 2, () => oval(pen, focus.x, y, radius));
}

/** A dark room, and the blaze that comes in by one opening. */
function blaze(opening: Opening): (pen: Pen, sheet: Sheet) => void {
	return (pen, sheet) => {
		const { own, focus, top, floorY } = sheet;
		const heat = heatOf(sheet);
		fillBox(pen, STAGE, itemAt(heat, 0));
		glow(pen, focus.x - 300, focus.y - 200, 1700, own.deep, 0.9, 1.1);
		glow(pen, focus.x, focus.y + 80, 760, sheet.drab ? own.vivid : '#f06018', 0.85);
		pen.fillStyle = downwards(pen, [
			[top, sheet.drab ? itemAt(heat, -2) : '#ff8c28'],
			[top + 420, itemAt(heat, -2)],
			[Math.min(floorY, STAGE_BOTTOM), itemAt(heat, -1)],
		]);
		softly(pen, 5, () => fillOpening(pen, opening, sheet));
	};
}

function backlit(
	description: string,
	paint: (pen: Pen, sheet: Sheet, random: Random) => ReturnType<Painter>,
	opening?: Opening,
): Backdrop {
	return {
		description,
		stock,
		layers(sheet) {
			const { make, focus, floorY } = sheet;
			const { lighting } = stock(sheet);
			const room = ground(sheet, { blur: 2 }, async (pen, random) => {
				await paint(pen, sheet, random);
				paintGloss(pen, floorY, focus.x, lighting);
				if (opening) {
					pen.fillStyle = downwards(pen, [
						[floorY, fade(itemAt(heatOf(sheet), -2), 0.95)],
						[floorY + 240, fade(sheet.drab ? lighting.light : EMBER, 0.8)],
						[floorY + 760, fade(sheet.drab ? lighting.mid : '#b03808', 0.35)],
					]);
					softly(pen, 5, () => fillSpill(pen, opening, sheet));
				}
			});
			return [room, ...(opening ? hangingShadow(sheet, lighting.mid) : []), dust(make, lighting.light, 1.3)];
		},
	};
}

function through(name: PanoramaName): Backdrop {
	return backlit(`${PANORAMAS[name].description}, out of focus`, (pen, sheet, random) =>
		paintView(pen, sheet, random, name),
	);
}

export const CINEMA = {
	sundown: backlit('a huge low sun', paintSundown),
	threshold: backlit('a dark room and a blazing doorway', blaze('doorway'), 'doorway'),
	daybreak: backlit('a dark room and a blazing window', blaze('panes'), 'panes'),
	cloister: backlit('a dark room and a blazing arch', blaze('arch'), 'arch'),
	slats: backlit('a dark room and sun through blinds', blaze('blinds'), 'blinds'),
	woods: through('forest'),
	lights: through('arcade'),
} satisfies Record<string, Backdrop>;
