import { type Box, enclose } from '../../geometry';
import { itemAt } from '../../lists';
import { FRAME } from '../../render/frame';
import { describeAction } from '../figure';
import { buildSet } from '../sets';
import type { StageSet } from '../sets/types';
import { isGrounded } from '../story/setups';
import type { Shot } from '../story/storyboard';
import type { Subject } from '../story/subject';
import { isBookend, type Lettering, letteringOf, spelledOut } from '../story/titles';
import type { SceneInput } from '../types';
import { type Framed, framePerson } from './framing';
import { layOut, type Layout } from './layout';

/** In radians. A tilt costs a wide product more of its size. */
const TILT = { slim: 0.14, other: 0.07, fallen: 0.6 };
const MIDDLE: Box = { x: 240, y: 760, width: 600, height: 800 };

export interface ShotPlan {
	/** The shot as it is staged, which may not be as it was asked. */
	shot: Shot;
	lettering: Lettering;
	subject: Subject | null;
	layout: Layout;
	person: Framed | null;
	set: StageSet;
}

type Arrangement = Omit<ShotPlan, 'set'>;

function tiltOf(shot: Shot, subject: Subject | null): number {
	// Small print reads best upright.
	const isUpright = shot.product === 'closeUp' && subject?.posture === 'stands';
	if (!subject || subject.posture === 'hangs' || isUpright) {
		return 0;
	}
	if (subject.border) {
		return shot.person ? TILT.other / 2 : 0;
	}
	if (isGrounded(shot)) {
		// Upright, what has no base would seem to balance on its tip.
		return (subject.posture === 'floats' || shot.direction.isGroomer) && !subject.turned ? TILT.fallen : 0;
	}
	const isSlim = subject.height > subject.width * 1.3;
	return TILT[isSlim && shot.product !== 'closeUp' ? 'slim' : 'other'];
}

function arranged(shot: Shot, input: SceneInput, subject: Subject | null, yields = false): Arrangement {
	const { direction } = shot;
	const lettering = letteringOf(shot, input);
	// Both ends are laid out with both headlines, so that the last frame has the product where the first has it.
	const ends = isBookend(shot) ? [0, -1].map(end => spelledOut(itemAt(input.lines, end))) : [];
	const layout = layOut({
		headlines: [...lettering.titles, ...ends],
		cue: lettering.cue,
		typography: direction.typography,
		subject,
		role: shot.product,
		view: shot.view,
		grounded: isGrounded(shot),
		// A nozzle never points at the buyer.
		productLeft: direction.nozzle ? direction.nozzle === 'left' : direction.productLeft !== shot.swapped,
		keepsSide: direction.nozzle !== null,
		tilt: tiltOf(shot, subject),
		yields,
		inLight: direction.isDark,
		essential: shot.essential,
	});
	return { shot, lettering, subject, layout, person: framePerson(shot, layout) };
}

function withSet(arrangement: Arrangement): ShotPlan {
	const { shot, layout, person } = arrangement;
	const lit = [person?.box, (!person || shot.direction.isDark) && !layout.aside && layout.product?.box].filter(
		box => !!box,
	);
	const { x, y, width, height } = lit.length > 0 ? enclose(...lit) : MIDDLE;
	const set = buildSet(shot.set, {
		seed: shot.direction.seed,
		subject: { x: Math.round(x), y: Math.round(y), width: Math.round(width), height: Math.round(height) },
		side: layout.productLeft ? 1 : -1,
		defocus: layout.product ? 12 : 6,
		aside: Boolean(layout.aside),
		travels: shot.person !== null && describeAction(shot.person.action).travels,
		horizon: layout.horizon,
		typeBottom: layout.typeBottom,
	});
	return { ...arrangement, set };
}

/** Where the set's light is. */
export function lightXOf({ person, layout }: ShotPlan): number {
	const box = person?.box ?? layout.product?.box;
	return box ? box.x + box.width / 2 : layout.productLeft ? FRAME.width : 0;
}

function roomOf({ person }: Arrangement): number {
	return person?.room ?? 1;
}

export function planShot(shot: Shot, input: SceneInput): ShotPlan {
	const { subject } = shot;
	const product = shot.product ?? (shot.essential && subject ? 'paired' : null);
	// A clip's floor is unknown, so the product floats over it, and the model's backdrop leaves it that room.
	const asked: Shot = input.layers !== 'all' && product ? { ...shot, product, view: 'afloat' } : shot;
	const whole = asked.person && ({ ...asked.person, framing: 'whole' } as const);
	const view = asked.view === 'table' ? 'floor' : asked.view;
	const solo = () => arranged({ ...asked, person: whole, view: 'solo', product: null }, input, subject);
	const fallbacks = [
		() => arranged(asked, input, subject, true),
		() => arranged({ ...asked, person: whole, view }, input, subject, true),
		...(shot.essential ? [] : [solo]),
	];
	const roomier = (best: Arrangement, other: Arrangement) => (roomOf(other) > roomOf(best) ? other : best);
	return withSet(
		fallbacks.reduce(
			(best, next) => (roomOf(best) < 1 ? roomier(best, next()) : best),
			arranged(asked, input, subject),
		),
	);
}
