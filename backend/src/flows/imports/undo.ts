import { type ImportMade, Problem, type ProblemCode } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import { audit } from '../../audit/audit';
import { eraseFamilyFromAudit } from '../../audit/forget';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { firstReferredTo } from '../../db/references';
import { transaction } from '../../db/transaction';
import { forgetNoticesOfRecords } from '../../notices/prune';
import { removeClearedMarks } from '../../services/attendance/mistaken';
import { refreshProgress } from '../../services/attendance/places';
import { removeEnrollments } from '../../services/enrollment/imported';
import { lockBooksOf } from '../../services/enrollment/locking';
import { removeImported } from '../../services/families/entered';
import { markUndone, outcomeOfImport } from '../../services/imports/records';
import {
  invoicesOfEnrollments,
  removeInvoices,
  withdrawInvoices,
} from '../../services/tuition/mistaken';
import { offerSeats } from '../term/offers';

const among = (column: string, ids: string[]) =>
  sql`${sql.ref(column)} in (select unnest(${ids}::uuid[]))`;

/** Refuses, naming a child, if anything but the import's own records rests on what it made. */
async function assertNothingBuiltOn(
  trx: Db,
  { families, children, enrollments }: ImportMade,
  invoiceIds: string[],
) {
  async function refuseFor(code: ProblemCode, childIds: RawBuilder<unknown>) {
    const { rows } = await sql<{
      name: string;
    }>`select name from children where id = any(array(${childIds})) order by name limit 1`.execute(
      trx,
    );
    if (rows[0]) throw new Problem(code, { values: rows[0] });
  }
  const isMade = among('e.id', enrollments);

  await refuseFor(
    'import_has_marks',
    sql`select child_id from attendance where ${among('child_id', children)} and (status is not null or shuttle)
      union all
      select e.child_id from enrollments e join attendance a using (child_id) join sessions s on s.id = a.session_id
      where ${isMade} and s.class_id = e.class_id and s.date >= e.first_day and (a.status is not null or shuttle)`,
  );
  const touched = await firstReferredTo(trx, 'invoices', invoiceIds);
  await refuseFor(
    'import_has_money',
    sql`select child_id from enrollments e join invoices i on i.enrollment_id = e.id
      where ${isMade} and (i.id = ${touched} or i.claimed_at is not null)`,
  );
  await refuseFor(
    'import_has_guardians',
    sql`select id from children join guardians using (family_id) where ${among('family_id', families)}`,
  );
  await refuseFor(
    'import_built_on',
    sql`select child_id from enrollments e where ${isMade} and (status <> 'active' or end_month is not null)
      union all select child_id from enrollments where id = ${await firstReferredTo(trx, 'enrollments', enrollments, ['invoices'])}
      union all select child_id from enrollments e where ${among('child_id', children)} and not ${isMade}
      union all select id from children where ${among('family_id', families)} and not ${among('id', children)}
      union all select id from children where ${among('id', children)} and (entered_by is null or deleted_at is not null)
      union all select ${await firstReferredTo(trx, 'children', children, ['enrollments', 'attendance', 'lost_days', 'listed_children'])}::uuid
      union all select id from children where family_id = ${await firstReferredTo(trx, 'families', families, ['children', 'invitations'])}`,
  );
}

export const undoImport = (context: CallerContext, { id }: { id: string }) =>
  transaction(context.db, async trx => {
    const now = context.clock.now();
    await lock(trx, { branches: context.scope.branchId });
    const { branchId, made, createdAt, undoneAt } = await outcomeOfImport(
      trx,
      id,
    );
    if (!made) throw new Problem('import_not_committed');
    if (undoneAt) return;

    const { rows: seats } = await sql<{
      id: string;
      classId: string;
      childId: string;
      familyId: string;
    }>`
      select e.id, class_id, child_id, family_id from enrollments e join children ch on ch.id = e.child_id
      where ${among('e.id', made.enrollments)}`.execute(trx);
    const classes = [...new Set(seats.map(seat => seat.classId))];
    const { rows: sessions } = await sql<{ id: string }>`
      select id from sessions where class_id = any(${classes})
        and date >= (select min(first_day) from enrollments where ${among('id', made.enrollments)})`.execute(
      trx,
    );
    // With the sessions locked, no coach is in the middle of marking one of these children.
    await lock(trx, {
      families: [...made.families, ...seats.map(seat => seat.familyId)],
      children: [...made.children, ...seats.map(seat => seat.childId)],
      classes,
    });
    await lockBooksOf(trx, made.enrollments);
    await lock(trx, { sessions: idsOf(sessions) });
    const invoiceIds = idsOf(
      await invoicesOfEnrollments(trx, made.enrollments),
    );
    await assertNothingBuiltOn(trx, made, invoiceIds);

    const newFamilies = new Set(made.families);
    await forgetNoticesOfRecords(
      trx,
      [...made.children, ...made.enrollments, ...invoiceIds],
      new Date(createdAt),
    );
    // A brother or sister who stays may have been given a discount for them.
    await withdrawInvoices(
      context,
      trx,
      idsOf(
        await invoicesOfEnrollments(
          trx,
          idsOf(seats.filter(seat => !newFamilies.has(seat.familyId))),
        ),
      ),
    );
    await removeInvoices(trx, invoiceIds);
    await removeEnrollments(trx, made.enrollments);
    await removeClearedMarks(trx, made.children);
    await removeImported(trx, branchId, id, made);
    for (const classId of classes) {
      await refreshProgress(trx, classId, now);
      await offerSeats(context, trx, classId);
    }
    await eraseFamilyFromAudit(trx, made.families);
    await markUndone(trx, id, now);
    await audit(context, trx, {
      action: 'import.undone',
      branchId,
      before: { count: made.children.length },
    });
  });
