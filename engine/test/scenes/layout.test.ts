import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { grown } from '../../src/geometry';
import { FRAME } from '../../src/render/frame';
import { layOut } from '../../src/scenes/shot/layout';
import { PRODUCT_PLAY } from '../../src/scenes/shot/placement';
import { isGrounded } from '../../src/scenes/story/setups';
import { subjectOf } from '../../src/scenes/story/subject';
import { TREATMENTS } from '../../src/scenes/story/treatments';
import { BUTTON_RAIL, DISCLOSURE_BOX, SAFE_ZONE } from '../../src/scenes/zones';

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
		const cutout = cut ? { asset: 'c.png', width, height, box, standsUpright: stands, outline: [[0, 1]] } : null;
		return { asset: 'p.png', width: width + 60, height: height + 60, subject: box, cutout, label };
	});

const request = fc
	.record({
		headlines: fc.array(fc.record({ lead: text(0, 9), punch: text(1, 6), tail: text(0, 4) }), {
			minLength: 1,
			maxLength: 2,
		}),
		cue: fc.option(text(1, 6)),
		typography: fc.constantFrom(
			...Object.values(TREATMENTS).flatMap(({ pairings, type }) => pairings.map(pairing => ({ ...pairing, ...type }))),
		),
		subject: photo.map(subjectOf),
		staging: fc.constantFrom(
			...['table', 'floor', 'aside', 'afloat'].map(view => ({ role: 'paired', view })),
			...['floor', 'afloat'].map(view => ({ role: 'hero', view })),
			...['floor', 'afloat'].map(view => ({ role: 'closeUp', view })),
		),
		productLeft: fc.boolean(),
		yields: fc.boolean(),
		tilt: fc.constantFrom(0.07, 0.14),
	})
	.map(({ staging, tilt, ...rest }) => {
		const grounded = isGrounded(staging);
		return { ...rest, ...staging, grounded, tilt: grounded ? 0 : tilt };
	});

const cueOf = ({ cue }) => (cue ? [...cue.rows, cue.arrow] : []);

function forAnyLayout(check) {
	fc.assert(
		fc.property(request, asked => check(layOut(asked), asked)),
		{ seed: 4, numRuns: 150 },
	);
}

describe('the layout, for any product shape and any text', () => {
	it('keeps all type in the safe zone, and no two pieces of it overlap', () => {
		forAnyLayout((paired, asked) => {
			const alone = ['solo', 'card'].map(view => layOut({ ...asked, role: null, view, cue: null }));
			const shown = [paired, ...alone].flatMap(layout => layout.headlines.map(rows => [...rows, ...cueOf(layout)]));
			for (const boxes of shown.map(rows => [DISCLOSURE_BOX, ...rows])) {
				expect(boxes.filter(box => !isSafe(box))).toEqual([]);
				expect(boxes.filter((box, position) => boxes.slice(0, position).some(other => overlap(box, other)))).toEqual(
					[],
				);
			}
		});
	});

	it('keeps the product whole and clear of type wherever the camera moves it', () => {
		forAnyLayout(layout => {
			const reach = grown(layout.product.box, PRODUCT_PLAY);
			const type = [DISCLOSURE_BOX, ...layout.headlines.flat(), ...cueOf(layout)];
			expect(inside(reach, { x: 0, y: 0, ...FRAME })).toBe(true);
			expect(type.filter(box => box && overlap(box, reach))).toEqual([]);
		});
	});

	it('stands the product in front of the horizon, and keeps that below the type', () => {
		forAnyLayout(({ product: { box }, horizon, typeBottom }, { grounded }) => {
			expect(horizon !== null).toBe(grounded);
			fc.pre(grounded);
			expect(horizon).toBeLessThan(box.y + box.height);
			expect(horizon).toBeGreaterThan(typeBottom);
		});
	});

	it('keeps the label in the safe zone, and enlarges a small photo only so far', () => {
		forAnyLayout(({ product }, { subject }) => {
			expect(isSafe(grown(product.label, PRODUCT_PLAY))).toBe(true);
			expect(product.scale).toBeLessThanOrEqual(subject.maxScale);
		});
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
