import { type Session, Tensor } from '../../models/runtime';
import type { Picture } from '../picture';

type Input = InstanceType<typeof Tensor>;

export interface Output {
	values: Float32Array;
	dims: readonly number[];
}

/** How a network expects its colours: which channel goes in each plane, and that plane's mean and spread. */
export type Planes = readonly { channel: number; mean: number; spread: number }[];

export const IMAGENET_PLANES: Planes = [
	{ channel: 0, mean: 0.485, spread: 0.229 },
	{ channel: 1, mean: 0.456, spread: 0.224 },
	{ channel: 2, mean: 0.406, spread: 0.225 },
];

export function floatTensor(values: Float32Array | number[], dims: readonly number[]): Input {
	return new Tensor('float32', values, dims);
}

export function pixelTensor({ rgb, width, height }: Picture, planes: Planes): Input {
	const area = width * height;
	const values = new Float32Array(3 * area);
	planes.forEach(({ channel, mean, spread }, plane) => {
		for (let pixel = 0; pixel < area; pixel++) {
			values[plane * area + pixel] = ((rgb[pixel * 3 + channel] ?? 0) / 255 - mean) / spread;
		}
	});
	return floatTensor(values, [1, 3, height, width]);
}

/** Runs a network, and gives a reader of its outputs by name; with no name, the first. */
export async function run(session: Session, inputs: Record<string, Input>): Promise<(name?: string) => Output> {
	const outputs = await session.run(inputs);
	return (name = session.outputNames[0]) => {
		const output = outputs[name ?? ''];
		if (!(output?.data instanceof Float32Array)) {
			throw new Error(`The network gave no output named ${name}.`);
		}
		return { values: output.data, dims: output.dims };
	};
}
