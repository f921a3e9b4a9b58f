// Taking the product from its place, and putting it back.
import { lerp } from '../../../geometry';
import type { Action } from '../action';
import { track } from '../curves';
import { packOf } from '../pack';
import { footOf } from '../packPlaces';
import { type Arm, layered } from '../pose';
import { HOOK } from '../props/grips';
import { packMark } from '../props/packs';
import { bookcase, chestOfDrawers, clothesRail, highTable, type StandMaker } from '../props/stands';
import { between, place, type Spot } from '../shapes';
import type { Pack, Person } from '../types';
import { fitted, type Fitting, gazeAt, heldAt, holding, SLOWLY, standing, variantOf } from './holding';

/** A pack is taken up by its sides, whichever way it is then shown. */
function liftingGrip({ grip, width }: Pack): Pack['grip'] {
	return grip === 'palm' ? (width > 20 ? 'both' : 'fist') : grip;
}

/** The pack's place, and the furniture that gives it one. */
function homeFor(pack: Pack, maker: StandMaker) {
	const hung = pack.grip === 'hanger';
	const near = hung ? 24 : liftingGrip(pack) === 'both' ? 30 : 36;
	const { top, frame, behind, cutOut } = (hung ? clothesRail : maker)(near, near + pack.width);
	const home: Spot = [near + pack.width / 2, hung ? top - HOOK - 3 - pack.height : top - footOf(pack.width)];
	return { home, frame, scenery: { backdrop: () => behind, cutOut: () => cutOut } };
}

function pickingUp(person: Person): Fitting {
	const pack = packOf(person);
	const { maker, middle, nod } = variantOf(person, [
		{ maker: chestOfDrawers, middle: 148, nod: -3 },
		{ maker: bookcase, middle: 156, nod: -9 },
		{ maker: highTable, middle: 143, nod: 2 },
	]);
	const { home, frame, scenery } = homeFor(pack, maker);
	const lift = track([0.04, 0], [0.34, 0.94], [0.72, 1], [0.97, 0]);
	const grip = liftingGrip(pack);
	const [x, y] = heldAt({ ...pack, grip }, middle, 6);
	const held: Spot = grip === 'hanger' ? [home[0] - 3, home[1] + 8] : [x, Math.max(y, home[1] + 13)];
	const path = (phase: number) => ({ base: between(home, held, lift(phase)), angle: 0 });
	const body = standing(person, phase => ({
		chest: lerp(6, -4, lift(phase)),
		head: gazeAt(pack, path(phase + 0.02).base) + nod * lift(phase),
	}));
	const { motion, props } = holding({ pack, grip, body, path });
	return { ...scenery, motion, props: moment => [...frame, ...props(moment)] };
}

/** Opens as it leaves the pack, and comes `back` towards the body. */
function withdrawn(hand: Arm, share: number, back: number): Arm {
	const [out, up, ahead] = hand.at;
	const open = { palm: [-0.5, 1, 0], fingers: [0, 0.35, 1], curl: 0.24, spread: 0.4 } as const;
	return { ...hand, ...open, at: [out, up + 2 * share, ahead - back * share], pocketed: share === 0 };
}

function settingDown(person: Person): Fitting {
	const pack = packOf(person);
	const { home, frame, scenery } = homeFor(pack, variantOf(person, [bookcase, highTable, chestOfDrawers]));
	const lift = track([0, 1], [0.26, 0], [0.86, 0]);
	const pleased = track([0.25, 0], [0.55, 1], [0.75, 0.9], [0.95, 0]);
	// What has no base would fall over, so the hand stays on it.
	const away = pack.stands ? track([0.3, 0], [0.46, 1], [0.7, 1], [0.84, 0]) : () => 0;
	const grip = liftingGrip(pack);
	const from: Spot = [home[0] - 4, home[1] + (grip === 'hanger' ? 8 : 14)];
	const path = (phase: number) => ({ base: between(home, from, lift(phase)), angle: 0 });
	const body = standing(person, phase => ({
		chest: lerp(5 - 5 * lift(phase), -4, pleased(phase)),
		head: gazeAt(pack, path(phase).base) - 7 * pleased(phase),
	}));
	const { motion, props } = holding({ pack, grip, body, path });
	const standingFree = place(packMark(pack, 'none'), home);
	return {
		...scenery,
		motion: layered(motion, (phase, { leftArm, rightArm }) => ({
			rightArm: withdrawn(rightArm, away(phase), 11),
			leftArm: grip === 'both' ? withdrawn(leftArm, away(phase), pack.width + 3) : leftArm,
		})),
		props: moment => [...frame, ...(away(moment.phase) > 0 ? standingFree : props(moment))],
	};
}

export const SHELVING = {
	pickUp: fitted({ ...SLOWLY, phrase: 'picking the product up', seconds: 4, calm: [0.34, 0.74] }, pickingUp),
	setDown: fitted({ ...SLOWLY, phrase: 'setting the product in its place', seconds: 4, calm: [0.44, 1] }, settingDown),
} satisfies Record<string, Action>;
