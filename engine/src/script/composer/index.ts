export { composeDraft } from './draft';
export { fetchComposerModels, type Placement, placeProduct } from './placement';
