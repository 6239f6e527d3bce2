import {
  isQuietHour,
  type NoticeContent,
  type OutgoingTopic,
  switchesOf,
  type TouchedSwitches,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context, SweepStep } from '../context';
import type { Db } from '../db/connect';
import { enqueue } from '../db/enqueue';
import { transaction } from '../db/transaction';
import { confirmedDestinationsOf, type Contacts } from './channels';
import { OUTGOING_KINDS, type OutgoingRule } from './outgoingKinds';

// A notice goes out in three steps. It is queued with the deed; it is addressed to one
// guardian once it is due; and sendOutgoing.ts sends it if it is still true.

export const outgoingRuleOf = ({ kind }: Pick<NoticeContent, 'kind'>) =>
  OUTGOING_KINDS[kind] as OutgoingRule<NoticeContent['data']> | undefined;

/** Queues those of the notices, just stored under `noticeIds`, whose kind also goes out. */
export async function queueOutgoing(
  { clock, mail, sms }: Context,
  trx: Db,
  notices: NoticeContent[],
  noticeIds: number[],
) {
  const outgoing = notices.flatMap(({ kind, data }) => {
    const rule = outgoingRuleOf({ kind });
    return rule && rule.only?.(data) !== false
      ? {
          kind,
          data,
          topic: rule.topic,
          urgent: rule.urgent?.(data, clock.now()),
        }
      : [];
  });
  if (outgoing.length === 0 || !(mail || sms)) return;

  await sql`
    insert into outgoing_notices (notice_id, household, topic, urgent)
    select distinct id, coalesce(family_id, parent_id), topic, urgent is true
    from notices join jsonb_to_recordset(${JSON.stringify(outgoing)})
      as outgoing(kind text, data jsonb, topic text, urgent boolean) using (kind, data)
    where id = any(${noticeIds})`.execute(trx);
  if (outgoing.some(notice => notice.urgent))
    await enqueue(trx, 'addressUrgent', {});
}

/** One account's waiting notices of one topic, for one family. */
interface Reader extends Contacts {
  household: string;
  topic: OutgoingTopic;
  noticeIds: number[];
  switches: TouchedSwitches | null;
}

const HOUSEHOLDS_AT_ONCE = 200;

/** Takes some households' waiting notices. Guardians with full access come first, the longest-standing first. */
async function takeWaiting(trx: Db, urgent: boolean) {
  const waiting = sql`state = 'waiting' and urgent = ${urgent}`;
  const { rows } = await sql<Reader>`
    with taken as (
      update outgoing_notices set state = 'addressed'
      where ${waiting} and household = any(array(
        select distinct household from outgoing_notices where ${waiting}
        order by household limit ${HOUSEHOLDS_AT_ONCE}))
      returning *, (select parent_id from notices where id = notice_id)),
    reader as (
      select household, topic, parent_id, json_agg(notice_id) as notice_ids
      from taken group by household, topic, parent_id)
    select household, topic, notice_ids, p.phone, p.email, p.phone_confirmed, p.email_confirmed,
      (select switches from notice_settings where parent_id = p.id)
    from reader join parents p on p.id = reader.parent_id
    left join guardians g on g.family_id = household and g.parent_id = p.id
    order by g.access <> 'full', g.created_at, p.id <> household`.execute(trx);
  return rows;
}

/** In each family, the first who can be reached and wants the topic, and whoever asked for a copy. */
function recipients(context: Context, readers: Reader[]) {
  const served = new Set<string>();
  return readers.filter(reader => {
    const switches = switchesOf(reader.switches);
    if (
      !switches[reader.topic] ||
      confirmedDestinationsOf(context, reader).length === 0
    )
      return false;
    const message = `${reader.household} ${reader.topic}`;
    const first = !served.has(message);
    served.add(message);
    return first || switches.ownCopy;
  });
}

async function address(
  context: Context,
  urgent: boolean,
  stopping?: AbortSignal,
) {
  const addressSome = async (trx: Db) => {
    const readers = await takeWaiting(trx, urgent);
    for (const { noticeIds } of recipients(context, readers))
      await enqueue(trx, urgent ? 'sendUrgent' : 'sendRoutine', { noticeIds });
    return readers.length;
  };
  while (!stopping?.aborted)
    if ((await transaction(context.db, addressSome)) === 0) return;
}

export const addressUrgent = (context: Context) => address(context, true);

/** It follows the sweep's other steps, so that all of a family's invoices share a message. */
export const addressRoutine: SweepStep = async (context, stopping) => {
  if (!isQuietHour(context.clock.now()))
    await address(context, false, stopping);
};
