import type { ScreenGroup } from '../../navigation/routes';
import { needing } from '../system/NoSuchPageScreen';
import { DeskCodeScreen } from './DeskCodeScreen';
import { NewPasswordScreen } from './NewPasswordScreen';
import { RequestCodeScreen } from './RequestCodeScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';
import { StartScreen } from './StartScreen';

export const authScreens: ScreenGroup = {
  Welcome: StartScreen,
  SignIn: SignInScreen,
  DeskCode: DeskCodeScreen,
  RequestCode: needing(['purpose'], RequestCodeScreen),
  SignInCode: needing(['identifier'], SignInCodeScreen),
  NewPassword: needing(['identifier'], NewPasswordScreen),
};
