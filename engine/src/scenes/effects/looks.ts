import type { Sensation } from '../../script/depiction';
import { leafing } from './book';
import { crumbs } from './crumbs';
import { dust, sheer, sunShaft, windowLight } from './daylight';
import { pouring, settling } from './drinks';
import { candlelit, striking } from './flame';
import { frying, spooning, steaming } from './kitchen';
import { beams, blade, blinds, PULSE, spot, THUD } from './lamps';
import { dappled, leafy } from './leaves';
import { liquidOf, water } from './liquids';
import { together } from './motion';
import { bubbles, caustics, farLights, prism } from './optics';
import { crownBeside, crownRound, waveBehind } from './splash';
import { circling, weaving } from './trails';
import type { Effect, Look } from './types';
import { misting, steamBehind } from './vapour';

const WIND = { draught: 1, gust: 3.5 };

function both(...looks: Look[]): Look {
	return stage => together(...looks.map(look => look(stage)));
}

/** Only a drink is thrown about. Oil or a sauce keeps still in the sun. */
function drunk(splash: typeof crownRound): Look {
	return stage => (stage.kind === 'drinks' ? splash(stage, liquidOf(stage)) : stillLife(stage));
}

const stillLife: Look = stage => (stage.deep ? sunShaft : windowLight)(stage);
const palm = leafy('palm', WIND.draught);
const olive = leafy('olive', WIND.draught);
const curtain = sheer(WIND.draught);
const gusts = [leafy('palm', WIND.gust), leafy('olive', WIND.gust)];
const poured = [drunk(waveBehind), drunk(crownRound), caustics];
const splashed: Look[] = [
	stage => both(caustics, () => waveBehind(stage, water(stage)))(stage),
	stage => crownRound(stage, water(stage)),
	caustics,
];
const steamy = [both(sunShaft, steamBehind), both(olive, steamBehind)];
const morning = { wall: [windowLight, olive, dappled(WIND.draught)], place: [sunShaft, olive] };
const party = farLights({ festive: true });

export const EFFECTS: Record<Sensation, Effect> = {
	silk: { wall: [curtain, palm, windowLight], place: [sunShaft, palm, olive] },
	snap: { wall: [blade, blinds], place: [blinds, blade] },
	glint: { wall: [prism, caustics, both(windowLight, prism)], place: [farLights(), sunShaft] },
	impact: { wall: [spot(THUD), beams(THUD, 0.3)], place: [beams(THUD, -0.5, 0.5), beams(THUD, 0)] },
	sound: {
		wall: [spot(PULSE), beams(PULSE, -0.5, 0.5)],
		place: [farLights({ festive: true, driven: PULSE }), beams(PULSE, -0.6, 0, 0.6)],
	},
	glow: { wall: [circling, weaving], place: [weaving, farLights()] },
	breeze: { wall: [sheer(WIND.gust), ...gusts], place: gusts },
	confetti: { wall: [dappled(WIND.gust), party], place: [party, leafy('olive', WIND.gust)] },
	crunch: { wall: [both(blade, crumbs), both(spot(THUD), crumbs)], place: [both(beams(THUD, 0.3), crumbs)] },
	lather: { wall: [bubbles, caustics], place: [bubbles] },
	pour: { wall: poured, place: poured, beside: pouring },
	fizz: { wall: [settling], place: [settling], beside: pouring },
	splash: { wall: splashed, place: splashed, beside: crownBeside },
	mist: { wall: [caustics, curtain, prism], place: [sunShaft, farLights()], beside: misting },
	steam: { wall: steamy, place: steamy, beside: steaming },
	sizzle: { wall: steamy, place: steamy, beside: frying },
	spoon: { ...morning, beside: spooning },
	pages: { ...morning, beside: leafing },
	flame: { wall: [candlelit], place: [candlelit], beside: striking },
};

/** A photo has its own wall and light, and a pattern would stop at the edge of the product's box. */
export const OVER_PHOTO: Partial<Record<Sensation, Look[]>> & { other: Look[] } = {
	glow: [circling, weaving],
	flame: [candlelit],
	fizz: [settling],
	other: [stage => dust(stage, 40)],
};
