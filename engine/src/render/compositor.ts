import type { Box } from '../geometry';
import { Bakery, pictureFor, type Planes } from './bakery';
import { type Draw, FRAME, FRAME_BYTES } from './frame';
import { Kernel } from './kernel';

const LUMA_BYTES = FRAME.width * FRAME.height;
const WHOLE_FRAME: Box = { x: 0, y: 0, ...FRAME };

/** The part of the frame that a draw touches, or null. */
export function visibleEdges(draw: Draw) {
	const clip = draw.clip ?? WHOLE_FRAME;
	const left = Math.max(0, draw.x, clip.x);
	const top = Math.max(0, draw.y, clip.y);
	const right = Math.min(FRAME.width, draw.x + draw.width, clip.x + clip.width);
	const bottom = Math.min(FRAME.height, draw.y + draw.height, clip.y + clip.height);
	const shows = right > left && bottom > top && draw.width >= 2 && draw.height >= 2 && (draw.opacity ?? 1) > 0.002;
	return shows ? { left, top, right, bottom } : null;
}

/** Blends draws into a YUV 4:2:0 frame, which is what the encoder takes, so no frame is ever converted. */
export class Compositor {
	private readonly kernel = new Kernel();
	private readonly frame = this.kernel.allocate(FRAME_BYTES);
	private readonly bakery: Bakery;

	constructor(bakeDir: string) {
		this.bakery = new Bakery(this.kernel, bakeDir);
	}

	/** Paints what the draws need, without drawing them. */
	async prepare(draws: readonly Draw[]): Promise<void> {
		for (const draw of draws.filter(visibleEdges)) {
			await this.bakery.planesOf(pictureFor(draw));
		}
	}

	/** The draws over `backdrop`, or over black. The result is valid until the next call. */
	async compose(draws: readonly Draw[], backdrop?: Uint8Array): Promise<Uint8Array> {
		const frame = this.kernel.view(this.frame, FRAME_BYTES);
		if (backdrop) {
			frame.set(backdrop);
		} else {
			frame.fill(16, 0, LUMA_BYTES).fill(128, LUMA_BYTES);
		}
		for (const draw of draws) {
			const edges = visibleEdges(draw);
			if (edges) {
				const picture = pictureFor(draw);
				const steps = [picture.width / draw.width, picture.height / draw.height];
				this.blend(await this.bakery.planesOf(picture), draw, steps, Object.values(edges));
			}
		}
		return this.kernel.view(this.frame, FRAME_BYTES);
	}

	private blend(planes: Planes, draw: Draw, steps: number[], edges: number[]): void {
		const quarter = (planes.width * planes.height) / 4;
		const chroma = { alpha: planes.chroma + 2 * quarter, spans: planes.chromaSpans, scale: 0.5 };
		for (const { target, source, alpha, spans, scale } of [
			{ target: 0, source: planes.luma, alpha: planes.alpha, spans: planes.lumaSpans, scale: 1 },
			{ target: LUMA_BYTES, source: planes.chroma, ...chroma },
			{ target: LUMA_BYTES * 1.25, source: planes.chroma + quarter, ...chroma },
		]) {
			this.kernel.routines.blendPlane(
				this.frame + target,
				FRAME.width * scale,
				source,
				planes.opaque ? 0 : alpha,
				spans,
				...[planes.width, planes.height, draw.x, draw.y].map(value => value * scale),
				...steps,
				...edges.map(value => value * scale),
				Math.min(1, draw.opacity ?? 1),
			);
		}
	}
}
