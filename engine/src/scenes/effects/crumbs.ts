import { nth } from '../../lists';
import { seededRandom } from '../../random';
import type { Draw } from '../../render/frame';
import { roughNoise, TURN } from '../paint/brush';
import { ramp } from '../paint/colour';
import { put, slowMotion, swarm } from './motion';
import { paintSolids, pitched, rolled, type Surface } from './solids';
import { RADIUS, sprite, square } from './sprites';
import { daylight } from './studio';
import type { Motion, Stage } from './types';

/** A golden, broken bit of nothing in particular. */
function crumb(variant: number): Surface {
	const random = seededRandom('crumb', variant);
	const noise = roughNoise(random, 3);
	const breaks = Array.from({ length: 13 }, () => ({
		facing: rolled(pitched([0, 1, 0], random.between(0, TURN)), random.between(0, TURN)),
		depth: random.between(36, 78),
	}));
	const tone = ramp(['#3c1c0a', '#c8924c', '#fff0cc']);
	return {
		facets: [18, 11],
		material: (normal, u, v) =>
			tone(daylight(normal) * 1.05 - 0.06 + noise(u * 16, v * 9) * 0.2 + 0.45 * (1 - normal[2]) ** 2),
		at(u, v) {
			const [x, y, z] = [
				Math.sin(v * Math.PI) * Math.cos(u * TURN),
				Math.cos(v * Math.PI),
				Math.sin(v * Math.PI) * Math.sin(u * TURN),
			];
			const reach = Math.min(
				104,
				...breaks.map(({ facing, depth }) => depth / Math.max(0.01, x * facing[0] + y * facing[1] + z * facing[2])),
			);
			const rough = reach + noise(x * 2 + z, y * 2 - z) * 7;
			return [x * rough * 1.2, y * rough * 0.7, z * rough * 0.6];
		},
	};
}

function crumbPicture(variant: number): Draw {
	const [box, shape] = [square(RADIUS * 1.3), crumb(variant)];
	return sprite(['crumb', variant], box, { resolution: 0.36 }, pen =>
		paintSolids(pen, box, 2, 0, [{ ...shape, at: (u, v) => rolled(shape.at(u, v), variant * 1.1) }]),
	);
}

/** One clean break behind the product: a few shards and fine crumbs fly out along a slant, and hang as if in a flash. */
export function crumbs(stage: Stage): Motion {
	const { heart, box, floor, random, side } = stage;
	const pictures = Array.from({ length: 6 }, (_, variant) => crumbPicture(variant));
	const hidden = Math.min(380, box.width / 2);
	return swarm(58, position => {
		const isShard = position < 8;
		const size = isShard ? random.between(0.24, 0.42) : 0.035 + 0.1 * random.next() ** 3;
		const way = position % 3 ? side : -side;
		const slant = way * side * -0.5 + (random.next() + random.next() - 1) * 0.85;
		const reach = hidden + random.between(isShard ? 50 : 0, Math.min(300, 500 - hidden));
		return seconds => {
			const flown = reach * (0.45 + 0.6 * slowMotion(seconds));
			const y = Math.min(floor - 20, heart.y + slant * flown + seconds * seconds * 4);
			return put(nth(pictures, position), heart.x + way * flown, y, size);
		};
	});
}
