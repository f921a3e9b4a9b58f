import { SCENE_SECONDS } from '@adstudio/contract';
import { itemAt } from '../lists';
import { RITUALS } from '../script/rituals';
import { describeAction } from './figure';
import { planShot } from './shot/plan';
import { sceneShots, type Shot } from './story/storyboard';
import type { SceneDescription, SceneInput } from './types';

function activity({ beat }: Shot, { script }: SceneInput): string {
	const { today, becomes } = RITUALS[script.buyer.ritual];
	return beat === 'Identify' ? today : beat === 'Open-Loop' ? 'pausing as the product enters the day' : becomes;
}

function describeShot(asked: Shot, input: SceneInput): string {
	const { shot, set, inset } = planShot(asked, input);
	const { gender, age } = shot.direction.person;
	const who = `${age === 'older' ? 'an older' : 'a'} ${gender} in silhouette, ${shot.person && describeAction(shot.person.action).phrase}`;
	const product = shot.product === 'closeUp' ? 'a slow close-up of the product' : 'the product in the foreground';
	return [(inset?.place ?? set).description, shot.person && who, shot.product && product].filter(Boolean).join(', ');
}

/** No tip asks for the product in use: TikTok bars that for beauty and health, and any product may be one. */
function filmingTip(shot: Shot, input: SceneInput): string {
	switch (shot.beat) {
		case 'Scroll-Stop':
			return 'Film the product in your hand, brought quickly toward the camera.';
		case 'Open-Loop':
			return 'Film your hand picking the product up, in window light.';
		case 'Trust Stack':
			return 'Film a slow, close turn of the product, with its label in focus.';
		case 'Hard Identity CTA':
			return 'Film yourself holding the product and pointing to the lower left.';
		default:
			return `Film someone ${activity(shot, input)}, with the product in view.`;
	}
}

export function describeScene(input: SceneInput): SceneDescription {
	const [from, to] = [(input.index - 1) * SCENE_SECONDS, input.index * SCENE_SECONDS];
	const shots = sceneShots(input).map(shot => planShot(shot, input).shot);
	const ends = (shot: Shot) => Math.min(to, shot.endSec);
	const length = (shot: Shot) => ends(shot) - Math.max(from, shot.startSec);
	const worth = (shot: Shot) => length(shot) * (shot.moment === 'hook' ? 10 : shot.product ? 1.6 : 1);
	const poster = itemAt(
		shots.toSorted((a, b) => worth(b) - worth(a)),
		0,
	);
	const { colorway, packaging, labelText } = input.product;
	const prompt = [
		`Vertical, cinematic scene of becoming ${input.script.buyer.identity}.`,
		`Shots: ${[...new Set(shots.map(shot => describeShot(shot, input)))].join('; then ')}.`,
		`Colorway: ${colorway.join(', ') || 'not given'}.`,
		`Packaging: ${packaging || 'not given'}.`,
		`Label text: ${labelText || 'none'}.`,
	].join(' ');
	const posterSec = ends(poster) - Math.min(0.25, length(poster) / 2);
	return { prompt, filmingTip: filmingTip(poster, input), posterSec };
}
