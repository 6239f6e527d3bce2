import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const newsAdminScreens: ScreenGroup = {
  Reports: onDemand(
    async () => (await import('./ReportsScreen')).ReportsScreen,
  ),
};
