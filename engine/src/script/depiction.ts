// What a script may ask the scenes to show. The scenes can draw every name here.

/** The buyer's life before the product. These are seen in drab light wherever they fall in an ad. */
// prettier-ignore
type TodayAction =
	| 'bedSlump' | 'bedEdge' | 'bedScroll' | 'sofaScroll' | 'sofaText' | 'sofaSlump' | 'sofaPetWaits' | 'standScroll' | 'windowGaze'
	| 'childWaits' | 'babyWaits' | 'checkTime' | 'rushOut' | 'rushBite' | 'basinRush' | 'rummage' | 'waitInLine' | 'fridgeStare'
	| 'railChoosing' | 'twoOutfits' | 'chairPile' | 'choresSlump' | 'stuffCupboard'
	| 'deskHunch' | 'deskNibble' | 'deskPetWaits' | 'deskOverwhelmed' | 'deskDaydream' | 'blankPage';

// prettier-ignore
type HomeAction =
	| 'openCurtains' | 'windowSeat' | 'read' | 'readStanding' | 'bedRead' | 'sleep' | 'makeBed' | 'setAlarm' | 'sofaFeetUp' | 'lampOn'
	| 'lightCandle' | 'candleGlow' | 'phoneAway' | 'sendText' | 'unplugPhone' | 'markCalendar' | 'openBox'
	| 'sweep' | 'wipe' | 'placeVase' | 'reachShelf' | 'foldLaundry' | 'hangPicture' | 'workbench'
	| 'flowers' | 'holdPlant' | 'carryPlant' | 'waterPlants' | 'plantSeedling'
	| 'closeLaptop' | 'deskFlow' | 'planner' | 'sketch' | 'easel' | 'game' | 'gameWin' | 'controller'
	| 'headphonesOn' | 'headphoneDance' | 'chooseRecord' | 'listen'
	| 'comeHome' | 'lightsOff' | 'blowOutCandle' | 'washUp' | 'loadWasher' | 'drill' | 'craft' | 'deskBreak' | 'videoCall' | 'think';

// prettier-ignore
type TableAction =
	| 'drink' | 'sipCan' | 'sipMug' | 'mug' | 'holdDrink' | 'raiseGlass' | 'pour' | 'snack' | 'spoonful' | 'bringBowl' | 'breakfast'
	| 'openFridge' | 'chop' | 'cook' | 'season' | 'serve' | 'layTable' | 'pullUpChair' | 'tableMeal' | 'tableSit' | 'photographTable';

// prettier-ignore
type DressingAction =
	| 'atBasin' | 'freshTowel' | 'robeWithMug' | 'robeAndTowel' | 'robeAtMirror' | 'bathSoak' | 'mirror' | 'handMirror' | 'vanity'
	| 'holdUp' | 'layOutClothes' | 'putOnJacket' | 'putOnShoes' | 'inHoodie' | 'inJacket' | 'heelKick' | 'bestFootForward'
	| 'wearWatch' | 'wearNecklace' | 'earring' | 'jewelBox' | 'sunHat' | 'hairFlick';

// prettier-ignore
type OutingAction =
	| 'leaveHome' | 'packBag' | 'packSuitcase' | 'walk' | 'stride' | 'carry' | 'walkWithBag' | 'shoulderBag' | 'stepOut' | 'suitcase'
	| 'headphoneWalk' | 'hailCab' | 'cycle' | 'drive' | 'carKeys' | 'besideCar' | 'readMap' | 'takePhoto'
	| 'bench' | 'cafeSit' | 'leanOnRail' | 'sitOnSteps' | 'sunLounger' | 'hike' | 'summit' | 'restOnRock' | 'binoculars' | 'campfire'
	| 'tiptoeOut' | 'washCar' | 'parkedCar' | 'trainWindow' | 'stargaze';

// prettier-ignore
type TrainingAction =
	| 'run' | 'laceUp' | 'quadStretch' | 'skipRope' | 'press' | 'curl' | 'curlInProfile' | 'squat' | 'restAfter'
	| 'punchBag' | 'shadowBox' | 'guardUp' | 'hitPads' | 'champion'
	| 'carryMat' | 'warrior' | 'treePose' | 'dancerPose' | 'palmsTogether' | 'meditate' | 'unrollMat' | 'lieOnMat';

/** With friends, a pet or a child. */
// prettier-ignore
export const COMPANY_ACTIONS = [
	'toast', 'tableForTwo', 'goodStory', 'welcome', 'shareBowl', 'dinnerParty', 'sofaFriends', 'kitchenFriends', 'pourForFriend',
	'answerDoor', 'giveGift', 'picnic', 'meetFriend', 'walkWithFriends', 'groupPhoto', 'danceWithFriends',
	'dogWalk', 'dogRun', 'dogSniff', 'throwBall', 'holdLead', 'greetPet', 'petPlay', 'petHug', 'petTreat', 'petBowl', 'sofaPet',
	'rockBaby', 'pushPram', 'childOnHip', 'greetChild', 'liftChild', 'walkWithChild', 'floorPlay', 'readToChild',
	'hugFriend', 'showPhone', 'compliment', 'payAtCounter', 'meeting', 'campFriends', 'runWithFriend',
	'giftForChild', 'peekaboo', 'photographPet',
] as const;

// prettier-ignore
type Attitude =
	| 'ponder' | 'shrug' | 'stretch' | 'armsWide' | 'armsUp' | 'overShoulder' | 'standTall' | 'twirl' | 'dance';

/** These are done with the product itself, as photographed. */
type HandlingAction = 'showProduct' | 'readLabel' | 'pickUp' | 'setDown' | 'handOver';

export type ActionName =
	| TodayAction
	| HomeAction
	| TableAction
	| DressingAction
	| OutingAction
	| TrainingAction
	| (typeof COMPANY_ACTIONS)[number]
	| Attitude
	| HandlingAction;

// prettier-ignore
export type RoomName =
	| 'bedroom' | 'bathroom' | 'closet' | 'hall' | 'kitchen' | 'dining' | 'lounge' | 'loft' | 'den' | 'study' | 'nursery' | 'utility'
	| 'workshop' | 'office' | 'cafe' | 'gym' | 'ring' | 'terminal';

// prettier-ignore
export type LandscapeName =
	| 'suburb' | 'garden' | 'terrace' | 'street' | 'downtown' | 'oldTown' | 'station' | 'waterfront' | 'park'
	| 'road' | 'meadow' | 'forest' | 'mountains' | 'campsite' | 'coast';

export type PlaceName = RoomName | LandscapeName;

export type Hour = 'dawn' | 'morning' | 'day' | 'sunset' | 'dusk' | 'night';

/** One shot of the buyer. `use` stands for whatever is done with the product at hand, which a shelf's stories cannot know. */
export type Depiction = readonly [action: ActionName | 'use', place: PlaceName, hour: Hour];

/** What surrounds the product while a line tells how it sounds or feels. None shows an ingredient or a result. */
// prettier-ignore
export type Sensation =
	| 'pour' | 'fizz' | 'steam' | 'sizzle' | 'crunch' | 'spoon' | 'flame' | 'mist' | 'lather' | 'splash' | 'silk'
	| 'glint' | 'sound' | 'impact' | 'glow' | 'pages' | 'breeze' | 'confetti' | 'snap';
