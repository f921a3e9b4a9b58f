import { itemAt } from '../../lists';
import { type Draw, type Film } from '../../render/frame';
import type { Inks } from '../paint/finish';
import { lightLeak } from '../sets/layers';
import type { Layer } from '../sets/types';
import { isGrounded } from '../story/setups';
import type { Shot } from '../story/storyboard';
import type { SceneInput } from '../types';
import { type Camera, cameraAt, layerDraws } from './camera';
import { cueDraws } from './cue';
import { disclosureDraw, headlineDraws, scrimDraw, scrimInks, wordmarkDraws } from './lettering';
import { stagePerson } from './person';
import { lightXOf, planShot, type ShotPlan } from './plan';
import { stageProduct } from './product';
import { tableTop } from './table';

/** The headline whose words are being said, and the cue. */
function spokenDraws({ shot, lettering: { titles }, layout }: ShotPlan, inks: Inks, seconds: number): Draw[] {
	const position = Math.max(
		0,
		titles.findLastIndex(title => title.startSec <= seconds),
	);
	const typography = { ...shot.direction.typography, align: layout.align };
	return [
		...headlineDraws(itemAt(titles, position), itemAt(layout.headlines, position), typography, inks, seconds),
		...(layout.cue ? cueDraws(layout.cue, inks.text, seconds - shot.startSec) : []),
	];
}

function productFilm(plan: ShotPlan, input: SceneInput, drawsSet: boolean): (camera: Camera) => Draw[] {
	const { shot, subject, layout, set } = plan;
	if (!subject || !layout.product) {
		return () => [];
	}
	return stageProduct({
		assetDir: input.assetDir,
		subject,
		placement: layout.product,
		typeBottom: layout.typeBottom,
		lightX: lightXOf(plan),
		shot,
		input,
		set: drawsSet ? set : null,
		rests: isGrounded(shot),
	});
}

/** The draws of one shot at any time in the ad. */
export function shotFilm(asked: Shot, input: SceneInput): Film {
	const { layers } = input;
	// The creator's own clip shows the product itself.
	const plan = planShot(
		layers === 'overCreator' ? { ...asked, product: null, essential: false, view: 'solo' } : asked,
		input,
	);
	const { shot, subject, layout, set } = plan;
	const { direction } = shot;
	const drawsSet = layers === 'all' || layers === 'backdrop';
	const inks = drawsSet ? set.inks : scrimInks(direction.colours.main.accent);
	const person = stagePerson(plan, input);
	const table = tableTop(plan);
	const product = productFilm(plan, input, drawsSet);
	// The disclosure keeps one corner all through an ad, away from the headline's start if it can.
	const isRightFree = subject && !direction.treatment.views.includes('aside') && direction.typography.align !== 'right';
	const signature = [
		disclosureDraw(inks, isRightFree ? 'right' : 'left'),
		...(subject ? [] : wordmarkDraws(input.script.displayName, inks)),
	];

	return seconds => {
		const camera = cameraAt(shot, seconds, layout.typeBottom);
		const seen = (list: Layer[]) => list.flatMap(layer => layerDraws(layer, camera, person.speed * camera.seconds));
		const leak = direction.cut === 'flare' && camera.jolt > 0.02 ? [lightLeak(set, camera.jolt)] : [];
		const backdrop = drawsSet
			? [...seen(set.behind), ...leak, ...person.draws(camera, seen([...table, ...set.before]))]
			: [scrimDraw(layout.typeBottom)];
		if (layers === 'backdrop') {
			return backdrop;
		}
		return [...backdrop, ...product(camera), ...signature, ...spokenDraws(plan, inks, seconds)];
	};
}
