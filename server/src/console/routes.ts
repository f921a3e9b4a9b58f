import {
	adjustCreditsSchema,
	adjustmentSchema,
	billingStateSchema,
	consoleLedgerEntrySchema,
	consoleUserSchema,
	emitRenewalSchema,
	ledgerSearchSchema,
	metricsSchema,
	pageOf,
	setRoleSchema,
	userSearchSchema,
} from '@adstudio/contract';
import { z } from 'zod';
import { idempotencyHeaders as headers, onceOnAccount } from '../billing/idempotency';
import { emitRenewal } from '../billing/purchases';
import type { Context } from '../context';
import { listLedger } from '../credits/history';
import { ADMINS, type Api, OWNERS } from '../http/access';
import { grantCredits, revokeCredits } from './adjustments';
import { readMetrics } from './metrics';
import { describeUser, searchUsers, setRole } from './people';

export function consoleRoutes(api: Api, context: Context): void {
	const { db } = context;
	const params = z.object({ id: z.uuid() });
	const adjustment = { params, headers, body: adjustCreditsSchema, response: { 200: adjustmentSchema } };

	api.get(
		'/console/metrics',
		{ config: OWNERS, schema: { summary: 'Revenue and active plans', response: { 200: metricsSchema } } },
		() => readMetrics(context),
	);

	api.get(
		'/console/users',
		{
			config: ADMINS,
			schema: {
				summary: 'Search users by email',
				querystring: userSearchSchema,
				response: { 200: pageOf(consoleUserSchema) },
			},
		},
		request => searchUsers(db, request.query),
	);

	api.get(
		'/console/users/:id',
		{ config: ADMINS, schema: { summary: 'One user', params, response: { 200: consoleUserSchema } } },
		request => describeUser(db, request.params.id),
	);

	api.get(
		'/console/ledger',
		{
			config: ADMINS,
			schema: {
				summary: 'Every credit change',
				querystring: ledgerSearchSchema,
				response: { 200: pageOf(consoleLedgerEntrySchema) },
			},
		},
		request => listLedger(db, request.query),
	);

	api.post(
		'/console/users/:id/grant',
		{ config: ADMINS, schema: { summary: 'Grant top-up credits', ...adjustment } },
		request =>
			onceOnAccount(context, request, account => grantCredits(account, request.user, request.body), {
				userId: request.params.id,
			}),
	);

	api.post(
		'/console/users/:id/revoke',
		{ config: ADMINS, schema: { summary: 'Revoke credits, up to the balance', ...adjustment } },
		request =>
			onceOnAccount(context, request, account => revokeCredits(account, request.user, request.body), {
				userId: request.params.id,
			}),
	);

	api.put(
		'/console/users/:id/role',
		{
			config: OWNERS,
			schema: {
				summary: 'Promote or demote an admin',
				params,
				body: setRoleSchema,
				response: { 200: consoleUserSchema },
			},
		},
		request => setRole(db, request.params.id, request.body.role),
	);

	api.post(
		'/console/users/:id/renewal',
		{
			config: OWNERS,
			schema: {
				summary: 'Emit a renewal event by hand',
				params,
				headers,
				body: emitRenewalSchema,
				response: { 200: billingStateSchema },
			},
		},
		request =>
			onceOnAccount(context, request, account => emitRenewal(account, request.body.paid), {
				userId: request.params.id,
			}),
	);
}
