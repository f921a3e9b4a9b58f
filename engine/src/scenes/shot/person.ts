import type { Draw } from '../../render/frame';
import { actionLayout, figureDraw, type FigureLook } from '../figure';
import { isLightGround } from '../paint/finish';
import { hasFloor } from '../sets';
import type { SceneInput } from '../types';
import { type Camera, seenAt } from './camera';
import { frameInSet, measuresOf } from './framing';
import type { Layout } from './layout';
import type { ShotPlan } from './plan';

/** The fainter copies behind a printed person: how far back each is, in pixels and in time. */
const ECHOES = {
	echo: [
		{ x: 150, y: 0, late: 0.2, opacity: 0.14 },
		{ x: 75, y: 0, late: 0.1, opacity: 0.28 },
	],
	sticker: [{ x: 22, y: 12, late: 0, opacity: 0.25 }],
	cutting: [{ x: 9, y: 9, late: 0, opacity: 0.22 }],
	shadow: [],
};
const BLUR = { shadow: 3.5, silhouette: 2.5, print: 1.8 };

interface StagedPerson {
	/** Pixels a second at which the camera tracks with them. */
	speed: number;
	draws(camera: Camera): Draw[];
}

/** The person looks toward the product, or to where it last was. */
export function facingOf({ productLeft }: Layout): FigureLook['facing'] {
	return productLeft ? 'left' : 'right';
}

export function stagePerson({ shot, layout, set, ledgeY }: ShotPlan, _input: SceneInput): StagedPerson {
	if (!shot.person || shot.inset) {
		return { speed: 0, draws: () => [] };
	}
	const { action } = shot.person;
	const { person, treatment } = shot.direction;
	const facing = facingOf(layout);
	const { height, anchor, cropped } = frameInSet(shot, layout, ledgeY, measuresOf(shot, facing));
	const { as, colour } = set.person;
	const plain: FigureLook = { facing, height, color: colour, blur: BLUR[as] };
	const look: FigureLook = as === 'silhouette' ? { ...plain, rim: { color: set.lighting.light, from: facing } } : plain;
	// The wall's texture and light show through a shadow.
	const opacity = as === 'shadow' ? (isLightGround(set.inks) ? 0.88 : 0.92) : 1;
	const back = facing === 'left' ? 1 : -1;
	return {
		speed: actionLayout(person, action, look).groundSpeed * (cropped ? 0.5 : 1),
		draws(camera) {
			const echoes = (as === 'print' ? ECHOES[treatment.trim] : []).map(echo => ({
				...figureDraw(person, action, camera.seconds - echo.late, look, {
					x: anchor.x + echo.x * back,
					y: anchor.y + echo.y,
				}),
				opacity: echo.opacity,
			}));
			const draws = [...echoes, { ...figureDraw(person, action, camera.seconds, look, anchor), opacity }];
			if (hasFloor(shot.set) && ledgeY === null && !cropped) {
				const cast = figureDraw(person, action, camera.seconds, { ...plain, blur: 12, flipped: true }, anchor);
				draws.unshift({ ...cast, height: cast.height * 0.55, opacity: 0.5 });
			}
			return draws.map(draw => seenAt(draw, as === 'silhouette' ? 1 : 0.7, camera));
		},
	};
}
