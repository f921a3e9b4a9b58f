export { AdScreen as default } from '../../src/ads/adScreen';
