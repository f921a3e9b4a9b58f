export { GoogleReturnScreen as default } from '../src/accounts/googleReturnScreen';
