import {
	changePasswordSchema,
	confirmResetSchema,
	deleteAccountSchema,
	googleSignInSchema,
	logInSchema,
	meSchema,
	requestResetSchema,
	sessionSchema,
	signUpSchema,
} from '@adstudio/contract';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Context } from '../context';
import { type Api, PUBLIC, SIGNED_IN } from '../http/access';
import { NO_CONTENT, sendNoContent } from '../http/noContent';
import { endSession } from '../sessions';
import { deleteAccount } from './deletion';
import { googleKeys, signInWithGoogle } from './google';
import { changePassword, confirmReset, logIn, requestReset, signUp } from './passwords';
import { describeMe } from './users';

export function accountRoutes(api: Api, context: Context): void {
	const response = { 200: sessionSchema };
	const keys = googleKeys(context);

	api.post(
		'/auth/signup',
		{ config: PUBLIC, schema: { summary: 'Make an account', body: signUpSchema, response } },
		request => signUp(context, request.body, networkOf(request)),
	);

	api.post(
		'/auth/login',
		{ config: PUBLIC, schema: { summary: 'Sign in with a password', body: logInSchema, response } },
		request => logIn(context, request.body, networkOf(request)),
	);

	api.post(
		'/auth/google',
		{ config: PUBLIC, schema: { summary: 'Sign in with a Google ID token', body: googleSignInSchema, response } },
		request => signInWithGoogle(context, keys, request.body.idToken, networkOf(request)),
	);

	api.post(
		'/auth/reset',
		{ config: PUBLIC, schema: { summary: 'Mail a reset link', body: requestResetSchema, response: NO_CONTENT } },
		(request, reply) => sendNoContent(reply, requestReset(context, request.body.email, networkOf(request))),
	);

	api.post(
		'/auth/reset/confirm',
		{ config: PUBLIC, schema: { summary: 'Set a password with a reset token', body: confirmResetSchema, response } },
		request => confirmReset(context, request.body, networkOf(request)),
	);

	api.post(
		'/auth/password',
		{
			config: SIGNED_IN,
			schema: { summary: 'Change your password', body: changePasswordSchema, response: NO_CONTENT },
		},
		(request, reply) => sendNoContent(reply, changePassword(context, request.user, request.body)),
	);

	api.post(
		'/auth/logout',
		{ config: SIGNED_IN, schema: { summary: 'End this session', response: NO_CONTENT } },
		(request, reply) => sendNoContent(reply, endSession(context, request.user.sessionId)),
	);

	api.get(
		'/me',
		{ config: SIGNED_IN, schema: { summary: 'Your role, balance, plan and voice key', response: { 200: meSchema } } },
		request => describeMe(context, request.user),
	);

	api.delete(
		'/me',
		{ config: SIGNED_IN, schema: { summary: 'Delete your account', body: deleteAccountSchema, response: NO_CONTENT } },
		(request, reply) => sendNoContent(reply, deleteAccount(context, request.user.id)),
	);
}

/** The caller, for rate limits. One IPv6 customer has a whole /64 to choose addresses from. */
function networkOf({ ip }: FastifyRequest): string {
	if (!ipaddr.isValid(ip)) {
		return ip;
	}
	const bytes = ipaddr.process(ip).toByteArray();
	return bytes.slice(0, 8).join('.');
}
