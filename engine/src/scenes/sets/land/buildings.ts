import { itemAt } from '../../../lists';
import { at, downwards, glow, oval, polygon, slab } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { type Easel, LAMPLIGHT, row, SUN_X } from './plane';

const CLADDING = ['#6c9cc4', '#88b0c8', '#d8c8b0', '#54789c', '#b89078', '#c4ccd4'];
const ROOM_LIGHTS = [LAMPLIGHT, LAMPLIGHT, '#ffb860', '#fff0d0'];
export const CITY_LIGHTS = [...ROOM_LIGHTS, '#ff7860', '#a8e0ff'];

/** A window's colour: the sky's by day, and after dark that of a lamp, if one is on. */
export function glazing({ random, sky, tone }: Easel, haze: number, shareLit: number): string {
	const [chance, colour, level] = [random.next(), random.pick(ROOM_LIGHTS), random.next()];
	return sky.dark && chance < shareLit
		? fade(colour, (0.55 + level * 0.45) * (1 - haze * 0.5))
		: tone(level < 0.7 ? '#3c5068' : '#a8c8e0', haze, level * 0.7);
}

function tower(easel: Easel, x: number, y: number, width: number, height: number, haze: number): void {
	const { pen, random, tone, sky, spark } = easel;
	const [colour, crown, banded] = [random.pick(CLADDING), random.next(), random.next() < 0.5];
	const [left, top, flank] = [x - width / 2, y - height, width * random.between(0.18, 0.36)];
	pen.fillStyle = downwards(pen, [
		[top, tone(colour, haze, 0.4)],
		[y, tone(colour, haze + 0.08, -0.2)],
	]);
	pen.fillRect(left, top, width, height);
	if (crown < 0.45) {
		pen.fillRect(left + width * 0.16, top - width * 0.3, width * 0.68, width * 0.31);
	}
	if (crown < 0.2 && height > width * 3) {
		pen.fillRect(left + width * 0.32, top - width * 0.6, width * 0.36, width * 0.31);
		polygon(pen, [
			[x - width * 0.07, top - width * 0.6],
			[x, top - width * 1.5],
			[x + width * 0.07, top - width * 0.6],
		]);
	} else if (crown > 0.85) {
		polygon(pen, [
			[left, top + 1],
			[left + width, top - width * 0.45],
			[left + width, top + 1],
		]);
	}
	pen.fillStyle = downwards(pen, [
		[top, tone(colour, haze * 0.8, 1.25)],
		[y, tone(colour, haze, 0.3)],
	]);
	pen.fillRect(x < SUN_X ? left + width - flank : left, top, flank, height);
	const columns = Math.max(3, Math.round(width / random.between(16, 24)));
	const [bay, storey] = [width / columns, Math.max(13, width / 9)];
	for (let level = top + storey * 0.7; level < y - storey; level += storey) {
		const busy = random.next() ** 2;
		pen.fillStyle = tone('#203450', haze, 0, banded ? 0.4 : 0.14);
		pen.fillRect(left, level, width, storey * 0.5);
		pen.fillStyle = sky.dark
			? fade(random.pick(ROOM_LIGHTS), 0.95 - haze * 0.7)
			: tone('#e0f0ff', haze, random.next(), 0.3);
		for (let column = 0; column < columns; column++) {
			if (random.next() < busy * 0.8) {
				pen.fillRect(left + (column + 0.15) * bay, level, bay * 0.72, storey * 0.5);
			}
		}
	}
	pen.fillStyle = tone(colour, haze, 0.5, 0.4);
	for (let column = 1; !banded && column < columns; column++) {
		pen.fillRect(left + column * bay - 2, top, 4, height);
	}
	for (let light = 0; sky.dark && light < height / 170; light++) {
		spark(
			left + random.next() * width,
			y - random.next() ** 1.5 * height,
			random.between(1.5, 4),
			random.pick(CITY_LIGHTS),
			0.8,
		);
	}
}

interface Skyline {
	y: number;
	tallest: number;
	width: number;
	count: number;
	haze: number;
	/** How far to each side of the sun it leaves open. */
	clear?: number;
}

export function skyline(easel: Easel, { y, tallest, width, count, haze, clear }: Skyline): void {
	const draw = (own: Easel, x: number) => {
		const height = tallest * (0.3 + 0.7 * own.random.next() ** 1.6);
		tower(own, x, y, width * own.random.between(0.7, 1.25), height, haze + own.random.between(-0.05, 0.05));
	};
	row(easel, count, width, draw, clear);
}

const SIDINGS = ['#f4ecdc', '#a8c4d8', '#f0d490', '#b8ccb0', '#d08868', '#e8c8bc'];
const TRIM = '#fffaf0';

function sash(easel: Easel, x: number, y: number, width: number, height: number, haze: number): void {
	const { pen, tone, sky } = easel;
	pen.fillStyle = tone(TRIM, haze, 0.5);
	pen.fillRect(x - width / 2 - 6, y - 6, width + 12, height + 14);
	pen.fillStyle = glazing(easel, haze * 0.6, 0.85);
	pen.fillRect(x - width / 2, y, width, height);
	if (sky.dark) {
		glow(pen, x, y + height / 2, height * 1.3, LAMPLIGHT, 0.25);
	}
	pen.fillStyle = tone(TRIM, haze, 0.4);
	pen.fillRect(x - 2, y, 4, height);
	pen.fillRect(x - width / 2, y + height / 2 - 2, width, 4);
}

/** A clapboard house with a gable, a wing and a porch. At a scale of 1 it is 560 wide. */
export function house(easel: Easel, x: number, y: number, scale: number, haze: number): void {
	const { pen, random, tone, sky, spark } = easel;
	const [siding, roof] = [random.pick(SIDINGS), random.pick(['#6c6870', '#8c5844', '#586878'])];
	const [eaves, pitch, wing] = [random.between(330, 390), random.between(120, 190), random.pick([200, 320])];
	const boards = (left: number, width: number, height: number, sunlit: number) => {
		pen.fillStyle = downwards(pen, [
			[-height, tone(siding, haze, sunlit - 0.35)],
			[-height + 70, tone(siding, haze, sunlit)],
			[0, tone(siding, haze, sunlit - 0.2)],
		]);
		pen.fillRect(left, -height, width, height);
		pen.fillStyle = fade(sky.land, 0.1);
		for (let board = 14; board < height; board += 19) {
			pen.fillRect(left, -board, width, 4);
		}
	};
	const gable = (overhang: number, lift: number) =>
		polygon(pen, [
			[-270 - overhang, 2 - eaves],
			[-130, -eaves - pitch - lift],
			[10 + overhang, 2 - eaves],
		]);
	const draw = () => {
		pen.fillStyle = tone('#a86048', haze, 0.3);
		pen.fillRect(130, -wing - 185, 40, 150);
		boards(0, 270, wing, 0.5);
		pen.fillStyle = downwards(pen, [
			[-wing - 130, tone(roof, haze, 1)],
			[-wing, tone(roof, haze, 0.3)],
		]);
		polygon(pen, [
			[-100, -wing - 130],
			[215, -wing - 130],
			[298, -wing],
			[-100, -wing],
		]);
		gable(34, 38);
		pen.fillStyle = tone(TRIM, haze, 0.8);
		gable(16, 16);
		pen.fillStyle = tone(siding, haze, 0.6);
		gable(-6, -6);
		boards(-270, 280, eaves, 0.85);
		[-195, -65].forEach(middle => sash(easel, middle, 36 - eaves, 56, 86, haze));
		sash(easel, -130, -160, 150, 104, haze);
		sash(easel, 195, -140, 62, 80, haze);
		pen.fillStyle = tone(random.pick(['#c03830', '#285078', '#e0a830', '#2c6850']), haze, 0.6);
		pen.fillRect(52, -152, 62, 136);
		pen.fillStyle = tone(roof, haze, 0.6);
		polygon(pen, [
			[10, -222],
			[280, -222],
			[304, -180],
			[10, -180],
		]);
		pen.fillStyle = tone(TRIM, haze, 0.75);
		[14, 138, 278].forEach(post => pen.fillRect(post, -180, 11, 180));
		[-182, -16].forEach(beam => pen.fillRect(10, beam, 286, 12));
		pen.fillRect(138, -70, 146, 7);
		if (sky.dark) {
			spark(34, -140, 7);
		}
	};
	at(pen, x, y, draw, { scale, flip: random.next() < 0.5 });
}

function arches({ pen }: Easel, width: number, y: number, height: number, count: number): void {
	const bay = width / count;
	for (let arch = 0; arch < count; arch++) {
		slab(pen, -width / 2 + (arch + 0.24) * bay, y, bay * 0.52, height, [bay, bay, 0, 0]);
	}
}

/** A domed church and its bell tower, floodlit after dark. At a scale of 1 it is 700 high. */
export function basilica(easel: Easel, x: number, y: number, scale: number, haze: number): void {
	const { pen, random, tone, sky } = easel;
	const [tiles, onion] = [random.pick(['#d06c40', '#58a898', '#3874c0', '#e0b050']), random.pick([1, 1, 1.3])];
	const stone = (sunlit: number) =>
		sky.dark ? mix(tone('#f0dcb8', haze, sunlit), '#ffc078', 0.3 + sunlit * 0.3) : tone('#f0dcb8', haze, sunlit);
	const storey = (width: number, top: number, bottom: number, count: number) => {
		pen.fillStyle = stone(0.3);
		pen.fillRect(-width / 2, top, width, bottom - top);
		pen.fillStyle = stone(0.9);
		pen.fillRect(-width / 2, top, width * 0.22, bottom - top);
		pen.fillRect(-width / 2 - 7, top - 4, width + 14, 11);
		pen.fillStyle = tone('#504048', haze);
		arches(easel, width * 0.9, top + 26, Math.min(120, (bottom - top) * 0.58), count);
	};
	const dome = (radius: number, base: number) => {
		for (const [share, sunlit] of [
			[1, 0.9],
			[0.72, 0.5],
			[0.3, 0.2],
		] as const) {
			pen.fillStyle = tone(tiles, haze * 0.8, sunlit);
			pen.beginPath();
			pen.moveTo(-radius * share, base);
			pen.bezierCurveTo(
				-radius * share * onion,
				base - radius * 0.9,
				-radius * 0.3 * share,
				base - radius * 1.15,
				0,
				base - radius * 1.3,
			);
			pen.bezierCurveTo(radius * 0.3, base - radius * 1.15, radius * onion, base - radius * 0.9, radius, base);
			pen.fill();
		}
		pen.fillStyle = stone(0.6);
		pen.fillRect(-radius * 0.1, base - radius * 1.52, radius * 0.2, radius * 0.3);
		oval(pen, 0, base - radius * 1.56, radius * 0.05, radius * 0.22);
	};
	const draw = () => {
		at(pen, 290, 0, () => {
			storey(84, -430, 0, 1);
			storey(76, -550, -430, 2);
			dome(38, -552);
		});
		dome(150, -400);
		storey(290, -400, -270, 6);
		at(pen, -210, 0, () => dome(62, -270));
		storey(540, -270, -150, 9);
		storey(560, -150, 0, 5);
	};
	at(pen, x, y, draw, { scale, flip: itemAt([true, false], easel.variant % 2) });
}
