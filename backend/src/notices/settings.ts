import {
  found,
  OUTGOING_TOPICS,
  switchesOf,
  type TouchedSwitches,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { familiesFor } from '../access/authorize';
import type { CallerContext } from '../context';
import type { Db } from '../db/connect';

export async function readNoticeSettings({ db, caller, scope }: CallerContext) {
  const { rows } = await sql<{
    switches: TouchedSwitches | null;
    sharesFamily: boolean;
  }>`
    select (select switches from notice_settings where parent_id = ${caller.id}),
      exists (select from guardians
        where family_id = any(${scope.familyIds}) and parent_id <> ${caller.id}) as shares_family`.execute(
    db,
  );
  const { switches, sharesFamily } = found(rows[0]);
  const pays = familiesFor(caller, 'tuition.pay').length > 0;
  const heard = {
    schedule: true,
    seats: pays,
    tuition: pays,
    shuttle: true,
    classNotices: true,
  };
  return {
    switches: switchesOf(switches),
    topics: OUTGOING_TOPICS.filter(topic => heard[topic]),
    sharesFamily,
  };
}

export async function changeNoticeSettings(
  context: CallerContext,
  switches: TouchedSwitches,
) {
  await sql`
    insert into notice_settings values (${context.caller.id}, ${JSON.stringify(switches)})
    on conflict (parent_id) do update set switches = notice_settings.switches || excluded.switches`.execute(
    context.db,
  );
  return readNoticeSettings(context);
}

export const eraseNoticeSettings = (trx: Db, parentId: string) =>
  trx.deleteFrom('noticeSettings').where('parentId', '=', parentId).execute();
