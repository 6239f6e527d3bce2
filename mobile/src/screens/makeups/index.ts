import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const makeupScreens: ScreenGroup = {
  MakeupRequest: onDemand(
    async () => (await import('./MakeupRequestScreen')).MakeupRequestScreen,
    'childId',
    'missedSessionId',
  ),
  Makeups: onDemand(
    async () => (await import('./MakeupsScreen')).MakeupsScreen,
  ),
};

export const makeupAdminScreens: ScreenGroup = {
  MakeupApprovals: onDemand(
    async () => (await import('./MakeupApprovalsScreen')).MakeupApprovalsScreen,
  ),
};
