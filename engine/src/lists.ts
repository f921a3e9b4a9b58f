/** The item at a position that the caller knows to exist; negative positions count from the end. */
export function itemAt<Item>(items: readonly Item[], position: number): Item {
	const item = items.at(position);
	if (item === undefined) {
		throw new RangeError(`No item ${position} in a list of ${items.length}`);
	}
	return item;
}
