import { itemAt } from '../../lists';
import type { Random } from '../../random';
import type { Script } from '../../script/types';
import { type ActionName, ACTIONS } from './actions';
import { GATHERINGS } from './actions/gatherings';
import { type Choices, LIVES } from './rituals';
import { useOf } from './uses';

const GATHERING_NAMES = Object.keys(GATHERINGS) as (keyof typeof GATHERINGS)[];

export interface StoryActions {
	/** The first is the one that the script speaks of. */
	today: Choices;
	/** The moment at which the product enters the day. */
	turn: ActionName;
	/** The life that the script's vision describes. It is among `becomes`. */
	ritual: ActionName;
	/** The most telling first. */
	becomes: readonly [ActionName, ActionName, ...ActionName[]];
	/** These show an arm, a hand and a prop when cut off at the waist. */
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
	const keepsOutfit = (name: ActionName) => !(use?.wears && ACTIONS[name].dressed);
	const uses = allowed(use?.actions);
	const [ritual, further] = [varied(life.becomes[0]), life.becomes.slice(1).filter(keepsOutfit)];
	const [telling = ritual, ...otherUses] = uses;
	const others = [...new Set([ritual, ...otherUses, ...random.shuffle(further)])].filter(name => name !== telling);
	const [closest = life.closeUp, ...closeUps] = allowed(use?.closeUps);
	return {
		today: [life.today, ...random.shuffle(life.alsoToday)],
		// The most telling use opens and closes the ad, so the turn takes the next.
		turn: otherUses[0] ?? uses[0] ?? life.turn,
		ritual,
		becomes: [telling, itemAt(others, 0), ...others.slice(1)],
		closeUps: [closest, ...closeUps],
	};
}
