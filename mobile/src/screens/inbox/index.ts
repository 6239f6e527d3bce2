import type { ScreenGroup } from '../../navigation/routes';

export const inboxScreens: ScreenGroup = {};
