import type { Ritual } from '../../script/rituals';
import type { ActionName } from './actions';

export interface RitualActions {
	today: ActionName;
	/** The moment at which the product enters the day. */
	turn: ActionName;
	/** The first is the one that the ritual's words describe. */
	becomes: readonly [ActionName, ActionName, ...ActionName[]];
}

/** Any product may get any ritual, so none of these actions drinks, swallows or applies anything. */
export const RITUAL_ACTIONS: Record<Ritual, RitualActions> = {
	earlyRiser: { today: 'bedSlump', turn: 'openCurtains', becomes: ['walk', 'armsUp', 'sideStretch'] },
	runner: { today: 'sofaScroll', turn: 'laceUp', becomes: ['run', 'armsUp', 'standTall'] },
	lifter: { today: 'sofaScroll', turn: 'laceUp', becomes: ['press', 'curl', 'standTall'] },
	boxer: { today: 'deskHunch', turn: 'laceUp', becomes: ['punchBag', 'shadowBox', 'run'] },
	yoga: { today: 'deskHunch', turn: 'closeLaptop', becomes: ['sideStretch', 'treePose', 'warrior'] },
	hiker: { today: 'sofaScroll', turn: 'laceUp', becomes: ['hike', 'summit', 'armsUp'] },
	cityWalker: { today: 'railChoosing', turn: 'pickUp', becomes: ['stride', 'walkWithBag', 'standTall'] },
	eveningOut: { today: 'sofaScroll', turn: 'pickUp', becomes: ['stepOut', 'dance', 'wave'] },
	slowMorning: {
		today: 'checkTime',
		turn: 'pickUp',
		becomes: ['openCurtains', 'walkWithBag', 'sideStretch', 'standTall'],
	},
	windDown: { today: 'bedScroll', turn: 'pickUp', becomes: ['read', 'treePose', 'sideStretch'] },
	host: { today: 'sofaScroll', turn: 'pickUp', becomes: ['toast', 'dance', 'wave'] },
	cook: { today: 'sofaScroll', turn: 'pickUp', becomes: ['cook', 'serve'] },
	breakTaker: { today: 'deskHunch', turn: 'closeLaptop', becomes: ['bench', 'walk', 'sideStretch'] },
	deskFocus: { today: 'deskOverwhelmed', turn: 'pickUp', becomes: ['deskFlow', 'closeLaptop', 'stride'] },
	maker: { today: 'blankPage', turn: 'pickUp', becomes: ['sketch', 'easel'] },
	dogWalker: { today: 'sofaPetWaits', turn: 'greetPet', becomes: ['dogWalk', 'petPlay'] },
	petCompanion: { today: 'deskPetWaits', turn: 'greetPet', becomes: ['petPlay', 'greetPet'] },
	parent: { today: 'childWaits', turn: 'greetChild', becomes: ['liftChild', 'walkWithChild'] },
	homeKeeper: { today: 'choresSlump', turn: 'openCurtains', becomes: ['sweep', 'standTall', 'dance'] },
	gardener: { today: 'sofaScroll', turn: 'openCurtains', becomes: ['waterPlants', 'carryPlant'] },
	driver: { today: 'checkTime', turn: 'pickUp', becomes: ['besideCar', 'stride'] },
	traveller: { today: 'deskDaydream', turn: 'closeLaptop', becomes: ['suitcase', 'armsUp', 'wave'] },
	musicLover: { today: 'checkTime', turn: 'headphonesOn', becomes: ['headphoneDance', 'headphoneWalk'] },
	gamer: { today: 'deskHunch', turn: 'headphonesOn', becomes: ['game', 'gameWin'] },
	selfAssured: { today: 'standScroll', turn: 'pickUp', becomes: ['stride', 'standTall', 'armsUp'] },
};
