// Actions that are built round the pack: it is given a path, and the arms follow.
import { lerp } from '../../../geometry';
import { itemAt } from '../../../lists';
import type { Action, Moment } from '../action';
import { wave } from '../curves';
import { type Arm, arm, layered, type Motion, opened, pinned } from '../pose';
import { gripHeight, holdOn, STEEP } from '../props/grips';
import { packMark, plainShapes } from '../props/packs';
import { place, type Shape, type Spot } from '../shapes';
import { cos, saturate, sin, type Vec } from '../space';
import type { Grip, Pack, Person } from '../types';
import { ALWAYS, APART, ON_THE_BACK_TOE, TALL } from './poses';

export const SLOWLY = { seconds: 3.2, yaw: 90, calm: ALWAYS } as const;
/** Out towards the camera as well as down, which keeps a raised arm from looking cramped. */
const ELBOW: Vec = [1, -1, -0.2];
/** The face ends about here, and a wide pack passes under the chin. */
const CLEAR_OF_FACE = 27;
const WIDE = 26;
/** In degrees, how a hand meets a pack that is tipped to drink or to pour. */
const TIPPED_RISE = 42;
const UNDER_CHIN = 146;

/** Where the middle of a pack's base is, and its tilt in degrees anticlockwise. */
export interface Bearing {
	base: Spot;
	angle: number;
}

interface Holding {
	pack: Pack;
	grip?: Grip;
	/** Everything but the arms that hold. */
	body: Motion;
	path: (phase: number) => Bearing;
	/** The hand comes from the pack's other side, which is its underside once it is tipped forward. */
	reversed?: boolean;
	/** It is not the product, and stays as dark as any prop. */
	plain?: boolean;
}

export function turned([x, y]: Spot, angle: number): Spot {
	return [x * cos(angle) - y * sin(angle), x * sin(angle) + y * cos(angle)];
}

/** An arm whose hand is drawn flat, as a prop. */
export function handlessAt([x, y]: Spot, details: Partial<Arm> = {}): Arm {
	return pinned([3, y, x], { elbow: ELBOW, pocketed: true, ...details });
}

export function holding({ pack, grip = pack.grip, body, path, reversed, plain }: Holding) {
	const offset = ([x, y]: Spot, angle: number) => turned([reversed ? -x : x, y], angle);
	// An elbow that dropped would be lost behind a garment.
	const elbow: Vec = grip === 'hanger' ? [1, -0.3, 0] : ELBOW;
	const thing = plain ? plainShapes(pack.form, pack).body : packMark(pack, grip);

	/** The hand carries on the line of the forearm, which is level at the elbow's height and steep at the shoulder's. */
	function holdAt(phase: number) {
		const { base, angle } = path(phase);
		const height = base[1] + turned([0, gripHeight(pack, grip)], angle)[1];
		return holdOn(pack, grip, Math.abs(angle) > 20 ? TIPPED_RISE : lerp(4, STEEP, saturate((height - 112) / 30)));
	}

	/** Goes by the wrist as posed, so that the pack stays in a hand that falls short of its path. */
	function onPack(shapes: Shape[], { figure, camera, phase }: Moment): Shape[] {
		const { angle } = path(phase);
		const [[x, y], [aside, up]] = [camera.see(figure.arms[1].end), offset(holdAt(phase).wrist, angle)];
		return place(shapes, [x - aside, y - up], { angle, mirrored: reversed });
	}

	return {
		onPack,
		motion: layered(body, (phase, { hips, chest }) => {
			const [{ base, angle }, { wrist, otherWrist }] = [path(phase), holdAt(phase)];
			const armTo = (spot: Spot) =>
				handlessAt([base[0] + offset(spot, angle)[0], base[1] + offset(spot, angle)[1]], { elbow });
			// With both hands on it, the body squares up to the pack.
			const twoHanded = otherWrist && {
				leftArm: armTo(otherWrist),
				hips: opened(hips[0], 0),
				chest: opened(chest[0] - 2, 0),
			};
			return { rightArm: armTo(wrist), ...twoHanded };
		}),
		props(moment: Moment): Shape[] {
			const { heel, behind, tips } = holdAt(moment.phase);
			return onPack([...heel, ...behind, ...tips, ...thing], moment);
		},
	};
}

/** The elbow shows a little daylight, and no more, since every centimetre of width makes the shot smaller. */
const ON_HIP = arm([16, 6, 1], {
	from: 'hips',
	elbow: [0.9, 0, -0.5],
	palm: [-0.5, -0.3, 0.6],
	fingers: [0.1, -0.7, 0.7],
});
const POCKETED = arm([15, -1, 3], { from: 'hips', elbow: [0.9, 0, -0.45], pocketed: true });

export interface Posture {
	/** Degrees forward. */
	chest: number;
	head: number;
	freeArm?: Arm;
	/** How far the body opens to the camera. */
	open?: number;
}

/** A person standing easily, whose weight shifts once in a loop. */
export function standing({ gender }: Person, posture: (phase: number) => Posture): Motion {
	const woman = gender === 'woman';
	return phase => {
		const { chest, head, freeArm = woman ? ON_HIP : POCKETED, open = 34 } = posture(phase);
		return {
			root: [0, TALL[1], wave(phase)],
			hips: opened((woman ? 8 : 1) + chest * 0.3, open),
			chest: opened(chest, open),
			head: [head, 0, 0],
			leftArm: freeArm,
			rightArm: freeArm,
			...(woman ? ON_THE_BACK_TOE : APART),
		};
	};
}

/** Where the pack's base goes for its middle to be near a height, with the face left clear. */
export function heldAt(pack: Pack, middle: number, gap = 0): Spot {
	const { width, height, grip } = pack;
	if (grip === 'hanger') {
		return [Math.max(52, 20 + width / 2) + gap / 4, lerp(148, middle, 0.3) - height];
	}
	if (grip === 'both' || grip === 'handle' || width > WIDE) {
		return [24 + width / 2 + gap / 2, Math.min(middle + height / 2, UNDER_CHIN + gap) - height];
	}
	return [CLEAR_OF_FACE + width / 2 + gap, middle - height / 2];
}

/** Looks down as far as it takes to see a pack whose base is at `base`. */
export function gazeAt({ height }: Pack, [x, y]: Spot): number {
	return Math.min(24, ((166 - y - height * 0.6) / x) * 26);
}

export function variantOf<Variant>({ manner }: Person, variants: Variant[]): Variant {
	return itemAt(variants, Math.floor(manner * 997) % variants.length);
}

export type Fitting = Partial<Action> & Pick<Action, 'motion'>;

const OUTFIT = { top: 'tee', bottom: 'trousers', shoes: 'trainer' } as const;
// prettier-ignore
const ANYONE: Person = {
	gender: 'woman', age: 'young', build: 'medium', hair: 'bob', face: { nose: 0, lips: 0, chin: 0, beard: false },
	manner: 0, home: OUTFIT, out: OUTFIT, pet: 'dog',
};

/** An action that is made anew for each person and their pack. */
export function fitted(facts: Omit<Action, 'motion'>, suited: (person: Person) => Fitting): Action {
	const { motion, props } = suited(ANYONE);
	return { ...facts, motion, props, suited };
}
