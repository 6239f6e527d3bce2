import { type EnrollmentEntry, totalOf } from '@hoopbell/domain';
import { type Expression, sql } from 'kysely';
import { eraseFamilyFromAudit } from '../../audit/forget';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { notify, staffOf } from '../../notices/notify';
import { forgetNoticesAbout } from '../../notices/prune';
import { NO_NAME, updateAccount } from '../../services/auth/records';
import { eraseFamilyFromDeposits } from '../../services/deposits/forgetting';
import { eraseChildNames } from '../../services/families/records';
import { eraseReasons, needsContact } from '../../services/tuition/erasure';

// Of a deleted account, a branch keeps the number and the name of each child whose
// tuition is unpaid, reported as sent or due back, until that is settled.

const childOwes = sql<boolean>`exists (
  select from enrollments e join invoices i on i.enrollment_id = e.id
  where e.child_id = ch.id and ${needsContact})`;
/** Any family of which the account was the last guardian owes something, or is owed it. */
const accountOwes = (parentId: Expression<unknown>) => sql<boolean>`exists (
  select from families f join children ch on ch.family_id = f.id where f.first_guardian_id = ${parentId} and ${childOwes})`;

/** Erases what no debt of a locked, deleted account calls for any longer. */
export async function eraseUnlessOwed(
  trx: Db,
  parentId: string,
  familyIds: string[],
) {
  for (const familyId of familyIds) {
    const settled = sql<boolean>`not ${childOwes}`;
    await eraseFamilyFromDeposits(trx, familyId, settled);
    const erased = await eraseChildNames(trx, familyId, settled);
    // Notices to staff name the children too.
    await forgetNoticesAbout(trx, idsOf(erased));
    await eraseReasons(trx, familyId);
    await eraseFamilyFromAudit(trx, familyId);
  }
  const { owes } = await trx
    .selectNoFrom(accountOwes(sql.val(parentId)).as('owes'))
    .executeTakeFirstOrThrow();
  if (!owes) await updateAccount(trx, parentId, { debtPhone: null });
}

/** Finishes the erasure of deleted accounts as their debts are settled. Call it outside a transaction. */
export async function forgetSettledDebtors({ db }: Context) {
  const { rows } = await sql<{
    id: string;
    parentId: string;
    enrollments: string[];
  }>`
    select id, parent_id, array(
      select e.id from children ch join enrollments e on e.child_id = ch.id
      where ch.family_id = family.id) as enrollments
    from family_contacts family where debt_phone is not null and (not ${accountOwes(sql.ref('family.parent_id'))} or exists (
      select from children ch
      where family_id = family.id and name <> ${NO_NAME} and not ${childOwes}))`.execute(
    db,
  );
  for (const { id, parentId, enrollments } of rows)
    await transaction(db, async trx => {
      await lock(trx, { parents: parentId, enrollments });
      await eraseUnlessOwed(trx, parentId, [id]);
    });
}

/** Tells each branch what these closed enrollments of a deleted account or child still owe it. */
export async function announceDebts(
  context: Context,
  trx: Db,
  entries: (EnrollmentEntry & { branchId: string })[],
  deleted: 'account' | 'child',
) {
  for (const {
    branchId,
    childId,
    childName,
    classTitle,
    ...entry
  } of entries) {
    if (!entry.oldestOwed) continue;
    await notify(context, trx, [
      {
        to: staffOf(branchId, 'money.record'),
        kind: 'left_owing',
        data: {
          deleted,
          childId,
          childName,
          classTitle,
          amount: totalOf(entry.owed),
          invoiceId: entry.oldestOwed.id,
          month: entry.oldestOwed.month,
        },
      },
    ]);
  }
}

/** For an action at the desk that may settle the last debt of a deleted account. */
export const thenForgettingDebtors =
  <I, O>(action: (context: CallerContext, input: I) => Promise<O>) =>
  async (context: CallerContext, input: I) => {
    const answer = await action(context, input);
    await forgetSettledDebtors(context);
    return answer;
  };
