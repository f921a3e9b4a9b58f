import type { Sensation } from '../../script/depiction';
import { channelsOf } from '../paint/colour';
import { dust, sheer, sunShaft, windowLight } from './daylight';
import { candlelit } from './flame';
import { beams, blade, blinds, PULSE, spot, THUD } from './lamps';
import { dappled, leafy } from './leaves';
import { type Liquid, liquidOf, water } from './liquids';
import { together } from './motion';
import { bubbles, caustics, farLights, prism } from './optics';
import { crownRound, waveBehind } from './splash';
import { circling, weaving } from './trails';
import type { Effect, Look, Stage } from './types';
import { steamBehind } from './vapour';

const WIND = { draught: 1, gust: 3.5 };

function both(...looks: Look[]): Look {
	return stage => together(...looks.map(look => look(stage)));
}

/** Only a soft drink is thrown about. Alcohol has the lights of a bar, and oil or a sauce keeps still in the sun. */
function drunk(splash: typeof crownRound): Look {
	return stage =>
		stage.kind === 'drinks'
			? splash(stage, liquidOf(stage))
			: (stage.kind === 'alcohol' ? farLights() : stillLife)(stage);
}

function isDrink({ kind }: Stage): boolean {
	return kind === 'drinks' || kind === 'alcohol';
}

function splashOf(stage: Stage): Liquid {
	return stage.kind === 'drinks' ? liquidOf(stage) : water(stage);
}

/** On a warm or a green ground a net of light looks like fat or a pond, and behind a drink like a spill. */
function suitsWaterLight(stage: Stage): boolean {
	const [red, green, blue] = channelsOf(stage.lighting.mid);
	const watery = Math.min(green, blue - 24) > red && blue >= green * (stage.pale ? 0.92 : 1.3);
	return watery && stage.bare && !isDrink(stage) && stage.kind !== 'food';
}

const stillLife: Look = stage => (stage.bare ? windowLight(stage) : dust(stage, 40));
const palm = leafy('palm', WIND.draught);
const olive = leafy('olive', WIND.draught);
const curtain = sheer(WIND.draught);
const gusts = [leafy('palm', WIND.gust), leafy('olive', WIND.gust)];
const waterLight: Look = stage => (suitsWaterLight(stage) ? caustics : stillLife)(stage);
const soapy = both(waterLight, bubbles);
const beaded: Look = stage => (isDrink(stage) ? drunk(crownRound) : waterLight)(stage);
const poured = [drunk(crownRound), drunk(waveBehind)];
const splashed: Look[] = [
	stage => together(waterLight(stage), waveBehind(stage, splashOf(stage))),
	stage => crownRound(stage, splashOf(stage)),
];
const steamy = [both(sunShaft, steamBehind), both(olive, steamBehind)];
/** A home's light is a flame's or a bulb's, and leaves no trail. */
const aglow = [circling, weaving].map(
	(trail): Look =>
		stage =>
			(stage.kind === 'home' ? candlelit : trail)(stage),
);
const morning = { bare: [windowLight, olive, dappled(WIND.draught)] };
const party = farLights({ festive: true });

export const DUSTY: Look[] = [stage => dust(stage, 40)];

export const EFFECTS: Record<Sensation, Effect> = {
	silk: { bare: [palm, curtain, olive] },
	snap: { bare: [blade, blinds] },
	glint: { bare: [prism, beaded, both(windowLight, prism)] },
	impact: { bare: [spot(THUD), beams(THUD, 0.3)] },
	sound: { bare: [spot(PULSE), beams(PULSE, -0.5, 0.5)], patterned: [farLights({ festive: true, driven: PULSE })] },
	glow: { bare: aglow, patterned: aglow },
	breeze: { bare: [sheer(WIND.gust), ...gusts] },
	confetti: { bare: [dappled(WIND.gust), party], patterned: [party] },
	crunch: { bare: [blade, spot(THUD)] },
	lather: { bare: [soapy], patterned: [bubbles] },
	pour: { bare: poured, patterned: poured },
	fizz: { bare: poured, patterned: poured },
	splash: { bare: splashed, patterned: splashed },
	mist: { bare: [beaded, curtain, prism] },
	steam: { bare: steamy, patterned: [steamBehind] },
	sizzle: { bare: steamy, patterned: [steamBehind] },
	spoon: morning,
	pages: morning,
	flame: { bare: [candlelit], patterned: [candlelit] },
};
