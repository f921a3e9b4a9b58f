import { mkdtemp, open, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import onnxProto, { type onnx as Onnx } from 'onnx-proto';
import { z } from 'zod';
import { Nodes, type Value } from '../../models/nodes';
import { openSession, type Session } from '../../models/runtime';

const { onnx } = onnxProto;
const { FLOAT } = onnx.TensorProto.DataType;

const WEIGHTS_LINK = 'weights.safetensors';
const LENGTH_BYTES = 8;
const weightSchema = z.object({
	dtype: z.literal('F32'),
	shape: z.array(z.int()),
	data_offsets: z.tuple([z.int(), z.int()]),
});

/** An ONNX graph under construction. Its weights stay in a safetensors file, which the runtime reads in place. */
export class Graph extends Nodes {
	private readonly inputs: Onnx.IValueInfoProto[] = [];
	private readonly outputs: Onnx.IValueInfoProto[] = [];

	constructor(
		private readonly header: Record<string, unknown>,
		private readonly dataStart: number,
	) {
		super();
	}

	/** A string in the shape names a size that varies between runs. */
	input(name: string, shape: (number | string)[]): Value {
		const dim = shape.map(size => (typeof size === 'string' ? { dimParam: size } : { dimValue: size }));
		this.inputs.push({ name, type: { tensorType: { elemType: FLOAT, shape: { dim } } } });
		return name;
	}

	output(name: string, value: Value): void {
		this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
		this.outputs.push({ name, type: { tensorType: { elemType: FLOAT } } });
	}

	weight(name: string): Value {
		const { shape, data_offsets: offsets } = weightSchema.parse(this.header[name], {
			error: () => `The model has no 32-bit weight named ${name}.`,
		});
		const place = { location: WEIGHTS_LINK, offset: this.dataStart + offsets[0], length: offsets[1] - offsets[0] };
		return this.constant({
			name,
			dims: shape,
			dataType: FLOAT,
			dataLocation: onnx.TensorProto.DataLocation.EXTERNAL,
			externalData: Object.entries(place).map(([key, value]) => ({ key, value: String(value) })),
		});
	}

	encode(): Uint8Array {
		const initializer = [...this.constants.values()];
		const graph = { name: 'network', node: this.nodes, initializer, input: this.inputs, output: this.outputs };
		return onnx.ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 17 }], graph }).finish();
	}
}

/** Opens the network that `describe` draws over the weights in a safetensors file. */
export async function openNetwork(
	weightsPath: string,
	describe: (graph: Graph) => void,
	threads: number,
): Promise<Session> {
	const graph = await emptyGraph(weightsPath);
	describe(graph);
	// ONNX looks for weights beside the graph, and the model's own folder may be read-only.
	const dir = await mkdtemp(join(tmpdir(), 'adstudio-network-'));
	try {
		await symlink(weightsPath, join(dir, WEIGHTS_LINK));
		await writeFile(join(dir, 'graph.onnx'), graph.encode());
		return await openSession(join(dir, 'graph.onnx'), threads);
	} finally {
		await rm(dir, { recursive: true });
	}
}

async function emptyGraph(weightsPath: string): Promise<Graph> {
	const file = await open(weightsPath);
	try {
		const read = async (length: number, position: number) =>
			(await file.read(Buffer.alloc(length), 0, length, position)).buffer;
		const length = Number((await read(LENGTH_BYTES, 0)).readBigUInt64LE());
		if (length > (await file.stat()).size) {
			throw new Error(`${weightsPath} is not a safetensors file.`);
		}
		return new Graph(JSON.parse((await read(length, LENGTH_BYTES)).toString()), LENGTH_BYTES + length);
	} finally {
		await file.close();
	}
}
