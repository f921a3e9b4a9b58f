import { fileURLToPath } from 'node:url';

/** A file that scripts/build.ts compiles or copies out of a package: the blend routine, fonts and voices. */
export function builtFile(name: string): string {
	return fileURLToPath(new URL(`../build/${name}`, import.meta.url));
}
