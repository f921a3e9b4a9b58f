import { mix } from '../../../paint/colour';
import { BOTH_SIDES, type Kit, spaced } from '../kit';
import type { Surface } from '../optics/types';
import { chequers, courses, darker, matt, patterned, stripes, timber } from '../surfaces';
import { against } from './windows';

/** Walls are dressed this far toward the lens. */
const SEEN_DEPTH = 3;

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

/** Lowers the ceiling onto beams, if the home has them. Call it before anything is hung from it. */
export function beamCeiling(kit: Kit): void {
	const { shell, home } = kit;
	if (!home.style.beamed) {
		return;
	}
	shell.height = 3.4;
	const oak = timber(mix(home.colours.wood, '#f0e4d0', 0.3));
	for (const z of spaced(0, 2.7, 5)) {
		kit.box(oak, [(shell.left + shell.right) / 2, shell.height - 0.14, z], [shell.right - shell.left, 0.14, 0.13]);
	}
}

/** Glazed tiles, large enough to be seen out of focus. */
export function glazedTiles(colour: string, width: number, height: number, stagger = 0): Surface {
	return patterned(colour, '#f4f8f8', courses(width, height, stagger, 0.14, 0.024), 0.4);
}

export function tiledFloor(kit: Kit): void {
	const { paint } = kit.home.colours;
	const chequered = patterned('#ece6da', mix(paint, '#a09c94', 0.55), chequers(0.5), 0.55);
	const flagged = patterned('#dcd4c8', '#b0a698', courses(0.55, 0.55, 0, 0.35), 0.55);
	kit.shell.surfaces.floor = kit.random.pick([chequered, flagged, kit.home.floor, kit.home.floor]);
}

export function rug(kit: Kit): void {
	kit.box(kit.home.cloths[2] ?? kit.home.linen, [0.45, 0, 1.15], [2.7, 0.008, 2.05]);
	kit.box(kit.home.rug, [0.45, 0, 1.27], [2.46, 0.011, 1.81]);
}
