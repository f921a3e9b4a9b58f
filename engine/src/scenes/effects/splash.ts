import { clamp, lerp } from '../../geometry';
import type { Random } from '../../random';
import { FRAME } from '../../render/frame';
import { roughNoise, smoothStep } from '../paint/brush';
import { type Ball, type Fluid, paintFluid, rope } from './fluid';
import { type Liquid } from './liquids';
import { put, slowMotion, swarm, together } from './motion';
import { drop, sprite } from './sprites';
import { bell } from './studio';
import type { Motion, Stage } from './types';

/** The half-widths of a crown at its foot and at its full height. */
interface Crown {
	foot: number;
	flare: number;
	height: number;
	fingers: number;
}

const FINGER_ROOM = 170;
const RESOLUTION = 0.52;
const RIM_STEPS = 1200;

/** A wall thrown up from a ring on the table. Its rim hangs between fingers, and each finger breaks into drops. */
function crown(random: Random, { foot, flare, height, fingers }: Crown): Fluid {
	const noise = roughNoise(random, 2);
	// `side` runs from -1 to 1 across the wall, whatever its width at that height.
	const tips = Array.from({ length: fingers + 1 }, (_, finger) => {
		const side = ((finger + (finger % fingers ? random.between(-0.3, 0.3) : 0)) / fingers) * 2 - 1;
		return { side, up: height * (1 - 0.26 * side * side) * random.between(0.8, 1) };
	});
	const halfWidth = (up: number) => foot + (flare - foot) * (0.3 * (up / height) + 1.3 * (up / height) ** 2);
	const ball = (side: number, up: number, size: number): Ball => [side * halfWidth(up), -up, size];
	const hem = (side: number) => -foot * 0.16 * Math.sqrt(Math.max(0, 1 - side * side));
	function rim(side: number) {
		const next = tips.findIndex(tip => tip.side > side);
		const [from, to] = [tips[next - 1], tips[next]];
		if (!from || !to) {
			return { up: -Infinity, share: 0 };
		}
		const share = (side - from.side) / (to.side - from.side);
		const sag = (to.side - from.side) * (flare * 0.3 + height * 0.2) * Math.sqrt(4 * share * (1 - share));
		return { up: lerp(from.up, to.up, smoothStep(0, 1, share)) - sag, share };
	}
	const rims = Array.from({ length: RIM_STEPS }, (_, step) => rim((step / RIM_STEPS) * 2 - 1));
	const lip = rope(900, share => {
		const side = share * 1.998 - 0.999;
		return ball(side, rim(side).up, 9 + 4 * noise(side * 7, 40));
	});
	const puddle = rope(160, share => [
		Math.cos(share * Math.PI) * (foot + 8),
		Math.sin(share * Math.PI) * foot * 0.16,
		13 + 5 * noise(share * 8, 70),
	]);
	const thrown = tips.flatMap(({ side, up }, position) => {
		const [length, veer, size] = [
			random.between(10, 80) * (1 - 0.7 * side * side),
			random.between(-0.06, 0.06),
			random.between(11, 19),
		];
		const at = (out: number, radius: number) => ball(side + (veer * out) / 100, up + out, radius);
		const edge = position % fingers ? [] : rope(220, share => ball(side, up * share, 9 + 4 * noise(share * 7, 9)));
		return [
			...edge,
			...rope(36, share => at(lerp(-40, length, share), 12 - 6 * bell(share, 0.68, 0.25) + (size - 12) * share ** 6)),
			at(length + random.between(40, 60), size * random.between(0.4, 0.8)),
		];
	});
	return {
		balls: [...lip, ...puddle, ...thrown],
		sheet(x, y) {
			const side = x / halfWidth(-y);
			const edge = Math.abs(side) < 1 ? rims[Math.floor(((side + 1) / 2) * RIM_STEPS)] : undefined;
			const below = edge ? edge.up + y : 0;
			if (!edge || below <= 0 || -y < hem(side)) {
				return 0;
			}
			const near = smoothStep(200, 0, below);
			const folds =
				noise(side * 3.4, y / 420) * (halfWidth(-y) * 0.045) + noise(side * 2.4 + 9, y / 60) * (1.2 + 3.2 * near);
			const rib = 9 * near * bell(Math.min(edge.share, 1 - edge.share), 0, 0.16);
			return Math.max(0.5, lerp(22 + folds, 5, smoothStep(50, 0, Math.min(below, (1 - Math.abs(side)) * flare))) + rib);
		},
	};
}

/** Drops that are flung up and out from the foot of the effect. The nearest are out of focus. */
function spray({ heart, floor, top, random }: Stage, liquid: Liquid, wide: number, count: number): Motion {
	const [sharp, soft] = [drop(liquid), drop(liquid, 22)];
	return swarm(count, position => {
		const [lean, reach] = [random.between(-1, 1), random.between(0.5, 1.05)];
		const near = position % 9 === 0;
		const size = near ? random.between(0.24, 0.4) : 0.04 + 0.13 * random.next() ** 2;
		return seconds => {
			const flown = lerp(0.22, 1, slowMotion(seconds)) * reach;
			const y = floor - Math.min(floor - top, wide * 1.9) * flown * (1.1 - 0.55 * lean * lean) + seconds * seconds * 5;
			return put(
				near ? soft : sharp,
				heart.x + lean * wide * flown,
				y,
				size,
				near ? 0.8 : 1,
				size * (1.05 + Math.exp(-seconds * 5) * 2),
			);
		};
	});
}

/** A crown of liquid that leaps up from a ring of radius `foot`, and then hangs in slow motion. */
function crowning(stage: Stage, liquid: Liquid, foot: number, flare: number): Motion {
	const { heart, floor, top } = stage;
	const height = clamp(floor - top - 150, 420, Math.min(900, flare * 1.8));
	const wide = flare / 540;
	const sheets = [
		{ foot: foot * 0.85, flare: flare * 0.95, height, fingers: flare > 400 ? 8 : 5 },
		{ foot, flare: flare * 1.02, height: height * 0.46, fingers: flare > 400 ? 7 : 4 },
	].map((shape, position) => {
		const reach = shape.flare + FINGER_ROOM;
		const box = {
			x: -reach,
			y: -shape.height - FINGER_ROOM,
			width: reach * 2,
			height: shape.height + FINGER_ROOM + 100,
		};
		const picture = sprite(['crown', liquid, shape], box, { resolution: RESOLUTION }, (pen, random) =>
			paintFluid(pen, box, 1 / RESOLUTION, liquid, crown(random, shape)),
		);
		return { picture, lag: position * 0.08 };
	});
	return together(
		seconds =>
			sheets.map(({ picture, lag }) => {
				const risen = 0.3 + 0.75 * slowMotion(seconds - lag);
				return put(picture, heart.x, floor - 30 - foot * 0.14, lerp(0.55, 1, risen), 1, risen * 1.05);
			}),
		spray(stage, liquid, 720 * wide, 30),
	);
}

export function crownRound(stage: Stage, liquid: Liquid): Motion {
	const foot = clamp(stage.box.width * 0.5, 130, 400);
	return crowning(stage, liquid, foot, Math.min(640, foot + 330));
}

const WAVE = { x: -640, y: -560, width: 1280, height: 1120 };

/** A sheet that is thrown along a curve. It twists as it goes, and its edges break into drops at the far end. */
function wave(random: Random, side: number): Fluid {
	const noise = roughNoise(random, 2);
	const middle = (along: number) => -along * 330 + Math.sin(along * 3.4) * 95;
	const half = (along: number) => (58 + 44 * Math.sin(along * 5.2 - 1) + 40 * along) * smoothStep(0.86, 0.5, along) + 5;
	const edge = (along: number, way: number) =>
		middle(along) + way * half(along) * (1 + 0.3 * noise(along * 4, way * 9));
	const rims = [-1, 1].flatMap(way =>
		rope(700, share => {
			const along = lerp(-1.02, 0.84, share);
			return [side * along * 620, edge(along, way), 11 + 6 * noise(along * 7, way * 20)];
		}),
	);
	const fingers = Array.from({ length: 9 }, (_, finger) => {
		const [along, way] = [lerp(-0.85, 0.8, finger / 8) + random.between(-0.05, 0.05), finger % 2 ? 1 : -1];
		const [length, size] = [random.between(40, 110), random.between(9, 16)];
		const at = (out: number, radius: number): Ball => [
			side * (along * 620 + out * (0.7 + way * 0.3)),
			edge(along, way) + out * (way * 0.6 - 0.4),
			radius,
		];
		return [
			...rope(40, share => at(length * share, 12 - 7 * bell(share, 0.65, 0.3) + (size - 12) * share ** 6)),
			at(length + random.between(34, 60), size * 0.6),
		];
	});
	return {
		balls: [...rims, ...fingers.flat()],
		sheet(x, y) {
			const along = (x * side) / 620;
			if (along > 0.84 || Math.abs(y - middle(along)) > 200) {
				return 0;
			}
			const inside = Math.min(y - edge(along, -1), edge(along, 1) - y);
			const folds = noise(along * 2.4, (y - middle(along)) / 55) * 8;
			return inside > 0 ? Math.max(0.5, lerp(5, 20 + folds, smoothStep(0, 46, inside))) : 0;
		},
	};
}

/** One arc of liquid that sweeps up behind the product from the edge of the frame. */
export function waveBehind(stage: Stage, liquid: Liquid): Motion {
	const { heart, side, seed } = stage;
	const arc = sprite(['wave', liquid, side, seed], WAVE, { resolution: RESOLUTION }, (pen, random) =>
		paintFluid(pen, WAVE, 1 / RESOLUTION, liquid, wave(random, side)),
	);
	return together(
		seconds => {
			const left = 1 - slowMotion(seconds);
			return [put(arc, FRAME.width / 2 - side * left * 380, heart.y + 30 + left * 230, 1.08)];
		},
		spray(stage, liquid, 620, 16),
	);
}
