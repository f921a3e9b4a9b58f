// A fine line from the cue's words toward the product tag, which is below and to the left.
import type { Draw } from '../../render/frame';
import { at, line, oval } from '../paint/brush';
import { fade } from '../paint/colour';
import { painted } from '../paint/picture';
import { ARROW_BOX } from '../zones';
import type { Manner } from './types';

export interface PointerInks {
	colour: string;
	/** Parts it from any ground. */
	edge: string;
	accent: string;
}

type Path = readonly (readonly [number, number])[];

const WIDTH = 4.5;
/** How far it nods, in pixels. */
const NOD = 16;
const LEAN = 0.22;

function chevron(y: number, wide: number): Path {
	return [
		[-wide, y - wide],
		[0, y],
		[wide, y - wide],
	];
}

/** A stem from y -80 to 56, which bows by `bow` pixels and comes straight at its tip. */
function stem(bow: number): Path {
	return Array.from({ length: 21 }, (_, step) => [-bow * (1 - step / 20) ** 2, step * 6.8 - 80]);
}

/** Each points down. */
const SHAPES = {
	rule: [stem(0), chevron(58, 17)],
	curve: [stem(44), chevron(58, 18)],
	chevrons: [chevron(-40, 24), chevron(-8, 24)],
} satisfies Record<string, Path[]>;

const POINTERS: Record<Manner, keyof typeof SHAPES> = {
	sunlit: 'rule',
	cinema: 'chevrons',
	magazine: 'rule',
	pop: 'curve',
	sport: 'chevrons',
	neon: 'rule',
	scrapbook: 'curve',
	water: 'curve',
};

/** The pointer, `seconds` after it appeared. */
export function pointerDraw(manner: Manner, inks: PointerInks, seconds: number): Draw {
	const shape = POINTERS[manner];
	const box = { ...ARROW_BOX, x: ARROW_BOX.x + NOD, width: ARROW_BOX.width - NOD, height: ARROW_BOX.height - NOD };
	const picture = painted(['arrow', shape, inks], box, { resolution: 1 }, pen => {
		pen.shadowColor = fade(inks.edge, 0.9);
		pen.shadowBlur = 7;
		const draw = () => {
			pen.fillStyle = inks.colour;
			SHAPES[shape].forEach(path => line(pen, WIDTH, path));
			if (shape === 'rule') {
				pen.fillStyle = inks.accent;
				oval(pen, 0, -80, WIDTH * 1.3);
			}
		};
		at(pen, box.x + 66, box.y + box.height / 2, draw, { angle: shape === 'chevrons' ? 0 : LEAN });
	});
	const nod = NOD * Math.sin(seconds * 2.6) ** 2;
	return { ...picture, x: picture.x - nod * LEAN, y: picture.y + nod };
}
