export interface Fault {
	/** `compliance` and `grounding` make a draft non-compliant; the others only make it unusable. */
	kind: 'compliance' | 'grounding' | 'timing' | 'role' | 'form';
	/** Says what to change, quoting the words, so that it can go back to the writer as it is. */
	message: string;
}
