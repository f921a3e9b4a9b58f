// AssemblyScript, compiled to WebAssembly by scripts/build.ts. The caller owns all memory and passes addresses.
// Samples are premultiplied bytes. Between the two passes of a resample they are 16-bit, scaled by 128.
export { findSpans, splitPlanes } from './planes';

const LANES = 8;
/** For each group of eight columns: left indexes, right indexes, left weights, right weights, source offset. */
const TAP_BYTES = 80;
const MAX_COLUMNS = 1088;
const ROW_BYTES = MAX_COLUMNS * 2;
const FULL: i16 = 255 * 128;
/** As a 15-bit fraction. */
const ONE: i16 = 32767;
/** Each row of a band is a rounded step from the last, so a longer one would drift. */
const MAX_BAND_ROWS = 16;

const taps = memory.data((MAX_COLUMNS / LANES) * TAP_BYTES, 16);
/** Two resampled source rows, each as colour then alpha. A source row lives in the slot of its parity. */
const rows = memory.data(4 * ROW_BYTES, 16);

/**
 * Rows of the frame that lie between the same two rows of the picture. Most pictures are drawn much enlarged, so
 * going down a band takes one addition for each sample. There is one, and it is filled in again and again.
 */
@unmanaged
class Band {
	/** The address of its first row in the frame, and of the row after its last. */
	start: usize;
	stop: usize;
	stride: i32;
	above: usize;
	below: usize;
	/** 15-bit fractions: how far its first row is from `above` to `below`, and how much further each next one is. */
	down: i16;
	step: i16;
	/** Less than ONE where the picture's edge crosses it. */
	weight: i16;
}

const BAND = memory.data(offsetof<Band>(), 16);

export function firstFreeAddress(): usize {
	return __heap_base;
}

/** With 32 bits of fraction. */
function fixed(value: f64): i64 {
	return <i64>(value * 4294967296.0);
}

function sourcePosition(position: i32, origin: f64, step: f64): i64 {
	return fixed((<f64>position + 0.5 - origin) * step - 0.5);
}

/** How much of the pixel at `position` lies between two edges, in 15 bits. */
function coverage(position: i32, from: i64, to: i64): i32 {
	const start = (<i64>position) << 32;
	return <i32>(max(0, min(start + fixed(1), to) - max(start, from)) >> 17);
}

/** The weights carry the opacity and the soft edges at the sides, which then cost nothing. */
function prepareTaps(originX: f64, stepX: f64, width: i32, left: f64, right: f64, opacity: f64): void {
	const from = fixed(left);
	const to = fixed(right);
	const step = fixed(stepX);
	const last = (<i64>(width - 1)) << 32;
	const strength = <i32>nearest(opacity * 128);
	const first = <i32>left / LANES;
	let exact = sourcePosition(first * LANES, originX, stepX);
	for (let group = first, end = <i32>ceil(right / LANES); group < end; group++) {
		const tap = taps + group * TAP_BYTES;
		const offset = <i32>(max(0, min(last, exact)) >> 32);
		store<i32>(tap, offset, 64);
		for (let lane = 0; lane < LANES; lane++, exact += step) {
			const position = max(0, min(last, exact));
			const index = <i32>(position >> 32) - offset;
			const weight = (coverage(group * LANES + lane, from, to) * strength + (1 << 14)) >> 15;
			const rightWeight = (<i32>((<u32>position) >> 16) * weight + (1 << 15)) >> 16;
			// An index past 15 reads as zero, which widens each byte to 16 bits.
			store<u16>(tap + lane * 2, 0x8000 | index);
			store<u16>(tap + lane * 2, 0x8000 | (index + 1), 16);
			store<u16>(tap + lane * 2, weight - rightWeight, 32);
			store<u16>(tap + lane * 2, rightWeight, 48);
		}
	}
}

function resampled(source: usize, tap: usize): v128 {
	const bytes = v128.load(source + load<i32>(tap, 64));
	const left = i16x8.mul(i8x16.swizzle(bytes, v128.load(tap)), v128.load(tap, 32));
	return i16x8.add(left, i16x8.mul(i8x16.swizzle(bytes, v128.load(tap, 16)), v128.load(tap, 48)));
}

/** `alpha` is 0 for an opaque picture. */
function resampleRow(source: usize, alpha: usize, target: usize, first: i32, end: i32): void {
	let tap = taps + first * TAP_BYTES;
	for (let at = target + (first << 4), stop = target + (end << 4); at < stop; at += 16, tap += TAP_BYTES) {
		const colour = inline.always(resampled(source, tap));
		if (alpha) {
			v128.store(at, inline.always(resampled(alpha, tap)), ROW_BYTES);
		}
		v128.store(at, colour);
	}
}

function times(samples: v128, share: v128): v128 {
	return i16x8.q15mulr_sat_s(samples, share);
}

function toBytes(first: v128, second: v128): v128 {
	return i8x16.narrow_i16x8_u(i16x8.shr_s(first, 7), i16x8.shr_s(second, 7));
}

function blendSamples(target: usize, colour: v128, clear: v128): void {
	const under = v128.load8x8_u(target);
	// 128.5 times the sample, so that the 15-bit product divides by 255.
	const scaled = i16x8.add(i16x8.shl(under, 7), i16x8.shr_u(under, 1));
	const sum = i16x8.add_sat_s(colour, times(scaled, clear));
	v128.store64_lane(target, toBytes(sum, sum), 0);
}

function blendBand(band: Band, first: i32, end: i32): void {
	const down = i16x8.splat(band.down);
	const step = i16x8.splat(band.step);
	const full = i16x8.splat(FULL);
	const half = i16x8.splat(64);
	const above = band.above;
	const below = band.below;
	const stride = band.stride;
	const start = band.start;
	const stop = band.stop;
	const weight = band.weight;
	for (let at = first << 4, last = end << 4; at < last; at += 16) {
		const alphaAbove = v128.load(above + at, ROW_BYTES);
		const alphaBelow = v128.load(below + at, ROW_BYTES);
		if (!v128.any_true(v128.or(alphaAbove, alphaBelow))) {
			continue;
		}
		let target = start + (at >> 1);
		const colourRise = i16x8.sub(v128.load(below + at), v128.load(above + at));
		const colourStep = times(colourRise, step);
		let colour = i16x8.add(v128.load(above + at), times(colourRise, down));
		if (weight === ONE && !v128.any_true(v128.xor(v128.and(alphaAbove, alphaBelow), full))) {
			for (colour = i16x8.add(colour, half); target < stop; target += stride) {
				v128.store64_lane(target, toBytes(colour, colour), 0);
				colour = i16x8.add(colour, colourStep);
			}
			continue;
		}
		const alphaFall = i16x8.sub(alphaAbove, alphaBelow);
		const clearStep = times(alphaFall, step);
		let alpha = i16x8.sub(alphaAbove, times(alphaFall, down));
		if (weight !== ONE) {
			colour = times(colour, i16x8.splat(weight));
			alpha = times(alpha, i16x8.splat(weight));
		}
		let clear = i16x8.sub(full, alpha);
		for (colour = i16x8.add(colour, half); target < stop; target += stride) {
			blendSamples(target, colour, clear);
			colour = i16x8.add(colour, colourStep);
			clear = i16x8.add(clear, clearStep);
		}
	}
}

/** `blendBand` for where nothing shows through. It takes two groups at a time. */
function coverBand(band: Band, first: i32, end: i32): void {
	const down = i16x8.splat(band.down);
	const step = i16x8.splat(band.step);
	const half = i16x8.splat(64);
	const above = band.above;
	const below = band.below;
	const stride = band.stride;
	const start = band.start;
	const stop = band.stop;
	for (let at = first << 4, last = end << 4; at < last; at += 32) {
		const leftRise = i16x8.sub(v128.load(below + at), v128.load(above + at));
		const rightRise = i16x8.sub(v128.load(below + at, 16), v128.load(above + at, 16));
		let left = i16x8.add(i16x8.add(v128.load(above + at), half), times(leftRise, down));
		let right = i16x8.add(i16x8.add(v128.load(above + at, 16), half), times(rightRise, down));
		const leftStep = times(leftRise, step);
		const rightStep = times(rightRise, step);
		for (let target = start + (at >> 1); target < stop; target += stride) {
			v128.store(target, toBytes(left, right));
			left = i16x8.add(left, leftStep);
			right = i16x8.add(right, rightStep);
		}
	}
}

/** An opaque picture's alpha is the sum of its weights, in every row. */
function fillAlpha(first: i32, end: i32): void {
	for (let group = first; group < end; group++) {
		const tap = taps + group * TAP_BYTES;
		const covered = i16x8.mul(i16x8.add(v128.load(tap, 32), v128.load(tap, 48)), i16x8.splat(255));
		v128.store(rows + (group << 4), covered, ROW_BYTES);
		v128.store(rows + (group << 4), covered, 3 * ROW_BYTES);
	}
}

function slotOf(row: i32): usize {
	return rows + (row & 1) * 2 * ROW_BYTES;
}

/**
 * Lays one plane of a picture over one plane of the frame, with bilinear sampling and soft edges.
 * `alpha` is 0 for an opaque picture. A step is source pixels per frame pixel; `stepX` is at most 2.
 */
export function blendPlane(
	target: usize,
	targetWidth: i32,
	source: usize,
	alpha: usize,
	spans: usize,
	width: i32,
	height: i32,
	originX: f64,
	originY: f64,
	stepX: f64,
	stepY: f64,
	left: f64,
	top: f64,
	right: f64,
	bottom: f64,
	opacity: f64,
): void {
	const firstGroup = <i32>left / LANES;
	const endGroup = <i32>ceil(right / LANES);
	prepareTaps(originX, stepX, width, left, right, opacity);
	if (!alpha) {
		fillAlpha(firstGroup, endGroup);
	}
	const firstSolid = <i32>ceil(left / LANES);
	const endSolid = !alpha && opacity === 1 ? firstSolid + ((<i32>right / LANES - firstSolid) & ~1) : 0;
	const groupAtOrigin = fixed(originX / LANES);
	const groupsInColumn = fixed(1 / stepX / LANES);
	const topEdge = fixed(top);
	const bottomEdge = fixed(bottom);
	const step = fixed(stepY);
	const band = changetype<Band>(BAND);
	band.stride = targetWidth;
	band.step = <i16>min(<i64>ONE, (step + (1 << 16)) >> 17);

	let resampledThrough = -1;
	let y = <i32>top;
	let position = sourcePosition(y, originY, stepY);
	for (const endY = <i32>ceil(bottom), endWhole = <i32>bottom; y < endY;) {
		const whole = <i32>(position >> 32);
		const upper = max(0, min(whole, height - 1));
		const lower = max(0, min(whole + 1, height - 1));
		let first = firstGroup;
		let end = endGroup;
		for (let row = upper; row <= lower; row++) {
			const span = spans + (row << 2);
			const from = max(firstGroup, <i32>((groupAtOrigin + (<i64>load<u16>(span) - 1) * groupsInColumn) >> 32));
			const to = min(endGroup, <i32>((groupAtOrigin + (<i64>load<u16>(span, 2) + 2) * groupsInColumn) >> 32) + 1);
			if (row > resampledThrough) {
				resampleRow(source + row * width, alpha ? alpha + row * width : 0, slotOf(row), from, max(from, to));
			}
			first = max(first, from);
			end = min(end, to);
		}
		resampledThrough = lower;

		band.above = slotOf(upper);
		band.below = slotOf(lower);
		band.down = <i16>((<u32>position) >> 17);
		band.weight = <i16>min<i32>(ONE, coverage(y, topEdge, bottomEdge));
		band.start = target + y * targetWidth;
		const limit = band.weight === ONE ? min(endWhole, y + MAX_BAND_ROWS) : y;
		do {
			y++;
			position += step;
		} while (y < limit && <i32>(position >> 32) === whole);
		band.stop = target + y * targetWidth;

		if (band.weight === ONE && endSolid > firstSolid) {
			blendBand(band, first, firstSolid);
			coverBand(band, firstSolid, endSolid);
			first = endSolid;
		}
		blendBand(band, first, end);
	}
}
