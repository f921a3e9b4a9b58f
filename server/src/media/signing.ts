import type { Context } from '../context';
import { Refusal } from '../errors';
import { isSigned, sign } from '../secrets';

const WINDOW_SECONDS = 6 * 60 * 60;

/** The path is the same throughout a window, so that polling reloads nothing, and works for one window more. */
export function signedPath(context: Context, adId: string, name: string): string {
	const expires = (Math.floor(context.now().getTime() / 1000 / WINDOW_SECONDS) + 2) * WINDOW_SECONDS;
	return `/media/${adId}/${name}?expires=${expires}&signature=${sign(context.secrets.media, adId, name, expires)}`;
}

export function checkSignedPath(
	context: Context,
	{ adId, name }: { adId: string; name: string },
	{ expires = '', signature = '' }: { expires?: string; signature?: string },
): void {
	const isCurrent = Number(expires) * 1000 > context.now().getTime();
	if (!isCurrent || !isSigned(signature, context.secrets.media, adId, name, expires)) {
		throw new Refusal('link_expired', 'This link has expired. Open the ad again for a new one.');
	}
}
