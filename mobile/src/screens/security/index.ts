import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const securityScreens: ScreenGroup = {
  Security: onDemand(
    async () => (await import('./SecurityScreen')).SecurityScreen,
  ),
  ChangePassword: onDemand(
    async () => (await import('./ChangePasswordScreen')).ChangePasswordScreen,
  ),
  ConfirmChannel: onDemand(
    async () => (await import('./ConfirmChannelScreen')).ConfirmChannelScreen,
    'channel',
    'request',
  ),
};
