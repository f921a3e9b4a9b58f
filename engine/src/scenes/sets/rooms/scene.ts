import { createNoise2D } from 'simplex-noise';
import { seededRandom } from '../../../random';
import type { RoomName } from '../../../script/depiction';
import type { Home } from './home';
import type { Mood } from './hours';
import { Kit } from './kit';
import { scaled } from './optics/tint';
import type { Opening, Scene, Shell } from './optics/types';
import { glaze } from './pieces/windows';
import { ROOMS } from './plans';

/** The walls run out of the top of the picture, so that the type has a plain ground. */
const WALL_HEIGHT = 5.8;

function emptyShell({ wall, plainWall, floor, ceiling }: Home): Shell {
	const surfaces = { back: wall, left: plainWall, right: plainWall, front: plainWall, floor, ceiling };
	return { left: -1.72, right: 3.3, height: WALL_HEIGHT, surfaces, openings: [] };
}

/** A window out of the picture, whose sun falls across the back of the room. */
function addUnseenWindow(kit: Kit): void {
	const dressing = kit.home.style.dressing === 'blinds' ? 'blinds' : 'bare';
	glaze(kit, { side: 'right', middle: 3.3, width: 1.2, bottom: 1.1, top: 2.75 }, dressing);
}

/** Film lamps, out of the picture, on the wall and the floor behind the person. */
function addWash(kit: Kit): void {
	const colour = scaled(kit.mood.lamp, 1.5);
	kit.light({ place: [0.2, 2.4, 1.7], colour, size: 0.4, axis: [-0.1, -0.75, -1], spread: [1, 0, 0], edge: [0.55, 1] });
	kit.light({ place: [0.4, 2.4, 1.7], colour, size: 0.4, axis: [0, -1, 0], spread: [1, 0, 0], edge: [0.75, 1] });
}

/** A copy with its fields in one order. Every ray reads the openings, and V8 is quick only if all have one shape. */
function uniform(opening: Opening): Opening {
	const { side, middle, width, bottom, top, arched, columns, rows, bar, frame, slatsTo, sheer, beyond, sun } = opening;
	return { side, middle, width, bottom, top, arched, columns, rows, bar, frame, slatsTo, sheer, beyond, sun };
}

/** A room, built and lit. Its shape follows from its name and the seed alone. */
export function sceneOf(name: RoomName, seed: string, home: Home, mood: Mood): Scene & Pick<Kit, 'drapes'> {
	const random = seededRandom('room', name, seed);
	const noise = createNoise2D(random.next);
	const kit = new Kit(home, mood, emptyShell(home), random);
	ROOMS[name].build(kit);
	if (!kit.shell.openings.some(({ side }) => side === 'left')) {
		addUnseenWindow(kit);
	}
	addWash(kit);
	const { shell, solids, lights, sparks, drapes } = kit;
	shell.openings = shell.openings.map(uniform);
	return { shell, solids, lights, sparks, drapes, noise, daylight: mood.daylight };
}
