import type { Opening } from '../optics/types';
import { courses, matt, patterned, plaster } from '../surfaces';

export const WICKER = patterned('#cca468', '#987040', courses(0.06, 0.04, 0.5, 0.4));

export const STEEL = matt('#b4b8bc', 1);

export const CHARCOAL = matt('#48484c', 0.4);

export const COPPER = matt('#d0844c', 1);

export const CONCRETE = plaster('#d4d0c8', 0.12);

export const STEEL_WINDOW = {
	arched: false,
	frame: matt('#58585c'),
	bar: 0.016,
	beyond: 'city',
} satisfies Partial<Opening>;
