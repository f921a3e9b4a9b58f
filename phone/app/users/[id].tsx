export { UserScreen as default } from '../../src/console/userScreen';
