import {
  after,
  type AuditAction,
  type AuditFacts,
  MINUTE,
  topicOf,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext, Context } from '../context';
import type { Db } from '../db/connect';

/** Without a caller, it is a job or the operator's command. */
export type Actor = Pick<Context, 'clock'> &
  Partial<Pick<CallerContext, 'caller' | 'address'>>;

/**
 * Name the narrowest record: an invoice or an enrollment gives its child, family,
 * class and branch. An entry about a family or child that has no branch goes into
 * the log of each branch that entered the family or where it has enrolled.
 */
export interface NewAuditEntry {
  action: AuditAction;
  invoiceId?: string;
  enrollmentId?: string;
  classId?: string;
  childId?: string;
  familyId?: string;
  branchId?: string;
  /** The account that was acted on. */
  parentId?: string;
  /** Who did it, when that is not the caller. */
  actorId?: string;
  before?: AuditFacts;
  after?: AuditFacts;
  reason?: string | null;
}

/** An open screen fetches its record again and again, which is still one look. */
const ONE_LOOK_MS = 10 * MINUTE;

/** Writes to the log in one statement, in the transaction that does the deed. */
export async function audit(
  { clock, caller, address }: Actor,
  trx: Db,
  entries: NewAuditEntry | NewAuditEntry[],
) {
  const given = [entries].flat().map(entry => ({
    ...entry,
    actorId: entry.actorId ?? caller?.id,
    look: topicOf(entry.action) === 'viewed',
  }));
  if (given.length === 0) return;
  const now = clock.now();
  await sql`
    insert into audit_entries (branch_id, at, action, actor_id, origin,
      parent_id, family_id, child_id, class_id, invoice_id, before, after, reason)
    select branch.id, ${now}, n.action, "actorId",
      case when "actorId" = ${caller?.id} and branch.id = any(${Object.keys(caller?.duties ?? {})}) then ${address} end,
      "parentId", about.family_id, about.child_id, about.class_id, "invoiceId",
      coalesce(n.before, '{}'), coalesce(n.after, '{}'),
      -- A family that is erased already will not be erased again.
      case when not exists (select from family_contacts where id = about.family_id and deleted_at is not null offset 0)
        then n.reason end
    from jsonb_to_recordset(${JSON.stringify(given)}) as n(
      action text, "invoiceId" uuid, "enrollmentId" uuid, "classId" uuid, "childId" uuid, "familyId" uuid,
      "branchId" uuid, "parentId" uuid, "actorId" uuid, before jsonb, after jsonb, reason text, look boolean)
    left join lateral (
      select child_id, class_id from enrollments
      where id = coalesce("enrollmentId", (select enrollment_id from invoices where id = "invoiceId")) limit 1) e on true
    cross join lateral (
      select child_id, class_id,
        coalesce("familyId", (select family_id from children where id = child_id)) as family_id,
        coalesce("branchId", (select branch_id from classes where id = class_id)) as branch_id
      from (select coalesce("childId", e.child_id), coalesce("classId", e.class_id)) named (child_id, class_id)
      limit 1) about
    cross join lateral (
      select about.branch_id as id where about.branch_id is not null
      union
      select branch_id from families where about.branch_id is null and id = about.family_id and branch_id is not null
      union
      select (select branch_id from classes where id = taken.class_id)
      from children, lateral (select class_id from enrollments where child_id = children.id offset 0) taken
      where about.branch_id is null and children.family_id = about.family_id) branch
    where not look or not exists (
      select from audit_entries seen
      where seen.actor_id = "actorId" and seen.at between ${after(now, -ONE_LOOK_MS)} and ${now}
        and (seen.action, seen.branch_id, seen.parent_id, seen.family_id, seen.child_id)
          is not distinct from (n.action, branch.id, "parentId", about.family_id, about.child_id))`.execute(
    trx,
  );
}
