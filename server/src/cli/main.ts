import { Command } from 'commander';
import { OperatorError } from '../errors';

// Each command is loaded when it runs, so that none pays for what another imports.
const program = new Command('adstudio').description('Turns a product photo into a 40-second, seven-beat TikTok ad.');

program
	.command('serve')
	.description('run the API, the web app and a worker')
	.option('--no-worker', 'leave the jobs to other processes')
	.action(async ({ worker }: { worker: boolean }) => (await import('./serve')).serve({ http: true, worker }));

program
	.command('worker')
	.description('run a worker alone')
	.action(async () => (await import('./serve')).serve({ http: false, worker: true }));

/** The options that `make` and `gallery` share. */
function adCommand(name: string): Command {
	return program
		.command(name)
		.requiredOption('--out <folder>', 'where to write')
		.option('--no-voice', 'captions alone, with no sound')
		.option('--voice-id <id>', 'af_heart (the default), af_bella, am_michael or bf_emma')
		.option('--sheet-only', 'skip speech and video, for a quick look');
}

adCommand('make')
	.description('make one ad, with no database or account')
	.requiredOption('--name <text>', "the product's name")
	.option('--image <file>', 'a JPEG or PNG of the product')
	.option('--reference <text>', 'facts about the product, its audience or an offer')
	.option('--funnel <stage>', 'TOF, MOF or BOF', 'TOF')
	.option('--seed <number>', 'the same seed gives the same ad (default: random)')
	.action(async flags => (await import('./make')).make(flags));

adCommand('gallery')
	.description('make an ad for each photo in a folder, and one page of their contact sheets')
	.argument('<folder>', 'photos named after their products, or listed in a photos.json')
	.option('--funnel <stage>', 'TOF, MOF or BOF (default: each in turn)')
	.option('--seed <number>', 'the seed of the first ad', '1')
	.action(async (folder: string, flags) => (await import('./gallery')).gallery(folder, flags));

program
	.command('check')
	.description('judge ad copy, one line of standard input at a time')
	.action(async () => (await import('./check')).check());

program
	.command('owner')
	.description('make an account an owner')
	.argument('<email>', 'the email that the account signed up with')
	.action(async (email: string) => (await import('./operate')).owner(email));

program
	.command('audit')
	.description('compare every balance with its ledger; exits 1 on a difference')
	.action(async () => (await import('./operate')).audit());

// A reader such as `head` may close the pipe early, which is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
	if (error.code !== 'EPIPE') {
		throw error;
	}
});

try {
	await program.parseAsync();
} catch (error) {
	if (!(error instanceof OperatorError)) {
		throw error;
	}
	program.error(error.message);
}
