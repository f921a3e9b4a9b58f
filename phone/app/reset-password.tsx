export { ResetPasswordScreen as default } from '../src/accounts/resetPasswordScreen';
