import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const fleetScreens: ScreenGroup = {
  Fleet: onDemand(async () => (await import('./FleetScreen')).FleetScreen),
  Van: onDemand(async () => (await import('./FleetForms')).VanScreen),
  Stop: onDemand(async () => (await import('./FleetForms')).StopScreen),
  VanRecord: onDemand(
    async () => (await import('./VanRecordScreen')).VanRecordScreen,
  ),
  UsualRides: onDemand(
    async () =>
      (await import('../ridePlans/UsualRidesScreen')).UsualRidesScreen,
  ),
  UsualRide: onDemand(
    async () => (await import('../ridePlans/UsualRideScreen')).UsualRideScreen,
    'enrollmentId',
  ),
};
