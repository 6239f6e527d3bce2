import {
  type depositsApi,
  found,
  type KeptDeposit,
  type Output,
  totalOf,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import type { Given } from '../../db/hotRead';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';

/** The other branches whose tuition goes into the account of the branch `b`. */
const sharingAccount = sql<string[]>`array(
  select id from branches where id <> b.id and replace(bank_account, '-', '') = replace(b.bank_account, '-', ''))`;

/** Whoever changes deposits holds the lock of every branch on that bank account, so managers take turns. */
export async function lockBankAccount(trx: Db, branchId: string | undefined) {
  const { rows } = await sql<{
    id: string;
  }>`select unnest(b.id || ${sharingAccount}) as id from branches b where id = ${branchId}`.execute(
    trx,
  );
  await lock(trx, { branches: idsOf(rows) });
}

const inBooks = (alias: string) => sql<boolean>`exists (
  select from deposit_payments where deposit_id = ${sql.ref(`${alias}.id`)}
    and (select status from payments where id = payment_id) = 'succeeded' offset 0)`;

/** A payment that stands is all or part of the deposit `d`. */
export const isInBooks = inBooks('d');

/** Another branch on the account of the branch `b` has booked the deposit `d`. */
const bookedElsewhere = sql<boolean>`exists (
  select from deposits twin where twin.branch_id = any(b.sharing) and twin.day = d.day and twin.amount = d.amount and twin.look = d.look
    and (twin.time, twin.balance_check) is not distinct from (d.time, d.balance_check) and ${inBooks('twin')} offset 0)`;

/** The branch `b`, as `bookedElsewhere` takes it. */
const sharingBranch = (id: Given) =>
  sql`lateral (select ${sharingAccount} as sharing from branches b where id = ${id} offset 0) b`;

/** Each `link` of the deposit `d` with the payments `p` of its sum, unless that was undone. */
const standingPayments = sql`deposit_payments link, lateral (
    select * from payments where id = link.payment_id union all select * from payments where part_of = link.payment_id offset 0) p
  where link.deposit_id = d.id and p.status = 'succeeded'`;

export interface StoredDeposit extends KeptDeposit {
  id: string;
  line: number;
  bookedElsewhere: boolean;
  /** A part for each invoice that it has paid. */
  paid: {
    sumId: string;
    byHand: boolean;
    statementId: string | null;
    invoiceId: string;
    amount: number;
    refunded: number;
  }[];
}

export async function storedStatement(db: Db, id: string) {
  const { rows } = await sql<{
    branchId: string;
    skippedSheets: string[];
    sharing: string[];
    branchWords: string[];
  }>`
    select s.branch_id, s.skipped_sheets, ${sharingAccount}::text[] as sharing,
      b.name || array(select title from classes where branch_id = b.id) as branch_words
    from statements s join branches b on b.id = s.branch_id where s.id = ${id}`.execute(
    db,
  );
  return { id, ...found(rows[0]) };
}

export async function depositsOf(
  db: Db,
  statementId: string,
): Promise<StoredDeposit[]> {
  const twinsWhere = (sameMoment: RawBuilder<unknown>) => sql`
    select family_id::text from deposits twin
    where twin.branch_id = d.branch_id and twin.day = d.day and twin.amount = d.amount and ${sameMoment} and twin.family_id is not null
      and not exists (select from statement_rows where statement_id = s.id and deposit_id = twin.id offset 0) and ${inBooks('twin')}`;
  const { rows } = await sql<Omit<StoredDeposit, 'unbooked'>>`
    select d.id, r.line, d.day, d.time, d.sender, d.amount, d.balance_check, d.reversed, d.decision, d.family_id, d.records_seen,
      ${bookedElsewhere} as booked_elsewhere,
      (select coalesce(json_agg(json_build_object('sumId', link.payment_id, 'byHand', link.batch_id is null, 'statementId', link.statement_id,
        'invoiceId', p.invoice_id, 'amount', p.amount, 'refunded', p.refunded) order by p.number), '[]') from ${standingPayments}) as paid,
      exists (select from deposit_payments where deposit_id = d.id and batch_id is not null
        and (select status from payments where id = payment_id) = 'failed' offset 0) as undone,
      array(${twinsWhere(sql`twin.time = d.time`)} union all
        ${twinsWhere(sql`d.time is null and twin.time is null and twin.balance_check = d.balance_check`)}) as twin_family_ids
    from (select * from statements where id = ${statementId}) s, ${sharingBranch(sql`s.branch_id`)},
      lateral (select * from statement_rows where statement_id = s.id offset 0) r,
      lateral (select * from deposits where id = r.deposit_id offset 0) d
    order by r.position`.execute(db);
  return rows.map(row => ({
    ...row,
    unbooked: row.bookedElsewhere ? 0 : row.amount - totalOf(row.paid),
  }));
}

const LISTED = 12;

export async function listStatements(
  { db }: CallerContext,
  { id }: { id: string },
) {
  const { rows } = await sql<
    Output<typeof depositsApi.statements>['items'][number]
  >`
    with waiting as materialized (
      select r.statement_id from ${sharingBranch(id)}, deposits d,
        lateral (select statement_id from statement_rows where deposit_id = d.id offset 0) r
      where d.branch_id = ${id} and not d.booked and d.decision is distinct from 'aside' and not ${bookedElsewhere})
    select id, created_at, first_day, last_day, deposits, (select count(*) from waiting where statement_id = s.id) as open
    from statements s where branch_id = ${id} and deposits > 0 order by number desc limit ${sql.lit(LISTED)}`.execute(
    db,
  );
  return { items: rows };
}

export interface DepositLink {
  depositId: string;
  familyId: string;
  paymentId: string;
}

/** Says which payments these deposits are. Without a `batch`, they had been recorded by hand. */
export async function storeLinks(
  trx: Db,
  links: DepositLink[],
  batch?: { id: string; statementId: string },
) {
  if (links.length === 0) return;
  await sql`
    with given as (select * from jsonb_to_recordset(${JSON.stringify(links)}) as given("depositId" uuid, "familyId" uuid, "paymentId" uuid)),
      owned as (update deposits set family_id = "familyId" from given where id = "depositId")
    insert into deposit_payments (payment_id, deposit_id, batch_id, statement_id)
    select "paymentId", "depositId", ${batch?.id}, ${batch?.statementId} from given`.execute(
    trx,
  );
}
