import type { Draft } from './types';
import type { Fault } from './validation/fault';

/** One try at a script. `faults` are those that the writer found itself, in words that never reached the draft. */
export interface Attempt {
	draft: Draft | null;
	faults: Fault[];
}

/** Writes a draft, given why each earlier one was rejected. */
export type Writer = (rejections: readonly Fault[][]) => Promise<Attempt>;
