import { type Effects, found, seoulDay, seoulMonth } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { sameTerm } from '../../seats/terms';
import { lockBooksOf } from '../../services/enrollment/locking';
import { money, owed } from '../../services/tuition/balances';
import { digestOfLines, gone, twinIn } from '../classes/impact';

/** The records that a move or a leave can touch. The classes are of one branch. */
export interface TermReach {
  childIds: string[];
  classIds: string[];
}

/** Locks the children, classes and books of these enrollments' terms, and gives all the enrollments of those. */
export async function lockTerms(
  trx: Db,
  enrollmentIds: string[],
  otherClassIds: string[] = [],
) {
  const read = () =>
    trx
      .selectFrom('enrollments')
      .selectAll()
      .where(
        sql<boolean>`id = any(array(select link.id from enrollments e, ${sameTerm} and e.id = any(${enrollmentIds})))`,
      )
      .orderBy('firstDay')
      .execute();
  const reachOf = (
    links: { childId: string; classId: string }[],
  ): TermReach => ({
    childIds: links.map(link => link.childId),
    classIds: [...links.map(link => link.classId), ...otherClassIds],
  });
  const { childIds, classIds } = reachOf(await read());
  await lock(trx, { children: childIds, classes: classIds });
  // A child may have been moved while their lock was awaited.
  await lock(trx, { classes: reachOf(await read()).classIds });
  await lockBooksOf(trx, enrollmentIds);
  const links = await read();
  found(links[0]);
  return { links, reach: reachOf(links) };
}

interface Named {
  id: string;
  childId: string;
  childName: string;
}

async function readState(
  trx: Db,
  { childIds, classIds }: TermReach,
  now: Date,
) {
  const invoices = await sql<
    Named & { month: string; billed: number; owed: number; drawn: number }
  >`
    select i.id, ch.name as child_name, i.month, m.billed, m.owed, m.drawn
    from children ch
    cross join lateral (select * from enrollments where child_id = ch.id offset 0) e
    cross join lateral (select * from invoices where enrollment_id = e.id offset 0) i, lateral ${money} m
    where ch.family_id = any(array(select family_id from children where id = any(${childIds})))
      and (select branch_id from classes where id = e.class_id) = (select branch_id from classes where id = ${classIds[0]})
      and (${owed} or i.month >= ${seoulMonth(now)} or exists (select from credit_moves where invoice_id = i.id))
    order by i.month, ch.name, m.billed, m.owed`.execute(trx);
  const slots = await sql<Named & { date: string }>`
    select m.id, m.child_id, ch.name as child_name, s.date
    from makeup_requests m join sessions s on s.id = m.target_session_id join children ch on ch.id = m.child_id
    where m.status in ('pending', 'approved') and (m.child_id = any(${childIds}) or m.target_session_id = any(array(
      select id from sessions where class_id = any(${classIds}) and date >= ${seoulDay(now)})))
    order by s.date, ch.name`.execute(trx);
  const offers = await sql<Named>`
    select e.id, e.child_id, ch.name as child_name from enrollments e join children ch on ch.id = e.child_id
    where e.class_id = any(${classIds}) and e.offered order by ch.name`.execute(
    trx,
  );
  const credit = invoices.rows.reduce((sum, { drawn }) => sum - drawn, 0);
  return {
    invoices: invoices.rows,
    credit,
    slots: slots.rows,
    offers: offers.rows,
  };
}

/** Makes a change, and gives what it did to seats and money along with what it gave itself, which must hold no new id. */
export async function withEffects<T extends object>(
  { clock, scope }: CallerContext,
  trx: Db,
  reach: TermReach,
  change: () => Promise<T>,
): Promise<T & Effects> {
  const before = await readState(trx, reach, clock.now());
  const result = await change();
  const after = await readState(trx, reach, clock.now());
  const lines = {
    ...result,
    invoices: after.invoices
      .map(invoice => {
        const { childName, month, billed } = invoice;
        const was = twinIn(before.invoices, invoice);
        return {
          childName,
          month,
          billed,
          owed: invoice.owed,
          billedBefore: was?.billed ?? 0,
          owedBefore: was?.owed ?? 0,
        };
      })
      .filter(
        line =>
          line.billed !== line.billedBefore || line.owed !== line.owedBefore,
      ),
    creditChange: after.credit - before.credit,
    slotsLost: gone(before.slots, after.slots)
      .filter(slot => scope.asStaff || reach.childIds.includes(slot.childId))
      .map(({ childName, date }) => ({ childName, date })),
    seatsOffered: scope.asStaff
      ? gone(after.offers, before.offers).map(({ childId, childName }) => ({
          childId,
          childName,
        }))
      : [],
  };
  return { ...lines, digest: digestOfLines(lines) };
}
