import { easeCubicOut } from 'd3-ease';
import { type Box, clamp } from '../../geometry';
import { nth } from '../../lists';
import { type Draw, FRAME } from '../../render/frame';
import type { Point } from '../figure';
import { smoothStep } from '../paint/brush';
import type { Motion } from './types';

export function together(...motions: Motion[]): Motion {
	return seconds => motions.flatMap(motion => motion(seconds));
}

/** Many of a thing. `make` chooses each one's size and path once. */
export function swarm(count: number, make: (position: number) => (seconds: number) => Draw | Draw[]): Motion {
	const members = Array.from({ length: count }, (_, position) => make(position));
	return seconds => members.flatMap(member => member(seconds));
}

/** Counts from 0 to 1, again and again. */
export function cycle(turns: number): number {
	return turns - Math.floor(turns);
}

/** From 0 to 1: fast, then ever slower, but never still, as when a high-speed camera takes over. */
export function slowMotion(seconds: number): number {
	return 0.68 * easeCubicOut(clamp(seconds / 0.55, 0, 1)) + 0.32 * (1 - Math.exp(-Math.max(0, seconds) / 2.2));
}

/** The opacity of something that appears at the start of its life and is gone at the end. */
export function lifelong(life: number, appears = 0.12, fades = 0.6): number {
	return smoothStep(0, appears, life) * smoothStep(1, fades, life);
}

/** Pictures that follow each other in a loop, by how many times it has gone round. */
export function flipbook(count: number, page: (share: number) => Draw): (turns: number) => Draw {
	const pages = Array.from({ length: count }, (_, position) => page(position / count));
	return turns => nth(pages, Math.floor(cycle(turns) * count));
}

/** Puts the origin of a sprite at a point of the frame. */
export function put(sprite: Draw, x: number, y: number, scale = 1, opacity = 1, scaleDown = scale): Draw {
	return {
		picture: sprite.picture,
		x: x + sprite.x * scale,
		y: y + sprite.y * scaleDown,
		width: sprite.width * scale,
		height: sprite.height * scaleDown,
		opacity,
	};
}

/** Two clips meet without a line only on an even pixel. */
function even(edge: number): number {
	return 2 * Math.round(edge / 2);
}

function rows(from: number, to: number): Box {
	return { x: 0, y: even(from), width: FRAME.width, height: even(to) - even(from) };
}

/** Only the part of a draw between two heights. */
export function between(draw: Draw, from: number, to: number): Draw {
	const { y, height } = draw.clip ?? { y: from, height: to - from };
	return { ...draw, clip: rows(Math.max(from, y), Math.min(to, y + height)) };
}

/** A draw and its clip, scaled about the frame's corner and then shifted. */
export function carried(draw: Draw, { x, y }: Point, scale: number): Draw {
	const { clip } = draw;
	const moved = put(draw, x, y, scale, draw.opacity);
	return clip ? { ...moved, clip: rows(y + clip.y * scale, y + (clip.y + clip.height) * scale) } : moved;
}

/** Cuts a picture into strips that each have their own place and opacity, so that one painting can bend and thin out. */
export function strips(from: number, to: number, pitch: number, strip: (y: number) => Draw): Draw[] {
	return Array.from({ length: Math.max(0, Math.ceil((to - from) / pitch)) }, (_, position) => {
		const y = from + position * pitch;
		return between(strip(y + pitch / 2), y, y + pitch);
	});
}

const FADE = 132;
const FADE_PITCH = 6;
const SMALL = 200;

/** Keeps a draw below `top`, which it fades toward. */
export function fadedUnder(draw: Draw, top: number): Draw[] {
	const { y, height } = draw.clip ?? draw;
	const dimmed = (at: number) => ({ ...draw, opacity: (draw.opacity ?? 1) * smoothStep(top, top + FADE, at) });
	if (Math.max(y, draw.y) >= top + FADE) {
		return [draw];
	}
	if (!draw.clip && height < SMALL) {
		return y > top ? [dimmed(y)] : [];
	}
	const parts = [...strips(top + 2, top + 2 + FADE, FADE_PITCH, dimmed), between(draw, top + 2 + FADE, FRAME.height)];
	return parts.filter(({ clip }) => clip && clip.height > 0);
}
