import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { wholeOf } from '../../src/product/boxes';
import { chooseSegments } from '../../src/product/cutout/choose';
import { doubtAbout } from '../../src/product/cutout/doubts';
import { cutAlong, silhouetteOf } from '../../src/product/cutout/matte';
import { traceOutline } from '../../src/product/cutout/outline';
import { MASK_GRID } from '../../src/product/cutout/segmenter';
import { cellsOf, covers, fieldOf, holesOf, mapField } from '../../src/product/field';
import { losesText } from '../../src/product/label/onProduct';
import { box, logitsOf, pictureOf } from './pictures';

const pack = box(50, 20, 120, 150);
const share = (isInside, level = 1) => fieldOf(MASK_GRID, (_, x, y) => (isInside(x, y) ? level : 0));

function evidenceOf(isInside, changes = {}) {
	return {
		logits: logitsOf(MASK_GRID, isInside),
		view: pictureOf(MASK_GRID, () => [120, 130, 140]),
		attention: share(isInside),
		subject: share(isInside),
		blur: 6,
		frame: wholeOf(MASK_GRID),
		hasPlainBackdrop: false,
		support: 1,
		...changes,
	};
}

describe('doubtAbout', () => {
	it('trusts a whole product, even if its cord leaves the picture', () => {
		expect(doubtAbout(evidenceOf(pack))).toBeNull();
		expect(doubtAbout(evidenceOf((x, y) => pack(x, y) || box(80, 150, 84, 168)(x, y)))).toBeNull();
	});

	it('doubts a product that the frame cuts off, but not a trimmed pack shot', () => {
		expect(doubtAbout(evidenceOf(box(50, 20, 120, 168)))).toBe('cutOff');
		const carton = (x, y) => pack(x, y) || box(70, 0, 100, 168)(x, y);
		expect(doubtAbout(evidenceOf(carton, { hasPlainBackdrop: true }))).toBeNull();
	});

	it.each([
		['light', [235, 190, 165]],
		['dark', [90, 56, 40]],
	])('doubts a pack under a thumb of %s skin, but not one held from behind', (_, skin) => {
		const held = hand => {
			const view = pictureOf(MASK_GRID, (x, y) => (hand(x, y) ? skin : [120, 130, 140]));
			return doubtAbout(evidenceOf((x, y) => pack(x, y) && !hand(x, y), { view, attention: share(hand, 0.5) }));
		};
		const palm = box(0, 70, 50, 130);
		expect(held(palm)).toBeNull();
		expect(held((x, y) => palm(x, y) || box(50, 75, 68, 87)(x, y))).toBe('covered');
	});

	it('doubts a jar with a brush lying across it', () => {
		const brush = box(75, 90, 95, 168);
		const hairs = box(55, 155, 115, 168);
		const attention = share((x, y) => pack(x, y) || brush(x, y) || hairs(x, y));
		expect(doubtAbout(evidenceOf((x, y) => pack(x, y) && !brush(x, y), { attention }))).toBe('covered');
	});

	it('doubts a fragment that has come loose', () => {
		expect(doubtAbout(evidenceOf((x, y) => pack(x, y) || box(130, 20, 150, 40)(x, y)))).toBe('unclear');
	});

	it('doubts a base that grass has notched', () => {
		expect(doubtAbout(evidenceOf((x, y) => pack(x, y) && !(y > 138 && x % 8 < 2)))).toBe('unclear');
	});

	it('doubts a mask that leaves much of the subject out', () => {
		expect(doubtAbout(evidenceOf(box(50, 80, 120, 150), { subject: share(pack) }))).toBe('crowded');
	});

	it('doubts a vague mask, and an outline that follows no edge', () => {
		const logits = mapField(logitsOf(MASK_GRID, pack), (value, cell) => (cell < 168 * 50 && value > 0 ? 0.3 : value));
		expect(doubtAbout(evidenceOf(pack, { logits }))).toBe('unclear');
		expect(doubtAbout(evidenceOf(pack, { support: 0.4 }))).toBe('unclear');
	});
});

describe('losesText', () => {
	const patch = isInside => ({ mask: share(isInside), area: wholeOf(MASK_GRID) });
	const line = (x, y) => ({ spine: [0, 10, 20, 30, 40].map(along => ({ x: x + along, y })) });
	const lowerHalf = patch(box(50, 80, 120, 150));

	it('sees a line that is sliced, or left on the rest of the pack', () => {
		expect(losesText([line(95, 100)], lowerHalf, lowerHalf)).toBe(true);
		expect(losesText([line(60, 40)], lowerHalf, patch(pack))).toBe(true);
	});

	it('ignores the text of neighbours', () => {
		expect(losesText([line(60, 100), line(125, 100)], lowerHalf, patch(pack))).toBe(false);
	});
});

describe('chooseSegments', () => {
	const segment = isInside => {
		const logits = logitsOf(MASK_GRID, isInside);
		return { logits, cells: cellsOf(logits), quality: 0.98, stability: 0.97 };
	};

	it('takes the pack, not the picture on it or the backdrop', () => {
		const artwork = box(60, 60, 110, 120);
		const subject = fieldOf(MASK_GRID, (_, x, y) => (artwork(x, y) ? 1 : pack(x, y) ? 0.2 : 0));
		const segments = [artwork, pack, () => true].map(segment);
		expect(chooseSegments(segments, subject).map(chosen => segments.indexOf(chosen))).toEqual([1]);
	});

	it('takes both of a pair', () => {
		const pair = [box(20, 30, 70, 140), box(90, 30, 140, 140)];
		const subject = share((x, y) => pair.some(one => one(x, y)));
		expect(chooseSegments(pair.map(segment), subject)).toHaveLength(2);
	});
});

describe('the outline', () => {
	const size = { width: 240, height: 240 };
	const cut = (isProduct, isMasked) => {
		const picture = pictureOf(size, (x, y) => (isProduct(x + 0.5, y + 0.5) ? [200, 20, 20] : [20, 200, 20]));
		const logits = logitsOf({ width: 60, height: 60 }, (x, y) => isMasked(x * 4 + 2, y * 4 + 2));
		return cutAlong({ ...traceOutline(logits, picture, wholeOf(size)), openings: [] }, picture);
	};
	const disc = (centre, radius) => (x, y) => Math.hypot(x - centre, y - 120) < radius;

	it('moves a coarse mask onto the real edge, and leaves no backdrop colour', () => {
		const errors = fc.integer({ min: -15, max: 15 }).map(tenths => tenths / 10);
		const snaps = fc.property(fc.integer({ min: 40, max: 100 }), errors, (radius, error) => {
			const matte = cut(disc(120, radius), disc(120, radius + error));
			expect(Math.abs(Math.sqrt(cellsOf(silhouetteOf(matte)).length / Math.PI) - radius)).toBeLessThan(1.5);
			expect(matte.rgba.some((value, at) => at % 4 === 1 && value > 20 && matte.rgba[at + 2] > 64)).toBe(false);
		});
		fc.assert(snaps, { seed: 1, numRuns: 12 });
	});

	it('keeps the hole of a handle open', () => {
		const ring = (x, y) => disc(120, 90)(x, y) && !disc(120, 40)(x, y);
		const matte = cut(ring, ring);
		const mask = silhouetteOf(matte);
		expect(holesOf(mask)).toHaveLength(1);
		expect(covers({ mask, area: matte.box }, { x: 120, y: 120 })).toBe(false);
	});
});
