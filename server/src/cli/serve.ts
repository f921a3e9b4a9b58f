import { createEngine, fetchModels } from '@adstudio/engine';
import { hasOwner } from '../accounts/users';
import { closeOnSignal, startServer } from '../server';
import { readSettings } from '../settings';

export async function serve({ http, worker }: { http: boolean; worker: boolean }): Promise<void> {
	const settings = readSettings();
	if (worker) {
		// Before any job, so that a slow download does not use up an ad's deadline.
		await fetchModels(settings);
	}
	const server = await startServer(settings, { http, engine: worker ? createEngine(settings) : undefined });
	closeOnSignal(server);

	const { log, db } = server.context;
	log.info(server.url ? `Ad Studio is running at ${server.url}/app/` : 'The worker is running');
	log.info(`Data is kept in ${settings.DATA_DIR}`);
	if (http && !(await hasOwner(db))) {
		log.info('To become the owner, sign up in the app and then run: npm run -s adstudio -- owner YOUR_EMAIL');
	}
}
