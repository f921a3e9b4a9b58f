import type { Ritual } from '../../script/rituals';
import type { ActionName } from './actions';

export type Choices = readonly [ActionName, ...ActionName[]];

interface Life {
	today: ActionName;
	/** Other sides of the same moment. */
	alsoToday: Choices;
	/** The moment at which a product with no use of its own enters the day. */
	turn: ActionName;
	/** The first is the one that the ritual's words describe. */
	becomes: readonly [ActionName, ActionName, ...ActionName[]];
	closeUp: ActionName;
}

/** Any product may get any ritual, so none of these actions swallows or applies anything. */
// prettier-ignore
export const LIVES: Record<Ritual, Life> = {
	earlyRiser: { today: 'bedSlump', alsoToday: ['bedScroll', 'checkTime'], turn: 'laceUp', becomes: ['walk', 'laceUp', 'run'], closeUp: 'takePhoto' },
	runner: { today: 'sofaScroll', alsoToday: ['standScroll', 'bedSlump'], turn: 'laceUp', becomes: ['run', 'laceUp', 'armsUp'], closeUp: 'run' },
	lifter: { today: 'sofaScroll', alsoToday: ['standScroll', 'checkTime'], turn: 'laceUp', becomes: ['press', 'curl', 'curlInProfile'], closeUp: 'curlInProfile' },
	boxer: { today: 'deskHunch', alsoToday: ['checkTime', 'deskOverwhelmed'], turn: 'laceUp', becomes: ['punchBag', 'shadowBox', 'run'], closeUp: 'shadowBox' },
	yoga: { today: 'deskHunch', alsoToday: ['deskOverwhelmed', 'standScroll'], turn: 'closeLaptop', becomes: ['warrior', 'treePose', 'mug'], closeUp: 'mug' },
	hiker: { today: 'sofaScroll', alsoToday: ['standScroll', 'bedScroll'], turn: 'laceUp', becomes: ['hike', 'summit', 'binoculars'], closeUp: 'binoculars' },
	cityWalker: { today: 'railChoosing', alsoToday: ['checkTime', 'rummage'], turn: 'mirror', becomes: ['stride', 'shoulderBag', 'mirror'], closeUp: 'takePhoto' },
	eveningOut: { today: 'sofaScroll', alsoToday: ['standScroll', 'railChoosing'], turn: 'mirror', becomes: ['stepOut', 'mirror', 'dance'], closeUp: 'takePhoto' },
	slowMorning: { today: 'checkTime', alsoToday: ['rummage', 'bedSlump'], turn: 'mug', becomes: ['openCurtains', 'mug', 'shoulderBag', 'walkWithBag', 'walk'], closeUp: 'mug' },
	windDown: { today: 'bedScroll', alsoToday: ['sofaScroll', 'standScroll'], turn: 'lightCandle', becomes: ['read', 'robeWithMug'], closeUp: 'readStanding' },
	host: { today: 'sofaScroll', alsoToday: ['standScroll', 'fridgeStare'], turn: 'serve', becomes: ['toast', 'raiseGlass', 'serve'], closeUp: 'raiseGlass' },
	cook: { today: 'sofaScroll', alsoToday: ['fridgeStare', 'standScroll'], turn: 'chop', becomes: ['cook', 'season', 'serve'], closeUp: 'season' },
	breakTaker: { today: 'deskHunch', alsoToday: ['deskOverwhelmed', 'checkTime'], turn: 'closeLaptop', becomes: ['bench', 'walk', 'closeLaptop'], closeUp: 'readStanding' },
	deskFocus: { today: 'deskOverwhelmed', alsoToday: ['deskHunch', 'checkTime'], turn: 'planner', becomes: ['deskFlow', 'closeLaptop', 'walkWithBag'], closeUp: 'planner' },
	maker: { today: 'blankPage', alsoToday: ['standScroll', 'deskDaydream'], turn: 'openBox', becomes: ['sketch', 'easel'], closeUp: 'planner' },
	dogWalker: { today: 'sofaPetWaits', alsoToday: ['deskPetWaits'], turn: 'greetPet', becomes: ['dogWalk', 'petPlay', 'petTreat'], closeUp: 'holdLead' },
	petCompanion: { today: 'deskPetWaits', alsoToday: ['sofaPetWaits'], turn: 'greetPet', becomes: ['petPlay', 'greetPet', 'petTreat'], closeUp: 'holdPetBowl' },
	parent: { today: 'childWaits', alsoToday: ['choresSlump', 'rummage'], turn: 'greetChild', becomes: ['liftChild', 'walkWithChild', 'greetChild'], closeUp: 'holdToy' },
	homeKeeper: { today: 'choresSlump', alsoToday: ['sofaScroll', 'standScroll'], turn: 'wipe', becomes: ['sweep', 'placeVase', 'wipe'], closeUp: 'holdPlant' },
	gardener: { today: 'sofaScroll', alsoToday: ['standScroll', 'deskDaydream'], turn: 'holdPlant', becomes: ['waterPlants', 'carryPlant'], closeUp: 'holdPlant' },
	driver: { today: 'checkTime', alsoToday: ['rummage', 'standScroll'], turn: 'carKeys', becomes: ['besideCar', 'carKeys', 'stride'], closeUp: 'carKeys' },
	traveller: { today: 'deskDaydream', alsoToday: ['deskHunch', 'rummage'], turn: 'closeLaptop', becomes: ['suitcase', 'takePhoto', 'sunHat'], closeUp: 'takePhoto' },
	musicLover: { today: 'checkTime', alsoToday: ['standScroll', 'deskHunch'], turn: 'headphonesOn', becomes: ['headphoneDance', 'headphoneWalk'], closeUp: 'headphonesOn' },
	gamer: { today: 'deskHunch', alsoToday: ['deskOverwhelmed', 'checkTime'], turn: 'headphonesOn', becomes: ['game', 'gameWin'], closeUp: 'controller' },
	selfAssured: { today: 'standScroll', alsoToday: ['sofaScroll', 'checkTime'], turn: 'openBox', becomes: ['stride', 'openBox', 'jacketOn'], closeUp: 'openBox' },
};
