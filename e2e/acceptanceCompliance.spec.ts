import { scriptReply, startChatServer } from '../engine/test/standIns/chatServer';
import { expect, testOn } from './support/fixtures';
import { adIdOf, button, control, describeProduct, expectBalance, words } from './support/screens';
import { startServer } from './support/server';

let scriptModel;

const test = testOn(async () => {
	scriptModel = await startChatServer(scriptReply({ nudge: 'The link in bio has more.' }));
	return startServer('real', { SCRIPT_MODEL_URL: scriptModel.url, SCRIPT_MODEL: 'stand-in' });
});
test.afterAll(() => scriptModel.close());

test('7. Compliance', async ({ page, user }) => {
	await user.call('POST /billing/plan', { plan: 'starter' });
	await user.open(page);
	await button(page, 'New ad').click();
	await describeProduct(page, 'Carrot juice');
	await button(page, 'Create ad').click();

	await expect(control(page, 'listitem', 'Script: failed')).toBeVisible({ timeout: 80_000 });
	await expect(words(page, 'Refunded').locator('..')).toHaveText('Refunded10 credits');
	expect(scriptModel.requests).toHaveLength(3);
	expect(await user.call(`GET /ads/${adIdOf(page)}`)).toMatchObject({
		status: 'failed',
		errorCode: 'compliance',
		creditsCharged: 0,
	});
	await button(page, 'Back').click();
	await expectBalance(page, 100, 0);
});
