import type { Sensation } from '../../script/depiction';
import { channelsOf } from '../paint/colour';
import { leafing } from './book';
import { crumbs } from './crumbs';
import { dust, sheer, sunShaft, windowLight } from './daylight';
import { pouring, settling } from './drinks';
import { candlelit, striking } from './flame';
import { dished, frying, spooning, steaming } from './kitchen';
import { beams, blade, blinds, PULSE, spot, THUD } from './lamps';
import { dappled, leafy } from './leaves';
import { type Liquid, liquidOf, namedLiquid, water } from './liquids';
import { together } from './motion';
import { bubbles, caustics, farLights, prism } from './optics';
import { crownBeside, crownRound, waveBehind } from './splash';
import { circling, weaving } from './trails';
import type { Effect, Look, Stage } from './types';
import { misting, steamBehind } from './vapour';

const WIND = { draught: 1, gust: 3.5 };

function both(...looks: Look[]): Look {
	return stage => together(...looks.map(look => look(stage)));
}

/** Only a drink is thrown about. Oil or a sauce keeps still in the sun. */
function drunk(splash: typeof crownRound): Look {
	return stage => (stage.kind === 'drinks' ? splash(stage, liquidOf(stage)) : stillLife(stage));
}

function isDrink({ kind }: Stage): boolean {
	return kind === 'drinks' || kind === 'alcohol';
}

function splashOf(stage: Stage): Liquid {
	return isDrink(stage) ? liquidOf(stage) : water(stage);
}

/** On a warm or a green ground a net of light looks like fat or a pond, and behind a drink like a spill. */
function suitsWaterLight(stage: Stage): boolean {
	const [red, green, blue] = channelsOf(stage.lighting.mid);
	const watery = Math.min(green, blue - 24) > red && blue >= green * (stage.pale ? 0.92 : 1.3);
	return watery && !stage.deep && !isDrink(stage) && stage.kind !== 'food';
}

const stillLife: Look = stage => (stage.deep ? sunShaft : windowLight)(stage);
const palm = leafy('palm', WIND.draught);
const olive = leafy('olive', WIND.draught);
const curtain = sheer(WIND.draught);
const gusts = [leafy('palm', WIND.gust), leafy('olive', WIND.gust)];
const waterLight: Look = stage => (suitsWaterLight(stage) ? caustics : stillLife)(stage);
const soapy = both(waterLight, bubbles);
/** A glass needs a table, and a name that tells what is in it. */
const served: Look = stage =>
	(isDrink(stage) && stage.horizon !== null && namedLiquid(stage) ? settling : drunk(waveBehind))(stage);
const fizzing: Look = stage => (stage.horizon === null ? waveBehind(stage, liquidOf(stage)) : settling(stage));
const beaded: Look = stage => (isDrink(stage) ? served : waterLight)(stage);
const poured: Look[] = [
	served,
	drunk(crownRound),
	stage => (stage.kind === 'alcohol' ? served : drunk(waveBehind))(stage),
];
const splashed: Look[] = [
	stage => together(waterLight(stage), waveBehind(stage, splashOf(stage))),
	stage => crownRound(stage, splashOf(stage)),
];
const steamy = [both(sunShaft, steamBehind), both(olive, steamBehind)];
const morning = { wall: [windowLight, olive, dappled(WIND.draught)], place: [sunShaft, olive] };
const party = farLights({ festive: true });

export const EFFECTS: Record<Sensation, Effect> = {
	silk: { wall: [curtain, palm, windowLight], place: [sunShaft, palm, olive] },
	snap: { wall: [blade, blinds], place: [blinds, blade] },
	glint: { wall: [prism, beaded, both(windowLight, prism)], place: [farLights(), sunShaft] },
	impact: { wall: [spot(THUD), beams(THUD, 0.3)], place: [beams(THUD, -0.5, 0.5), beams(THUD, 0)] },
	sound: {
		wall: [spot(PULSE), beams(PULSE, -0.5, 0.5)],
		place: [farLights({ festive: true, driven: PULSE }), beams(PULSE, -0.6, 0, 0.6)],
	},
	glow: { wall: [circling, weaving], place: [weaving, farLights()] },
	breeze: { wall: [sheer(WIND.gust), ...gusts], place: gusts },
	confetti: { wall: [dappled(WIND.gust), party], place: [party, leafy('olive', WIND.gust)] },
	crunch: { wall: [both(blade, crumbs), both(spot(THUD), crumbs)], place: [both(beams(THUD, 0.3), crumbs)] },
	lather: { wall: [soapy], place: [soapy] },
	pour: { wall: poured, place: poured, beside: pouring },
	fizz: { wall: [fizzing], place: [fizzing], beside: pouring },
	splash: { wall: splashed, place: splashed, beside: crownBeside },
	mist: { wall: [beaded, curtain, prism], place: [sunShaft, farLights()], beside: misting },
	steam: { wall: steamy, place: steamy, beside: steaming },
	sizzle: { wall: steamy, place: steamy, beside: frying },
	spoon: { wall: morning.wall.map(light => both(light, dished)), place: morning.place, beside: spooning },
	pages: { ...morning, beside: leafing },
	flame: { wall: [candlelit], place: [candlelit], beside: striking },
};

/** A photo has its own wall and light, and a pattern would stop at the edge of the product's box. */
export const OVER_PHOTO: Partial<Record<Sensation, Look[]>> & { other: Look[] } = {
	glow: [circling, weaving],
	flame: [candlelit],
	other: [stage => dust(stage, 40)],
};
