import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const marchScreens: ScreenGroup = {
  SchoolYear: onDemand(
    async () => (await import('./SchoolYearScreen')).SchoolYearScreen,
  ),
  ClassPlan: onDemand(
    async () => (await import('./ClassPlanScreen')).ClassPlanScreen,
    'classId',
  ),
};
