import { seededRandom } from '../../random';
import { type Actor, perform, type Performance } from './body/actor';
import { type Coat, coatsOf } from './coats';
import { type Light, screenLight } from './light';
import { type PlacedPack, restingPack, sortOutPacks } from './packPlaces';
import type { Motion } from './pose';
import { type Collar, collarLight } from './props/animals';
import type { Shape, Spot } from './shapes';
import { inStance } from './stances';
import type { Article, Outfit, Person } from './types';

export interface Moment extends Actor {
	phase: number;
	person: Person;
}

export interface Action extends Performance {
	/** What the person is doing, for a scene's prompt. */
	phrase: string;
	/** Set where the action makes sense only there. */
	setting?: 'indoors' | 'outdoors';
	/** The room that it belongs in, if it has one. */
	room?: 'kitchen' | 'bathroom' | 'bedroom' | 'study' | 'lounge';
	/** Other adults share it. */
	company?: boolean;
	/** It needs the legs or the ground, so it says nothing when cut off at the waist. */
	onFeet?: boolean;
	/** Shows the life before, in home clothes. */
	today?: boolean;
	/** Shows food or drink being taken. */
	swallows?: boolean;
	/** Centimetres travelled in one loop. */
	stride?: number;
	/** The part of the loop that moves slowly enough for every second frame to be left out. */
	calm?: readonly [from: number, to: number];
	/** The height at which a waist-up crop ends, if not a standing person's hips. */
	waist?: number;
	/** The height of a railing that runs across the whole frame. */
	railing?: number;
	/** Takes the place of `motion` for a man, where he would move in another way. */
	manly?: Motion;
	/** Fits the action to the person's manner and to their pack. */
	suited?(person: Person): Partial<Action>;
	/** Changes clothes or headwear for this action alone. */
	dressed?(person: Person): Person;
	/** Props, furniture and companions, as dark as the person. */
	props?(moment: Moment): Shape[];
	/** Things behind the person, drawn fainter so that the outline reads against them. */
	backdrop?(moment: Moment): Shape[];
	/** Cut out of the silhouette, as in a paper cut, such as the dial of a watch. */
	cutOut?(moment: Moment): Shape[];
	/** Where the pet's collar lies. It is seen only if it is the product. */
	collar?(moment: Moment): Collar;
	/** Where the real product may stand, as on a table or a shelf: the middle of its base, clear of other props. */
	rest?: Spot;
	/** Keeps its own colour, whatever the person's. */
	light?(moment: Moment): Light | undefined;
}

export interface Tableau {
	actor: Actor;
	props: Shape[];
	backdrop: Shape[];
	cutOut: Shape[];
	light?: Light;
	/** Empty unless the product is in the picture and has a colour. */
	coats: Coat[];
	/** Where the pack's photo goes. Empty unless it was asked for. */
	packs: PlacedPack[];
}

/** Once the product has entered the day, hair and hems are never quite still. */
const BREEZE = 0.24;
const DRAUGHT = 0.1;

/** Nobody wears heels about the house, except to try them in the bedroom mirror. */
function outfitFor({ home, out }: Person, { today, setting, room }: Action): Outfit {
	if (today) {
		return home;
	}
	return setting === 'indoors' && room !== 'bedroom' && out.shoes === 'boot' ? { ...out, shoes: 'loafer' } : out;
}

/** The action as this person does it. */
export function suitedTo(person: Person, action: Action): Action {
	return { ...action, ...action.suited?.(person) };
}

/** These only hold the product, so its own pack may stand beside them. */
const VESSELS: (Article | undefined)[] = ['bowl', 'petBowl', 'mug'];

function posed(cast: Person, asked: Action, phase: number) {
	const action = suitedTo(cast, asked);
	const person = action.dressed?.(cast) ?? cast;
	const motion = inStance(action, person, seededRandom(action.phrase, cast.manner));
	const usual = action.wind ?? (action.today ? 0 : action.setting === 'indoors' ? DRAUGHT : BREEZE);
	// Blown hair would pass for a hair product at work.
	const wind = cast.pack?.kind === 'hair' ? 0 : usual;
	const actor = perform(person, outfitFor(person, action), { ...action, motion, wind }, phase);
	return { cast, asked, phase, action, person, actor };
}

/** A frame asks for one pose up to three times running: for the pack, the floor shadow and the person. */
let lastPosed: ReturnType<typeof posed> | undefined;

/** One moment of an action. If `pictured`, the pack's photo is given a place, and nothing else stands for it. */
export function stage(cast: Person, asked: Action, phase: number, pictured = false): Tableau {
	if (lastPosed?.cast !== cast || lastPosed.asked !== asked || lastPosed.phase !== phase) {
		lastPosed = posed(cast, asked, phase);
	}
	const { action, person, actor } = lastPosed;
	const moment = { ...actor, phase, person };
	const [cutOut, collar] = [action.cutOut?.(moment) ?? [], action.collar?.(moment)];
	const photo = pictured && !action.today && person.pack?.pictured ? person.pack : undefined;
	const { props, held, standIn } = sortOutPacks(action.props?.(moment) ?? [], person, photo !== undefined);
	const article = person.accent && !action.today ? person.article : undefined;
	const coats = article ? coatsOf(article, actor, [...props, ...cutOut, ...(collar?.shapes ?? [])]) : [];
	const drawnAlready = coats.length > 0 && !VESSELS.includes(article);
	const packs = photo && held.length === 0 && !drawnAlready ? restingPack(photo, action) : held;
	const painted = packs.length > 0 || !person.accent || action.today ? [] : standIn.length > 0 ? standIn : coats;
	return {
		actor,
		props: props.filter(shape => !shape.faint),
		backdrop: [...props.filter(shape => shape.faint), ...(action.backdrop?.(moment) ?? [])],
		// What is painted need not be cut out to be seen.
		cutOut: painted === coats && article ? cutOut.filter(shape => shape.article !== article) : cutOut,
		light:
			action.light?.(moment) ??
			(collar && collarLight(person, collar)) ??
			(article === 'phone' ? undefined : screenLight(props)),
		coats: painted,
		packs,
	};
}
