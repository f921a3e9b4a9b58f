import type { PlaceName } from '../sets';

/** The places that a line can name. */
const PLACE_WORDS: [words: RegExp, place: PlaceName][] = [
	[/\b(?:bathroom|shower|sink|bath|towel|toothbrush)\b/i, 'bathroom'],
	[/\b(?:kitchen|stove|oven|fridge|counter|breakfast)\b/i, 'kitchen'],
	[/\b(?:bed|bedroom|curtains?|window|closet|pillow)\b/i, 'bedroom'],
	[/\b(?:sofa|couch|armchair|living room)\b/i, 'lounge'],
	[/\b(?:desk|office|inbox)\b/i, 'study'],
	[/\bgym\b/i, 'gym'],
	[/\b(?:airport|gate|flight)\b/i, 'terminal'],
	[/\b(?:park|bench)\b/i, 'park'],
	[/\b(?:garden|yard)\b/i, 'garden'],
	[/\b(?:beach|sand|sea|ocean)\b/i, 'coast'],
	[/\b(?:trail|ridge|summit|mountains?)\b/i, 'mountains'],
	[/\b(?:rooftop|balcony|porch|patio)\b/i, 'terrace'],
	[/\b(?:downtown|city)\b/i, 'downtown'],
	[/\b(?:streets?|block|sidewalk)\b/i, 'street'],
];

export function placesNamed(text: string): PlaceName[] {
	return PLACE_WORDS.filter(([words]) => words.test(text)).map(([, place]) => place);
}
