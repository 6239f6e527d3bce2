import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const branchesScreens: ScreenGroup = {
  BranchDetails: onDemand(
    async () => (await import('./BranchDetailsScreen')).BranchDetailsScreen,
  ),
};

export const branchMenuScreens: ScreenGroup = {
  BranchMenu: onDemand(
    async () => (await import('./BranchMenuScreen')).BranchMenuScreen,
  ),
  BranchMore: onDemand(
    async () => (await import('./BranchMenuScreen')).BranchMoreScreen,
  ),
};
