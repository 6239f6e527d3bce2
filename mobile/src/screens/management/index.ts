import type { ScreenGroup } from '../../navigation/routes';

export const managementScreens: ScreenGroup = {};
