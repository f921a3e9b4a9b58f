import { lerp } from '../../../geometry';
import { seededRandom } from '../../../random';
import { add, at, cos, cross, type Frame, saturate, sin, steps, times, unit, type Vec, WORLD } from '../space';
import type { Hair } from '../types';
import { SKULL } from './anatomy';
import type { Figure } from './flesh';
import { loft, refine, type Solid, tube } from './solids';

/** Drawn once, so that every strand keeps its place from frame to frame. */
const random = seededRandom('hair');
const STRANDS = steps(0, 1, 99).map(() => ({ a: random.next(), b: random.next(), c: random.next() }));
const LOCK_JOINTS = steps(1 / 13, 1, 12);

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
	{ wind, flutter, headSpeed, camera }: Figure,
	{ start, heading, length, radius, offset, limpness }: Lock,
): Solid {
	const [points, radii] = [[start], [radius * 0.7]];
	const view = cross(camera.downwind, WORLD.y);
	let [direction, core] = [heading, start];
	for (const t of LOCK_JOINTS) {
		const gust = wind * (0.5 + 1.5 * t) * (1 + 0.25 * Math.sin(t * 3 - flutter + offset));
		const force = add([0, wind * 0.55 - 1, 0], camera.downwind, gust);
		direction = unit(add(direction, add(force, headSpeed(t), -0.009), limpness));
		core = add(core, direction, length / LOCK_JOINTS.length);
		const waviness = length * t * (0.04 + wind * 0.04) * Math.sin(t * length * 0.2 - flutter + offset);
		points.push(add(core, cross(direction, view), waviness));
		radii.push(0.08 + radius * saturate(sin(44 + 136 * t)) ** 1.1);
	}
	return tube(points, radii);
}

/** A stray strand at the brow, without which tied hair is a helmet. */
function wisp({ head, flutter }: Figure): Solid {
	const path = steps(0, 1, 6);
	return tube(
		path.map(t => at(head, 0, 10.5 - 6 * t ** 1.3, 6.6 + 4.2 * sin(t * 105) + 0.25 * t * Math.sin(flutter))),
		path.map(t => 0.05 + (1 - t) ** 1.6),
	);
}

/** The skull above the nape, grown by `depth`, with a step at the hairline. */
function cap(head: Frame, depth: number): Solid {
	return loft(
		head,
		SKULL.filter(([y]) => y > -4.5).map(([y, width, front, back]) => {
			const d = depth * saturate((y + 6) / 9);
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
	const locks = STRANDS.slice(0, 17).map(({ a, b, c }, i) => {
		const stray = i % 4 === 1;
		const start = scalp(head, lerp(104, 256, i / 16), 2 + a * 26, stray ? 1 : -0.6);
		return lockSolid(figure, {
			start,
			heading: unit(add(times(outwards(head, start), stray ? 0.75 : 0.5), head.y, -1)),
			length: length * (0.74 + b * 0.3),
			radius: stray ? 0.45 : 2.7,
			offset: c * (stray ? 3 : 1.3),
			limpness: (stray ? 0.13 : 0.17) + c * 0.06,
		});
	});
	return [cap(head, 1.7), sweptFringe(head, 1.9), ...locks];
}

/** Rises from the brow and runs back over the crown. */
function sweptFringe(head: Frame, height: number): Solid {
	const path = steps(0, 1, 9);
	return tube(
		path.map(t => scalp(head, 0, 27 + t * 110, height * sin(20 + t * 140) * (1 - t * 0.6) - 0.8)),
		path.map(t => 1 + 1.6 * sin(25 + t * 140)),
	);
}

/** Swept up from the brow and back in tufts, and tapered at the nape: without them it is an egg. */
function cropped(head: Frame, height: number): Solid[] {
	const path = steps(0, 1, 4);
	const tufts = STRANDS.slice(0, 9).map(({ a, b }, i) => {
		const [around, up] = [(a - 0.5) * 30, 30 + i * 14];
		const lift = height * (1 - i / 11) * (0.8 + b * 0.4) + 1.7;
		return tube(
			path.map(t => scalp(head, around, up + 34 * t * t, lift * sin(25 + t * 65) - 0.6)),
			path.map(t => 2.1 - 1.8 * t * t),
		);
	});
	const quiff = tube(
		[at(head, 0, 12, 2), at(head, 0, 10.6 + height * 0.7, 7.4 + height * 0.5)],
		[3, 1.9 + height * 0.3],
	);
	const nape = tube([at(head, 0, 3, -7.4), at(head, 0, -2, -6.6), at(head, 0, -5.6, -6.4)], [3.6, 2.6, 0.8]);
	return [cap(head, 1.3), quiff, nape, ...tufts];
}

// prettier-ignore
const HOOD = refine([
	[-18, 9, 3, -7], [-13, 9, 4, -8], [-8, 10, 3.6, -10.6], [-3, 10.4, 4, -13], [2.5, 10.4, 6.6, -14.2], [6, 9.8, 10.6, -14.4],
	[8.6, 9, 12.4, -14.4], [12, 7.6, 10.6, -13.6], [15, 5.2, 6, -9], [16.4, 1, 0.4, -3],
], 3);

// prettier-ignore
const TURBAN = refine([[-4, 5, -2, -8], [1, 8.4, 2, -11.4], [6.4, 9, 9.6, -13.4], [11, 8.6, 9, -14.4], [16, 7.4, 5, -15.6], [20.4, 5, -1, -14.6], [22.6, 1, -7, -10.4]], 3);

const STYLES: Record<Hair, (figure: Figure) => Solid[]> = {
	crop: ({ head }) => cropped(head, 1),
	short: ({ head }) => cropped(head, 2.6),
	shaved: () => [],
	topknot: ({ head }) => [
		cap(head, 0.7),
		sweptFringe(head, 0.6),
		tube(
			[0, 2.4, 5].map(lift => scalp(head, 180, 42, lift)),
			[2.2, 1.8, 3.6],
		),
	],
	curls({ head, person, headSpeed }) {
		const volume = person.gender === 'woman' ? 6 : 2.2;
		// Coils are set along the two outlines that a camera can see, so that none is wasted inside the mass.
		const coils = STRANDS.map(({ a, b, c }, i) => {
			const along = i / STRANDS.length;
			const around = (i % 4) * 45 + (a - 0.5) * 30;
			const [front, back] = [around < 60 ? 36 : 14 - volume * 7, 172 + volume * (around < 110 ? 8 : -7)];
			const up = lerp(front, back, along);
			const puff = volume * (0.5 + 0.5 * sin(along * 170 + 10));
			const coil = add(scalp(head, around, up, puff + b * (0.8 + volume * 0.3)), headSpeed(0.4), -0.002 * volume);
			return tube([scalp(head, around, up, -1), coil], [2.6, 0.7 + c * 0.5 + volume * 0.14]);
		});
		return [cap(head, volume * 0.6), ...coils];
	},
	ponytail(figure) {
		const { head } = figure;
		// From the top of a bowed head the tail would fall inside its outline, so there it is tied lower.
		const tied = 26 - 44 * saturate(-head.z[1]);
		const start = scalp(head, 180, tied, 2.6);
		// Gathered hair is heavy: it swings, but only a run lifts it.
		const sheltered = { ...figure, wind: 0.4 * figure.wind ** 2 };
		const locks = STRANDS.slice(0, 9).map(({ a, b, c }, i) => {
			const heading = unit(add(outwards(head, start), [a - 0.5, b - 1.1, c - 0.5], 0.6));
			const radius = i < 6 ? 2.7 : 0.4;
			return lockSolid(sheltered, {
				start,
				heading,
				length: 23 + a * 11,
				radius,
				offset: i * 0.2,
				limpness: 0.44 + b * 0.22,
			});
		});
		return [cap(head, 1.5), wisp(figure), tube([scalp(head, 180, tied), start], [2.2, 1.6]), ...locks];
	},
	bun(figure) {
		const { head, headSpeed, person } = figure;
		const centre = add(scalp(head, 180, person.age === 'older' ? 5 : 50, 4.6), headSpeed(0.3), -0.008);
		const coils = STRANDS.slice(0, 12).map(({ a, b, c }) =>
			tube([add(centre, unit([a - 0.5, b - 0.5, c - 0.5]), 2)], [3.2]),
		);
		return [cap(head, 1.6), wisp(figure), ...coils];
	},
	bob: figure => loose(figure, 23),
	long: figure => loose(figure, 42),
	flowing: figure => loose({ ...figure, wind: Math.min(1, figure.wind * 1.15 + 0.1) }, 48),
	hood: ({ head }) => [loft(head, HOOD)],
	towel: ({ head }) => [loft(head, TURBAN)],
};

export function hairSolids(figure: Figure): Solid[] {
	return STYLES[figure.person.hair](figure);
}
