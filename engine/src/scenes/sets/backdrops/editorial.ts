// A magazine's still life: a pale plaster wall in full daylight, over a floor of deep colour.
import type { Random } from '../../../random';
import { blended, downwards, fillBox, type Pen, smoothStep } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { tileDetail, tileNoise } from '../../paint/noise';
import { STAGE } from '../../zones';
import { band, GRAIN } from '../layers';
import { type Backdrop, falloff, ground, layer, type Paints, relief, type Sheet, UNGRADED } from './backdrop';
import { hangingShadow } from './hangings';
import { fillOpening, fillSpill, type Opening } from './openings';

const PLASTER = '#ecdcc4';
const DAYLIGHT = '#fff0d0';

type Surface = (pen: Pen, random: Random) => void;

function tonesOf({ own: { shade, deep, vivid, pale }, drab }: Paints) {
	return {
		wall: drab ? mix(pale, vivid, 0.2) : mix(mix(pale, vivid, 0.3), PLASTER, 0.25),
		sun: drab ? mix(pale, '#ffffff', 0.6) : DAYLIGHT,
		ink: mix(deep, shade, 0.45),
	};
}

const stock: Backdrop['stock'] = paints => {
	const { own } = paints;
	const { wall, sun, ink } = tonesOf(paints);
	return {
		inks: { text: own.shade, accent: ink, ground: mix(wall, sun, 0.4) },
		lighting: { dark: own.shade, mid: own.deep, light: sun },
		person: { as: 'shadow', colour: mix(own.deep, own.shade, 0.5) },
		floor: 'matte',
	};
};

function paintRoom(pen: Pen, sheet: Sheet, random: Random, surface: Surface): void {
	const { own, focus, floorY } = sheet;
	fillBox(pen, STAGE, tonesOf(sheet).wall);
	blended(pen, 'multiply', () => falloff(pen, { x: focus.x, y: 420 }, mix(own.vivid, own.deep, 0.35), 0.7));
	surface(pen, random);
	const floor = downwards(pen, [
		[floorY, mix(own.deep, own.shade, 0.3)],
		[floorY + 40, mix(own.deep, own.vivid, 0.15)],
		[floorY + 640, mix(own.deep, own.shade, 0.6)],
	]);
	fillBox(pen, band(floorY, floorY + 1000), floor);
}

function paintDaylight(pen: Pen, sheet: Sheet, opening: Opening): void {
	const { own, floorY } = sheet;
	const { sun } = tonesOf(sheet);
	pen.fillStyle = fade(sun, 0.88);
	fillOpening(pen, opening, sheet);
	pen.fillStyle = downwards(pen, [
		[floorY, fade(mix(sun, own.pale, 0.5), 0.7)],
		[floorY + 660, fade(own.vivid, 0.2)],
	]);
	fillSpill(pen, opening, sheet);
}

/** A sheer curtain, whose folds open toward the floor. */
const folds: Surface = (pen, random) => {
	const shift = random.next();
	relief(pen, 5, (x, y) => {
		const fold = x / 22 + tileNoise(x / 1700 + shift, y / 16000) * 4.4;
		return Math.sin(fold + 0.7 * Math.sin(fold)) * (0.05 + 0.12 * smoothStep(500, 1500, y));
	});
};

const limewash: Surface = pen => relief(pen, 6, (x, y) => tileDetail(x / 900, y / 1200, 5, 0.4) * 0.05);

function page(description: string, opening: Opening, surface: Surface): Backdrop {
	return {
		description,
		stock,
		layers(sheet) {
			const finish = { ...UNGRADED, resolution: 0.4, blur: 5, grain: GRAIN };
			const sun = layer(sheet, 'daylight', 1, sheet.top - 30, finish, pen => paintDaylight(pen, sheet, opening));
			return [
				ground(sheet, {}, (pen, random) => paintRoom(pen, sheet, random, surface)),
				{ ...sun, sway: 14, shimmer: 0.1 },
				...hangingShadow(sheet, mix(sheet.own.vivid, sheet.own.deep, 0.5)),
			];
		},
	};
}

export const EDITORIAL = {
	curtain: page('a shaft of daylight on a pale curtain', 'doorway', folds),
	alcove: page('an arch of daylight on pale plaster', 'arch', limewash),
	porthole: page('a round of daylight on a pale curtain', 'disc', folds),
	salon: page('window light on pale plaster', 'window', limewash),
} satisfies Record<string, Backdrop>;
