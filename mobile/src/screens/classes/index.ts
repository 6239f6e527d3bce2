import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const classesScreens: ScreenGroup = {
  Timetable: onDemand(
    async () => (await import('./TimetableScreen')).TimetableScreen,
  ),
  NewClass: onDemand(
    async () => (await import('./NewClassScreen')).NewClassScreen,
  ),
  EditClass: onDemand(
    async () => (await import('./EditClassScreen')).EditClassScreen,
    'classId',
  ),
  CloseDays: onDemand(
    async () => (await import('./CloseDaysScreen')).CloseDaysScreen,
  ),
};
