import { createEngine } from '@adstudio/engine';
import { afterAll, expect, test } from 'vitest';
import { scriptReply, startChatServer } from '../../../engine/test/standIns/chatServer';
import { readSettings } from '../../src/settings';
import { appForFile } from '../support/app';

const writer = await startChatServer(scriptReply({ nudge: 'Find the link in bio.' }));
afterAll(writer.close);
const engine = createEngine(readSettings({ ...process.env, SCRIPT_MODEL_URL: writer.url }));
const app = await appForFile({ engine });

test('with the real engine, three drafts that say "link in bio" fail the ad with compliance and refund 10', async () => {
	const user = await app.signUp({ plan: 'starter' });
	const ad = await user.settled((await user.order()).body.id);
	expect(ad).toMatchObject({ status: 'failed', errorCode: 'compliance', creditsCharged: 0, lines: [] });
	expect(writer.requests).toHaveLength(3);
	expect(await user.ledger()).toEqual(['cycle_reset plan 100', 'generation plan -10', 'refund plan 10']);
});
