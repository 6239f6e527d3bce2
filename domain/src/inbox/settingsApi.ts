import * as z from 'zod';
import { endpoint, noInput } from '../core/endpoint';
import { noticeSwitchesSchema, OUTGOING_TOPICS } from './outgoing';

const settings = z.object({
  switches: noticeSwitchesSchema,
  /** The topics of which this account can hear at all. */
  topics: z.array(z.enum(OUTGOING_TOPICS)),
  /** One of its families has another guardian. */
  sharesFamily: z.boolean(),
});

export const noticeSettingsApi = {
  read: endpoint({
    method: 'GET',
    path: '/me/notice-settings',
    action: 'account.use',
    summary: 'Which notices also reach the caller by text or e-mail',
    input: noInput,
    output: settings,
    offline: true,
  }),
  change: endpoint({
    method: 'PATCH',
    path: '/me/notice-settings',
    action: 'account.use',
    summary:
      'Turn some of those on or off; the app shows every notice regardless',
    input: noticeSwitchesSchema.partial(),
    output: settings,
  }),
};
