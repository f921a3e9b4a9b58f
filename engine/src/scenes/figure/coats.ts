// Where the product shows within a silhouette, as coats of paint laid from back to front.
import type { Actor } from './body/actor';
import { SHOES } from './body/anatomy';
import { shoeSolid } from './body/flesh';
import type { Section } from './body/solids';
import { faceInHood } from './props/worn';
import { line, type Shape } from './shapes';
import type { Article } from './types';

/** A strength of 255 is the product's colour, and 0 the silhouette's own. */
export type Coat = [shapes: Shape[], strength: number];

const LIT = 255;
/** Parts a sleeve from the body behind it. */
const SHADED = 234;
const HIDDEN = 0;
/** In centimetres. */
const SOLE = 1.9;
/** Nothing passes in front of these. */
const OUTERMOST: Article[] = ['gloves', 'headphones', 'earbuds', 'watch', 'collar'];

function topCoats(actor: Actor, props: Shape[]): Coat[] {
	const { top, trim, head, hair, farSleeve, nearSleeve, nearArm, nearHand } = actor.parts;
	const [, near] = actor.figure.arms;
	const sleeve = [...nearSleeve, line(4.6 * actor.figure.size.arm, actor.camera.see(near.root))];
	const hooded = actor.figure.person.hair === 'hood';
	const body: Coat[] = hooded
		? [
				[[...farSleeve, ...top], SHADED],
				[[...hair, ...sleeve], LIT],
				[faceInHood(actor), HIDDEN],
			]
		: [
				[[...farSleeve, ...top, ...trim], SHADED],
				[[...head, ...hair, ...nearArm], HIDDEN],
				[sleeve, LIT],
			];
	return [...body, [[...nearHand, ...props], HIDDEN]];
}

/** The opening of a low shoe, which shows the ankle. */
function ankles({ figure, camera }: Actor): Shape[] {
	return figure.outfit.shoes === 'loafer' ? figure.legs.map(leg => line(3.6, camera.see(leg.end))) : [];
}

function soles({ figure: { legs, outfit, size }, camera }: Actor): Shape[] {
	const sections = SHOES[outfit.shoes].map(([z, width, , sole]): Section => [z, width, sole + SOLE, sole]);
	return legs.map(leg => camera.flatten(shoeSolid(leg, sections, size.foot)));
}

/** Empty if the product is not in the picture. */
export function coatsOf(article: Article, actor: Actor, props: Shape[]): Coat[] {
	const { parts } = actor;
	const nearArm = [...parts.nearSleeve, ...parts.nearArm, ...parts.nearHand];
	const painted = (shapes: Shape[], inFront: Shape[]): Coat[] => [
		[shapes, LIT],
		[inFront, HIDDEN],
	];
	if (article === 'top') {
		return topCoats(actor, props);
	}
	if (article === 'bottom') {
		return painted(parts.bottom, [...parts.top, ...nearArm, ...props]);
	}
	if (article === 'shoes') {
		return painted(parts.shoes, [...ankles(actor), ...soles(actor), ...parts.bottom]);
	}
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
