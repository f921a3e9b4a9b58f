import { buyTopupSchema, planSchema } from '@adstudio/contract';
import formBody from '@fastify/formbody';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { type Api, PUBLIC } from '../../http/access';
import { toRefusal } from '../../http/errorHandler';
import type { Account } from '../account';
import { onceOnAccount } from '../idempotency';
import { buyTopup, cancelPlan, choosePlan, resumePlan } from '../purchases';
import { portalUser } from './link';
import { noticeSchema, renderClosedPortal, renderPortal } from './page';

const PAGE_POLICY =
	"default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'self'; base-uri 'none'";

const querystring = z.object({ ticket: z.string().default(''), notice: noticeSchema.optional() });
const formSchema = z.object({
	action: z.enum([...planSchema.options, 'topup', 'cancel', 'resume']),
	packs: z.coerce.number().optional().pipe(buyTopupSchema.shape.packs),
	/** New with each view of the page, so that a form sent twice acts once. */
	key: z.uuid(),
});

export async function portalRoutes(api: Api, context: Context): Promise<void> {
	await api.register(formBody);

	api.setErrorHandler((error, request, reply) => {
		const refusal = toRefusal(error, request);
		return sendPage(reply.code(refusal.status), renderClosedPortal(refusal.message));
	});

	api.get('/portal', { config: PUBLIC, schema: { hide: true, querystring } }, async (request, reply) => {
		const user = await portalUser(context, request.query.ticket);
		return sendPage(reply, await renderPortal(context, user, request.query.notice));
	});

	api.post(
		'/portal',
		{ config: PUBLIC, schema: { hide: true, querystring, body: formSchema } },
		async (request, reply) => {
			const { ticket } = request.query;
			const form = request.body;
			request.user = await portalUser(context, ticket);
			const notice = await onceOnAccount(context, request, account => act(account, form), { key: form.key }).then(
				() => (form.action === 'starter' || form.action === 'pro' ? 'plan' : form.action),
				(error: unknown) =>
					error instanceof Refusal && noticeSchema.safeParse(error.code).success ? error.code : Promise.reject(error),
			);
			return reply.redirect(`/portal?${new URLSearchParams({ ticket, notice })}`, 303);
		},
	);
}

function act(account: Account, { action, packs }: z.infer<typeof formSchema>) {
	switch (action) {
		case 'topup':
			return buyTopup(account, packs);
		case 'cancel':
			return cancelPlan(account);
		case 'resume':
			return resumePlan(account);
		default:
			return choosePlan(account, action);
	}
}

function sendPage(reply: FastifyReply, html: string) {
	return reply.type('text/html; charset=utf-8').header('content-security-policy', PAGE_POLICY).send(html);
}
