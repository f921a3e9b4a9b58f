import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { Role } from '@adstudio/contract';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { authenticate, type SignedInUser } from '../sessions';

export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

// Every route gives one of these as its `config`.
export const PUBLIC = { roles: 'anyone' } as const;
export const SIGNED_IN = { roles: ['creator', 'admin', 'owner'] } as const;
export const ADMINS = { roles: ['admin', 'owner'] } as const;
export const OWNERS = { roles: ['owner'] } as const;

declare module 'fastify' {
	interface FastifyContextConfig {
		roles?: 'anyone' | readonly Role[];
	}
	interface FastifyRequest {
		/** Set on every route that is not public. */
		user: SignedInUser;
	}
}

/** Checks the session and role before a body is read. The server will not start with a route that names no roles. */
export function guardRoutes(api: Api, context: Context): void {
	api.decorateRequest('user');

	api.addHook('onRoute', route => {
		if (!route.config?.roles) {
			throw new Error(`${route.method} ${route.url} must say who may call it`);
		}
	});

	api.addHook('onRequest', async request => {
		const { roles } = request.routeOptions.config;
		if (request.is404 || roles === 'anyone') {
			return;
		}
		const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
		const user = token && (await authenticate(context, token));
		if (!user) {
			throw new Refusal('unauthorized', 'Sign in to continue.');
		}
		if (!roles?.includes(user.role)) {
			throw new Refusal('forbidden', `Only ${roles?.includes('admin') ? 'admins and owners' : 'owners'} can do this.`);
		}
		request.user = user;
	});
}
