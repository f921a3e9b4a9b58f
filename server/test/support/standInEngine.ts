import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { STAGE_OF_ERROR } from '@adstudio/contract';
import { newAssetName, StageError } from '@adstudio/engine';
import { execa } from 'execa';
import sharp from 'sharp';
import { planLines } from '../../../engine/src/script/planning';
import { standInScript } from './standInScript';

const COLOURS = ['#27408b', '#8b3a62', '#cd661d', '#2e8b57', '#6959cd', '#b8860b', '#008b8b'];
const PICTURE = ['-f', 'lavfi', '-i', 'testsrc=size=90x160:rate=2:duration=40'];
const SOUND = ['-f', 'lavfi', '-i', 'sine=frequency=220:sample_rate=8000:duration=40'];
const H264 = ['-pix_fmt', 'yuv420p', '-preset', 'ultrafast', '-movflags', '+faststart'];
const ENCODINGS = {
	'voiced.mp4': [...PICTURE, ...SOUND, ...H264],
	'silent.mp4': [...PICTURE, ...H264],
	'voice.m4a': SOUND,
};

const encoded = {};
/** Encoded once for each process, in the folder of the first job that asks. */
function tinyMedia(name, dir) {
	const path = join(dir, name);
	return (encoded[name] ??= execa('ffmpeg', ['-v', 'error', ...ENCODINGS[name], path])
		.then(() => readFile(path))
		.catch(error => {
			encoded[name] = undefined;
			throw error;
		}));
}

function thumbnail(shade) {
	const background = COLOURS[shade % COLOURS.length];
	return sharp({ create: { width: 90, height: 160, channels: 3, background } })
		.jpeg()
		.toBuffer();
}

/**
 * An engine that takes no time, and writes a tiny real video and thumbnails unless `files` is false.
 * `beforeStage(stage, production)` is awaited once a stage has been announced, and may wait or throw.
 */
export function createStandInEngine({ beforeStage = obeyProductName(), files = true } = {}) {
	async function produce(production) {
		const { voice, assets, signal } = production;
		let { work } = production;

		async function store(label, extension, contents) {
			const name = newAssetName(label, extension);
			if (files) {
				await writeFile(join(assets.dir, name), await contents());
				await assets.keep(name);
			}
			return name;
		}
		async function stage(name, make) {
			await production.onStage(name);
			await beforeStage(name, { ...production, work });
			signal.throwIfAborted();
			work = { ...work, ...(await make()) };
			await production.onProgress(work);
		}
		async function draw(scene, position) {
			const drawn = scene.drawn ?? {
				prompt: `Scene ${position + 1}, take ${scene.take}: the morning person and an orange bottle labelled ${work.brief.productName}.`,
				filmingTip: 'Film yourself opening the curtains, product in hand.',
				posterSec: position * 6.7 + 3,
				thumbnail: await store('thumbnail', 'jpg', () =>
					thumbnail(position + scene.take + (scene.creatorClip ? 3 : 0)),
				),
			};
			return { ...scene, drawn };
		}
		async function render(version) {
			const segments = work.scenes.map(
				(_, i) => work.cuts[version]?.segments[i] ?? store('segment', 'mp4', () => tinyMedia('silent.mp4', assets.dir)),
			);
			const cut = {
				segments: await Promise.all(segments),
				video: await store('video', 'mp4', () => tinyMedia(`${version}.mp4`, assets.dir)),
				subtitles: await store(
					'subtitles',
					'srt',
					() => `1\n00:00:00,000 --> 00:00:02,000\n${work.script.lines[0].text}\n`,
				),
			};
			return [version, cut];
		}

		if (!work.script) {
			await stage('script', async () => {
				if (work.brief.photo) {
					await assets.fetch(work.brief.photo);
				}
				const reading = { colorway: ['orange', 'white'], packaging: 'bottle', labelText: work.brief.productName };
				return { product: { ...reading, palette: [], photo: null, notices: [] }, script: standInScript(work.brief) };
			});
		}
		if (work.scenes.some(scene => !scene.drawn)) {
			await stage('scenes', async () => ({ scenes: await Promise.all(work.scenes.map(draw)) }));
		}
		if (voice && !work.voiceover) {
			await stage('voice', async () => ({
				voiceover: {
					asset: await store('voice', 'm4a', () => tinyMedia('voice.m4a', assets.dir)),
					lines: planLines(work.script.lines, work.brief.funnel),
				},
			}));
		}
		const outdated = [...new Set([voice ? 'voiced' : 'silent', ...Object.keys(work.cuts)])].filter(
			version => !work.cuts[version]?.video,
		);
		if (outdated.length > 0) {
			await stage('render', async () => ({
				cuts: { ...work.cuts, ...Object.fromEntries(await Promise.all(outdated.map(render))) },
			}));
		}
		return work;
	}
	return { produce, close: async () => undefined };
}

/**
 * Takes its orders from words in the product's name:
 * - `fail:CODE` fails with that error code, and `fail-once:CODE` does so only the first time;
 * - `crash:STAGE` throws an error that is no StageError;
 * - `wait:STAGE` stays in that stage until the job is stopped, and `wait:STAGE:SECONDS` for that long;
 * - `change-` before any of these applies it to changes of the ready ad, and not to making it.
 * A user's voice key that contains "bad" is rejected.
 */
export function obeyProductName({ stageMs = 0 } = {}) {
	const failedOnce = new Set();
	return async (stage, { work, voice, signal }) => {
		await sleep(stageMs, undefined, { signal });
		const { productName, seed } = work.brief;
		const isChange = Object.keys(work.cuts).length > 0;
		for (const [order, forChanges, verb, target, seconds] of productName.matchAll(
			/(change-)?(fail-once|fail|crash|wait):(\w+)(?::([\d.]+))?/g,
		)) {
			const memo = `${productName} ${seed} ${order}`;
			if (Boolean(forChanges) !== isChange || STAGE_OF_ERROR[target] !== stage || failedOnce.has(memo)) {
				continue;
			}
			if (verb === 'wait') {
				await sleep(1000 * (seconds ?? 3600), undefined, { signal });
				continue;
			}
			if (verb === 'fail-once') {
				failedOnce.add(memo);
			}
			throw verb === 'crash'
				? new Error('The stand-in crashed')
				: new StageError(target, `The ${stage} stage could not finish.`);
		}
		if (stage === 'voice' && voice.key?.includes('bad')) {
			throw new StageError('voice_key', `The voice service rejected the key ${voice.key}.`);
		}
	};
}
