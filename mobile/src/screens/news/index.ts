import type { ScreenGroup } from '../../navigation/routes';
import { ReportsScreen } from './ReportsScreen';

export const newsAdminScreens: ScreenGroup = { Reports: ReportsScreen };
