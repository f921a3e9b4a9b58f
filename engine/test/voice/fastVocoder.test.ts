import { readFile } from 'node:fs/promises';
import fc from 'fast-check';
import onnxProto from 'onnx-proto';
import { describe, expect, it } from 'vitest';
import { engineSettingsSchema } from '../../src';
import { Nodes } from '../../src/models/nodes';
import { openSession, Tensor } from '../../src/models/runtime';
import { seededRandom } from '../../src/random';
import { fastConvolution } from '../../src/voice/kokoro/fastConvolution';
import { kokoroFiles } from '../../src/voice/kokoro/files';
import { extractPart, PARTS, TENSORS } from '../../src/voice/kokoro/graph';
import { openKokoro } from '../../src/voice/kokoro/model';

const random = seededRandom('vocoder');
const noise = (length: number) => Array.from({ length }, () => random.between(-0.5, 0.5));
const tensor = (values: number[], dims: number[]) => new Tensor('float32', values, dims);

/** How far the difference lies below the signal, in decibels. */
function agreement(expected, actual) {
	expect(actual.dims).toEqual(expected.dims);
	const signal = expected.data.reduce((sum, value) => sum + value ** 2, 0);
	const error = expected.data.reduce((sum, value, at) => sum + (value - actual.data[at]) ** 2, 0);
	return 10 * Math.log10(signal / error);
}

describe('the fast vocoder', () => {
	it('convolves as the runtime does, at any length and dilation', async () => {
		const shapes = fc.record({
			length: fc.integer({ min: 1, max: 200 }),
			taps: fc.constantFrom(3, 7, 11),
			dilation: fc.constantFrom(1, 3, 5),
		});
		const channels = 4;
		const property = fc.asyncProperty(shapes, async ({ length, taps, dilation }) => {
			const nodes = new Nodes();
			const kernel = nodes.floats(noise(channels * channels * taps), [channels, channels, taps]);
			const reach = ((taps - 1) / 2) * dilation;
			const plain = nodes.op('Conv', ['signal', kernel], { dilations: [dilation], pads: [reach, reach] });
			const fast = fastConvolution(nodes, 'signal', { kernel, channels, taps, dilation });
			const declare = name => ({ name, type: { tensorType: { elemType: 1 } } });
			const graph = {
				node: nodes.nodes,
				initializer: [...nodes.constants.values()],
				input: [declare('signal')],
				output: [plain, fast].map(declare),
			};
			const model = onnxProto.onnx.ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 20 }], graph });
			const session = await openSession(model.finish(), 1);
			const outputs = await session.run({ signal: tensor(noise(channels * length), [1, channels, length]) });
			expect(agreement(outputs[plain], outputs[fast])).toBeGreaterThan(100);
		});
		await fc.assert(property, { seed: 1, numRuns: 60 });
	});

	it('makes the waveform of the published one', async () => {
		const settings = engineSettingsSchema.parse(process.env);
		const model = await readFile((await kokoroFiles(settings)).model);
		const published = await openSession(
			extractPart(model, PARTS.vocoder, graph => graph),
			1,
		);
		const steps = 42;
		const inputs = {
			style: tensor(noise(256), [1, 256]),
			[TENSORS.pitch]: tensor(
				noise(steps).map(wobble => 200 + 20 * wobble),
				[1, 1, steps],
			),
			[TENSORS.features]: tensor(noise(512 * steps), [1, 512, steps]),
		};
		const { vocoder } = await openKokoro(settings);
		expect(agreement((await published.run(inputs)).waveform, (await vocoder.run(inputs)).waveform)).toBeGreaterThan(80);
	});
});
