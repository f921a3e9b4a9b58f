// A longer run: MODEL_OPERATIONS=100000 MODEL_SEED=2 npx vitest run test/credits/model
import { StageError } from '@adstudio/engine';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { seededRandom } from '../../../engine/src/random';
import { settleDuePlans } from '../../src/billing/renewals';
import { appForFile, DAY_MS } from '../support/app';
import { createStandInEngine } from '../support/standInEngine';
import { createStandInGateway } from '../support/standInGateway';
import { ModelUser } from './model';

const OPERATIONS = Number(process.env.MODEL_OPERATIONS ?? 600);
const SEED = process.env.MODEL_SEED ?? '1';
const OPERATIONS_PER_USER = 150;
const ERROR_CODES = {
	script: ['script', 'compliance'],
	scenes: ['scenes'],
	voice: ['voice', 'voice_key'],
	render: ['render'],
};

let model, user, owner;
const random = seededRandom(SEED);
const whole = (low, high) => Math.floor(random.between(low, high + 1));
const app = await appForFile({ env: { LOG_LEVEL: 'error' }, gateway: createStandInGateway(() => !model.cardWorks) });

async function agree(expectedStatus, request) {
	const { status, body } = await request;
	expect(status, JSON.stringify(body)).toBe(expectedStatus);
	return body;
}

/** Sends the request with a key, and now and then again, as an app does after a time-out. */
async function perhapsTwice(send) {
	const options = { key: String(random.next()) };
	const first = await send(options);
	if (random.next() < 0.2) {
		expect((await send(options)).body).toEqual(first.body);
	}
	return first;
}

/** Mostly an ad that suits the operation, and sometimes one that should be refused. */
function onAd(suits, act) {
	return async () => {
		const choices = random.next() < 0.9 ? model.ads.filter(suits) : model.ads;
		return choices.length > 0 ? act(random.pick(choices)) : 'skipped';
	};
}

function onJob(act) {
	return onAd(
		ad => ad.job,
		ad => (ad.job ? act(ad, random.pick(ad.stages)) : 'skipped'),
	);
}

function workWith(ad, stage, interruption) {
	const beforeStage = async current => current === stage && interruption();
	return app.work(ad.id, { engine: createStandInEngine({ beforeStage, files: false }) });
}

const isIdle = ad => ad.status === 'ready' && !ad.job;
const adjust = (verb, amount) =>
	perhapsTwice(options => owner.post(`/console/users/${user.id}/${verb}`, { amount, reason: 'Test' }, options));

/** Each has a weight. */
const STEPS = {
	topUp: [
		1,
		async (packs = whole(1, 2)) =>
			agree(
				model.topUp(packs),
				perhapsTwice(options => user.post('/billing/topup', { packs }, options)),
			),
	],
	choosePlan: [
		4,
		async (plan = random.pick(['starter', 'pro'])) =>
			agree(
				model.choose(plan),
				perhapsTwice(options => user.post('/billing/plan', { plan }, options)),
			),
	],
	cancel: [2, () => agree(model.setCancelled(true), user.post('/billing/cancel'))],
	resume: [1, () => agree(model.setCancelled(false), user.post('/billing/resume'))],
	renew: [
		2,
		(paid = random.next() < 0.7) =>
			agree(
				model.renew(paid),
				perhapsTwice(options => owner.post(`/console/users/${user.id}/renewal`, { paid }, options)),
			),
	],
	changeCard: [1, () => (model.cardWorks = random.next() < 0.7)],
	wait: [
		4,
		async () => {
			const toPeriodEnd = Math.max(0, (model.plan?.periodEnd ?? 0) - app.clock.time);
			app.clock.advance(
				Math.min(80 * DAY_MS, random.pick([toPeriodEnd, Math.max(0, toPeriodEnd - 1), whole(1, 70 * DAY_MS)])),
			);
			model.catchUp();
			if (random.next() < 0.5) {
				await settleDuePlans(app.context);
			}
			// Keeps the owner's session alive.
			await owner.get('/billing');
		},
	],
	grant: [
		4,
		async (amount = whole(1, 25)) => {
			model.credits.topup += amount;
			await agree(200, adjust('grant', amount));
		},
	],
	// Often down to a few credits, and the next wait or plan change mixes the buckets again.
	revoke: [
		4,
		async () => {
			const amount = Math.max(1, model.credits.plan + model.credits.topup - whole(-3, 15));
			expect(await agree(200, adjust('revoke', amount))).toEqual({ amount: model.revoke(amount) });
		},
	],
	create: [
		12,
		async (voiceEnabled = random.next() < 0.6) => {
			const { id } = await agree(
				model.create(voiceEnabled),
				perhapsTwice(options => user.order({ voiceEnabled }, options)),
			);
			if (id) {
				model.ads.at(-1).id = id;
			}
		},
	],
	succeed: [7, onJob(ad => workWith(ad).then(() => model.succeed(ad)))],
	fail: [
		9,
		onJob(async (ad, stage) => {
			const code = random.pick(ERROR_CODES[stage]);
			await workWith(ad, stage, () => Promise.reject(new StageError(code, 'It failed.')));
			model.fail(ad, stage, code);
		}),
	],
	retry: [
		7,
		onAd(
			ad => ad.status === 'failed',
			ad =>
				agree(
					model.retry(ad),
					perhapsTwice(options => user.post(`/ads/${ad.id}/retry`, {}, options)),
				),
		),
	],
	regenerate: [
		4,
		onAd(isIdle, ad =>
			agree(
				model.regenerate(ad),
				perhapsTwice(options => user.post(`/ads/${ad.id}/scenes/3/regenerate`, {}, options)),
			),
		),
	],
	switchVoice: [
		4,
		onAd(isIdle, (ad, enabled = random.next() < 0.5) =>
			agree(
				model.switchVoice(ad, enabled),
				perhapsTwice(options => user.put(`/ads/${ad.id}/voice`, { enabled }, options)),
			),
		),
	],
	delete: [
		3,
		onAd(
			() => true,
			ad =>
				agree(
					204,
					perhapsTwice(options => user.delete(`/ads/${ad.id}`, undefined, options)),
				).then(() => model.delete(ad)),
		),
	],
	deleteRunning: [
		2,
		onJob((ad, stage) =>
			workWith(ad, stage, () => agree(204, user.delete(`/ads/${ad.id}`))).then(() => model.delete(ad, stage)),
		),
	],
};

async function expectAgreement(trail) {
	const { balance, plan } = (await user.get('/billing')).body;
	const [{ ads, ...stored }] = await app.query(sql`select
		(select coalesce(sum(delta), 0)::int from ledger where user_id = ${user.id} and bucket = 'plan') as plan,
		(select coalesce(sum(delta), 0)::int from ledger where user_id = ${user.id} and bucket = 'topup') as topup,
		(select coalesce(sum(amount_cents), 0)::int from payments where user_id = ${user.id}) as cents,
		array(select json_build_array(id, status, voice_enabled, plan_charged + topup_charged)
			from ads where user_id = ${user.id} order by position) as ads`);
	expect(
		{
			balance: { plan: balance.planCredits, topup: balance.topupCredits },
			stored,
			plan: plan && [plan.plan, plan.status, plan.pendingPlan, Boolean(plan.cancelAt), Date.parse(plan.periodEnd)],
			ads,
		},
		`seed ${SEED}, after ${trail.join(' ')}`,
	).toEqual({
		balance: model.credits,
		stored: { ...model.credits, cents: model.centsPaid },
		plan: model.plan && [
			model.plan.name,
			model.plan.status,
			model.plan.pending,
			model.plan.cancelled,
			model.plan.periodEnd,
		],
		ads: model.ads.map(ad => [ad.id, ad.status, ad.voiced, ad.held.length]),
	});
	expect(Math.min(balance.planCredits, balance.topupCredits)).toBeGreaterThanOrEqual(0);
}

test(
	`${OPERATIONS} random operations on credits agree with a simple model`,
	{ timeout: OPERATIONS * 1000 },
	async () => {
		const names = Object.entries(STEPS).flatMap(([name, [weight]]) => Array(weight).fill(name));
		const tried = new Set();
		app.clock.set('2027-01-31T10:00:00Z');
		owner = await app.signUp({ role: 'owner' });
		for (let done = 0; done < OPERATIONS;) {
			model = new ModelUser(app.clock);
			user = await app.signUp();
			const trail = [];
			while (trail.length < OPERATIONS_PER_USER && done < OPERATIONS) {
				const name = random.pick(names);
				if ((await STEPS[name][1]()) !== 'skipped') {
					trail.push(name);
					tried.add(name);
					done++;
					await expectAgreement(trail);
				}
			}
			const active = name => Number(model.plan?.status === 'active' && model.plan.name === name);
			expect((await owner.get('/console/metrics')).body.activeSubscriptions).toEqual({
				starter: active('starter'),
				pro: active('pro'),
			});
			await agree(204, user.delete('/me', { confirmation: 'DELETE' }));
		}
		expect(tried).toEqual(new Set(names));
	},
);
