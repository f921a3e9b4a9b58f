import { SCENE_SECONDS } from '@adstudio/contract';
import { RITUALS } from '../script/rituals';
import { describeAction } from './figure';
import { planShot, type ShotPlan } from './shot/plan';
import { posterOf } from './story/poster';
import { sceneShots, type Shot } from './story/storyboard';
import type { SceneDescription, SceneInput } from './types';

function describeShot({ shot, set }: ShotPlan): string {
	const { gender, age } = shot.direction.person;
	const who = `${age === 'older' ? 'an older' : 'a'} ${gender} in silhouette, ${shot.person && describeAction(shot.person.action).phrase}`;
	const product = shot.product === 'closeUp' ? 'a slow close-up of the product' : 'the product in the foreground';
	return [set.description, shot.person && who, shot.product && product].filter(Boolean).join(', ');
}

/** No tip asks for the product in use: TikTok bars that for beauty and health, and any product may be one. */
function filmingTip({ beat }: Shot, { script }: SceneInput): string {
	const { today, becomes } = RITUALS[script.buyer.ritual];
	switch (beat) {
		case 'Scroll-Stop':
			return 'Film the product in your hand, brought quickly toward the camera.';
		case 'Open-Loop':
			return 'Film your hand picking the product up, in window light.';
		case 'Trust Stack':
			return 'Film a slow, close turn of the product, with its label in focus.';
		case 'Hard Identity CTA':
			return 'Film yourself holding the product and pointing to the lower left.';
		default:
			return `Film someone ${beat === 'Identify' ? today : becomes}, with the product in view.`;
	}
}

export function describeScene(input: SceneInput): SceneDescription {
	const [from, to] = [(input.index - 1) * SCENE_SECONDS, input.index * SCENE_SECONDS];
	const plans = sceneShots(input).map(shot => planShot(shot, input));
	const poster = posterOf(plans, input.index, from, to);
	const { colorway, packaging, labelText } = input.product;
	const prompt = [
		`Vertical, cinematic scene of becoming ${input.script.buyer.identity}.`,
		`Shots: ${[...new Set(plans.map(describeShot))].join('; then ')}.`,
		`Colorway: ${colorway.join(', ') || 'not given'}.`,
		`Packaging: ${packaging || 'not given'}.`,
		`Label text: ${labelText || 'none'}.`,
	].join(' ');
	return { prompt, filmingTip: filmingTip(poster.shot, input), posterSec: poster.seconds };
}
