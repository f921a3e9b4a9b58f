// Each manner's way of pointing from the cue's words toward the product tag, which is below and to the left.
import { lerp } from '../../geometry';
import type { Draw } from '../../render/frame';
import { at, line, type Pen, polygon, strokeAsFill, TURN } from '../paint/brush';
import { fade, mix } from '../paint/colour';
import { painted } from '../paint/picture';
import { ARROW_BOX } from '../zones';
import { cycle, flipbook, lifelong } from './motion';
import type { Manner } from './types';

export interface PointerInks {
	colour: string;
	/** Parts it from any ground. */
	edge: string;
	accent: string;
}

/** Painted pointing down from y -95 to 95, at a `phase` of its loop from 0 to 1. */
type Pointer = (pen: Pen, phase: number, inks: PointerInks) => void;
type Path = readonly (readonly [number, number])[];

const YELLOW = '#ffe14d';
const BLACK = '#0b0b0e';
const POSES = 15;
const LOOPS_PER_SECOND = 1;

function stroked(pen: Pen, { colour, edge }: PointerInks, width: number, ...paths: Path[]): void {
	for (const [style, extra] of [
		[fade(edge, 0.7), 7],
		[colour, 0],
	] as const) {
		pen.fillStyle = style;
		paths.forEach(path => line(pen, width + extra, path));
	}
}

function chevron(y: number, wide: number, deep = wide): Path {
	return [
		[-wide, y - deep],
		[0, y],
		[wide, y - deep],
	];
}

function nod(phase: number): number {
	return Math.sin(phase * Math.PI) ** 2;
}

const POINTERS: Record<Manner, Pointer> = {
	/** A trail of dots, along which a swelling runs. */
	sunlit(pen, phase, inks) {
		for (let dot = 0; dot < 5; dot++) {
			const y = dot * 29 - 84;
			stroked(pen, inks, 12 + 10 * nod(cycle(phase - dot * 0.13)) ** 2, [
				[0, y],
				[0, y + 0.1],
			]);
		}
		stroked(pen, inks, 11, chevron(82 + 10 * nod(phase - 0.65), 30));
	},
	/** Wide, fine chevrons that sink and fade. */
	cinema(pen, phase, inks) {
		for (let step = 0; step < 3; step++) {
			const life = (phase + step) / 3;
			pen.globalAlpha = lifelong(life, 0.2, 0.8);
			stroked(pen, inks, 9, chevron(lerp(-70, 100, life), 46, 32));
		}
	},
	/** A long rule that draws out from a dot. */
	magazine(pen, phase, inks) {
		const tip = 70 + 30 * nod(phase);
		stroked(
			pen,
			inks,
			5,
			[
				[0, -90],
				[0, tip],
			],
			[
				[-24, tip - 36],
				[-9, tip - 22],
				[0, tip],
				[9, tip - 22],
				[24, tip - 36],
			],
		);
		stroked(pen, inks, 14, [
			[0, -90],
			[0, -89.9],
		]);
	},
	/** A fat arrow that bounces. */
	pop(pen, phase) {
		const bounce = Math.abs(Math.sin(phase * Math.PI));
		pen.translate(0, 8 - 20 * bounce);
		pen.scale(1.06 - 0.1 * bounce, 0.9 + 0.08 * bounce);
		for (const [shift, fill] of [
			[7, BLACK],
			[0, YELLOW],
		] as const) {
			const corners: Path = [
				[-16, -78],
				[16, -78],
				[25, 14],
				[60, 8],
				[0, 88],
				[-60, 8],
				[-25, 14],
				[-16, -78],
			];
			at(pen, shift, shift, () => {
				pen.fillStyle = BLACK;
				line(pen, 13, corners);
				pen.fillStyle = fill;
				polygon(pen, corners);
			});
		}
	},
	/** Solid chevrons that light in turn. */
	sport(pen, phase, { colour, edge, accent }) {
		for (let step = 0; step < 3; step++) {
			const y = step * 52 - 84;
			const corners: Path = [
				[-48, y],
				[0, y + 38],
				[48, y],
				[48, y + 30],
				[0, y + 68],
				[-48, y + 30],
				[-48, y],
			];
			pen.globalAlpha = 1 - 0.45 * cycle(phase * 2 - step / 3);
			pen.fillStyle = edge;
			line(pen, 6, corners);
			pen.fillStyle = step === 2 ? accent : colour;
			polygon(pen, corners);
		}
	},
	/** A bent tube that hums. */
	neon(pen, phase, { accent }) {
		pen.translate(0, 10 * nod(phase) - 6);
		const tube: Path = [
			[-17, -80],
			[-17, 18],
			[-48, 18],
			[0, 82],
			[48, 18],
			[17, 18],
			[17, -80],
		];
		pen.fillStyle = fade(BLACK, 0.4);
		line(pen, 16, tube);
		pen.shadowColor = accent;
		pen.shadowBlur = 12 + 12 * nod(phase);
		pen.fillStyle = accent;
		line(pen, 10, tube);
		pen.fillStyle = mix(accent, '#ffffff', 0.6 + 0.4 * nod(phase));
		line(pen, 4, tube);
	},
	/** A marker's loop, which trembles as if redrawn. */
	scrapbook(pen, phase, { colour, edge }) {
		const shake = (salt: number) => Math.sin(Math.floor(phase * 5) * 2.4 + salt * 5) * 3;
		for (const [style, width] of [
			[edge, 18],
			[colour, 9],
		] as const) {
			pen.fillStyle = style;
			pen.beginPath();
			pen.moveTo(-6 + shake(0), -92);
			pen.bezierCurveTo(50, -56, 40 + shake(1), 6, -14, -2 + shake(2));
			pen.bezierCurveTo(-56, -12, -30 + shake(3), -58, 4, -30);
			pen.bezierCurveTo(30, -6, 16 + shake(4), 50, 0, 90);
			pen.moveTo(-24 + shake(5), 50);
			pen.lineTo(-1, 92);
			pen.lineTo(38, 62 + shake(6));
			strokeAsFill(pen, width);
		}
	},
	/** A wavy line that runs down into ripples. */
	water(pen, phase, inks) {
		for (const life of [phase / 2, phase / 2 + 0.5]) {
			pen.fillStyle = fade(inks.colour, lifelong(life, 0.1, 0.4));
			pen.beginPath();
			pen.ellipse(0, 74, 14 + life * 52, 5 + life * 19, 0, 0, TURN);
			strokeAsFill(pen, 4);
		}
		const wave = Array.from({ length: 31 }, (_, step) => {
			const share = step / 30;
			return [
				Math.sin((share * 2 - phase) * TURN) * 13 * Math.min(1, 3 - share * 3.4) ** 2 * Number(share < 0.88),
				lerp(-92, 66, share),
			] as const;
		});
		stroked(pen, inks, 7, wave, chevron(68, 27));
	},
};

/** The pointer, `seconds` after it appeared. */
export function pointerDraw(manner: Manner, inks: PointerInks, seconds: number): Draw {
	const { x, y, width, height } = ARROW_BOX;
	const poses = flipbook(POSES, phase =>
		painted(['arrow', manner, inks, phase], ARROW_BOX, { resolution: 1 }, pen =>
			at(pen, x + width / 2, y + height / 2, () => POINTERS[manner](pen, phase, inks), { angle: 0.3 }),
		),
	);
	return poses(seconds * LOOPS_PER_SECOND);
}
