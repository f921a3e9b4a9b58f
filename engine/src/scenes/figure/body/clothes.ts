// Cloth reads through its edges: a step at each hem, slack that hangs, a few uneven folds.
import { lerp } from '../../../geometry';
import { add, at, bump, dot, moveTo, saturate, steps, turn, type Vec, WORLD } from '../space';
import type { Bottom, Top } from '../types';
import { ARM, LEG } from './anatomy';
import { type Figure, fleshSolids, LIMB_STOPS, limbSection, onSpine, shoulderSolids, torsoSection } from './flesh';
import { type Limb, SPINE, THIGH } from './skeleton';
import { CIRCLE, loft, ring, ringPoints, type Section, type Solid, tube } from './solids';

/** Lengths run along a limb from 0 to 2, and everything else is in centimetres. */
interface Garment {
	/** Air under the cloth. */
	ease: number;
	/** A sleeve or a trouser leg; `cuff` is the radius at its end. */
	tube?: { length: number; cuff: number };
	/** `blows` is the share of the wind that it feels. */
	skirt?: { length: number; flare: number; blows: number };
	ribbed?: boolean;
}

interface TopGarment extends Garment {
	/** Height above the hips. */
	hem: number;
	/** 1 falls straight from the chest, 0 clings. */
	hang: number;
	collar?: number;
	hood?: boolean;
	belted?: boolean;
}

// prettier-ignore
const TOPS: Record<Top, TopGarment> = {
	tee: { ease: 1.2, hem: 0, hang: 0.95, tube: { length: 0.6, cuff: 6.4 }, collar: 1 },
	shirt: { ease: 1.1, hem: 1, hang: 0.92, tube: { length: 1.35, cuff: 5.2 }, collar: 4 },
	hoodie: { ease: 2.3, hem: 1, hang: 1, tube: { length: 1.97, cuff: 5 }, ribbed: true, hood: true },
	jumper: { ease: 1.7, hem: 3, hang: 0.97, tube: { length: 1.93, cuff: 4.6 }, ribbed: true, collar: 2.5 },
	blazer: { ease: 1, hem: 4, hang: 0.85, tube: { length: 1.88, cuff: 3.8 }, collar: 4, skirt: { length: 0.24, flare: 3, blows: 0.3 } },
	coat: { ease: 1, hem: 16, hang: 0.7, tube: { length: 1.9, cuff: 4 }, collar: 6.5, belted: true, skirt: { length: 1.05, flare: 7, blows: 0.9 } },
	robe: { ease: 0.9, hem: 16, hang: 0.7, tube: { length: 1.6, cuff: 5.4 }, collar: 2.5, belted: true, skirt: { length: 1.1, flare: 5, blows: 0.3 } },
	smock: { ease: 1.8, hem: 4, hang: 1, tube: { length: 0.6, cuff: 6.6 }, skirt: { length: 0.85, flare: 14, blows: 0.5 } },
	dress: { ease: 0.6, hem: 16, hang: 0.45, tube: { length: 0.5, cuff: 6.4 }, belted: true, skirt: { length: 1.1, flare: 9, blows: 1 } },
};

const BOTTOMS: Record<Bottom, Garment> = {
	none: { ease: 0 },
	leggings: { ease: 0 },
	shorts: { ease: 1.1, tube: { length: 0.72, cuff: 9.6 } },
	joggers: { ease: 0.9, tube: { length: 1.96, cuff: 6.2 }, ribbed: true },
	trousers: { ease: 0.7, tube: { length: 1.98, cuff: 6.1 } },
	wide: { ease: 0.6, tube: { length: 2.03, cuff: 8.2 } },
	skirt: { ease: 0.5, skirt: { length: 0.85, flare: 5, blows: 0.8 } },
};

function fold(value: number): number {
	return Math.sin(value) * 0.65 + Math.sin(value * 1.71 + 1.3) * 0.35;
}

/** A cone round the limb, sagging as far as its slack allows. */
function tubeSolids(figure: Figure, limb: Limb<unknown>, table: Section[], size: number, garment: Garment): Solid[] {
	if (!garment.tube) {
		return [];
	}
	const { ease, ribbed } = garment;
	const { length, cuff } = garment.tube;
	const pull: Vec = [0, -0.75, -figure.wind * 0.6];
	const top = limbSection(table, 0.15, size)[2] + ease;
	const end = ribbed ? length - 0.14 : length;
	const seed = limb.side * 2;
	const rings = [...LIMB_STOPS.filter(t => t < end - 0.02), end].map(t => {
		const frame = limb.frameAt(t);
		const [, width, front, back] = limbSection(table, t, size);
		const cone = lerp(top, cuff * Math.sqrt(size), t / end);
		const slack = Math.max(ease * 0.4, cone - (front - back) / 2) * saturate(0.3 + t * 3);
		const crumple = 0.1 + 0.45 * bump(t, 1, 0.25) + (length > 1 ? 0.5 * bump(t, end, 0.22) : 0);
		const sag = Math.min(slack, 3.5) * dot(pull, frame.z) * 0.8;
		return ring(frame, [
			0,
			width + slack * 0.8 + crumple * fold(t * 17 + seed) * 0.6,
			front + slack + sag + crumple * fold(t * 19 + seed + 1) * 0.6,
			back - slack + sag - crumple * fold(t * 22 + seed),
		]);
	});
	const band = (t: number) => ring(limb.frameAt(t), padded(limbSection(table, t, size), 0.55));
	return [{ rings: ribbed ? [...rings, band(end + 0.04), band(length)] : rings }];
}

function padded([y, width, front, back]: Section, ease: number): Section {
	return [y, width + ease, front + ease, back - ease];
}

/** Works downwards from the neck; each ring may tuck in only a little from the one above. */
function bodiceSolid(figure: Figure, top: TopGarment): Solid {
	const tuck = ((1 - top.hang) * 1.6 * (53 - top.hem)) / 36;
	const gust = figure.wind * (1 + 0.35 * Math.sin(figure.flutter));
	let above: Section = [0, 0, 0, 0];
	const rings = steps(53, top.hem, 20).map(y => {
		const skin = torsoSection(figure, y);
		const [, width, front, back] = padded(skin, top.ease * saturate((58 - y) / 16));
		above = [y, Math.max(width, above[1] - tuck), Math.max(front, above[2] - tuck), Math.min(back, above[3] + tuck)];
		if (top.ribbed && y < top.hem + 5) {
			return onSpine(figure, padded(skin, 1.1));
		}
		const low = saturate((32 - y) / 26) * top.hang;
		const billow = top.ribbed ? bump(y, top.hem + 12, 9) * (0.4 + gust) : low ** 2 * (0.4 + gust * 4);
		return onSpine(figure, [
			y,
			above[1] + low ** 2 * 1.4 + low * 0.45 * fold(y * 0.6),
			above[2] + low ** 2 * 1.2 + low * 0.45 * fold(y * 0.55 + 2),
			above[3] - low * 0.45 * fold(y * 0.5) - billow,
		]);
	});
	return { rings };
}

/** A skirt or coat tail: each ring wraps both legs and a free-hanging hoop that trails behind the hips. */
function skirtSolids(figure: Figure, { skirt, ease }: Garment): Solid[] {
	if (!skirt) {
		return [];
	}
	const { legs, size, wind, flutter, hipSpeed } = figure;
	const hip = padded(torsoSection(figure, 1), ease);
	const hips = moveTo(WORLD, figure.spine(0).origin);
	// On a lap a skirt only wraps the legs.
	const hangs = legs.some(leg => leg.frameAt(0.5).y[1] > 0.5);
	const falling = steps(0, skirt.length, 7).map(t => {
		const k = t / skirt.length;
		const blown = wind * skirt.blows * k ** 1.4;
		const round = legs.flatMap(leg =>
			ringPoints(ring(leg.frameAt(t), padded(limbSection(LEG, t, size.leg), ease + 0.9 * k))),
		);
		const [, width, front, back] = padded(hip, skirt.flare * k * 0.75);
		const hoop = ringPoints(ring(hips, [-t * THIGH, width, front, back])).map((point, i) => {
			const trailing = saturate(-(CIRCLE[i]?.[1] ?? 0));
			const ripple = k * skirt.blows * Math.sin(i * 2.1 + flutter) * (0.5 + wind * 1.6);
			const lagging = add(point, hipSpeed, -0.16 * k * t);
			return add(lagging, [
				0,
				blown * trailing * 11 + ripple,
				-blown * (5 + trailing * (24 + 5 * Math.sin(flutter - k * 2))),
			]);
		});
		return hangs ? [...hoop, ...round] : round;
	});
	return [
		{ rings: steps(20, -4, 6).map(y => onSpine(figure, padded(torsoSection(figure, y), ease))) },
		{ rings: falling },
	];
}

/** Drawstrings, and the hood worn down: a thick roll round the neck that sags to a point behind. */
function hoodSolids({ spine, wind, flutter }: Figure): Solid[] {
	const nape = spine(SPINE);
	const bounce = wind * Math.sin(flutter);
	const strings = [1, -1].map(side => {
		const swing = 15.5 + side * (1 + bounce * 3);
		return tube(
			[
				at(nape, side * 3, -2, 6),
				at(nape, side * 4, -8, 12),
				at(nape, side * 4, -17, swing),
				at(nape, side * 4, -20, swing),
			],
			[0.45, 0.45, 0.45, 0.8],
		);
	});
	return [
		...strings,
		...[1, -1].map(side =>
			tube([at(nape, 0, -3, 5), at(nape, side * 8.5, 1.5, -2), at(nape, side * 6, 4 + bounce, -11)], [2, 3.6, 3.4]),
		),
		tube(
			[at(nape, 0, 3 + bounce, -12), at(nape, 0, -2 + bounce, -15.5), at(nape, 0, -12 + bounce * 2, -19.5)],
			[4, 5.4, 1.4],
		),
	];
}

function trimSolids(figure: Figure, top: TopGarment): Solid[] {
	const { neck, spine, size } = figure;
	const solids: Solid[] = [];
	if (top.collar) {
		const r = size.neck * Math.sqrt(size.girth) + 0.9;
		solids.push(
			loft(turn(neck, 'y', 'z', 6), [
				[0, r + 1.6, r + 0.4, -r - 0.4],
				[top.collar, r, r - 0.2, -r],
			]),
		);
	}
	if (top.hood) {
		solids.push(...hoodSolids(figure));
	}
	if (top.belted) {
		const waist = torsoSection(figure, 19);
		solids.push({ rings: [17, 21].map(y => ring(spine(y), padded([0, waist[1], waist[2], waist[3]], 1.7))) });
	}
	return solids;
}

export function dressedSolids(figure: Figure): Solid[] {
	const [top, bottom] = [TOPS[figure.outfit.top], BOTTOMS[figure.outfit.bottom]];
	return [
		...fleshSolids(figure, top.tube?.length ?? 0, bottom.tube?.length ?? 0),
		bodiceSolid(figure, top),
		...shoulderSolids(figure, top.tube ? top.ease * 0.4 : 0),
		...trimSolids(figure, top),
		...figure.arms.flatMap(arm => tubeSolids(figure, arm, ARM, figure.size.arm, top)),
		...figure.legs.flatMap(leg => tubeSolids(figure, leg, LEG, figure.size.leg, bottom)),
		...skirtSolids(figure, top),
		...skirtSolids(figure, bottom),
	];
}
