import { createHash } from 'node:crypto';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { itemAt } from './lists';

const STEPS = 2 ** 30;

export interface Random {
	/** From 0 up to, but not including, 1. */
	next(): number;
	between(low: number, high: number): number;
	pick<Item>(items: readonly Item[]): Item;
	shuffle<Item>(items: readonly Item[]): Item[];
}

/** The same parts always give the same numbers, so a stage can be run again. */
export function seededRandom(...parts: (string | number)[]): Random {
	const generator = xoroshiro128plus(createHash('sha256').update(JSON.stringify(parts)).digest().readInt32LE());
	const next = () => unsafeUniformIntDistribution(0, STEPS - 1, generator) / STEPS;
	return {
		next,
		between: (low, high) => low + (high - low) * next(),
		pick: items => itemAt(items, Math.floor(next() * items.length)),
		shuffle: items =>
			items
				.map(item => ({ item, order: next() }))
				.sort((a, b) => a.order - b.order)
				.map(({ item }) => item),
	};
}
