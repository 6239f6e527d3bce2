import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const classNoticesScreens: ScreenGroup = {
  ClassNotices: onDemand(
    async () => (await import('./ClassNoticesScreen')).ClassNoticesScreen,
  ),
  NewClassNotice: onDemand(
    async () => (await import('./NewClassNoticeScreen')).NewClassNoticeScreen,
  ),
  ClassNotice: onDemand(
    async () => (await import('./ClassNoticeScreen')).ClassNoticeScreen,
    'id',
  ),
};
