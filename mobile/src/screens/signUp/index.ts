import type { ScreenGroup } from '../../navigation/routes';
import { InvitationScreen } from './InvitationScreen';
import { onDemand } from '../system/onDemand';

export const signUpScreens: ScreenGroup = {
  SignUp: onDemand(async () => (await import('./SignUpScreen')).SignUpScreen),
  Invitation: InvitationScreen,
  Legal: onDemand(
    async () => (await import('./LegalScreen')).LegalScreen,
    'document',
  ),
};
