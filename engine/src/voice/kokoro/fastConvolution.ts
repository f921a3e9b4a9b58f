import type { Nodes, Value } from '../../models/nodes';

/** How many samples each window yields. More would save a few products, and cost memory and longer transforms. */
const HOP = 16;

interface Convolution {
	/** [channels, channels, taps] */
	kernel: Value;
	channels: number;
	taps: number;
	dilation: number;
}

/** One real product of the transform: a cosine of this many radians a sample, and its share of the result. */
interface Wave {
	step: number;
	phase: number;
	share: number;
}

/**
 * A Fourier transform of `window` samples in real numbers alone. A complex product is three real ones, since
 * cos(a + p) cos(b + p) cos(c + p), summed over three phases p a third of a turn apart, is 3/4 cos(a + b + c).
 */
function wavesOf(window: number): Wave[] {
	return Array.from({ length: Math.floor(window / 2) + 1 }, (_, cycles) => {
		const step = (2 * Math.PI * cycles) / window;
		return (2 * cycles) % window === 0
			? [{ step, phase: 0, share: 1 / window }]
			: [0, 1, 2].map(third => ({ step, phase: (2 * Math.PI * third) / 3, share: 8 / (3 * window) }));
	}).flat();
}

/**
 * Convolves [1, channels, time] to the same length, by overlap-save: each window of samples is transformed, the
 * channels are mixed once for each wave instead of once for each tap and sample, and the result is transformed back.
 */
export function fastConvolution(graph: Nodes, signal: Value, { kernel, channels, taps, dilation }: Convolution): Value {
	const window = HOP + taps - 1;
	const waves = wavesOf(window);
	const table = (length: number, at: (wave: Wave, position: number) => number, dims = [waves.length, length]) =>
		graph.floats(
			waves.flatMap(wave => Array.from({ length }, (_, position) => at(wave, position))),
			dims,
		);
	const reshape = (value: Value, shape: number[]) => graph.op('Reshape', [value, graph.ints(shape)]);
	const swap = (value: Value, shape: number[]) =>
		dilation === 1 ? value : graph.op('Transpose', [reshape(value, shape)], { perm: [0, 2, 1] });

	// The runtime works this out once, when it loads the graph.
	const ofKernel = table(taps, ({ step, phase }, tap) => Math.cos(phase - step * tap));
	const mixes = graph.op('Gemm', [ofKernel, reshape(kernel, [-1, taps])], { transB: 1 });

	// With every row padded to whole hops, all rows can be transformed as one. A dilated kernel has a row for each offset.
	const length = graph.op('Shape', [signal], { start: 2 });
	const reach = ((taps - 1) / 2) * dilation;
	const lacking = graph.op('Mod', [graph.op('Sub', [graph.ints([-2 * reach]), length]), graph.ints([HOP * dilation])]);
	const after = graph.op('Add', [lacking, graph.ints([reach])]);
	const padded = graph.op('Pad', [signal, graph.op('Concat', [graph.ints([0, 0, reach, 0, 0]), after], { axis: 0 })]);
	const row = reshape(swap(padded, [channels, -1, dilation]), [1, 1, -1]);
	const ofSignal = table(window, ({ step, phase }, at) => Math.cos(phase + step * at), [waves.length, 1, window]);
	const spectra = graph.op('Conv', [row, ofSignal], { strides: [HOP], pads: [0, taps - 1] });

	const byWave = (value: Value) => reshape(value, [waves.length, channels, -1]);
	const mixed = graph.op('MatMul', [byWave(mixes), byWave(spectra)]);

	const back = table(HOP, ({ step, phase, share }, at) => share * Math.cos(phase - step * at));
	const rows = graph.op('Gemm', [reshape(mixed, [waves.length, -1]), back], { transA: 1 });
	const whole = reshape(swap(rows, [channels, dilation, -1]), [1, channels, -1]);
	return graph.op('Slice', [whole, graph.ints([0]), length, graph.ints([2])]);
}
