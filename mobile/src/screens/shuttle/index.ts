import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const shuttleScreens: ScreenGroup = {
  Shuttle: onDemand(
    async () => (await import('./ShuttleScreen')).ShuttleScreen,
    'date',
  ),
  Run: onDemand(async () => (await import('./RunScreen')).RunScreen, 'runId'),
  DayRide: onDemand(
    async () => (await import('../ridePlans/DayRideScreen')).DayRideScreen,
    'sessionId',
    'childId',
  ),
};
