import onnxProto, { type onnx as Onnx } from 'onnx-proto';

const { onnx } = onnxProto;
const { FLOAT, INT64 } = onnx.TensorProto.DataType;
const { AttributeType } = onnx.AttributeProto;

/** The name of a tensor in the graph. */
export type Value = string;
type Attributes = Record<string, number | number[] | string | { float: number }>;

/** The operators and constants of an ONNX graph, in the order in which they run. */
export class Nodes {
	readonly nodes: Onnx.INodeProto[] = [];
	readonly constants = new Map<Value, Onnx.ITensorProto>();

	floats(values: number[], dims = [values.length]): Value {
		return this.constant({ dims, dataType: FLOAT, floatData: values });
	}

	ints(values: number[], dims = [values.length]): Value {
		return this.constant({ dims, dataType: INT64, int64Data: values });
	}

	op(opType: string, input: Value[], attributes: Attributes = {}): Value {
		const name = `${opType}${this.nodes.length}`;
		const attribute = Object.entries(attributes).map(([key, value]) => ({ name: key, ...encodeAttribute(value) }));
		this.nodes.push({ opType, input, output: [name], attribute });
		return name;
	}

	protected constant(tensor: Onnx.ITensorProto): Value {
		const name = tensor.name ?? `constant${this.constants.size}`;
		this.constants.set(name, { ...tensor, name });
		return name;
	}
}

function encodeAttribute(value: Attributes[string]): Onnx.IAttributeProto {
	if (typeof value === 'number') {
		return { type: AttributeType.INT, i: value };
	}
	if (typeof value === 'string') {
		return { type: AttributeType.STRING, s: Buffer.from(value) };
	}
	return Array.isArray(value)
		? { type: AttributeType.INTS, ints: value }
		: { type: AttributeType.FLOAT, f: value.float };
}
