import type { ScreenGroup } from '../../navigation/routes';
import { LegalScreen } from './LegalScreen';
import { SignUpScreen } from './SignUpScreen';

export const signUpScreens: ScreenGroup = {
  SignUp: SignUpScreen,
  Legal: LegalScreen,
};
