import { type Box, clamp } from '../../geometry';
import { grow, type Point } from '../boxes';
import { type Output, pixelTensor, run } from '../networks/tensors';
import { type Picture, sampleColour, viewOf } from '../picture';
import type { LabelLine } from '../types';
import { boxOfStrip, cornersOf, findText, placeOn, type Strip } from './findText';
import { openPaddle, type Paddle, PADDLE_PLANES } from './paddle';

type Reading = Pick<LabelLine, 'text' | 'confidence'>;

export interface TextLine extends LabelLine {
	/** Points along the middle of the letters. */
	spine: Point[];
	corners: Point[];
}

const SPINE_POINTS = 9;
const MAX_LINES = 24;
const LINE_HEIGHT = 48;
const MIN_CONFIDENCE = 0.85;
/** The reader seldom ranks a space first, but gives it this much where there is one. */
const SPACE_HINT = 0.03;

/** The largest lines of text in an area of the photo, upright or sideways, from top to bottom. */
export async function readLabel(picture: Picture, area: Box): Promise<TextLine[]> {
	const paddle = await openPaddle();
	const strips = (await findText(paddle, picture, area)).sort((a, b) => b.height - a.height).slice(0, MAX_LINES);
	const lines = [];
	for (const strip of strips) {
		let reading = await readStrip(paddle, picture, strip);
		if (Math.abs(strip.angle) > Math.PI / 4) {
			const reversed = await readStrip(paddle, picture, { ...strip, angle: strip.angle + Math.PI });
			reading = reversed.confidence > reading.confidence ? reversed : reading;
		}
		if (reading.confidence >= MIN_CONFIDENCE && /[\p{L}\p{N}].*[\p{L}\p{N}]/u.test(reading.text)) {
			lines.push({
				...reading,
				box: grow(boxOfStrip(strip), picture),
				spine: spineOf(strip),
				corners: cornersOf(strip),
			});
		}
	}
	return lines.sort((a, b) => a.box.y - b.box.y);
}

function spineOf(strip: Strip): Point[] {
	const length = Math.max(0, strip.width - strip.height);
	return Array.from({ length: SPINE_POINTS }, (_, step) =>
		placeOn(strip, (step / (SPINE_POINTS - 1) - 0.5) * length, 0),
	);
}

async function readStrip(paddle: Paddle, picture: Picture, strip: Strip): Promise<Reading> {
	const line = await straighten(picture, strip);
	return decode((await run(paddle.reader, { x: pixelTensor(line, PADDLE_PLANES) }))(), paddle.alphabet);
}

async function straighten(picture: Picture, strip: Strip): Promise<Picture> {
	// Scaling first keeps large type from aliasing.
	const zoom = LINE_HEIGHT / strip.height;
	const box = grow(boxOfStrip(strip), picture, 1);
	const near = await viewOf(picture, box, { width: Math.ceil(box.width * zoom), height: Math.ceil(box.height * zoom) });
	const width = clamp(Math.round(strip.width * zoom), LINE_HEIGHT, 20 * LINE_HEIGHT);
	const rgb = new Uint8Array(width * LINE_HEIGHT * 3);
	for (let pixel = 0; pixel < width * LINE_HEIGHT; pixel++) {
		const along = (((pixel % width) + 0.5) / width - 0.5) * strip.width;
		const { x, y } = placeOn(strip, along, (Math.floor(pixel / width) + 0.5 - LINE_HEIGHT / 2) / zoom);
		const colour = sampleColour(near, ((x - box.x) * near.width) / box.width, ((y - box.y) * near.height) / box.height);
		rgb.set(colour, pixel * 3);
	}
	return { rgb, width, height: LINE_HEIGHT };
}

/** Greedy CTC: the likeliest class at each step, without blanks and repeats. */
function decode({ values }: Output, alphabet: string[]): Reading {
	const space = alphabet.length - 1;
	const chances = [];
	let text = '';
	let previous = 0;
	for (let start = 0; start < values.length; start += alphabet.length) {
		const step = values.subarray(start, start + alphabet.length);
		const chance = step.reduce((a, b) => Math.max(a, b));
		const best = step.indexOf(chance);
		if (best === space || (best === 0 && (step[space] ?? 0) > SPACE_HINT)) {
			text += ' ';
		} else if (best !== 0 && best !== previous) {
			text += alphabet[best];
			chances.push(chance);
		}
		previous = best;
	}
	const confidence = chances.reduce((sum, chance) => sum + chance, 0) / Math.max(1, chances.length);
	return { text: text.normalize('NFKC').replace(/ +/g, ' ').trim(), confidence: Number(confidence.toFixed(3)) };
}
