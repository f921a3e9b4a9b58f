import { mix } from '../../../paint/colour';
import { BOTH_SIDES, type Kit, type Piece, spaced } from '../kit';
import { linear, scaled } from '../optics/tint';
import type { Opening, Surface, Vector } from '../optics/types';
import { darker, matt, patterned, stripes } from '../surfaces';

const QUARTER = Math.PI / 2;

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
