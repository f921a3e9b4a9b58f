import type { Size } from '../../geometry';
import { Hull, type Lens } from './hull';
import { type Bead, elongated, type Shape } from './shapes';

/** Samples along each side of a pixel. A sample is one bit, so a word holds a row of eight pixels. */
const SAMPLES = 4;

export type { Lens };

/** A short string of beads is a row of balls, each of which shapes the outline. A long one is a curve. */
const FEW_BEADS = 6;
/** The cosine of the turn. */
const GENTLE_TURN = 0.93;

/** The place in a flat list of the point that lies farthest in a direction. */
function farthest(points: number[], x: number, y: number): number {
	let best = 0;
	let most = -Infinity;
	for (let i = 0; i < points.length; i += 2) {
		const distance = (points[i] ?? 0) * x + (points[i + 1] ?? 0) * y;
		if (distance > most) {
			most = distance;
			best = i;
		}
	}
	return best;
}

function bitsPerNibble(word: number): number {
	const pairs = word - ((word >>> 1) & 0x55555555);
	return (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
}

/**
 * The union of many shapes. A canvas spends several times as long on a body's hundreds of overlapping pieces,
 * and its anti-aliasing leaves hairlines where they meet.
 */
export class Stencil {
	private readonly rows: number;
	private readonly columns: number;
	private readonly stride: number;
	private readonly bits: Int32Array;
	private readonly lens: Lens;
	/** The piece that is being filled. */
	private piece: Hull;
	/** A sweep's next ring, which ends one slab and starts the next, and so is traced once for both. */
	private ahead: Hull;

	constructor(
		private readonly size: Size,
		{ offsetX, offsetY, scaleX, scaleY }: Lens,
	) {
		this.rows = size.height * SAMPLES;
		this.columns = size.width * SAMPLES;
		this.stride = Math.ceil(size.width / 8);
		this.bits = new Int32Array(this.rows * this.stride);
		this.lens = {
			offsetX: offsetX * SAMPLES,
			offsetY: offsetY * SAMPLES,
			scaleX: scaleX * SAMPLES,
			scaleY: scaleY * SAMPLES,
		};
		this.piece = new Hull(this.rows, this.lens);
		this.ahead = new Hull(this.rows, this.lens);
	}

	fill(shape: Shape): void {
		if (shape.kind === 'outline') {
			this.fillOutline(shape.points);
		} else if (shape.kind === 'sweep') {
			this.fillSweep(shape.rings);
		} else {
			this.fillBeads(shape.beads);
		}
	}

	/** Moves each pixel of `alpha` towards `strength` by how much of it is covered, and clears the stencil. */
	print(alpha: Uint8Array, strength: number): void {
		const { bits, stride } = this;
		const { width, height } = this.size;
		for (let y = 0; y < height; y++) {
			for (let word = 0; word < stride; word++) {
				const top = y * SAMPLES * stride + word;
				const a = bits[top] ?? 0;
				const b = bits[top + stride] ?? 0;
				const c = bits[top + 2 * stride] ?? 0;
				const d = bits[top + 3 * stride] ?? 0;
				if ((a | b | c | d) === 0) {
					continue;
				}
				if ((a & b & c & d) === -1) {
					for (let pixel = y * width + word * 8, end = pixel + 8; pixel < end; pixel++) {
						alpha[pixel] = strength;
					}
					continue;
				}
				let even = 0;
				let odd = 0;
				for (let row = 0; row < SAMPLES; row++) {
					const counts = bitsPerNibble(bits[top + row * stride] ?? 0);
					even += counts & 0x0f0f0f0f;
					odd += (counts >>> 4) & 0x0f0f0f0f;
				}
				const count = Math.min(8, width - word * 8);
				for (let i = 0, pixel = y * width + word * 8; i < count; i++, pixel++) {
					const covered = ((i & 1 ? odd : even) >>> ((i >> 1) * 8)) & 0xff;
					const under = alpha[pixel] ?? 0;
					alpha[pixel] = under + (((strength - under) * covered) >> 4);
				}
			}
		}
		bits.fill(0);
	}

	private fillSweep(rings: number[][]): void {
		let last: number[] | undefined;
		for (const ring of rings) {
			const { piece, ahead } = this;
			ahead.addRing(ring);
			if (last) {
				this.addSides(last, ring);
				this.flush();
			}
			this.piece = ahead;
			this.ahead = piece;
			last = ring;
		}
		this.piece.clear();
	}

	/** Of all the edges between two rings, only the outermost on each side can show. */
	private addSides(ring: number[], next: number[]): void {
		let alongX = 0;
		let alongY = 0;
		for (let i = 0; i < ring.length; i += 2) {
			alongX += (next[i] ?? 0) - (ring[i] ?? 0);
			alongY += (next[i + 1] ?? 0) - (ring[i + 1] ?? 0);
		}
		for (let side = -1; side <= 1; side += 2) {
			const from = farthest(ring, side * alongY, -side * alongX);
			const to = farthest(next, side * alongY, -side * alongX);
			this.piece.addEdge(ring[from] ?? 0, ring[from + 1] ?? 0, next[to] ?? 0, next[to + 1] ?? 0);
		}
	}

	/** Where the line hardly turns, each piece starts on the last one's end, and no disc is needed to join them. */
	private fillBeads(beads: readonly Bead[]): void {
		let lastX = 0;
		let lastY = 0;
		beads.forEach((bead, i) => {
			const next = beads[i + 1];
			if (!next) {
				this.fillDisc(bead);
				return;
			}
			const length = Math.sqrt((next[0] - bead[0]) ** 2 + (next[1] - bead[1]) ** 2) || 1;
			const acrossX = (bead[1] - next[1]) / length;
			const acrossY = (next[0] - bead[0]) / length;
			const smooth = beads.length > FEW_BEADS && acrossX * lastX + acrossY * lastY > GENTLE_TURN;
			if (!smooth) {
				this.fillDisc(bead);
			}
			const startX = (smooth ? lastX : acrossX) * bead[2];
			const startY = (smooth ? lastY : acrossY) * bead[2];
			const endX = acrossX * next[2];
			const endY = acrossY * next[2];
			this.piece.addEdge(bead[0] - startX, bead[1] - startY, bead[0] + startX, bead[1] + startY);
			this.piece.addEdge(bead[0] + startX, bead[1] + startY, next[0] + endX, next[1] + endY);
			this.piece.addEdge(next[0] - endX, next[1] - endY, next[0] + endX, next[1] + endY);
			this.piece.addEdge(bead[0] - startX, bead[1] - startY, next[0] - endX, next[1] - endY);
			this.flush();
			lastX = acrossX;
			lastY = acrossY;
		});
	}

	private fillDisc([x, y, radius]: Bead): void {
		const { offsetX, offsetY, scaleX, scaleY } = this.lens;
		const centreX = offsetX + x * scaleX;
		const centreY = offsetY + y * scaleY;
		const reach = Math.abs(radius * scaleX);
		const end = Math.min(this.rows, centreY + reach);
		for (let row = Math.max(0, Math.ceil(centreY - reach)); row < end; row++) {
			const half = Math.sqrt(Math.max(0, reach * reach - (row - centreY) * (row - centreY)));
			this.span(row, centreX - half, centreX + half);
		}
	}

	private fillOutline(points: number[]): void {
		const { offsetX, offsetY, scaleX, scaleY } = this.lens;
		// A crossing is stored as row * pitch + x, so that one sort puts them all in reading order.
		const pitch = this.columns + 1;
		const crossings: number[] = [];
		for (let i = 0, j = points.length - 2; i < points.length; j = i, i += 2) {
			const x0 = offsetX + (points[j] ?? 0) * scaleX;
			const y0 = offsetY + (points[j + 1] ?? 0) * scaleY;
			const x1 = offsetX + (points[i] ?? 0) * scaleX;
			const y1 = offsetY + (points[i + 1] ?? 0) * scaleY;
			const end = Math.min(this.rows, Math.max(y0, y1));
			for (let row = Math.max(0, Math.ceil(Math.min(y0, y1))); row < end; row++) {
				const x = Math.round(x0 + ((row - y0) * (x1 - x0)) / (y1 - y0));
				crossings.push(row * pitch + Math.max(0, Math.min(pitch - 1, x)));
			}
		}
		const sorted = new Int32Array(crossings).sort();
		for (let i = 0; i < sorted.length; i += 2) {
			const [from, to] = [sorted[i] ?? 0, sorted[i + 1] ?? 0];
			this.span(Math.floor(from / pitch), from % pitch, to % pitch);
		}
	}

	/** Fills the piece, together with the ring ahead if there is one. */
	private flush(): void {
		const { piece, ahead } = this;
		const end = Math.max(piece.endRow, ahead.endRow);
		for (let row = Math.min(piece.firstRow, ahead.firstRow); row < end; row++) {
			const left = piece.lefts[row] ?? 0;
			const right = piece.rights[row] ?? 0;
			const nextLeft = ahead.lefts[row] ?? 0;
			const nextRight = ahead.rights[row] ?? 0;
			this.span(row, left < nextLeft ? left : nextLeft, right > nextRight ? right : nextRight);
		}
		piece.clear();
	}

	private span(row: number, left: number, right: number): void {
		if (left >= right) {
			return;
		}
		const first = Math.max(0, Math.ceil(left) | 0);
		const last = Math.min(this.columns, Math.ceil(right) | 0) - 1;
		if (first > last) {
			return;
		}
		const start = row * this.stride;
		let mask = -1 << (first & 31);
		for (let word = start + (first >> 5), end = start + (last >> 5); word <= end; word++, mask = -1) {
			this.bits[word] = (this.bits[word] ?? 0) | (word === end ? mask & (-1 >>> (31 - (last & 31))) : mask);
		}
	}
}

/** Lays shapes over one another, each group at its own strength. */
export function printed(layers: [shapes: Shape[], strength: number][], size: Size, lens: Lens): Uint8Array {
	const alpha = new Uint8Array(size.width * size.height);
	const stencil = new Stencil(size, lens);
	for (const [shapes, strength] of layers.filter(([shapes]) => shapes.length > 0)) {
		elongated(shapes).forEach(shape => stencil.fill(shape));
		stencil.print(alpha, strength);
	}
	return alpha;
}
