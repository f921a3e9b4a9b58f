import { expect, onTestFinished, test } from 'vitest';
import { Pool } from '../../src/pipeline/pool';

test('a stage error from a child keeps its code, and its cause for the log', async () => {
	const pool = new Pool('speaking', 1, 0);
	onTestFinished(() => pool.close());
	const withoutScript = { voice: { voiceId: 'none', key: 'key' } };
	const error = await pool.run('speak', withoutScript, new AbortController().signal).catch(thrown => thrown);
	expect(error).toMatchObject({ name: 'StageError', code: 'voice' });
	expect(error.cause.stack).toMatch(/Caused by TypeError/);
});
