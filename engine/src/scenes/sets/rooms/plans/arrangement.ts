import { mix } from '../../../paint/colour';
import type { Kit, Piece } from '../kit';
import { radiator } from '../pieces/furniture';
import { tallPlant } from '../pieces/plants';
import { beamCeiling, trimWalls } from '../pieces/trim';
import { gallery } from '../pieces/wallArt';
import { against, doorway, glaze } from '../pieces/windows';

export interface Room {
	/** For a prompt. */
	description: string;
	build: Piece;
	/** One of these stands just in front of the lens. */
	near: Piece[];
	/** Its light is cool, and steam hangs in it. */
	steamy?: true;
}

/** A window in the side wall, whose sun rakes across the back one. */
export function sideWindow(kit: Kit, dressing?: Parameters<typeof glaze>[2]): void {
	glaze(kit, { side: 'left', middle: 1.2, width: 1.3, bottom: 0.75, top: 2.65 }, dressing);
}

/** The ways that daylight comes in. Each says whether it leaves the middle of the back wall free. */
const DAYLIGHTS = {
	raking(kit) {
		sideWindow(kit);
		return true;
	},
	skylight(kit) {
		glaze(kit, { side: 'ceiling', middle: -0.5, width: 1.3, bottom: 0.5, top: 1.7, beyond: 'hills' }, 'bare');
		return true;
	},
	french(kit) {
		glaze(kit, { side: 'back', middle: 0.05, width: 1.35, bottom: 0.04, top: 2.55 });
		return false;
	},
	window(kit) {
		glaze(kit, { side: 'back', middle: 0.05, width: 1.2, bottom: 0.7, top: 2.55 });
		kit.at([0.05, 0, 0], radiator);
		return false;
	},
	wide(kit) {
		const widths = kit.home.style.window.arched ? [0.62, 0.62] : [1.5];
		widths.forEach((width, position) => {
			const middle = 0.05 + (position - (widths.length - 1) / 2) * 0.76;
			glaze(kit, { side: 'back', middle, width, bottom: 0.4, top: 2.7 }, widths.length > 1 ? 'bare' : undefined);
		});
		return false;
	},
	studio(kit) {
		[-0.45, 0.75].forEach(middle => glaze(kit, { side: 'back', middle, width: 1, bottom: 0.35, top: 2.95 }, 'bare'));
		sideWindow(kit);
		return false;
	},
	doorway(kit) {
		doorway(kit, 0.05);
		sideWindow(kit);
		return false;
	},
	windowless: () => true,
} satisfies Record<string, (kit: Kit) => boolean>;

interface Arrangement {
	daylights: (keyof typeof DAYLIGHTS)[];
	/** Behind the person, if no opening is there. It must be pale and calm. */
	middle: Piece;
	/** To either side of them, in either order. Each is about a metre wide. */
	flanks: readonly [Piece, Piece];
}

/** Gives some rooms of a home a back wall in colour. Brick and panelling are left as they are. */
export function paintWall({ home, shell, random }: Kit): void {
	const { paint, dyes, wall } = home.colours;
	const colour = mix(random.pick([paint, paint, dyes[0], dyes[1], wall]), wall, 0.35);
	if (shell.surfaces.back === home.plainWall) {
		shell.surfaces.back = home.style.wall(colour);
	}
}

/** Lays out a living room of any kind. */
export function arrange(kit: Kit, { daylights, middle, flanks }: Arrangement): void {
	beamCeiling(kit);
	paintWall(kit);
	const daylight = kit.random.pick(daylights);
	if (DAYLIGHTS[daylight](kit)) {
		kit.at([0.05, 0, 0], middle);
	}
	kit.random.shuffle(flanks).forEach((flank, position) => kit.at([position ? 1.35 : -1.2, 0, 0.03], flank));
	if (!kit.shell.openings.some(({ side }) => side === 'left')) {
		against(kit, 'left', 1, gallery);
	}
	kit.at([2.35, 0, 0.4], tallPlant);
	trimWalls(kit);
}
