// A solid arrow from the cue's words toward the product tag, which is below and to the left.
import type { Draw } from '../../render/frame';
import { at, type Pen, polygon, strokeAsFill } from '../paint/brush';
import { painted } from '../paint/picture';
import { ARROW_BOX } from '../zones';
import type { Manner } from './types';

export interface CueInks {
	colour: string;
	/** Of the opposite tone, which parts the cue from any ground. */
	halo: string;
}

/** The cue's shape is fattened by `spread` and blurred, and has faded out `reach` pixels from the ink. */
export const HALO = { spread: 14, blur: 11.5, reach: 42 };

type Outline = readonly (readonly [number, number])[];

/** How far it nods, in pixels. */
const NOD = 16;
const LEAN = 0.16;
const ROUNDING = 4;

function chevron(y: number): Outline {
	// prettier-ignore
	return [[-40, y - 36], [0, y - 4], [40, y - 36], [40, y - 8], [0, y + 24], [-40, y - 8]];
}

/** Its stem is `tail` wide to each side at the top, where it has bowed by `bow` pixels. */
function arrow(bow: number, tail: number): Outline {
	const edge = (side: number) =>
		Array.from({ length: 13 }, (_, step) => {
			const left = 1 - step / 12;
			return [bow * left ** 2 + side * (12 + (tail - 12) * left), 10 - 78 * left] as const;
		});
	return [...edge(-1), [-38, 6], [0, 66], [38, 6], ...edge(1).reverse()];
}

/** Each points down. */
const SHAPES = {
	straight: [arrow(0, 12)],
	curve: [arrow(36, 5)],
	chevrons: [chevron(-38), chevron(10)],
} satisfies Record<string, Outline[]>;

const POINTERS: Record<Manner, keyof typeof SHAPES> = {
	sunlit: 'curve',
	cinema: 'chevrons',
	magazine: 'curve',
	pop: 'straight',
	sport: 'chevrons',
	neon: 'straight',
	scrapbook: 'curve',
	water: 'straight',
};

/** The pointer, `seconds` after it appeared. */
export function pointerDraw(manner: Manner, inks: CueInks, seconds: number): Draw {
	const shape = POINTERS[manner];
	const slide = Math.ceil(NOD * LEAN);
	const box = { ...ARROW_BOX, x: ARROW_BOX.x + slide, width: ARROW_BOX.width - slide, height: ARROW_BOX.height - NOD };
	const angle = shape === 'chevrons' ? 0 : LEAN;
	const filled = (colour: string, stroke: number) => (pen: Pen) => {
		pen.fillStyle = colour;
		for (const outline of SHAPES[shape]) {
			const draw = () => {
				polygon(pen, outline);
				pen.closePath();
				strokeAsFill(pen, stroke);
			};
			at(pen, box.x + 76, box.y + 104, draw, { angle });
		}
	};
	const picture = painted(
		['arrow', shape, inks],
		box,
		{ resolution: 1, blur: HALO.blur },
		filled(inks.halo, ROUNDING + 2 * HALO.spread),
		filled(inks.colour, ROUNDING),
	);
	const nod = NOD * Math.sin(seconds * 2.6) ** 2;
	return { ...picture, x: picture.x - nod * angle, y: picture.y + nod };
}
