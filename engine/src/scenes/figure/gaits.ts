import { sample, wave, wrap } from './curves';
import { leg, type Leg, type Motion, opened, planted, swung } from './pose';

interface Gait {
	/** Centimetres covered in one loop, which is two steps. */
	stride: number;
	motion: Motion;
}

interface Footfall {
	stride: number;
	/** How far ahead of the hips the foot lands. */
	landing: number;
	/** [phase, pitch] from landing until the foot leaves. */
	stance: [number, number][];
	/** [phase, ankle ahead, ankle height, pitch] in the air. */
	swing: [number, number, number, number][];
}

/** On the ground a foot moves back at exactly the speed of travel. */
function footPath({ stride, landing, stance, swing }: Footfall): (phase: number) => Leg {
	const leaves = Math.max(...stance.map(([phase]) => phase));
	const grounded = (phase: number) => planted(6, landing - stride * phase, sample(stance, phase)[1], { toeOut: 5 });
	function groundKey(phase: number, lap: number): [number, number, number, number] {
		const { at, pitch } = grounded(phase);
		return [phase + lap, at[2], at[1], pitch];
	}
	const keys = [groundKey(leaves - 0.03, 0), groundKey(leaves, 0), ...swing, groundKey(0, 1), groundKey(0.03, 1)];
	return anyPhase => {
		const phase = wrap(anyPhase);
		if (phase <= leaves) {
			return grounded(phase);
		}
		const [, ahead, up, pitch] = sample(keys, phase);
		return leg([6, up, ahead], pitch, { toeOut: 5, knee: [0.05, -0.2, 1] });
	};
}

/** `reach` scales the step: 1 is a brisk walk. */
export function walking(reach = 1): Gait {
	const stride = 138 * reach;
	// prettier-ignore
	const foot = footPath({
		stride,
		landing: 32 * reach,
		stance: [[0, 20 * reach], [0.1, 0], [0.3, 0], [0.42, -9 * reach], [0.52, -28 * reach], [0.6, -54 * reach]],
		swing: [[0.69, -35 * reach, 9 + 14 * reach, -60 * reach], [0.79, -11 * reach, 18, -32], [0.88, 19 * reach, 11.5, 3], [0.95, 31 * reach, 12, 17 * reach]],
	});
	// The forearms trail well behind the legs, so that a hand shows on each side of the body as the legs pass.
	const swingArm = (drive: number, late: number) =>
		swung(-14 + 25 * drive * reach, 26 + 30 * late * reach, 5, { roll: 0, curl: 0.5 });
	return {
		stride,
		motion(phase) {
			const [drive, swing, late] = [wave(phase, 1, 0.27), wave(phase, 1, 0.37), wave(phase, 1, 0.45)];
			return {
				root: [wave(phase) * 1.2, 93.7 - 1.5 * reach * (1 + wave(phase, 2, -0.18)), 0],
				hips: [4, wave(phase) * -2.5, drive * 6],
				chest: opened(wave(phase, 2, -0.05) * 0.8, 6 - drive * 7),
				head: [wave(phase, 2, 0.1) - 8, 0, 0],
				leftArm: swingArm(swing, late),
				rightArm: swingArm(-swing, -late),
				leftLeg: foot(phase),
				rightLeg: foot(phase + 0.5),
			};
		},
	};
}

export function running(): Gait {
	const stride = 240;
	// prettier-ignore
	const foot = footPath({
		stride,
		landing: 25,
		stance: [[0, 8], [0.05, 0], [0.13, 0], [0.22, -20], [0.3, -54]],
		swing: [[0.39, -54, 30, -84], [0.5, -57, 47, -116], [0.625, -37, 53, -122], [0.75, -5, 39, -72], [0.875, 29, 24, -12], [0.95, 31, 14, 8]],
	});
	const pump = (drive: number) => swung(-20 + 44 * drive, 74 + 56 * drive, 1 - 5 * drive, { curl: 0.8 });
	return {
		stride,
		motion(phase) {
			const drive = wave(phase, 1, 0.13);
			return {
				root: [0, 89.4 + 3.6 * wave(phase, 2, 0.52), 0],
				hips: [12, 0, drive * 7],
				chest: [10 + wave(phase, 2, 0.05) * 1.4, 0, drive * -14],
				head: [wave(phase, 2, 0.15) * 1.5, 0, 0],
				leftArm: pump(drive),
				rightArm: pump(-drive),
				leftLeg: foot(phase),
				rightLeg: foot(phase + 0.5),
			};
		},
	};
}
