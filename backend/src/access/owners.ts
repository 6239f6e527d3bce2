import { RECORD_KINDS, type RecordKind } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Owners } from '../context';
import { LIGHT } from '../db/batched';
import type { Db } from '../db/connect';
import { hotRead } from '../db/hotRead';

const branchOfClass = (classId: string) =>
  `(select branch_id from classes where id = ${classId}) as branch_id`;
const familyOfChild = (childId: string) =>
  `(select family_id from children where id = ${childId}) as family_id`;

const OF_ENROLLMENT = `${branchOfClass('e.class_id')}, ${familyOfChild('e.child_id')}`;
const throughInvoice = (invoiceId: string) =>
  `join invoices i on i.id = ${invoiceId} join enrollments e on e.id = i.enrollment_id`;

/** The branches with such an enrollment `e` of such a child `ch`, and the one whose desk entered such a family `f`. With `listed`, also those that entered such a child. */
const branchesWith = (
  enrollments: string,
  families: string,
  { listed = false } = {},
) => `array(
  select (select branch_id from classes where id = e.class_id)
  from children ch, lateral (select * from enrollments where child_id = ch.id offset 0) e where ${enrollments}
  union select branch_id from families f where ${families} and branch_id is not null
  ${listed ? `union select branch_id from children ch, lateral (select * from listed_children where child_id = ch.id offset 0) l where ${enrollments}` : ''})::text[] as branch_ids`;
const HAS_SEAT = "e.status in ('pending', 'active')";
const NOT_ELSEWHERE = `(first_guardian_id is null or not exists (
  select from children ch join enrollments e on e.child_id = ch.id where ch.family_id = f.id and ${HAS_SEAT}))`;
const LIVE_CHILD =
  'family_id from (select * from children where deleted_at is null) r';

interface Lookup {
  /** Selects the `Owners` of the record `r`. */
  owners: string;
  /** An outsider is told that it does not exist, and not that it is someone else's. */
  secret?: true;
}

const onInvoice = (records: string): Lookup => ({
  secret: true,
  owners: `${OF_ENROLLMENT} from (select * from ${records}) r ${throughInvoice('r.invoice_id')}`,
});

export const LOOKUPS: Record<RecordKind, Lookup> = {
  branches: { owners: 'r.id as branch_id from branches r' },
  classes: { owners: 'branch_id from classes r' },
  messages: { owners: 'branch_id from chat_messages r' },
  sessions: { owners: `${branchOfClass('r.class_id')} from sessions r` },
  makeups: {
    owners: `${branchOfClass('s.class_id')}, ${familyOfChild('r.child_id')}
      from makeup_requests r join sessions s on s.id = r.missed_session_id`,
  },
  vans: { owners: 'branch_id from vans r' },
  stops: { owners: 'branch_id from stops r' },
  runs: { owners: 'branch_id from runs r join vans v on v.id = r.van_id' },
  'class-notices': {
    secret: true,
    owners: `${branchOfClass('r.class_id')} from class_notices r`,
  },
  imports: { secret: true, owners: 'branch_id from imports r' },
  statements: { secret: true, owners: 'branch_id from statements r' },
  closures: { secret: true, owners: 'branch_id from closures r' },
  families: {
    secret: true,
    owners: `${branchesWith('ch.family_id = r.id', 'f.id = r.id', { listed: true })}, r.id as family_id from families r`,
  },
  children: {
    secret: true,
    owners: `${branchesWith('ch.id = r.id', 'f.id = r.family_id and first_guardian_id is null', { listed: true })}, ${LIVE_CHILD}`,
  },
  // These two go by a family's and a child's id, and are closed to a branch that they have left.
  guardians: {
    secret: true,
    owners: `${branchesWith(`ch.family_id = r.id and ${HAS_SEAT}`, `f.id = r.id and ${NOT_ELSEWHERE}`)}, r.id as family_id from families r`,
  },
  'care-notes': {
    secret: true,
    owners: `${branchesWith(`ch.id = r.id and ${HAS_SEAT}`, 'f.id = r.family_id and first_guardian_id is null')}, ${LIVE_CHILD}`,
  },
  invitations: {
    secret: true,
    owners: `case when duty is not null then r.branch_id end as branch_id, r.family_id,
      ${branchesWith(`ch.family_id = r.family_id and ${HAS_SEAT}`, `f.id = r.family_id and ${NOT_ELSEWHERE}`)} from invitations r`,
  },
  enrollments: {
    secret: true,
    owners: `${OF_ENROLLMENT} from enrollments r join enrollments e using (id)`,
  },
  invoices: {
    secret: true,
    owners: `${OF_ENROLLMENT} from invoices r join enrollments e on e.id = r.enrollment_id`,
  },
  subscriptions: {
    secret: true,
    owners: `${OF_ENROLLMENT}, r.parent_id as payer_id
      from subscriptions r join enrollments e on e.id = r.enrollment_id`,
  },
  payments: {
    secret: true,
    owners: `${OF_ENROLLMENT}, r.parent_id as payer_id from payments r ${throughInvoice('r.invoice_id')}`,
  },
  refunds: onInvoice('refunds where payment_id is not null'),
  conversions: onInvoice('refunds where payment_id is null'),
  adjustments: onInvoice("adjustments where kind <> 'write_off'"),
  'write-offs': onInvoice("adjustments where kind = 'write_off'"),
};

const readers = new Map(
  RECORD_KINDS.map(kind => [
    kind,
    hotRead(
      { recordId: 'uuid' },
      ({ recordId }) =>
        sql<Owners>`select ${sql.raw(LOOKUPS[kind].owners)} where r.id = ${recordId} limit 1`,
      LIGHT,
    ),
  ]),
);

/** The one place that finds a record's branch, family and payer. */
export const ownersOf = async (db: Db, kind: RecordKind, recordId: string) =>
  (await readers.get(kind)?.(db, { recordId }))?.[0];
