import { MAX_IMAGE_BYTES } from '@adstudio/contract';
import { expect, test } from 'vitest';
import { conversionFor } from './photoRules';

const photo = { mimeType: 'image/jpeg', fileSize: MAX_IMAGE_BYTES, width: 4000, height: 3000 };

test('a JPEG or PNG within the limits goes as it is', () => {
	expect(conversionFor(photo)).toBeNull();
	expect(conversionFor({ ...photo, mimeType: 'image/png' })).toBeNull();
});

test('too many bytes or pixels shrink the longer side', () => {
	expect(conversionFor({ ...photo, fileSize: MAX_IMAGE_BYTES + 1 })).toEqual({ format: 'jpeg', size: { width: 2560 } });
	expect(conversionFor({ ...photo, width: 9000, height: 12000 })).toEqual({ format: 'jpeg', size: { height: 2560 } });
});

test('a small HEIC is converted and not enlarged', () => {
	expect(conversionFor({ mimeType: 'image/heic', fileSize: 1, width: 800, height: 600 })).toEqual({
		format: 'jpeg',
		size: null,
	});
});

test('a format that may be transparent stays so', () => {
	expect(conversionFor({ ...photo, mimeType: 'image/webp' })?.format).toBe('png');
});
