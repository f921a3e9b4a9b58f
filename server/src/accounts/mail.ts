import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { glob } from 'tinyglobby';
import type { Context } from '../context';

/** Sends plain text through `SMTP_URL`. Without one, the mail is written to a file that the operator can read. */
export async function sendMail(
	context: Context,
	user: { id: string; email: string },
	subject: string,
	paragraphs: string[],
): Promise<void> {
	const { SMTP_URL, MAIL_FROM } = context.settings;
	const text = `${paragraphs.join('\n\n')}\n`;
	if (SMTP_URL) {
		// As an object, so that a comma or bracket in the address is not read as syntax.
		await createTransport(SMTP_URL).sendMail({ from: MAIL_FROM, to: { name: '', address: user.email }, subject, text });
		return;
	}
	const path = join(mailFolder(context), `${Date.now()}-${user.id}.txt`);
	await mkdir(mailFolder(context), { recursive: true, mode: 0o700 });
	await writeFile(path, `To: ${user.email}\nSubject: ${subject}\n\n${text}`, { mode: 0o600 });
	context.log.info(`SMTP_URL is not set, so a mail was written to ${path}`);
}

export async function removeWrittenMail(context: Context, userId: string): Promise<void> {
	const paths = await glob(`*-${userId}.txt`, { cwd: mailFolder(context), absolute: true });
	await Promise.all(paths.map(path => rm(path, { force: true })));
}

function mailFolder({ settings }: Context): string {
	return join(settings.DATA_DIR, 'mail');
}
