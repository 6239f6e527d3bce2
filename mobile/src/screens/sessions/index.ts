import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const sessionsScreens: ScreenGroup = {
  Cancellations: onDemand(
    async () => (await import('./CancellationsScreen')).CancellationsScreen,
  ),
  Holidays: onDemand(
    async () => (await import('./HolidaysScreen')).HolidaysScreen,
  ),
};
