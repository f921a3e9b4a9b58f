import { itemAt } from '../../lists';
import { type Draw, type Film } from '../../render/frame';
import type { TimedLine } from '../../script/types';
import type { Inks } from '../paint/finish';
import { lightLeak } from '../sets/layers';
import type { Layer } from '../sets/types';
import { LEAD_SECONDS } from '../story/cuts';
import type { Shot } from '../story/storyboard';
import { captionDraws } from '../type';
import type { SceneInput } from '../types';
import { type Camera, cameraAt, layerDraws } from './camera';
import { stageInset } from './inset';
import { cueDraws, disclosureDraw, headlineDraws, loudPaint, scrimDraw, scrimInks, wordmarkDraws } from './lettering';
import { facingOf, stagePerson } from './person';
import { stagePhoto } from './photoShot';
import { planShot, type ShotPlan } from './plan';
import { stageProduct } from './product';

/** Captions until the headline's words are said, then the headline, with a few more words below it. */
function spokenDraws({ shot, lettering, layout }: ShotPlan, inks: Inks, voiced: boolean, seconds: number): Draw[] {
	const position = Math.max(
		0,
		lettering.findLastIndex(line => line.startSec <= seconds),
	);
	const { before, title, after, later } = itemAt(lettering, position);
	const { typography } = shot.direction;
	const captions = { seconds, voiced, align: layout.align };
	const { punch: face, tracking, capitals } = typography;
	const loud = {
		style: { face, tracking, capitals },
		paint: (size: number, lit: boolean) => loudPaint(typography, inks, size, lit),
	};
	const quiet = {
		style: { face: 'plain' },
		paint: (_: number, lit: boolean) => ({ color: lit ? inks.accent : inks.text }),
	} as const;
	const reached = ({ words }: TimedLine) => seconds >= (words[0]?.startSec ?? Infinity) - LEAD_SECONDS;
	if (!title || (seconds < title.startSec && before.words.length > 0) || (layout.captions && reached(later))) {
		const lines = [reached(later) ? later : before];
		return layout.captions ? captionDraws({ ...captions, ...loud, lines, box: layout.captions }) : [];
	}
	const rows = itemAt(layout.headlines, lettering.slice(0, position).filter(line => line.title).length);
	return [
		...headlineDraws(title, rows, { ...typography, align: layout.align }, inks, seconds),
		...(reached(after) && layout.trailing
			? captionDraws({ ...captions, ...quiet, lines: [after], box: layout.trailing })
			: []),
	];
}

function productFilm(plan: ShotPlan, input: SceneInput, drawsSet: boolean): (camera: Camera) => Draw[] {
	const { shot, subject, layout, support, ledgeY, lightX, set, photo } = plan;
	if (!subject || !layout.product) {
		return () => [];
	}
	const shown = {
		assetDir: input.assetDir,
		subject,
		placement: layout.product,
		typeBottom: layout.typeBottom,
		shot,
		input,
	};
	if (photo) {
		return stagePhoto({ ...shown, photo, set, lightX });
	}
	return stageProduct({ ...shown, set: drawsSet ? set : null, support, direction: shot.direction, ledgeY, lightX });
}

/** The draws of one shot at any time in the ad. */
export function shotFilm(asked: Shot, input: SceneInput): Film {
	const { layers, voiced } = input;
	// The creator's own clip shows the product itself.
	const plan = planShot(layers === 'overCreator' ? { ...asked, product: null } : asked, input);
	const { shot, cue, subject, layout, set } = plan;
	const { direction } = shot;
	const drawsSet = layers === 'all' || layers === 'backdrop';
	const inks = drawsSet ? set.inks : scrimInks(direction.main.accent);
	const person = stagePerson(plan, input);
	const insets = plan.insets.map(inset => stageInset(shot, inset, set, facingOf(layout), input));
	const product = productFilm(plan, input, drawsSet);
	const signature = [disclosureDraw(inks), ...(subject ? [] : wordmarkDraws(input.script.displayName, inks))];

	return seconds => {
		const camera = cameraAt(shot, seconds);
		const seen = (list: Layer[]) => list.flatMap(layer => layerDraws(layer, camera, person.speed * camera.seconds));
		const leak = direction.cut === 'flare' && camera.jolt > 0.02 ? [lightLeak(set, camera.jolt)] : [];
		const backdrop = drawsSet
			? [...seen(set.behind), ...leak, ...person.draws(camera, seen(set.before))]
			: [scrimDraw(layout.typeBottom)];
		if (layers === 'backdrop') {
			return backdrop;
		}
		const pointer = cue ? cueDraws(cue, inks, seconds, direction) : [];
		// An inset lies on a full-frame photo, but under a cut-out.
		const pictures = [insets.flatMap(inset => inset(camera)), product(camera)];
		return [
			...backdrop,
			...(plan.photo ? pictures.reverse() : pictures).flat(),
			...signature,
			...spokenDraws(plan, inks, voiced, seconds),
			...pointer,
		];
	};
}
