import { serverApi } from '@hoopbell/domain';
import { sql } from 'kysely';
import { entriesOf } from '../repeats/journal';
import { route } from './route';

export const serverRoutes = [
  route(serverApi.health, async ({ db }) => {
    await sql`select 1`.execute(db);
    return { status: 'ok' as const };
  }),
  route(serverApi.received, async (context, request) => {
    const entries = await entriesOf(context, request);
    return {
      received: entries.length > 0,
      made: entries.some(entry => entry.recordId),
    };
  }),
  route(serverApi.capabilities, async ({ sms, mail, billing }) => ({
    sms: Boolean(sms),
    email: Boolean(mail),
    cards: Boolean(billing),
  })),
];
