import { type Random, seededRandom } from '../../../random';
import { mix } from '../../paint/colour';
import type { Colourway } from '../palettes';
import type { Opening, Pattern, Surface } from './optics/types';
import { boards, chequers, chevrons, courses, darker, kilim, lattice, marble, matt, patterned } from './surfaces';
import { plaster, stripes, timber } from './surfaces';

/** What the rooms of one home have in common. */
interface Style {
	/** Its living rooms have low ceilings, with beams. */
	beamed?: true;
	window: Pick<Opening, 'arched' | 'bar' | 'beyond'> & { pane: readonly [width: number, height: number] };
	dressing: 'sheers' | 'drapes' | 'shutters' | 'blinds' | 'bare';
	shade: 'globe' | 'dome' | 'drum' | 'cone';
	mirror: 'round' | 'oblong' | 'arched';
	/** Mouldings, or boards, on the lower wall. */
	dado?: 'panels' | 'boards';
	/** Each is a choice of colours, between spaces. */
	walls: string;
	paints: string;
	woods: string;
	metal: string;
	frame: string;
	wall(colour: string): Surface;
	floor(wood: string, random: Random): Surface;
	tiles: Pattern;
	rug: Pattern;
}

function planks(wood: string, pattern = boards(0.17)): Surface {
	return patterned(wood, darker(wood, 0.26), pattern, 0.42);
}

const STYLES = {
	scandinavian: {
		window: { arched: false, bar: 0.02, beyond: 'trees', pane: [0.7, 1.3] },
		dressing: 'sheers',
		shade: 'globe',
		mirror: 'round',
		walls: '#f3f0ea #e8ecea #f2eae2',
		paints: '#b4c4b0 #b2c4d2 #e0cdb8',
		woods: '#dfbf94 #d8b488',
		metal: '#4a4846',
		frame: '#f4f2ec',
		wall: colour => plaster(colour, 0.03),
		floor: wood => planks(mix(wood, '#f0e8dc', 0.3), boards(0.2, 0.35)),
		tiles: courses(0.14, 0.14, 0, 0.25),
		rug: lattice,
	},
	loft: {
		window: { arched: false, bar: 0.015, beyond: 'city', pane: [0.36, 0.45] },
		dressing: 'bare',
		shade: 'dome',
		mirror: 'oblong',
		walls: '#c07c5c #cc9470 #b8806c',
		paints: '#6f8f8c #8a98a4 #7c9470',
		woods: '#b98a58 #c49868',
		metal: '#38383a',
		frame: '#3c3c40',
		wall: colour => patterned(colour, mix(colour, '#eadfd0', 0.75), courses(0.25, 0.085, 0.5, 0.5)),
		floor: (wood, random) => random.pick([planks(wood), { ...plaster('#b8b2aa', 0.14), gloss: 0.6 }]),
		tiles: courses(0.22, 0.1, 0.5, 0.2),
		rug: kilim,
	},
	mediterranean: {
		window: { arched: true, bar: 0.016, beyond: 'hills', pane: [0.55, 0.62] },
		dressing: 'shutters',
		shade: 'cone',
		mirror: 'arched',
		walls: '#f4e8d4 #f2dcc0 #f6f0e4 #f0d8c8',
		paints: '#7eaac0 #9cb494 #78b0ac',
		woods: '#c0905c #cca070',
		metal: '#b88c48',
		frame: '#b88c60',
		wall: colour => plaster(colour, 0.11),
		floor: (_, random) => patterned(random.pick(['#d08c64', '#dcc4a0']), '#e4ccb0', courses(0.34, 0.34, 0, 0.5), 0.45),
		tiles: chequers(0.17),
		rug: stripes(0.3, 0.25, true),
	},
	townhouse: {
		window: { arched: false, bar: 0.014, beyond: 'city', pane: [0.36, 0.5] },
		dressing: 'drapes',
		shade: 'drum',
		mirror: 'oblong',
		dado: 'panels',
		walls: '#c4d2c4 #c4d2e0 #ecd0c8 #ece4d4',
		paints: '#6c8ca4 #7c9c88 #e4dccc',
		woods: '#b88458 #c89c6c',
		metal: '#d0a450',
		frame: '#f6f2ea',
		wall: colour => plaster(colour, 0.03),
		floor: wood => planks(wood, chevrons),
		tiles: courses(0.22, 0.1, 0.5, 0.12),
		rug: kilim,
	},
	midCentury: {
		window: { arched: false, bar: 0.02, beyond: 'trees', pane: [0.9, 2.4] },
		dressing: 'blinds',
		shade: 'globe',
		mirror: 'round',
		walls: '#90b8b0 #b0b888 #9cb0c8',
		paints: '#dcb050 #6ca8a4 #dc8c5c',
		woods: '#c4864c #ba8050',
		metal: '#d0a450',
		frame: '#9c6c44',
		wall: colour => patterned(colour, darker(colour, 0.18), boards(0.13, 0.3), 0.1),
		floor: (wood, random) => random.pick([planks(mix(wood, '#e8d0a8', 0.4)), { ...plaster('#d8d0c0'), gloss: 0.55 }]),
		tiles: courses(0.07, 0.22, 0, 0.4),
		rug: chequers(0.5),
	},
	cottage: {
		beamed: true,
		window: { arched: false, bar: 0.015, beyond: 'trees', pane: [0.3, 0.36] },
		dressing: 'drapes',
		shade: 'cone',
		mirror: 'arched',
		dado: 'boards',
		walls: '#f4ecd4 #f2e4dc #e4ecdc',
		paints: '#9cb8a0 #94b4cc #dcb8a4',
		woods: '#d0a46c #c49460',
		metal: '#c47c4c',
		frame: '#f6f2e6',
		wall: colour => patterned(colour, darker(colour, 0.09), stripes(0.16, 0.35)),
		floor: (wood, random) =>
			random.pick([planks(wood), patterned('#d4c8b4', '#a89880', courses(0.6, 0.45, 0.4, 0.5), 0.35)]),
		tiles: courses(0.13, 0.13, 0.5, 0.45),
		rug: stripes(0.16, 0.4),
	},
} satisfies Record<string, Style>;
type StyleName = keyof typeof STYLES;
export const STYLE_NAMES = Object.keys(STYLES) as StyleName[];

const SECOND_COLOURS = ['#d8a440', '#c47050', '#7c9c7c', '#5c7c9c', '#d8a498'];

/** The seed decides the style and the materials. The colourway only tints the paint and dyes the cloth. */
export function homeOf(seed: string, { deep, vivid, pale }: Colourway) {
	const random = seededRandom('home', seed);
	const name = random.pick(STYLE_NAMES);
	const style: Style = STYLES[name];
	const choose = (colours: string) => random.pick(colours.split(' '));
	const [wall, wood] = [mix(choose(style.walls), pale, 0.1), choose(style.woods)];
	const dye = mix(mix(vivid, deep, 0.35), '#b0a494', 0.3);
	const paint = random.pick([choose(style.paints), mix(dye, '#e4e0d4', 0.35)]);
	const dyes = [dye, random.pick(SECOND_COLOURS), mix(pale, '#e8dcc8', 0.4), '#efe8da'] as const;
	const floor = style.floor(wood, random);
	const finish = style.wall(wall);
	return {
		name,
		style,
		colours: { wall, wood, paint, dyes, worktop: random.pick([wood, wood, paint]) },
		floor,
		ceiling: matt(mix('#f4eee2', pale, 0.2)),
		wall: finish,
		/** Brick and panelling are kept to one wall. */
		plainWall: name === 'loft' || name === 'midCentury' ? plaster('#eee6d8') : finish,
		wood: timber(wood),
		paint: matt(paint, 0.12),
		metal: matt(style.metal, 1),
		frame: matt(style.frame),
		white: matt('#f4f1ea', 0.25),
		linen: matt('#ece2d0'),
		stone: marble('#efebe4'),
		tiles: patterned(
			random.pick(['#f2f0e8', mix(paint, '#ffffff', 0.5)]),
			mix(paint, '#b8b4a8', 0.4),
			style.tiles,
			0.5,
		),
		rug: patterned('#e2d6c0', mix(random.pick(dyes.slice(0, 2)), '#dccdb4', 0.6), style.rug),
		accent: matt(dye),
		cloths: dyes.map(colour => matt(colour)),
	};
}
export type Home = ReturnType<typeof homeOf>;
