import { toProblem } from './problem';

export type KeyedSender = <Answer>(input: unknown, send: (key: string) => Promise<Answer>) => Promise<Answer>;

/**
 * Gives each tap one idempotency key. The same input keeps its key until the server has said yes or no,
 * so a double tap, or Retry after a time-out, moves credits once.
 */
export function createKeyedSender(newKey: () => string): KeyedSender {
	let open: { fingerprint: string; key: string } | null = null;
	return async (input, send) => {
		const fingerprint = JSON.stringify([input]);
		const attempt = open?.fingerprint === fingerprint ? open : { fingerprint, key: newKey() };
		open = attempt;
		function settle() {
			open = open === attempt ? null : open;
		}
		try {
			const answer = await send(attempt.key);
			settle();
			return answer;
		} catch (error) {
			if (!toProblem(error).isUnsettled) {
				settle();
			}
			throw error;
		}
	};
}
