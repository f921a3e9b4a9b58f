import { itemAt } from '../lists';
import type { Film } from '../render/frame';
import { shotFilm } from './shot/shot';
import { sceneShots } from './story/storyboard';
import type { SceneInput } from './types';

/** The draws of any time inside one scene. */
export function sceneFilm(input: SceneInput): Film {
	const shots = sceneShots(input).map(shot => ({ startSec: shot.startSec, film: shotFilm(shot, input) }));
	return seconds => (shots.findLast(shot => shot.startSec <= seconds + 1e-6) ?? itemAt(shots, 0)).film(seconds);
}
