export { describeScene } from './describe';
export { sceneFilm } from './film';
export type { SceneDescription, SceneInput } from './types';
