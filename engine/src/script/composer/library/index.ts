import { coldDrinks } from './drinks';
import { general } from './general';
import type { Form, Shelf } from './types';

export const GENERAL_SHELF = general;

export const SHELVES: Shelf[] = [coldDrinks, general];

export function namesOf(form: Form): string[] {
	return form.names.split(', ');
}
