import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const colleagueScreens: ScreenGroup = {
  Staff: onDemand(async () => (await import('./StaffScreen')).StaffScreen),
  Colleague: onDemand(
    async () => (await import('./ColleagueScreen')).ColleagueScreen,
    'parentId',
  ),
  InviteStaff: onDemand(
    async () => (await import('./InviteStaffScreen')).InviteStaffScreen,
  ),
};

export const ownerScreens: ScreenGroup = {
  Branches: onDemand(
    async () => (await import('./BranchesScreen')).BranchesScreen,
  ),
  LegalDetails: onDemand(
    async () =>
      (await import('../branches/LegalDetailsScreen')).LegalDetailsScreen,
  ),
  BranchName: onDemand(
    async () => (await import('./BranchNameScreen')).BranchNameScreen,
  ),
};
