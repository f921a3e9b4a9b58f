import { createEngine, fetchModels } from '@adstudio/engine';
import { hasOwner } from '../accounts/users';
import { OperatorError } from '../errors';
import { closeOnSignal, startServer } from '../server';
import { readSettings } from '../settings';
import { requireFfmpeg } from './ffmpeg';

export async function serve({ http, worker }: { http: boolean; worker: boolean }): Promise<void> {
	const settings = readSettings();
	await requireFfmpeg();
	if (worker) {
		// Before any job, so that a slow download does not use up an ad's deadline.
		await fetchModels(settings).catch((error: Error) => {
			throw new OperatorError(`The models could not be set up. ${error.message}`);
		});
	}
	const server = await startServer(settings, { http, engine: worker ? createEngine(settings) : undefined });
	closeOnSignal(server);

	const { log, db } = server.context;
	log.info(server.url ? `Ad Studio is running at ${server.url}/app/` : 'The worker is running');
	log.info(`Data is kept in ${settings.DATA_DIR}`);
	if (http && !(await hasOwner(db))) {
		const command = process.env.npm_package_name === 'adstudio' ? 'npm run -s adstudio --' : 'adstudio';
		log.info(`To become the owner, sign up in the app and then run: ${command} owner YOUR_EMAIL`);
	}
}
