import { funnelSchema } from '@adstudio/contract';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { seededRandom } from '../../src/random';
import { arrange } from '../../src/script/chat/arrange';
import { complete } from '../../src/script/chat/client';
import { readReply } from '../../src/script/chat/reply';
import { SLOT_NAMES, SLOTS, type Slots } from '../../src/script/chat/slots';
import { timingFaults } from '../../src/script/validation/form';
import { roleFaults } from '../../src/script/validation/roles';
import { type ChatReply, GOOD_SLOTS, scriptReply, startChatServer } from '../standIns/chatServer';

async function ask(replies: ChatReply[], options = {}) {
	const server = await startChatServer(...replies);
	onTestFinished(server.close);
	return complete([], 1, { url: server.url, ...options });
}

describe('readReply', () => {
	const json = scriptReply();

	it.each([
		['a heading and a fence', `# A 100% fresh script\n\n\`\`\`json\n${json}\n\`\`\`\nHope that {helps}, guaranteed!`],
		['reasoning', `<think>Not {"hook": "link in bio"}.</think>\n${json}`],
		['reasoning that the template opened', `I must not say link in bio.</think>${json}`],
		['emphasis', scriptReply({ hook: '**Still waiting** for a _fresh start_?', command: '"Be the *early* starter."' })],
		['a trailing comma', json.replace(/}$/, ',}')],
		['a wrapper and other key styles', `{"script": ${json.replace('whyNow', 'Why_Now')}}`],
	])('reads through %s', (_, content) => {
		expect(readReply(content)).toMatchObject({ slots: GOOD_SLOTS, copy: Object.values(GOOD_SLOTS) });
	});

	it('names the fields that are missing', () => {
		expect(readReply(scriptReply({ hook: '', see: undefined }))).toMatchObject({
			slots: null,
			problem: expect.stringContaining('hook, see'),
		});
	});

	it('takes any text without throwing', () => {
		fc.assert(
			fc.property(fc.oneof(fc.string(), fc.json()), content => readReply(content).slots === null),
			{ seed: 1 },
		);
	});
});

describe('arrange', () => {
	it("closes on the hook's last words when the model's close forgets them", () => {
		const lines = arrange({ ...GOOD_SLOTS, close: 'Have a good day.' }, 'TOF', seededRandom(1));
		expect(lines.at(-1)?.text).toBe('So, fresh start?');
	});

	it.each(funnelSchema.options)('gives %s a layout whose timing and roles hold', funnel => {
		for (let seed = 0; seed < 8; seed++) {
			const lines = arrange(GOOD_SLOTS, funnel, seededRandom(seed));
			expect([...timingFaults(lines, funnel), ...roleFaults(lines, funnel)]).toEqual([]);
		}
	});

	it.each(funnelSchema.options)('fits nearly every %s reply that keeps to its word budgets', funnel => {
		const random = seededRandom(funnel);
		const words = ['you', 'the', 'a', 'morning', 'walk', 'quiet', 'with', 'already', 'door'];
		const line = ([fewest, most]: readonly [number, number]) =>
			Array.from({ length: Math.floor(random.between(fewest, most + 1)) }, () => random.pick(words)).join(' ');
		const misses = Array.from({ length: 60 }, () => {
			const slots = Object.fromEntries(SLOT_NAMES.map(name => [name, line(SLOTS[name].words)])) as Slots;
			return timingFaults(arrange(slots, funnel, random), funnel);
		}).filter(faults => faults.length > 0);
		expect(misses.length).toBeLessThanOrEqual(3);
	});
});

describe('complete', () => {
	it('tries again after a passing fault', async () => {
		await expect(ask([{ status: 503, body: 'Loading model' }, 'Hello'])).resolves.toBe('Hello');
	});

	it.each<[string, ChatReply, RegExp]>([
		['a refusal', { status: 404, body: 'no such model' }, /error 404/],
		['a page that is no completion', { status: 200, body: '<html>' }, /could not be read/],
		['a reply past the size limit', 'word '.repeat(100_000), /could not be read/],
	])('fails with `script` on %s', async (_, reply, message) => {
		await expect(ask([reply])).rejects.toMatchObject({ code: 'script', message: expect.stringMatching(message) });
	});

	it('gives up on a server that never answers', async () => {
		await expect(ask([{ hang: true }], { timeoutMs: 50 })).rejects.toThrow(/took too long/);
	});

	it('passes a cancellation on as it is', async () => {
		await expect(ask([{ hang: true }], { signal: AbortSignal.timeout(50) })).rejects.toMatchObject({
			name: 'TimeoutError',
		});
	});
});
