import { itemAt } from '../../../lists';
import { across, downwards, line, oval, polygon, slab, strokeAsFill, TURN } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { frond, stem } from '../flora';
import { HORIZON_Y, isSunny } from '../sky';
import { type Easel, groundAt, row, SUN_X } from './plane';

// Everything here grows up from (x, y), and `haze` is the share of it that the air hides.

const BARK = '#5c4434';
/** Above the frame, even when the forest is shrunk. */
const TRUNK_TOP = -1100;
export const EVERGREEN = '#4c8450';

/** Loose strokes within an oval, in the pen's colour. */
export function dabs(
	{ pen, random }: Easel,
	x: number,
	y: number,
	radius: number,
	size: number,
	count: number,
	squash = 0.75,
): void {
	pen.beginPath();
	for (let dab = 0; dab < count; dab++) {
		const [angle, reach] = [random.next() * TURN, radius * Math.sqrt(random.next())];
		const [middleX, middleY] = [x + Math.cos(angle) * reach, y + Math.sin(angle) * reach * squash];
		const [alongX, alongY] = [Math.cos(angle * 37) * size, Math.sin(angle * 37) * size];
		pen.moveTo(middleX - alongX, middleY - alongY);
		pen.lineTo(middleX + alongY * 0.62, middleY - alongX * 0.62);
		pen.lineTo(middleX + alongX, middleY + alongY);
		pen.lineTo(middleX - alongY * 0.62, middleY + alongX * 0.62);
	}
	pen.fill();
}

/** A mass of leaves: dark within, and alight on the side that the sun is on. */
export function clump(
	easel: Easel,
	x: number,
	y: number,
	radius: number,
	colour: string,
	haze: number,
	sunlit = 1,
): void {
	const { pen, tone } = easel;
	const size = 4.5 + radius * 0.085;
	const count = Math.min(44, 1.3 * (radius / size) ** 2);
	const toSun = Math.sin(((SUN_X - x) / SUN_X) * Math.PI) * radius * 0.2;
	pen.fillStyle = tone(colour, haze, -0.35 + sunlit * 0.2);
	oval(pen, x, y + radius * 0.1, radius * 0.62, radius * 0.42);
	dabs(easel, x, y + radius * 0.08, radius, size, count);
	pen.fillStyle = tone(colour, haze, sunlit * 0.4);
	dabs(easel, x + toSun * 0.6, y - radius * 0.14, radius * 0.92, size, count * 0.8, 0.6);
	pen.fillStyle = tone(colour, haze * 0.85, sunlit * 1.05);
	dabs(easel, x + toSun, y - radius * 0.32, radius * 0.85, size * 0.8, count * 0.6, 0.5);
}

/** A long shadow toward the lens. */
export function castShadow({ pen, sky }: Easel, x: number, y: number, width: number, strength = 0.3): void {
	const length = (y - HORIZON_Y) * (sky.time === 'day' ? 1.2 : 3.5);
	const lean = Math.sin(((x - SUN_X) / SUN_X) * Math.PI) * length * 1.1;
	pen.fillStyle = fade(sky.land, strength * 0.7);
	oval(pen, x, y, width * 1.3, 5 + width * 0.06);
	if (isSunny(sky)) {
		pen.fillStyle = downwards(pen, [
			[y, fade(sky.land, strength)],
			[y + length, fade(sky.land, 0)],
		]);
		polygon(pen, [
			[x - width / 2, y],
			[x + width / 2, y],
			[x + lean + width * 1.5, y + length],
			[x + lean - width * 1.5, y + length],
		]);
	}
}

export function broadleaf(easel: Easel, x: number, y: number, height: number, haze: number): void {
	const { pen, random, tone, season } = easel;
	const colour = random.pick(season.leaves);
	const spread = height * random.between(0.3, 0.42);
	const fork = [x + random.between(-0.03, 0.03) * height, y - height * 0.3] as const;
	const boughs = Array.from({ length: Math.round(7 + height / 26) }, () => {
		const [angle, reach] = [random.next() * TURN, Math.sqrt(random.next())];
		return [x + Math.cos(angle) * reach * spread, y - height * (0.64 + Math.sin(angle) * reach * 0.29)] as const;
	});
	pen.fillStyle = tone(BARK, haze);
	polygon(pen, [
		[x - height * 0.028, y],
		[fork[0] - height * 0.014, fork[1]],
		[fork[0] + height * 0.014, fork[1]],
		[x + height * 0.028, y],
	]);
	for (const tip of boughs.slice(0, 8)) {
		pen.beginPath();
		pen.moveTo(...fork);
		pen.quadraticCurveTo(fork[0] + (tip[0] - x) * 0.25, (fork[1] + tip[1]) / 2, ...tip);
		strokeAsFill(pen, height * 0.013);
	}
	for (const [boughX, boughY] of boughs) {
		const sunlit = random.between(0.1, 0.6) + (y - boughY) / height / 2;
		clump(easel, boughX, boughY, (14 + height * 0.085) * random.between(0.75, 1.25), colour, haze, sunlit);
	}
}

export function bush(easel: Easel, x: number, y: number, height: number, haze: number, colour = EVERGREEN): void {
	const { random } = easel;
	for (const [along, up] of [
		[0, 0.62],
		[-0.55, 0.3],
		[0.55, 0.3],
		[0, 0.22],
	] as const) {
		clump(easel, x + along * height, y - up * height, height * random.between(0.42, 0.58), colour, haze, 0.4 + up);
	}
}

/** `bare` is the share of the trunk that has no branches. */
export function conifer(easel: Easel, x: number, y: number, height: number, haze: number, bare = 0.06): void {
	const { pen, random, tone } = easel;
	pen.fillStyle = tone(BARK, haze);
	polygon(pen, [
		[x - height * 0.014, y],
		[x, y - height],
		[x + height * 0.014, y],
	]);
	const [boughs, girth] = [Math.min(130, 18 + height / 6), random.between(0.17, 0.24)];
	for (const sunlit of [-0.3, 0.15, 0.7]) {
		pen.fillStyle = tone(EVERGREEN, haze, sunlit);
		pen.beginPath();
		for (let bough = 0; bough < boughs * (0.8 - sunlit * 0.7); bough++) {
			const drop = random.next() ** 0.8 * (1 - bare);
			const reach = height * (0.012 + drop * girth) * random.between(-1, 1);
			const [rootY, thick] = [y - height * (1 - drop), 2 + height * (0.008 + drop * 0.02) * (1 - sunlit * 0.7)];
			const [rootX, droop] = [x + reach * Math.max(0, sunlit) * 0.6, Math.abs(reach) * 0.45];
			// Both sides are traced the same way round, or they would cancel where they cross.
			const turn = Math.sign(reach) * thick;
			pen.moveTo(rootX, rootY - turn);
			pen.lineTo(x + reach, rootY + droop);
			pen.lineTo(x + reach * 0.5, rootY + droop * 0.6 + turn);
			pen.lineTo(rootX, rootY + turn);
		}
		pen.fill();
	}
}

/** A trunk that runs out of the frame, with the sun on one edge. */
export function trunk(easel: Easel, x: number, y: number, width: number, haze: number, bark: string): void {
	const { pen, random, tone } = easel;
	const lean = random.between(-70, 70);
	const edge = x < SUN_X ? 1 : -1;
	castShadow(easel, x, y, width, 0.4 * (1 - haze));
	pen.save();
	pen.transform(1, 0, -lean / y, 1, lean, 0);
	pen.fillStyle = across(pen, [
		[x - (edge * width) / 2, tone(bark, haze, -0.3)],
		[x + edge * width * 0.2, tone(bark, haze, 0.1)],
		[x + (edge * width) / 2, tone(bark, haze, 1.3)],
	]);
	polygon(pen, [
		[x - width * 0.75, y],
		[x - width / 2, y - width],
		[x - width * 0.3, TRUNK_TOP],
		[x + width * 0.3, TRUNK_TOP],
		[x + width / 2, y - width],
		[x + width * 0.75, y],
	]);
	pen.fillStyle = tone(BARK, haze, -0.3, 0.6);
	for (let scar = 0; scar < width; scar++) {
		pen.fillRect(
			x + random.between(-0.4, 0.1) * width,
			random.between(300, y - 20),
			width * 0.3,
			random.between(3, 12),
		);
	}
	pen.restore();
}

export function cypress(easel: Easel, x: number, y: number, height: number, haze: number): void {
	for (let share = 0.95; share > 0.05; share -= 0.055) {
		const radius = height * (0.02 + 0.085 * Math.sin(share ** 0.7 * Math.PI));
		clump(easel, x, y - height * share, radius, EVERGREEN, haze, 0.5);
	}
}

export function palm(easel: Easel, x: number, y: number, height: number, haze: number): void {
	const { pen, random, tone } = easel;
	const lean = (random.between(-0.08, 0.08) + Math.sin(((SUN_X - x) / SUN_X) * Math.PI) * 0.13) * height;
	castShadow(easel, x, y, height * 0.03);
	pen.fillStyle = tone('#8c6c4c', haze, 0.1);
	pen.beginPath();
	pen.moveTo(x, y);
	pen.quadraticCurveTo(x + lean * 0.8, y - height * 0.45, x + lean, y - height);
	strokeAsFill(pen, height * 0.026);
	for (const count of random.shuffle(Array.from({ length: 15 }, (_, index) => index))) {
		const spread = (count / 7 - 1) * 2 + random.between(-0.1, 0.1);
		const shape = frond(height * random.between(0.28, 0.38), spread - Math.PI / 2, Math.sign(spread) * 1.15);
		pen.fillStyle = tone('#64a03c', haze, random.between(-0.4, 0.8));
		stem(pen, random, x + lean, y - height, { ...shape, leafLength: height * 0.085, fullness: 0.1 });
	}
}

export function fern({ pen, random, tone, season }: Easel, x: number, y: number, height: number, haze: number): void {
	for (const spread of [-1, 0.9, -0.5, 0.45, 0]) {
		pen.fillStyle = tone(season.grass, haze, random.between(-0.2, 1));
		const shape = frond(height * random.between(0.8, 1.2), spread - Math.PI / 2, spread * 1.2 + 0.2);
		stem(pen, random, x, y, { ...shape, leaves: 11, leafLength: height * 0.22, fullness: 0.2 });
	}
}

/** A plant in flower: tall spires, or round heads. */
export function flowers(easel: Easel, x: number, y: number, height: number, haze: number): void {
	const { pen, random, tone, season } = easel;
	const [colour, spires] = [random.pick(season.flowers), random.next() < 0.4];
	const heart = mix(colour, itemAt(season.flowers, 1), 0.6);
	for (let stalk = 0; stalk < 7; stalk++) {
		const [headX, headY] = [x + random.between(-0.4, 0.4) * height, y - height * random.between(0.5, 1)];
		pen.fillStyle = tone(season.grass, haze, 0.2);
		line(pen, 1.5 + height * 0.008, [
			[(x + headX) / 2, y],
			[headX, headY],
		]);
		pen.fillStyle = tone(colour, haze * 0.6, random.between(0.45, 1));
		dabs(easel, headX, headY, height * (spires ? 0.03 : 0.05), height * 0.034, spires ? 22 : 12, spires ? 5 : 0.8);
		pen.fillStyle = tone(heart, haze, 0.8);
		oval(pen, headX, headY, height * 0.016);
	}
}

export function treeLine(easel: Easel, y: number, height: number, haze: number, clear = 0): void {
	const grow = (own: Easel, x: number) =>
		bush(own, x, y, height * own.random.between(0.45, 1), haze, own.random.pick([...own.season.leaves, EVERGREEN]));
	row(easel, Math.round(1500 / height), height * 1.3, grow, clear);
}

export function trees(easel: Easel, count: number, scale: number, height: number, haze: number, clear: number): void {
	const grow = (own: Easel, x: number) => {
		const y = groundAt(scale * own.random.between(0.85, 1.15));
		castShadow(own, x, y, height * 0.1, 0.25);
		broadleaf(own, x, y, height * own.random.between(0.8, 1), haze);
	};
	row(easel, count, height * 0.6, grow, clear);
}

export function planter(easel: Easel, x: number, y: number, height: number): void {
	const { pen, random, tone, season } = easel;
	bush(easel, x, y - height * 0.36, height * 0.42, 0.2, season.grass);
	pen.fillStyle = tone(random.pick(season.flowers), 0.1, 0.9);
	dabs(easel, x, y - height * 0.66, height * 0.4, 8, 22, 0.5);
	pen.fillStyle = downwards(pen, [
		[y - height * 0.4, tone('#c87850', 0.16, 0.7)],
		[y, tone('#c87850', 0.16, 0)],
	]);
	const [rim, brim] = [y - height * 0.4, height * 0.2];
	polygon(pen, [
		[x - brim, rim],
		[x + brim, rim],
		[x + brim * 0.68, y],
		[x - brim * 0.68, y],
	]);
	slab(pen, x - brim * 1.1, rim, brim * 2.2, height * 0.06, 4);
}
