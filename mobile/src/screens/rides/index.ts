import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const ridesScreens: ScreenGroup = {
  Rides: onDemand(async () => (await import('./RidesScreen')).RidesScreen),
  RideRequest: onDemand(
    async () => (await import('./RideRequestScreen')).RideRequestScreen,
    'enrollmentId',
  ),
};
