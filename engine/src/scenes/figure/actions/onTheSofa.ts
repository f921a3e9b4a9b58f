// Each action lists the couch, the deep seat and the chaise in that order, so a person has one sofa all through an ad.
import type { Action, Moment } from '../action';
import { wave } from '../curves';
import { planted, toAndFro } from '../pose';
import { CHAISE, COUCH, DEEP_SEAT, FOOTSTOOL } from '../props/sofas';
import { place, type Shape } from '../shapes';
import { AT_HOME, footDown, footUp, phoneIn, RECLINING, scrolling, shoesOff, STUCK_AT_HOME } from './homeBodies';
import { HOLDING, wristAt } from './poses';
import { aimed, atNape, BACK, DOWN, footAt, handAt, trunk } from './sideOn';
import { varied } from './variants';

const STUCK = { ...STUCK_AT_HOME, room: 'lounge', waist: 38 } as const;
const thumbing = (phase: number) => ({ ...HOLDING, curl: 0.6 + 0.08 * wave(phase, 6) });

function onTheFootstool(phase: number) {
	return { leftLeg: footAt([78, 42], 56, [0, 1]), rightLeg: footAt([72, 50], 58 + 14 * wave(phase, 2), [0, 1]) };
}

function withPhone(furniture: Shape[], angle: number) {
	return (moment: Moment) => [...furniture, ...phoneIn(moment, angle)];
}

export const ON_THE_SOFA = {
	sofaText: varied({ ...STUCK, phrase: 'on the sofa, thumbing a message and hesitating', dressed: shoesOff }, [
		{
			motion: toAndFro((by, phase) => ({
				...trunk([0, 50], -34, by(-8, -14), by(18, 4)),
				leftArm: handAt([14, 66], DOWN, aimed(110)),
				rightArm: wristAt(by(16, 19), by(94, 91), thumbing(phase)),
				leftLeg: footUp(60, 50),
				rightLeg: footUp(70, 50, -10),
			})),
			props: withPhone(COUCH, -8),
		},
		{
			motion: toAndFro((by, phase) => ({
				...trunk([8, 50], 14, by(36, 30), by(26, 12)),
				leftArm: handAt([56, 62], BACK, aimed(50)),
				rightArm: wristAt(by(60, 63), 84, thumbing(phase)),
				leftLeg: footDown(56),
				rightLeg: footDown(42, -26),
			})),
			props: withPhone(DEEP_SEAT, -20),
		},
		{
			motion: toAndFro((by, phase) => ({
				...trunk([14, 50], -2, by(10, 2), by(20, 2), 30),
				leftArm: handAt([-10, 47], BACK, aimed(-80, 0.1, 1)),
				rightArm: wristAt(by(50, 53), 96, thumbing(phase)),
				leftLeg: footAt([92, 44], 20, [0, 1]),
				rightLeg: footUp(66, 50),
			})),
			props: withPhone(CHAISE, -10),
		},
	]),
	sofaScroll: varied({ ...STUCK, phrase: 'sprawled on the sofa, scrolling on the phone', dressed: shoesOff }, [
		{
			motion: scrolling(
				{ ...RECLINING, ...trunk([10, 49], -60, -44, -18), leftLeg: footUp(56, 50), rightLeg: footUp(86, 65, 44) },
				24,
				22,
			),
			props: withPhone(COUCH, 24),
		},
		{
			motion: scrolling(
				{ ...RECLINING, ...trunk([6, 50], -34, 2, 26), leftLeg: footDown(62), rightLeg: footUp(72, 62, 10) },
				-2,
				31,
			),
			props: withPhone(DEEP_SEAT, -12),
		},
		{
			motion: scrolling(
				{ ...RECLINING, ...trunk([4, 50], -44, -24, 0), leftLeg: footUp(48, 50), rightLeg: footUp(84, 50, 44) },
				12,
				32,
			),
			props: withPhone(CHAISE, 0),
		},
	]),
	sofaSlump: varied({ ...STUCK, phrase: 'sunk in the sofa, doing nothing', dressed: shoesOff }, [
		{
			motion: toAndFro(by => ({
				...trunk([-12, 49], -38, by(-14, -18), by(14, 0)),
				leftArm: handAt([6, 60], DOWN, aimed(90)),
				rightArm: handAt([18, 82], DOWN, aimed(by(84, 96))),
				leftLeg: footUp(48, 49),
				rightLeg: footUp(70, 47, by(56, 40)),
			})),
			props: () => COUCH,
		},
		{
			motion: toAndFro(by => ({
				...trunk([8, 49], -42, by(-16, -21), by(10, -6)),
				leftArm: handAt([18, 60], DOWN, aimed(90)),
				rightArm: handAt([26, by(60, 61)], DOWN, aimed(80)),
				leftLeg: footDown(56),
				rightLeg: planted(11, 78, by(38, 22), { knee: [0.1, 1, 0.5] }),
			})),
			props: () => DEEP_SEAT,
		},
		{
			motion: toAndFro(by => ({
				...trunk([0, 48], -36, by(-24, -28), by(-2, -16), 10),
				leftArm: handAt([10, 60], DOWN, aimed(90)),
				rightArm: handAt([27, 84], DOWN, aimed(by(64, 80))),
				leftLeg: footAt([80, 47], by(56, 40), [0, 1]),
				rightLeg: footUp(48, 49),
			})),
			props: () => CHAISE,
		},
	]),
	sofaFeetUp: varied(
		{
			...AT_HOME,
			room: 'lounge',
			phrase: 'content on the sofa, feet up',
			dressed: shoesOff,
			waist: 38,
		},
		[
			{
				motion: toAndFro((by, phase) => ({
					...trunk([-10, 49], -32, by(-12, -17), by(-6, -22), 14),
					leftArm: handAt([4, 62], DOWN, aimed(90)),
					rightArm: handAt([27, 86], DOWN, aimed(by(70, 90))),
					leftLeg: footUp(38, 50),
					rightLeg: footUp(71, 47, 50 + 18 * wave(phase, 2)),
				})),
				props: () => COUCH,
			},
			{
				motion: toAndFro((by, phase) => ({
					...trunk([2, 50], -26, by(-8, -14), by(-6, -22), 20),
					leftArm: atNape(4, [-1, 0.5]),
					rightArm: handAt([32, 70], DOWN, aimed(96)),
					...onTheFootstool(phase),
				})),
				props: () => [...DEEP_SEAT, ...place(FOOTSTOOL, [72, 0])],
			},
			{
				motion: toAndFro((by, phase) => ({
					...trunk([2, 50], -42, by(-24, -28), by(-10, -26), 16),
					leftArm: handAt([12, 66], DOWN, aimed(90)),
					rightArm: handAt([34, 86], DOWN, aimed(by(70, 90))),
					leftLeg: footAt([82, 49], 46 + 14 * wave(phase, 2), [0, 1]),
					rightLeg: footUp(46, 50),
				})),
				props: () => CHAISE,
			},
		],
	),
} satisfies Record<string, Action>;
