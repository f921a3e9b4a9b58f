import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { adErrorCodeSchema } from '@adstudio/contract';
import { Tinypool } from 'tinypool';
import { z } from 'zod';
import { StageError } from '../errors';

const TYPESCRIPT_LOADER = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

const sentError = z.object({ name: z.string(), message: z.string(), stack: z.string(), code: z.unknown().optional() });

/** An error comes back from a child as a plain object, which a log would print as nothing. */
function revive(error: unknown): unknown {
	const sent = sentError.safeParse(error).data;
	if (!sent) {
		return error;
	}
	const cause = Object.assign(new Error(sent.message), { stack: sent.stack });
	const code = adErrorCodeSchema.safeParse(sent.code).data;
	return sent.name === 'StageError' && code ? new StageError(code, sent.message, { cause }) : cause;
}

type Tasks<Module> = { [Name in keyof Module]: (input: never) => unknown };

/**
 * Child processes that run the functions of one module in `tasks/`, and keep their models loaded between ads.
 * Heavy work never blocks the caller, and aborting a task kills its process, so nothing can hang.
 */
export class Pool<Module extends Tasks<Module>> {
	private processes: Tinypool | undefined;

	constructor(
		private readonly module: string,
		private readonly size: number,
		/** How far its processes give way to others, the API above all. */
		private readonly niceness: number,
		private readonly environment: Record<string, string> = {},
	) {}

	/** Starts the processes, so that they load while earlier stages run. */
	start(): Tinypool {
		// A process that dies while idle is replaced, and one that dies in a task fails that task.
		this.processes ??= new Tinypool({
			runtime: 'child_process',
			filename: new URL(`tasks/${this.module}.ts`, import.meta.url).href,
			minThreads: this.size,
			maxThreads: this.size,
			argv: [String(this.niceness)],
			// The cores are all taken, and collecting garbage on several costs more in all.
			execArgv: ['--expose-gc', '--single-threaded-gc', '--import', TYPESCRIPT_LOADER],
			// glibc keeps freed memory in a pool for each thread unless they are capped.
			env: { MALLOC_ARENA_MAX: '2', ...this.environment, ...process.env, DISABLE_SYSTEM_FONTS_LOAD: '1' },
		}).on('error', () => undefined);
		return this.processes;
	}

	async run<Name extends keyof Module & string>(
		name: Name,
		input: Parameters<Module[Name]>[0],
		signal: AbortSignal,
		onMessage: (message: never) => void = () => undefined,
	): Promise<Awaited<ReturnType<Module[Name]>>> {
		signal.throwIfAborted();
		try {
			return await this.start().run(input, {
				name,
				signal,
				channel: { postMessage: message => onMessage(message as never) },
			});
		} catch (error) {
			signal.throwIfAborted();
			throw revive(error);
		}
	}

	async close(): Promise<void> {
		await this.processes?.destroy();
	}
}
