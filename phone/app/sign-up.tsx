export { SignUpScreen as default } from '../src/accounts/signUpScreen';
