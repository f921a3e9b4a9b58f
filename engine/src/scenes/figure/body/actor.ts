import { wave } from '../curves';
import type { Motion, Pose } from '../pose';
import type { Shape, Spot } from '../shapes';
import { add, at, mix, times, type Vec } from '../space';
import type { Outfit, Person } from '../types';
import { proportionsOf } from './anatomy';
import { dressedSolids } from './clothes';
import type { Figure } from './flesh';
import { hairSolids } from './hair';
import { headSolids, neckSolids } from './head';
import { handFrame, type Limb, poseSkeleton, poseTrunk } from './skeleton';
import { Camera } from './solids';

export interface Performance {
	/** The length of the loop. */
	seconds: number;
	/** 0 faces the camera and 90 faces right. Each action has the one from which its outline reads best. */
	yaw: number;
	motion: Motion;
	/** From 0 in still air to 1 at a run. */
	wind?: number;
	/** From 0 to 1: how far a turn throws hems outwards. */
	swirl?: number;
	/** Degrees that the jaw drops, in a laugh or a shout. */
	jaw?: number;
	/** Carried along on wheels, with the feet off the ground. */
	rolls?: boolean;
}

type Part = keyof ReturnType<typeof dressedSolids> | 'neck' | 'head' | 'hair';

/** A person as the camera sees them, with the places at which props attach. */
export interface Actor {
	shapes: Shape[];
	/** The same shapes, by what they are. */
	parts: Record<Part, Shape[]>;
	figure: Figure;
	camera: Camera;
	/** The middle of each hand's grip. */
	left: Spot;
	right: Spot;
	head: Spot;
}

const BREATH_SECONDS = 3.2;
/** How long hair takes to answer the head, from root to tip. */
const HAIR_LAG_SECONDS = 0.24;

/** Nobody holds still: the chest rises with each breath, and the head drifts. */
function alive(pose: Pose, phase: number, breaths: number): Pose {
	return {
		...pose,
		chest: add(pose.chest, [-0.9 * wave(phase, breaths), 0.5 * wave(phase, breaths, 0.3), 0]),
		head: add(pose.head, [-0.9 * wave(phase, breaths, 0.12), 0, 1.5 * wave(phase, breaths, 0.4)]),
	};
}

export function perform(person: Person, outfit: Outfit, performance: Performance, phase: number): Actor {
	const { seconds, yaw, motion, wind = 0, swirl = 0, jaw = 0 } = performance;
	const size = proportionsOf(person);
	const breaths = Math.round(seconds / BREATH_SECONDS);
	const skeleton = poseSkeleton(alive(motion(phase), phase, breaths), size);
	const gap = HAIR_LAG_SECONDS / 2;
	const earlier = (gaps: number) => poseTrunk(motion(phase - (gaps * gap) / seconds), size);
	const [now, recently, before] = [earlier(0), earlier(1), earlier(2)];
	const speed = (to: Vec, from: Vec) => times(add(to, from, -1), 1 / gap);
	const rootSpeed = speed(now.head.origin, recently.head.origin);
	const tipSpeed = speed(recently.head.origin, before.head.origin);
	const camera = new Camera(yaw);
	const figure: Figure = {
		...skeleton,
		person,
		outfit,
		size,
		camera,
		wind,
		swirl,
		jaw: jaw * (0.85 + 0.15 * wave(phase, 3)),
		flutter: phase * 2 * Math.PI * Math.max(1, Math.round(seconds * (0.5 + wind * 1.6))),
		breath: wave(phase, breaths),
		headSpeed: ago => mix(rootSpeed, tipSpeed, ago),
		hipSpeed: speed(recently.spine(0).origin, before.spine(0).origin),
	};
	const grip = (arm: Limb<Pose['leftArm']>) => camera.see(at(handFrame(arm), -2.4, -8 * size.hand, 0));
	const solids = {
		...dressedSolids(figure),
		neck: neckSolids(figure),
		head: headSolids(figure),
		hair: hairSolids(figure),
	};
	const flat = Object.entries(solids).map(([part, each]) => [part, each.map(solid => camera.flatten(solid))]);
	const parts = Object.fromEntries(flat) as Actor['parts'];
	return {
		shapes: Object.values(parts).flat(),
		parts,
		figure,
		camera,
		left: grip(figure.arms[0]),
		right: grip(figure.arms[1]),
		head: camera.see(at(figure.head, 0, 2, 0)),
	};
}
