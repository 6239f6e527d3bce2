import type { ScreenGroup } from '../../navigation/routes';

export const newsAdminScreens: ScreenGroup = {};
