import { itemAt } from '../../lists';
import type { Draw, Film } from '../../render/frame';
import { buildSet, isRoom } from '../sets';
import type { StageSet } from '../sets/types';
import type { Shot } from '../story/storyboard';
import { isBookend, spelledOut, type Title, titlesOf } from '../story/titles';
import { captionDraws } from '../type';
import type { SceneInput } from '../types';
import { cameraAt, layerDraws } from './camera';
import { layOut, type Layout } from './layout';
import { arrowDraw, disclosureDraw, headlineDraws, scrimDraw, scrimInks } from './lettering';
import { needsFloor, personX, stagePerson } from './person';
import { stageProduct, type Support } from './product';
import { type Subject, subjectOf } from './subject';

const TILT = 0.1;
const CAPTION_ACCENT = '#ffe14d';

export interface ShotPlan {
	titles: Title[];
	subject: Subject | null;
	layout: Layout;
	support: Support;
	set: StageSet;
}

function supportOf(shot: Shot, subject: Subject | null): Support {
	const { moment, person, product, direction } = shot;
	if (!subject?.stands) {
		return product === 'hero' ? 'hover' : 'none';
	}
	if (moment === 'reveal' || moment === 'detail') {
		return 'counter';
	}
	if (['hook', 'loop', 'closeUp'].includes(moment) || person?.close || needsFloor(shot)) {
		return 'none';
	}
	const slender = shot.set.kind === 'place' && (isRoom(shot.set.name) || direction.plinth === 'table');
	return product === 'hero' ? 'podium' : slender ? 'table' : 'plinth';
}

export function planShot(shot: Shot, input: SceneInput): ShotPlan {
	const { direction } = shot;
	const subject = input.product.photo && subjectOf(input.product.photo);
	const titles = shot.product === 'closeUp' ? [] : titlesOf(shot, input);
	const productLeft = direction.productLeft !== Boolean(shot.swapped);
	const support = supportOf(shot, subject);
	// A tilt costs a wide product more of its size, and a print or a close-up looks best nearly straight.
	const slim = subject && !subject.border && subject.height > subject.width * 1.3;
	const lean = (slim && shot.product !== 'closeUp' ? TILT : TILT / 2) * (productLeft ? -1 : 1);
	const bookend = isBookend(shot, input);
	// Both ends are laid out with both headlines, so that the last frame has the product where the first has it.
	const ends = bookend ? [0, -1].map(end => spelledOut(itemAt(input.script.lines, end))) : [];
	const layout = layOut({
		headlines: [...titles, ...ends],
		typography: direction.typography,
		subject,
		role: shot.product,
		productLeft,
		tilt: support === 'none' || support === 'hover' ? lean : 0,
		captioned: !bookend,
	});
	const defocus = shot.person?.close ? 11 : layout.product ? 5 : 0;
	const set = buildSet(shot.set, { seed: direction.seed, lightX: personX(shot, layout), defocus });
	return { titles, subject, layout, support, set };
}

/** The draws of one shot at any time in the ad. */
export function shotFilm(shot: Shot, input: SceneInput): Film {
	const { titles, subject, layout, support, set } = planShot(shot, input);
	const { direction } = shot;
	const drawsSet = input.layers === 'all' || input.layers === 'backdrop';
	const inks = drawsSet ? set.inks : scrimInks(direction.main.accent);
	const person = stagePerson(shot, layout, set);
	const product =
		subject && layout.product && input.layers !== 'overCreator'
			? stageProduct({
					subject,
					placement: layout.product,
					assetDir: input.assetDir,
					set: drawsSet ? set : null,
					support,
					plinth: direction.plinth,
					lightFromLeft: !layout.productLeft,
				})
			: () => [];

	function lettering(seconds: number): Draw[] {
		const showing = titles.findLastIndex(title => title.leadSec <= seconds);
		const title = titles[showing];
		const said = input.lines.findLast(line => line.startSec - 0.06 <= seconds);
		const { lines, voiced } = input;
		const box = layout.captions;
		const points = said?.roles.includes('trigger') && shot.product !== 'closeUp';
		return [
			disclosureDraw(inks),
			...(title ? headlineDraws(title, itemAt(layout.headlines, showing), direction.typography, inks, seconds) : []),
			...(box ? captionDraws({ lines, seconds, box, voiced, accent: CAPTION_ACCENT }) : []),
			...(said && points ? [arrowDraw(CAPTION_ACCENT, seconds - said.startSec + 0.08)] : []),
		];
	}

	return seconds => {
		const camera = cameraAt(shot, seconds);
		const seen = (layers: StageSet['behind']) =>
			layers.flatMap(layer => layerDraws(layer, camera, person.speed * camera.seconds));
		const backdrop = drawsSet
			? [...seen(set.behind), ...person.draws(camera), ...seen(set.before)]
			: [scrimDraw(layout.typeBottom)];
		return input.layers === 'backdrop' ? backdrop : [...backdrop, ...product(camera), ...lettering(seconds)];
	};
}
