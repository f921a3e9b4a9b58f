import { itemAt } from '../../lists';
import type { Draw, Film } from '../../render/frame';
import { buildSet } from '../sets';
import type { StageSet } from '../sets/types';
import type { Shot } from '../story/storyboard';
import { captionDraws } from '../type';
import type { SceneInput } from '../types';
import { cameraAt, layerDraws } from './camera';
import { layOut, type Layout } from './layout';
import { arrowDraw, disclosureDraw, headlineDraws, scrimDraw, scrimInks, type Title, titlesOf } from './lettering';
import { personX, stagePerson } from './person';
import { stageProduct } from './product';
import { type Subject, subjectOf } from './subject';

const TILT = 0.1;
const CAPTION_ACCENT = '#ffe14d';

export interface ShotPlan {
	titles: Title[];
	subject: Subject | null;
	layout: Layout;
	set: StageSet;
}

export function planShot(shot: Shot, input: SceneInput): ShotPlan {
	const { direction, moment } = shot;
	const subject = input.product.photo && subjectOf(input.product.photo);
	const titles = shot.product === 'closeUp' ? [] : titlesOf(shot, input);
	const productLeft = direction.productLeft !== Boolean(shot.swapped);
	const floats = !subject?.stands || ['hook', 'loop', 'closeUp'].includes(moment);
	// A long product loses more size to a tilt than a compact one, and a print looks best nearly straight.
	const lean = subject?.border || shot.product === 'closeUp' ? TILT / 2 : TILT;
	const request = {
		typography: direction.typography,
		subject,
		role: shot.product,
		productLeft,
		tilt: floats ? lean * (productLeft ? -1 : 1) : 0,
	};
	// The last shot is laid out with the hook's headline too, so that the product is where the first frame has it.
	const bookends =
		moment === 'hook' || moment === 'loop'
			? [0, -1].flatMap(end => itemAt(input.script.lines, end).headline ?? [])
			: [];
	const layout = layOut({ ...request, headlines: [...titles, ...bookends] });
	const set = buildSet(shot.set, { seed: direction.seed, lightX: personX(shot, layout) });
	return { titles, subject, layout, set };
}

/** The draws of one shot at any time in the ad. */
export function shotFilm(shot: Shot, input: SceneInput): Film {
	const { titles, subject, layout, set } = planShot(shot, input);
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
					plinth: direction.plinth,
					lightFromLeft: !layout.productLeft,
				})
			: () => [];

	function lettering(seconds: number): Draw[] {
		const showing = titles.findLastIndex(title => title.leadSec <= seconds);
		const title = titles[showing];
		const said = input.lines.findLast(line => line.startSec - 0.06 <= seconds);
		const { lines, voiced } = input;
		const points = said?.roles.includes('trigger') && shot.product !== 'closeUp';
		return [
			disclosureDraw(inks, 'left'),
			...(title ? headlineDraws(title, itemAt(layout.headlines, showing), direction.typography, inks, seconds) : []),
			...captionDraws({ lines, seconds, box: layout.captions, voiced, accent: CAPTION_ACCENT }),
			...(said && points ? [arrowDraw(inks, CAPTION_ACCENT, seconds - said.startSec + 0.08)] : []),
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
