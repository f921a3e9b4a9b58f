// Taking the product from its place, and putting it back.
import { lerp } from '../../../geometry';
import type { Action } from '../action';
import { track } from '../curves';
import { packOf } from '../pack';
import { footOf } from '../packPlaces';
import { type Arm, layered } from '../pose';
import { packMark } from '../props/packs';
import { slimTable, STAND_TOP } from '../props/stands';
import { between, place, type Spot } from '../shapes';
import type { Pack, Person } from '../types';
import { fitted, type Fitting, gazeAt, heldAt, holding, presenting, SLOWLY, standing, variantOf } from './holding';

/** From the person to the near edge of a pack on the table. */
const REACH = 42;

function homeFor({ width }: Pack) {
	const home: Spot = [REACH + width / 2, STAND_TOP - footOf(width)];
	return { home, table: slimTable(REACH, REACH + width) };
}

/** What one hand cannot close round is only raised on the palm, with no table. */
function pickingUp(person: Person): Fitting {
	const pack = packOf(person);
	const lift = track([0.04, 0], [0.34, 0.94], [0.72, 1], [0.97, 0]);
	const nod = variantOf(person, [-3, -9, 2]);
	if (pack.grip !== 'fist') {
		return presenting(person, pack, phase => lerp(-0.8, 0.9, lift(phase)), { lean: -4, nod });
	}
	const { home, table } = homeFor(pack);
	const path = (phase: number) => ({ base: between(home, heldAt(pack, 0.6), lift(phase)), angle: 0 });
	const body = standing(person, phase => ({
		chest: lerp(4, -4, lift(phase)),
		head: gazeAt(pack, path(phase + 0.02).base) + nod * lift(phase),
	}));
	const { motion, props } = holding({ pack, body, path });
	return { motion, props: moment => [...table, ...props(moment)] };
}

/** Opens towards the pack as it leaves it. */
function withdrawn(hand: Arm, share: number): Arm {
	const [out, up, ahead] = hand.at;
	const open = { palm: [-0.35, 1, 0], fingers: [0, 0.2, 1], curl: 0.2, spread: 0.12 } as const;
	return { ...hand, ...open, at: [out, up + 5 * share, ahead - 10 * share], pocketed: share === 0 };
}

function settingDown(person: Person): Fitting {
	const pack = packOf(person);
	const lift = track([0, 1], [0.26, 0], [0.86, 0]);
	if (pack.grip !== 'fist' || !pack.stands) {
		return presenting(person, pack, phase => lerp(-0.3, 1, lift(phase)), { lean: -2, nod: -2 });
	}
	const { home, table } = homeFor(pack);
	const pleased = track([0.25, 0], [0.55, 1], [0.75, 0.9], [0.95, 0]);
	const away = track([0.3, 0], [0.46, 1], [0.7, 1], [0.84, 0]);
	const path = (phase: number) => ({ base: between(home, [home[0] - 3, home[1] + 14], lift(phase)), angle: 0 });
	const body = standing(person, phase => ({
		chest: lerp(4 - 4 * lift(phase), -4, pleased(phase)),
		head: gazeAt(pack, path(phase).base) - 7 * pleased(phase),
	}));
	const { motion, props } = holding({ pack, body, path });
	const standingFree = place(packMark(pack, 'none'), home);
	return {
		motion: layered(motion, (phase, { rightArm }) => ({ rightArm: withdrawn(rightArm, away(phase)) })),
		props: moment => [...table, ...(away(moment.phase) > 0 ? standingFree : props(moment))],
	};
}

export const SHELVING = {
	pickUp: fitted({ ...SLOWLY, phrase: 'picking the product up', seconds: 4, calm: [0.34, 0.74] }, pickingUp),
	setDown: fitted({ ...SLOWLY, phrase: 'setting the product in its place', seconds: 4, calm: [0.44, 1] }, settingDown),
} satisfies Record<string, Action>;
