import type { ScreenGroup } from '../../navigation/routes';

export const makeupScreens: ScreenGroup = {};

export const makeupAdminScreens: ScreenGroup = {};
