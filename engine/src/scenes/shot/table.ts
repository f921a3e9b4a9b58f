import { across, downwards, fillBox } from '../paint/brush';
import { fade, mix } from '../paint/colour';
import { painted } from '../paint/picture';
import { band, GRAIN, STAGE_BOTTOM } from '../sets/layers';
import type { Layer } from '../sets/types';
import { STAGE } from '../zones';
import { lightXOf, type ShotPlan } from './plan';

const THICKNESS = 44;
/** Between the product's base and the edge. */
const MARGIN = 110;
const HIGHEST = 1790;

/** The near edge of a table, and the dark under it. Without it, a person behind the table seems sunk in a floor. */
export function tableEdge(plan: ShotPlan): Layer[] {
	const { shot, layout, set } = plan;
	if (shot.view !== 'table' || !layout.product) {
		return [];
	}
	const { dark, mid, light } = set.lighting;
	const { y, height } = layout.product.box;
	const [top, lightX] = [Math.max(HIGHEST, Math.round(y + height + MARGIN)), Math.round(lightXOf(plan))];
	const edge = painted(['table', dark, mid, light, lightX], band(top), { grain: GRAIN, blur: 2 }, pen => {
		const under = downwards(pen, [
			[top + THICKNESS, mix(dark, '#000000', 0.2)],
			[STAGE_BOTTOM + 100, mix(dark, mid, 0.4)],
		]);
		fillBox(pen, band(top - 20, STAGE_BOTTOM + 20), under);
		fillBox(pen, band(top - 20, top + THICKNESS), mix(mid, dark, 0.4));
		const gleam = across(pen, [
			[STAGE.x - 300, fade(light, 0.15)],
			[lightX, fade(light, 0.75)],
			[STAGE.x + STAGE.width + 300, fade(light, 0.15)],
		]);
		fillBox(pen, band(top - 20, top + 6), gleam);
	});
	// It keeps its place in front of the product, which the camera hardly moves.
	return [{ ...edge, depth: 1, pinned: true }];
}
