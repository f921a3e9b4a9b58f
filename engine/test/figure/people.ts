import { seededRandom } from '../../src/random';
import { castPerson } from '../../src/scenes/figure';
import type { Ritual } from '../../src/script/rituals';

export function somebody(seed: string | number, ritual: Ritual = 'cityWalker') {
	return castPerson({ ritual, gender: null, age: null, pet: null }, seededRandom(seed));
}
