import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const inboxScreens: ScreenGroup = {
  Inbox: onDemand(async () => (await import('./InboxScreen')).InboxScreen),
  NoticeSettings: onDemand(
    async () => (await import('./NoticeSettingsScreen')).NoticeSettingsScreen,
  ),
};
