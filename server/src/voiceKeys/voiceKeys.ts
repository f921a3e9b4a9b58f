import { StageError, testVoiceKey } from '@adstudio/engine';
import { and, eq } from 'drizzle-orm';
import { withAccount } from '../billing/renewals';
import type { Context } from '../context';
import { voiceKeys } from '../db/schema';
import { openKey, sealKey } from './cipher';

const UNREADABLE = 'Your saved voice key can no longer be read. Save it again in Settings.';

export function presentVoiceKey({ last4, verifiedAt }: { last4: string; verifiedAt: Date | null }) {
	return { last4, verifiedAt: verifiedAt?.toISOString() ?? null };
}

export async function saveVoiceKey(context: Context, userId: string, key: string) {
	const saved = { ciphertext: sealKey(context.secrets.voiceKeys, userId, key), last4: key.slice(-4), verifiedAt: null };
	// Under the account's lock, so that a key cannot be left behind by a deletion under way.
	await withAccount(context, userId, async ({ tx }) => {
		await tx
			.insert(voiceKeys)
			.values({ userId, ...saved })
			.onConflictDoUpdate({ target: voiceKeys.userId, set: saved });
	});
	return presentVoiceKey(saved);
}

export async function removeVoiceKey(context: Context, userId: string): Promise<void> {
	await context.db.delete(voiceKeys).where(eq(voiceKeys.userId, userId));
}

export async function checkVoiceKey(context: Context, userId: string): Promise<{ ok: boolean; message?: string }> {
	await context.limits.count('voiceKeyTestByUser', userId);
	const saved = await findVoiceKey(context, userId);
	if (!saved?.key) {
		return { ok: false, message: saved ? UNREADABLE : 'Save a key first.' };
	}
	const { ok, message } = await testVoiceKey(context.settings, saved.key);
	await context.db
		.update(voiceKeys)
		.set({ verifiedAt: ok ? context.now() : null })
		.where(and(eq(voiceKeys.userId, userId), eq(voiceKeys.ciphertext, saved.ciphertext)));
	return { ok, message: message && withoutKey(message, saved.key) };
}

/** The key to make this user's audio under; null if they have saved none. */
export async function keyForSpeech(context: Context, userId: string): Promise<string | null> {
	const saved = await findVoiceKey(context, userId);
	if (saved && !saved.key) {
		throw new StageError('voice_key', UNREADABLE);
	}
	return saved?.key ?? null;
}

/** A voice service may quote the key in its errors. */
export function withoutKey(text: string, key: string | null): string {
	return key ? text.replaceAll(key, '[voice key]') : text;
}

async function findVoiceKey(context: Context, userId: string) {
	const [row] = await context.db.select().from(voiceKeys).where(eq(voiceKeys.userId, userId));
	return row && { ciphertext: row.ciphertext, key: openKey(context.secrets.voiceKeys, userId, row.ciphertext) };
}
