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

const X264_PARAMS = [
	// Gives every segment the same headers, so that they can be joined without encoding again.
	'stitchable=1',
	// The preset leaves out the look-ahead, without which slowly moving layers take several times the bytes.
	'mbtree=1:rc-lookahead=10',
	// Choosing frame types costs time and saves nothing on such pictures.
	'b-adapt=0',
];

/** Stored segments are joined with new ones, so a change here must leave the H.264 headers as they are. */
export const SEGMENT_ENCODING = [
	...'-c:v libx264 -preset superfast -crf 17 -maxrate 16M -bufsize 32M -threads 2'.split(' '),
	...['-x264-params', X264_PARAMS.join(':')],
	...BT709_TAGS,
	...['-movflags', '+faststart'],
];
