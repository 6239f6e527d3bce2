import type { FamilyAtBranch } from '@hoopbell/domain';
import { type Expression, sql } from 'kysely';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { onLeave } from '../../seats/terms';
import { issueFor } from './issue';

// Money is kept on an invoice, so a family that pays before its first one is billed early.

type FamilyId = string | Expression<unknown>;

const seatsOf = (familyId: FamilyId, branchId: string) => sql`
  (select id from children where family_id = ${familyId} offset 0) kin,
  lateral (select * from enrollments where child_id = kin.id offset 0) e
  where (select branch_id from classes where id = e.class_id) = ${branchId}`;

export const everBilled = (familyId: FamilyId, branchId: string) =>
  sql<boolean>`exists (select from ${seatsOf(familyId, branchId)} and exists (select from invoices where enrollment_id = e.id offset 0))`;

/** The month that a family's first invoice will be for. Null if it has had one, or none is coming. */
export const firstBillMonth = (familyId: FamilyId, branchId: string) => sql<
  string | null
>`case when not ${everBilled(familyId, branchId)} then (
  select min(e.start_month) from ${seatsOf(familyId, branchId)} and e.status = 'active'
    and coalesce(e.start_month <= e.end_month, true) and not ${onLeave(sql.ref('e.start_month'))}) end`;

/** Issues that month's invoices now, and gives their ids. The caller holds the family's locks. */
export async function issueFirstBill(
  trx: Db,
  { familyId, branchId }: FamilyAtBranch,
  now: Date,
) {
  const { rows } = await sql<{ id: string; month: string | null }>`
    select e.id, ${firstBillMonth(familyId, branchId)} as month from ${seatsOf(familyId, branchId)}`.execute(
    trx,
  );
  const month = rows[0]?.month;
  return month ? issueFor(trx, idsOf(rows), now, month) : [];
}
