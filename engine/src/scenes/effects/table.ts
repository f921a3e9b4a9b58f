import { clamp } from '../../geometry';
import { FRAME } from '../../render/frame';
import type { Point } from '../figure';
import { carried } from './motion';
import type { Motion, Stage } from './types';

/** How far behind the product's foot a glass or a bowl stands. */
const SET_BACK = 26;
const MARGIN = 44;

/** Stands something that is drawn round the origin on the table, as large as a `width` and `height` of it allow. */
export function onTable({ heart, floor, top }: Stage, width: number, height: number, motion: Motion): Motion {
	const scale = clamp(Math.min(((FRAME.width - heart.x) * 1.94) / width, (floor - top) / height), 0.5, 1.08);
	const spot = { x: heart.x, y: floor - SET_BACK };
	return seconds => motion(seconds).map(draw => carried(draw, spot, scale));
}

/** Where something of `radius` stands just behind the product, on the side with more room, and wholly in the frame. */
export function behindShoulder({ box, floor }: Stage, radius: number): Point {
	const [left, right] = [box.x, FRAME.width - box.x - box.width];
	const out = Math.min(radius * 0.8, Math.max(left, right) - radius - MARGIN);
	return { x: left > right + MARGIN ? left - out : FRAME.width - right + out, y: floor - SET_BACK * 1.7 };
}
