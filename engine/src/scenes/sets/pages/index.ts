import { FRAME } from '../../../render/frame';
import { reaching } from '../../paint/finish';
import { TYPE_ZONE_BOTTOM } from '../../zones';
import { layerMaker } from '../layers';
import type { Colourway } from '../palettes';
import type { SetOptions, StageSet } from '../types';
import { EDITORIAL_PAGES } from './editorial';
import { NEON_PAGES } from './neon';
import type { Page } from './page';
import { POP_PAGES } from './pop';
import { SCRAPBOOK_PAGES } from './scrapbook';
import { SPORT_PAGES } from './sport';
import { WATER_PAGES } from './water';

const ALL = { ...POP_PAGES, ...SPORT_PAGES, ...EDITORIAL_PAGES, ...NEON_PAGES, ...SCRAPBOOK_PAGES, ...WATER_PAGES };
export type PageName = keyof typeof ALL;
export const PAGES: Record<PageName, Page> = ALL;

/** Room for the camera to push in without lifting a shape behind the type. */
const CLEARANCE = 50;
const FOCUS_Y = 1080;

export interface PageDesign {
	name: PageName;
	colourway: Colourway;
	partner: Colourway;
}

export function pageSet(
	design: PageDesign,
	{ seed, lightX, headlineBottom, side, covered = false }: SetOptions,
): StageSet {
	const { name, colourway: own, partner } = design;
	const page = PAGES[name];
	const stock = page.stock(own, partner);
	const inks = reaching(stock.inks, headlineBottom);
	const top = Math.max(TYPE_ZONE_BOTTOM, headlineBottom) + CLEARANCE;
	const make = layerMaker([design, seed, lightX, top, side, covered], inks);
	const mirrored = side < 0;
	const focus = { x: mirrored ? FRAME.width - lightX : lightX, y: FOCUS_Y };
	// Only a drab look has no second colour.
	const drab = own.hue === partner.hue;
	const behind = page.layers({ make, own, partner, top, mirrored, covered, focus, drab });
	return { ...stock, inks, description: page.description, behind, before: [] };
}
