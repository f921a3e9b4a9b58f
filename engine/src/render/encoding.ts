import { FRAME, FRAMES_PER_SECOND } from './frame';

export const QUIET = ['-v', 'error', '-y'];

/** ffmpeg's arguments for reading the compositor's frames from standard input. */
export const RAW_FRAMES = [
	...QUIET,
	...['-f', 'rawvideo', '-pix_fmt', 'yuv420p', '-s', `${FRAME.width}x${FRAME.height}`],
	...['-r', String(FRAMES_PER_SECOND), '-i', 'pipe:0'],
];

/** Set on the frames. As output options, newer ffmpeg would take the frames for BT.601 and shift their colours. */
const BT709_TAGS = ['-vf', 'setparams=colorspace=bt709:color_primaries=bt709:color_trc=bt709:range=tv'];

/** `stitchable` gives every segment the same headers, so that they can be joined without encoding again. */
export const SEGMENT_ENCODING = [
	...'-c:v libx264 -preset veryfast -crf 18 -maxrate 16M -bufsize 32M -threads 3 -x264-params stitchable=1'.split(' '),
	...BT709_TAGS,
	...['-movflags', '+faststart'],
];
