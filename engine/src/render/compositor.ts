import type { Box } from '../geometry';
import { Bakery, pictureFor, type Planes } from './bakery';
import { type Draw, FRAME, FRAME_BYTES, type Picture } from './frame';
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

type Edges = NonNullable<ReturnType<typeof visibleEdges>>;

/** A draw that shows, with its picture painted. */
interface Baked {
	draw: Draw;
	edges: Edges;
	picture: Picture;
	planes: Planes;
}

function hidesAll({ draw: { opacity = 1 }, edges: { left, top, right, bottom }, planes }: Baked): boolean {
	return planes.opaque && opacity >= 1 && right - left === FRAME.width && bottom - top === FRAME.height;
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
	async prepare(draws: readonly Draw[]): Promise<Baked[]> {
		const baked = [];
		for (const draw of draws) {
			const edges = visibleEdges(draw);
			if (edges) {
				const picture = pictureFor(draw);
				baked.push({ draw, edges, picture, planes: await this.bakery.planesOf(picture) });
			}
		}
		return baked;
	}

	/** The draws over `backdrop`, or over black. The result is valid until the next call. */
	async compose(draws: readonly Draw[], backdrop?: Uint8Array): Promise<Uint8Array> {
		const baked = await this.prepare(draws);
		const frame = this.kernel.view(this.frame, FRAME_BYTES);
		const cover = baked.findLastIndex(hidesAll);
		if (cover < 0 && backdrop) {
			frame.set(backdrop);
		} else if (cover < 0) {
			frame.fill(16, 0, LUMA_BYTES).fill(128, LUMA_BYTES);
		}
		for (const each of baked.slice(Math.max(0, cover))) {
			const { width, height, luma, alpha, chroma, lumaSpans, chromaSpans } = each.planes;
			const quarter = (width * height) / 4;
			this.blend(each, 1, 0, luma, alpha, lumaSpans);
			this.blend(each, 0.5, LUMA_BYTES, chroma, chroma + 2 * quarter, chromaSpans);
			this.blend(each, 0.5, LUMA_BYTES * 1.25, chroma + quarter, chroma + 2 * quarter, chromaSpans);
		}
		return frame;
	}

	/** One plane, at `scale` of the frame's size, which starts `target` bytes into the frame. */
	private blend(baked: Baked, scale: number, target: number, source: number, alpha: number, spans: number): void {
		const { draw, edges, picture, planes } = baked;
		this.kernel.routines.blendPlane(
			this.frame + target,
			FRAME.width * scale,
			source,
			planes.opaque ? 0 : alpha,
			spans,
			planes.width * scale,
			planes.height * scale,
			draw.x * scale,
			draw.y * scale,
			picture.width / draw.width,
			picture.height / draw.height,
			edges.left * scale,
			edges.top * scale,
			edges.right * scale,
			edges.bottom * scale,
			Math.min(1, draw.opacity ?? 1),
		);
	}
}
