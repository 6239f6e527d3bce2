import type { ScreenGroup } from '../../navigation/routes';
import { InboxScreen } from './InboxScreen';

export const inboxScreens: ScreenGroup = { Inbox: InboxScreen };
