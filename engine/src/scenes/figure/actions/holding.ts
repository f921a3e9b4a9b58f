// Actions that are built round the pack: it is given a path, and the arms follow.
import { lerp } from '../../../geometry';
import { itemAt } from '../../../lists';
import type { Action, Moment } from '../action';
import { wave } from '../curves';
import { type Arm, layered, type Motion, opened, pinned } from '../pose';
import { gripHeight, holdOn, STEEP, wholeHand } from '../props/grips';
import { packMark, plainShapes } from '../props/packs';
import { place, type Shape, type Spot } from '../shapes';
import { cos, saturate, sin, type Vec } from '../space';
import type { Pack, Person } from '../types';
import { ALWAYS, BACK_ARM_FOLDED, ON_THE_BACK_TOE, TALL, WEIGHT_FORWARD } from './poses';

export const SLOWLY = { seconds: 3.2, yaw: 90, calm: ALWAYS } as const;
/** The arm lies in the plane of the picture, since a silhouette shows a foreshortened forearm as a stump. */
const ELBOW: Vec = [0.12, -1, -0.25];
const SHOULDER_OUT = 12;
/** In degrees, how a hand meets a pack that is tipped to drink or to pour. */
const TIPPED_RISE = 42;
/** What takes both hands stays below the chin, so that no tool seems to be in use. */
const CHEST_TOP = 144;

/** Where the middle of a pack's base is, and its tilt in degrees anticlockwise. */
export interface Bearing {
	base: Spot;
	angle: number;
}

interface Holding {
	pack: Pack;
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
	return pinned([SHOULDER_OUT, y, x], { elbow: ELBOW, pocketed: true, ...details });
}

export function holding({ pack, body, path, reversed, plain }: Holding) {
	const { grip } = pack;
	const offset = ([x, y]: Spot, angle: number) => turned([reversed ? -x : x, y], angle);
	const thing = plain ? plainShapes(pack.form, pack).body : packMark(pack, grip);

	/** The hand carries on the line of the forearm, which is level at the elbow's height and steep at the shoulder's. */
	function holdAt(phase: number) {
		const { base, angle } = path(phase);
		const height = base[1] + turned([0, gripHeight(pack, grip)], angle)[1];
		return holdOn(pack, grip, Math.abs(angle) > 20 ? TIPPED_RISE : lerp(4, STEEP, saturate((height - 114) / 26)));
	}

	/** Goes by the wrist as posed, so that the pack stays in a hand that falls short of its path. */
	function onPack(shapes: Shape[], { figure, camera, phase }: Moment): Shape[] {
		const { angle } = path(phase);
		const [[x, y], [aside, up]] = [camera.see(figure.arms[1].end), offset(holdAt(phase).wrist, angle)];
		return place(shapes, [x - aside, y - up], { angle, mirrored: reversed });
	}

	return {
		onPack,
		motion: layered(body, phase => {
			const [{ base, angle }, { wrist, otherWrist }] = [path(phase), holdAt(phase)];
			function armTo(spot: Spot): Arm {
				const [aside, up] = offset(spot, angle);
				return handlessAt([base[0] + aside, base[1] + up]);
			}
			return { rightArm: armTo(wrist), ...(otherWrist && { leftArm: armTo(otherWrist) }) };
		}),
		props: (moment: Moment) => onPack([...wholeHand(holdAt(moment.phase)), ...thing], moment),
	};
}

const OPEN = 16;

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
		const { chest, head, freeArm = BACK_ARM_FOLDED, open = OPEN } = posture(phase);
		return {
			root: [0, TALL[1], wave(phase)],
			hips: opened((woman ? 3 : -3) + chest * 0.3, open),
			chest: opened(chest, open),
			head: [head, 0, 0],
			leftArm: freeArm,
			rightArm: freeArm,
			...(woman ? ON_THE_BACK_TOE : WEIGHT_FORWARD),
		};
	};
}

/** Where the pack's base goes: at a `lift` of 0 it is before the chest, and at 1 beside the face. */
export function heldAt({ width, height, grip }: Pack, lift: number): Spot {
	switch (grip) {
		case 'hanger':
			return [Math.max(56, 22 + width / 2), 147 + 4 * lift - height];
		case 'fist':
			return [34 + 2 * lift + width / 2, 126 + 15 * lift - height * 0.26];
		case 'hands':
			return [29 + width / 2, Math.min(CHEST_TOP - height, 127) + 7 * (lift - 1)];
	}
}

/** Looks down as far as it takes to see a pack whose base is at `base`. */
export function gazeAt({ height }: Pack, [x, y]: Spot): number {
	return Math.min(26, ((168 - y - height * 0.6) / x) * 30);
}

/** Both arms reach a pack only from a body that faces it. */
export function openFor({ grip }: Pack): number {
	return grip === 'hands' ? 8 : OPEN;
}

interface Manner {
	/** Degrees forward, once the pack is up. */
	lean: number;
	nod: number;
}

/** Holds a pack up in a fist or in both hands, or a garment by its hanger. */
export function presenting(person: Person, pack: Pack, lift: (phase: number) => number, { lean, nod }: Manner) {
	const path = (phase: number) => ({ base: heldAt(pack, lift(phase)), angle: 0 });
	const body = standing(person, phase => ({
		chest: lerp(-2, lean, lift(phase)),
		head: gazeAt(pack, path(phase).base) * 0.7 + nod * lift(phase - 0.06),
		open: openFor(pack),
	}));
	return holding({ pack, body, path });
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
