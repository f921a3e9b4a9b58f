import type { Hour } from '../../script/depiction';
import type { Ritual } from '../../script/rituals';
import type { PlaceName } from '../sets';
import type { ColourwayName } from '../sets/palettes';
import type { PanoramaName } from '../sets/panorama';

export type Mood = 'bold' | 'elegant' | 'gentle' | 'playful';

/** The mood and colours of a ritual, and where and when it is lived if the script has no shot list. */
export interface World {
	/** The first is where the ritual's own action takes place. */
	places: readonly PlaceName[];
	hours: readonly Hour[];
	/** For shots with the background out of focus. */
	views: readonly PanoramaName[];
	/** For a product that has no strong colour of its own. */
	colours: readonly ColourwayName[];
	mood: Mood;
}

const MORNING = ['dawn', 'morning'] as const;
const DAY = ['morning', 'day'] as const;
const EVENING = ['sunset', 'dusk'] as const;
const NIGHT = ['dusk', 'night'] as const;

const FIERY = ['crimson', 'cobalt', 'tangerine', 'teal'] as const;
const FRESH = ['azure', 'emerald', 'marigold', 'tangerine'] as const;
const SOFT = ['rose', 'terracotta', 'azure', 'teal'] as const;
const RICH = ['plum', 'emerald', 'crimson', 'violet', 'cobalt'] as const;
const HOMELY = ['terracotta', 'marigold', 'cobalt', 'teal'] as const;

function world(
	mood: Mood,
	places: PlaceName[],
	hours: World['hours'],
	views: PanoramaName[],
	colours: World['colours'],
) {
	return { mood, places, hours, views, colours };
}

export const WORLDS: Record<Ritual, World> = {
	earlyRiser: world('playful', ['meadow', 'coast', 'waterfront'], MORNING, ['desert', 'forest'], FRESH),
	runner: world('bold', ['road', 'waterfront', 'mountains'], MORNING, ['forest', 'desert'], FIERY),
	lifter: world('bold', ['gym', 'downtown'], MORNING, ['warehouse', 'towers'], FIERY),
	boxer: world('bold', ['ring', 'waterfront', 'gym', 'downtown'], EVENING, ['warehouse', 'towers'], FIERY),
	yoga: world('gentle', ['loft', 'coast', 'mountains'], MORNING, ['forest', 'home'], SOFT),
	hiker: world('bold', ['mountains', 'forest'], MORNING, ['forest', 'desert'], HOMELY),
	cityWalker: world('elegant', ['street', 'downtown', 'waterfront'], EVENING, ['square', 'arcade'], RICH),
	eveningOut: world('elegant', ['street', 'terrace', 'waterfront'], NIGHT, ['arcade', 'square'], RICH),
	slowMorning: world('gentle', ['bedroom', 'loft', 'park', 'street', 'coast'], MORNING, ['home', 'forest'], SOFT),
	windDown: world('gentle', ['lounge', 'loft', 'bedroom'], NIGHT, ['home', 'arcade'], SOFT),
	host: world('playful', ['terrace', 'lounge'], EVENING, ['arcade', 'square'], RICH),
	cook: world('playful', ['kitchen', 'terrace'], EVENING, ['home', 'arcade'], HOMELY),
	breakTaker: world('playful', ['park', 'waterfront', 'meadow'], DAY, ['forest', 'square'], FRESH),
	deskFocus: world('bold', ['study', 'downtown'], MORNING, ['home', 'skywalk', 'towers'], FRESH),
	maker: world('gentle', ['study', 'loft', 'meadow'], DAY, ['workshop', 'home', 'forest'], HOMELY),
	dogWalker: world('playful', ['park', 'coast', 'meadow'], EVENING, ['forest', 'desert'], FRESH),
	petCompanion: world('playful', ['lounge', 'garden', 'loft'], DAY, ['home', 'forest'], HOMELY),
	parent: world('playful', ['meadow', 'park', 'loft'], DAY, ['forest', 'home'], FRESH),
	homeKeeper: world('playful', ['loft', 'kitchen', 'garden'], DAY, ['home', 'lobby', 'forest'], FRESH),
	gardener: world('gentle', ['garden', 'loft'], DAY, ['forest', 'desert'], HOMELY),
	driver: world('bold', ['road', 'coast', 'mountains'], EVENING, ['towers', 'desert'], FIERY),
	traveller: world('elegant', ['terminal', 'coast', 'street'], MORNING, ['skywalk', 'square', 'harbour'], FRESH),
	musicLover: world('bold', ['terrace', 'downtown', 'den'], NIGHT, ['arcade', 'square'], RICH),
	gamer: world('bold', ['den', 'lounge', 'downtown'], NIGHT, ['arcade', 'warehouse'], RICH),
	selfAssured: world('elegant', ['downtown', 'coast', 'waterfront'], MORNING, ['square', 'lobby', 'arcade'], RICH),
};
