/** The item at a position that the caller knows to exist; negative positions count from the end. */
export function itemAt<Item>(items: readonly Item[], position: number): Item {
	const item = items.at(position);
	if (item === undefined) {
		throw new RangeError(`No item ${position} in a list of ${items.length}`);
	}
	return item;
}

/** The list, starting `steps` items further on. */
export function rotated<Item>(items: readonly Item[], steps: number): Item[] {
	return items.map((_, position) => itemAt(items, (position + steps) % items.length));
}

/** The item at a position in the list, repeated without end. */
export function nth<Item>(items: readonly Item[], position: number): Item {
	return itemAt(items, position % items.length);
}
