import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

export const CLI = new URL('../../src/cli/main.ts', import.meta.url);
export const STAND_IN_SERVER = new URL('../serveWithStandIn.ts', import.meta.url);

/** What a child needs of our environment. Nothing else is passed on, so it cannot reach a developer's own database. */
const INHERITED = ['PATH', 'HOME', 'XDG_CACHE_HOME', 'MODEL_CACHE_DIR', 'HF_ENDPOINT', 'POSTGRES_BIN_DIR'];
const READY = /(?:Ready |is running)(?: at )?(http:\/\/[\d.:]+)?.*\n/;

interface Launch {
	/** Gives it a process group of its own, by which its children can be found once it is dead. */
	detached?: boolean;
	/** A command that sets something up and then becomes its arguments. */
	wrapper?: string[];
}

export function inheritedEnvironment(): NodeJS.ProcessEnv {
	return Object.fromEntries(INHERITED.map(name => [name, process.env[name]]));
}

/** Runs one of the server's TypeScript programs to its end, whatever its exit code. */
export function runScript(
	script: URL,
	args: string[],
	env: NodeJS.ProcessEnv,
	{ detached, wrapper = [] }: Launch = {},
) {
	const [program = '', ...rest] = [...wrapper, process.execPath, '--import', 'tsx', fileURLToPath(script), ...args];
	return execa(program, rest, {
		cwd: new URL('.', script),
		env: { ...inheritedEnvironment(), PORT: '0', ...env },
		extendEnv: false,
		detached,
		all: true,
		reject: false,
		forceKillAfterDelay: false,
	});
}

/** Starts a server or worker. `url` resolves once it is up, and rejects with its output if it ends first. */
export function startScript(...launch: Parameters<typeof runScript>) {
	const child = runScript(...launch);
	let output = '';
	const url = new Promise<string>((resolve, reject) => {
		child.all.on('data', chunk => {
			const ready = READY.exec((output += chunk));
			if (ready) {
				resolve(ready[1] ?? '');
			}
		});
		void child.then(() => reject(new Error(`The process ended before it was up:\n${output}`)));
	});
	return {
		child,
		url,
		/** Gives its exit code. */
		async stop(): Promise<number | undefined> {
			child.kill('SIGTERM');
			return (await child).exitCode;
		},
	};
}
