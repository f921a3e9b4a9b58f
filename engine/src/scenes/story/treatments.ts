import type { ProductKind } from '../../script/types';
import type { PageName } from '../sets/pages';
import type { ColourwayName } from '../sets/palettes';
import type { StockName } from '../sets/stocks';
import type { Face } from '../type';

export interface Typography {
	lead: Face;
	punch: Face;
	capitals: boolean;
	tracking: number;
	align: 'left' | 'center';
	entrance: 'drop' | 'pop' | 'stretch';
	/** How the loud words are finished. */
	dress: 'plain' | 'glow' | 'highlighter';
}

/** Where a shot is set: in the buyer's world, on one of the treatment's backdrops, or in a picture laid on one. */
export type Staging = 'place' | 'backdrop' | 'inset';

/** How an ad opens and ends: on the buyer and the product in a staging, or in one of three other ways. */
export type Opening = Staging | 'inHand' | 'tabletop' | 'twoLives';

/** The visual language of one ad. Two ads in different treatments share only the story's shape. */
export interface Treatment {
	/** A bold ad takes one that is in capitals. */
	pairings: Pick<Typography, 'lead' | 'punch' | 'capitals' | 'tracking'>[];
	type: Pick<Typography, 'entrance' | 'dress'>;
	cuts: ('punch' | 'whip' | 'flare')[];
	/** A `wall` is sunlit, and a `lens` is a real place out of focus. */
	backdrops: (PageName | 'wall' | 'lens')[];
	/** The colours that go with the product's own, if not those of the buyer's world. */
	colours?: ColourwayName[];
	/** How the buyer's places take the ad's colours. */
	stock: StockName;
	/** An ad takes one. If its product does not suit it, the ad opens in the first of `together`. */
	openings: Opening[];
	/** Each list is taken in turn: for the buyer's moment today, for them alone later, and for them with the product. */
	today: Staging[];
	alone: Staging[];
	together: Staging[];
	/** After this many shots of the buyer beside the large product, they have the frame. */
	mostShared: number;
	/** The border of an inset. */
	mount: 'keyline' | 'arch' | 'bold' | 'tube' | 'instant' | 'skewed' | 'rounded';
	/** What a product that can stand may be put on. Otherwise it is laid on the page like any other shape. */
	supports: ('ledge' | 'podium')[];
	/** What its ledges are made of, if not what suits the buyer's mood. */
	material?: 'polished' | 'marble';
}

export const TREATMENTS = {
	sunlit: {
		pairings: [
			{ lead: 'italic', punch: 'editorial', capitals: false, tracking: -0.03 },
			{ lead: 'italic', punch: 'condensed', capitals: true, tracking: -0.005 },
		],
		type: { entrance: 'drop', dress: 'plain' },
		cuts: ['flare', 'punch'],
		backdrops: ['wall'],
		stock: 'glow',
		openings: ['backdrop', 'inHand', 'tabletop'],
		today: ['backdrop'],
		alone: ['place', 'backdrop'],
		together: ['backdrop', 'place'],
		mostShared: 2,
		mount: 'keyline',
		supports: ['ledge', 'podium'],
	},
	cinema: {
		pairings: [
			{ lead: 'italic', punch: 'gothic', capitals: true, tracking: 0.005 },
			{ lead: 'italic', punch: 'condensed', capitals: true, tracking: 0 },
		],
		type: { entrance: 'drop', dress: 'plain' },
		cuts: ['flare'],
		backdrops: ['lens'],
		colours: ['marigold', 'terracotta', 'teal'],
		stock: 'tungsten',
		openings: ['place', 'inHand', 'tabletop'],
		today: ['place', 'backdrop'],
		alone: ['place', 'backdrop', 'place'],
		together: ['backdrop', 'place', 'place'],
		mostShared: 1,
		mount: 'keyline',
		supports: ['ledge'],
	},
	magazine: {
		pairings: [
			{ lead: 'italic', punch: 'serif', capitals: true, tracking: -0.015 },
			{ lead: 'italic', punch: 'editorial', capitals: false, tracking: -0.03 },
		],
		type: { entrance: 'drop', dress: 'plain' },
		cuts: ['whip'],
		backdrops: ['plate', 'alcove', 'frame', 'cover'],
		colours: ['terracotta', 'emerald', 'crimson', 'cobalt'],
		stock: 'matte',
		openings: ['backdrop', 'twoLives', 'backdrop'],
		today: ['place', 'backdrop'],
		alone: ['place', 'inset', 'backdrop'],
		together: ['backdrop', 'place', 'inset'],
		mostShared: 1,
		mount: 'arch',
		supports: ['podium'],
		material: 'marble',
	},
	pop: {
		pairings: [
			{ lead: 'italic', punch: 'condensed', capitals: true, tracking: -0.01 },
			{ lead: 'italic', punch: 'poster', capitals: false, tracking: -0.015 },
		],
		type: { entrance: 'pop', dress: 'plain' },
		cuts: ['punch'],
		backdrops: ['steps', 'blocks', 'corner', 'seamless'],
		colours: ['cobalt', 'tangerine', 'rose', 'marigold'],
		stock: 'candy',
		openings: ['backdrop'],
		today: ['backdrop', 'place'],
		alone: ['backdrop', 'place'],
		together: ['backdrop', 'place'],
		mostShared: 2,
		mount: 'bold',
		supports: ['ledge', 'podium'],
		material: 'polished',
	},
	sport: {
		pairings: [
			{ lead: 'plain', punch: 'slanted', capitals: true, tracking: -0.02 },
			{ lead: 'italic', punch: 'slanted', capitals: true, tracking: -0.02 },
		],
		type: { entrance: 'stretch', dress: 'plain' },
		cuts: ['whip', 'punch'],
		backdrops: ['track', 'court', 'concrete', 'streaks'],
		stock: 'hard',
		openings: ['backdrop', 'backdrop', 'place'],
		today: ['place', 'backdrop'],
		alone: ['place', 'backdrop'],
		together: ['backdrop', 'place'],
		mostShared: 2,
		mount: 'skewed',
		supports: [],
	},
	neon: {
		pairings: [
			{ lead: 'italic', punch: 'gothic', capitals: true, tracking: 0.01 },
			{ lead: 'plain', punch: 'gothic', capitals: true, tracking: 0.01 },
		],
		type: { entrance: 'stretch', dress: 'glow' },
		cuts: ['punch', 'flare'],
		backdrops: ['halo', 'portal', 'bars', 'leaning'],
		colours: ['plum', 'cobalt', 'teal', 'rose'],
		stock: 'electric',
		openings: ['backdrop', 'place', 'inHand'],
		today: ['place'],
		alone: ['place', 'backdrop'],
		together: ['backdrop', 'place'],
		mostShared: 1,
		mount: 'tube',
		supports: ['ledge'],
		material: 'polished',
	},
	scrapbook: {
		pairings: [
			{ lead: 'hand', punch: 'poster', capitals: false, tracking: -0.01 },
			{ lead: 'hand', punch: 'poster', capitals: true, tracking: -0.005 },
		],
		type: { entrance: 'pop', dress: 'highlighter' },
		cuts: ['whip'],
		backdrops: ['linen', 'kraft', 'wash', 'diary'],
		colours: ['sage', 'azure', 'crimson', 'marigold'],
		stock: 'faded',
		openings: ['twoLives', 'inset', 'inset'],
		today: ['inset'],
		alone: ['inset', 'place'],
		together: ['inset', 'backdrop', 'place'],
		mostShared: 1,
		mount: 'instant',
		supports: [],
	},
	water: {
		pairings: [
			{ lead: 'italic', punch: 'serif', capitals: false, tracking: -0.012 },
			{ lead: 'italic', punch: 'gothic', capitals: true, tracking: 0.005 },
		],
		type: { entrance: 'drop', dress: 'plain' },
		cuts: ['flare'],
		backdrops: ['caustics', 'reeds', 'prism', 'fluting'],
		colours: ['teal', 'azure', 'sage', 'terracotta'],
		stock: 'rinsed',
		openings: ['backdrop', 'tabletop', 'backdrop'],
		today: ['place'],
		alone: ['place', 'backdrop'],
		together: ['backdrop', 'place'],
		mostShared: 2,
		mount: 'rounded',
		supports: ['ledge', 'podium'],
		material: 'marble',
	},
} satisfies Record<string, Treatment>;
export type TreatmentName = keyof typeof TREATMENTS;

/** The treatments that suit each kind of product. Its ads take them in turn. */
// prettier-ignore
export const SUITED: Record<ProductKind, TreatmentName[]> = {
	skincare:    ['water', 'sunlit', 'magazine', 'cinema'],
	makeup:      ['magazine', 'neon', 'sunlit', 'pop'],
	hair:        ['water', 'sunlit', 'pop', 'magazine'],
	fragrance:   ['cinema', 'magazine', 'water', 'neon'],
	clothes:     ['pop', 'sunlit', 'cinema', 'magazine'],
	shoes:       ['sunlit', 'pop', 'magazine', 'cinema'],
	bags:        ['pop', 'cinema', 'magazine', 'sunlit'],
	jewellery:   ['magazine', 'sunlit', 'cinema', 'water'],
	food:        ['pop', 'cinema', 'scrapbook', 'sunlit'],
	drinks:      ['sunlit', 'pop', 'cinema', 'magazine'],
	// Never pop, whose bright colours would draw children.
	alcohol:     ['cinema', 'magazine', 'neon', 'sunlit'],
	supplements: ['water', 'sunlit', 'pop', 'magazine'],
	kitchen:     ['scrapbook', 'sunlit', 'pop', 'cinema'],
	home:        ['sunlit', 'magazine', 'cinema', 'scrapbook'],
	cleaning:    ['pop', 'water', 'sunlit', 'magazine'],
	electronics: ['neon', 'pop', 'magazine', 'cinema'],
	fitness:     ['neon', 'cinema', 'sport', 'pop'],
	outdoors:    ['cinema', 'magazine', 'scrapbook', 'sunlit'],
	pets:        ['scrapbook', 'pop', 'sunlit', 'cinema'],
	baby:        ['sunlit', 'scrapbook', 'water', 'magazine'],
	toys:        ['pop', 'scrapbook', 'sunlit', 'cinema'],
	stationery:  ['magazine', 'sunlit', 'pop', 'scrapbook'],
	car:         ['sunlit', 'neon', 'cinema', 'magazine'],
	general:     ['cinema', 'pop', 'magazine', 'sunlit'],
};
