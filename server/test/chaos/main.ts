import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Command } from 'commander';
import { hasSeaweed } from '../support/seaweed';
import { runChaos } from './chaos';

const program = new Command('npm run chaos --')
	.description('Makes ads on 2 API processes and 3 workers while killing them, ffmpeg and PostgreSQL.')
	.option('--ads <count>', 'how many ads', Number, 200)
	.option('--real <count>', 'how many of them on the real engine', Number, 5)
	.option('--kills <count>', 'how many kills; more than --real', Number, 50)
	.option('--seed <number>', 'chooses the victims and the moments', Number, 1)
	.option('--minutes <count>', 'how long the ads may take to end', Number, 60)
	.option('--no-s3', 'keep media in a shared folder, not in SeaweedFS');
const options = program.parse().opts();
if (options.s3 && !hasSeaweed) {
	program.error("SeaweedFS's `weed` is not on PATH. Install it (conda-forge has `seaweedfs`), or pass --no-s3.");
}
if (!(options.kills > options.real && options.ads > options.real)) {
	program.error('--ads and --kills must be more than --real.');
}

const dir = await mkdtemp(join(tmpdir(), 'adstudio-chaos-'));
console.log(`Working in ${dir}, which is kept, with each process's log, if the run fails.`);
const figures = await runChaos(dir, { ...options, signal: AbortSignal.timeout(options.minutes * 60_000) }, console.log);
await rm(dir, { recursive: true });
console.log(`
Ads ordered, all ready and charged once   ${figures.ads} (${options.real} real)
Kills                                     ${Object.entries(figures.kills)
	.map(([victim, count]) => `${count} ${victim}`)
	.join(', ')}
Failures, refunded and retried            ${figures.failures}
New takes made; failed and refunded       ${figures.retakes}; ${figures.failedRetakes}
Files served, all whole                   ${figures.files}
Stray and replaced files tidied           ${figures.tidied}
Seconds from the last kill to the end     ${figures.secondsToDrain}
The audit is clean, and no process or temporary file is left.`);
