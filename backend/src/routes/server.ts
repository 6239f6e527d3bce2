import { serverApi } from '@hoopbell/domain';
import { sql } from 'kysely';
import { route } from './route';

export const serverRoutes = [
  route(serverApi.health, async ({ db }) => {
    await sql`select 1`.execute(db);
    return { status: 'ok' as const };
  }),
  route(serverApi.capabilities, async ({ sms, mail, billing }) => ({
    sms: Boolean(sms),
    email: Boolean(mail),
    cards: Boolean(billing),
  })),
];
