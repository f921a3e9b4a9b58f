import { mix } from '../../paint/colour';
import { BOTH_SIDES, type Kit, type Piece, spaced } from './kit';
import { linear, scaled } from './optics/tint';
import type { Opening, Surface, Vector } from './optics/types';
import { boards, darker, matt, patterned, STEEL_DUCT, stripes, timber } from './surfaces';

const QUARTER = Math.PI / 2;
/** Walls are dressed this far toward the lens, and the ceiling a little further. */
const SEEN_DEPTH = 3;

type Gap = Pick<Opening, 'side' | 'middle' | 'width' | 'bottom' | 'top'> & Partial<Opening>;

/** Builds a piece against a wall, `along` it. */
export function against(kit: Kit, side: Opening['side'], along: number, piece: Piece): void {
	if (side === 'back') {
		kit.at([along, 0, 0], piece);
	} else {
		const [x, turn] = side === 'left' ? [kit.shell.left, QUARTER] : [kit.shell.right, -QUARTER];
		kit.at([x, 0, along], piece, { turn });
	}
}

/** The way to the sun. Each window has its own, aimed as a lamp is on a film set, so that its patch is in the picture. */
function sunFor({ mood, random, shell }: Kit, { side, middle, bottom, top }: Gap): Vector | null {
	const [centre, aside] = [(bottom + top) / 2, random.between(-0.35, 0.35)];
	const onWall = 1.75 - mood.slope * 1.4;
	const ways: Partial<Record<Opening['side'], Vector>> = {
		back: [middle - 0.55 + aside * 1.5, centre, mood.slope * 1.4 - 2.6],
		left: [shell.left + aside, centre - onWall + 0.1, middle],
		right: [shell.right + Math.sign(aside) * 0.75, centre - onWall, middle],
		ceiling: [middle - 0.2 + aside, shell.height - onWall, centre],
	};
	return mood.sun > 0 ? (ways[side] ?? null) : null;
}

function curtain(kit: Kit, cloth: Surface, x: number, top: number): void {
	for (const [fold, along] of spaced(-0.13, 0.13, 5).entries()) {
		const radius = kit.random.between(0.036, 0.05);
		kit.drum(cloth, [x + along, 0.02, 0.1 + (fold % 2) * 0.035], radius * 1.15, top, radius * 0.8);
	}
}

function dressWindow(kit: Kit, { width, bottom, top, arched }: Opening, dressing: string): void {
	const { home, mood } = kit;
	if (bottom > 0.3) {
		kit.box(home.white, [0, bottom - 0.04, 0], [width + 0.14, 0.04, 0.1]);
	}
	if (dressing === 'shutters') {
		const louvres = patterned(home.colours.paint, darker(home.colours.paint, 0.3), stripes(0.07, 0.3, true));
		const height = top - bottom - (arched ? width * 0.3 : 0);
		BOTH_SIDES.forEach(side => kit.box(louvres, [side * (width / 2 + 0.15), bottom, 0.02], [0.28, height, 0.04]));
	} else if (dressing === 'sheers' || dressing === 'drapes') {
		const cloth =
			dressing === 'sheers'
				? { ...matt('#f4eee2'), glow: 0.01 + mood.skylight * 0.22 }
				: matt(mix(home.colours.dyes[0], '#ecdfcc', 0.45));
		kit.drapes.add(cloth);
		kit.rod(home.metal, [-width / 2 - 0.3, top + 0.14, 0.11], [width / 2 + 0.3, top + 0.14, 0.11], 0.013);
		BOTH_SIDES.forEach(side => curtain(kit, cloth, side * (width / 2 + 0.05), top + 0.1));
	}
}

/** Cuts a window in the home's style, and lets the sky and the sun in by it. */
export function glaze(kit: Kit, gap: Gap, dressing = kit.home.style.dressing): void {
	const { home, mood, shell } = kit;
	const { pane, ...look } = home.style.window;
	const { side, middle, width, bottom, top } = gap;
	const opening: Opening = {
		...look,
		arched: look.arched && side !== 'ceiling' && top - bottom > width * 0.8,
		columns: Math.max(2, Math.round(width / pane[0])),
		rows: Math.max(1, Math.round((top - bottom) / pane[1])),
		frame: home.frame,
		slatsTo: dressing === 'blinds' ? bottom + (top - bottom) * 0.3 : Infinity,
		sheer: dressing === 'sheers' ? 0.45 : 0,
		sun: sunFor(kit, gap),
		...gap,
	};
	shell.openings.push(opening);
	const area = Math.min(3.2, width * (top - bottom));
	const sky = {
		colour: scaled(mood.window, area * 0.75),
		size: Math.sqrt(area) / 2,
		spread: [1, 0, 0],
		edge: [0, 0.8],
	} as const;
	const centre = (top + bottom) / 2;
	if (side === 'ceiling') {
		kit.light({ ...sky, place: [middle, shell.height + 0.1, centre], axis: [0, -1, 0] });
		return;
	}
	against(kit, side, middle, () => {
		kit.light({ ...sky, place: [0, centre, -0.1], axis: [0, 0, 1] });
		dressWindow(kit, opening, dressing);
		for (let light = 0; light < 16 && opening.beyond === 'city'; light++) {
			const place: Vector = [kit.random.between(-2, 2), kit.random.between(0.6, 2.3), -2.5];
			const colour = kit.random.pick(['#ffc880', '#ffc880', '#ffe8c8', '#ff9878']);
			kit.spark(place, linear(colour, kit.random.between(0.2, 0.9) * mood.daylight.neighbours));
		}
	});
}

/** An open doorway in the back wall, with a bright room beyond it. */
export function doorway(kit: Kit, middle: number): void {
	const { home, mood, shell } = kit;
	const { arched } = home.style.window;
	const [width, top] = [1.05, arched ? 2.5 : 2.3];
	const unglazed = { columns: 1, rows: 1, bar: 0, frame: home.white, slatsTo: Infinity, sheer: 0, sun: null };
	shell.openings.push({ side: 'back', middle, width, bottom: -0.1, top, arched, beyond: 'room', ...unglazed });
	const colour = scaled(mood.daylight.nextRoom, 1.6);
	kit.light({ place: [middle, 1.4, -0.3], colour, size: 0.4, axis: [0, 0, 1], spread: [1, 0, 0], edge: [0.3, 0.9] });
	if (!arched) {
		kit.at([middle, 0, 0], () => architrave(kit, width, top));
	}
}

export function architrave(kit: Kit, width: number, top: number): void {
	BOTH_SIDES.forEach(side => kit.box(kit.home.white, [side * (width / 2 + 0.05), 0, 0], [0.1, top, 0.05]));
	kit.box(kit.home.white, [0, top, 0], [width + 0.24, 0.11, 0.06]);
}

/** Calls `build` for each stretch of the back and left walls that has no opening between two heights. */
function alongWalls(kit: Kit, low: number, high: number, build: (width: number) => void): void {
	const { left, right, openings } = kit.shell;
	for (const [side, start, end] of [
		['back', left, right],
		['left', 0, SEEN_DEPTH],
	] as const) {
		const gaps = openings.filter(gap => gap.side === side && gap.bottom < high && gap.top > low);
		const edges = [start, ...gaps.flatMap(gap => [gap.middle - gap.width / 2, gap.middle + gap.width / 2]), end];
		edges.sort((a, b) => a - b);
		for (let edge = 0; edge < edges.length; edge += 2) {
			const [from = 0, to = 0] = edges.slice(edge);
			against(kit, side, (from + to) / 2, () => build(to - from));
		}
	}
}

/** Faces the walls up to a height. */
export function wainscot(kit: Kit, surface: Surface, height: number): void {
	alongWalls(kit, 0, 0.5, width => kit.box(surface, [0, 0, 0], [width, Math.min(height, 0.65), 0.02]));
	alongWalls(kit, 0.65, height, width => {
		kit.box(surface, [0, 0.65, 0], [width, height - 0.65, 0.02]);
		kit.box(kit.home.white, [0, height, 0], [width, 0.04, 0.035]);
	});
}

function moulding(kit: Kit, width: number, bottom: number, top: number): void {
	const count = Math.round(width / 0.8);
	const [wide, surface] = [width / count - 0.18, matt(mix(kit.home.colours.wall, '#ffffff', 0.45))];
	for (const x of spaced((wide + 0.18 - width) / 2, (width - wide - 0.18) / 2, count)) {
		[bottom, top].forEach(y => kit.box(surface, [x, y, 0], [wide, 0.028, 0.024]));
		BOTH_SIDES.forEach(side => kit.box(surface, [x + (side * wide) / 2, bottom, 0], [0.028, top - bottom, 0.024]));
	}
}

/** The skirting, and whatever the style puts above it. Call it once the openings are cut. */
export function trimWalls(kit: Kit): void {
	const { style, colours, white } = kit.home;
	alongWalls(kit, 0, 0.15, width => kit.box(white, [0, 0, 0], [width, 0.13, 0.03]));
	if (style.dado === 'boards') {
		const paint = mix(colours.paint, '#ffffff', 0.3);
		wainscot(kit, patterned(paint, darker(paint, 0.22), stripes(0.11, 0.14)), 1.15);
	} else if (style.dado === 'panels') {
		alongWalls(kit, 0.2, 0.8, width => moulding(kit, width, 0.26, 0.8));
		alongWalls(kit, 1, 2.8, width => moulding(kit, width, 1, 2.85));
	}
}

export function trimCeiling(kit: Kit, overhead = kit.home.style.overhead): void {
	const { shell, home } = kit;
	const { left, right, height } = shell;
	const span = (surface: Surface, z: number, deep: number, thick: number) =>
		kit.box(surface, [(left + right) / 2, height - deep, z], [right - left, deep, thick]);
	const paleWood = mix(home.colours.wood, '#f0e4d0', 0.3);
	if (overhead === 'beams') {
		spaced(0, 2.7, 5).forEach(z => span(timber(paleWood), z, 0.14, 0.13));
	} else if (overhead === 'rafters') {
		spaced(left + 0.3, right - 0.3, 8).forEach(x => kit.box(home.white, [x, height - 0.15, 0], [0.08, 0.15, 4]));
	} else if (overhead === 'slats') {
		shell.surfaces.ceiling = patterned(mix(paleWood, '#f8ecd8', 0.4), home.colours.wood, boards(0.15));
		spaced(left + 0.7, right - 0.7, 4).forEach(x => kit.box(home.white, [x, height - 0.17, 0], [0.1, 0.17, 4]));
	} else if (overhead === 'ducts') {
		kit.rod(STEEL_DUCT, [left, height - 0.3, 0.9], [right, height - 0.3, 0.9], 0.16);
		[0, 1.6].forEach(z => span(matt('#c8c4bc'), z, 0.2, 0.16));
	} else {
		for (const drop of [0.08, 0.16, 0.24]) {
			alongWalls(kit, height, height, width =>
				kit.box(home.white, [0, height - drop, 0], [width, drop, 0.24 - drop * 0.8]),
			);
		}
		[0.4, 0.26].forEach((radius, tier) => kit.drum(home.white, [0.3, height - 0.03 - tier * 0.03, 1.5], radius, 0.03));
	}
}
