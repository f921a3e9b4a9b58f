import { smoothStep } from '../../paint/brush';
import { mix } from '../../paint/colour';
import { cellNoise, fraction, linear } from './optics/tint';
import type { Pattern, Surface } from './optics/types';

export function matt(colour: string, gloss = 0): Surface {
	return patterned(colour, colour, null, gloss);
}

export function glowing(colour: string, glow: number): Surface {
	return { ...matt(colour), glow };
}

export function patterned(colour: string, second: string, pattern: Pattern | null, gloss = 0): Surface {
	return { colour: linear(colour), second: linear(second), pattern, glow: 0, gloss };
}

export function darker(colour: string, share: number): string {
	return mix(colour, '#1c0e06', share);
}

/** Soft blotches from -1 to 1, a few to the metre. */
function mottle(across: number, up: number): number {
	return Math.sin(across * 3.1 + Math.sin(up * 4.3) * 1.7) * Math.sin(up * 2.6 + Math.sin(across * 5.3));
}

/** Courses of bricks or tiles, which differ by `variety`. Their joints take the second colour. */
export function courses(width: number, height: number, stagger: number, variety: number, joint = 0.014): Pattern {
	return (across, up) => {
		const row = up / height;
		const column = across / width + Math.floor(row) * stagger;
		const inJoint = fraction(row) * height < joint || fraction(column) * width < joint;
		return inJoint ? 1 : cellNoise(column, row) * variety;
	};
}

/** Boards that run up a wall, or toward the lens on a floor. */
export function boards(width: number, variety = 0.5): Pattern {
	const laid = courses(1.9, width, 0.37, variety, 0.009);
	return (across, up) => laid(up, across);
}

export const chevrons: Pattern = (across, up) => {
	const strip = across / 0.3;
	const block = (up + Math.abs(fraction(strip / 2) - 0.5) * 0.6) / 0.1;
	return fraction(block) < 0.08 ? 1 : cellNoise(strip, block) * 0.7;
};

export function chequers(size: number): Pattern {
	return (across, up) => (Math.floor((across + up) / size) + Math.floor((across - up) / size)) & 1;
}

export function stripes(pitch: number, share = 0.5, level = false): Pattern {
	return (across, up) => (fraction((level ? up : across) / pitch) < share ? 1 : 0);
}

export function dots(pitch: number, radius: number): Pattern {
	return (across, up) => {
		const along = fraction(across / pitch + Math.floor(up / pitch) * 0.5) - 0.5;
		return Math.sqrt(along ** 2 + (fraction(up / pitch) - 0.5) ** 2) * pitch < radius ? 1 : 0;
	};
}

export const lattice: Pattern = (across, up) =>
	Math.abs(Math.abs(fraction(across / 0.42) - 0.5) + Math.abs(fraction(up / 0.6) - 0.5) - 0.45) < 0.05 ? 0.8 : 0;

export const kilim: Pattern = (across, up) => {
	const diamond = Math.abs(fraction(across / 0.3) - 0.5) + Math.abs(fraction(up / 0.42) - 0.5);
	return (fraction(diamond * 3) < 0.45 ? 0.9 : 0.35) + mottle(across * 3, up * 3) * 0.35;
};

export function plaster(colour: string, depth = 0.08): Surface {
	return patterned(colour, darker(colour, depth), (across, up) => 0.5 + mottle(across, up) * 0.5);
}

export function timber(colour: string): Surface {
	return patterned(colour, darker(colour, 0.16), (across, up) => 0.5 + mottle(across * 9, up * 0.8) * 0.5, 0.15);
}

export function marble(colour: string): Surface {
	const veins: Pattern = (across, up) => smoothStep(0.22, 0, Math.abs(mottle(across * 0.8 + up * 0.6, up * 0.7) - 0.3));
	return patterned(colour, mix(colour, '#6a6a70', 0.22), veins, 0.5);
}

/** A mirror has only the dull side of the room to show, so it is given a sheen instead. */
export function silvered(glow: number): Surface {
	const sheen: Pattern = (across, up) => 0.5 + Math.sin(across * 6 + up * 3.4) * 0.5;
	return { ...patterned('#e6f0f0', '#9fb2b6', sheen), glow };
}
