import type { Screens } from '../../navigation/routes';
import { AcceptInvitationScreen } from './AcceptInvitationScreen';
import { CodeSignInScreen } from './CodeSignInScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

/** The signed-out stack. The first entry is its initial route. */
export const signedOutScreens: Screens = {
  SignIn: SignInScreen,
  AcceptInvitation: AcceptInvitationScreen,
  CodeSignIn: CodeSignInScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};
