import { buffer } from 'node:stream/consumers';
import { execa } from 'execa';
import { serveOnLoopback } from './loopback';

/** The colour of the clip for the nth job. */
export const CLIP_COLOURS = [
	[200, 60, 60],
	[60, 200, 60],
	[60, 60, 200],
	[200, 200, 60],
	[200, 60, 200],
	[60, 200, 200],
];

async function clipOf(rgb) {
	const source = `color=0x${Buffer.from(rgb).toString('hex')}:s=704x1280:r=16:d=5,format=rgb24[ground];color=white:s=120x120:r=16:d=5[box]`;
	const graph = `${source};[ground][box]overlay=x=t*110:y=1100:format=rgb,scale=out_color_matrix=bt709,format=yuv420p`;
	const output = '-c:v libx264 -preset ultrafast -colorspace bt709 -movflags frag_keyframe+empty_moov -f mp4 -';
	const options = { encoding: 'buffer', stripFinalNewline: false };
	return (await execa('ffmpeg', ['-filter_complex', graph, ...output.split(' ')], options)).stdout;
}

/** A `/v1/videos` server on loopback. Set `outcome` to `completed`, `failed` or `in_progress` (which never ends). */
export async function startVideoServer() {
	const standIn = { outcome: 'completed', jobs: [], deleted: [] };
	const server = await serveOnLoopback(async (request, response) => {
		const [, id, content] = request.url.match(/^\/v1\/videos(?:\/(\d+)(\/content)?)?$/) ?? [];
		const answer = body => response.setHeader('content-type', 'application/json').end(JSON.stringify(body));
		if (request.method === 'POST') {
			const form = await new Response(await buffer(request), { headers: request.headers }).formData();
			answer({ id: String(standIn.jobs.push(Object.fromEntries(form)) - 1), status: 'queued' });
		} else if (!standIn.jobs[id]) {
			response.writeHead(404).end();
		} else if (request.method === 'DELETE') {
			standIn.deleted.push(id);
			answer({ id, deleted: true });
		} else if (content) {
			response.end(await clipOf(CLIP_COLOURS[id % CLIP_COLOURS.length]));
		} else {
			const error = standIn.outcome === 'failed' ? { code: 'oom', message: 'Out of memory' } : null;
			answer({ id, status: standIn.outcome, progress: 50, error });
		}
	});
	return Object.assign(standIn, { url: `${server.url}/v1`, close: server.close });
}
