/**
 * The lives that an ad can sell. A script picks one, and the scenes stage it, so words and pictures agree:
 * `today` is the moment shown in cold light, and `becomes` the one shown warm.
 */
export const RITUALS = {
	earlyRiser: { today: 'slumped on the edge of the bed after the alarm', becomes: 'first outside, walking at sunrise' },
	runner: { today: 'on the sofa with the phone, putting the run off', becomes: 'running an open road at dawn' },
	lifter: { today: 'on the sofa with the phone, skipping the session', becomes: 'lifting weights in a quiet gym' },
	boxer: { today: 'at the desk too late, skipping training', becomes: 'working the bag, round after round' },
	yoga: { today: 'hunched at the laptop all day', becomes: 'stretching slowly by a bright window' },
	hiker: { today: 'indoors all weekend, scrolling', becomes: 'hiking a ridge with a backpack' },
	cityWalker: { today: 'at the clothes rail, unable to choose', becomes: 'striding through the city, dressed right' },
	eveningOut: { today: 'on the sofa, about to cancel the plans', becomes: 'stepping out into the evening lights' },
	slowMorning: { today: 'rushing about, checking the time', becomes: 'ready early, calm at the open curtains' },
	windDown: { today: 'scrolling in the dark, late at night', becomes: 'reading in an armchair by lamplight' },
	host: { today: 'alone on the sofa, the group chat making no plans', becomes: 'raising a glass with friends' },
	cook: { today: 'on the sofa, scrolling takeaway menus', becomes: 'cooking at the stove in a warm kitchen' },
	breakTaker: { today: 'working through another break at the desk', becomes: 'on a park bench in the sun, unhurried' },
	deskFocus: { today: 'head in hands at a messy desk', becomes: 'deep in work at a clear, bright desk' },
	maker: { today: 'staring at a blank page', becomes: 'writing and sketching at a sunny table' },
	dogWalker: { today: 'on the sofa with the phone while the dog waits', becomes: 'walking the dog at dusk' },
	petCompanion: { today: 'at the laptop while the pet waits', becomes: 'down on the floor, playing with the pet' },
	parent: { today: 'checking the phone while the child waits', becomes: 'playing with the child, fully there' },
	homeKeeper: { today: 'slumped, putting the chores off', becomes: 'sweeping through a bright, tidy room' },
	gardener: { today: 'indoors, scrolling past other people’s plants', becomes: 'watering plants in the morning sun' },
	driver: { today: 'rushing about, checking the time', becomes: 'beside the car on an open road at sunset' },
	traveller: { today: 'at the desk, dreaming of being away', becomes: 'walking out with a suitcase' },
	musicLover: { today: 'waiting about, checking the time', becomes: 'dancing with headphones on' },
	gamer: { today: 'at the desk too late, still working', becomes: 'leaning into a game, controller in hand' },
	selfAssured: { today: 'scrolling, putting the decision off', becomes: 'walking out into the light, mind made up' },
} as const;

export type Ritual = keyof typeof RITUALS;
