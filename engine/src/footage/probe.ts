import { execa } from 'execa';
import { z } from 'zod';

/** Only the MP4 and MOV reader, so that a playlist in disguise cannot make ffmpeg open other files or addresses. */
export const MP4_ONLY = ['-f', 'mov', '-protocol_whitelist', 'file'];

const streamSchema = z.object({
	codec_name: z.string().default('unknown'),
	width: z.number().default(0),
	height: z.number().default(0),
	duration: z.coerce.number().default(0),
	nb_read_packets: z.coerce.number().default(0),
	color_space: z.string().optional(),
	color_transfer: z.string().optional(),
	color_primaries: z.string().optional(),
});
export type VideoStream = z.infer<typeof streamSchema>;

/** The file's first video stream that is not cover art, if it has one. */
export async function probeVideo(file: string, signal?: AbortSignal): Promise<VideoStream | undefined> {
	const query = ['-select_streams', 'V:0', '-count_packets', '-show_streams', '-of', 'json'];
	const { stdout } = await execa('ffprobe', ['-v', 'error', ...MP4_ONLY, ...query, file], { cancelSignal: signal });
	return z.object({ streams: z.array(streamSchema) }).parse(JSON.parse(stdout)).streams[0];
}
