import type { ScreenGroup } from '../../navigation/routes';
import { CheckInCodeScreen } from '../roster/CheckInCodeScreen';
import { RosterHistoryScreen } from '../roster/RosterHistoryScreen';
import { RosterScreen } from '../roster/RosterScreen';
import { ShuttleScreen } from './ShuttleScreen';

export const adminScreens: ScreenGroup = {
  Roster: RosterScreen,
  RosterHistory: RosterHistoryScreen,
  CheckInCode: CheckInCodeScreen,
  Shuttle: ShuttleScreen,
};
