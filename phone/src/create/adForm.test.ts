import { NO_SOURCE_MESSAGE } from '@adstudio/contract';
import { expect, test } from 'vitest';
import { formErrors } from '../ui/formErrors';
import { adFormSchema, BLANK_DRAFT } from './adForm';

function errorsOf(values) {
	return formErrors(adFormSchema, { ...BLANK_DRAFT, productName: 'Juice', ...values });
}

test('a photo or a reference is enough, and blank space is neither', () => {
	expect(errorsOf({ image: { uri: 'file:///a.jpg' } })).toEqual({});
	expect(errorsOf({ referenceText: 'Carrot' })).toEqual({});
	expect(errorsOf({ referenceText: ' \n' })).toEqual({ image: NO_SOURCE_MESSAGE });
});

test('every fault is reported at once', () => {
	expect(Object.keys(errorsOf({ productName: '' }))).toEqual(['productName', 'image']);
});
