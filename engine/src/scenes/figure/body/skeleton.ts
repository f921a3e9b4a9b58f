import { clamp } from '../../../geometry';
import { itemAt } from '../../../lists';
import type { Arm, Leg, Pose } from '../pose';
import {
	add,
	at,
	cross,
	dot,
	enlarge,
	type Frame,
	mix,
	oriented,
	saturate,
	shift,
	times,
	turn,
	unit,
	type Vec,
} from '../space';
import type { Proportions } from './anatomy';

export const THIGH = 43;
const SHIN = 42;
const UPPER_ARM = 28;
const FOREARM = 24;
export const SPINE = 52;
const VERTEBRA = 4;
/** In degrees, how far the top of an easy back curves forward. */
const RESTING_BOW = 4;
/** A limb never locks quite straight. */
const SLACK = 0.12;

export interface Limb<Posed> {
	/** 1 is the left, -1 the right. */
	side: number;
	root: Vec;
	end: Vec;
	/** 0 is the hip or shoulder, 1 the knee or elbow, 2 the ankle or wrist. The bone runs down -y. */
	frameAt(along: number): Frame;
	pose: Posed;
}

interface Trunk {
	/** The frame at a height above the hip joints. */
	spine(y: number): Frame;
	neck: Frame;
	head: Frame;
}

export interface Skeleton extends Trunk {
	arms: [left: Limb<Arm>, right: Limb<Arm>];
	legs: [left: Limb<Leg>, right: Limb<Leg>];
}

function sided([out, up, ahead]: Vec, side: number): Vec {
	return [out * side, up, ahead];
}

function hipJoint(hips: Frame, side: number): Vec {
	return at(hips, side * 8.4, 0, -0.6);
}

/** How far the hips must sink for a foot to reach its place. */
function shortfall(hips: Frame, leg: Leg, side: number): number {
	const [x, y, z] = add(hipJoint(hips, side), sided(leg.at, side), -1);
	return y - Math.sqrt(Math.max(0, (THIGH + SHIN - SLACK) ** 2 - x * x - z * z));
}

export function poseTrunk(pose: Pose, size: Proportions): Trunk {
	const wanted = oriented(pose.root, pose.hips);
	const sink = Math.max(0, shortfall(wanted, pose.leftLeg, 1), shortfall(wanted, pose.rightLeg, -1));
	const frames = [oriented(add(pose.root, [0, -sink, 0]), pose.hips)];
	// A bowed head takes the upper back with it. On a straight spine it would hinge like a doll's.
	const bow = RESTING_BOW + 0.42 * clamp(pose.head[0] - pose.chest[0] * 0.5, -14, 40);
	for (let y = VERTEBRA; y <= SPINE; y += VERTEBRA) {
		const angles = add(mix(pose.hips, pose.chest, saturate((y - 4) / 34)), [bow, 0, 0], saturate((y - 26) / 22));
		frames.push(oriented(at(itemAt(frames, -1), 0, VERTEBRA, 0), angles));
	}
	function spine(y: number): Frame {
		const nearest = Math.round(clamp(y, 0, SPINE) / VERTEBRA);
		return shift(itemAt(frames, nearest), 0, y - nearest * VERTEBRA, 0);
	}
	const [lean, tilt] = mix(pose.chest, pose.head, 0.6);
	const neck = oriented(at(spine(SPINE), 0, -1, -2.6), [lean + 18, tilt, pose.chest[2] * 0.7 + pose.head[2] * 0.3]);
	const head = shift(oriented(at(neck, 0, 16.9 - size.neck, 0), pose.head), 0, 3 * size.head, 1);
	return { spine, neck, head: enlarge(head, size.head) };
}

/** Two-bone inverse kinematics. `faces` is 1 where the joint points to the limb's front, as a knee does. */
function reach(
	root: Vec,
	target: Vec,
	hint: Vec,
	upperLength: number,
	lowerLength: number,
	faces: number,
	side: number,
) {
	const offset = add(target, root, -1);
	const along = unit(offset);
	const distance = clamp(dot(offset, along), 8, upperLength + lowerLength - SLACK);
	const run = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
	const across = unit(add(hint, along, -dot(hint, along)));
	const joint = add(add(root, along, run), across, Math.sqrt(Math.max(0, upperLength ** 2 - run ** 2)));
	const end = add(root, along, distance);
	const hinge = times(cross(across, along), faces);
	const [upper, lower] = [unit(add(root, joint, -1)), unit(add(joint, end, -1))];
	function frameAt(t: number): Frame {
		const y = unit(mix(upper, lower, saturate((t - 0.9) / 0.2)));
		const origin = t < 1 ? mix(root, joint, t) : mix(joint, end, t - 1);
		return { origin, x: times(hinge, side), y, z: cross(hinge, y) };
	}
	return { side, root, end, frameAt };
}

function poseArm({ spine, head }: Trunk, pose: Arm, side: number, size: Proportions): Limb<Arm> {
	const chest = spine(46);
	const resting = at(chest, side * size.shoulder, -3, -1.8);
	const offset = sided(pose.at, side);
	const targets = {
		shoulder: () => add(resting, offset),
		room: () => offset,
		head: () => at(head, ...offset),
		hips: () => at(spine(0), offset[0] * size.girth, offset[1], offset[2]),
	};
	const target = targets[pose.from]();
	// The shoulder follows the hand: up in a raise, and forward in a reach.
	const pull = add(target, resting, -1);
	const raised = saturate(dot(pull, chest.y) / 48);
	const root = at(chest, side * (size.shoulder - raised * 1.5), raised * 5.5 - 3, dot(pull, chest.z) * 0.06 - 1.8);
	const wrist = pose.from === 'shoulder' ? add(root, offset) : target;
	return { ...reach(root, wrist, sided(pose.elbow, side), UPPER_ARM, FOREARM, -1, side), pose };
}

export function poseSkeleton(pose: Pose, size: Proportions): Skeleton {
	const trunk = poseTrunk(pose, size);
	const poseLeg = (leg: Leg, side: number) => ({
		...reach(hipJoint(trunk.spine(0), side), sided(leg.at, side), sided(leg.knee, side), THIGH, SHIN, 1, side),
		pose: leg,
	});
	return {
		...trunk,
		arms: [poseArm(trunk, pose.leftArm, 1, size), poseArm(trunk, pose.rightArm, -1, size)],
		legs: [poseLeg(pose.leftLeg, 1), poseLeg(pose.rightLeg, -1)],
	};
}

/** The fingers run down -y, the thumb is on +z and the palm faces -x. */
export function handFrame(arm: Limb<Arm>): Frame {
	const { roll, flex, palm, fingers } = arm.pose;
	const wrist = arm.frameAt(2);
	if (!palm) {
		return turn(turn(wrist, 'x', 'z', roll), 'y', 'x', flex);
	}
	const y = fingers ? unit(times(sided(fingers, arm.side), -1)) : wrist.y;
	const back = times(sided(palm, arm.side), -1);
	const x = unit(add(back, y, -dot(back, y)));
	return turn({ origin: wrist.origin, x, y, z: times(cross(x, y), arm.side) }, 'y', 'x', flex);
}
