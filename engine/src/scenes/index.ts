export { describeScene } from './describe';
export { sceneFilm } from './film';
