import { stacksOf } from '../../errors';

/** The pool sends an error to the parent without its cause, so the causes are written into its stack. */
export function keepingCauses<Input, Result>(task: (input: Input) => Promise<Result>) {
	return (input: Input): Promise<Result> =>
		task(input).catch((error: unknown) => {
			throw error instanceof Error ? Object.assign(error, { stack: stacksOf(error) }) : error;
		});
}
