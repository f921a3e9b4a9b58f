import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deliverableOf } from './deliverables';

const ad = {
	id: 'ad-123456',
	productName: 'Café “Noir” 2/3',
	voiceEnabled: false,
	videoPath: '/v',
	subtitlesPath: null,
};

test('a file is named after its product and version', () => {
	expect(deliverableOf(ad, 'video').fileName).toBe('café-noir-2-3-silent-123456.mp4');
	expect(deliverableOf(ad, 'subtitles')).toBeNull();
});

test('any product name gives one short, plain file name', () => {
	fc.assert(
		fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), productName => {
			const { fileName } = deliverableOf({ ...ad, productName }, 'video');
			expect(fileName).toMatch(/^[\p{L}\p{M}\p{N}-]+\.mp4$/u);
			expect(Buffer.byteLength(fileName)).toBeLessThan(255);
		}),
		{ seed: 7 },
	);
});
