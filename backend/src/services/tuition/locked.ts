import type { FamilyAtBranch } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { enrollmentsAt } from '../../db/shortlist';
import { transaction } from '../../db/transaction';
import { lockBooksOf } from '../enrollment/locking';
import type { Reader } from './invoices';

type Read<T> = (reader: Reader, input: { id: string }) => Promise<T>;

/** Locks the books of the families that these invoices belong to. */
export async function lockInvoices(trx: Db, invoiceIds: string[]) {
  const { rows } = await sql<{
    id: string;
  }>`select enrollment_id as id from invoices where id = any(${invoiceIds})`.execute(
    trx,
  );
  await lockBooksOf(trx, idsOf(rows));
}

/** Locks the books of these families at a branch, or of all its families. */
export async function lockBooksAt(
  trx: Db,
  branchId: string,
  familyIds?: string[],
) {
  const { rows } = await sql<{
    id: string;
  }>`select e.id from ${enrollmentsAt(branchId, familyIds)}`.execute(trx);
  await lock(trx, { enrollments: idsOf(rows) });
}

export const lockBooks = (trx: Db, { branchId, familyId }: FamilyAtBranch) =>
  lockBooksAt(trx, branchId, [familyId]);

/** Reads an invoice or a subscription with its family's books locked. */
export async function readLocked<T extends { enrollmentId: string }>(
  trx: Db,
  id: string,
  read: Read<T>,
) {
  const current = () => read({ db: trx }, { id });
  let record = await current();
  // Enrolling again may hand the invoice to another enrollment while we wait for the lock.
  for (let locked; locked !== record.enrollmentId; record = await current()) {
    locked = record.enrollmentId;
    await lockBooksOf(trx, [locked]);
  }
  return record;
}

/** Changes one under that lock, and reads it again. */
export const changeLocked = <T extends { enrollmentId: string }>(
  { db }: Reader,
  id: string,
  read: Read<T>,
  change: (trx: Db, record: T) => Promise<unknown>,
) =>
  transaction(db, async trx => {
    await change(trx, await readLocked(trx, id, read));
    return read({ db: trx }, { id });
  });
