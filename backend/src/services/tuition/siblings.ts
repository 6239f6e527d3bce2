import {
  childPayingInFull,
  factsOf,
  type FamilyAtBranch,
  groupsOf,
  type InvoiceLine,
  priceMonth,
} from '@hoopbell/domain';
import { type Expression, sql } from 'kysely';
import type { Db } from '../../db/connect';
import { onLeave } from '../../seats/terms';
import { feeBilled, feeOnFirst } from './classFees';
import { namedInvoices } from './invoices';
import { priceLines, storePrices } from './lines';

interface FamilyMonth extends FamilyAtBranch {
  month: string;
}

interface SiblingSeat extends FamilyMonth {
  childId: string;
  childName: string;
  classId: string;
  classTitle: string;
  fee: number;
  /** Its invoice for the month, unless it has none or the child has left that month. */
  invoice: { id: string; lines: InvoiceLine[] } | null;
}

/** The enrollment `e` pays for a month: by its invoice `i` for it or, with none yet, by its term. A month on leave is not paid for. */
const countsInMonth = (
  month: Expression<unknown>,
) => sql`not ${onLeave(month)} and case
  when i.id is null
  then e.status = 'active' and ${month} between e.start_month and coalesce(e.end_month, ${month})
  else i.status not in ('void', 'refunded') and i.keepable is distinct from 0 end`;

const keyOf = ({ familyId, branchId, month }: FamilyMonth) =>
  familyId + branchId + month;

/**
 * Looks up the seats that each family pays a branch for in a month. Of two children with equal
 * fees the first listed pays in full: one who is billed so already, or else the first to enroll.
 */
export async function siblingSeats(db: Db, months: FamilyMonth[]) {
  const wanted = groupsOf(months, keyOf).map(
    ([{ familyId, branchId, month }]) => ({ familyId, branchId, month }),
  );
  const { rows } =
    wanted.length === 0
      ? { rows: [] }
      : await sql<SiblingSeat>`
    select ch.family_id, c.branch_id, wanted.month, e.child_id, e.class_id, ch.name as child_name, c.title as class_title,
      coalesce(${feeBilled}, ${feeOnFirst(sql.ref('wanted.month'))}) as fee,
      case when i.id is not null and i.keepable is null then json_build_object('id', i.id, 'lines', ${priceLines}) end as invoice
    from jsonb_to_recordset(${JSON.stringify(wanted)}) as wanted("familyId" uuid, "branchId" uuid, month year_month)
    cross join lateral (select * from children where family_id = "familyId" offset 0) ch
    cross join lateral (select * from enrollments where child_id = ch.id offset 0) e
    cross join lateral (select * from classes where id = e.class_id and branch_id = "branchId" offset 0) c
    left join lateral (select * from invoices where enrollment_id = e.id and month = wanted.month offset 0) i on true
    where ${countsInMonth(sql.ref('wanted.month'))}
    order by i.id is null or ${priceLines} @> '[{"kind": "sibling"}]', e.created_at, e.child_id`.execute(
          db,
        );
  const seats = new Map(
    groupsOf(rows, keyOf).map(group => [keyOf(group[0]), group]),
  );
  return (month: FamilyMonth): SiblingSeat[] => seats.get(keyOf(month)) ?? [];
}

/**
 * When a dearer sibling is `billed`, the others' invoices for that month get their discount late.
 * If that month is then `withdrawn` they lose it again, which never takes one above the price that
 * it was issued at. Gives the invoices that changed, for the caller to settle.
 */
export async function followSiblings(
  trx: Db,
  event: 'billed' | 'withdrawn',
  invoiceIds: string[],
) {
  if (invoiceIds.length === 0) return [];
  const months = await namedInvoices(trx)
    .innerJoin('branchPricing as rule', 'rule.branchId', 'c.branchId')
    .clearSelect()
    .select(['ch.familyId', 'c.branchId', 'i.month', 'rule.siblingPercent'])
    .distinct()
    .where(sql<boolean>`i.id = any(${invoiceIds}) and rule.sibling_percent > 0`)
    .execute();
  const seatsIn = await siblingSeats(trx, months);

  const prices = [];
  for (const month of months) {
    const payer = childPayingInFull(seatsIn(month));
    for (const { childId, invoice } of seatsIn(month)) {
      if (!invoice) continue;
      const { sibling, ...facts } = factsOf(invoice.lines);
      const late = { percent: month.siblingPercent, late: true };
      if (event === 'billed' && childId !== payer && !sibling)
        prices.push({
          id: invoice.id,
          ...priceMonth({ ...facts, sibling: late }),
        });
      if (childId === payer && sibling?.late)
        prices.push({ id: invoice.id, ...priceMonth(facts) });
    }
  }
  return storePrices(trx, prices);
}
