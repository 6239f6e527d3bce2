import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const rosterScreens: ScreenGroup = {
  Roster: onDemand(
    async () => (await import('./RosterScreen')).RosterScreen,
    'sessionId',
  ),
  RosterHistory: onDemand(
    async () => (await import('./RosterHistoryScreen')).RosterHistoryScreen,
    'sessionId',
  ),
  CheckInCode: onDemand(
    async () => (await import('./CheckInCodeScreen')).CheckInCodeScreen,
    'sessionId',
  ),
};
