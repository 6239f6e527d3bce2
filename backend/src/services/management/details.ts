import type { managementApi, Parsed } from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { assertAdminOf } from '../access';

const DETAILS = [
  'id',
  'name',
  'district',
  'phone',
  'address',
  'bankName',
  'bankAccount',
  'bankHolder',
] as const;

export async function readDetails(
  { db, caller }: CallerContext,
  { id }: { id: string },
) {
  assertAdminOf(caller, id);
  return db
    .selectFrom('branches')
    .select(DETAILS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function editDetails(
  { db, caller }: CallerContext,
  { id, ...details }: Parsed<typeof managementApi.editDetails>,
) {
  assertAdminOf(caller, id);
  return db
    .updateTable('branches')
    .set(details)
    .where('id', '=', id)
    .returning(DETAILS)
    .executeTakeFirstOrThrow();
}
