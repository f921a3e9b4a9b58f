import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import type { Size } from '../geometry';
import type { Draw, Picture } from './frame';
import type { Kernel } from './kernel';

/** The routine reads at most two source pixels for each one that it draws. */
const MAX_SHRINK = 1.9;

/** Addresses of a picture's planes in the kernel's memory. Their size is the picture's, rounded up to even. */
export interface Planes extends Size {
	luma: number;
	alpha: number;
	/** U, V and alpha, each at half the size. */
	chroma: number;
	lumaSpans: number;
	chromaSpans: number;
	opaque: boolean;
}

/** The picture of a draw, reduced by halves if it is drawn too small to be sampled well. */
export function pictureFor({ picture, width, height }: Draw): Picture {
	const reduce = (from: number, to: number) =>
		Math.ceil(from / 2 ** Math.max(0, Math.ceil(Math.log2(from / Math.max(to, 1) / MAX_SHRINK))));
	const size = { width: reduce(picture.width, width), height: reduce(picture.height, height) };
	if (size.width === picture.width && size.height === picture.height) {
		return picture;
	}
	const raw = { width: picture.width, height: picture.height, channels: 4 } as const;
	return {
		...size,
		key: picture.key,
		paint: async () =>
			sharp(await picture.paint(), { raw })
				.resize({ ...size, fit: 'fill' })
				.raw()
				.toBuffer(),
	};
}

/** Paints each picture once, as YUV planes. A folder shares them between the stages and processes of one ad. */
export class Bakery {
	private readonly baked = new Map<string, Planes>();

	constructor(
		private readonly kernel: Kernel,
		private readonly dir: string,
	) {
		mkdirSync(dir, { recursive: true });
	}

	async planesOf(picture: Picture): Promise<Planes> {
		const key = `${picture.width}x${picture.height} ${picture.key}`;
		const planes = this.baked.get(key) ?? (await this.bake(picture, key));
		this.baked.set(key, planes);
		return planes;
	}

	private async bake(picture: Picture, key: string): Promise<Planes> {
		const { kernel } = this;
		const width = picture.width + (picture.width % 2);
		const height = picture.height + (picture.height % 2);
		const area = width * height;
		const bytes = area * 2.75;
		const luma = kernel.allocate(bytes);
		const [alpha, chroma] = [luma + area, luma + 2 * area];

		const file = join(this.dir, createHash('sha1').update(key).digest('hex'));
		if (existsSync(file)) {
			kernel.view(luma, bytes).set(readFileSync(file));
		} else {
			const rgba = await picture.paint();
			if (rgba.length !== picture.width * picture.height * 4) {
				throw new Error(`The picture ${key} painted ${rgba.length} bytes`);
			}
			kernel.borrow(rgba.length, address => {
				kernel.view(address, rgba.length).set(rgba);
				kernel.routines.splitPlanes(address, picture.width, picture.height, luma, alpha, chroma);
			});
			// Others see the whole file or none of it. Over a thousand pictures, waiting on the thread pool costs seconds.
			const partial = `${file}.${process.pid}.part`;
			writeFileSync(partial, kernel.view(luma, bytes));
			renameSync(partial, file);
		}

		const [lumaSpans, chromaSpans] = [kernel.allocate(height * 4), kernel.allocate(height * 2)];
		const opaque = Boolean(kernel.routines.findSpans(alpha, width, height, lumaSpans));
		kernel.routines.findSpans(chroma + area / 2, width / 2, height / 2, chromaSpans);
		return { width, height, luma, alpha, chroma, lumaSpans, chromaSpans, opaque };
	}
}
