import type { Wording } from './library/types';

export interface Reference {
	facts: Wording[];
	offers: Wording[];
}

export function readReference(): Reference {
	return { facts: [], offers: [] };
}
