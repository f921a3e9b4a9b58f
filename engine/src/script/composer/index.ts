export { composeDraft } from './draft';
export type { ShelfName } from '../types';
export { fetchComposerModels, placeProduct } from './placement';
