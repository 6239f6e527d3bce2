import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const termScreens: ScreenGroup = {
  ChangeClass: onDemand(
    async () => (await import('./ChangeClassScreen')).ChangeClassScreen,
    'enrollmentId',
  ),
  Leave: onDemand(
    async () => (await import('./LeaveScreen')).LeaveScreen,
    'enrollmentId',
  ),
};

export const termAdminScreens: ScreenGroup = {
  ChangeRequests: onDemand(
    async () => (await import('./ChangeRequestsScreen')).ChangeRequestsScreen,
  ),
};
