import { authScreens } from '../screens/auth';
import { signUpScreens } from '../screens/signUp';
import type { ScreenGroup } from './routes';

/** A browser's first visit waits for all that these import, so they import no signed-in screen. */
export const signedOutScreens: ScreenGroup = {
  ...authScreens,
  ...signUpScreens,
};
