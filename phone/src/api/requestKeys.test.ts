import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Problem } from './problem';
import { createKeyedSender } from './requestKeys';

const lost = new Problem('timeout', 'Timed out', { isUnsettled: true });

function newSender() {
	let count = 0;
	return createKeyedSender(() => `key-${++count}`);
}

test('however many answers are lost on the way, each finished action takes effect once', async () => {
	const outcomes = fc.array(fc.constantFrom('done', 'refused', 'answerLost', 'requestLost'));
	await fc.assert(
		fc.asyncProperty(outcomes, async steps => {
			const send = newSender();
			const applied = new Set();
			for (const step of [...steps, 'done']) {
				await send('same input', async key => {
					if (step === 'refused' && !applied.has(key)) {
						throw new Problem('refused', 'No');
					}
					if (step !== 'requestLost') {
						applied.add(key);
					}
					if (step !== 'done') {
						throw lost;
					}
				}).catch(() => undefined);
			}
			expect(applied.size).toBe(steps.filter(step => step === 'done').length + 1);
		}),
		{ seed: 7 },
	);
});

test('two taps at once share a key', async () => {
	const send = newSender();
	expect(await Promise.all([send(1, async key => key), send(1, async key => key)])).toEqual(['key-1', 'key-1']);
});

test('changed input gets a new key, even after a lost answer', async () => {
	const send = newSender();
	await send({ amount: 5 }, () => Promise.reject(lost)).catch(() => undefined);
	expect(await send({ amount: 6 }, async key => key)).toBe('key-2');
});
