export { ACTION_NAMES, type ActionFacts, type ActionName, describeAction } from './actions';
export { castFor, castPerson } from './cast';
export { packFor } from './pack';
export { actionLayout, actionPoints, featuresProduct, figureDraw } from './picture';
export { actionSaid } from './said';
export type { ActionLayout, FigureLook, Framing, Person, Point } from './types';
export { actionsFor, type StoryActions } from './story';
