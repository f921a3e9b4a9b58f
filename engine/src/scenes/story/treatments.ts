import type { ProductKind } from '../../script/types';
import type { BackdropName } from '../sets';
import type { Face } from '../type';

export interface Typography {
	/** The quiet words: in an italic, by hand, in small spaced capitals, or as loud as the punch and stacked on it. */
	lead: 'italic' | 'hand' | 'spaced' | 'stacked';
	punch: Face;
	capitals: boolean;
	tracking: number;
	align: 'left' | 'center' | 'right';
	entrance: 'drop' | 'pop' | 'stretch';
	/** How the loud words are finished. */
	dress: 'plain' | 'glow' | 'highlighter';
}

/**
 * How the buyer is seen. With the product in front: from the waist up behind a `table`, whole on a `floor`, or full
 * height with the type `aside`. With it in the air: large and `afloat` beside it.
 * Without it: `solo`, or small under a `card` of giant type.
 */
export type View = 'table' | 'floor' | 'aside' | 'afloat' | 'solo' | 'card';

/** The visual language of one ad. Two ads in different treatments share only the story's shape. */
export interface Treatment {
	pairings: Pick<Typography, 'lead' | 'punch' | 'capitals' | 'tracking'>[];
	type: Pick<Typography, 'align' | 'entrance' | 'dress'>;
	cuts: ('punch' | 'whip' | 'flare')[];
	/** Each list is taken in turn: for shots with a floor, with none, of the buyer's moment today, and of the label. */
	lists: Record<'backdrops' | 'flats' | 'today' | 'closeUps', BackdropName[]>;
	/** Behind a buyer who has the type beside them, if not a sunlit doorway. */
	aside?: BackdropName;
	/** A `printed` landscape is painted in one of the ad's colours. A `hinted` one is a skyline on its backdrop. */
	outdoors: 'painted' | 'printed' | 'photographed' | 'hinted';
	/** Its walls are pale, so a dark product needs no light of its own. */
	pale?: true;
	/** The wood of its tables, if not the set's own colour. */
	table?: 'oak' | 'walnut' | 'ash';
	/** It opens and closes out of doors if the story does, and is there more often. */
	roams: boolean;
	/** An ad opens and ends on one. */
	openings: View[];
	views: View[];
}

export const TREATMENTS = {
	sunlit: {
		pairings: [
			{ lead: 'italic', punch: 'condensed', capitals: true, tracking: -0.005 },
			{ lead: 'italic', punch: 'editorial', capitals: false, tracking: -0.03 },
		],
		type: { align: 'left', entrance: 'drop', dress: 'plain' },
		cuts: ['flare', 'punch'],
		lists: {
			backdrops: ['arch', 'window', 'doorway', 'blinds', 'panes', 'arcade'],
			flats: ['glow', 'shaft', 'disc'],
			today: ['blinds', 'panes'],
			closeUps: ['glow'],
		},
		outdoors: 'painted',
		roams: false,
		openings: ['afloat', 'aside', 'table'],
		views: ['table', 'floor', 'aside', 'table', 'afloat', 'solo'],
	},
	cinema: {
		pairings: [
			{ lead: 'spaced', punch: 'serif', capitals: true, tracking: 0.005 },
			{ lead: 'italic', punch: 'gothic', capitals: true, tracking: 0.005 },
		],
		type: { align: 'left', entrance: 'drop', dress: 'plain' },
		cuts: ['flare'],
		lists: {
			backdrops: ['threshold', 'sundown', 'lights', 'daybreak', 'slats', 'cloister'],
			flats: ['sundown', 'cloister'],
			today: ['slats', 'daybreak'],
			closeUps: ['woods', 'lights'],
		},
		outdoors: 'photographed',
		table: 'walnut',
		roams: true,
		openings: ['floor', 'table'],
		views: ['table', 'floor', 'solo', 'table'],
	},
	magazine: {
		pairings: [
			{ lead: 'spaced', punch: 'fashion', capitals: false, tracking: -0.025 },
			{ lead: 'spaced', punch: 'editorial', capitals: false, tracking: -0.03 },
		],
		type: { align: 'center', entrance: 'drop', dress: 'plain' },
		cuts: ['whip'],
		lists: {
			backdrops: ['curtain', 'alcove', 'porthole', 'salon'],
			flats: ['porthole', 'alcove'],
			today: ['salon', 'curtain'],
			closeUps: ['glow'],
		},
		aside: 'alcove',
		table: 'ash',
		pale: true,
		outdoors: 'photographed',
		roams: false,
		openings: ['afloat', 'table'],
		views: ['table', 'aside', 'floor', 'table', 'aside', 'solo'],
	},
	dappled: {
		pairings: [
			{ lead: 'spaced', punch: 'condensed', capitals: true, tracking: -0.01 },
			{ lead: 'italic', punch: 'poster', capitals: true, tracking: -0.01 },
		],
		type: { align: 'left', entrance: 'pop', dress: 'plain' },
		cuts: ['punch'],
		lists: {
			backdrops: ['pergola', 'sunup', 'orchard', 'palms'],
			flats: ['pergola', 'sunup'],
			today: ['panes', 'doorway'],
			closeUps: ['glow'],
		},
		aside: 'pergola',
		pale: true,
		outdoors: 'photographed',
		roams: false,
		openings: ['afloat'],
		views: ['aside', 'floor', 'afloat', 'solo'],
	},
	sport: {
		pairings: [{ lead: 'stacked', punch: 'slanted', capitals: true, tracking: -0.02 }],
		type: { align: 'left', entrance: 'stretch', dress: 'plain' },
		cuts: ['whip', 'punch'],
		lists: {
			backdrops: ['floodlights', 'shutters', 'slash'],
			flats: ['slash', 'shutters'],
			today: ['threshold', 'daybreak'],
			closeUps: ['floodlights'],
		},
		outdoors: 'printed',
		roams: false,
		openings: ['afloat'],
		views: ['floor', 'solo'],
	},
	neon: {
		pairings: [
			{ lead: 'italic', punch: 'gothic', capitals: true, tracking: 0.02 },
			{ lead: 'spaced', punch: 'condensed', capitals: true, tracking: 0.01 },
		],
		type: { align: 'center', entrance: 'stretch', dress: 'glow' },
		cuts: ['punch', 'flare'],
		lists: {
			backdrops: ['halo', 'portal', 'bars', 'leaning'],
			flats: ['halo', 'portal'],
			today: ['cloister', 'daybreak'],
			closeUps: ['halo'],
		},
		outdoors: 'painted',
		roams: true,
		openings: ['floor'],
		views: ['floor', 'solo'],
	},
	lamp: {
		pairings: [{ lead: 'spaced', punch: 'fashion', capitals: false, tracking: -0.025 }],
		type: { align: 'center', entrance: 'drop', dress: 'plain' },
		cuts: ['flare', 'punch'],
		lists: {
			backdrops: ['ember', 'afterglow', 'fairy', 'dome', 'lounge'],
			flats: ['dome', 'afterglow'],
			today: ['afterglow', 'ember'],
			closeUps: ['lounge'],
		},
		aside: 'ember',
		table: 'walnut',
		outdoors: 'printed',
		roams: false,
		openings: ['afloat', 'table'],
		views: ['afloat', 'table', 'solo', 'aside', 'floor'],
	},
	scrapbook: {
		pairings: [
			{ lead: 'hand', punch: 'poster', capitals: false, tracking: -0.01 },
			{ lead: 'hand', punch: 'poster', capitals: true, tracking: -0.005 },
		],
		type: { align: 'left', entrance: 'pop', dress: 'highlighter' },
		cuts: ['whip'],
		lists: {
			backdrops: ['linen', 'kraft', 'wash', 'diary'],
			flats: ['diary', 'wash'],
			today: ['kraft', 'linen'],
			closeUps: ['wash'],
		},
		outdoors: 'hinted',
		roams: false,
		openings: ['afloat', 'table'],
		views: ['afloat', 'floor', 'table', 'solo'],
	},
	water: {
		pairings: [
			{ lead: 'spaced', punch: 'serif', capitals: false, tracking: -0.02 },
			{ lead: 'italic', punch: 'serif', capitals: true, tracking: 0.005 },
		],
		type: { align: 'right', entrance: 'drop', dress: 'plain' },
		cuts: ['flare'],
		lists: {
			backdrops: ['reeds', 'sundown', 'fluting'],
			flats: ['reeds', 'caustics'],
			today: ['reeds', 'panes'],
			closeUps: ['reeds'],
		},
		table: 'walnut',
		outdoors: 'photographed',
		roams: false,
		openings: ['table', 'afloat'],
		views: ['floor', 'table', 'afloat', 'solo'],
	},
	soiree: {
		pairings: [
			{ lead: 'spaced', punch: 'editorial', capitals: true, tracking: -0.01 },
			{ lead: 'italic', punch: 'editorial', capitals: true, tracking: -0.01 },
		],
		type: { align: 'center', entrance: 'drop', dress: 'plain' },
		cuts: ['flare'],
		lists: {
			backdrops: ['festoon', 'lounge', 'fairy'],
			flats: ['lounge', 'festoon'],
			today: ['lounge', 'threshold'],
			closeUps: ['lounge', 'fairy'],
		},
		table: 'walnut',
		outdoors: 'painted',
		roams: false,
		openings: ['table'],
		views: ['table', 'solo', 'table', 'floor'],
	},
	candlelit: {
		pairings: [{ lead: 'spaced', punch: 'editorial', capitals: false, tracking: -0.03 }],
		type: { align: 'left', entrance: 'drop', dress: 'glow' },
		cuts: ['flare'],
		lists: {
			backdrops: ['pillars', 'cloister', 'votives', 'lounge'],
			flats: ['votives', 'pillars'],
			today: ['daybreak', 'cloister'],
			closeUps: ['lounge'],
		},
		table: 'oak',
		outdoors: 'painted',
		roams: false,
		openings: ['table'],
		views: ['table', 'solo', 'floor'],
	},
} satisfies Record<string, Treatment>;
export type TreatmentName = keyof typeof TREATMENTS;

/** The treatments that suit each kind of product. Its ads take them in turn. */
// prettier-ignore
export const SUITED: Record<ProductKind, TreatmentName[]> = {
	skincare:    ['water', 'sunlit', 'dappled', 'magazine'],
	makeup:      ['magazine', 'lamp', 'sunlit', 'dappled'],
	hair:        ['water', 'sunlit', 'lamp', 'magazine'],
	fragrance:   ['soiree', 'magazine', 'water', 'lamp'],
	clothes:     ['dappled', 'scrapbook', 'sunlit', 'magazine'],
	shoes:       ['sunlit', 'lamp', 'magazine', 'cinema'],
	bags:        ['dappled', 'cinema', 'magazine', 'sunlit'],
	jewellery:   ['magazine', 'soiree', 'cinema', 'water'],
	food:        ['dappled', 'cinema', 'scrapbook', 'sunlit'],
	drinks:      ['sunlit', 'dappled', 'cinema', 'magazine'],
	// Never dappled, whose bright colours would draw children.
	alcohol:     ['cinema', 'magazine', 'neon', 'soiree'],
	supplements: ['water', 'sunlit', 'dappled', 'magazine'],
	kitchen:     ['scrapbook', 'sunlit', 'dappled', 'cinema'],
	home:        ['sunlit', 'magazine', 'cinema', 'scrapbook'],
	cleaning:    ['dappled', 'water', 'sunlit', 'magazine'],
	electronics: ['neon', 'lamp', 'magazine', 'cinema'],
	fitness:     ['neon', 'cinema', 'sport', 'lamp'],
	outdoors:    ['cinema', 'magazine', 'scrapbook', 'sunlit'],
	pets:        ['scrapbook', 'dappled', 'sunlit', 'cinema'],
	baby:        ['sunlit', 'scrapbook', 'water', 'magazine'],
	toys:        ['dappled', 'scrapbook', 'sunlit', 'cinema'],
	stationery:  ['magazine', 'sunlit', 'dappled', 'scrapbook'],
	car:         ['sunlit', 'neon', 'cinema', 'magazine'],
	general:     ['cinema', 'dappled', 'magazine', 'sunlit'],
};
