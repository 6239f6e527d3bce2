import {
  type DepositFamily,
  type PayingFamily,
  Problem,
  takesMoney,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { everBilled, firstBillMonth } from '../tuition/payingAhead';

/** What tells one family from its namesake. */
export async function particularsOf(
  db: Db,
  branchId: string,
  familyIds: string[],
) {
  const seats = sql`children ch join enrollments e on e.child_id = ch.id join classes c on c.id = e.class_id where ch.family_id = f.id and c.branch_id = ${branchId}`;
  const { rows } = await sql<
    Pick<
      DepositFamily,
      'id' | 'name' | 'phoneEnd' | 'classTitles' | 'billed' | 'firstBillMonth'
    > & { children: { name: string; grade: number; schoolYear: number }[] }
  >`
    select f.id, f.name, right(coalesce(f.phone, f.debt_phone, ''), 4) as phone_end,
      (select json_agg(json_build_object('name', name, 'grade', grade, 'schoolYear', school_year) order by name) from children where family_id = f.id) as children,
      array(select distinct c.title from ${seats} and e.status in ('pending', 'active')) as class_titles,
      ${everBilled(sql.ref('f.id'), branchId)} as billed, ${firstBillMonth(sql.ref('f.id'), branchId)} as first_bill_month
    from family_contacts f where f.id = any(${familyIds})`.execute(db);
  return rows;
}

export async function assertTakesMoney(
  db: Db,
  branchId: string,
  { id, childNames }: PayingFamily,
) {
  if (!(await particularsOf(db, branchId, [id])).some(takesMoney))
    throw new Problem('deposit_never_billed', {
      values: { names: childNames.join(', ') },
    });
}
