import type { Hour } from '../../script/depiction';
import type { Ritual } from '../../script/rituals';
import type { PlaceName } from '../sets';

/** Where and when a ritual is lived if the script has no shot list. */
export interface World {
	/** The first is where the ritual's own action takes place. */
	places: readonly PlaceName[];
	hours: readonly Hour[];
}

const MORNING = ['dawn', 'morning'] as const;
const DAY = ['morning', 'day'] as const;
const EVENING = ['sunset', 'dusk'] as const;
const NIGHT = ['dusk', 'night'] as const;

export const WORLDS: Record<Ritual, World> = {
	earlyRiser: { places: ['meadow', 'coast', 'waterfront'], hours: MORNING },
	runner: { places: ['road', 'waterfront', 'mountains'], hours: MORNING },
	lifter: { places: ['gym', 'downtown'], hours: MORNING },
	boxer: { places: ['ring', 'waterfront', 'gym', 'downtown'], hours: EVENING },
	yoga: { places: ['loft', 'coast', 'mountains'], hours: MORNING },
	hiker: { places: ['mountains', 'forest'], hours: MORNING },
	cityWalker: { places: ['street', 'downtown', 'waterfront'], hours: EVENING },
	eveningOut: { places: ['street', 'terrace', 'waterfront'], hours: NIGHT },
	slowMorning: { places: ['bedroom', 'loft', 'park', 'street', 'coast'], hours: MORNING },
	windDown: { places: ['lounge', 'loft', 'bedroom'], hours: NIGHT },
	host: { places: ['terrace', 'lounge'], hours: EVENING },
	cook: { places: ['kitchen', 'terrace'], hours: EVENING },
	breakTaker: { places: ['park', 'waterfront', 'meadow'], hours: DAY },
	deskFocus: { places: ['study', 'downtown'], hours: MORNING },
	maker: { places: ['study', 'loft', 'meadow'], hours: DAY },
	dogWalker: { places: ['park', 'coast', 'meadow'], hours: EVENING },
	petCompanion: { places: ['lounge', 'garden', 'loft'], hours: DAY },
	parent: { places: ['meadow', 'park', 'loft'], hours: DAY },
	homeKeeper: { places: ['loft', 'kitchen', 'garden'], hours: DAY },
	gardener: { places: ['garden', 'loft'], hours: DAY },
	driver: { places: ['road', 'coast', 'mountains'], hours: EVENING },
	traveller: { places: ['terminal', 'coast', 'street'], hours: MORNING },
	musicLover: { places: ['terrace', 'downtown', 'den'], hours: NIGHT },
	gamer: { places: ['den', 'lounge', 'downtown'], hours: NIGHT },
	selfAssured: { places: ['downtown', 'coast', 'waterfront'], hours: MORNING },
};
