import { after, DAY, Problem, STATEMENT_KEPT_DAYS } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext, SweepStep } from '../../context';
import type { Db } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { depositsOf, isInBooks, lockBankAccount } from './records';
import { bookedFrom } from './review';

/** Deletes a statement, and each deposit `d` that no other holds, unless it is to be `kept`. */
async function deleteStatement(trx: Db, id: string, kept: RawBuilder<boolean>) {
  const rows = await trx
    .deleteFrom('statementRows')
    .where('statementId', '=', id)
    .returning('depositId')
    .execute();
  await trx.deleteFrom('statements').where('id', '=', id).execute();
  await sql`delete from deposits d where id = any(${rows.map(row => row.depositId)})
    and not exists (select from statement_rows where deposit_id = d.id) and not (${kept})`.execute(
    trx,
  );
}

export const discardStatement = (
  { db, scope }: CallerContext,
  { id }: { id: string },
) =>
  transaction(db, async trx => {
    await lockBankAccount(trx, scope.branchId);
    if (bookedFrom(id, await depositsOf(trx, id)).length > 0)
      throw new Problem('statement_booked');
    // A wrong file also gives back the records that it was linked to.
    await deleteStatement(
      trx,
      id,
      sql`exists (select from deposit_payments where deposit_id = d.id and batch_id is not null)`,
    );
  });

export const forgetOldStatements: SweepStep = async ({ db, clock }) => {
  const old = await db
    .selectFrom('statements')
    .select(['id', 'branchId'])
    .where(
      sql<boolean>`created_at < ${after(clock.now(), -STATEMENT_KEPT_DAYS * DAY)}`,
    )
    .execute();
  for (const { id, branchId } of old)
    await transaction(db, async trx => {
      await lockBankAccount(trx, branchId);
      await deleteStatement(trx, id, isInBooks);
    });
};

const squeezed = (column: string) =>
  sql`lower(replace(${sql.ref(column)}, ' ', ''))`;

/** Blanks the senders that hold one of these people's names, unless the deposit is known to be another family's. */
const eraseNames = (trx: Db, people: RawBuilder<unknown>) =>
  sql`update deposits d set sender = '' from (${people}) person
    where (d.family_id = person.family_id or d.family_id is null) and length(person.name) > 1
      and strpos(${squeezed('d.sender')}, ${squeezed('person.name')}) > 0 and d.branch_id in (
        select c.branch_id from children ch join enrollments e on e.child_id = ch.id join classes c on c.id = e.class_id
        where ch.family_id = person.family_id)`.execute(trx);

/** Call while the account still has its name and its families. */
export const eraseGuardianFromDeposits = (trx: Db, parentId: string) =>
  eraseNames(
    trx,
    sql`select p.name, g.family_id from parents p join guardians g on g.parent_id = p.id where p.id = ${parentId}`,
  );

/** Call just before the names of the children `ch` that meet `condition` are erased. */
export async function eraseFamilyFromDeposits(
  trx: Db,
  familyId: string,
  condition: RawBuilder<unknown>,
) {
  await eraseNames(
    trx,
    sql`select name, family_id from children ch where family_id = ${familyId} and ${condition}`,
  );
  await trx
    .updateTable('deposits')
    .set({ sender: '' })
    .where('familyId', '=', familyId)
    .execute();
}
