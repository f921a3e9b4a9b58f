import { itemAt } from '../../lists';
import type { ProductPhoto } from '../../product/types';
import { buildSet, isWindowed } from '../sets';
import type { StageSet } from '../sets/types';
import { isCloseUp, type Moment, studioOf } from '../story/setups';
import type { Shot } from '../story/storyboard';
import { type Cue, cueOf, isBookend, type Lettered, letteringOf, spelledOut } from '../story/titles';
import type { SceneInput } from '../types';
import { CUE_BOX } from '../zones';
import { layOut, type Layout } from './layout';
import { LEDGE_DEPTH } from './ledge';
import { isHidden, personX, showsFloor } from './person';
import { photoSet, placePhoto, showsPhoto } from './photoShot';
import type { Support } from './product';
import { type Subject, subjectInPlace, subjectOf } from './subject';

/** These shots name the product, or are the one in their beat that shows it. */
const PRODUCT_MOMENTS: readonly Moment[] = ['arrival', 'call', 'portrait', 'elsewhere', 'arrived', 'homecoming'];
const TILT = 0.11;
const SMALLEST_HERO = 520;
/** A ledge higher than this would leave too little room for the person or the place behind it. */
const HIGHEST_LEDGE_Y = { withPerson: 1220, alone: 1020 };

export interface ShotPlan {
	/** The shot as it is staged, which may have lost its product or its place. */
	shot: Shot;
	lettering: Lettered[];
	cue: Cue | null;
	subject: Subject | null;
	layout: Layout;
	support: Support;
	ledgeY: number | null;
	set: StageSet;
	/** The photo, when it fills the frame in place of a set. */
	photo?: ProductPhoto;
}

/** What the product might be put on, best first. */
function supportsFor(shot: Shot, subject: Subject | null): Support[] {
	const { product, person, on, set } = shot;
	if (!subject || !product || !on) {
		return ['none'];
	}

	// Only against flat colour or a blur does a floating product look meant.
	const afloat: Support[] = set.kind === 'place' && !isCloseUp(shot) ? [] : ['none'];
	if (subject.posture !== 'stands') {
		return subject.posture === 'lies' ? ['ledge', ...afloat] : afloat;
	}
	if (!person) {
		return [on, 'podium'];
	}
	return on === 'corner' && !showsFloor(shot) ? ['corner', ...afloat] : ['ledge', ...afloat];
}

function layOutShot(
	shot: Shot,
	input: SceneInput,
	plan: Pick<ShotPlan, 'lettering' | 'cue' | 'subject' | 'support'>,
): Layout {
	const { lettering, cue, subject, support } = plan;
	const productLeft = shot.direction.productLeft !== Boolean(shot.swapped);
	// A tilt costs a wide product more of its size, and a print or a crop looks best nearly straight.
	const slim = subject && !subject.border && subject.height > subject.width * 1.3;
	const lean = (slim && !isCloseUp(shot) ? TILT : TILT / 2) * (productLeft ? -1 : 1);
	const bookend = isBookend(shot, input);
	// Both ends are laid out with both headlines, so that the last frame has the product where the first has it.
	const ends = bookend ? [0, -1].map(end => spelledOut(itemAt(input.lines, end))) : [];
	return layOut({
		headlines: [...lettering.flatMap(({ title }) => title ?? []), ...ends],
		typography: shot.direction.typography,
		subject,
		role: shot.product,
		productLeft,
		tilt: support === 'none' && shot.product !== 'closeUp' ? lean : 0,
		captioned: !bookend,
		trails: lettering.some(({ after }) => after.words.length > 0),
		cued: cue !== null,
		windowed: isWindowed(shot.set),
	});
}

/** The base of a wide, round product curves far up, and all of it must be on the ledge. A print has no depth. */
function ledgeDepth(width: number, subject: Subject | null): number {
	const round = subject && !subject.border && subject.width > subject.height * 0.85;
	return Math.max(LEDGE_DEPTH, round ? width * 0.35 : 0);
}

function ledgeYOf({ product }: Layout, subject: Subject | null): number | null {
	if (!product) {
		return null;
	}
	const { y, width, height } = product.box;
	return Math.round(y + (subject?.posture === 'lies' ? height * 0.52 : height - ledgeDepth(width, subject)));
}

/** Pushed above the cue, or squeezed beside it, a product leaves too much of the frame empty. */
function looksLost({ product }: Layout): boolean {
	return (
		product !== null &&
		(product.box.y + product.box.height < CUE_BOX.y || Math.max(product.box.width, product.box.height) < SMALLEST_HERO)
	);
}

function planPhotoShot(asked: Shot, input: SceneInput, photo: ProductPhoto): ShotPlan {
	const shot: Shot = { ...asked, person: null, product: asked.product === 'paired' ? 'hero' : asked.product };
	const words = { lettering: letteringOf(shot, input), cue: cueOf(shot, input), support: 'none' } as const;
	const type = layOutShot(shot, input, { ...words, subject: null });
	const subject = subjectInPlace(photo);
	const product = placePhoto(subject, shot, type.typeBottom, words.cue !== null);
	return { ...words, shot, subject, photo, layout: { ...type, product }, ledgeY: null, set: photoSet(shot) };
}

export function planShot(shot: Shot, input: SceneInput): ShotPlan {
	const { photo } = input.product;
	// Over a clip, a photo with no cut-out is a print, so that the clip still shows.
	if (photo && !photo.cutout && shot.product && input.layers === 'all') {
		return showsPhoto(shot) ? planPhotoShot(shot, input, photo) : planShot({ ...shot, product: null }, input);
	}
	const subject = photo && subjectOf(photo);
	const words = { lettering: letteringOf(shot, input), cue: cueOf(shot, input), subject };
	// A clip has no ledge for the product to stand on.
	const supports: Support[] = input.layers === 'all' ? supportsFor(shot, subject) : ['none'];
	const isPlace = shot.set.kind === 'place';
	for (const support of supports) {
		const layout = layOutShot(shot, input, { ...words, support });
		const ledgeY = support === 'ledge' ? ledgeYOf(layout, subject) : null;
		if (shot.company && !shot.person && subject?.posture !== 'stands' && looksLost(layout)) {
			return planShot(
				{
					...shot,
					product: 'paired',
					on: undefined,
					set: isPlace ? studioOf(shot.direction) : shot.set,
					person: { action: shot.company, framing: 'whole' },
				},
				input,
			);
		}
		const highest = HIGHEST_LEDGE_Y[shot.person ? 'withPerson' : 'alone'];
		const isLastResort = support === 'none' && shot.person?.action === shot.understudy;
		if ((ledgeY ?? highest) >= highest && (isLastResort || !isHidden(shot, layout, ledgeY))) {
			const defocus = shot.person?.framing === 'close' || !shot.person ? 12 : layout.product ? 6 : 0;
			const inked = [
				...layout.headlines.flat(),
				...(layout.trailing && shot.set.kind === 'wall' ? [layout.trailing] : []),
			];
			const headlineBottom = Math.max(0, ...inked.map(row => Math.ceil(row.y + row.height)));
			const options = { seed: shot.direction.seed, lightX: personX(shot, layout), defocus, ledgeY, headlineBottom };
			return { ...words, shot, support, layout, ledgeY, set: buildSet(shot.set, options) };
		}
	}
	// The product and the scene do not fit together, so the person, the place or the product gives way.
	const essential = isBookend(shot, input) || words.cue !== null || PRODUCT_MOMENTS.includes(shot.moment);
	if (shot.person && !essential) {
		return planShot({ ...shot, product: null }, input);
	}
	if (shot.person && shot.person.action !== shot.understudy && !isPlace) {
		return planShot({ ...shot, person: { action: shot.understudy, framing: 'whole' } }, input);
	}
	if (!shot.person || isBookend(shot, input)) {
		return planShot({ ...shot, set: studioOf(shot.direction), on: undefined }, input);
	}
	const { world, main, second } = shot.direction;
	const late = shot.moment === 'arrived';
	const blur = { kind: 'lens', name: itemAt(world.views, late ? -1 : 0), colourway: late ? second : main } as const;
	return planShot({ ...shot, set: isPlace ? blur : shot.set, on: undefined }, input);
}
