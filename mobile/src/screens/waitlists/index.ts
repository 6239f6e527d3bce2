import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const waitlistScreens: ScreenGroup = {
  Waitlists: onDemand(
    async () => (await import('./WaitlistsScreen')).WaitlistsScreen,
  ),
  Waitlist: onDemand(
    async () => (await import('./WaitlistScreen')).WaitlistScreen,
    'classId',
  ),
};
