import type { Random } from '../../random';
import { line, type Pen } from '../paint/brush';

// Everything here is a silhouette in the pen's fill colour, and grows up from (x, y).

function leaf(pen: Pen, x: number, y: number, length: number, angle: number, fullness = 0.3): void {
	const [alongX, alongY] = [Math.cos(angle) * length, Math.sin(angle) * length];
	const [middleX, middleY] = [x + alongX * 0.42, y + alongY * 0.42];
	pen.moveTo(x, y);
	pen.quadraticCurveTo(middleX - alongY * fullness, middleY + alongX * fullness, x + alongX, y + alongY);
	pen.quadraticCurveTo(middleX + alongY * fullness, middleY - alongX * fullness, x, y);
}

interface Stem {
	length: number;
	angle: number;
	/** How far it turns from base to tip, in radians. */
	bend: number;
	leaves: number;
	leafLength: number;
	fullness: number;
}

/** A curved stem with leaves on both sides: many thin ones make a palm frond, a few full ones a twig. */
export function stem(pen: Pen, random: Random, x: number, y: number, shape: Stem): void {
	const spine: [number, number][] = [[x, y]];
	let [tipX, tipY] = [x, y];
	pen.beginPath();
	for (let step = 1; step <= shape.leaves; step++) {
		const share = step / shape.leaves;
		const angle = shape.angle + shape.bend * share;
		tipX += (Math.cos(angle) * shape.length) / shape.leaves;
		tipY += (Math.sin(angle) * shape.length) / shape.leaves;
		spine.push([tipX, tipY]);
		for (const side of share > 0.15 ? [-1, 1] : []) {
			const length = shape.leafLength * (0.5 + Math.sin(share * 2.7) * 0.5) * random.between(0.8, 1.1);
			leaf(pen, tipX, tipY, length, angle + side * (1.05 - share * 0.6) + random.between(-0.14, 0.14), shape.fullness);
		}
	}
	pen.fill();
	line(pen, shape.length * 0.01, spine);
}

export function frond(length: number, angle: number, bend: number): Stem {
	return { length, angle, bend, leaves: 22, leafLength: length * 0.34, fullness: 0.085 };
}

export function twig(length: number, angle: number, bend: number): Stem {
	return { length, angle, bend, leaves: 8, leafLength: length * 0.24, fullness: 0.36 };
}
