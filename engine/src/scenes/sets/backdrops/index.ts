import { FRAME } from '../../../render/frame';
import type { PlaceName } from '../../../script/depiction';
import { reaching } from '../../paint/finish';
import { layerMaker, STAGE_BOTTOM } from '../layers';
import type { SetOptions, StageSet } from '../types';
import type { Backdrop, Paints } from './backdrop';
import { CINEMA } from './cinema';
import { DAPPLED } from './dappled';
import { EDITORIAL } from './editorial';
import { passingShade } from './hangings';
import { LAMP } from './lamp';
import { NEON } from './neon';
import { SCRAPBOOK } from './scrapbook';
import { SOIREE } from './soiree';
import { SPORT } from './sport';
import { SUNLIT } from './sunlit';
import { WATER } from './water';

const ALL = {
	...SUNLIT,
	...CINEMA,
	...DAPPLED,
	...LAMP,
	...SPORT,
	...EDITORIAL,
	...NEON,
	...SCRAPBOOK,
	...WATER,
	...SOIREE,
};
export type BackdropName = keyof typeof ALL;
export const BACKDROPS: Record<BackdropName, Backdrop> = ALL;

/** Between the type and the first hard edge below it. */
const CLEARANCE = 50;
/** Where the light begins beside a column of type. */
const [ASIDE_LEFT, ASIDE_TOP] = [625, 150];
const NO_FLOOR_Y = STAGE_BOTTOM + 200;

export interface BackdropDesign extends Paints {
	name: BackdropName;
	/** The place that it stands for. */
	place?: PlaceName;
}

export function backdropSet(design: BackdropDesign, options: SetOptions): StageSet {
	const { typeBottom, horizon, side } = options;
	const backdrop = BACKDROPS[design.name];
	const stock = backdrop.stock(design);
	const inks = reaching(stock.inks, typeBottom);
	const mirrored = side < 0;
	const { x, y, width, height } = options.subject;
	const subject = { x: mirrored ? FRAME.width - x - width : x, y, width, height };
	const sheet = {
		...design,
		make: layerMaker([design, options], inks),
		subject,
		focus: { x: subject.x + width / 2, y: y + Math.min(height, 1000) / 2 },
		top: options.aside ? ASIDE_TOP : typeBottom + CLEARANCE,
		leftmost: options.aside ? ASIDE_LEFT : -Infinity,
		floorY: horizon ?? NO_FLOOR_Y,
		mirrored,
	};
	const behind = [...backdrop.layers(sheet), ...(options.travels ? [passingShade(sheet, stock.lighting.mid)] : [])];
	return { ...stock, inks, description: backdrop.description, behind, before: [] };
}
