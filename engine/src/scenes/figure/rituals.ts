import type { Ritual } from '../../script/rituals';
import type { ActionName } from './actions';

export type Choices = readonly [ActionName, ...ActionName[]];

interface Life {
	today: ActionName;
	/** Other sides of the same moment. */
	alsoToday: Choices;
	/** The moment at which a product with no use of its own enters the day. */
	turn: ActionName;
	/** The first is the one that the ritual's words describe. Either of the first two can open an ad. */
	becomes: readonly [ActionName, ActionName, ...ActionName[]];
	/** Each has a prop: a bare pose seen close is only a mannequin. */
	closeUps: Choices;
	indoors?: boolean;
}

/** Any product may get any ritual, so none of these actions swallows or applies anything. */
// prettier-ignore
export const LIVES: Record<Ritual, Life> = {
	earlyRiser: { today: 'bedSlump', alsoToday: ['bedScroll', 'checkTime'], turn: 'laceUp', becomes: ['walk', 'carry', 'stretch', 'run', 'quadStretch'], closeUps: ['holdDrink', 'takePhoto'] },
	runner: { today: 'sofaScroll', alsoToday: ['standScroll', 'bedSlump'], turn: 'laceUp', becomes: ['run', 'quadStretch', 'laceUp', 'skipRope', 'carry', 'holdDrink', 'armsUp'], closeUps: ['holdDrink', 'headphonesOn'] },
	lifter: { today: 'sofaScroll', alsoToday: ['standScroll', 'checkTime'], turn: 'laceUp', becomes: ['press', 'curlInProfile', 'skipRope', 'curl', 'holdDrink', 'quadStretch'], closeUps: ['curlInProfile', 'holdDrink'] },
	boxer: { today: 'deskHunch', alsoToday: ['checkTime', 'deskOverwhelmed'], turn: 'laceUp', becomes: ['punchBag', 'shadowBox', 'guardUp', 'champion', 'skipRope', 'holdDrink', 'quadStretch'], closeUps: ['guardUp', 'shadowBox'] },
	yoga: { today: 'deskHunch', alsoToday: ['deskOverwhelmed', 'standScroll'], turn: 'closeLaptop', becomes: ['warrior', 'dancerPose', 'treePose', 'carryMat', 'palmsTogether', 'stretch'], closeUps: ['carryMat', 'mug'] },
	hiker: { today: 'sofaScroll', alsoToday: ['standScroll', 'bedScroll'], turn: 'laceUp', becomes: ['hike', 'summit', 'binoculars', 'readMap', 'armsWide'], closeUps: ['binoculars', 'readMap'] },
	cityWalker: { today: 'railChoosing', alsoToday: ['checkTime', 'rummage'], turn: 'mirror', becomes: ['stride', 'shoulderBag', 'takePhoto', 'walkWithBag', 'mirror', 'overShoulder'], closeUps: ['takePhoto', 'shoulderBag'] },
	eveningOut: { today: 'sofaScroll', alsoToday: ['standScroll', 'railChoosing'], turn: 'mirror', becomes: ['stepOut', 'raiseGlass', 'toast', 'takePhoto', 'mirror', 'stride', 'dance'], closeUps: ['raiseGlass', 'takePhoto'] },
	slowMorning: { today: 'checkTime', alsoToday: ['rummage', 'bedSlump'], turn: 'mug', becomes: ['openCurtains', 'mug', 'stretch', 'readStanding', 'mirror'], closeUps: ['mug', 'readStanding'], indoors: true },
	windDown: { today: 'bedScroll', alsoToday: ['sofaScroll', 'standScroll'], turn: 'lightCandle', becomes: ['read', 'robeWithMug', 'readStanding', 'lightCandle', 'stretch'], closeUps: ['readStanding', 'robeWithMug'], indoors: true },
	host: { today: 'sofaScroll', alsoToday: ['standScroll', 'fridgeStare'], turn: 'serve', becomes: ['toast', 'raiseGlass', 'bringBowl', 'takePhoto', 'carry', 'dance'], closeUps: ['raiseGlass', 'bringBowl'] },
	cook: { today: 'sofaScroll', alsoToday: ['fridgeStare', 'standScroll'], turn: 'chop', becomes: ['cook', 'season', 'serve', 'chop', 'raiseGlass'], closeUps: ['season', 'serve'], indoors: true },
	breakTaker: { today: 'deskHunch', alsoToday: ['deskOverwhelmed', 'checkTime'], turn: 'closeLaptop', becomes: ['bench', 'carry', 'readStanding', 'walk', 'stretch'], closeUps: ['holdDrink', 'readStanding'] },
	deskFocus: { today: 'deskOverwhelmed', alsoToday: ['deskHunch', 'checkTime'], turn: 'planner', becomes: ['deskFlow', 'planner', 'closeLaptop', 'mug', 'holdPlant'], closeUps: ['planner', 'mug'], indoors: true },
	maker: { today: 'blankPage', alsoToday: ['standScroll', 'deskDaydream'], turn: 'openBox', becomes: ['sketch', 'easel', 'planner', 'takePhoto', 'mug'], closeUps: ['planner', 'takePhoto'], indoors: true },
	dogWalker: { today: 'sofaPetWaits', alsoToday: ['deskPetWaits'], turn: 'greetPet', becomes: ['dogWalk', 'petHug', 'petPlay', 'petTreat', 'greetPet', 'holdLead', 'takePhoto', 'openBox'], closeUps: ['petHug', 'takePhoto'] },
	petCompanion: { today: 'deskPetWaits', alsoToday: ['sofaPetWaits'], turn: 'greetPet', becomes: ['petPlay', 'petHug', 'greetPet', 'petTreat', 'petBowl', 'takePhoto', 'openBox'], closeUps: ['petHug', 'takePhoto'], indoors: true },
	parent: { today: 'childWaits', alsoToday: ['choresSlump', 'rummage'], turn: 'greetChild', becomes: ['liftChild', 'childOnHip', 'walkWithChild', 'greetChild', 'takePhoto', 'openBox', 'readStanding'], closeUps: ['childOnHip', 'takePhoto'] },
	homeKeeper: { today: 'choresSlump', alsoToday: ['sofaScroll', 'standScroll'], turn: 'wipe', becomes: ['sweep', 'flowers', 'placeVase', 'wipe', 'holdPlant', 'mug'], closeUps: ['flowers', 'holdPlant'], indoors: true },
	gardener: { today: 'sofaScroll', alsoToday: ['standScroll', 'deskDaydream'], turn: 'holdPlant', becomes: ['waterPlants', 'flowers', 'carryPlant', 'sunHat', 'holdPlant'], closeUps: ['holdPlant', 'flowers', 'sunHat'] },
	driver: { today: 'checkTime', alsoToday: ['rummage', 'standScroll'], turn: 'carKeys', becomes: ['besideCar', 'carKeys', 'readMap', 'takePhoto', 'stride'], closeUps: ['carKeys', 'readMap'] },
	traveller: { today: 'deskDaydream', alsoToday: ['deskHunch', 'rummage'], turn: 'closeLaptop', becomes: ['suitcase', 'readMap', 'takePhoto', 'sunHat', 'shoulderBag', 'armsWide'], closeUps: ['takePhoto', 'readMap', 'sunHat'] },
	musicLover: { today: 'checkTime', alsoToday: ['standScroll', 'deskHunch'], turn: 'headphonesOn', becomes: ['headphoneDance', 'headphonesOn', 'headphoneWalk', 'chooseRecord'], closeUps: ['headphonesOn', 'chooseRecord'] },
	gamer: { today: 'deskHunch', alsoToday: ['deskOverwhelmed', 'checkTime'], turn: 'headphonesOn', becomes: ['game', 'gameWin', 'headphonesOn', 'controller', 'holdDrink'], closeUps: ['controller', 'headphonesOn'], indoors: true },
	selfAssured: { today: 'standScroll', alsoToday: ['sofaScroll', 'checkTime'], turn: 'openBox', becomes: ['stride', 'walkWithBag', 'openBox', 'takePhoto', 'planner', 'standTall'], closeUps: ['openBox', 'takePhoto'] },
};
