import { z } from 'zod';
import { billingStateSchema, priceListSchema } from './billing';
import { voiceKeySchema } from './voices';

export const roleSchema = z.enum(['creator', 'admin', 'owner']);
export type Role = z.infer<typeof roleSchema>;

export const emailSchema = z
	.string({ error: 'Enter your email.' })
	.trim()
	.toLowerCase()
	.normalize()
	.max(254, 'That email is too long.')
	.regex(/^[^\s@"<>(),;:\\\p{C}]{1,64}@[^\s@"<>(),;:\\\p{C}]+$/u, 'Enter an email like name@example.com.');
const passwordSchema = z.string({ error: 'Enter your password.' }).max(200, 'Use 200 characters or fewer.');
const newPasswordSchema = passwordSchema.min(8, 'Use at least 8 characters.');

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const logInSchema = z.object({ email: emailSchema, password: passwordSchema.min(1, 'Enter your password.') });
export const googleSignInSchema = z.object({ idToken: z.string().min(1).max(8192) });
export const requestResetSchema = z.object({ email: emailSchema });
export const confirmResetSchema = z.object({ token: z.string().trim().min(1).max(200), password: newPasswordSchema });
/** An account made through Google has no current password to give. */
export const changePasswordSchema = z.object({
	currentPassword: passwordSchema.optional(),
	password: newPasswordSchema,
});
export const deleteAccountSchema = z.object({
	confirmation: z.string().trim().pipe(z.literal('DELETE', 'Type DELETE to confirm.')),
});
export const sessionSchema = z.object({ token: z.string() });

export const meSchema = billingStateSchema.extend({
	id: z.uuid(),
	email: z.string(),
	role: roleSchema,
	hasPassword: z.boolean(),
	voiceKey: voiceKeySchema.nullable(),
});
export type Me = z.infer<typeof meSchema>;

/** What the operator has set up; `GET /config` needs no session. */
export const serverConfigSchema = z.object({
	billing: z.enum(['local', 'off']),
	prices: priceListSchema,
	hasVoiceService: z.boolean(),
	google: z
		.object({
			clientIds: z.object({ web: z.string().optional(), ios: z.string().optional(), android: z.string().optional() }),
			authorizationEndpoint: z.string(),
			tokenEndpoint: z.string(),
		})
		.nullable(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;
