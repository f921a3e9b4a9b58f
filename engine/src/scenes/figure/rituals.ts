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
	closeUps: Choices;
}

/** Any product may get any ritual, so none of these actions swallows or applies anything. */
// prettier-ignore
export const LIVES: Record<Ritual, Life> = {
	earlyRiser: { today: 'bedSlump', alsoToday: ['bedScroll', 'checkTime'], turn: 'laceUp', becomes: ['walk', 'stretch', 'armsWide', 'run', 'jump', 'quadStretch', 'waveHello'], closeUps: ['lookAhead', 'standTall', 'laugh'] },
	runner: { today: 'sofaScroll', alsoToday: ['standScroll', 'bedSlump'], turn: 'laceUp', becomes: ['run', 'quadStretch', 'armsUp', 'laceUp', 'skipRope', 'jump'], closeUps: ['run', 'standTall', 'lookAhead'] },
	lifter: { today: 'sofaScroll', alsoToday: ['standScroll', 'checkTime'], turn: 'laceUp', becomes: ['press', 'curlInProfile', 'skipRope', 'curl', 'armsUp', 'run'], closeUps: ['curlInProfile', 'standTall', 'quadStretch'] },
	boxer: { today: 'deskHunch', alsoToday: ['checkTime', 'deskOverwhelmed'], turn: 'laceUp', becomes: ['punchBag', 'shadowBox', 'champion', 'skipRope', 'run', 'guardUp'], closeUps: ['guardUp', 'standTall', 'shadowBox'] },
	yoga: { today: 'deskHunch', alsoToday: ['deskOverwhelmed', 'standScroll'], turn: 'closeLaptop', becomes: ['warrior', 'dancerPose', 'treePose', 'stretch', 'armsWide', 'walk'], closeUps: ['palmsTogether', 'inTheBreeze', 'mug'] },
	hiker: { today: 'sofaScroll', alsoToday: ['standScroll', 'bedScroll'], turn: 'laceUp', becomes: ['hike', 'summit', 'armsWide', 'binoculars', 'armsUp', 'lookAhead'], closeUps: ['binoculars', 'lookAhead', 'standTall'] },
	cityWalker: { today: 'railChoosing', alsoToday: ['checkTime', 'rummage'], turn: 'mirror', becomes: ['stride', 'overShoulder', 'shoulderBag', 'waveHello', 'hairFlick', 'twirl', 'standTall'], closeUps: ['overShoulder', 'hairFlick', 'laugh'] },
	eveningOut: { today: 'sofaScroll', alsoToday: ['standScroll', 'railChoosing'], turn: 'mirror', becomes: ['stepOut', 'twirl', 'dance', 'overShoulder', 'waveHello', 'hairFlick'], closeUps: ['laugh', 'overShoulder', 'hairFlick'] },
	slowMorning: { today: 'checkTime', alsoToday: ['rummage', 'bedSlump'], turn: 'mug', becomes: ['openCurtains', 'armsWide', 'shoulderBag', 'mug', 'waveHello', 'twirl', 'stride'], closeUps: ['mug', 'inTheBreeze', 'laugh'] },
	windDown: { today: 'bedScroll', alsoToday: ['sofaScroll', 'standScroll'], turn: 'lightCandle', becomes: ['read', 'robeWithMug', 'robeStretch', 'readStanding', 'flowers', 'palmsTogether'], closeUps: ['readStanding', 'mug', 'palmsTogether'] },
	host: { today: 'sofaScroll', alsoToday: ['standScroll', 'fridgeStare'], turn: 'serve', becomes: ['toast', 'raiseGlass', 'dance', 'waveHello', 'laugh', 'stride'], closeUps: ['raiseGlass', 'laugh', 'overShoulder'] },
	cook: { today: 'sofaScroll', alsoToday: ['fridgeStare', 'standScroll'], turn: 'chop', becomes: ['cook', 'season', 'serve', 'dance', 'raiseGlass', 'chop'], closeUps: ['season', 'serve', 'laugh'] },
	breakTaker: { today: 'deskHunch', alsoToday: ['deskOverwhelmed', 'checkTime'], turn: 'closeLaptop', becomes: ['bench', 'stretch', 'walk', 'armsWide', 'jump', 'waveHello'], closeUps: ['inTheBreeze', 'laugh', 'lookAhead'] },
	deskFocus: { today: 'deskOverwhelmed', alsoToday: ['deskHunch', 'checkTime'], turn: 'planner', becomes: ['deskFlow', 'planner', 'closeLaptop', 'walkWithBag', 'stretch', 'armsUp'], closeUps: ['planner', 'standTall', 'mug'] },
	maker: { today: 'blankPage', alsoToday: ['standScroll', 'deskDaydream'], turn: 'openBox', becomes: ['sketch', 'easel', 'planner', 'takePhoto', 'stretch', 'shoulderBag'], closeUps: ['planner', 'takePhoto', 'standTall'] },
	dogWalker: { today: 'sofaPetWaits', alsoToday: ['deskPetWaits'], turn: 'greetPet', becomes: ['dogWalk', 'petHug', 'petPlay', 'petTreat', 'greetPet'], closeUps: ['petHug', 'laugh', 'lookAhead'] },
	petCompanion: { today: 'deskPetWaits', alsoToday: ['sofaPetWaits'], turn: 'greetPet', becomes: ['petPlay', 'petHug', 'greetPet', 'petTreat', 'petBowl'], closeUps: ['petHug', 'laugh', 'mug'] },
	parent: { today: 'childWaits', alsoToday: ['choresSlump', 'rummage'], turn: 'greetChild', becomes: ['liftChild', 'childOnHip', 'walkWithChild', 'greetChild', 'dance'], closeUps: ['childOnHip', 'laugh', 'waveHello'] },
	homeKeeper: { today: 'choresSlump', alsoToday: ['sofaScroll', 'standScroll'], turn: 'wipe', becomes: ['sweep', 'flowers', 'placeVase', 'twirl', 'stretch', 'wipe'], closeUps: ['flowers', 'standTall', 'holdPlant'] },
	gardener: { today: 'sofaScroll', alsoToday: ['standScroll', 'deskDaydream'], turn: 'holdPlant', becomes: ['waterPlants', 'flowers', 'carryPlant', 'sunHat', 'holdPlant', 'armsWide'], closeUps: ['holdPlant', 'flowers', 'sunHat'] },
	driver: { today: 'checkTime', alsoToday: ['rummage', 'standScroll'], turn: 'carKeys', becomes: ['besideCar', 'carKeys', 'stride', 'armsWide', 'lookAhead', 'overShoulder'], closeUps: ['carKeys', 'lookAhead', 'inTheBreeze'] },
	traveller: { today: 'deskDaydream', alsoToday: ['deskHunch', 'rummage'], turn: 'closeLaptop', becomes: ['suitcase', 'armsWide', 'takePhoto', 'sunHat', 'jump', 'waveHello'], closeUps: ['takePhoto', 'sunHat', 'lookAhead'] },
	musicLover: { today: 'checkTime', alsoToday: ['standScroll', 'deskHunch'], turn: 'headphonesOn', becomes: ['headphoneDance', 'headphonesOn', 'headphoneWalk', 'jump', 'twirl'], closeUps: ['headphonesOn', 'laugh', 'inTheBreeze'] },
	gamer: { today: 'deskHunch', alsoToday: ['deskOverwhelmed', 'checkTime'], turn: 'headphonesOn', becomes: ['game', 'gameWin', 'headphonesOn', 'controller', 'armsUp', 'jump'], closeUps: ['controller', 'headphonesOn', 'laugh'] },
	selfAssured: { today: 'standScroll', alsoToday: ['sofaScroll', 'checkTime'], turn: 'openBox', becomes: ['stride', 'standTall', 'hairFlick', 'armsWide', 'waveHello', 'jump', 'overShoulder'], closeUps: ['standTall', 'overShoulder', 'laugh'] },
};
