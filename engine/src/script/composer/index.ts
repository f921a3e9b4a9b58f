export { composeDraft } from './draft';
export type { ShelfName } from './library/types';
export { fetchComposerModels, type Placement, placeProduct } from './placement';
