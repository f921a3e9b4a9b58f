import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on a free loopback port, which keeps what it receives. It refuses the first `busyTries` mails. */
export async function startMailServer({ busyTries = 0 } = {}) {
	const mails = [];
	let tries = 0;
	const smtp = new SMTPServer({
		authOptional: true,
		disabledCommands: ['STARTTLS'],
		disableReverseLookup: true,
		onMailFrom: (_address, _session, done) => done(tries++ < busyTries ? new Error('Busy') : undefined),
		onData: async (stream, { envelope }, done) => {
			const recipients = envelope.rcptTo.map(to => to.address);
			mails.push({ recipients, ...(await PostalMime.parse(await buffer(stream))) });
			done();
		},
	});
	await once(smtp.listen(0, '127.0.0.1'), 'listening');
	return { url: `smtp://127.0.0.1:${smtp.server.address().port}`, mails, close: () => smtp.close() };
}
