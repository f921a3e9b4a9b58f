import { itemAt } from '../../lists';
import type { Draw, Film } from '../../render/frame';

import { buildSet, isWindowed } from '../sets';
import { lightLeak } from '../sets/layers';
import type { StageSet } from '../sets/types';
import { isCloseUp } from '../story/setups';
import type { Shot } from '../story/storyboard';
import { type Cue, cueOf, isBookend, spelledOut, type Title, titlesOf } from '../story/titles';
import { captionDraws } from '../type';
import type { SceneInput } from '../types';
import { cameraAt, layerDraws } from './camera';
import { layOut, type Layout } from './layout';
import { LEDGE_DEPTH } from './ledge';
import { cueDraws, disclosureDraw, headlineDraws, scrimDraw, scrimInks, wordmarkDraws } from './lettering';
import { personX, showsFloor, stagePerson } from './person';
import { stageProduct, type Support } from './product';
import { type Subject, subjectOf } from './subject';

const TILT = 0.11;
/** A ledge higher than this would hide too much of the person behind it. */
const HIGHEST_LEDGE_Y = 1280;

export interface ShotPlan {
	titles: Title[];
	cue: Cue | null;
	subject: Subject | null;
	layout: Layout;
	support: Support;
	ledgeY: number | null;
	set: StageSet;
}

function supportOf({ product, person, on }: Shot, subject: Subject | null): Support {
	if (subject?.stands) {
		return (product && person?.framing !== 'close' && on) || 'none';
	}
	return subject && product === 'hero' && !person ? 'hover' : 'none';
}

function layOutShot(
	shot: Shot,
	input: SceneInput,
	plan: Pick<ShotPlan, 'titles' | 'cue' | 'subject' | 'support'>,
): Layout {
	const { titles, cue, subject, support } = plan;
	const productLeft = shot.direction.productLeft !== Boolean(shot.swapped);
	// A tilt costs a wide product more of its size, and a print or a close-up looks best nearly straight.
	const slim = subject && !subject.border && subject.height > subject.width * 1.3;
	const lean = (slim && !isCloseUp(shot) ? TILT : TILT / 2) * (productLeft ? -1 : 1);
	const bookend = isBookend(shot, input);
	// Both ends are laid out with both headlines, so that the last frame has the product where the first has it.
	const ends = bookend ? [0, -1].map(end => spelledOut(itemAt(input.lines, end))) : [];
	return layOut({
		headlines: [...titles, ...ends],
		typography: shot.direction.typography,
		subject,
		role: shot.product,
		productLeft,
		tilt: support === 'none' || support === 'hover' ? lean : 0,
		captioned: !bookend,
		cued: cue !== null,
		windowed: isWindowed(shot.set),
	});
}

export function planShot(shot: Shot, input: SceneInput, support?: Support): ShotPlan {
	const subject = input.product.photo && subjectOf(input.product.photo);
	const titles = isCloseUp(shot) ? [] : titlesOf(shot, input);
	const plan = { titles, cue: cueOf(shot, input), subject, support: support ?? supportOf(shot, subject) };
	const layout = layOutShot(shot, input, plan);
	const box = layout.product?.box;
	const ledgeY = box && plan.support === 'ledge' ? Math.round(box.y + box.height - LEDGE_DEPTH) : null;
	const tooHigh = ledgeY !== null && shot.person && ledgeY < HIGHEST_LEDGE_Y;
	if (tooHigh || (plan.support === 'corner' && showsFloor(shot))) {
		return planShot(shot, input, showsFloor(shot) ? 'none' : 'corner');
	}
	const defocus = shot.person?.framing === 'close' || isCloseUp(shot) ? 12 : box ? 6 : 0;
	const headlineBottom = Math.max(0, ...layout.headlines.flat().map(row => Math.ceil(row.y + row.height)));
	const options = { seed: shot.direction.seed, lightX: personX(shot, layout), defocus, ledgeY, headlineBottom };
	const set = buildSet(shot.set, options);
	return { ...plan, layout, ledgeY, set };
}

/** The draws of one shot at any time in the ad. */
export function shotFilm(shot: Shot, input: SceneInput): Film {
	// A clip has no ledge for the product to stand on, and the creator's own clip shows the product itself.
	const staged = input.layers === 'overCreator' ? { ...shot, product: null } : shot;
	const { titles, cue, subject, layout, support, ledgeY, set } = planShot(
		staged,
		input,
		input.layers === 'all' ? undefined : 'none',
	);
	const { direction } = shot;
	const { assetDir, layers, lines, voiced } = input;
	const drawsSet = layers === 'all' || layers === 'backdrop';
	const inks = drawsSet ? set.inks : scrimInks(direction.main.accent);
	const accent = direction.marker;
	const person = stagePerson(shot, layout, set, ledgeY);
	const staging = { assetDir, set: drawsSet ? set : null, support, direction, lightX: personX(shot, layout) };
	const product =
		subject && layout.product ? stageProduct({ ...staging, subject, placement: layout.product }) : () => [];

	const signature = [disclosureDraw(inks), ...(subject ? [] : wordmarkDraws(input.script.displayName, inks))];

	function lettering(seconds: number): Draw[] {
		const showing = titles.findLastIndex(title => title.startSec <= seconds + 1e-6);
		const title = titles[showing];
		const { captions: box, align } = layout;
		const typography = { ...direction.typography, align };
		// Captions keep to this shot's lines, though a cut may come a moment before or after its line.
		const shown = title ? `${title.lead} ${title.punch}` : undefined;
		const spoken = shot.lines.map(position => itemAt(lines, position));
		return [
			...signature,
			...(title ? headlineDraws(title, itemAt(layout.headlines, showing), typography, inks, seconds) : []),
			...(box ? captionDraws({ lines: spoken, seconds, box, voiced, accent, align, shown }) : []),
			...(cue ? cueDraws(cue, accent, seconds) : []),
		];
	}

	return seconds => {
		const camera = cameraAt(shot, seconds);
		const seen = (list: StageSet['behind']) =>
			list.flatMap(layer => layerDraws(layer, camera, person.speed * camera.seconds));
		const leak = direction.cut === 'flare' && camera.jolt > 0.02 ? [lightLeak(set, camera.jolt)] : [];
		const backdrop = drawsSet
			? [...seen(set.behind), ...person.draws(camera), ...seen(set.before), ...leak]
			: [scrimDraw(layout.typeBottom)];
		return layers === 'backdrop' ? backdrop : [...backdrop, ...product(camera), ...lettering(seconds)];
	};
}
