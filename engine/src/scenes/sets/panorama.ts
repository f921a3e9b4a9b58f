import { execa } from 'execa';
import { clamp, lerp } from '../../geometry';
import { QUIET } from '../../render/encoding';

const WIDTH = 512;
const HEIGHT = 256;
/** The sun is thousands of times brighter than the rest, and would flood the blur. */
const BRIGHTEST = 14;

/** CC0 photographs, each with the headings (as shares of a full turn) that look toward its light. */
export const PANORAMAS = {
	forest: {
		description: 'a sunlit wood',
		headings: [0.1, 0.2, 0.6],
		load: () => import('@pmndrs/assets/hdri/forest.exr.js'),
	},
	arcade: {
		description: 'an arcade of lights',
		headings: [0.3, 0.62, 0.95],
		load: () => import('@pmndrs/assets/hdri/esplanade.exr.js'),
	},
	meadow: {
		description: 'a misty meadow',
		headings: [0.58, 0.55, 0.5],
		load: () => import('@pmndrs/assets/hdri/sunrise.exr.js'),
	},
	piazza: {
		description: 'an old square',
		headings: [0.2, 0.36, 0.1],
		load: () => import('@pmndrs/assets/hdri/sunset.exr.js'),
	},
	quay: {
		description: 'a quay',
		headings: [0.66, 0.58],
		load: () => import('@pmndrs/assets/hdri/sunset.exr.js'),
	},
};
export type PanoramaName = keyof typeof PANORAMAS;

/** Linear light, as three planes: red, green and blue. */
type LightPlanes = readonly Float32Array[];

function fromHalf(bits: number): number {
	const [exponent, fraction] = [(bits >> 10) & 31, (bits & 1023) / 1024];
	return (bits >> 15 ? -1 : 1) * (exponent ? 2 ** (exponent - 15) * (1 + fraction) : 2 ** -14 * fraction);
}

/** Newer ffmpeg decodes these to half floats, and clips the light at 1 if it is asked to convert them. */
function floatsOf(bytes: ArrayBuffer): Float32Array {
	const isHalf = bytes.byteLength === 3 * WIDTH * HEIGHT * Uint16Array.BYTES_PER_ELEMENT;
	return isHalf ? Float32Array.from(new Uint16Array(bytes), fromHalf) : new Float32Array(bytes);
}

async function decode(name: PanoramaName): Promise<LightPlanes> {
	const { default: dataUrl } = await PANORAMAS[name].load();
	const input = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
	// ffmpeg cannot tell where a piped EXR ends, so it is told.
	const flags = ['-f', 'exr_pipe', '-frame_size', `${input.length}`, '-i', '-', '-f', 'rawvideo', '-'];
	const { stdout } = await execa('ffmpeg', [...QUIET, ...flags], {
		input,
		encoding: 'buffer',
		stripFinalNewline: false,
	});
	const raw = floatsOf(Uint8Array.from(stdout).buffer);
	const area = WIDTH * HEIGHT;
	// Round a bare sun, the files' compression overflows and leaves nothing but blue.
	const isSun = (pixel: number) => Math.abs(raw[area + pixel] ?? 0) > 100 * Math.abs(raw[pixel] ?? 0) + 0.01;
	const values = raw.map((value, offset) => (isSun(offset % area) ? BRIGHTEST : clamp(value || 0, 0, BRIGHTEST)));
	return [2, 0, 1].map(plane => values.subarray(plane * area, (plane + 1) * area));
}

interface View {
	width: number;
	height: number;
	heading: number;
	/** The row on which the horizon lies. */
	horizon: number;
	/** In the view's pixels, as is the radius of the blur. */
	focalLength: number;
	blur: number;
}

function project(plane: Float32Array, { width, height, heading, horizon, focalLength }: View): Float32Array {
	const read = (x: number, y: number) => plane[clamp(y, 0, HEIGHT - 1) * WIDTH + (x % WIDTH)] ?? 0;
	return new Float32Array(width * height).map((_, pixel) => {
		const [right, down] = [(pixel % width) - width / 2, Math.floor(pixel / width) - horizon];
		const u = (1 + heading + Math.atan2(right, focalLength) / (2 * Math.PI)) * WIDTH;
		const v = (0.5 + Math.atan2(down, Math.hypot(right, focalLength)) / Math.PI) * HEIGHT;
		const [x, y] = [Math.floor(u), Math.floor(v)];
		return lerp(lerp(read(x, y), read(x + 1, y), u - x), lerp(read(x, y + 1), read(x + 1, y + 1), u - x), v - y);
	});
}

/** Averages over a disc, as a lens does, which turns each bright point into a circle. */
function defocus(plane: Float32Array, { width, height, blur }: View): Float32Array {
	const sums = new Float64Array(plane.length + 1);
	plane.forEach((value, pixel) => (sums[pixel + 1] = (sums[pixel] ?? 0) + value));
	const reaches = Array.from({ length: blur * 2 + 1 }, (_, row) =>
		Math.round(Math.sqrt(blur ** 2 - (row - blur) ** 2)),
	);
	return plane.map((_, pixel) => {
		const [x, y] = [pixel % width, Math.floor(pixel / width)];
		let [total, count] = [0, 0];
		for (let row = 0; row < reaches.length; row++) {
			const start = clamp(y + row - blur, 0, height - 1) * width;
			const reach = reaches[row] ?? 0;
			const [from, to] = [Math.max(0, x - reach), Math.min(width, x + reach + 1)];
			total += (sums[start + to] ?? 0) - (sums[start + from] ?? 0);
			count += to - from;
		}
		return total / count;
	});
}

/** A perspective view of a panorama, far out of focus. */
export async function defocusedView(name: PanoramaName, view: View): Promise<LightPlanes> {
	return (await decode(name)).map(plane => defocus(project(plane, view), view));
}
