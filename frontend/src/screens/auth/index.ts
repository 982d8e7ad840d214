import type { Screens } from '../../navigation/routes';
import { SignInScreen } from './SignInScreen';

/** The signed-out stack. The first entry is its initial route. */
export const signedOutScreens: Screens = { SignIn: SignInScreen };
