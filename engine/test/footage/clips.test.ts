import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { describe, expect, test } from 'vitest';
import { clipFrames } from '../../src/footage/clipFrames';
import { prepareClip } from '../../src/footage/prepareClip';
import { colourAt, colourError } from '../frameColours';
import { scratchDir } from '../scratch';

const dir = scratchDir();
const TOP = [200, 80, 40];
const BOTTOM = [40, 120, 180];
const H264 = '-c:v libx264 -preset ultrafast';
const HEVC = '-c:v libx265 -preset ultrafast -x265-params log-level=none -tag:v hvc1';
const BT709 = ['scale=out_color_matrix=bt709,format=yuv420p', '-colorspace bt709'];

function tagged(transfer, primaries) {
	const matrix = primaries === 'bt2020' ? 'bt2020nc' : 'bt709';
	const tags = `setparams=colorspace=${matrix}:color_primaries=${primaries}:color_trc=${transfer}`;
	return [`scale=out_color_matrix=${matrix},format=yuv420p10le,${tags}`, `-colorspace ${matrix}`];
}

async function ffmpeg(args, name) {
	await execa('ffmpeg', ['-y', ...args.split(' '), join(dir, name)]);
	return join(dir, name);
}

/** Orange over blue, with a tone and a location, stored turned by `turn` as a phone stores it. */
async function film(
	name,
	{
		size = '180x320',
		rate = 30,
		seconds = 8,
		codec = H264,
		colour = BT709,
		turn = '',
		rotate = 0,
		halves = [TOP, BOTTOM],
	},
) {
	const half = rgb =>
		`color=0x${Buffer.from(rgb).toString('hex')}:s=${size}:r=${rate}:d=${seconds},format=rgb24,crop=iw:ih/2`;
	const graph = `${half(halves[0])}[a];${half(halves[1])}[b];[a][b]vstack,${turn}${colour[0]};sine=d=${seconds}`;
	const plain = await ffmpeg(`-filter_complex ${graph} ${codec} ${colour[1]}`, `plain-${name}`);
	const file = await ffmpeg(`-i ${plain} -c copy -metadata location=+48.8577+002.2950/ -movflags +faststart`, name);
	// Written into the track header directly, because ffmpeg's option for it differs between versions.
	const bytes = await readFile(file);
	const [cos, sin] = [Math.cos, Math.sin].map(part => Math.round(part((rotate * Math.PI) / 180)) << 16);
	[cos, sin, 0, -sin, cos].forEach((value, i) => bytes.writeInt32BE(value, bytes.indexOf('tkhd') + 44 + 4 * i));
	await writeFile(file, bytes);
	return file;
}

describe('a clip fills a scene, upright and in its own colours', () => {
	test.each([
		['landscape-60.mp4', { size: '640x360', rate: 60 }],
		['turned-90.mov', { turn: 'transpose=cclock,', rotate: 90, codec: HEVC }],
		['turned-180.mp4', { turn: 'hflip,vflip,', rotate: 180 }],
		['slow-and-short.mp4', { rate: 12, seconds: 1.5 }],
		['full-range-601.mp4', { colour: ['scale=out_range=pc,format=yuvj420p', '-colorspace smpte170m'] }],
	])('%s', async (name, options) => {
		const stored = join(dir, `stored-${name}.mp4`);
		await prepareClip(await film(name, options), stored);
		const errors = [];
		for await (const frame of clipFrames(stored)) {
			errors.push(Math.max(colourError(colourAt(frame, 4, 4), TOP), colourError(colourAt(frame, 1075, 1915), BOTTOM)));
		}
		expect(errors).toHaveLength(200);
		expect(Math.max(...errors)).toBeLessThan(8);
		const { stdout } = await execa('ffprobe', ['-show_streams', '-show_format', stored]);
		expect(stdout).not.toMatch(/codec_type=audio|48\.8577/);
	});

	// The two colours as zimg encodes them in each form, with white at 203 nits.
	test.each([
		['arib-std-b67', 'bt2020', [147, 85, 49], [79, 105, 151]],
		['smpte2084', 'bt2020', [122, 90, 64], [87, 101, 124]],
		['bt709', 'smpte432', [186, 88, 55], [66, 118, 175]],
	])('the %s curve with %s primaries', async (transfer, primaries, ...halves) => {
		const stored = join(dir, `stored-${transfer}.mp4`);
		const colour = tagged(transfer, primaries);
		await prepareClip(await film(`${transfer}.mov`, { seconds: 2, codec: HEVC, colour, halves }), stored);
		const frames = clipFrames(stored, 100, 1);
		const { value: frame } = await frames.next();
		await frames.return();
		expect(colourError(colourAt(frame, 540, 400), TOP)).toBeLessThan(14);
		expect(colourError(colourAt(frame, 540, 1500), BOTTOM)).toBeLessThan(14);
	});
});

describe('a file that cannot be used is refused with its cause', () => {
	const written = async (name, bytes) => (await writeFile(join(dir, name), bytes), join(dir, name));
	async function cutOff() {
		const whole = await readFile(await ffmpeg(`-f lavfi -i testsrc=d=8 ${H264} -movflags +faststart`, 'whole.mp4'));
		return written('cut.mp4', whole.subarray(0, whole.length / 2));
	}
	test.each([
		['empty', () => written('empty.mp4', ''), /not a whole MP4 or MOV/],
		['a playlist', () => written('list.mp4', 'ffconcat version 1.0\nfile whole.mp4\n'), /not a whole MP4 or MOV/],
		['sound alone', () => ffmpeg('-f lavfi -i sine=d=3', 'sound.m4a'), /holds no video/],
		['another codec', () => film('old.mp4', { codec: '-c:v mpeg4' }), /mpeg4/],
		['too long', () => film('long.mp4', { rate: 1, seconds: 62 }), /lasts 62 s/],
		['too short', () => film('blink.mp4', { seconds: 0.4 }), /at least 1 s/],
		['too large', () => film('huge.mp4', { size: '4400x2400', rate: 1, seconds: 1 }), /4K or less/],
		['cut off', cutOff, /damaged or cut off/],
	])('%s', async (_, make, message) => {
		const refusal = { name: 'InputError', message: expect.stringMatching(message) };
		await expect(prepareClip(await make(), join(dir, 'refused.mp4'))).rejects.toMatchObject(refusal);
	});
});
