import { itemAt } from '../../lists';
import { floatOutput, type FloatTensor, type Session, Tensor } from '../../models/runtime';
import type { Picture } from '../picture';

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

export function floatTensor(values: Float32Array | number[], dims: readonly number[]): FloatTensor {
	return new Tensor('float32', values, dims);
}

export function pixelTensor({ rgb, width, height }: Picture, planes: Planes): FloatTensor {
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
export async function run(session: Session, inputs: Record<string, FloatTensor>): Promise<(name?: string) => Output> {
	const outputs = await session.run(inputs);
	return (name = itemAt(session.outputNames, 0)) => {
		const { data, dims } = floatOutput(outputs, name);
		return { values: data, dims };
	};
}
