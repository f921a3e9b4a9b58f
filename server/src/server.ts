import type { Engine } from '@adstudio/engine';
import { buildApi } from './api';
import { type ContextParts, openContext } from './context';
import { hasErrorCode, OperatorError } from './errors';
import { sweepScratch } from './scratch';
import type { Settings } from './settings';
import { startWorker } from './worker';

const SWEEP_INTERVAL_MS = 15_000;
const REQUEST_GRACE_MS = 5000;
const SHUTDOWN_DEADLINE_MS = 25_000;

interface ServerOptions extends ContextParts {
	/** Answer HTTP requests. */
	http: boolean;
	/** Take jobs, with this engine. It is closed with the server. */
	engine?: Engine;
}

/** One process: the API, a worker, or both. */
export async function startServer(settings: Settings, { http, engine, ...parts }: ServerOptions) {
	const context = await openContext(settings, parts);
	const api = http ? await buildApi(context) : undefined;
	const url = await api?.listen({ host: settings.HOST, port: settings.PORT }).catch(async (error: unknown) => {
		await context.close();
		throw hasErrorCode(error, 'EADDRINUSE')
			? new OperatorError(`Port ${settings.PORT} is in use. Stop what is using it, or set PORT to another.`)
			: error;
	});
	const worker = engine && (await startWorker(context, engine));

	const sweep = () =>
		sweepScratch(settings).catch((err: unknown) => context.log.warn({ err }, 'Cannot sweep scratch folders'));
	await sweep();
	const sweeping = setInterval(sweep, SWEEP_INTERVAL_MS).unref();

	async function close(): Promise<void> {
		clearInterval(sweeping);
		// A paused player can hold its download open for ever.
		const cutOff = setTimeout(() => api?.server.closeAllConnections(), REQUEST_GRACE_MS);
		await Promise.all([worker?.stop(), api?.close()]);
		clearTimeout(cutOff);
		await engine?.close();
		await context.close();
	}
	return { context, api, url, close };
}

/** Shuts down in order at the first SIGTERM or SIGINT. Wrappers such as npm pass a signal on twice, so more are ignored. */
export function closeOnSignal({ context, close }: Awaited<ReturnType<typeof startServer>>): void {
	let closing: Promise<void> | undefined;
	function shutDown(): void {
		setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE_MS).unref();
		closing ??= close().then(
			() => process.exit(0),
			(err: unknown) => {
				context.log.error({ err }, 'The shutdown failed');
				process.exit(1);
			},
		);
	}
	process.on('SIGTERM', shutDown).on('SIGINT', shutDown);
}
