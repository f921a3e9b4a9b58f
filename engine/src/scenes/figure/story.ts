import { itemAt } from '../../lists';
import type { Random } from '../../random';
import type { Script } from '../../script/types';
import { type ActionName, ACTIONS } from './actions';
import { GATHERINGS } from './actions/gatherings';
import { type Choices, LIVES } from './rituals';
import { useOf } from './uses';

const GATHERING_NAMES = Object.keys(GATHERINGS) as (keyof typeof GATHERINGS)[];

/** The seed picks an ad's first action from this many of the most telling. */
const OPENERS = 2;

export interface StoryActions {
	/** The first is the one that the script speaks of. */
	today: Choices;
	/** The moment at which the product enters the day. */
	turn: ActionName;
	/** The life that the script's vision describes. It is among `becomes`. */
	ritual: ActionName;
	/** The most telling first. */
	becomes: readonly [ActionName, ActionName, ...ActionName[]];
	/** These still say who the person is when cut off at the waist. The product's own use comes first. */
	closeUps: Choices;
}

/** What the buyer does in an ad: the life that it sells, with the use of its product worked in. */
export function actionsFor(
	script: Pick<Script, 'kind' | 'shelf' | 'buyer' | 'notices'>,
	productName: string,
	random: Random,
): StoryActions {
	// An operator's model may choose any ritual, but no child is seen near alcohol.
	const life = LIVES[script.kind === 'alcohol' && script.buyer.ritual === 'parent' ? 'host' : script.buyer.ritual];
	const use = useOf(script, productName);
	// Alcohol, supplements and medicines are never seen to be taken, even when the name passes for a drink or a snack.
	const restricted = script.notices.some(({ code }) => code === 'restricted_product');
	// The tables ask for a toast, and each ad gathers its friends in its own way.
	const gathering = random.pick(GATHERING_NAMES);
	const varied = (name: ActionName) => (name === 'toast' ? gathering : name);
	const allowed = (actions: readonly ActionName[] = []) =>
		actions.map(varied).filter(name => !(restricted && ACTIONS[name].swallows));
	// A garment that is the product stays on, and loose hair is not tossed about as if to show a result.
	const suits = (name: ActionName) =>
		!(use?.wears && ACTIONS[name].dressed) && !(script.kind === 'hair' && name === 'hairFlick');
	const uses = allowed(use?.actions);
	const ritual = varied(life.becomes[0]);
	const lived = allowed(life.becomes).filter(suits);
	const telling = random.pick((uses.length > 0 ? uses : lived).slice(0, OPENERS));
	const turn = uses.find(name => name !== telling) ?? uses[0] ?? life.turn;
	// The turn has a shot of its own, so other uses and the ritual's own actions come before it.
	const rest = random.shuffle([...new Set([...uses, ...lived])].filter(name => name !== turn));
	const others = [...new Set([ritual, ...rest, ...uses, ...lived])].filter(name => name !== telling);
	const near = [...random.shuffle(allowed(use?.closeUps)), ...random.shuffle(life.closeUps.filter(suits))];
	const closeUps = [...new Set(near)];
	return {
		today: [life.today, ...random.shuffle(life.alsoToday)],
		turn,
		ritual,
		becomes: [telling, itemAt(others, 0), ...others.slice(1)],
		closeUps: [itemAt(closeUps, 0), ...closeUps.slice(1)],
	};
}
