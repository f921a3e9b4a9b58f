import { apiErrorSchema } from '@adstudio/contract';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import fastify, { type FastifyBaseLogger } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/routes';
import { adRoutes } from './ads/routes';
import { portalRoutes } from './billing/portal/routes';
import { billingRoutes } from './billing/routes';
import { consoleRoutes } from './console/routes';
import type { Context } from './context';
import { Refusal } from './errors';
import { type Api, guardRoutes } from './http/access';
import { nothingHere, sendError } from './http/errorHandler';
import { mediaRoutes } from './media/routes';
import { siteRoutes } from './site';
import { voiceKeyRoutes } from './voiceKeys/routes';

const FEATURES = [
	siteRoutes,
	accountRoutes,
	billingRoutes,
	portalRoutes,
	adRoutes,
	mediaRoutes,
	voiceKeyRoutes,
	consoleRoutes,
];
const MAX_JSON_BYTES = 64 * 1024;
const UPLOAD_TIMEOUT_MS = 15 * 60 * 1000;

export async function buildApi(context: Context): Promise<Api> {
	const { settings } = context;
	const api: Api = fastify({
		// Fastify's own lines about requests are left out: their addresses hold signatures and tickets.
		loggerInstance: context.log.child(
			{},
			{ level: settings.LOG_LEVEL === 'silent' ? 'silent' : 'warn' },
		) as FastifyBaseLogger,
		trustProxy: settings.TRUST_PROXY === 'none' ? false : settings.TRUST_PROXY,
		bodyLimit: MAX_JSON_BYTES,
		requestTimeout: UPLOAD_TIMEOUT_MS,
		frameworkErrors: sendError,
	}).withTypeProvider();
	api.setValidatorCompiler(validatorCompiler);
	api.setSerializerCompiler(serializerCompiler);
	api.setErrorHandler(sendError);
	api.setNotFoundHandler((request, reply) => sendError(nothingHere(), request, reply));

	api.addHook('onRequest', async (_request, reply) => {
		reply.headers({
			'cache-control': 'no-store',
			'referrer-policy': 'no-referrer',
			'x-content-type-options': 'nosniff',
		});
	});
	api.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
		context.log.debug(`${method} ${routeOptions.url} ${statusCode} ${Math.round(elapsedTime)} ms`);
	});
	guardRoutes(api, context);
	acceptEmptyBodies(api);

	await api.register(multipart, { throwFileSizeLimit: false });
	await api.register(staticFiles, { root: settings.WEB_DIR, serve: false, preCompressed: true, suppressWarning: true });
	await describeApi(api);
	for (const routes of FEATURES) {
		await api.register(async scope => routes(scope.withTypeProvider(), context));
	}
	return api;
}

/** Clients label a request with no body in many ways. All of them mean `{}`. */
function acceptEmptyBodies(api: Api): void {
	const parseJson = api.getDefaultJsonParser('error', 'error');
	api.removeAllContentTypeParsers();
	api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
		parseJson(request, body || '{}', done),
	);
	api.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
		done(body ? new Refusal('unsupported', 'Send JSON, with the header Content-Type: application/json.') : null),
	);
	api.addHook('preValidation', async request => {
		request.body ??= {};
	});
}

async function describeApi(api: Api): Promise<void> {
	await api.register(swagger, {
		openapi: {
			openapi: '3.1.0',
			info: { title: 'Ad Studio', version: '1' },
			components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
		},
		transform: ({ schema, route, ...rest }) =>
			jsonSchemaTransform({
				...rest,
				route,
				schema: {
					...schema,
					...(route.config?.form && { consumes: ['multipart/form-data'], body: route.config.form }),
					security: route.config?.roles === 'anyone' ? [] : [{ session: [] }],
					response: { ...(schema.response as object), default: apiErrorSchema },
				},
			}),
	});
}
