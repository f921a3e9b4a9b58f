import { clamp, lerp } from '../../geometry';
import type { Random } from '../../random';
import type { Draw } from '../../render/frame';
import {
	across,
	blended,
	downwards,
	field,
	fillBox,
	glow,
	oval,
	type Pen,
	roughNoise,
	smoothStep,
	strokeAsFill,
	TURN,
} from '../paint/brush';
import { blend, channelsOf, fade, mix, ramp } from '../paint/colour';
import type { GlassName, Liquid } from './liquids';
import { between, put } from './motion';
import { curve } from './solids';
import { footShadow, haze, RADIUS, sprite, square } from './sprites';
import { bell, WHITE, withAlpha } from './studio';
import type { Stage } from './types';

/** How round a circle on the table looks. */
const OPENNESS = 0.15;
const WALL = 7;

interface Shape {
	/** Radii and heights, from the table up. */
	profile: readonly (readonly [number, number])[];
	/** The heights of the inside's bottom, and of a full measure. */
	bottom: number;
	full: number;
}

// prettier-ignore
const SHAPES: Record<GlassName, Shape> = {
	pint: { profile: [[118, 0], [116, 90], [128, 230], [170, 400], [176, 520], [162, 640]], bottom: 52, full: 530 },
	tumbler: { profile: [[136, 0], [146, 200], [156, 400], [166, 600]], bottom: 62, full: 510 },
	rocks: { profile: [[178, 0], [184, 140], [190, 280], [196, 420]], bottom: 84, full: 270 },
	stem: { profile: [[128, 0], [124, 8], [14, 18], [10, 70], [9, 200], [14, 256], [120, 290], [192, 400], [170, 540], [132, 660]], bottom: 278, full: 470 },
};

/** A glass with its foot at the origin. */
export interface Glass extends Shape {
	height: number;
	radiusAt(height: number): number;
}

export function glassFor({ glass }: Liquid): Glass {
	const shape = SHAPES[glass];
	const outline = curve(shape.profile);
	const points = Array.from({ length: 401 }, (_, step) => outline(step / 400));
	const [, height] = outline(1);
	const radii = Array.from({ length: Math.ceil(height) + 1 }, (_, level) => {
		const next = Math.max(
			1,
			points.findIndex(point => point[1] >= Math.min(level, height - 0.01)),
		);
		const [from = [0, 0], to = [0, 1]] = points.slice(next - 1);
		return lerp(from[0], to[0], (level - from[1]) / (to[1] - from[1] || 1));
	});
	return { ...shape, height, radiusAt: level => radii[clamp(Math.round(level), 0, radii.length - 1)] ?? 0 };
}

/** Traces the glass from the height `from` up, `inset` within its wall. */
function trace(pen: Pen, { height, radiusAt }: Glass, from: number, inset: number): void {
	const radius = (level: number) => Math.max(1, radiusAt(level) - inset);
	pen.beginPath();
	pen.ellipse(0, -from, radius(from), radius(from) * OPENNESS, 0, 0, Math.PI);
	for (let level = from; level < height; level += 6) {
		pen.lineTo(-radius(level), -level);
	}
	pen.ellipse(0, -height, radius(height), radius(height) * OPENNESS, 0, Math.PI, TURN);
	for (let level = height; level > from; level -= 6) {
		pen.lineTo(radius(level), -level);
	}
	pen.closePath();
}

function boxOf({ height }: Glass) {
	return { x: -210, y: -height - 40, width: 420, height: height + 80 };
}

function paintLiquid(pen: Pen, random: Random, glass: Glass, { deep, body, glow: lit, clarity }: Liquid): void {
	const [tone, noise] = [ramp([deep, body, lit]), roughNoise(random, 2)];
	const lens = smoothStep(0, 0.3, clarity);
	trace(pen, glass, glass.bottom, WALL);
	pen.clip();
	field(pen, boxOf(glass), 3, (x, y) => {
		const side = clamp(x / (glass.radiusAt(-y) - WALL), -1, 1);
		const depth = (glass.full + y) / (glass.full - glass.bottom);
		const core = bell(side, 0.12, 0.62) * (0.5 + 0.42 * smoothStep(-0.1, 0.85, depth));
		const bands = 0.3 * bell(side, 0.88, 0.05) + 0.2 * bell(side, -0.9, 0.04) - 0.12 * bell(side, -0.7, 0.1);
		const solid = 0.3 + 0.58 * bell(side, -0.25, 0.75) + 0.3 * bell(side, 0.92, 0.12) - 0.14 * depth;
		const level = lerp(solid, 0.13 + core + bands + noise(x / 70, y / 190) * 0.07, lens);
		return withAlpha(tone(level), 1 - smoothStep(0.3, 1, clarity) * (0.68 - 0.35 * side ** 4));
	});
}

function paintDew(pen: Pen, random: Random, glass: Glass, { deep }: Liquid): void {
	for (let bead = 0; bead < 230; bead++) {
		const [level, angle] = [random.between(glass.bottom + 20, glass.full - 30), random.between(-1.3, 1.3)];
		const [x, size] = [Math.sin(angle) * glass.radiusAt(level), 1.4 + random.next() ** 6 * 6];
		pen.fillStyle = fade(deep, 0.3);
		oval(pen, x, -level, size * Math.cos(angle * 0.7), size * 1.25);
		pen.fillStyle = fade('#ffffff', 0.55);
		oval(pen, x + size * 0.1, size * 0.5 - level, size * 0.55 * Math.cos(angle * 0.7), size * 0.5);
	}
}

/** The wall: dark and bright lines at its edges, the lamps' long reflections, a thick foot and the lip. */
function paintWall(pen: Pen, glass: Glass, liquid: Liquid, dark: string): void {
	const { height, bottom, radiusAt } = glass;
	const [shadow, tint] = [channelsOf(mix(dark, '#000000', 0.5)), channelsOf(mix(liquid.glow, liquid.body, 0.45))];
	pen.save();
	trace(pen, glass, 0, 0);
	pen.clip();
	field(pen, boxOf(glass), 1.6, (x, y) => {
		const radius = radiusAt(-y);
		const side = clamp(x / radius, -1, 1);
		const level = Math.sqrt(1 - side * side) * radius * OPENNESS - y;
		const inside = radius - Math.abs(x);
		const upright = smoothStep(bottom, bottom + 130, level) * smoothStep(height - 6, height - 50, level);
		const softbox =
			smoothStep(0.1, 0.07, Math.abs(side + 0.6)) * (0.26 + (0.3 * level) / height) + 0.5 * bell(side, 0.76, 0.025);
		const foot =
			smoothStep(bottom - 2, bottom - 10, level) *
			(0.3 +
				0.5 * bell(level, 9, 7) +
				0.5 * bell(level, bottom - 16, 9) * bell(side, 0.15, 0.6) +
				0.1 * Math.sin(side * 7 + level / 9));
		const bright =
			0.05 +
			0.14 * side ** 4 +
			(0.55 + 0.3 * Math.sin(level / 90 + side * 2)) * bell(inside, 1.5, 2) +
			softbox * upright +
			foot;
		const dim = 0.5 * bell(inside, WALL, 3) + 0.25 * bell(level, Math.min(bottom, 70) * 0.45, 9) * side * side;
		return withAlpha(blend(blend(WHITE, tint, foot * 1.6), shadow, dim / (dim + bright)), bright + dim);
	});
	pen.restore();
	const lip = radiusAt(height) - 2;
	for (const [drop, width, colour, alpha] of [
		[4, 3, dark, 0.4],
		[0, 4, '#ffffff', 1],
	] as const) {
		pen.fillStyle = across(
			pen,
			[0.9, 1, 0.35, 0.5, 0.95].map((share, step) => [lip * (step / 2 - 1), fade(colour, share * alpha)]),
		);
		pen.beginPath();
		pen.ellipse(0, drop - height, lip, lip * OPENNESS, 0, 0, TURN);
		strokeAsFill(pen, width);
	}
}

/** A head of foam `tall` high, standing on the origin, at the radius of a round sprite. */
function paintHead(pen: Pen, random: Random, foam: string, { body }: Liquid, tall: number): void {
	const deep = RADIUS * OPENNESS;
	pen.fillStyle = across(pen, [
		[-RADIUS, mix(foam, body, 0.35)],
		[-45, foam],
		[60, mix(mix(foam, body, 0.2), '#806040', 0.16)],
		[RADIUS, foam],
	]);
	pen.fillRect(-RADIUS, -tall, RADIUS * 2, tall);
	oval(pen, 0, 0, RADIUS, deep);
	blended(pen, 'source-atop', () => {
		fillBox(
			pen,
			square(RADIUS),
			downwards(pen, [
				[-tall * 0.5, fade(body, 0)],
				[deep, fade(body, 0.6)],
			]),
		);
	});
	pen.fillStyle = mix(foam, '#ffffff', 0.5);
	oval(pen, 0, -tall, RADIUS, deep);
	blended(pen, 'source-atop', () => {
		glow(pen, 10, -tall, 70, body, 0.16, OPENNESS);
		for (let cell = 0; cell < 700; cell++) {
			const low = random.next() ** 0.6;
			pen.fillStyle = fade(cell % 2 ? '#ffffff' : mix(body, '#604020', 0.3), cell % 2 ? 0.6 : 0.22);
			oval(pen, random.between(-RADIUS, RADIUS), lerp(-tall - deep, deep, low), 0.4 + low * random.next() ** 3 * 1.7);
		}
	});
}

function paintSurface(pen: Pen, { body, glow: lit, deep, clarity }: Liquid): void {
	pen.globalAlpha = 1 - 0.4 * clarity;
	pen.fillStyle = across(pen, [
		[-RADIUS, mix(body, deep, 0.3)],
		[-10, mix(body, lit, 0.8)],
		[RADIUS, body],
	]);
	oval(pen, 0, 0, RADIUS, RADIUS * OPENNESS);
	for (const radius of [99, 68, 40]) {
		pen.fillStyle = fade(mix(lit, '#ffffff', 0.6), radius / 110);
		pen.beginPath();
		pen.ellipse(0, 0, radius, radius * OPENNESS, 0, 0, TURN);
		strokeAsFill(pen, 1.6);
	}
}

/** The glass filled to the height `level`, with `within` seen through its wall. `head` is the share of its foam that has formed. */
export function stageGlass(
	stage: Stage,
	glass: Glass,
	liquid: Liquid,
): (level: number, head: number, within: Draw[]) => Draw[] {
	const { dark } = stage.lighting;
	const { foam } = liquid;
	const contents = sprite(['liquid', liquid], boxOf(glass), { resolution: 0.6 }, (pen, random) =>
		paintLiquid(pen, random, glass, liquid),
	);
	const wall = sprite(['glass', liquid, dark], boxOf(glass), { resolution: 0.9 }, pen =>
		paintWall(pen, glass, liquid, dark),
	);
	const chilled = liquid.glass === 'pint' || liquid.glass === 'tumbler';
	const dew = sprite(['dew', liquid], boxOf(glass), { resolution: 0.8 }, (pen, random) =>
		paintDew(pen, random, glass, liquid),
	);
	const surface = sprite(
		['surface', liquid],
		{ x: -102, y: -80, width: 204, height: 100 },
		{ resolution: 1.5 },
		(pen, random) => (foam ? paintHead(pen, random, foam, liquid, 58) : paintSurface(pen, liquid)),
	);
	const foot = glass.radiusAt(0);
	const caustic = haze(mix(liquid.body, liquid.glow, 0.5));
	const table = [...footShadow(stage, foot * 0.9), put(caustic, -10, 130, foot / 62, 0.6 - 0.25 * liquid.clarity, 1.5)];
	return (level, head, within) => {
		const size = (Math.min(glass.radiusAt(level), foam ? glass.radiusAt(level + 70) + 5 : Infinity) - WALL) / RADIUS;
		return [
			...table,
			between(contents, -level, 100),
			...(foam
				? [...within, put(surface, 0, -level, size, 1, size * head)]
				: [put(surface, 0, -level, size), ...within]),
			...(chilled ? [between(dew, 20 - level, 100)] : []),
			wall,
		];
	};
}
