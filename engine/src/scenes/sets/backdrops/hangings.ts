// What else throws a shadow into the light: one hanging thing that tells the kind of room, and whatever is walked past.
import type { Random } from '../../../random';
import type { PlaceName } from '../../../script/depiction';
import { across, at, fillBox, glow, line, oval, type Pen, strokeAsFill, TURN } from '../../paint/brush';
import { fade } from '../../paint/colour';
import { frond, stem, twig } from '../flora';
import { band, PERIOD } from '../layers';
import type { Layer } from '../types';
import { layer, type Sheet } from './backdrop';
import { spanOf } from './openings';

/** It hangs from the origin, which is the corner of the light that the person faces. */
type Hanging = (pen: Pen, random: Random, colour: string) => void;

function boughs(shape: typeof frond, length: number): Hanging {
	return (pen, random) => {
		for (const angle of [0.05, 0.6, 1.1]) {
			stem(pen, random, -70, 30, shape(length * random.between(0.85, 1.1), angle, 0.45));
		}
	};
}

const HANGINGS = {
	palm: boughs(frond, 400),
	leaves: boughs(twig, 330),
	pendants(pen) {
		for (const [x, y] of [
			[130, 210],
			[-90, 290],
		] as const) {
			line(pen, 5, [
				[x, 0],
				[x, y - 50],
			]);
			pen.beginPath();
			pen.arc(x, y, 62, TURN / 2, TURN);
			pen.fill();
			oval(pen, x, y + 2, 18);
		}
	},
	curtain(pen, random, colour) {
		for (let x = -420; x < 110; x += 44) {
			const fold = across(pen, [
				[x, fade(colour, 0.75)],
				[x + 30, fade(colour, random.between(0.25, 0.5))],
				[x + 44, fade(colour, 0.75)],
			]);
			fillBox(pen, { x, y: 0, width: 44, height: 1500 }, fold);
		}
	},
	rings(pen) {
		for (const x of [20, 140]) {
			pen.beginPath();
			pen.moveTo(x, 0);
			pen.arc(x, 290, 38, -TURN / 4, TURN * 0.75);
			strokeAsFill(pen, 10);
		}
	},
} satisfies Record<string, Hanging>;

// prettier-ignore
const HUNG: Partial<Record<PlaceName, keyof typeof HANGINGS | null>> = {
	bedroom: 'curtain', nursery: 'curtain', closet: 'curtain', kitchen: 'pendants', dining: 'pendants', cafe: 'pendants',
	workshop: 'pendants', bathroom: 'palm', loft: 'palm', lounge: 'palm', coast: 'palm', terrace: 'palm', gym: 'rings', ring: 'rings',
	office: null, terminal: null, hall: null, station: null, downtown: null,
};

/** Its shadow, in the wall's own `colour`, so that it shows only where the light is. */
export function hangingShadow(sheet: Sheet, colour: string): Layer[] {
	const name = sheet.place && HUNG[sheet.place];
	if (name === null || sheet.drab || sheet.leftmost > 0) {
		return [];
	}
	const { left, top, foot } = spanOf(sheet);
	const shadow = layer(sheet, 'hanging', 1.15, top - 20, { resolution: 0.25, blur: 7 }, (pen, random) => {
		pen.beginPath();
		pen.rect(-200, top, 1500, foot - top - 10);
		pen.clip();
		pen.fillStyle = colour;
		at(pen, Math.max(left, 40), top, () => HANGINGS[name ?? 'leaves'](pen, random, colour));
	});
	return [{ ...shadow, sway: 12, opacity: 0.5 }];
}

/** Soft patches of shade that slide by as the camera keeps pace with the person, who would otherwise walk on the spot. */
export function passingShade({ make, top }: Pick<Sheet, 'make' | 'top'>, colour: string): Layer {
	const from = Math.max(top, 700);
	return make.strip('passing', 1, band(from), { resolution: 0.1 }, (pen, random) => {
		for (let patch = 0; patch < 6; patch++) {
			const [x, y] = [((patch + random.next()) / 6) * PERIOD, random.between(from + 520, 1700)];
			glow(pen, x, y, random.between(90, 130), colour, 0.2, 4);
		}
	});
}
