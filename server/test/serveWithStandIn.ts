// The real server with the stand-in engine, for tests of the app: `tsx server/test/serveWithStandIn.ts`.
// It reads the usual settings, and STAND_IN_STAGE_MS for how long each stage takes. `--no-worker` and `--no-http`
// each leave out one half. A product's name can make it fail or wait (see obeyProductName), and purchases are
// refused for any email that contains "refused".
import { closeOnSignal, startServer } from '../src/server';
import { readSettings } from '../src/settings';
import { createStandInEngine, obeyProductName } from './support/standInEngine';
import { createStandInGateway } from './support/standInGateway';

const settings = readSettings({ WORKER_CONCURRENCY: '8', RATE_LIMIT_SCALE: '100', ...process.env });
const beforeStage = obeyProductName({ stageMs: Number(process.env.STAND_IN_STAGE_MS ?? 700) });
const server = await startServer(settings, {
	http: !process.argv.includes('--no-http'),
	engine: process.argv.includes('--no-worker') ? undefined : createStandInEngine({ beforeStage }),
	gateway: createStandInGateway(),
});
closeOnSignal(server);
console.log(`Ready ${server.url ?? ''}`);
