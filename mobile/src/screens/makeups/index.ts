import type { ScreenGroup } from '../../navigation/routes';
import { MakeupApprovalsScreen } from './MakeupApprovalsScreen';
import { MakeupRequestScreen } from './MakeupRequestScreen';
import { MakeupsScreen } from './MakeupsScreen';

export const makeupScreens: ScreenGroup = {
  MakeupRequest: MakeupRequestScreen,
  Makeups: MakeupsScreen,
};

export const makeupAdminScreens: ScreenGroup = {
  MakeupApprovals: MakeupApprovalsScreen,
};
