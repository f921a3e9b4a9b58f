import { itemAt } from '../../lists';
import type { ProductKind } from '../../script/types';
import type { PageName } from '../sets/pages';
import type { ColourwayName } from '../sets/palettes';
import type { Face } from '../type';

export interface Typography {
	lead: Face;
	punch: Face;
	capitals: boolean;
	tracking: number;
	align: 'left' | 'center';
	entrance: 'drop' | 'pop' | 'stretch';
	/** How the loud words are finished. */
	dress: 'plain' | 'outline' | 'glow' | 'highlighter';
}

/** Where a shot is set: in the buyer's world, on one of the treatment's backdrops, or in a picture laid on one. */
export type Staging = 'place' | 'backdrop' | 'inset';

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
	/** Each list is taken in turn: for the buyer's moment today, for them alone later, and for them with the product. */
	today: Staging[];
	alone: Staging[];
	together: Staging[];
	/** The border of an inset. */
	mount: 'keyline' | 'arch' | 'bold' | 'tube' | 'instant' | 'skewed' | 'rounded';
	/** What lies just behind the product and the person. */
	trim: 'shadow' | 'sticker' | 'cutting' | 'echo';
	/** A product that can stand gets a ledge. Otherwise it is laid on the page like any other shape. */
	grounded: boolean;
}

export const TREATMENTS = {
	sunlit: {
		pairings: [
			{ lead: 'italic', punch: 'editorial', capitals: false, tracking: -0.02 },
			{ lead: 'italic', punch: 'grotesque', capitals: true, tracking: -0.03 },
		],
		type: { entrance: 'drop', dress: 'plain' },
		cuts: ['flare', 'punch'],
		backdrops: ['wall'],
		today: ['backdrop'],
		alone: ['place', 'backdrop'],
		together: ['backdrop', 'backdrop', 'place'],
		mount: 'keyline',
		trim: 'shadow',
		grounded: true,
	},
	cinema: {
		pairings: [
			{ lead: 'italic', punch: 'condensed', capitals: true, tracking: 0 },
			{ lead: 'plain', punch: 'editorialItalic', capitals: false, tracking: -0.015 },
		],
		type: { entrance: 'drop', dress: 'plain' },
		cuts: ['flare'],
		backdrops: ['lens'],
		colours: ['marigold', 'terracotta', 'teal'],
		today: ['place', 'backdrop'],
		alone: ['place', 'backdrop', 'place'],
		together: ['place', 'backdrop'],
		mount: 'keyline',
		trim: 'shadow',
		grounded: true,
	},
	magazine: {
		pairings: [
			{ lead: 'italic', punch: 'didone', capitals: false, tracking: -0.03 },
			{ lead: 'italic', punch: 'didone', capitals: true, tracking: -0.02 },
		],
		type: { entrance: 'drop', dress: 'plain' },
		cuts: ['whip'],
		backdrops: ['plate', 'alcove', 'orbit', 'cover'],
		colours: ['terracotta', 'emerald', 'crimson', 'cobalt'],
		today: ['inset', 'backdrop'],
		alone: ['inset', 'backdrop', 'place'],
		together: ['inset', 'backdrop'],
		mount: 'arch',
		trim: 'shadow',
		grounded: false,
	},
	pop: {
		pairings: [
			{ lead: 'grotesque', punch: 'chubby', capitals: true, tracking: 0.005 },
			{ lead: 'hand', punch: 'chubby', capitals: false, tracking: 0.005 },
		],
		type: { entrance: 'pop', dress: 'outline' },
		cuts: ['punch'],
		backdrops: ['sunburst', 'chequers', 'waves', 'rosette'],
		today: ['backdrop', 'inset'],
		alone: ['inset', 'backdrop'],
		together: ['backdrop'],
		mount: 'bold',
		trim: 'sticker',
		grounded: false,
	},
	sport: {
		pairings: [
			{ lead: 'plain', punch: 'slanted', capitals: true, tracking: -0.01 },
			{ lead: 'plain', punch: 'wide', capitals: true, tracking: -0.035 },
		],
		type: { entrance: 'stretch', dress: 'plain' },
		cuts: ['whip', 'punch'],
		backdrops: ['slash', 'chevrons', 'screen', 'lanes'],
		today: ['place', 'backdrop'],
		alone: ['place', 'backdrop'],
		together: ['backdrop', 'inset', 'backdrop'],
		mount: 'skewed',
		trim: 'echo',
		grounded: false,
	},
	neon: {
		pairings: [
			{ lead: 'plain', punch: 'extended', capitals: true, tracking: -0.03 },
			{ lead: 'hand', punch: 'extended', capitals: false, tracking: -0.04 },
		],
		type: { entrance: 'stretch', dress: 'glow' },
		cuts: ['punch', 'flare'],
		backdrops: ['halo', 'portal', 'bars', 'prism'],
		colours: ['plum', 'cobalt', 'teal', 'rose'],
		today: ['place'],
		alone: ['place', 'backdrop'],
		together: ['backdrop'],
		mount: 'tube',
		trim: 'shadow',
		grounded: false,
	},
	scrapbook: {
		pairings: [
			{ lead: 'hand', punch: 'marker', capitals: false, tracking: -0.03 },
			{ lead: 'hand', punch: 'grotesque', capitals: false, tracking: -0.035 },
		],
		type: { entrance: 'pop', dress: 'highlighter' },
		cuts: ['whip'],
		backdrops: ['squared', 'kraft', 'gingham', 'diary'],
		colours: ['sage', 'azure', 'crimson', 'marigold'],
		today: ['inset'],
		alone: ['inset', 'place'],
		together: ['inset', 'backdrop'],
		mount: 'instant',
		trim: 'cutting',
		grounded: false,
	},
	water: {
		pairings: [
			{ lead: 'italic', punch: 'soft', capitals: false, tracking: -0.03 },
			{ lead: 'plain', punch: 'editorialItalic', capitals: false, tracking: -0.015 },
		],
		type: { entrance: 'drop', dress: 'plain' },
		cuts: ['flare'],
		backdrops: ['pool', 'bubbles', 'reeds', 'ripples'],
		colours: ['teal', 'azure', 'terracotta'],
		today: ['backdrop', 'place'],
		alone: ['place', 'backdrop'],
		together: ['backdrop'],
		mount: 'rounded',
		trim: 'shadow',
		grounded: false,
	},
} satisfies Record<string, Treatment>;
export type TreatmentName = keyof typeof TREATMENTS;

interface Pair {
	usual: TreatmentName;
	special: TreatmentName;
	/** The kinds of product that always take the special treatment, and those that take it every other time. */
	always: ProductKind[];
	sometimes: ProductKind[];
}

/** Ads take these pairs in turn, so any four in a row have four looks, whatever their products. */
const PAIRS: Pair[] = [
	{
		usual: 'sunlit',
		special: 'water',
		always: ['skincare', 'hair', 'cleaning'],
		sometimes: ['drinks', 'makeup', 'fragrance', 'supplements'],
	},
	{
		usual: 'magazine',
		special: 'sport',
		always: ['fitness', 'car'],
		sometimes: ['outdoors', 'shoes', 'clothes', 'electronics', 'supplements', 'drinks'],
	},
	{
		usual: 'cinema',
		special: 'neon',
		always: ['electronics'],
		sometimes: ['fitness', 'alcohol', 'makeup', 'hair', 'fragrance', 'clothes', 'shoes'],
	},
	// Alcohol never takes pop, which would draw children.
	{
		usual: 'scrapbook',
		special: 'pop',
		always: ['fitness', 'electronics', 'hair', 'makeup', 'skincare', 'toys'],
		sometimes: ['food', 'drinks', 'supplements', 'pets', 'cleaning', 'kitchen', 'stationery', 'bags', 'general'],
	},
];

export function treatmentFor(kind: ProductKind, seed: number): TreatmentName {
	const { usual, special, always, sometimes } = itemAt(PAIRS, seed % PAIRS.length);
	const evenRound = Math.floor(seed / PAIRS.length) % 2 === 0;
	return always.includes(kind) || (evenRound && sometimes.includes(kind)) ? special : usual;
}
