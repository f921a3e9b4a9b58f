import { easeCubicOut, easeExpOut } from 'd3-ease';
import { type Box, clamp } from '../../geometry';
import { type Draw, FRAME } from '../../render/frame';
import type { Point } from '../figure';
import { STRIP_BLEED } from '../sets/layers';
import type { Layer } from '../sets/types';
import type { Shot } from '../story/storyboard';

const ZOOM = 0.06;
const PAN_PIXELS = 36;
/** Half way through a shot longer than this, the camera snaps closer: less so if the person is near the edge. */
const REFRAME_AFTER_SECONDS = 2.6;
const REFRAME_ZOOM = 0.11;
const CUT_SECONDS = 0.5;

/** Where the camera is, as it moves what lies at the person's depth. */
export interface Camera {
	/** The shot's own clock, by which everything in it moves. */
	seconds: number;
	zoom: number;
	/** It zooms about the foot of the type, so that nothing bright rises behind it. */
	pivot: Point;
	pan: number;
	/** From 0 to 1 through the shot. */
	progress: number;
	/** 1 at the cut, and soon 0. */
	jolt: number;
	/** 1 until a long shot snaps closer, and 0 after, or in a short one. */
	heldBack: number;
}

export function eased(seconds: number, duration: number, ease = easeCubicOut): number {
	return ease(clamp(seconds / duration, 0, 1));
}

export function cameraAt(shot: Shot, adSeconds: number, typeBottom: number): Camera {
	return { ...moveAt(shot, adSeconds), pivot: { x: FRAME.width / 2, y: typeBottom } };
}

function moveAt(shot: Shot, adSeconds: number): Omit<Camera, 'pivot'> {
	const length = shot.endSec - shot.startSec;
	const elapsed = adSeconds - shot.startSec;
	const share = clamp(elapsed / length, 0, 1);
	const side = shot.swapped ? -1 : 1;
	if (shot.moment === 'loop') {
		// The hook in reverse, on a clock that reaches zero as the ad ends: the last frame leads into the first.
		return {
			seconds: elapsed - length,
			zoom: ZOOM * (1 - share),
			pan: PAN_PIXELS * (share - 1),
			progress: 1 - share,
			jolt: 0,
			heldBack: 0,
		};
	}
	if (shot.moment === 'hook') {
		return { seconds: elapsed, zoom: ZOOM * share, pan: PAN_PIXELS * share, progress: share, jolt: 0, heldBack: 0 };
	}
	const jolt = 1 - eased(elapsed, CUT_SECONDS, easeExpOut);
	const reframed = length > REFRAME_AFTER_SECONDS ? eased(elapsed - length / 2, 0.3, easeExpOut) : 0;
	const progress = shot.order % 2 && length <= REFRAME_AFTER_SECONDS ? 1 - share : share;
	const { cut } = shot.direction;
	return {
		seconds: elapsed,
		zoom:
			ZOOM * progress +
			(shot.product === 'paired' ? REFRAME_ZOOM / 4 : REFRAME_ZOOM) * reframed +
			(cut === 'punch' ? 0.08 * jolt : 0),
		pan: side * (PAN_PIXELS * (2 * share - 1) - (cut === 'whip' ? 55 * jolt : 0)),
		progress,
		jolt,
		heldBack: length > REFRAME_AFTER_SECONDS ? 1 - reframed : 0,
	};
}

export function scaledAbout<Item extends Box>(item: Item, pivot: Point, scale: number): Item {
	const [x, y] = [pivot.x + (item.x - pivot.x) * scale, pivot.y + (item.y - pivot.y) * scale];
	return { ...item, x, y, width: item.width * scale, height: item.height * scale };
}

export function shifted<Item extends Box>(item: Item, x: number, y: number): Item {
	return { ...item, x: item.x + x, y: item.y + y };
}

export function seenAt(draw: Draw, depth: number, camera: Camera): Draw {
	return shifted(scaledAbout(draw, camera.pivot, 1 + camera.zoom * (0.3 + 0.7 * depth)), camera.pan * depth, 0);
}

/** A layer as the camera sees it. `travelled` is how far the camera has tracked with a person who is moving. */
export function layerDraws(layer: Layer, camera: Camera, travelled: number): Draw[] {
	const { depth, period, drift, sway = 0, shimmer = 0, pulse = 0, opacity = 1, ...picture } = layer;
	const { seconds } = camera;
	const phase = depth * 9;
	const x = (drift?.x ?? 0) * seconds + sway * Math.sin(seconds * 1.3 + phase);
	const y = (drift?.y ?? 0) * seconds;
	const lit = { ...picture, opacity: opacity * (1 - shimmer * (0.5 + 0.5 * Math.sin(seconds * 2.1 + phase))) };
	const middle = { x: lit.x + lit.width / 2, y: lit.y + lit.height / 2 };
	const swollen = scaledAbout(lit, middle, 1 + pulse * Math.sin(seconds * 3.4 + phase * 4));
	const draw = seenAt(shifted(swollen, x - (period ? travelled * depth : 0), y), depth, camera);
	if (!period) {
		return [draw];
	}
	const scale = draw.width / (period + 2 * STRIP_BLEED);
	const step = period * scale;
	const first = draw.x + STRIP_BLEED * scale - Math.ceil((draw.x + STRIP_BLEED * scale) / step) * step;
	const { y: top, height } = layer.clip ?? { y: 0, height: FRAME.height };
	// Joins fall on even pixels, where two clips meet without a line.
	const even = (edge: number) => clamp(2 * Math.round(edge / 2), 0, FRAME.width);
	return Array.from({ length: Math.ceil((FRAME.width - first) / step) }, (_, tile) => first + tile * step).flatMap(
		start => {
			const clip = { x: even(start), y: top, width: even(start + step) - even(start), height };
			return clip.width > 0 ? { ...draw, x: start - STRIP_BLEED * scale, clip } : [];
		},
	);
}
