import { randomUUID } from 'node:crypto';
import {
  type depositsApi,
  lookOf,
  pairWithKnown,
  type Parsed,
  type ReadDeposit,
  readDeposits,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { assertWithinRows, readSpreadsheet } from '../../files/spreadsheets';
import { keyedHash, plainHash } from '../../hashes';
import { once } from '../../repeats/once';
import { lockBankAccount } from './records';
import { readStatement } from './review';

/** Stores those of a file's deposits that the branch does not have yet, and gives all with their ids. */
async function storeDeposits(
  context: Context,
  trx: Db,
  branchId: string,
  read: ReadDeposit[],
) {
  const deposits = read.map(deposit => ({
    ...deposit,
    look: keyedHash(context, 'deposit', lookOf(deposit)),
  }));
  const senders = new Map(deposits.map(({ look, sender }) => [look, sender]));
  const known = await trx
    .selectFrom('deposits')
    .selectAll()
    .where('branchId', '=', branchId)
    .where(
      sql<boolean>`day = any(${[...new Set(read.map(deposit => deposit.day))]})`,
    )
    // Of two that look alike, a file that has only one is taken to have the one that is booked.
    .orderBy(sql`family_id is null, id`)
    .execute();
  const pairs = pairWithKnown(
    deposits,
    known.map(deposit => ({
      ...deposit,
      sender: senders.get(deposit.look) ?? deposit.sender,
    })),
  );
  const rows = deposits.map((deposit, position) => ({
    ...deposit,
    position,
    id: pairs.get(deposit)?.id ?? randomUUID(),
  }));
  await sql`
    insert into deposits as d (id, branch_id, day, time, amount, sender, look, balance_check, reversed)
    select id, ${branchId}, day, time, amount, sender, look, "balanceCheck", reversed from jsonb_to_recordset(${JSON.stringify(rows)})
      as given(id uuid, day date, time text, amount bigint, sender text, look text, "balanceCheck" int, reversed boolean)
    on conflict (id) do update set time = greatest(d.time, excluded.time), balance_check = coalesce(d.balance_check, excluded.balance_check),
      reversed = d.reversed or excluded.reversed, sender = case when d.family_id is null then excluded.sender else d.sender end`.execute(
    trx,
  );
  return rows.map(({ id, position, line }) => ({ id, position, line }));
}

export async function uploadStatement(
  context: CallerContext,
  { id: branchId, columns, ...upload }: Parsed<typeof depositsApi.upload>,
) {
  const sheets = await readSpreadsheet(context, upload);
  const layouts = await context.db
    .selectFrom('bankLayouts')
    .selectAll()
    .where('branchId', '=', branchId)
    .execute();
  const { deposits, skippedSheets, signature } = readDeposits(sheets, {
    columns,
    saved: wanted =>
      layouts.find(each => each.signature === plainHash(wanted))?.layout,
  });
  assertWithinRows(deposits.length);

  const { id } = await once(context, async trx => {
    await lockBankAccount(trx, branchId);
    if (columns && signature) {
      const layout = JSON.stringify(columns);
      await trx
        .insertInto('bankLayouts')
        .values({ branchId, signature: plainHash(signature), layout })
        .onConflict(conflict =>
          conflict.columns(['branchId', 'signature']).doUpdateSet({ layout }),
        )
        .execute();
    }
    const days = deposits.map(deposit => deposit.day).sort();
    const statement = await trx
      .insertInto('statements')
      .values({
        branchId,
        skippedSheets,
        firstDay: days[0],
        lastDay: days.at(-1),
        deposits: days.length,
        createdAt: context.clock.now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const rows = await storeDeposits(context, trx, branchId, deposits);
    await sql`
      insert into statement_rows (statement_id, deposit_id, position, line)
      select ${statement.id}, given.* from jsonb_to_recordset(${JSON.stringify(rows)}) as given(id uuid, position int, line int)`.execute(
      trx,
    );
    return statement.id;
  });
  return readStatement(context, { id });
}
