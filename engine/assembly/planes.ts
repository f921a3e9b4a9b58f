// Turns a painted picture into the planes that are blended.

/** Four pixels of a row. Its last one repeats past its end. */
function fourPixels(row: usize, left: i32, width: i32): v128 {
	if (left + 4 <= width) {
		return v128.load(row + (left << 2));
	}
	const last = load<i32>(row + ((width - 1) << 2));
	return i32x4(load<i32>(row + (left << 2)), load<i32>(row + (min(left + 1, width - 1) << 2)), last, last);
}

/** A weighted sum of each pixel's channels. The weights and the result are scaled by 2^14. */
function weighed(pixels: v128, red: i32, green: i32, blue: i32, offset: i32): v128 {
	const redAndBlue = i32x4.dot_i16x8_s(v128.and(pixels, i16x8.splat(255)), i32x4.splat((red & 0xffff) | (blue << 16)));
	const greenAlone = i32x4.dot_i16x8_s(i16x8.shr_u(pixels, 8), i32x4.splat(green & 0xffff));
	return i32x4.add(i32x4.add(redAndBlue, greenAlone), i32x4.splat(offset << 14));
}

/** `weighed` times alpha, scaled by 2^8. */
function premultiplied(pixels: v128, red: i32, green: i32, blue: i32, offset: i32): v128 {
	return i32x4.mul(i32x4.shr_u(weighed(pixels, red, green, blue, offset), 6), i32x4.shr_u(pixels, 24));
}

function lumaOf(pixels: v128): v128 {
	// 257 / 2^16 stands for 1 / 255.
	const luma = premultiplied(pixels, 2991, 10064, 1016, 16);
	return i32x4.shr_u(i32x4.add(i32x4.add(luma, i32x4.shl(luma, 8)), i32x4.splat(1 << 23)), 24);
}

function pairSums(first: v128, second: v128): v128 {
	return i32x4.add(v128.shuffle<i32>(first, second, 0, 2, 4, 6), v128.shuffle<i32>(first, second, 1, 3, 5, 7));
}

/** The bytes of two blocks of four pixels: U, U, V, V, alpha, alpha. */
function chromaOf(upper: v128, lower: v128): v128 {
	const u = i32x4.add(premultiplied(upper, -1649, -5547, 7196, 128), premultiplied(lower, -1649, -5547, 7196, 128));
	const v = i32x4.add(premultiplied(upper, 7196, -6536, -660, 128), premultiplied(lower, 7196, -6536, -660, 128));
	const alphas = i32x4.add(i32x4.shr_u(upper, 24), i32x4.shr_u(lower, 24));
	const sum = pairSums(alphas, alphas);
	const mean = i32x4.shr_u(i32x4.add(sum, i32x4.splat(2)), 2);
	// Scaled by the rounded alpha, or faint grey would take on a tint.
	const divisor = i32x4.mul(i32x4.max_s(sum, i32x4.splat(1)), i32x4.splat(255 << 8));
	const scale = f32x4.div(f32x4.convert_i32x4_s(mean), f32x4.convert_i32x4_s(divisor));
	const colour = i32x4.trunc_sat_f32x4_s(f32x4.nearest(f32x4.mul(f32x4.convert_i32x4_s(pairSums(u, v)), scale)));
	const words = i16x8.narrow_i32x4_s(colour, mean);
	return i8x16.narrow_i16x8_u(words, words);
}

/** Stores the first `count` of four bytes, which is 1, 2 or 4. */
function storeBytes(target: usize, bytes: i32, count: i32): void {
	if (count === 4) {
		store<u32>(target, bytes);
	} else if (count === 2) {
		store<u16>(target, bytes);
	} else {
		store<u8>(target, bytes);
	}
}

/** Splits RGBA into premultiplied BT.709 planes. The width and height of the planes are rounded up to even. */
export function splitPlanes(rgba: usize, width: i32, height: i32, luma: usize, alpha: usize, chroma: usize): void {
	const halfWidth = (width + 1) >> 1;
	const stride = halfWidth * 2;
	const halfSize = halfWidth * ((height + 1) >> 1);
	memory.fill(luma, 0, halfSize * 4);
	memory.fill(alpha, 0, halfSize * 4);
	memory.fill(chroma, 0, halfSize * 3);
	for (let top = 0; top < height; top += 2) {
		const upperRow = rgba + top * width * 4;
		const lowerRow = rgba + min(top + 1, height - 1) * width * 4;
		for (let left = 0; left < width; left += 4) {
			const upper = inline.always(fourPixels(upperRow, left, width));
			const lower = inline.always(fourPixels(lowerRow, left, width));
			const alphas = i16x8.narrow_i32x4_s(i32x4.shr_u(upper, 24), i32x4.shr_u(lower, 24));
			if (!v128.any_true(alphas)) {
				continue;
			}
			const count = min(4, stride - left);
			const at = top * stride + left;
			const full = i8x16.narrow_i16x8_u(i16x8.narrow_i32x4_s(lumaOf(upper), lumaOf(lower)), alphas);
			storeBytes(luma + at, i32x4.extract_lane(full, 0), count);
			storeBytes(luma + at + stride, i32x4.extract_lane(full, 1), count);
			storeBytes(alpha + at, i32x4.extract_lane(full, 2), count);
			storeBytes(alpha + at + stride, i32x4.extract_lane(full, 3), count);
			const halved = chromaOf(upper, lower);
			const block = chroma + (top >> 1) * halfWidth + (left >> 1);
			storeBytes(block, i16x8.extract_lane_u(halved, 0), count >> 1);
			storeBytes(block + halfSize, i16x8.extract_lane_u(halved, 1), count >> 1);
			storeBytes(block + 2 * halfSize, i16x8.extract_lane_u(halved, 2), count >> 1);
		}
	}
}

/** Records for each row the first and last column that it or a neighbouring row shows. True if all is opaque. */
export function findSpans(alpha: usize, width: i32, height: i32, spans: usize): bool {
	let lowest = 255;
	for (let y = 0; y < height; y++) {
		store<u32>(spans + (y << 2), width);
	}
	for (let y = 0; y < height; y++) {
		const row = alpha + y * width;
		let first = 0;
		let last = width - 1;
		while (first < width && !load<u8>(row + first)) {
			first++;
		}
		while (last > first && !load<u8>(row + last)) {
			last--;
		}
		for (let x = 0; x < width && lowest === 255; x++) {
			lowest = load<u8>(row + x);
		}
		for (let near = max(0, y - 1); first < width && near <= min(height - 1, y + 1); near++) {
			const span = spans + (near << 2);
			store<u16>(span, min<i32>(first, load<u16>(span)));
			store<u16>(span, max<i32>(last, load<u16>(span, 2)), 2);
		}
	}
	return lowest === 255;
}
