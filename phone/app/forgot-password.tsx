export { ForgotPasswordScreen as default } from '../src/accounts/forgotPasswordScreen';
