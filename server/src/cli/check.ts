import { createInterface } from 'node:readline';
import { checkCopy } from '@adstudio/engine';

/** Prints one verdict for each line of standard input. */
export async function check(): Promise<void> {
	for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
		const findings = checkCopy(line).map(({ rule, phrase }) => ({ rule, phrase }));
		console.log(JSON.stringify({ ok: findings.length === 0, findings }));
	}
}
