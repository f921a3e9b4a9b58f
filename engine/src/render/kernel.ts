import { readFileSync } from 'node:fs';
import { builtFile } from '../builtFiles';

const PAGE_BYTES = 65_536;
/**
 * Pages cost nothing until they are used. V8 counts them all, though, and so collects garbage once or twice for each
 * scene, which frees the last one's canvases and planes.
 */
const GROWTH_BYTES = 64 * 2 ** 20;
/** The routine reads 16 bytes at a time, and so a little past the end of a plane. */
const SLACK_BYTES = 32;

/** See the assembly folder. */
interface Routines {
	memory: { buffer: ArrayBuffer; grow(pages: number): void };
	firstFreeAddress(): number;
	splitPlanes(...values: number[]): void;
	findSpans(...values: number[]): number;
	blendPlane(...values: number[]): void;
}

// Node has WebAssembly, but its types come only with the DOM's.
declare const WebAssembly: {
	Module: new (bytes: Uint8Array) => object;
	Instance: new (module: object) => { exports: Routines };
};

let compiled: object | undefined;

/** The blend routine with a memory of its own, which is handed out in order and never freed. */
export class Kernel {
	readonly routines: Routines;
	private next: number;

	constructor() {
		compiled ??= new WebAssembly.Module(readFileSync(builtFile('blend.wasm')));
		this.routines = new WebAssembly.Instance(compiled).exports;
		this.next = this.routines.firstFreeAddress();
	}

	/** Growing the memory detaches every earlier view of it. */
	allocate(bytes: number): number {
		const address = Math.ceil(this.next / 16) * 16;
		this.next = address + bytes + SLACK_BYTES;
		const missing = this.next - this.routines.memory.buffer.byteLength;
		if (missing > 0) {
			this.routines.memory.grow(Math.ceil((missing + GROWTH_BYTES) / PAGE_BYTES));
		}
		return address;
	}

	/** Lends memory for the length of a call. */
	borrow<Result>(bytes: number, use: (address: number) => Result): Result {
		const before = this.next;
		const result = use(this.allocate(bytes));
		this.next = before;
		return result;
	}

	view(address: number, bytes: number): Uint8Array {
		return new Uint8Array(this.routines.memory.buffer, address, bytes);
	}
}
