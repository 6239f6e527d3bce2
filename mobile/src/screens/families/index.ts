import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const familiesScreens: ScreenGroup = {
  Family: onDemand(
    async () => (await import('./FamilyScreen')).FamilyScreen,
    'parentId',
  ),
  UnpaidSeats: onDemand(
    async () => (await import('./UnpaidSeatsScreen')).UnpaidSeatsScreen,
  ),
  Visitors: onDemand(
    async () => (await import('../bars/VisitorsScreen')).VisitorsScreen,
  ),
};
