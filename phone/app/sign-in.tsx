export { SignInScreen as default } from '../src/accounts/signInScreen';
