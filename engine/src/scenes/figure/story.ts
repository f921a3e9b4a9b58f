import { itemAt } from '../../lists';
import { type Random, seededRandom } from '../../random';
import type { ProductKind, Script } from '../../script/types';
import { stage } from './action';
import { type ActionName, ACTIONS } from './actions';
import { GATHERINGS } from './actions/gatherings';
import { castPerson } from './cast';
import { type Choices, LIVES } from './rituals';
import type { Article } from './types';
import { useOf } from './uses';

const GATHERING_NAMES = [...Object.keys(GATHERINGS), 'welcome'] as ActionName[];

/** The seed picks an ad's first action from this many of the most telling. */
const OPENERS = 2;

/** Poses that say nothing of who the buyer becomes. An ad has one at most. */
// prettier-ignore
const FILLERS: ActionName[] = ['armsUp', 'armsWide', 'dance', 'overShoulder', 'standTall', 'stretch', 'twirl'];
/** Anyone may be seen at these, if a line speaks of one. */
// prettier-ignore
const EVERYDAY: ActionName[] = [
	'bedSlump', 'bedScroll', 'sofaScroll', 'standScroll', 'checkTime', 'rummage', 'fridgeStare', 'railChoosing', 'deskHunch', 'deskOverwhelmed',
	'openCurtains', 'read', 'mirror', 'mug', 'takePhoto', 'walk', 'bench', 'suitcase', 'closeLaptop', 'readMap', 'dance', 'toast', 'flowers',
];
/** Tossed hair would pass for a hair product's effect. */
const BARRED: Partial<Record<ProductKind, ActionName[]>> = { hair: ['hairFlick'] };
const COLD_DRINKS: (Article | undefined)[] = ['bottle', 'can'];

const MODEL = castPerson({ ritual: 'cityWalker', gender: 'woman', age: null, pet: null }, seededRandom('model'));
const sightings = new Map<string, boolean>();

function shows(name: ActionName, article: Article): boolean {
	const key = `${name} ${article}`;
	const seen = sightings.get(key) ?? stage({ ...MODEL, article, accent: '#ffffff' }, ACTIONS[name], 0).coats.length > 0;
	sightings.set(key, seen);
	return seen;
}

/** Nobody holds a mug in an ad for a cold drink, or a bottle in an ad for a hot one. */
function withVessel(name: ActionName, article?: Article): ActionName {
	if (COLD_DRINKS.includes(article)) {
		return name === 'mug' || name === 'robeWithMug' ? 'holdDrink' : name;
	}
	return article === 'mug' && name === 'holdDrink' ? 'mug' : name;
}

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
	/** Every action that would suit this ad, for a line that speaks of one. */
	mayShow: ActionName[];
	/** What is done with the product itself, the most telling first. Some products have none. */
	uses: ActionName[];
	/** An action that a script asks for, as this ad can show it; undefined if it must not. */
	permit(name: ActionName): ActionName | undefined;
	/** The life is lived at home, so an action that could be anywhere belongs in a room. */
	indoors: boolean;
}

/** What the buyer does in an ad: the life that it sells, with the use of its product worked in. */
export function actionsFor(
	script: Pick<Script, 'kind' | 'shelf' | 'buyer' | 'notices'>,
	productName: string,
	random: Random,
): StoryActions {
	// An operator's model may choose any ritual, but no child or car is seen near alcohol.
	const asked = script.buyer.ritual;
	const life = LIVES[script.kind === 'alcohol' && (asked === 'parent' || asked === 'driver') ? 'host' : asked];
	const use = useOf(script, productName) ?? {};
	const { article } = use;
	// Alcohol, supplements and medicines are never seen to be taken, even when the name passes for a drink or a snack.
	const restricted = script.notices.some(({ code }) => code === 'restricted_product');
	// The tables ask for a toast, and each ad gathers its friends in its own way.
	const gathering = random.pick(GATHERING_NAMES);
	const varied = (name: ActionName) => (name === 'toast' ? gathering : withVessel(name, article));
	const allowed = (actions: readonly ActionName[] = []) =>
		actions.map(varied).filter(name => !(restricted && ACTIONS[name].swallows));
	// A garment that is the product stays on.
	function changesClothes(name: ActionName): boolean {
		const { wears } = use;
		const worn = wears && ACTIONS[name].dressed?.({ ...MODEL, out: wears, article }).out;
		return worn !== undefined && (worn.top !== wears?.top || worn.bottom !== wears.bottom);
	}
	const suitable = (actions: readonly ActionName[]) => allowed(actions).filter(name => !changesClothes(name));
	const carries = (name: ActionName) => article !== undefined && shows(name, article);
	const carriersFirst = (actions: ActionName[]) =>
		random.shuffle([...new Set(actions)]).sort((a, b) => Number(carries(b)) - Number(carries(a)));

	const uses = allowed(use.actions);
	const barred = BARRED[script.kind] ?? [];
	const ritual = varied(life.becomes[0]);
	const lived = suitable(life.becomes);
	const openers = uses.length > 0 ? uses : lived.some(carries) ? lived.filter(carries) : lived;
	const telling = random.pick(openers.slice(0, OPENERS));
	const turn = uses.find(name => name !== telling) ?? uses[0] ?? varied(life.turn);
	// The turn has a shot of its own, so other uses and the ritual's own actions come before it.
	const rest = [...carriersFirst(uses), ...carriersFirst(lived)].filter(name => name !== turn);
	const filler = [...uses, ...lived].find(name => FILLERS.includes(name));
	const others = [...new Set([ritual, ...rest, ...uses, ...lived])].filter(
		name => name !== telling && (name === filler || !FILLERS.includes(name)),
	);
	const own = carriersFirst(allowed(use.closeUps));
	const closeUps = own.length > 1 ? own : [...new Set([...own, ...carriersFirst(suitable(life.closeUps))])];
	const today: Choices = [life.today, ...random.shuffle(life.alsoToday)];
	const later = [...new Set([telling, turn, ...others, ...closeUps])];
	return {
		today,
		turn,
		ritual,
		becomes: [telling, itemAt(others, 0), ...others.slice(1)],
		closeUps: [itemAt(closeUps, 0), ...closeUps.slice(1)],
		mayShow: [...new Set([...today, ...later, ...suitable(EVERYDAY)])],
		uses,
		permit(name) {
			const fitted = withVessel(name, article);
			const { swallows, today: isToday } = ACTIONS[fitted];
			const unfit = !isToday && ((restricted && swallows) || changesClothes(fitted));
			return unfit || barred.includes(fitted) ? undefined : fitted;
		},
		indoors: life.indoors ?? false,
	};
}
