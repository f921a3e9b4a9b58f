// One process of the chaos run, `api` or `worker`. Ads with a photo and no reference go to the real engine.
import { createEngine, StageError } from '@adstudio/engine';
import { execa } from 'execa';
import { closeOnSignal, startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { createStandInEngine, obeyProductName } from '../support/standInEngine';

const HALF_A_SECOND = ['-re', '-f', 'lavfi', '-i', 'testsrc=size=32x32:duration=0.5', '-f', 'null', '-'];

const settings = readSettings();
const pause = obeyProductName({ stageMs: 150 });
const real = createEngine(settings);
const standIn = createStandInEngine({
	async beforeStage(stage, production) {
		await pause(stage, production);
		if (stage === 'render') {
			// An ffmpeg to kill, which fails the stage as the real engine's does.
			await execa('ffmpeg', HALF_A_SECOND, { cancelSignal: production.signal }).catch(cause => {
				throw new StageError('render', 'Rendering the video failed.', { cause });
			});
		}
	},
});
const engine = {
	produce: production => (production.work.brief.referenceText ? standIn : real).produce(production),
	close: real.close,
};

const server = await startServer(settings, process.argv[2] === 'api' ? { http: true } : { http: false, engine });
closeOnSignal(server);
// Being detached, it would otherwise outlive a run that was interrupted.
process.stdin.resume().once('end', () => process.kill(process.pid, 'SIGKILL'));
console.log(`Ready ${server.url ?? ''}`);
