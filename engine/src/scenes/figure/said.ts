import type { ActionName } from './actions';
import type { StoryActions } from './story';

/** Words, and the actions that show them, the closest first. The first cue that an ad can show wins. */
type Cue = [words: string, ...actions: ActionName[]];

const COUCH = 'lying down|(?:on|from|in|into|hit) (?:the|your|that) (?:couch|sofa)';

const TODAY: Cue[] = [
	['fridge', 'fridgeStare'],
	['closet|wardrobe|hangers?|(?:two|three|four|five) (?:outfits|tops)', 'railChoosing'],
	['(?:dig|rummag|root|search|fish|hunt)\\w* .{0,24}(?:bag|purse|tote)', 'rummage'],
	['alarm|snooze|edge of (?:the|your) bed|sit\\w* on (?:the|your) bed', 'bedSlump'],
	[
		'in(?:to)? bed|under the (?:covers|duvet)|(?:scroll|phone).{0,40} in the dark|in the dark.{0,30} (?:scrolling|phone)',
		'bedScroll',
	],
	['blank page|page stares', 'blankPage'],
	['head(?:.s)? in your hands', 'deskOverwhelmed'],
	['daydream\\w*|dream\\w* .{0,20}desk', 'deskDaydream'],
	[COUCH, 'sofaPetWaits', 'sofaScroll'],
	[
		'(?:at|behind|over) (?:the|your|a) (?:desk|laptop)|emails|inbox|spreadsheet',
		'deskPetWaits',
		'deskDaydream',
		'deskHunch',
	],
	['(?:check\\w*|eye on|watching|racing) the (?:time|clock)|(?:already|running) late', 'checkTime'],
	['scroll(?:ing)?|(?:on|glued to|checking) your phone', 'childWaits', 'sofaPetWaits', 'standScroll'],
];

const LATER: Cue[] = [
	['(?:work|hit|punch|pound)\\w* the bag|(?:heavy|punch(?:ing)?) bag|the bag (?:swing|jump|rock)\\w*', 'punchBag'],
	['jabs?|shadowbox\\w*|still throwing', 'shadowBox'],
	['(?:gloves|hands|guard) up', 'guardUp'],
	['lac(?:e|ing) (?:them |it )?up|(?:tie|tying) (?:your|the) laces', 'laceUp'],
	[
		'curtains (?:wide |are )?open|open(?:ing)? (?:the )?curtains|(?:sunny|open|bright) window|at the window',
		'openCurtains',
	],
	['pour(?:ing)?', 'pour'],
	['spoon(?:ful)?s?', 'spoonful', 'breakfast'],
	['dish|bowl', 'petBowl', 'bringBowl', 'serve', 'spoonful'],
	['handful', 'snack'],
	[
		'a toast|toasting|cheers|clink\\w*|glass(?:es)? (?:raised|up)|rais(?:e|ing) (?:a|your) (?:glass|can)',
		'raiseGlass',
		'toast',
		'tableForTwo',
		'welcome',
	],
	['(?:a|park|sunny) bench(?! press)', 'bench'],
	['sip(?:ping|s)?', 'sipCan', 'drink', 'sipMug'],
	['light(?:ing)? (?:it|the (?:wick|candle)|a candle)|strike a match', 'lightCandle'],
	['armchair|(?<=a |your |good |thick )(?:book|novel)|chapters?|(?<=you, |you.re |yourself )reading', 'read'],
	['flame|flicker\\w*', 'candleGlow'],
	['towel', 'freshTowel', 'robeAndTowel'],
	['(?:the|your) (?:sink|basin)|toothbrush|bathroom', 'atBasin'],
	['(?<!rearview |rear-view |car )mirror', 'atBasin', 'handMirror', 'mirror'],
	['robe|bathrobe', 'robeWithMug'],
	['stove|sizzl\\w+|(?:the|a|hot) pan', 'cook'],
	['chop(?:ping)?|slicing|dicing', 'chop'],
	['a pinch|sprinkl\\w+', 'season'],
	['suitcase', 'suitcase'],
	['summit|at the top', 'summit'],
	['(?:the|a) (?:trail|ridge)|hiking|climbing', 'hike'],
	['paper map|unfold\\w* (?:a|the) map', 'readMap'],
	['sweep(?:ing)?|mopping', 'sweep'],
	['wip(?:e|ing) (?:the|down)', 'wipe'],
	['watering|water (?:it|them|the plants)', 'waterPlants'],
	['sketch(?:ing)?|doodl\\w+', 'sketch'],
	['writ(?:e|ing) (?:it |them )?down|jot\\w*', 'planner'],
	['(?:clos|shut)\\w* (?:the|your|that) laptop|laptop (?:shut|closed)', 'closeLaptop'],
	['(?:clear|clean|bright|tidy|your) desk|typing', 'deskFlow'],
	['(?:tak|snap)\\w* (?:a|the|one|that) (?:photo|picture)|selfie', 'takePhoto'],
	['dancing|dance floor', 'headphoneDance', 'dance'],
	['car keys|(?:grab|toss)\\w* (?:your|the) keys', 'carKeys'],
	['pull(?:ing)? over', 'besideCar'],
	['on the (?:floor|rug)', 'petPlay'],
	['leash', 'dogWalk'],
	['(?:mug|coffee|tea) in (?:your )?hand|(?:warm|hot|steaming) (?:mug|cup)', 'mug'],
	['(?:you,|yourself,?|you.re|picture) running(?! late| out| low)|running (?:into|down|along|past)', 'run'],
	['stepping out(?!side)', 'stepOut', 'stride'],
	[
		'walking(?! (?:past|away|by))|strolling|striding|(?:a|the|your|long|evening|morning) (?:walk|stroll)|crosswalk|crossing the street',
		'dogWalk',
		'headphoneWalk',
		'walkWithChild',
		'hike',
		'stride',
		'carry',
		'walk',
	],
];

/** From a word that denies something or puts it in the past, to the end of its clause. */
const DENIED =
	/\b(?:no|not|never|nothing|nobody|without|instead of|skip\w*|forg[eo]t\w*|used to|\w+n['’]t)\b[^,.;!?]*/gi;

function compiled(cues: Cue[]) {
	return cues.map(([words, ...actions]) => ({ words: new RegExp(`\\b(?:${words})\\b`, 'i'), actions }));
}

const CUES = { today: compiled(TODAY), later: compiled(LATER) };

/**
 * The action that a spoken line plainly describes, among those that the ad may show in the life before the product
 * (`today`) or after it. Most lines have none, and a wrong picture is worse than an unrelated one.
 */
export function actionSaid(
	text: string,
	story: StoryActions,
	when: 'today' | 'later' = 'later',
): ActionName | undefined {
	const affirmed = text.replace(DENIED, '');
	return CUES[when]
		.filter(({ words }) => words.test(affirmed))
		.flatMap(({ actions }) => actions)
		.find(name => story.mayShow.includes(name));
}
