// Where the product shows within a silhouette, as coats of paint laid from back to front.
import type { Actor } from './body/actor';
import type { Shape } from './shapes';
import type { Article } from './types';

/** A strength of 255 is the product's colour, and 0 the silhouette's own. */
export type Coat = [shapes: Shape[], strength: number];

const LIT = 255;
const HIDDEN = 0;
/** Nothing passes in front of these. */
const OUTERMOST: Article[] = ['gloves', 'headphones', 'earbuds', 'watch', 'collar'];

/** Empty if the product is not among the props. Clothes and shoes never are: colour on a shadow looks like a stain. */
export function coatsOf(article: Article, actor: Actor, props: Shape[]): Coat[] {
	const { parts } = actor;
	const nearArm = [...parts.nearSleeve, ...parts.nearArm, ...parts.nearHand];
	const painted = (shapes: Shape[], inFront: Shape[]): Coat[] => [
		[shapes, LIT],
		[inFront, HIDDEN],
	];
	const shapes = props.filter(shape => shape.article === article);
	if (shapes.length === 0) {
		return [];
	}
	if (article === 'backpack') {
		return painted(shapes, [...parts.top, ...parts.hair, ...nearArm]);
	}
	return painted(
		shapes,
		OUTERMOST.includes(article)
			? []
			: [...nearArm, ...parts.farHand, ...(article === 'bag' ? [...parts.neck, ...parts.hair] : [])],
	);
}
