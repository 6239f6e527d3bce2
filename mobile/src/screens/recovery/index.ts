import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const recoveryScreens: ScreenGroup = {
  SignInHelp: onDemand(
    async () => (await import('./SignInHelpScreen')).SignInHelpScreen,
  ),
};
