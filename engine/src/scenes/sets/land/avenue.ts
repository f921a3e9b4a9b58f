import { clamp } from '../../../geometry';
import { downwards, glow, polygon } from '../../paint/brush';
import { fade } from '../../paint/colour';
import { CITY_LIGHTS, glazing } from './buildings';
import { type Easel, groundAt, LAMPLIGHT, METRE, SUN_X } from './plane';

// Streets that run away from the lens toward the sun. Measures are in metres: to the right, up, and away.

/** How far the person is from the lens. */
const PERSON_AWAY = 4;

export function scaleAt(away: number): number {
	return PERSON_AWAY / away;
}

export function project(right: number, up: number, away: number): [x: number, y: number] {
	const scale = scaleAt(away);
	return [SUN_X + right * METRE * scale, groundAt(scale) - up * METRE * scale];
}

export function hazeAt(away: number): number {
	return clamp(1 - Math.exp(-away / 130), 0.14, 0.8);
}

type Range = readonly [from: number, to: number];

/** A rectangle on a wall that runs along the street. An arched one has a round top. */
export function panel({ pen }: Easel, right: number, [near, far]: Range, [low, high]: Range, arched = false): void {
	const rise = arched ? Math.min((far - near) / 2, (high - low) / 2) : 0;
	const top = (arched ? [0, 0.08, 0.25, 0.5, 0.75, 0.92, 1] : [0, 1]).map(share =>
		project(right, high - rise * (1 - Math.sqrt(1 - (share * 2 - 1) ** 2)), near + (far - near) * share),
	);
	polygon(pen, [project(right, low, near), ...top, project(right, low, far)]);
}

/** A rectangle that faces the lens. */
export function facing({ pen }: Easel, [from, to]: Range, [low, high]: Range, away: number): void {
	polygon(pen, [project(from, low, away), project(from, high, away), project(to, high, away), project(to, low, away)]);
}

/** A level rectangle, such as a pavement or a ceiling. */
export function level({ pen }: Easel, [from, to]: Range, up: number, [near, far]: Range): void {
	polygon(pen, [project(from, up, near), project(to, up, near), project(to, up, far), project(from, up, far)]);
}

export interface Architecture {
	/** From the middle of the street to its walls. */
	halfWidth: number;
	storeys: Range;
	length: number;
	walls: readonly string[];
	/** For awnings, shutters and signs. */
	paints: readonly string[];
	/** Arcades and shutters, where others have shops and awnings. */
	arcaded?: boolean;
}

const STOREY = 2.3;
const GROUND_FLOOR = 2.9;

function shopfront(easel: Easel, right: number, [near, far]: Range, paint: string, arcaded: boolean): void {
	const { pen, random, tone, sky, spark } = easel;
	const [haze, inward] = [hazeAt(near), -Math.sign(right)];
	const [colour, awning, sign] = [random.pick(CITY_LIGHTS.slice(0, 4)), random.next() < 0.7, random.pick(CITY_LIGHTS)];
	if (!arcaded) {
		pen.fillStyle = tone(paint, haze, 0.4);
		panel(easel, right, [near + 0.1, far - 0.1], [0, GROUND_FLOOR - 0.2]);
	}
	const bay = (far - near - 0.4) / 3;
	for (let start = near + 0.4; start < far - 0.5; start += bay) {
		const glare = random.next();
		pen.fillStyle = downwards(pen, [
			[
				project(right, 2.3, start)[1],
				sky.dark ? colour : tone(arcaded ? '#584038' : '#f0f0e0', haze, 0.4 + glare * 0.6),
			],
			[
				project(right, 0, start)[1],
				sky.dark ? fade('#f08840', 0.75) : tone(arcaded ? '#a07858' : '#b09070', haze, 0.5),
			],
		]);
		panel(easel, right, [start, start + bay - 0.4], [arcaded ? 0 : 0.4, arcaded ? 2.5 : 2.15], arcaded);
		if (sky.dark && near < 50) {
			spark(...project(right, 1.2 + glare * 0.7, start + bay * 0.4), 16 * scaleAt(start), colour, 0.8);
		}
	}
	for (let stripe = 0; awning && !arcaded && stripe < 10; stripe++) {
		const [from, to] = [
			far - 0.3 - ((stripe + 1) * (far - near - 0.6)) / 10,
			far - 0.3 - (stripe * (far - near - 0.6)) / 10,
		];
		const edge = right + inward * 0.9;
		pen.fillStyle = tone(stripe % 2 ? paint : '#fff4e0', haze, sky.dark ? 1.5 : 0.8);
		polygon(pen, [
			project(right, 2.8, from),
			project(edge, 2.25, from),
			project(edge, 2.05, from),
			project(edge, 2.05, to),
			project(right, 2.2, to),
			project(right, 2.2, from),
		]);
	}
	if (!arcaded) {
		pen.fillStyle = sky.dark ? sign : tone(paint, haze, 0.8);
		facing(easel, [right + inward * 0.15, right + inward * 0.6], [3.1, awning ? 3.55 : 4.3], near + 0.3);
	}
	if (sky.dark) {
		glow(pen, ...project(right + inward * 0.4, 1.6, (near + far) / 2), 1500 * scaleAt(near), LAMPLIGHT, 0.3);
	}
}

function building(easel: Easel, style: Architecture, side: number, [near, far]: Range): void {
	const { pen, random, tone } = easel;
	const [right, haze] = [side * style.halfWidth, hazeAt(near)];
	const [wall, paint] = [random.pick(style.walls), random.pick(style.paints)];
	const storeys = Math.round(random.between(...style.storeys));
	const top = GROUND_FLOOR + storeys * STOREY + random.between(0.2, 0.9);
	const sunlit = side === (easel.variant % 2 ? 1 : -1) ? 1.05 : 0.5;
	pen.fillStyle = tone(wall, haze, 0);
	facing(easel, [right, right + side * 9], [0, top], near);
	facing(easel, [right + side * 0.6, right + side * 1.2], [top, top + 0.9], near + 1);
	pen.fillStyle = downwards(pen, [
		[project(right, top, near)[1], tone(wall, haze, sunlit)],
		[project(right, 3.5, near)[1], tone(wall, haze, sunlit * 0.8)],
		[project(right, 0, near)[1], tone(wall, haze, sunlit * 0.2)],
	]);
	panel(easel, right, [near, far], [0, top]);
	pen.fillStyle = tone(style.arcaded ? '#a85434' : '#e8dcc8', haze, 0.15);
	level(easel, [right - side * 0.35, right], top, [near, far]);
	panel(easel, right - side * 0.35, [near, far], [top, top + 0.2]);
	const bay = (far - near) / 3;
	for (let storey = 0; storey < storeys && near < 90; storey++) {
		const sill = GROUND_FLOOR + storey * STOREY + 0.55;
		for (let start = far - bay * 0.72; start > near; start -= bay) {
			const end = start + bay * 0.42;
			pen.fillStyle = tone(style.arcaded ? paint : '#f4ecdc', haze, sunlit * 0.7);
			panel(easel, right, [start - bay * 0.14, end + bay * 0.14], [sill - 0.08, sill + 1.42]);
			pen.fillStyle = glazing(easel, haze, 0.55);
			panel(easel, right, [start, end], [sill, sill + 1.32], style.arcaded);
			if (random.next() < 0.3) {
				pen.fillStyle = tone(style.arcaded ? random.pick(easel.season.flowers) : '#384048', haze, 0.5, 0.75);
				facing(easel, [right - side * 0.3, right], [sill - 0.15, sill + 0.2], start - 0.1);
				panel(easel, right - side * 0.3, [start - 0.1, end + 0.1], [sill - 0.15, sill + 0.2]);
			}
		}
	}
	shopfront(easel, right, [near, far], paint, style.arcaded ?? false);
}

/** Both sides of a street, from `furthest` until they leave the strip. */
export function avenue(easel: Easel, style: Architecture, furthest: number): void {
	const nearest = (style.halfWidth * METRE * PERSON_AWAY) / (SUN_X + 90);
	for (const side of [-1, 1]) {
		for (let far = furthest; far > nearest;) {
			const near = Math.max(nearest * 0.9, far - style.length * easel.random.between(0.8, 1.2) * (1 + far / 90));
			building(easel, style, side, [near, far]);
			far = near;
		}
	}
}
