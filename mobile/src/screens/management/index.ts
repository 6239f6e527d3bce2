import type { ScreenGroup } from '../../navigation/routes';
import { BranchDetailsScreen } from './BranchDetailsScreen';
import { BranchMenuScreen } from './BranchMenuScreen';
import { CancellationsScreen } from './CancellationsScreen';
import { CloseDaysScreen } from './CloseDaysScreen';
import { EditClassScreen } from './EditClassScreen';
import { FamiliesScreen } from './FamiliesScreen';
import { FamilyScreen } from './FamilyScreen';
import { NewClassScreen } from './NewClassScreen';
import { TimetableScreen } from './TimetableScreen';

export const managementScreens: ScreenGroup = {
  BranchMenu: BranchMenuScreen,
  BranchDetails: BranchDetailsScreen,
  Timetable: TimetableScreen,
  NewClass: NewClassScreen,
  EditClass: EditClassScreen,
  Cancellations: CancellationsScreen,
  CloseDays: CloseDaysScreen,
  Families: FamiliesScreen,
  Family: FamilyScreen,
};
