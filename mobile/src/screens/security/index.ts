import type { ScreenGroup } from '../../navigation/routes';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ConfirmChannelScreen } from './ConfirmChannelScreen';
import { SecurityScreen } from './SecurityScreen';

export const securityScreens: ScreenGroup = {
  Security: SecurityScreen,
  ChangePassword: ChangePasswordScreen,
  ConfirmChannel: ConfirmChannelScreen,
};
