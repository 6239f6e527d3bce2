import type { ScreenGroup } from '../../navigation/routes';

export const signUpScreens: ScreenGroup = {};
