import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const absencesScreens: ScreenGroup = {
  Away: onDemand(
    async () => (await import('./AwayScreen')).AwayScreen,
    'childId',
  ),
};
