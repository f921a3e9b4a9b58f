export { StudioScreen as default } from '../../src/studio/studioScreen';
