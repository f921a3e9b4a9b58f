import type { Hour } from '../../script/depiction';
import type { Ritual } from '../../script/rituals';
import type { PlaceName } from '../sets';
import type { ColourwayName } from '../sets/palettes';

/** The colours of a ritual, and where and when it is lived if the script has no shot list. */
export interface World {
	/** The first is where the ritual's own action takes place. */
	places: readonly PlaceName[];
	hours: readonly Hour[];
	/** For a product that has no strong colour of its own. */
	colours: readonly ColourwayName[];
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

function world(places: PlaceName[], hours: World['hours'], colours: World['colours']): World {
	return { places, hours, colours };
}

export const WORLDS: Record<Ritual, World> = {
	earlyRiser: world(['meadow', 'coast', 'waterfront'], MORNING, FRESH),
	runner: world(['road', 'waterfront', 'mountains'], MORNING, FIERY),
	lifter: world(['gym', 'downtown'], MORNING, FIERY),
	boxer: world(['ring', 'waterfront', 'gym', 'downtown'], EVENING, FIERY),
	yoga: world(['loft', 'coast', 'mountains'], MORNING, SOFT),
	hiker: world(['mountains', 'forest'], MORNING, HOMELY),
	cityWalker: world(['street', 'downtown', 'waterfront'], EVENING, RICH),
	eveningOut: world(['street', 'terrace', 'waterfront'], NIGHT, RICH),
	slowMorning: world(['bedroom', 'loft', 'park', 'street', 'coast'], MORNING, SOFT),
	windDown: world(['lounge', 'loft', 'bedroom'], NIGHT, SOFT),
	host: world(['terrace', 'lounge'], EVENING, RICH),
	cook: world(['kitchen', 'terrace'], EVENING, HOMELY),
	breakTaker: world(['park', 'waterfront', 'meadow'], DAY, FRESH),
	deskFocus: world(['study', 'downtown'], MORNING, FRESH),
	maker: world(['study', 'loft', 'meadow'], DAY, HOMELY),
	dogWalker: world(['park', 'coast', 'meadow'], EVENING, FRESH),
	petCompanion: world(['lounge', 'garden', 'loft'], DAY, HOMELY),
	parent: world(['meadow', 'park', 'loft'], DAY, FRESH),
	homeKeeper: world(['loft', 'kitchen', 'garden'], DAY, FRESH),
	gardener: world(['garden', 'loft'], DAY, HOMELY),
	driver: world(['road', 'coast', 'mountains'], EVENING, FIERY),
	traveller: world(['terminal', 'coast', 'street'], MORNING, FRESH),
	musicLover: world(['terrace', 'downtown', 'den'], NIGHT, RICH),
	gamer: world(['den', 'lounge', 'downtown'], NIGHT, RICH),
	selfAssured: world(['downtown', 'coast', 'waterfront'], MORNING, RICH),
};
