import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/connect';

const YEARS_KEPT = 3;
/** A backlog goes over several sweeps, so that no statement is long. */
const AT_ONCE = 20_000;

export async function forgetOldAuditEntries({ db, clock }: Context) {
  await sql`delete from audit_entries where id = any(array(
    select id from audit_entries
    where at < ${clock.now()}::timestamptz - make_interval(years => ${YEARS_KEPT}) limit ${AT_ONCE}))`.execute(
    db,
  );
}

/** A typed reason may name the person, so it goes with their number. */
const eraseDetails = (trx: Db, about: RawBuilder<unknown>) =>
  sql`update audit_entries set reason = null, before = before - 'phone', after = after - 'phone'
    where ${about}`.execute(trx);

/** Call it while the account has its number. That, or an earlier one, also stands in the entries that invited her or freed it for her. */
export async function eraseAccountFromAudit(trx: Db, parentId: string) {
  const numbers = sql`any(array(
    select nullif(phone, '') from parents where id = ${parentId}
    union select after ->> 'phone' from audit_entries where parent_id = ${parentId}))`;
  await eraseDetails(
    trx,
    sql`parent_id = ${parentId} or before ->> 'phone' = ${numbers} or after ->> 'phone' = ${numbers}`,
  );
  await sql`update audit_entries set origin = null
    where actor_id = ${parentId} and origin is not null`.execute(trx);
}

/** Entries about a family that was merged into this one are about this one too. */
export function eraseFamilyFromAudit(trx: Db, familyId: string | string[]) {
  const ids = [familyId].flat();
  return eraseDetails(
    trx,
    sql`family_id = any(${ids}::uuid[] || array(select id from families where merged_into = any(${ids})))`,
  );
}
