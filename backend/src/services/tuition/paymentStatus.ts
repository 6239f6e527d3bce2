import {
  asSender,
  groupsOf,
  matchesInvoice,
  matchesSearch,
  pageOf,
  type Parsed,
  seoulMonth,
  type tuitionApi,
} from '@hoopbell/domain';
import { type Expression, sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { enrollmentsAt, shortlist } from '../../db/shortlist';
import { credits, money, owed } from './balances';
import { holdsAdvance } from './invoices';
import { isListed, isOpen, isOpenOfAnyMonth, ledgerRows } from './ledger';
import { writtenOff } from './lines';
import { remindable } from './reminders';

/** How many open invoices of a class the month's overview names. */
const OPEN_LISTED = 3;

const TAKINGS = [
  'billed',
  'owed',
  'collected',
  'refunded',
  'received',
  'returned',
] as const;
const total = (won: Expression<unknown>) => sql<number>`sum(${won})`;

export async function readPaymentStatus(
  context: CallerContext,
  {
    id,
    month = seoulMonth(context.clock.now()),
  }: Parsed<typeof tuitionApi.paymentStatus>,
) {
  const { db } = context;
  const ofBranch = db
    .selectFrom('classes as c')
    .innerJoin('enrollments as e', 'e.classId', 'c.id')
    .innerJoin('invoices as i', 'i.enrollmentId', 'e.id')
    .where('c.branchId', '=', id);

  const takings = await ofBranch
    .crossJoinLateral(money.as('m'))
    .select(['c.id', 'c.title', 'c.weekday', 'c.startTime'])
    .select(TAKINGS.map(name => total(sql.ref(`m.${name}`)).as(name)))
    .select([
      total(sql.ref('m.owedBack')).as('refundOwed'),
      total(writtenOff).as('writtenOff'),
    ])
    .where('i.month', '=', month)
    .groupBy('c.id')
    .having(sql<boolean>`not bool_and(${holdsAdvance})`)
    .orderBy(
      sql`bool_or(i.claim_open) desc, bool_or(m.owed + m.owed_back > 0 or i.claim_open) desc, c.weekday, c.start_time`,
    )
    .execute();
  // Reported transfers and refunds owed come first: they wait for the branch, not the family.
  const unsettled = await ofBranch
    .select([
      'i.id',
      'i.month',
      'e.classId',
      sql<boolean>`i.claim_open or not ${owed}`.as('waits'),
    ])
    .where(isOpenOfAnyMonth)
    .orderBy(sql`not i.claim_open, ${owed}, i.id`)
    .execute();

  const openIn = (classId: string) =>
    idsOf(
      unsettled.filter(
        each => each.month === month && each.classId === classId,
      ),
    );
  const listed = takings.flatMap(each => openIn(each.id).slice(0, OPEN_LISTED));
  const waiting = idsOf(unsettled.filter(each => each.waits));
  const rows = await ledgerRows(db)
    .where(sql<boolean>`i.id = any(${[...listed, ...waiting]})`)
    .orderBy(sql`refund_due_on, not i.claim_open, ch.name, i.month`)
    .execute();
  const counts = await ofBranch
    .innerJoin('children as ch', 'ch.id', 'e.childId')
    .select([
      sql<number>`count(distinct ch.family_id)`.as('toRemind'),
      sql<number>`(select coalesce(sum(amount), 0) from ${credits} credit where branch_id = ${id})`.as(
        'credit',
      ),
    ])
    .where(remindable(context))
    .executeTakeFirstOrThrow();

  return {
    ...counts,
    classes: takings.map(each => ({
      ...each,
      openCount: openIn(each.id).length,
      open: rows.filter(
        row => row.classId === each.id && listed.includes(row.id),
      ),
    })),
    // One transfer is listed once, however many invoices it is for.
    waiting: rows.filter(
      row => waiting.includes(row.id) && (row.reported[0] ?? row).id === row.id,
    ),
    otherMonths: groupsOf(
      unsettled.filter(each => each.month !== month),
      each => each.month,
    )
      .map(group => ({ month: group[0].month, openCount: group.length }))
      .sort((a, b) => a.month.localeCompare(b.month)),
  };
}

/** A query of the branch's enrollments whose invoices a search may find. */
async function seatsSearched(db: Db, branchId: string, q: string) {
  const few = await shortlist(db, asSender(q).digits ?? q);
  const classes = await db
    .selectFrom('classes')
    .select(['id', 'title'])
    .where('branchId', '=', branchId)
    .execute();
  const named = classes.filter(({ title }) => matchesSearch(q, title));
  return sql`select e.id from ${enrollmentsAt(branchId, few?.familyIds)}
    union select id from enrollments where class_id = any(${idsOf(named)})`;
}

export async function searchLedger(
  { db, clock }: CallerContext,
  {
    id,
    month = seoulMonth(clock.now()),
    q,
    cursor,
  }: Parsed<typeof tuitionApi.searchLedger>,
) {
  const rows = await ledgerRows(db)
    .where(
      sql<boolean>`i.id = any(array(
        select i.id from (${await seatsSearched(db, id, q)}) e, lateral (
          select id from invoices i where enrollment_id = e.id and (month = ${month} or ${isOpen}) offset 0) i))`,
    )
    .where(isListed)
    .orderBy(
      sql`not i.claim_open, m.owed_back = 0, i.month > ${month}, m.owed = 0, ch.name, i.month, i.id`,
    )
    .execute();
  const matching = rows.filter(row => matchesInvoice(q, row));
  return pageOf(
    matching.slice(matching.findIndex(row => row.id === cursor) + 1),
  );
}
