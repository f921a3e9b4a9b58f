import type { Box } from '../../geometry';
import { type Draw, FRAME } from '../../render/frame';
import { field, glow, smoothStep } from '../paint/brush';
import { blend, channelsOf, mix } from '../paint/colour';
import { type Finish, painted, type Painter } from '../paint/picture';
import { paintFluid } from './fluid';
import type { Liquid } from './liquids';
import { put } from './motion';
import { bell, NOTHING, type Rgba, WHITE, withAlpha } from './studio';
import type { Motion, Stage } from './types';

export function square(radius: number): Box {
	return { x: -radius, y: -radius, width: radius * 2, height: radius * 2 };
}

/** A picture painted round its own origin, to be `put` in the frame. */
export function sprite(name: unknown[], box: Box, finish: Finish, painter: Painter): Draw {
	return painted(['effect', ...name], box, finish, painter);
}

/** Round sprites have this radius, so that a scale is a size in hundreds of pixels. */
const RADIUS = 100;

/** A round sprite of `pixels` across. `shade` is given x, y and the distance from the middle, as shares of its radius. */
function disc(name: unknown[], pixels: number, shade: (x: number, y: number, out: number) => Rgba): Draw {
	const step = (RADIUS * 2) / pixels;
	return sprite(name, square(RADIUS), { resolution: 1 / step }, pen =>
		field(pen, square(RADIUS), step, (left, top) => {
			const [x, y] = [(left + step / 2) / RADIUS, (top + step / 2) / RADIUS];
			const out = Math.sqrt(x * x + y * y);
			return out < 1 ? shade(x, y, out) : NOTHING;
		}),
	);
}

export function haze(colour: string): Draw {
	return sprite(['haze', colour], square(RADIUS), { resolution: 0.6 }, pen => glow(pen, 0, 0, RADIUS, colour));
}

/** A point of light with a white heart. */
export function spark(colour: string): Draw {
	const tone = channelsOf(colour);
	return disc(['spark', colour], 20, (_x, _y, out) =>
		withAlpha(blend(tone, WHITE, bell(out, 0, 0.3)), bell(out, 0, 0.42) * 1.4 * (1 - out * out)),
	);
}

/** A point of light, far out of focus. */
export function bokeh(colour: string): Draw {
	const tone = channelsOf(colour);
	return disc(['bokeh', colour], 72, (_x, _y, out) =>
		withAlpha(tone, smoothStep(1, 0.86, out) * (0.78 + 0.22 * out * out)),
	);
}

/** A bubble of gas, with a bright rim, a dark line inside it and two highlights. */
export function bubble(light: string, dark: string, pixels: number): Draw {
	const [bright, dim] = [channelsOf(light), channelsOf(dark)];
	return disc(['bubble', light, dark], pixels, (x, y, out) => {
		const shine =
			bell(Math.hypot(x + 0.36, y + 0.42), 0, 0.2) * 1.3 + bell(out, 0.7, 0.1) * smoothStep(0.5, 0.9, x * 0.6 + y);
		const [rim, inner] = [bell(out, 0.9, 0.09), bell(out, 0.72, 0.14) * smoothStep(0.5, -0.6, y)];
		const colour = blend(blend(bright, dim, inner * 1.2 - rim), WHITE, shine);
		return withAlpha(colour, smoothStep(1, 0.93, out) * (0.1 + rim * 0.85 + inner * 0.4 + shine));
	});
}

/** A soap bubble, whose film swirls with colour toward its edge. */
export function soapBubble(pixels: number): Draw {
	return disc(['soap'], pixels, (x, y, out) => {
		const film = out * 7 + y * 3 + Math.sin(x * 4 + y * 2) * 1.3;
		const tint = [205 + 50 * Math.sin(film), 200 + 55 * Math.sin(film + 2.1), 220 + 35 * Math.sin(film + 4.2)] as const;
		const along = (x * 0.62 + y * 0.78) / (out + 1e-6);
		const shine =
			smoothStep(0.11, 0.07, Math.abs(out - 0.72)) *
			(smoothStep(-0.88, -0.94, along) + 0.5 * smoothStep(0.9, 0.96, along));
		const edge = bell(out, 0.97, 0.025);
		return withAlpha(
			blend(tint, WHITE, shine + edge * 0.6),
			smoothStep(1, 0.98, out) * (0.05 + 0.6 * out ** 5 + shine * 0.85 + edge * 0.4),
		);
	});
}

export function drop(liquid: Liquid, blur = 0): Draw {
	const box = square(RADIUS * 1.6);
	return sprite(['drop', liquid], box, { resolution: 0.16, blur }, pen => {
		pen.scale(5, 5);
		paintFluid(pen, square(32), 1, liquid, { balls: [[0, 0, 20]] });
	});
}

/** A pool of colour behind the effect. */
export function backlight({ heart }: Stage, colour: string, opacity: number, size = 6.5): Motion {
	const pool = haze(colour);
	return seconds => [put(pool, heart.x, heart.y, size, opacity * (0.92 + 0.08 * Math.sin(seconds * 2.3)), size)];
}

/** A graduated filter across the whole frame, deepest at the height of the effect, so that it reads as the set's own light. */
function graduated({ top, floor, pale }: Stage, colour: string, opacity: number): Motion {
	// On a pale set, a band would look like a smudge.
	const end = pale ? FRAME.height + 600 : floor + 240;
	const box = { x: -140, y: top, width: FRAME.width + 280, height: Math.min(end, FRAME.height) + 20 - top };
	const tone = channelsOf(colour);
	const filter = sprite(['filter', colour, end], box, { resolution: 0.08 }, pen =>
		field(pen, box, 12, (_, y) =>
			withAlpha(tone, smoothStep(top + 60, top + 460, y) * smoothStep(end, floor - 160, y)),
		),
	);
	return () => [{ ...filter, opacity }];
}

/** Dims a dark set behind the effect. A pale one is left clean. */
export function dimming(stage: Stage, strength = 0.25): Motion {
	return stage.pale ? () => [] : graduated(stage, mix(stage.lighting.dark, '#000000', 0.25), strength);
}

/** Steam, spray and light show only against something deeper. Black would dirty a pale set, so that deepens in its own colour. */
export function shade(stage: Stage, strength = 0.55): Motion {
	return stage.pale
		? graduated(stage, mix(stage.lighting.mid, stage.lighting.dark, 0.6), strength * 0.9)
		: dimming(stage, strength);
}
