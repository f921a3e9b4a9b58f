import type { ColourwayName } from '../sets/palettes';
import type { TreatmentName } from './treatments';

/**
 * The colours that go together in each treatment. An ad opens in the first of a pair, and its buyer arrives in the
 * second. Each list's length is prime, so the seeds that share a treatment still take its pairs in turn.
 */
// prettier-ignore
export const PAIRS: Record<TreatmentName, (readonly [ColourwayName, ColourwayName])[]> = {
	sunlit: [
		['cobalt', 'tangerine'], ['emerald', 'blush'], ['teal', 'terracotta'], ['sage', 'terracotta'],
		['plum', 'blush'], ['wine', 'blush'], ['navy', 'terracotta'], ['terracotta', 'teal'],
		['navy', 'ochre'], ['crimson', 'navy'], ['rose', 'plum'],
	],
	cinema: [
		['teal', 'terracotta'], ['navy', 'terracotta'], ['azure', 'teal'], ['emerald', 'terracotta'],
		['terracotta', 'navy'], ['navy', 'ochre'], ['teal', 'ochre'],
	],
	magazine: [
		['cobalt', 'terracotta'], ['teal', 'ochre'], ['wine', 'teal'], ['navy', 'blush'],
		['terracotta', 'sage'], ['teal', 'navy'], ['plum', 'terracotta'],
	],
	dappled: [
		['ochre', 'cobalt'], ['azure', 'ochre'], ['teal', 'tangerine'], ['tangerine', 'plum'],
		['tangerine', 'azure'], ['ochre', 'emerald'], ['blush', 'teal'],
	],
	sport: [
		['cobalt', 'tangerine'], ['azure', 'teal'], ['crimson', 'cobalt'], ['teal', 'tangerine'],
		['tangerine', 'azure'], ['cobalt', 'teal'], ['violet', 'azure'],
	],
	neon: [
		['plum', 'cobalt'], ['cobalt', 'rose'], ['violet', 'teal'], ['teal', 'violet'],
		['plum', 'emerald'], ['azure', 'plum'], ['cobalt', 'teal'],
	],
	lamp: [
		['navy', 'wine'], ['plum', 'navy'], ['teal', 'plum'], ['wine', 'violet'],
		['cobalt', 'wine'], ['violet', 'teal'], ['emerald', 'navy'],
	],
	scrapbook: [
		['emerald', 'ochre'], ['azure', 'blush'], ['wine', 'tangerine'], ['sage', 'terracotta'],
		['teal', 'blush'], ['blush', 'azure'], ['azure', 'teal'],
	],
	soiree: [
		['emerald', 'wine'], ['navy', 'plum'], ['wine', 'navy'], ['teal', 'wine'],
		['plum', 'emerald'], ['navy', 'wine'], ['wine', 'teal'],
	],
	candlelit: [['terracotta', 'navy'], ['navy', 'wine'], ['emerald', 'terracotta'], ['wine', 'teal'], ['navy', 'terracotta']],
	water: [
		['teal', 'blush'], ['azure', 'teal'], ['blush', 'teal'], ['sage', 'terracotta'],
		['rose', 'azure'], ['teal', 'terracotta'], ['azure', 'blush'],
	],
};
