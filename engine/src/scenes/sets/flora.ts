import type { Random } from '../../random';
import { at, line, oval, type Pen, polygon, slab, strokeAsFill, TURN } from '../paint/brush';

// Everything here is a silhouette in the pen's fill colour, and grows up from (x, y).

function leaf(pen: Pen, x: number, y: number, length: number, angle: number, fullness = 0.3): void {
	const [alongX, alongY] = [Math.cos(angle) * length, Math.sin(angle) * length];
	const [middleX, middleY] = [x + alongX * 0.42, y + alongY * 0.42];
	pen.moveTo(x, y);
	pen.quadraticCurveTo(middleX - alongY * fullness, middleY + alongX * fullness, x + alongX, y + alongY);
	pen.quadraticCurveTo(middleX + alongY * fullness, middleY - alongX * fullness, x, y);
}

export function foliage(pen: Pen, random: Random, x: number, y: number, radius: number, leafLength: number): void {
	pen.beginPath();
	for (let count = Math.min(170, 9 * (radius / leafLength) ** 2); count > 0; count--) {
		const [angle, reach] = [random.next() * TURN, radius * Math.sqrt(random.next())];
		leaf(pen, x + Math.cos(angle) * reach, y + Math.sin(angle) * reach * 0.7, leafLength, angle * 37, 0.55);
	}
	pen.fill();
}

export function tree(pen: Pen, random: Random, x: number, y: number, height: number): void {
	function grow(fromX: number, fromY: number, length: number, angle: number, level: number): void {
		const [toX, toY] = [fromX + Math.sin(angle) * length, fromY - Math.cos(angle) * length];
		line(pen, height * 0.042 * 0.62 ** level, [
			[fromX, fromY],
			[toX, toY],
		]);
		if (level >= 2) {
			foliage(pen, random, toX, toY, height * 0.115, Math.max(12, height * 0.028));
		}
		for (const turn of level < 4 ? [-0.52, 0.52] : []) {
			grow(toX, toY, length * random.between(0.58, 0.85), angle + turn + random.between(-0.3, 0.3), level + 1);
		}
	}
	grow(x, y, height * 0.31, random.between(-0.06, 0.06), 0);
}

/** `bare` is the share of the trunk that has no branches. */
export function pine(pen: Pen, random: Random, x: number, y: number, height: number, bare = 0.08): void {
	polygon(pen, [
		[x - height * 0.014, y],
		[x, y - height],
		[x + height * 0.014, y],
	]);
	const tiers = Math.min(34, 8 + height / 18);
	pen.beginPath();
	for (let tier = 1; tier < tiers; tier++) {
		const drop = (tier / tiers) * (1 - bare);
		for (const side of [0, 1]) {
			const droop = random.between(0.25, 0.7);
			const reach = height * (0.015 + drop * 0.21) * random.between(0.6, 1.15);
			leaf(pen, x, y - height * (1 - drop), reach, side ? Math.PI - droop : droop, 0.26);
		}
	}
	pen.fill();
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

export function palm(pen: Pen, random: Random, x: number, y: number, height: number): void {
	const lean = random.between(-0.16, 0.16) * height;
	pen.beginPath();
	pen.moveTo(x, y);
	pen.quadraticCurveTo(x + lean * 0.1, y - height * 0.5, x + lean, y - height);
	strokeAsFill(pen, height * 0.024);
	for (let count = 0; count < 13; count++) {
		const spread = (count / 6 - 1) * 1.9 + random.between(-0.1, 0.1);
		const shape = frond(height * random.between(0.26, 0.34), spread - Math.PI / 2, Math.sign(spread) * 1.1);
		stem(pen, random, x + lean, y - height, { ...shape, leafLength: height * 0.075, fullness: 0.13 });
	}
}

/** Tufts of grass along `width`, some with seed heads. */
export function grass(pen: Pen, random: Random, y: number, width: number, height: number, tufts: number): void {
	for (let tuft = 0; tuft < tufts; tuft++) {
		const [x, size] = [random.next() * width, height * (0.3 + 0.7 * random.next() ** 2)];
		pen.beginPath();
		for (let blade = 0; blade < 7; blade++) {
			const [lean, tall] = [random.between(-0.45, 0.55) * size, size * random.between(0.5, 1)];
			const root = x + blade * size * 0.03;
			pen.moveTo(root, y);
			pen.quadraticCurveTo(root + lean * 0.15, y - tall * 0.65, root + lean, y - tall);
			pen.quadraticCurveTo(root + lean * 0.2 + size * 0.03, y - tall * 0.6, root + size * 0.05, y);
		}
		pen.fill();
	}
}

export function flower(pen: Pen, random: Random, x: number, y: number, height: number): void {
	const lean = random.between(-0.12, 0.12);
	stem(pen, random, x, y, { ...twig(height, lean - Math.PI / 2, 0), leaves: 4, leafLength: height * 0.17 });
	const [headX, headY] = [x + Math.sin(lean) * height, y - Math.cos(lean) * height];
	pen.beginPath();
	for (let petal = 0; petal < 13; petal++) {
		leaf(pen, headX, headY, height * 0.15, (petal / 13) * TURN, 0.25);
	}
	pen.fill();
	oval(pen, headX, headY, height * 0.055);
}

export function housePlant(pen: Pen, random: Random, x: number, y: number, height: number): void {
	const shape = random.pick([frond, twig]);
	at(pen, x, y, () => {
		slab(pen, -height * 0.11, -height * 0.22, height * 0.22, height * 0.22, [2, 2, height * 0.06, height * 0.06]);
		for (const spread of [-0.5, -0.26, -0.06, 0.12, 0.3, 0.52]) {
			const length = height * (0.8 - Math.abs(spread) * 0.5) * random.between(0.85, 1.05);
			stem(pen, random, 0, -height * 0.2, shape(length, spread - Math.PI / 2, spread * 1.7));
		}
	});
}
