import type { ScreenGroup } from '../../navigation/routes';

export const myPageScreens: ScreenGroup = {};
