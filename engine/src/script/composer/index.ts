export { composeDraft } from './draft';
export { fetchComposerModels, placeProduct } from './placement';
