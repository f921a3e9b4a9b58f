export const canChooseServer: boolean = false;

/** The server itself serves the web build. */
export function serverAddress(): string {
	return window.location.origin;
}
