// Cloth reads through its edges: a step at each hem, slack that hangs, a few uneven folds.
import { lerp } from '../../../geometry';
import { itemAt } from '../../../lists';
import type { Arm } from '../pose';
import { between, polygon, type Spot } from '../shapes';
import { add, at, bump, dot, saturate, shift, sin, steps, turn } from '../space';
import type { Bottom, Top } from '../types';
import { ARM, LEG, SHOES } from './anatomy';
import {
	type Figure,
	alongArm,
	armSolids,
	handSolids,
	hipSolid,
	legSolids,
	LIMB_STOPS,
	limbSection,
	onSpine,
	shoeSolid,
	shoulderSolids,
	torsoSection,
} from './flesh';
import { type Limb, SPINE, THIGH } from './skeleton';
import { loft, ring, ringPoints, type Section, type Solid, tube } from './solids';

interface Skirt {
	length: number;
	flare: number;
	/** The share of the wind that it feels. */
	blows: number;
}

/** Lengths run along a limb from 0 to 2, and everything else is in centimetres. */
interface Garment {
	/** Air under the cloth. */
	ease: number;
	/** A sleeve or a trouser leg; `cuff` is the radius at its end. */
	tube?: { length: number; cuff: number };
	skirt?: Skirt;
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
	tee: { ease: 1.1, hem: 2, hang: 0.9, tube: { length: 0.62, cuff: 6.1 } },
	shirt: { ease: 1.3, hem: 12, hang: 0.84, tube: { length: 1.5, cuff: 4.3 }, collar: 4.6 },
	hoodie: { ease: 2.1, hem: 1, hang: 1, tube: { length: 1.92, cuff: 4.5 }, ribbed: true, collar: 3.4, hood: true },
	jumper: { ease: 1.5, hem: 5, hang: 0.9, tube: { length: 1.92, cuff: 4.2 }, ribbed: true, collar: 2.5 },
	blazer: { ease: 1.5, hem: 4, hang: 0.86, tube: { length: 1.84, cuff: 3.9 }, collar: 4.6, skirt: { length: 0.32, flare: 2, blows: 0.3 } },
	coat: { ease: 1.8, hem: 10, hang: 0.9, tube: { length: 1.86, cuff: 4.3 }, collar: 7.5, skirt: { length: 1.05, flare: 7, blows: 0.9 } },
	robe: { ease: 2, hem: 16, hang: 0.8, tube: { length: 1.62, cuff: 6 }, collar: 4.6, belted: true, skirt: { length: 1.15, flare: 4, blows: 0.4 } },
	smock: { ease: 1.8, hem: 4, hang: 1, tube: { length: 0.6, cuff: 6.6 }, skirt: { length: 0.85, flare: 14, blows: 0.5 } },
	dress: { ease: 0.6, hem: 16, hang: 0.45, tube: { length: 0.34, cuff: 5.8 }, skirt: { length: 1.25, flare: 10, blows: 1 } },
};

const BOTTOMS: Record<Bottom, Garment> = {
	none: { ease: 0 },
	leggings: { ease: 0 },
	shorts: { ease: 1.1, tube: { length: 0.56, cuff: 9.4 } },
	joggers: { ease: 1.5, tube: { length: 1.93, cuff: 5.7 }, ribbed: true },
	trousers: { ease: 1.2, tube: { length: 1.97, cuff: 5.8 } },
	wide: { ease: 0.6, tube: { length: 2.03, cuff: 8.2 } },
	skirt: { ease: 0.5, skirt: { length: 1.15, flare: 7, blows: 0.9 } },
};

function fold(value: number): number {
	return Math.sin(value) * 0.65 + Math.sin(value * 1.71 + 1.3) * 0.35;
}

/** A sleeve rests on top of the arm and hangs below it. It gathers inside the elbow and above the cuff. */
function sleeveSolids({ size }: Figure, arm: Limb<Arm>, { tube: sleeve, ease, ribbed }: Garment): Solid[] {
	if (!sleeve) {
		return [];
	}
	const { length, cuff } = sleeve;
	const end = ribbed ? length - 0.16 : length;
	const top = limbSection(ARM, 0.15, size.arm)[2] + ease * 0.5;
	function cloth(t: number): Section {
		const [, width, front, back] = padded(limbSection(ARM, t, size.arm), ease * 0.25);
		const cone = lerp(top, cuff * Math.sqrt(size.arm), t / end) - (end > 1 ? 0.3 * bump(t, 1, 0.4) : 0);
		const gathers = ease * 0.3 * (bump(t, 1, 0.4) + bump(t, end, 0.25)) * fold(t * 17 + arm.side);
		const sag = -0.5 * ease * saturate(t * 2) * bump(t, t < 1 ? 0.5 : 1.6, 0.4) * arm.frameAt(t < 1 ? 0.5 : 1.5).z[1];
		return [
			0,
			Math.max(width, cone * 0.92),
			Math.max(front, cone + sag) + gathers,
			Math.min(back, sag - cone) + gathers / 3,
		];
	}
	const band = ribbed ? alongArm(arm, end - 0.02, length, t => padded(limbSection(ARM, t, size.arm), 0.45)) : [];
	return [...alongArm(arm, 0, end, cloth), ...band];
}

/** A cone round the leg, sagging as far as its slack allows. */
function trouserSolids(figure: Figure, limb: Limb<unknown>, garment: Garment): Solid[] {
	if (!garment.tube) {
		return [];
	}
	const size = figure.size.leg;
	const { ease, ribbed } = garment;
	const { length, cuff } = garment.tube;
	const pull = add([0, -0.75, 0], figure.camera.downwind, figure.wind * 0.6);
	const top = limbSection(LEG, 0.15, size)[2] + ease * 0.6;
	const end = ribbed ? length - 0.14 : length;
	const seed = limb.side * 2;
	const rings = [...LIMB_STOPS.filter(t => t < end - 0.02), end].map(t => {
		const frame = limb.frameAt(t);
		const [, width, front, back] = limbSection(LEG, t, size);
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
	const band = (t: number) => ring(limb.frameAt(t), padded(limbSection(LEG, t, size), 0.55));
	// A tightly bent joint would otherwise come to a point.
	const joint = tube(
		[limb.frameAt(1).origin],
		[Math.max(limbSection(LEG, 1, size)[1], lerp(top, cuff, 1 / end)) * 0.86],
	);
	return [{ rings: ribbed ? [...rings, band(end + 0.04), band(length)] : rings }, ...(length > 1 ? [joint] : [])];
}

function padded([y, width, front, back]: Section, ease: number): Section {
	return [y, width + ease, front + ease, back - ease];
}

/** Works downwards from the neck; each ring may tuck in only a little from the one above. */
function bodiceSolid(figure: Figure, top: TopGarment): Solid {
	const tuck = ((1 - top.hang) * 1.6 * (53 - top.hem)) / 36;
	const gust = figure.wind * (1 + 0.35 * Math.sin(figure.flutter));
	// A woman's top runs into the line of her hips. A step at its hem would be a notch in her waist.
	const fitted = figure.person.gender === 'woman';
	let above: Section = [0, 0, 0, 0];
	const rings = steps(53, top.hem, 20).map(y => {
		const skin = torsoSection(figure, y);
		const [, width, front, back] = padded(skin, top.ease * saturate((58 - y) / 16));
		above = [y, Math.max(width, above[1] - tuck), Math.max(front, above[2] - tuck), Math.min(back, above[3] + tuck)];
		if (top.ribbed && !fitted && y < top.hem + 5) {
			return onSpine(figure, padded(skin, 1.1));
		}
		const low = saturate((32 - y) / 26) * top.hang;
		const billow = top.ribbed ? bump(y, top.hem + 12, 9) * (0.4 + gust) : low ** 2 * (0.4 + gust * 4);
		const [, hipWidth, hipFront, hipBack] = padded(skin, top.skirt ? top.ease : 0.2);
		const drawnIn = fitted ? saturate((top.hem + 14 - y) / 14) : 0;
		return onSpine(figure, [
			y,
			lerp(above[1] + low ** 2 * 1.4 + low * 0.45 * fold(y * 0.6), hipWidth, drawnIn),
			lerp(above[2] + low ** 2 * 1.2 + low * 0.7 * fold(y * 0.5 + 2), hipFront, drawnIn),
			lerp(above[3] - low * 0.7 * fold(y * 0.45) - billow, hipBack, drawnIn),
		]);
	});
	return { rings };
}

/** The free cloth of a skirt or coat tail, drawn flat: it trails downwind, and ripples run along its hem. */
function drape(figure: Figure, { length, flare, blows }: Skirt, ease: number): Solid {
	const { legs, size, wind, swirl, flutter, hipSpeed, camera } = figure;
	const pelvis = figure.spine(0);
	const [, width, front, back] = padded(torsoSection(figure, 1), ease);
	const [x, y] = camera.see(at(pelvis, 0, 2, (front + back) / 2));
	const half = Math.hypot(width * camera.see(pelvis.x)[0], ((front - back) / 2) * camera.see(pelvis.z)[0]);
	// A man's coat or robe is cut straighter.
	const fullness = figure.person.gender === 'man' ? 0.45 : 1;
	const [drop, blown, thrown] = [length * THIGH, wind * blows * fullness, swirl * blows * fullness];
	const legEdges = (side: number) =>
		legs.map(leg => side * (camera.see(leg.frameAt(length).origin)[0] - x) + limbSection(LEG, length, size.leg)[1] + 2);
	function edge(side: number): Spot[] {
		const gust = blown * (side < 0 ? 40 + 7 * Math.sin(flutter) : -7);
		const free = flare * 0.8 * fullness + gust * (0.4 + 0.6 * length) + thrown * (27 + 5 * side * Math.sin(flutter));
		const out = Math.max(free - side * 0.16 * length * camera.see(hipSpeed)[0], Math.max(...legEdges(side)) - half);
		const rise = Math.min(drop * 0.5, Math.max(0, free) ** 2 / (1.9 * drop));
		return steps(0, 1, 10).map(k => {
			const ripple = k * (blown + thrown) * 2.2 * Math.sin(k * 6 - flutter + side);
			return [x + side * (half + out * k ** 1.25 + ripple), y - drop * k + rise * k * k];
		});
	}
	const [left, right] = [edge(-1), edge(1)];
	const [from, to] = [itemAt(left, -1), itemAt(right, -1)];
	const hem = steps(0, 1, 28).map((k): Spot => {
		const [hemX, hemY] = between(from, to, k);
		const sag = (hemY - (y - drop) + 1.5) * sin(k * 180) ** 2;
		const folds = blows * (0.9 + 2.6 * (wind + swirl)) * fold(k * 15) * Math.cos(k * 5 + flutter);
		return [hemX, hemY - sag + folds * saturate(sin(k * 180) * 3)];
	});
	return { flat: polygon(...left, ...hem, ...right.reverse()) };
}

function skirtSolids(figure: Figure, { skirt, ease }: Garment): Solid[] {
	if (!skirt) {
		return [];
	}
	const { legs, size } = figure;
	const wrapped = steps(0, skirt.length * 0.86, 5).map(t =>
		legs.flatMap(leg => ringPoints(ring(leg.frameAt(t), padded(limbSection(LEG, t, size.leg), ease + t)))),
	);
	// On a lap a skirt only wraps the legs.
	const hangs = legs.some(leg => leg.frameAt(0.5).y[1] > 0.5) && figure.spine(0).origin[1] > 70;
	return [
		{ rings: steps(20, -4, 6).map(y => onSpine(figure, padded(torsoSection(figure, y), ease))) },
		{ rings: wrapped },
		...(hangs ? [drape(figure, skirt, ease)] : []),
	];
}

/** They alone tell a hoodie whose hood is down, since in outline the hood is a growth on the back. */
function drawstrings({ spine, wind, flutter }: Figure): Solid[] {
	const nape = spine(SPINE);
	const bounce = wind * Math.sin(flutter);
	return [1, -1].map(side => {
		const swing = 12.8 + side * (0.6 + bounce * 3);
		return tube(
			[
				at(nape, side * 3, -3, 4),
				at(nape, side * 4, -9, 8.6),
				at(nape, side * 4, -17, swing),
				at(nape, side * 4, -20, swing),
			],
			[0.45, 0.45, 0.45, 0.8],
		);
	});
}

/** A loose end of the belt, which arcs out from its knot. */
function sashEnd({ spine, camera, flutter }: Figure, length: number): Solid {
	const path = steps(0, 1, 7);
	const out = (t: number) => 10 + (38 - length) * 0.36 * sin(t * 90) + 2 * t + t * Math.sin(t * 4 - flutter + length);
	return tube(
		path.map(t => add(add(spine(19).origin, camera.downwind, -out(t)), [0, -length * t ** 1.7, 0])),
		path.map(t => 1.1 - 0.3 * sin(t * 180)),
	);
}

function trimSolids(figure: Figure, top: TopGarment): Solid[] {
	const { neck, spine, size } = figure;
	const solids: Solid[] = [];
	if (top.collar) {
		const r = size.neck * Math.sqrt(size.girth) + 0.9;
		solids.push(
			loft(turn(shift(neck, 0, -1.2, 0), 'y', 'z', 16), [
				[0, r + 2.2, r + 1, -r - 1.6],
				[top.collar, r + 0.4, r - 0.2, -r - 0.7],
			]),
		);
	}
	if (top.hood && figure.person.hair !== 'hood') {
		solids.push(...drawstrings(figure));
	}
	if (top.belted) {
		const waist = torsoSection(figure, 19);
		solids.push({ rings: [17, 21].map(y => ring(spine(y), padded([0, waist[1], waist[2], waist[3]], 1.7))) });
		solids.push(...[24, 33].map(length => sashEnd(figure, length)));
	}
	return solids;
}

/** The camera is on the person's right, so that arm is the near one. */
export function dressedSolids(figure: Figure) {
	const { arms, legs, size, outfit } = figure;
	const [top, bottom] = [TOPS[outfit.top], BOTTOMS[outfit.bottom]];
	const [far, near] = arms;
	const sleeve = top.tube?.length ?? 0;
	return {
		farArm: armSolids(figure, far, sleeve),
		farHand: handSolids(far, size.hand),
		farSleeve: sleeveSolids(figure, far, top),
		legs: legSolids(figure, bottom.tube?.length ?? 0),
		shoes: legs.map((leg): Solid => shoeSolid(leg, SHOES[outfit.shoes], size.foot)),
		bottom: [
			hipSolid(figure),
			...legs.flatMap(leg => trouserSolids(figure, leg, bottom)),
			...skirtSolids(figure, bottom),
		],
		top: [
			bodiceSolid(figure, top),
			...shoulderSolids(figure, top.tube ? top.ease * 0.5 : 0),
			...skirtSolids(figure, top),
		],
		trim: trimSolids(figure, top),
		nearArm: armSolids(figure, near, sleeve),
		nearSleeve: sleeveSolids(figure, near, top),
		nearHand: handSolids(near, size.hand),
	};
}
