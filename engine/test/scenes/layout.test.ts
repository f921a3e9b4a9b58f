import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { grown } from '../../src/geometry';
import { FRAME } from '../../src/render/frame';
import { layOut } from '../../src/scenes/shot/layout';
import { placePhoto } from '../../src/scenes/shot/photoShot';
import { PRODUCT_PLAY } from '../../src/scenes/shot/placement';
import { subjectInPlace, subjectOf } from '../../src/scenes/story/subject';
import { TREATMENTS } from '../../src/scenes/story/treatments';
import { ARROW_BOX, BUTTON_RAIL, CUE_BOX, DISCLOSURE_BOX, SAFE_ZONE } from '../../src/scenes/zones';

const SLACK = 0.01;
const inside = (box, limit) =>
	box.x >= limit.x - SLACK &&
	box.y >= limit.y - SLACK &&
	box.x + box.width <= limit.x + limit.width + SLACK &&
	box.y + box.height <= limit.y + limit.height + SLACK;
const overlap = (a, b) =>
	Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > SLACK &&
	Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > SLACK;
const isSafe = box => inside(box, SAFE_ZONE) && !overlap(box, BUTTON_RAIL);

const WORDS = ['a', 'go', 'morning', 'PERSON?', 'jiggly', 'Nécessaire', 'Cà phê sữa đá', '横越大西洋', 'قهوة عربية'];
const word = fc.oneof(
	{ arbitrary: fc.constantFrom(...WORDS), weight: 12 },
	{ arbitrary: fc.constant('W'.repeat(80)), weight: 1 },
);
const text = (minLength, maxLength) => fc.array(word, { minLength, maxLength }).map(words => words.join(' '));
const share = fc.double({ min: 0, max: 0.95, noNaN: true });
const side = fc.integer({ min: 40, max: 3000 });

const photo = fc
	.record({
		width: side,
		height: side,
		cut: fc.boolean(),
		stands: fc.boolean(),
		labels: fc.array(fc.tuple(share, share, share, share), { maxLength: 3 }),
	})
	.map(({ width, height, cut, stands, labels }) => {
		const box = { x: 20, y: 30, width, height };
		const label = labels.map(([x, y, across, down]) => ({
			text: 'LABEL',
			confidence: 1,
			box: {
				x: 20 + x * width,
				y: 30 + y * height,
				width: (1 - x) * (1 - across) * width,
				height: (1 - y) * (1 - down) * height,
			},
		}));
		const cutout = cut ? { asset: 'c.png', width, height, box, standsUpright: stands } : null;
		return { asset: 'p.png', width: width + 60, height: height + 60, subject: box, cutout, label };
	});

const request = fc
	.record({
		headlines: fc.array(fc.record({ lead: text(0, 9), punch: text(1, 6), tail: text(0, 4) }), { maxLength: 2 }),
		typography: fc.record({
			lead: fc.constantFrom('italic', 'plain', 'hand'),
			punch: fc.constantFrom(
				...Object.values(TREATMENTS).flatMap(({ pairings }) => pairings.map(({ punch }) => punch)),
			),
			capitals: fc.boolean(),
			tracking: fc.constantFrom(0, -0.035),
			align: fc.constantFrom('left', 'center'),
		}),
		subject: photo.map(subjectOf),
		role: fc.constantFrom('paired', 'hero', 'closeUp', 'tabletop'),
		surrounded: fc.boolean(),
		productLeft: fc.boolean(),
		tilt: fc.constantFrom(0, 0.055, -0.11),
		extra: fc.constantFrom('captions', 'trailing', 'cue', 'none'),
		windowed: fc.boolean(),
		near: fc.boolean(),
		inset: fc.constantFrom(null, null, 'upright', 'wide', 'pair'),
	})
	.map(({ extra, ...rest }) => ({
		...rest,
		inset: rest.role === 'paired' ? rest.inset : null,
		near: rest.near && rest.role === 'paired' && !rest.inset && extra !== 'cue',
		captioned: extra !== 'none',
		trails: extra === 'trailing',
		surrounded: rest.surrounded && rest.role === 'closeUp',
		cued: extra === 'cue' && ['paired', 'hero'].includes(rest.role) && rest.inset !== 'pair',
	}));

function forAnyLayout(check) {
	fc.assert(
		fc.property(request, asked => check(layOut(asked), asked)),
		{ seed: 4, numRuns: 150 },
	);
}

describe('the layout, for any product shape and any text', () => {
	it('keeps all type in the safe zone, and no two pieces of it overlap', () => {
		forAnyLayout((layout, { cued }) => {
			// Captions and headlines take turns in one place.
			for (const rows of [[layout.captions], ...layout.headlines.map(headline => [...headline, layout.trailing])]) {
				const boxes = [DISCLOSURE_BOX, ...rows, cued && CUE_BOX].filter(Boolean);
				expect(boxes.filter(box => !isSafe(box))).toEqual([]);
				expect(boxes.filter((box, position) => boxes.slice(0, position).some(other => overlap(box, other)))).toEqual(
					[],
				);
			}
		});
	});

	it('keeps the product whole and clear of type wherever the camera moves it', () => {
		forAnyLayout((layout, { cued }) => {
			const reach = grown(layout.product.box, PRODUCT_PLAY);
			const type = [
				DISCLOSURE_BOX,
				...layout.headlines.flat(),
				layout.captions,
				layout.trailing,
				...(cued ? [CUE_BOX, ARROW_BOX] : []),
			];
			expect(inside(reach, { x: 0, y: 0, ...FRAME })).toBe(true);
			expect(type.filter(box => box && overlap(box, reach))).toEqual([]);
		});
	});

	it('keeps an inset in the frame, below the type, and mostly clear of the product', () => {
		forAnyLayout(({ insets, typeBottom }, asked) => {
			fc.pre(asked.inset !== null);
			const below = { x: 0, y: typeBottom + 40, width: FRAME.width, height: FRAME.height - typeBottom - 40 };
			expect(insets).toHaveLength(asked.inset === 'pair' ? 2 : 1);
			for (const { box, clear } of insets) {
				expect([inside(box, below), inside(clear, box)]).toEqual([true, true]);
				expect(Math.min(clear.width, clear.height)).toBeGreaterThan(400);
			}
		});
	});

	it('keeps the label in the safe zone, and enlarges a small photo only so far', () => {
		forAnyLayout(({ product }, { subject }) => {
			expect(isSafe(grown(product.label, PRODUCT_PLAY))).toBe(true);
			expect(product.scale).toBeLessThanOrEqual(subject.maxScale);
		});
	});

	it('keeps the product of a full-frame photo below the type and off the cue, with its label in the safe zone', () => {
		const role = fc.constantFrom('hero', 'closeUp');
		fc.assert(
			fc.property(photo, role, fc.integer({ min: 400, max: 650 }), fc.boolean(), (uncut, product, typeBottom, cued) => {
				const { box, label } = placePhoto(subjectInPlace(uncut), product, typeBottom, cued);
				expect(inside(box, { x: 0, y: typeBottom, width: FRAME.width, height: FRAME.height - typeBottom })).toBe(true);
				expect(cued && [CUE_BOX, ARROW_BOX].some(part => overlap(part, box))).toBe(false);
				expect(isSafe(label)).toBe(true);
			}),
			{ seed: 4, numRuns: 150 },
		);
	});

	it('shows a large product of ordinary shape at least 320 pixels long', () => {
		forAnyLayout(({ product }, { subject }) => {
			const sides = [subject.width, subject.height];
			const ordinary = Math.max(...sides) >= 400 && Math.max(...sides) / Math.min(...sides) <= 4;
			fc.pre(ordinary);
			expect(Math.max(product.box.width, product.box.height)).toBeGreaterThanOrEqual(320);
		});
	});
});
