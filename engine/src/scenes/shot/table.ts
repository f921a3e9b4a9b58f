import { across, blended, downwards, field, fillBox, glow } from '../paint/brush';
import { channelsOf, fade, mix } from '../paint/colour';
import { tileDetail, tileNoise } from '../paint/noise';
import { painted } from '../paint/picture';
import { band, GRAIN, STAGE_BOTTOM } from '../sets/layers';
import type { Layer } from '../sets/types';
import { suitsTable } from '../story/subject';
import { STAGE } from '../zones';
import { lightXOf, type ShotPlan } from './plan';

/** The `far` and `near` colours, and how plain the grain is. */
const MATERIALS = {
	oak: { far: '#d09c60', near: '#4c2810', figure: 0.26 },
	walnut: { far: '#b06c3c', near: '#2c1408', figure: 0.3 },
	ash: { far: '#ffdca8', near: '#b8783c', figure: 0.2 },
};
const GRAIN_LENGTH = 9000;

/** Where the far edge of a table is, if the shot has one. */
function farEdgeOf({ shot, subject, layout }: ShotPlan): number | null {
	return layout.product && suitsTable(subject) && (shot.view === 'table' || !shot.person) ? layout.horizon : null;
}

/** A table top in the set's light. Without it, the buyer seems sunk in the floor. */
export function tableTop(plan: ShotPlan): Layer[] {
	const top = farEdgeOf(plan);
	const { table: wood } = plan.shot.direction.treatment;
	if (top === null || !wood) {
		return [];
	}
	const { dark, mid, light } = plan.set.lighting;
	const lightX = Math.round(lightXOf(plan));
	const warmth = plan.shot.set.kind === 'backdrop' && plan.shot.set.drab ? 0.15 : 0.8;
	const material = MATERIALS[wood];
	const area = band(top - 20, STAGE_BOTTOM + 20);
	const table = painted(['table', dark, mid, light, lightX, warmth, material], band(top), { grain: GRAIN - 4 }, pen => {
		const body = downwards(pen, [
			[top, mix(mid, material.far, warmth)],
			[top + 720, mix(dark, material.near, warmth)],
		]);
		fillBox(pen, area, body);
		blended(pen, 'screen', () => glow(pen, lightX, top, 760, light, 0.7, 0.7));
		const ink = channelsOf(mix(dark, material.near, warmth));
		field(pen, area, 3, (x, y) => {
			const distance = 700 / (y - top + 520);
			const along = ((x - 540) / GRAIN_LENGTH) * distance;
			const grain = tileDetail(along, distance * 3.2 + tileNoise(along * 3, distance * 0.6) * 0.07, 3);
			return [...ink, 0.14 + grain * material.figure];
		});
		const gleam = across(pen, [
			[STAGE.x - 300, fade(light, 0.2)],
			[lightX, fade(light, 0.9)],
			[STAGE.x + STAGE.width + 300, fade(light, 0.2)],
		]);
		fillBox(pen, band(top - 20, top + 5), gleam);
	});
	return [{ ...table, depth: 1 }];
}
