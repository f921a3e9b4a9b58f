import {
	billingStateSchema,
	buyTopupSchema,
	choosePlanSchema,
	ledgerEntrySchema,
	pageOf,
	pageQuerySchema,
	portalLinkSchema,
} from '@adstudio/contract';
import type { Context } from '../context';
import { listLedger } from '../credits/history';
import { type Api, SIGNED_IN } from '../http/access';
import { idempotencyHeaders as headers, onceOnAccount } from './idempotency';
import { portalPath } from './portal/link';
import { buyTopup, cancelPlan, choosePlan, resumePlan } from './purchases';
import { readBillingState, withAccount } from './renewals';

export function billingRoutes(api: Api, context: Context): void {
	const config = SIGNED_IN;
	const response = { 200: billingStateSchema };

	api.get('/billing', { config, schema: { summary: 'Balance and plan', response } }, request =>
		readBillingState(context, request.user.id),
	);

	api.post(
		'/billing/plan',
		{ config, schema: { summary: 'Start, switch or pay for a plan', headers, body: choosePlanSchema, response } },
		request => onceOnAccount(context, request, account => choosePlan(account, request.body.plan)),
	);

	api.post(
		'/billing/topup',
		{ config, schema: { summary: 'Buy packs of top-up credits', headers, body: buyTopupSchema, response } },
		request => onceOnAccount(context, request, account => buyTopup(account, request.body.packs)),
	);

	api.post('/billing/cancel', { config, schema: { summary: 'End the plan when its period does', response } }, request =>
		withAccount(context, request.user.id, cancelPlan),
	);

	api.post('/billing/resume', { config, schema: { summary: 'Undo a cancellation', response } }, request =>
		withAccount(context, request.user.id, resumePlan),
	);

	api.post(
		'/billing/portal',
		{ config, schema: { summary: 'A short-lived link to the billing portal', response: { 200: portalLinkSchema } } },
		async request => ({
			path: portalPath(context, request.user.sessionId),
		}),
	);

	api.get(
		'/me/ledger',
		{
			config,
			schema: {
				summary: 'Every change to your credits',
				querystring: pageQuerySchema,
				response: { 200: pageOf(ledgerEntrySchema) },
			},
		},
		request => listLedger(context.db, { ...request.query, userId: request.user.id }),
	);
}
