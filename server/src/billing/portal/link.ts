import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { sessions } from '../../db/schema';
import { Refusal } from '../../errors';
import { isSigned, sign } from '../../secrets';
import { findSession, type SignedInUser } from '../../sessions';

const LIFETIME_MS = 15 * 60 * 1000;

/** The ticket names a session without holding its token: it opens the portal alone, and ends with that session. */
export function portalPath(context: Context, sessionId: string): string {
	const expires = context.now().getTime() + LIFETIME_MS;
	return `/portal?ticket=${sessionId}.${expires}.${sign(context.secrets.portal, sessionId, expires)}`;
}

export async function portalUser(context: Context, ticket: string): Promise<SignedInUser> {
	const [sessionId = '', expires = '', signature = ''] = ticket.split('.');
	const isValid =
		Number(expires) > context.now().getTime() && isSigned(signature, context.secrets.portal, sessionId, expires);
	const user = isValid && (await findSession(context, eq(sessions.id, sessionId)));
	if (!user) {
		throw new Refusal('link_expired', 'This page has expired. Close it, and open the portal again from Billing.');
	}
	return user;
}
