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
	earlyRiser: { today: 'bedSlump', turn: 'openCurtains', becomes: ['walk', 'armsUp', 'laceUp'] },
	runner: { today: 'sofaScroll', turn: 'laceUp', becomes: ['run', 'armsUp'] },
	lifter: { today: 'sofaScroll', turn: 'laceUp', becomes: ['press', 'curl'] },
	boxer: { today: 'deskHunch', turn: 'laceUp', becomes: ['punchBag', 'shadowBox', 'run'] },
	yoga: { today: 'deskHunch', turn: 'closeLaptop', becomes: ['sideStretch', 'treePose', 'warrior'] },
	hiker: { today: 'sofaScroll', turn: 'laceUp', becomes: ['hike', 'summit', 'armsUp'] },
	cityWalker: { today: 'railChoosing', turn: 'mug', becomes: ['stride', 'walkWithBag', 'mirror'] },
	eveningOut: { today: 'sofaScroll', turn: 'mug', becomes: ['stepOut', 'mirror', 'dance'] },
	slowMorning: {
		today: 'checkTime',
		turn: 'mug',
		becomes: ['openCurtains', 'mug', 'walkWithBag'],
	},
	windDown: { today: 'bedScroll', turn: 'mug', becomes: ['read', 'mug'] },
	host: { today: 'sofaScroll', turn: 'serve', becomes: ['toast', 'raiseGlass', 'serve'] },
	cook: { today: 'sofaScroll', turn: 'mug', becomes: ['cook', 'serve'] },
	breakTaker: { today: 'deskHunch', turn: 'closeLaptop', becomes: ['bench', 'walk'] },
	deskFocus: { today: 'deskOverwhelmed', turn: 'mug', becomes: ['deskFlow', 'closeLaptop', 'stride'] },
	maker: { today: 'blankPage', turn: 'mug', becomes: ['sketch', 'easel'] },
	dogWalker: { today: 'sofaPetWaits', turn: 'greetPet', becomes: ['dogWalk', 'petPlay'] },
	petCompanion: { today: 'deskPetWaits', turn: 'greetPet', becomes: ['petPlay', 'greetPet'] },
	parent: { today: 'childWaits', turn: 'greetChild', becomes: ['liftChild', 'walkWithChild'] },
	homeKeeper: { today: 'choresSlump', turn: 'openCurtains', becomes: ['sweep', 'dance'] },
	gardener: { today: 'sofaScroll', turn: 'openCurtains', becomes: ['waterPlants', 'carryPlant'] },
	driver: { today: 'checkTime', turn: 'mug', becomes: ['besideCar', 'stride'] },
	traveller: { today: 'deskDaydream', turn: 'closeLaptop', becomes: ['suitcase', 'armsUp'] },
	musicLover: { today: 'checkTime', turn: 'headphonesOn', becomes: ['headphoneDance', 'headphoneWalk'] },
	gamer: { today: 'deskHunch', turn: 'headphonesOn', becomes: ['game', 'gameWin'] },
	selfAssured: { today: 'standScroll', turn: 'mug', becomes: ['stride', 'armsUp'] },
};
