/** Maps centimetres to pixels: pixel = offset + centimetres * scale. */
export interface Lens {
	offsetX: number;
	offsetY: number;
	scaleX: number;
	scaleY: number;
}

/** A convex shape, as the left and right end of each row that its edges cross. */
export class Hull {
	readonly lefts: Float32Array;
	readonly rights: Float32Array;
	firstRow: number;
	endRow = 0;

	constructor(
		private readonly rows: number,
		private readonly lens: Lens,
	) {
		this.lefts = new Float32Array(rows).fill(Infinity);
		this.rights = new Float32Array(rows).fill(-Infinity);
		this.firstRow = rows;
	}

	addEdge(fromX: number, fromY: number, toX: number, toY: number): void {
		const { lefts, rights, lens } = this;
		const y0 = lens.offsetY + fromY * lens.scaleY;
		const y1 = lens.offsetY + toY * lens.scaleY;
		const first = Math.max(0, Math.ceil(y0 < y1 ? y0 : y1) | 0);
		const end = Math.min(this.rows, Math.ceil(y0 < y1 ? y1 : y0) | 0);
		if (first >= end) {
			return;
		}
		const slope = ((toX - fromX) * lens.scaleX) / (y1 - y0);
		let x = lens.offsetX + fromX * lens.scaleX + (first - y0) * slope;
		for (let row = first; row < end; row++, x += slope) {
			if (x < (lefts[row] ?? 0)) {
				lefts[row] = x;
			}
			if (x > (rights[row] ?? 0)) {
				rights[row] = x;
			}
		}
		this.firstRow = Math.min(this.firstRow, first);
		this.endRow = Math.max(this.endRow, end);
	}

	addRing(ring: number[]): void {
		for (let i = 0, j = ring.length - 2; i < ring.length; j = i, i += 2) {
			this.addEdge(ring[j] ?? 0, ring[j + 1] ?? 0, ring[i] ?? 0, ring[i + 1] ?? 0);
		}
	}

	clear(): void {
		for (let row = this.firstRow; row < this.endRow; row++) {
			this.lefts[row] = Infinity;
			this.rights[row] = -Infinity;
		}
		this.firstRow = this.rows;
		this.endRow = 0;
	}
}
