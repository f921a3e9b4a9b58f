import type { ProductKind, Script } from '../../script/types';
import type { ActionName } from './actions';

const BY_KIND: Partial<Record<ProductKind, ActionName[]>> = {
	drinks: ['drink'],
	alcohol: ['raiseGlass'],
	food: ['snack'],
	kitchen: ['cook'],
	clothes: ['holdUp'],
	shoes: ['laceUp'],
};

export function usesOf({ kind }: Pick<Script, 'kind'>, productName: string): ActionName[] {
	return kind === 'drinks' && /\b(coffee|tea)\b/i.test(productName) ? ['mug'] : (BY_KIND[kind] ?? []);
}
