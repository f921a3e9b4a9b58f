export { CreateScreen as default } from '../src/create/createScreen';
