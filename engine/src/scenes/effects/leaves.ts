// The sun through leaves. A `wind` of 1 is a draught.
import type { Random } from '../../random';
import { FRAME } from '../../render/frame';
import { at, line, type Pen, roughNoise, smoothStep } from '../paint/brush';
import { frond, stem } from '../sets/flora';
import { sweep } from './daylight';
import { gobo, shadowOf, swayed, wallHeight } from './gobo';
import { put } from './motion';
import { sprite } from './sprites';
import { bell } from './studio';
import type { Look, Stage } from './types';

/** Grows from the origin to the right. */
type Bough = (pen: Pen, random: Random, length: number) => void;

/** Its leaves grow singly and hang as they like, since pairs would look like a drawn wreath. */
function branch(pen: Pen, random: Random, length: number): void {
	const joints = Math.round(length / 52);
	const spine = Array.from({ length: joints + 1 }, (_, joint) => {
		const share = joint / joints;
		return [share * length, share * share * length * 0.22] as const;
	});
	line(pen, 3 + length / 160, spine);
	spine.slice(1).forEach(([x, y], joint) => {
		const forks = length > 400 && joint % 3 === 1 && joint < joints - 3;
		const [size, full] = [random.between(110, 190), random.between(18, 52)];
		const grow = () => {
			if (forks) {
				branch(pen, random, random.between(220, 360));
				return;
			}
			pen.beginPath();
			pen.moveTo(0, 0);
			pen.quadraticCurveTo(size * 0.45, -full, size, size * 0.1);
			pen.quadraticCurveTo(size * 0.5, full, 0, 0);
			pen.fill();
		};
		at(pen, x, y, grow, { angle: 0.3 + (joint % 2 ? 1 : -1) * random.between(0.35, 1) });
	});
}

const BOUGHS = {
	olive: branch,
	palm(pen, random, length) {
		stem(pen, random, 0, 0, frond(length * 1.1, -0.25, 0.6));
		stem(pen, random, 0, 0, frond(length * 0.9, 0.4, 0.6));
	},
} satisfies Record<string, Bough>;

/** Coins of sun: each gap between the leaves of a tree is a pinhole, and casts the sun's own disc. */
function dapple(stage: Stage) {
	const height = wallHeight(stage);
	const pattern = (random: Random) => {
		const clumps = roughNoise(random, 1);
		const coins = Array.from({ length: 230 }, () => ({
			x: random.between(-800, 800),
			y: random.between(230, height + 60),
			size: random.between(36, 74),
			strength: random.between(0.15, 0.65),
		})).filter(({ x, y }) => clumps(x / 520, y / 420) + 1.5 * bell(x * 0.6 - (y - height * 0.56) * 0.8, 0, 380) > 0.72);
		return (x: number, y: number) => {
			let passed = 0.25 * bell(Math.hypot(x, y - height * 0.56), 0, 520);
			for (const coin of coins) {
				const [across, down] = [x - coin.x, y - coin.y];
				if (Math.abs(down) < coin.size * 1.7) {
					const out = Math.hypot((across * 0.8 + down * 0.6) * 0.7, down * 0.8 - across * 0.6) / coin.size;
					passed += coin.strength * smoothStep(1.4, 0.5, out);
				}
			}
			return 1 - Math.exp(-passed * 1.3);
		};
	};
	return gobo(stage, ['dapple'], pattern, { step: 7 });
}

export function dappled(wind: number): Look {
	return stage => {
		const coins = dapple(stage);
		return seconds =>
			swayed(coins, y => sweep(stage, seconds, 70) + Math.sin(seconds * (1 + wind * 0.5) + y / 260) * (8 + 3 * wind));
	};
}

/** The pool of light that the leaves stand in. */
function sunRound(stage: Stage) {
	const middle = wallHeight(stage) * 0.52;
	const pool = (x: number, y: number) => bell(Math.hypot(x, y - middle), 0, 560) * smoothStep(-60, 560, y);
	return gobo(stage, ['sun'], () => pool, { step: 12 });
}

/** Boughs that nod in the sun, as shadows on the wall. */
export function leafy(kind: keyof typeof BOUGHS, wind: number): Look {
	return stage => {
		const { top, side, pale, seed } = stage;
		const [height, colour, sun] = [wallHeight(stage), shadowOf(stage), sunRound(stage)];
		const upper = { flip: side > 0, y: top + 330, angle: 0.1, length: 700, blur: 7 };
		const lower = { flip: side < 0, y: top + height * 0.95, angle: -0.8, length: 660, blur: 15 };
		const boughs = [upper, lower].map(({ flip, y, angle, length, blur }) => {
			const box = { x: flip ? -1000 : -40, y: angle < 0 ? -900 : -420, width: 1040, height: 1200 };
			const name = ['bough', kind, colour, angle, length, seed];
			const picture = sprite(name, box, { resolution: 0.25, blur }, (pen, random) => {
				pen.fillStyle = colour;
				pen.scale(flip ? -1 : 1, 1);
				pen.rotate(angle);
				BOUGHS[kind](pen, random, length);
			});
			return { picture, x: flip ? FRAME.width + 70 : -70, y };
		});
		return seconds => [
			put(sun, sweep(stage, seconds, 80), 0),
			...boughs.map(({ picture, x, y }, position) => {
				const nod = Math.sin(seconds * (1 + 0.4 * wind) + position * 2) * (1 + 0.3 * wind);
				return put(picture, x + nod * 24, y + nod * 9, 1, pale ? 0.5 : 0.58, 1 + nod * 0.025);
			}),
		];
	};
}
