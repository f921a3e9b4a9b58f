import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** An HTTP server on a free loopback port. Closing it also ends the requests that it never answered. */
export async function serveOnLoopback(listener?: RequestListener) {
	const server = createServer(listener);
	await once(server.listen(0, '127.0.0.1'), 'listening');
	const { port } = server.address() as AddressInfo;
	return {
		port,
		url: `http://127.0.0.1:${port}`,
		async close() {
			server.closeAllConnections();
			await once(server.close(), 'close');
		},
	};
}

/** Ports that were free a moment ago, for programs that must be told theirs. */
export async function freePorts(count: number): Promise<number[]> {
	const probes = await Promise.all(Array.from({ length: count }, () => serveOnLoopback()));
	await Promise.all(probes.map(probe => probe.close()));
	return probes.map(probe => probe.port);
}
