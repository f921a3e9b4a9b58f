import { itemAt } from '../../lists';
import type { ProductPhoto } from '../../product/types';
import { FRAME } from '../../render/frame';
import { needsRoom } from '../effects';
import { buildSet, isWindowed } from '../sets';
import type { StageSet } from '../sets/types';
import { needsFloor } from '../story/blocking';
import type { Shot } from '../story/storyboard';
import { type Subject, subjectInPlace, subjectOf } from '../story/subject';
import { type Cue, cueOf, isBookend, type Lettered, letteringOf, spelledOut } from '../story/titles';
import type { SceneInput } from '../types';
import type { InsetPlan } from './inset';
import { insetBelow, isWide } from './insetLayout';
import { layOut, type Layout } from './layout';
import { LEDGE_DEPTH } from './ledge';
import { frameInSet, measuresOf, personRoom } from './framing';
import { facingOf } from './person';
import { photoSet, placePhoto } from './photoShot';
import type { Support } from './product';

const TILT = 0.11;
/** A ledge higher than this would leave too little room for the person or the place behind it. */
const HIGHEST_LEDGE_Y = { withPerson: 1180, alone: 1020 };
const BELOW_PHOTO = 70;
/** Behind the glass or bowl that stands beside the product. */
const TABLETOP_LIGHT_X = 780;

export interface ShotPlan {
	/** The shot as it is staged, which may not be as it was asked. */
	shot: Shot;
	lettering: Lettered[];
	cue: Cue | null;
	subject: Subject | null;
	layout: Layout;
	support: Support;
	ledgeY: number | null;
	set: StageSet;
	/** Where the set's light falls, which is behind the person. */
	lightX: number;
	insets: InsetPlan[];
	/** The photo, when it fills the frame in place of a set. */
	photo?: ProductPhoto;
}

type Contents = Pick<ShotPlan, 'lettering' | 'cue' | 'subject' | 'support'>;

/** What the product might be put on, best first. */
function supportsFor(shot: Shot, subject: Subject | null): Support[] {
	const { product, person, on, set, inset } = shot;
	if (!subject || !product || !on || inset) {
		return ['none'];
	}
	if (product === 'tabletop') {
		return [subject.posture === 'floats' ? 'none' : 'ledge'];
	}
	// In a place, a floating product looks pasted on.
	const afloat: Support[] = (set.kind === 'place' || shot.near) && shot.fallbacks?.length ? [] : ['none'];
	if (subject.posture !== 'stands') {
		return subject.posture === 'lies' && (!person || shot.near) ? ['ledge', ...afloat] : afloat;
	}
	return person || set.kind === 'place' || product === 'closeUp' ? ['ledge', ...afloat] : [on, 'podium'];
}

function layOutShot(
	shot: Shot,
	input: SceneInput,
	{ lettering, cue, subject, support }: Contents,
	yields = false,
): Layout {
	const { direction, person } = shot;
	const productLeft = direction.productLeft !== Boolean(shot.swapped);
	// A tilt costs a wide product more of its size, and a print looks best nearly straight.
	const slim = subject && !subject.border && subject.height > subject.width * 1.3;
	const lean = (slim && shot.product !== 'closeUp' ? TILT : TILT / 2) * (productLeft ? -1 : 1);
	const bookend = isBookend(shot, input);
	// Both ends are laid out with both headlines, so that the last frame has the product where the first has it.
	const ends = bookend ? [0, -1].map(end => spelledOut(itemAt(input.lines, end))) : [];
	const wide = (person && needsFloor(direction, person.action)) || (subject && isWide(subject) && shot.swapped);
	return layOut({
		headlines: [...lettering.flatMap(({ title }) => title ?? []), ...ends],
		typography: direction.typography,
		subject,
		role: shot.product,
		productLeft,
		tilt: support === 'none' ? lean : 0,
		yields,
		near: shot.near,
		captioned: !bookend,
		trails: lettering.some(({ after }) => after.words.length > 0),
		cued: cue !== null,
		windowed: isWindowed(shot.set),
		inset: shot.upperInset ? 'pair' : shot.inset ? (wide ? 'wide' : 'upright') : null,
		surrounded: shot.sensation && needsRoom(shot.sensation),
	});
}

/** The base of a wide, round product curves far up, and all of it must be on the ledge. */
function ledgeDepth(width: number, subject: Subject | null): number {
	return Math.max(LEDGE_DEPTH, subject && subject.width > subject.height * 0.85 ? width * 0.35 : 0);
}

function ledgeYOf({ product }: Layout, subject: Subject | null): number | null {
	if (!product) {
		return null;
	}
	const { y, width, height } = product.box;
	return Math.round(y + (subject?.posture === 'lies' ? height * 0.52 : height - ledgeDepth(width, subject)));
}

function planInsets({ inset, upperInset, direction, person }: Shot, layout: Layout): InsetPlan[] {
	const pictures = [
		...(upperInset ? [{ set: upperInset.set, person: { action: upperInset.action, framing: 'close' } as const }] : []),
		...(inset ? [{ set: inset, person }] : []),
	];
	return layout.insets.map((placement, position) => {
		const picture = itemAt(pictures, position);
		const options = {
			seed: direction.seed,
			lightX: FRAME.width / 2,
			side: 1,
			defocus: picture.person?.framing === 'whole' ? 4 : 10,
			ledgeY: null,
			headlineBottom: 0,
		} as const;
		return { ...placement, person: picture.person, place: buildSet(picture.set, options) };
	});
}

function planPhotoShot(shot: Shot, input: SceneInput, photo: ProductPhoto): ShotPlan {
	const words = { lettering: letteringOf(shot, input), cue: cueOf(shot, input), support: 'none' } as const;
	const type = layOutShot(shot, input, { ...words, subject: null });
	const subject = subjectInPlace(photo);
	const product = placePhoto(subject, shot.product, type.typeBottom, words.cue !== null);
	const insets = shot.inset ? [insetBelow(product.box.y + product.box.height + BELOW_PHOTO)] : [];
	const layout = { ...type, product, insets };
	return {
		...words,
		shot,
		subject,
		photo,
		layout,
		ledgeY: null,
		lightX: layout.productLeft ? FRAME.width : 0,
		set: photoSet(shot),
		insets: planInsets(shot, layout),
	};
}

function finished(shot: Shot, contents: Contents, layout: Layout, ledgeY: number | null): ShotPlan {
	const defocus = shot.person?.framing !== 'whole' && !shot.near ? 12 : layout.product ? 6 : 0;
	const headlineBottom = Math.ceil(layout.typeBottom);
	const side = layout.productLeft ? 1 : -1;
	const room = personRoom(shot, layout, ledgeY);
	const lightX = shot.product === 'tabletop' ? TABLETOP_LIGHT_X : Math.round(room.x + room.width / 2);
	const options = {
		seed: shot.direction.seed,
		lightX,
		side,
		defocus,
		ledgeY,
		headlineBottom,
		covered: Boolean(shot.inset),
	} as const;
	return {
		...contents,
		shot,
		layout,
		ledgeY,
		lightX,
		set: buildSet(shot.set, options),
		insets: planInsets(shot, layout),
	};
}

function fallenBack({ fallbacks = [], ...shot }: Shot, steps: number): Shot {
	return { ...shot, ...fallbacks[steps - 1], fallbacks: fallbacks.slice(steps) };
}

function fits(shot: Shot, layout: Layout, ledgeY: number | null): boolean {
	const highest = HIGHEST_LEDGE_Y[shot.person ? 'withPerson' : 'alone'];
	const cramped =
		shot.person && !shot.inset && frameInSet(shot, layout, ledgeY, measuresOf(shot, facingOf(layout))).cramped;
	return (ledgeY ?? highest) >= highest && !cramped;
}

export function planShot(shot: Shot, input: SceneInput): ShotPlan {
	const { photo } = input.product;
	const subject = photo && subjectOf(photo);
	const words = { lettering: letteringOf(shot, input), cue: cueOf(shot, input), subject };
	if (input.layers !== 'all') {
		// A clip is the whole place, and has no ledge for the product to stand on.
		const filmed = { ...shot, set: shot.inset ?? shot.set, inset: undefined };
		const contents = { ...words, support: 'none' } as const;
		return finished(filmed, contents, layOutShot(filmed, input, contents), null);
	}
	if (photo && !photo.cutout && shot.product) {
		// A photo and a drawn person cannot share one space, so each has its own picture.
		if (shot.product === 'paired' && shot.fallbacks?.length) {
			return planShot(fallenBack(shot, shot.fallbacks.length), input);
		}
		if (shot.product !== 'paired' || isWide(subjectInPlace(photo))) {
			// Under the whole question, an inset would leave the first frame's product too small.
			const alone = { ...shot, product: 'hero', person: null, inset: undefined } as const;
			return planPhotoShot(isBookend(shot, input) ? alone : shot, input, photo);
		}
	}
	const tries = supportsFor(shot, subject).flatMap(support => [false, true].map(yields => ({ support, yields })));
	for (const [position, { support, yields }] of tries.entries()) {
		const layout = layOutShot(shot, input, { ...words, support }, yields);
		const ledgeY = support === 'ledge' ? ledgeYOf(layout, subject) : null;
		const isLastResort = position === tries.length - 1 && !shot.fallbacks?.length;
		if (isLastResort || fits(shot, layout, ledgeY)) {
			return finished(shot, { ...words, support }, layout, ledgeY);
		}
	}
	return planShot(fallenBack(shot, 1), input);
}
