import type { ScreenGroup } from '../../navigation/routes';
import { NewPasswordScreen } from './NewPasswordScreen';
import { RequestCodeScreen } from './RequestCodeScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';
import { StartScreen } from './StartScreen';

export const authScreens: ScreenGroup = {
  Welcome: StartScreen,
  SignIn: SignInScreen,
  RequestCode: RequestCodeScreen,
  SignInCode: SignInCodeScreen,
  NewPassword: NewPasswordScreen,
};
