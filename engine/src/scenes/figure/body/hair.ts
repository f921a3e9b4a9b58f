import { lerp } from '../../../geometry';
import { itemAt } from '../../../lists';
import { seededRandom } from '../../../random';
import { add, at, cos, type Frame, saturate, sin, steps, times, unit, type Vec } from '../space';
import type { Hair } from '../types';
import { SKULL } from './anatomy';
import type { Figure } from './flesh';
import { loft, type Solid, tube } from './solids';

/** Drawn once, so that every strand keeps its place from frame to frame. */
const random = seededRandom('hair');
const STRANDS = steps(0, 1, 139).map(() => ({ a: random.next(), b: random.next(), c: random.next() }));
const LOCK_JOINTS = steps(1 / 7, 1, 6);

/** The height of each turn, how far back it sits, and half its length. */
// prettier-ignore
const TURBAN = [[6.6, 1, 7.4], [9.4, 2.2, 8.2], [13.6, 4.6, 7.6], [16, 6.4, 6.4], [19.6, 9.6, 3]] as const;

interface Lock {
	start: Vec;
	heading: Vec;
	length: number;
	radius: number;
	offset: number;
	limpness: number;
}

/** Leaves the scalp, then gives way to gravity, wind and the head's own movement, the tip last. */
function lockSolid(
	{ wind, flutter, headSpeed }: Figure,
	{ start, heading, length, radius, offset, limpness }: Lock,
): Solid {
	const [points, radii] = [[start], [radius * 0.6]];
	let direction = heading;
	for (const t of LOCK_JOINTS) {
		const ripple = Math.sin(t * 4.5 - flutter + offset) * wind;
		const curl = Math.sin(t * 6 + offset) * 0.2;
		const force: Vec = [curl + ripple * 0.3, wind * 0.6 + ripple * 0.4 - 1, curl + ripple * 0.3 - wind];
		direction = unit(add(direction, add(force, headSpeed(t), -0.011), limpness));
		points.push(add(itemAt(points, -1), direction, length / LOCK_JOINTS.length));
		radii.push(0.12 + radius * saturate(sin(36 + 144 * t)) ** 0.8);
	}
	return tube(points, radii);
}

/** The skull above the nape, grown by `depth`, with a step at the hairline. */
function cap(head: Frame, depth: number): Solid {
	return loft(
		head,
		SKULL.filter(([y]) => y > -3.5).map(([y, width, front, back]) => {
			const d = depth * saturate((y + 4) / 9);
			return [
				y + d * saturate((y - 5) / 7),
				width + d * 0.8,
				lerp(-2, front + d * 0.55, saturate((y - 2) / 5)),
				back - d,
			];
		}),
	);
}

/** `around` is 0 at the brow and 180 at the back; `up` is 90 at the crown. */
function scalp(head: Frame, around: number, up: number, lift = 0): Vec {
	const flat = cos(up);
	return at(head, sin(around) * flat * (7.3 + lift), 4 + sin(up) * (9 + lift), cos(around) * flat * (9.4 + lift) - 0.3);
}

function outwards(head: Frame, point: Vec): Vec {
	return unit(add(point, at(head, 0, 4, 0), -1));
}

function loose(figure: Figure, length: number): Solid[] {
	const { head } = figure;
	const locks = STRANDS.slice(0, 20).map(({ a, b, c }, i) => {
		const start = scalp(head, lerp(82, 278, i / 19), 12 + a * 14, -0.6);
		const heading = unit(add(times(outwards(head, start), 0.42), head.y, -1));
		const radius = i % 4 === 1 ? 0.7 : 2.7;
		return lockSolid(figure, {
			start,
			heading,
			length: length * (0.84 + b * 0.2),
			radius,
			offset: c * 2,
			limpness: 0.36,
		});
	});
	return [cap(head, 1.5), ...locks];
}

/** Combed up and back, tallest at the brow. */
function tufts(head: Frame, height: number): Solid[] {
	return STRANDS.slice(0, 44).map(({ a, b, c }) => {
		const [around, up] = [a * 360, 34 + b * 50];
		const quiff = (0.5 + cos(around) * cos(up) * 0.65) * height;
		const tip = scalp(head, around + 8, up + 16 * cos(around), 1.3 + quiff + c * 0.9);
		return tube([scalp(head, around, up, -0.6), scalp(head, around, up + 5, quiff), tip], [1.8, 1.5, 0.3]);
	});
}

const STYLES: Record<Hair, (figure: Figure) => Solid[]> = {
	crop: ({ head }) => [cap(head, 1.3), ...tufts(head, 0.9)],
	short: ({ head }) => [cap(head, 1.5), ...tufts(head, 2.6)],
	curls({ head, person, headSpeed }) {
		const volume = person.gender === 'woman' ? 4.6 : 2.2;
		const coils = STRANDS.map(({ a, b, c }) => {
			const lowest = lerp(24 - volume * 15, 36, saturate(cos(a * 360) * 0.8 + 0.45));
			const [around, up] = [a * 360, lerp(lowest, 88, b ** 1.4)];
			const coil = add(scalp(head, around, up, volume - 0.6 + c * 1.6), headSpeed(0.4), -0.002 * volume);
			return tube([scalp(head, around, up), coil], [2, volume * 0.3 - c * 0.7 + 1.1]);
		});
		return [cap(head, volume * 0.9), ...coils];
	},
	ponytail(figure) {
		const { head } = figure;
		const start = scalp(head, 180, 32, 2.2);
		const locks = STRANDS.slice(0, 9).map(({ a, b, c }, i) => {
			const heading = unit(add(outwards(head, start), [a - 0.5, b - 0.5, c - 0.5], 0.6));
			const radius = i < 6 ? 2.2 : 0.5;
			return lockSolid(figure, {
				start,
				heading,
				length: 23 + a * 11,
				radius,
				offset: i * 0.14,
				limpness: 0.7 + b * 0.35,
			});
		});
		return [cap(head, 0.9), tube([scalp(head, 180, 32), start], [2.2, 1.6]), ...locks];
	},
	bun({ head, headSpeed, person }) {
		const centre = add(scalp(head, 180, person.age === 'older' ? 5 : 50, 3.6), headSpeed(0.3), -0.008);
		const coils = STRANDS.slice(0, 12).map(({ a, b, c }) =>
			tube([add(centre, unit([a - 0.5, b - 0.5, c - 0.5]), 1.9)], [3]),
		);
		return [cap(head, 1.1), ...coils];
	},
	bob: figure => loose(figure, 20),
	long: figure => loose(figure, 42),
	flowing: figure => loose({ ...figure, wind: Math.min(1, figure.wind * 1.3 + 0.16) }, 48),
	towel: ({ head }) => [
		cap(head, 1.8),
		// Each turn of the towel shows as a swell in the outline.
		...TURBAN.map(([up, back, half]) =>
			tube([at(head, 0, up + half * 0.42, half - back), at(head, 0, up - half * 0.42, -half - back)], [4, 4]),
		),
	],
};

export function hairSolids(figure: Figure): Solid[] {
	return STYLES[figure.person.hair](figure);
}
